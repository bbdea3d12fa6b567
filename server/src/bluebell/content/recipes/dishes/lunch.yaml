category: lunch
recipes:
- title: Chicken quinoa bowl
  summary: Paprika chicken, avocado and crunchy vegetables over lemony quinoa.
  servings: 2
  minutes: 25
  ingredients:
  - 0.5 cup quinoa 85g, rinsed
  - 1 large chicken breast 240g
  - 1 tsp smoked paprika 2g
  - 2 tsp olive oil 9g
  - 0.5 cup chickpeas 80g, tinned and drained
  - 10 cherry tomatoes 150g, halved
  - 0.33 cucumber 100g, sliced
  - 0.5 medium avocado 70g, sliced
  - 2 tbsp lemon juice 30g
  steps:
  - Simmer the quinoa in salted water for 14 minutes, then drain well.
  - Slice the chicken through the middle into thin steaks and rub with the paprika, salt and half the oil. Griddle for 4–5 minutes a side, until it reaches 74°C/165°F inside. Rest, then slice.
  - Dress the quinoa with the lemon juice and remaining oil. Top with the chicken, chickpeas, tomatoes, cucumber and avocado.
  cover: bowl; heap quinoa; sectors chicken tomato avocado chickpea cucumber; sprinkle black_sesame; props fork lemon spinach tomato
- title: Prawn and edamame rice bowl
  summary: Quick gingery prawns with bright, crisp vegetables and a sesame dressing.
  servings: 2
  minutes: 20
  ingredients:
  - 0.5 cup jasmine rice 100g
  - 1.5 cups broccoli 130g, in small florets
  - 0.66 cup edamame 100g, podded
  - 2 tsp sesame oil 9g
  - 16 raw king prawns 200g, peeled
  - 2 tsp fresh ginger 6g, grated
  - 1.5 tbsp soy sauce 24g
  - 1 tbsp rice vinegar 15g
  - 1 medium carrot 70g, shredded
  - 4 radishes 40g, sliced
  steps:
  - Boil the rice for 11 minutes and drain. In another pan, boil the broccoli and edamame for 3 minutes.
  - Fry the prawns and ginger in half the oil over a high heat for 3 minutes, until pink and opaque.
  - Mix the soy sauce, vinegar and remaining oil. Arrange everything on the rice with the carrot and radishes, and spoon over the dressing.
  cover: bowl; heap rice; sectors prawn edamame carrot broccoli radish; sprinkle black_sesame; props chopsticks lime edamame radish
- title: Baked falafel with tahini
  summary: Herby oven falafel with chopped salad, warm pitta and a lemony sauce.
  servings: 4
  minutes: 40
  ingredients:
  - 2 tins chickpeas 480g, drained and patted dry
  - 1 bunch parsley 30g
  - 3 cloves garlic 9g
  - 2 tsp ground cumin 4g
  - 3 tbsp gram flour 20g
  - 1.5 tbsp olive oil 20g
  - 3 tbsp tahini 45g
  - 3 tbsp lemon juice 45g
  - 0.5 cucumber 150g, chopped
  - 3 medium tomatoes 360g, chopped
  - 2 wholemeal pitta 120g
  steps:
  - Heat the oven to 210°C/410°F. Pulse the chickpeas, parsley, garlic, cumin, gram flour and a good pinch of salt to a coarse paste.
  - Shape into four small patties per serving and brush all over with the oil. Bake on a lined tray for 24 minutes, turning halfway.
  - Whisk the tahini and lemon juice with enough cold water to make it pourable.
  - Serve the falafel with the cucumber, tomatoes, sauce and toasted pitta.
  cover: platter; row flatbread x2 at back_left; heap cucumber_dice tomato_dice at back_right; scatter falafel x7 at front; sprinkle sesame at front; props lemon coriander chickpea
- title: Chicken Caesar wrap
  summary: All the punch of a Caesar salad, with a yoghurt dressing, rolled up for lunch.
  servings: 2
  minutes: 10
  ingredients:
  - 4 tbsp fat-free Greek yoghurt 60g
  - 2 fillets anchovies 8g, mashed
  - 1 tsp Dijon mustard 5g
  - 2 tsp lemon juice 10g
  - 3 tbsp Parmesan 18g, grated
  - 1.25 cups cooked chicken 180g, sliced
  - 1 head little gem lettuce 100g, shredded
  - 2 large wholemeal tortillas 124g
  steps:
  - Stir the yoghurt, anchovies, mustard, lemon juice and Parmesan together with lots of black pepper.
  - Toss the chicken and lettuce in the dressing.
  - Warm the tortillas in a dry pan for 20 seconds so they bend without cracking. Fill, roll tightly and cut in half.
  cover: plate; row wrap x2 with lettuce chicken_chunk parmesan; props lemon lettuce
- title: Rainbow hummus wrap
  summary: A no-cook wrap with crunch in every colour.
  servings: 1
  minutes: 10
  ingredients:
  - 0.5 cup red cabbage 40g, finely shredded
  - 2 tsp lemon juice 10g
  - 1 large wholemeal tortillas 62g
  - 4 tbsp hummus 60g
  - 1 handful baby spinach 20g
  - 1 small carrot 50g, grated
  - 0.5 medium yellow pepper 65g, sliced
  - 2 tsp pumpkin seeds 7g
  steps:
  - Scrunch the cabbage with the lemon juice and a pinch of salt and leave for 5 minutes to soften.
  - Spread the tortilla with the hummus, right to the edge. Lay the spinach, carrot, yellow pepper and cabbage across it in stripes.
  - Sprinkle with the pumpkin seeds, roll up firmly and slice on the slant.
  cover: board; row wrap x3 with red_cabbage carrot yellow_pepper; props spinach carrot_coin chickpea
- title: Tuna and sweetcorn jacket potato
  summary: Crisp skin, fluffy middle and a lighter, sharper tuna filling.
  servings: 2
  minutes: 35
  ingredients:
  - 2 large potatoes 500g
  - 1 tsp olive oil 5g
  - 2 tins tuna 220g, in water, drained
  - 0.5 cup sweetcorn 80g
  - 2 spring onions 30g, sliced
  - 4 tbsp fat-free Greek yoghurt 60g
  - 1 tbsp light mayonnaise 15g
  - 2 handfuls rocket 40g
  steps:
  - Heat the oven to 220°C/425°F. Prick the potatoes and microwave on high for 10 minutes, turning once.
  - Rub them with the oil and a little salt, then bake for 20 minutes, until crisp outside and soft through.
  - Mix the tuna, sweetcorn, spring onions, yoghurt and mayonnaise. Split the potatoes, fill, and serve with the rocket.
  cover: plate; heap rocket at back; row jacket_potato x1 at front with tuna corn spring_onion; props lemon rocket
- title: Black bean quesadillas
  summary: Crisp tortillas sealed with cheese around smoky crushed beans and corn.
  servings: 2
  minutes: 15
  ingredients:
  - 1 tin black beans 240g, drained
  - 0.5 cup sweetcorn 80g
  - 2 spring onions 30g, sliced
  - 1 tsp smoked paprika 2g
  - 2 tsp lime juice 10g
  - 2 large wholemeal tortillas 124g
  - 0.5 cup cheddar 50g, grated
  - 4 tbsp tomato salsa 64g
  steps:
  - Crush the beans with a fork and mix in the sweetcorn, spring onions, paprika and lime juice.
  - Spread over half of each tortilla, cover with the cheddar and fold.
  - Cook in a dry pan over a medium heat for 3 minutes a side, pressing down, until crisp and melting. Cut into wedges and serve with the salsa.
  cover: plate; ring quesadilla x5; dip red at centre; scatter coriander x4; props lime corn black_bean
- title: Courgette, pea and mint frittata
  summary: A green, summery frittata that is just as good cold in a lunchbox.
  servings: 4
  minutes: 25
  ingredients:
  - 1 tbsp olive oil 14g
  - 2 medium courgette 400g, thinly sliced
  - 1 cup frozen peas 135g
  - 8 large eggs 400g
  - 1 handful mint 8g, chopped
  - 0.5 cup soft goat's cheese 80g
  steps:
  - Fry the courgette in the oil in an ovenproof pan over a medium-high heat for 7 minutes, until golden. Add the peas for 1 minute. Heat the grill.
  - Beat the eggs with the mint, salt and pepper. Pour in, dot with the goat's cheese and cook on low for 7 minutes.
  - Grill for 3–4 minutes, until puffed and set in the centre. Cut into wedges.
  cover: skillet; fill yellow; brown gold; scatter courgette x11; scatter pea feta x28; cut x6; scatter mint x4; props mint pea courgette
- title: Prawn summer rolls
  summary: Fresh Vietnamese rice paper rolls full of herbs, with a peanut dipping sauce.
  servings: 2
  minutes: 25
  ingredients:
  - 1 nest rice noodles 45g, the fine kind
  - 6 sheets rice paper 54g
  - 18 cooked prawns 150g
  - 1 medium carrot 70g, cut into matchsticks
  - 0.33 cucumber 100g, cut into matchsticks
  - 1 handful mint 8g
  - 1.5 tbsp peanut butter 24g
  - 1 tbsp hoisin sauce 16g
  - 1 tbsp lime juice 15g
  steps:
  - Soak the noodles in boiling water for 4 minutes, then rinse cold and drain.
  - Dip a sheet of rice paper in warm water for 5 seconds and lay it on a damp board. Put a few prawns and mint leaves across the middle, then some noodles, carrot and cucumber.
  - Fold in the sides and roll up snugly. Repeat with the rest.
  - Whisk the peanut butter, hoisin and lime juice with enough warm water to make a dip.
  cover: platter; row summer_roll x4 at left with mint prawn; dip tan at right; props chopsticks lime mint peanut
- title: Turkey larb lettuce cups
  summary: Hot, sour and herby minced turkey from Laos, with a toasted rice crunch.
  servings: 2
  minutes: 20
  ingredients:
  - 1 tbsp jasmine rice 12g
  - 1 tsp rapeseed oil 5g
  - 0.5 pack turkey mince 250g
  - 2 shallots 50g, thinly sliced
  - 1 red chilli 10g, sliced
  - 3 tbsp lime juice 45g
  - 1 tbsp fish sauce 18g
  - 2 handfuls mint 16g
  - 2 heads little gem lettuce 200g, leaves separated
  steps:
  - Toast the raw rice in a dry pan for 4 minutes, until deep golden, then pound it to a coarse powder.
  - Fry the turkey in the oil over a high heat for 7 minutes, breaking it up, until it reaches 74°C/165°F.
  - Off the heat, stir in the shallots, chilli, lime juice, fish sauce, mint and toasted rice. Spoon into the lettuce leaves.
  cover: plate; ring lettuce_cup x5 with pale_mince chilli_ring herb; row lime x1 at centre; props chilli mint lime
- title: Sesame soba noodles
  summary: Cold buckwheat noodles in a nutty dressing, made for packing the night before.
  servings: 2
  minutes: 15
  ingredients:
  - 2 nests soba noodles 120g
  - 1 cup edamame 150g, podded
  - 1.5 tbsp tahini 22g
  - 1.5 tbsp soy sauce 24g
  - 1 tbsp rice vinegar 15g
  - 1 tsp maple syrup 7g
  - 0.5 cucumber 150g, sliced
  - 6 radishes 60g, sliced
  - 2 tsp sesame seeds 6g
  steps:
  - Boil the noodles and edamame together for 4–5 minutes. Rinse under cold water until the noodles no longer feel slippery.
  - Whisk the tahini, soy sauce, vinegar and maple syrup with a spoonful or two of water.
  - Toss with the noodles, cucumber and radishes, and scatter with the sesame seeds.
  cover: bowl; noodles taupe; arc cucumber radish edamame; sprinkle sesame; props chopsticks radish edamame
- title: Egg fried rice with peas
  summary: The quick answer to a pouch of rice and a nearly empty fridge.
  servings: 2
  minutes: 12
  ingredients:
  - 1 tbsp rapeseed oil 14g
  - 1 medium carrot 70g, finely diced
  - 2 cloves garlic 6g, chopped
  - 1 pack cooked brown rice 250g
  - 1 cup frozen peas 135g
  - 3 large eggs 150g, beaten
  - 1.5 tbsp soy sauce 24g
  - 3 spring onions 45g, sliced
  steps:
  - Stir-fry the carrot in the oil over a high heat for 2 minutes. Add the garlic, rice and peas and toss for 4 minutes, until steaming hot.
  - Push everything to one side, pour in the eggs and scramble for 1 minute.
  - Mix together with the soy sauce and spring onions.
  cover: skillet; heap brown_rice; scatter scramble x16; scatter pea carrot_dice x60; sprinkle spring_onion; props chopsticks garlic pea
- title: Sardines on tomato toast
  summary: A store-cupboard lunch from Spain, rich in omega-3.
  servings: 1
  minutes: 8
  ingredients:
  - 0.25 small red onion 20g, thinly sliced
  - 2 tsp red wine vinegar 10g
  - 1 slice sourdough 70g, cut thick
  - 1 clove garlic 3g, halved
  - 1 large tomatoes 150g
  - 1 tin sardines 90g, drained
  - 1 tbsp parsley 4g, chopped
  steps:
  - Soak the onion in the vinegar for 5 minutes.
  - Toast the sourdough and rub it with the cut garlic. Coarsely grate the tomato, discard the skin, season the pulp and spoon it over.
  - Lay the sardines on top and finish with the onion and parsley.
  cover: plate; row toast x1 with red; row sardine x3 at centre; scatter red_onion x3 at centre; sprinkle herb; props tomato garlic lemon
- title: Spanish tortilla
  summary: Potato and sweet onion omelette, made with a fraction of the usual oil.
  servings: 4
  minutes: 45
  ingredients:
  - 3 medium potatoes 550g, peeled and thinly sliced
  - 2 tbsp olive oil 27g
  - 1 large onion 150g, thinly sliced
  - 7 large eggs 350g
  - 1 tbsp parsley 4g, chopped
  - 1.5 cups cherry tomatoes 240g, halved
  steps:
  - Cook the onion in half the oil over a low heat for 15 minutes, until sweet and golden. Meanwhile, simmer the potatoes for 6 minutes and drain well.
  - Beat the eggs with plenty of salt, fold in the potatoes and onion, and stand for 5 minutes.
  - Heat the remaining oil in a small non-stick pan. Cook the mixture on low for 10 minutes, turn it out onto a plate, slide it back and cook for 4 minutes more, until set.
  - Sprinkle with the parsley and serve warm with the tomatoes.
  cover: plate; fill gold; scatter potato_slice x12; brown tan; cut x8; sprinkle herb; props tomato onion coriander
- title: Smoked salmon sushi bowl
  summary: Everything in a sushi roll, with no rolling.
  servings: 2
  minutes: 30
  ingredients:
  - 0.66 cup sushi rice 125g, rinsed
  - 0.75 cup water 180g
  - 1.5 tbsp rice vinegar 22g
  - 1 tsp caster sugar 4g
  - 4 slices smoked salmon 120g
  - 0.5 medium avocado 70g, sliced
  - 0.33 cucumber 100g, sliced
  - 0.5 cup edamame 75g, cooked
  - 1 sheet nori 3g, snipped
  - 1 tbsp soy sauce 16g
  steps:
  - Bring the rice and water to the boil, cover and cook on the lowest heat for 12 minutes. Leave covered, off the heat, for 10 minutes.
  - Dissolve the sugar in the vinegar and fold it through the rice, fanning to cool it a little.
  - Top with the salmon, avocado, cucumber, edamame and nori. Serve with the soy sauce.
  cover: bowl; heap rice; sectors smoked_salmon avocado edamame nori cucumber; sprinkle sesame; props chopsticks cucumber edamame
- title: Sweet potato and tahini bowl
  summary: Roasted sweet potato and crunchy chickpeas on bulgur and kale.
  servings: 2
  minutes: 40
  ingredients:
  - 1 medium sweet potato 250g, cubed
  - 0.5 tin chickpeas 120g, drained
  - 2 tsp olive oil 9g
  - 1 tsp ground coriander 2g
  - 0.5 cup bulgur wheat 70g
  - 3 handfuls kale 75g, shredded
  - 1 cup red cabbage 70g, shredded
  - 2 tbsp tahini 30g
  - 2 tbsp lemon juice 30g
  steps:
  - Heat the oven to 210°C/410°F. Toss the sweet potato and chickpeas with the oil, coriander and salt, and roast for 28 minutes, shaking once.
  - Simmer the bulgur for 10 minutes, adding the kale for the last 2. Drain.
  - Thin the tahini with the lemon juice and a little water. Pile everything into bowls with the cabbage and pour it over.
  cover: bowl; heap quinoa; sectors sweet_potato kale chickpea red_cabbage; drizzle cream at centre; props fork lemon kale chickpea
- title: Sweetcorn fritters with lime yoghurt
  summary: Golden, chilli-flecked fritters that pop with corn.
  servings: 2
  minutes: 20
  ingredients:
  - 2 large eggs 100g
  - 0.5 cup plain flour 60g
  - 1 tsp baking powder 4g
  - 1.5 cups sweetcorn 250g
  - 3 spring onions 45g, sliced
  - 1 red chilli 10g, finely chopped
  - 2 tsp rapeseed oil 9g
  - 0.5 cup fat-free Greek yoghurt 120g
  - 1 tbsp lime juice 15g
  - 2 handfuls rocket 40g
  steps:
  - Beat the eggs, flour, baking powder and a pinch of salt with a splash of water to a thick batter. Fold in the sweetcorn, spring onions and chilli.
  - Fry heaped spoonfuls in the oil over a medium heat for 3 minutes a side, until golden and cooked in the middle.
  - Stir the lime juice into the yoghurt and serve with the fritters and rocket.
  cover: plate; heap rocket at back_left; dip white at back_right; row fritter x3 at front with herb corn spring_onion; props lime chilli corn
- title: Yoghurt-dough margherita pizza
  summary: A proper little pizza with no yeast and no waiting.
  servings: 2
  minutes: 25
  ingredients:
  - 1 cup plain flour 130g
  - 1.5 tsp baking powder 6g
  - 0.5 cup fat-free Greek yoghurt 125g
  - 0.33 cup passata 85g
  - 0.5 tsp dried oregano 0.5g
  - 1 ball mozzarella 125g, torn
  - 6 cherry tomatoes 90g, halved
  - 1 handful basil 8g
  steps:
  - Heat the oven to 240°C/475°F with a baking tray inside.
  - Knead the flour, baking powder, yoghurt and a pinch of salt for 2 minutes. Roll out thinly on baking paper, one base per serving.
  - Spread with the passata and top with the oregano, mozzarella and tomatoes.
  - Slide onto the hot tray and bake for 9–10 minutes, until blistered. Add the basil.
  cover: plate; row pizza x1; scatter mozzarella tomato x13 at inner; cut x6; scatter basil x6 at inner; props tomato basil
- title: Tofu banh mi
  summary: A crusty Vietnamese baguette with sticky tofu and quick pickles.
  servings: 2
  minutes: 25
  ingredients:
  - 1 medium carrot 70g, cut into matchsticks
  - 3 tbsp rice vinegar 45g
  - 2 tsp caster sugar 8g
  - 0.75 block firm tofu 210g, sliced and patted dry
  - 2 tsp rapeseed oil 9g
  - 1.5 tbsp soy sauce 24g
  - 0.5 baguette 140g
  - 2 tsp sriracha 12g
  - 0.25 cucumber 75g, sliced
  - 1 handful fresh coriander 10g
  steps:
  - Toss the carrot with the vinegar, half the sugar and a pinch of salt. Leave for 15 minutes, then drain.
  - Fry the tofu in the oil over a medium-high heat for 4 minutes a side. Add the soy sauce and remaining sugar and turn until glazed.
  - Split and warm the baguette. Spread it with the sriracha and fill with the tofu, cucumber, pickled carrot and coriander.
  cover: board; row baguette x2 with cucumber tofu carrot coriander; props chilli lime coriander
- title: Coronation chickpea open sandwich
  summary: A fruity, mildly curried British favourite, remade with chickpeas.
  servings: 2
  minutes: 10
  ingredients:
  - 1.5 tsp curry powder 3g
  - 1 tin chickpeas 240g, drained
  - 4 tbsp fat-free Greek yoghurt 60g
  - 1 tbsp mango chutney 20g
  - 1 tbsp raisins 12g
  - 1 stick celery 40g, finely diced
  - 2 slices wholemeal bread 72g
  - 1 handful watercress 20g
  - 1 tbsp flaked almonds 7g
  steps:
  - Toast the curry powder in a dry pan for 30 seconds to take off its raw edge.
  - Crush the chickpeas roughly and mix with the curry powder, yoghurt, chutney, raisins and celery. Season.
  - Toast the bread, cover with the watercress and the chickpeas, and scatter with the almonds.
  cover: platter; heap rocket; row toast x2 with yellow roasted_chickpea herb; props almond raisin rocket
- title: Cabbage okonomiyaki
  summary: Osaka's thick savoury pancake, tender inside and zigzagged with sauce.
  servings: 2
  minutes: 25
  ingredients:
  - 3 large eggs 150g
  - 0.66 cup plain flour 80g
  - 0.33 cup vegetable stock 80g, cold
  - 4 cups white cabbage 300g, finely shredded
  - 4 spring onions 60g, sliced
  - 2 tsp rapeseed oil 9g
  - 1.5 tbsp ketchup 25g
  - 2 tsp soy sauce 11g
  - 1.5 tbsp light mayonnaise 22g
  steps:
  - Whisk the eggs, flour and stock, then fold in the cabbage and most of the spring onions.
  - Heat the oil in a non-stick pan over a medium-low heat. Pat in the mixture about 2 cm thick, cover and cook for 7 minutes.
  - Turn with the help of a plate and cook uncovered for 6 minutes, until firm in the middle.
  - Mix the ketchup and soy sauce and brush over. Zigzag with the mayonnaise and add the remaining spring onions.
  cover: plate; fill gold; scatter cabbage x40; fill brown at inner; drizzle cream at inner; sprinkle spring_onion; props chopsticks spring_onion cabbage
- title: Kimchi fried rice
  summary: Tangy, fiery and topped with a crisp-edged egg.
  servings: 2
  minutes: 15
  ingredients:
  - 2 tsp rapeseed oil 9g
  - 1 cup kimchi 150g, a fish-free kind, chopped
  - 1.5 cups mushrooms 120g, diced
  - 1 tbsp gochujang 18g
  - 1 pack cooked white rice 250g
  - 1 tsp sesame oil 5g
  - 2 large eggs 100g
  - 1 sheet nori 3g, snipped
  steps:
  - Fry the kimchi and mushrooms in half the rapeseed oil over a high heat for 4 minutes, until the edges caramelise.
  - Stir in the gochujang and rice. Fry for 4 minutes, until steaming hot, pressing it down so some turns crisp. Add the sesame oil and divide between bowls.
  - Fry the eggs in the remaining oil for 3 minutes. Set them on the rice with the nori.
  cover: bowl; heap red_rice; scatter kimchi mushroom x12; row fried_egg x1 at centre; scatter nori x2; sprinkle sesame; props chopsticks chilli mushroom
- title: Loaded sweet potatoes
  summary: Soft baked sweet potatoes heaped with cumin beans, corn and avocado.
  servings: 2
  minutes: 50
  ingredients:
  - 2 medium sweet potato 450g
  - 1 tin black beans 240g, drained
  - 0.5 cup sweetcorn 80g
  - 1 tsp ground cumin 2g
  - 4 tbsp tomato salsa 64g
  - 0.5 medium avocado 70g, diced
  - 1 tbsp lime juice 15g
  steps:
  - Heat the oven to 210°C/410°F. Halve the sweet potatoes lengthways and bake cut side down on a lined tray for 35–40 minutes, until soft.
  - Simmer the beans, sweetcorn, cumin and salsa for 4 minutes.
  - Toss the avocado with the lime juice and salt. Fluff up the potatoes with a fork and load them with the beans and avocado.
  cover: tray; row sweet_potato_half x3 with black_bean corn avocado_dice; props lime coriander tomato
- title: Salmon and dill fishcakes
  summary: Crisp, old-fashioned fishcakes made from a tin.
  servings: 2
  minutes: 40
  ingredients:
  - 2 medium potatoes 320g, peeled and chopped
  - 1 tin tinned salmon 170g, drained
  - 2 tbsp dill 4g, chopped
  - 1 tbsp capers 9g, chopped
  - 1 tsp lemon zest 2g
  - 0.33 cup breadcrumbs 25g
  - 1 tbsp rapeseed oil 14g
  - 3 handfuls watercress 60g
  steps:
  - Boil the potatoes for 12 minutes. Drain, steam dry and mash.
  - Fold in the salmon, dill, capers, lemon zest and seasoning. Shape two cakes per serving, press into the breadcrumbs and chill for 10 minutes.
  - Fry in the oil over a medium heat for 4 minutes a side, until golden and hot through. Serve with the watercress.
  cover: plate; heap spinach rocket at back; row fritter x2 at front with herb; row lemon_wedge x1 at back_right; props lemon dill
- title: Halloumi and vegetable skewers
  summary: Charred, salty cheese and sweet peppers with minted couscous.
  servings: 4
  minutes: 30
  ingredients:
  - 1 block halloumi 225g, cubed
  - 1 large courgette 280g, thickly sliced
  - 2 medium red pepper 260g, cut into squares
  - 1 medium red onion 110g, cut into wedges
  - 1 tbsp olive oil 14g
  - 2 tsp dried oregano 2g
  - 1 cup couscous 170g
  - 2 tbsp lemon juice 30g
  - 1 handful mint 8g, chopped
  steps:
  - Heat the grill to high. Toss the halloumi, courgette, red pepper and onion with the oil and oregano and thread onto metal skewers.
  - Grill for 12 minutes, turning every few minutes, until charred at the edges.
  - Meanwhile, barely cover the couscous with boiling water and leave covered for 5 minutes. Fork in the lemon juice and mint, and serve under the skewers.
  cover: platter; heap quinoa; skewers halloumi pepper_chunk courgette halloumi onion_chunk x4; sprinkle herb; props lemon mint
- title: Mujadara
  summary: Levantine lentils and rice under a tangle of deeply browned onions.
  servings: 4
  minutes: 50
  ingredients:
  - 1 cup green lentils 190g, rinsed
  - 2.5 tbsp olive oil 34g
  - 3 large onion 450g, thinly sliced
  - 2 tsp ground cumin 4g
  - 0.5 tsp ground allspice 1g
  - 0.66 cup basmati rice 130g, rinsed
  - 1.5 cups water 360g
  - 1 handful parsley 10g, chopped
  - 2 tbsp lemon juice 30g
  steps:
  - Boil the lentils for 15 minutes, until nearly tender, and drain.
  - Meanwhile, fry the onions in the oil with a pinch of salt over a medium heat for 22 minutes, until dark brown. Set half aside.
  - Add the cumin, allspice, rice, lentils and water to the pan and season. Cover and cook on low for 14 minutes, then rest for 5.
  - Top with the reserved onions, parsley and lemon juice.
  cover: platter; heap brown_rice lentil; heap fried_onion at centre; sprinkle herb; props lemon coriander onion
- title: Spinach and feta filo pie
  summary: Spanakopita made easy, with a scrunched, shattering top.
  servings: 4
  minutes: 55
  ingredients:
  - 2 packs baby spinach 500g
  - 6 spring onions 90g, sliced
  - 3 large eggs 150g
  - 1 cup feta 150g, crumbled
  - 0.5 cup ricotta 125g
  - 3 tbsp dill 6g, chopped
  - 6 sheets filo pastry 150g
  - 1.5 tbsp olive oil 20g
  - 2 tsp sesame seeds 6g
  steps:
  - Heat the oven to 190°C/375°F. Wilt the spinach in a colander with boiling water. Cool it, squeeze it very dry and chop.
  - Mix with the spring onions, eggs, feta, ricotta, dill and black pepper.
  - Brush the filo with the oil. Line a 20 × 25 cm baking dish with half, add the filling, and scrunch the rest on top.
  - Sprinkle with the sesame seeds and bake for 35 minutes, until crisp and set.
  cover: dish; fill deep_green; grid filo x6; sprinkle sesame; props spinach feta dill
- title: Chicken shawarma flatbread
  summary: Spiced, charred thighs with garlic yoghurt and sharp red cabbage.
  servings: 2
  minutes: 30
  ingredients:
  - 3 small chicken thighs 260g, skinless and boneless
  - 1 tsp ground cumin 2g
  - 0.5 tsp ground allspice 1g
  - 2 tbsp lemon juice 30g
  - 1 tsp olive oil 5g
  - 1.5 cups red cabbage 105g, finely shredded
  - 4 tbsp fat-free Greek yoghurt 60g
  - 1 clove garlic 3g, grated
  - 2 large wholemeal tortillas 124g
  - 1 medium tomatoes 120g, sliced
  steps:
  - Rub the chicken with the cumin, allspice, oil, salt and half the lemon juice. Leave for 10 minutes.
  - Grill on high for 6–7 minutes a side, until charred and 74°C/165°F inside, then slice thinly.
  - Scrunch the cabbage with the remaining lemon juice. Stir the garlic into the yoghurt.
  - Warm the tortillas, spread with the yoghurt and pile on the chicken, cabbage and tomato.
  cover: board; row tortilla x2 with white red_cabbage tomato chicken; sprinkle herb; props lemon garlic mint
