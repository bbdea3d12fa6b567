# The starter exercises. docs/illustration.md describes each field.

# Wall

- slug: wall_sit
  name: Wall sit
  groups: [wall_pilates, toning]
  level: intermediate
  position: standing
  muscles: [quadriceps, glutes]
  met: 4.0
  is_low_impact: false
  is_jumping: false
  uses_wall: true
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Lean your back on the wall and slide down until your thighs are level.
  form_cues:
    - Keep your knees over your ankles.
    - Press your back into the wall and keep breathing.

- slug: wall_sit_heel_raise
  name: Wall sit with heel raises
  groups: [wall_pilates, toning]
  level: advanced
  position: standing
  muscles: [quadriceps, calves, glutes]
  met: 4.5
  is_low_impact: false
  is_jumping: false
  uses_wall: true
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Slide down into a wall sit, then lift and lower your heels.
  form_cues:
    - Keep your hips at the same height.
    - Push through the balls of your feet.

- slug: wall_slide
  name: Wall slide
  groups: [wall_pilates, toning]
  level: beginner
  position: standing
  muscles: [quadriceps, glutes]
  met: 3.5
  is_low_impact: true
  is_jumping: false
  uses_wall: true
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Lean your back on the wall, with your feet a step in front of you.
  form_cues:
    - Slide a little way down, then press back up.
    - Keep your heels on the floor.

- slug: wall_push_up
  name: Wall push-up
  groups: [wall_pilates, toning]
  level: beginner
  position: standing
  muscles: [chest, triceps, shoulders]
  met: 3.0
  is_low_impact: true
  is_jumping: false
  uses_wall: true
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Face the wall and place your hands on it at chest height.
  form_cues:
    - Keep one straight line from head to heels.
    - Bend your elbows, then push the wall away.

- slug: wall_calf_raise
  name: Wall calf raise
  groups: [wall_pilates, toning, warm_up]
  level: beginner
  position: standing
  muscles: [calves]
  met: 2.8
  is_low_impact: true
  is_jumping: false
  uses_wall: true
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Stand tall, with your hands resting on the wall.
  form_cues:
    - Rise on to the balls of your feet.
    - Lower your heels slowly.

- slug: wall_kickback
  name: Wall kickback
  groups: [wall_pilates, toning]
  level: beginner
  position: standing
  muscles: [glutes, hamstrings]
  met: 3.0
  is_low_impact: true
  is_jumping: false
  uses_wall: true
  is_one_sided: true
  loop_seconds: 2.5
  setup_cue: Put your hands on the wall and reach one leg behind you.
  form_cues:
    - Lift from your hip without arching your back.
    - Squeeze your glutes at the top.

- slug: wall_knee_drive
  name: Wall knee drive
  groups: [wall_pilates, hiit]
  level: intermediate
  position: standing
  muscles: [hip_flexors, abdominals, calves]
  met: 5.0
  is_low_impact: true
  is_jumping: false
  uses_wall: true
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Lean into the wall with straight arms and drive up one knee at a time.
  form_cues:
    - Keep your standing leg long.
    - Brace your stomach as each knee lifts.

- slug: wall_leg_lift
  name: Wall leg lift
  groups: [wall_pilates, core]
  level: beginner
  position: standing
  muscles: [hip_flexors, quadriceps, abdominals]
  met: 3.0
  is_low_impact: true
  is_jumping: false
  uses_wall: true
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Stand with your back on the wall and lift one straight leg at a time.
  form_cues:
    - Keep your back against the wall.
    - Lower each leg with control.

- slug: wall_roll_down
  name: Wall roll-down
  groups: [wall_pilates, mobility, warm_up, cool_down]
  level: beginner
  position: standing
  muscles: [back, hamstrings]
  met: 2.3
  is_low_impact: true
  is_jumping: false
  uses_wall: true
  is_one_sided: false
  loop_seconds: 10
  setup_cue: Stand with your back on the wall and your knees soft.
  form_cues:
    - Drop your chin and peel your spine away from the wall.
    - Roll back up slowly, head last.

- slug: wall_glute_bridge
  name: Wall glute bridge
  groups: [wall_pilates, toning]
  level: beginner
  position: supine
  muscles: [glutes, hamstrings]
  met: 3.5
  is_low_impact: true
  is_jumping: false
  uses_wall: true
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Lie on your back with your feet flat on the wall and your knees bent.
  form_cues:
    - Press into the wall and lift your hips.
    - Keep the weight on your shoulders, not your neck.

- slug: wall_marching_bridge
  name: Wall marching bridge
  groups: [wall_pilates, core, toning]
  level: intermediate
  position: supine
  muscles: [glutes, hamstrings, abdominals]
  met: 3.8
  is_low_impact: true
  is_jumping: false
  uses_wall: true
  is_one_sided: false
  loop_seconds: 5
  setup_cue: With your feet on the wall, lift your hips and draw in one knee at a time.
  form_cues:
    - Keep your hips high and level.
    - Press your arms into the mat.

- slug: wall_single_leg_bridge
  name: Wall single-leg bridge
  groups: [wall_pilates, toning]
  level: advanced
  position: supine
  muscles: [glutes, hamstrings]
  met: 4.0
  is_low_impact: true
  is_jumping: false
  uses_wall: true
  is_one_sided: true
  loop_seconds: 2.5
  setup_cue: Lie with one foot on the wall and the other leg pointing up.
  form_cues:
    - Push through your heel to lift your hips.
    - Keep both hips level.

- slug: wall_crunch
  name: Wall crunch
  groups: [wall_pilates, core]
  level: beginner
  position: supine
  muscles: [abdominals]
  met: 3.0
  is_low_impact: true
  is_jumping: false
  uses_wall: true
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Lie on your back with your feet flat on the wall and your knees bent.
  form_cues:
    - Breathe out and reach past your knees.
    - Keep a gap between your chin and your chest.

- slug: wall_toe_reach
  name: Wall toe reach
  groups: [wall_pilates, core]
  level: intermediate
  position: supine
  muscles: [abdominals]
  met: 3.5
  is_low_impact: true
  is_jumping: false
  uses_wall: true
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Lie on your back and rest your heels high on the wall.
  form_cues:
    - Lift your shoulders and reach for your toes.
    - Keep your lower back on the mat.

- slug: wall_hundred
  name: Wall hundred
  groups: [wall_pilates, core]
  level: intermediate
  position: supine
  muscles: [abdominals, shoulders]
  met: 3.5
  is_low_impact: true
  is_jumping: false
  uses_wall: true
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: With your feet on the wall, lift your head and shoulders and pump your arms.
  form_cues:
    - Breathe in for five pumps and out for five.
    - Rest your head if your neck gets tired.

- slug: wall_calf_stretch
  name: Wall calf stretch
  groups: [wall_pilates, mobility, cool_down]
  level: beginner
  position: standing
  muscles: [calves]
  met: 2.3
  is_low_impact: true
  is_jumping: false
  uses_wall: true
  is_one_sided: true
  loop_seconds: 5
  setup_cue: Put your hands on the wall and step one foot back.
  form_cues:
    - Press your back heel into the floor.
    - Keep your back leg straight.

- slug: wall_shoulder_stretch
  name: Wall shoulder stretch
  groups: [wall_pilates, mobility, cool_down]
  level: beginner
  position: standing
  muscles: [shoulders, back, hamstrings]
  met: 2.3
  is_low_impact: true
  is_jumping: false
  uses_wall: true
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Put your hands on the wall, walk your feet back and fold at your hips.
  form_cues:
    - Let your chest sink towards the floor.
    - Keep your knees soft.

- slug: legs_up_the_wall
  name: Legs up the wall
  groups: [wall_pilates, mobility, cool_down]
  level: beginner
  position: supine
  muscles: [hamstrings, back]
  met: 1.5
  is_low_impact: true
  is_jumping: false
  uses_wall: true
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Lie on your back and rest your legs up the wall.
  form_cues:
    - Let your shoulders go heavy.
    - Breathe slowly into your stomach.

# Cardio

- slug: march
  name: March on the spot
  groups: [warm_up, hiit]
  level: beginner
  position: standing
  muscles: [hip_flexors, quadriceps, calves]
  met: 3.5
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Stand tall and march on the spot.
  form_cues:
    - Swing your arms as you lift your knees.
    - Put each foot down softly.

- slug: step_touch
  name: Step touch
  groups: [warm_up, hiit]
  level: beginner
  position: standing
  muscles: [glutes, quadriceps, calves]
  met: 3.8
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Step to one side, tap your feet together, then step back.
  form_cues:
    - Keep your knees soft.
    - Open your arms with every step.

- slug: hamstring_curl
  name: Hamstring curl
  groups: [warm_up, hiit]
  level: beginner
  position: standing
  muscles: [hamstrings, glutes]
  met: 4.0
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Stand tall and lift one heel at a time towards your bottom.
  form_cues:
    - Pull your elbows back as your heel lifts.
    - Keep your knees pointing down.

- slug: step_jack
  name: Step jack
  groups: [hiit, warm_up]
  level: beginner
  position: standing
  muscles: [shoulders, glutes, calves]
  met: 4.5
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Tap one foot out to the side as your arms sweep overhead.
  form_cues:
    - Change sides every time.
    - Reach as high as feels comfortable.

- slug: boxer_punch
  name: Boxer punches
  groups: [hiit]
  level: beginner
  position: standing
  muscles: [shoulders, triceps, abdominals]
  met: 5.0
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Stand with one foot forward and your fists up.
  form_cues:
    - Punch straight ahead, one arm at a time.
    - Keep a slight bend in your elbows.

- slug: front_kick
  name: Front kicks
  groups: [hiit]
  level: beginner
  position: standing
  muscles: [quadriceps, hip_flexors, abdominals]
  met: 5.5
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Bring your fists up and kick forward, one leg at a time.
  form_cues:
    - Lift your knee first, then kick.
    - Keep your standing knee soft.

- slug: dip_and_reach
  name: Dip and reach
  groups: [hiit, warm_up]
  level: beginner
  position: standing
  muscles: [quadriceps, glutes, calves, shoulders]
  met: 5.0
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Bend your knees a little, then rise on to your toes and reach up.
  form_cues:
    - Swing your arms to help you lift.
    - Keep your toes on the floor.

- slug: power_knee
  name: Power knees
  groups: [hiit, core]
  level: intermediate
  position: standing
  muscles: [hip_flexors, abdominals, glutes]
  met: 6.0
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: true
  loop_seconds: 2.5
  setup_cue: Reach your arms up and tap one foot behind you.
  form_cues:
    - Drive your knee up as your hands pull down.
    - Stay steady on your standing leg.

- slug: inchworm
  name: Inchworm
  groups: [hiit, core, mobility]
  level: intermediate
  position: standing
  muscles: [shoulders, abdominals, hamstrings]
  met: 5.0
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 10
  setup_cue: Fold forward, walk your hands out to a plank, then walk them back.
  form_cues:
    - Bend your knees as much as you need.
    - Don't let your hips sag in the plank.

- slug: slow_mountain_climber
  name: Slow mountain climber
  groups: [hiit, core]
  level: intermediate
  position: plank
  muscles: [abdominals, shoulders, hip_flexors]
  met: 5.5
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Start in a high plank and draw in one knee at a time.
  form_cues:
    - Keep your shoulders over your wrists.
    - Step each foot back before you change legs.

- slug: jog
  name: Jog on the spot
  groups: [hiit, warm_up]
  level: beginner
  position: standing
  muscles: [calves, quadriceps]
  met: 6.0
  is_low_impact: false
  is_jumping: true
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Jog lightly on the spot.
  form_cues:
    - Stay on the balls of your feet.
    - Relax your shoulders.

- slug: jumping_jack
  name: Jumping jacks
  groups: [hiit]
  level: beginner
  position: standing
  muscles: [calves, shoulders, glutes]
  met: 7.5
  is_low_impact: false
  is_jumping: true
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Jump your feet apart as your arms sweep overhead.
  form_cues:
    - Land softly, with your knees slightly bent.
    - Find a steady rhythm.

- slug: skipping
  name: Skipping
  groups: [hiit]
  level: intermediate
  position: standing
  muscles: [calves, shoulders]
  met: 8.0
  is_low_impact: false
  is_jumping: true
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Imagine a skipping rope and bounce on both feet.
  form_cues:
    - Keep your jumps small and light.
    - Keep your elbows close to your sides.

- slug: heel_kick
  name: Heel kicks
  groups: [hiit]
  level: intermediate
  position: standing
  muscles: [hamstrings, calves]
  met: 7.5
  is_low_impact: false
  is_jumping: true
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Jog on the spot and kick your heels up behind you.
  form_cues:
    - Keep your chest lifted.
    - Land lightly on the balls of your feet.

- slug: high_knees
  name: High knees
  groups: [hiit]
  level: intermediate
  position: standing
  muscles: [hip_flexors, quadriceps, calves, abdominals]
  met: 8.0
  is_low_impact: false
  is_jumping: true
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Run on the spot and lift your knees to hip height.
  form_cues:
    - Stay tall and pump your arms.
    - Land lightly on the balls of your feet.

- slug: mountain_climber
  name: Mountain climber
  groups: [hiit, core]
  level: intermediate
  position: plank
  muscles: [abdominals, shoulders, hip_flexors]
  met: 8.0
  is_low_impact: false
  is_jumping: true
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Start in a high plank and run your knees towards your chest.
  form_cues:
    - Keep your hips low.
    - Keep your shoulders over your wrists.

- slug: step_back_burpee
  name: Step-back burpee
  groups: [hiit]
  level: intermediate
  position: standing
  muscles: [quadriceps, glutes, shoulders, abdominals]
  met: 6.5
  is_low_impact: false
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Crouch, step back to a plank, step in again and stand tall.
  form_cues:
    - Plant your hands under your shoulders.
    - Brace your stomach in the plank.

- slug: squat_jump
  name: Squat jump
  groups: [hiit]
  level: advanced
  position: standing
  muscles: [quadriceps, glutes, calves]
  met: 8.0
  is_low_impact: false
  is_jumping: true
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Sit back into a squat, then jump straight up.
  form_cues:
    - Land softly and bend your knees.
    - Swing your arms to help you lift.

- slug: burpee
  name: Burpee
  groups: [hiit]
  level: advanced
  position: standing
  muscles: [quadriceps, glutes, shoulders, abdominals]
  met: 8.5
  is_low_impact: false
  is_jumping: true
  uses_wall: false
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Crouch, jump back to a plank, jump in again and leap up.
  form_cues:
    - Don't let your hips sag in the plank.
    - Land with soft knees.

# Toning

- slug: squat
  name: Squat
  groups: [toning, hiit]
  level: beginner
  position: standing
  muscles: [quadriceps, glutes]
  met: 5.0
  is_low_impact: false
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Stand with your feet hip-width apart.
  form_cues:
    - Sit back and keep your chest lifted.
    - Push through your heels to stand.

- slug: sumo_squat
  name: Sumo squat
  groups: [toning]
  level: beginner
  position: standing
  muscles: [inner_thighs, glutes, quadriceps]
  met: 4.5
  is_low_impact: false
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Stand with your feet wide and your toes turned out.
  form_cues:
    - Keep your knees in line with your toes.
    - Stay tall as you lower.

- slug: squat_pulse
  name: Squat pulse
  groups: [toning, hiit]
  level: intermediate
  position: standing
  muscles: [quadriceps, glutes]
  met: 5.5
  is_low_impact: false
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Sit into a squat and stay low.
  form_cues:
    - Pulse a little way up and down.
    - Keep your weight in your heels.

- slug: reverse_lunge
  name: Reverse lunge
  groups: [toning]
  level: intermediate
  position: standing
  muscles: [quadriceps, glutes, hamstrings]
  met: 4.5
  is_low_impact: false
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Step one foot back and lower your knee, then change legs.
  form_cues:
    - Keep your front knee over your ankle.
    - Push through your front heel to stand.

- slug: split_squat
  name: Split squat
  groups: [toning]
  level: intermediate
  position: standing
  muscles: [quadriceps, glutes]
  met: 4.5
  is_low_impact: false
  is_jumping: false
  uses_wall: false
  is_one_sided: true
  loop_seconds: 2.5
  setup_cue: Take a long stride and lift your back heel.
  form_cues:
    - Lower straight down, then press up.
    - Keep your body upright.

- slug: side_lunge
  name: Side lunge
  groups: [toning, mobility]
  level: intermediate
  position: standing
  muscles: [inner_thighs, glutes, quadriceps]
  met: 4.5
  is_low_impact: false
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Stand with your feet wide and bend one knee at a time.
  form_cues:
    - Sit your hips back and keep the other leg straight.
    - Keep both feet flat on the floor.

- slug: good_morning
  name: Good morning
  groups: [toning, warm_up, mobility]
  level: beginner
  position: standing
  muscles: [hamstrings, glutes, back]
  met: 3.0
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Stand tall, with soft knees and your hands on your hips.
  form_cues:
    - Push your hips back and keep your spine long.
    - Squeeze your glutes to stand.

- slug: single_leg_deadlift
  name: Single-leg deadlift
  groups: [toning]
  level: advanced
  position: standing
  muscles: [hamstrings, glutes, back]
  met: 4.0
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: true
  loop_seconds: 5
  setup_cue: Balance on one leg and tip forward as the other lifts behind you.
  form_cues:
    - Keep one line from your head to your heel.
    - Keep your hips facing the floor.

- slug: standing_side_leg_lift
  name: Standing side leg lift
  groups: [toning]
  level: beginner
  position: standing
  muscles: [outer_thighs, glutes]
  met: 3.0
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: true
  loop_seconds: 2.5
  setup_cue: Put your hands on your hips and lift one leg to the side.
  form_cues:
    - Stay tall and try not to lean.
    - Keep your toes pointing forward.

- slug: overhead_press
  name: Overhead press
  groups: [toning, warm_up]
  level: beginner
  position: standing
  muscles: [shoulders, back]
  met: 2.8
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Lift your elbows to shoulder height and make fists.
  form_cues:
    - Press up, then pull your elbows down and back.
    - Keep your shoulders away from your ears.

- slug: tricep_kickback
  name: Tricep kickback
  groups: [toning]
  level: beginner
  position: standing
  muscles: [triceps, back]
  met: 2.8
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Tip forward with a long back and lift your elbows behind you.
  form_cues:
    - Straighten your arms and squeeze.
    - Keep your elbows still.

- slug: glute_bridge
  name: Glute bridge
  groups: [toning, core]
  level: beginner
  position: supine
  muscles: [glutes, hamstrings]
  met: 3.3
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Lie on your back with your knees bent and your feet flat.
  form_cues:
    - Push through your heels and lift your hips.
    - Squeeze your glutes at the top.

- slug: single_leg_bridge
  name: Single-leg bridge
  groups: [toning]
  level: intermediate
  position: supine
  muscles: [glutes, hamstrings]
  met: 3.8
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: true
  loop_seconds: 2.5
  setup_cue: Lie on your back with one foot flat and the other leg straight.
  form_cues:
    - Push through your heel to lift your hips.
    - Keep both hips level.

- slug: donkey_kick
  name: Donkey kick
  groups: [toning]
  level: beginner
  position: kneeling
  muscles: [glutes, hamstrings]
  met: 3.3
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: true
  loop_seconds: 2.5
  setup_cue: Start on all fours and lift one bent leg behind you.
  form_cues:
    - Press your heel towards the ceiling.
    - Keep your back flat.

- slug: side_lying_leg_lift
  name: Side-lying leg lift
  groups: [toning]
  level: beginner
  position: side_lying
  muscles: [outer_thighs, glutes]
  met: 3.0
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: true
  loop_seconds: 2.5
  setup_cue: Lie on your side, propped on your forearm, with your legs long.
  form_cues:
    - Lift your top leg and lower it slowly.
    - Keep your hips stacked.

- slug: knee_push_up
  name: Knee push-up
  groups: [toning]
  level: intermediate
  position: plank
  muscles: [chest, triceps, shoulders]
  met: 3.8
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Start on your knees, with your hands under your shoulders.
  form_cues:
    - Keep one line from your head to your knees.
    - Lower your chest, then push the floor away.

- slug: push_up
  name: Push-up
  groups: [toning]
  level: advanced
  position: plank
  muscles: [chest, triceps, shoulders, abdominals]
  met: 5.5
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Start in a high plank, with your hands under your shoulders.
  form_cues:
    - Lower your body in one straight line.
    - Point your elbows back, not out.

- slug: reverse_tabletop
  name: Reverse tabletop
  groups: [toning]
  level: intermediate
  position: seated
  muscles: [glutes, triceps, shoulders]
  met: 3.8
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Sit with your knees bent and your hands on the mat behind you.
  form_cues:
    - Lift your hips until your body is level.
    - Press the floor away and open your chest.

- slug: superwoman
  name: Superwoman
  groups: [toning, core]
  level: intermediate
  position: prone
  muscles: [back, glutes, shoulders]
  met: 3.0
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Lie on your front with your arms reaching forward.
  form_cues:
    - Lift your arms, chest and legs together.
    - Look at the mat to keep your neck long.

# Core

- slug: crunch
  name: Crunch
  groups: [core]
  level: beginner
  position: supine
  muscles: [abdominals]
  met: 3.0
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Lie on your back with your knees bent and your feet flat.
  form_cues:
    - Breathe out and reach towards your knees.
    - Keep a gap between your chin and your chest.

- slug: toe_tap
  name: Toe taps
  groups: [core]
  level: beginner
  position: supine
  muscles: [abdominals, hip_flexors]
  met: 3.0
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Lie on your back with your knees bent above your hips.
  form_cues:
    - Lower one foot at a time to tap the mat.
    - Keep your lower back still.

- slug: dead_bug
  name: Dead bug
  groups: [core]
  level: beginner
  position: supine
  muscles: [abdominals, hip_flexors]
  met: 3.0
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Lie on your back with your arms up and your knees above your hips.
  form_cues:
    - Lower one arm and the opposite leg.
    - Keep your lower back on the mat.

- slug: bird_dog
  name: Bird dog
  groups: [core, mobility]
  level: beginner
  position: kneeling
  muscles: [back, abdominals, glutes]
  met: 3.0
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 10
  setup_cue: Start on all fours, then reach out one arm and the opposite leg.
  form_cues:
    - Keep your hips level.
    - Reach long rather than high.

- slug: knee_plank
  name: Knee plank
  groups: [core]
  level: beginner
  position: plank
  muscles: [abdominals, shoulders]
  met: 3.0
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Rest on your forearms and knees.
  form_cues:
    - Keep one line from your head to your knees.
    - Draw your stomach in and keep breathing.

- slug: standing_side_crunch
  name: Standing side crunch
  groups: [core, hiit]
  level: beginner
  position: standing
  muscles: [obliques, hip_flexors]
  met: 4.0
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Stand tall with your hands behind your head.
  form_cues:
    - Lift one knee out to the side, towards your elbow.
    - Keep your chest open.

- slug: forearm_plank
  name: Forearm plank
  groups: [core]
  level: intermediate
  position: plank
  muscles: [abdominals, shoulders, glutes]
  met: 3.8
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Rest on your forearms and toes, with your elbows under your shoulders.
  form_cues:
    - Keep one line from your head to your heels.
    - Squeeze your glutes and keep breathing.

- slug: reverse_crunch
  name: Reverse crunch
  groups: [core]
  level: intermediate
  position: supine
  muscles: [abdominals]
  met: 3.5
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Lie on your back with your knees bent above your hips.
  form_cues:
    - Curl your hips off the mat.
    - Lower slowly, without swinging.

- slug: single_leg_stretch
  name: Single-leg stretch
  groups: [core]
  level: intermediate
  position: supine
  muscles: [abdominals, hip_flexors]
  met: 3.8
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Lie on your back, lift your shoulders and draw in one knee at a time.
  form_cues:
    - Reach the other leg long.
    - Keep your lower back on the mat.

- slug: flutter_kick
  name: Flutter kicks
  groups: [core]
  level: intermediate
  position: supine
  muscles: [abdominals, hip_flexors]
  met: 4.0
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Lie on your back and lift both straight legs off the mat.
  form_cues:
    - Make small, quick kicks.
    - Lift your legs higher if your back arches.

- slug: seated_knee_tuck
  name: Seated knee tuck
  groups: [core]
  level: intermediate
  position: seated
  muscles: [abdominals, hip_flexors]
  met: 4.0
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Sit with your hands behind you, lean back and lift your feet.
  form_cues:
    - Stretch your legs out, then pull your knees in.
    - Keep your chest lifted.

- slug: side_plank
  name: Side plank
  groups: [core]
  level: intermediate
  position: side_lying
  muscles: [obliques, shoulders, outer_thighs]
  met: 3.8
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: true
  loop_seconds: 5
  setup_cue: Lie on your side, with your elbow under your shoulder, and lift your hips.
  form_cues:
    - Keep one line from your head to your feet.
    - Push the floor away with your forearm.

- slug: leg_raise
  name: Leg raise
  groups: [core]
  level: advanced
  position: supine
  muscles: [abdominals, hip_flexors]
  met: 4.0
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Lie on your back with your legs pointing up.
  form_cues:
    - Lower your legs slowly, then lift them again.
    - Only go as low as your back stays flat.

- slug: plank_leg_lift
  name: Plank leg lift
  groups: [core, toning]
  level: advanced
  position: plank
  muscles: [abdominals, glutes, shoulders]
  met: 4.5
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Start in a high plank and lift one leg at a time.
  form_cues:
    - Keep your hips level.
    - Lift from your glutes, not your back.

- slug: hollow_hold
  name: Hollow hold
  groups: [core]
  level: advanced
  position: supine
  muscles: [abdominals, hip_flexors]
  met: 4.0
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Lie on your back and lift your shoulders, arms and legs.
  form_cues:
    - Press your lower back into the mat.
    - Bend your knees if your back lifts.

- slug: v_up
  name: V-up
  groups: [core, hiit]
  level: advanced
  position: supine
  muscles: [abdominals, hip_flexors]
  met: 5.5
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Lie on your back with your legs long and your arms by your sides.
  form_cues:
    - Lift your chest and legs together into a V.
    - Lower with control.

# Mobility

- slug: overhead_reach
  name: Breathe and reach
  groups: [warm_up, cool_down, mobility]
  level: beginner
  position: standing
  muscles: [shoulders, back]
  met: 2.0
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Stand tall, with your arms by your sides.
  form_cues:
    - Breathe in as your arms float up.
    - Breathe out as they lower.

- slug: arm_circle
  name: Arm circles
  groups: [warm_up, mobility]
  level: beginner
  position: standing
  muscles: [shoulders]
  met: 2.8
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 2.5
  setup_cue: Stand tall and draw big circles with both arms.
  form_cues:
    - Keep the circles slow and smooth.
    - Keep your ribs down.

- slug: leg_swing
  name: Leg swings
  groups: [warm_up, mobility]
  level: beginner
  position: standing
  muscles: [hip_flexors, hamstrings]
  met: 2.8
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: true
  loop_seconds: 2.5
  setup_cue: Balance on one leg and swing the other forward and back.
  form_cues:
    - Keep your body tall.
    - Hold on to something if you need to.

- slug: side_bend
  name: Side bend
  groups: [mobility, warm_up, cool_down]
  level: beginner
  position: standing
  muscles: [obliques, back]
  met: 2.3
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 10
  setup_cue: Stand with your feet apart and reach one arm up and over.
  form_cues:
    - Lengthen your side, then change arms.
    - Keep both feet firmly on the floor.

- slug: neck_stretch
  name: Neck stretch
  groups: [mobility, cool_down]
  level: beginner
  position: standing
  muscles: [neck]
  met: 1.8
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 10
  setup_cue: Stand tall and tilt one ear towards your shoulder.
  form_cues:
    - Move slowly from side to side.
    - Keep your shoulders relaxed.

- slug: chest_opener
  name: Chest opener
  groups: [mobility, cool_down]
  level: beginner
  position: standing
  muscles: [chest, shoulders]
  met: 2.0
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Clasp your hands behind your back.
  form_cues:
    - Lift your hands and open your chest.
    - Draw your shoulder blades together.

- slug: quad_stretch
  name: Standing thigh stretch
  groups: [mobility, cool_down]
  level: beginner
  position: standing
  muscles: [quadriceps, hip_flexors]
  met: 2.3
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: true
  loop_seconds: 5
  setup_cue: Stand on one leg and hold your other foot behind you.
  form_cues:
    - Keep your knees close together.
    - Hold on to something if you need to.

- slug: forward_fold
  name: Forward fold
  groups: [mobility, cool_down]
  level: beginner
  position: standing
  muscles: [hamstrings, back]
  met: 2.3
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Soften your knees and fold forward from your hips.
  form_cues:
    - Let your head and arms hang.
    - Sink a little lower as you breathe out.

- slug: cat_cow
  name: Cat cow
  groups: [mobility, warm_up, cool_down]
  level: beginner
  position: kneeling
  muscles: [back, abdominals]
  met: 2.3
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Start on all fours, with your hands under your shoulders.
  form_cues:
    - Breathe out and round your back.
    - Breathe in and lift your chest.

- slug: childs_pose
  name: Child's pose
  groups: [mobility, cool_down]
  level: beginner
  position: kneeling
  muscles: [back, shoulders, glutes]
  met: 1.8
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Kneel, sit back towards your heels and reach your arms forward.
  form_cues:
    - Let your forehead sink towards the mat.
    - Breathe into your back.

- slug: hip_flexor_stretch
  name: Kneeling hip stretch
  groups: [mobility, cool_down]
  level: intermediate
  position: kneeling
  muscles: [hip_flexors, quadriceps]
  met: 2.3
  is_low_impact: false
  is_jumping: false
  uses_wall: false
  is_one_sided: true
  loop_seconds: 5
  setup_cue: Kneel on one knee, with your other foot flat in front of you.
  form_cues:
    - Tuck your tailbone under and ease your hips forward.
    - Keep your chest tall.

- slug: cobra
  name: Cobra
  groups: [mobility, cool_down]
  level: beginner
  position: prone
  muscles: [abdominals, back, chest]
  met: 2.3
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Lie on your front with your hands beside your chest.
  form_cues:
    - Lift your chest and keep your hips on the mat.
    - Keep your shoulders away from your ears.

- slug: downward_dog
  name: Downward dog
  groups: [mobility, cool_down]
  level: intermediate
  position: plank
  muscles: [hamstrings, calves, shoulders]
  met: 2.8
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 5
  setup_cue: From all fours, lift your hips up and back.
  form_cues:
    - Bend one knee at a time and press the other heel down.
    - Keep your spine long.

- slug: plank_to_downward_dog
  name: Plank to downward dog
  groups: [mobility, core]
  level: advanced
  position: plank
  muscles: [shoulders, abdominals, hamstrings]
  met: 4.0
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Start in a high plank, then lift your hips up and back.
  form_cues:
    - Push the floor away as your hips rise.
    - Come back to one straight line.

- slug: seated_forward_fold
  name: Seated forward fold
  groups: [mobility, cool_down]
  level: beginner
  position: seated
  muscles: [hamstrings, back]
  met: 2.0
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 10
  setup_cue: Sit tall with your legs straight in front of you.
  form_cues:
    - Reach towards your feet as you breathe out.
    - Bend your knees a little if you need to.

- slug: lying_hamstring_stretch
  name: Lying hamstring stretch
  groups: [mobility, cool_down]
  level: beginner
  position: supine
  muscles: [hamstrings, calves]
  met: 2.0
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: true
  loop_seconds: 5
  setup_cue: Lie on your back, lift one leg and hold it behind your thigh.
  form_cues:
    - Straighten your knee as far as is comfortable.
    - Keep your head and shoulders on the mat.

- slug: knee_hug
  name: Knee hug
  groups: [mobility, cool_down]
  level: beginner
  position: supine
  muscles: [back, glutes]
  met: 1.8
  is_low_impact: true
  is_jumping: false
  uses_wall: false
  is_one_sided: false
  loop_seconds: 5
  setup_cue: Lie on your back and hug both knees towards your chest.
  form_cues:
    - Draw them a little closer as you breathe out.
    - Let your lower back relax.
