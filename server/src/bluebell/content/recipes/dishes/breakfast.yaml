category: breakfast
recipes:
- title: Shakshuka with feta
  summary: Eggs poached in a smoky pepper and tomato sauce, straight from the pan.
  servings: 2
  minutes: 30
  ingredients:
  - 2 tsp olive oil 9g
  - 1 small onion 80g, sliced
  - 1 medium red pepper 130g, sliced
  - 2 cloves garlic 6g, crushed
  - 1 tsp ground cumin 2g
  - 1 tsp smoked paprika 2g
  - 1 tin chopped tomatoes 400g
  - 4 large eggs 200g
  - 0.25 cup feta 40g
  - 1 handful parsley 10g, chopped
  steps:
  - Soften the onion and red pepper in the oil in a lidded frying pan over a medium heat for 8 minutes. Stir in the garlic, cumin and paprika for 1 minute.
  - Add the tomatoes, season, and simmer for 8 minutes, until a spoon leaves a trail.
  - Make a hollow for each of the eggs and crack them in. Cover and cook on low for 6–7 minutes, until the whites are set.
  - Crumble over the feta and finish with the parsley.
  cover: skillet; fill red; scatter red_pepper x14; ring fried_egg x4; scatter feta x8; sprinkle herb; props tomato garlic coriander
- title: Avocado and egg toast
  summary: Lemony smashed avocado under a jammy egg, with a little chilli heat.
  servings: 1
  minutes: 12
  ingredients:
  - 1 large eggs 50g
  - 1 slice sourdough 50g
  - 0.5 medium avocado 70g
  - 1 tsp lemon juice 5g
  - 5 cherry tomatoes 75g, halved
  - 1 handful baby spinach 20g
  - 1 pinch chilli flakes 0.3g
  steps:
  - Lower the egg into boiling water and cook for 7 minutes. Cool it under the cold tap, then peel and halve.
  - Meanwhile, toast the sourdough, and crush the avocado with the lemon juice and a pinch of salt.
  - Spread the avocado over the toast, top with the egg and chilli flakes, and serve with the tomatoes and spinach.
  cover: plate; heap spinach at back_left; scatter tomato x6 at back_right; row toast x1 at front with pale_green egg chilli_flake; props lemon spinach tomato
- title: Berry smoothie bowl
  summary: Thick enough to eat with a spoon, with fruit and crunch on top.
  servings: 1
  minutes: 5
  ingredients:
  - 1 cup frozen berries 140g
  - 1 small banana 100g
  - 0.5 cup fat-free Greek yoghurt 120g
  - 3 tbsp semi-skimmed milk 45g
  - 3 strawberries 45g, halved
  - 2 tbsp granola 20g
  steps:
  - Blend the frozen berries, half the banana, the yoghurt and the milk for 1 minute, stopping to push the fruit down, until smooth and very thick.
  - Scrape into a cold bowl. Slice the rest of the banana and arrange it on top with the strawberries and granola.
  cover: bowl; fill berry; swirl white; arc strawberry banana granola; props strawberry blueberry mint
- title: Blueberry oat pancakes
  summary: Fluffy blender pancakes made with oats and sweetened with banana.
  servings: 2
  minutes: 20
  ingredients:
  - 1 cup rolled oats 90g
  - 1 medium banana 118g
  - 2 large eggs 100g
  - 0.25 cup semi-skimmed milk 60g
  - 1 tsp baking powder 4g
  - 1 tsp rapeseed oil 5g
  - 0.75 cup blueberries 110g
  - 2 tsp maple syrup 13g
  steps:
  - Blend the oats, banana, eggs, milk and baking powder until smooth. Leave for 5 minutes to thicken.
  - Wipe a non-stick pan with the oil and set it over a medium-low heat. Spoon in small rounds of batter and dot them with half the blueberries.
  - Cook for 2 minutes, until the edges look dry, then flip and cook for 1 minute more.
  - Stack and top with the remaining blueberries and the maple syrup.
  cover: stack; fill amber; scatter blueberry x14; props blueberry banana
- title: Apple pie porridge
  summary: Creamy oats with buttery cinnamon apples and walnuts.
  servings: 2
  minutes: 12
  ingredients:
  - 1 cup rolled oats 90g
  - 1.25 cups semi-skimmed milk 300g
  - 1 cup water 240g
  - 1 large apple 200g, cored
  - 1 tsp butter 5g
  - 1 tsp ground cinnamon 2.5g
  - 1 tbsp raisins 12g
  - 2 tbsp walnuts 15g, chopped
  steps:
  - Grate half the apple into a saucepan with the oats, milk, water and raisins. Simmer for 5–6 minutes, stirring, until creamy.
  - Meanwhile, slice the rest of the apple and fry it in the butter with the cinnamon for 4 minutes, until golden at the edges.
  - Spoon the apple over the porridge and scatter with the walnuts.
  cover: bowl; heap oats; row apple x6 at left; scatter walnut x7 at right; sprinkle cocoa; props cinnamon apple walnut
- title: Peanut butter overnight oats
  summary: Five minutes tonight, and breakfast is waiting in the morning.
  servings: 1
  minutes: 365
  ingredients:
  - 0.5 cup rolled oats 45g
  - 0.5 cup soya milk 130g
  - 2 tsp chia seeds 8g
  - 1 tbsp peanut butter 16g
  - 1 small banana 100g
  - 1 tsp cocoa powder 2g
  steps:
  - Mash half the banana in a jar. Stir in the oats, soya milk, chia seeds and half the peanut butter.
  - Cover and chill for at least 6 hours, or up to 2 days.
  - Loosen with a splash of water, then top with the rest of the banana, sliced, the remaining peanut butter and a dusting of cocoa.
  cover: jar; layers oats tan oats; scatter banana x4 at rim; props banana peanut
- title: Mango and coconut chia pudding
  summary: A cool, spoonable coconut pudding layered with lime-sharp mango.
  servings: 2
  minutes: 250
  ingredients:
  - 4 tbsp chia seeds 48g
  - 0.33 cup coconut milk 80g
  - 1 cup almond milk 230g
  - 2 tsp maple syrup 13g
  - 1 medium mango 240g, diced
  - 2 tsp lime juice 10g
  - 1 tbsp desiccated coconut 6g
  steps:
  - Whisk the chia seeds with the coconut milk, almond milk and maple syrup. Wait 5 minutes and whisk again to break up any clumps.
  - Cover and chill for at least 4 hours.
  - Blend half the mango with the lime juice. Layer it with the pudding in glasses, then top with the rest of the mango and the desiccated coconut.
  cover: tumbler; layers chia gold chia; scatter mango x9 at rim; props lime mango
- title: Spinach and mushroom omelette
  summary: A soft folded omelette with a savoury, cheesy middle.
  servings: 1
  minutes: 12
  ingredients:
  - 1 tsp butter 5g
  - 1 cup mushrooms 80g, sliced
  - 2 handfuls baby spinach 40g
  - 2 large eggs 100g
  - 3 tbsp cheddar 20g, grated
  - 1 tbsp chives 3g, snipped
  steps:
  - Fry the mushrooms in half the butter over a high heat for 4 minutes. Add the spinach, let it wilt, then tip onto a plate.
  - Beat the eggs with salt and pepper. Melt the remaining butter over a medium heat, pour them in and draw the edges to the middle for 1–2 minutes, until just set.
  - Cover one half with the vegetables and cheddar, fold over and leave for 30 seconds. Sprinkle with the chives.
  cover: plate; scatter spinach mushroom x9 at back; row omelette x1 at front; sprinkle herb; props mushroom spinach
- title: Turmeric tofu scramble
  summary: Soft golden curds with tomatoes and spinach, and no eggs in sight.
  servings: 2
  minutes: 15
  ingredients:
  - 2 tsp olive oil 9g
  - 3 spring onions 45g, sliced
  - 10 cherry tomatoes 150g, halved
  - 1 block firm tofu 280g, drained
  - 0.5 tsp ground turmeric 1.5g
  - 2 tsp soy sauce 11g
  - 3 tbsp soya milk 45g
  - 2 handfuls baby spinach 40g
  - 2 slices wholemeal bread 72g
  steps:
  - Fry the spring onions and tomatoes in the oil over a medium heat for 3 minutes.
  - Crumble in the tofu, add the turmeric and soy sauce, and stir for 4 minutes.
  - Pour in the soya milk, add the spinach and cook for 1 minute, until creamy. Toast the bread and pile the scramble on top.
  cover: skillet; heap scramble; scatter spinach tomato x13; sprinkle spring_onion; props tomato spinach
- title: Huevos rancheros
  summary: Fried eggs on warm corn tortillas with black beans and a quick cooked salsa.
  servings: 2
  minutes: 20
  ingredients:
  - 2 tsp rapeseed oil 9g
  - 0.5 medium red onion 55g, finely chopped
  - 1 green chilli 10g, chopped
  - 2 large tomatoes 300g, chopped
  - 1 tin black beans 240g, drained
  - 0.5 tsp ground cumin 1g
  - 2 large eggs 100g
  - 4 small corn tortillas 100g
  - 1 handful fresh coriander 10g
  steps:
  - Soften the onion and chilli in half the oil for 3 minutes. Add the tomatoes and a pinch of salt and simmer for 7 minutes.
  - In a small pan, warm the beans with the cumin and a splash of water for 3 minutes, crushing about half.
  - Heat the tortillas in a dry frying pan for 20 seconds a side, then fry the eggs in the remaining oil for 3 minutes.
  - Spread the tortillas with the beans and top with the eggs, salsa and coriander.
  cover: plate; row tortilla x1; fill red at centre; scatter black_bean tomato_dice x50; row fried_egg x2 at inner; scatter coriander x6; props lime chilli tomato
- title: Smoked salmon on rye
  summary: Dark rye, dill cream cheese and crisp cucumber, Scandinavian style.
  servings: 1
  minutes: 5
  ingredients:
  - 2 slices rye bread 64g
  - 2 tbsp light cream cheese 30g
  - 1 tbsp dill 2g, chopped
  - 1 tsp lemon juice 5g
  - 8 slices cucumber 50g
  - 2 slices smoked salmon 60g
  - 1 tsp capers 3g
  steps:
  - Beat the cream cheese with the lemon juice, most of the dill and plenty of black pepper.
  - Toast the rye bread for 2 minutes and spread it with the cheese. Layer on the cucumber and salmon, then finish with the capers and remaining dill.
  cover: board; row rye x2 with white cucumber smoked_salmon herb; props lemon dill cucumber
- title: Turkish eggs
  summary: Poached eggs on garlicky yoghurt with a spoonful of warm paprika butter.
  servings: 2
  minutes: 15
  ingredients:
  - 1 cup fat-free Greek yoghurt 240g, at room temperature
  - 1 clove garlic 3g, grated
  - 4 large eggs 200g
  - 1 tbsp butter 14g
  - 1 tsp smoked paprika 2g
  - 1 pinch chilli flakes 0.3g
  - 1 tbsp dill 2g
  - 1 wholemeal pitta 60g
  steps:
  - Beat the yoghurt with the garlic and a pinch of salt, and spread it over shallow bowls.
  - Slide the eggs into barely simmering water and poach for 3–4 minutes, until the whites are firm. Drain on kitchen paper.
  - Melt the butter until it foams, then take it off the heat and stir in the paprika and chilli flakes.
  - Set the eggs on the yoghurt, spoon over the butter and scatter with the dill. Toast the pitta for dipping.
  cover: bowl; fill cream; swirl rust; row fried_egg x2 at inner; scatter dill x4; sprinkle chilli_flake; props flatbread garlic dill
- title: Raspberry and almond baked oats
  summary: Like a warm Bakewell for breakfast, and it reheats well all week.
  servings: 4
  minutes: 40
  ingredients:
  - 2 cups rolled oats 180g
  - 1 tsp baking powder 4g
  - 2 large eggs 100g
  - 1.5 cups semi-skimmed milk 360g
  - 2 tbsp honey 42g
  - 1 tsp vanilla extract 4g
  - 1.5 cups raspberries 185g
  - 0.25 cup flaked almonds 25g
  steps:
  - Heat the oven to 180°C/350°F and line a small baking dish with baking paper.
  - Whisk the eggs, milk, honey and vanilla, then stir in the oats, baking powder and half the raspberries.
  - Pour into the dish and top with the remaining raspberries and the almonds. Bake for 30 minutes, until set in the middle and golden.
  cover: dish; heap oats; brown tan; scatter almond x24; scatter raspberry x24; props raspberry almond
- title: Pear and hazelnut Bircher muesli
  summary: The Swiss classic, soaked in apple juice and folded with grated pear.
  servings: 2
  minutes: 130
  ingredients:
  - 1 cup rolled oats 90g
  - 0.5 cup apple juice 120g
  - 0.75 cup natural yoghurt 180g
  - 1 large pear 200g
  - 2 tbsp hazelnuts 18g
  - 0.5 cup blackberries 70g
  steps:
  - Stir the oats, apple juice and yoghurt together. Cover and chill for 2 hours, or overnight.
  - Toast the hazelnuts in a dry pan for 3 minutes, then chop them.
  - Grate half the pear into the oats. Slice the rest and serve it on top with the blackberries and nuts.
  cover: bowl; fill cream; scatter oats x160; arc pear_slice blackberry hazelnut; props pear blackberry hazelnut
- title: Masala egg bhurji
  summary: Mumbai-style scrambled eggs with ginger and green chilli, scooped up with chapati.
  servings: 2
  minutes: 15
  ingredients:
  - 2 tsp rapeseed oil 9g
  - 1 small red onion 80g, finely chopped
  - 1 green chilli 10g, sliced
  - 1 tsp fresh ginger 3g, grated
  - 1 large tomatoes 150g, chopped
  - 0.5 tsp garam masala 1g
  - 0.25 tsp ground turmeric 0.7g
  - 4 large eggs 200g, beaten
  - 1 handful fresh coriander 10g, chopped
  - 2 small chapatis 80g
  steps:
  - Fry the onion in the oil over a medium heat for 5 minutes. Add the chilli, ginger, tomato, garam masala and turmeric and cook for 3 minutes, until pulpy.
  - Lower the heat, pour in the eggs with a pinch of salt, and stir for 2 minutes, until set in small curds.
  - Fold in the coriander. Warm the chapatis in a dry pan and serve alongside.
  cover: plate; row flatbread x2 at back; heap scramble at front; scatter tomato_dice green_chilli coriander x16 at front; props chilli coriander red_onion
- title: Sweet potato and pepper hash
  summary: Crisp-edged sweet potato and kale with an egg on top, all in one pan.
  servings: 2
  minutes: 30
  ingredients:
  - 1 large sweet potato 350g, cut into small cubes
  - 1 tbsp olive oil 14g
  - 1 medium green pepper 120g, diced
  - 1 small red onion 80g, diced
  - 1 tsp smoked paprika 2g
  - 2 handfuls kale 50g, shredded
  - 2 large eggs 100g
  steps:
  - Boil the sweet potato for 4 minutes, then drain and let it steam dry.
  - Fry it in the oil with the green pepper and onion over a medium-high heat for 10 minutes, turning only now and then so it browns.
  - Stir in the paprika and kale and season. Make hollows, crack in the eggs, cover and cook on low for 5 minutes, until the whites are set.
  cover: skillet; heap sweet_potato; scatter kale green_pepper red_onion x15; row fried_egg x2 at inner; sprinkle pepper_grain; props kale red_onion
- title: Strawberry French toast
  summary: Vanilla-soaked bread fried until golden, with juicy berries and yoghurt.
  servings: 2
  minutes: 15
  ingredients:
  - 1.5 cups strawberries 220g, halved
  - 2 tsp maple syrup 13g
  - 2 large eggs 100g
  - 0.33 cup semi-skimmed milk 80g
  - 1 tsp vanilla extract 4g
  - 4 slices wholemeal bread 144g
  - 2 tsp butter 9g
  - 4 tbsp fat-free Greek yoghurt 60g
  steps:
  - Toss the strawberries with the maple syrup and set aside to turn juicy.
  - Whisk the eggs, milk and vanilla in a shallow dish. Soak the bread for 20 seconds a side.
  - Fry in the butter over a medium heat for 2–3 minutes a side, until golden and springy. Top with the yoghurt, strawberries and their syrup.
  cover: plate; row french_toast x2; drizzle amber; scatter strawberry x6; row dollop x1 at centre; sprinkle sugar; props strawberry mint
- title: Breakfast burrito
  summary: Scrambled eggs, beans and melting cheese, wrapped up to take with you.
  servings: 2
  minutes: 15
  ingredients:
  - 1 tsp rapeseed oil 5g
  - 0.5 medium red pepper 65g, diced
  - 0.5 tin black beans 120g, drained
  - 3 large eggs 150g, beaten
  - 2 large wholemeal tortillas 124g
  - 0.25 cup cheddar 28g, grated
  - 4 tbsp tomato salsa 64g
  steps:
  - Fry the red pepper in the oil for 4 minutes. Add the beans, warm through, then pour in the eggs and stir for 1–2 minutes, until just set.
  - Spoon down the middle of the tortillas and add the cheddar and salsa. Fold in the ends and roll up tightly.
  - Toast in the wiped pan, seam side down first, for 1 minute a side.
  cover: board; row wrap x2 at left with scramble black_bean tomato_dice; dip red at right; props lime coriander chilli
- title: Red pepper egg muffins
  summary: Little baked frittatas, three to a serving, that keep for three days in the fridge.
  servings: 4
  minutes: 30
  ingredients:
  - 2 tsp olive oil 9g
  - 1 large red pepper 160g, finely diced
  - 4 spring onions 60g, sliced
  - 2 handfuls baby spinach 40g, chopped
  - 8 large eggs 400g
  - 0.5 cup cottage cheese 115g
  - 0.33 cup cheddar 40g, grated
  steps:
  - Heat the oven to 180°C/350°F. Brush a non-stick muffin tin well with the oil, allowing three holes per serving.
  - Share the red pepper, spring onions and spinach among the holes.
  - Beat the eggs with the cottage cheese, season, and pour over. Sprinkle with the cheddar.
  - Bake for 18–20 minutes, until puffed and firm. Cool for a moment before easing them out.
  cover: tray; grid egg_muffin x6 with herb tomato_dice spring_onion; props spinach red_pepper
- title: Ginger chicken congee
  summary: Gentle, silky rice porridge with shredded chicken and sesame.
  servings: 4
  minutes: 70
  ingredients:
  - 0.75 cup jasmine rice 140g
  - 6 cups chicken stock 1440g
  - 1 thumb fresh ginger 25g, cut into matchsticks
  - 2 medium chicken breast 340g
  - 4 spring onions 60g, sliced
  - 4 tsp soy sauce 21g
  - 2 tsp sesame oil 9g
  steps:
  - Rinse the rice and bring it to the boil with the stock and half the ginger. Add the chicken and simmer gently for 18 minutes, until it reaches 74°C/165°F inside.
  - Lift out the chicken, shred it and keep it in the fridge. Simmer the rice for 40 minutes more, stirring often, until it collapses. Add water if it gets stiff.
  - Return the chicken and heat until piping hot. Top with the spring onions, remaining ginger, soy sauce and sesame oil.
  cover: bowl; fill cream; scatter rice x260; heap shredded_chicken at centre; sprinkle spring_onion; scatter chilli_ring x5 at inner; props chopsticks ginger spring_onion
- title: Ful medames
  summary: Egypt's breakfast of warm crushed broad beans with cumin, lemon and chopped salad.
  servings: 2
  minutes: 15
  ingredients:
  - 1.5 tins tinned fava beans 400g, drained
  - 2 cloves garlic 6g, crushed
  - 1 tsp ground cumin 2g
  - 2 tbsp lemon juice 30g
  - 1 large tomatoes 150g, diced
  - 0.25 medium red onion 28g, finely chopped
  - 1 handful parsley 10g, chopped
  - 1 tbsp olive oil 14g
  - 2 wholemeal pitta 120g
  steps:
  - Simmer the beans with the garlic, cumin and enough water to half cover them for 8 minutes. Crush roughly, then add the lemon juice and salt.
  - Mix the tomato, onion and parsley.
  - Spoon the beans into bowls, top with the salad and the oil, and serve with the warmed pitta.
  cover: bowl; fill tan; scatter brown_bean x90; heap tomato_dice at centre; sprinkle herb; props flatbread lemon coriander
- title: Poha with peas and peanuts
  summary: Light, lemony flattened rice from western India, ready in a quarter of an hour.
  servings: 2
  minutes: 15
  ingredients:
  - 1.5 cups flattened rice 110g, the thick kind
  - 2 tsp rapeseed oil 9g
  - 1 tsp mustard seeds 3g
  - 2 tbsp peanuts 18g
  - 1 small onion 80g, finely chopped
  - 1 green chilli 10g, sliced
  - 0.5 tsp ground turmeric 1.5g
  - 0.75 cup frozen peas 100g
  - 1 tbsp lemon juice 15g
  steps:
  - Rinse the flattened rice in a sieve for 20 seconds and leave it to drain and soften.
  - Heat the oil and fry the mustard seeds and peanuts until the seeds pop. Add the onion and chilli and cook for 4 minutes.
  - Add the turmeric, peas and a splash of water and cook for 2 minutes. Fold in the rice, season, cover and steam on low for 2 minutes. Finish with the lemon juice.
  cover: plate; heap yellow_rice; scatter pea peanut x44; scatter red_onion coriander x8; row lime_wedge x2 at back_right; props lemon coriander peanut
- title: Peach and granola parfait
  summary: Layers of thick yoghurt, ripe peach and crunch, with plenty of protein.
  servings: 1
  minutes: 5
  ingredients:
  - 0.75 cup fat-free Greek yoghurt 200g
  - 1 tsp honey 7g
  - 1 medium peach 150g
  - 0.25 cup granola 30g
  - 1 tbsp pistachios 8g, chopped
  steps:
  - Ripple the honey through the yoghurt. Dice half the peach and slice the rest.
  - Layer the yoghurt, diced peach and granola twice in a glass. Top with the slices and pistachios, and eat straight away, while it is crunchy.
  cover: tumbler; layers white granola coral white; scatter peach x4 at rim; props peach pistachio
- title: Smoky beans on toast
  summary: Home-made baked beans, deeper in flavour and lower in sugar than the tin.
  servings: 2
  minutes: 20
  ingredients:
  - 2 tsp olive oil 9g
  - 1 small onion 80g, finely chopped
  - 1.5 tsp smoked paprika 3g
  - 1 cup passata 250g
  - 1 tin cannellini beans 240g, drained
  - 1 tsp maple syrup 7g
  - 1 tsp cider vinegar 5g
  - 2 slices sourdough 100g
  steps:
  - Soften the onion in the oil for 6 minutes, then stir in the paprika.
  - Add the passata, beans, maple syrup and vinegar. Simmer for 10 minutes, until thick and glossy, and season well.
  - Toast the sourdough and spoon the beans over it.
  cover: plate; row toast x2 with rust baked_bean herb; props tomato basil
- title: Smoked haddock kedgeree
  summary: Gently curried rice with flakes of smoky fish and boiled eggs, for a slow weekend.
  servings: 4
  minutes: 35
  ingredients:
  - 1 tbsp butter 14g
  - 1 large onion 150g, chopped
  - 1 tbsp curry powder 6g
  - 1 cup basmati rice 200g, rinsed
  - 1.75 cups vegetable stock 420g
  - 2 fillets smoked haddock 300g, skinned
  - 1 cup frozen peas 135g
  - 4 large eggs 200g
  - 1 handful parsley 10g, chopped
  steps:
  - Soften the onion in the butter for 6 minutes. Stir in the curry powder and rice, add the stock, cover and simmer on low for 5 minutes.
  - Lay the haddock and peas on top. Cover and cook for 8 minutes more, until the fish flakes and reaches 63°C/145°F. Rest off the heat for 5 minutes.
  - Meanwhile, boil the eggs for 8 minutes, then peel and halve them.
  - Fork the fish through the rice and top with the eggs and parsley.
  cover: pot; heap yellow_rice; scatter fish_chunk x9; scatter pea x36; ring egg x4; sprinkle herb; props lemon coriander
- title: Ham and egg buckwheat galette
  summary: Brittany's nutty, lacy pancake folded around ham, cheese and an egg.
  servings: 2
  minutes: 35
  ingredients:
  - 0.5 cup buckwheat flour 65g
  - 0.66 cup water 160g
  - 2 tsp butter 9g
  - 0.33 cup Gruyère 36g, grated
  - 2 slices ham 56g
  - 2 large eggs 100g
  - 2 handfuls rocket 40g
  steps:
  - Whisk the flour, water and a pinch of salt hard for 1 minute. Rest the batter for 20 minutes.
  - For each galette, melt a little of the butter in a large non-stick pan over a medium-high heat. Swirl in a thin layer of batter and cook for 1 minute.
  - Add Gruyère and a slice of ham, and crack an egg into the centre. Fold in the four sides, cover and cook on medium-low for 4 minutes, until the white is set.
  - Serve with the rocket and black pepper.
  cover: plate; heap rocket at back_right; row galette x1 with ham; row fried_egg x1 at centre; sprinkle pepper_grain at centre; props rocket tomato
- title: Garlic mushrooms on sourdough
  summary: Deeply browned mushrooms with thyme, on a creamy white bean spread.
  servings: 2
  minutes: 15
  ingredients:
  - 1 tbsp olive oil 14g
  - 4 cups mushrooms 300g, thickly sliced
  - 2 cloves garlic 6g, chopped
  - 3 sprigs fresh thyme 2g
  - 2 tsp balsamic vinegar 10g
  - 0.5 tin cannellini beans 120g, drained
  - 2 tsp lemon juice 10g
  - 2 slices sourdough 100g
  steps:
  - Fry the mushrooms in the oil over a high heat for 6 minutes, leaving them alone for the first half so they brown.
  - Add the garlic and thyme leaves for 1 minute, then the vinegar and a pinch of salt.
  - Mash the beans with the lemon juice and a spoonful of hot water. Toast the sourdough, spread it with the beans and pile on the mushrooms.
  cover: board; row toast x2 with cream mushroom herb; props mushroom garlic rosemary
- title: One-tray English breakfast
  summary: Bacon, eggs, mushrooms and tomatoes from the oven, with nothing to stand over.
  servings: 2
  minutes: 30
  ingredients:
  - 3 cups mushrooms 200g, halved
  - 12 cherry tomatoes 180g
  - 1 tsp olive oil 5g
  - 4 slices back bacon 110g, trimmed
  - 2 large eggs 100g
  - 0.5 tin baked beans 200g
  - 2 slices wholemeal bread 72g
  steps:
  - Heat the oven to 200°C/400°F. Toss the mushrooms and tomatoes with the oil on a lined tray and roast for 8 minutes.
  - Add the bacon and roast for 8 minutes more.
  - Clear a space for each of the eggs, crack them in and bake for 5–6 minutes, until the whites are set.
  - Meanwhile, heat the beans and toast the bread.
  cover: tray; scatter mushroom tomato x26; row bacon x4 at left; row fried_egg x2 at right; sprinkle pepper_grain; props tomato mushroom
- title: Chickpea flour chilla
  summary: Savoury Indian pancakes flecked with vegetables, with a cool mint yoghurt.
  servings: 2
  minutes: 25
  ingredients:
  - 1.25 cups gram flour 120g
  - 0.75 cup water 190g
  - 1 tsp cumin seeds 2g
  - 0.25 tsp ground turmeric 0.7g
  - 1 small carrot 50g, finely grated
  - 0.5 medium red onion 55g, finely chopped
  - 2 tsp rapeseed oil 9g
  - 0.5 cup natural yoghurt 120g
  - 1 handful mint 8g, chopped
  steps:
  - Whisk the gram flour, water, cumin, turmeric and a good pinch of salt. Stir in the carrot and onion and rest for 10 minutes.
  - Brush a non-stick pan with some of the oil over a medium heat. Spread a ladleful of batter thinly and cook for 2 minutes a side, until spotted brown. Repeat, making two per serving.
  - Stir the mint into the yoghurt and serve for dipping.
  cover: platter; row omelette x2 at left with herb carrot_dice; dip pale_green at right; props mint red_onion chilli
- title: Fig and ricotta toast
  summary: Whipped ricotta, ripe figs and honey, for when breakfast should feel like a treat.
  servings: 1
  minutes: 5
  ingredients:
  - 1 slice sourdough 50g
  - 0.25 cup ricotta 60g
  - 0.5 tsp orange zest 1g
  - 2 medium figs 100g, sliced
  - 1 tsp honey 7g
  - 1 tbsp pistachios 8g, chopped
  steps:
  - Beat the ricotta with the orange zest and a pinch of salt for 1 minute, until smooth.
  - Toast the sourdough and spread it thickly. Lay the figs on top, trickle over the honey and add the pistachios.
  cover: plate; row toast x1 with white fig pistachio; props fig pistachio mint
