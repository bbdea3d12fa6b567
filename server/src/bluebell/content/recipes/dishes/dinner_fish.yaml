category: dinner
recipes:
- title: Lemon salmon with asparagus
  summary: A spring traybake that looks after itself.
  servings: 2
  minutes: 35
  ingredients:
  - 7 small new potatoes 300g, halved
  - 2 tsp olive oil 9g
  - 1 bunch asparagus 220g, trimmed
  - 8 cherry tomatoes 120g
  - 2 fillets salmon 250g
  - 0.5 lemon 30g, sliced
  - 1 tbsp dill 2g, chopped
  steps:
  - Heat the oven to 200°C/400°F. Toss the potatoes with half the oil and roast for 18 minutes.
  - Add the asparagus and tomatoes, turned in the remaining oil. Nestle in the salmon, season, and lay the lemon on top.
  - Roast for 12 minutes, until the salmon flakes and reaches 63°C/145°F. Scatter with the dill.
  cover: plate; row asparagus x7 at back_left; scatter potato tomato x7 at back_right; row salmon x1 at front with lemon herb; props lemon dill tomato
- title: Miso-glazed salmon with pak choi
  summary: Sweet, savoury and burnished under the grill in minutes.
  servings: 2
  minutes: 30
  ingredients:
  - 0.5 cup brown rice 90g
  - 1.5 tbsp white miso 26g
  - 2 tsp honey 14g
  - 2 tsp rice vinegar 10g
  - 2 fillets salmon 230g
  - 2 heads pak choi 220g, halved
  - 1 tsp soy sauce 5g
  - 1 tsp sesame seeds 3g
  steps:
  - Boil the rice for 25 minutes and drain.
  - Meanwhile, mix the miso, honey and vinegar and spread it over the salmon. Leave for 10 minutes.
  - Grill on a foil-lined tray under a medium-high heat for 8–9 minutes, until caramelised and 63°C/145°F inside.
  - Steam the pak choi for 3 minutes and sprinkle with the soy sauce. Serve with the salmon, rice and sesame seeds.
  cover: platter; heap brown_rice at back_left; row pak_choi x3 at right; row salmon x1 at front with amber sesame; props chopsticks ginger lime
- title: Baja fish tacos
  summary: Spiced white fish, limey slaw and a chilli cream in soft corn tortillas.
  servings: 2
  minutes: 20
  ingredients:
  - 2 cups red cabbage 140g, finely shredded
  - 2 tbsp lime juice 30g
  - 4 tbsp fat-free Greek yoghurt 60g
  - 2 tsp sriracha 12g
  - 2 fillets cod 280g, cut into fingers
  - 2 tsp smoked paprika 4g
  - 2 tsp rapeseed oil 9g
  - 6 small corn tortillas 150g
  - 0.5 medium avocado 70g, diced
  steps:
  - Scrunch the cabbage with the lime juice and a pinch of salt. Stir the sriracha into the yoghurt.
  - Dust the cod with the paprika and salt. Fry in the oil over a medium-high heat for 2 minutes a side, until it flakes and reaches 63°C/145°F.
  - Warm the tortillas in a dry pan and fill with the slaw, fish, avocado and sauce.
  cover: board; row taco x3 with red_cabbage golden_fish coriander; props lime chilli coriander
- title: Garlic prawn linguine
  summary: Sweet prawns, burst tomatoes and chilli, done in the time the pasta takes.
  servings: 2
  minutes: 15
  ingredients:
  - 0.33 pack linguine 150g
  - 1 tbsp olive oil 14g
  - 3 cloves garlic 9g, sliced
  - 0.25 tsp chilli flakes 0.5g
  - 1.5 cups cherry tomatoes 210g, halved
  - 16 raw king prawns 200g, peeled
  - 1 tbsp lemon juice 15g
  - 1 handful parsley 10g, chopped
  steps:
  - Boil the linguine in salted water for 9 minutes.
  - Meanwhile, warm the garlic and chilli flakes in the oil for 1 minute. Add the tomatoes and cook for 4 minutes, until they slump.
  - Add the prawns and cook for 3 minutes, until pink and opaque.
  - Toss with the pasta, a ladle of its water, the lemon juice and parsley.
  cover: bowl; noodles yellow; scatter prawn tomato x13; sprinkle herb; sprinkle chilli_flake; props fork lemon garlic tomato
- title: Keralan fish curry
  summary: A golden coconut curry with popped mustard seeds and a squeeze of lime.
  servings: 4
  minutes: 30
  ingredients:
  - 1 cup basmati rice 200g
  - 2 tsp rapeseed oil 9g
  - 1 tsp mustard seeds 3g
  - 1 large onion 150g, sliced
  - 1 thumb fresh ginger 20g, shredded
  - 2 green chilli 20g, slit
  - 1 tsp ground turmeric 3g
  - 0.5 tin coconut milk 200g
  - 1 cup fish stock 240g
  - 2 medium tomatoes 240g, quartered
  - 4 fillets haddock 520g, in large chunks
  - 1 tbsp lime juice 15g
  steps:
  - Boil the rice for 11 minutes and drain.
  - Heat the oil and fry the mustard seeds until they pop. Add the onion, ginger and chillies and soften for 7 minutes.
  - Stir in the turmeric, coconut milk, stock, tomatoes and some salt, and simmer for 5 minutes.
  - Slip in the haddock and poach for 5 minutes without stirring, to 63°C/145°F. Add the lime juice and serve with the rice.
  cover: skillet; fill gold; scatter fish_chunk tomato x16; scatter bay green_chilli x9; sprinkle pepper_grain; props lime ginger chilli
- title: Family fish pie
  summary: Salmon, smoked haddock and prawns in parsley sauce, under fluffy mash.
  servings: 4
  minutes: 65
  ingredients:
  - 4 medium potatoes 750g, peeled and chopped
  - 2 cups semi-skimmed milk 480g
  - 1.5 tbsp butter 21g
  - 3 tbsp plain flour 24g
  - 1 handful parsley 10g, chopped
  - 1 fillet salmon 150g, skinned and cubed
  - 2 fillets smoked haddock 250g, skinned and cubed
  - 10 raw king prawns 120g, peeled
  - 1 cup frozen peas 135g
  steps:
  - Heat the oven to 200°C/400°F. Boil the potatoes for 15 minutes, then mash with a splash of the milk.
  - Whisk the butter, flour and remaining milk over a medium heat for 5 minutes, until thick. Add the parsley and black pepper.
  - Put the salmon, haddock, prawns and peas in a baking dish. Pour over the sauce and top with the mash.
  - Bake for 35 minutes, until golden, bubbling and at least 63°C/145°F in the centre.
  cover: dish; fill cream; scatter salmon_flake prawn pea x44; grid mash x6 at left; brown gold at left; sprinkle herb; props lemon prawn coriander
- title: Seafood paella
  summary: Saffron rice with prawns and mussels, and a toasty crust underneath.
  servings: 4
  minutes: 45
  ingredients:
  - 1.5 tbsp olive oil 20g
  - 1 medium onion 110g, finely chopped
  - 1 large red pepper 160g, sliced
  - 2 medium tomatoes 240g, grated
  - 2 tsp smoked paprika 4g
  - 1.25 cups paella rice 250g
  - 1 pinch saffron 0.1g
  - 3.25 cups fish stock 780g, hot
  - 20 raw king prawns 250g, peeled
  - 20 mussels 140g, scrubbed (weight without shells)
  - 0.75 cup frozen peas 100g
  steps:
  - Soften the onion and red pepper in the oil in a wide pan for 7 minutes. Add the tomatoes and paprika and cook for 4 minutes.
  - Stir in the rice, saffron and stock. Simmer for 12 minutes without stirring.
  - Discard any mussels that stay open when tapped. Push the rest into the rice with the prawns and peas. Cover and cook for 7 minutes, until the prawns are opaque.
  - Rest for 5 minutes, and throw away any mussels that have not opened.
  cover: pot; heap yellow_rice; scatter pea red_pepper x34; ring mussel prawn x10; row lemon_wedge x2 at centre; props lemon tomato garlic
- title: Prawn pad Thai
  summary: Sweet, sour and salty rice noodles with egg, beansprouts and peanuts.
  servings: 2
  minutes: 20
  ingredients:
  - 2 nests rice noodles 110g, the flat kind
  - 1 tbsp tamarind paste 15g
  - 1 tbsp fish sauce 18g
  - 1 tbsp brown sugar 12g
  - 2 tsp rapeseed oil 9g
  - 14 raw king prawns 170g, peeled
  - 1 large eggs 50g, beaten
  - 1.5 cups beansprouts 150g
  - 3 spring onions 45g, cut into lengths
  - 2 tbsp peanuts 18g, chopped
  - 1 tbsp lime juice 15g
  steps:
  - Soak the noodles in just-boiled water for 6 minutes, until bendy, and drain. Mix the tamarind, fish sauce and sugar with a splash of water.
  - Stir-fry the prawns in the oil for 2 minutes, until pink and opaque. Push aside and scramble the egg.
  - Add the noodles, sauce, beansprouts and spring onions. Toss over a high heat for 3 minutes, until steaming hot.
  - Finish with the peanuts and lime juice.
  cover: plate; noodles broth; scatter beansprout x14; scatter prawn x6; scatter peanut spring_onion x22; row lime_wedge x2 at back_right; props chopsticks lime peanut chilli
- title: Cod with tomatoes and olives
  summary: Flaky cod steamed over a punchy Sicilian sauce with butter beans.
  servings: 2
  minutes: 25
  ingredients:
  - 1 tbsp olive oil 14g
  - 2 cloves garlic 6g, sliced
  - 2 cups cherry tomatoes 300g, halved
  - 10 black olives 35g
  - 1 tbsp capers 9g
  - 1 tin butter beans 240g, drained
  - 2 fillets cod 280g
  - 1 handful basil 8g
  steps:
  - Sizzle the garlic in the oil for 1 minute. Add the tomatoes, olives and capers and cook for 7 minutes, until saucy.
  - Stir in the beans and a splash of water. Season the cod and settle it on top.
  - Cover and simmer for 7–8 minutes, until the fish flakes and reaches 63°C/145°F. Tear over the basil.
  cover: skillet; fill red; scatter tomato white_bean olive x40; row white_fish x2 at inner; scatter basil x4; props tomato olive basil
- title: Oven fish and chips
  summary: Friday night's favourite with crushed minty peas, and no deep fryer.
  servings: 2
  minutes: 50
  ingredients:
  - 2 medium potatoes 400g, cut into chips
  - 1 tbsp rapeseed oil 14g
  - 2 fillets haddock 260g, skinned
  - 1 tbsp light mayonnaise 15g
  - 0.5 cup breadcrumbs 35g
  - 1 tsp lemon zest 2g
  - 1.25 cups frozen peas 170g
  - 1 tbsp mint 3g, chopped
  steps:
  - Heat the oven to 220°C/425°F. Boil the potatoes for 4 minutes, drain and dry. Toss with most of the oil and bake for 22 minutes.
  - Spread the haddock with the mayonnaise. Mix the breadcrumbs, lemon zest, remaining oil and seasoning and press on top.
  - Turn the chips, add the fish and bake for 13 minutes, until crisp and 63°C/145°F inside.
  - Boil the peas for 3 minutes and crush with the mint.
  cover: plate; heap chip at back_left; heap pea at back_right; row crumbed_fish x1 at front; row lemon_wedge x1 at centre; props lemon mint pea
- title: Mussels with leeks and white wine
  summary: A big steaming pot of mussels, with bread for the broth.
  servings: 2
  minutes: 25
  ingredients:
  - 50 mussels 340g, about 1 kg in their shells
  - 2 tsp butter 9g
  - 1 large leeks 150g, thinly sliced
  - 2 cloves garlic 6g, chopped
  - 0.5 cup white wine 120g
  - 2 tbsp half-fat crème fraîche 30g
  - 1 handful parsley 10g, chopped
  - 0.33 baguette 90g
  steps:
  - Scrub the mussels and pull off their beards. Discard any that are cracked or stay open when tapped.
  - Soften the leek and garlic in the butter in a large pan for 6 minutes. Add the wine and bring to the boil.
  - Tip in the mussels, cover and cook on high for 4–5 minutes, shaking the pan. Throw away any that have not opened.
  - Stir in the crème fraîche and parsley and serve with the baguette.
  cover: pot; fill cream; scatter leek x16; scatter mussel x22; sprinkle herb; props lemon garlic leek
- title: Tuna and broccoli pasta bake
  summary: A bubbling store-cupboard bake that the whole table will eat.
  servings: 4
  minutes: 40
  ingredients:
  - 2.5 cups wholewheat penne 250g
  - 3 cups broccoli 270g, in small florets
  - 2 cups passata 500g
  - 0.33 cup light cream cheese 80g
  - 1 tsp dried oregano 1g
  - 3 tins tuna 330g, in water, drained
  - 0.66 cup cheddar 70g, grated
  steps:
  - Heat the oven to 200°C/400°F. Boil the penne for 8 minutes, adding the broccoli for the last 2, and drain.
  - Warm the passata, cream cheese and oregano in the empty pan, stirring until smooth. Season, then fold in the pasta, broccoli and tuna.
  - Tip into a baking dish, cover with the cheddar and bake for 20 minutes, until golden.
  cover: dish; fill rust; heap penne; scatter broccoli tuna x20; scatter cheese x70; props broccoli tomato basil
- title: Steamed sea bass with ginger
  summary: Delicate Cantonese-style fish, finished with sizzling oil and soy.
  servings: 2
  minutes: 20
  ingredients:
  - 0.66 cup jasmine rice 120g
  - 2 fillets sea bass 240g
  - 1 thumb fresh ginger 20g, finely shredded
  - 2 cups mangetout 150g
  - 3 spring onions 45g, shredded
  - 0.5 red chilli 5g, sliced
  - 1 tbsp rapeseed oil 14g
  - 1.5 tbsp soy sauce 24g
  steps:
  - Boil the rice for 11 minutes and drain.
  - Lay the sea bass on a heatproof plate with half the ginger and the mangetout. Steam, covered, for 6–7 minutes, until opaque and 63°C/145°F.
  - Pile the spring onions, chilli and remaining ginger on the fish. Heat the oil until it shimmers and carefully spoon it over, then add the soy sauce. Serve with the rice.
  cover: platter; fill amber at inner; scatter mangetout x10; row silver_fish x2 at inner; scatter cabbage chilli_ring spring_onion x18 at centre; props chopsticks ginger chilli
- title: Brazilian fish moqueca
  summary: Bahia's sunny stew of lime-marinated fish, peppers and coconut.
  servings: 4
  minutes: 40
  ingredients:
  - 4 fillets cod 560g, in large chunks
  - 3 tbsp lime juice 45g
  - 3 cloves garlic 9g, crushed
  - 1 tbsp olive oil 14g
  - 1 large onion 150g, in rings
  - 2 medium yellow pepper 260g, sliced
  - 3 medium tomatoes 360g, sliced
  - 1 tbsp paprika 7g
  - 0.5 tin coconut milk 200g
  - 1 cup fish stock 240g
  - 1 cup basmati rice 180g
  - 1 handful fresh coriander 10g
  steps:
  - Toss the cod with the lime juice, garlic and salt, and chill for 15 minutes.
  - Soften the onion and yellow peppers in the oil for 6 minutes. Layer on the tomatoes, paprika and the fish with its juices.
  - Pour over the coconut milk and stock, cover and simmer gently for 10 minutes, until the fish reaches 63°C/145°F.
  - Meanwhile, boil the rice for 11 minutes. Serve with the stew and coriander.
  cover: pot; fill orange; scatter tomato_slice yellow_pepper x12; scatter fish_chunk x9; scatter coriander x6; props lime coriander yellow_pepper
- title: Harissa mackerel with orange couscous
  summary: Rich, crisp-skinned fish set against chilli and sweet citrus.
  servings: 2
  minutes: 15
  ingredients:
  - 0.5 cup couscous 90g
  - 1 large orange 170g
  - 0.25 small red onion 20g, thinly sliced
  - 1 handful mint 8g, torn
  - 2 fillets mackerel 220g
  - 1 tbsp harissa 15g
  - 3 tbsp natural yoghurt 45g
  steps:
  - Barely cover the couscous with boiling salted water and leave covered for 5 minutes.
  - Peel and slice the orange, catching the juice. Fork the slices and juice through the couscous with the onion and mint.
  - Slash the mackerel skin and rub all over with the harissa. Grill on high, skin up, for 5 minutes, until blistered and 63°C/145°F inside.
  - Serve on the couscous with the yoghurt.
  cover: plate; heap quinoa; scatter orange_slice x6; row silver_fish x2 at inner; sprinkle chilli_flake; scatter mint x5; props orange_slice mint chilli
- title: Prawn and chorizo jambalaya
  summary: Louisiana's one-pot rice, where a little sausage goes a long way.
  servings: 4
  minutes: 40
  ingredients:
  - 16 slices chorizo 80g
  - 1 medium onion 110g, chopped
  - 2 sticks celery 80g, chopped
  - 1 large green pepper 160g, chopped
  - 2 tsp smoked paprika 4g
  - 0.25 tsp cayenne pepper 0.5g
  - 1.25 cups basmati rice 240g
  - 1 tin chopped tomatoes 400g
  - 1.75 cups chicken stock 420g
  - 24 raw king prawns 300g, peeled
  steps:
  - Fry the chorizo in a dry casserole for 3 minutes. Soften the onion, celery and green pepper in its oil for 7 minutes.
  - Stir in the paprika, cayenne and rice, then the tomatoes and stock. Cover and cook on low for 17 minutes.
  - Fold in the prawns, cover and cook for 5 minutes, until they are pink and opaque and the rice is tender.
  cover: skillet; heap red_rice; scatter green_chunk x12; scatter prawn chorizo x14; sprinkle spring_onion; props chilli celery garlic
- title: Seared scallops with pea purée
  summary: A restaurant plate with crisp chorizo that is quick enough for a weeknight.
  servings: 2
  minutes: 20
  ingredients:
  - 6 small new potatoes 260g, halved
  - 2 cups frozen peas 270g
  - 2 tsp butter 9g
  - 2 tsp lemon juice 10g
  - 6 slices chorizo 30g, diced
  - 10 large scallops 280g, patted very dry
  steps:
  - Boil the potatoes for 14 minutes. Boil the peas for 3 minutes, then blend with the butter, lemon juice, salt and a splash of their water.
  - Fry the chorizo in a dry pan for 2 minutes and lift it out, leaving its oil.
  - Sear the scallops in the very hot pan for 2 minutes a side, until golden and opaque through.
  - Serve on the purée with the chorizo and potatoes.
  cover: plate; fill green at inner; ring scallop x5; scatter tomato_dice pea x16 at inner; scatter mint x2 at centre; props pea lemon mint
