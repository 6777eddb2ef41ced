- id: ice_cream
  names:
    en: Ice cream
    ja: アイスクリーム
    zh: 冰淇淋
    fr: Glace
    ko: 아이스크림
  aliases:
    en: [gelato, Häagen-Dazs, Ben & Jerry's, Magnum]
    ja: [アイス, ハーゲンダッツ, スーパーカップ]
    zh: [冰激凌, 雪糕]
    fr: [glaces, crème glacée, Magnum]
    ko: [하겐다즈, 투게더, 월드콘]
  picture: ice_cream
  unit: pack
  location: freezer
  shelf_life_days: {freezer: 180}
  shelf_life_source: FoodKeeper 317 (Ice cream)
  grams_per_unit: {pack: 500, piece: 80}
  grams_per_ml: 0.55
  allergens: [gluten, egg, peanut, soy, milk, tree_nut]
  is_vegetarian: true
  nutrients:
    kcal: 207
    protein_g: 3.5
    fat_g: 11
    carbs_g: 23.6
    salt_g: 0.2
    source: USDA SR28 19095 (Ice creams, vanilla)

- id: sorbet
  names:
    en: Sorbet
    ja: シャーベット
    zh: 雪葩
    fr: Sorbet
    ko: 셔벗
  aliases:
    en: [sherbet]
    ja: []
    zh: []
    fr: []
    ko: [샤베트]
  picture: shaved_ice
  unit: pack
  location: freezer
  shelf_life_days: {freezer: 270}
  shelf_life_source: FoodKeeper 324 (Sherbet, sorbet)
  grams_per_unit: {pack: 500}
  grams_per_ml: 0.7
  allergens: [egg, milk, orange, peach]
  is_vegetarian: true
  nutrients:
    kcal: 144
    protein_g: 1.1
    fat_g: 2
    carbs_g: 30.4
    salt_g: 0.12
    source: USDA SR28 19097 (Sherbet, orange)

- id: ice_pop
  names:
    en: Ice pops
    ja: アイスキャンディー
    zh: 冰棍
    fr: Glaces à l'eau
    ko: 아이스바
  aliases:
    en: [ice lollies, popsicles, ice pop]
    ja: [アイスバー, ガリガリ君]
    zh: [冰棒]
    fr: []
    ko: [하드, 메로나]
  picture: shaved_ice
  unit: piece
  location: freezer
  shelf_life_days: {freezer: 270}
  shelf_life_source: FoodKeeper 318 (Ice pops)
  grams_per_unit: {piece: 70, box: 420}
  grams_per_ml: 1
  allergens: [milk, apple, orange]
  is_vegetarian: true
  nutrients:
    kcal: 79
    protein_g: 0
    fat_g: 0.2
    carbs_g: 19.2
    salt_g: 0.02
    source: USDA SR28 19283 (Frozen novelties, ice type, pop)

- id: frozen_pea
  names:
    en: Frozen peas
    ja: 冷凍グリーンピース
    zh: 速冻豌豆
    fr: Petits pois surgelés
    ko: 냉동 완두콩
  aliases:
    en: [petits pois, frozen pea]
    ja: []
    zh: [速冻青豆]
    fr: []
    ko: []
  picture: pea_pod
  unit: bag
  location: freezer
  shelf_life_days: {freezer: 300}
  shelf_life_source: FoodKeeper 331 (Vegetables)
  grams_per_unit: {bag: 600}
  grams_per_ml: 0.57
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 77
    protein_g: 5.2
    fat_g: 0.4
    carbs_g: 13.6
    salt_g: 0.27
    source: USDA SR28 11312 (Peas, green, frozen, unprepared)

- id: frozen_corn
  names:
    en: Frozen corn
    ja: 冷凍コーン
    zh: 速冻玉米粒
    fr: Maïs surgelé
    ko: 냉동 옥수수
  aliases:
    en: [frozen sweetcorn]
    ja: []
    zh: [玉米粒]
    fr: []
    ko: []
  picture: ear_of_corn
  unit: bag
  location: freezer
  shelf_life_days: {freezer: 300}
  shelf_life_source: FoodKeeper 331 (Vegetables)
  grams_per_unit: {bag: 450}
  grams_per_ml: 0.57
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 88
    protein_g: 3
    fat_g: 0.8
    carbs_g: 20.7
    salt_g: 0.01
    source: USDA SR28 11178 (Corn, sweet, yellow, frozen, kernels cut off cob, unprepared)

- id: frozen_spinach
  names:
    en: Frozen spinach
    ja: 冷凍ほうれん草
    zh: 速冻菠菜
    fr: Épinards surgelés
    ko: 냉동 시금치
  aliases:
    en: []
    ja: []
    zh: []
    fr: [épinards hachés]
    ko: []
  picture: leafy_green
  unit: bag
  location: freezer
  shelf_life_days: {freezer: 300}
  shelf_life_source: FoodKeeper 331 (Vegetables)
  grams_per_unit: {bag: 450}
  grams_per_ml: 0.66
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 29
    protein_g: 3.6
    fat_g: 0.6
    carbs_g: 4.2
    salt_g: 0.18
    source: USDA SR28 11463 (Spinach, frozen, chopped or leaf, unprepared)

- id: frozen_broccoli
  names:
    en: Frozen broccoli
    ja: 冷凍ブロッコリー
    zh: 速冻西兰花
    fr: Brocolis surgelés
    ko: 냉동 브로콜리
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: broccoli
  unit: bag
  location: freezer
  shelf_life_days: {freezer: 300}
  shelf_life_source: FoodKeeper 331 (Vegetables)
  grams_per_unit: {bag: 400}
  grams_per_ml: 0.5
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 26
    protein_g: 2.8
    fat_g: 0.3
    carbs_g: 4.8
    salt_g: 0.06
    source: USDA SR28 11092 (Broccoli, frozen, chopped, unprepared)

- id: frozen_vegetable
  names:
    en: Frozen vegetables
    ja: ミックスベジタブル
    zh: 速冻蔬菜
    fr: Légumes surgelés
    ko: 냉동 채소
  aliases:
    en: [mixed vegetables, frozen mixed vegetables, stir-fry vegetables, frozen vegetable]
    ja: [冷凍野菜]
    zh: [什锦蔬菜]
    fr: [poêlée de légumes, macédoine]
    ko: [냉동 야채]
  picture: carrot
  unit: bag
  location: freezer
  shelf_life_days: {freezer: 300}
  shelf_life_source: FoodKeeper 331 (Vegetables)
  grams_per_unit: {bag: 500}
  grams_per_ml: 0.57
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 72
    protein_g: 3.3
    fat_g: 0.5
    carbs_g: 13.5
    salt_g: 0.12
    source: USDA SR28 11583 (Vegetables, mixed, frozen, unprepared)

- id: edamame
  names:
    en: Edamame
    ja: 枝豆
    zh: 毛豆
    fr: Edamame
    ko: 풋콩
  aliases:
    en: []
    ja: [えだまめ, 冷凍枝豆]
    zh: []
    fr: []
    ko: [에다마메]
  picture: pea_pod
  unit: bag
  location: freezer
  shelf_life_days: {freezer: 300}
  shelf_life_source: FoodKeeper 331 (Vegetables)
  grams_per_unit: {bag: 400}
  grams_per_ml: 0.5
  allergens: [soy]
  is_vegetarian: true
  nutrients:
    kcal: 109
    protein_g: 11.2
    fat_g: 4.7
    carbs_g: 7.6
    salt_g: 0.01
    source: USDA SR28 11211 (Edamame, frozen, unprepared)

- id: frozen_berry
  names:
    en: Frozen berries
    ja: 冷凍ベリー
    zh: 冷冻莓果
    fr: Fruits rouges surgelés
    ko: 냉동 베리
  aliases:
    en: [mixed berries, frozen fruit, frozen berry]
    ja: [ミックスベリー, 冷凍ブルーベリー]
    zh: []
    fr: [fruits rouges]
    ko: [냉동 블루베리, 냉동 딸기]
  picture: blueberries
  unit: bag
  location: freezer
  shelf_life_days: {freezer: 300}
  shelf_life_source: FoodKeeper 315 (Fruits, such as berries, melons)
  grams_per_unit: {bag: 450}
  grams_per_ml: 0.6
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 51
    protein_g: 0.4
    fat_g: 0.6
    carbs_g: 12.2
    salt_g: 0
    source: USDA SR28 09054 (Blueberries, frozen, unsweetened)

- id: french_fry
  names:
    en: French fries
    ja: フライドポテト
    zh: 薯条
    fr: Frites
    ko: 감자튀김
  aliases:
    en: [fries, oven chips, potato wedges, french fry]
    ja: [冷凍ポテト]
    zh: []
    fr: [frite, potatoes]
    ko: [냉동 감자]
  picture: french_fries
  unit: bag
  location: freezer
  shelf_life_days: {freezer: 360}
  shelf_life_source: FoodKeeper 313 (Frozen potato products, fries, hashbrowns, tater tots)
  grams_per_unit: {bag: 750}
  grams_per_ml: 1
  allergens: [gluten, soy]
  is_vegetarian: true
  nutrients:
    kcal: 147
    protein_g: 2.2
    fat_g: 4.7
    carbs_g: 24.8
    salt_g: 0.83
    source: USDA SR28 11402 (Potatoes, french fried, all types, salt added in processing, frozen, unprepared)

- id: hash_brown
  names:
    en: Hash browns
    ja: ハッシュドポテト
    zh: 薯饼
    fr: Galettes de pommes de terre
    ko: 해시브라운
  aliases:
    en: [tater tots, hash brown]
    ja: [ハッシュポテト]
    zh: []
    fr: [rösti, pommes noisettes]
    ko: []
  picture: potato
  unit: bag
  location: freezer
  shelf_life_days: {freezer: 360}
  shelf_life_source: FoodKeeper 313 (Frozen potato products, fries, hashbrowns, tater tots)
  grams_per_unit: {bag: 600, piece: 60}
  grams_per_ml: 1
  allergens: [gluten, soy]
  is_vegetarian: true
  nutrients:
    kcal: 82
    protein_g: 2.1
    fat_g: 0.6
    carbs_g: 17.7
    salt_g: 0.06
    source: USDA SR28 11390 (Potatoes, hash brown, frozen, plain, unprepared)

- id: frozen_pizza
  names:
    en: Frozen pizza
    ja: 冷凍ピザ
    zh: 速冻披萨
    fr: Pizza surgelée
    ko: 냉동 피자
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: pizza
  unit: piece
  location: freezer
  shelf_life_days: {freezer: 360}
  shelf_life_source: FoodKeeper 571 (Pizza, frozen)
  grams_per_unit: {piece: 380, slice: 95}
  grams_per_ml: 1
  allergens: [gluten, soy, milk, beef, pork]
  is_vegetarian: false
  nutrients:
    kcal: 268
    protein_g: 10.4
    fat_g: 12.3
    carbs_g: 29
    salt_g: 1.12
    source: USDA SR28 21224 (Pizza, cheese topping, regular crust, frozen, cooked)

- id: dumpling
  names:
    en: Dumplings
    ja: 餃子
    zh: 饺子
    fr: Raviolis chinois
    ko: 만두
  aliases:
    en: [gyoza, potstickers, dumpling]
    ja: [ぎょうざ, ギョーザ, 冷凍餃子, 水餃子]
    zh: [水饺, 速冻水饺, 锅贴]
    fr: [gyozas, gyoza]
    ko: [물만두, 군만두, 왕교자, 냉동만두, 김치만두]
  picture: dumpling
  unit: bag
  location: freezer
  shelf_life_days: {freezer: 180}
  shelf_life_source: estimate
  grams_per_unit: {bag: 450, piece: 23, pack: 280}
  grams_per_ml: 1
  allergens: [gluten, crustacean, egg, soy, milk, sesame, mollusc, beef, pork, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 209
    protein_g: 6.9
    fat_g: 11.3
    carbs_g: 22.3
    salt_g: 1.2
    source: MEXT 18002 (中国料理 点心類 ぎょうざ)

- id: shumai
  names:
    en: Shumai
    ja: シュウマイ
    zh: 烧卖
    fr: Bouchées vapeur
    ko: 슈마이
  aliases:
    en: [siu mai]
    ja: [焼売, シューマイ]
    zh: [烧麦]
    fr: [siu mai]
    ko: [딤섬]
  picture: dumpling
  unit: pack
  location: freezer
  shelf_life_days: {freezer: 180}
  shelf_life_source: estimate
  grams_per_unit: {pack: 200, piece: 17}
  grams_per_ml: 1
  allergens: [gluten, crustacean, egg, fish, soy, milk, sesame, mollusc, pork, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 191
    protein_g: 9.1
    fat_g: 9.2
    carbs_g: 19.5
    salt_g: 1.3
    source: MEXT 18012 (中国料理 点心類 しゅうまい)

- id: spring_roll
  names:
    en: Spring rolls
    ja: 春巻き
    zh: 春卷
    fr: Nems
    ko: 춘권
  aliases:
    en: [egg rolls, spring roll]
    ja: [はるまき, 春巻]
    zh: []
    fr: [nem, rouleaux de printemps]
    ko: [스프링롤, 김말이]
  picture: burrito
  unit: pack
  location: freezer
  shelf_life_days: {freezer: 180}
  shelf_life_source: estimate
  grams_per_unit: {pack: 250, piece: 35}
  grams_per_ml: 1
  allergens: [gluten, crustacean, egg, fish, soy, sesame, mollusc, pork, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 222
    protein_g: 9.9
    fat_g: 7.2
    carbs_g: 29.5
    salt_g: 1.02
    source: USDA SR28 22953 (Egg rolls, pork, refrigerated, heated)

- id: tangyuan
  names:
    en: Tangyuan
    ja: 湯圓
    zh: 汤圆
    fr: Tangyuan
    ko: 탕위안
  aliases:
    en: [sweet rice balls]
    ja: [白玉団子]
    zh: [元宵]
    fr: []
    ko: [새알심]
  picture: dango
  unit: bag
  location: freezer
  shelf_life_days: {freezer: 180}
  shelf_life_source: estimate
  grams_per_unit: {bag: 400, piece: 20}
  grams_per_ml: 1
  allergens: [peanut, soy, milk, sesame, pork]
  is_vegetarian: false
  nutrients:
    kcal: 223
    protein_g: 4.6
    fat_g: 0.5
    carbs_g: 53.2
    salt_g: 0.1
    source: MEXT 15023 (<和生菓子･和半生菓子類> 大福もち こしあん入り)

- id: chicken_nugget
  names:
    en: Chicken nuggets
    ja: チキンナゲット
    zh: 炸鸡块
    fr: Nuggets
    ko: 치킨너겟
  aliases:
    en: [nuggets, chicken goujons, chicken nugget]
    ja: [ナゲット]
    zh: [上校鸡块]
    fr: [nugget, nuggets de poulet]
    ko: [너겟]
  picture: poultry_leg
  unit: bag
  location: freezer
  shelf_life_days: {freezer: 180}
  shelf_life_source: estimate
  grams_per_unit: {bag: 450, piece: 18}
  grams_per_ml: 1
  allergens: [gluten, egg, soy, milk, celery, mustard, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 235
    protein_g: 15.5
    fat_g: 13.7
    carbs_g: 14.9
    salt_g: 1.6
    source: MEXT 11292 (<鳥肉類> にわとり [その他] チキンナゲット)

- id: fish_finger
  names:
    en: Fish fingers
    ja: 白身魚フライ
    zh: 炸鱼条
    fr: Poisson pané
    ko: 생선가스
  aliases:
    en: [fish sticks, breaded fish, fish finger]
    ja: [白身フライ, アジフライ]
    zh: [鳕鱼排]
    fr: [bâtonnets de poisson]
    ko: [생선까스]
  picture: fried_shrimp
  unit: box
  location: freezer
  shelf_life_days: {freezer: 540}
  shelf_life_source: FoodKeeper 311 (Fish, breaded)
  grams_per_unit: {box: 300, piece: 28}
  grams_per_ml: 1
  allergens: [gluten, egg, fish, soy, milk, mustard]
  is_vegetarian: false
  nutrients:
    kcal: 277
    protein_g: 11
    fat_g: 16.2
    carbs_g: 21.7
    salt_g: 1
    source: USDA SR28 15027 (Fish, fish sticks, frozen, prepared)

- id: frozen_seafood
  names:
    en: Seafood mix
    ja: シーフードミックス
    zh: 海鲜什锦
    fr: Fruits de mer
    ko: 해물 모둠
  aliases:
    en: [frozen seafood mix, frozen seafood]
    ja: []
    zh: [冷冻海鲜]
    fr: [cocktail de fruits de mer]
    ko: [해물믹스, 모듬해물]
  picture: shrimp
  unit: bag
  location: freezer
  shelf_life_days: {freezer: 180}
  shelf_life_source: estimate
  grams_per_unit: {bag: 300}
  grams_per_ml: 1
  allergens: [crustacean, fish, mollusc]
  is_vegetarian: false
  nutrients:
    kcal: 80
    protein_g: 13.5
    fat_g: 1.6
    carbs_g: 2.8
    salt_g: 0.99
    source: Ciqual 10080 (Seafood, cooked, frozen)

- id: frozen_fried_rice
  names:
    en: Frozen fried rice
    ja: 冷凍チャーハン
    zh: 速冻炒饭
    fr: Riz cantonais
    ko: 냉동 볶음밥
  aliases:
    en: [fried rice]
    ja: [チャーハン, 炒飯, ピラフ]
    zh: [炒饭]
    fr: []
    ko: [볶음밥]
  picture: cooked_rice
  unit: bag
  location: freezer
  shelf_life_days: {freezer: 180}
  shelf_life_source: estimate
  grams_per_unit: {bag: 450}
  grams_per_ml: 1
  allergens: [gluten, crustacean, egg, fish, soy, milk, sesame, mollusc, pork, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 174
    protein_g: 4
    fat_g: 3
    carbs_g: 32.8
    salt_g: 0.97
    source: USDA SR28 36602 (Restaurant, Chinese, fried rice, without meat)

- id: frozen_meal
  names:
    en: Frozen meal
    ja: 冷凍食品
    zh: 速冻食品
    fr: Plat surgelé
    ko: 냉동식품
  aliases:
    en: [frozen dinner, TV dinner]
    ja: [れいとうしょくひん, 冷食, 冷凍パスタ, グラタン]
    zh: []
    fr: []
    ko: [냉동 도시락]
  picture: takeout_box
  unit: pack
  location: freezer
  shelf_life_days: {freezer: 360}
  shelf_life_source: FoodKeeper 330 (Frozen entrees, prepared meals)
  grams_per_unit: {pack: 350, piece: 350}
  grams_per_ml: 1
  allergens: [gluten, crustacean, egg, fish, peanut, soy, milk, tree_nut, celery, mustard, sesame, sulphite, mollusc, beef, pork, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 124
    protein_g: 6.6
    fat_g: 4.4
    carbs_g: 14.4
    salt_g: 0.87
    source: USDA SR28 22916 (Lasagna with meat & sauce, frozen entree)

- id: wonton
  names:
    en: Wontons
    ja: ワンタン
    zh: 馄饨
    fr: Wontons
    ko: 완탕
  aliases:
    en: [wonton]
    ja: []
    zh: [云吞, 抄手]
    fr: [wonton, raviolis wonton]
    ko: []
  picture: dumpling
  unit: bag
  location: freezer
  shelf_life_days: {freezer: 120}
  shelf_life_source: estimate
  grams_per_unit: {bag: 500, piece: 15}
  grams_per_ml: 1
  allergens: [gluten, crustacean, egg, soy, sesame, pork]
  is_vegetarian: false
  nutrients:
    kcal: 136
    protein_g: 8.3
    fat_g: 5.5
    carbs_g: 13.3
    salt_g: 1.1
    source: USDA SR28 32013 (Potsticker or wonton, pork and vegetable, frozen, unprepared)
