category: dessert
recipes:
- title: Silky chocolate pots
  summary: Intensely dark and smooth. Nobody will guess that it is tofu.
  servings: 4
  minutes: 75
  ingredients:
  - 9 squares dark chocolate 90g, dairy-free
  - 1 block silken tofu 340g, drained, at room temperature
  - 1.5 tbsp maple syrup 30g
  - 1 tsp vanilla extract 4g
  - 12 raspberries 50g
  steps:
  - Melt the chocolate in a bowl over barely simmering water for 4 minutes.
  - Blend the tofu, maple syrup, vanilla and a pinch of salt until completely smooth, then blend in the chocolate.
  - Pour into small pots and chill for 1 hour. Top with the raspberries.
  cover: ramekins; fill cocoa_brown; swirl brown; scatter raspberry x3 at centre; props chocolate raspberry mint
- title: Apple and blackberry crumble
  summary: Lots of bubbling fruit under a thin, crisp oat topping.
  servings: 6
  minutes: 50
  ingredients:
  - 4 medium apple 640g, peeled and chopped
  - 1.5 cups blackberries 215g
  - 1 tsp ground cinnamon 2.5g
  - 0.75 cup rolled oats 68g
  - 0.5 cup wholemeal flour 60g
  - 3 tbsp butter 42g, cold
  - 3 tbsp brown sugar 38g
  steps:
  - Heat the oven to 190°C/375°F. Toss the apples, blackberries and cinnamon with a splash of water in a baking dish.
  - Rub the oats, flour, butter and sugar together with a pinch of salt until clumpy, and scatter over the fruit.
  - Bake for 35 minutes, until the top is golden and purple juice bubbles at the edges.
  cover: dish; fill purple; scatter blackberry apple x26; heap granola at inner; props blackberry apple cinnamon
- title: Banana soft-serve
  summary: Frozen bananas whip into something very like ice cream.
  servings: 2
  minutes: 190
  ingredients:
  - 2 large banana 270g, very ripe, sliced
  - 2 tbsp almond milk 30g
  - 0.5 tsp vanilla extract 2g
  - 1 square dark chocolate 10g, dairy-free, grated
  - 1 tbsp hazelnuts 9g, chopped
  steps:
  - Freeze the banana slices on a lined tray for 3 hours, until solid.
  - Blend with the almond milk and vanilla for 3 minutes, scraping down often. It turns from rubble to cream quite suddenly.
  - Scoop at once and top with the chocolate and hazelnuts.
  cover: bowl; ring scoop x3; drizzle cocoa_brown at inner; scatter hazelnut x9; props banana chocolate hazelnut
- title: Honey-roasted plums
  summary: Jammy, star anise-scented fruit with cold yoghurt.
  servings: 4
  minutes: 30
  ingredients:
  - 8 medium plums 530g, halved and stoned
  - 2 tbsp honey 42g
  - 0.33 cup orange juice 80g
  - 2 star anise 1.4g
  - 1.25 cups fat-free Greek yoghurt 300g
  - 2 tbsp flaked almonds 14g
  steps:
  - Heat the oven to 190°C/375°F. Lay the plums cut side up in a snug dish with the honey, orange juice and star anise.
  - Roast for 20 minutes, basting once and adding the almonds for the last 5.
  - Discard the anise. Serve warm on the yoghurt with the syrup.
  cover: dish; fill rose; grid plum x12; scatter star_anise x2; scatter almond x12; props plum star_anise orange_slice
- title: Red wine poached pears
  summary: An elegant, make-ahead pudding in a glossy spiced syrup.
  servings: 4
  minutes: 50
  ingredients:
  - 1.25 cups red wine 300g
  - 1 cup water 240g
  - 3 tbsp caster sugar 38g
  - 0.5 tsp ground cinnamon 1.3g
  - 1 tsp orange zest 2g
  - 4 medium pear 640g, firm, peeled and halved
  steps:
  - Bring the wine, water, sugar, cinnamon and orange zest to a simmer.
  - Add the pears and poach gently for 25 minutes, turning once, until a knife slips in. Lift them out.
  - Boil the liquid for 12 minutes, until syrupy, and pour it over. Serve warm or chilled.
  cover: plate; fill beet at inner; ring poached_pear x4; props cinnamon orange_slice star_anise
- title: Eton mess
  summary: Crushed meringue and strawberries, with yoghurt folded into the cream.
  servings: 4
  minutes: 15
  ingredients:
  - 2.75 cups strawberries 400g, hulled
  - 0.33 cup whipping cream 80g
  - 1 cup fat-free Greek yoghurt 240g
  - 0.5 tsp vanilla extract 2g
  - 4 meringue nests 52g
  steps:
  - Crush a third of the strawberries to a sauce and halve the rest.
  - Whip the cream for 2 minutes, to soft peaks, and fold in the yoghurt and vanilla.
  - Just before serving, break in the meringues, add the fruit and ripple the sauce through. Spoon into glasses.
  cover: tumbler; layers white rose white rose white; scatter strawberry dollop x5 at rim; props strawberry mint
- title: Black bean brownies
  summary: Dense, fudgy and made in a blender, with no flour.
  servings: 9
  minutes: 55
  ingredients:
  - 1 tin black beans 240g, rinsed well
  - 3 large eggs 150g
  - 0.5 cup cocoa powder 43g
  - 0.5 cup brown sugar 100g
  - 3 tbsp rapeseed oil 40g
  - 1 tsp baking powder 4g
  - 5 squares dark chocolate 50g, chopped
  steps:
  - Heat the oven to 180°C/350°F and line a 20 cm square tin.
  - Blend the beans, eggs, cocoa, sugar, oil, baking powder and a pinch of salt for 2 minutes, until perfectly smooth.
  - Pour into the tin, scatter with the chocolate and bake for 20–22 minutes, until just set.
  - Cool for 20 minutes before cutting one square per serving.
  cover: board; grid brownie x6 with sugar; props chocolate raspberry
- title: Frozen yoghurt berry bark
  summary: Snappable shards of frozen yoghurt to keep in the freezer.
  servings: 6
  minutes: 190
  ingredients:
  - 2 cups fat-free Greek yoghurt 480g
  - 2 tbsp honey 42g
  - 0.75 cup strawberries 110g, sliced
  - 0.5 cup blueberries 75g
  - 3 tbsp pistachios 24g, chopped
  steps:
  - Mix the yoghurt and honey and spread about 1 cm thick on a lined tray.
  - Press in the strawberries, blueberries and pistachios.
  - Freeze for 3 hours, then snap into pieces. Eat straight from the freezer, as it softens quickly.
  cover: tray; fill white; scatter strawberry x12; scatter blueberry pistachio x44; cut x7; props strawberry blueberry
- title: Cardamom rice pudding
  summary: Kheer-style and slowly simmered, with saffron and pistachios.
  servings: 4
  minutes: 45
  ingredients:
  - 0.33 cup basmati rice 65g, rinsed
  - 3 cups semi-skimmed milk 720g
  - 0.5 tsp ground cardamom 1g
  - 1 pinch saffron 0.1g
  - 2 tbsp caster sugar 25g
  - 2 tbsp pistachios 16g, sliced
  steps:
  - Bring the rice, milk, cardamom and saffron to a simmer in a heavy pan.
  - Cook on low for 35 minutes, stirring and scraping the base every few minutes, until thick.
  - Stir in the sugar and top with the pistachios. Eat warm, or chill within an hour.
  cover: ramekins; fill cream; scatter rice x90; scatter pistachio x7 at centre; sprinkle chilli_flake at centre; props pistachio almond
- title: Cherry clafoutis
  summary: Dark cherries baked in a soft vanilla batter, from the Limousin.
  servings: 6
  minutes: 55
  ingredients:
  - 2 tsp butter 9g
  - 2.5 cups cherries 390g, stoned
  - 3 large eggs 150g
  - 0.25 cup caster sugar 50g
  - 0.5 cup plain flour 60g
  - 1.25 cups semi-skimmed milk 300g
  - 2 tsp vanilla extract 8g
  steps:
  - Heat the oven to 180°C/350°F. Grease a shallow ovenproof dish with the butter and scatter in the cherries.
  - Whisk the eggs and sugar, then the flour, then the milk and vanilla, to a thin batter.
  - Pour over and bake for 35 minutes, until puffed with a slight wobble. Cool for 10 minutes. It will sink, as it should.
  cover: skillet; fill yellow; brown gold; scatter cherry x30; sprinkle sugar; props cherry mint
- title: Griddled pineapple with lime
  summary: Caramelised rings with coconut and a zesty mint sugar.
  servings: 4
  minutes: 15
  ingredients:
  - 8 slices pineapple 600g, cored
  - 1.5 tbsp brown sugar 18g
  - 1 handful mint 8g
  - 1 tbsp lime juice 15g
  - 3 tbsp desiccated coconut 18g
  steps:
  - Pound the sugar and mint together to a damp green sand.
  - Toast the coconut in a dry pan for 1 minute. Pat the pineapple dry and griddle over a high heat for 3 minutes a side, until striped.
  - Sprinkle with the lime juice, mint sugar and coconut.
  cover: platter; row pineapple_ring x3; sprinkle sugar; scatter mint x5; props lime mint
- title: Mango and raspberry ice lollies
  summary: Two-tone lollies that are nothing but fruit and coconut.
  servings: 6
  minutes: 315
  ingredients:
  - 1 large mango 300g, chopped
  - 0.33 cup coconut milk 80g
  - 1.5 cups raspberries 185g
  - 1 tbsp maple syrup 20g
  steps:
  - Blend the mango with the coconut milk. Separately, mash the raspberries with the maple syrup.
  - Spoon the raspberries into lolly moulds, one per serving, and top up with the mango. Push in the sticks.
  - Freeze for 5 hours. Dip the moulds in warm water for 10 seconds to release.
  cover: tray; scatter ice x22; row lolly x4; props raspberry mango lime
- title: Lemon cheesecake jars
  summary: All the tang and crumb of cheesecake, with no baking.
  servings: 4
  minutes: 45
  ingredients:
  - 4 digestive biscuits 56g
  - 0.66 cup light cream cheese 160g
  - 1 cup fat-free Greek yoghurt 240g
  - 2 tbsp honey 42g
  - 2 tsp lemon zest 4g
  - 1.5 tbsp lemon juice 22g
  - 0.5 cup blueberries 75g
  steps:
  - Crush the biscuits and divide among small jars.
  - Beat the cream cheese, yoghurt, honey, lemon zest and juice for 1 minute, just until smooth.
  - Spoon over the crumbs and chill for 30 minutes. Top with the blueberries.
  cover: jar; layers granola cream cream yellow; scatter blueberry x9 at rim; garnish lemon; props lemon blueberry
- title: Chocolate-dipped strawberries
  summary: A little dark chocolate goes a long way.
  servings: 2
  minutes: 30
  ingredients:
  - 4 squares dark chocolate 40g, dairy-free, chopped
  - 12 strawberries 220g, with their leaves
  - 2 tsp pistachios 5g, finely chopped
  steps:
  - Melt the chocolate in the microwave in bursts of 20 seconds, stirring between them.
  - Dry the strawberries thoroughly, dip each one halfway and lay on baking paper.
  - Sprinkle with the pistachios and chill for 15 minutes, until set.
  cover: plate; ring dipped_strawberry x8; row dipped_strawberry x1 at centre; props strawberry chocolate pistachio
