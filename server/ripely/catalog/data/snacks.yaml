- id: chocolate
  names:
    en: Chocolate
    ja: チョコレート
    zh: 巧克力
    fr: Chocolat
    ko: 초콜릿
  aliases:
    en: [milk chocolate, chocolate bar, Dairy Milk, KitKat, Snickers]
    ja: [チョコ, 板チョコ, ミルクチョコレート, キットカット]
    zh: [德芙]
    fr: [chocolat au lait, tablette de chocolat, Milka, Kinder]
    ko: [초콜렛, 가나초콜릿]
  picture: chocolate_bar
  unit: piece
  location: pantry
  shelf_life_days: {pantry: 270}
  shelf_life_source: estimate
  grams_per_unit: {piece: 100, pack: 200}
  grams_per_ml: 1
  allergens: [gluten, peanut, soy, milk, tree_nut]
  is_vegetarian: true
  nutrients:
    kcal: 535
    protein_g: 7.7
    fat_g: 29.7
    carbs_g: 59.4
    salt_g: 0.2
    source: USDA SR28 19120 (Candies, milk chocolate)

- id: dark_chocolate
  names:
    en: Dark chocolate
    ja: ダークチョコレート
    zh: 黑巧克力
    fr: Chocolat noir
    ko: 다크 초콜릿
  aliases:
    en: []
    ja: [ビターチョコ, ブラックチョコ]
    zh: []
    fr: []
    ko: []
  picture: chocolate_bar
  unit: piece
  location: pantry
  shelf_life_days: {pantry: 547}
  shelf_life_source: FoodKeeper 216 (Chocolate, unsweetened and semi-sweet, solid)
  grams_per_unit: {piece: 100}
  grams_per_ml: 0.7
  allergens: [soy, milk]
  is_vegetarian: true
  nutrients:
    kcal: 579
    protein_g: 6.1
    fat_g: 38.3
    carbs_g: 52.4
    salt_g: 0.03
    source: USDA SR28 19903 (Chocolate, dark, 60-69% cacao solids)

- id: cookie
  names:
    en: Cookies
    ja: クッキー
    zh: 饼干
    fr: Biscuits
    ko: 쿠키
  aliases:
    en: [biscuits, digestives, Oreos, shortbread, chocolate chip cookies, cookie]
    ja: [ビスケット, ポッキー, カントリーマアム, オレオ]
    zh: [曲奇, 奥利奥]
    fr: [biscuit, cookies, cookie, petit-beurre, sablés, sablé, Prince, spéculoos]
    ko: [과자, 비스킷, 초코파이, 빼빼로, 오레오]
  picture: cookie
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 150}
  shelf_life_source: FoodKeeper 200 (Cookies, crispy)
  grams_per_unit: {pack: 200, piece: 12, box: 200}
  grams_per_ml: 1
  allergens: [gluten, egg, peanut, soy, milk, tree_nut]
  is_vegetarian: true
  nutrients:
    kcal: 492
    protein_g: 5.1
    fat_g: 24.7
    carbs_g: 65.4
    salt_g: 0.78
    source: USDA SR28 18159 (Cookies, chocolate chip, commercially prepared, regular, higher fat, enriched)

- id: cracker
  names:
    en: Crackers
    ja: クラッカー
    zh: 苏打饼干
    fr: Crackers
    ko: 크래커
  aliases:
    en: [saltines, Ritz, crispbread, cracker]
    ja: [リッツ]
    zh: []
    fr: [cracker, biscuits apéritifs, TUC]
    ko: [참크래커]
  picture: rice_cracker
  unit: box
  location: pantry
  shelf_life_days: {pantry: 240}
  shelf_life_source: FoodKeeper 377 (Crackers)
  grams_per_unit: {box: 200, pack: 100, piece: 4}
  grams_per_ml: 1
  allergens: [gluten, soy, milk, sesame]
  is_vegetarian: true
  nutrients:
    kcal: 510
    protein_g: 6.6
    fat_g: 26.4
    carbs_g: 61.3
    salt_g: 1.81
    source: USDA SR28 18229 (Crackers, standard snack-type, regular)

- id: rice_cracker
  names:
    en: Rice crackers
    ja: せんべい
    zh: 米饼
    fr: Crackers de riz
    ko: 쌀과자
  aliases:
    en: [senbei, rice cracker]
    ja: [煎餅, おかき, あられ, 柿の種]
    zh: [仙贝, 雪饼, 锅巴]
    fr: []
    ko: [뻥튀기, 누룽지]
  picture: rice_cracker
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 120}
  shelf_life_source: estimate
  grams_per_unit: {bag: 150, piece: 12}
  grams_per_ml: 1
  allergens: [gluten, crustacean, fish, peanut, soy, sesame]
  is_vegetarian: false
  nutrients:
    kcal: 368
    protein_g: 7.3
    fat_g: 1
    carbs_g: 83.9
    salt_g: 1.3
    source: MEXT 15060 (<和干菓子類> 米菓 しょうゆせんべい)

- id: potato_chip
  names:
    en: Potato chips
    ja: ポテトチップス
    zh: 薯片
    fr: Chips
    ko: 감자칩
  aliases:
    en: [crisps, chips, Pringles, Lay's, Walkers, potato chip]
    ja: [ポテチ, じゃがりこ]
    zh: [乐事]
    fr: [Pringles]
    ko: [포카칩, 프링글스]
  picture: french_fries
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 60}
  shelf_life_source: FoodKeeper 392 (Potato chips)
  grams_per_unit: {bag: 120}
  grams_per_ml: 1
  allergens: [gluten, soy, milk]
  is_vegetarian: true
  nutrients:
    kcal: 532
    protein_g: 6.4
    fat_g: 34
    carbs_g: 53.8
    salt_g: 1.32
    source: USDA SR28 19411 (Snacks, potato chips, plain, salted)

- id: tortilla_chip
  names:
    en: Tortilla chips
    ja: トルティーヤチップス
    zh: 玉米脆片
    fr: Chips de maïs
    ko: 나초
  aliases:
    en: [nachos, Doritos, tortilla chip]
    ja: [ドリトス]
    zh: []
    fr: [nachos, Doritos]
    ko: [콘칩, 꼬깔콘]
  picture: taco
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 60}
  shelf_life_source: FoodKeeper 392 (Potato chips)
  grams_per_unit: {bag: 200}
  grams_per_ml: 1
  allergens: [gluten, soy, milk]
  is_vegetarian: true
  nutrients:
    kcal: 472
    protein_g: 7.1
    fat_g: 20.7
    carbs_g: 67.8
    salt_g: 0.82
    source: USDA SR28 19056 (Snacks, tortilla chips, plain, white corn, salted)

- id: popcorn
  names:
    en: Popcorn
    ja: ポップコーン
    zh: 爆米花
    fr: Pop-corn
    ko: 팝콘
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: popcorn
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 75}
  shelf_life_source: FoodKeeper 390 (Popcorn, commercially popped in bags)
  grams_per_unit: {bag: 100}
  grams_per_ml: 0.05
  allergens: [soy, milk]
  is_vegetarian: true
  nutrients:
    kcal: 583
    protein_g: 7.3
    fat_g: 43.5
    carbs_g: 45.1
    salt_g: 1.7
    source: USDA SR28 19035 (Snacks, popcorn, oil-popped, microwave, regular flavor, no trans fat)

- id: pretzel
  names:
    en: Pretzels
    ja: プレッツェル
    zh: 椒盐卷饼
    fr: Bretzels
    ko: 프레첼
  aliases:
    en: [pretzel]
    ja: [プリッツ]
    zh: []
    fr: [bretzel]
    ko: []
  picture: pretzel
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 195}
  shelf_life_source: FoodKeeper 394 (Pretzels)
  grams_per_unit: {bag: 200}
  grams_per_ml: 1
  allergens: [gluten, soy, milk]
  is_vegetarian: true
  nutrients:
    kcal: 384
    protein_g: 10
    fat_g: 2.9
    carbs_g: 80.4
    salt_g: 3.1
    source: USDA SR28 19047 (Snacks, pretzels, hard, plain, salted)

- id: candy
  names:
    en: Candy
    ja: 飴
    zh: 糖果
    fr: Bonbons
    ko: 사탕
  aliases:
    en: [sweets, lollipops]
    ja: [あめ, キャンディ, のど飴]
    zh: [棒棒糖, 奶糖]
    fr: [bonbon, sucettes, sucette]
    ko: [캔디]
  picture: candy
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: estimate
  grams_per_unit: {bag: 120, piece: 4}
  grams_per_ml: 1
  allergens: [soy, milk, beef, pork, gelatin]
  is_vegetarian: false
  nutrients:
    kcal: 394
    protein_g: 0
    fat_g: 0.2
    carbs_g: 98
    salt_g: 0.1
    source: USDA SR28 19107 (Candies, hard)

- id: gummy_candy
  names:
    en: Gummies
    ja: グミ
    zh: 软糖
    fr: Bonbons gélifiés
    ko: 젤리
  aliases:
    en: [gummy bears, Haribo, gummy candy]
    ja: []
    zh: []
    fr: [Haribo]
    ko: [하리보]
  picture: candy
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 225}
  shelf_life_source: FoodKeeper 380 (Gummy (fruit) snacks)
  grams_per_unit: {bag: 100}
  grams_per_ml: 1
  allergens: [gluten, beef, pork, gelatin, apple, orange, peach]
  is_vegetarian: false
  nutrients:
    kcal: 334
    protein_g: 0
    fat_g: 0
    carbs_g: 83.9
    salt_g: 0
    source: MEXT 15107 (<キャンデー類> ゼリーキャンデー)

- id: chewing_gum
  names:
    en: Chewing gum
    ja: ガム
    zh: 口香糖
    fr: Chewing-gum
    ko: 껌
  aliases:
    en: [gum]
    ja: [キシリトールガム]
    zh: []
    fr: []
    ko: [자일리톨]
  picture: candy
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: estimate
  grams_per_unit: {pack: 30}
  grams_per_ml: 1
  allergens: [soy, beef, pork, gelatin]
  is_vegetarian: false
  nutrients:
    kcal: 360
    protein_g: 0
    fat_g: 0.3
    carbs_g: 96.7
    salt_g: 0
    source: USDA SR28 19163 (Chewing gum)

- id: cereal_bar
  names:
    en: Cereal bars
    ja: シリアルバー
    zh: 能量棒
    fr: Barres de céréales
    ko: 에너지바
  aliases:
    en: [granola bars, protein bars, protein bar, granola bar, cereal bar]
    ja: [プロテインバー, カロリーメイト]
    zh: [谷物棒]
    fr: [barre de céréale]
    ko: [시리얼바, 단백질바]
  picture: chocolate_bar
  unit: box
  location: pantry
  shelf_life_days: {pantry: 270}
  shelf_life_source: FoodKeeper 658 (Cereal or granola bars)
  grams_per_unit: {box: 150, piece: 30}
  grams_per_ml: 1
  allergens: [gluten, egg, peanut, soy, milk, tree_nut]
  is_vegetarian: true
  nutrients:
    kcal: 471
    protein_g: 10.1
    fat_g: 19.8
    carbs_g: 64.4
    salt_g: 0.73
    source: USDA SR28 19015 (Snacks, granola bars, hard, plain)

- id: madeleine
  names:
    en: Madeleines
    ja: マドレーヌ
    zh: 玛德琳
    fr: Madeleines
    ko: 마들렌
  aliases:
    en: [madeleine]
    ja: [フィナンシェ]
    zh: []
    fr: [madeleine, financiers]
    ko: []
  picture: cupcake
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 30}
  shelf_life_source: estimate
  grams_per_unit: {bag: 250, piece: 25}
  grams_per_ml: 1
  allergens: [gluten, egg, soy, milk, tree_nut]
  is_vegetarian: true
  nutrients:
    kcal: 422
    protein_g: 5.8
    fat_g: 25.3
    carbs_g: 48
    salt_g: 0.6
    source: MEXT 15082 (<ケーキ･ペストリー類> バターケーキ)

- id: rusk
  names:
    en: Rusks
    ja: ラスク
    zh: 面包干
    fr: Biscottes
    ko: 러스크
  aliases:
    en: [melba toast, rusk]
    ja: []
    zh: []
    fr: [biscotte, pain grillé, Cracotte]
    ko: []
  picture: bread
  unit: box
  location: pantry
  shelf_life_days: {pantry: 180}
  shelf_life_source: estimate
  grams_per_unit: {box: 300, piece: 9}
  grams_per_ml: 1
  allergens: [gluten, egg, soy, milk]
  is_vegetarian: true
  nutrients:
    kcal: 407
    protein_g: 13.5
    fat_g: 7.2
    carbs_g: 72.3
    salt_g: 0.63
    source: USDA SR28 18224 (Crackers, rusk toast)

- id: wagashi
  names:
    en: Asian sweets
    ja: 和菓子
    zh: 糕点
    fr: Pâtisseries japonaises
    ko: 한과
  aliases:
    en: [daifuku, mooncake, wagashi]
    ja: [わがし, 大福, どら焼き, 団子, まんじゅう, 羊羹]
    zh: [月饼, 麻薯, 绿豆糕]
    fr: [daifuku]
    ko: [약과, 찹쌀떡, 양갱]
  picture: dango
  unit: piece
  location: pantry
  shelf_life_days: {pantry: 2, freezer: 30}
  shelf_life_source: estimate
  grams_per_unit: {piece: 60, pack: 240}
  grams_per_ml: 1
  allergens: [gluten, egg, peanut, soy, milk, tree_nut, sesame, pork, yam]
  is_vegetarian: false
  nutrients:
    kcal: 223
    protein_g: 4.6
    fat_g: 0.5
    carbs_g: 53.2
    salt_g: 0.1
    source: MEXT 15023 (<和生菓子･和半生菓子類> 大福もち こしあん入り)

- id: roasted_seaweed
  names:
    en: Seaweed snacks
    ja: 味付けのり
    zh: 海苔
    fr: Algues grillées
    ko: 조미김
  aliases:
    en: [roasted seaweed]
    ja: [味のり, 韓国のり]
    zh: [海苔片]
    fr: []
    ko: [도시락김, 구운김, 김자반]
  picture: rice_ball
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 120}
  shelf_life_source: estimate
  grams_per_unit: {pack: 5, bag: 20}
  grams_per_ml: 1
  allergens: [gluten, crustacean, fish, soy, sesame]
  is_vegetarian: false
  nutrients:
    kcal: 301
    protein_g: 40
    fat_g: 3.5
    carbs_g: 41.8
    salt_g: 4.3
    source: MEXT 09005 (あまのり 味付けのり)

- id: beef_jerky
  names:
    en: Beef jerky
    ja: ビーフジャーキー
    zh: 牛肉干
    fr: Bœuf séché
    ko: 육포
  aliases:
    en: [jerky, biltong]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: bacon
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 360}
  shelf_life_source: FoodKeeper 109 (Jerky, commercially dried)
  grams_per_unit: {bag: 70}
  grams_per_ml: 1
  allergens: [gluten, soy, beef]
  is_vegetarian: false
  nutrients:
    kcal: 410
    protein_g: 33.2
    fat_g: 25.6
    carbs_g: 11
    salt_g: 5.2
    source: USDA SR28 19002 (Snacks, beef jerky, chopped and formed)

- id: mixed_nut
  names:
    en: Mixed nuts
    ja: ミックスナッツ
    zh: 坚果
    fr: Mélange de fruits secs
    ko: 견과류
  aliases:
    en: [nuts, trail mix, mixed nut]
    ja: [ナッツ]
    zh: [每日坚果, 混合坚果]
    fr: [fruits secs]
    ko: [하루견과, 믹스넛]
  picture: peanuts
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 180}
  shelf_life_source: estimate
  grams_per_unit: {bag: 200}
  grams_per_ml: 0.57
  allergens: [peanut, tree_nut]
  is_vegetarian: true
  nutrients:
    kcal: 607
    protein_g: 19.5
    fat_g: 53.5
    carbs_g: 22.4
    salt_g: 0.01
    source: USDA SR28 12135 (Nuts, mixed nuts, dry roasted, with peanuts, without salt added)

- id: peanut
  names:
    en: Peanuts
    ja: ピーナッツ
    zh: 花生
    fr: Cacahuètes
    ko: 땅콩
  aliases:
    en: [peanut]
    ja: [落花生, らっかせい]
    zh: [花生米]
    fr: [cacahuète, arachides, arachide]
    ko: []
  picture: peanuts
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 120, fridge: 360, freezer: 720}
  shelf_life_source: FoodKeeper 442 (Peanuts, no shell); estimate for pantry
  grams_per_unit: {bag: 200}
  grams_per_ml: 0.61
  allergens: [peanut]
  is_vegetarian: true
  nutrients:
    kcal: 587
    protein_g: 24.4
    fat_g: 49.7
    carbs_g: 21.3
    salt_g: 0.01
    source: USDA SR28 16390 (Peanuts, all types, dry-roasted, without salt)

- id: almond
  names:
    en: Almonds
    ja: アーモンド
    zh: 杏仁
    fr: Amandes
    ko: 아몬드
  aliases:
    en: [flaked almonds, sliced almonds, almond]
    ja: []
    zh: [巴旦木]
    fr: [amande, amandes effilées]
    ko: []
  picture: chestnut
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 120, fridge: 240, freezer: 300}
  shelf_life_source: FoodKeeper 438 (Almonds, no shell)
  grams_per_unit: {bag: 200, piece: 1.2}
  grams_per_ml: 0.6
  allergens: [tree_nut]
  is_vegetarian: true
  nutrients:
    kcal: 579
    protein_g: 21.1
    fat_g: 49.9
    carbs_g: 21.6
    salt_g: 0
    source: USDA SR28 12061 (Nuts, almonds)

- id: walnut
  names:
    en: Walnuts
    ja: くるみ
    zh: 核桃
    fr: Noix
    ko: 호두
  aliases:
    en: [walnut]
    ja: [胡桃]
    zh: [核桃仁]
    fr: [cerneaux de noix]
    ko: []
  picture: chestnut
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 90, fridge: 315, freezer: 720}
  shelf_life_source: FoodKeeper 446 (Walnuts, shell or no shell); estimate for pantry
  grams_per_unit: {bag: 150, piece: 4}
  grams_per_ml: 0.49
  allergens: [tree_nut]
  is_vegetarian: true
  nutrients:
    kcal: 654
    protein_g: 15.2
    fat_g: 65.2
    carbs_g: 13.7
    salt_g: 0.01
    source: USDA SR28 12155 (Nuts, walnuts, english)

- id: cashew
  names:
    en: Cashews
    ja: カシューナッツ
    zh: 腰果
    fr: Noix de cajou
    ko: 캐슈넛
  aliases:
    en: [cashew nuts, cashew]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: peanuts
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 90, fridge: 180, freezer: 360}
  shelf_life_source: FoodKeeper 439 (Cashews, no shell); estimate for pantry
  grams_per_unit: {bag: 150}
  grams_per_ml: 0.58
  allergens: [tree_nut]
  is_vegetarian: true
  nutrients:
    kcal: 553
    protein_g: 18.2
    fat_g: 43.9
    carbs_g: 30.2
    salt_g: 0.03
    source: USDA SR28 12087 (Nuts, cashew nuts, raw)

- id: hazelnut
  names:
    en: Hazelnuts
    ja: ヘーゼルナッツ
    zh: 榛子
    fr: Noisettes
    ko: 헤이즐넛
  aliases:
    en: [hazelnut]
    ja: []
    zh: []
    fr: [noisette]
    ko: []
  picture: chestnut
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 120, fridge: 270}
  shelf_life_source: estimate
  grams_per_unit: {bag: 150}
  grams_per_ml: 0.57
  allergens: [tree_nut]
  is_vegetarian: true
  nutrients:
    kcal: 628
    protein_g: 14.9
    fat_g: 60.8
    carbs_g: 16.7
    salt_g: 0
    source: USDA SR28 12120 (Nuts, hazelnuts or filberts)

- id: pistachio
  names:
    en: Pistachios
    ja: ピスタチオ
    zh: 开心果
    fr: Pistaches
    ko: 피스타치오
  aliases:
    en: [pistachio]
    ja: []
    zh: []
    fr: [pistache]
    ko: []
  picture: peanuts
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 90, fridge: 360, freezer: 720}
  shelf_life_source: FoodKeeper 445 (Pistachios, shell or no shell); estimate for pantry
  grams_per_unit: {bag: 150}
  grams_per_ml: 0.52
  allergens: [tree_nut]
  is_vegetarian: true
  nutrients:
    kcal: 560
    protein_g: 20.2
    fat_g: 45.3
    carbs_g: 27.2
    salt_g: 0
    source: USDA SR28 12151 (Nuts, pistachio nuts, raw)

- id: pine_nut
  names:
    en: Pine nuts
    ja: 松の実
    zh: 松子
    fr: Pignons de pin
    ko: 잣
  aliases:
    en: [pine nut]
    ja: [まつのみ]
    zh: [松仁]
    fr: [pignons]
    ko: []
  picture: peanuts
  unit: bag
  location: fridge
  shelf_life_days: {fridge: 90, pantry: 17, freezer: 270}
  shelf_life_source: FoodKeeper 653 (Pine nuts)
  grams_per_unit: {bag: 80}
  grams_per_ml: 0.57
  allergens: [tree_nut]
  is_vegetarian: true
  nutrients:
    kcal: 673
    protein_g: 13.7
    fat_g: 68.4
    carbs_g: 13.1
    salt_g: 0.01
    source: USDA SR28 12147 (Nuts, pine nuts, dried)

- id: sunflower_seed
  names:
    en: Sunflower seeds
    ja: ひまわりの種
    zh: 瓜子
    fr: Graines de tournesol
    ko: 해바라기씨
  aliases:
    en: [sunflower seed]
    ja: []
    zh: [葵花籽]
    fr: []
    ko: []
  picture: sunflower
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 360}
  shelf_life_source: FoodKeeper 608 (Sunflower seeds, raw, unsalted, no shell)
  grams_per_unit: {bag: 200}
  grams_per_ml: 0.59
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 584
    protein_g: 20.8
    fat_g: 51.5
    carbs_g: 20
    salt_g: 0.02
    source: USDA SR28 12036 (Seeds, sunflower seed kernels, dried)

- id: pumpkin_seed
  names:
    en: Pumpkin seeds
    ja: かぼちゃの種
    zh: 南瓜子
    fr: Graines de courge
    ko: 호박씨
  aliases:
    en: [pumpkin seed]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: seedling
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 180}
  shelf_life_source: FoodKeeper 604 (Pumpkin seeds, raw, no shell)
  grams_per_unit: {bag: 150}
  grams_per_ml: 0.55
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 559
    protein_g: 30.2
    fat_g: 49
    carbs_g: 10.7
    salt_g: 0.02
    source: USDA SR28 12014 (Seeds, pumpkin and squash seed kernels, dried)

- id: chia_seed
  names:
    en: Chia seeds
    ja: チアシード
    zh: 奇亚籽
    fr: Graines de chia
    ko: 치아시드
  aliases:
    en: [flaxseed, chia seed]
    ja: []
    zh: []
    fr: [graines de lin]
    ko: [치아씨드]
  picture: seedling
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 540}
  shelf_life_source: FoodKeeper 573 (Chia seeds)
  grams_per_unit: {bag: 250}
  grams_per_ml: 0.68
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 486
    protein_g: 16.5
    fat_g: 30.7
    carbs_g: 42.1
    salt_g: 0.04
    source: USDA SR28 12006 (Seeds, chia seeds, dried)

- id: raisin
  names:
    en: Raisins
    ja: レーズン
    zh: 葡萄干
    fr: Raisins secs
    ko: 건포도
  aliases:
    en: [sultanas, currants, raisin]
    ja: [干しぶどう]
    zh: []
    fr: []
    ko: []
  picture: grapes
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 180}
  shelf_life_source: FoodKeeper 379 (Fruits, dried, raisins, apricots, mangoes, cranberries, etc.)
  grams_per_unit: {bag: 250}
  grams_per_ml: 0.63
  allergens: [sulphite]
  is_vegetarian: true
  nutrients:
    kcal: 299
    protein_g: 3.1
    fat_g: 0.5
    carbs_g: 79.2
    salt_g: 0.03
    source: USDA SR28 09298 (Raisins, seedless)

- id: date
  names:
    en: Dates
    ja: デーツ
    zh: 椰枣
    fr: Dattes
    ko: 대추야자
  aliases:
    en: [Medjool dates, date]
    ja: []
    zh: []
    fr: [datte]
    ko: []
  picture: chestnut
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 60, fridge: 360}
  shelf_life_source: FoodKeeper 260 (Dates)
  grams_per_unit: {pack: 250, piece: 8}
  grams_per_ml: 0.62
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 282
    protein_g: 2.5
    fat_g: 0.4
    carbs_g: 75
    salt_g: 0.01
    source: USDA SR28 09087 (Dates, deglet noor)

- id: prune
  names:
    en: Prunes
    ja: プルーン
    zh: 西梅干
    fr: Pruneaux
    ko: 건자두
  aliases:
    en: [prune]
    ja: []
    zh: []
    fr: [pruneau]
    ko: [푸룬]
  picture: blueberries
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 180}
  shelf_life_source: FoodKeeper 379 (Fruits, dried, raisins, apricots, mangoes, cranberries, etc.)
  grams_per_unit: {bag: 250, piece: 9}
  grams_per_ml: 0.73
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 240
    protein_g: 2.2
    fat_g: 0.4
    carbs_g: 63.9
    salt_g: 0.01
    source: USDA SR28 09291 (Plums, dried (prunes), uncooked)

- id: dried_apricot
  names:
    en: Dried apricots
    ja: ドライアプリコット
    zh: 杏干
    fr: Abricots secs
    ko: 건살구
  aliases:
    en: [dried fruit, dried apricot]
    ja: [ドライフルーツ]
    zh: [果干]
    fr: []
    ko: [건과일]
  picture: peach
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 180}
  shelf_life_source: FoodKeeper 379 (Fruits, dried, raisins, apricots, mangoes, cranberries, etc.)
  grams_per_unit: {bag: 250, piece: 7}
  grams_per_ml: 0.55
  allergens: [sulphite]
  is_vegetarian: true
  nutrients:
    kcal: 241
    protein_g: 3.4
    fat_g: 0.5
    carbs_g: 62.6
    salt_g: 0.03
    source: USDA SR28 09032 (Apricots, dried, sulfured, uncooked)

- id: jujube
  names:
    en: Jujubes
    ja: なつめ
    zh: 红枣
    fr: Jujubes
    ko: 대추
  aliases:
    en: [red dates, jujube]
    ja: []
    zh: [大枣, 枣]
    fr: [jujube]
    ko: [건대추]
  picture: cherries
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 180}
  shelf_life_source: FoodKeeper 379 (Fruits, dried, raisins, apricots, mangoes, cranberries, etc.)
  grams_per_unit: {bag: 250, piece: 4}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 294
    protein_g: 3.9
    fat_g: 2
    carbs_g: 71.4
    salt_g: 0
    source: MEXT 07095 (なつめ 乾)

- id: goji_berry
  names:
    en: Goji berries
    ja: クコの実
    zh: 枸杞
    fr: Baies de goji
    ko: 구기자
  aliases:
    en: [goji berry]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: cherries
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 180}
  shelf_life_source: FoodKeeper 379 (Fruits, dried, raisins, apricots, mangoes, cranberries, etc.)
  grams_per_unit: {bag: 150}
  grams_per_ml: 0.4
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 349
    protein_g: 14.3
    fat_g: 0.4
    carbs_g: 77.1
    salt_g: 0.74
    source: USDA SR28 09110 (Goji berries, dried)

- id: wafer
  names:
    en: Wafers
    ja: ウエハース
    zh: 威化饼
    fr: Gaufrettes
    ko: 웨하스
  aliases:
    en: [wafer]
    ja: []
    zh: [威化]
    fr: [gaufrette]
    ko: []
  picture: cookie
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 180}
  shelf_life_source: estimate
  grams_per_unit: {pack: 150, piece: 10}
  grams_per_ml: 1
  allergens: [gluten, soy, milk, tree_nut]
  is_vegetarian: true
  nutrients:
    kcal: 438
    protein_g: 7.6
    fat_g: 13.6
    carbs_g: 75.3
    salt_g: 1.2
    source: MEXT 15092 (<ビスケット類> ウエハース)

- id: marshmallow
  names:
    en: Marshmallows
    ja: マシュマロ
    zh: 棉花糖
    fr: Guimauves
    ko: 마시멜로
  aliases:
    en: [marshmallow]
    ja: []
    zh: []
    fr: [guimauve, chamallows]
    ko: []
  picture: candy
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 180}
  shelf_life_source: estimate
  grams_per_unit: {bag: 200, piece: 7}
  grams_per_ml: 1
  allergens: [beef, pork, gelatin]
  is_vegetarian: false
  nutrients:
    kcal: 318
    protein_g: 1.8
    fat_g: 0.2
    carbs_g: 81.3
    salt_g: 0.2
    source: USDA SR28 19116 (Candies, marshmallows)

- id: corn_snack
  names:
    en: Corn snacks
    ja: コーンスナック
    zh: 玉米膨化食品
    fr: Soufflés de maïs
    ko: 옥수수 과자
  aliases:
    en: [corn snack, cheese puffs, corn puffs]
    ja: [スナック菓子]
    zh: [膨化食品]
    fr: []
    ko: [콘스낵]
  picture: popcorn
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 120}
  shelf_life_source: estimate
  grams_per_unit: {bag: 80}
  grams_per_ml: 1
  allergens: [gluten, soy, milk]
  is_vegetarian: true
  nutrients:
    kcal: 516
    protein_g: 5.2
    fat_g: 27.1
    carbs_g: 65.3
    salt_g: 1.2
    source: MEXT 15102 (<スナック類> コーンスナック)

- id: shrimp_cracker
  names:
    en: Shrimp crackers
    ja: えびせん
    zh: 虾片
    fr: Chips de crevette
    ko: 새우 과자
  aliases:
    en: [shrimp cracker, prawn crackers, shrimp chips]
    ja: [えびせんべい]
    zh: [虾条]
    fr: []
    ko: [새우깡]
  picture: rice_cracker
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 120}
  shelf_life_source: estimate
  grams_per_unit: {bag: 90}
  grams_per_ml: 1
  allergens: [gluten, crustacean, soy]
  is_vegetarian: false
  nutrients:
    kcal: 508
    protein_g: 3.1
    fat_g: 26.6
    carbs_g: 63.7
    salt_g: 1.53
    source: Ciqual 38104 (Prawn crackers)

- id: pecan
  names:
    en: Pecans
    ja: ピーカンナッツ
    zh: 碧根果
    fr: Noix de pécan
    ko: 피칸
  aliases:
    en: [pecan, pecan nuts]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: chestnut
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 120, fridge: 270, freezer: 365}
  shelf_life_source: estimate
  grams_per_unit: {bag: 200}
  grams_per_ml: 0.45
  allergens: [tree_nut]
  is_vegetarian: true
  nutrients:
    kcal: 691
    protein_g: 9.2
    fat_g: 72
    carbs_g: 13.9
    salt_g: 0
    source: USDA SR28 12142 (Nuts, pecans)

- id: macadamia
  names:
    en: Macadamia nuts
    ja: マカダミアナッツ
    zh: 夏威夷果
    fr: Noix de macadamia
    ko: 마카다미아
  aliases:
    en: [macadamias, macadamia]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: chestnut
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 120, fridge: 270, freezer: 365}
  shelf_life_source: estimate
  grams_per_unit: {bag: 150}
  grams_per_ml: 0.55
  allergens: [tree_nut]
  is_vegetarian: true
  nutrients:
    kcal: 718
    protein_g: 7.9
    fat_g: 75.8
    carbs_g: 13.8
    salt_g: 0.01
    source: USDA SR28 12131 (Nuts, macadamia nuts, raw)

- id: dried_cranberry
  names:
    en: Dried cranberries
    ja: ドライクランベリー
    zh: 蔓越莓干
    fr: Cranberries séchées
    ko: 건크랜베리
  aliases:
    en: [craisins, dried cranberry]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: cherries
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 270}
  shelf_life_source: estimate
  grams_per_unit: {bag: 170}
  grams_per_ml: 0.6
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 308
    protein_g: 0.2
    fat_g: 1.1
    carbs_g: 82.8
    salt_g: 0.01
    source: USDA SR28 09079 (Cranberries, dried, sweetened)
