# A food identifier, then brands and shop wordings that stand for it on receipts and labels.
apple: [
  royal gala, gala, fuji, mcintosh, golden delicious, red delicious, ambrosia, cosmic crisp,
  bramley, jazz, cortland, jonagold, kanzi, cox, rockit, sweetango,
]
pear: [bartlett, anjou, bosc, conference, packham]
mandarin: [cuties, halos, tangelo, clem, sumo citrus, afourer, peelers, minneola]
orange: [navel, valencia, cara cara]
avocado: [hass]
kiwi: [zespri]
melon: [rockmelon, galia, piel de sapo]
potato: [
  russet, yukon, king edward, agria, idaho, charlotte, desiree, jersey royals, fingerling, kipfler,
  creamer potato, sebago, carisma, vivaldi,
]
tomato: [roma, beefsteak tomato, on the vine, truss, campari, heirloom, tov, vine ripe]
onion: [vidalia, walla walla]
salad_green: [
  mesclun, salad mix, coleslaw mix, baby leaf, leaf mix, mixed leaf, power greens, bistro salad,
  italian blend,
]
chili_pepper: [habanero, poblano, anaheim, scotch bonnet, birds eye chili, fresno]
mushroom: [baby bella, portabella, crimini, closed cup, swiss brown]
milk: [
  homogenized, vitamin d milk, fairlife, natrel, lactantia milk, blue top, full cream,
  filtered milk, fine filtered, "2% filtered", arla bob, horizon, darigold, pura, dairy farmers,
  neilson, sealtest, beatrice, dairyland, vit d, hood whole, farmhouse gold, filtered whole, uht,
]
low_fat_milk: [
  trim milk, green top, smarter white, semi skim, hilo, partly skimmed, "reduced fat 2%",
  "low fat 1%",
]
flavored_milk: [
  nesquik, yazoo, big m, up go, trumoo, yoo hoo, frijj, core power, muscle milk, premier protein,
  protein shake,
]
soy_milk: [soy beverage, soy drink, bonsoy]
oat_milk: [oat beverage, planet oat, barista oat, minor figures]
almond_milk: [almond beverage, silk almond, califia, nutpods]
whipped_cream: [reddi wip, whipped topping]
butter: [western star, spreadable, plugra, country life, mainland buttersoft]
margarine: [
  becel, country crock, meadowlea, clover spread, olivio, utterly butterly, bertolli spread,
  nuttelex, smart balance, earth balance, blue bonnet, imperial spread, parkay, icbinb, stork,
  vitalite, olive spread, flora,
]
egg: [
  egglands, vital farms, happy egg, pete gerry, sunny queen, egg beaters, large brown,
  pasture raised,
]
yogurt: [
  activia, danone, dannon, muller, stonyfield, iogo, astro, noosa, siggis, yeo valley, gogurt,
  yop original, yop light, light fit, two good, wallaby, brown cow, onken, petits filous, frubes,
  munch bunch, jalna, gippsland, vaalia, yopro, farmers union, muller corner, liberte, danimals,
  yoplait go,
]
greek_yogurt: [
  oikos, greek gods, chob, greek plain, greek style, greek nonfat, total greek, fage total,
]
yogurt_drink: [danactive, yop, drinkable yogurt, benecol, lassi]
cheese: [
  laughing cow, velveeta, pepper jack, muenster, dairylea, queso, paneer, colby jack, asiago,
  fontina, manchego, wensleydale, double gloucester, cotija, queso fresco, romano, port salut,
  leerdammer,
]
cheddar_cheese: [
  tasty cheese, cracker barrel, pilgrims choice, extra sharp, extra mature, tasty block,
  bega tasty, seriously strong, davidstow, old cheddar,
]
cream_cheese: [philly, neufchatel, schmear]
pudding: [
  snack pack pudding, snack pack, jello pudding, kozy shack, trifle, tiramisu, creme brulee,
  panna cotta, flan,
]
chicken_wing: [chicken nibbles, wingettes, drumettes]
beef_steak: [
  striploin, ny strip, t bone, porterhouse, scotch fillet, rump, flank, skirt steak, flat iron,
  filet mignon, cube steak, strip steak, hanger steak, minute steak, eye fillet, sizzle steak,
]
beef: [
  chuck, angus, silverside, tri tip, eye of round, bottom round, top round, london broil,
  blade roast, oxtail, carne asada, roasting joint, beef chk, beef fajitas, fajita meat,
]
ground_beef: [hamburger meat, ground round, ground sirloin, lean ground, steak mince]
burger_patty: [
  angus burger, patty, quarter pounder, sliders, bubba burger, beyond burger, impossible burger,
  rissoles, grillsteak,
]
sausage: [
  brats, johnsonville, bangers, cumberland, andouille, richmond, aidells, lil smokies, snags,
  kransky, boudin, linguica, summer sausage, pigs in blankets, brown n serve, italian links,
  breakfast links, vienna sausage, strasburg,
]
frankfurter: [franks, ball park, nathans, hebrew national, corn dog, bun length]
ham: [
  bologna, black forest ham, spiral sliced, mortadella, devon, wafer thin, canadian bacon,
  lunchmeat, cold cuts,
]
bacon: [streaky, short cut, middle rashers, hickory smoked thick, bacon bits]
roast_chicken: [rotisserie]
white_fish: [
  hoki, swai, barramundi, mahi, flathead, rockfish, grouper, perch, swordfish, tarakihi, gurnard,
  monkfish,
]
bread: [
  loaf, wonder, natures own, daves killer, helgas, vogels, toastie, focaccia, multigrain, artesano,
  seven grain, oatnut, butterbread, honey wheat, killer bread, bloomer, farmhouse loaf, batch loaf,
  best of both, challah, texas toast, italian loaf, french loaf, pane di casa, cob loaf, ezekiel,
  brownberry, oroweat, bimbo, abbotts, wonder white, thick white, cornbread, soda bread, soreen,
  tiger bread, tiger loaf,
]
bread_roll: [
  kings hawaiian, kaiser, hoagie, sub roll, bolillo, hawaiian roll, buttermilk biscuits, barm,
  teacake, sandwich thins, petit pain, finger roll, crusty roll,
]
cake: [
  mr kipling, little debbie, twinkies, hostess, tastykake, entenmanns, swiss roll, victoria sponge,
  lamington, pavlova, battenberg, bakewell, mini rolls, panettone, zebra cakes, ding dongs,
  mud cake, loaf cake, carrot cake,
]
sweet_bun: [
  pop tarts, honey bun, toaster strudel, toaster pastry, concha, iced bun, belgian bun,
  chelsea bun,
]
waffle: [eggo]
fruit_pie: [pie, mince pies, crumble, cobbler]
pasta: [
  rotini, ziti, bow tie, shells, spirals, cavatappi, conchiglie, orecchiette, ditalini, banza,
  ronzoni, creamette, muellers, pasta roni,
]
macaroni: [mac cheese, kraft dinner, elbows, mac n cheese, shells cheese, easy mac]
instant_noodle: [
  indomie, indo mie, mi goreng, maruchan, top ramen, nongshim, shin ramyun, super noodles,
  mr noodles, buldak, samyang, nissin, fantastic noodles, koka,
]
rice: [
  uncle bens, bens original, tilda, sunrice, rice a roni, mahatma, minute rice, calrose,
  long grain, jasmine, nishiki, zatarains, pilau,
]
breakfast_cereal: [
  frosted flakes, froot loops, weet bix, rice krispies, raisin bran, lucky charms, shreddies,
  coco pops, nutri grain, chex, mini wheats, cinnamon toast crunch, honey bunches, honey nut,
  crunchy nut, corn pops, apple jacks, cocoa puffs, cocoa pebbles, fruity pebbles, capn crunch,
  captain crunch, trix, kix, life cereal, grape nuts, bran flakes, all bran, shredded wheat,
  frosties, krave, golden grahams, reeses puffs, honeycomb cereal, sultana bran, just right,
  cookie crisp, wheaties, ctc, hbo oats, magic spoon, fruit fibre,
]
cereal_bar: [
  clif, kind bar, nature valley, larabar, muesli bar, rxbar, flapjack, chewy bar, quest bar,
  fiber one, luna bar, fig bar, nv crunchy, nv bar, nakd, trek bar, lcms, krispies treats, zbar,
  perfect bar, brunch bar, made good, go ahead, oat bar,
]
soup: [
  progresso, chowder, bisque, cup a soup, minestrone, cream mushroom, cream chicken, chunky soup,
  ramen broth, gumbo, chicken noodle, pho, baxters, new covent garden,
]
pasta_sauce: [
  ragu, prego, raos, classico, marinara, alfredo, leggos, arrabbiata, vodka sauce, pizza sauce,
  loyd grossman, tomato basil sauce, manwich, bertolli sauce, tomato basil,
]
canned_tuna: [starkist, chunk light, albacore, solid white, chicken of the sea, sirena, skipjack]
stock_cube: [bisto]
canned_tomato: [rotel, san marzano, petite diced, stewed tomato]
gherkin: [
  vlasic, claussen, dill spears, dill chips, mt olive, kosher dill, pickle chips,
  bread butter chips,
]
baby_food: [
  gerber, ellas kitchen, beech nut, happy baby, similac, enfamil, aptamil, cow gate,
  infant formula, raffertys, plum organics,
]
mayonnaise: [best foods, miracle whip, kewpie, aioli, dukes, vegenaise]
hot_sauce: [
  franks red hot, cholula, tapatio, valentina, texas pete, buffalo sauce, peri peri, nandos,
  taco sauce, enchilada sauce,
]
salad_dressing: [
  ranch, hidden valley, salad cream, thousand island, wishbone, kens, hvr, italian dressing,
  blue cheese dressing, honey mustard dressing,
]
barbecue_sauce: [sweet baby rays, steak sauce, stubbs, kc masterpiece]
peanut_butter: [jif, skippy, almond butter, nut butter, peter pan, justins, sun pat]
vegetable_oil: [
  crisco, mazola, wesson, canola, cooking spray, frylight, avocado oil, rice bran oil, crisp n dry,
]
hummus: [sabra]
sugar: [splenda, stevia, sweetener, granulated, caster]
potato_chip: [
  ruffles, kettle chips, smiths, bluebird, miss vickies, mccoys, cape cod, kettle, hula hoops,
  quavers, tyrrells, sensations, pom bear, utz, herrs, zapps, red rock deli, thins chips, popchips,
  french fries crisps, old dutch, ready salted, salt vinegar, veggie straws,
]
tortilla_chip: [
  tostitos, fritos, takis, sunchips, corn chips, santitas, late july, ccs, on the border,
  grain waves,
]
cracker: [
  triscuit, wheat thins, cheez it, goldfish, jatz, ryvita, jacobs, club crackers, townhouse,
  toasteds, graham, arnotts shapes, savoy crackers, cruskits, vita weat, salada, mini cheddars,
  carrs, oatcakes, breadsticks, pita chips, nut thins, poppadoms, premium plus,
]
popcorn: [
  smartfood, skinny pop, orville, pop secret, act ii, boom chicka, butterkist, cobs popcorn,
  kettle corn,
]
cookie: [
  chips ahoy, hobnobs, tim tam, biscoff, jaffa cakes, belvita, milano, nutter butter, nilla,
  fig newtons, tates, famous amos, fudge stripes, teddy grahams, custard creams, bourbon creams,
  rich tea, jammie dodgers, ginger nuts, maryland cookies, scotch finger, tiny teddy, anzac,
  penguin, biscotti, macaron, snickerdoodle, malted milk, party rings, wagon wheels, mint slice,
]
chocolate: [
  hersheys, cadbury, lindt, lindor, twix, reeses, mars bar, maltesers, toblerone, ferrero, kinder,
  whittakers, ghirardelli, galaxy, milky way, m ms, twirl, wispa, aero, yorkie, smarties,
  minstrels, celebrations, quality street, after eight, terrys, freddo, cherry ripe, butterfinger,
  almond joy, musketeers, baby ruth, kisses, godiva, tonys, milka, ritter, rolo, dove promises,
  peanut butter cups, caramilk, coffee crisp, truffles, creme egg, flake bar,
]
candy: [
  skittles, starburst, twizzlers, mentos, tic tac, lollies, licorice, jolly rancher, nerds,
  airheads, life savers, werthers, altoids, tootsie, swedish fish, mike ike, jelly belly,
  jelly beans, polo mints, fudge, toffee, allens, chupa chups, red vines, laffy taffy,
  ice breakers, pastilles,
]
gummy_candy: [
  sour patch, gummi, trolli, fruit snacks, fruit roll ups, gushers, wine gums, jelly babies,
  percy pig, rowntrees, maynards, fruit by the foot,
]
chewing_gum: [trident, wrigleys, orbit, extra gum, dentyne, hubba bubba, airwaves, eclipse]
mixed_nut: [planters, brazil nuts]
cola: [dr pepper, pepsi max, rc cola]
soda: [
  mountain dew, mtn dew, seven up, schweppes, root beer, orangeade, irn bru, sunkist, fresca,
  kombucha, bundaberg, tango, crush, squirt, barqs, a w root, mug root, starry, sierra mist,
  jarritos, olipop, poppi, zevia, lilt, vimto, solo lemon, kirks, cream soda, big red, faygo,
  shasta,
]
sparkling_water: [
  la croix, pellegrino, bubly, topo chico, sparkling, sparkling ice, waterloo, spindrift,
  liquid death,
]
bottled_water: [
  dasani, aquafina, fiji water, smartwater, poland spring, volvic, pure life, mount franklin,
  purified water, drinking water, deer park, ozarka, zephyrhills, arrowhead, ice mountain,
  crystal geyser, essentia, highland spring, buxton, distilled, alkaline water, lifewtr,
  pump water, puraqua, nestle water,
]
orange_juice: [simply orange, floridas natural, no pulp, with bits, pulp free]
juice: [
  nectar juice, juicy juice, cranberry cocktail, golden circle, nudie, copella, jumex, clamato,
]
fruit_syrup: [robinsons]
smoothie: [innocent, naked juice]
sports_drink: [
  powerade, body armor, vitaminwater, prime hydration, electrolit, liquid iv, pedialyte,
]
energy_drink: [rockstar, celsius, alani, ghost energy, mother energy, relentless]
coffee: [
  folgers, maxwell house, lavazza, nespresso, k cup, peets, cafe bustelo, mccafe, dunkin, keurig,
  green mountain, eight oclock, illy, vittoria, tassimo, dolce gusto, french roast, dark roast,
  medium roast, breakfast blend, pike place, colombian, donut shop, decaf, taylors,
]
instant_coffee: [kenco, moccona, gold blend, douwe egberts, tasters choice, azera]
iced_coffee: [frappuccino, stok, ice break, mocha]
black_tea: [
  tetley, yorkshire tea, dilmah, typhoo, english breakfast, bigelow, bushells, red rose, chai,
  luzianne,
]
iced_tea: [snapple, arizona, pure leaf, nestea, gold peak, brisk, sweet tea]
hot_chocolate: [milo, swiss miss, ovaltine]
beer: [
  bud light, coors, miller lite, corona, stella artois, modelo, michelob, carlsberg, peroni,
  molson, pale ale, busch, natural light, pabst, yuengling, blue moon, dos equis, pacifico,
  sam adams, lagunitas, sierra nevada, carling, fosters, madri, birra moretti, san miguel, brewdog,
  doom bar, coopers, great northern lager, xxxx gold, victoria bitter, carlton, asahi, stout,
  pilsner, mich ultra, keystone,
]
cider: [strongbow, magners, angry orchard, kopparberg, thatchers, somersby, rekorderlig]
red_wine: [
  cabernet, shiraz, rioja, cab sauv, zinfandel, chianti, tempranillo, red blend, syrah, port wine,
]
white_wine: [sauv blanc, pinot gris, riesling, moscato, chard wine, chenin, semillon]
canned_cocktail: [
  white claw, high noon, twisted tea, mikes hard, smirnoff ice, cutwater, cruiser, truly seltzer,
]
whisky: [
  jack daniels, jameson, jim beam, crown royal, fireball, makers mark, johnnie walker,
  famous grouse,
]
ice_cream: [
  breyers, cornetto, klondike, blue bell, talenti, halo top, edys, dreyers, blue bunny, sundae,
  bulla, connoisseur, carte dor, viennetta, paddle pop, gaytime, cookie dough ice, rocky road,
  neapolitan, moose tracks, fudge bar, yasso, cherry garcia, ben jerry, phish food, chunky monkey,
  half baked, chocolate chip ice cream,
]
frozen_pizza: [
  digiorno, totinos, red baron, tombstone, dr oetker, freschetta, tonys pizza, jacks pizza,
  chicago town, goodfellas, bagel bites, pizza rolls, ristorante,
]
frozen_meal: [
  lean cuisine, stouffers, hot pockets, healthy choice, marie callenders, banquet, hungry man,
  smart ones, michelinas, devour, kid cuisine, amys bowl,
]
french_fry: [ore ida, wedges, crinkle cut, shoestring, home chips, curly fries, straight cut]
dumpling: [pierogi, dim sim, mandu, perogies]
chicken_thigh: [thighs]
lentil: [dal, dhal]
five_spice_powder: [five spice]
cottage_cheese: [cottage, small curd]
spaghetti: [angel hair]
prepared_salad: [
  egg salad, chicken salad, caesar, salad kit, chopped kit, cobb, macaroni salad, salad bowl,
  salad bar,
]
ready_meal: [
  pad thai, chow mein, cottage pie, shepherds pie, hamburger helper, lunchables, hotpot,
  toad in the hole, fish pie, chili con carne, carbonara, stroganoff, enchiladas, tamales,
  sweet sour chicken, mashed potato,
]
frozen_vegetable: [stir fry, steamfresh, steamers, california blend, normandy blend, winter veg]
croissant: [crescent]
sweet_potato: [sw potato, orange kumara, red kumara, gold kumara]
corn_snack: [
  cheetos, wotsits, twisties, cheezels, funyuns, bugles, pirates booty, monster munch, skips,
  nik naks, burger rings, popcorners, cheese balls, hippeas, chex mix,
]
fruit_drink: [
  capri sun, ribena, fruit shoot, sunny d, kool aid, hawaiian punch, hi c, snapple fruit, oasis,
  rubicon, crystal light, bai,
]
coffee_creamer: [coffee mate, international delight, natural bliss, int delight, intl delight]
ginger_ale: [canada dry]
vodka: [smirnoff, absolut, titos]
gin: [gordons, tanqueray, bombay sapphire]
liqueur: [baileys, kahlua]
rum: [bacardi, captain morgan]
coconut_water: [vita coco]
grape: [cotton candy grapes, concord, thompson seedless]
plum: [pluot, greengage]
banana: [cavendish]
mango: [ataulfo, kensington pride]
cherry: [rainier]
blueberry: [berry medley, b berries]
cherry_tomato: [cherubs, piccolo, sugardrop, baby plum, solanato]
cucumber: [qukes, persian cucumber]
zucchini: [yellow squash]
pumpkin: [acorn squash, spaghetti squash, delicata]
broccoli: [tenderstem, broccolette, rapini]
cabbage: [savoy, sweetheart, hispi, drumhead]
bok_choy: [pak choy, buk choy]
kale: [collard, lacinato, mustard greens, turnip greens]
lettuce: [green leaf, red leaf, butterhead, bibb, sweet gem, shredded iceberg]
romaine_lettuce: [cos, cos hearts]
bell_pepper: [mini pepper, pointed pepper, romano pepper, stoplight]
green_bean: [stringless, snap beans]
snow_pea: [sugar snap]
corn: [bicolor, cobettes]
radish_sprout: [alfalfa]
light_cream: [half n half, table cream, pouring cream, elmlea]
heavy_cream: [thickened cream, clotted cream, hwc]
sliced_cheese: [singles, tasty slices, deli deluxe]
shredded_cheese: [mexican blend, fiesta blend, pizza blend, mex blend]
mozzarella_cheese: [bocconcini]
fruit_jelly: [aeroplane jelly, hartleys jelly]
chicken: [fryer, leg quarter, split breast, maryland, giblets, gizzard]
chicken_breast: [
  boneless skinless breast, breast fillet, boneless breast, bs breast, bscb, chicken cutlet,
]
chicken_tender: [tenderloins chicken, goujons]
chicken_drumstick: [lovely legs]
chicken_nugget: [
  anytizers, popcorn chicken, chicken dippers, dino nuggets, chicken strips, chicken patty,
  chicken fries,
]
fried_chicken: [chicken kiev, chicken parmigiana, southern fried]
pork: [carnitas, pulled pork, hock, trotter, pork picnic]
pork_chop: [loin chop, center cut chop, loin steak, assorted chops, rib chop]
pork_rib: [baby back, st louis, country style ribs]
stewing_beef: [stew meat, gravy beef, casserole steak]
lamb: [forequarter, lamb shank]
salami: [soppressata, genoa, capicola, peperami, cabanossi, kabana, charcuterie]
deli_turkey: [ovengold, oven roasted turkey, smoked turkey, honey turkey]
beef_jerky: [slim jim, jack links, chomps, meat stick]
salmon: [sockeye, coho, tassal, huon]
trout: [steelhead, arctic char]
smoked_salmon: [gravlax]
tuna: [yellowfin]
mackerel: [kipper]
shrimp: [scampi]
fish_finger: [gortons, van de kamps, breaded cod, battered cod, fish fillet battered]
fish_cake: [crab cake]
burger_bun: [slider bun, potato roll, brioche bun]
pastry: [danish, bear claw, strudel, baklava, cannoli, yum yums]
tortilla: [
  soft taco, taco shells, tostada, carb balance, street taco, roti, chapati, fajita kit, taco kit,
]
doughnut: [krispy kreme, donettes, munchkins, timbits, fritter]
meat_pie: [ginsters, four n twenty, party pies, steak bake, scotch egg, empanada]
pancake: [pikelets]
pancake_mix: [bisquick, krusteaz, pearl milling, aunt jemima, kodiak]
shortcrust_pastry: [pie shell, jus rol]
puff_pastry: [filo, phyllo]
ravioli: [agnolotti, chef boyardee]
oat: [oat so simple, ready brek, steel cut, old fashioned oats, quick oats]
granola: [bear naked, purely elizabeth]
muesli: [alpen, dorset cereals]
chicken_stock: [bone broth, better than bouillon, stock pot]
curry_paste: [pataks, korma sauce, tikka sauce, simmer sauce, cooking sauce]
curry: [jalfrezi, rogan josh, madras, balti, biryani, vindaloo]
baked_bean: [beanz, pork n beans, bushs]
kidney_bean: [pinto, refried, chili beans, borlotti, black eye peas]
white_bean: [great northern, lima beans, cannellini]
green_pea: [mushy peas, sweet peas, marrowfat]
canned_peach: [fruit cup]
applesauce: [gogo squeez]
olive: [kalamata, castelvetrano, manzanilla]
relish: [branston, piccalilli]
mustard: [grey poupon, colmans, guldens]
salsa: [picante, pico de gallo, herdez, pace picante]
dip: [tzatziki, queso dip, french onion dip, spinach dip, taramasalata, baba ganoush, raita]
gravy: [gravox, gravy granules]
maple_syrup: [log cabin, mrs butterworth]
corn_syrup: [karo]
jam: [conserve, fruit spread, grape jelly, cottees]
olive_oil: [filippo berio, pompeian, cobram, colavita]
flour: [all purpose, self raising, self rising, gold medal, maseca, masa, atta, besan]
breadcrumb: [shake n bake]
chocolate_chip: [morsels, toll house, choc bits, baking chips]
powdered_sugar: [confectioners]
yeast: [fleischmanns]
salt: [morton, saxa, maldon]
chili_powder: [taco seasoning, fajita seasoning, cajun, tajin, chili seasoning]
rice_cracker: [sakata, snack a jacks, corn thins]
pretzel: [snyders, rold gold]
wafer: [tunnocks, loacker, blue riband, stroopwafel]
almond: [blue diamond]
raisin: [sun maid]
flavored_water: [propel, hint water, touch of fruit]
herbal_tea: [celestial, sleepytime, tazo, yogi, chamomile]
sparkling_wine: [brut]
ice_pop: [outshine, otter pops, bomb pop, calippo, zooper dooper, twister lolly]
pizza: [margherita, calzone]
burrito: [el monterey, chimichanga, taquitos, quesadilla]
hash_brown: [potato gems, tots, potato waffles]
spring_roll: [samosa, lumpia]
sandwich: [uncrustables, blt, panini, meal deal sub, sub sandwich]
tofu: [nasoya]
emmental_cheese: [swiss slices, baby swiss, sliced swiss]
chickpea: [garbanzo, chana, ceci]
frozen_berry: [berry blend, triple berry]
