- slug: just_five_minutes
  title: Just Five Minutes
  description: Starting is the hard part. Some reaches and presses, and you have done it.
  level: beginner
  focus: full_body
  minutes: 5
  premium: false
  thumbnail: { exercise: dip_and_reach, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [hamstring_curl, overhead_reach] }
    - { phase: main, work_sec: 30, rest_sec: 15, exercises: [overhead_press, good_morning, standing_side_crunch, dip_and_reach] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [chest_opener] }

- slug: little_and_often
  title: Little and Often
  description: A small helping of step jacks and bridges that you could manage any day.
  level: beginner
  focus: full_body
  minutes: 8
  premium: false
  thumbnail: { exercise: step_jack, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [hamstring_curl, arm_circle] }
    - { phase: main, work_sec: 30, rest_sec: 15, exercises: [tricep_kickback, front_kick, step_jack] }
    - { phase: main, work_sec: 30, rest_sec: 15, exercises: [toe_tap, dead_bug, glute_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, childs_pose, seated_forward_fold] }

- slug: fresh_start
  title: Fresh Start
  description: Begin here, with friendly step touches, good mornings and crunches.
  level: beginner
  focus: full_body
  minutes: 10
  premium: false
  thumbnail: { exercise: step_touch, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, arm_circle, hamstring_curl] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [overhead_press, good_morning, step_touch] }
    - { phase: main, work_sec: 30, rest_sec: 15, exercises: [toe_tap, crunch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, knee_hug] }

- slug: the_basics
  title: The Basics
  description: The squat and the knee plank are worth knowing for life.
  level: beginner
  focus: full_body
  minutes: 10
  premium: false
  thumbnail: { exercise: knee_plank, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [hamstring_curl, overhead_press, step_jack] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [squat, front_kick] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [bird_dog, knee_plank] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, knee_hug] }

- slug: no_mat_needed
  title: No Mat Needed
  description: Stay on your feet throughout for punches, side leg lifts and presses.
  level: beginner
  focus: full_body
  minutes: 12
  premium: false
  thumbnail: { exercise: standing_side_leg_lift, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, side_bend, dip_and_reach] }
    - { phase: main, work_sec: 30, rest_sec: 15, exercises: [tricep_kickback, standing_side_leg_lift, hamstring_curl] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [overhead_press, good_morning, standing_side_crunch, boxer_punch] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [forward_fold, chest_opener] }

- slug: feel_good_twelve
  title: Feel-Good Twelve
  description: A reliable mood lifter made of front kicks and bird dogs.
  level: beginner
  focus: full_body
  minutes: 12
  premium: false
  thumbnail: { exercise: front_kick, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_jack, side_bend, dip_and_reach] }
    - { phase: main, work_sec: 30, rest_sec: 15, exercises: [standing_side_crunch, front_kick] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [bird_dog, side_lying_leg_lift, toe_tap] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, cobra, knee_hug] }

- slug: before_the_school_run
  title: Before the School Run
  description: Fit in jumping jacks, squats and dead bugs before anyone asks where their shoes are.
  level: beginner
  focus: full_body
  minutes: 15
  premium: false
  thumbnail: { exercise: jumping_jack, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [hamstring_curl, arm_circle, step_jack] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 15, exercises: [squat, jumping_jack] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 15, exercises: [bird_dog, dead_bug, glute_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, lying_hamstring_stretch] }

- slug: easy_does_it
  title: Easy Does It
  description: 'For low-energy days: hamstring curls, tricep kickbacks and toe taps.'
  level: beginner
  focus: full_body
  minutes: 15
  premium: true
  thumbnail: { exercise: hamstring_curl, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_touch, leg_swing, step_jack] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 15, exercises: [tricep_kickback, good_morning, hamstring_curl] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [side_lying_leg_lift, toe_tap] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, seated_forward_fold] }

- slug: move_and_tone
  title: Move and Tone
  description: A bit of puff from jogging and a bit of shape from sumo squats.
  level: beginner
  focus: legs
  minutes: 16
  premium: true
  thumbnail: { exercise: jog, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_touch, leg_swing, step_jack] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [good_morning, jog, hamstring_curl] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [front_kick, standing_side_crunch, standing_side_leg_lift, sumo_squat] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [quad_stretch, overhead_reach] }

- slug: midweek_lift
  title: Midweek Lift
  description: Get over the hump with step jacks, donkey kicks and bridges.
  level: beginner
  focus: glutes
  minutes: 18
  premium: true
  thumbnail: { exercise: donkey_kick, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, side_bend, overhead_press, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [standing_side_leg_lift, step_touch, step_jack] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [donkey_kick, bird_dog, glute_bridge, toe_tap] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, childs_pose, seated_forward_fold, knee_hug] }

- slug: everyday_strong
  title: Everyday Strong
  description: Bend, reach and brace as real life asks you to, with good mornings, reaches and knee planks.
  level: beginner
  focus: full_body
  minutes: 20
  premium: false
  thumbnail: { exercise: good_morning, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_touch, overhead_reach, arm_circle, hamstring_curl, step_jack] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 20, exercises: [tricep_kickback, good_morning, march, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 20, exercises: [bird_dog, knee_plank] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, cobra, seated_forward_fold, knee_hug] }

- slug: a_bit_of_everything
  title: A Bit of Everything
  description: Can't decide? Have squats, punches and crunches.
  level: beginner
  focus: full_body
  minutes: 20
  premium: true
  thumbnail: { exercise: squat, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, overhead_reach, good_morning, hamstring_curl] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 20, exercises: [step_jack, squat, boxer_punch] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 20, exercises: [bird_dog, glute_bridge, crunch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, childs_pose, knee_hug] }

- slug: garden_ready
  title: Garden Ready
  description: Prepare for digging and weeding with bird dogs, good mornings and presses.
  level: beginner
  focus: back
  minutes: 22
  premium: true
  thumbnail: { exercise: bird_dog, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_touch, side_bend, arm_circle, hamstring_curl, step_jack] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 15, exercises: [overhead_press, standing_side_crunch, good_morning, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [donkey_kick, bird_dog, toe_tap] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, childs_pose, cobra, knee_hug] }

- slug: steady_as_she_goes
  title: Steady as She Goes
  description: An even pace carries you through side crunches, kicks and side leg lifts.
  level: beginner
  focus: full_body
  minutes: 25
  premium: true
  thumbnail: { exercise: standing_side_crunch, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [hamstring_curl, side_bend, leg_swing, dip_and_reach] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 20, exercises: [tricep_kickback, boxer_punch, front_kick, overhead_press, standing_side_crunch] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 20, exercises: [side_lying_leg_lift, crunch] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, childs_pose, cobra, knee_hug] }

- slug: getting_stronger
  title: Getting Stronger
  description: Notice how much easier sumo squats, jacks and bridges have become.
  level: beginner
  focus: legs
  minutes: 25
  premium: true
  thumbnail: { exercise: sumo_squat, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, side_bend, overhead_press, step_touch, step_jack] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 15, exercises: [hamstring_curl, dip_and_reach, sumo_squat, squat, jumping_jack] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [bird_dog, side_lying_leg_lift, toe_tap, glute_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, lying_hamstring_stretch, knee_hug] }

- slug: weekend_workout
  title: Weekend Workout
  description: With time to spare, enjoy step touches, tricep kickbacks and dead bugs.
  level: beginner
  focus: full_body
  minutes: 28
  premium: true
  thumbnail: { exercise: step_touch, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [hamstring_curl, overhead_reach, side_bend, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 20, exercises: [tricep_kickback, standing_side_leg_lift, step_touch] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 20, exercises: [boxer_punch, good_morning, march, overhead_press] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 20, exercises: [bird_dog, crunch, dead_bug, glute_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, childs_pose, seated_forward_fold, knee_hug] }

- slug: thirty_and_thriving
  title: Thirty and Thriving
  description: A real milestone. Earn it with punches, donkey kicks and knee planks.
  level: beginner
  focus: full_body
  minutes: 30
  premium: true
  thumbnail: { exercise: donkey_kick, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, overhead_reach, arm_circle, hamstring_curl, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [overhead_press, good_morning, step_touch] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [standing_side_crunch, tricep_kickback, front_kick, boxer_punch] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 15, exercises: [bird_dog, donkey_kick, knee_plank, crunch, glute_bridge] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, childs_pose, cobra, seated_forward_fold] }

- slug: express_total_body
  title: Express Total Body
  description: Step-back burpees use nearly every muscle you own, which saves time.
  level: intermediate
  focus: full_body
  minutes: 5
  premium: false
  thumbnail: { exercise: step_back_burpee, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 20, rest_sec: 5, exercises: [dip_and_reach, side_bend] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [step_back_burpee] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [superwoman, reverse_tabletop, single_leg_stretch] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose] }

- slug: hotel_room
  title: Hotel Room
  description: Inchworms and crunches fit between the bed and the suitcase.
  level: intermediate
  focus: full_body
  minutes: 8
  premium: false
  thumbnail: { exercise: inchworm, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, overhead_press] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [inchworm] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [slow_mountain_climber, superwoman, reverse_tabletop, crunch, flutter_kick] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, downward_dog] }

- slug: lunge_and_plank
  title: Lunge and Plank
  description: Reverse lunges and the forearm plank make a very efficient pair.
  level: intermediate
  focus: full_body
  minutes: 10
  premium: false
  thumbnail: { exercise: reverse_lunge, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [march, overhead_reach, step_jack] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [reverse_lunge, heel_kick, power_knee] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [forearm_plank, superwoman, seated_knee_tuck] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, childs_pose] }

- slug: smooth_operator
  title: Smooth Operator
  description: Nothing jerky and nothing jumpy, only power knees and knee push-ups.
  level: intermediate
  focus: full_body
  minutes: 10
  premium: false
  thumbnail: { exercise: knee_push_up, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_jack, arm_circle, dip_and_reach] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [good_morning, power_knee] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [slow_mountain_climber, knee_push_up, seated_knee_tuck, single_leg_stretch] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, lying_hamstring_stretch] }

- slug: after_work_reset
  title: After-Work Reset
  description: Mark the end of the working day with punches and the superwoman.
  level: intermediate
  focus: full_body
  minutes: 12
  premium: false
  thumbnail: { exercise: boxer_punch, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [march, arm_circle, step_jack] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [boxer_punch] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [superwoman, side_lying_leg_lift, reverse_crunch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, seated_forward_fold, knee_hug] }

- slug: floor_show
  title: Floor Show
  description: It all happens on the mat, starring slow climbers and the reverse tabletop.
  level: intermediate
  focus: full_body
  minutes: 12
  premium: false
  thumbnail: { exercise: slow_mountain_climber, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [cat_cow, bird_dog, glute_bridge] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [slow_mountain_climber, knee_push_up, superwoman] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [seated_knee_tuck, reverse_tabletop, single_leg_bridge, single_leg_stretch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [downward_dog, cobra, knee_hug] }

- slug: sweat_and_shape
  title: Sweat and Shape
  description: Skipping brings the sweat. Squats and knee push-ups bring the shape.
  level: intermediate
  focus: full_body
  minutes: 15
  premium: false
  thumbnail: { exercise: skipping, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, arm_circle, dip_and_reach] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [squat, skipping] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 15, exercises: [knee_push_up, reverse_tabletop, single_leg_stretch] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [hip_flexor_stretch, childs_pose, downward_dog] }

- slug: balanced_body
  title: Balanced Body
  description: Left matches right after side planks and standing leg lifts.
  level: intermediate
  focus: full_body
  minutes: 15
  premium: true
  thumbnail: { exercise: side_plank, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [step_touch, overhead_press, hamstring_curl] }
    - { phase: main, work_sec: 40, rest_sec: 20, exercises: [standing_side_leg_lift] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [slow_mountain_climber, superwoman, side_plank, reverse_crunch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, downward_dog] }

- slug: on_your_feet
  title: On Your Feet
  description: A standing circuit of side lunges, high knees and presses.
  level: intermediate
  focus: legs
  minutes: 16
  premium: true
  thumbnail: { exercise: side_lunge, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [step_touch, side_bend, hamstring_curl] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [overhead_press, high_knees, side_lunge, reverse_lunge, skipping, split_squat] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [quad_stretch, overhead_reach] }

- slug: upper_hand
  title: Upper Hand
  description: Arms lead and the rest follows, in knee push-ups, punches and inchworms.
  level: intermediate
  focus: upper_body
  minutes: 18
  premium: true
  thumbnail: { exercise: knee_push_up, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, side_bend, arm_circle, hamstring_curl, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [tricep_kickback, boxer_punch, inchworm, step_jack] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [knee_plank, knee_push_up, reverse_tabletop] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, downward_dog, knee_hug] }

- slug: the_regular
  title: The Regular
  description: The one you'll keep coming back to, with front kicks, single leg bridges and a plank.
  level: intermediate
  focus: full_body
  minutes: 20
  premium: false
  thumbnail: { exercise: single_leg_bridge, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_jack, overhead_reach, side_bend, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [inchworm, front_kick] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [forearm_plank, knee_push_up, superwoman, single_leg_bridge, single_leg_stretch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, childs_pose, downward_dog] }

- slug: circuit_night
  title: Circuit Night
  description: 'Just like the sports hall: jacks, lunges and mountain climbers.'
  level: intermediate
  focus: full_body
  minutes: 20
  premium: true
  thumbnail: { exercise: jumping_jack, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_touch, side_bend, overhead_press, hamstring_curl, dip_and_reach] }
    - { phase: main, work_sec: 40, rest_sec: 20, exercises: [reverse_lunge, jumping_jack] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 20, exercises: [mountain_climber, knee_push_up, reverse_tabletop, single_leg_stretch] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, downward_dog, knee_hug] }

- slug: strong_not_loud
  title: Strong, Not Loud
  description: Get plenty done in near silence with tabletops, good mornings and flutter kicks.
  level: intermediate
  focus: full_body
  minutes: 22
  premium: true
  thumbnail: { exercise: reverse_tabletop, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [hamstring_curl, overhead_press, arm_circle, step_jack] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 15, exercises: [tricep_kickback, power_knee, good_morning] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [knee_push_up, reverse_tabletop, flutter_kick, reverse_crunch] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, cobra, knee_hug] }

- slug: hill_walker
  title: Hill Walker
  description: Train for the next big view with split squats, heel kicks and bird dogs.
  level: intermediate
  focus: legs
  minutes: 25
  premium: true
  thumbnail: { exercise: split_squat, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [step_jack, leg_swing, good_morning, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [split_squat, skipping, side_lunge, step_back_burpee, heel_kick] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 15, exercises: [bird_dog, reverse_tabletop, single_leg_stretch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, childs_pose, downward_dog, knee_hug] }

- slug: momentum
  title: Momentum
  description: 'One good move leads to another: reaches, slow climbers and reverse crunches.'
  level: intermediate
  focus: full_body
  minutes: 25
  premium: true
  thumbnail: { exercise: dip_and_reach, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_touch, arm_circle, good_morning, hamstring_curl, step_jack] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [overhead_press, dip_and_reach, inchworm] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [slow_mountain_climber, superwoman, side_plank] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [reverse_tabletop, seated_knee_tuck, reverse_crunch, glute_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, childs_pose, knee_hug] }

- slug: all_rounder
  title: All-Rounder
  description: Stamina from power knees, strength from knee push-ups and control from dead bugs.
  level: intermediate
  focus: full_body
  minutes: 28
  premium: true
  thumbnail: { exercise: power_knee, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [march, arm_circle, good_morning, dip_and_reach] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [power_knee] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 15, exercises: [forearm_plank, knee_push_up, slow_mountain_climber] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 15, exercises: [superwoman, reverse_tabletop, single_leg_bridge, dead_bug] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, downward_dog, cobra, knee_hug] }

- slug: saturday_session
  title: Saturday Session
  description: The week's main event, featuring inchworms, donkey kicks and knee tucks.
  level: intermediate
  focus: full_body
  minutes: 30
  premium: true
  thumbnail: { exercise: inchworm, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, overhead_reach, side_bend, step_jack, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [step_touch, inchworm] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [donkey_kick, knee_push_up, forearm_plank, slow_mountain_climber] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [superwoman, seated_knee_tuck, reverse_tabletop, flutter_kick, glute_bridge] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, downward_dog, knee_hug] }

- slug: no_excuses
  title: No Excuses
  description: Squat jumps and push-ups. You do have five minutes.
  level: advanced
  focus: full_body
  minutes: 5
  premium: false
  thumbnail: { exercise: squat_jump, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 20, rest_sec: 10, exercises: [hamstring_curl, side_bend] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [reverse_lunge, squat_jump] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [push_up, hollow_hold] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose] }

- slug: short_fuse
  title: Short Fuse
  description: Burpees and V-ups go off quickly.
  level: advanced
  focus: full_body
  minutes: 8
  premium: false
  thumbnail: { exercise: burpee, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [step_jack, overhead_reach] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [side_lunge, burpee, squat_jump] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [push_up, plank_to_downward_dog, v_up] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, cobra, knee_hug] }

- slug: controlled_power
  title: Controlled Power
  description: Strength without a sound, in single leg deadlifts and push-ups.
  level: advanced
  focus: full_body
  minutes: 10
  premium: false
  thumbnail: { exercise: single_leg_deadlift, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [hamstring_curl, good_morning, dip_and_reach] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [single_leg_deadlift] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [push_up, slow_mountain_climber, hollow_hold] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, childs_pose] }

- slug: boot_camp_ten
  title: Boot Camp Ten
  description: Fall in for high knees, lunges and plank leg lifts.
  level: advanced
  focus: full_body
  minutes: 10
  premium: false
  thumbnail: { exercise: high_knees, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [march, arm_circle, step_touch] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [reverse_lunge, high_knees] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [plank_leg_lift, push_up] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [hip_flexor_stretch, knee_hug] }

- slug: bodyweight_only
  title: Bodyweight Only
  description: You are all the equipment that inchworms and hollow holds require.
  level: advanced
  focus: full_body
  minutes: 12
  premium: false
  thumbnail: { exercise: hollow_hold, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, good_morning, step_jack] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [single_leg_deadlift, inchworm] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [plank_to_downward_dog, hollow_hold] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, downward_dog, seated_forward_fold] }

- slug: ground_force
  title: Ground Force
  description: Stay low and work hard with plank to downward dog, push-ups and leg raises.
  level: advanced
  focus: full_body
  minutes: 12
  premium: false
  thumbnail: { exercise: plank_to_downward_dog, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [cat_cow, bird_dog, glute_bridge] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [push_up, slow_mountain_climber, plank_to_downward_dog, leg_raise] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [downward_dog, knee_hug] }

- slug: triple_threat
  title: Triple Threat
  description: Legs, arms and abs, by way of squat jumps, push-ups and V-ups.
  level: advanced
  focus: full_body
  minutes: 15
  premium: false
  thumbnail: { exercise: squat_jump, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, side_bend, hamstring_curl] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [single_leg_deadlift, squat_jump] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 10, exercises: [push_up, v_up, leg_raise] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, hip_flexor_stretch, seated_forward_fold] }

- slug: tightrope
  title: Tightrope
  description: Balance is the theme, from single leg deadlifts to side planks.
  level: advanced
  focus: full_body
  minutes: 15
  premium: true
  thumbnail: { exercise: single_leg_deadlift, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [step_touch, overhead_press, hamstring_curl] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [single_leg_deadlift] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [slow_mountain_climber, plank_to_downward_dog, push_up, plank_leg_lift, side_plank] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, downward_dog, cobra] }

- slug: engine_room
  title: Engine Room
  description: Stoke the big muscles with split squats, skipping and mountain climbers.
  level: advanced
  focus: legs
  minutes: 16
  premium: true
  thumbnail: { exercise: split_squat, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [march, arm_circle, hamstring_curl] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [split_squat, skipping] }
    - { phase: main, rounds: 3, work_sec: 50, rest_sec: 10, exercises: [mountain_climber, reverse_tabletop, v_up] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [downward_dog, cobra, knee_hug] }

- slug: warrior_arms
  title: Warrior Arms
  description: Punches, push-ups and tabletops for an upper body that means business.
  level: advanced
  focus: upper_body
  minutes: 18
  premium: true
  thumbnail: { exercise: boxer_punch, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [step_touch, leg_swing, overhead_press, step_jack, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [tricep_kickback, boxer_punch, inchworm] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [push_up, plank_leg_lift, plank_to_downward_dog, reverse_tabletop] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, childs_pose, cobra] }

- slug: athlete_at_home
  title: Athlete at Home
  description: 'Serious training on a small mat: power knees, plank leg lifts and single leg bridges.'
  level: advanced
  focus: full_body
  minutes: 20
  premium: false
  thumbnail: { exercise: plank_leg_lift, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [march, overhead_reach, overhead_press, step_touch, dip_and_reach] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [step_jack, power_knee] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [push_up, plank_to_downward_dog, plank_leg_lift, reverse_tabletop, single_leg_bridge, v_up] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, childs_pose, downward_dog, knee_hug] }

- slug: the_gauntlet
  title: The Gauntlet
  description: Run it if you dare. Burpees, side lunges and hollow holds line the way.
  level: advanced
  focus: full_body
  minutes: 20
  premium: true
  thumbnail: { exercise: burpee, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, arm_circle, good_morning, step_touch] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [single_leg_deadlift, burpee, side_lunge, squat_jump] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [plank_to_downward_dog, push_up, hollow_hold, leg_raise] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, childs_pose, cobra, knee_hug] }

- slug: quiet_strength
  title: Quiet Strength
  description: Nothing showy, just the superwoman, deadlifts and planks done properly.
  level: advanced
  focus: back
  minutes: 22
  premium: true
  thumbnail: { exercise: superwoman, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [hamstring_curl, overhead_reach, side_bend, step_jack] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [single_leg_deadlift, inchworm] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [bird_dog, forearm_plank, slow_mountain_climber, superwoman, leg_raise] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, childs_pose, cobra, knee_hug] }

- slug: peak_form
  title: Peak Form
  description: For days when you feel unstoppable, with squat jumps, mountain climbers and leg raises.
  level: advanced
  focus: full_body
  minutes: 25
  premium: true
  thumbnail: { exercise: squat_jump, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, overhead_press, arm_circle, step_jack, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [single_leg_deadlift, squat_jump, burpee] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [knee_push_up, mountain_climber, plank_to_downward_dog, reverse_tabletop, v_up, leg_raise] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, childs_pose, cobra] }

- slug: staying_power
  title: Staying Power
  description: Keep your form as the minutes add up in front kicks, push-ups and flutter kicks.
  level: advanced
  focus: full_body
  minutes: 25
  premium: true
  thumbnail: { exercise: front_kick, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [hamstring_curl, overhead_reach, arm_circle, step_jack] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [step_touch, front_kick] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [plank_leg_lift, push_up, plank_to_downward_dog] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [reverse_tabletop, leg_raise, single_leg_bridge, flutter_kick] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, downward_dog, seated_forward_fold] }

- slug: complete_control
  title: Complete Control
  description: Own every inch of inchworms, V-ups and single leg bridges.
  level: advanced
  focus: full_body
  minutes: 28
  premium: true
  thumbnail: { exercise: v_up, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [march, arm_circle, good_morning, step_jack] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [inchworm] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 10, exercises: [forearm_plank, push_up, plank_to_downward_dog, slow_mountain_climber, plank_leg_lift] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [superwoman, reverse_tabletop, single_leg_bridge, leg_raise, v_up] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, cobra, knee_hug] }

- slug: the_grand_finale
  title: The Grand Finale
  description: Show yourself how far you have come with power knees, push-ups and plank to downward dog.
  level: advanced
  focus: full_body
  minutes: 30
  premium: true
  thumbnail: { exercise: power_knee, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, side_bend, leg_swing, dip_and_reach] }
    - { phase: main, rounds: 3, work_sec: 50, rest_sec: 10, exercises: [good_morning, power_knee] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [slow_mountain_climber, plank_leg_lift, push_up] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [plank_to_downward_dog, reverse_tabletop, v_up, leg_raise] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, childs_pose, cobra, knee_hug] }
