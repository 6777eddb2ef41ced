- id: bread
  names:
    en: Bread
    ja: パン
    zh: 面包
    fr: Pain
    ko: 빵
  aliases:
    en: [garlic bread, loaf of bread, country bread]
    ja: [カンパーニュ]
    zh: [欧包]
    fr: [pain de campagne, boule]
    ko: []
  picture: bread
  unit: loaf
  location: pantry
  shelf_life_days: {pantry: 4, freezer: 90}
  shelf_life_source: FoodKeeper 195 (Commercial bread products, including pan breads, flat breads, rolls, and buns); estimate for pantry
  grams_per_unit: {loaf: 500, slice: 35, piece: 500}
  grams_per_ml: 1
  allergens: [gluten, soy, milk, sesame]
  is_vegetarian: true
  nutrients:
    kcal: 272
    protein_g: 10.8
    fat_g: 2.4
    carbs_g: 51.9
    salt_g: 1.5
    source: USDA SR28 18029 (Bread, french or vienna (includes sourdough))

- id: white_bread
  names:
    en: White bread
    ja: 食パン
    zh: 吐司
    fr: Pain de mie
    ko: 식빵
  aliases:
    en: [sandwich bread, sliced bread, toast, white loaf]
    ja: [しょくパン, 超熟, ダブルソフト, ロイヤルブレッド, 本仕込]
    zh: [切片面包, 吐司面包, 白面包]
    fr: [Harrys]
    ko: [우유식빵, 토스트]
  picture: bread
  unit: loaf
  location: pantry
  shelf_life_days: {pantry: 5, freezer: 90}
  shelf_life_source: FoodKeeper 195 (Commercial bread products, including pan breads, flat breads, rolls, and buns); estimate for pantry
  grams_per_unit: {loaf: 500, slice: 35, bag: 400, pack: 400}
  grams_per_ml: 1
  allergens: [gluten, egg, soy, milk]
  is_vegetarian: true
  nutrients:
    kcal: 266
    protein_g: 8.8
    fat_g: 3.3
    carbs_g: 49.4
    salt_g: 1.23
    source: USDA SR28 18069 (Bread, white, commercially prepared (includes soft bread crumbs))

- id: whole_wheat_bread
  names:
    en: Whole wheat bread
    ja: 全粒粉パン
    zh: 全麦面包
    fr: Pain complet
    ko: 통밀빵
  aliases:
    en: [wholemeal bread, brown bread, multigrain bread, seeded bread, wholemeal loaf]
    ja: [全粒粉食パン]
    zh: [全麦吐司]
    fr: [pain aux céréales, pain de mie complet]
    ko: [통밀식빵, 잡곡빵]
  picture: bread
  unit: loaf
  location: pantry
  shelf_life_days: {pantry: 4, freezer: 90}
  shelf_life_source: FoodKeeper 461 (Whole wheat bread, commercially baked & pre-sliced)
  grams_per_unit: {loaf: 600, slice: 35}
  grams_per_ml: 1
  allergens: [gluten, soy, milk, sesame]
  is_vegetarian: true
  nutrients:
    kcal: 252
    protein_g: 12.4
    fat_g: 3.5
    carbs_g: 42.7
    salt_g: 1.14
    source: USDA SR28 18075 (Bread, whole-wheat, commercially prepared)

- id: sourdough_bread
  names:
    en: Sourdough
    ja: サワードウ
    zh: 酸面包
    fr: Pain au levain
    ko: 사워도우
  aliases:
    en: [sourdough loaf, sourdough bread]
    ja: []
    zh: [酸种面包]
    fr: []
    ko: []
  picture: bread
  unit: loaf
  location: pantry
  shelf_life_days: {pantry: 4, freezer: 90}
  shelf_life_source: FoodKeeper 574 (Bread, homemade); estimate for freezer
  grams_per_unit: {loaf: 600, slice: 50}
  grams_per_ml: 1
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 272
    protein_g: 10.8
    fat_g: 2.4
    carbs_g: 51.9
    salt_g: 1.5
    source: USDA SR28 18029 (Bread, french or vienna (includes sourdough))

- id: rye_bread
  names:
    en: Rye bread
    ja: ライ麦パン
    zh: 黑麦面包
    fr: Pain de seigle
    ko: 호밀빵
  aliases:
    en: [pumpernickel]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: bread
  unit: loaf
  location: pantry
  shelf_life_days: {pantry: 4, freezer: 90}
  shelf_life_source: FoodKeeper 574 (Bread, homemade); estimate for freezer
  grams_per_unit: {loaf: 500, slice: 32}
  grams_per_ml: 1
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 259
    protein_g: 8.5
    fat_g: 3.3
    carbs_g: 48.3
    salt_g: 1.51
    source: USDA SR28 18060 (Bread, rye)

- id: baguette
  names:
    en: Baguette
    ja: フランスパン
    zh: 法棍
    fr: Baguette
    ko: 바게트
  aliases:
    en: [French bread, French stick, ciabatta]
    ja: [バゲット, バタール]
    zh: []
    fr: [baguette tradition, tradition, ficelle]
    ko: [치아바타]
  picture: baguette_bread
  unit: piece
  location: pantry
  shelf_life_days: {pantry: 2, freezer: 90}
  shelf_life_source: estimate
  grams_per_unit: {piece: 250, slice: 20, loaf: 250}
  grams_per_ml: 1
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 289
    protein_g: 9.4
    fat_g: 1.3
    carbs_g: 57.5
    salt_g: 1.6
    source: MEXT 01031 (こむぎ [パン類] フランスパン)

- id: bread_roll
  names:
    en: Bread rolls
    ja: ロールパン
    zh: 小餐包
    fr: Petits pains
    ko: 모닝빵
  aliases:
    en: [dinner rolls, rolls, baps, bread roll]
    ja: [バターロール]
    zh: [餐包]
    fr: [petit pain, pains au lait, pain au lait]
    ko: [모닝롤]
  picture: bread
  unit: piece
  location: pantry
  shelf_life_days: {pantry: 4, freezer: 90}
  shelf_life_source: FoodKeeper 195 (Commercial bread products, including pan breads, flat breads, rolls, and buns); estimate for pantry
  grams_per_unit: {piece: 40, bag: 240, pack: 240}
  grams_per_ml: 1
  allergens: [gluten, egg, soy, milk]
  is_vegetarian: true
  nutrients:
    kcal: 310
    protein_g: 10.9
    fat_g: 6.5
    carbs_g: 52
    salt_g: 1.17
    source: USDA SR28 18342 (Rolls, dinner, plain, commercially prepared (includes brown-and-serve))

- id: burger_bun
  names:
    en: Burger buns
    ja: バンズ
    zh: 汉堡胚
    fr: Pains à burger
    ko: 햄버거빵
  aliases:
    en: [hamburger buns, hot dog buns, buns, burger bun]
    ja: [ドッグパン]
    zh: []
    fr: [pain burger, pains à hot-dog]
    ko: [핫도그빵]
  picture: hamburger
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 6, freezer: 90}
  shelf_life_source: FoodKeeper 195 (Commercial bread products, including pan breads, flat breads, rolls, and buns); estimate for pantry
  grams_per_unit: {pack: 240, piece: 60}
  grams_per_ml: 1
  allergens: [gluten, egg, soy, milk, sesame]
  is_vegetarian: true
  nutrients:
    kcal: 279
    protein_g: 9.8
    fat_g: 3.9
    carbs_g: 50.1
    salt_g: 1.24
    source: USDA SR28 18350 (Rolls, hamburger or hotdog, plain)

- id: bagel
  names:
    en: Bagels
    ja: ベーグル
    zh: 贝果
    fr: Bagels
    ko: 베이글
  aliases:
    en: [bagel]
    ja: []
    zh: []
    fr: [bagel]
    ko: []
  picture: bagel
  unit: piece
  location: pantry
  shelf_life_days: {pantry: 4, freezer: 90}
  shelf_life_source: FoodKeeper 449 (Bagel, fresh baked); estimate for pantry
  grams_per_unit: {piece: 95, pack: 475}
  grams_per_ml: 1
  allergens: [gluten, sesame]
  is_vegetarian: true
  nutrients:
    kcal: 264
    protein_g: 10.6
    fat_g: 1.3
    carbs_g: 52.4
    salt_g: 1.05
    source: USDA SR28 18001 (Bagels, plain, enriched, with calcium propionate (includes onion, poppy, sesame))

- id: english_muffin
  names:
    en: English muffins
    ja: イングリッシュマフィン
    zh: 英式松饼
    fr: Muffins anglais
    ko: 잉글리시 머핀
  aliases:
    en: [english muffin]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: flatbread
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 6, freezer: 90}
  shelf_life_source: FoodKeeper 195 (Commercial bread products, including pan breads, flat breads, rolls, and buns); estimate for pantry
  grams_per_unit: {pack: 240, piece: 60}
  grams_per_ml: 1
  allergens: [gluten, soy, milk]
  is_vegetarian: true
  nutrients:
    kcal: 227
    protein_g: 8.9
    fat_g: 1.7
    carbs_g: 44.2
    salt_g: 1.06
    source: USDA SR28 18258 (English muffins, plain, enriched, with ca prop (includes sourdough))

- id: crumpet
  names:
    en: Crumpets
    ja: クランペット
    zh: 英式烤饼
    fr: Crumpets
    ko: 크럼펫
  aliases:
    en: [crumpet]
    ja: []
    zh: []
    fr: [crumpet]
    ko: []
  picture: flatbread
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 6, freezer: 90}
  shelf_life_source: FoodKeeper 195 (Commercial bread products, including pan breads, flat breads, rolls, and buns); estimate for pantry
  grams_per_unit: {pack: 330, piece: 55}
  grams_per_ml: 1
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 227
    protein_g: 8.9
    fat_g: 1.7
    carbs_g: 44.2
    salt_g: 1.06
    source: USDA SR28 18258 (English muffins, plain, enriched, with ca prop (includes sourdough))

- id: pita_bread
  names:
    en: Pita
    ja: ピタパン
    zh: 皮塔饼
    fr: Pain pita
    ko: 피타빵
  aliases:
    en: [pitta bread, pitta, flatbread, pita bread]
    ja: []
    zh: [烧饼]
    fr: [pita]
    ko: []
  picture: flatbread
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 6, freezer: 90}
  shelf_life_source: FoodKeeper 195 (Commercial bread products, including pan breads, flat breads, rolls, and buns); estimate for pantry
  grams_per_unit: {pack: 360, piece: 60}
  grams_per_ml: 1
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 275
    protein_g: 9.1
    fat_g: 1.2
    carbs_g: 55.7
    salt_g: 1.34
    source: USDA SR28 18041 (Bread, pita, white, enriched)

- id: naan
  names:
    en: Naan
    ja: ナン
    zh: 馕
    fr: Naan
    ko: 난
  aliases:
    en: [naan bread]
    ja: []
    zh: [印度烤饼]
    fr: []
    ko: []
  picture: flatbread
  unit: piece
  location: pantry
  shelf_life_days: {pantry: 6, freezer: 90}
  shelf_life_source: FoodKeeper 195 (Commercial bread products, including pan breads, flat breads, rolls, and buns); estimate for pantry
  grams_per_unit: {piece: 90, pack: 260}
  grams_per_ml: 1
  allergens: [gluten, egg, milk]
  is_vegetarian: true
  nutrients:
    kcal: 257
    protein_g: 10.3
    fat_g: 3.4
    carbs_g: 47.6
    salt_g: 1.3
    source: MEXT 01037 (こむぎ [パン類] ナン)

- id: tortilla
  names:
    en: Tortillas
    ja: トルティーヤ
    zh: 墨西哥薄饼
    fr: Tortillas
    ko: 토르티야
  aliases:
    en: [wraps, flour tortillas, tortilla wraps, corn tortillas, tortilla]
    ja: []
    zh: [卷饼]
    fr: [tortilla, wraps, wrap]
    ko: [또띠아]
  picture: flatbread
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 21, fridge: 30, freezer: 180}
  shelf_life_source: FoodKeeper 196 (Tortillas, flour); estimate for pantry and fridge
  grams_per_unit: {pack: 360, piece: 45}
  grams_per_ml: 1
  allergens: [gluten, soy]
  is_vegetarian: true
  nutrients:
    kcal: 306
    protein_g: 8.2
    fat_g: 8
    carbs_g: 49.4
    salt_g: 1.84
    source: USDA SR28 18364 (Tortillas, ready-to-bake or -fry, flour, refrigerated)

- id: croissant
  names:
    en: Croissants
    ja: クロワッサン
    zh: 牛角包
    fr: Croissants
    ko: 크루아상
  aliases:
    en: [croissant]
    ja: []
    zh: [可颂]
    fr: [croissant]
    ko: [크로와상]
  picture: croissant
  unit: piece
  location: pantry
  shelf_life_days: {pantry: 2, freezer: 60}
  shelf_life_source: estimate
  grams_per_unit: {piece: 55, pack: 330}
  grams_per_ml: 1
  allergens: [gluten, egg, soy, milk]
  is_vegetarian: true
  nutrients:
    kcal: 406
    protein_g: 8.2
    fat_g: 21
    carbs_g: 45.8
    salt_g: 1.17
    source: USDA SR28 18239 (Croissants, butter)

- id: pain_au_chocolat
  names:
    en: Pain au chocolat
    ja: パンオショコラ
    zh: 巧克力可颂
    fr: Pains au chocolat
    ko: 뺑오쇼콜라
  aliases:
    en: [chocolate croissant]
    ja: []
    zh: []
    fr: [pain au chocolat, chocolatines, chocolatine]
    ko: []
  picture: croissant
  unit: piece
  location: pantry
  shelf_life_days: {pantry: 2, freezer: 60}
  shelf_life_source: estimate
  grams_per_unit: {piece: 65, pack: 360}
  grams_per_ml: 1
  allergens: [gluten, egg, soy, milk, tree_nut]
  is_vegetarian: true
  nutrients:
    kcal: 425
    protein_g: 6.9
    fat_g: 22.3
    carbs_g: 46.8
    salt_g: 1.1
    source: Ciqual 7733 (Chocolate croissant, prepacked)

- id: brioche
  names:
    en: Brioche
    ja: ブリオッシュ
    zh: 布里欧修
    fr: Brioche
    ko: 브리오슈
  aliases:
    en: []
    ja: []
    zh: []
    fr: [brioche tranchée]
    ko: []
  picture: bread
  unit: loaf
  location: pantry
  shelf_life_days: {pantry: 7, freezer: 60}
  shelf_life_source: estimate
  grams_per_unit: {loaf: 450, slice: 30}
  grams_per_ml: 1
  allergens: [gluten, egg, soy, milk]
  is_vegetarian: true
  nutrients:
    kcal: 401
    protein_g: 11.3
    fat_g: 19.1
    carbs_g: 46
    salt_g: 1.13
    source: Ciqual 7741 (Brioche)

- id: sweet_bun
  names:
    en: Sweet buns
    ja: 菓子パン
    zh: 甜面包
    fr: Brioche fourrée
    ko: 단팥빵
  aliases:
    en: [cinnamon rolls, hot cross buns, sweet bun]
    ja: [かしパン, あんパン, メロンパン, クリームパン]
    zh: [豆沙面包, 菠萝包]
    fr: [pain aux raisins]
    ko: [크림빵, 소보로빵]
  picture: bread
  unit: piece
  location: pantry
  shelf_life_days: {pantry: 3, freezer: 60}
  shelf_life_source: estimate
  grams_per_unit: {piece: 90}
  grams_per_ml: 1
  allergens: [gluten, egg, soy, milk, tree_nut, sesame]
  is_vegetarian: true
  nutrients:
    kcal: 253
    protein_g: 6.8
    fat_g: 3.6
    carbs_g: 53.5
    salt_g: 0.3
    source: MEXT 15069 (<菓子パン類> あんパン こしあん入り)

- id: muffin
  names:
    en: Muffins
    ja: マフィン
    zh: 玛芬
    fr: Muffins
    ko: 머핀
  aliases:
    en: [cupcakes, blueberry muffins, muffin]
    ja: [カップケーキ]
    zh: [纸杯蛋糕]
    fr: [muffin]
    ko: []
  picture: cupcake
  unit: piece
  location: pantry
  shelf_life_days: {pantry: 5, freezer: 90}
  shelf_life_source: FoodKeeper 452 (Muffin, commercially packaged)
  grams_per_unit: {piece: 90, pack: 360}
  grams_per_ml: 1
  allergens: [gluten, egg, soy, milk, tree_nut]
  is_vegetarian: true
  nutrients:
    kcal: 375
    protein_g: 4.5
    fat_g: 16.1
    carbs_g: 53
    salt_g: 0.84
    source: USDA SR28 18274 (Muffins, blueberry, commercially prepared (Includes mini-muffins))

- id: doughnut
  names:
    en: Doughnuts
    ja: ドーナツ
    zh: 甜甜圈
    fr: Donuts
    ko: 도넛
  aliases:
    en: [donuts, donut, doughnut]
    ja: []
    zh: []
    fr: [donut, beignets, beignet]
    ko: [도너츠]
  picture: doughnut
  unit: piece
  location: pantry
  shelf_life_days: {pantry: 2, freezer: 60}
  shelf_life_source: estimate
  grams_per_unit: {piece: 60}
  grams_per_ml: 1
  allergens: [gluten, egg, soy, milk]
  is_vegetarian: true
  nutrients:
    kcal: 421
    protein_g: 6.1
    fat_g: 22.7
    carbs_g: 47.9
    salt_g: 0.79
    source: USDA SR28 18255 (Doughnuts, yeast-leavened, glazed, enriched (includes honey buns))

- id: cake
  names:
    en: Cake
    ja: ケーキ
    zh: 蛋糕
    fr: Gâteau
    ko: 케이크
  aliases:
    en: [sponge cake]
    ja: [ショートケーキ, ロールケーキ, カステラ]
    zh: [蛋挞, 瑞士卷]
    fr: [cake, quatre-quarts, pâtisserie]
    ko: [롤케이크, 카스텔라, 케익]
  picture: shortcake
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 180}
  shelf_life_source: FoodKeeper 197 (Commercial cakes and muffins); estimate for fridge
  grams_per_unit: {piece: 350, slice: 90}
  grams_per_ml: 1
  allergens: [gluten, egg, soy, milk, tree_nut, beef, pork, gelatin]
  is_vegetarian: false
  nutrients:
    kcal: 318
    protein_g: 6.9
    fat_g: 15.2
    carbs_g: 42.3
    salt_g: 0
    source: MEXT 15075 (<ケーキ･ペストリー類> ショートケーキ 果実なし)

- id: fruit_pie
  names:
    en: Fruit pie
    ja: フルーツパイ
    zh: 水果派
    fr: Tarte aux fruits
    ko: 애플파이
  aliases:
    en: [apple pie, tart]
    ja: [タルト, アップルパイ]
    zh: [苹果派]
    fr: [tarte aux pommes, tarte]
    ko: [타르트]
  picture: pie
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 4, pantry: 2, freezer: 240}
  shelf_life_source: FoodKeeper 207 (Fruit pies, apple, peach, blueberry, apricot, cherry, blackberry); estimate for fridge and pantry
  grams_per_unit: {piece: 600, slice: 110}
  grams_per_ml: 1
  allergens: [gluten, egg, soy, milk, tree_nut, apple, peach]
  is_vegetarian: true
  nutrients:
    kcal: 237
    protein_g: 1.9
    fat_g: 11
    carbs_g: 34
    salt_g: 0.5
    source: USDA SR28 18301 (Pie, apple, commercially prepared, enriched flour)

- id: pancake
  names:
    en: Pancakes
    ja: パンケーキ
    zh: 松饼
    fr: Pancakes
    ko: 팬케이크
  aliases:
    en: [pancake]
    ja: [ホットケーキ]
    zh: [薄煎饼]
    fr: [pancake, blinis]
    ko: [핫케이크]
  picture: pancakes
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 4, freezer: 90}
  shelf_life_source: FoodKeeper 321 (Pancakes, waffles); estimate for fridge
  grams_per_unit: {pack: 240, piece: 40}
  grams_per_ml: 1
  allergens: [gluten, egg, soy, milk]
  is_vegetarian: true
  nutrients:
    kcal: 227
    protein_g: 6.4
    fat_g: 9.7
    carbs_g: 28.3
    salt_g: 1.1
    source: USDA SR28 18293 (Pancakes, plain, prepared from recipe)

- id: crepe
  names:
    en: Crêpes
    ja: クレープ
    zh: 可丽饼
    fr: Crêpes
    ko: 크레페
  aliases:
    en: [crepe]
    ja: []
    zh: []
    fr: [crêpe, galettes de sarrasin, galette de sarrasin]
    ko: []
  picture: pancakes
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 4, freezer: 90}
  shelf_life_source: FoodKeeper 321 (Pancakes, waffles); estimate for fridge
  grams_per_unit: {pack: 300, piece: 50}
  grams_per_ml: 1
  allergens: [gluten, egg, milk, buckwheat]
  is_vegetarian: true
  nutrients:
    kcal: 227
    protein_g: 6.4
    fat_g: 9.7
    carbs_g: 28.3
    salt_g: 1.1
    source: USDA SR28 18293 (Pancakes, plain, prepared from recipe)

- id: waffle
  names:
    en: Waffles
    ja: ワッフル
    zh: 华夫饼
    fr: Gaufres
    ko: 와플
  aliases:
    en: [waffle]
    ja: []
    zh: []
    fr: [gaufre]
    ko: []
  picture: waffle
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 10, freezer: 90}
  shelf_life_source: FoodKeeper 321 (Pancakes, waffles); estimate for pantry
  grams_per_unit: {pack: 300, piece: 50}
  grams_per_ml: 1
  allergens: [gluten, egg, soy, milk]
  is_vegetarian: true
  nutrients:
    kcal: 291
    protein_g: 7.9
    fat_g: 14.1
    carbs_g: 32.9
    salt_g: 1.28
    source: USDA SR28 18367 (Waffles, plain, prepared from recipe)

- id: pastry
  names:
    en: Pastries
    ja: ペストリー
    zh: 丹麦酥
    fr: Viennoiseries
    ko: 페이스트리
  aliases:
    en: [danish pastry, turnover, pastry]
    ja: [デニッシュ]
    zh: [酥点]
    fr: [viennoiserie, chausson aux pommes]
    ko: []
  picture: croissant
  unit: piece
  location: pantry
  shelf_life_days: {pantry: 2, freezer: 60}
  shelf_life_source: estimate
  grams_per_unit: {piece: 80, pack: 320}
  grams_per_ml: 1
  allergens: [gluten, egg, milk, tree_nut, apple]
  is_vegetarian: true
  nutrients:
    kcal: 371
    protein_g: 5.4
    fat_g: 18.5
    carbs_g: 47.8
    salt_g: 1.11
    source: USDA SR28 18246 (Danish pastry, fruit, enriched (includes apple, cinnamon, raisin, lemon, raspberry, strawberry))

- id: brownie
  names:
    en: Brownies
    ja: ブラウニー
    zh: 布朗尼
    fr: Brownies
    ko: 브라우니
  aliases:
    en: [brownie]
    ja: []
    zh: []
    fr: [brownie]
    ko: []
  picture: chocolate_bar
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 7, freezer: 90}
  shelf_life_source: estimate
  grams_per_unit: {pack: 285, piece: 55}
  grams_per_ml: 1
  allergens: [gluten, egg, soy, milk, tree_nut]
  is_vegetarian: true
  nutrients:
    kcal: 405
    protein_g: 4.8
    fat_g: 16.3
    carbs_g: 63.9
    salt_g: 0.71
    source: USDA SR28 18151 (Cookies, brownies, commercially prepared)

- id: cheesecake
  names:
    en: Cheesecake
    ja: チーズケーキ
    zh: 芝士蛋糕
    fr: Cheesecake
    ko: 치즈케이크
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: shortcake
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 5, freezer: 90}
  shelf_life_source: estimate
  grams_per_unit: {piece: 500, slice: 100}
  grams_per_ml: 1
  allergens: [gluten, egg, milk, beef, pork, gelatin]
  is_vegetarian: false
  nutrients:
    kcal: 321
    protein_g: 5.5
    fat_g: 22.5
    carbs_g: 25.5
    salt_g: 1.09
    source: USDA SR28 18147 (Cheesecake commercially prepared)

- id: cream_puff
  names:
    en: Cream puffs
    ja: シュークリーム
    zh: 泡芙
    fr: Choux à la crème
    ko: 슈크림
  aliases:
    en: [cream puff, profiteroles]
    ja: []
    zh: []
    fr: [profiteroles]
    ko: []
  picture: cupcake
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 2}
  shelf_life_source: estimate
  grams_per_unit: {piece: 80, pack: 240}
  grams_per_ml: 1
  allergens: [gluten, egg, soy, milk]
  is_vegetarian: true
  nutrients:
    kcal: 223
    protein_g: 6
    fat_g: 11.4
    carbs_g: 25.5
    salt_g: 0.2
    source: MEXT 15073 (<ケーキ･ペストリー類> シュークリーム)

- id: eclair
  names:
    en: Éclairs
    ja: エクレア
    zh: 闪电泡芙
    fr: Éclairs
    ko: 에클레어
  aliases:
    en: [éclair]
    ja: []
    zh: []
    fr: [éclair, éclair au chocolat, éclair au café]
    ko: []
  picture: cupcake
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 2}
  shelf_life_source: estimate
  grams_per_unit: {piece: 80, pack: 160}
  grams_per_ml: 1
  allergens: [gluten, egg, soy, milk]
  is_vegetarian: true
  nutrients:
    kcal: 334
    protein_g: 4.4
    fat_g: 18.5
    carbs_g: 37.4
    salt_g: 0.66
    source: USDA SR28 18969 (Cream puff, eclair, custard or cream filled, iced)

- id: scone
  names:
    en: Scones
    ja: スコーン
    zh: 司康
    fr: Scones
    ko: 스콘
  aliases:
    en: [scone]
    ja: []
    zh: []
    fr: [scone]
    ko: []
  picture: bread
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 3, freezer: 90}
  shelf_life_source: estimate
  grams_per_unit: {pack: 280, piece: 70}
  grams_per_ml: 1
  allergens: [gluten, egg, milk]
  is_vegetarian: true
  nutrients:
    kcal: 353
    protein_g: 7
    fat_g: 16.3
    carbs_g: 44.6
    salt_g: 1.45
    source: USDA SR28 18016 (Biscuits, plain or buttermilk, prepared from recipe)
