- id: tofu
  names:
    en: Tofu
    ja: 豆腐
    zh: 豆腐
    fr: Tofu
    ko: 두부
  aliases:
    en: [firm tofu, extra firm tofu, bean curd]
    ja: [とうふ, 木綿豆腐, もめん豆腐, 木綿, もめんとうふ, 焼き豆腐]
    zh: [老豆腐, 北豆腐]
    fr: [tofu ferme, tofu nature]
    ko: [부침두부, 찌개두부, 부침용 두부, 찌개용 두부]
  picture: ice
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 150}
  shelf_life_source: FoodKeeper 168 (Tofu)
  grams_per_unit: {pack: 300, piece: 300, box: 350}
  grams_per_ml: 1
  allergens: [soy]
  is_vegetarian: true
  nutrients:
    kcal: 73
    protein_g: 7
    fat_g: 4.9
    carbs_g: 1.5
    salt_g: 0
    source: MEXT 04032 (だいず [豆腐･油揚げ類] 木綿豆腐)

- id: silken_tofu
  names:
    en: Silken tofu
    ja: 絹ごし豆腐
    zh: 嫩豆腐
    fr: Tofu soyeux
    ko: 순두부
  aliases:
    en: [soft tofu]
    ja: [絹豆腐, きぬごし, きぬとうふ, 絹とうふ, 絹ごし, 充填豆腐]
    zh: [内酯豆腐, 南豆腐]
    fr: []
    ko: [연두부]
  picture: ice
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 7}
  shelf_life_source: FoodKeeper 168 (Tofu)
  grams_per_unit: {pack: 300, piece: 300, box: 350}
  grams_per_ml: 1
  allergens: [soy]
  is_vegetarian: true
  nutrients:
    kcal: 56
    protein_g: 5.3
    fat_g: 3.5
    carbs_g: 2
    salt_g: 0
    source: MEXT 04033 (だいず [豆腐･油揚げ類] 絹ごし豆腐)

- id: fried_tofu
  names:
    en: Fried tofu
    ja: 油揚げ
    zh: 油豆腐
    fr: Tofu frit
    ko: 유부
  aliases:
    en: [aburaage, tofu puffs]
    ja: [あぶらあげ, 油あげ, うすあげ, きざみあげ]
    zh: [豆泡, 豆腐泡]
    fr: []
    ko: []
  picture: flatbread
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 5, freezer: 30}
  shelf_life_source: estimate
  grams_per_unit: {pack: 90, piece: 30, slice: 30}
  grams_per_ml: 1
  allergens: [soy]
  is_vegetarian: true
  nutrients:
    kcal: 377
    protein_g: 23.4
    fat_g: 34.4
    carbs_g: 0.4
    salt_g: 0
    source: MEXT 04040 (だいず [豆腐･油揚げ類] 油揚げ 油揚げ)

- id: thick_fried_tofu
  names:
    en: Thick fried tofu
    ja: 厚揚げ
    zh: 厚炸豆腐
    fr: Tofu frit épais
    ko: 튀긴 두부
  aliases:
    en: [atsuage]
    ja: [あつあげ, 生揚げ, がんもどき]
    zh: []
    fr: [atsuage]
    ko: []
  picture: flatbread
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 4}
  shelf_life_source: estimate
  grams_per_unit: {pack: 200, piece: 150}
  grams_per_ml: 1
  allergens: [soy]
  is_vegetarian: true
  nutrients:
    kcal: 143
    protein_g: 10.7
    fat_g: 11.3
    carbs_g: 0.9
    salt_g: 0
    source: MEXT 04039 (だいず [豆腐･油揚げ類] 生揚げ)

- id: pressed_tofu
  names:
    en: Pressed tofu
    ja: 押し豆腐
    zh: 豆腐干
    fr: Tofu pressé
    ko: 건두부
  aliases:
    en: [smoked tofu, tofu skin]
    ja: [豆腐干, 湯葉]
    zh: [豆干, 香干, 千张, 豆腐皮]
    fr: [tofu fumé]
    ko: [포두부]
  picture: flatbread
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 90}
  shelf_life_source: estimate
  grams_per_unit: {pack: 200, piece: 50}
  grams_per_ml: 1
  allergens: [gluten, soy]
  is_vegetarian: true
  nutrients:
    kcal: 144
    protein_g: 17.3
    fat_g: 8.7
    carbs_g: 2.8
    salt_g: 0.04
    source: USDA SR28 16426 (Tofu, raw, firm, prepared with calcium sulfate)

- id: natto
  names:
    en: Natto
    ja: 納豆
    zh: 纳豆
    fr: Natto
    ko: 낫토
  aliases:
    en: []
    ja: [なっとう, 小粒納豆, ひきわり納豆, おかめ納豆, 極小粒]
    zh: []
    fr: []
    ko: [낫또]
  picture: beans
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 8, freezer: 60}
  shelf_life_source: estimate
  grams_per_unit: {pack: 45, piece: 45}
  grams_per_ml: 1
  allergens: [gluten, fish, soy, mustard]
  is_vegetarian: false
  nutrients:
    kcal: 190
    protein_g: 16.5
    fat_g: 10
    carbs_g: 12.1
    salt_g: 0
    source: MEXT 04046 (だいず [納豆類] 糸引き納豆)

- id: konjac
  names:
    en: Konjac
    ja: こんにゃく
    zh: 魔芋
    fr: Konjac
    ko: 곤약
  aliases:
    en: [konnyaku]
    ja: [蒟蒻, 板こんにゃく]
    zh: [魔芋豆腐]
    fr: []
    ko: []
  picture: oden
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 45}
  shelf_life_source: estimate
  grams_per_unit: {pack: 250, piece: 250}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 5
    protein_g: 0.1
    fat_g: 0
    carbs_g: 2.3
    salt_g: 0
    source: MEXT 02003 (<いも類> こんにゃく 板こんにゃく 精粉こんにゃく)

- id: shirataki_noodle
  names:
    en: Shirataki noodles
    ja: しらたき
    zh: 魔芋丝
    fr: Nouilles de konjac
    ko: 실곤약
  aliases:
    en: [konjac noodles, shirataki noodle]
    ja: [白滝, 糸こんにゃく]
    zh: [魔芋结]
    fr: [shirataki]
    ko: [곤약면]
  picture: steaming_bowl
  unit: bag
  location: fridge
  shelf_life_days: {fridge: 45}
  shelf_life_source: estimate
  grams_per_unit: {bag: 200, pack: 200}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 7
    protein_g: 0.2
    fat_g: 0
    carbs_g: 3
    salt_g: 0
    source: MEXT 02005 (<いも類> こんにゃく しらたき)

- id: kimchi
  names:
    en: Kimchi
    ja: キムチ
    zh: 辣白菜
    fr: Kimchi
    ko: 김치
  aliases:
    en: []
    ja: [白菜キムチ]
    zh: [泡菜, 韩式泡菜]
    fr: []
    ko: [배추김치, 포기김치, 맛김치, 묵은지, 신김치, 깍두기, 총각김치, 열무김치]
  picture: red_jar
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 45}
  shelf_life_source: estimate
  grams_per_unit: {pack: 400, jar: 500, bag: 1000}
  grams_per_ml: 0.63
  allergens: [crustacean, fish, soy, mollusc, apple]
  is_vegetarian: false
  nutrients:
    kcal: 27
    protein_g: 2.3
    fat_g: 0.1
    carbs_g: 5.4
    salt_g: 2.9
    source: MEXT 06236 (はくさい 漬物 キムチ)

- id: pickled_radish
  names:
    en: Pickled radish
    ja: たくあん
    zh: 腌萝卜
    fr: Radis mariné
    ko: 단무지
  aliases:
    en: [takuan]
    ja: [沢庵, 福神漬]
    zh: [萝卜干]
    fr: []
    ko: [쌈무, 치킨무]
  picture: yellow_jar
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 30}
  shelf_life_source: estimate
  grams_per_unit: {pack: 250, slice: 10, piece: 25}
  grams_per_ml: 1
  allergens: [gluten, soy]
  is_vegetarian: true
  nutrients:
    kcal: 43
    protein_g: 0.6
    fat_g: 0.3
    carbs_g: 10.8
    salt_g: 3.3
    source: MEXT 06138 ((だいこん類) 漬物 たくあん漬 塩押しだいこん漬)

- id: pickled_vegetable
  names:
    en: Pickled vegetables
    ja: 漬物
    zh: 咸菜
    fr: Légumes marinés
    ko: 장아찌
  aliases:
    en: [pickled ginger, pickled onions, pickled vegetable]
    ja: [つけもの, 浅漬け, 紅しょうが, ぬか漬け, 高菜漬, らっきょう]
    zh: [酸菜, 雪菜, 酱菜]
    fr: [pickles]
    ko: [절임, 오이지]
  picture: green_jar
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 14}
  shelf_life_source: estimate
  grams_per_unit: {pack: 150, jar: 300}
  grams_per_ml: 0.6
  allergens: [gluten, fish, soy, sulphite]
  is_vegetarian: false
  nutrients:
    kcal: 17
    protein_g: 1.5
    fat_g: 0.1
    carbs_g: 3.3
    salt_g: 2.1
    source: MEXT 06235 (はくさい 漬物 塩漬)

- id: umeboshi
  names:
    en: Umeboshi
    ja: 梅干し
    zh: 日式梅干
    fr: Umeboshi
    ko: 우메보시
  aliases:
    en: [pickled plums]
    ja: [うめぼし, 梅干]
    zh: [咸梅, 梅干]
    fr: []
    ko: [매실장아찌]
  picture: peach
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {pack: 150, piece: 10}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 29
    protein_g: 0.9
    fat_g: 0.7
    carbs_g: 8.6
    salt_g: 18.2
    source: MEXT 07022 (うめ 梅干し 塩漬)

- id: sauerkraut
  names:
    en: Sauerkraut
    ja: ザワークラウト
    zh: 德式酸菜
    fr: Choucroute
    ko: 사워크라우트
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: yellow_jar
  unit: jar
  location: fridge
  shelf_life_days: {fridge: 90}
  shelf_life_source: estimate
  grams_per_unit: {jar: 500}
  grams_per_ml: 0.6
  allergens: [sulphite]
  is_vegetarian: true
  nutrients:
    kcal: 19
    protein_g: 0.9
    fat_g: 0.1
    carbs_g: 4.3
    salt_g: 1.65
    source: USDA SR28 11439 (Sauerkraut, canned, solids and liquids)

- id: fish_cake
  names:
    en: Fish cakes
    ja: さつま揚げ
    zh: 鱼饼
    fr: Galettes de poisson
    ko: 어묵
  aliases:
    en: [fish cake]
    ja: [さつまあげ, はんぺん, おでん種, 魚肉ソーセージ]
    zh: [鱼豆腐, 甜不辣]
    fr: [galette de poisson]
    ko: [오뎅, 사각어묵, 부산어묵]
  picture: fish_cake_with_swirl
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 60}
  shelf_life_source: estimate
  grams_per_unit: {pack: 200, piece: 40, slice: 40}
  grams_per_ml: 1
  allergens: [gluten, crustacean, egg, fish, soy, mollusc]
  is_vegetarian: false
  nutrients:
    kcal: 135
    protein_g: 12.5
    fat_g: 3.7
    carbs_g: 13.9
    salt_g: 1.9
    source: MEXT 10386 (<水産練り製品> さつま揚げ)

- id: kamaboko
  names:
    en: Kamaboko
    ja: かまぼこ
    zh: 鱼糕
    fr: Kamaboko
    ko: 가마보코
  aliases:
    en: []
    ja: [蒲鉾, なると]
    zh: [鱼板]
    fr: []
    ko: [찐어묵]
  picture: fish_cake_with_swirl
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 60}
  shelf_life_source: estimate
  grams_per_unit: {piece: 120, slice: 10}
  grams_per_ml: 1
  allergens: [gluten, egg, fish, soy]
  is_vegetarian: false
  nutrients:
    kcal: 93
    protein_g: 12
    fat_g: 0.9
    carbs_g: 9.7
    salt_g: 2.5
    source: MEXT 10379 (<水産練り製品> 蒸しかまぼこ)

- id: chikuwa
  names:
    en: Chikuwa
    ja: ちくわ
    zh: 竹轮
    fr: Chikuwa
    ko: 치쿠와
  aliases:
    en: []
    ja: [竹輪]
    zh: []
    fr: []
    ko: [구운어묵]
  picture: fish_cake_with_swirl
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 60}
  shelf_life_source: estimate
  grams_per_unit: {pack: 120, piece: 30}
  grams_per_ml: 1
  allergens: [gluten, egg, fish, soy]
  is_vegetarian: false
  nutrients:
    kcal: 119
    protein_g: 12.2
    fat_g: 2
    carbs_g: 13.5
    salt_g: 2.1
    source: MEXT 10381 (<水産練り製品> 焼き竹輪)

- id: fish_ball
  names:
    en: Fish balls
    ja: つみれ
    zh: 鱼丸
    fr: Boulettes de poisson
    ko: 피시볼
  aliases:
    en: [fish ball]
    ja: []
    zh: [虾滑, 虾丸]
    fr: []
    ko: [어묵볼]
  picture: oden
  unit: bag
  location: fridge
  shelf_life_days: {fridge: 4, freezer: 90}
  shelf_life_source: estimate
  grams_per_unit: {bag: 250, piece: 15}
  grams_per_ml: 1
  allergens: [gluten, crustacean, egg, fish, soy, pork]
  is_vegetarian: false
  nutrients:
    kcal: 104
    protein_g: 12
    fat_g: 4.3
    carbs_g: 6.5
    salt_g: 1.4
    source: MEXT 10383 (<水産練り製品> つみれ)

- id: crab_stick
  names:
    en: Crab sticks
    ja: カニカマ
    zh: 蟹棒
    fr: Surimi
    ko: 게맛살
  aliases:
    en: [imitation crab, surimi, seafood sticks, crab stick]
    ja: [かにかまぼこ, かに風味かまぼこ]
    zh: [蟹柳, 蟹肉棒]
    fr: [bâtonnets de surimi]
    ko: [맛살, 크래미]
  picture: crab
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 10, freezer: 270}
  shelf_life_source: FoodKeeper 149 (Surimi seafood); estimate for fridge
  grams_per_unit: {pack: 150, piece: 15}
  grams_per_ml: 1
  allergens: [gluten, crustacean, egg, fish, soy]
  is_vegetarian: false
  nutrients:
    kcal: 89
    protein_g: 12.1
    fat_g: 0.5
    carbs_g: 9.2
    salt_g: 2.2
    source: MEXT 10376 (<水産練り製品> かに風味かまぼこ)

- id: udon_noodle
  names:
    en: Udon
    ja: うどん
    zh: 乌冬面
    fr: Nouilles udon
    ko: 우동
  aliases:
    en: [udon noodles, udon noodle]
    ja: [ゆでうどん, 冷凍うどん, 讃岐うどん]
    zh: []
    fr: [udon]
    ko: [우동면, 우동사리]
  picture: steaming_bowl
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 90}
  shelf_life_source: estimate
  grams_per_unit: {pack: 200, piece: 200, bag: 200}
  grams_per_ml: 1
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 95
    protein_g: 2.6
    fat_g: 0.4
    carbs_g: 21.6
    salt_g: 0.3
    source: MEXT 01039 (こむぎ [うどん･そうめん類] うどん ゆで)

- id: ramen_noodle
  names:
    en: Fresh ramen noodles
    ja: 中華麺
    zh: 鲜面条
    fr: Nouilles fraîches
    ko: 생면
  aliases:
    en: [Chinese noodles, fresh noodles, ramen noodle]
    ja: [ちゅうかめん, 生ラーメン, ラーメン, 冷やし中華]
    zh: [拉面, 碱水面, 手擀面, 切面]
    fr: [nouilles à ramen]
    ko: [중화면, 칼국수면, 칼국수, 생칼국수]
  picture: steaming_bowl
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 10, freezer: 60}
  shelf_life_source: estimate
  grams_per_unit: {pack: 120, piece: 120, bag: 120}
  grams_per_ml: 1
  allergens: [gluten, egg]
  is_vegetarian: true
  nutrients:
    kcal: 249
    protein_g: 8.6
    fat_g: 1.2
    carbs_g: 55.7
    salt_g: 1
    source: MEXT 01047 (こむぎ [中華めん類] 中華めん 生)

- id: yakisoba_noodle
  names:
    en: Yakisoba noodles
    ja: 焼きそば
    zh: 炒面
    fr: Nouilles à sauter
    ko: 야키소바면
  aliases:
    en: [stir-fry noodles, chow mein noodles, yakisoba noodle]
    ja: [やきそば, 焼そば, 焼きそば麺, 蒸し麺]
    zh: [油面]
    fr: [yakisoba]
    ko: [볶음면]
  picture: steaming_bowl
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 10, freezer: 30}
  shelf_life_source: estimate
  grams_per_unit: {pack: 150, piece: 150, bag: 150}
  grams_per_ml: 1
  allergens: [gluten, egg, soy]
  is_vegetarian: true
  nutrients:
    kcal: 162
    protein_g: 4.9
    fat_g: 1.7
    carbs_g: 35.6
    salt_g: 0.3
    source: MEXT 01049 (こむぎ [中華めん類] 蒸し中華めん 蒸し中華めん)

- id: rice_cake
  names:
    en: Korean rice cakes
    ja: トック
    zh: 年糕
    fr: Gâteaux de riz coréens
    ko: 떡
  aliases:
    en: [tteok, rice cake sticks, rice cake]
    ja: [トッポギ]
    zh: [年糕条]
    fr: [tteok]
    ko: [떡볶이떡, 떡국떡, 가래떡, 쌀떡, 밀떡]
  picture: dango
  unit: bag
  location: fridge
  shelf_life_days: {fridge: 14, freezer: 90}
  shelf_life_source: estimate
  grams_per_unit: {bag: 500, pack: 500}
  grams_per_ml: 0.65
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 223
    protein_g: 4
    fat_g: 0.6
    carbs_g: 50.8
    salt_g: 0
    source: MEXT 01117 (こめ [もち米製品] もち)

- id: dumpling_wrapper
  names:
    en: Dumpling wrappers
    ja: 餃子の皮
    zh: 饺子皮
    fr: Pâte à raviolis
    ko: 만두피
  aliases:
    en: [gyoza wrappers, wonton wrappers, dumpling wrapper]
    ja: [ぎょうざのかわ, ワンタンの皮, 春巻きの皮]
    zh: [馄饨皮]
    fr: [feuilles de wonton]
    ko: []
  picture: flatbread
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 60}
  shelf_life_source: estimate
  grams_per_unit: {pack: 150, piece: 6}
  grams_per_ml: 1
  allergens: [gluten, egg]
  is_vegetarian: true
  nutrients:
    kcal: 275
    protein_g: 9.3
    fat_g: 1.4
    carbs_g: 57
    salt_g: 0
    source: MEXT 01074 (こむぎ [その他] ぎょうざの皮 生)

- id: fresh_pasta
  names:
    en: Fresh pasta
    ja: 生パスタ
    zh: 新鲜意面
    fr: Pâtes fraîches
    ko: 생파스타
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: spaghetti
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 60}
  shelf_life_source: FoodKeeper 332 (Fresh pasta); estimate for fridge
  grams_per_unit: {pack: 300}
  grams_per_ml: 1
  allergens: [gluten, egg]
  is_vegetarian: true
  nutrients:
    kcal: 288
    protein_g: 11.3
    fat_g: 2.3
    carbs_g: 54.7
    salt_g: 0.07
    source: USDA SR28 20093 (Pasta, fresh-refrigerated, plain, as purchased)

- id: ravioli
  names:
    en: Ravioli
    ja: ラビオリ
    zh: 意式饺子
    fr: Raviolis
    ko: 라비올리
  aliases:
    en: [tortellini, tortelloni]
    ja: []
    zh: []
    fr: [ravioli, tortellinis, ravioles]
    ko: []
  picture: dumpling
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 60}
  shelf_life_source: FoodKeeper 332 (Fresh pasta); estimate for fridge
  grams_per_unit: {pack: 250}
  grams_per_ml: 1
  allergens: [gluten, egg, milk, tree_nut, celery, beef, pork]
  is_vegetarian: false
  nutrients:
    kcal: 307
    protein_g: 13.5
    fat_g: 7.2
    carbs_g: 47
    salt_g: 1.01
    source: USDA SR28 22901 (Tortellini, pasta with cheese filling, fresh-refrigerated, as purchased)

- id: gnocchi
  names:
    en: Gnocchi
    ja: ニョッキ
    zh: 意式土豆团子
    fr: Gnocchis
    ko: 뇨키
  aliases:
    en: []
    ja: []
    zh: []
    fr: [gnocchi, gnocchi à poêler]
    ko: [뇨끼]
  picture: potato
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 21, freezer: 60}
  shelf_life_source: estimate
  grams_per_unit: {pack: 400}
  grams_per_ml: 1
  allergens: [gluten, egg, milk, sulphite]
  is_vegetarian: true
  nutrients:
    kcal: 176
    protein_g: 4.7
    fat_g: 1.4
    carbs_g: 35
    salt_g: 1.18
    source: Ciqual 26264 (Gnocchi, from potato, raw)

- id: puff_pastry
  names:
    en: Puff pastry
    ja: パイシート
    zh: 酥皮
    fr: Pâte feuilletée
    ko: 퍼프 페이스트리
  aliases:
    en: [filo pastry]
    ja: [冷凍パイシート]
    zh: [千层酥皮]
    fr: [feuilles de brick]
    ko: [파이지]
  picture: pie
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 14, freezer: 360}
  shelf_life_source: FoodKeeper 551 (Puff pastry); estimate for fridge
  grams_per_unit: {piece: 230, pack: 320}
  grams_per_ml: 1
  allergens: [gluten, milk]
  is_vegetarian: true
  nutrients:
    kcal: 551
    protein_g: 7.3
    fat_g: 38.1
    carbs_g: 45.1
    salt_g: 0.62
    source: USDA SR28 18337 (Puff pastry, frozen, ready-to-bake)

- id: shortcrust_pastry
  names:
    en: Shortcrust pastry
    ja: タルト生地
    zh: 挞皮
    fr: Pâte brisée
    ko: 타르트지
  aliases:
    en: [pie crust]
    ja: []
    zh: [派皮, 蛋挞皮]
    fr: [pâte sablée, pâte à tarte]
    ko: []
  picture: pie
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 14, freezer: 60}
  shelf_life_source: FoodKeeper 554 (Pie crust, refrigerated); estimate for fridge
  grams_per_unit: {piece: 230, pack: 320}
  grams_per_ml: 1
  allergens: [gluten, egg, milk]
  is_vegetarian: true
  nutrients:
    kcal: 377
    protein_g: 5.3
    fat_g: 19.5
    carbs_g: 43.6
    salt_g: 1.06
    source: Ciqual 23410 (Short crust pastry, raw)

- id: pizza_dough
  names:
    en: Pizza dough
    ja: ピザ生地
    zh: 披萨饼底
    fr: Pâte à pizza
    ko: 피자 도우
  aliases:
    en: [pizza base]
    ja: [ピザクラスト]
    zh: []
    fr: []
    ko: []
  picture: flatbread
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 90}
  shelf_life_source: estimate
  grams_per_unit: {piece: 260, pack: 400}
  grams_per_ml: 1
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 240
    protein_g: 7
    fat_g: 3.5
    carbs_g: 44.2
    salt_g: 1.31
    source: Ciqual 37001 (Pizza base, raw)

- id: hummus
  names:
    en: Hummus
    ja: フムス
    zh: 鹰嘴豆泥
    fr: Houmous
    ko: 후무스
  aliases:
    en: [houmous]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: bowl_with_spoon
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 7}
  shelf_life_source: FoodKeeper 183 (Hummus, traditional (no preservatives, not pasteurized))
  grams_per_unit: {pack: 200}
  grams_per_ml: 1
  allergens: [sesame]
  is_vegetarian: true
  nutrients:
    kcal: 166
    protein_g: 7.9
    fat_g: 9.6
    carbs_g: 14.3
    salt_g: 0.95
    source: USDA SR28 16158 (Hummus, commercial)

- id: guacamole
  names:
    en: Guacamole
    ja: ワカモレ
    zh: 牛油果酱
    fr: Guacamole
    ko: 과카몰리
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: avocado
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 90}
  shelf_life_source: FoodKeeper 180 (Guacamole)
  grams_per_unit: {pack: 200}
  grams_per_ml: 1
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 160
    protein_g: 2
    fat_g: 14.7
    carbs_g: 8.5
    salt_g: 0.02
    source: USDA SR28 09037 (Avocados, raw, all commercial varieties)

- id: coleslaw
  names:
    en: Coleslaw
    ja: コールスロー
    zh: 卷心菜沙拉
    fr: Coleslaw
    ko: 코울슬로
  aliases:
    en: []
    ja: []
    zh: []
    fr: [céleri rémoulade]
    ko: []
  picture: green_salad
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 4}
  shelf_life_source: FoodKeeper 603 (Coleslaw, homemade, prepared)
  grams_per_unit: {pack: 300}
  grams_per_ml: 0.8
  allergens: [egg, soy, milk, celery, mustard]
  is_vegetarian: true
  nutrients:
    kcal: 153
    protein_g: 0.9
    fat_g: 9.9
    carbs_g: 14.9
    salt_g: 0.51
    source: USDA SR28 21127 (Fast foods, coleslaw)

- id: potato_salad
  names:
    en: Potato salad
    ja: ポテトサラダ
    zh: 土豆沙拉
    fr: Salade de pommes de terre
    ko: 감자 샐러드
  aliases:
    en: []
    ja: [ポテサラ, マカロニサラダ]
    zh: []
    fr: [piémontaise]
    ko: []
  picture: green_salad
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 4}
  shelf_life_source: FoodKeeper 191 (Potato salad)
  grams_per_unit: {pack: 200}
  grams_per_ml: 1
  allergens: [gluten, egg, soy, milk, celery, mustard, pork, apple]
  is_vegetarian: false
  nutrients:
    kcal: 143
    protein_g: 2.7
    fat_g: 8.2
    carbs_g: 11.2
    salt_g: 1.32
    source: USDA SR28 11414 (Potato salad, home-prepared)

- id: prepared_salad
  names:
    en: Prepared salad
    ja: サラダ
    zh: 沙拉
    fr: Salade composée
    ko: 샐러드
  aliases:
    en: [pasta salad, Caesar salad]
    ja: [惣菜サラダ]
    zh: [凉菜, 凉拌菜]
    fr: [carottes râpées]
    ko: []
  picture: green_salad
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 2}
  shelf_life_source: estimate
  grams_per_unit: {pack: 250}
  grams_per_ml: 1
  allergens: [gluten, egg, fish, soy, milk, tree_nut, celery, mustard, sesame, pork, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 179
    protein_g: 4.9
    fat_g: 6.7
    carbs_g: 23.7
    salt_g: 1
    source: Ciqual 25608 (Tabbouleh, prepacked)

- id: ready_meal
  names:
    en: Ready meal
    ja: お惣菜
    zh: 熟食
    fr: Plat cuisiné
    ko: 반찬
  aliases:
    en: [leftovers, prepared meal, microwave meal]
    ja: [惣菜, そうざい, おかず, 残り物, 作り置き]
    zh: [剩菜, 预制菜, 卤味]
    fr: [restes, plat préparé]
    ko: [밀키트, 간편식, 남은 음식]
  picture: takeout_box
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 60}
  shelf_life_source: FoodKeeper 185 (Main dishes or meals, hot or refrigerated)
  grams_per_unit: {pack: 350, piece: 350}
  grams_per_ml: 1
  allergens: [gluten, crustacean, egg, fish, peanut, soy, milk, tree_nut, celery, mustard, sesame, sulphite, mollusc, beef, pork, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 146
    protein_g: 6.8
    fat_g: 9.1
    carbs_g: 8.5
    salt_g: 0.81
    source: Ciqual 25195 (Shepherd's pie with duck, prepacked)

- id: bento
  names:
    en: Bento
    ja: お弁当
    zh: 便当
    fr: Bento
    ko: 도시락
  aliases:
    en: [lunch box]
    ja: [弁当, べんとう, 幕の内弁当]
    zh: [盒饭]
    fr: []
    ko: []
  picture: bento_box
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1}
  shelf_life_source: estimate
  grams_per_unit: {piece: 400}
  grams_per_ml: 1
  allergens: [gluten, crustacean, egg, fish, soy, milk, sesame, mollusc, beef, pork, chicken, apple]
  is_vegetarian: false
  nutrients:
    kcal: 164
    protein_g: 5.5
    fat_g: 4.9
    carbs_g: 23.6
    salt_g: 0.86
    source: Ciqual 25088 (Cantonese rice)

- id: rice_ball
  names:
    en: Rice balls
    ja: おにぎり
    zh: 饭团
    fr: Onigiri
    ko: 삼각김밥
  aliases:
    en: [onigiri, rice ball]
    ja: [おむすび, 手巻おにぎり]
    zh: []
    fr: []
    ko: [주먹밥]
  picture: rice_ball
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1}
  shelf_life_source: estimate
  grams_per_unit: {piece: 110}
  grams_per_ml: 1
  allergens: [gluten, egg, fish, soy, sesame]
  is_vegetarian: false
  nutrients:
    kcal: 170
    protein_g: 2.7
    fat_g: 0.3
    carbs_g: 39.4
    salt_g: 0.5
    source: MEXT 01111 (こめ [うるち米製品] おにぎり)

- id: sushi
  names:
    en: Sushi
    ja: 寿司
    zh: 寿司
    fr: Sushis
    ko: 초밥
  aliases:
    en: [sushi rolls, kimbap]
    ja: [すし, お寿司, にぎり寿司, 巻き寿司, いなり寿司]
    zh: []
    fr: [sushi, makis, maki]
    ko: [김밥, 유부초밥]
  picture: sushi
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 1}
  shelf_life_source: estimate
  grams_per_unit: {pack: 250, piece: 30}
  grams_per_ml: 1
  allergens: [gluten, crustacean, egg, fish, soy, sesame, mollusc, pork]
  is_vegetarian: false
  nutrients:
    kcal: 171
    protein_g: 6.7
    fat_g: 3.7
    carbs_g: 26.9
    salt_g: 0.55
    source: Ciqual 25456 (Sushi or maki with seafood products)

- id: sandwich
  names:
    en: Sandwich
    ja: サンドイッチ
    zh: 三明治
    fr: Sandwich
    ko: 샌드위치
  aliases:
    en: [sandwiches]
    ja: [ミックスサンド, たまごサンド]
    zh: [汉堡]
    fr: [croque-monsieur]
    ko: [햄버거]
  picture: sandwich
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 2}
  shelf_life_source: estimate
  grams_per_unit: {piece: 180}
  grams_per_ml: 1
  allergens: [gluten, egg, fish, soy, milk, mustard, sesame, beef, pork, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 285
    protein_g: 9.9
    fat_g: 11.5
    carbs_g: 33.7
    salt_g: 1.69
    source: Ciqual 25517 (Sandwich made with French bread, ham and butter)

- id: pizza
  names:
    en: Pizza
    ja: ピザ
    zh: 披萨
    fr: Pizza
    ko: 피자
  aliases:
    en: [fresh pizza]
    ja: [マルゲリータ]
    zh: [比萨]
    fr: []
    ko: []
  picture: pizza
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 30}
  shelf_life_source: FoodKeeper 175 (Leftovers, pizza)
  grams_per_unit: {piece: 400, slice: 100}
  grams_per_ml: 1
  allergens: [gluten, soy, milk, beef, pork]
  is_vegetarian: false
  nutrients:
    kcal: 266
    protein_g: 11.4
    fat_g: 9.7
    carbs_g: 33.3
    salt_g: 1.5
    source: USDA SR28 21299 (Fast Food, Pizza Chain, 14" pizza, cheese topping, regular crust)

- id: quiche
  names:
    en: Quiche
    ja: キッシュ
    zh: 法式咸派
    fr: Quiche
    ko: 키슈
  aliases:
    en: []
    ja: []
    zh: []
    fr: [quiche lorraine]
    ko: []
  picture: pie
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 60}
  shelf_life_source: FoodKeeper 211 (Quiche); estimate for fridge
  grams_per_unit: {piece: 400, slice: 100}
  grams_per_ml: 1
  allergens: [gluten, egg, milk, pork]
  is_vegetarian: false
  nutrients:
    kcal: 274
    protein_g: 9
    fat_g: 16.8
    carbs_g: 21
    salt_g: 1.28
    source: Ciqual 25405 (Quiche Lorraine (eggs and lardoons quiche), prepacked)

- id: lasagna
  names:
    en: Lasagna
    ja: ラザニア
    zh: 千层面
    fr: Lasagnes
    ko: 라자냐
  aliases:
    en: [lasagne]
    ja: []
    zh: []
    fr: [lasagnes bolognaise]
    ko: []
  picture: shallow_pan_of_food
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 60}
  shelf_life_source: FoodKeeper 185 (Main dishes or meals, hot or refrigerated)
  grams_per_unit: {pack: 400}
  grams_per_ml: 1
  allergens: [gluten, egg, milk, celery, beef, pork]
  is_vegetarian: false
  nutrients:
    kcal: 124
    protein_g: 6.6
    fat_g: 4.4
    carbs_g: 14.4
    salt_g: 0.87
    source: USDA SR28 22916 (Lasagna with meat & sauce, frozen entree)

- id: fried_chicken
  names:
    en: Fried chicken
    ja: 唐揚げ
    zh: 炸鸡
    fr: Poulet frit
    ko: 치킨
  aliases:
    en: [karaage]
    ja: [からあげ, から揚げ, 鶏の唐揚げ, フライドチキン]
    zh: []
    fr: []
    ko: [프라이드 치킨, 닭강정, 양념치킨]
  picture: poultry_leg
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 120}
  shelf_life_source: FoodKeeper 136 (Fried chicken)
  grams_per_unit: {pack: 250, piece: 35}
  grams_per_ml: 1
  allergens: [gluten, egg, soy, milk, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 307
    protein_g: 24.2
    fat_g: 18.1
    carbs_g: 13.3
    salt_g: 2.5
    source: MEXT 11289 (<鳥肉類> にわとり [若どり･主品目] もも 皮つき から揚げ)

- id: roast_chicken
  names:
    en: Roast chicken
    ja: ローストチキン
    zh: 烤鸡
    fr: Poulet rôti
    ko: 통닭
  aliases:
    en: [rotisserie chicken]
    ja: []
    zh: [烧鸡]
    fr: []
    ko: [로스트 치킨]
  picture: poultry_leg
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 120}
  shelf_life_source: FoodKeeper 141 (Rotisserie chicken)
  grams_per_unit: {piece: 900}
  grams_per_ml: 1
  allergens: [gluten, soy, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 239
    protein_g: 27.3
    fat_g: 13.6
    carbs_g: 0
    salt_g: 0.2
    source: USDA SR28 05009 (Chicken, broilers or fryers, meat and skin, cooked, roasted)

- id: croquette
  names:
    en: Croquettes
    ja: コロッケ
    zh: 可乐饼
    fr: Croquettes de pommes de terre
    ko: 고로케
  aliases:
    en: [croquette]
    ja: [メンチカツ]
    zh: []
    fr: [pommes dauphines]
    ko: [크로켓]
  picture: falafel
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 2, freezer: 30}
  shelf_life_source: estimate
  grams_per_unit: {piece: 70, pack: 280}
  grams_per_ml: 1
  allergens: [gluten, egg, soy, milk, beef, pork]
  is_vegetarian: false
  nutrients:
    kcal: 226
    protein_g: 5.3
    fat_g: 12.6
    carbs_g: 25.2
    salt_g: 0.7
    source: MEXT 18018 (洋風料理 コロッケ類 ポテトコロッケ)

- id: pork_cutlet
  names:
    en: Pork cutlet
    ja: とんかつ
    zh: 炸猪排
    fr: Escalope panée
    ko: 돈가스
  aliases:
    en: [tonkatsu, schnitzel]
    ja: [豚カツ, ロースカツ, ヒレカツ]
    zh: []
    fr: []
    ko: [돈까스]
  picture: cut_of_meat
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 2, freezer: 60}
  shelf_life_source: estimate
  grams_per_unit: {piece: 130, pack: 400}
  grams_per_ml: 1
  allergens: [gluten, egg, soy, milk, pork, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 429
    protein_g: 22
    fat_g: 35.9
    carbs_g: 9.8
    salt_g: 0.3
    source: MEXT 11276 (<畜肉類> ぶた [大型種肉] ロース 脂身つき とんかつ)

- id: steamed_bun
  names:
    en: Steamed buns
    ja: 肉まん
    zh: 包子
    fr: Brioches vapeur
    ko: 호빵
  aliases:
    en: [bao, pork buns, steamed bun]
    ja: [にくまん, 中華まん, あんまん]
    zh: [馒头, 花卷, 小笼包, 肉包]
    fr: [bao]
    ko: [찐빵]
  picture: dumpling
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 90}
  shelf_life_source: estimate
  grams_per_unit: {piece: 90, pack: 360, bag: 400}
  grams_per_ml: 1
  allergens: [gluten, soy, milk, sesame, mollusc, pork]
  is_vegetarian: false
  nutrients:
    kcal: 242
    protein_g: 10
    fat_g: 5.1
    carbs_g: 43.4
    salt_g: 1.2
    source: MEXT 15035 (<和生菓子･和半生菓子類> まんじゅう 中華まんじゅう 肉まん)

- id: fruit_jelly
  names:
    en: Jelly cups
    ja: ゼリー
    zh: 果冻
    fr: Gelée de fruits
    ko: 과일 젤리
  aliases:
    en: [Jell-O, fruit jelly cups, fruit jelly]
    ja: [フルーツゼリー, 蒟蒻畑, コーヒーゼリー]
    zh: []
    fr: []
    ko: [쁘띠첼]
  picture: custard
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 30}
  shelf_life_source: estimate
  grams_per_unit: {piece: 150, pack: 450}
  grams_per_ml: 1
  allergens: [beef, pork, gelatin, apple, orange, peach]
  is_vegetarian: false
  nutrients:
    kcal: 79
    protein_g: 2.1
    fat_g: 0.1
    carbs_g: 19.8
    salt_g: 0
    source: MEXT 15087 (<デザート菓子類> ゼリー オレンジ)

- id: curry
  names:
    en: Curry
    ja: カレーライス
    zh: 咖喱饭
    fr: Plat au curry
    ko: 카레라이스
  aliases:
    en: [chicken curry, tikka masala, korma, butter chicken, green curry]
    ja: [カレー弁当]
    zh: [咖喱鸡]
    fr: [poulet au curry]
    ko: [카레 덮밥]
  picture: curry_rice
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 60}
  shelf_life_source: estimate
  grams_per_unit: {pack: 400}
  grams_per_ml: 1
  allergens: [gluten, peanut, soy, milk, tree_nut, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 124
    protein_g: 10.6
    fat_g: 6.9
    carbs_g: 3.1
    salt_g: 1.07
    source: Ciqual 25174 (Chicken with curry and coconut milk sauce)

- id: risotto
  names:
    en: Risotto
    ja: リゾット
    zh: 意式烩饭
    fr: Risotto
    ko: 리소토
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: [리조또]
  picture: shallow_pan_of_food
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 60}
  shelf_life_source: estimate
  grams_per_unit: {pack: 300}
  grams_per_ml: 1
  allergens: [milk, celery, sulphite, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 195
    protein_g: 5.7
    fat_g: 5.2
    carbs_g: 30.9
    salt_g: 0.82
    source: Ciqual 25189 (Risotto, w cheeses, prepacked)

- id: paella
  names:
    en: Paella
    ja: パエリア
    zh: 西班牙海鲜饭
    fr: Paella
    ko: 파에야
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: [빠에야]
  picture: shallow_pan_of_food
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 60}
  shelf_life_source: estimate
  grams_per_unit: {pack: 450}
  grams_per_ml: 1
  allergens: [crustacean, fish, celery, mollusc, pork, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 148
    protein_g: 7.9
    fat_g: 4.9
    carbs_g: 17.1
    salt_g: 0.87
    source: Ciqual 25031 (Paëlla)

- id: tabbouleh
  names:
    en: Tabbouleh
    ja: タブレ
    zh: 塔布勒沙拉
    fr: Taboulé
    ko: 타불레
  aliases:
    en: [tabouli]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: green_salad
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 4}
  shelf_life_source: estimate
  grams_per_unit: {pack: 300}
  grams_per_ml: 1
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 179
    protein_g: 4.9
    fat_g: 6.7
    carbs_g: 23.7
    salt_g: 1
    source: Ciqual 25608 (Tabbouleh, prepacked)

- id: meat_pie
  names:
    en: Meat pie
    ja: ミートパイ
    zh: 肉派
    fr: Tourte
    ko: 미트파이
  aliases:
    en: [steak pie, pork pie, chicken pie, pot pie, sausage roll, pasty]
    ja: []
    zh: []
    fr: [friand, pâté en croûte]
    ko: []
  picture: pie
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 4, freezer: 60}
  shelf_life_source: estimate
  grams_per_unit: {piece: 200, pack: 400}
  grams_per_ml: 1
  allergens: [gluten, egg, milk, beef, pork, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 220
    protein_g: 7.2
    fat_g: 11.4
    carbs_g: 22.1
    salt_g: 0.91
    source: USDA SR28 22529 (Beef Pot Pie, frozen entree, prepared)

- id: burrito
  names:
    en: Burritos
    ja: ブリトー
    zh: 墨西哥卷
    fr: Burritos
    ko: 부리토
  aliases:
    en: [burrito]
    ja: []
    zh: []
    fr: [burrito]
    ko: []
  picture: burrito
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 90}
  shelf_life_source: estimate
  grams_per_unit: {piece: 200, pack: 400}
  grams_per_ml: 1
  allergens: [gluten, soy, milk, beef]
  is_vegetarian: false
  nutrients:
    kcal: 239
    protein_g: 7.3
    fat_g: 9.6
    carbs_g: 30.8
    salt_g: 1.47
    source: USDA SR28 22917 (Burrito, beef and bean, frozen)

- id: cordon_bleu
  names:
    en: Cordon bleu
    ja: コルドンブルー
    zh: 蓝带鸡排
    fr: Cordon bleu
    ko: 코르동 블루
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: poultry_leg
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 5, freezer: 90}
  shelf_life_source: estimate
  grams_per_unit: {pack: 200, piece: 100}
  grams_per_ml: 1
  allergens: [gluten, egg, milk, pork, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 226
    protein_g: 14
    fat_g: 12.2
    carbs_g: 14.6
    salt_g: 1.73
    source: Ciqual 25089 (Veal escalope cordon bleu (topped with a ham slice and Gruyere sauce), prepacked)

- id: yakitori
  names:
    en: Yakitori
    ja: 焼き鳥
    zh: 烤鸡肉串
    fr: Yakitori
    ko: 닭꼬치
  aliases:
    en: [chicken skewers]
    ja: [焼鳥, やきとり]
    zh: []
    fr: [brochettes yakitori]
    ko: []
  picture: oden
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 2, freezer: 30}
  shelf_life_source: estimate
  grams_per_unit: {pack: 150, piece: 30}
  grams_per_ml: 1
  allergens: [gluten, soy, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 173
    protein_g: 18.4
    fat_g: 7.8
    carbs_g: 8.2
    salt_g: 2.2
    source: MEXT 11237 (<鳥肉類> にわとり [その他] 焼き鳥缶詰)

- id: tempura
  names:
    en: Tempura
    ja: 天ぷら
    zh: 天妇罗
    fr: Tempura
    ko: 모둠 튀김
  aliases:
    en: []
    ja: [天麩羅, かき揚げ, えび天]
    zh: []
    fr: []
    ko: [새우튀김]
  picture: fried_shrimp
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 2, freezer: 30}
  shelf_life_source: estimate
  grams_per_unit: {pack: 150, piece: 40}
  grams_per_ml: 1
  allergens: [gluten, crustacean, egg, mollusc]
  is_vegetarian: false
  nutrients:
    kcal: 194
    protein_g: 20
    fat_g: 10.3
    carbs_g: 6.5
    salt_g: 0.3
    source: MEXT 10416 (<えび･かに類> (えび類) バナメイえび 養殖 天ぷら)

- id: dip
  names:
    en: Dip
    ja: ディップ
    zh: 蘸酱
    fr: Sauce apéritive
    ko: 딥소스
  aliases:
    en: [cheese dip, onion dip, ranch dip]
    ja: []
    zh: []
    fr: [dip]
    ko: []
  picture: bowl_with_spoon
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 10}
  shelf_life_source: estimate
  grams_per_unit: {pack: 200}
  grams_per_ml: 1
  allergens: [egg, milk]
  is_vegetarian: true
  nutrients:
    kcal: 133
    protein_g: 2.9
    fat_g: 8.3
    carbs_g: 11.7
    salt_g: 1.93
    source: USDA SR28 27054 (Dip, TOSTITOS, salsa con queso, medium)
