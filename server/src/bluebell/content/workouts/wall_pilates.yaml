- slug: meet_the_wall
  title: Meet the Wall
  description: A first taste of wall pilates. Learn wall slides and wall push-ups without getting down on the floor.
  level: beginner
  focus: full_body
  minutes: 5
  premium: false
  thumbnail: { exercise: wall_slide, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [dip_and_reach, wall_calf_raise] }
    - { phase: main, work_sec: 30, rest_sec: 15, exercises: [wall_roll_down, wall_push_up, wall_slide, wall_leg_lift] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [chest_opener] }

- slug: feet_up_pilates
  title: Feet Up Pilates
  description: Lie back, plant your feet on the wall and let wall crunches and bridges do the work.
  level: beginner
  focus: abs
  minutes: 8
  premium: false
  thumbnail: { exercise: wall_crunch, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [cat_cow, bird_dog] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [toe_tap, wall_crunch, wall_glute_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cobra, legs_up_the_wall] }

- slug: wall_wake_up
  title: Wall Wake-Up
  description: Shake off sleep with roll-downs, calf raises and a few unhurried wall push-ups.
  level: beginner
  focus: full_body
  minutes: 10
  premium: false
  thumbnail: { exercise: wall_roll_down, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_jack, arm_circle, good_morning] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [wall_roll_down, wall_calf_raise, wall_slide, wall_push_up] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [wall_shoulder_stretch, chest_opener] }

- slug: first_wall_bridge
  title: First Wall Bridge
  description: Kickbacks show you exactly where your glutes are, ready for the wall bridge.
  level: beginner
  focus: glutes
  minutes: 10
  premium: false
  thumbnail: { exercise: wall_glute_bridge, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [dip_and_reach, overhead_reach, good_morning] }
    - { phase: main, work_sec: 30, rest_sec: 20, exercises: [wall_roll_down, wall_slide, wall_kickback, wall_leg_lift] }
    - { phase: main, work_sec: 30, rest_sec: 20, exercises: [donkey_kick, wall_glute_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, knee_hug, legs_up_the_wall] }

- slug: wall_sculpt
  title: Wall Sculpt
  description: The wall takes care of your balance while slides and leg lifts shape your thighs.
  level: beginner
  focus: legs
  minutes: 12
  premium: false
  thumbnail: { exercise: wall_slide, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_touch, wall_roll_down, overhead_press] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [wall_calf_raise, wall_slide, wall_leg_lift, wall_kickback] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [wall_calf_stretch, quad_stretch] }

- slug: supported_centre
  title: Supported Centre
  description: Wall crunches and standing leg lifts teach your tummy to hold you steady.
  level: beginner
  focus: abs
  minutes: 12
  premium: false
  thumbnail: { exercise: wall_crunch, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, overhead_reach, overhead_press] }
    - { phase: main, work_sec: 30, rest_sec: 20, exercises: [wall_roll_down, wall_calf_raise, wall_slide, wall_leg_lift] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 20, exercises: [toe_tap, dead_bug, wall_crunch] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cobra, seated_forward_fold] }

- slug: hallway_pilates
  title: Hallway Pilates
  description: All you need is a clear stretch of wall. Stay upright for kickbacks, push-ups and slides.
  level: beginner
  focus: full_body
  minutes: 15
  premium: false
  thumbnail: { exercise: wall_kickback, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [hamstring_curl, overhead_reach, leg_swing] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [wall_roll_down, wall_calf_raise, wall_slide, wall_kickback, wall_push_up] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [forward_fold, wall_shoulder_stretch, wall_calf_stretch] }

- slug: stand_taller
  title: Stand Taller
  description: Undo a day of slouching. Roll-downs lengthen your spine and bridges strengthen what holds it up.
  level: beginner
  focus: back
  minutes: 15
  premium: true
  thumbnail: { exercise: wall_roll_down, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [dip_and_reach, side_bend, arm_circle] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [wall_roll_down, wall_push_up, wall_kickback] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 15, exercises: [bird_dog, wall_glute_bridge] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [seated_forward_fold, knee_hug, legs_up_the_wall] }

- slug: ankles_to_hips
  title: Ankles to Hips
  description: Work every part of your legs, from calf raises at the bottom to kickbacks at the top.
  level: beginner
  focus: legs
  minutes: 16
  premium: true
  thumbnail: { exercise: wall_calf_raise, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [dip_and_reach, overhead_press, leg_swing] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 20, exercises: [wall_roll_down, wall_leg_lift, wall_kickback, wall_slide, wall_calf_raise, good_morning] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [wall_shoulder_stretch, quad_stretch] }

- slug: lean_and_lift
  title: Lean and Lift
  description: Wall push-ups give your arms a kind start, with crunches to bring your middle along too.
  level: beginner
  focus: upper_body
  minutes: 18
  premium: true
  thumbnail: { exercise: wall_push_up, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_touch, wall_roll_down, leg_swing, wall_calf_raise, good_morning] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 15, exercises: [overhead_press, wall_leg_lift, wall_push_up] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 15, exercises: [wall_crunch, wall_glute_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, seated_forward_fold, knee_hug] }

- slug: hush_pilates
  title: Hush Pilates
  description: Nobody downstairs will hear a thing. Leg lifts, slides and bridges, all slow and silent.
  level: beginner
  focus: full_body
  minutes: 20
  premium: false
  thumbnail: { exercise: wall_leg_lift, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [hamstring_curl, side_bend, wall_calf_raise, overhead_press] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 20, exercises: [wall_roll_down, wall_push_up, wall_leg_lift, wall_slide] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 20, exercises: [toe_tap, wall_glute_bridge, wall_crunch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, cobra, legs_up_the_wall] }

- slug: wall_glute_basics
  title: Wall Glute Basics
  description: 'Time to practise the two moves that matter most for your seat: kickbacks and the wall bridge.'
  level: beginner
  focus: glutes
  minutes: 20
  premium: true
  thumbnail: { exercise: wall_kickback, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_jack, side_bend, leg_swing, overhead_press] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [wall_calf_raise, wall_kickback, wall_push_up, wall_slide, standing_side_leg_lift] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [wall_glute_bridge, wall_crunch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, lying_hamstring_stretch, knee_hug] }

- slug: tummy_at_the_wall
  title: Tummy at the Wall
  description: Patient core work that pairs wall crunches with toe taps on the mat.
  level: beginner
  focus: abs
  minutes: 22
  premium: true
  thumbnail: { exercise: wall_crunch, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [hamstring_curl, overhead_reach, arm_circle, good_morning] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 15, exercises: [wall_roll_down, wall_leg_lift, wall_push_up, wall_kickback] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 15, exercises: [dead_bug, toe_tap, wall_crunch] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, childs_pose, cobra] }

- slug: slow_sunday_wall
  title: Slow Sunday Wall
  description: No rush today. Wander through roll-downs, push-ups and bridges at a weekend pace.
  level: beginner
  focus: full_body
  minutes: 25
  premium: true
  thumbnail: { exercise: wall_roll_down, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [hamstring_curl, side_bend, overhead_press, arm_circle] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [wall_roll_down, wall_push_up, wall_leg_lift] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [wall_slide, wall_calf_raise, wall_kickback, tricep_kickback] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 15, exercises: [toe_tap, wall_glute_bridge, wall_crunch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, seated_forward_fold, lying_hamstring_stretch, knee_hug] }

- slug: steady_pins
  title: Steady Pins
  description: Build legs that don't mind the stairs, using calf raises, slides and leg lifts.
  level: beginner
  focus: legs
  minutes: 25
  premium: true
  thumbnail: { exercise: wall_calf_raise, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_jack, overhead_reach, overhead_press, arm_circle] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 15, exercises: [wall_roll_down, wall_kickback, wall_calf_raise] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 15, exercises: [wall_leg_lift, wall_slide, good_morning, standing_side_leg_lift] }
    - { phase: main, work_sec: 30, rest_sec: 15, exercises: [wall_glute_bridge] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [seated_forward_fold, knee_hug, legs_up_the_wall] }

- slug: wall_foundations
  title: Wall Foundations
  description: Lay the groundwork for harder classes with leg lifts, wall crunches and dead bugs.
  level: beginner
  focus: abs
  minutes: 28
  premium: true
  thumbnail: { exercise: wall_leg_lift, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [hamstring_curl, side_bend, wall_roll_down, leg_swing, overhead_press] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 20, exercises: [wall_calf_raise, wall_leg_lift, wall_kickback, wall_slide] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 20, exercises: [dead_bug, toe_tap, wall_glute_bridge, wall_crunch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, cobra, knee_hug] }

- slug: my_first_full_wall_class
  title: My First Full Wall Class
  description: Half an hour that you can be proud of, from standing kickbacks and slides down to crunches on the mat.
  level: beginner
  focus: full_body
  minutes: 30
  premium: true
  thumbnail: { exercise: wall_kickback, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [hamstring_curl, leg_swing, arm_circle, overhead_press, good_morning] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [wall_roll_down, wall_calf_raise, wall_leg_lift] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 15, exercises: [wall_kickback, wall_push_up, wall_slide, tricep_kickback] }
    - { phase: main, rounds: 3, work_sec: 30, rest_sec: 15, exercises: [bird_dog, toe_tap, dead_bug, wall_glute_bridge, wall_crunch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, childs_pose, seated_forward_fold, knee_hug] }

- slug: kettle_on_wall_sit
  title: Kettle-On Wall Sit
  description: A wall sit and some calf raises while your tea cools enough to drink.
  level: intermediate
  focus: legs
  minutes: 5
  premium: false
  thumbnail: { exercise: wall_sit, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 20, rest_sec: 5, exercises: [march, good_morning] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [wall_calf_raise, wall_leg_lift, wall_sit, wall_knee_drive] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [wall_roll_down] }

- slug: the_wall_hundred
  title: The Wall Hundred
  description: The classic pilates hundred with your feet supported, backed up by toe reaches.
  level: intermediate
  focus: abs
  minutes: 8
  premium: false
  thumbnail: { exercise: wall_hundred, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [cat_cow, bird_dog] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [toe_tap, single_leg_stretch, wall_crunch, wall_toe_reach, wall_hundred, wall_marching_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cobra, knee_hug] }

- slug: drive_and_press
  title: Drive and Press
  description: Brisk knee drives warm you through and wall push-ups keep your arms honest.
  level: intermediate
  focus: full_body
  minutes: 10
  premium: false
  thumbnail: { exercise: wall_knee_drive, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [step_jack, side_bend, overhead_press] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [wall_roll_down, wall_leg_lift, wall_slide, wall_calf_raise, wall_push_up, wall_knee_drive] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [quad_stretch, overhead_reach] }

- slug: marching_bridges
  title: Marching Bridges
  description: Keep your hips level through the marching bridge. It is harder than it looks.
  level: intermediate
  focus: glutes
  minutes: 10
  premium: false
  thumbnail: { exercise: wall_marching_bridge, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [march, overhead_reach, side_bend] }
    - { phase: main, work_sec: 40, rest_sec: 20, exercises: [wall_kickback, wall_slide] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [wall_marching_bridge, wall_glute_bridge] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [knee_hug, legs_up_the_wall] }

- slug: wall_pilates_core
  title: Wall Pilates Core
  description: Toe reaches and the hundred go straight for the front of your tummy.
  level: intermediate
  focus: abs
  minutes: 12
  premium: false
  thumbnail: { exercise: wall_toe_reach, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [march, overhead_reach, arm_circle] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [wall_leg_lift, wall_knee_drive] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [single_leg_stretch, wall_hundred, wall_marching_bridge, wall_toe_reach, wall_crunch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, cobra] }

- slug: invisible_chair
  title: Invisible Chair
  description: Take a seat on nothing at all. Wall sits and slides set your thighs glowing.
  level: intermediate
  focus: legs
  minutes: 12
  premium: false
  thumbnail: { exercise: wall_sit, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [step_jack, overhead_reach, wall_calf_raise] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [wall_slide, wall_knee_drive, wall_sit] }
    - { phase: main, work_sec: 40, rest_sec: 20, exercises: [wall_marching_bridge, wall_glute_bridge] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [hip_flexor_stretch, childs_pose] }

- slug: lunch_break_wall
  title: Lunch Break Wall
  description: 'No mat to unroll: kickbacks, knee drives and push-ups, then back to your day.'
  level: intermediate
  focus: full_body
  minutes: 15
  premium: false
  thumbnail: { exercise: wall_kickback, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [dip_and_reach, overhead_reach, arm_circle] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [wall_roll_down, wall_kickback, wall_knee_drive, wall_calf_raise, wall_push_up] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [wall_shoulder_stretch, wall_calf_stretch] }

- slug: wall_lift_off
  title: Wall Lift-Off
  description: Press into the wall and rise, in both a classic bridge and a marching one.
  level: intermediate
  focus: glutes
  minutes: 15
  premium: true
  thumbnail: { exercise: wall_glute_bridge, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, overhead_reach, wall_calf_raise] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [wall_kickback, wall_knee_drive, wall_slide] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [wall_marching_bridge, wall_glute_bridge] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [seated_forward_fold, knee_hug, legs_up_the_wall] }

- slug: long_spine_pilates
  title: Long Spine Pilates
  description: Roll-downs give you length and marching bridges give you the strength to keep it.
  level: intermediate
  focus: back
  minutes: 16
  premium: true
  thumbnail: { exercise: wall_roll_down, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [dip_and_reach, side_bend, overhead_press] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 20, exercises: [wall_roll_down, wall_knee_drive] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [bird_dog, wall_marching_bridge, wall_hundred] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, knee_hug] }

- slug: reach_for_your_toes
  title: Reach for Your Toes
  description: Curl a little higher each time with toe reaches and wall crunches.
  level: intermediate
  focus: abs
  minutes: 18
  premium: true
  thumbnail: { exercise: wall_toe_reach, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [step_touch, side_bend, leg_swing, arm_circle, good_morning] }
    - { phase: main, work_sec: 40, rest_sec: 20, exercises: [wall_knee_drive] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [single_leg_stretch, wall_toe_reach, wall_hundred, wall_crunch, wall_marching_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, childs_pose, downward_dog, cobra] }

- slug: studio_at_home
  title: Studio at Home
  description: 'The feel of a studio class without the journey: knee drives, the hundred and bridges.'
  level: intermediate
  focus: full_body
  minutes: 20
  premium: false
  thumbnail: { exercise: wall_knee_drive, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [dip_and_reach, overhead_reach, side_bend, overhead_press, leg_swing] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [wall_roll_down, wall_knee_drive, wall_push_up] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [wall_hundred, wall_glute_bridge, wall_crunch, wall_marching_bridge, wall_toe_reach] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cobra, knee_hug, legs_up_the_wall] }

- slug: thigh_tremble
  title: Thigh Tremble
  description: A little shaking is normal here. Expect wall sits, leg lifts and calf raises.
  level: intermediate
  focus: legs
  minutes: 20
  premium: true
  thumbnail: { exercise: wall_sit, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_touch, overhead_reach, wall_roll_down, arm_circle, good_morning] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 15, exercises: [wall_calf_raise, wall_sit, wall_leg_lift, wall_slide] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [wall_marching_bridge] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [hip_flexor_stretch, cat_cow, seated_forward_fold, knee_hug] }

- slug: press_and_pump
  title: Press and Pump
  description: Arms get their turn with wall push-ups and the pumping beat of the hundred.
  level: intermediate
  focus: upper_body
  minutes: 22
  premium: true
  thumbnail: { exercise: wall_push_up, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, overhead_reach, wall_roll_down, side_bend, leg_swing] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 15, exercises: [overhead_press, tricep_kickback, wall_knee_drive, wall_push_up, wall_leg_lift] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [wall_hundred, wall_marching_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, downward_dog, cobra, legs_up_the_wall] }

- slug: back_line_wall
  title: Back Line Wall
  description: Kickbacks and marching bridges for everything you can't see in the mirror.
  level: intermediate
  focus: glutes
  minutes: 25
  premium: true
  thumbnail: { exercise: wall_marching_bridge, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_touch, overhead_reach, leg_swing, wall_calf_raise, arm_circle] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 20, exercises: [wall_kickback, wall_slide, wall_push_up] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [wall_hundred, wall_toe_reach, wall_glute_bridge, wall_marching_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, seated_forward_fold, knee_hug] }

- slug: pilates_powerhouse
  title: Pilates Powerhouse
  description: Pilates calls your middle the powerhouse. Charge it with wall crunches, toe reaches and single leg stretches.
  level: intermediate
  focus: abs
  minutes: 25
  premium: true
  thumbnail: { exercise: wall_crunch, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_jack, side_bend, wall_calf_raise, arm_circle, good_morning] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [wall_leg_lift, wall_knee_drive] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 15, exercises: [toe_tap, single_leg_stretch, dead_bug] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 15, exercises: [wall_crunch, wall_toe_reach, wall_marching_bridge, wall_hundred] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, cobra, knee_hug, legs_up_the_wall] }

- slug: wall_to_wall
  title: Wall to Wall
  description: A thorough tour that stops at wall sits, push-ups and toe reaches.
  level: intermediate
  focus: full_body
  minutes: 28
  premium: true
  thumbnail: { exercise: wall_sit, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [step_touch, overhead_reach, leg_swing, good_morning] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [wall_roll_down, wall_leg_lift, wall_push_up, wall_knee_drive] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [wall_sit, wall_calf_raise, wall_slide, overhead_press] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [wall_toe_reach, wall_crunch, wall_hundred] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [hip_flexor_stretch, cat_cow, downward_dog, cobra] }

- slug: the_long_wall_flow
  title: The Long Wall Flow
  description: Settle in for slides and knee drives on your feet and the hundred on your back.
  level: intermediate
  focus: full_body
  minutes: 30
  premium: true
  thumbnail: { exercise: wall_slide, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [dip_and_reach, side_bend, overhead_press, leg_swing, good_morning] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 20, exercises: [wall_roll_down, wall_slide, wall_push_up, wall_knee_drive, wall_leg_lift] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 20, exercises: [wall_crunch, wall_marching_bridge, wall_hundred, wall_toe_reach] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, childs_pose, cobra, seated_forward_fold] }

- slug: tiptoe_wall_sit
  title: Tiptoe Wall Sit
  description: 'Short and sharp: hold a wall sit on your toes and try to keep smiling.'
  level: advanced
  focus: legs
  minutes: 5
  premium: false
  thumbnail: { exercise: wall_sit_heel_raise, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_jack, overhead_reach] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [wall_calf_raise, wall_sit, wall_sit_heel_raise] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [forward_fold] }

- slug: one_leg_wonder
  title: One-Leg Wonder
  description: The single leg wall bridge shows which side has been coasting.
  level: advanced
  focus: glutes
  minutes: 8
  premium: false
  thumbnail: { exercise: wall_single_leg_bridge, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [cat_cow, bird_dog] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [side_lying_leg_lift, wall_single_leg_bridge, wall_marching_bridge, wall_toe_reach, wall_glute_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [seated_forward_fold, knee_hug] }

- slug: wall_sprint
  title: Wall Sprint
  description: Lean in and go. Quick knee drives and push-ups raise your pulse with no jumping.
  level: advanced
  focus: cardio
  minutes: 10
  premium: false
  thumbnail: { exercise: wall_knee_drive, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_touch, side_bend, arm_circle] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [wall_calf_raise, wall_knee_drive, wall_push_up, wall_leg_lift, wall_slide, wall_kickback] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [wall_calf_stretch, chest_opener] }

- slug: hundred_and_hollow
  title: Hundred and Hollow
  description: Two tests of staying power, the wall hundred and the hollow hold.
  level: advanced
  focus: abs
  minutes: 10
  premium: false
  thumbnail: { exercise: wall_hundred, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [cat_cow, bird_dog, glute_bridge] }
    - { phase: main, work_sec: 50, rest_sec: 15, exercises: [hollow_hold, leg_raise, wall_marching_bridge, wall_hundred, wall_toe_reach, wall_crunch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cobra, knee_hug] }

- slug: high_bridge
  title: High Bridge
  description: Hips stay high from the marching bridge to the single leg version.
  level: advanced
  focus: glutes
  minutes: 12
  premium: false
  thumbnail: { exercise: wall_marching_bridge, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [hamstring_curl, wall_roll_down, overhead_press] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [wall_push_up, wall_kickback, wall_slide] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [wall_glute_bridge, wall_marching_bridge, wall_single_leg_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [downward_dog, seated_forward_fold, lying_hamstring_stretch] }

- slug: brick_by_brick
  title: Brick by Brick
  description: Stack toe reaches on knee drives and build something solid.
  level: advanced
  focus: full_body
  minutes: 12
  premium: false
  thumbnail: { exercise: wall_toe_reach, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [march, wall_calf_raise, overhead_press] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [wall_roll_down, wall_knee_drive] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [wall_marching_bridge, wall_single_leg_bridge, wall_toe_reach] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, downward_dog, cobra] }

- slug: wall_of_fire
  title: Wall of Fire
  description: Wall sits, with and without heel raises. Your thighs will have opinions.
  level: advanced
  focus: legs
  minutes: 15
  premium: false
  thumbnail: { exercise: wall_sit_heel_raise, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, overhead_reach, side_bend] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [wall_leg_lift, wall_sit_heel_raise, wall_knee_drive, wall_sit] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [wall_marching_bridge, wall_single_leg_bridge] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [downward_dog, knee_hug] }

- slug: precision_pilates
  title: Precision Pilates
  description: Make every repetition exact in toe reaches, leg raises and the hundred.
  level: advanced
  focus: abs
  minutes: 15
  premium: true
  thumbnail: { exercise: wall_toe_reach, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [step_jack, wall_calf_raise, leg_swing] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 15, exercises: [leg_raise, wall_hundred, wall_crunch, wall_marching_bridge, wall_toe_reach] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, seated_forward_fold, knee_hug] }

- slug: wall_to_floor_press
  title: Wall to Floor Press
  description: Wall push-ups groove the pattern and full push-ups put it to the test.
  level: advanced
  focus: upper_body
  minutes: 16
  premium: true
  thumbnail: { exercise: wall_push_up, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [hamstring_curl, wall_roll_down, leg_swing] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [overhead_press, wall_push_up] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [push_up, wall_toe_reach, wall_single_leg_bridge, wall_hundred] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, downward_dog, legs_up_the_wall] }

- slug: level_hips
  title: Level Hips
  description: 'A lesson in control: kickbacks and single leg bridges with no tipping allowed.'
  level: advanced
  focus: glutes
  minutes: 18
  premium: true
  thumbnail: { exercise: wall_single_leg_bridge, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [march, overhead_reach, overhead_press, leg_swing, good_morning] }
    - { phase: main, work_sec: 50, rest_sec: 15, exercises: [wall_kickback, wall_slide] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 15, exercises: [wall_glute_bridge, wall_single_leg_bridge, wall_marching_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cobra, lying_hamstring_stretch, knee_hug, legs_up_the_wall] }

- slug: wall_athlete
  title: Wall Athlete
  description: Pilates with a sporting streak, mixing knee drives, marching bridges and V-ups.
  level: advanced
  focus: full_body
  minutes: 20
  premium: false
  thumbnail: { exercise: wall_knee_drive, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [step_touch, overhead_reach, arm_circle, overhead_press] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [wall_roll_down, wall_knee_drive] }
    - { phase: main, rounds: 3, work_sec: 40, rest_sec: 10, exercises: [v_up, wall_single_leg_bridge, wall_toe_reach, wall_marching_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cobra, seated_forward_fold, lying_hamstring_stretch, legs_up_the_wall] }

- slug: ski_legs
  title: Ski Legs
  description: Get slope-ready with wall sits, heel raises and slides.
  level: advanced
  focus: legs
  minutes: 20
  premium: true
  thumbnail: { exercise: wall_sit_heel_raise, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [step_touch, wall_roll_down, arm_circle, good_morning] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 15, exercises: [wall_calf_raise, wall_slide, wall_knee_drive, wall_sit_heel_raise, wall_sit] }
    - { phase: main, work_sec: 50, rest_sec: 15, exercises: [wall_marching_bridge, wall_single_leg_bridge] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [downward_dog, lying_hamstring_stretch, knee_hug] }

- slug: deep_wall_core
  title: Deep Wall Core
  description: Stay with the burn through wall crunches, the hundred and hollow holds.
  level: advanced
  focus: abs
  minutes: 22
  premium: true
  thumbnail: { exercise: wall_hundred, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [hamstring_curl, wall_roll_down, wall_calf_raise, good_morning] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [wall_knee_drive] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [hollow_hold, single_leg_stretch, toe_tap, leg_raise] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [wall_single_leg_bridge, wall_toe_reach, wall_crunch, wall_marching_bridge, wall_hundred] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cobra, seated_forward_fold, knee_hug] }

- slug: rear_view
  title: Rear View
  description: 'Three kinds of bridge in one class: classic, marching and single leg.'
  level: advanced
  focus: glutes
  minutes: 25
  premium: true
  thumbnail: { exercise: wall_glute_bridge, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_touch, overhead_reach, arm_circle, leg_swing, good_morning] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [wall_calf_raise, wall_kickback, wall_slide, wall_knee_drive] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [wall_hundred, wall_single_leg_bridge, wall_glute_bridge, wall_toe_reach, wall_marching_bridge] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [downward_dog, lying_hamstring_stretch, knee_hug] }

- slug: load_bearing
  title: Load-Bearing
  description: Strength that holds things up, from tiptoe wall sits to toe reaches.
  level: advanced
  focus: full_body
  minutes: 25
  premium: true
  thumbnail: { exercise: wall_sit_heel_raise, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [step_touch, side_bend, arm_circle, leg_swing] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [wall_roll_down, wall_knee_drive, wall_push_up, wall_slide, wall_sit_heel_raise] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [wall_marching_bridge, wall_hundred, wall_crunch, wall_single_leg_bridge, wall_toe_reach] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cobra, seated_forward_fold, lying_hamstring_stretch, knee_hug] }

- slug: iron_centre
  title: Iron Centre
  description: A long, serious session of toe reaches, leg raises and standing leg lifts.
  level: advanced
  focus: abs
  minutes: 28
  premium: true
  thumbnail: { exercise: wall_toe_reach, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_touch, side_bend, wall_roll_down, arm_circle, good_morning] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 15, exercises: [wall_leg_lift, wall_knee_drive] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 15, exercises: [leg_raise, single_leg_stretch, wall_crunch] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 15, exercises: [wall_toe_reach, wall_hundred, wall_marching_bridge, wall_single_leg_bridge] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, downward_dog, cobra, legs_up_the_wall] }

- slug: wall_masterclass
  title: Wall Masterclass
  description: 'Everything you have practised comes together: knee drives, single leg bridges and the hundred.'
  level: advanced
  focus: full_body
  minutes: 30
  premium: true
  thumbnail: { exercise: wall_single_leg_bridge, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, leg_swing, arm_circle, good_morning] }
    - { phase: main, rounds: 3, work_sec: 50, rest_sec: 15, exercises: [wall_roll_down, wall_slide, wall_push_up, wall_knee_drive] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 15, exercises: [wall_toe_reach, wall_glute_bridge, wall_single_leg_bridge, wall_hundred] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [lying_hamstring_stretch, knee_hug, legs_up_the_wall] }
