category: snack
recipes:
- title: Hummus with crunchy vegetables
  summary: Whipped until very smooth, with plenty to dip.
  servings: 4
  minutes: 15
  ingredients:
  - 1 tin chickpeas 240g, drained
  - 3 tbsp tahini 45g
  - 2 tbsp lemon juice 30g
  - 1 clove garlic 3g
  - 0.25 cup water 60g, ice-cold
  - 0.25 tsp paprika 0.5g
  - 3 medium carrot 210g, cut into sticks
  - 0.5 cucumber 150g, cut into sticks
  - 8 radishes 80g
  steps:
  - Blend the tahini, lemon juice, garlic and water for 1 minute, until pale.
  - Add the chickpeas and a good pinch of salt and blend for 3 minutes more.
  - Swirl into a bowl, dust with the paprika and serve with the carrots, cucumber and radishes.
  cover: plate; sectors carrot_stick radish cucumber_stick carrot_stick cucumber_stick; dip beige at centre; scatter chickpea x5 at centre; props lemon chickpea garlic
- title: Smoky roasted chickpeas
  summary: Crunchy, savoury and far more filling than crisps.
  servings: 3
  minutes: 45
  ingredients:
  - 1 tin chickpeas 240g, drained
  - 2 tsp olive oil 9g
  - 1 tsp smoked paprika 2g
  - 0.5 tsp ground cumin 1g
  - 1 pinch cayenne pepper 0.2g
  steps:
  - Heat the oven to 200°C/400°F. Rub the chickpeas very dry in a tea towel and toss with the oil and salt.
  - Roast for 30 minutes, shaking twice, until hard and golden.
  - Toss with the paprika, cumin and cayenne while hot. Cool on the tray for 10 minutes and eat the same day.
  cover: tray; scatter roasted_chickpea x330; sprinkle chilli_flake; props chilli chickpea garlic
- title: Cocoa and date energy balls
  summary: Fudgy, no-bake bites, two to a serving.
  servings: 6
  minutes: 35
  ingredients:
  - 0.5 cup almonds 70g
  - 0.5 cup rolled oats 45g
  - 7 Medjool dates 168g, stoned
  - 2 tbsp cocoa powder 11g
  - 2 tbsp desiccated coconut 12g
  steps:
  - Pulse the almonds and oats to coarse crumbs. Add the dates, cocoa and a pinch of salt and blend for 1 minute, until it clumps. Add a few drops of water if needed.
  - Roll into two balls per serving and coat in the coconut.
  - Chill for 20 minutes. They keep for a week in the fridge.
  cover: plate; ring energy_ball x7; row energy_ball x1 at centre; sprinkle sugar; props date almond chocolate
- title: Apple rings with peanut butter
  summary: Crisp apple rounds, topped like little doughnuts.
  servings: 1
  minutes: 5
  ingredients:
  - 1 medium apple 160g
  - 1 tbsp peanut butter 16g
  - 1 tsp pumpkin seeds 3g
  - 2 tsp raisins 8g
  - 1 pinch ground cinnamon 0.3g
  steps:
  - Core the apple and slice it into rings about 1 cm thick. Pat them dry so the topping sticks.
  - Warm the peanut butter in the microwave for 10 seconds and spread it over. Add the pumpkin seeds, raisins and cinnamon.
  cover: board; grid apple_ring x6 with tan cocoa raisin pumpkin_seed; props apple cinnamon peanut
- title: Chilli and garlic edamame
  summary: Sticky, salty pods to pop one at a time.
  servings: 2
  minutes: 10
  ingredients:
  - 1.25 cups edamame 190g, about 380 g in their pods
  - 1 tsp sesame oil 5g
  - 2 cloves garlic 6g, finely chopped
  - 0.25 tsp chilli flakes 0.5g
  - 2 tsp soy sauce 11g
  steps:
  - Boil the edamame in their pods for 4 minutes and drain.
  - Fry the garlic and chilli flakes in the oil for 30 seconds. Add the pods and soy sauce and toss for 1 minute.
  - Pull the beans out with your teeth and discard the pods.
  cover: bowl; heap mangetout; sprinkle chilli_flake; sprinkle sugar; props garlic chilli edamame
- title: Guacamole with baked tortilla chips
  summary: Chunky and limey, with chips still warm from the oven.
  servings: 4
  minutes: 20
  ingredients:
  - 6 small corn tortillas 150g
  - 1 tsp rapeseed oil 5g
  - 2 medium avocado 280g
  - 2 tbsp lime juice 30g
  - 0.5 small red onion 40g, finely chopped
  - 1 medium tomatoes 120g, diced
  - 1 handful fresh coriander 10g, chopped
  steps:
  - Heat the oven to 190°C/375°F. Brush the tortillas with the oil, cut into triangles, salt lightly and bake for 10–12 minutes.
  - Crush the avocados with the lime juice and a good pinch of salt.
  - Fold in the onion, tomato and coriander and serve straight away with the chips.
  cover: plate; heap tortilla_chip; dip green at centre; scatter tomato_dice x5 at centre; props lime coriander chilli
- title: Baba ganoush
  summary: Smoky aubergine dip with pomegranate and warm pitta.
  servings: 4
  minutes: 45
  ingredients:
  - 2 medium aubergine 600g
  - 2 tbsp tahini 30g
  - 1.5 tbsp lemon juice 22g
  - 1 clove garlic 3g, crushed
  - 3 tbsp pomegranate seeds 33g
  - 2 wholemeal pitta 120g
  steps:
  - Prick the aubergines and grill on high for 25 minutes, turning, until blackened and collapsed.
  - Scoop the flesh into a sieve and drain for 10 minutes.
  - Beat with a fork with the tahini, lemon juice, garlic and salt. Top with the pomegranate and serve with the toasted pitta.
  cover: bowl; fill beige; swirl gold; arc pomegranate herb; props flatbread lemon garlic
- title: Rosemary and black pepper popcorn
  summary: A huge, savoury bowlful for the sofa.
  servings: 2
  minutes: 10
  ingredients:
  - 2 tsp rapeseed oil 9g
  - 0.25 cup popping corn 50g
  - 1 sprig rosemary 1g, very finely chopped
  - 2 tbsp Italian-style hard cheese 12g, vegetarian, finely grated
  steps:
  - Heat the oil in a large lidded pan over a medium-high heat with a few kernels of the corn. When they pop, add the rest.
  - Cover and shake now and then for 3 minutes, until the pops are a couple of seconds apart.
  - Toss at once with the rosemary, cheese, salt and lots of black pepper.
  cover: bowl; heap popcorn; sprinkle pepper_grain; scatter rosemary x2; props popcorn rosemary
- title: Devilled eggs
  summary: The party classic, lightened with yoghurt.
  servings: 2
  minutes: 20
  ingredients:
  - 4 large eggs 200g
  - 2 tbsp fat-free Greek yoghurt 30g
  - 2 tsp light mayonnaise 10g
  - 1 tsp Dijon mustard 5g
  - 1 pinch smoked paprika 0.3g
  - 1 tbsp chives 3g, snipped
  steps:
  - Boil the eggs for 10 minutes and cool in iced water for 5. Peel and halve.
  - Mash the yolks with the yoghurt, mayonnaise, mustard and a pinch of salt until smooth.
  - Spoon back into the whites and top with the paprika and chives.
  cover: platter; grid egg x8; sprinkle chilli_flake; sprinkle herb; props dill radish
- title: Tomato bruschetta
  summary: Garlic-rubbed toast piled with basil-scented tomatoes.
  servings: 2
  minutes: 15
  ingredients:
  - 2 medium tomatoes 240g, diced
  - 1 handful basil 8g, torn
  - 2 tsp olive oil 9g
  - 1 tsp balsamic vinegar 5g
  - 6 slices baguette 90g
  - 1 clove garlic 3g, halved
  steps:
  - Mix the tomatoes, basil, oil, vinegar and a pinch of salt and leave for 10 minutes.
  - Griddle the baguette for 1–2 minutes a side and rub with the cut garlic.
  - Spoon on the tomatoes just before eating.
  cover: board; grid cheese_toast x6 with tomato_dice herb; props tomato basil garlic
- title: Smoked salmon cucumber bites
  summary: Cool, crisp and high in protein, with no bread needed.
  servings: 2
  minutes: 10
  ingredients:
  - 0.66 cucumber 200g
  - 4 tbsp light cream cheese 60g
  - 1 tsp horseradish 5g
  - 3 slices smoked salmon 90g, cut into ribbons
  - 1 tbsp dill 2g
  steps:
  - Cut the cucumber into thick rounds and stand them on kitchen paper for 2 minutes.
  - Mix the cream cheese with the horseradish and spoon a little onto each.
  - Top with a curl of salmon, a frond of dill and black pepper.
  cover: plate; grid large_cucumber x9 with white smoked_salmon herb; props dill lemon
- title: Crispy courgette fries
  summary: Crunchy cheese-crumbed sticks with a garlicky dip.
  servings: 3
  minutes: 35
  ingredients:
  - 2 medium courgette 400g, cut into fingers
  - 1 large eggs 50g, beaten
  - 0.75 cup breadcrumbs 50g, ideally panko
  - 0.33 cup Italian-style hard cheese 30g, vegetarian, grated
  - 0.5 cup fat-free Greek yoghurt 120g
  - 1 clove garlic 3g, grated
  steps:
  - Heat the oven to 220°C/425°F. Pat the courgettes dry. Mix the breadcrumbs with the cheese and black pepper.
  - Dip each finger in the egg, then the crumbs, and space out on a lined tray. Bake for 20 minutes, turning once.
  - Stir the garlic and a pinch of salt into the yoghurt for dipping.
  cover: tray; scatter katsu x20 at left; dip white at right; sprinkle herb; props courgette garlic lemon
- title: Banana and oat flapjacks
  summary: Soft, chewy bars held together by banana instead of butter and syrup.
  servings: 10
  minutes: 50
  ingredients:
  - 3 medium banana 350g, very ripe
  - 4 tbsp almond butter 64g
  - 2 tbsp maple syrup 40g
  - 2.5 cups rolled oats 225g
  - 0.33 cup raisins 50g
  - 3 tbsp pumpkin seeds 28g
  steps:
  - Heat the oven to 180°C/350°F and line a 20 cm square tin.
  - Mash the bananas with the almond butter and maple syrup. Stir in the oats, raisins, pumpkin seeds and a pinch of salt.
  - Press firmly into the tin and bake for 25 minutes, until golden. Cool for 15 minutes, then cut one bar per serving.
  cover: platter; grid flapjack x6 with cocoa raisin pumpkin_seed; props banana raisin pumpkin_seed
- title: Cottage cheese and pineapple pot
  summary: A retro pairing that earns its place, sharpened with lime and chilli.
  servings: 1
  minutes: 5
  ingredients:
  - 2 tsp desiccated coconut 4g
  - 0.66 cup cottage cheese 150g
  - 0.5 cup pineapple 85g, chopped
  - 1 tsp lime juice 5g
  - 1 pinch chilli flakes 0.2g
  steps:
  - Toast the coconut in a dry pan for 1 minute, watching closely.
  - Toss the pineapple with the lime juice and chilli flakes. Spoon it over the cottage cheese and add the coconut.
  cover: cup; heap curd; heap pineapple at right; sprinkle chilli_flake at right; props pineapple lime mint
- title: Carrot cake muffins
  summary: Moist, spiced wholemeal muffins that freeze beautifully.
  servings: 12
  minutes: 40
  ingredients:
  - 2 large eggs 100g
  - 0.75 cup natural yoghurt 180g
  - 4 tbsp rapeseed oil 54g
  - 0.5 cup brown sugar 95g
  - 3 medium carrot 220g, finely grated
  - 1.75 cups wholemeal flour 210g
  - 2.5 tsp baking powder 10g
  - 2 tsp ground cinnamon 5g
  - 0.33 cup walnuts 40g, chopped
  steps:
  - Heat the oven to 190°C/375°F and put one paper case per serving in a muffin tin.
  - Whisk the eggs, yoghurt, oil and sugar, then stir in the carrots.
  - Fold in the flour, baking powder and cinnamon until only just mixed. Fill the cases and top with the walnuts.
  - Bake for 20–22 minutes, until a skewer comes out clean.
  cover: tray; grid muffin x6 with sugar carrot_dice walnut; props carrot_coin cinnamon walnut
- title: Elote-style corn cups
  summary: Charred Mexican street corn with lime, chilli and salty cheese.
  servings: 2
  minutes: 12
  ingredients:
  - 1.75 cups sweetcorn 280g, patted dry
  - 1 tbsp light mayonnaise 15g
  - 1 tbsp lime juice 15g
  - 3 tbsp feta 28g, finely crumbled
  - 0.5 tsp chilli powder 1.3g
  - 1 tbsp fresh coriander 3g, chopped
  steps:
  - Spread the sweetcorn in a very hot dry pan and cook for 6 minutes, stirring only twice, until charred in spots.
  - Off the heat, stir in the mayonnaise and lime juice.
  - Spoon into cups and top with the feta, chilli powder and coriander.
  cover: ramekins; heap corn; scatter curd x8; sprinkle chilli_flake; scatter coriander x1 at centre; props lime chilli coriander
- title: Stuffed dates with almond butter
  summary: Salty, sweet and chewy, for the four o'clock slump.
  servings: 2
  minutes: 15
  ingredients:
  - 4 Medjool dates 96g
  - 4 tsp almond butter 21g
  - 1 square dark chocolate 10g, dairy-free
  steps:
  - Slit the dates, remove the stones and fill with the almond butter.
  - Melt the chocolate in the microwave in bursts of 20 seconds and zigzag it over. Add a few flakes of salt and chill for 10 minutes.
  cover: platter; row stuffed_date x4; drizzle cocoa_brown at inner; sprinkle sugar; props date almond chocolate
