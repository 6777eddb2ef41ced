# A food identifier, then brands and shop wordings that stand for it on receipts and labels.
apple: [
  golden, gala, granny, chantecler, reinette, royal gala, fuji, boskoop, canada grise, elstar,
  ariane, cortland, mcintosh, spartan, jonagold,
]
pear: [conference, williams, comice, guyot, abate, rochas]
potato: [
  charlotte, ratte, amandine, agata, bintje, cherie, monalisa, pompadour, mousline, pdt conso,
  rissolee,
]
tomato: [grappe, cotelee, noire de crimee, marmande, allongee]
grape: [italia, muscat, lavallee]
milk: [grandlait, viva, quebon, natrel, matin leger]
butter: [plaquette beurre, motte, beurrier, beurre moule, gastronomique doux]
margarine: [planta fin, primevere, becel]
creme_fraiche: [bridelice, creme frais]
light_cream: [fleurette, creme fluide]
yogurt: [
  perle de lait, taillefine, brasse, bifidus, veloute nature, yopa, gervita, fjord, sojasun,
  danacol, liberte, iogo, oikos, mamie nova, malo, ferme des peupliers, siggis, hipro, light free,
]
fruit_yogurt: [panier de yoplait, frulos]
fromage_blanc: [danonino, gervais, calin, petits filous, jockey]
pudding: [
  flanby, ile flottante, mont blanc, creme vanille, creme chocolat, creme brulee, viennois,
  semoule au lait, petit pot de creme, oeufs au lait, tiramisu, panna cotta, pouding, clafoutis,
]
cheese: [
  apericube, munster, chaussee aux moines, port salut, saint albray, ossau iraty, maroilles,
  st nectaire, fol epi, etorki, epoisses, pont l eveque, livarot, chaource, mont d or, abondance,
  saint marcellin, st marcellin, st felicien, brebis, vieux pane, chaumes, saint paulin, oka,
  fondue, cancoillotte, maasdam, salers, brillat savarin, pave d affinois, neufchatel,
]
cream_cheese: [tartare ail, carre frais, vqr, madame loik, chavroux tartine]
camembert_cheese: [coeur de lion, le rustique]
blue_cheese: [saint agur, fourme, bresse bleu]
goat_cheese: [
  buche chevre, chavroux, sainte maure, rocamadour, cabecou, chabichou, picodon, selles sur cher,
  petit billy,
]
ham: [bon paris, jambon paris, mortadelle, torchon, epaule cuite]
frankfurter: [strasbourg]
sausage: [
  chipo, toulouse, montbeliard, morteau, andouillette, diot, crepinette, boudin blanc, cervelas,
  andouille,
]
salami: [
  justin bridou, cochonou, baton de berger, coppa, fuet, pave poivre, mini stick, saucisse sec,
]
beef_steak: [onglet, tournedos, hampe, surlonge, contre filet, pave boeuf]
burger_patty: [st hache]
pate: [mousse canard, cretons, pate croute, mousse foie, henaff]
crab_stick: [coraya, batonnet saveur, batonnet moelleux]
white_fish: [julienne de poisson, panga, raie, rouget, fletan, espadon, saumonette, lingue]
bread: [
  pain campagne, pain cereale, miche, pave campagne, batard, boule tranchee, pain levain, ciabatta,
  fougasse, epeautre, pain nordique, gros pain, pain polaire,
]
baguette: [flute, banette, baguettine]
brioche: [pitch, gache, doowap, tressee]
sweet_bun: [chausson, pain raisin, chouquette]
cake: [
  savane, napolitain, millefeuille, moelleux, pain d epice, barre patissiere, far breton, fondant,
  cannele, brossard, papy brossard, lulu ourson, galette des rois, fraisier, foret noire,
  paris brest, buche patissiere, buche de noel,
]
fruit_pie: [tartelette]
rusk: [heudebert, krisprolls, wasa, petit grille, toast, tartine craquante, pelletier]
rice: [uncle bens, taureau aile]
breakfast_cereal: [
  miel pops, special k, tresor, lion cereale, nesquik cereale, frosties, smacks, coco pops,
  golden grahams, cookie crisp, fitness, cheerios, weetabix, petales,
]
granola: [cruesli, extra pepites, jordans, country crisp]
sugar: [daddy, beghin say, saint louis, vergeoise]
salt: [la baleine, cerebos]
stock_cube: [bouillon, fumet, court bouillon]
soup: [
  veloute legume, royco, gaspacho, mouline, bisque, veloute potiron, veloute tomate,
  veloute poireau, minestrone,
]
baby_food: [
  bledina, bledichef, naturnes, gallia, guigoz, bledine, hipp, babybio, good gout, lait croissance,
]
pasta_sauce: [bolognaise, sauce italienne, napolitaine, zapetti]
ready_meal: [
  cassoulet, choucroute garnie, hachis, pastabox, blanquette, gratin, parmentier, tartiflette,
  quenelle, brandade, moussaka, couscous royal, chili con carne, petit sale lentilles,
  tomate farcie, aligot, tripes, pate chinois, poutine, tajine, cannelloni, xtrem box,
  bouchee reine, saucisse lentilles, ratatouille,
]
mayonnaise: [
  benedicta, aioli, bearnaise, sauce burger, sauce samourai, sauce andalouse, sauce pommes frites,
]
vegetable_oil: [isio, tournesol, colza]
olive_oil: [puget]
chocolate_spread: [nocciolata]
jam: [confipote, gelee, pate de coing, conf fraise, conf abricot, conf framboise]
cookie: [
  petit ecolier, pepito, granola lu, oreo, mikado, pims, belvita, galette, palmito, barquette lu,
  boudoir, bn, delacre, langue de chat, palet breton, chamonix, paille d or, figolu, roudor,
  sprits, bastogne, cigarette russe, tuile, macaron, meringue, gerble, kango, choco bn, congolais,
  navette, cuillere, petit brun, the brun, dinosaurus, finger, napolitain signature, bn fraise,
  bn chocolat, bn vanille,
]
cracker: [
  belin, monaco, apero, aperitif, gressin, craquelin, chipster, flutes sesame, mini pizza belin,
  croustillant apero,
]
potato_chip: [lays, vico, brets, monster munch, croustilles, tyrrells]
chocolate: [
  lindt, cote d or, ferrero, poulain, crunch, kit kat, twix, snickers, mars, bueno, galak, m ms,
  maltesers, toblerone, rocher, mon cheri, pyreneens, schoko bons, ragusa, balisto, bounty,
  smarties, praline, truffe, papillote,
]
candy: [
  carambar, lutti, krema, tic tac, ricola, chupa chups, mentos, arlequin, la pie qui chante,
  michoko, regalad, pastille, nougat, dragee, reglisse, skittles, tetes brulees, pate de fruit,
]
gummy_candy: [dragibus, tagada, schtroumpf, croco]
chewing_gum: [hollywood, freedent]
peanut: [benenuts]
cereal_bar: [grany]
bottled_water: [
  vittel, contrex, hepar, mont roucous, thonon, eau source, courmayeur, wattwiller, plancoet, eska,
  st amand,
]
sparkling_water: [
  pellegrino, salvetat, quezac, st yorre, vichy, rozana, vals, eau gazeifiee, eau gaz,
]
soda: [fanta, seven up, gini, ricqles, boisson gazeuse]
juice: [pur jus, joker, pago, pulco, multifruit, innocent, pressade, multivitamine]
iced_tea: [fuze tea, nestea, may tea]
fruit_syrup: [teisseire, moulin de valdonne]
energy_drink: [monster]
coffee: [
  carte noire, senseo, tassimo, dolce gusto, lavazza, grand mere, espresso, arabica, l or,
  nespresso, malongo, expresso, lungo, ristretto, deca, robusta, van houtte,
]
instant_coffee: [ricore, maxwell, chicoree, cappuccino]
hot_chocolate: [banania, benco, ovomaltine, grand arome, van houten]
black_tea: [lipton yellow]
beer: [
  kro, desperados, grimbergen, pelforth, hoegaarden, affligem, chouffe, goudale, jenlain, tourtel,
  fischer, ipa, molson, labatt, corona,
]
red_wine: [
  merlot, beaujolais, medoc, saint emilion, cdr, corbieres, cahors, chinon, bourgueil,
  saumur champigny, minervois, madiran, brouilly, morgon, pinot noir, cabernet, gigondas, buzet,
  bergerac, fitou,
]
white_wine: [
  riesling, sauvignon, chablis, gewurztraminer, sancerre, monbazillac, sylvaner, jurancon, aligote,
  tariquet, sauternes, pinot gris,
]
sparkling_wine: [mousseux, clairette, blanquette de limoux]
ice_cream: [
  carte d or, haagen dazs, cone glace, ben jerrys, viennetta, vacherin, buche glacee,
  batonnet glace,
]
fish_finger: [croustibat, colin pane, cabillaud pane]
rice_cracker: [galette de riz souffle]
corn_snack: [curly]
fruit_drink: [oasis, capri sun]
liqueur: [ricard, pastis, martini, baileys, porto, suze, aperol, cointreau, picon, cognac, calvados]
vodka: [poliakov, smirnoff]
strawberry: [mara des bois, ciflorette, charlotte fraise]
melon: [charentais, cantaloup, melon miel]
orange: [maltaise, navel, sanguine]
mandarin: [clem, clemenvilla, orri]
lettuce: [coeur de laitue]
salad_green: [melange gourmand, mélange printanier]
pumpkin: [giraumon]
mushroom: [girolle, cepe, champignon paris, chanterelle]
green_bean: [h vert, haricot beurre, coco plat, mange tout]
white_bean: [mogette, lingot, feves au lard]
green_pea: [pois carotte, p pois, pois extra fin]
frozen_vegetable: [
  poelee, jardiniere, printaniere, julienne legume, brunoise, legumes vapeur, legumes couscous,
]
greek_yogurt: [grec, grecque]
sliced_cheese: [croque emmental, fromage burger]
mozzarella_cheese: [di bufala]
chicken: [coquelet, chapon, poule, gesier]
turkey: [escalope dinde, saute dinde]
pork: [rouelle, palette, jarret, saute porc, petit sale, jambonneau, grillade porc]
pork_shoulder: [echine]
pork_belly: [poitrine porc, flanc porc]
beef: [basse cote, tartare boeuf, joue boeuf]
veal: [paupiette, osso bucco, tendron]
lamb: [souris agneau]
duck: [confit canard, manchon]
prosciutto: [serrano, bayonne, parme, speck, aoste, bresaola, grisons]
clam: [praire]
salmon_roe: [oeufs de truite]
dip: [tarama, tzatziki, tapenade, tartinade, ktipiti, trempette]
white_bread: [american sandwich, extra moelleux, pain tranche]
pastry: [kouign amann, suisse chocolat]
crepe: [galette sarrasin, galette ble noir, whaou]
pasta: [rigatoni, coudes, serpentini, tortis, crozets, pipe rigate, orecchiette, conchiglie]
ravioli: [cappelletti, girasoli]
bulgur: [ble precuit]
instant_noodle: [suzi wan nouilles, yum yum, oyakata, soba cup]
oat: [gruau]
meat_pie: [tourtiere, feuillete jambon, roule fromage]
pizza: [flammekueche, tarte flambee, pissaladiere, fraich up, margherita]
sandwich: [tendre croc, panini, club jambon, cheeseburger, pain bagnat]
spring_roll: [samoussa, accras, pate imperial]
french_fry: [pommes duchesse, just au four]
applesauce: [pomme poire gourde, gourde, dessert fruitier]
baking_powder: [alsa, poudre a pate]
dark_chocolate: [nestle dessert, excellence noir]
cola: [breizh cola]
herbal_tea: [tilleul, camomille, nuit tranquille, rooibos]
rose_wine: [cotes de provence, cabernet d anjou, tavel]
whisky: [william peel, clan campbell, ballantines, jack daniels]
stewing_beef: [bourguignon a mijoter, viande bourguignon]
