category: drink
recipes:
- title: Kiwi and spinach smoothie
  summary: Very green, but it tastes of fruit.
  servings: 1
  minutes: 5
  ingredients:
  - 2 handfuls baby spinach 40g
  - 0.75 cup almond milk 180g
  - 2 kiwi fruit 140g, peeled
  - 0.5 medium banana 60g, frozen
  - 1 tsp lime juice 5g
  steps:
  - Blend the spinach with the almond milk for 30 seconds first, so that no flecks remain.
  - Add the kiwi, banana and lime juice and blend for 20 seconds more. Drink straight away.
  cover: glass; layers green; garnish kiwi; props kiwi spinach banana
- title: Mango lassi
  summary: Thick, cold and scented with cardamom.
  servings: 2
  minutes: 5
  ingredients:
  - 1 large mango 300g, very ripe, chopped
  - 1 cup natural yoghurt 240g
  - 0.5 cup water 120g, ice-cold
  - 0.25 tsp ground cardamom 0.5g
  - 2 tsp pistachios 5g, finely chopped
  steps:
  - Blend the mango, yoghurt, water, cardamom and a tiny pinch of salt for 1 minute, until frothy.
  - Pour into cold glasses and sprinkle with the pistachios.
  cover: glass; layers gold gold yellow; scatter pistachio x7 at rim; props mango mint pistachio
- title: Strawberry and oat shake
  summary: Tastes like a milkshake and keeps you going after a workout.
  servings: 1
  minutes: 5
  ingredients:
  - 2 tbsp rolled oats 12g
  - 1 cup strawberries 150g, hulled and frozen
  - 0.33 cup fat-free Greek yoghurt 90g
  - 0.66 cup semi-skimmed milk 160g
  - 0.5 tsp vanilla extract 2g
  steps:
  - Blend the oats on their own for 15 seconds, to a powder.
  - Add the strawberries, yoghurt, milk and vanilla and blend for 1 minute, until thick and smooth.
  cover: glass; layers pink pink white; garnish strawberry; props strawberry mint
- title: Golden turmeric latte
  summary: A warm, caffeine-free mug for the evening.
  servings: 1
  minutes: 8
  ingredients:
  - 1 cup soya milk 245g
  - 0.5 tsp ground turmeric 1.5g
  - 1 tsp fresh ginger 3g, grated
  - 0.25 tsp ground cinnamon 0.6g
  - 1 tsp maple syrup 7g
  steps:
  - Warm the soya milk with the turmeric, ginger, most of the cinnamon and a twist of black pepper for 5 minutes, without boiling.
  - Strain, add the maple syrup and whisk until frothy. Dust with the remaining cinnamon.
  cover: cup; fill gold; swirl cream; sprinkle cocoa at centre; props cinnamon ginger star_anise
- title: Masala chai
  summary: Strong tea simmered with ginger and spices, the way it is made at home in India.
  servings: 2
  minutes: 12
  ingredients:
  - 1.25 cups water 300g
  - 1 tbsp fresh ginger 9g, crushed
  - 0.5 tsp ground cardamom 1g
  - 0.25 tsp ground cinnamon 0.6g
  - 0.5 cup black tea 120g, brewed very strong from two bags
  - 1 cup semi-skimmed milk 240g
  - 2 tsp brown sugar 9g
  steps:
  - Simmer the water with the ginger, cardamom and cinnamon for 5 minutes.
  - Add the tea, milk and sugar. Let it rise almost to the boil, then simmer on low for 3 minutes.
  - Strain into cups from a height, to make a little froth.
  cover: mug; layers tan tan cream; garnish cinnamon; props star_anise cinnamon ginger
- title: Watermelon and lime agua fresca
  summary: Mexico's thirst-quencher, with no added sugar.
  servings: 4
  minutes: 10
  ingredients:
  - 6 cups watermelon 900g, cubed
  - 1.5 cups water 360g, cold
  - 3 tbsp lime juice 45g
  - 1 handful mint 8g
  steps:
  - Blend the watermelon, water, lime juice and a pinch of salt for 30 seconds, then pour through a sieve into a jug.
  - Clap the mint between your hands to wake it up, add it to the jug and serve over ice.
  cover: glass; layers rose; scatter ice mint x7; garnish lime; props watermelon lime mint
- title: Iced matcha latte
  summary: Grassy green tea floated over cold milk.
  servings: 1
  minutes: 5
  ingredients:
  - 1 tsp matcha 2g
  - 0.25 cup water 60g
  - 1 tsp honey 7g
  - 0.75 cup semi-skimmed milk 180g
  steps:
  - Heat the water to about 80°C/175°F, as boiling water makes the tea bitter.
  - Sift in the matcha, add the honey and whisk briskly from side to side for 20 seconds.
  - Fill a glass with ice, add the milk and pour the tea slowly on top.
  cover: glass; layers white pale_green green; scatter ice x4; props mint
- title: Dark hot chocolate
  summary: Properly chocolatey, with a hint of orange.
  servings: 2
  minutes: 8
  ingredients:
  - 2 tbsp cocoa powder 11g
  - 2 tsp brown sugar 9g
  - 1.75 cups semi-skimmed milk 420g
  - 0.5 tsp orange zest 1g
  - 2 squares dark chocolate 20g, chopped
  steps:
  - Stir the cocoa and sugar to a paste with a splash of the milk in a small pan.
  - Whisk in the rest of the milk and the orange zest and heat for 4 minutes, until steaming.
  - Off the heat, whisk in the chocolate and a tiny pinch of salt.
  cover: mug; layers cocoa_brown cocoa_brown tan; garnish orange_slice; props chocolate orange_slice
- title: Banana and coffee frappé
  summary: Your morning coffee, iced and sweetened only with fruit.
  servings: 1
  minutes: 5
  ingredients:
  - 0.25 cup espresso 60g, cooled
  - 1 small banana 100g, sliced and frozen
  - 0.5 cup soya milk 125g
  - 2 tsp almond butter 11g
  steps:
  - Put the espresso, banana, soya milk and almond butter in a blender with a handful of ice.
  - Blend for 45 seconds, until pale and foamy, and pour into a tall glass.
  cover: glass; layers brown tan beige; garnish banana; props coffee_bean banana almond
- title: Cucumber and ginger cooler
  summary: A grown-up, alcohol-free spritz.
  servings: 2
  minutes: 8
  ingredients:
  - 0.66 cucumber 200g
  - 2 tsp fresh ginger 6g, grated
  - 2 tbsp lemon juice 30g
  - 1 tbsp maple syrup 20g
  - 1.5 cups sparkling water 360g, chilled
  steps:
  - Cut a few thin slices of cucumber for the glasses. Blend the rest with the ginger, lemon juice and maple syrup for 30 seconds.
  - Press through a sieve into ice-filled glasses, top up with the sparkling water and add the slices.
  cover: tumbler; layers mint_green; scatter ice cucumber x7; garnish lemon; props cucumber ginger lemon
