# `workouts` lists slugs from workouts/*.yaml in playing order. The first one's picture is the cover.
- slug: wall_pilates_start
  title: Wall Pilates from Scratch
  description: Eight classes that take you from your first wall sit to a full half hour. All you need is a wall and a bit of floor.
  price_tier: medium
  points_cost: 150
  workouts: [ankles_to_hips, stand_taller, lean_and_lift, wall_glute_basics, tummy_at_the_wall, steady_pins, wall_foundations, my_first_full_wall_class]

- slug: stronger_middle
  title: A Stronger Middle
  description: Start with the deep tummy muscles that support your back, then build up to longer holds and a full core circuit.
  price_tier: medium
  points_cost: 150
  workouts: [lower_tummy_basics, back_friendly_middle, breathe_and_brace, curl_by_curl, hold_steady, natural_corset, slow_burn_abs, core_circuit_thirty]

- slug: quiet_cardio
  title: Quiet Cardio
  description: Get your heart going without waking the baby or the neighbours. Five sessions, from gentle to properly sweaty.
  price_tier: small
  points_cost: 100
  workouts: [babys_asleep, top_floor_flat, grounded_burn, soft_landing, low_impact_high_heat]

- slug: legs_and_glutes
  title: Legs and Glutes
  description: Bridges, lifts, squats and lunges in a steady progression, for legs that feel strong on every staircase.
  price_tier: medium
  points_cost: 150
  workouts: [inner_and_outer, telly_toner, barre_beginnings, hips_and_seat, thighs_three_ways, proper_leg_day, glute_workshop, posterior_power]

- slug: desk_day_rescue
  title: Desk-Day Rescue
  description: Undo a day of sitting. Open your chest, free your hips and wake up the muscles that hold you tall.
  price_tier: small
  points_cost: 100
  workouts: [proud_posture, freer_hips, spine_care, desk_workers_core, shoulder_freedom]

- slug: evening_wind_down
  title: Evening Wind-Down
  description: Slow, long stretches for the end of the day, when you want to feel looser and not out of breath.
  price_tier: small
  points_cost: 100
  workouts: [cosy_evening, touch_your_toes, open_heart, sunday_stretch, the_big_exhale]

- slug: full_body_challenge
  title: The Full-Body Challenge
  description: Twelve workouts for a month of three a week. It starts at intermediate and finishes with our hardest half hour.
  price_tier: large
  points_cost: 300
  workouts: [on_your_feet, balanced_body, upper_hand, circuit_night, hill_walker, momentum, all_rounder, engine_room, the_gauntlet, peak_form, complete_control, the_grand_finale]
