category: dinner
recipes:
- title: Chicken tikka masala
  summary: Charred yoghurt-marinated chicken in a mellow tomato sauce.
  servings: 4
  minutes: 55
  ingredients:
  - 3 large chicken breast 560g, cubed
  - 0.75 cup natural yoghurt 180g
  - 1.5 tbsp garam masala 9g
  - 1 tbsp rapeseed oil 14g
  - 1 large onion 150g, finely chopped
  - 3 cloves garlic 9g, crushed
  - 1 thumb fresh ginger 20g, grated
  - 2 tsp paprika 4g
  - 1.5 cups passata 375g
  - 3 tbsp single cream 45g
  - 1 cup basmati rice 200g
  steps:
  - Mix the chicken with the yoghurt, half the garam masala and a good pinch of salt. Chill for 20 minutes.
  - Soften the onion in the oil for 8 minutes. Add the garlic, ginger, paprika and remaining garam masala for 1 minute, then the passata. Simmer for 12 minutes.
  - Meanwhile, boil the rice for 11 minutes, and grill the chicken on high for 10 minutes, turning once, until charred and 74°C/165°F inside.
  - Stir the chicken and cream into the sauce and serve with the rice.
  cover: bowl; fill rust; heap rice at left; scatter chicken_chunk x10 at right; scatter coriander x4; props chilli ginger coriander
- title: Thai green chicken curry
  summary: Fragrant, brothy and full of green vegetables.
  servings: 4
  minutes: 25
  ingredients:
  - 1 cup jasmine rice 190g
  - 1 tsp rapeseed oil 5g
  - 3 tbsp Thai green curry paste 50g
  - 0.5 tin coconut milk 200g
  - 1 cup chicken stock 240g
  - 3 medium chicken breast 480g, thinly sliced
  - 2 cups green beans 200g, halved
  - 1 medium courgette 200g, sliced
  - 1 tbsp fish sauce 18g
  - 1 tbsp lime juice 15g
  - 1 handful basil 8g
  steps:
  - Boil the rice for 11 minutes and drain.
  - Meanwhile, fry the curry paste in the oil for 1 minute. Add the coconut milk and stock and bring to a gentle simmer.
  - Add the chicken, beans and courgette. Simmer for 8 minutes, until the chicken reaches 74°C/165°F.
  - Season with the fish sauce and lime juice, tear in the basil and serve with the rice.
  cover: pot; fill pale_green; scatter green_bean courgette chicken_chunk x22; scatter basil chilli_ring x9; props lime chilli basil
- title: Chicken souvlaki with tzatziki
  summary: Lemon and oregano skewers with warm pitta and cool cucumber yoghurt.
  servings: 4
  minutes: 50
  ingredients:
  - 3 large chicken breast 600g, cubed
  - 1.5 tbsp olive oil 20g
  - 3 tbsp lemon juice 45g
  - 1 tbsp dried oregano 3g
  - 3 cloves garlic 9g, crushed
  - 1 large red onion 150g, cut into chunks
  - 0.5 cucumber 150g
  - 1 cup fat-free Greek yoghurt 240g
  - 4 wholemeal pitta 240g
  steps:
  - Toss the chicken with the oil, lemon juice, oregano, most of the garlic and some salt. Chill for 30 minutes.
  - Grate the cucumber, squeeze out its water and stir it into the yoghurt with the remaining garlic.
  - Thread the chicken and onion onto metal skewers. Grill on high for 12 minutes, turning, until the chicken reaches 74°C/165°F.
  - Warm the pitta and serve with the skewers and tzatziki.
  cover: platter; row flatbread x2 at right; skewers chicken_chunk chicken_chunk onion_chunk x4 at left; dip white at right; sprinkle herb; props lemon cucumber rosemary
- title: Sizzling chicken fajitas
  summary: Smoky strips of chicken and peppers to roll at the table.
  servings: 4
  minutes: 25
  ingredients:
  - 3 medium chicken breast 500g, cut into strips
  - 1 tbsp smoked paprika 7g
  - 2 tsp ground cumin 4g
  - 1 tbsp rapeseed oil 14g
  - 1 large red pepper 160g, sliced
  - 1 large yellow pepper 160g, sliced
  - 1 large red onion 150g, sliced
  - 2 tbsp lime juice 30g
  - 8 small flour tortillas 256g
  - 4 tbsp soured cream 56g
  steps:
  - Toss the chicken with the paprika, cumin, half the oil and some salt.
  - Char the peppers and onion in the remaining oil in a very hot pan for 5 minutes, then tip them out.
  - Fry the chicken for 6–7 minutes, until it reaches 74°C/165°F. Return the vegetables and add the lime juice.
  - Warm the tortillas and fill with the chicken and a little soured cream.
  cover: skillet; heap red_pepper yellow_pepper red_onion; scatter chicken x8; row lime_wedge x2 at back_right; sprinkle herb; props flatbread lime chilli
- title: Lemon and rosemary chicken traybake
  summary: Golden thighs, new potatoes and green beans, all on one tray.
  servings: 4
  minutes: 50
  ingredients:
  - 16 small new potatoes 700g, halved
  - 1.5 tbsp olive oil 20g
  - 8 small chicken thighs 640g, skinless and boneless
  - 1 lemon 60g, sliced
  - 6 cloves garlic 18g, unpeeled
  - 3 sprigs rosemary 3g
  - 2.5 cups green beans 250g
  steps:
  - Heat the oven to 210°C/410°F. Toss the potatoes with half the oil and roast for 15 minutes.
  - Turn the chicken, lemon, garlic and rosemary in the remaining oil, season, and tuck in among the potatoes. Roast for 15 minutes.
  - Stir the beans into the juices and roast for 12 minutes more, until the chicken reaches 74°C/165°F. Squeeze the soft garlic over everything.
  cover: tray; scatter green_bean potato x40; grid chicken_thigh x6; scatter lemon rosemary x6; props lemon garlic rosemary
- title: Teriyaki chicken and broccoli
  summary: Glossy, sweet-salty chicken with a sauce made from scratch in a minute.
  servings: 2
  minutes: 25
  ingredients:
  - 0.5 cup jasmine rice 100g
  - 2.5 cups broccoli 220g, in florets
  - 2 tbsp soy sauce 32g
  - 1 tbsp honey 21g
  - 2 tsp fresh ginger 6g, grated
  - 1 tsp cornflour 3g
  - 1 tsp rapeseed oil 5g
  - 3 medium chicken thighs 280g, skinless and boneless, chopped
  - 1 tsp sesame seeds 3g
  steps:
  - Boil the rice for 11 minutes, steaming the broccoli over it for the last 4.
  - Stir the soy sauce, honey, ginger and cornflour with a few spoonfuls of cold water.
  - Fry the chicken in the oil over a medium-high heat for 8 minutes, until it reaches 74°C/165°F. Add the sauce and bubble for 1 minute, until sticky.
  - Serve on the rice with the broccoli and sesame seeds.
  cover: plate; heap rice at back_left; heap broccoli at back_right; heap glazed_chunk at front; sprinkle sesame at front; props chopsticks ginger spring_onion
- title: Chicken cacciatore
  summary: The Italian hunter's stew, with olives and mushrooms, over soft polenta.
  servings: 4
  minutes: 50
  ingredients:
  - 1 tbsp olive oil 14g
  - 6 medium chicken thighs 600g, skinless and boneless
  - 1 large onion 150g, sliced
  - 3 cups mushrooms 220g, halved
  - 3 cloves garlic 9g, sliced
  - 2 tins chopped tomatoes 800g
  - 2 sprigs rosemary 2g
  - 16 black olives 55g
  - 1 cup polenta 150g, quick-cook
  - 3 cups chicken stock 720g
  steps:
  - Season the chicken and brown it in the oil in a casserole for 3 minutes a side. Lift out.
  - Fry the onion and mushrooms for 6 minutes, then add the garlic, tomatoes, rosemary and olives.
  - Return the chicken and simmer, half covered, for 25 minutes, until tender and at least 74°C/165°F inside.
  - Bring the stock to the boil, whisk in the polenta and stir for 4 minutes. Serve under the stew.
  cover: pot; fill red; scatter mushroom olive x22; ring chicken_thigh x4; scatter rosemary x3; props garlic olive tomato
- title: Chicken and apricot tagine
  summary: Warmly spiced and a little sweet, with chickpeas and couscous.
  servings: 4
  minutes: 55
  ingredients:
  - 2 tsp olive oil 9g
  - 5 medium chicken thighs 480g, skinless and boneless, halved
  - 1 large onion 150g, sliced
  - 3 medium carrot 210g, thickly sliced
  - 2 tsp ground cumin 4g
  - 1 tsp ground cinnamon 2.5g
  - 1 tsp ground ginger 2g
  - 10 dried apricots 75g
  - 1 tin chickpeas 240g, drained
  - 2 cups chicken stock 480g
  - 0.75 cup couscous 140g
  steps:
  - Brown the chicken in the oil for 5 minutes. Add the onion and carrots for 5 minutes more, then the cumin, cinnamon and ginger.
  - Add the apricots, chickpeas and stock. Cover and simmer for 25 minutes, then uncover for 10, until the sauce thickens and the chicken is at least 74°C/165°F.
  - Barely cover the couscous with boiling water, leave for 5 minutes, fluff up and serve with the tagine.
  cover: platter; heap quinoa; fill amber at inner; scatter chicken_chunk apricot carrot_coin x20 at inner; scatter chickpea x20 at inner; props cinnamon apricot coriander
- title: Baked chicken katsu curry
  summary: Crunchy oven-crumbed chicken with a smooth, sweet Japanese curry sauce.
  servings: 4
  minutes: 45
  ingredients:
  - 1 cup breadcrumbs 65g, ideally panko
  - 1.5 tbsp rapeseed oil 20g
  - 4 small chicken breast 520g, flattened
  - 1 large eggs 50g, beaten
  - 1 medium onion 110g, chopped
  - 2 medium carrot 140g, chopped
  - 1.5 tbsp curry powder 9g
  - 2 cups chicken stock 480g
  - 1 tbsp soy sauce 16g
  - 1 cup jasmine rice 180g
  steps:
  - Heat the oven to 210°C/410°F. Toast the breadcrumbs in half the oil for 3 minutes, until pale gold.
  - Dip the chicken in the egg, then the crumbs. Bake on a rack for 18 minutes, until it reaches 74°C/165°F.
  - Meanwhile, soften the onion and carrots in the remaining oil for 6 minutes. Add the curry powder, stock and soy sauce, simmer for 15 minutes and blend smooth.
  - Boil the rice for 11 minutes. Slice the chicken and serve it with the rice and sauce.
  cover: plate; fill brown at front; heap rice at back; row katsu x6 at front; sprinkle black_sesame at back; props chopsticks carrot_coin spring_onion
- title: Jerk chicken with rice and peas
  summary: Jamaican allspice and chilli heat, cooled by coconut rice.
  servings: 4
  minutes: 65
  ingredients:
  - 4 spring onions 60g
  - 2 red chilli 20g, or one Scotch bonnet
  - 2 tsp ground allspice 4g
  - 4 sprigs fresh thyme 3g
  - 2 tbsp lime juice 30g
  - 1.5 tbsp soy sauce 24g
  - 6 medium chicken thighs 560g, skinless and boneless
  - 1 cup basmati rice 180g, rinsed
  - 1 tin kidney beans 240g, drained
  - 0.25 tin coconut milk 100g
  - 1.25 cups water 290g
  steps:
  - Blend the spring onions, chilli, allspice, thyme leaves, lime juice and soy sauce. Rub over the chicken and chill for 30 minutes.
  - Heat the oven to 220°C/425°F. Roast the chicken for 25 minutes, until dark at the edges and 74°C/165°F inside.
  - Meanwhile, bring the rice, beans, coconut milk, water and a pinch of salt to the boil. Cover and cook on low for 13 minutes, then rest for 5. Serve with the chicken.
  cover: plate; heap rice at back; scatter kidney_bean x22 at back; row dark_thigh x2 at front; sprinkle spring_onion at front; props lime chilli rosemary
- title: Chicken adobo
  summary: The Philippines' tangy braise of vinegar, soy, garlic and bay.
  servings: 4
  minutes: 45
  ingredients:
  - 2 tsp rapeseed oil 9g
  - 8 small chicken thighs 640g, skinless and boneless
  - 8 cloves garlic 24g, bruised
  - 0.33 cup cider vinegar 80g
  - 4 tbsp soy sauce 64g, reduced-salt
  - 2 tsp brown sugar 9g
  - 3 bay leaves 0.6g
  - 1 cup jasmine rice 200g
  - 3 heads pak choi 330g, halved
  steps:
  - Brown the chicken in the oil for 3 minutes a side, adding the garlic when you turn it.
  - Add the vinegar, soy sauce, sugar, bay leaves, lots of black pepper and water to come halfway up. Cover and simmer for 20 minutes.
  - Uncover and boil for 8 minutes, until the sauce is syrupy and the chicken is at least 74°C/165°F. Discard the bay.
  - Meanwhile, boil the rice for 11 minutes and steam the pak choi for 3.
  cover: skillet; fill dark; ring chicken_thigh x5; scatter garlic_clove bay x9; sprinkle pepper_grain; props garlic bay pak_choi
- title: Chicken and leek filo pie
  summary: A creamy, mustardy filling under crisp ruffles of filo.
  servings: 4
  minutes: 55
  ingredients:
  - 1.5 tbsp olive oil 20g
  - 3 medium chicken breast 500g, cubed
  - 3 medium leeks 330g, sliced
  - 2 tbsp plain flour 16g
  - 1.25 cups chicken stock 300g
  - 0.33 cup half-fat crème fraîche 80g
  - 1 tbsp wholegrain mustard 15g
  - 1 cup frozen peas 135g
  - 5 sheets filo pastry 125g
  steps:
  - Heat the oven to 200°C/400°F. Brown the chicken in a third of the oil for 4 minutes. Add the leeks, cover and soften for 7 minutes.
  - Stir in the flour, then the stock, and simmer for 3 minutes. Add the crème fraîche, mustard and peas, season, and tip into a pie dish.
  - Brush the filo with the remaining oil and scrunch it on top. Bake for 25 minutes, until golden and the chicken is at least 74°C/165°F.
  cover: pot; fill cream; scatter leek pea x30; ring filo x6; row filo x1 at centre; props leek rosemary pea
- title: Turkey meatballs with spaghetti
  summary: Tender meatballs, kept juicy with courgette, in a simple basil sauce.
  servings: 4
  minutes: 40
  ingredients:
  - 1 pack turkey mince 450g
  - 1 small courgette 120g, grated and squeezed
  - 0.33 cup breadcrumbs 25g
  - 1 tsp dried oregano 1g
  - 2 tsp olive oil 9g
  - 3 cloves garlic 9g, sliced
  - 2 cups passata 500g
  - 0.5 pack spaghetti 240g
  - 1 handful basil 8g
  - 3 tbsp Parmesan 18g, grated
  steps:
  - Mix the turkey, courgette, breadcrumbs, oregano and seasoning. With wet hands, roll five meatballs per serving.
  - Brown them in the oil for 6 minutes. Add the garlic for 1 minute, then the passata. Cover and simmer for 14 minutes, until they reach 74°C/165°F inside.
  - Boil the spaghetti for 10 minutes. Drain, and serve with the meatballs, basil and Parmesan.
  cover: plate; noodles yellow; fill red at centre; scatter meatball x7 at inner; scatter basil x3 at centre; sprinkle sugar at centre; props tomato basil garlic
- title: Beef and bean chilli
  summary: A deep, slow-tasting chilli with a little cocoa. It freezes well.
  servings: 6
  minutes: 60
  ingredients:
  - 1 pack lean beef mince 500g
  - 2 medium onion 220g, chopped
  - 2 medium red pepper 260g, chopped
  - 1 tbsp ground cumin 6g
  - 2 tsp chilli powder 5g
  - 2 tins chopped tomatoes 800g
  - 2 tins kidney beans 480g, drained
  - 2 tsp cocoa powder 4g
  - 1.5 cups brown rice 280g
  - 6 tbsp soured cream 84g
  steps:
  - Brown the beef in a dry casserole over a high heat for 6 minutes. Add the onions and red peppers for 6 minutes, then the cumin and chilli powder for 1.
  - Add the tomatoes, beans, cocoa and a splash of water. Simmer, half covered, for 40 minutes, until thick and well above 71°C/160°F. Season.
  - Meanwhile, boil the rice for 25 minutes. Serve with the chilli and soured cream.
  cover: pot; fill maroon; scatter mince kidney_bean pepper_chunk x80; row dollop x1 at centre; scatter green_chilli x6; props chilli lime coriander
- title: Beef and broccoli noodles
  summary: Velvety strips of steak in oyster sauce, faster than a takeaway.
  servings: 2
  minutes: 20
  ingredients:
  - 1 large sirloin steak 220g, trimmed and thinly sliced
  - 2 tsp cornflour 5g
  - 1 tbsp soy sauce 16g
  - 2 nests egg noodles 110g
  - 2.5 cups broccoli 220g, in small florets
  - 2 tsp rapeseed oil 9g
  - 2 cloves garlic 6g, sliced
  - 2 tbsp oyster sauce 36g
  steps:
  - Toss the steak with the cornflour and soy sauce and leave for 10 minutes.
  - Boil the noodles and broccoli together for 4 minutes. Drain, saving a little of the water.
  - Sear the steak in the oil in a very hot wok for 2–3 minutes, until browned and 63°C/145°F.
  - Add the garlic, noodles, broccoli, oyster sauce and a splash of the water, and toss for 1 minute.
  cover: skillet; noodles tan; scatter beef broccoli x15; sprinkle sesame; props chopsticks garlic broccoli
- title: Cottage pie with root mash
  summary: Savoury mince and peas beneath a golden potato and swede crust.
  servings: 4
  minutes: 70
  ingredients:
  - 1 pack lean beef mince 500g
  - 1 large onion 150g, chopped
  - 2 medium carrot 140g, diced
  - 2 tbsp tomato purée 32g
  - 1 tbsp plain flour 8g
  - 1 tbsp Worcestershire sauce 17g
  - 1.5 cups beef stock 360g
  - 1 cup frozen peas 135g
  - 3 medium potatoes 550g, peeled and chopped
  - 0.5 medium swede 300g, peeled and diced
  - 1 tbsp butter 14g
  steps:
  - Brown the beef in a dry pan for 6 minutes. Add the onion and carrots for 5 minutes, then the purée and flour.
  - Add the Worcestershire sauce and stock, simmer for 20 minutes and stir in the peas.
  - Meanwhile, boil the swede and potatoes for 20 minutes. Drain well and mash with the butter. Heat the oven to 200°C/400°F.
  - Spread the mash over the mince in a baking dish and rough it up with a fork. Bake for 25 minutes, until browned and at least 71°C/160°F in the centre.
  cover: dish; fill brown; scatter mince pea carrot_dice x110; grid mash x12; brown tan; sprinkle herb; props carrot_coin rosemary pea
- title: Beef bibimbap
  summary: Korea's mixed rice bowl, with sesame vegetables, an egg and chilli paste.
  servings: 2
  minutes: 30
  ingredients:
  - 0.5 cup sushi rice 95g
  - 4 handfuls baby spinach 100g
  - 1 cup beansprouts 100g
  - 2 tsp sesame oil 9g
  - 1 large carrot 90g, cut into matchsticks
  - 0.33 pack lean beef mince 170g
  - 1 tbsp soy sauce 16g
  - 2 cloves garlic 6g, crushed
  - 2 large eggs 100g
  - 1.5 tbsp gochujang 27g
  steps:
  - Boil the rice for 13 minutes, drain and keep covered.
  - Boil the beansprouts for 2 minutes and the spinach for 20 seconds. Drain, and season each with salt and a few drops of the oil.
  - In the remaining oil, fry the carrot for 2 minutes and lift out. Fry the beef with the garlic and soy sauce for 6 minutes, to 71°C/160°F, lift out, then fry the eggs for 3 minutes.
  - Arrange everything on the rice, add the gochujang and stir it all together at the table.
  cover: bowl; heap rice; sectors mince carrot spinach beansprout; row fried_egg x1 at centre; sprinkle chilli_flake at centre; sprinkle black_sesame; props chopsticks garlic chilli
- title: Steak with chimichurri
  summary: Seared sirloin with Argentina's sharp green sauce and sweet potato wedges.
  servings: 2
  minutes: 40
  ingredients:
  - 1 large sweet potato 350g, cut into wedges
  - 2 tbsp olive oil 27g
  - 1 bunch parsley 25g, finely chopped
  - 1 clove garlic 3g, crushed
  - 1 tbsp red wine vinegar 15g
  - 0.5 tsp dried oregano 0.5g
  - 1 pinch chilli flakes 0.3g
  - 2 small sirloin steak 280g, trimmed
  - 2 handfuls rocket 40g
  steps:
  - Heat the oven to 220°C/425°F. Toss the sweet potato with a quarter of the oil and roast for 28 minutes, turning once.
  - Mix the parsley, garlic, vinegar, oregano, chilli flakes and most of the remaining oil with a spoonful of water.
  - Rub the steaks with the last of the oil and season. Sear in a very hot pan for 3–4 minutes a side, to 63°C/145°F, then rest for 5 minutes.
  - Slice across the grain and serve with the sauce, wedges and rocket.
  cover: board; heap rocket at back_right; scatter sweet_wedge x6 at right; row steak x7 at left; drizzle green at left; props garlic coriander chilli
- title: Hungarian beef goulash
  summary: Beef simmered until spoon-soft with sweet paprika, peppers and potatoes.
  servings: 4
  minutes: 140
  ingredients:
  - 1 tbsp rapeseed oil 14g
  - 1 pack braising beef 550g, trimmed and cubed
  - 2 large onion 300g, sliced
  - 2 tbsp paprika 14g
  - 1 tsp caraway seeds 2g
  - 2 tbsp tomato purée 32g
  - 2.5 cups beef stock 600g
  - 2 medium red pepper 260g, chopped
  - 3 medium potatoes 500g, cubed
  - 4 tbsp soured cream 56g
  steps:
  - Brown the beef in the oil in two batches, 4 minutes each, and lift out. Soften the onions in the same pan for 8 minutes.
  - Off the heat, stir in the paprika, caraway and purée. Return the beef, add the stock, cover and simmer very gently for 80 minutes.
  - Add the red peppers and potatoes and cook for 30 minutes more, until the beef falls apart. Season and serve with the soured cream.
  cover: pot; fill rust; scatter beef_chunk potato_cube pepper_chunk x36; swirl cream; sprinkle herb; props onion red_pepper bay
- title: Lamb kofta with bulgur
  summary: Spiced lamb skewers over tomato bulgur, with minted yoghurt.
  servings: 4
  minutes: 35
  ingredients:
  - 1 pack lamb mince 380g
  - 1 small red onion 80g, grated and squeezed
  - 2 tsp ground cumin 4g
  - 0.5 tsp ground cinnamon 1.3g
  - 1 cup bulgur wheat 160g
  - 1 tbsp tomato purée 16g
  - 1.5 cups vegetable stock 360g
  - 0.75 cup fat-free Greek yoghurt 180g
  - 1 handful mint 8g, chopped
  - 0.5 cup pomegranate seeds 80g
  steps:
  - Knead the lamb with the onion, cumin, cinnamon and plenty of seasoning for 1 minute. Mould onto metal skewers, two per serving.
  - Simmer the bulgur with the purée and stock, covered, for 12 minutes.
  - Grill the kofta on high for 10–12 minutes, turning, until they reach 71°C/160°F.
  - Stir the mint into the yoghurt. Serve with the kofta and bulgur, scattered with the pomegranate.
  cover: platter; heap red_rice; row kofta x4 at left; dip white at right; scatter pomegranate x26; scatter mint x4; props mint red_onion lemon
- title: Lighter moussaka
  summary: Roasted aubergine and cinnamon-scented mince under a golden yoghurt topping.
  servings: 4
  minutes: 75
  ingredients:
  - 2 large aubergine 700g, sliced
  - 1.5 tbsp olive oil 20g
  - 1 pack lean beef mince 400g
  - 1 large onion 150g, chopped
  - 3 cloves garlic 9g, crushed
  - 1 tsp ground cinnamon 2.5g
  - 1 tin chopped tomatoes 400g
  - 1.25 cups fat-free Greek yoghurt 300g
  - 2 large eggs 100g
  - 0.5 cup feta 75g, crumbled
  steps:
  - Heat the oven to 200°C/400°F. Brush the aubergine with the oil and roast on lined trays for 22 minutes.
  - Meanwhile, brown the beef with the onion for 8 minutes. Add the garlic, cinnamon and tomatoes, season, and simmer for 12 minutes.
  - Layer the aubergine and meat in a baking dish. Beat the yoghurt, eggs and feta and spread on top.
  - Bake for 30 minutes, until golden and at least 71°C/160°F in the centre. Stand for 10 minutes before cutting.
  cover: dish; fill maroon; grid aubergine x12; fill cream at inner; brown gold; sprinkle herb; props tomato cinnamon garlic
- title: Pork with apples and mustard
  summary: Lean medallions and caramelised apple in a creamy pan sauce.
  servings: 4
  minutes: 30
  ingredients:
  - 14 small new potatoes 600g
  - 2.5 cups green beans 250g
  - 1 tbsp olive oil 14g
  - 1 large pork fillet 500g, cut into thick slices
  - 2 medium apple 320g, cut into wedges
  - 1 cup chicken stock 240g
  - 1 tbsp wholegrain mustard 15g
  - 4 tbsp half-fat crème fraîche 60g
  - 6 sage leaves 2g
  steps:
  - Boil the potatoes for 16 minutes, adding the beans for the last 4.
  - Season the pork and fry in the oil for 3–4 minutes a side, until it reaches 63°C/145°F. Rest it on a plate for at least 3 minutes.
  - Brown the apples and sage in the same pan for 4 minutes. Add the stock and boil for 3 minutes, then stir in the mustard and crème fraîche.
  - Turn the pork in the sauce and serve with the vegetables.
  cover: skillet; fill beige; scatter apple x9; ring pork x6; scatter bay x4; sprinkle pepper_grain; props apple green_bean potato
- title: Sweet and sour pork
  summary: Stir-fried rather than battered, with fresh pineapple and a bright, tangy sauce.
  servings: 4
  minutes: 25
  ingredients:
  - 1 cup jasmine rice 200g
  - 1 large pork fillet 450g, cubed
  - 1.5 tbsp cornflour 12g
  - 1 tbsp rapeseed oil 14g
  - 1 large green pepper 160g, cut into squares
  - 1 large red pepper 160g, cut into squares
  - 1.5 cups pineapple 250g, in chunks
  - 4 tbsp ketchup 68g
  - 3 tbsp rice vinegar 45g
  - 2 tbsp soy sauce 32g
  steps:
  - Boil the rice for 11 minutes and drain.
  - Toss the pork in the cornflour. Fry in the oil in a hot wok for 6 minutes, until golden and at least 63°C/145°F, then lift out.
  - Stir-fry the peppers and pineapple for 3 minutes. Add the ketchup, vinegar, soy sauce and a splash of water.
  - Return the pork and bubble for 2 minutes, until glossy. Serve with the rice.
  cover: bowl; heap rice; fill red at inner; scatter glazed_chunk pineapple green_chunk pepper_chunk x24 at inner; sprinkle sesame; props chopsticks pineapple chilli
- title: Pork and cabbage potstickers
  summary: Crisp-bottomed, juicy dumplings that are easier to fold than they look.
  servings: 4
  minutes: 50
  ingredients:
  - 3 cups white cabbage 220g, very finely chopped
  - 0.75 pack lean pork mince 350g
  - 4 spring onions 60g, finely chopped
  - 1 thumb fresh ginger 20g, grated
  - 3 tbsp soy sauce 48g
  - 32 dumpling wrappers 256g
  - 1 tbsp rapeseed oil 14g
  - 2 tbsp rice vinegar 30g
  steps:
  - Salt the cabbage, leave for 10 minutes and squeeze dry. Mix with the pork, spring onions, ginger and a third of the soy sauce.
  - Put a heaped teaspoon on each of the wrappers. Wet the edge, fold in half and pinch into pleats.
  - In batches, fry in the oil for 2 minutes. Add a shallow layer of water, cover and steam for 6 minutes, to 71°C/160°F inside. Uncover and let the bases crisp.
  - Mix the vinegar and remaining soy sauce for dipping.
  cover: plate; ring dumpling x8; dip dark at centre; sprinkle spring_onion; props chopsticks ginger chilli
- title: Spaghetti bolognese
  summary: A slow ragù stretched with mushrooms, so the portion stays generous.
  servings: 4
  minutes: 60
  ingredients:
  - 2 tsp olive oil 9g
  - 1 medium onion 110g, finely chopped
  - 1 large carrot 90g, finely chopped
  - 2.5 cups mushrooms 180g, finely chopped
  - 1 pack lean beef mince 400g
  - 2 tbsp tomato purée 32g
  - 1 tin chopped tomatoes 400g
  - 1 cup beef stock 240g
  - 0.5 pack spaghetti 260g
  - 3 tbsp Parmesan 18g, grated
  steps:
  - Soften the onion, carrot and mushrooms in the oil for 10 minutes, until the pan is dry.
  - Raise the heat, add the beef and brown for 6 minutes, to at least 71°C/160°F. Stir in the purée.
  - Add the tomatoes and stock and simmer on low for 35 minutes. Season.
  - Boil the spaghetti for 10 minutes, toss with the sauce and serve with the Parmesan.
  cover: bowl; noodles yellow; fill maroon at centre; scatter mince x46 at centre; scatter parmesan basil x4 at centre; props fork tomato mushroom basil
- title: Chicken and cashew stir-fry
  summary: Tender chicken, crisp mangetout and toasted nuts in a hoisin glaze.
  servings: 2
  minutes: 20
  ingredients:
  - 0.5 cup jasmine rice 90g
  - 3 tbsp cashews 24g
  - 1 large chicken breast 260g, cubed
  - 1 tsp cornflour 3g
  - 2 tsp rapeseed oil 9g
  - 1.5 cups mangetout 110g
  - 1 medium red pepper 130g, chopped
  - 1.5 tbsp hoisin sauce 24g
  - 1 tbsp soy sauce 16g
  steps:
  - Boil the rice for 11 minutes. Meanwhile, toast the cashews in a dry wok for 2 minutes and tip out.
  - Toss the chicken in the cornflour and stir-fry in the oil for 5 minutes. Add the mangetout and red pepper for 3 more, until the chicken reaches 74°C/165°F.
  - Add the hoisin, soy sauce, nuts and a splash of water, toss until coated and serve with the rice.
  cover: skillet; fill brown; heap mangetout pepper_chunk chicken_chunk; scatter cashew x14; props chopsticks cashew ginger
