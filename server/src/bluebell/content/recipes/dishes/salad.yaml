category: salad
recipes:
- title: Greek village salad
  summary: Ripe tomatoes, cucumber and feta, with bread for the juices.
  servings: 2
  minutes: 15
  ingredients:
  - 3 medium tomatoes 360g, cut into wedges
  - 0.5 cucumber 150g, thickly sliced
  - 0.5 medium green pepper 60g, sliced
  - 0.5 small red onion 40g, thinly sliced
  - 1 tbsp red wine vinegar 15g
  - 10 black olives 35g
  - 0.5 block feta 100g
  - 1 tbsp olive oil 14g
  - 1 tsp dried oregano 1g
  - 1 wholemeal pitta 60g
  steps:
  - Toss the tomatoes, cucumber, green pepper and onion with the vinegar and a small pinch of salt. Leave for 10 minutes to draw out the juices.
  - Add the olives and break the feta on top. Pour over the oil, sprinkle with the oregano and serve with the toasted pitta.
  cover: bowl; heap cucumber tomato green_pepper; scatter red_onion x6; scatter feta olive x17; sprinkle herb; props fork lemon olive tomato
- title: Salade niçoise
  summary: Tuna, eggs, beans and new potatoes in a mustardy vinaigrette.
  servings: 2
  minutes: 25
  ingredients:
  - 6 small new potatoes 260g, halved
  - 1.5 cups green beans 150g
  - 2 large eggs 100g
  - 1 tbsp olive oil 14g
  - 1 tbsp red wine vinegar 15g
  - 1 tsp Dijon mustard 5g
  - 1 head little gem lettuce 100g
  - 8 cherry tomatoes 120g, halved
  - 1.5 tins tuna 165g, in water, drained
  - 8 black olives 28g
  steps:
  - Boil the potatoes for 14 minutes, adding the beans for the last 4. Boil the eggs for 8 minutes, then cool, peel and halve.
  - Whisk the oil, vinegar and mustard, and toss half with the warm potatoes and beans.
  - Arrange on the lettuce with the tomatoes, tuna, eggs and olives. Spoon over the remaining dressing.
  cover: plate; heap lettuce; sectors tuna green_bean potato tomato olive; row egg x2 at centre; props lemon olive green_bean
- title: Tabbouleh with chickpeas
  summary: Mostly parsley, as it should be, with chickpeas to make it lunch.
  servings: 4
  minutes: 25
  ingredients:
  - 0.66 cup bulgur wheat 100g
  - 4 medium tomatoes 480g, finely diced
  - 4 tbsp lemon juice 60g
  - 3 tbsp olive oil 40g
  - 0.25 tsp ground allspice 0.5g
  - 4 bunches parsley 120g, finely sliced
  - 2 handfuls mint 16g, finely sliced
  - 4 spring onions 60g, finely sliced
  - 1 tin chickpeas 240g, drained
  steps:
  - Simmer the bulgur for 9 minutes, rinse cold and drain well.
  - Mix with the tomatoes and their juice, the lemon juice, oil, allspice and plenty of salt. Leave for 10 minutes.
  - Fold in the parsley, mint, spring onions and chickpeas just before serving.
  cover: bowl; heap parsley quinoa; scatter tomato_dice chickpea x50; row lemon_wedge x2 at back_right; props fork lemon mint tomato
- title: Fattoush
  summary: A crunchy Lebanese salad with shards of toasted pitta and a tart dressing.
  servings: 2
  minutes: 20
  ingredients:
  - 1.5 wholemeal pitta 90g, split and torn
  - 1.5 tbsp olive oil 20g
  - 2 tbsp lemon juice 30g
  - 1 clove garlic 3g, crushed
  - 2 heads little gem lettuce 200g, chopped
  - 0.5 cucumber 150g, sliced
  - 6 radishes 60g, sliced
  - 2 medium tomatoes 240g, chopped
  - 1 handful mint 8g
  - 0.25 cup pomegranate seeds 44g
  steps:
  - Heat the oven to 190°C/375°F. Toss the pitta with a third of the oil and bake for 8 minutes, until crisp.
  - Whisk the remaining oil with the lemon juice, garlic and salt.
  - Toss with the lettuce, cucumber, radishes, tomatoes and mint. Add the pitta and pomegranate at the last moment.
  cover: platter; heap lettuce; scatter cucumber radish tomato x20; scatter tortilla_chip x7; scatter pomegranate x26; props lemon mint radish
- title: Chicken Cobb salad
  summary: America's great chopped salad, in neat rows, with a yoghurt ranch.
  servings: 2
  minutes: 20
  ingredients:
  - 2 large eggs 100g
  - 2 slices back bacon 55g, trimmed
  - 4 tbsp natural yoghurt 60g
  - 2 tsp cider vinegar 10g
  - 1 tbsp chives 3g, snipped
  - 2 heads little gem lettuce 200g, chopped
  - 1 cup cooked chicken 140g, diced
  - 10 cherry tomatoes 150g, halved
  - 0.5 medium avocado 70g, diced
  - 3 tbsp Stilton 25g, crumbled
  steps:
  - Boil the eggs for 9 minutes, then cool and peel. Grill the bacon for 3 minutes a side, until crisp, and chop it.
  - Stir the yoghurt, vinegar and chives together and season.
  - Spread out the lettuce and lay the chicken, tomatoes, eggs, avocado, bacon and Stilton on it in rows. Dress at the table.
  cover: platter; heap lettuce; stripes tomato chicken_chunk avocado_dice egg ham feta; props tomato lettuce
- title: Thai beef salad
  summary: Seared steak with herbs and a fierce lime and chilli dressing.
  servings: 2
  minutes: 20
  ingredients:
  - 1 large sirloin steak 260g, trimmed
  - 1 tsp rapeseed oil 5g
  - 3 tbsp lime juice 45g
  - 1 tbsp fish sauce 18g
  - 2 tsp brown sugar 9g
  - 1 red chilli 10g, sliced
  - 0.5 cucumber 150g, sliced
  - 10 cherry tomatoes 150g, halved
  - 2 shallots 50g, thinly sliced
  - 2 handfuls mint 16g
  - 2 tbsp peanuts 18g, chopped
  steps:
  - Rub the steak with the oil and sear in a very hot pan for 3–4 minutes a side, to 63°C/145°F. Rest for 5 minutes.
  - Stir the lime juice, fish sauce, sugar and chilli until the sugar dissolves.
  - Slice the steak thinly and toss with the dressing, cucumber, tomatoes, shallots and mint. Top with the peanuts.
  cover: plate; heap cucumber mint tomato; row beef x7 at centre; scatter beef x7 at inner; scatter chilli_ring peanut x20; props lime chilli mint
- title: Beetroot, lentil and goat's cheese salad
  summary: Earthy, sweet and tangy, and it keeps well for tomorrow.
  servings: 2
  minutes: 10
  ingredients:
  - 3 tbsp walnuts 22g
  - 2 tsp olive oil 9g
  - 1.5 tbsp balsamic vinegar 24g
  - 1 tsp Dijon mustard 5g
  - 1 pack cooked lentils 250g
  - 3 medium cooked beetroot 220g, cut into wedges
  - 3 handfuls rocket 60g
  - 0.33 cup soft goat's cheese 55g
  steps:
  - Toast the walnuts in a dry pan for 3 minutes and break them up.
  - Whisk the oil, vinegar and mustard with salt and pepper. Stir in the lentils.
  - Fold in the beetroot and rocket lightly, so everything does not turn pink. Top with the goat's cheese and nuts.
  cover: plate; heap rocket spinach; scatter lentil x240; scatter beetroot x14; scatter feta walnut x13; props walnut rocket beetroot
- title: Watermelon, feta and mint salad
  summary: Cold, sweet and salty. The most refreshing plate of the summer.
  servings: 2
  minutes: 10
  ingredients:
  - 3.5 cups watermelon 530g, chilled and cubed
  - 0.5 cucumber 150g, sliced
  - 1.5 tbsp lime juice 22g
  - 2 tsp olive oil 9g
  - 0.5 cup feta 80g
  - 1 handful mint 8g
  - 2 tbsp pistachios 16g, chopped
  steps:
  - Spread the watermelon and cucumber on a platter and sprinkle with the lime juice, oil and black pepper.
  - Crumble over the feta and add the mint and pistachios. Serve straight away, before the melon lets go of its juice.
  cover: platter; heap watermelon; scatter cucumber feta x16; scatter mint pistachio x16; props lime mint watermelon
- title: Peach caprese
  summary: Tomato and mozzarella, made even better by a ripe peach.
  servings: 2
  minutes: 10
  ingredients:
  - 2 large tomatoes 300g, sliced
  - 2 medium peach 280g, sliced
  - 1 ball mozzarella 125g, sliced
  - 2 tsp olive oil 9g
  - 2 tsp balsamic vinegar 10g
  - 1 handful basil 8g
  steps:
  - Salt the tomatoes lightly and leave for 5 minutes.
  - Overlap them on a plate with the peaches and mozzarella. Trickle over the oil and vinegar, tuck in the basil and serve at room temperature.
  cover: plate; spiral tomato_slice mozzarella peach; scatter basil x7; props peach basil tomato
- title: Tuscan panzanella
  summary: Yesterday's bread, soaked in the juice of the best tomatoes you can find.
  servings: 2
  minutes: 35
  ingredients:
  - 2 slices sourdough 110g, torn
  - 1.5 tbsp olive oil 20g
  - 4 medium tomatoes 480g, chopped
  - 0.5 small red onion 40g, thinly sliced
  - 1.5 tbsp red wine vinegar 22g
  - 1 medium yellow pepper 130g, sliced
  - 1 tbsp capers 9g
  - 1 handful basil 8g
  steps:
  - Heat the oven to 180°C/350°F. Toss the sourdough with a third of the oil and bake for 10 minutes, until dry but not brown.
  - Meanwhile, mix the tomatoes, onion, vinegar and a good pinch of salt, squeezing gently.
  - Add the bread, yellow pepper, capers and remaining oil. Stand for 15 minutes, then tear in the basil.
  cover: bowl; heap tomato crouton yellow_pepper; scatter red_onion basil x10; props fork tomato basil crouton
- title: Mango and black bean quinoa salad
  summary: Bright, zesty and sturdy enough for three days of packed lunches.
  servings: 4
  minutes: 25
  ingredients:
  - 1 cup quinoa 170g, rinsed
  - 4 tbsp lime juice 60g
  - 2 tbsp olive oil 27g
  - 1 tsp ground cumin 2g
  - 1 tin black beans 240g, drained
  - 1 large mango 300g, diced
  - 1 large red pepper 160g, diced
  - 0.5 medium red onion 55g, finely chopped
  - 1 bunch fresh coriander 25g, chopped
  steps:
  - Simmer the quinoa for 14 minutes. Drain and spread on a tray for 5 minutes to cool and dry.
  - Whisk the lime juice, oil, cumin and a good pinch of salt in a large bowl.
  - Toss in the quinoa, beans, mango, red pepper, onion and coriander.
  cover: bowl; heap quinoa; scatter black_bean tomato_dice x64; scatter mango x14; scatter coriander x5; props fork lime mango coriander
- title: Gado-gado
  summary: Indonesian vegetables, egg and tofu with a warm peanut sauce.
  servings: 2
  minutes: 30
  ingredients:
  - 4 small new potatoes 180g, halved
  - 2 large eggs 100g
  - 1.5 cups green beans 150g
  - 1 cup beansprouts 100g
  - 0.5 block firm tofu 140g, cubed
  - 1 tsp rapeseed oil 5g
  - 2.5 tbsp peanut butter 40g
  - 1 tbsp soy sauce 16g
  - 1 tbsp lime juice 15g
  - 2 tsp sriracha 12g
  - 0.33 cucumber 100g, sliced
  steps:
  - Boil the potatoes for 14 minutes, adding the green beans for the last 4 and the beansprouts for the last 2. Boil the eggs for 8 minutes, then peel and halve.
  - Fry the tofu in the oil for 6 minutes, until golden.
  - Whisk the peanut butter, soy sauce, lime juice and sriracha with enough hot water to make it pour.
  - Arrange everything with the cucumber and serve with the sauce.
  cover: plate; sectors green_bean egg tofu cucumber beansprout potato; dip tan at centre; props lime peanut chilli
- title: Kale Caesar with crunchy chickpeas
  summary: A plant-based Caesar, with tahini and capers doing the savoury work.
  servings: 2
  minutes: 35
  ingredients:
  - 1 tin chickpeas 240g, drained and patted dry
  - 2 tsp olive oil 9g
  - 1 tsp smoked paprika 2g
  - 2 tbsp tahini 30g
  - 2 tbsp lemon juice 30g
  - 2 tsp capers 6g, finely chopped
  - 1 tsp Dijon mustard 5g
  - 1 clove garlic 3g, grated
  - 6 handfuls kale 150g, stalks removed
  steps:
  - Heat the oven to 210°C/410°F. Roast the chickpeas with the oil, paprika and salt for 25 minutes, until they rattle.
  - Whisk the tahini, lemon juice, capers, mustard and garlic with cold water until creamy.
  - Rub the dressing into the kale with your hands for 2 minutes, until it darkens and softens. Top with the chickpeas.
  cover: bowl; heap kale; drizzle cream at inner; scatter roasted_chickpea x50; row lemon_wedge x1 at back_right; props fork lemon garlic kale
- title: Smoked mackerel and new potato salad
  summary: Warm potatoes, peppery leaves and a horseradish dressing.
  servings: 2
  minutes: 20
  ingredients:
  - 8 small new potatoes 340g, halved
  - 4 tbsp natural yoghurt 60g
  - 2 tsp horseradish 10g
  - 2 tsp lemon juice 10g
  - 2 fillets smoked mackerel 140g, skinned
  - 6 radishes 60g, sliced
  - 3 handfuls watercress 60g
  steps:
  - Boil the potatoes for 14 minutes, drain and leave for a few minutes.
  - Mix the yoghurt, horseradish, lemon juice and black pepper, and turn the warm potatoes in it.
  - Flake in the mackerel in large pieces and fold in the radishes and watercress.
  cover: plate; heap spinach rocket; scatter potato golden_fish radish x22; props radish lemon dill
- title: Chicken Waldorf salad
  summary: Crisp apple, celery, grapes and walnuts in a light, creamy dressing.
  servings: 2
  minutes: 12
  ingredients:
  - 0.25 cup walnuts 28g
  - 4 tbsp fat-free Greek yoghurt 60g
  - 1 tbsp light mayonnaise 15g
  - 2 tsp lemon juice 10g
  - 1.25 cups cooked chicken 180g, chopped
  - 1 medium apple 160g, sliced
  - 2 sticks celery 80g, sliced
  - 0.66 cup grapes 100g, halved
  - 1 head little gem lettuce 100g
  steps:
  - Toast the walnuts in a dry pan for 3 minutes.
  - Mix the yoghurt, mayonnaise and lemon juice and season. Fold in the chicken, apple, celery and grapes.
  - Spoon into the lettuce leaves and crumble the nuts on top.
  cover: bowl; ring lettuce x11; heap shredded_chicken celery at inner; scatter apple grape walnut x17 at inner; props fork grape walnut apple
- title: Crunchy sesame slaw with edamame
  summary: A big, colourful bowl with a ginger dressing and toasted cashews.
  servings: 2
  minutes: 15
  ingredients:
  - 1.25 cups edamame 190g, podded
  - 0.25 cup cashews 32g
  - 2 tbsp rice vinegar 30g
  - 1 tbsp soy sauce 16g
  - 2 tsp sesame oil 9g
  - 2 tsp maple syrup 13g
  - 2 tsp fresh ginger 6g, grated
  - 3 cups red cabbage 210g, finely shredded
  - 2 medium carrot 140g, shredded
  steps:
  - Boil the edamame for 3 minutes and rinse cold. Toast the cashews in a dry pan for 3 minutes.
  - Shake the vinegar, soy sauce, oil, maple syrup and ginger in a jar.
  - Toss with the cabbage, carrots and edamame. Leave for 5 minutes, then add the nuts.
  cover: bowl; heap red_cabbage carrot; scatter edamame cashew x34; sprinkle sesame; props chopsticks ginger edamame
- title: Prawn, avocado and grapefruit salad
  summary: A fresh, sharp take on the prawn cocktail.
  servings: 2
  minutes: 12
  ingredients:
  - 1 large pink grapefruit 260g
  - 2 tsp olive oil 9g
  - 1 tsp honey 7g
  - 0.5 red chilli 5g, finely chopped
  - 24 cooked prawns 200g
  - 2 heads little gem lettuce 200g, leaves separated
  - 1 medium avocado 140g, sliced
  steps:
  - Cut the peel and pith from the grapefruit and slice it, working over a bowl to catch the juice.
  - Whisk the juice with the oil, honey, chilli and salt. Turn the prawns in it and leave for 5 minutes.
  - Arrange the lettuce, avocado and grapefruit on plates and spoon over the prawns and dressing.
  cover: plate; heap lettuce; row avocado x5 at left; scatter grapefruit x3 at back_right; scatter prawn x6 at front; sprinkle chilli_flake; props grapefruit chilli
- title: Roasted cauliflower and pomegranate salad
  summary: Warm spiced florets with lentils, dates and toasted almonds.
  servings: 4
  minutes: 35
  ingredients:
  - 1 large cauliflower 750g, in florets
  - 2.5 tbsp olive oil 34g
  - 2 tsp ground cumin 4g
  - 0.33 cup flaked almonds 32g
  - 1 pack cooked lentils 250g
  - 3 Medjool dates 72g, stoned and chopped
  - 2 tbsp lemon juice 30g
  - 1 bunch parsley 25g, roughly chopped
  - 0.66 cup pomegranate seeds 115g
  steps:
  - Heat the oven to 220°C/425°F. Roast the cauliflower with most of the oil, the cumin and salt for 22 minutes. Add the almonds for 3 minutes more.
  - Toss on the warm tray with the lentils, dates, lemon juice and remaining oil.
  - Pile onto a platter with the parsley and pomegranate.
  cover: platter; heap parsley lentil; scatter golden_cauliflower x26; scatter pomegranate almond x44; scatter coriander x7; props date lemon almond
- title: Lemony orzo and asparagus salad
  summary: A spring pasta salad with peas, dill and crumbled feta.
  servings: 4
  minutes: 20
  ingredients:
  - 1.25 cups orzo 240g
  - 1 bunch asparagus 250g, cut into lengths
  - 1.25 cups frozen peas 170g
  - 2 tbsp olive oil 27g
  - 3 tbsp lemon juice 45g
  - 2 tsp lemon zest 4g
  - 3 tbsp dill 6g, chopped
  - 0.66 cup feta 100g
  steps:
  - Boil the orzo for 8 minutes, adding the asparagus and peas for the last 3. Drain and rinse briefly.
  - Toss while still just warm with the oil, lemon juice, zest and seasoning.
  - Cool for 5 minutes, then fold in the dill and crumble over the feta.
  cover: bowl; heap orzo; scatter green_bean x12; scatter pea feta x36; row lemon x2 at back_right; scatter dill x3; props fork lemon dill pea
