- slug: desk_unwind
  title: Desk Unwind
  description: Step away from the screen for a neck stretch and a chest opener.
  level: beginner
  focus: upper_body
  minutes: 5
  premium: false
  thumbnail: { exercise: neck_stretch, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 20, rest_sec: 10, exercises: [march, good_morning] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [neck_stretch, chest_opener, overhead_reach, arm_circle] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [forward_fold] }

- slug: bedtime_stretch
  title: Bedtime Stretch
  description: Let the day go in child's pose and a slow knee hug.
  level: beginner
  focus: back
  minutes: 6
  premium: false
  thumbnail: { exercise: childs_pose, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 20, rest_sec: 10, exercises: [cat_cow, glute_bridge] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [childs_pose, bird_dog, cat_cow, seated_forward_fold, knee_hug] }
    - { phase: cool_down, work_sec: 50, rest_sec: 10, exercises: [cobra] }

- slug: rest_day_reset
  title: Rest Day Reset
  description: A little cat-cow and a side bend help yesterday's workout settle.
  level: beginner
  focus: full_body
  minutes: 8
  premium: false
  thumbnail: { exercise: cat_cow, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_touch, arm_circle] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 10, exercises: [side_bend, leg_swing] }
    - { phase: main, work_sec: 30, rest_sec: 10, exercises: [cat_cow, seated_forward_fold] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, knee_hug] }

- slug: loosen_up
  title: Loosen Up
  description: Leg swings and a forward fold for legs that feel a size too small.
  level: beginner
  focus: legs
  minutes: 8
  premium: false
  thumbnail: { exercise: leg_swing, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_touch, overhead_reach] }
    - { phase: main, work_sec: 30, rest_sec: 10, exercises: [side_bend, good_morning, arm_circle, quad_stretch, leg_swing, forward_fold] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [chest_opener, neck_stretch] }

- slug: easy_morning
  title: Easy Morning
  description: Start softly with an overhead reach and a few rounds of cat-cow.
  level: beginner
  focus: full_body
  minutes: 10
  premium: false
  thumbnail: { exercise: overhead_reach, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, side_bend, good_morning] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 10, exercises: [overhead_reach, chest_opener, leg_swing] }
    - { phase: main, work_sec: 30, rest_sec: 10, exercises: [cat_cow, seated_forward_fold] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cobra, knee_hug] }

- slug: happy_back
  title: Happy Back
  description: Cobra and child's pose bend your spine gently in both directions.
  level: beginner
  focus: back
  minutes: 10
  premium: false
  thumbnail: { exercise: cobra, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [cat_cow, glute_bridge] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 15, exercises: [childs_pose, bird_dog, cobra] }
    - { phase: cool_down, work_sec: 60, rest_sec: 10, exercises: [seated_forward_fold, knee_hug] }

- slug: after_the_walk
  title: After the Walk
  description: Thank your legs with a quad stretch and a calf stretch.
  level: beginner
  focus: legs
  minutes: 12
  premium: false
  thumbnail: { exercise: quad_stretch, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_touch, wall_roll_down, overhead_press] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 10, exercises: [quad_stretch, good_morning, wall_calf_stretch, forward_fold] }
    - { phase: cool_down, work_sec: 50, rest_sec: 10, exercises: [side_bend, overhead_reach] }

- slug: drop_your_shoulders
  title: Drop Your Shoulders
  description: They have been up by your ears all day. Arm circles and a neck stretch bring them down.
  level: beginner
  focus: upper_body
  minutes: 12
  premium: false
  thumbnail: { exercise: arm_circle, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, overhead_press, good_morning] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 5, exercises: [neck_stretch, arm_circle, chest_opener, overhead_reach] }
    - { phase: cool_down, work_sec: 60, rest_sec: 10, exercises: [forward_fold, side_bend] }

- slug: touch_your_toes
  title: Touch Your Toes
  description: Get a bit closer with a seated fold and a lying hamstring stretch.
  level: beginner
  focus: legs
  minutes: 15
  premium: true
  thumbnail: { exercise: seated_forward_fold, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, overhead_reach, side_bend] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [quad_stretch, forward_fold, good_morning] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [seated_forward_fold, lying_hamstring_stretch] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, knee_hug] }

- slug: cosy_evening
  title: Cosy Evening
  description: Dim the lights, hug your knees and put your legs up the wall.
  level: beginner
  focus: full_body
  minutes: 15
  premium: true
  thumbnail: { exercise: knee_hug, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [cat_cow, glute_bridge] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [childs_pose, bird_dog, cat_cow] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [cobra, knee_hug, lying_hamstring_stretch, legs_up_the_wall] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [seated_forward_fold] }

- slug: freer_hips
  title: Freer Hips
  description: Leg swings, knee hugs and a quad stretch ease hips that sit a lot.
  level: beginner
  focus: hips
  minutes: 18
  premium: true
  thumbnail: { exercise: leg_swing, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_touch, side_bend, overhead_press] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [overhead_reach, leg_swing, good_morning] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [chest_opener, forward_fold, quad_stretch, arm_circle] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [childs_pose, bird_dog, cobra, knee_hug] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [cat_cow, seated_forward_fold] }

- slug: stiff_to_supple
  title: Stiff to Supple
  description: 'For anyone who says she isn''t bendy: side bends, cat-cow and a soft forward fold.'
  level: beginner
  focus: full_body
  minutes: 20
  premium: false
  thumbnail: { exercise: side_bend, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_touch, overhead_press] }
    - { phase: main, work_sec: 30, rest_sec: 10, exercises: [neck_stretch, leg_swing, chest_opener, forward_fold] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 10, exercises: [quad_stretch, side_bend, arm_circle, good_morning, overhead_reach] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 10, exercises: [cat_cow, cobra, seated_forward_fold, knee_hug] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, lying_hamstring_stretch] }

- slug: spine_care
  title: Spine Care
  description: Move one bone at a time in roll-downs, then rest in cobra and child's pose.
  level: beginner
  focus: back
  minutes: 22
  premium: true
  thumbnail: { exercise: cobra, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, overhead_press, wall_calf_raise] }
    - { phase: main, work_sec: 30, rest_sec: 10, exercises: [neck_stretch, side_bend, forward_fold, leg_swing, chest_opener] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 10, exercises: [overhead_reach, good_morning, arm_circle, wall_roll_down, wall_shoulder_stretch] }
    - { phase: main, work_sec: 30, rest_sec: 10, exercises: [childs_pose, cat_cow, bird_dog] }
    - { phase: main, rounds: 2, work_sec: 30, rest_sec: 10, exercises: [cobra, seated_forward_fold, knee_hug, legs_up_the_wall] }
    - { phase: cool_down, work_sec: 60, rest_sec: 10, exercises: [lying_hamstring_stretch] }

- slug: open_heart
  title: Open Heart
  description: Make room to breathe with a chest opener, a wall shoulder stretch and cobra.
  level: beginner
  focus: upper_body
  minutes: 25
  premium: true
  thumbnail: { exercise: chest_opener, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, wall_calf_raise] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [neck_stretch, leg_swing, overhead_reach, chest_opener, good_morning] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [side_bend, forward_fold, arm_circle, wall_calf_stretch, wall_shoulder_stretch, wall_roll_down] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [bird_dog, cat_cow, childs_pose, cobra, knee_hug, legs_up_the_wall] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [seated_forward_fold, lying_hamstring_stretch] }

- slug: long_legs_slowly
  title: Long Legs, Slowly
  description: Unhurried time in the hamstring stretch, quad stretch and seated fold.
  level: beginner
  focus: legs
  minutes: 25
  premium: true
  thumbnail: { exercise: lying_hamstring_stretch, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, side_bend, overhead_press] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [chest_opener, forward_fold, quad_stretch, good_morning, leg_swing] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [childs_pose, bird_dog, seated_forward_fold, knee_hug, lying_hamstring_stretch] }
    - { phase: cool_down, work_sec: 50, rest_sec: 10, exercises: [cat_cow, cobra] }

- slug: sunday_stretch
  title: Sunday Stretch
  description: Clear away the week with overhead reaches, bird dogs and knee hugs.
  level: beginner
  focus: full_body
  minutes: 28
  premium: true
  thumbnail: { exercise: overhead_reach, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, overhead_press] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [neck_stretch, forward_fold, arm_circle, side_bend] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [chest_opener, overhead_reach, good_morning, quad_stretch, leg_swing] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [cat_cow, bird_dog, cobra, seated_forward_fold, lying_hamstring_stretch, knee_hug] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose] }

- slug: head_to_heel_release
  title: Head-to-Heel Release
  description: Every tight spot gets a visit, from your neck to your calves.
  level: beginner
  focus: full_body
  minutes: 30
  premium: true
  thumbnail: { exercise: neck_stretch, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_touch, good_morning] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [neck_stretch, chest_opener, quad_stretch, forward_fold, arm_circle] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [leg_swing, side_bend, overhead_reach, wall_calf_stretch, wall_shoulder_stretch, wall_roll_down] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [cobra, seated_forward_fold, knee_hug, legs_up_the_wall] }
    - { phase: cool_down, work_sec: 60, rest_sec: 10, exercises: [cat_cow, childs_pose] }

- slug: downward_dog_break
  title: Downward Dog Break
  description: Turn upside down for a moment in downward dog and come back clearer.
  level: intermediate
  focus: full_body
  minutes: 5
  premium: false
  thumbnail: { exercise: downward_dog, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 20, rest_sec: 10, exercises: [cat_cow, bird_dog] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [downward_dog, cobra, knee_hug] }
    - { phase: cool_down, work_sec: 60, rest_sec: 10, exercises: [seated_forward_fold] }

- slug: travel_legs
  title: Travel Legs
  description: After a long journey, leg swings and a forward fold get things moving again.
  level: intermediate
  focus: legs
  minutes: 6
  premium: false
  thumbnail: { exercise: leg_swing, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 20, rest_sec: 10, exercises: [march, side_bend] }
    - { phase: main, work_sec: 40, rest_sec: 15, exercises: [forward_fold, leg_swing, good_morning] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [overhead_reach, neck_stretch] }

- slug: day_after_stretch
  title: Day-After Stretch
  description: Feeling yesterday's effort? A quad stretch and child's pose are the answer.
  level: intermediate
  focus: full_body
  minutes: 8
  premium: false
  thumbnail: { exercise: quad_stretch, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_touch, good_morning] }
    - { phase: main, work_sec: 40, rest_sec: 5, exercises: [overhead_reach, quad_stretch, chest_opener] }
    - { phase: main, work_sec: 40, rest_sec: 5, exercises: [childs_pose, downward_dog] }
    - { phase: cool_down, work_sec: 60, rest_sec: 10, exercises: [seated_forward_fold, knee_hug] }

- slug: spinal_wave
  title: Spinal Wave
  description: Ripple through cat-cow and lift into cobra.
  level: intermediate
  focus: back
  minutes: 8
  premium: false
  thumbnail: { exercise: cat_cow, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [cat_cow, glute_bridge] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [childs_pose, bird_dog, cat_cow, cobra, seated_forward_fold, knee_hug] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [downward_dog] }

- slug: sunrise_flow
  title: Sunrise Flow
  description: Greet the day with a tall reach, a fold and downward dog.
  level: intermediate
  focus: full_body
  minutes: 10
  premium: false
  thumbnail: { exercise: overhead_reach, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_touch, side_bend, arm_circle] }
    - { phase: main, work_sec: 40, rest_sec: 5, exercises: [neck_stretch, chest_opener, forward_fold, overhead_reach] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 5, exercises: [downward_dog, knee_hug] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, seated_forward_fold] }

- slug: hip_opener
  title: Hip Opener
  description: The kneeling hip stretch and side lunges go where your chair doesn't let you.
  level: intermediate
  focus: hips
  minutes: 10
  premium: false
  thumbnail: { exercise: hip_flexor_stretch, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_touch, overhead_reach, overhead_press] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [leg_swing, side_lunge, good_morning] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [bird_dog, hip_flexor_stretch] }
    - { phase: cool_down, work_sec: 50, rest_sec: 10, exercises: [seated_forward_fold, knee_hug] }

- slug: hamstring_help
  title: Hamstring Help
  description: Good mornings warm the backs of your legs and the lying stretch lengthens them.
  level: intermediate
  focus: legs
  minutes: 12
  premium: false
  thumbnail: { exercise: good_morning, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [march, side_bend, overhead_press] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 5, exercises: [forward_fold, quad_stretch, good_morning] }
    - { phase: main, work_sec: 40, rest_sec: 5, exercises: [seated_forward_fold, lying_hamstring_stretch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, knee_hug] }

- slug: phone_neck_relief
  title: Phone Neck Relief
  description: Look up for a change, with a neck stretch, a chest opener and cobra.
  level: intermediate
  focus: upper_body
  minutes: 12
  premium: false
  thumbnail: { exercise: neck_stretch, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [step_touch, side_bend, good_morning] }
    - { phase: main, work_sec: 40, rest_sec: 5, exercises: [neck_stretch, overhead_reach, chest_opener, inchworm, arm_circle] }
    - { phase: main, work_sec: 40, rest_sec: 5, exercises: [childs_pose, cat_cow, downward_dog, cobra, lying_hamstring_stretch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [seated_forward_fold, knee_hug] }

- slug: caterpillar
  title: Caterpillar
  description: Creep out in inchworms, curl up in child's pose and emerge feeling lighter.
  level: intermediate
  focus: full_body
  minutes: 15
  premium: true
  thumbnail: { exercise: childs_pose, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_touch, arm_circle] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [neck_stretch, inchworm, quad_stretch, side_bend] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [forward_fold, chest_opener, leg_swing, overhead_reach] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [childs_pose, bird_dog, downward_dog, cobra] }
    - { phase: cool_down, work_sec: 60, rest_sec: 10, exercises: [seated_forward_fold, knee_hug] }

- slug: post_run_release
  title: Post-Run Release
  description: 'Runners'' three tight spots: hips, thighs and calves.'
  level: intermediate
  focus: legs
  minutes: 15
  premium: true
  thumbnail: { exercise: hip_flexor_stretch, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [march, wall_roll_down] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 5, exercises: [wall_calf_stretch, good_morning, quad_stretch, forward_fold, side_lunge] }
    - { phase: main, work_sec: 40, rest_sec: 5, exercises: [hip_flexor_stretch] }
    - { phase: cool_down, work_sec: 50, rest_sec: 10, exercises: [knee_hug, legs_up_the_wall] }

- slug: bend_like_a_willow
  title: Bend Like a Willow
  description: Sway through side bends and roll-downs until your spine feels green again.
  level: intermediate
  focus: back
  minutes: 18
  premium: true
  thumbnail: { exercise: side_bend, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [step_touch, arm_circle, overhead_press] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [overhead_reach, side_bend, good_morning, wall_roll_down, wall_shoulder_stretch, forward_fold] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [childs_pose, bird_dog, cat_cow] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [cobra, seated_forward_fold, knee_hug, legs_up_the_wall] }
    - { phase: cool_down, work_sec: 60, rest_sec: 10, exercises: [downward_dog, lying_hamstring_stretch] }

- slug: evening_flow
  title: Evening Flow
  description: A peaceful wind-down of downward dog, a seated fold and knee hugs.
  level: intermediate
  focus: full_body
  minutes: 20
  premium: false
  thumbnail: { exercise: downward_dog, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_touch, overhead_press, good_morning] }
    - { phase: main, work_sec: 40, rest_sec: 5, exercises: [neck_stretch, side_bend, inchworm, quad_stretch, overhead_reach, chest_opener] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 5, exercises: [bird_dog, childs_pose, downward_dog, cobra, seated_forward_fold, knee_hug] }
    - { phase: cool_down, work_sec: 60, rest_sec: 10, exercises: [cat_cow, lying_hamstring_stretch] }

- slug: shoulder_freedom
  title: Shoulder Freedom
  description: Reach the top shelf with ease after arm circles, the wall stretch and downward dog.
  level: intermediate
  focus: upper_body
  minutes: 22
  premium: true
  thumbnail: { exercise: arm_circle, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, overhead_press] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [neck_stretch, overhead_reach, side_bend, chest_opener] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [inchworm, wall_roll_down, wall_shoulder_stretch, arm_circle] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [cat_cow, childs_pose, downward_dog, cobra, lying_hamstring_stretch, legs_up_the_wall] }
    - { phase: cool_down, work_sec: 60, rest_sec: 10, exercises: [seated_forward_fold, knee_hug] }

- slug: fold_deeper
  title: Fold Deeper
  description: Explore the forward fold both standing and seated.
  level: intermediate
  focus: legs
  minutes: 25
  premium: true
  thumbnail: { exercise: forward_fold, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, arm_circle] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [forward_fold, leg_swing, good_morning, quad_stretch] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [downward_dog, seated_forward_fold, knee_hug, lying_hamstring_stretch] }
    - { phase: cool_down, work_sec: 60, rest_sec: 10, exercises: [childs_pose, cobra] }

- slug: hips_unlocked
  title: Hips Unlocked
  description: Patience is the key, along with leg swings, side lunges and the kneeling stretch.
  level: intermediate
  focus: hips
  minutes: 25
  premium: true
  thumbnail: { exercise: leg_swing, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [march, side_bend] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [neck_stretch, side_lunge, overhead_reach, forward_fold] }
    - { phase: main, work_sec: 40, rest_sec: 10, exercises: [leg_swing, good_morning, arm_circle, inchworm] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [childs_pose, cat_cow, bird_dog] }
    - { phase: main, rounds: 2, work_sec: 40, rest_sec: 10, exercises: [hip_flexor_stretch, downward_dog, seated_forward_fold, knee_hug] }
    - { phase: cool_down, work_sec: 50, rest_sec: 10, exercises: [cobra, lying_hamstring_stretch] }

- slug: supple_spine
  title: Supple Spine
  description: A long conversation with your back, through bird dogs, cat-cow and cobra.
  level: intermediate
  focus: back
  minutes: 28
  premium: true
  thumbnail: { exercise: cat_cow, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_touch, arm_circle, overhead_press] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [neck_stretch, overhead_reach, leg_swing, inchworm] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [side_bend, good_morning, chest_opener, forward_fold] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [childs_pose, cat_cow, bird_dog] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [downward_dog, cobra, seated_forward_fold, knee_hug] }
    - { phase: cool_down, work_sec: 60, rest_sec: 10, exercises: [lying_hamstring_stretch] }

- slug: the_big_exhale
  title: The Big Exhale
  description: Half an hour that is only for you, with side bends, downward dog and legs up the wall.
  level: intermediate
  focus: full_body
  minutes: 30
  premium: true
  thumbnail: { exercise: side_bend, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [march, overhead_press] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [neck_stretch, inchworm, side_bend, chest_opener] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [arm_circle, leg_swing, wall_roll_down, wall_calf_stretch] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [bird_dog, downward_dog, cobra, legs_up_the_wall] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [seated_forward_fold, knee_hug] }

- slug: plank_to_peak
  title: Plank to Peak
  description: Flow from plank to downward dog and wake your shoulders in five minutes.
  level: advanced
  focus: upper_body
  minutes: 5
  premium: false
  thumbnail: { exercise: plank_to_downward_dog, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 20, rest_sec: 5, exercises: [cat_cow, bird_dog] }
    - { phase: main, work_sec: 50, rest_sec: 5, exercises: [childs_pose, plank_to_downward_dog, downward_dog, cobra] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [seated_forward_fold] }

- slug: between_sessions
  title: Between Sessions
  description: Keep hard-working legs loose with a forward fold and downward dog.
  level: advanced
  focus: legs
  minutes: 6
  premium: false
  thumbnail: { exercise: forward_fold, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 20, rest_sec: 5, exercises: [step_touch, good_morning] }
    - { phase: main, work_sec: 50, rest_sec: 5, exercises: [forward_fold] }
    - { phase: main, work_sec: 50, rest_sec: 5, exercises: [downward_dog, lying_hamstring_stretch] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [seated_forward_fold, knee_hug] }

- slug: athletes_recovery
  title: Athlete's Recovery
  description: Training hard means recovering well. Sink into cobra and a seated fold.
  level: advanced
  focus: full_body
  minutes: 8
  premium: false
  thumbnail: { exercise: cobra, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 5, exercises: [march, overhead_press, good_morning] }
    - { phase: main, work_sec: 50, rest_sec: 5, exercises: [neck_stretch, overhead_reach] }
    - { phase: main, work_sec: 50, rest_sec: 5, exercises: [cobra, seated_forward_fold, knee_hug] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, childs_pose] }

- slug: long_holds
  title: Long Holds
  description: Stay longer than feels natural in child's pose and downward dog.
  level: advanced
  focus: back
  minutes: 8
  premium: false
  thumbnail: { exercise: childs_pose, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [cat_cow, glute_bridge] }
    - { phase: main, work_sec: 50, rest_sec: 5, exercises: [childs_pose, bird_dog, cat_cow, downward_dog, seated_forward_fold, knee_hug] }
    - { phase: cool_down, work_sec: 50, rest_sec: 10, exercises: [cobra] }

- slug: dynamic_dawn
  title: Dynamic Dawn
  description: Inchworms and leg swings for mornings when you want to move straight away.
  level: advanced
  focus: full_body
  minutes: 10
  premium: false
  thumbnail: { exercise: inchworm, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [march, overhead_reach, arm_circle] }
    - { phase: main, work_sec: 50, rest_sec: 5, exercises: [neck_stretch, chest_opener, side_bend, inchworm, leg_swing] }
    - { phase: main, work_sec: 50, rest_sec: 5, exercises: [cat_cow] }
    - { phase: cool_down, work_sec: 50, rest_sec: 10, exercises: [childs_pose, knee_hug] }

- slug: deep_hips
  title: Deep Hips
  description: Go low in side lunges and linger in the hip flexor stretch.
  level: advanced
  focus: hips
  minutes: 10
  premium: false
  thumbnail: { exercise: side_lunge, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_touch, overhead_reach, side_bend] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [leg_swing, side_lunge] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [hip_flexor_stretch, bird_dog, knee_hug] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, seated_forward_fold] }

- slug: strong_and_bendy
  title: Strong and Bendy
  description: Flexibility with muscle behind it, from plank to downward dog and good mornings.
  level: advanced
  focus: full_body
  minutes: 12
  premium: false
  thumbnail: { exercise: plank_to_downward_dog, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [step_touch, overhead_reach, side_bend] }
    - { phase: main, work_sec: 60, rest_sec: 10, exercises: [leg_swing, good_morning] }
    - { phase: main, rounds: 2, work_sec: 60, rest_sec: 10, exercises: [plank_to_downward_dog, knee_hug] }
    - { phase: cool_down, work_sec: 60, rest_sec: 10, exercises: [childs_pose, seated_forward_fold] }

- slug: overhead_range
  title: Overhead Range
  description: Win back the last few degrees with the wall shoulder stretch and downward dog.
  level: advanced
  focus: upper_body
  minutes: 12
  premium: false
  thumbnail: { exercise: wall_shoulder_stretch, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_touch, wall_roll_down, good_morning] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [neck_stretch, chest_opener, arm_circle, wall_shoulder_stretch] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [downward_dog, plank_to_downward_dog] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [childs_pose, seated_forward_fold] }

- slug: palms_to_the_floor
  title: Palms to the Floor
  description: Chase a deeper forward fold, helped along by inchworms.
  level: advanced
  focus: legs
  minutes: 15
  premium: true
  thumbnail: { exercise: forward_fold, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, overhead_reach] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [forward_fold, inchworm, good_morning] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [downward_dog, lying_hamstring_stretch] }
    - { phase: cool_down, work_sec: 50, rest_sec: 10, exercises: [childs_pose, knee_hug] }

- slug: serpent_flow
  title: Serpent Flow
  description: Glide between cobra, cat-cow and plank to downward dog.
  level: advanced
  focus: back
  minutes: 15
  premium: true
  thumbnail: { exercise: cobra, theme: lilac }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [cat_cow, glute_bridge] }
    - { phase: main, work_sec: 50, rest_sec: 5, exercises: [bird_dog, cat_cow, childs_pose] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 5, exercises: [plank_to_downward_dog, cobra, seated_forward_fold, knee_hug] }
    - { phase: cool_down, work_sec: 60, rest_sec: 10, exercises: [downward_dog, lying_hamstring_stretch] }

- slug: towards_the_splits
  title: Towards the Splits
  description: 'Work on both halves of the splits: the hip flexors and the hamstrings.'
  level: advanced
  focus: hips
  minutes: 18
  premium: true
  thumbnail: { exercise: hip_flexor_stretch, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [step_touch, side_bend] }
    - { phase: main, work_sec: 50, rest_sec: 5, exercises: [chest_opener, leg_swing, side_lunge, forward_fold, good_morning] }
    - { phase: main, work_sec: 50, rest_sec: 5, exercises: [childs_pose, bird_dog, hip_flexor_stretch, downward_dog] }
    - { phase: main, work_sec: 50, rest_sec: 5, exercises: [plank_to_downward_dog, cobra, knee_hug, lying_hamstring_stretch] }
    - { phase: cool_down, work_sec: 60, rest_sec: 10, exercises: [cat_cow, seated_forward_fold] }

- slug: power_flow
  title: Power Flow
  description: A stretch that makes you warm, linking inchworms, plank to downward dog and cobra.
  level: advanced
  focus: full_body
  minutes: 20
  premium: false
  thumbnail: { exercise: inchworm, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, arm_circle, good_morning] }
    - { phase: main, work_sec: 60, rest_sec: 10, exercises: [neck_stretch, chest_opener, side_bend, overhead_reach, leg_swing, inchworm] }
    - { phase: main, work_sec: 60, rest_sec: 10, exercises: [childs_pose, bird_dog, plank_to_downward_dog, downward_dog, cobra, lying_hamstring_stretch] }
    - { phase: cool_down, work_sec: 50, rest_sec: 10, exercises: [seated_forward_fold, knee_hug] }

- slug: back_line_length
  title: Back Line Length
  description: From heels to hips with the calf stretch, downward dog and a seated fold.
  level: advanced
  focus: legs
  minutes: 22
  premium: true
  thumbnail: { exercise: wall_calf_stretch, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [step_touch, side_bend] }
    - { phase: main, work_sec: 50, rest_sec: 10, exercises: [wall_calf_stretch, wall_roll_down, good_morning, leg_swing, forward_fold, inchworm] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 10, exercises: [plank_to_downward_dog, downward_dog, seated_forward_fold, lying_hamstring_stretch, legs_up_the_wall] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [childs_pose, knee_hug] }

- slug: wingspan
  title: Wingspan
  description: Spread out through arm circles, chest openers and plank to downward dog.
  level: advanced
  focus: upper_body
  minutes: 25
  premium: true
  thumbnail: { exercise: arm_circle, theme: blue }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [step_touch, overhead_press] }
    - { phase: main, work_sec: 60, rest_sec: 10, exercises: [neck_stretch, side_bend, quad_stretch] }
    - { phase: main, work_sec: 60, rest_sec: 10, exercises: [overhead_reach, chest_opener, inchworm, arm_circle] }
    - { phase: main, rounds: 2, work_sec: 60, rest_sec: 10, exercises: [bird_dog, childs_pose, downward_dog, plank_to_downward_dog, cobra] }
    - { phase: cool_down, work_sec: 50, rest_sec: 10, exercises: [seated_forward_fold, lying_hamstring_stretch] }

- slug: fluid_spine
  title: Fluid Spine
  description: Look for movement in every joint with roll-downs, side bends and bird dogs.
  level: advanced
  focus: back
  minutes: 25
  premium: true
  thumbnail: { exercise: side_bend, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 40, rest_sec: 10, exercises: [step_touch, arm_circle] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 5, exercises: [overhead_reach, side_bend, good_morning, wall_shoulder_stretch, wall_roll_down, forward_fold] }
    - { phase: main, work_sec: 50, rest_sec: 5, exercises: [bird_dog, cat_cow, childs_pose] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 5, exercises: [cobra, seated_forward_fold, knee_hug, legs_up_the_wall] }
    - { phase: cool_down, work_sec: 40, rest_sec: 10, exercises: [downward_dog, lying_hamstring_stretch] }

- slug: after_the_curtain
  title: After the Curtain
  description: Leg swings, a proud quad stretch and a long fold, as if after a performance.
  level: advanced
  focus: legs
  minutes: 28
  premium: true
  thumbnail: { exercise: quad_stretch, theme: coral }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 5, exercises: [step_touch, overhead_reach] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 5, exercises: [quad_stretch, good_morning, inchworm, leg_swing, forward_fold] }
    - { phase: main, rounds: 2, work_sec: 50, rest_sec: 5, exercises: [bird_dog, childs_pose, plank_to_downward_dog, downward_dog, seated_forward_fold, lying_hamstring_stretch] }
    - { phase: cool_down, work_sec: 30, rest_sec: 10, exercises: [cat_cow, knee_hug] }

- slug: full_range
  title: Full Range
  description: Take each joint as far as it likes to go in inchworms, downward dog and overhead reaches.
  level: advanced
  focus: full_body
  minutes: 30
  premium: true
  thumbnail: { exercise: downward_dog, theme: sage }
  blocks:
    - { phase: warm_up, work_sec: 30, rest_sec: 10, exercises: [march, good_morning] }
    - { phase: main, rounds: 2, work_sec: 60, rest_sec: 10, exercises: [neck_stretch, side_bend, chest_opener] }
    - { phase: main, rounds: 2, work_sec: 60, rest_sec: 10, exercises: [inchworm, leg_swing, quad_stretch, overhead_reach] }
    - { phase: main, work_sec: 60, rest_sec: 10, exercises: [bird_dog, childs_pose, plank_to_downward_dog, downward_dog, cobra] }
    - { phase: cool_down, work_sec: 60, rest_sec: 10, exercises: [cat_cow, knee_hug] }
