- id: onion
  names:
    en: Onions
    ja: 玉ねぎ
    zh: 洋葱
    fr: Oignons
    ko: 양파
  aliases:
    en: [yellow onions, brown onions, white onions, sweet onions, onion]
    ja: [たまねぎ, 玉葱, 新玉ねぎ, 新たまねぎ, オニオン]
    zh: [圆葱, 葱头, 黄洋葱]
    fr: [oignon, oignons jaunes, oignon jaune, oignons blancs, oignon blanc]
    ko: [햇양파, 깐양파]
  picture: onion
  unit: piece
  location: pantry
  shelf_life_days: {pantry: 30, fridge: 60, freezer: 300}
  shelf_life_source: FoodKeeper 294 (Onions, yellow, white, red, etc.)
  grams_per_unit: {piece: 150, bag: 1000}
  grams_per_ml: 0.67
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 40
    protein_g: 1.1
    fat_g: 0.1
    carbs_g: 9.3
    salt_g: 0.01
    source: USDA SR28 11282 (Onions, raw)

- id: red_onion
  names:
    en: Red onions
    ja: 紫玉ねぎ
    zh: 紫洋葱
    fr: Oignons rouges
    ko: 적양파
  aliases:
    en: [red onion]
    ja: [赤玉ねぎ, むらさきたまねぎ, レッドオニオン]
    zh: [红洋葱, 紫皮洋葱]
    fr: [oignon rouge]
    ko: [자색양파]
  picture: red_onion
  unit: piece
  location: pantry
  shelf_life_days: {pantry: 30, fridge: 60, freezer: 300}
  shelf_life_source: FoodKeeper 294 (Onions, yellow, white, red, etc.)
  grams_per_unit: {piece: 150, bag: 500}
  grams_per_ml: 0.67
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 34
    protein_g: 0.9
    fat_g: 0.1
    carbs_g: 9
    salt_g: 0
    source: MEXT 06156 ((たまねぎ類) 赤たまねぎ りん茎 生)

- id: shallot
  names:
    en: Shallots
    ja: エシャロット
    zh: 红葱头
    fr: Échalotes
    ko: 샬롯
  aliases:
    en: [shallot]
    ja: []
    zh: [干葱]
    fr: [échalote, échalion]
    ko: []
  picture: red_onion
  unit: piece
  location: pantry
  shelf_life_days: {pantry: 30, fridge: 60, freezer: 300}
  shelf_life_source: FoodKeeper 294 (Onions, yellow, white, red, etc.)
  grams_per_unit: {piece: 25, bag: 250}
  grams_per_ml: 0.67
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 72
    protein_g: 2.5
    fat_g: 0.1
    carbs_g: 16.8
    salt_g: 0.03
    source: USDA SR28 11677 (Shallots, raw)

- id: green_onion
  names:
    en: Green onions
    ja: 小ねぎ
    zh: 小葱
    fr: Oignons nouveaux
    ko: 쪽파
  aliases:
    en: [spring onions, scallions, scallion, spring onion, salad onions, green onion]
    ja: [こねぎ, 青ねぎ, 万能ねぎ, 細ねぎ, 九条ねぎ, 刻みねぎ, わけぎ]
    zh: [葱, 香葱, 青葱, 葱花]
    fr: [oignon nouveau, cébettes, cébette, oignons verts, oignon vert, ciboule]
    ko: [실파]
  picture: seedling
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 300}
  shelf_life_source: FoodKeeper 295 (Onions, spring or green)
  grams_per_unit: {bunch: 100, piece: 15}
  grams_per_ml: 0.42
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 32
    protein_g: 1.8
    fat_g: 0.2
    carbs_g: 7.3
    salt_g: 0.04
    source: USDA SR28 11291 (Onions, spring or scallions (includes tops and bulb), raw)

- id: japanese_leek
  names:
    en: Japanese leek
    ja: 長ねぎ
    zh: 大葱
    fr: Poireau japonais
    ko: 대파
  aliases:
    en: [negi, Welsh onion]
    ja: [ながねぎ, ねぎ, 白ねぎ, しろねぎ, 長葱, 葱, 根深ねぎ]
    zh: [京葱]
    fr: [negi]
    ko: [파, 깐대파, 흙대파]
  picture: seedling
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 10, freezer: 90}
  shelf_life_source: estimate
  grams_per_unit: {piece: 100, bunch: 300}
  grams_per_ml: 0.4
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 35
    protein_g: 1.4
    fat_g: 0.1
    carbs_g: 8.3
    salt_g: 0
    source: MEXT 06226 ((ねぎ類) 根深ねぎ 葉 軟白 生)

- id: leek
  names:
    en: Leeks
    ja: リーキ
    zh: 韭葱
    fr: Poireaux
    ko: 리크
  aliases:
    en: [leek]
    ja: [ポロねぎ]
    zh: []
    fr: [poireau, blanc de poireau]
    ko: [서양대파]
  picture: seedling
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 10, freezer: 300}
  shelf_life_source: FoodKeeper 289 (Leeks)
  grams_per_unit: {piece: 150, bunch: 600}
  grams_per_ml: 0.38
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 61
    protein_g: 1.5
    fat_g: 0.3
    carbs_g: 14.2
    salt_g: 0.05
    source: USDA SR28 11246 (Leeks, (bulb and lower leaf-portion), raw)

- id: garlic
  names:
    en: Garlic
    ja: にんにく
    zh: 大蒜
    fr: Ail
    ko: 마늘
  aliases:
    en: [garlic cloves, garlic bulb, minced garlic, clove of garlic]
    ja: [大蒜, ガーリック, おろしにんにく]
    zh: [蒜, 蒜头, 蒜瓣, 蒜米, 蒜末]
    fr: [gousses d'ail, gousse d'ail, tête d'ail, ail blanc, ail rose]
    ko: [깐마늘, 다진마늘, 통마늘]
  picture: garlic
  unit: bunch
  location: pantry
  shelf_life_days: {pantry: 30, fridge: 8, freezer: 30}
  shelf_life_source: FoodKeeper 285 (Garlic)
  grams_per_unit: {bunch: 50, piece: 5, bag: 200, pack: 150}
  grams_per_ml: 0.9
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 149
    protein_g: 6.4
    fat_g: 0.5
    carbs_g: 33.1
    salt_g: 0.04
    source: USDA SR28 11215 (Garlic, raw)

- id: ginger
  names:
    en: Ginger
    ja: しょうが
    zh: 生姜
    fr: Gingembre
    ko: 생강
  aliases:
    en: [fresh ginger, ginger root, root ginger]
    ja: [生姜, おろししょうが, おろし生姜, 新生姜]
    zh: [姜, 老姜, 嫩姜, 小黄姜]
    fr: [gingembre frais]
    ko: [다진생강]
  picture: ginger_root
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 17, pantry: 3, freezer: 180}
  shelf_life_source: FoodKeeper 286 (Ginger root)
  grams_per_unit: {piece: 60, pack: 100}
  grams_per_ml: 0.9
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 80
    protein_g: 1.8
    fat_g: 0.8
    carbs_g: 17.8
    salt_g: 0.03
    source: USDA SR28 11216 (Ginger root, raw)

- id: potato
  names:
    en: Potatoes
    ja: じゃがいも
    zh: 土豆
    fr: Pommes de terre
    ko: 감자
  aliases:
    en: [russet potatoes, baking potatoes, new potatoes, baby potatoes, Yukon Gold, Maris Piper, spuds, potato]
    ja: [じゃが芋, 馬鈴薯, ばれいしょ, 男爵, メークイン, 新じゃが, キタアカリ]
    zh: [马铃薯, 洋芋]
    fr: [pomme de terre, patates, patate, PDT, grenaille, pommes de terre nouvelles]
    ko: [햇감자, 수미감자, 알감자]
  picture: potato
  unit: piece
  location: pantry
  shelf_life_days: {pantry: 45, fridge: 10}
  shelf_life_source: FoodKeeper 297 (Potatoes)
  grams_per_unit: {piece: 150, bag: 1500}
  grams_per_ml: 0.63
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 77
    protein_g: 2
    fat_g: 0.1
    carbs_g: 17.5
    salt_g: 0.01
    source: USDA SR28 11352 (Potatoes, flesh and skin, raw)

- id: sweet_potato
  names:
    en: Sweet potatoes
    ja: さつまいも
    zh: 红薯
    fr: Patates douces
    ko: 고구마
  aliases:
    en: [yams, kumara, sweet potato]
    ja: [さつま芋, 薩摩芋, 紅はるか, 紅あずま, 安納芋]
    zh: [地瓜, 番薯, 紫薯, 蜜薯]
    fr: [patate douce]
    ko: [호박고구마, 밤고구마, 꿀고구마]
  picture: roasted_sweet_potato
  unit: piece
  location: pantry
  shelf_life_days: {pantry: 17}
  shelf_life_source: FoodKeeper 422 (Yams/sweet potatoes)
  grams_per_unit: {piece: 250, bag: 1000}
  grams_per_ml: 0.56
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 86
    protein_g: 1.6
    fat_g: 0.1
    carbs_g: 20.1
    salt_g: 0.14
    source: USDA SR28 11507 (Sweet potato, raw, unprepared)

- id: taro
  names:
    en: Taro
    ja: 里芋
    zh: 芋头
    fr: Taro
    ko: 토란
  aliases:
    en: [eddoes]
    ja: [さといも]
    zh: [芋艿, 香芋]
    fr: []
    ko: []
  picture: potato
  unit: piece
  location: pantry
  shelf_life_days: {pantry: 7, fridge: 2}
  shelf_life_source: FoodKeeper 305 (Taro)
  grams_per_unit: {piece: 50, bag: 400}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 53
    protein_g: 1.5
    fat_g: 0.1
    carbs_g: 13.1
    salt_g: 0
    source: MEXT 02010 (<いも類> (さといも類) さといも 球茎 生)

- id: chinese_yam
  names:
    en: Chinese yam
    ja: 長芋
    zh: 山药
    fr: Igname
    ko: 마
  aliases:
    en: [nagaimo, mountain yam]
    ja: [ながいも, 山芋, やまいも, 大和芋, とろろ]
    zh: [铁棍山药, 淮山]
    fr: []
    ko: [참마]
  picture: potato
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 14, freezer: 30}
  shelf_life_source: estimate
  grams_per_unit: {piece: 300}
  grams_per_ml: 1
  allergens: [yam]
  is_vegetarian: true
  nutrients:
    kcal: 64
    protein_g: 2.2
    fat_g: 0.3
    carbs_g: 13.9
    salt_g: 0
    source: MEXT 02023 (<いも類> (やまのいも類) ながいも ながいも 塊根 生)

- id: carrot
  names:
    en: Carrots
    ja: にんじん
    zh: 胡萝卜
    fr: Carottes
    ko: 당근
  aliases:
    en: [baby carrots, carrot]
    ja: [人参]
    zh: [红萝卜]
    fr: [carotte]
    ko: [흙당근, 세척당근]
  picture: carrot
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 17, freezer: 300}
  shelf_life_source: FoodKeeper 279 (Carrots, parsnips)
  grams_per_unit: {piece: 120, bag: 750, bunch: 600}
  grams_per_ml: 0.54
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 41
    protein_g: 0.9
    fat_g: 0.2
    carbs_g: 9.6
    salt_g: 0.17
    source: USDA SR28 11124 (Carrots, raw)

- id: daikon
  names:
    en: Daikon
    ja: 大根
    zh: 白萝卜
    fr: Radis blanc
    ko: 무
  aliases:
    en: [mooli, white radish, Korean radish, daikon radish]
    ja: [だいこん, 青首大根]
    zh: [萝卜, 青萝卜]
    fr: [daïkon, radis noir]
    ko: [무우, 제주무, 알타리무]
  picture: white_radish
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 14, freezer: 30}
  shelf_life_source: estimate
  grams_per_unit: {piece: 900}
  grams_per_ml: 0.55
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 15
    protein_g: 0.4
    fat_g: 0.1
    carbs_g: 4.1
    salt_g: 0
    source: MEXT 06134 ((だいこん類) だいこん 根 皮なし 生)

- id: radish
  names:
    en: Radishes
    ja: ラディッシュ
    zh: 樱桃萝卜
    fr: Radis
    ko: 래디시
  aliases:
    en: [radish]
    ja: [二十日大根]
    zh: [小萝卜]
    fr: [radis roses, radi rose, botte de radis]
    ko: []
  picture: white_radish
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 12}
  shelf_life_source: FoodKeeper 299 (Radishes)
  grams_per_unit: {bunch: 200, piece: 10}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 16
    protein_g: 0.7
    fat_g: 0.1
    carbs_g: 3.4
    salt_g: 0.1
    source: USDA SR28 11429 (Radishes, raw)

- id: turnip
  names:
    en: Turnips
    ja: かぶ
    zh: 芜菁
    fr: Navets
    ko: 순무
  aliases:
    en: [swede, rutabaga, turnip]
    ja: [蕪, 小かぶ]
    zh: [大头菜]
    fr: [navet, rutabaga]
    ko: []
  picture: white_radish
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 14, freezer: 240}
  shelf_life_source: FoodKeeper 307 (Turnips)
  grams_per_unit: {piece: 120, bunch: 400}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 28
    protein_g: 0.9
    fat_g: 0.1
    carbs_g: 6.4
    salt_g: 0.17
    source: USDA SR28 11564 (Turnips, raw)

- id: beet
  names:
    en: Beets
    ja: ビーツ
    zh: 甜菜根
    fr: Betteraves
    ko: 비트
  aliases:
    en: [beetroot, beet]
    ja: []
    zh: [红菜头]
    fr: [betterave, betterave cuite, betterave rouge]
    ko: []
  picture: roasted_sweet_potato
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 10, freezer: 180}
  shelf_life_source: FoodKeeper 274 (Beets)
  grams_per_unit: {piece: 120, pack: 500, bunch: 450}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 43
    protein_g: 1.6
    fat_g: 0.2
    carbs_g: 9.6
    salt_g: 0.2
    source: USDA SR28 11080 (Beets, raw)

- id: parsnip
  names:
    en: Parsnips
    ja: パースニップ
    zh: 欧防风
    fr: Panais
    ko: 파스닙
  aliases:
    en: [parsnip]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: white_radish
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 17, freezer: 300}
  shelf_life_source: FoodKeeper 279 (Carrots, parsnips)
  grams_per_unit: {piece: 130, bag: 500}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 75
    protein_g: 1.2
    fat_g: 0.3
    carbs_g: 18
    salt_g: 0.03
    source: USDA SR28 11298 (Parsnips, raw)

- id: celeriac
  names:
    en: Celeriac
    ja: セロリアック
    zh: 根芹
    fr: Céleri-rave
    ko: 셀러리악
  aliases:
    en: [celery root]
    ja: [根セロリ]
    zh: []
    fr: [céleri boule]
    ko: []
  picture: potato
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 7}
  shelf_life_source: FoodKeeper 661 (Celery root)
  grams_per_unit: {piece: 700}
  grams_per_ml: 1
  allergens: [celery]
  is_vegetarian: true
  nutrients:
    kcal: 42
    protein_g: 1.5
    fat_g: 0.3
    carbs_g: 9.2
    salt_g: 0.25
    source: USDA SR28 11141 (Celeriac, raw)

- id: burdock_root
  names:
    en: Burdock root
    ja: ごぼう
    zh: 牛蒡
    fr: Racine de bardane
    ko: 우엉
  aliases:
    en: [gobo, burdock]
    ja: [牛蒡]
    zh: []
    fr: [bardane]
    ko: []
  picture: ginger_root
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 14, freezer: 30}
  shelf_life_source: estimate
  grams_per_unit: {piece: 150}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 58
    protein_g: 1.8
    fat_g: 0.1
    carbs_g: 15.4
    salt_g: 0
    source: MEXT 06084 (ごぼう 根 生)

- id: lotus_root
  names:
    en: Lotus root
    ja: れんこん
    zh: 莲藕
    fr: Racine de lotus
    ko: 연근
  aliases:
    en: []
    ja: [蓮根]
    zh: [藕]
    fr: []
    ko: []
  picture: lotus
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 30}
  shelf_life_source: estimate
  grams_per_unit: {piece: 200}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 66
    protein_g: 1.9
    fat_g: 0.1
    carbs_g: 15.5
    salt_g: 0.1
    source: MEXT 06317 (れんこん 根茎 生)

- id: bamboo_shoot
  names:
    en: Bamboo shoots
    ja: たけのこ
    zh: 竹笋
    fr: Pousses de bambou
    ko: 죽순
  aliases:
    en: [bamboo shoot]
    ja: [筍, 竹の子, たけのこ水煮]
    zh: [笋, 冬笋, 春笋]
    fr: [pousse de bambou]
    ko: []
  picture: seedling
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 14}
  shelf_life_source: FoodKeeper 272 (Bamboo shoots)
  grams_per_unit: {piece: 200, pack: 200}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 31
    protein_g: 3.5
    fat_g: 0.2
    carbs_g: 5.5
    salt_g: 0
    source: MEXT 06150 (たけのこ 若茎 ゆで)

- id: tomato
  names:
    en: Tomatoes
    ja: トマト
    zh: 西红柿
    fr: Tomates
    ko: 토마토
  aliases:
    en: [vine tomatoes, Roma tomatoes, plum tomatoes, beef tomatoes, salad tomatoes, tomato]
    ja: [桃太郎トマト, フルーツトマト]
    zh: [番茄]
    fr: [tomate, tomates grappe, tomate grappe, tomates rondes, tomate ronde, cœur de bœuf]
    ko: [완숙토마토, 찰토마토]
  picture: tomato
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 7, pantry: 4, freezer: 60}
  shelf_life_source: FoodKeeper 306 (Tomatoes); estimate for fridge and pantry
  grams_per_unit: {piece: 150, pack: 500}
  grams_per_ml: 0.76
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 18
    protein_g: 0.9
    fat_g: 0.2
    carbs_g: 3.9
    salt_g: 0.01
    source: USDA SR28 11529 (Tomatoes, red, ripe, raw, year round average)

- id: cherry_tomato
  names:
    en: Cherry tomatoes
    ja: ミニトマト
    zh: 圣女果
    fr: Tomates cerises
    ko: 방울토마토
  aliases:
    en: [grape tomatoes, baby plum tomatoes, cherry tomato]
    ja: [プチトマト]
    zh: [小番茄, 小西红柿, 樱桃番茄]
    fr: [tomate cerise]
    ko: [대추방울토마토]
  picture: tomato
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 5, pantry: 10}
  shelf_life_source: FoodKeeper 600 (Cherry tomatoes)
  grams_per_unit: {pack: 250, piece: 15, box: 250}
  grams_per_ml: 0.63
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 30
    protein_g: 1.1
    fat_g: 0.1
    carbs_g: 7.2
    salt_g: 0
    source: MEXT 06183 ((トマト類) 赤色ミニトマト 果実 生)

- id: cucumber
  names:
    en: Cucumbers
    ja: きゅうり
    zh: 黄瓜
    fr: Concombres
    ko: 오이
  aliases:
    en: [English cucumber, cucumber]
    ja: [胡瓜]
    zh: [青瓜]
    fr: [concombre]
    ko: [백오이, 다다기오이, 취청오이]
  picture: cucumber
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 5}
  shelf_life_source: FoodKeeper 283 (Cucumbers)
  grams_per_unit: {piece: 150, bag: 450}
  grams_per_ml: 0.55
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 13
    protein_g: 1
    fat_g: 0.1
    carbs_g: 3
    salt_g: 0
    source: MEXT 06065 (きゅうり 果実 生)

- id: zucchini
  names:
    en: Zucchini
    ja: ズッキーニ
    zh: 西葫芦
    fr: Courgettes
    ko: 애호박
  aliases:
    en: [courgettes, courgette, summer squash]
    ja: []
    zh: [角瓜]
    fr: [courgette]
    ko: [호박, 주키니]
  picture: cucumber
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 300}
  shelf_life_source: FoodKeeper 547 (Zucchini, fresh, whole)
  grams_per_unit: {piece: 220}
  grams_per_ml: 0.52
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 17
    protein_g: 1.2
    fat_g: 0.3
    carbs_g: 3.1
    salt_g: 0.02
    source: USDA SR28 11477 (Squash, summer, zucchini, includes skin, raw)

- id: eggplant
  names:
    en: Eggplant
    ja: なす
    zh: 茄子
    fr: Aubergines
    ko: 가지
  aliases:
    en: [aubergine, aubergines]
    ja: [茄子, 長なす, なすび]
    zh: [长茄子, 圆茄子]
    fr: [aubergine]
    ko: []
  picture: eggplant
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 5, freezer: 180}
  shelf_life_source: FoodKeeper 284 (Eggplant)
  grams_per_unit: {piece: 180, bag: 400}
  grams_per_ml: 0.35
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 25
    protein_g: 1
    fat_g: 0.2
    carbs_g: 5.9
    salt_g: 0.01
    source: USDA SR28 11209 (Eggplant, raw)

- id: bell_pepper
  names:
    en: Bell peppers
    ja: パプリカ
    zh: 彩椒
    fr: Poivrons
    ko: 파프리카
  aliases:
    en: [peppers, red pepper, yellow pepper, sweet pepper, capsicum, red bell pepper, mixed peppers, bell pepper]
    ja: [赤パプリカ, 黄パプリカ, 赤ピーマン]
    zh: [甜椒, 红椒, 黄椒]
    fr: [poivron, poivrons rouges, poivron rouge, poivrons jaunes, poivron jaune]
    ko: []
  picture: bell_pepper
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 9, freezer: 180}
  shelf_life_source: FoodKeeper 296 (Peppers)
  grams_per_unit: {piece: 150, pack: 450}
  grams_per_ml: 0.63
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 31
    protein_g: 1
    fat_g: 0.3
    carbs_g: 6
    salt_g: 0.01
    source: USDA SR28 11821 (Peppers, sweet, red, raw)

- id: green_pepper
  names:
    en: Green peppers
    ja: ピーマン
    zh: 青椒
    fr: Poivrons verts
    ko: 피망
  aliases:
    en: [green bell pepper, green pepper]
    ja: []
    zh: [柿子椒, 圆椒]
    fr: [poivron vert]
    ko: [청피망]
  picture: bell_pepper
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 9, freezer: 180}
  shelf_life_source: FoodKeeper 296 (Peppers)
  grams_per_unit: {piece: 60, bag: 150}
  grams_per_ml: 0.63
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 20
    protein_g: 0.9
    fat_g: 0.2
    carbs_g: 4.6
    salt_g: 0.01
    source: USDA SR28 11333 (Peppers, sweet, green, raw)

- id: chili_pepper
  names:
    en: Chili peppers
    ja: 唐辛子
    zh: 辣椒
    fr: Piments
    ko: 고추
  aliases:
    en: [chillies, chilli, chili, jalapeño, jalapeños, red chilli, green chilli, serrano, chili pepper]
    ja: [とうがらし, 青唐辛子]
    zh: [小米椒, 小米辣, 尖椒, 朝天椒, 线椒, 螺丝椒]
    fr: [piment, piment vert, piment rouge]
    ko: [청양고추, 풋고추, 홍고추, 오이고추]
  picture: hot_pepper
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 270}
  shelf_life_source: FoodKeeper 548 (Hot peppers)
  grams_per_unit: {piece: 10, pack: 100, bag: 150}
  grams_per_ml: 0.6
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 40
    protein_g: 1.9
    fat_g: 0.4
    carbs_g: 8.8
    salt_g: 0.02
    source: USDA SR28 11819 (Peppers, hot chili, red, raw)

- id: shishito_pepper
  names:
    en: Shishito peppers
    ja: ししとう
    zh: 狮子椒
    fr: Piments doux
    ko: 꽈리고추
  aliases:
    en: [Padrón peppers, shishito pepper]
    ja: [ししとうがらし, 万願寺とうがらし]
    zh: [杭椒]
    fr: []
    ko: []
  picture: hot_pepper
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 270}
  shelf_life_source: FoodKeeper 548 (Hot peppers)
  grams_per_unit: {pack: 100, piece: 5}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 25
    protein_g: 1.9
    fat_g: 0.3
    carbs_g: 5.7
    salt_g: 0
    source: MEXT 06093 (ししとう 果実 生)

- id: pumpkin
  names:
    en: Pumpkin
    ja: かぼちゃ
    zh: 南瓜
    fr: Potiron
    ko: 단호박
  aliases:
    en: [kabocha, kabocha squash]
    ja: [南瓜]
    zh: [贝贝南瓜]
    fr: [potimarron, citrouille, courge]
    ko: [늙은호박]
  picture: pumpkin
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 7, pantry: 75}
  shelf_life_source: FoodKeeper 298 (Pumpkins); estimate for fridge
  grams_per_unit: {piece: 1200, pack: 300}
  grams_per_ml: 0.5
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 78
    protein_g: 1.9
    fat_g: 0.3
    carbs_g: 20.6
    salt_g: 0
    source: MEXT 06048 ((かぼちゃ類) 西洋かぼちゃ 果実 生)

- id: butternut_squash
  names:
    en: Butternut squash
    ja: バターナッツかぼちゃ
    zh: 奶油南瓜
    fr: Courge butternut
    ko: 땅콩호박
  aliases:
    en: [squash, butternut]
    ja: []
    zh: []
    fr: [butternut]
    ko: []
  picture: pumpkin
  unit: piece
  location: pantry
  shelf_life_days: {pantry: 28, fridge: 60, freezer: 300}
  shelf_life_source: FoodKeeper 303 (Squash, winter)
  grams_per_unit: {piece: 1000}
  grams_per_ml: 0.59
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 45
    protein_g: 1
    fat_g: 0.1
    carbs_g: 11.7
    salt_g: 0.01
    source: USDA SR28 11485 (Squash, winter, butternut, raw)

- id: winter_melon
  names:
    en: Winter melon
    ja: 冬瓜
    zh: 冬瓜
    fr: Courge cireuse
    ko: 동과
  aliases:
    en: [wax gourd]
    ja: [とうがん]
    zh: []
    fr: []
    ko: []
  picture: melon
  unit: g
  location: fridge
  shelf_life_days: {fridge: 5}
  shelf_life_source: estimate
  grams_per_unit: {piece: 1500}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 15
    protein_g: 0.5
    fat_g: 0.1
    carbs_g: 3.8
    salt_g: 0
    source: MEXT 06173 (とうがん 果実 生)

- id: bitter_melon
  names:
    en: Bitter melon
    ja: ゴーヤ
    zh: 苦瓜
    fr: Margose
    ko: 여주
  aliases:
    en: [bitter gourd]
    ja: [ゴーヤー, にがうり]
    zh: [凉瓜]
    fr: [concombre amer]
    ko: []
  picture: cucumber
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 5, freezer: 30}
  shelf_life_source: estimate
  grams_per_unit: {piece: 220}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 15
    protein_g: 1
    fat_g: 0.1
    carbs_g: 3.9
    salt_g: 0
    source: MEXT 06205 (にがうり 果実 生)

- id: okra
  names:
    en: Okra
    ja: オクラ
    zh: 秋葵
    fr: Gombos
    ko: 오크라
  aliases:
    en: []
    ja: []
    zh: []
    fr: [gombo]
    ko: []
  picture: pea_pod
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 2, freezer: 300}
  shelf_life_source: FoodKeeper 293 (Okra)
  grams_per_unit: {pack: 100, piece: 10, bag: 100}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 26
    protein_g: 2.1
    fat_g: 0.2
    carbs_g: 6.6
    salt_g: 0
    source: MEXT 06032 (オクラ 果実 生)

- id: corn
  names:
    en: Corn on the cob
    ja: とうもろこし
    zh: 玉米
    fr: Épis de maïs
    ko: 옥수수
  aliases:
    en: [sweetcorn, corn]
    ja: [とうきび]
    zh: [甜玉米, 糯玉米]
    fr: [épi de maïs]
    ko: [찰옥수수, 초당옥수수]
  picture: ear_of_corn
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 2, freezer: 240}
  shelf_life_source: FoodKeeper 282 (Corn on the cob); estimate for fridge
  grams_per_unit: {piece: 150}
  grams_per_ml: 0.65
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 86
    protein_g: 3.3
    fat_g: 1.4
    carbs_g: 18.7
    salt_g: 0.04
    source: USDA SR28 11167 (Corn, sweet, yellow, raw)

- id: cabbage
  names:
    en: Cabbage
    ja: キャベツ
    zh: 卷心菜
    fr: Chou
    ko: 양배추
  aliases:
    en: [green cabbage, white cabbage, savoy cabbage]
    ja: [春キャベツ, 千切りキャベツ]
    zh: [包菜, 圆白菜, 甘蓝, 高丽菜, 包心菜]
    fr: [chou vert, chou blanc, chou frisé]
    ko: []
  picture: leafy_green
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 10, freezer: 300}
  shelf_life_source: FoodKeeper 278 (Cabbage)
  grams_per_unit: {piece: 1000}
  grams_per_ml: 0.38
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 25
    protein_g: 1.3
    fat_g: 0.1
    carbs_g: 5.8
    salt_g: 0.04
    source: USDA SR28 11109 (Cabbage, raw)

- id: red_cabbage
  names:
    en: Red cabbage
    ja: 紫キャベツ
    zh: 紫甘蓝
    fr: Chou rouge
    ko: 적양배추
  aliases:
    en: []
    ja: [むらさきキャベツ]
    zh: []
    fr: []
    ko: [적채]
  picture: leafy_green
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 10, freezer: 300}
  shelf_life_source: FoodKeeper 278 (Cabbage)
  grams_per_unit: {piece: 900}
  grams_per_ml: 0.38
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 31
    protein_g: 1.4
    fat_g: 0.2
    carbs_g: 7.4
    salt_g: 0.07
    source: USDA SR28 11112 (Cabbage, red, raw)

- id: napa_cabbage
  names:
    en: Napa cabbage
    ja: 白菜
    zh: 大白菜
    fr: Chou chinois
    ko: 배추
  aliases:
    en: [Chinese cabbage, Chinese leaf, wombok]
    ja: [はくさい]
    zh: [白菜, 娃娃菜]
    fr: [pe-tsaï]
    ko: [알배추, 알배기배추, 봄동]
  picture: leafy_green
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 10, freezer: 300}
  shelf_life_source: FoodKeeper 278 (Cabbage)
  grams_per_unit: {piece: 1500}
  grams_per_ml: 0.35
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 13
    protein_g: 0.8
    fat_g: 0.1
    carbs_g: 3.2
    salt_g: 0
    source: MEXT 06233 (はくさい 結球葉 生)

- id: brussels_sprout
  names:
    en: Brussels sprouts
    ja: 芽キャベツ
    zh: 抱子甘蓝
    fr: Choux de Bruxelles
    ko: 방울양배추
  aliases:
    en: [sprouts, brussels sprout]
    ja: [めキャベツ]
    zh: []
    fr: []
    ko: []
  picture: leafy_green
  unit: bag
  location: fridge
  shelf_life_days: {fridge: 4, freezer: 300}
  shelf_life_source: FoodKeeper 277 (Brussels sprouts)
  grams_per_unit: {bag: 450, piece: 19}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 43
    protein_g: 3.4
    fat_g: 0.3
    carbs_g: 8.9
    salt_g: 0.06
    source: USDA SR28 11098 (Brussels sprouts, raw)

- id: broccoli
  names:
    en: Broccoli
    ja: ブロッコリー
    zh: 西兰花
    fr: Brocoli
    ko: 브로콜리
  aliases:
    en: [broccolini, tenderstem broccoli, broccoli crowns]
    ja: []
    zh: [西蓝花, 绿菜花]
    fr: [brocolis]
    ko: [브로컬리]
  picture: broccoli
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 4, freezer: 300}
  shelf_life_source: FoodKeeper 276 (Broccoli and broccoli raab (rapini))
  grams_per_unit: {piece: 300}
  grams_per_ml: 0.38
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 34
    protein_g: 2.8
    fat_g: 0.4
    carbs_g: 6.6
    salt_g: 0.08
    source: USDA SR28 11090 (Broccoli, raw)

- id: cauliflower
  names:
    en: Cauliflower
    ja: カリフラワー
    zh: 花菜
    fr: Chou-fleur
    ko: 콜리플라워
  aliases:
    en: []
    ja: []
    zh: [菜花, 花椰菜]
    fr: [romanesco]
    ko: []
  picture: broccoli
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 4, freezer: 300}
  shelf_life_source: FoodKeeper 280 (Cauliflower)
  grams_per_unit: {piece: 600}
  grams_per_ml: 0.45
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 25
    protein_g: 1.9
    fat_g: 0.3
    carbs_g: 5
    salt_g: 0.07
    source: USDA SR28 11135 (Cauliflower, raw)

- id: lettuce
  names:
    en: Lettuce
    ja: レタス
    zh: 生菜
    fr: Laitue
    ko: 상추
  aliases:
    en: [iceberg lettuce, iceberg, leaf lettuce, butter lettuce]
    ja: [サニーレタス, グリーンリーフ, サラダ菜, サンチュ]
    zh: [球生菜, 油麦菜]
    fr: [salade, salade verte, batavia, feuille de chêne, iceberg]
    ko: [양상추, 적상추, 청상추]
  picture: leafy_green
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 5}
  shelf_life_source: FoodKeeper 291 (Lettuce, leaf, spinach)
  grams_per_unit: {piece: 350, bag: 200}
  grams_per_ml: 0.25
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 15
    protein_g: 1.4
    fat_g: 0.1
    carbs_g: 2.9
    salt_g: 0.07
    source: USDA SR28 11253 (Lettuce, green leaf, raw)

- id: romaine_lettuce
  names:
    en: Romaine
    ja: ロメインレタス
    zh: 罗马生菜
    fr: Romaine
    ko: 로메인
  aliases:
    en: [cos lettuce, little gem, romaine hearts, romaine lettuce]
    ja: []
    zh: []
    fr: [sucrine]
    ko: []
  picture: leafy_green
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 10}
  shelf_life_source: FoodKeeper 290 (Lettuce, iceberg, romaine)
  grams_per_unit: {piece: 300}
  grams_per_ml: 0.2
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 17
    protein_g: 1.2
    fat_g: 0.3
    carbs_g: 3.3
    salt_g: 0.02
    source: USDA SR28 11251 (Lettuce, cos or romaine, raw)

- id: salad_green
  names:
    en: Salad greens
    ja: ベビーリーフ
    zh: 沙拉菜
    fr: Mesclun
    ko: 샐러드 채소
  aliases:
    en: [mixed salad, salad leaves, spring mix, mixed greens, bagged salad, salad, salad green]
    ja: [カット野菜, ミックスサラダ, サラダミックス]
    zh: [混合生菜]
    fr: [jeunes pousses, salade en sachet, salade mélangée]
    ko: [어린잎채소, 쌈채소, 양상추 샐러드]
  picture: green_salad
  unit: bag
  location: fridge
  shelf_life_days: {fridge: 4}
  shelf_life_source: FoodKeeper 415 (Bagged greens, leaf, spinach, lettuce, etc.)
  grams_per_unit: {bag: 125}
  grams_per_ml: 0.15
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 16
    protein_g: 1.3
    fat_g: 0.2
    carbs_g: 2.3
    salt_g: 0.06
    source: USDA SR28 11257 (Lettuce, red leaf, raw)

- id: arugula
  names:
    en: Arugula
    ja: ルッコラ
    zh: 芝麻菜
    fr: Roquette
    ko: 루콜라
  aliases:
    en: [rocket]
    ja: []
    zh: []
    fr: []
    ko: [루꼴라]
  picture: leafy_green
  unit: bag
  location: fridge
  shelf_life_days: {fridge: 5}
  shelf_life_source: FoodKeeper 678 (Arugula)
  grams_per_unit: {bag: 100}
  grams_per_ml: 0.1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 25
    protein_g: 2.6
    fat_g: 0.7
    carbs_g: 3.6
    salt_g: 0.07
    source: USDA SR28 11959 (Arugula, raw)

- id: lambs_lettuce
  names:
    en: Lamb's lettuce
    ja: マーシュ
    zh: 野苣
    fr: Mâche
    ko: 마타리상추
  aliases:
    en: [mâche, corn salad]
    ja: []
    zh: []
    fr: []
    ko: [마셰, 콘샐러드 잎]
  picture: leafy_green
  unit: bag
  location: fridge
  shelf_life_days: {fridge: 4}
  shelf_life_source: FoodKeeper 415 (Bagged greens, leaf, spinach, lettuce, etc.)
  grams_per_unit: {bag: 150}
  grams_per_ml: 0.2
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 21
    protein_g: 2
    fat_g: 0.4
    carbs_g: 3.6
    salt_g: 0.01
    source: USDA SR28 11190 (Cornsalad, raw)

- id: endive
  names:
    en: Endive
    ja: チコリ
    zh: 菊苣
    fr: Endives
    ko: 엔다이브
  aliases:
    en: [chicory, radicchio]
    ja: [エンダイブ]
    zh: [苦菊]
    fr: [endive, chicons, chicon, frisée, scarole]
    ko: [치커리]
  picture: leafy_green
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 10}
  shelf_life_source: estimate
  grams_per_unit: {piece: 120, bag: 1000}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 17
    protein_g: 0.9
    fat_g: 0.1
    carbs_g: 4
    salt_g: 0.01
    source: USDA SR28 11151 (Chicory, witloof, raw)

- id: watercress
  names:
    en: Watercress
    ja: クレソン
    zh: 西洋菜
    fr: Cresson
    ko: 물냉이
  aliases:
    en: []
    ja: []
    zh: [豆瓣菜]
    fr: []
    ko: []
  picture: herb
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 4}
  shelf_life_source: FoodKeeper 415 (Bagged greens, leaf, spinach, lettuce, etc.)
  grams_per_unit: {bunch: 80, bag: 80}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 11
    protein_g: 2.3
    fat_g: 0.1
    carbs_g: 1.3
    salt_g: 0.1
    source: USDA SR28 11591 (Watercress, raw)

- id: spinach
  names:
    en: Spinach
    ja: ほうれん草
    zh: 菠菜
    fr: Épinards
    ko: 시금치
  aliases:
    en: [baby spinach]
    ja: [ほうれんそう]
    zh: []
    fr: [épinard, pousses d'épinards]
    ko: [섬초, 포항초]
  picture: leafy_green
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 5, freezer: 30}
  shelf_life_source: FoodKeeper 291 (Lettuce, leaf, spinach); estimate for freezer
  grams_per_unit: {bunch: 200, bag: 200}
  grams_per_ml: 0.13
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 23
    protein_g: 2.9
    fat_g: 0.4
    carbs_g: 3.6
    salt_g: 0.2
    source: USDA SR28 11457 (Spinach, raw)

- id: kale
  names:
    en: Kale
    ja: ケール
    zh: 羽衣甘蓝
    fr: Chou kale
    ko: 케일
  aliases:
    en: [cavolo nero, collard greens, spring greens]
    ja: []
    zh: []
    fr: [kale]
    ko: []
  picture: leafy_green
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 4, freezer: 240}
  shelf_life_source: FoodKeeper 423 (Kale)
  grams_per_unit: {bunch: 200, bag: 200}
  grams_per_ml: 0.13
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 49
    protein_g: 4.3
    fat_g: 0.9
    carbs_g: 8.8
    salt_g: 0.1
    source: USDA SR28 11233 (Kale, raw)

- id: swiss_chard
  names:
    en: Swiss chard
    ja: スイスチャード
    zh: 牛皮菜
    fr: Blettes
    ko: 근대
  aliases:
    en: [chard, silverbeet]
    ja: [ふだんそう]
    zh: [莙荙菜]
    fr: [blette, bettes]
    ko: []
  picture: leafy_green
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 10}
  shelf_life_source: FoodKeeper 550 (Swiss chard)
  grams_per_unit: {bunch: 400}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 19
    protein_g: 1.8
    fat_g: 0.2
    carbs_g: 3.7
    salt_g: 0.53
    source: USDA SR28 11147 (Chard, swiss, raw)

- id: bok_choy
  names:
    en: Bok choy
    ja: チンゲン菜
    zh: 上海青
    fr: Pak-choï
    ko: 청경채
  aliases:
    en: [pak choi, baby bok choy]
    ja: [ちんげんさい, 青梗菜]
    zh: [小白菜, 青菜, 油菜, 小油菜, 小青菜]
    fr: []
    ko: []
  picture: leafy_green
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 300}
  shelf_life_source: FoodKeeper 275 (Bok choy); estimate for fridge
  grams_per_unit: {piece: 100, bag: 300, bunch: 300}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 13
    protein_g: 1.5
    fat_g: 0.2
    carbs_g: 2.2
    salt_g: 0.16
    source: USDA SR28 11116 (Cabbage, chinese (pak-choi), raw)

- id: choy_sum
  names:
    en: Choy sum
    ja: 菜の花
    zh: 菜心
    fr: Choy sum
    ko: 유채나물
  aliases:
    en: [yu choy]
    ja: [なのはな, サイシン]
    zh: [菜薹]
    fr: []
    ko: [초이삼]
  picture: leafy_green
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 4, freezer: 300}
  shelf_life_source: FoodKeeper 287 (Greens); estimate for fridge
  grams_per_unit: {bunch: 300}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 34
    protein_g: 4.4
    fat_g: 0.2
    carbs_g: 5.8
    salt_g: 0
    source: MEXT 06201 ((なばな類) 和種なばな 花らい･茎 生)

- id: chinese_broccoli
  names:
    en: Chinese broccoli
    ja: カイラン
    zh: 芥蓝
    fr: Brocoli chinois
    ko: 카이란
  aliases:
    en: [gai lan]
    ja: []
    zh: [芥兰]
    fr: []
    ko: []
  picture: leafy_green
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 4, freezer: 300}
  shelf_life_source: FoodKeeper 287 (Greens); estimate for fridge
  grams_per_unit: {bunch: 300}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 30
    protein_g: 1.2
    fat_g: 0.8
    carbs_g: 4.7
    salt_g: 0.02
    source: USDA SR28 11994 (Broccoli, chinese, raw)

- id: water_spinach
  names:
    en: Water spinach
    ja: 空心菜
    zh: 空心菜
    fr: Liseron d'eau
    ko: 공심채
  aliases:
    en: [morning glory]
    ja: [くうしんさい]
    zh: [通菜]
    fr: []
    ko: [모닝글로리]
  picture: leafy_green
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 2}
  shelf_life_source: FoodKeeper 287 (Greens)
  grams_per_unit: {bunch: 250}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 17
    protein_g: 2.2
    fat_g: 0.1
    carbs_g: 3.1
    salt_g: 0.1
    source: MEXT 06298 (ようさい 茎葉 生)

- id: komatsuna
  names:
    en: Komatsuna
    ja: 小松菜
    zh: 小松菜
    fr: Komatsuna
    ko: 소송채
  aliases:
    en: [mustard spinach]
    ja: [こまつな]
    zh: []
    fr: []
    ko: []
  picture: leafy_green
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 4, freezer: 300}
  shelf_life_source: FoodKeeper 287 (Greens); estimate for fridge
  grams_per_unit: {bunch: 250, bag: 250}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 13
    protein_g: 1.5
    fat_g: 0.2
    carbs_g: 2.4
    salt_g: 0
    source: MEXT 06086 (こまつな 葉 生)

- id: mizuna
  names:
    en: Mizuna
    ja: 水菜
    zh: 京水菜
    fr: Mizuna
    ko: 경수채
  aliases:
    en: []
    ja: [みずな]
    zh: []
    fr: []
    ko: []
  picture: leafy_green
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 4}
  shelf_life_source: estimate
  grams_per_unit: {bunch: 200, bag: 200}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 23
    protein_g: 2.2
    fat_g: 0.1
    carbs_g: 4.8
    salt_g: 0.1
    source: MEXT 06072 (みずな 葉 生)

- id: chrysanthemum_green
  names:
    en: Chrysanthemum greens
    ja: 春菊
    zh: 茼蒿
    fr: Chrysanthème comestible
    ko: 쑥갓
  aliases:
    en: [shungiku, chrysanthemum green]
    ja: [しゅんぎく, 菊菜]
    zh: [蒿子秆]
    fr: []
    ko: []
  picture: leafy_green
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 2}
  shelf_life_source: FoodKeeper 287 (Greens)
  grams_per_unit: {bunch: 180}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 20
    protein_g: 2.3
    fat_g: 0.3
    carbs_g: 3.9
    salt_g: 0.2
    source: MEXT 06099 (しゅんぎく 葉 生)

- id: celery
  names:
    en: Celery
    ja: セロリ
    zh: 芹菜
    fr: Céleri branche
    ko: 셀러리
  aliases:
    en: [celery sticks, celery stalk]
    ja: [セルリー]
    zh: [西芹, 香芹]
    fr: [céleri]
    ko: [샐러리]
  picture: leafy_green
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 10, freezer: 300}
  shelf_life_source: FoodKeeper 281 (Celery)
  grams_per_unit: {bunch: 450, piece: 60}
  grams_per_ml: 0.5
  allergens: [celery]
  is_vegetarian: true
  nutrients:
    kcal: 16
    protein_g: 0.7
    fat_g: 0.2
    carbs_g: 3
    salt_g: 0.2
    source: USDA SR28 11143 (Celery, raw)

- id: fennel
  names:
    en: Fennel
    ja: フェンネル
    zh: 茴香
    fr: Fenouil
    ko: 펜넬
  aliases:
    en: []
    ja: []
    zh: [球茎茴香]
    fr: []
    ko: []
  picture: onion
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 7}
  shelf_life_source: estimate
  grams_per_unit: {piece: 240}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 31
    protein_g: 1.2
    fat_g: 0.2
    carbs_g: 7.3
    salt_g: 0.13
    source: USDA SR28 11957 (Fennel, bulb, raw)

- id: asparagus
  names:
    en: Asparagus
    ja: アスパラガス
    zh: 芦笋
    fr: Asperges
    ko: 아스파라거스
  aliases:
    en: []
    ja: [アスパラ]
    zh: []
    fr: [asperge, asperges vertes, asperge verte]
    ko: []
  picture: seedling
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 150}
  shelf_life_source: FoodKeeper 271 (Asparagus)
  grams_per_unit: {bunch: 250, piece: 20}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 20
    protein_g: 2.2
    fat_g: 0.1
    carbs_g: 3.9
    salt_g: 0.01
    source: USDA SR28 11011 (Asparagus, raw)

- id: artichoke
  names:
    en: Artichokes
    ja: アーティチョーク
    zh: 洋蓟
    fr: Artichauts
    ko: 아티초크
  aliases:
    en: [artichoke]
    ja: []
    zh: []
    fr: [artichaut]
    ko: []
  picture: leafy_green
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 10}
  shelf_life_source: FoodKeeper 270 (Artichokes, whole)
  grams_per_unit: {piece: 130}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 47
    protein_g: 3.3
    fat_g: 0.1
    carbs_g: 10.5
    salt_g: 0.23
    source: USDA SR28 11007 (Artichokes, (globe or french), raw)

- id: green_bean
  names:
    en: Green beans
    ja: いんげん
    zh: 四季豆
    fr: Haricots verts
    ko: 그린빈
  aliases:
    en: [string beans, French beans, runner beans, fine beans, green bean]
    ja: [さやいんげん]
    zh: [豆角, 豇豆, 芸豆]
    fr: [haricot vert]
    ko: [줄기콩]
  picture: pea_pod
  unit: bag
  location: fridge
  shelf_life_days: {fridge: 4, freezer: 240}
  shelf_life_source: FoodKeeper 273 (Beans and peas, green, fava, lima, soybean, wax, snow, sugar snap)
  grams_per_unit: {bag: 250, piece: 7}
  grams_per_ml: 0.42
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 31
    protein_g: 1.8
    fat_g: 0.2
    carbs_g: 7
    salt_g: 0.01
    source: USDA SR28 11052 (Beans, snap, green, raw)

- id: snow_pea
  names:
    en: Snow peas
    ja: 絹さや
    zh: 荷兰豆
    fr: Pois gourmands
    ko: 스노우피
  aliases:
    en: [mangetout, sugar snap peas, snap peas, snow pea]
    ja: [きぬさや, さやえんどう, スナップえんどう]
    zh: [甜豆]
    fr: [pois mange-tout]
    ko: [껍질완두]
  picture: pea_pod
  unit: bag
  location: fridge
  shelf_life_days: {fridge: 4, freezer: 240}
  shelf_life_source: FoodKeeper 273 (Beans and peas, green, fava, lima, soybean, wax, snow, sugar snap)
  grams_per_unit: {bag: 150, piece: 3}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 42
    protein_g: 2.8
    fat_g: 0.2
    carbs_g: 7.5
    salt_g: 0.01
    source: USDA SR28 11300 (Peas, edible-podded, raw)

- id: green_pea
  names:
    en: Peas
    ja: グリーンピース
    zh: 豌豆
    fr: Petits pois
    ko: 완두콩
  aliases:
    en: [green peas, garden peas, green pea]
    ja: [グリンピース, えんどう豆]
    zh: [青豆]
    fr: []
    ko: []
  picture: pea_pod
  unit: bag
  location: fridge
  shelf_life_days: {fridge: 4, freezer: 240}
  shelf_life_source: FoodKeeper 273 (Beans and peas, green, fava, lima, soybean, wax, snow, sugar snap)
  grams_per_unit: {bag: 300, can: 280}
  grams_per_ml: 0.61
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 81
    protein_g: 5.4
    fat_g: 0.4
    carbs_g: 14.4
    salt_g: 0.01
    source: USDA SR28 11304 (Peas, green, raw)

- id: fava_bean
  names:
    en: Fava beans
    ja: そら豆
    zh: 蚕豆
    fr: Fèves
    ko: 잠두
  aliases:
    en: [broad beans, fava bean]
    ja: [そらまめ]
    zh: []
    fr: [fève]
    ko: [누에콩]
  picture: pea_pod
  unit: bag
  location: fridge
  shelf_life_days: {fridge: 4, freezer: 240}
  shelf_life_source: FoodKeeper 273 (Beans and peas, green, fava, lima, soybean, wax, snow, sugar snap)
  grams_per_unit: {bag: 250}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 102
    protein_g: 10.9
    fat_g: 0.2
    carbs_g: 15.5
    salt_g: 0
    source: MEXT 06124 (そらまめ 未熟豆 生)

- id: bean_sprout
  names:
    en: Bean sprouts
    ja: もやし
    zh: 绿豆芽
    fr: Pousses de soja
    ko: 숙주
  aliases:
    en: [mung bean sprouts, bean sprout]
    ja: [緑豆もやし]
    zh: [豆芽]
    fr: [germes de soja, pousses de haricot mungo]
    ko: [숙주나물]
  picture: seedling
  unit: bag
  location: fridge
  shelf_life_days: {fridge: 3}
  shelf_life_source: estimate
  grams_per_unit: {bag: 200}
  grams_per_ml: 0.44
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 15
    protein_g: 1.7
    fat_g: 0.1
    carbs_g: 2.6
    salt_g: 0
    source: MEXT 06291 ((もやし類) りょくとうもやし 生)

- id: soybean_sprout
  names:
    en: Soybean sprouts
    ja: 豆もやし
    zh: 黄豆芽
    fr: Germes de soja jaune
    ko: 콩나물
  aliases:
    en: [soybean sprout]
    ja: [大豆もやし, まめもやし]
    zh: []
    fr: []
    ko: []
  picture: seedling
  unit: bag
  location: fridge
  shelf_life_days: {fridge: 4}
  shelf_life_source: estimate
  grams_per_unit: {bag: 300}
  grams_per_ml: 0.3
  allergens: [soy]
  is_vegetarian: true
  nutrients:
    kcal: 29
    protein_g: 3.7
    fat_g: 1.5
    carbs_g: 2.3
    salt_g: 0
    source: MEXT 06287 ((もやし類) だいずもやし 生)

- id: pea_shoot
  names:
    en: Pea shoots
    ja: 豆苗
    zh: 豌豆苗
    fr: Pousses de pois
    ko: 완두순
  aliases:
    en: [pea shoot]
    ja: [とうみょう]
    zh: [豆苗, 豌豆尖]
    fr: []
    ko: []
  picture: seedling
  unit: bag
  location: fridge
  shelf_life_days: {fridge: 5}
  shelf_life_source: estimate
  grams_per_unit: {bag: 100}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 27
    protein_g: 3.8
    fat_g: 0.4
    carbs_g: 3.2
    salt_g: 0
    source: MEXT 06329 ((えんどう類) トウミョウ 芽ばえ 生)

- id: radish_sprout
  names:
    en: Radish sprouts
    ja: かいわれ大根
    zh: 萝卜苗
    fr: Graines germées
    ko: 무순
  aliases:
    en: [cress, microgreens, radish sprout]
    ja: [かいわれ, 貝割れ, ブロッコリースプラウト, スプラウト]
    zh: []
    fr: []
    ko: [새싹채소]
  picture: seedling
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 5}
  shelf_life_source: estimate
  grams_per_unit: {pack: 50}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 21
    protein_g: 2.1
    fat_g: 0.5
    carbs_g: 3.3
    salt_g: 0
    source: MEXT 06128 ((だいこん類) かいわれだいこん 芽ばえ 生)

- id: garlic_chive
  names:
    en: Garlic chives
    ja: にら
    zh: 韭菜
    fr: Ciboule de Chine
    ko: 부추
  aliases:
    en: [Chinese chives, garlic chive]
    ja: [韮]
    zh: [韭黄]
    fr: []
    ko: [영양부추]
  picture: herb
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 4, freezer: 30}
  shelf_life_source: estimate
  grams_per_unit: {bunch: 100}
  grams_per_ml: 0.3
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 18
    protein_g: 1.7
    fat_g: 0.3
    carbs_g: 4
    salt_g: 0
    source: MEXT 06207 ((にら類) にら 葉 生)

- id: garlic_scape
  names:
    en: Garlic scapes
    ja: にんにくの芽
    zh: 蒜薹
    fr: Tiges d'ail
    ko: 마늘종
  aliases:
    en: [garlic shoots, garlic scape]
    ja: [にんにくのめ]
    zh: [蒜苔, 蒜苗, 青蒜]
    fr: []
    ko: [마늘쫑]
  picture: seedling
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 10, freezer: 60}
  shelf_life_source: estimate
  grams_per_unit: {bunch: 200}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 44
    protein_g: 1.9
    fat_g: 0.3
    carbs_g: 10.6
    salt_g: 0
    source: MEXT 06224 ((にんにく類) 茎にんにく 花茎 生)

- id: mushroom
  names:
    en: Mushrooms
    ja: マッシュルーム
    zh: 蘑菇
    fr: Champignons
    ko: 양송이버섯
  aliases:
    en: [button mushrooms, white mushrooms, chestnut mushrooms, cremini, portobello, closed cup mushrooms, mushroom]
    ja: [きのこ]
    zh: [口蘑, 白蘑菇]
    fr: [champignon, champignons de Paris, champignon de Paris]
    ko: [양송이, 버섯]
  picture: brown_mushroom
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 5, freezer: 300}
  shelf_life_source: FoodKeeper 292 (Mushrooms)
  grams_per_unit: {pack: 250, piece: 18}
  grams_per_ml: 0.3
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 22
    protein_g: 3.1
    fat_g: 0.3
    carbs_g: 3.3
    salt_g: 0.01
    source: USDA SR28 11260 (Mushrooms, white, raw)

- id: shiitake_mushroom
  names:
    en: Shiitake
    ja: しいたけ
    zh: 香菇
    fr: Shiitakés
    ko: 표고버섯
  aliases:
    en: [shiitake mushrooms, shiitake mushroom]
    ja: [椎茸, 生しいたけ, 生椎茸]
    zh: [鲜香菇]
    fr: [shiitaké]
    ko: [표고, 생표고]
  picture: brown_mushroom
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 5, freezer: 300}
  shelf_life_source: FoodKeeper 292 (Mushrooms)
  grams_per_unit: {pack: 100, piece: 15}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 25
    protein_g: 3.1
    fat_g: 0.3
    carbs_g: 6.4
    salt_g: 0
    source: MEXT 08039 (しいたけ 生しいたけ 菌床栽培 生)

- id: shimeji_mushroom
  names:
    en: Shimeji
    ja: しめじ
    zh: 蟹味菇
    fr: Shimeji
    ko: 만가닥버섯
  aliases:
    en: [beech mushrooms, shimeji mushroom]
    ja: [ぶなしめじ]
    zh: [白玉菇, 海鲜菇]
    fr: []
    ko: [백만송이버섯]
  picture: brown_mushroom
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 5, freezer: 300}
  shelf_life_source: FoodKeeper 292 (Mushrooms)
  grams_per_unit: {pack: 100}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 22
    protein_g: 2.7
    fat_g: 0.5
    carbs_g: 4.8
    salt_g: 0
    source: MEXT 08016 ((しめじ類) ぶなしめじ 生)

- id: enoki_mushroom
  names:
    en: Enoki
    ja: えのき
    zh: 金针菇
    fr: Enoki
    ko: 팽이버섯
  aliases:
    en: [enoki mushrooms, enoki mushroom]
    ja: [えのきだけ, えのき茸, えのきたけ]
    zh: []
    fr: []
    ko: [팽이]
  picture: brown_mushroom
  unit: bag
  location: fridge
  shelf_life_days: {fridge: 5, freezer: 300}
  shelf_life_source: FoodKeeper 292 (Mushrooms)
  grams_per_unit: {bag: 150, pack: 150}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 34
    protein_g: 2.7
    fat_g: 0.2
    carbs_g: 7.6
    salt_g: 0
    source: MEXT 08001 (えのきたけ 生)

- id: maitake_mushroom
  names:
    en: Maitake
    ja: まいたけ
    zh: 舞茸
    fr: Maïtaké
    ko: 잎새버섯
  aliases:
    en: [hen of the woods, maitake mushroom]
    ja: [舞茸]
    zh: [灰树花]
    fr: []
    ko: []
  picture: brown_mushroom
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 5, freezer: 300}
  shelf_life_source: FoodKeeper 292 (Mushrooms)
  grams_per_unit: {pack: 100}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 22
    protein_g: 2
    fat_g: 0.5
    carbs_g: 4.4
    salt_g: 0
    source: MEXT 08028 (まいたけ 生)

- id: king_oyster_mushroom
  names:
    en: King oyster mushrooms
    ja: エリンギ
    zh: 杏鲍菇
    fr: Pleurotes du panicaut
    ko: 새송이버섯
  aliases:
    en: [eryngii, king oyster mushroom]
    ja: []
    zh: []
    fr: [eryngii]
    ko: [새송이]
  picture: brown_mushroom
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 5, freezer: 300}
  shelf_life_source: FoodKeeper 292 (Mushrooms)
  grams_per_unit: {pack: 150, piece: 50}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 31
    protein_g: 2.8
    fat_g: 0.4
    carbs_g: 6
    salt_g: 0
    source: MEXT 08025 ((ひらたけ類) エリンギ 生)

- id: oyster_mushroom
  names:
    en: Oyster mushrooms
    ja: ひらたけ
    zh: 平菇
    fr: Pleurotes
    ko: 느타리버섯
  aliases:
    en: [oyster mushroom]
    ja: [平茸]
    zh: [秀珍菇]
    fr: [pleurote]
    ko: [느타리, 참타리버섯]
  picture: brown_mushroom
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 5, freezer: 300}
  shelf_life_source: FoodKeeper 292 (Mushrooms)
  grams_per_unit: {pack: 200}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 34
    protein_g: 3.3
    fat_g: 0.3
    carbs_g: 6.2
    salt_g: 0
    source: MEXT 08026 ((ひらたけ類) ひらたけ 生)

- id: nameko_mushroom
  names:
    en: Nameko
    ja: なめこ
    zh: 滑子菇
    fr: Nameko
    ko: 나도팽나무버섯
  aliases:
    en: [nameko mushroom]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: brown_mushroom
  unit: bag
  location: fridge
  shelf_life_days: {fridge: 5, freezer: 300}
  shelf_life_source: FoodKeeper 292 (Mushrooms)
  grams_per_unit: {bag: 100}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 21
    protein_g: 1.8
    fat_g: 0.2
    carbs_g: 5.4
    salt_g: 0
    source: MEXT 08020 (なめこ 株採り 生)

- id: parsley
  names:
    en: Parsley
    ja: パセリ
    zh: 欧芹
    fr: Persil
    ko: 파슬리
  aliases:
    en: [flat leaf parsley, curly parsley]
    ja: [イタリアンパセリ]
    zh: [法香]
    fr: [persil plat, persil frisé]
    ko: []
  picture: herb
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 8, freezer: 30}
  shelf_life_source: FoodKeeper 288 (Herbs)
  grams_per_unit: {bunch: 50}
  grams_per_ml: 0.25
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 36
    protein_g: 3
    fat_g: 0.8
    carbs_g: 6.3
    salt_g: 0.14
    source: USDA SR28 11297 (Parsley, fresh)

- id: cilantro
  names:
    en: Cilantro
    ja: パクチー
    zh: 香菜
    fr: Coriandre
    ko: 고수
  aliases:
    en: [coriander, fresh coriander]
    ja: [香菜]
    zh: [芫荽]
    fr: [coriandre fraîche]
    ko: []
  picture: herb
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 8, freezer: 30}
  shelf_life_source: FoodKeeper 288 (Herbs)
  grams_per_unit: {bunch: 50}
  grams_per_ml: 0.1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 23
    protein_g: 2.1
    fat_g: 0.5
    carbs_g: 3.7
    salt_g: 0.12
    source: USDA SR28 11165 (Coriander (cilantro) leaves, raw)

- id: basil
  names:
    en: Basil
    ja: バジル
    zh: 罗勒
    fr: Basilic
    ko: 바질
  aliases:
    en: [fresh basil, Thai basil]
    ja: []
    zh: [九层塔]
    fr: []
    ko: []
  picture: herb
  unit: bunch
  location: pantry
  shelf_life_days: {pantry: 5, fridge: 10}
  shelf_life_source: FoodKeeper 509 (Basil, fresh)
  grams_per_unit: {bunch: 30}
  grams_per_ml: 0.1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 23
    protein_g: 3.1
    fat_g: 0.6
    carbs_g: 2.6
    salt_g: 0.01
    source: USDA SR28 02044 (Basil, fresh)

- id: mint
  names:
    en: Mint
    ja: ミント
    zh: 薄荷
    fr: Menthe
    ko: 민트
  aliases:
    en: [fresh mint]
    ja: []
    zh: []
    fr: []
    ko: [애플민트]
  picture: herb
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 8, freezer: 30}
  shelf_life_source: FoodKeeper 288 (Herbs)
  grams_per_unit: {bunch: 30}
  grams_per_ml: 0.1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 44
    protein_g: 3.3
    fat_g: 0.7
    carbs_g: 8.4
    salt_g: 0.07
    source: USDA SR28 02065 (Spearmint, fresh)

- id: dill
  names:
    en: Dill
    ja: ディル
    zh: 莳萝
    fr: Aneth
    ko: 딜
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: herb
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 8, freezer: 30}
  shelf_life_source: FoodKeeper 288 (Herbs)
  grams_per_unit: {bunch: 25}
  grams_per_ml: 0.1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 43
    protein_g: 3.5
    fat_g: 1.1
    carbs_g: 7
    salt_g: 0.15
    source: USDA SR28 02045 (Dill weed, fresh)

- id: chive
  names:
    en: Chives
    ja: チャイブ
    zh: 细香葱
    fr: Ciboulette
    ko: 차이브
  aliases:
    en: [chive]
    ja: [あさつき]
    zh: []
    fr: []
    ko: []
  picture: herb
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 8, freezer: 30}
  shelf_life_source: FoodKeeper 288 (Herbs)
  grams_per_unit: {bunch: 25}
  grams_per_ml: 0.2
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 30
    protein_g: 3.3
    fat_g: 0.7
    carbs_g: 4.3
    salt_g: 0.01
    source: USDA SR28 11156 (Chives, raw)

- id: thyme
  names:
    en: Thyme
    ja: タイム
    zh: 百里香
    fr: Thym
    ko: 타임
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: herb
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 17, freezer: 30}
  shelf_life_source: FoodKeeper 513 (Thyme); estimate for freezer
  grams_per_unit: {bunch: 20, piece: 1}
  grams_per_ml: 0.16
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 101
    protein_g: 5.6
    fat_g: 1.7
    carbs_g: 24.4
    salt_g: 0.02
    source: USDA SR28 02049 (Thyme, fresh)

- id: rosemary
  names:
    en: Rosemary
    ja: ローズマリー
    zh: 迷迭香
    fr: Romarin
    ko: 로즈마리
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: herb
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 17, freezer: 30}
  shelf_life_source: FoodKeeper 511 (Rosemary); estimate for freezer
  grams_per_unit: {bunch: 20, piece: 2}
  grams_per_ml: 0.14
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 131
    protein_g: 3.3
    fat_g: 5.9
    carbs_g: 20.7
    salt_g: 0.07
    source: USDA SR28 02063 (Rosemary, fresh)

- id: tarragon
  names:
    en: Tarragon
    ja: タラゴン
    zh: 龙蒿
    fr: Estragon
    ko: 타라곤
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: herb
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 8, freezer: 30}
  shelf_life_source: FoodKeeper 288 (Herbs)
  grams_per_unit: {bunch: 20}
  grams_per_ml: 0.1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 44
    protein_g: 3.8
    fat_g: 0
    carbs_g: 4.1
    salt_g: 0.03
    source: Ciqual 11092 (Tarragon, fresh)

- id: sage
  names:
    en: Sage
    ja: セージ
    zh: 鼠尾草
    fr: Sauge
    ko: 세이지
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: herb
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 8, freezer: 30}
  shelf_life_source: FoodKeeper 288 (Herbs)
  grams_per_unit: {bunch: 20}
  grams_per_ml: 0.1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 37
    protein_g: 4
    fat_g: 0
    carbs_g: 1
    salt_g: 0.03
    source: Ciqual 11069 (Sage, fresh)

- id: shiso
  names:
    en: Shiso
    ja: 大葉
    zh: 紫苏
    fr: Shiso
    ko: 차조기
  aliases:
    en: [shiso leaves]
    ja: [おおば, しそ, 青じそ, 紫蘇]
    zh: [紫苏叶]
    fr: []
    ko: [시소]
  picture: leaf_fluttering_in_wind
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 7}
  shelf_life_source: estimate
  grams_per_unit: {pack: 10, piece: 1, bunch: 10}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 32
    protein_g: 3.9
    fat_g: 0.1
    carbs_g: 7.5
    salt_g: 0
    source: MEXT 06095 (しそ 葉 生)

- id: perilla_leaf
  names:
    en: Perilla leaves
    ja: えごまの葉
    zh: 苏子叶
    fr: Feuilles de périlla
    ko: 깻잎
  aliases:
    en: [sesame leaves, perilla leaf]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: leaf_fluttering_in_wind
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 7}
  shelf_life_source: estimate
  grams_per_unit: {bunch: 20, piece: 2, bag: 40}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 32
    protein_g: 3.9
    fat_g: 0.1
    carbs_g: 7.5
    salt_g: 0
    source: MEXT 06095 (しそ 葉 生)

- id: mitsuba
  names:
    en: Mitsuba
    ja: 三つ葉
    zh: 鸭儿芹
    fr: Mitsuba
    ko: 참나물
  aliases:
    en: []
    ja: [みつば]
    zh: []
    fr: []
    ko: [파드득나물]
  picture: herb
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 4}
  shelf_life_source: estimate
  grams_per_unit: {bunch: 50}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 12
    protein_g: 0.9
    fat_g: 0.1
    carbs_g: 2.9
    salt_g: 0
    source: MEXT 06278 ((みつば類) 糸みつば 葉 生)

- id: myoga
  names:
    en: Myoga
    ja: みょうが
    zh: 蘘荷
    fr: Myoga
    ko: 양하
  aliases:
    en: []
    ja: [茗荷]
    zh: [阳荷]
    fr: []
    ko: []
  picture: seedling
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 7}
  shelf_life_source: estimate
  grams_per_unit: {pack: 50, piece: 15}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 11
    protein_g: 0.9
    fat_g: 0.1
    carbs_g: 2.6
    salt_g: 0
    source: MEXT 06280 ((みょうが類) みょうが 花穂 生)

- id: water_dropwort
  names:
    en: Water dropwort
    ja: せり
    zh: 水芹
    fr: Céleri d'eau
    ko: 미나리
  aliases:
    en: [minari]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: herb
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 5}
  shelf_life_source: estimate
  grams_per_unit: {bunch: 150}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 17
    protein_g: 2
    fat_g: 0.1
    carbs_g: 3.3
    salt_g: 0
    source: MEXT 06117 (せり 茎葉 生)

- id: lemongrass
  names:
    en: Lemongrass
    ja: レモングラス
    zh: 香茅
    fr: Citronnelle
    ko: 레몬그라스
  aliases:
    en: []
    ja: []
    zh: [柠檬草]
    fr: []
    ko: []
  picture: herb
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 8, freezer: 180}
  shelf_life_source: FoodKeeper 505 (Lemongrass)
  grams_per_unit: {piece: 20, bunch: 80}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 99
    protein_g: 1.8
    fat_g: 0.5
    carbs_g: 25.3
    salt_g: 0.01
    source: USDA SR28 11972 (Lemon grass (citronella), raw)

- id: rhubarb
  names:
    en: Rhubarb
    ja: ルバーブ
    zh: 食用大黄
    fr: Rhubarbe
    ko: 루바브
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: leafy_green
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 5, freezer: 180}
  shelf_life_source: FoodKeeper 300 (Rhubarb); estimate for freezer
  grams_per_unit: {bunch: 500, piece: 50}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 21
    protein_g: 0.9
    fat_g: 0.2
    carbs_g: 4.5
    salt_g: 0.01
    source: USDA SR28 09307 (Rhubarb, raw)
