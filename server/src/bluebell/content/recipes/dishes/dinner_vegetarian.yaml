category: dinner
recipes:
- title: Chana masala
  summary: Chickpeas in a tangy, well-browned onion and tomato masala.
  servings: 4
  minutes: 40
  ingredients:
  - 1.5 tbsp rapeseed oil 20g
  - 2 tsp cumin seeds 4g
  - 2 medium onion 220g, finely chopped
  - 4 cloves garlic 12g, crushed
  - 1 thumb fresh ginger 20g, grated
  - 1 tbsp garam masala 6g
  - 1 tin chopped tomatoes 400g
  - 2 tins chickpeas 480g, drained
  - 1 tbsp lemon juice 15g
  - 1 cup basmati rice 180g
  steps:
  - Sizzle the cumin in the oil for 30 seconds. Add the onions and fry for 12 minutes, until properly brown.
  - Stir in the garlic, ginger and garam masala for 1 minute. Add the tomatoes and cook for 5 minutes.
  - Add the chickpeas and enough water to loosen. Simmer for 15 minutes, crushing a few, then season and add the lemon juice.
  - Meanwhile, boil the rice for 11 minutes to serve alongside.
  cover: skillet; fill rust; scatter chickpea x170; scatter red_onion coriander x7 at centre; row lemon_wedge x1 at back_right; props ginger chilli flatbread
- title: Tarka dal with spinach
  summary: Soothing red lentils, woken up with sizzling garlic and cumin.
  servings: 4
  minutes: 35
  ingredients:
  - 1.25 cups red lentils 250g, rinsed
  - 4 cups water 960g
  - 1 tsp ground turmeric 3g
  - 2 medium tomatoes 240g, chopped
  - 5 handfuls baby spinach 120g
  - 2 tbsp rapeseed oil 27g
  - 2 tsp cumin seeds 4g
  - 4 cloves garlic 12g, thinly sliced
  - 0.5 tsp chilli flakes 1g
  - 4 small chapatis 160g
  steps:
  - Bring the lentils and water to the boil and skim. Add the turmeric and tomatoes and simmer for 22 minutes, until collapsed.
  - Beat until creamy, season well and stir in the spinach.
  - Fry the cumin and garlic in the oil for 1–2 minutes, until golden. Add the chilli flakes and pour it all over the dal. Serve with the warmed chapatis.
  cover: bowl; fill gold; scatter red_lentil x200; scatter spinach x6; swirl rust; scatter garlic_clove x5 at centre; sprinkle chilli_flake; props flatbread garlic chilli
- title: Saag paneer
  summary: Golden cubes of cheese in a vivid, gently spiced spinach sauce.
  servings: 4
  minutes: 30
  ingredients:
  - 2 packs baby spinach 500g
  - 1 tbsp rapeseed oil 14g
  - 1 block paneer 225g, cubed
  - 1 large onion 150g, chopped
  - 3 cloves garlic 9g, crushed
  - 1 tbsp fresh ginger 9g, grated
  - 2 tsp garam masala 4g
  - 0.33 cup natural yoghurt 80g
  - 4 small chapatis 160g
  steps:
  - Wilt the spinach in boiling water for 1 minute, cool it under the tap and blend to a rough purée.
  - Fry the paneer in half the oil for 4 minutes, until golden, and lift out.
  - Soften the onion in the remaining oil for 8 minutes. Add the garlic, ginger and garam masala for 1 minute, then the spinach and paneer. Simmer for 4 minutes.
  - Off the heat, stir in the yoghurt and season. Serve with the warmed chapatis.
  cover: bowl; fill deep_green; swirl cream; scatter halloumi x12; sprinkle chilli_flake; props flatbread spinach ginger
- title: Mushroom and thyme risotto
  summary: Creamy from patient stirring rather than from lots of butter.
  servings: 4
  minutes: 40
  ingredients:
  - 1 tbsp olive oil 14g
  - 6 cups mushrooms 450g, sliced
  - 4 sprigs fresh thyme 3g
  - 1 tbsp butter 14g
  - 1 medium onion 110g, finely chopped
  - 1.5 cups risotto rice 280g
  - 0.5 cup white wine 120g
  - 4.5 cups vegetable stock 1080g, hot
  - 0.5 cup Italian-style hard cheese 45g, vegetarian, grated
  steps:
  - Fry the mushrooms and thyme leaves in the oil over a high heat for 7 minutes, until browned. Set aside.
  - Soften the onion in half the butter for 5 minutes. Stir in the rice for 1 minute, then the wine until it has gone.
  - Add the stock a ladle at a time, stirring, for 18 minutes, until the rice is tender with a slight bite.
  - Beat in the cheese, remaining butter and most of the mushrooms. Rest for 2 minutes and top with the others.
  cover: plate; fill beige; scatter rice x700; scatter mushroom x11 at inner; scatter parmesan x5 at centre; sprinkle herb; props mushroom rosemary garlic
- title: Aubergine parmigiana
  summary: Melting layers of roasted aubergine, tomato and mozzarella.
  servings: 4
  minutes: 70
  ingredients:
  - 3 medium aubergine 900g, sliced lengthways
  - 2 tbsp olive oil 27g
  - 3 cloves garlic 9g, sliced
  - 2.75 cups passata 690g
  - 2 handfuls basil 16g
  - 1.5 balls mozzarella 190g, torn
  - 0.5 cup Italian-style hard cheese 45g, vegetarian, grated
  - 0.33 cup breadcrumbs 25g
  steps:
  - Heat the oven to 200°C/400°F. Brush the aubergine with most of the oil, season, and roast on lined trays for 25 minutes.
  - Meanwhile, sizzle the garlic in the remaining oil, add the passata and half the basil, and simmer for 15 minutes.
  - Layer the aubergine, sauce, mozzarella and hard cheese three times in a 20 × 30 cm baking dish. Finish with the breadcrumbs.
  - Bake for 25 minutes and stand for 10. Top with the remaining basil.
  cover: dish; fill red; grid aubergine x12; scatter mozzarella x9; brown tan; scatter basil x6; props basil tomato garlic
- title: Pasta alla Norma
  summary: Catania's pasta with silky aubergine, tomato and a spoonful of ricotta.
  servings: 4
  minutes: 40
  ingredients:
  - 2 medium aubergine 600g, cubed
  - 2 tbsp olive oil 27g
  - 3 cloves garlic 9g, sliced
  - 0.25 tsp chilli flakes 0.5g
  - 1.5 tins chopped tomatoes 600g
  - 3 cups penne 300g
  - 1 handful basil 8g
  - 0.5 cup ricotta 125g
  steps:
  - Heat the oven to 220°C/425°F. Toss the aubergine with most of the oil and some salt and roast for 25 minutes, until deep golden.
  - Meanwhile, fry the garlic and chilli flakes in the remaining oil for 1 minute. Add the tomatoes and simmer for 15 minutes.
  - Boil the penne for 10 minutes. Toss with the sauce, aubergine and basil, and top with the ricotta.
  cover: bowl; fill red; scatter red_penne x60; scatter aubergine_cube x13; row dollop x1 at centre; scatter basil x4; props fork basil garlic tomato
- title: Pesto pasta with green beans
  summary: The Genoese way, with beans and potato cooked in the same pan as the pasta.
  servings: 4
  minutes: 25
  ingredients:
  - 2 bunches basil 60g
  - 3 tbsp pine nuts 26g
  - 1 clove garlic 3g
  - 0.33 cup Italian-style hard cheese 35g, vegetarian, grated
  - 2.5 tbsp olive oil 34g
  - 5 small new potatoes 220g, sliced
  - 2.75 cups penne 270g
  - 2.5 cups green beans 250g, halved
  steps:
  - Blend the basil, most of the pine nuts, the garlic, cheese and oil with a pinch of salt and a splash of cold water.
  - Boil the potatoes and penne together for 11 minutes, adding the beans for the last 5.
  - Drain, keeping a mug of the water. Off the heat, toss with the pesto and enough water to coat everything. Scatter with the remaining pine nuts.
  cover: plate; heap green_penne; scatter green_bean potato_slice x11; scatter pine_nut x22; scatter basil x3 at centre; props basil garlic pine_nut
- title: Roasted vegetable lasagne
  summary: Sweet roasted vegetables, with ricotta standing in for white sauce.
  servings: 6
  minutes: 85
  ingredients:
  - 3 medium courgette 600g, chopped
  - 3 medium red pepper 390g, chopped
  - 1 large red onion 150g, chopped
  - 2 tbsp olive oil 27g
  - 2.75 cups passata 690g
  - 2 tsp dried oregano 2g
  - 1.5 cups ricotta 375g
  - 0.5 cup semi-skimmed milk 120g
  - 12 lasagne sheets 240g
  - 1 ball mozzarella 125g, torn
  steps:
  - Heat the oven to 200°C/400°F. Roast the courgettes, red peppers and onion in the oil on a large tray for 25 minutes. Stir in the passata and oregano and season.
  - Beat the ricotta with the milk and a pinch of salt.
  - Layer the vegetables, lasagne and ricotta three times in a 20 × 30 cm baking dish, ending with ricotta. Top with the mozzarella.
  - Cover with foil and bake for 20 minutes, then uncover for 20 more, until a knife slides through. Stand for 10 minutes.
  cover: dish; fill red; scatter courgette pepper_chunk x30; grid lasagne x6; brown amber; scatter basil x4; props courgette basil tomato
- title: Greek stuffed peppers
  summary: Gemista, baked until slumped and sweet, with herby rice and pine nuts.
  servings: 4
  minutes: 75
  ingredients:
  - 4 large red pepper 640g, halved and deseeded
  - 2 tbsp olive oil 27g
  - 1 large onion 150g, finely chopped
  - 1 medium courgette 200g, grated
  - 1 cup risotto rice 180g
  - 1 tin chopped tomatoes 400g
  - 1 cup vegetable stock 240g
  - 3 tbsp pine nuts 26g
  - 2 tbsp raisins 24g
  - 2 handfuls mint 16g, chopped
  steps:
  - Heat the oven to 190°C/375°F. Soften the onion and courgette in half the oil for 6 minutes.
  - Add the rice, tomatoes and stock and simmer for 8 minutes. Stir in the pine nuts, raisins and mint, and season well.
  - Fill the red peppers, set them in a dish with a splash of water and trickle over the remaining oil.
  - Cover with foil and bake for 35 minutes, then uncover for 15, until the rice is tender.
  cover: dish; grid pepper_half x6 with red_rice pine_nut herb; props mint tomato onion
- title: Ratatouille with butter beans
  summary: Provence's summer vegetables, baked in a spiral over garlicky beans.
  servings: 4
  minutes: 75
  ingredients:
  - 2.5 tbsp olive oil 34g
  - 1 large onion 150g, chopped
  - 3 cloves garlic 9g, crushed
  - 1.5 cups passata 375g
  - 2 tins butter beans 480g, drained
  - 1 medium aubergine 300g, thinly sliced
  - 2 medium courgette 400g, thinly sliced
  - 4 medium tomatoes 480g, sliced
  - 5 sprigs fresh thyme 4g
  steps:
  - Heat the oven to 190°C/375°F. In a wide ovenproof pan, soften the onion in a third of the oil for 6 minutes. Add the garlic, passata and beans and season.
  - Stand the aubergine, courgette and tomato slices on top in overlapping circles. Brush with the remaining oil and add the thyme leaves and salt.
  - Cover and bake for 35 minutes, then uncover for 20, until tender and browned at the edges.
  cover: skillet; fill red; spiral aubergine tomato_slice courgette; sprinkle herb; props tomato rosemary garlic
- title: Mushroom mapo tofu
  summary: Soft tofu in a fiery Sichuan-style sauce, with mushrooms in place of pork.
  servings: 2
  minutes: 25
  ingredients:
  - 0.5 cup jasmine rice 100g
  - 1 tbsp rapeseed oil 14g
  - 2 cups shiitake mushrooms 150g, finely chopped
  - 2 cloves garlic 6g, chopped
  - 1.5 tbsp white miso 26g
  - 1 tbsp sriracha 18g
  - 1 cup vegetable stock 240g
  - 1 block silken tofu 340g, cubed
  - 2 tsp cornflour 5g
  - 2 spring onions 30g, sliced
  steps:
  - Boil the rice for 11 minutes and drain.
  - Fry the mushrooms in the oil over a high heat for 6 minutes. Add the garlic, miso and sriracha for 1 minute, then the stock.
  - Slide in the tofu and simmer for 4 minutes, nudging rather than stirring.
  - Mix the cornflour with a little cold water, add it and bubble for 1 minute. Serve on the rice with the spring onions and lots of black pepper.
  cover: bowl; fill maroon; scatter mince x50; scatter white_tofu x20; sprinkle spring_onion; props chopsticks chilli mushroom
- title: Smoky black bean burgers
  summary: Sturdy, well-seasoned patties that hold together in the pan.
  servings: 4
  minutes: 35
  ingredients:
  - 2 tins black beans 480g, drained and patted dry
  - 0.5 cup rolled oats 45g
  - 1 small red onion 80g, half grated, half in rings
  - 2 tsp smoked paprika 4g
  - 3 tbsp ketchup 51g
  - 1 tbsp rapeseed oil 14g
  - 4 wholemeal rolls 260g
  - 1 medium avocado 140g, mashed
  - 1 large tomatoes 150g, sliced
  - 0.5 head little gem lettuce 50g
  steps:
  - Mash the beans, leaving some texture. Work in the oats, grated onion, paprika, ketchup and plenty of seasoning.
  - Press into one patty per serving and chill for 15 minutes.
  - Fry in the oil over a medium heat for 5 minutes a side, turning only once.
  - Toast the rolls and fill with the avocado, lettuce, burgers, tomato and onion rings.
  cover: counter; row burger x1; props tomato red_onion lettuce
- title: West African peanut stew
  summary: Sweet potato, beans and greens in a rich, gingery groundnut sauce.
  servings: 4
  minutes: 40
  ingredients:
  - 2 tsp rapeseed oil 9g
  - 1 large onion 150g, chopped
  - 1 thumb fresh ginger 20g, grated
  - 1 red chilli 10g, chopped
  - 2 large sweet potato 650g, cubed
  - 1 tin chopped tomatoes 400g
  - 2.5 cups vegetable stock 600g
  - 5 tbsp peanut butter 80g
  - 1 tin black-eyed beans 240g, drained
  - 4 handfuls kale 100g, shredded
  steps:
  - Soften the onion in the oil for 6 minutes, then add the ginger and chilli for 1 minute.
  - Add the sweet potato, tomatoes and stock. Cover and simmer for 16 minutes.
  - Loosen the peanut butter with a ladle of the liquid and stir it in with the beans and kale. Simmer for 6 minutes and season.
  cover: pot; fill amber; scatter sweet_potato kale x24; scatter white_bean peanut x34; scatter chilli_ring x5; props peanut ginger kale
- title: Pinto bean enchiladas
  summary: Rolled tortillas baked in red chilli sauce under bubbling cheese.
  servings: 4
  minutes: 45
  ingredients:
  - 2 tsp rapeseed oil 9g
  - 1 medium onion 110g, chopped
  - 1 large green pepper 160g, diced
  - 2 tins pinto beans 480g, drained
  - 2 cups passata 500g
  - 2 tsp chilli powder 5g
  - 2 tsp ground cumin 4g
  - 8 small corn tortillas 200g
  - 0.75 cup cheddar 85g, grated
  - 1 handful fresh coriander 10g
  steps:
  - Heat the oven to 200°C/400°F. Simmer the passata with the chilli powder, cumin and some salt for 5 minutes.
  - Soften the onion and green pepper in the oil for 7 minutes. Add the beans and a third of the sauce and crush lightly.
  - Warm the tortillas so they bend, roll them around the filling and pack seam down in a baking dish.
  - Cover with the remaining sauce and the cheddar. Bake for 18 minutes and top with the coriander.
  cover: dish; fill red; row enchilada x6; scatter cheese x80 at inner; scatter coriander green_chilli x9; props lime chilli coriander
- title: Lentil and sweet potato shepherd's pie
  summary: Earthy lentils and mushrooms in gravy beneath bright orange mash.
  servings: 4
  minutes: 70
  ingredients:
  - 2 tbsp olive oil 27g
  - 1 large onion 150g, chopped
  - 2 sticks celery 80g, diced
  - 3 cups mushrooms 220g, chopped
  - 1 cup green lentils 190g, rinsed
  - 2 tbsp tomato purée 32g
  - 1 tbsp soy sauce 16g
  - 3 cups vegetable stock 720g
  - 2 sprigs rosemary 2g, chopped
  - 3 medium sweet potato 750g, peeled and chopped
  steps:
  - Fry the onion, celery and mushrooms in half the oil for 8 minutes.
  - Add the lentils, purée, soy sauce, stock and rosemary. Simmer for 30 minutes, until tender and thick.
  - Meanwhile, heat the oven to 200°C/400°F. Boil the sweet potato for 12 minutes and mash with the remaining oil and seasoning.
  - Spoon over the lentils in a baking dish and bake for 20 minutes.
  cover: pot; heap lentil; ring sweet_mash x8; row sweet_mash x2 at centre; sprinkle herb; props rosemary mushroom celery
- title: Crispy gnocchi traybake
  summary: No boiling needed. The gnocchi roast crisp while the tomatoes make the sauce.
  servings: 4
  minutes: 35
  ingredients:
  - 1 pack gnocchi 500g
  - 2.75 cups cherry tomatoes 400g
  - 2 medium yellow pepper 260g, chopped
  - 1 large red onion 150g, cut into wedges
  - 2 tbsp olive oil 27g
  - 1 tbsp balsamic vinegar 16g
  - 1 ball mozzarella 125g, torn
  - 2 handfuls rocket 40g
  steps:
  - Heat the oven to 220°C/425°F. Toss the gnocchi, tomatoes, yellow peppers and onion with the oil and seasoning on a large tray.
  - Roast for 25 minutes, stirring once, until the gnocchi are golden.
  - Squash some of the tomatoes and stir in the vinegar. Add the mozzarella, return to the oven for 2 minutes and top with the rocket.
  cover: tray; scatter yellow_pepper onion_chunk x20; scatter gnocchi tomato x56; scatter mozzarella rocket x10; props tomato rocket red_onion
- title: Aloo gobi
  summary: A dry Punjabi curry of turmeric-gold potato and cauliflower.
  servings: 4
  minutes: 40
  ingredients:
  - 2 tbsp rapeseed oil 27g
  - 2 tsp cumin seeds 4g
  - 3 medium potatoes 500g, cubed
  - 1 medium cauliflower 580g, in florets
  - 1 thumb fresh ginger 20g, grated
  - 1 tsp ground turmeric 3g
  - 1 tbsp ground coriander 5g
  - 2 medium tomatoes 240g, chopped
  - 1 cup frozen peas 135g
  - 4 small chapatis 160g
  steps:
  - Sizzle the cumin in the oil in a wide pan over a medium heat for 30 seconds. Add the potatoes and fry for 5 minutes, then the cauliflower for 5 more, until both have brown patches.
  - Stir in the ginger, turmeric, coriander, tomatoes, salt and a splash of water. Cover and cook on low for 15 minutes.
  - Add the peas and cook uncovered for 3 minutes, until dry and tender. Serve with the warmed chapatis.
  cover: bowl; fill rust; heap potato_cube; scatter golden_cauliflower x14; scatter pea tomato_dice x26; scatter coriander x4; props flatbread ginger coriander
- title: Miso aubergine with edamame rice
  summary: Nasu dengaku, roasted until custardy under a sweet miso glaze.
  servings: 2
  minutes: 40
  ingredients:
  - 2 small aubergine 450g, halved lengthways
  - 2 tsp sesame oil 9g
  - 0.5 cup sushi rice 100g
  - 1 cup edamame 150g, podded
  - 2 tbsp white miso 34g
  - 1 tbsp maple syrup 20g
  - 2 tsp rice vinegar 10g
  - 2 tsp sesame seeds 6g
  steps:
  - Heat the oven to 210°C/410°F. Score the aubergine flesh in diamonds, brush with the oil and roast cut side down for 25 minutes.
  - Meanwhile, boil the rice for 13 minutes, adding the edamame for the last 3.
  - Mix the miso, maple syrup and vinegar. Turn the aubergines, spread with the glaze and grill for 3–4 minutes, until bubbling.
  - Sprinkle with the sesame seeds and serve with the rice.
  cover: platter; heap rice at right; scatter edamame x16 at right; row aubergine_half x2 at left with sesame; props chopsticks edamame spring_onion
- title: Tofu satay skewers
  summary: Chewy-edged grilled tofu with peanut sauce and a cucumber relish.
  servings: 2
  minutes: 35
  ingredients:
  - 1 block firm tofu 280g, pressed dry and cubed
  - 1.5 tbsp soy sauce 24g
  - 2 tsp curry powder 4g
  - 0.33 cup jasmine rice 70g
  - 2 tbsp peanut butter 32g
  - 2 tbsp coconut milk 30g
  - 2 tbsp lime juice 30g
  - 0.5 cucumber 150g, diced
  - 0.5 red chilli 5g, chopped
  steps:
  - Turn the tofu in two-thirds of the soy sauce and the curry powder. Leave for 10 minutes, then thread onto metal skewers.
  - Grill on high for 12 minutes, turning, until browned. Meanwhile, boil the rice for 11 minutes.
  - Warm the peanut butter, coconut milk, remaining soy sauce and half the lime juice for 2 minutes, stirring in enough water to make a smooth sauce.
  - Toss the cucumber and chilli with the rest of the lime juice. Serve with the skewers, sauce and rice.
  cover: plate; heap cucumber_dice at back_left; dip tan at back_right; skewers tofu x3 at front; sprinkle chilli_flake at front; props lime peanut chilli
- title: Butternut macaroni cheese
  summary: Squash makes the sauce velvety, so a little strong cheddar is enough.
  servings: 4
  minutes: 40
  ingredients:
  - 0.5 medium butternut squash 450g, peeled and cubed
  - 2.5 cups macaroni 260g
  - 1.25 cups semi-skimmed milk 300g
  - 2 tsp Dijon mustard 10g
  - 1 pinch ground nutmeg 0.3g
  - 1 cup cheddar 110g, mature, grated
  - 0.33 cup breadcrumbs 25g
  steps:
  - Heat the oven to 200°C/400°F. Boil the squash for 12 minutes, and the macaroni in another pan for 7. Drain both.
  - Blend the hot squash with the milk, mustard, nutmeg and most of the cheddar. Season and stir in the pasta.
  - Tip into a baking dish, top with the breadcrumbs and remaining cheese, and bake for 15 minutes.
  cover: skillet; fill orange; heap macaroni; brown amber; sprinkle herb; props sweet_potato bay garlic
- title: Vegetable japchae
  summary: Springy Korean glass noodles with sesame, shiitake and tofu.
  servings: 2
  minutes: 25
  ingredients:
  - 2 nests glass noodles 110g
  - 2 tsp rapeseed oil 9g
  - 0.5 block firm tofu 140g, cut into strips
  - 1.5 cups shiitake mushrooms 110g, sliced
  - 1 large carrot 90g, cut into matchsticks
  - 4 handfuls baby spinach 100g
  - 2.5 tbsp soy sauce 40g
  - 2 tsp brown sugar 9g
  - 2 tsp sesame oil 9g
  steps:
  - Boil the noodles for 6 minutes, rinse, and snip into shorter lengths.
  - Fry the tofu in the rapeseed oil for 5 minutes. Add the mushrooms and carrot for 4 minutes, then the spinach until it wilts.
  - Add the noodles, soy sauce and sugar and toss for 2 minutes, until absorbed. Finish with the sesame oil.
  cover: platter; noodles brown; scatter carrot x20; scatter spinach mushroom tofu x16; sprinkle sesame; props chopsticks mushroom spinach
- title: Roasted cauliflower tacos
  summary: Charred, spicy florets on creamy beans with pink pickled onions.
  servings: 4
  minutes: 35
  ingredients:
  - 1 large cauliflower 750g, in small florets
  - 2 tbsp olive oil 27g
  - 1 tbsp chilli powder 8g, mild
  - 1 medium red onion 110g, thinly sliced
  - 3 tbsp lime juice 45g
  - 1 tin pinto beans 240g, drained
  - 12 small corn tortillas 300g
  - 1 medium avocado 140g, diced
  steps:
  - Heat the oven to 220°C/425°F. Toss the cauliflower with the oil, chilli powder and salt and roast for 25 minutes.
  - Meanwhile, scrunch the onion with the lime juice and a pinch of salt and leave it to turn pink.
  - Heat the beans with a splash of water for 3 minutes and mash.
  - Warm the tortillas, spread with the beans and fill with the cauliflower, avocado and onion.
  cover: platter; row taco x3 with brown golden_cauliflower red_onion herb; props lime red_onion coriander
- title: Misir wot with cabbage
  summary: Ethiopia's deep red, spicy lentils, with mild turmeric cabbage on the side.
  servings: 4
  minutes: 50
  ingredients:
  - 2.5 tbsp rapeseed oil 34g
  - 2 large red onion 300g, very finely chopped
  - 2 tbsp paprika 14g, or berbere if you have it
  - 0.5 tsp cayenne pepper 1g
  - 0.5 tsp ground cardamom 1g
  - 3 tbsp tomato purée 48g
  - 1.25 cups red lentils 250g, rinsed
  - 3.25 cups water 780g
  - 6 cups white cabbage 450g, chopped
  - 2 medium carrot 140g, sliced
  - 0.5 tsp ground turmeric 1.5g
  steps:
  - Cook the onions in two-thirds of the oil for 12 minutes, until jammy. Stir in the paprika, cayenne, cardamom and purée for 2 minutes.
  - Add the lentils and water. Simmer for 28 minutes, stirring often, until thick. Season.
  - Meanwhile, cook the cabbage, carrots and turmeric in the remaining oil with a splash of water, covered, for 15 minutes. Serve side by side.
  cover: plate; row tortilla x1; fill maroon at left; scatter red_lentil x150 at left; heap cabbage carrot_coin at right; scatter green_chilli x3 at left; props chilli red_onion garlic
