- slug: hello_core
  title: Hello, Core
  description: Find your deep tummy muscles with toe taps and a short knee plank.
  level: beginner
  focus: abs
  minutes: 5
  premium: false
  thumbnail: { exercise: toe_tap, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 20, rest_sec: 10, exercises: [cat_cow, bird_dog] }
    - { phase: main, work_sec: 30, rest_sec: 20, exercises: [knee_plank, crunch, toe_tap, dead_bug] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cobra] }

- slug: upright_abs
  title: Upright Abs
  description: No lying down needed. Side crunches and wall leg lifts work your middle on your feet.
  level: beginner
  focus: abs
  minutes: 8
  premium: false
  thumbnail: { exercise: standing_side_crunch, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, overhead_reach] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [wall_leg_lift, standing_side_crunch, front_kick] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [side_bend, wall_shoulder_stretch, wall_roll_down] }

- slug: core_beginnings
  title: Core Beginnings
  description: Learn a well-made crunch and the slow, useful dead bug.
  level: beginner
  focus: abs
  minutes: 10
  premium: false
  thumbnail: { exercise: crunch, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [cat_cow, bird_dog, glute_bridge] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [knee_plank, toe_tap, dead_bug, crunch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, cobra] }

- slug: steady_spine
  title: Steady Spine
  description: Bird dogs and bridges teach your back to stay calm while your limbs move.
  level: beginner
  focus: back
  minutes: 10
  premium: false
  thumbnail: { exercise: bird_dog, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [cat_cow, knee_hug, toe_tap] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [bird_dog, knee_plank, glute_bridge, dead_bug] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, cobra] }

- slug: my_first_plank
  title: My First Plank
  description: Build up from the knee plank, with toe taps to give your arms a rest.
  level: beginner
  focus: abs
  minutes: 12
  premium: false
  thumbnail: { exercise: knee_plank, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [cat_cow, knee_hug] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 20, exercises: [bird_dog, knee_plank, side_lying_leg_lift] }
    - { phase: main, work_sec: 30, rest_sec: 20, exercises: [glute_bridge, dead_bug, toe_tap, crunch] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, cobra] }

- slug: waist_work
  title: Waist Work
  description: Standing side crunches reach your waist and crunches take care of the front.
  level: beginner
  focus: abs
  minutes: 12
  premium: false
  thumbnail: { exercise: crunch, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, overhead_reach, step_jack] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [standing_side_crunch] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [knee_plank, dead_bug, crunch, toe_tap] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [seated_forward_fold, lying_hamstring_stretch] }

- slug: bugs_and_birds
  title: Bugs and Birds
  description: Odd names, excellent exercises. Dead bugs and bird dogs train balance and control.
  level: beginner
  focus: back
  minutes: 15
  premium: false
  thumbnail: { exercise: dead_bug, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [cat_cow, knee_hug, glute_bridge] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 15, exercises: [bird_dog, dead_bug, toe_tap, crunch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, cobra] }

- slug: lower_tummy_basics
  title: Lower Tummy Basics
  description: Toe taps and dead bugs target the area below your belly button.
  level: beginner
  focus: abs
  minutes: 15
  premium: true
  thumbnail: { exercise: toe_tap, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [cat_cow, bird_dog, glute_bridge] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 15, exercises: [knee_plank, dead_bug, crunch, toe_tap] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cobra, knee_hug] }

- slug: pyjama_core
  title: Pyjama Core
  description: No need to change. Roll on to the mat for crunches and bridges.
  level: beginner
  focus: abs
  minutes: 16
  premium: true
  thumbnail: { exercise: crunch, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [cat_cow, knee_hug] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 20, exercises: [bird_dog, knee_plank, side_lying_leg_lift] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 20, exercises: [dead_bug, crunch, toe_tap, glute_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, cobra, seated_forward_fold] }

- slug: back_friendly_middle
  title: Back-Friendly Middle
  description: Give your lower back some allies with bird dogs, knee planks and toe taps.
  level: beginner
  focus: back
  minutes: 18
  premium: true
  thumbnail: { exercise: bird_dog, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, overhead_reach, side_bend, step_touch, hamstring_curl] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [good_morning, standing_side_crunch] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [bird_dog, knee_plank, dead_bug, glute_bridge, crunch, toe_tap] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, seated_forward_fold, knee_hug] }

- slug: centre_yourself
  title: Centre Yourself
  description: A calm twenty minutes of dead bugs, side crunches and knee planks.
  level: beginner
  focus: abs
  minutes: 20
  premium: false
  thumbnail: { exercise: dead_bug, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, overhead_press, good_morning, hamstring_curl, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 20, exercises: [standing_side_crunch, front_kick] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 20, exercises: [bird_dog, knee_plank, glute_bridge, toe_tap, dead_bug, crunch] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, childs_pose, cobra, seated_forward_fold] }

- slug: hips_and_tummy
  title: Hips and Tummy
  description: Your core has a back and a front. Bridges and crunches see to both.
  level: beginner
  focus: glutes
  minutes: 20
  premium: true
  thumbnail: { exercise: glute_bridge, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [cat_cow, knee_hug] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 15, exercises: [donkey_kick, bird_dog, toe_tap, crunch, dead_bug, glute_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, cobra, seated_forward_fold, lying_hamstring_stretch] }

- slug: breathe_and_brace
  title: Breathe and Brace
  description: Practise breathing steadily while you hold a knee plank or lower a toe tap.
  level: beginner
  focus: abs
  minutes: 22
  premium: true
  thumbnail: { exercise: knee_plank, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [cat_cow, knee_hug] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 15, exercises: [bird_dog, donkey_kick, knee_plank, side_lying_leg_lift] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [glute_bridge, toe_tap, dead_bug, crunch] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, cobra, seated_forward_fold] }

- slug: everyday_core
  title: Everyday Core
  description: 'For lifting, carrying and gardening: bird dogs, bridges and side crunches.'
  level: beginner
  focus: back
  minutes: 25
  premium: true
  thumbnail: { exercise: bird_dog, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, overhead_reach, arm_circle, step_touch] }
    - { phase: main, work_sec: 40, rest_sec: 20, exercises: [good_morning, standing_side_crunch] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 20, exercises: [bird_dog, knee_plank, crunch, toe_tap, glute_bridge, dead_bug] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, seated_forward_fold, knee_hug] }

- slug: curl_by_curl
  title: Curl by Curl
  description: Compare the floor crunch with the wall crunch and find your favourite.
  level: beginner
  focus: abs
  minutes: 25
  premium: true
  thumbnail: { exercise: crunch, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_touch, side_bend, good_morning, hamstring_curl] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 20, exercises: [wall_leg_lift, standing_side_crunch] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 20, exercises: [bird_dog, knee_plank, crunch] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 20, exercises: [toe_tap, dead_bug, glute_bridge, wall_crunch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, cobra, knee_hug] }

- slug: core_confidence
  title: Core Confidence
  description: You know the dead bug and the knee plank by now. Enjoy being good at them.
  level: beginner
  focus: abs
  minutes: 28
  premium: true
  thumbnail: { exercise: dead_bug, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [cat_cow, knee_hug] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 20, exercises: [donkey_kick, bird_dog, knee_plank] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 20, exercises: [glute_bridge, crunch, dead_bug, toe_tap] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, cobra, seated_forward_fold, lying_hamstring_stretch] }

- slug: the_whole_middle
  title: The Whole Middle
  description: Front, sides and back all get their share through toe taps, side crunches and bird dogs.
  level: beginner
  focus: abs
  minutes: 30
  premium: true
  thumbnail: { exercise: toe_tap, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_jack, leg_swing, overhead_press, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 20, exercises: [good_morning, march, front_kick, standing_side_crunch] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 20, exercises: [bird_dog, knee_plank, side_lying_leg_lift] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 20, exercises: [toe_tap, glute_bridge, dead_bug, crunch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, cobra, lying_hamstring_stretch, knee_hug] }

- slug: plank_break
  title: Plank Break
  description: Swap five minutes of scrolling for a forearm plank and some crunches.
  level: intermediate
  focus: abs
  minutes: 5
  premium: false
  thumbnail: { exercise: forearm_plank, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 20, rest_sec: 5, exercises: [cat_cow, bird_dog] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [forearm_plank, seated_knee_tuck, reverse_crunch, crunch] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [downward_dog] }

- slug: flutter_by
  title: Flutter By
  description: Flutter kicks and reverse crunches light up your lower tummy.
  level: intermediate
  focus: abs
  minutes: 8
  premium: false
  thumbnail: { exercise: flutter_kick, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [cat_cow, bird_dog, glute_bridge] }
    - { phase: main, work_sec: 40, rest_sec: 20, exercises: [side_plank, reverse_crunch, single_leg_stretch, flutter_kick] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, downward_dog] }

- slug: ten_minute_abs
  title: Ten-Minute Abs
  description: 'The no-nonsense option: knee tucks, crunches and a plank.'
  level: intermediate
  focus: abs
  minutes: 10
  premium: false
  thumbnail: { exercise: seated_knee_tuck, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [cat_cow, bird_dog, glute_bridge] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [forearm_plank, side_plank, seated_knee_tuck, toe_tap, single_leg_stretch, crunch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cobra, knee_hug] }

- slug: side_story
  title: Side Story
  description: Your waist takes the lead in side planks and standing crunches.
  level: intermediate
  focus: abs
  minutes: 10
  premium: false
  thumbnail: { exercise: side_plank, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [step_touch, arm_circle, dip_and_reach] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [standing_side_crunch] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [slow_mountain_climber, forearm_plank, side_plank, reverse_crunch, flutter_kick] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, childs_pose] }

- slug: mat_pilates_abs
  title: Mat Pilates Abs
  description: The single leg stretch and toe taps, straight from the pilates repertoire.
  level: intermediate
  focus: abs
  minutes: 12
  premium: false
  thumbnail: { exercise: single_leg_stretch, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [cat_cow, bird_dog, glute_bridge] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [forearm_plank, slow_mountain_climber, toe_tap, single_leg_stretch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cobra, seated_forward_fold] }

- slug: front_and_back
  title: Front and Back
  description: Balance every reverse crunch with a superwoman.
  level: intermediate
  focus: back
  minutes: 12
  premium: false
  thumbnail: { exercise: reverse_crunch, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [cat_cow, toe_tap, glute_bridge] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [bird_dog, slow_mountain_climber, superwoman, reverse_crunch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [seated_forward_fold, knee_hug] }

- slug: climb_and_crunch
  title: Climb and Crunch
  description: Mountain climbers add some puff to your crunches and knee tucks.
  level: intermediate
  focus: abs
  minutes: 15
  premium: false
  thumbnail: { exercise: mountain_climber, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [march, overhead_reach, step_jack] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [mountain_climber, slow_mountain_climber, seated_knee_tuck, reverse_crunch, crunch, flutter_kick] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [hip_flexor_stretch, cat_cow] }

- slug: hold_steady
  title: Hold Steady
  description: The challenge is to keep still, in a forearm plank and on each side.
  level: intermediate
  focus: abs
  minutes: 15
  premium: true
  thumbnail: { exercise: forearm_plank, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [cat_cow, bird_dog, glute_bridge] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [forearm_plank, side_plank, seated_knee_tuck, crunch, toe_tap] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, cobra, knee_hug] }

- slug: below_the_button
  title: Below the Button
  description: Reverse crunches, flutter kicks and dead bugs all aim low.
  level: intermediate
  focus: abs
  minutes: 16
  premium: true
  thumbnail: { exercise: reverse_crunch, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [cat_cow, bird_dog, glute_bridge] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [forearm_plank, slow_mountain_climber, side_plank, dead_bug, reverse_crunch, flutter_kick] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [downward_dog, cobra] }

- slug: desk_workers_core
  title: Desk Worker's Core
  description: What sitting switches off, bird dogs, bridges and the superwoman switch back on.
  level: intermediate
  focus: back
  minutes: 18
  premium: true
  thumbnail: { exercise: bird_dog, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [cat_cow, knee_hug, toe_tap] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 15, exercises: [bird_dog, superwoman, seated_knee_tuck, glute_bridge, single_leg_stretch] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, downward_dog, cobra, seated_forward_fold] }

- slug: tuck_and_stretch
  title: Tuck and Stretch
  description: Draw in for knee tucks and reach long for single leg stretches.
  level: intermediate
  focus: abs
  minutes: 20
  premium: false
  thumbnail: { exercise: seated_knee_tuck, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [cat_cow, bird_dog, glute_bridge] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [forearm_plank, slow_mountain_climber, side_plank] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [seated_knee_tuck, flutter_kick, single_leg_stretch, reverse_crunch] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, downward_dog, cobra, seated_forward_fold] }

- slug: core_in_motion
  title: Core in Motion
  description: Your middle learns to work on the move, in inchworms, power knees and slow climbers.
  level: intermediate
  focus: full_body
  minutes: 20
  premium: true
  thumbnail: { exercise: inchworm, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_touch, overhead_reach, good_morning, hamstring_curl] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [inchworm, power_knee] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [bird_dog, forearm_plank, slow_mountain_climber, superwoman, flutter_kick, glute_bridge] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, lying_hamstring_stretch, knee_hug] }

- slug: natural_corset
  title: Natural Corset
  description: Wrap strength right round your waist with side planks, dead bugs and planks.
  level: intermediate
  focus: abs
  minutes: 22
  premium: true
  thumbnail: { exercise: side_plank, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [cat_cow, bird_dog, glute_bridge] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [slow_mountain_climber, forearm_plank, side_plank, seated_knee_tuck] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [flutter_kick, dead_bug, reverse_crunch, single_leg_stretch] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, downward_dog, cobra, seated_forward_fold] }

- slug: runners_core
  title: Runner's Core
  description: Keep your stride tidy with power knees, bridges and side planks.
  level: intermediate
  focus: hips
  minutes: 25
  premium: true
  thumbnail: { exercise: power_knee, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [step_touch, arm_circle, overhead_press, step_jack, dip_and_reach] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [power_knee] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 15, exercises: [forearm_plank, slow_mountain_climber, superwoman] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [side_plank, seated_knee_tuck, single_leg_stretch, glute_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, childs_pose, seated_forward_fold, knee_hug] }

- slug: slow_burn_abs
  title: Slow Burn Abs
  description: It creeps up on you, somewhere between the flutter kicks and the toe taps.
  level: intermediate
  focus: abs
  minutes: 25
  premium: true
  thumbnail: { exercise: flutter_kick, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [cat_cow, bird_dog, glute_bridge] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [forearm_plank, knee_plank, slow_mountain_climber, side_plank, seated_knee_tuck] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [single_leg_stretch, flutter_kick, toe_tap, reverse_crunch, crunch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, downward_dog, cobra, knee_hug] }

- slug: strong_trunk
  title: Strong Trunk
  description: Like a tree, you need a good one. Grow it with the superwoman, planks and reverse crunches.
  level: intermediate
  focus: back
  minutes: 28
  premium: true
  thumbnail: { exercise: superwoman, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [cat_cow, knee_hug, glute_bridge] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 20, exercises: [bird_dog, forearm_plank, superwoman] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 20, exercises: [side_plank, seated_knee_tuck, reverse_crunch, toe_tap] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, downward_dog, cobra, seated_forward_fold] }

- slug: core_circuit_thirty
  title: Core Circuit Thirty
  description: A complete class, taking in single leg stretches, slow climbers and side crunches.
  level: intermediate
  focus: abs
  minutes: 30
  premium: true
  thumbnail: { exercise: single_leg_stretch, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, side_bend, arm_circle, dip_and_reach] }
    - { phase: main, work_sec: 40, rest_sec: 20, exercises: [standing_side_crunch, inchworm] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [knee_plank, forearm_plank, slow_mountain_climber, side_plank, seated_knee_tuck] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [dead_bug, reverse_crunch, toe_tap, flutter_kick, single_leg_stretch, crunch] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, downward_dog, cobra] }

- slug: hollow_five
  title: Hollow Five
  description: A gymnast's hollow hold and V-ups, over before you can argue.
  level: advanced
  focus: abs
  minutes: 5
  premium: false
  thumbnail: { exercise: hollow_hold, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [cat_cow, bird_dog] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [leg_raise, v_up, hollow_hold] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cobra] }

- slug: legs_up_abs_on
  title: Legs Up, Abs On
  description: Keep your back pressed down through leg raises and flutter kicks.
  level: advanced
  focus: abs
  minutes: 8
  premium: false
  thumbnail: { exercise: leg_raise, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [cat_cow, bird_dog] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [plank_leg_lift, flutter_kick, leg_raise, single_leg_stretch, hollow_hold, v_up] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, cobra, knee_hug] }

- slug: jackknife
  title: Jackknife
  description: Snap shut in V-ups and stay tight in knee tucks.
  level: advanced
  focus: abs
  minutes: 10
  premium: false
  thumbnail: { exercise: v_up, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [cat_cow, bird_dog, glute_bridge] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [forearm_plank, plank_leg_lift, seated_knee_tuck, v_up, hollow_hold, leg_raise] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, cobra] }

- slug: plank_variations
  title: Plank Variations
  description: Once a plank is easy, lift a leg.
  level: advanced
  focus: abs
  minutes: 10
  premium: false
  thumbnail: { exercise: forearm_plank, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [cat_cow, bird_dog, glute_bridge] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [forearm_plank, plank_leg_lift, leg_raise] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [reverse_crunch, flutter_kick, hollow_hold, v_up] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cobra, lying_hamstring_stretch, knee_hug] }

- slug: oblique_angle
  title: Oblique Angle
  description: Side planks and power knees come at your waist from the side.
  level: advanced
  focus: abs
  minutes: 12
  premium: false
  thumbnail: { exercise: side_plank, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [hamstring_curl, overhead_press, dip_and_reach] }
    - { phase: main, work_sec: 50, rest_sec: 15, exercises: [power_knee] }
    - { phase: main, work_sec: 50, rest_sec: 15, exercises: [plank_leg_lift, side_plank, hollow_hold, leg_raise, v_up] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, cobra] }

- slug: banana_and_bow
  title: Banana and Bow
  description: Curve one way in the hollow hold and the other in the superwoman.
  level: advanced
  focus: back
  minutes: 12
  premium: false
  thumbnail: { exercise: hollow_hold, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [cat_cow, toe_tap, glute_bridge] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [bird_dog, plank_leg_lift, superwoman, hollow_hold, v_up] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cobra, knee_hug] }

- slug: abs_at_speed
  title: Abs at Speed
  description: Fast mountain climbers meet V-ups and flutter kicks.
  level: advanced
  focus: abs
  minutes: 15
  premium: false
  thumbnail: { exercise: mountain_climber, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, side_bend, dip_and_reach] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [mountain_climber, plank_leg_lift, side_plank, flutter_kick, v_up, leg_raise] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, knee_hug] }

- slug: lower_ab_lockdown
  title: Lower Ab Lockdown
  description: Leg raises, reverse crunches and hollow holds give your lower tummy no way out.
  level: advanced
  focus: abs
  minutes: 15
  premium: true
  thumbnail: { exercise: leg_raise, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [cat_cow, bird_dog, glute_bridge] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [side_plank, seated_knee_tuck, leg_raise, v_up, reverse_crunch, hollow_hold] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cobra, lying_hamstring_stretch] }

- slug: pike_and_plank
  title: Pike and Plank
  description: Shoulders and core share the load in plank to downward dog and plank leg lifts.
  level: advanced
  focus: upper_body
  minutes: 16
  premium: true
  thumbnail: { exercise: plank_to_downward_dog, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [cat_cow, bird_dog, glute_bridge] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [forearm_plank, plank_leg_lift, plank_to_downward_dog, superwoman, side_plank] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, downward_dog, lying_hamstring_stretch] }

- slug: gymnasts_middle
  title: Gymnast's Middle
  description: Point your toes for hollow holds, leg raises and V-ups.
  level: advanced
  focus: abs
  minutes: 18
  premium: true
  thumbnail: { exercise: hollow_hold, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [cat_cow, bird_dog, glute_bridge] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 15, exercises: [plank_leg_lift, reverse_crunch, hollow_hold, single_leg_stretch, leg_raise, v_up] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, downward_dog, cobra, knee_hug] }

- slug: core_of_steel
  title: Core of Steel
  description: Forged from planks, single leg stretches and leg raises.
  level: advanced
  focus: abs
  minutes: 20
  premium: false
  thumbnail: { exercise: forearm_plank, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [cat_cow, bird_dog, glute_bridge] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [plank_leg_lift, forearm_plank, leg_raise] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 10, exercises: [single_leg_stretch, flutter_kick, hollow_hold, v_up] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, downward_dog, cobra, knee_hug] }

- slug: unshakeable
  title: Unshakeable
  description: Resist every wobble in bird dogs, side planks and plank leg lifts.
  level: advanced
  focus: back
  minutes: 20
  premium: true
  thumbnail: { exercise: side_plank, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [cat_cow, toe_tap, glute_bridge] }
    - { phase: main, rounds: 2, work_sec: 60, rest_sec: 10, exercises: [bird_dog, plank_leg_lift, superwoman, side_plank, seated_knee_tuck, hollow_hold] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [downward_dog, cobra, knee_hug] }

- slug: walk_out_abs
  title: Walk-Out Abs
  description: Inchworms take you to the floor, where slow climbers and V-ups are waiting.
  level: advanced
  focus: full_body
  minutes: 22
  premium: true
  thumbnail: { exercise: slow_mountain_climber, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [hamstring_curl, side_bend, overhead_press, step_jack] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [inchworm] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [bird_dog, plank_to_downward_dog, plank_leg_lift, slow_mountain_climber] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 10, exercises: [superwoman, glute_bridge, leg_raise, v_up] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, downward_dog, knee_hug] }

- slug: all_the_way_round
  title: All the Way Round
  description: A full circle of strength from the superwoman, side planks and knee tucks.
  level: advanced
  focus: back
  minutes: 25
  premium: true
  thumbnail: { exercise: superwoman, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [cat_cow, toe_tap, glute_bridge] }
    - { phase: main, rounds: 3, work_sec: 50, rest_sec: 10, exercises: [bird_dog, superwoman, side_plank, seated_knee_tuck, hollow_hold, leg_raise] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, downward_dog, cobra, knee_hug] }

- slug: ab_endurance
  title: Ab Endurance
  description: Less about how hard and more about how long, with flutter kicks and hollow holds.
  level: advanced
  focus: abs
  minutes: 25
  premium: true
  thumbnail: { exercise: flutter_kick, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [cat_cow, bird_dog, glute_bridge] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 10, exercises: [forearm_plank, plank_leg_lift, slow_mountain_climber, seated_knee_tuck] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 10, exercises: [leg_raise, flutter_kick, v_up, hollow_hold] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, downward_dog, cobra, knee_hug] }

- slug: centre_of_gravity
  title: Centre of Gravity
  description: Control yours through power knees, plank to downward dog and leg raises.
  level: advanced
  focus: abs
  minutes: 28
  premium: true
  thumbnail: { exercise: plank_to_downward_dog, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [march, overhead_reach, good_morning, step_touch, dip_and_reach] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [power_knee] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [plank_leg_lift, plank_to_downward_dog, flutter_kick, hollow_hold] }
    - { phase: main, rounds: 3, work_sec: 50, rest_sec: 10, exercises: [v_up, reverse_crunch, single_leg_stretch, leg_raise] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, childs_pose, downward_dog, cobra] }

- slug: the_core_final
  title: The Core Final
  description: The exam you have been training for. V-ups, plank leg lifts and hollow holds are all on the paper.
  level: advanced
  focus: abs
  minutes: 30
  premium: true
  thumbnail: { exercise: v_up, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [cat_cow, bird_dog, glute_bridge] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 15, exercises: [slow_mountain_climber, forearm_plank, plank_leg_lift, side_plank, seated_knee_tuck] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 15, exercises: [single_leg_stretch, hollow_hold, v_up, leg_raise, toe_tap, flutter_kick] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, downward_dog, knee_hug] }
