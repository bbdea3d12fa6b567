# The name that a recipe uses for an ingredient, and the slug of its food in the food table.
# The food is in the state in which it is weighed: dry rice, raw chicken, drained beans.
almond butter: almond_butter
almond milk: almond_milk
almonds: almonds
anchovies: anchovies
apple: apple
apple juice: apple_juice
asparagus: asparagus_raw
aubergine: aubergine_raw
avocado: avocado
baby spinach: spinach
back bacon: back_bacon_raw
baguette: baguette
baked beans: baked_beans
baking powder: baking_powder
balsamic vinegar: balsamic_vinegar
banana: banana
basil: basil
basmati rice: white_rice_dry
bay leaves: bay_leaf
beansprouts: beansprouts
beef stock: beef_stock
black beans: black_beans
black olives: olives
black tea: tea_black
black-eyed beans: black_eyed_beans
blackberries: blackberries
blueberries: blueberries
braising beef: stewing_beef_raw
breadcrumbs: breadcrumbs
broccoli: broccoli_raw
brown rice: brown_rice_dry
brown sugar: brown_sugar
buckwheat flour: buckwheat_flour
bulgur wheat: bulgur_wheat_dry
butter: butter
butter beans: butter_beans
butternut squash: butternut_squash_raw
cannellini beans: cannellini_beans
capers: capers
caraway seeds: caraway_seeds
carrot: carrot
cashews: cashews
caster sugar: sugar
cauliflower: cauliflower_raw
cayenne pepper: cayenne_pepper
celery: celery
chapatis: chapati
cheddar: cheddar
cherries: cherries
cherry tomatoes: cherry_tomatoes
chia seeds: chia_seeds
chicken breast: chicken_breast_raw
chicken stock: chicken_stock_from_a_cube
chicken thighs: chicken_thigh_raw
chickpeas: chickpeas
chilli flakes: cayenne_pepper  # nearest equivalent
chilli powder: chilli_powder
chives: chives
chopped tomatoes: chopped_tomatoes
chorizo: chorizo
cider vinegar: cider_vinegar
cocoa powder: cocoa_powder
coconut milk: coconut_milk_tinned
cod: cod_raw
cooked beetroot: beetroot
cooked brown rice: brown_rice
cooked chicken: chicken_breast
cooked lentils: lentils
cooked prawns: prawns
cooked white rice: white_rice
corn tortillas: corn_tortilla
cornflour: cornflour
cottage cheese: cottage_cheese
courgette: courgette_raw
couscous: couscous_dry
cucumber: cucumber
cumin seeds: cumin
curry powder: curry_powder
dark chocolate: dark_chocolate
desiccated coconut: desiccated_coconut
digestive biscuits: graham_cracker  # nearest equivalent
Dijon mustard: mustard
dill: dill
dried apricots: dried_apricots
dried oregano: dried_oregano
dumpling wrappers: dumpling_wrappers
edamame: edamame
egg noodles: egg_noodles_dry
eggs: egg_raw
espresso: espresso
fat-free Greek yoghurt: greek_yoghurt_fat_free
feta: feta
figs: fig
filo pastry: filo_pastry
firm tofu: tofu
fish sauce: fish_sauce
fish stock: fish_stock
flaked almonds: almonds
flattened rice: white_rice_dry  # nearest equivalent
flour tortillas: tortilla_wrap
fresh coriander: coriander
fresh ginger: ginger
fresh thyme: thyme
frozen berries: frozen_berries
frozen peas: peas
garam masala: curry_powder  # nearest equivalent
garlic: garlic
glass noodles: glass_noodles_dry
gnocchi: gnocchi
gochujang: miso_paste  # nearest equivalent
gram flour: gram_flour
granola: granola
grapes: grapes
green beans: green_beans_raw
green chilli: green_chilli
green lentils: green_lentils_dry
green pepper: green_pepper
ground allspice: allspice
ground cardamom: cardamom
ground cinnamon: cinnamon
ground coriander: ground_coriander
ground cumin: cumin
ground ginger: ground_ginger
ground nutmeg: nutmeg
ground turmeric: turmeric
Gruyère: gruyere
haddock: haddock_raw
half-fat crème fraîche: soured_cream_light  # nearest equivalent
halloumi: halloumi
ham: ham
harissa: sriracha  # nearest equivalent
hazelnuts: hazelnuts
hoisin sauce: hoisin_sauce
honey: honey
horseradish: horseradish
hummus: hummus
Italian-style hard cheese: parmesan
jasmine rice: white_rice_dry
kale: kale
ketchup: ketchup
kidney beans: kidney_beans
kimchi: kimchi
kiwi fruit: kiwi
lamb mince: lamb_mince_raw
lasagne sheets: pasta_dry
lean beef mince: beef_mince_lean_raw
lean pork mince: pork_mince_lean_raw
leeks: leek_raw
lemon: lemon
lemon juice: lemon_juice
lemon zest: lemon_zest
lemongrass: lemongrass
light cream cheese: cream_cheese_light
light mayonnaise: mayonnaise_light
lime juice: lime_juice
linguine: pasta_dry
little gem lettuce: lettuce
macaroni: pasta_dry
mackerel: mackerel_raw
mangetout: mangetout
mango: mango
mango chutney: chutney
maple syrup: maple_syrup
matcha: matcha_powder
Medjool dates: dates
meringue nests: meringue
mint: mint
mozzarella: mozzarella
mushrooms: mushrooms
mussels: mussels_raw
mustard seeds: mustard_seeds
natural yoghurt: yoghurt_plain
new potatoes: potato_raw
nori: dried_seaweed
olive oil: olive_oil
onion: onion
orange: orange
orange juice: orange_juice
orange zest: orange_zest
orzo: pasta_dry
oyster sauce: oyster_sauce
paella rice: risotto_rice_dry
pak choi: pak_choi
paneer: paneer
paprika: paprika
Parmesan: parmesan
parsley: parsley
passata: passata
peach: peach
peanut butter: peanut_butter
peanuts: peanuts
pear: pear
pearl barley: pearl_barley_dry
penne: pasta_dry
pine nuts: pine_nuts
pineapple: pineapple
pink grapefruit: grapefruit
pinto beans: pinto_beans
pistachios: pistachios
plain flour: plain_flour
plums: plum
polenta: polenta_dry
pomegranate seeds: pomegranate
popping corn: popping_corn
pork fillet: pork_fillet_raw
potatoes: potato_raw
pumpkin seeds: pumpkin_seeds
quinoa: quinoa_dry
radishes: radish
raisins: raisins
rapeseed oil: rapeseed_oil
raspberries: raspberries
raw beetroot: beetroot_raw
raw king prawns: prawns_raw
red cabbage: red_cabbage
red chilli: red_chilli
red lentils: red_lentils_dry
red onion: onion
red pepper: red_pepper
red wine: red_wine
red wine vinegar: red_wine_vinegar
rice noodles: rice_noodles_dry
rice paper: rice_paper
rice vinegar: cider_vinegar  # nearest equivalent
ricotta: ricotta
risotto rice: risotto_rice_dry
rocket: rocket
rolled oats: oats
rosemary: rosemary
rye bread: rye_bread
saffron: saffron
sage leaves: thyme  # nearest equivalent
salmon: salmon_raw
sardines: sardines_tinned
scallops: scallops_raw
sea bass: sea_bass_raw
semi-skimmed milk: milk_semi_skimmed
sesame oil: sesame_oil
sesame seeds: sesame_seeds
shallots: shallot
shiitake mushrooms: shiitake_mushrooms
silken tofu: silken_tofu
single cream: single_cream
sirloin steak: sirloin_steak_raw
smoked haddock: smoked_haddock
smoked mackerel: mackerel  # nearest equivalent
smoked paprika: paprika
smoked salmon: smoked_salmon
soba noodles: soba_noodles_dry
soft goat's cheese: goats_cheese
sourdough: sourdough_bread
soured cream: soured_cream
soy sauce: soy_sauce
soya milk: soya_milk
spaghetti: pasta_dry
sparkling water: sparkling_water
spring onions: spring_onion
sriracha: sriracha
star anise: star_anise
Stilton: blue_cheese
strawberries: strawberries
sushi rice: risotto_rice_dry
swede: swede_raw
sweet potato: sweet_potato_raw
sweetcorn: sweetcorn
tahini: tahini
tamarind paste: tamarind
Thai green curry paste: sriracha  # nearest equivalent
tinned fava beans: fava_beans_tinned
tinned salmon: salmon_tinned
tomato purée: tomato_puree
tomato salsa: salsa
tomatoes: tomato
tuna: tuna_tinned
turkey mince: turkey_mince_raw
vanilla extract: vanilla_extract
vegetable stock: vegetable_stock
walnuts: walnuts
water: water
watercress: watercress
watermelon: watermelon
whipping cream: whipping_cream
white cabbage: cabbage
white miso: miso_paste
white wine: white_wine
wholegrain mustard: mustard
wholemeal bread: wholemeal_bread
wholemeal flour: wholemeal_flour
wholemeal pitta: wholemeal_pitta
wholemeal rolls: wholemeal_roll
wholemeal tortillas: wholemeal_wrap
wholewheat penne: wholewheat_pasta_dry
Worcestershire sauce: worcestershire_sauce
yellow pepper: yellow_pepper
