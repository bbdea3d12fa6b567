- slug: five_minute_spark
  title: Five-Minute Spark
  description: Too busy to exercise? Step jacks and punches fit into an advert break.
  level: beginner
  focus: cardio
  minutes: 5
  premium: false
  thumbnail: { exercise: step_jack, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, side_bend] }
    - { phase: main, work_sec: 30, rest_sec: 15, exercises: [step_touch, step_jack, dip_and_reach, boxer_punch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [forward_fold] }

- slug: first_jumping_jacks
  title: First Jumping Jacks
  description: Try a little bounce. Jumping jacks share the time with an easy step touch.
  level: beginner
  focus: cardio
  minutes: 8
  premium: false
  thumbnail: { exercise: jumping_jack, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_jack, overhead_reach] }
    - { phase: main, work_sec: 30, rest_sec: 15, exercises: [march, front_kick, jumping_jack, dip_and_reach, step_touch, squat] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [side_bend, forward_fold, chest_opener] }

- slug: quick_cardio
  title: Quick Cardio
  description: A simple way to get out of breath, with jumping jacks and a jog on the spot.
  level: beginner
  focus: cardio
  minutes: 10
  premium: false
  thumbnail: { exercise: jumping_jack, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_touch, good_morning, hamstring_curl] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [squat, jog, front_kick, jumping_jack] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [chest_opener, neck_stretch] }

- slug: kitchen_disco
  title: Kitchen Disco
  description: Put your own music on. Step touches and hamstring curls go with almost any song.
  level: beginner
  focus: cardio
  minutes: 10
  premium: false
  thumbnail: { exercise: step_touch, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_jack, overhead_reach, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [march, hamstring_curl, step_touch, boxer_punch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [chest_opener, neck_stretch] }

- slug: punch_it_out
  title: Punch It Out
  description: Had one of those days? Give it to the air with punches and front kicks.
  level: beginner
  focus: upper_body
  minutes: 12
  premium: false
  thumbnail: { exercise: boxer_punch, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_touch, side_bend, arm_circle] }
    - { phase: main, work_sec: 30, rest_sec: 15, exercises: [march, front_kick, step_jack] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [standing_side_crunch, hamstring_curl, dip_and_reach, boxer_punch] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [quad_stretch, chest_opener] }

- slug: no_jump_starter
  title: No-Jump Starter
  description: 'Proof that you can work up a sweat with one foot always down: step jacks, dips and reaches, no hops.'
  level: beginner
  focus: cardio
  minutes: 12
  premium: false
  thumbnail: { exercise: step_jack, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, overhead_press, good_morning] }
    - { phase: main, work_sec: 30, rest_sec: 15, exercises: [step_touch, step_jack, front_kick] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [boxer_punch, standing_side_crunch, dip_and_reach, hamstring_curl] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [quad_stretch, chest_opener] }

- slug: morning_buzz
  title: Morning Buzz
  description: Better than a second coffee. Jog, squat and reach until you feel properly awake.
  level: beginner
  focus: cardio
  minutes: 15
  premium: false
  thumbnail: { exercise: jog, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, good_morning, step_touch] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 15, exercises: [hamstring_curl, front_kick, jog, squat, dip_and_reach] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [quad_stretch, overhead_reach] }

- slug: babys_asleep
  title: Baby's Asleep
  description: Soft-footed intervals of side crunches and hamstring curls that won't wake anyone.
  level: beginner
  focus: cardio
  minutes: 15
  premium: true
  thumbnail: { exercise: standing_side_crunch, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_touch, leg_swing, arm_circle] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 20, exercises: [march, hamstring_curl, step_jack, dip_and_reach, boxer_punch, standing_side_crunch] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [quad_stretch, chest_opener, overhead_reach] }

- slug: bounce_back
  title: Bounce Back
  description: Coming back after a break? Squats and jumping jacks remind your legs what to do.
  level: beginner
  focus: legs
  minutes: 16
  premium: true
  thumbnail: { exercise: squat, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, leg_swing, step_jack] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 15, exercises: [step_touch, squat, hamstring_curl, jumping_jack, dip_and_reach] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [chest_opener, neck_stretch] }

- slug: kick_start
  title: Kick Start
  description: Front kicks are the star here, with marching to let you catch your breath.
  level: beginner
  focus: legs
  minutes: 18
  premium: true
  thumbnail: { exercise: front_kick, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, side_bend, leg_swing, good_morning, step_touch] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 20, exercises: [march, dip_and_reach, step_touch, front_kick, step_jack, hamstring_curl] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [quad_stretch, chest_opener, neck_stretch] }

- slug: rainy_day_walk
  title: Rainy Day Walk
  description: When it's pouring outside, march, step and curl your way through an indoor walk.
  level: beginner
  focus: cardio
  minutes: 20
  premium: false
  thumbnail: { exercise: march, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, side_bend, leg_swing, good_morning, step_touch] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [march, step_touch, dip_and_reach, boxer_punch] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [front_kick, standing_side_crunch, step_jack, hamstring_curl] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [quad_stretch, forward_fold, chest_opener, overhead_reach] }

- slug: rosy_cheeks
  title: Rosy Cheeks
  description: Finish with a glow from jogging, punching and jumping jacks.
  level: beginner
  focus: cardio
  minutes: 20
  premium: true
  thumbnail: { exercise: jog, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, overhead_reach, leg_swing, hamstring_curl] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [step_touch, step_jack, squat, jumping_jack] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [dip_and_reach, boxer_punch, jog, front_kick] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [quad_stretch, forward_fold, side_bend, chest_opener] }

- slug: waistline_cardio
  title: Waistline Cardio
  description: Your middle joins in on every side crunch and front kick.
  level: beginner
  focus: abs
  minutes: 22
  premium: true
  thumbnail: { exercise: standing_side_crunch, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, overhead_reach, arm_circle, leg_swing, step_touch] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [march, hamstring_curl, standing_side_crunch, boxer_punch] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 15, exercises: [step_touch, dip_and_reach, step_jack, front_kick] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [quad_stretch, side_bend, forward_fold, chest_opener] }

- slug: find_your_rhythm
  title: Find Your Rhythm
  description: Settle into a beat you can keep with step jacks, step touches and punches.
  level: beginner
  focus: cardio
  minutes: 25
  premium: true
  thumbnail: { exercise: step_jack, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, overhead_reach, overhead_press, leg_swing, step_touch] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [march, dip_and_reach, boxer_punch, step_touch] }
    - { phase: main, rounds: 4, work_sec: 30, rest_sec: 15, exercises: [step_jack, standing_side_crunch, front_kick, hamstring_curl] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [quad_stretch, side_bend, chest_opener] }

- slug: stamina_builder
  title: Stamina Builder
  description: Go a bit longer than last time, on a menu of squats, jogging and kicks.
  level: beginner
  focus: legs
  minutes: 25
  premium: true
  thumbnail: { exercise: squat, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_jack, side_bend, leg_swing, overhead_press, good_morning] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [march, jog, squat, hamstring_curl] }
    - { phase: main, rounds: 4, work_sec: 30, rest_sec: 15, exercises: [dip_and_reach, jumping_jack, front_kick, step_touch] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [quad_stretch, forward_fold, chest_opener, overhead_reach] }

- slug: happy_heart
  title: Happy Heart
  description: Cheerful, joint-friendly intervals built around big reaches and hamstring curls.
  level: beginner
  focus: cardio
  minutes: 28
  premium: true
  thumbnail: { exercise: dip_and_reach, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, side_bend, leg_swing, good_morning, step_touch] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 20, exercises: [march, step_jack, step_touch, standing_side_crunch] }
    - { phase: main, rounds: 4, work_sec: 30, rest_sec: 20, exercises: [boxer_punch, dip_and_reach, hamstring_curl, front_kick] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [quad_stretch, forward_fold, overhead_reach, neck_stretch] }

- slug: half_hour_hero
  title: Half-Hour Hero
  description: Your longest cardio yet, and not one jump in it. Box, kick and step to the finish.
  level: beginner
  focus: cardio
  minutes: 30
  premium: true
  thumbnail: { exercise: boxer_punch, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, leg_swing, arm_circle, good_morning, step_touch] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [march, front_kick, step_jack, dip_and_reach] }
    - { phase: main, rounds: 4, work_sec: 40, rest_sec: 15, exercises: [standing_side_crunch, hamstring_curl, boxer_punch, step_touch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [quad_stretch, forward_fold, overhead_reach] }

- slug: pulse_raiser
  title: Pulse Raiser
  description: High knees and skipping take you from sofa to sweaty in five minutes.
  level: intermediate
  focus: cardio
  minutes: 5
  premium: false
  thumbnail: { exercise: high_knees, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 20, rest_sec: 5, exercises: [step_jack, overhead_reach] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [step_back_burpee, high_knees, skipping, heel_kick] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [chest_opener] }

- slug: skip_the_rope
  title: Skip the Rope
  description: All the fun of skipping with nothing to trip over, plus a burst of heel kicks.
  level: intermediate
  focus: cardio
  minutes: 8
  premium: false
  thumbnail: { exercise: skipping, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_jack, side_bend] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [inchworm, heel_kick, step_back_burpee, skipping, high_knees, jumping_jack] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [chest_opener, overhead_reach] }

- slug: power_knees
  title: Power Knees
  description: Pull hard on every power knee and follow through with punches.
  level: intermediate
  focus: abs
  minutes: 10
  premium: false
  thumbnail: { exercise: power_knee, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [march, side_bend, step_touch] }
    - { phase: main, work_sec: 40, rest_sec: 20, exercises: [standing_side_crunch, boxer_punch, power_knee, step_jack, front_kick, inchworm] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [overhead_reach, chest_opener] }

- slug: jack_attack
  title: Jack Attack
  description: Jumping jacks and high knees make a small space feel like a running track.
  level: intermediate
  focus: cardio
  minutes: 10
  premium: false
  thumbnail: { exercise: jumping_jack, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [step_touch, good_morning, dip_and_reach] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [squat_pulse, skipping, step_back_burpee, heel_kick, high_knees, jumping_jack] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [quad_stretch, chest_opener] }

- slug: silent_sweat
  title: Silent Sweat
  description: Slow mountain climbers and front kicks are tough on you and easy on the floorboards.
  level: intermediate
  focus: cardio
  minutes: 12
  premium: false
  thumbnail: { exercise: slow_mountain_climber, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_jack, overhead_reach, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [inchworm, front_kick, power_knee] }
    - { phase: main, work_sec: 40, rest_sec: 20, exercises: [slow_mountain_climber] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [downward_dog, cobra] }

- slug: base_camp
  title: Base Camp
  description: Start your ascent with mountain climbers and step-back burpees.
  level: intermediate
  focus: full_body
  minutes: 12
  premium: false
  thumbnail: { exercise: mountain_climber, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [step_jack, overhead_reach, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [standing_side_crunch, squat_pulse, heel_kick, step_back_burpee] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [mountain_climber] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, downward_dog] }

- slug: shadow_boxer
  title: Shadow Boxer
  description: Guard up. Trade punches, kicks and knees with an opponent who never hits back.
  level: intermediate
  focus: upper_body
  minutes: 15
  premium: false
  thumbnail: { exercise: boxer_punch, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [step_touch, leg_swing, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [step_jack, power_knee, boxer_punch, front_kick, inchworm] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [side_bend, overhead_reach] }

- slug: playground_cardio
  title: Playground Cardio
  description: Remember when this was just playing? Skip, do star jumps and kick your heels.
  level: intermediate
  focus: cardio
  minutes: 15
  premium: true
  thumbnail: { exercise: skipping, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [march, leg_swing, hamstring_curl] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [inchworm, jumping_jack, power_knee, skipping, heel_kick] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [forward_fold, chest_opener] }

- slug: legs_on_fire
  title: Legs on Fire
  description: Squat pulses tire your legs, and high knees ask them to run anyway.
  level: intermediate
  focus: legs
  minutes: 16
  premium: true
  thumbnail: { exercise: squat_pulse, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [hamstring_curl, side_bend, step_jack] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [squat_pulse, skipping, step_back_burpee, high_knees, power_knee, jumping_jack] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [quad_stretch, chest_opener] }

- slug: inch_by_inch
  title: Inch by Inch
  description: Inchworms and step jacks keep your heart rate up without any landing.
  level: intermediate
  focus: full_body
  minutes: 18
  premium: true
  thumbnail: { exercise: inchworm, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_touch, overhead_reach, leg_swing, hamstring_curl] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [standing_side_crunch, power_knee, inchworm, boxer_punch, step_jack] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [slow_mountain_climber] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, downward_dog, seated_forward_fold, knee_hug] }

- slug: sweat_twenty
  title: Sweat Twenty
  description: A dependable weekday sweat of heel kicks, squats and mountain climbers.
  level: intermediate
  focus: cardio
  minutes: 20
  premium: false
  thumbnail: { exercise: heel_kick, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, side_bend, leg_swing, step_touch, dip_and_reach] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 20, exercises: [squat, high_knees, skipping, heel_kick] }
    - { phase: main, work_sec: 40, rest_sec: 20, exercises: [mountain_climber] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, childs_pose, lying_hamstring_stretch] }

- slug: top_floor_flat
  title: Top-Floor Flat
  description: 'Made for thin floors: dips and reaches, power knees and side crunches.'
  level: intermediate
  focus: cardio
  minutes: 20
  premium: true
  thumbnail: { exercise: dip_and_reach, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, overhead_reach, arm_circle, hamstring_curl] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 20, exercises: [standing_side_crunch, front_kick, power_knee, dip_and_reach] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [quad_stretch, side_bend, neck_stretch] }

- slug: burpee_school
  title: Burpee School
  description: Learn the pieces with inchworms and squats, then join them in a step-back burpee.
  level: intermediate
  focus: full_body
  minutes: 22
  premium: true
  thumbnail: { exercise: inchworm, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [march, overhead_reach, arm_circle, step_jack, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [standing_side_crunch, high_knees, squat_pulse, heel_kick] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [squat, inchworm, step_back_burpee, skipping] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [quad_stretch, forward_fold, chest_opener] }

- slug: grounded_burn
  title: Grounded Burn
  description: Cardio for your core, with side crunches, slow climbers and no jumping.
  level: intermediate
  focus: abs
  minutes: 25
  premium: true
  thumbnail: { exercise: standing_side_crunch, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, overhead_reach, overhead_press, arm_circle, hamstring_curl] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [step_touch, standing_side_crunch, power_knee, step_jack] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [dip_and_reach, boxer_punch, front_kick, inchworm] }
    - { phase: main, work_sec: 40, rest_sec: 20, exercises: [slow_mountain_climber] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, downward_dog, knee_hug] }

- slug: second_wind
  title: Second Wind
  description: Just when you think you're done, there's more in you. Skipping, jogging and jacks will find it.
  level: intermediate
  focus: cardio
  minutes: 25
  premium: true
  thumbnail: { exercise: skipping, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, side_bend, good_morning, step_touch] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 15, exercises: [squat_pulse, high_knees, step_back_burpee] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 15, exercises: [jog, heel_kick, skipping, jumping_jack] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [quad_stretch, forward_fold, chest_opener] }

- slug: kickbox_endurance
  title: Kickbox Endurance
  description: Go the distance with front kicks, power knees and plenty of punches.
  level: intermediate
  focus: cardio
  minutes: 28
  premium: true
  thumbnail: { exercise: front_kick, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [march, overhead_reach, side_bend, overhead_press] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [step_touch, power_knee, boxer_punch, standing_side_crunch] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 15, exercises: [front_kick, inchworm, dip_and_reach, step_jack, hamstring_curl] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [quad_stretch, forward_fold, chest_opener, neck_stretch] }

- slug: soft_landing
  title: Soft Landing
  description: A full half hour that spares your joints, powered by step jacks, inchworms and hamstring curls.
  level: intermediate
  focus: cardio
  minutes: 30
  premium: true
  thumbnail: { exercise: step_jack, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [march, side_bend, leg_swing, overhead_press, step_touch] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [standing_side_crunch, power_knee, boxer_punch] }
    - { phase: main, rounds: 4, work_sec: 40, rest_sec: 15, exercises: [dip_and_reach, step_jack, hamstring_curl, inchworm] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [slow_mountain_climber] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, downward_dog, seated_forward_fold, lying_hamstring_stretch] }

- slug: burpee_blitz
  title: Burpee Blitz
  description: It's only five minutes. Keep telling yourself that during the burpees.
  level: advanced
  focus: full_body
  minutes: 5
  premium: false
  thumbnail: { exercise: burpee, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 20, rest_sec: 10, exercises: [hamstring_curl, overhead_press] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [squat_pulse, burpee, squat_jump] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [v_up] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose] }

- slug: air_time
  title: Air Time
  description: Spend as long off the ground as you can in squat jumps and high knees.
  level: advanced
  focus: legs
  minutes: 8
  premium: false
  thumbnail: { exercise: squat_jump, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [step_touch, arm_circle] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [heel_kick, high_knees, squat_jump, skipping, burpee] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [forward_fold, chest_opener] }

- slug: redline
  title: Redline
  description: Flat-out high knees and mountain climbers for days when ten minutes is all there is.
  level: advanced
  focus: cardio
  minutes: 10
  premium: false
  thumbnail: { exercise: high_knees, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [step_jack, overhead_reach, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [high_knees, burpee, squat_jump] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [mountain_climber] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [hip_flexor_stretch, cat_cow, childs_pose] }

- slug: stealth_mode
  title: Stealth Mode
  description: Fierce and noiseless. Power knees and slow climbers leave nowhere to hide.
  level: advanced
  focus: cardio
  minutes: 10
  premium: false
  thumbnail: { exercise: power_knee, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [step_jack, side_bend, dip_and_reach] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [step_touch, power_knee, inchworm, front_kick, hamstring_curl] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [slow_mountain_climber, v_up] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, downward_dog] }

- slug: title_fight
  title: Title Fight
  description: Throw punches and kicks as though the belt depends on it.
  level: advanced
  focus: upper_body
  minutes: 12
  premium: false
  thumbnail: { exercise: boxer_punch, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [march, overhead_reach, step_touch] }
    - { phase: main, work_sec: 50, rest_sec: 15, exercises: [hamstring_curl, boxer_punch, dip_and_reach] }
    - { phase: main, work_sec: 50, rest_sec: 15, exercises: [inchworm, front_kick, step_jack, power_knee] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [quad_stretch, forward_fold] }

- slug: v_for_velocity
  title: V for Velocity
  description: V-ups and inchworms push your pulse up from the middle outwards.
  level: advanced
  focus: abs
  minutes: 12
  premium: false
  thumbnail: { exercise: v_up, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [hamstring_curl, overhead_reach, step_jack] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [standing_side_crunch, power_knee, inchworm] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [slow_mountain_climber, v_up] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, childs_pose, cobra] }

- slug: spring_loaded
  title: Spring Loaded
  description: Coil in the squat pulse, explode in the squat jump and skip it off.
  level: advanced
  focus: legs
  minutes: 15
  premium: false
  thumbnail: { exercise: squat_pulse, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [hamstring_curl, side_bend, step_jack] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 15, exercises: [squat_pulse, skipping, burpee, heel_kick, squat_jump] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [quad_stretch, forward_fold, chest_opener] }

- slug: low_impact_high_heat
  title: Low Impact, High Heat
  description: Speed replaces bounce in step jacks, power knees and reaches.
  level: advanced
  focus: cardio
  minutes: 15
  premium: true
  thumbnail: { exercise: power_knee, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [march, leg_swing, hamstring_curl] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [standing_side_crunch, power_knee, step_jack, dip_and_reach, inchworm, boxer_punch] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [overhead_reach, chest_opener] }

- slug: summit_push
  title: Summit Push
  description: The air gets thin between the mountain climbers and the burpees.
  level: advanced
  focus: full_body
  minutes: 16
  premium: true
  thumbnail: { exercise: mountain_climber, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [step_jack, overhead_press, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [standing_side_crunch, burpee, squat_pulse, squat_jump] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [mountain_climber, v_up] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [hip_flexor_stretch, cat_cow] }

- slug: knees_and_crunches
  title: Knees and Crunches
  description: Drive with power knees, fold with V-ups and bend with side crunches.
  level: advanced
  focus: abs
  minutes: 18
  premium: true
  thumbnail: { exercise: power_knee, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_touch, overhead_reach, arm_circle, step_jack, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [standing_side_crunch, boxer_punch, power_knee, front_kick, inchworm] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [slow_mountain_climber, v_up] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, childs_pose, cobra] }

- slug: track_day
  title: Track Day
  description: 'A sprinter''s drills in your living room: heel kicks, high knees and squat jumps.'
  level: advanced
  focus: cardio
  minutes: 20
  premium: false
  thumbnail: { exercise: heel_kick, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [march, arm_circle, leg_swing, step_jack] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [squat_pulse, power_knee, squat_jump] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [skipping, burpee, high_knees, heel_kick] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [quad_stretch, forward_fold, side_bend, overhead_reach] }

- slug: smoulder
  title: Smoulder
  description: No jumps, just heat that keeps building through inchworms, front kicks and slow climbers.
  level: advanced
  focus: full_body
  minutes: 20
  premium: true
  thumbnail: { exercise: inchworm, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, overhead_press, good_morning, hamstring_curl] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [standing_side_crunch, inchworm, power_knee, front_kick, boxer_punch] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 10, exercises: [slow_mountain_climber, v_up] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, downward_dog, cobra, knee_hug] }

- slug: thunderstorm
  title: Thunderstorm
  description: Loud, fast and refreshing afterwards, with burpees, jacks and skipping.
  level: advanced
  focus: full_body
  minutes: 22
  premium: true
  thumbnail: { exercise: burpee, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, overhead_reach, overhead_press, step_jack] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 15, exercises: [standing_side_crunch, jumping_jack, squat] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 15, exercises: [skipping, squat_pulse, burpee, squat_jump] }
    - { phase: main, work_sec: 50, rest_sec: 15, exercises: [v_up] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [hip_flexor_stretch, childs_pose, knee_hug] }

- slug: fight_camp
  title: Fight Camp
  description: Train like a kickboxer before a bout, drilling kicks, punches and knees.
  level: advanced
  focus: cardio
  minutes: 25
  premium: true
  thumbnail: { exercise: front_kick, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, leg_swing, good_morning, step_touch, step_jack] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 15, exercises: [hamstring_curl, power_knee, inchworm] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 15, exercises: [dip_and_reach, boxer_punch, front_kick, standing_side_crunch] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [quad_stretch, forward_fold, side_bend, chest_opener] }

- slug: empty_the_tank
  title: Empty the Tank
  description: Save nothing for later. Squat jumps, burpees and heel kicks will use it all.
  level: advanced
  focus: legs
  minutes: 25
  premium: true
  thumbnail: { exercise: squat_jump, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_touch, overhead_reach, leg_swing, hamstring_curl, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 15, exercises: [power_knee, burpee, skipping] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 15, exercises: [step_back_burpee, heel_kick, high_knees, squat_jump] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [quad_stretch, forward_fold, chest_opener] }

- slug: quiet_storm
  title: Quiet Storm
  description: Long, hard intervals of slow climbers, V-ups and step jacks without a single thud.
  level: advanced
  focus: abs
  minutes: 28
  premium: true
  thumbnail: { exercise: slow_mountain_climber, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_touch, arm_circle, leg_swing, dip_and_reach] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 10, exercises: [hamstring_curl, step_jack, standing_side_crunch] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [boxer_punch, front_kick, inchworm, power_knee] }
    - { phase: main, rounds: 4, work_sec: 40, rest_sec: 10, exercises: [slow_mountain_climber, v_up] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, childs_pose, lying_hamstring_stretch] }

- slug: the_long_burn
  title: The Long Burn
  description: Thirty minutes of relentless, jump-free effort from reaches, power knees and inchworms.
  level: advanced
  focus: cardio
  minutes: 30
  premium: true
  thumbnail: { exercise: dip_and_reach, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [march, overhead_press, leg_swing, step_touch] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [march, standing_side_crunch, hamstring_curl, power_knee, inchworm] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [dip_and_reach, step_jack, step_touch, boxer_punch, front_kick] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 10, exercises: [slow_mountain_climber, v_up] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, childs_pose, lying_hamstring_stretch, knee_hug] }
