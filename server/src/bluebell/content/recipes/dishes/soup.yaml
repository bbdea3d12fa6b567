category: soup
recipes:
- title: Roasted butternut and sage soup
  summary: Roasting first makes it sweet and velvety without any cream.
  servings: 4
  minutes: 55
  ingredients:
  - 1 large butternut squash 1000g, peeled and cubed
  - 1 large onion 150g, quartered
  - 8 sage leaves 3g
  - 2 tbsp olive oil 27g
  - 2 slices sourdough 100g, cubed
  - 4 cups vegetable stock 960g
  - 3 tbsp pumpkin seeds 28g
  steps:
  - Heat the oven to 200°C/400°F. Toss the squash, onion and sage with most of the oil and roast for 35 minutes.
  - Toss the sourdough with the remaining oil and bake on another tray for the last 8 minutes.
  - Simmer the vegetables in the stock for 5 minutes, then blend and season. Top with the croutons and pumpkin seeds.
  cover: bowl; fill orange; swirl cream; arc crouton pumpkin_seed; props crouton pumpkin_seed bay
- title: Roasted tomato and basil soup
  summary: Concentrated tomato flavour, made creamy with a tin of white beans.
  servings: 4
  minutes: 50
  ingredients:
  - 9 medium tomatoes 1080g, halved
  - 1 large red onion 150g, cut into wedges
  - 5 cloves garlic 15g, peeled
  - 2 tbsp olive oil 27g
  - 1 tin cannellini beans 240g, drained
  - 2 cups vegetable stock 480g
  - 2 handfuls basil 16g
  - 2 tsp balsamic vinegar 10g
  steps:
  - Heat the oven to 200°C/400°F. Roast the tomatoes, onion and garlic with the oil and some salt for 35 minutes.
  - Scrape into a pan with all the juices, add the beans and stock, and simmer for 5 minutes.
  - Blend with most of the basil and the vinegar. Serve with the remaining leaves.
  cover: cup; fill red; swirl cream; scatter basil x3 at centre; sprinkle pepper_grain; props tomato basil garlic
- title: Minestrone
  summary: A meal in a bowl, thick with vegetables, beans and pasta.
  servings: 4
  minutes: 40
  ingredients:
  - 1.5 tbsp olive oil 20g
  - 1 medium onion 110g, diced
  - 2 medium carrot 140g, diced
  - 2 sticks celery 80g, diced
  - 1 medium courgette 200g, diced
  - 1 tin chopped tomatoes 400g
  - 5 cups vegetable stock 1200g
  - 1 tin cannellini beans 240g, drained
  - 1 cup macaroni 105g
  - 3 handfuls kale 75g, shredded
  steps:
  - Cook the onion, carrots and celery gently in the oil for 10 minutes, until sweet.
  - Add the courgette, tomatoes and stock and simmer for 10 minutes.
  - Add the beans and macaroni and cook for 9 minutes, stirring in the kale for the last 3. Season generously.
  cover: pot; fill rust; scatter kale x7; scatter macaroni white_bean carrot_dice cucumber_dice x80; props tomato celery carrot_coin
- title: Chicken noodle soup
  summary: Clear, golden and restoring.
  servings: 4
  minutes: 35
  ingredients:
  - 2 tsp olive oil 9g
  - 1 medium leeks 110g, sliced
  - 3 medium carrot 210g, sliced
  - 2 sticks celery 80g, sliced
  - 6 cups chicken stock 1440g
  - 2 large chicken breast 400g
  - 2 nests egg noodles 120g
  - 2 tbsp dill 4g, chopped
  steps:
  - Soften the leek, carrots and celery in the oil for 6 minutes.
  - Add the stock and chicken. Simmer very gently for 16 minutes, until the chicken reaches 74°C/165°F, then lift it out and shred it.
  - Break in the noodles and cook for 4 minutes. Return the chicken, add the dill and season.
  cover: bowl; fill broth; noodles yellow at inner; scatter shredded_chicken carrot_coin celery x26; scatter dill x3; props carrot_coin dill celery
- title: Turkish red lentil soup
  summary: Smooth mercimek çorbası, with minty paprika oil and lots of lemon.
  servings: 4
  minutes: 35
  ingredients:
  - 2 tbsp olive oil 27g
  - 1 large onion 150g, chopped
  - 2 medium carrot 140g, chopped
  - 1 tbsp tomato purée 16g
  - 1 tsp ground cumin 2g
  - 1 cup red lentils 200g, rinsed
  - 5 cups vegetable stock 1200g
  - 1 tsp paprika 2g
  - 1 tbsp mint 3g, finely chopped
  - 2 tbsp lemon juice 30g
  steps:
  - Soften the onion and carrots in half the oil for 7 minutes. Stir in the purée and cumin.
  - Add the lentils and stock and simmer for 20 minutes. Blend until smooth, then add the lemon juice and salt.
  - Warm the remaining oil with the paprika and mint for 30 seconds and spoon it over each bowl.
  cover: bowl; fill gold; swirl red; row lemon x2 at back_right; sprinkle herb; props lemon mint flatbread
- title: Miso soup with tofu and soba
  summary: Light but filling, and on the table in a quarter of an hour.
  servings: 2
  minutes: 15
  ingredients:
  - 1 nest soba noodles 70g
  - 3 cups water 720g
  - 1.5 cups shiitake mushrooms 110g, sliced
  - 2 tsp fresh ginger 6g, shredded
  - 0.66 block silken tofu 220g, cubed
  - 2.5 tbsp white miso 43g
  - 1 sheet nori 3g, torn
  - 2 spring onions 30g, sliced
  steps:
  - Boil the noodles for 4 minutes, rinse, and divide between bowls.
  - Simmer the mushrooms and ginger in the measured water for 6 minutes. Add the tofu and warm for 1 minute.
  - Off the heat, whisk the miso with a ladle of the broth and stir it back in. Pour over the noodles and top with the nori and spring onions.
  cover: bowl; fill beige; noodles taupe at left; scatter white_tofu nori mushroom x15; sprinkle spring_onion; props chopsticks mushroom ginger
- title: Quick chicken pho
  summary: Charred onion and star anise give a weeknight broth real depth.
  servings: 4
  minutes: 45
  ingredients:
  - 1 large onion 150g, halved
  - 2 thumbs fresh ginger 40g, sliced
  - 3 star anise 2g
  - 7 cups chicken stock 1680g
  - 2 large chicken breast 420g
  - 2 tbsp fish sauce 36g
  - 4 nests rice noodles 200g
  - 2 cups beansprouts 200g
  - 2 handfuls basil 16g
  - 1 red chilli 10g, sliced
  - 2 tbsp lime juice 30g
  steps:
  - Char the onion and ginger in a dry saucepan for 5 minutes. Add the star anise and stock and simmer for 10 minutes.
  - Add the chicken and poach for 16 minutes, to 74°C/165°F. Lift out and slice. Strain the broth and add the fish sauce.
  - Boil the noodles for 4 minutes, with the beansprouts for the last 2. Drain into bowls and top with the chicken.
  - Ladle over the boiling broth and finish with the basil, chilli and lime juice.
  cover: bowl; fill broth; noodles white at inner; row chicken x5 at left; scatter beansprout x12 at front; scatter basil chilli_ring x8 at right; row lime_wedge x1 at back; props chopsticks star_anise lime chilli
- title: Tom yum with prawns
  summary: Thailand's hot and sour soup, bright with lemongrass and lime.
  servings: 2
  minutes: 20
  ingredients:
  - 3 cups fish stock 720g
  - 2 sticks lemongrass 20g, bruised
  - 1 thumb fresh ginger 20g, sliced
  - 2 red chilli 20g, split
  - 2 cups mushrooms 150g, quartered
  - 8 cherry tomatoes 120g, halved
  - 18 raw king prawns 220g, peeled
  - 1 tbsp fish sauce 18g
  - 3 tbsp lime juice 45g
  - 1 handful fresh coriander 10g
  steps:
  - Simmer the stock with the lemongrass, ginger and chillies for 8 minutes.
  - Add the mushrooms and tomatoes for 3 minutes, then the prawns for 2–3, until pink and opaque.
  - Off the heat, add the fish sauce and lime juice and taste. It should be sharply sour. Fish out the lemongrass and ginger and top with the coriander.
  cover: bowl; fill broth; swirl rust; scatter mushroom tomato x10; ring prawn x5; scatter coriander chilli_ring x8; props lime chilli ginger
- title: Pea and mint soup
  summary: Vivid green, from the freezer to the bowl in minutes.
  servings: 4
  minutes: 20
  ingredients:
  - 1 tbsp butter 14g
  - 8 spring onions 120g, chopped
  - 1 small potatoes 130g, peeled and finely diced
  - 3.5 cups vegetable stock 840g
  - 4.5 cups frozen peas 600g
  - 2 handfuls mint 16g
  - 4 tbsp half-fat crème fraîche 60g
  steps:
  - Soften the spring onions in the butter for 2 minutes. Add the potato and stock and simmer for 8 minutes.
  - Add the peas, return to the boil and cook for just 3 minutes, so they keep their colour.
  - Blend with the mint, season, and swirl in the crème fraîche.
  cover: cup; fill green; swirl white; scatter pea x14 at right; scatter mint x2 at back; props mint pea mangetout
- title: Leek and potato soup
  summary: Simple, silky and very comforting.
  servings: 4
  minutes: 35
  ingredients:
  - 1.5 tbsp butter 21g
  - 4 medium leeks 450g, sliced and rinsed
  - 3 medium potatoes 500g, peeled and diced
  - 3.5 cups vegetable stock 840g
  - 1 cup semi-skimmed milk 240g
  - 2 tbsp chives 6g, snipped
  steps:
  - Cook the leeks in the butter, covered, over a low heat for 10 minutes without letting them colour. Keep a spoonful for the top.
  - Add the potatoes and stock and simmer for 14 minutes.
  - Add the milk and blend briefly, as too long makes it gluey. Season, and top with the reserved leeks and chives.
  cover: bowl; fill cream; swirl pale_green; scatter leek x7 at centre; sprinkle herb; sprinkle pepper_grain; props leek potato bay
- title: Beetroot borscht
  summary: Ukraine's ruby soup, sweet and sour, with beans, dill and soured cream.
  servings: 4
  minutes: 50
  ingredients:
  - 1 tbsp rapeseed oil 14g
  - 1 medium onion 110g, chopped
  - 4 medium raw beetroot 400g, peeled and grated
  - 2 tbsp tomato purée 32g
  - 1.5 tbsp red wine vinegar 22g
  - 5 cups vegetable stock 1200g
  - 2 medium potatoes 320g, cubed
  - 2.5 cups white cabbage 190g, shredded
  - 1 tin kidney beans 240g, drained
  - 4 tbsp soured cream 56g
  - 3 tbsp dill 6g
  steps:
  - Soften the onion in the oil for 5 minutes. Add the beetroot, purée and vinegar and cook for 8 minutes.
  - Add the stock and potatoes and simmer for 15 minutes.
  - Add the cabbage and beans for 10 minutes more. Season, and serve with the soured cream and dill.
  cover: bowl; fill beet; scatter red_cabbage beetroot x26; row dollop x1 at centre; scatter dill x3 at inner; props dill beetroot garlic
- title: Gazpacho
  summary: Andalusia's chilled soup, for days that are too hot to cook.
  servings: 4
  minutes: 135
  ingredients:
  - 8 medium tomatoes 960g, very ripe, chopped
  - 1 cucumber 300g, peeled and chopped
  - 1 medium green pepper 120g, chopped
  - 1 clove garlic 3g
  - 1 slice sourdough 50g, torn
  - 3 tbsp olive oil 40g
  - 2 tbsp red wine vinegar 30g
  steps:
  - Finely dice a little of the cucumber and green pepper and keep it for the top.
  - Blend the rest with the tomatoes, garlic, sourdough, vinegar and a good pinch of salt for 2 minutes, pouring in the oil as it runs.
  - Sieve if you like it smooth, then chill for at least 2 hours. Serve with the diced vegetables.
  cover: ramekins; fill coral; scatter cucumber_dice tomato_dice x7 at centre; sprinkle herb; props tomato cucumber basil
- title: Mexican tortilla soup
  summary: Smoky tomato broth with chicken, avocado and crisp baked tortilla strips.
  servings: 4
  minutes: 35
  ingredients:
  - 4 small corn tortillas 100g, cut into strips
  - 1 tbsp rapeseed oil 14g
  - 1 medium onion 110g, chopped
  - 3 cloves garlic 9g, chopped
  - 1 tbsp smoked paprika 7g
  - 1 tin chopped tomatoes 400g
  - 4 cups chicken stock 960g
  - 2 cups cooked chicken 280g, shredded
  - 1 cup sweetcorn 160g
  - 1 medium avocado 140g, diced
  - 2 tbsp lime juice 30g
  steps:
  - Heat the oven to 200°C/400°F. Toss the tortillas with a third of the oil and bake for 8 minutes, until crisp.
  - Brown the onion and garlic in the remaining oil for 7 minutes. Add the paprika and tomatoes, cook for 5 minutes and blend.
  - Add the stock, chicken and sweetcorn and simmer for 8 minutes, until piping hot.
  - Stir in the lime juice and top with the avocado and tortilla strips.
  cover: bowl; fill red; scatter shredded_chicken corn x34; scatter chip x8 at left; scatter avocado_dice x8 at right; props lime chilli coriander
- title: Moroccan harira
  summary: Lentils, chickpeas and fine noodles in a warmly spiced tomato broth.
  servings: 6
  minutes: 55
  ingredients:
  - 2 tbsp olive oil 27g
  - 1 large onion 150g, finely chopped
  - 3 sticks celery 120g, finely chopped
  - 2 tsp ground ginger 4g
  - 1 tsp ground cinnamon 2.5g
  - 1 tsp ground turmeric 3g
  - 2 tins chopped tomatoes 800g
  - 0.75 cup green lentils 145g, rinsed
  - 6 cups vegetable stock 1440g
  - 1 tin chickpeas 240g, drained
  - 1 handful spaghetti 60g, broken small
  - 1 bunch fresh coriander 25g, chopped
  steps:
  - Soften the onion and celery in the oil for 7 minutes, then stir in the ginger, cinnamon and turmeric.
  - Add the tomatoes, lentils, stock and half the coriander. Cover and simmer for 30 minutes.
  - Add the chickpeas and spaghetti and cook for 10 minutes. Season and stir in the remaining coriander.
  cover: bowl; fill maroon; scatter lentil x130; scatter chickpea x44; scatter coriander x5; row lemon_wedge x1 at back_right; props date cinnamon lemon
- title: Smoked haddock and sweetcorn chowder
  summary: Chunky and creamy, thickened only with its own potatoes.
  servings: 4
  minutes: 35
  ingredients:
  - 1 tbsp butter 14g
  - 2 medium leeks 220g, sliced
  - 3 medium potatoes 500g, peeled and diced
  - 2 cups fish stock 480g
  - 2 cups semi-skimmed milk 480g
  - 1.5 cups sweetcorn 240g
  - 3 fillets smoked haddock 380g, skinned and cubed
  - 2 tbsp chives 6g, snipped
  steps:
  - Soften the leeks in the butter for 6 minutes. Add the potatoes and stock and simmer for 12 minutes.
  - Crush about a third of the potatoes in the pan, then add the milk and sweetcorn and bring back to a bare simmer.
  - Add the haddock and poach for 4 minutes, to 63°C/145°F. Finish with the chives and black pepper.
  cover: pot; fill cream; scatter golden_fish potato_cube leek x22; scatter corn x50; sprinkle herb; props leek corn bay
- title: Carrot, ginger and coconut soup
  summary: Sunny and warming, with red lentils to make it last.
  servings: 4
  minutes: 35
  ingredients:
  - 2 tsp rapeseed oil 9g
  - 1 medium onion 110g, chopped
  - 2 thumbs fresh ginger 40g, chopped
  - 9 medium carrot 650g, sliced
  - 0.5 cup red lentils 95g, rinsed
  - 4 cups vegetable stock 960g
  - 0.33 tin coconut milk 130g
  - 1 tbsp lime juice 15g
  steps:
  - Soften the onion and ginger in the oil for 5 minutes.
  - Add the carrots, lentils and stock. Cover and simmer for 20 minutes, until the carrots crush easily.
  - Blend with most of the coconut milk and the lime juice. Season, and swirl the rest on top.
  cover: cup; fill orange; swirl white; sprinkle black_sesame at right; scatter coriander x2 at back; props carrot_coin ginger lime
- title: Broccoli and Stilton soup
  summary: Uses the stalks too, and just enough blue cheese to taste luxurious.
  servings: 4
  minutes: 25
  ingredients:
  - 2 tsp olive oil 9g
  - 1 medium onion 110g, chopped
  - 2 heads broccoli 650g, stalks diced, florets separated
  - 1 medium potatoes 170g, peeled and diced
  - 4 cups vegetable stock 960g
  - 0.66 cup Stilton 90g, crumbled
  steps:
  - Soften the onion in the oil for 5 minutes. Add the broccoli stalks, potato and stock and simmer for 10 minutes.
  - Add the florets and cook for 4 minutes. Lift out a few for the top.
  - Blend with most of the Stilton and taste before adding salt. Serve with the reserved florets and cheese.
  cover: bowl; fill green; swirl cream; arc broccoli feta; sprinkle pepper_grain; props broccoli crouton
- title: French onion soup
  summary: Slowly caramelised onions in beef broth, under a bubbling Gruyère toast.
  servings: 4
  minutes: 80
  ingredients:
  - 1.5 tbsp butter 21g
  - 6 large onion 900g, thinly sliced
  - 0.5 cup white wine 120g
  - 5 cups beef stock 1200g
  - 4 sprigs fresh thyme 3g
  - 8 slices baguette 120g
  - 0.75 cup Gruyère 80g, grated
  steps:
  - Cook the onions in the butter with a pinch of salt, covered, for 10 minutes. Uncover and cook on medium-low for 35 minutes, stirring often, until mahogany.
  - Add the wine and scrape the pan. Add the stock and thyme and simmer for 20 minutes.
  - Toast the baguette, heap with the Gruyère and grill for 2 minutes. Float on the soup.
  cover: pot; fill brown; scatter fried_onion x60; row cheese_toast x2 at inner with cheese herb; props onion rosemary bay
- title: Mushroom and barley soup
  summary: Earthy and hearty, in the style of a Polish krupnik.
  servings: 4
  minutes: 60
  ingredients:
  - 1.5 tbsp olive oil 20g
  - 6 cups mushrooms 450g, sliced
  - 1 large onion 150g, chopped
  - 2 medium carrot 140g, diced
  - 0.66 cup pearl barley 130g, rinsed
  - 6 cups vegetable stock 1440g
  - 2 bay leaves 0.4g
  - 1 tbsp soy sauce 16g
  - 1 handful parsley 10g, chopped
  steps:
  - Brown the mushrooms in the oil over a high heat for 8 minutes. Add the onion and carrots for 5 minutes.
  - Add the barley, stock and bay leaves. Simmer, half covered, for 40 minutes, until the barley is plump.
  - Discard the bay. Season with the soy sauce and black pepper and stir in the parsley.
  cover: bowl; fill tan; scatter oats x170; scatter mushroom carrot_dice x26; sprinkle herb; props mushroom bay carrot_coin
- title: Shoyu ramen with a soft egg
  summary: A soy and ginger broth with noodles, greens and all the toppings.
  servings: 2
  minutes: 25
  ingredients:
  - 2 large eggs 100g
  - 2 tsp sesame oil 9g
  - 2 cloves garlic 6g, grated
  - 1 tbsp fresh ginger 9g, grated
  - 3.5 cups vegetable stock 840g
  - 2 tbsp soy sauce 32g
  - 2 heads pak choi 200g, halved
  - 2 nests egg noodles 120g
  - 0.5 cup sweetcorn 80g
  - 1 sheet nori 3g, cut into squares
  steps:
  - Boil the eggs for 7 minutes, cool in cold water, then peel and halve.
  - Fry the garlic and ginger in the oil for 1 minute. Add the stock and soy sauce and simmer for 8 minutes, adding the pak choi and sweetcorn for the last 2.
  - Boil the noodles separately for 4 minutes and drain into deep bowls. Ladle over the soup and top with the eggs and nori.
  cover: bowl; fill amber; noodles yellow at inner; row pak_choi x2 at back_left; heap corn at back_right; scatter nori x3 at left; row egg x2 at front; sprinkle sesame; props chopsticks ginger garlic
