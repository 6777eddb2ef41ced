- id: salt
  names:
    en: Salt
    ja: 塩
    zh: 盐
    fr: Sel
    ko: 소금
  aliases:
    en: [sea salt, table salt, kosher salt]
    ja: [しお, 食塩, あら塩, 粗塩]
    zh: [食盐, 食用盐, 海盐]
    fr: [sel fin, gros sel, fleur de sel]
    ko: [꽃소금, 천일염, 굵은소금, 맛소금]
  picture: salt
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 1825}
  shelf_life_source: estimate
  grams_per_unit: {bag: 500}
  grams_per_ml: 1.2
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 0
    protein_g: 0
    fat_g: 0
    carbs_g: 0
    salt_g: 96.89
    source: USDA SR28 02047 (Salt, table)

- id: black_pepper
  names:
    en: Black pepper
    ja: こしょう
    zh: 黑胡椒
    fr: Poivre
    ko: 후추
  aliases:
    en: [pepper, peppercorns, ground pepper]
    ja: [胡椒, 黒こしょう, ブラックペッパー, コショー, 塩こしょう]
    zh: [黑胡椒粉, 胡椒]
    fr: [poivre noir, poivre moulu]
    ko: [후춧가루, 통후추]
  picture: salt
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 730}
  shelf_life_source: FoodKeeper 469 (Black pepper, ground, dried, commercially bottled or purchased in bulk)
  grams_per_unit: {jar: 50}
  grams_per_ml: 0.47
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 251
    protein_g: 10.4
    fat_g: 3.3
    carbs_g: 64
    salt_g: 0.05
    source: USDA SR28 02030 (Spices, pepper, black)

- id: white_pepper
  names:
    en: White pepper
    ja: 白こしょう
    zh: 白胡椒粉
    fr: Poivre blanc
    ko: 백후추
  aliases:
    en: []
    ja: [ホワイトペッパー]
    zh: [白胡椒, 胡椒粉]
    fr: []
    ko: []
  picture: salt
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 912}
  shelf_life_source: FoodKeeper 238 (Spice/spices, ground)
  grams_per_unit: {jar: 40}
  grams_per_ml: 0.48
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 296
    protein_g: 10.4
    fat_g: 2.1
    carbs_g: 68.6
    salt_g: 0.01
    source: USDA SR28 02032 (Spices, pepper, white)

- id: sugar
  names:
    en: Sugar
    ja: 砂糖
    zh: 白糖
    fr: Sucre
    ko: 설탕
  aliases:
    en: [granulated sugar, caster sugar, white sugar]
    ja: [さとう, 上白糖, グラニュー糖]
    zh: [糖, 白砂糖, 绵白糖, 砂糖]
    fr: [sucre en poudre, sucre semoule, sucre en morceaux]
    ko: [백설탕, 흰설탕]
  picture: jar
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 1095}
  shelf_life_source: estimate
  grams_per_unit: {bag: 1000}
  grams_per_ml: 0.83
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 387
    protein_g: 0
    fat_g: 0
    carbs_g: 100
    salt_g: 0
    source: USDA SR28 19335 (Sugars, granulated)

- id: brown_sugar
  names:
    en: Brown sugar
    ja: 三温糖
    zh: 红糖
    fr: Cassonade
    ko: 흑설탕
  aliases:
    en: [demerara sugar, muscovado]
    ja: [さんおんとう, きび砂糖, 黒糖, 黒砂糖]
    zh: [黑糖]
    fr: [sucre roux, sucre de canne]
    ko: [황설탕, 갈색설탕]
  picture: brown_jar
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 540}
  shelf_life_source: estimate
  grams_per_unit: {bag: 500}
  grams_per_ml: 0.85
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 380
    protein_g: 0.1
    fat_g: 0
    carbs_g: 98.1
    salt_g: 0.07
    source: USDA SR28 19334 (Sugars, brown)

- id: powdered_sugar
  names:
    en: Powdered sugar
    ja: 粉砂糖
    zh: 糖粉
    fr: Sucre glace
    ko: 슈거파우더
  aliases:
    en: [icing sugar, confectioners sugar]
    ja: [粉糖]
    zh: []
    fr: []
    ko: [슈가파우더]
  picture: jar
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 540}
  shelf_life_source: estimate
  grams_per_unit: {bag: 500}
  grams_per_ml: 0.5
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 389
    protein_g: 0
    fat_g: 0
    carbs_g: 99.8
    salt_g: 0.01
    source: USDA SR28 19336 (Sugars, powdered)

- id: rock_sugar
  names:
    en: Rock sugar
    ja: 氷砂糖
    zh: 冰糖
    fr: Sucre candi
    ko: 얼음설탕
  aliases:
    en: []
    ja: [こおりざとう]
    zh: []
    fr: []
    ko: []
  picture: ice
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 1095}
  shelf_life_source: estimate
  grams_per_unit: {bag: 400}
  grams_per_ml: 0.9
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 387
    protein_g: 0
    fat_g: 0
    carbs_g: 100
    salt_g: 0
    source: USDA SR28 19335 (Sugars, granulated)

- id: flour
  names:
    en: Flour
    ja: 小麦粉
    zh: 面粉
    fr: Farine
    ko: 밀가루
  aliases:
    en: [all-purpose flour, plain flour, self-raising flour, cake flour]
    ja: [こむぎこ, 薄力粉, はくりきこ, 薄力小麦粉]
    zh: [中筋面粉, 低筋面粉, 小麦粉]
    fr: [farine de blé, farine T45, farine T55]
    ko: [중력분, 박력분]
  picture: sheaf_of_rice
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 270}
  shelf_life_source: FoodKeeper 222 (Flour, white)
  grams_per_unit: {bag: 1000}
  grams_per_ml: 0.53
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 364
    protein_g: 10.3
    fat_g: 1
    carbs_g: 76.3
    salt_g: 0.01
    source: USDA SR28 20481 (Wheat flour, white, all-purpose, unenriched)

- id: bread_flour
  names:
    en: Bread flour
    ja: 強力粉
    zh: 高筋面粉
    fr: Farine à pain
    ko: 강력분
  aliases:
    en: [strong flour]
    ja: [きょうりきこ]
    zh: []
    fr: [farine T65]
    ko: []
  picture: sheaf_of_rice
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 270}
  shelf_life_source: FoodKeeper 222 (Flour, white)
  grams_per_unit: {bag: 1000}
  grams_per_ml: 0.57
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 337
    protein_g: 11.8
    fat_g: 1.5
    carbs_g: 71.7
    salt_g: 0
    source: MEXT 01020 (こむぎ [小麦粉] 強力粉 1等)

- id: whole_wheat_flour
  names:
    en: Whole wheat flour
    ja: 全粒粉
    zh: 全麦面粉
    fr: Farine complète
    ko: 통밀가루
  aliases:
    en: [wholemeal flour]
    ja: [ぜんりゅうふん]
    zh: [全麦粉]
    fr: []
    ko: []
  picture: sheaf_of_rice
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 135}
  shelf_life_source: FoodKeeper 223 (Flour, whole wheat)
  grams_per_unit: {bag: 1000}
  grams_per_ml: 0.51
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 340
    protein_g: 13.2
    fat_g: 2.5
    carbs_g: 72
    salt_g: 0.01
    source: USDA SR28 20080 (Wheat flour, whole-grain)

- id: buckwheat_flour
  names:
    en: Buckwheat flour
    ja: そば粉
    zh: 荞麦粉
    fr: Farine de sarrasin
    ko: 메밀가루
  aliases:
    en: []
    ja: []
    zh: []
    fr: [farine de blé noir]
    ko: []
  picture: sheaf_of_rice
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 30, freezer: 60}
  shelf_life_source: FoodKeeper 580 (Buckwheat, flour, meal)
  grams_per_unit: {bag: 500}
  grams_per_ml: 0.51
  allergens: [buckwheat]
  is_vegetarian: true
  nutrients:
    kcal: 335
    protein_g: 12.6
    fat_g: 3.1
    carbs_g: 70.6
    salt_g: 0.03
    source: USDA SR28 20011 (Buckwheat flour, whole-groat)

- id: rice_flour
  names:
    en: Rice flour
    ja: 米粉
    zh: 糯米粉
    fr: Farine de riz
    ko: 쌀가루
  aliases:
    en: [glutinous rice flour]
    ja: [こめこ, 白玉粉, 上新粉]
    zh: [粘米粉]
    fr: []
    ko: [찹쌀가루]
  picture: sheaf_of_rice
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: estimate
  grams_per_unit: {bag: 500}
  grams_per_ml: 0.66
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 366
    protein_g: 6
    fat_g: 1.4
    carbs_g: 80.1
    salt_g: 0
    source: USDA SR28 20061 (Rice flour, white, unenriched)

- id: pancake_mix
  names:
    en: Pancake mix
    ja: ホットケーキミックス
    zh: 松饼粉
    fr: Préparation pour pancakes
    ko: 부침가루
  aliases:
    en: [batter mix]
    ja: [お好み焼き粉, 天ぷら粉, から揚げ粉]
    zh: [煎饼粉]
    fr: [préparation pour crêpes]
    ko: [튀김가루, 핫케이크 가루]
  picture: pancakes
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 270}
  shelf_life_source: FoodKeeper 214 (Biscuit or pancake mix)
  grams_per_unit: {bag: 500}
  grams_per_ml: 0.53
  allergens: [gluten, egg, soy, milk]
  is_vegetarian: true
  nutrients:
    kcal: 360
    protein_g: 7.8
    fat_g: 4
    carbs_g: 74.4
    salt_g: 1
    source: MEXT 01024 (こむぎ [小麦粉] プレミックス粉 ホットケーキ用)

- id: cornstarch
  names:
    en: Cornstarch
    ja: コーンスターチ
    zh: 玉米淀粉
    fr: Fécule de maïs
    ko: 옥수수 전분
  aliases:
    en: [cornflour]
    ja: []
    zh: [淀粉, 生粉]
    fr: [Maïzena]
    ko: []
  picture: ear_of_corn
  unit: box
  location: pantry
  shelf_life_days: {pantry: 630}
  shelf_life_source: FoodKeeper 220 (Cornstarch)
  grams_per_unit: {box: 400, bag: 300}
  grams_per_ml: 0.54
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 381
    protein_g: 0.3
    fat_g: 0.1
    carbs_g: 91.3
    salt_g: 0.02
    source: USDA SR28 20027 (Cornstarch)

- id: potato_starch
  names:
    en: Potato starch
    ja: 片栗粉
    zh: 土豆淀粉
    fr: Fécule de pomme de terre
    ko: 감자 전분
  aliases:
    en: []
    ja: [かたくりこ]
    zh: [红薯淀粉, 太白粉]
    fr: [fécule]
    ko: [전분, 전분가루, 녹말가루]
  picture: potato
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 540}
  shelf_life_source: estimate
  grams_per_unit: {bag: 250}
  grams_per_ml: 0.6
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 338
    protein_g: 0.1
    fat_g: 0.1
    carbs_g: 81.6
    salt_g: 0
    source: MEXT 02034 (<でん粉･でん粉製品> (でん粉類) じゃがいもでん粉)

- id: breadcrumb
  names:
    en: Breadcrumbs
    ja: 細目パン粉
    zh: 面包屑
    fr: Chapelure
    ko: 고운 빵가루
  aliases:
    en: [breadcrumb]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: bread
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 180}
  shelf_life_source: FoodKeeper 643 (Breadcrumbs, commercial)
  grams_per_unit: {bag: 250}
  grams_per_ml: 0.46
  allergens: [gluten, soy, milk]
  is_vegetarian: true
  nutrients:
    kcal: 395
    protein_g: 13.3
    fat_g: 5.3
    carbs_g: 72
    salt_g: 1.83
    source: USDA SR28 18079 (Bread crumbs, dry, grated, plain)

- id: panko
  names:
    en: Panko
    ja: パン粉
    zh: 面包糠
    fr: Panko
    ko: 빵가루
  aliases:
    en: [panko breadcrumbs]
    ja: [ぱんこ, 生パン粉]
    zh: []
    fr: [chapelure japonaise]
    ko: []
  picture: bread
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 180}
  shelf_life_source: FoodKeeper 643 (Breadcrumbs, commercial)
  grams_per_unit: {bag: 200}
  grams_per_ml: 0.22
  allergens: [gluten, soy, milk]
  is_vegetarian: true
  nutrients:
    kcal: 369
    protein_g: 14.6
    fat_g: 6.8
    carbs_g: 63.4
    salt_g: 1.2
    source: MEXT 01079 (こむぎ [その他] パン粉 乾燥)

- id: baking_powder
  names:
    en: Baking powder
    ja: ベーキングパウダー
    zh: 泡打粉
    fr: Levure chimique
    ko: 베이킹파우더
  aliases:
    en: []
    ja: []
    zh: []
    fr: [poudre à lever]
    ko: []
  picture: jar
  unit: can
  location: pantry
  shelf_life_days: {pantry: 360}
  shelf_life_source: FoodKeeper 212 (Baking powder)
  grams_per_unit: {can: 110, pack: 11}
  grams_per_ml: 0.9
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 53
    protein_g: 0
    fat_g: 0
    carbs_g: 27.7
    salt_g: 26.5
    source: USDA SR28 18369 (Leavening agents, baking powder, double-acting, sodium aluminum sulfate)

- id: baking_soda
  names:
    en: Baking soda
    ja: 重曹
    zh: 小苏打
    fr: Bicarbonate
    ko: 베이킹소다
  aliases:
    en: [bicarbonate of soda]
    ja: [じゅうそう]
    zh: []
    fr: [bicarbonate alimentaire]
    ko: []
  picture: jar
  unit: box
  location: pantry
  shelf_life_days: {pantry: 912}
  shelf_life_source: FoodKeeper 213 (Baking soda)
  grams_per_unit: {box: 250}
  grams_per_ml: 0.95
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 0
    protein_g: 0
    fat_g: 0
    carbs_g: 0
    salt_g: 68.4
    source: USDA SR28 18372 (Leavening agents, baking soda)

- id: yeast
  names:
    en: Yeast
    ja: ドライイースト
    zh: 酵母
    fr: Levure boulangère
    ko: 이스트
  aliases:
    en: [dried yeast, instant yeast]
    ja: [イースト]
    zh: [干酵母]
    fr: [levure de boulanger]
    ko: [드라이이스트]
  picture: jar
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 730}
  shelf_life_source: FoodKeeper 561 (Yeast, packaged)
  grams_per_unit: {pack: 7}
  grams_per_ml: 0.65
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 325
    protein_g: 40.4
    fat_g: 7.6
    carbs_g: 41.2
    salt_g: 0.13
    source: USDA SR28 18375 (Leavening agents, yeast, baker's, active dry)

- id: gelatin
  names:
    en: Gelatin
    ja: ゼラチン
    zh: 吉利丁
    fr: Gélatine
    ko: 젤라틴
  aliases:
    en: [gelatine]
    ja: [粉ゼラチン]
    zh: [明胶]
    fr: []
    ko: []
  picture: jar
  unit: box
  location: pantry
  shelf_life_days: {pantry: 1095}
  shelf_life_source: FoodKeeper 226 (Gelatin, unflavored)
  grams_per_unit: {box: 30, piece: 2}
  grams_per_ml: 0.65
  allergens: [beef, pork, gelatin]
  is_vegetarian: false
  nutrients:
    kcal: 335
    protein_g: 85.6
    fat_g: 0.1
    carbs_g: 0
    salt_g: 0.49
    source: USDA SR28 19177 (Gelatins, dry powder, unsweetened)

- id: vanilla_extract
  names:
    en: Vanilla extract
    ja: バニラエッセンス
    zh: 香草精
    fr: Extrait de vanille
    ko: 바닐라 익스트랙트
  aliases:
    en: [vanilla, vanilla essence]
    ja: []
    zh: []
    fr: [vanille, sucre vanillé]
    ko: [바닐라, 바닐라 익스트랙]
  picture: brown_jar
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 730}
  shelf_life_source: FoodKeeper 530 (Pure vanilla extract)
  grams_per_unit: {bottle: 50}
  grams_per_ml: 0.88
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 288
    protein_g: 0.1
    fat_g: 0.1
    carbs_g: 12.7
    salt_g: 0.02
    source: USDA SR28 02050 (Vanilla extract)

- id: cocoa_powder
  names:
    en: Cocoa powder
    ja: ココアパウダー
    zh: 可可粉
    fr: Cacao en poudre
    ko: 코코아 가루
  aliases:
    en: [cocoa]
    ja: [純ココア]
    zh: []
    fr: [cacao]
    ko: []
  picture: chocolate_bar
  unit: can
  location: pantry
  shelf_life_days: {pantry: 730}
  shelf_life_source: estimate
  grams_per_unit: {can: 200}
  grams_per_ml: 0.36
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 228
    protein_g: 19.6
    fat_g: 13.7
    carbs_g: 57.9
    salt_g: 0.05
    source: USDA SR28 19165 (Cocoa, dry powder, unsweetened)

- id: chocolate_chip
  names:
    en: Chocolate chips
    ja: チョコチップ
    zh: 巧克力豆
    fr: Pépites de chocolat
    ko: 초코칩
  aliases:
    en: [baking chocolate, chocolate chip]
    ja: []
    zh: []
    fr: [chocolat pâtissier]
    ko: []
  picture: chocolate_bar
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 547}
  shelf_life_source: FoodKeeper 216 (Chocolate, unsweetened and semi-sweet, solid)
  grams_per_unit: {bag: 200}
  grams_per_ml: 0.72
  allergens: [soy, milk]
  is_vegetarian: true
  nutrients:
    kcal: 480
    protein_g: 4.2
    fat_g: 30
    carbs_g: 63.9
    salt_g: 0.03
    source: USDA SR28 19080 (Candies, semisweet chocolate)

- id: almond_flour
  names:
    en: Almond flour
    ja: アーモンドプードル
    zh: 杏仁粉
    fr: Poudre d'amandes
    ko: 아몬드 가루
  aliases:
    en: [ground almonds]
    ja: [アーモンドパウダー]
    zh: []
    fr: []
    ko: []
  picture: chestnut
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 180}
  shelf_life_source: estimate
  grams_per_unit: {bag: 200}
  grams_per_ml: 0.42
  allergens: [tree_nut]
  is_vegetarian: true
  nutrients:
    kcal: 590
    protein_g: 21.4
    fat_g: 52.5
    carbs_g: 18.7
    salt_g: 0.05
    source: USDA SR28 12062 (Nuts, almonds, blanched)

- id: desiccated_coconut
  names:
    en: Desiccated coconut
    ja: ココナッツファイン
    zh: 椰蓉
    fr: Noix de coco râpée
    ko: 코코넛 가루
  aliases:
    en: [shredded coconut]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: coconut
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: FoodKeeper 257 (Coconut, shredded)
  grams_per_unit: {bag: 200}
  grams_per_ml: 0.35
  allergens: [sulphite]
  is_vegetarian: true
  nutrients:
    kcal: 660
    protein_g: 6.9
    fat_g: 64.5
    carbs_g: 23.6
    salt_g: 0.09
    source: USDA SR28 12108 (Nuts, coconut meat, dried (desiccated), not sweetened)

- id: sesame_seed
  names:
    en: Sesame seeds
    ja: ごま
    zh: 芝麻
    fr: Graines de sésame
    ko: 참깨
  aliases:
    en: [sesame, sesame seed]
    ja: [胡麻, いりごま, すりごま, 白ごま, 黒ごま]
    zh: [白芝麻, 黑芝麻]
    fr: [sésame]
    ko: [깨, 통깨, 깨소금, 볶음참깨]
  picture: jar
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: estimate
  grams_per_unit: {bag: 80}
  grams_per_ml: 0.6
  allergens: [sesame]
  is_vegetarian: true
  nutrients:
    kcal: 573
    protein_g: 17.7
    fat_g: 49.7
    carbs_g: 23.4
    salt_g: 0.03
    source: USDA SR28 12023 (Seeds, sesame seeds, whole, dried)

- id: dashi
  names:
    en: Dashi powder
    ja: 和風だし
    zh: 日式高汤粉
    fr: Dashi
    ko: 가쓰오 다시
  aliases:
    en: [dashi stock, Hondashi, dashi]
    ja: [だし, ほんだし, だしの素, 顆粒だし, 出汁, だしパック]
    zh: [鲣鱼精]
    fr: []
    ko: [멸치 다시팩, 혼다시]
  picture: fish
  unit: box
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: estimate
  grams_per_unit: {box: 120}
  grams_per_ml: 0.6
  allergens: [gluten, fish, soy, milk]
  is_vegetarian: false
  nutrients:
    kcal: 223
    protein_g: 24.2
    fat_g: 0.3
    carbs_g: 31.1
    salt_g: 40.6
    source: MEXT 17028 (<調味料類> (だし類) 顆粒和風だし)

- id: chicken_bouillon
  names:
    en: Chicken bouillon powder
    ja: 鶏がらスープの素
    zh: 鸡精
    fr: Bouillon de poule en poudre
    ko: 치킨스톡
  aliases:
    en: [chicken powder, chicken bouillon]
    ja: [とりがらスープ, 鶏がらスープ, 中華だし, ウェイパー, 創味シャンタン]
    zh: [鸡粉]
    fr: []
    ko: [다시다, 쇠고기 다시다]
  picture: yellow_jar
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: FoodKeeper 396 (Soup mixes, dry bouillon)
  grams_per_unit: {jar: 120}
  grams_per_ml: 0.6
  allergens: [gluten, egg, soy, milk, celery, sesame, beef, pork, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 210
    protein_g: 12.6
    fat_g: 1.6
    carbs_g: 36.6
    salt_g: 47.5
    source: MEXT 17093 (<調味料類> (だし類) 顆粒中華だし)

- id: stock_cube
  names:
    en: Stock cubes
    ja: コンソメ
    zh: 汤块
    fr: Bouillon cube
    ko: 고형 육수
  aliases:
    en: [bouillon cubes, bouillon, Oxo, stock cube]
    ja: [固形コンソメ, ブイヨン]
    zh: [浓汤宝]
    fr: [cubes de bouillon, Kub Or]
    ko: [코인육수, 콘소메]
  picture: pot_of_food
  unit: box
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: FoodKeeper 396 (Soup mixes, dry bouillon)
  grams_per_unit: {box: 100, piece: 10}
  grams_per_ml: 0.6
  allergens: [gluten, soy, milk, celery, beef, pork, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 233
    protein_g: 7
    fat_g: 4.3
    carbs_g: 42.1
    salt_g: 43.2
    source: MEXT 17027 (<調味料類> (だし類) 固形ブイヨン)

- id: msg
  names:
    en: MSG
    ja: うま味調味料
    zh: 味精
    fr: Glutamate
    ko: 미원
  aliases:
    en: [monosodium glutamate]
    ja: [味の素]
    zh: []
    fr: []
    ko: [조미료]
  picture: salt
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 1095}
  shelf_life_source: estimate
  grams_per_unit: {bag: 200}
  grams_per_ml: 0.85
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 0
    protein_g: 0
    fat_g: 0
    carbs_g: 0
    salt_g: 96.89
    source: USDA SR28 02047 (Salt, table)

- id: chili_flake
  names:
    en: Chili flakes
    ja: 一味唐辛子
    zh: 辣椒碎
    fr: Flocons de piment
    ko: 크러시드 페퍼
  aliases:
    en: [chilli flakes, red pepper flakes, crushed red pepper, chili flake]
    ja: [一味, いちみ]
    zh: [辣椒面]
    fr: [piment d'Espelette]
    ko: []
  picture: hot_pepper
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 912}
  shelf_life_source: FoodKeeper 238 (Spice/spices, ground)
  grams_per_unit: {jar: 40}
  grams_per_ml: 0.4
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 318
    protein_g: 12
    fat_g: 17.3
    carbs_g: 56.6
    salt_g: 0.07
    source: USDA SR28 02031 (Spices, pepper, red or cayenne)

- id: chili_powder
  names:
    en: Chili powder
    ja: チリパウダー
    zh: 辣椒粉
    fr: Piment en poudre
    ko: 칠리 파우더
  aliases:
    en: [chilli powder, cayenne pepper, cayenne]
    ja: [カイエンペッパー]
    zh: []
    fr: [piment de Cayenne]
    ko: []
  picture: hot_pepper
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 730}
  shelf_life_source: FoodKeeper 232 (Chili powder)
  grams_per_unit: {jar: 45}
  grams_per_ml: 0.54
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 282
    protein_g: 13.5
    fat_g: 14.3
    carbs_g: 49.7
    salt_g: 7.17
    source: USDA SR28 02009 (Spices, chili powder)

- id: dried_chili
  names:
    en: Dried chilies
    ja: 鷹の爪
    zh: 干辣椒
    fr: Piments séchés
    ko: 건고추
  aliases:
    en: [dried chillies, dried chili]
    ja: [たかのつめ, 赤唐辛子]
    zh: []
    fr: []
    ko: [페페론치노]
  picture: hot_pepper
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: estimate
  grams_per_unit: {bag: 30, piece: 0.5}
  grams_per_ml: 0.16
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 270
    protein_g: 14.7
    fat_g: 12
    carbs_g: 58.4
    salt_g: 0
    source: MEXT 06172 (とうがらし 果実 乾)

- id: gochugaru
  names:
    en: Gochugaru
    ja: 韓国唐辛子
    zh: 韩式辣椒粉
    fr: Gochugaru
    ko: 고춧가루
  aliases:
    en: [Korean chili flakes]
    ja: [コチュカル]
    zh: []
    fr: [piment coréen]
    ko: [고추가루]
  picture: hot_pepper
  unit: bag
  location: fridge
  shelf_life_days: {fridge: 365, freezer: 730, pantry: 180}
  shelf_life_source: estimate
  grams_per_unit: {bag: 500}
  grams_per_ml: 0.45
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 318
    protein_g: 12
    fat_g: 17.3
    carbs_g: 56.6
    salt_g: 0.07
    source: USDA SR28 02031 (Spices, pepper, red or cayenne)

- id: shichimi
  names:
    en: Shichimi
    ja: 七味唐辛子
    zh: 七味粉
    fr: Shichimi
    ko: 시치미
  aliases:
    en: [shichimi togarashi]
    ja: [七味, しちみ]
    zh: []
    fr: []
    ko: []
  picture: hot_pepper
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 547}
  shelf_life_source: FoodKeeper 233 (Seasoning blends)
  grams_per_unit: {jar: 17}
  grams_per_ml: 0.45
  allergens: [sesame, orange]
  is_vegetarian: true
  nutrients:
    kcal: 412
    protein_g: 16.2
    fat_g: 9.7
    carbs_g: 66.8
    salt_g: 0
    source: MEXT 17073 (<香辛料類> とうがらし 粉)

- id: sichuan_pepper
  names:
    en: Sichuan pepper
    ja: 花椒
    zh: 花椒
    fr: Poivre du Sichuan
    ko: 화자오
  aliases:
    en: [Szechuan peppercorns]
    ja: [ホアジャオ, 山椒, さんしょう]
    zh: [麻椒, 花椒粉]
    fr: []
    ko: [산초]
  picture: brown_jar
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 1277}
  shelf_life_source: FoodKeeper 237 (Spice/spices, whole)
  grams_per_unit: {bag: 50}
  grams_per_ml: 0.35
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 375
    protein_g: 10.3
    fat_g: 6.2
    carbs_g: 69.6
    salt_g: 0
    source: MEXT 17066 (<香辛料類> さんしょう 粉)

- id: five_spice_powder
  names:
    en: Five-spice powder
    ja: 五香粉
    zh: 五香粉
    fr: Cinq-épices
    ko: 오향 가루
  aliases:
    en: [Chinese five spice]
    ja: [ウーシャンフェン]
    zh: [十三香]
    fr: [quatre-épices]
    ko: []
  picture: brown_jar
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 547}
  shelf_life_source: FoodKeeper 233 (Seasoning blends)
  grams_per_unit: {jar: 40}
  grams_per_ml: 0.45
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 342
    protein_g: 5.8
    fat_g: 12.6
    carbs_g: 69.3
    salt_g: 0.13
    source: USDA SR28 02035 (Spices, pumpkin pie spice)

- id: star_anise
  names:
    en: Star anise
    ja: 八角
    zh: 八角
    fr: Badiane
    ko: 팔각
  aliases:
    en: []
    ja: [はっかく]
    zh: [大料]
    fr: [anis étoilé]
    ko: []
  picture: brown_jar
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 1277}
  shelf_life_source: FoodKeeper 237 (Spice/spices, whole)
  grams_per_unit: {bag: 40, piece: 1}
  grams_per_ml: 0.4
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 337
    protein_g: 17.6
    fat_g: 15.9
    carbs_g: 50
    salt_g: 0.04
    source: USDA SR28 02002 (Spices, anise seed)

- id: curry_powder
  names:
    en: Curry powder
    ja: カレー粉
    zh: 咖喱粉
    fr: Curry en poudre
    ko: 카레 가루
  aliases:
    en: []
    ja: [カレーこ]
    zh: []
    fr: [curry]
    ko: []
  picture: yellow_jar
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 547}
  shelf_life_source: FoodKeeper 233 (Seasoning blends)
  grams_per_unit: {jar: 50}
  grams_per_ml: 0.42
  allergens: [celery, mustard]
  is_vegetarian: true
  nutrients:
    kcal: 325
    protein_g: 14.3
    fat_g: 14
    carbs_g: 55.8
    salt_g: 0.13
    source: USDA SR28 02015 (Spices, curry powder)

- id: garam_masala
  names:
    en: Garam masala
    ja: ガラムマサラ
    zh: 印度综合香料
    fr: Garam masala
    ko: 가람 마살라
  aliases:
    en: [ras el hanout]
    ja: []
    zh: []
    fr: [ras el-hanout]
    ko: []
  picture: brown_jar
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: FoodKeeper 598 (Garam masala)
  grams_per_unit: {jar: 40}
  grams_per_ml: 0.42
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 325
    protein_g: 14.3
    fat_g: 14
    carbs_g: 55.8
    salt_g: 0.13
    source: USDA SR28 02015 (Spices, curry powder)

- id: cumin
  names:
    en: Cumin
    ja: クミン
    zh: 孜然
    fr: Cumin
    ko: 커민
  aliases:
    en: [ground cumin, cumin seeds]
    ja: []
    zh: [孜然粉]
    fr: []
    ko: [큐민, 쿠민]
  picture: brown_jar
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 1277}
  shelf_life_source: FoodKeeper 473 (Cumin, ground, dried, commercially bottled or purchased in bulk, opened or unopened)
  grams_per_unit: {jar: 40}
  grams_per_ml: 0.42
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 375
    protein_g: 17.8
    fat_g: 22.3
    carbs_g: 44.2
    salt_g: 0.42
    source: USDA SR28 02014 (Spices, cumin seed)

- id: ground_coriander
  names:
    en: Ground coriander
    ja: コリアンダー
    zh: 芫荽籽
    fr: Coriandre moulue
    ko: 고수 가루
  aliases:
    en: [coriander seeds]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: brown_jar
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 912}
  shelf_life_source: FoodKeeper 238 (Spice/spices, ground)
  grams_per_unit: {jar: 35}
  grams_per_ml: 0.36
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 298
    protein_g: 12.4
    fat_g: 17.8
    carbs_g: 55
    salt_g: 0.09
    source: USDA SR28 02013 (Spices, coriander seed)

- id: turmeric
  names:
    en: Turmeric
    ja: ターメリック
    zh: 姜黄粉
    fr: Curcuma
    ko: 강황
  aliases:
    en: []
    ja: [ウコン]
    zh: [姜黄]
    fr: []
    ko: [강황 가루]
  picture: yellow_jar
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 912}
  shelf_life_source: FoodKeeper 238 (Spice/spices, ground)
  grams_per_unit: {jar: 45}
  grams_per_ml: 0.6
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 312
    protein_g: 9.7
    fat_g: 3.2
    carbs_g: 67.1
    salt_g: 0.07
    source: USDA SR28 02043 (Spices, turmeric, ground)

- id: paprika
  names:
    en: Paprika
    ja: パプリカパウダー
    zh: 红椒粉
    fr: Paprika
    ko: 파프리카 가루
  aliases:
    en: [smoked paprika]
    ja: []
    zh: [甜椒粉]
    fr: []
    ko: []
  picture: red_jar
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 912}
  shelf_life_source: FoodKeeper 238 (Spice/spices, ground)
  grams_per_unit: {jar: 45}
  grams_per_ml: 0.46
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 282
    protein_g: 14.1
    fat_g: 12.9
    carbs_g: 54
    salt_g: 0.17
    source: USDA SR28 02028 (Spices, paprika)

- id: cinnamon
  names:
    en: Cinnamon
    ja: シナモン
    zh: 肉桂
    fr: Cannelle
    ko: 계피
  aliases:
    en: [ground cinnamon, cinnamon sticks]
    ja: []
    zh: [桂皮, 肉桂粉]
    fr: []
    ko: [시나몬, 계핏가루]
  picture: brown_jar
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 1277}
  shelf_life_source: FoodKeeper 472 (Cinnamon, ground, dried, commercially bottled or purchased in bulk)
  grams_per_unit: {jar: 40, piece: 3}
  grams_per_ml: 0.52
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 247
    protein_g: 4
    fat_g: 1.2
    carbs_g: 80.6
    salt_g: 0.03
    source: USDA SR28 02010 (Spices, cinnamon, ground)

- id: nutmeg
  names:
    en: Nutmeg
    ja: ナツメグ
    zh: 肉豆蔻
    fr: Muscade
    ko: 육두구
  aliases:
    en: []
    ja: []
    zh: []
    fr: [noix de muscade]
    ko: [넛맥]
  picture: brown_jar
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 1277}
  shelf_life_source: FoodKeeper 476 (Nutmeg, ground, dried, commercially bottled or purchased in bulk)
  grams_per_unit: {jar: 40}
  grams_per_ml: 0.47
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 525
    protein_g: 5.8
    fat_g: 36.3
    carbs_g: 49.3
    salt_g: 0.04
    source: USDA SR28 02025 (Spices, nutmeg, ground)

- id: clove
  names:
    en: Cloves
    ja: クローブ
    zh: 丁香
    fr: Clous de girofle
    ko: 정향
  aliases:
    en: [clove]
    ja: []
    zh: []
    fr: [clou de girofle]
    ko: []
  picture: brown_jar
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 1277}
  shelf_life_source: FoodKeeper 237 (Spice/spices, whole)
  grams_per_unit: {jar: 30, piece: 0.1}
  grams_per_ml: 0.44
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 274
    protein_g: 6
    fat_g: 13
    carbs_g: 65.5
    salt_g: 0.69
    source: USDA SR28 02011 (Spices, cloves, ground)

- id: ground_ginger
  names:
    en: Ground ginger
    ja: ジンジャーパウダー
    zh: 姜粉
    fr: Gingembre moulu
    ko: 생강 가루
  aliases:
    en: [ginger powder]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: ginger_root
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 912}
  shelf_life_source: FoodKeeper 238 (Spice/spices, ground)
  grams_per_unit: {jar: 35}
  grams_per_ml: 0.36
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 335
    protein_g: 9
    fat_g: 4.2
    carbs_g: 71.6
    salt_g: 0.07
    source: USDA SR28 02021 (Spices, ginger, ground)

- id: garlic_powder
  names:
    en: Garlic powder
    ja: ガーリックパウダー
    zh: 蒜粉
    fr: Ail en poudre
    ko: 마늘 가루
  aliases:
    en: [garlic granules]
    ja: []
    zh: []
    fr: [ail semoule]
    ko: []
  picture: garlic
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 1277}
  shelf_life_source: FoodKeeper 474 (Garlic powder, dried, commercially bottled or purchased in bulk)
  grams_per_unit: {jar: 55}
  grams_per_ml: 0.62
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 331
    protein_g: 16.6
    fat_g: 0.7
    carbs_g: 72.7
    salt_g: 0.15
    source: USDA SR28 02020 (Spices, garlic powder)

- id: oregano
  names:
    en: Oregano
    ja: オレガノ
    zh: 牛至
    fr: Origan
    ko: 오레가노
  aliases:
    en: [dried oregano]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: herb
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 547}
  shelf_life_source: FoodKeeper 236 (Herbs, dried)
  grams_per_unit: {jar: 15}
  grams_per_ml: 0.2
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 265
    protein_g: 9
    fat_g: 4.3
    carbs_g: 68.9
    salt_g: 0.06
    source: USDA SR28 02027 (Spices, oregano, dried)

- id: bay_leaf
  names:
    en: Bay leaves
    ja: ローリエ
    zh: 香叶
    fr: Laurier
    ko: 월계수잎
  aliases:
    en: [bay leaf]
    ja: [月桂樹の葉]
    zh: [月桂叶]
    fr: [feuilles de laurier, bouquet garni]
    ko: []
  picture: leaf_fluttering_in_wind
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 547}
  shelf_life_source: FoodKeeper 236 (Herbs, dried)
  grams_per_unit: {jar: 5, piece: 0.2}
  grams_per_ml: 0.12
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 313
    protein_g: 7.6
    fat_g: 8.4
    carbs_g: 75
    salt_g: 0.06
    source: USDA SR28 02004 (Spices, bay leaf)

- id: herbes_de_provence
  names:
    en: Mixed herbs
    ja: ハーブミックス
    zh: 混合香草
    fr: Herbes de Provence
    ko: 허브 믹스
  aliases:
    en: [Italian seasoning, herbes de provence]
    ja: [エルブドプロヴァンス]
    zh: []
    fr: []
    ko: []
  picture: herb
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 547}
  shelf_life_source: FoodKeeper 236 (Herbs, dried)
  grams_per_unit: {jar: 20}
  grams_per_ml: 0.2
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 283
    protein_g: 11.5
    fat_g: 7.2
    carbs_g: 23
    salt_g: 0.09
    source: Ciqual 11060 (Provence herbs, dried)

- id: aonori
  names:
    en: Aonori
    ja: 青のり
    zh: 海苔粉
    fr: Aonori
    ko: 파래 가루
  aliases:
    en: [seaweed flakes]
    ja: [あおのり, あおさ]
    zh: []
    fr: []
    ko: []
  picture: herb
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 270}
  shelf_life_source: estimate
  grams_per_unit: {bag: 10}
  grams_per_ml: 0.15
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 249
    protein_g: 29.4
    fat_g: 5.2
    carbs_g: 41
    salt_g: 8.1
    source: MEXT 09002 (あおのり 素干し)
