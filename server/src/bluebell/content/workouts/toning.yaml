- slug: sleeveless_five
  title: Sleeveless Five
  description: A quick hello to your arms, with tricep kickbacks and overhead presses.
  level: beginner
  focus: upper_body
  minutes: 5
  premium: false
  thumbnail: { exercise: tricep_kickback, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [hamstring_curl, side_bend] }
    - { phase: main, work_sec: 30, rest_sec: 15, exercises: [tricep_kickback, boxer_punch, good_morning, overhead_press] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [overhead_reach] }

- slug: bridge_basics
  title: Bridge Basics
  description: Stay on the mat and learn a good glute bridge and a tidy donkey kick.
  level: beginner
  focus: glutes
  minutes: 8
  premium: false
  thumbnail: { exercise: glute_bridge, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [cat_cow, knee_hug, toe_tap] }
    - { phase: main, work_sec: 30, rest_sec: 20, exercises: [bird_dog, donkey_kick, side_lying_leg_lift, glute_bridge] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, seated_forward_fold] }

- slug: learn_to_squat
  title: Learn to Squat
  description: Get comfortable with the squat and its wider cousin, the sumo.
  level: beginner
  focus: legs
  minutes: 10
  premium: false
  thumbnail: { exercise: squat, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_touch, arm_circle, step_jack] }
    - { phase: main, work_sec: 30, rest_sec: 20, exercises: [overhead_press, hamstring_curl, sumo_squat, good_morning, squat, standing_side_leg_lift] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [forward_fold, quad_stretch, side_bend] }

- slug: side_lines
  title: Side Lines
  description: The muscles at the side of your hips get leg lifts lying down and standing up.
  level: beginner
  focus: hips
  minutes: 10
  premium: false
  thumbnail: { exercise: side_lying_leg_lift, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_touch, overhead_reach, step_jack] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [good_morning, standing_side_leg_lift] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [donkey_kick, side_lying_leg_lift, glute_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, knee_hug] }

- slug: shopping_bag_arms
  title: Shopping Bag Arms
  description: Make carrying things easier with overhead presses and wall push-ups.
  level: beginner
  focus: upper_body
  minutes: 12
  premium: false
  thumbnail: { exercise: overhead_press, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, side_bend, step_touch] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [tricep_kickback, overhead_press, wall_kickback, wall_push_up] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [wall_roll_down, forward_fold, chest_opener] }

- slug: legs_without_lunges
  title: Legs Without Lunges
  description: Tone your legs with no lunges or deep squats, thanks to good mornings and bridges.
  level: beginner
  focus: legs
  minutes: 12
  premium: false
  thumbnail: { exercise: good_morning, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_jack, side_bend, dip_and_reach] }
    - { phase: main, work_sec: 30, rest_sec: 20, exercises: [overhead_press, standing_side_leg_lift, good_morning, hamstring_curl] }
    - { phase: main, work_sec: 30, rest_sec: 20, exercises: [donkey_kick, side_lying_leg_lift, glute_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, lying_hamstring_stretch, knee_hug] }

- slug: glute_lift
  title: Glute Lift
  description: Bridges, donkey kicks and side leg lifts cover your seat from every angle.
  level: beginner
  focus: glutes
  minutes: 15
  premium: false
  thumbnail: { exercise: glute_bridge, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_touch, overhead_press, hamstring_curl] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 20, exercises: [standing_side_leg_lift, good_morning] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 20, exercises: [donkey_kick, side_lying_leg_lift, glute_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [seated_forward_fold, knee_hug] }

- slug: inner_and_outer
  title: Inner and Outer
  description: Sumo squats look after the inside of your thighs and side leg lifts the outside.
  level: beginner
  focus: legs
  minutes: 15
  premium: true
  thumbnail: { exercise: sumo_squat, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, side_bend, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [tricep_kickback, squat, sumo_squat, hamstring_curl, standing_side_leg_lift, good_morning] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [forward_fold, overhead_reach, neck_stretch] }

- slug: proud_posture
  title: Proud Posture
  description: Good mornings and presses strengthen the muscles that draw your shoulders back.
  level: beginner
  focus: back
  minutes: 16
  premium: true
  thumbnail: { exercise: good_morning, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_touch, overhead_reach, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 20, exercises: [tricep_kickback, overhead_press, hamstring_curl, boxer_punch, good_morning, standing_side_leg_lift] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [side_bend, forward_fold, neck_stretch] }

- slug: telly_toner
  title: Telly Toner
  description: Keep one eye on your programme while you work through side leg lifts and bridges.
  level: beginner
  focus: glutes
  minutes: 18
  premium: true
  thumbnail: { exercise: side_lying_leg_lift, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [hamstring_curl, overhead_reach, side_bend, step_jack] }
    - { phase: main, work_sec: 30, rest_sec: 15, exercises: [standing_side_leg_lift] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 15, exercises: [donkey_kick, side_lying_leg_lift, glute_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, seated_forward_fold, lying_hamstring_stretch, knee_hug] }

- slug: legs_bums_and_tums
  title: Legs, Bums and Tums
  description: The village hall favourite, with squats, donkey kicks and crunches.
  level: beginner
  focus: legs
  minutes: 20
  premium: false
  thumbnail: { exercise: squat, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, leg_swing, overhead_press, step_jack, dip_and_reach] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 20, exercises: [sumo_squat, squat] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 20, exercises: [donkey_kick, glute_bridge, crunch] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, seated_forward_fold, knee_hug] }

- slug: wave_goodbye
  title: Wave Goodbye
  description: Give the backs of your arms some attention with kickbacks and wall push-ups.
  level: beginner
  focus: upper_body
  minutes: 20
  premium: true
  thumbnail: { exercise: tricep_kickback, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_jack, overhead_reach, side_bend, dip_and_reach] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 15, exercises: [tricep_kickback, boxer_punch, good_morning, overhead_press, wall_push_up, wall_slide] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [wall_shoulder_stretch, forward_fold, wall_roll_down, chest_opener] }

- slug: barre_beginnings
  title: Barre Beginnings
  description: Borrow a dancer's side leg lifts and calf raises. No tutu required.
  level: beginner
  focus: legs
  minutes: 22
  premium: true
  thumbnail: { exercise: standing_side_leg_lift, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, overhead_reach, wall_roll_down, step_touch, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 20, exercises: [wall_calf_raise, wall_slide, wall_kickback] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 20, exercises: [hamstring_curl, tricep_kickback, standing_side_leg_lift, good_morning] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [forward_fold, quad_stretch, wall_calf_stretch] }

- slug: gentle_shaping
  title: Gentle Shaping
  description: 'Small, careful movements add up: tricep kickbacks, good mornings and donkey kicks.'
  level: beginner
  focus: full_body
  minutes: 25
  premium: true
  thumbnail: { exercise: tricep_kickback, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_touch, side_bend, leg_swing, step_jack, dip_and_reach] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 20, exercises: [tricep_kickback, good_morning, overhead_press, hamstring_curl] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 20, exercises: [donkey_kick, crunch, glute_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cobra, seated_forward_fold, knee_hug] }

- slug: stair_climbers_legs
  title: Stair Climber's Legs
  description: Squats, sumo squats and bridges make every staircase feel shorter.
  level: beginner
  focus: legs
  minutes: 25
  premium: true
  thumbnail: { exercise: sumo_squat, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, side_bend, arm_circle, step_jack, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [overhead_press, standing_side_leg_lift, squat] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [sumo_squat, hamstring_curl, tricep_kickback, good_morning] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [donkey_kick, side_lying_leg_lift, glute_bridge] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, seated_forward_fold, knee_hug] }

- slug: hips_and_seat
  title: Hips and Seat
  description: Take your time over donkey kicks, standing leg lifts and bridges.
  level: beginner
  focus: glutes
  minutes: 28
  premium: true
  thumbnail: { exercise: donkey_kick, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_touch, arm_circle, leg_swing, hamstring_curl] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 20, exercises: [tricep_kickback, good_morning, standing_side_leg_lift, overhead_press] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 20, exercises: [bird_dog, donkey_kick, side_lying_leg_lift, glute_bridge] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, cobra, seated_forward_fold, knee_hug] }

- slug: tone_from_top_to_toe
  title: Tone from Top to Toe
  description: Nothing gets missed, from presses for your shoulders to leg lifts for your hips.
  level: beginner
  focus: full_body
  minutes: 30
  premium: true
  thumbnail: { exercise: overhead_press, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [hamstring_curl, overhead_reach, side_bend, step_jack, dip_and_reach] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 20, exercises: [overhead_press, tricep_kickback, good_morning, boxer_punch] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 20, exercises: [donkey_kick, knee_plank, side_lying_leg_lift, crunch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, cobra, knee_hug] }

- slug: pulse_check
  title: Pulse Check
  description: Stay low for squat pulses and see how long five minutes can feel.
  level: intermediate
  focus: legs
  minutes: 5
  premium: false
  thumbnail: { exercise: squat_pulse, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 20, rest_sec: 10, exercises: [step_touch, overhead_reach] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [side_lunge, split_squat, squat_pulse] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [neck_stretch] }

- slug: push_up_practice
  title: Push-Up Practice
  description: Knee push-ups and tricep kickbacks move you closer to the real thing.
  level: intermediate
  focus: upper_body
  minutes: 8
  premium: false
  thumbnail: { exercise: knee_push_up, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [march, overhead_reach, hamstring_curl] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [tricep_kickback, overhead_press] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [knee_push_up, superwoman, reverse_tabletop] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [seated_forward_fold, knee_hug] }

- slug: lunge_lab
  title: Lunge Lab
  description: Study the reverse lunge and the side lunge until both feel smooth.
  level: intermediate
  focus: legs
  minutes: 10
  premium: false
  thumbnail: { exercise: reverse_lunge, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [step_jack, overhead_reach, dip_and_reach] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [good_morning, side_lunge, squat_pulse, sumo_squat, reverse_lunge, squat] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [quad_stretch, forward_fold] }

- slug: peach_practice
  title: Peach Practice
  description: Single leg bridges and donkey kicks, without leaving the mat.
  level: intermediate
  focus: glutes
  minutes: 10
  premium: false
  thumbnail: { exercise: single_leg_bridge, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [cat_cow, bird_dog, toe_tap] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [donkey_kick, side_lying_leg_lift, reverse_tabletop, single_leg_bridge, glute_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, knee_hug] }

- slug: superwoman_back
  title: Superwoman Back
  description: Fly through the superwoman and hinge through good mornings for a back that feels capable.
  level: intermediate
  focus: back
  minutes: 12
  premium: false
  thumbnail: { exercise: superwoman, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_touch, arm_circle, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [overhead_press, good_morning, tricep_kickback] }
    - { phase: main, work_sec: 40, rest_sec: 20, exercises: [superwoman, reverse_tabletop] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, seated_forward_fold] }

- slug: tabletop_arms
  title: Tabletop Arms
  description: The reverse tabletop opens your chest while presses warm your shoulders.
  level: intermediate
  focus: upper_body
  minutes: 12
  premium: false
  thumbnail: { exercise: reverse_tabletop, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [step_touch, good_morning, step_jack] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [tricep_kickback, boxer_punch, overhead_press] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [knee_push_up, superwoman, reverse_tabletop] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, knee_hug] }

- slug: split_decision
  title: Split Decision
  description: Your legs work together in sumo squats and take turns in split squats.
  level: intermediate
  focus: legs
  minutes: 15
  premium: false
  thumbnail: { exercise: split_squat, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [march, overhead_press, step_jack] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [sumo_squat, split_squat, side_lunge, squat, squat_pulse] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [quad_stretch, forward_fold] }

- slug: mat_sculpt
  title: Mat Sculpt
  description: 'Floor work with a bite: knee push-ups, side leg lifts and the superwoman.'
  level: intermediate
  focus: full_body
  minutes: 15
  premium: true
  thumbnail: { exercise: knee_push_up, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [cat_cow, bird_dog, glute_bridge] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [forearm_plank, knee_push_up, superwoman, side_lying_leg_lift, reverse_tabletop] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, knee_hug] }

- slug: shoulder_season
  title: Shoulder Season
  description: Round out your shoulders with overhead presses, tabletops and knee push-ups.
  level: intermediate
  focus: upper_body
  minutes: 16
  premium: true
  thumbnail: { exercise: overhead_press, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [hamstring_curl, overhead_reach, step_jack] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [tricep_kickback, overhead_press, arm_circle, boxer_punch] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [knee_push_up, superwoman, reverse_tabletop] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [downward_dog, knee_hug] }

- slug: hip_hip_hooray
  title: Hip Hip Hooray
  description: Something to cheer about for your outer hips, in standing and lying leg lifts.
  level: intermediate
  focus: hips
  minutes: 18
  premium: true
  thumbnail: { exercise: standing_side_leg_lift, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [march, overhead_reach, good_morning, step_touch, step_jack] }
    - { phase: main, work_sec: 40, rest_sec: 20, exercises: [standing_side_leg_lift] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [side_lying_leg_lift, reverse_tabletop, single_leg_bridge, glute_bridge] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, seated_forward_fold, knee_hug] }

- slug: jeans_day
  title: Jeans Day
  description: Bridges, good mornings and donkey kicks work everything that your back pockets cover.
  level: intermediate
  focus: glutes
  minutes: 20
  premium: false
  thumbnail: { exercise: glute_bridge, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [step_touch, side_bend, overhead_press, hamstring_curl, step_jack] }
    - { phase: main, work_sec: 40, rest_sec: 20, exercises: [standing_side_leg_lift, good_morning] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [donkey_kick, reverse_tabletop, single_leg_bridge, glute_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, downward_dog, seated_forward_fold, knee_hug] }

- slug: thighs_three_ways
  title: Thighs Three Ways
  description: Go backwards with lunges, sideways with side lunges and down with squats.
  level: intermediate
  focus: legs
  minutes: 20
  premium: true
  thumbnail: { exercise: reverse_lunge, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [march, side_bend, arm_circle, hamstring_curl, step_jack] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [standing_side_leg_lift, squat, side_lunge, split_squat, reverse_lunge, squat_pulse] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [quad_stretch, forward_fold, chest_opener, overhead_reach] }

- slug: backless_dress
  title: Backless Dress
  description: Define your upper back and arms with the superwoman and tricep kickbacks.
  level: intermediate
  focus: back
  minutes: 22
  premium: true
  thumbnail: { exercise: superwoman, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, overhead_reach, side_bend, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [tricep_kickback, overhead_press, good_morning] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [bird_dog, superwoman, reverse_tabletop, glute_bridge, single_leg_bridge] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, downward_dog, cobra, knee_hug] }

- slug: slow_sculpt
  title: Slow Sculpt
  description: Taking it slowly makes tabletops, single leg bridges and presses count double.
  level: intermediate
  focus: full_body
  minutes: 25
  premium: true
  thumbnail: { exercise: reverse_tabletop, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [step_jack, leg_swing, arm_circle, dip_and_reach] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 15, exercises: [overhead_press, good_morning, hamstring_curl] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [knee_push_up, forearm_plank, superwoman, reverse_tabletop, single_leg_bridge] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, downward_dog, seated_forward_fold, knee_hug] }

- slug: proper_leg_day
  title: Proper Leg Day
  description: No machines, no queue. Just split squats, pulses and bridges.
  level: intermediate
  focus: legs
  minutes: 25
  premium: true
  thumbnail: { exercise: split_squat, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [step_touch, overhead_reach, overhead_press, hamstring_curl] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [good_morning, reverse_lunge, side_lunge, squat_pulse, split_squat] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [reverse_tabletop, glute_bridge, single_leg_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [hip_flexor_stretch, childs_pose, lying_hamstring_stretch, knee_hug] }

- slug: glute_workshop
  title: Glute Workshop
  description: A detailed session on single leg bridges, side leg lifts and donkey kicks.
  level: intermediate
  focus: glutes
  minutes: 28
  premium: true
  thumbnail: { exercise: single_leg_bridge, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_touch, leg_swing, overhead_press, dip_and_reach] }
    - { phase: main, work_sec: 40, rest_sec: 20, exercises: [standing_side_leg_lift, good_morning] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 20, exercises: [donkey_kick, superwoman, reverse_tabletop, glute_bridge, single_leg_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, downward_dog, seated_forward_fold, knee_hug] }

- slug: shape_and_define
  title: Shape and Define
  description: Upper and lower body share the half hour, with knee push-ups, good mornings and leg lifts.
  level: intermediate
  focus: full_body
  minutes: 30
  premium: true
  thumbnail: { exercise: knee_push_up, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, side_bend, arm_circle, step_touch, step_jack] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [tricep_kickback, boxer_punch, good_morning, overhead_press, hamstring_curl] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [knee_push_up, forearm_plank, superwoman] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [side_lying_leg_lift, reverse_tabletop, glute_bridge, crunch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, cobra, seated_forward_fold] }

- slug: drop_and_press
  title: Drop and Press
  description: Full push-ups and tabletops. Brief, but you'll notice it tomorrow.
  level: advanced
  focus: upper_body
  minutes: 5
  premium: false
  thumbnail: { exercise: push_up, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [cat_cow, bird_dog] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [knee_push_up, push_up, reverse_tabletop] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [downward_dog] }

- slug: flamingo
  title: Flamingo
  description: Stand on one leg and stay there for the single leg deadlift.
  level: advanced
  focus: legs
  minutes: 8
  premium: false
  thumbnail: { exercise: single_leg_deadlift, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_jack, overhead_reach] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [good_morning, standing_side_leg_lift, hamstring_curl, single_leg_deadlift] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [forward_fold, chest_opener, neck_stretch] }

- slug: quad_goals
  title: Quad Goals
  description: Split squats and pulses go after the fronts of your thighs.
  level: advanced
  focus: legs
  minutes: 10
  premium: false
  thumbnail: { exercise: split_squat, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [step_touch, overhead_press, step_jack] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [single_leg_deadlift, squat, squat_pulse, split_squat] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [quad_stretch, forward_fold, overhead_reach] }

- slug: plank_and_lift
  title: Plank and Lift
  description: Plank leg lifts and single leg bridges make your glutes work face down and face up.
  level: advanced
  focus: glutes
  minutes: 10
  premium: false
  thumbnail: { exercise: plank_leg_lift, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [cat_cow, bird_dog, toe_tap] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [plank_leg_lift, side_lying_leg_lift, reverse_tabletop, glute_bridge, single_leg_bridge] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, downward_dog, knee_hug] }

- slug: armed_and_ready
  title: Armed and Ready
  description: Tricep kickbacks prepare the way and push-ups do the heavy lifting.
  level: advanced
  focus: upper_body
  minutes: 12
  premium: false
  thumbnail: { exercise: push_up, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_touch, side_bend, step_jack] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [overhead_press, tricep_kickback] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [push_up, plank_leg_lift, knee_push_up] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, cobra] }

- slug: hinge
  title: Hinge
  description: 'One movement, done very well: good mornings and single leg deadlifts for your whole back line.'
  level: advanced
  focus: back
  minutes: 12
  premium: false
  thumbnail: { exercise: good_morning, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [march, overhead_reach, step_jack] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [overhead_press, good_morning, tricep_kickback, single_leg_deadlift] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [push_up, plank_leg_lift, superwoman] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, seated_forward_fold, knee_hug] }

- slug: strong_legs
  title: Strong Legs
  description: Reverse lunges, side lunges and sumo squats for legs that can take you anywhere.
  level: advanced
  focus: legs
  minutes: 15
  premium: false
  thumbnail: { exercise: reverse_lunge, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_touch, good_morning, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [single_leg_deadlift, squat_pulse, sumo_squat, reverse_lunge, side_lunge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [side_bend, forward_fold] }

- slug: carved_shoulders
  title: Carved Shoulders
  description: Work your shoulders from three directions with presses, push-ups and tabletops.
  level: advanced
  focus: upper_body
  minutes: 15
  premium: true
  thumbnail: { exercise: overhead_press, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [march, leg_swing, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 15, exercises: [tricep_kickback, overhead_press] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 15, exercises: [push_up, knee_push_up, reverse_tabletop] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, knee_hug] }

- slug: left_then_right
  title: Left, Then Right
  description: Even out your sides with single leg deadlifts and single leg bridges.
  level: advanced
  focus: glutes
  minutes: 16
  premium: true
  thumbnail: { exercise: single_leg_deadlift, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [hamstring_curl, arm_circle, dip_and_reach] }
    - { phase: main, work_sec: 50, rest_sec: 15, exercises: [single_leg_deadlift] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 15, exercises: [plank_leg_lift, reverse_tabletop, glute_bridge, single_leg_bridge] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, downward_dog] }

- slug: cape_optional
  title: Cape Optional
  description: The superwoman and plank leg lifts build a back fit for heroics.
  level: advanced
  focus: back
  minutes: 18
  premium: true
  thumbnail: { exercise: superwoman, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, overhead_reach, arm_circle, step_touch] }
    - { phase: main, work_sec: 50, rest_sec: 15, exercises: [overhead_press, single_leg_deadlift] }
    - { phase: main, rounds: 3, work_sec: 50, rest_sec: 15, exercises: [push_up, plank_leg_lift, superwoman] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, childs_pose, downward_dog] }

- slug: steel_seat
  title: Steel Seat
  description: There's no let-up between donkey kicks, plank leg lifts and bridges.
  level: advanced
  focus: glutes
  minutes: 20
  premium: false
  thumbnail: { exercise: donkey_kick, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [step_touch, side_bend, good_morning, step_jack, dip_and_reach] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [standing_side_leg_lift] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [donkey_kick, plank_leg_lift, superwoman, reverse_tabletop, single_leg_bridge, glute_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, downward_dog, seated_forward_fold, knee_hug] }

- slug: jelly_legs
  title: Jelly Legs
  description: Hold the banister afterwards. Pulses, split squats and wall sits are to blame.
  level: advanced
  focus: legs
  minutes: 20
  premium: true
  thumbnail: { exercise: squat_pulse, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, overhead_reach, wall_roll_down, step_jack] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [single_leg_deadlift, squat_pulse, split_squat, wall_sit_heel_raise, wall_sit] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [wall_calf_stretch, quad_stretch, forward_fold] }

- slug: push_up_club
  title: Push-Up Club
  description: Members do full push-ups, knee push-ups and kickbacks until their arms hum.
  level: advanced
  focus: upper_body
  minutes: 22
  premium: true
  thumbnail: { exercise: push_up, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_touch, overhead_reach, side_bend, hamstring_curl] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [overhead_press, tricep_kickback] }
    - { phase: main, rounds: 3, work_sec: 50, rest_sec: 10, exercises: [plank_leg_lift, push_up, knee_push_up, superwoman, reverse_tabletop] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, cobra, knee_hug] }

- slug: dancers_lines
  title: Dancer's Lines
  description: Long, controlled shapes from side leg lifts and single leg deadlifts.
  level: advanced
  focus: hips
  minutes: 25
  premium: true
  thumbnail: { exercise: standing_side_leg_lift, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [hamstring_curl, overhead_reach, leg_swing, dip_and_reach] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [standing_side_leg_lift, single_leg_deadlift] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [plank_leg_lift, push_up, superwoman] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [side_lying_leg_lift, reverse_tabletop, glute_bridge, single_leg_bridge] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, downward_dog, seated_forward_fold, lying_hamstring_stretch] }

- slug: lunge_marathon
  title: Lunge Marathon
  description: Pace yourself through reverse lunges, split squats and side lunges.
  level: advanced
  focus: legs
  minutes: 25
  premium: true
  thumbnail: { exercise: reverse_lunge, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [march, overhead_reach, arm_circle, step_touch, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [good_morning, sumo_squat, squat_pulse, side_lunge] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [split_squat, single_leg_deadlift, reverse_lunge, squat] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [reverse_tabletop, glute_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [hip_flexor_stretch, childs_pose, knee_hug] }

- slug: posterior_power
  title: Posterior Power
  description: Everything behind you gets stronger with deadlifts, the superwoman and single leg bridges.
  level: advanced
  focus: glutes
  minutes: 28
  premium: true
  thumbnail: { exercise: single_leg_deadlift, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_touch, side_bend, good_morning, step_jack, dip_and_reach] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [standing_side_leg_lift, single_leg_deadlift] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 10, exercises: [knee_push_up, push_up, plank_leg_lift, superwoman] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [side_lying_leg_lift, reverse_tabletop, glute_bridge, single_leg_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, childs_pose, knee_hug] }

- slug: sculptors_studio
  title: Sculptor's Studio
  description: Chip away patiently with push-ups, good mornings and side leg lifts.
  level: advanced
  focus: full_body
  minutes: 30
  premium: true
  thumbnail: { exercise: push_up, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [hamstring_curl, overhead_reach, overhead_press, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [tricep_kickback, boxer_punch, good_morning] }
    - { phase: main, rounds: 3, work_sec: 50, rest_sec: 10, exercises: [forearm_plank, plank_leg_lift, knee_push_up] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [push_up, superwoman, side_lying_leg_lift, reverse_tabletop] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, downward_dog, cobra] }
