- id: rice
  names:
    en: Rice
    ja: 米
    zh: 大米
    fr: Riz
    ko: 쌀
  aliases:
    en: [white rice, jasmine rice, long grain rice, sushi rice]
    ja: [こめ, お米, 白米, 無洗米, コシヒカリ, あきたこまち, ゆめぴりか, ななつぼし]
    zh: [米, 东北大米, 五常大米, 香米]
    fr: [riz long, riz thaï, riz rond, riz blanc]
    ko: [백미, 햅쌀]
  picture: cooked_rice
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: estimate
  grams_per_unit: {bag: 2000}
  grams_per_ml: 0.83
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 342
    protein_g: 6.1
    fat_g: 0.9
    carbs_g: 77.6
    salt_g: 0
    source: MEXT 01083 (こめ [水稲穀粒] 精白米 うるち米)

- id: brown_rice
  names:
    en: Brown rice
    ja: 玄米
    zh: 糙米
    fr: Riz complet
    ko: 현미
  aliases:
    en: [wholegrain rice]
    ja: [げんまい]
    zh: []
    fr: []
    ko: []
  picture: cooked_rice
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: FoodKeeper 339 (Rice, brown)
  grams_per_unit: {bag: 1000}
  grams_per_ml: 0.8
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 346
    protein_g: 6.8
    fat_g: 2.7
    carbs_g: 74.3
    salt_g: 0
    source: MEXT 01080 (こめ [水稲穀粒] 玄米)

- id: basmati_rice
  names:
    en: Basmati rice
    ja: バスマティライス
    zh: 印度香米
    fr: Riz basmati
    ko: 바스마티 쌀
  aliases:
    en: [basmati]
    ja: []
    zh: []
    fr: [basmati]
    ko: []
  picture: cooked_rice
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 730}
  shelf_life_source: FoodKeeper 338 (Rice, white or wild)
  grams_per_unit: {bag: 1000}
  grams_per_ml: 0.78
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 365
    protein_g: 7.1
    fat_g: 0.7
    carbs_g: 80
    salt_g: 0.01
    source: USDA SR28 20444 (Rice, white, long-grain, regular, raw, unenriched)

- id: risotto_rice
  names:
    en: Risotto rice
    ja: リゾット米
    zh: 意大利米
    fr: Riz à risotto
    ko: 리소토 쌀
  aliases:
    en: [arborio rice]
    ja: []
    zh: []
    fr: [riz arborio]
    ko: []
  picture: cooked_rice
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 730}
  shelf_life_source: FoodKeeper 338 (Rice, white or wild)
  grams_per_unit: {bag: 500}
  grams_per_ml: 0.83
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 360
    protein_g: 6.6
    fat_g: 0.6
    carbs_g: 79.3
    salt_g: 0
    source: USDA SR28 20450 (Rice, white, medium-grain, raw, unenriched)

- id: glutinous_rice
  names:
    en: Glutinous rice
    ja: もち米
    zh: 糯米
    fr: Riz gluant
    ko: 찹쌀
  aliases:
    en: [sticky rice]
    ja: [もちごめ]
    zh: [江米]
    fr: []
    ko: []
  picture: cooked_rice
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: estimate
  grams_per_unit: {bag: 1000}
  grams_per_ml: 0.8
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 370
    protein_g: 6.8
    fat_g: 0.6
    carbs_g: 81.7
    salt_g: 0.02
    source: USDA SR28 20054 (Rice, white, glutinous, unenriched, uncooked)

- id: cooked_rice
  names:
    en: Cooked rice
    ja: ご飯
    zh: 米饭
    fr: Riz cuit
    ko: 밥
  aliases:
    en: [leftover rice, microwave rice]
    ja: [ごはん, パックご飯, サトウのごはん, 冷やご飯]
    zh: [剩饭, 白饭]
    fr: [riz précuit]
    ko: [즉석밥, 햇반, 찬밥]
  picture: cooked_rice
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 2, freezer: 180}
  shelf_life_source: FoodKeeper 178 (Cooked rice); estimate for fridge
  grams_per_unit: {pack: 200, piece: 200}
  grams_per_ml: 0.75
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 156
    protein_g: 2.5
    fat_g: 0.3
    carbs_g: 37.1
    salt_g: 0
    source: MEXT 01088 (こめ [水稲めし] 精白米 うるち米)

- id: mochi
  names:
    en: Mochi
    ja: 切り餅
    zh: 日式年糕
    fr: Mochi
    ko: 찰떡
  aliases:
    en: []
    ja: [きりもち, 餅, お餅, 切餅]
    zh: [糍粑]
    fr: []
    ko: [기리모치]
  picture: dango
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 180}
  shelf_life_source: estimate
  grams_per_unit: {bag: 400, piece: 50}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 223
    protein_g: 4
    fat_g: 0.6
    carbs_g: 50.8
    salt_g: 0
    source: MEXT 01117 (こめ [もち米製品] もち)

- id: pasta
  names:
    en: Pasta
    ja: パスタ
    zh: 意面
    fr: Pâtes
    ko: 파스타
  aliases:
    en: [penne, fusilli, rigatoni, farfalle, orzo]
    ja: [ペンネ]
    zh: [意大利面]
    fr: [penne, fusilli, farfalle, torsades]
    ko: [파스타면, 펜네]
  picture: spaghetti
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 730}
  shelf_life_source: FoodKeeper 335 (Pasta, dry, without eggs)
  grams_per_unit: {bag: 500, pack: 500, box: 500}
  grams_per_ml: 0.42
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 371
    protein_g: 13
    fat_g: 1.5
    carbs_g: 74.7
    salt_g: 0.01
    source: USDA SR28 20420 (Pasta, dry, unenriched)

- id: spaghetti
  names:
    en: Spaghetti
    ja: スパゲッティ
    zh: 意大利细面
    fr: Spaghettis
    ko: 스파게티
  aliases:
    en: [linguine, tagliatelle, fettuccine]
    ja: [スパゲティ, スパゲッティー]
    zh: [直条意面]
    fr: [spaghetti, tagliatelles, tagliatelle, linguine]
    ko: [스파게티면]
  picture: spaghetti
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 730}
  shelf_life_source: FoodKeeper 335 (Pasta, dry, without eggs)
  grams_per_unit: {pack: 500, bag: 500, box: 500}
  grams_per_ml: 1
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 371
    protein_g: 13
    fat_g: 1.5
    carbs_g: 74.7
    salt_g: 0.01
    source: USDA SR28 20420 (Pasta, dry, unenriched)

- id: macaroni
  names:
    en: Macaroni
    ja: マカロニ
    zh: 通心粉
    fr: Macaronis
    ko: 마카로니
  aliases:
    en: [elbow macaroni]
    ja: []
    zh: []
    fr: [macaroni, coquillettes, coquillette]
    ko: []
  picture: spaghetti
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 730}
  shelf_life_source: FoodKeeper 335 (Pasta, dry, without eggs)
  grams_per_unit: {bag: 500, pack: 500}
  grams_per_ml: 0.45
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 371
    protein_g: 13
    fat_g: 1.5
    carbs_g: 74.7
    salt_g: 0.01
    source: USDA SR28 20420 (Pasta, dry, unenriched)

- id: lasagna_sheet
  names:
    en: Lasagna sheets
    ja: ラザニアシート
    zh: 千层面皮
    fr: Feuilles de lasagne
    ko: 라자냐면
  aliases:
    en: [lasagne sheets, lasagna noodles, lasagna sheet]
    ja: []
    zh: []
    fr: [pâtes à lasagnes]
    ko: []
  picture: spaghetti
  unit: box
  location: pantry
  shelf_life_days: {pantry: 730}
  shelf_life_source: FoodKeeper 335 (Pasta, dry, without eggs)
  grams_per_unit: {box: 500, piece: 20, slice: 20}
  grams_per_ml: 1
  allergens: [gluten, egg]
  is_vegetarian: true
  nutrients:
    kcal: 371
    protein_g: 13
    fat_g: 1.5
    carbs_g: 74.7
    salt_g: 0.01
    source: USDA SR28 20420 (Pasta, dry, unenriched)

- id: egg_noodle
  names:
    en: Egg noodles
    ja: 卵麺
    zh: 鸡蛋面
    fr: Nouilles aux œufs
    ko: 에그누들
  aliases:
    en: [egg noodle]
    ja: [たまごめん]
    zh: []
    fr: [nouilles chinoises]
    ko: []
  picture: steaming_bowl
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 730}
  shelf_life_source: FoodKeeper 336 (Dry egg noodles)
  grams_per_unit: {pack: 250, piece: 60}
  grams_per_ml: 1
  allergens: [gluten, egg]
  is_vegetarian: true
  nutrients:
    kcal: 384
    protein_g: 14.2
    fat_g: 4.4
    carbs_g: 71.3
    salt_g: 0.05
    source: USDA SR28 20409 (Noodles, egg, dry, unenriched)

- id: wheat_noodle
  names:
    en: Noodles
    ja: 乾麺
    zh: 面条
    fr: Nouilles
    ko: 국수
  aliases:
    en: [dried noodles, wheat noodle]
    ja: [かんめん, ひやむぎ]
    zh: [挂面, 面]
    fr: [nouilles de blé]
    ko: [중면]
  picture: steaming_bowl
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: estimate
  grams_per_unit: {pack: 500}
  grams_per_ml: 1
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 333
    protein_g: 8.5
    fat_g: 1.1
    carbs_g: 71.9
    salt_g: 4.3
    source: MEXT 01041 (こむぎ [うどん･そうめん類] 干しうどん 乾)

- id: soba_noodle
  names:
    en: Soba
    ja: そば
    zh: 荞麦面
    fr: Nouilles soba
    ko: 메밀면
  aliases:
    en: [soba noodles, buckwheat noodles, soba noodle]
    ja: [蕎麦, 干しそば]
    zh: []
    fr: [soba]
    ko: [메밀국수, 냉면]
  picture: steaming_bowl
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: estimate
  grams_per_unit: {pack: 200, bunch: 100, piece: 100}
  grams_per_ml: 1
  allergens: [gluten, buckwheat, yam]
  is_vegetarian: true
  nutrients:
    kcal: 344
    protein_g: 14
    fat_g: 2.3
    carbs_g: 66.7
    salt_g: 2.2
    source: MEXT 01129 (そば 干しそば 乾)

- id: somen_noodle
  names:
    en: Somen
    ja: そうめん
    zh: 日式素面
    fr: Nouilles somen
    ko: 소면
  aliases:
    en: [somen noodle]
    ja: [素麺, 揖保乃糸]
    zh: [龙须面, 素面]
    fr: []
    ko: []
  picture: steaming_bowl
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: estimate
  grams_per_unit: {pack: 300, bunch: 50}
  grams_per_ml: 1
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 333
    protein_g: 9.5
    fat_g: 1.1
    carbs_g: 72.7
    salt_g: 3.8
    source: MEXT 01043 (こむぎ [うどん･そうめん類] そうめん･ひやむぎ 乾)

- id: rice_noodle
  names:
    en: Rice noodles
    ja: ビーフン
    zh: 米粉
    fr: Nouilles de riz
    ko: 쌀국수
  aliases:
    en: [rice vermicelli, rice noodle]
    ja: [フォー]
    zh: [米线, 河粉]
    fr: [vermicelles de riz]
    ko: []
  picture: steaming_bowl
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: estimate
  grams_per_unit: {pack: 250}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 364
    protein_g: 6
    fat_g: 0.6
    carbs_g: 80.2
    salt_g: 0.46
    source: USDA SR28 20133 (Rice noodles, dry)

- id: glass_noodle
  names:
    en: Glass noodles
    ja: 春雨
    zh: 粉丝
    fr: Vermicelles de soja
    ko: 당면
  aliases:
    en: [cellophane noodles, glass noodle]
    ja: [はるさめ]
    zh: [粉条, 红薯粉]
    fr: [vermicelles chinois]
    ko: []
  picture: steaming_bowl
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 540}
  shelf_life_source: estimate
  grams_per_unit: {bag: 200}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 346
    protein_g: 0
    fat_g: 0.2
    carbs_g: 86.6
    salt_g: 0
    source: MEXT 02040 (<でん粉･でん粉製品> (でん粉製品) はるさめ 普通はるさめ 乾)

- id: instant_noodle
  names:
    en: Instant noodles
    ja: インスタントラーメン
    zh: 方便面
    fr: Nouilles instantanées
    ko: 라면
  aliases:
    en: [instant ramen, ramen, cup noodles, Pot Noodle, instant noodle]
    ja: [カップ麺, カップラーメン, カップヌードル, 袋麺, サッポロ一番, どん兵衛, チキンラーメン]
    zh: [泡面, 桶面, 红烧牛肉面, 螺蛳粉]
    fr: []
    ko: [신라면, 진라면, 짜파게티, 컵라면, 너구리, 안성탕면, 불닭볶음면, 라면사리]
  picture: steaming_bowl
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 180}
  shelf_life_source: estimate
  grams_per_unit: {pack: 100, piece: 100, bag: 100}
  grams_per_ml: 1
  allergens: [gluten, crustacean, egg, fish, peanut, soy, milk, celery, sesame, mollusc, beef, pork, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 424
    protein_g: 10.1
    fat_g: 16.7
    carbs_g: 63.5
    salt_g: 6.4
    source: MEXT 01056 (こむぎ [即席めん類] 即席中華めん 油揚げ味付け)

- id: rice_paper
  names:
    en: Rice paper
    ja: ライスペーパー
    zh: 越南春卷皮
    fr: Galettes de riz
    ko: 라이스페이퍼
  aliases:
    en: []
    ja: []
    zh: [米纸]
    fr: [feuilles de riz]
    ko: []
  picture: flatbread
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 540}
  shelf_life_source: estimate
  grams_per_unit: {pack: 200, piece: 9}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 339
    protein_g: 0.5
    fat_g: 0.3
    carbs_g: 84.3
    salt_g: 1.7
    source: MEXT 01169 (こめ [うるち米製品] ライスペーパー)

- id: couscous
  names:
    en: Couscous
    ja: クスクス
    zh: 古斯米
    fr: Semoule
    ko: 쿠스쿠스
  aliases:
    en: [semolina]
    ja: []
    zh: []
    fr: [couscous]
    ko: []
  picture: sheaf_of_rice
  unit: box
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: estimate
  grams_per_unit: {box: 500}
  grams_per_ml: 0.73
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 376
    protein_g: 12.8
    fat_g: 0.6
    carbs_g: 77.4
    salt_g: 0.03
    source: USDA SR28 20028 (Couscous, dry)

- id: bulgur
  names:
    en: Bulgur
    ja: ブルグル
    zh: 布格麦
    fr: Boulgour
    ko: 불구르
  aliases:
    en: [bulgur wheat]
    ja: []
    zh: [碾碎干小麦]
    fr: [blé, Ebly]
    ko: []
  picture: sheaf_of_rice
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 270}
  shelf_life_source: FoodKeeper 637 (Bulgur)
  grams_per_unit: {bag: 500}
  grams_per_ml: 0.6
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 342
    protein_g: 12.3
    fat_g: 1.3
    carbs_g: 75.9
    salt_g: 0.04
    source: USDA SR28 20012 (Bulgur, dry)

- id: quinoa
  names:
    en: Quinoa
    ja: キヌア
    zh: 藜麦
    fr: Quinoa
    ko: 퀴노아
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: sheaf_of_rice
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 912}
  shelf_life_source: FoodKeeper 425 (Quinoa, uncooked)
  grams_per_unit: {bag: 500}
  grams_per_ml: 0.72
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 368
    protein_g: 14.1
    fat_g: 6.1
    carbs_g: 64.2
    salt_g: 0.01
    source: USDA SR28 20035 (Quinoa, uncooked)

- id: barley
  names:
    en: Barley
    ja: 押し麦
    zh: 大麦
    fr: Orge perlé
    ko: 보리
  aliases:
    en: [pearl barley]
    ja: [おしむぎ, もち麦, 雑穀]
    zh: [大麦米]
    fr: [orge]
    ko: [보리쌀, 찰보리, 잡곡]
  picture: sheaf_of_rice
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 180}
  shelf_life_source: FoodKeeper 577 (Barley, whole grain)
  grams_per_unit: {bag: 500}
  grams_per_ml: 0.84
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 352
    protein_g: 9.9
    fat_g: 1.2
    carbs_g: 77.7
    salt_g: 0.02
    source: USDA SR28 20005 (Barley, pearled, raw)

- id: millet
  names:
    en: Millet
    ja: あわ
    zh: 小米
    fr: Millet
    ko: 좁쌀
  aliases:
    en: []
    ja: [きび]
    zh: [黄小米]
    fr: []
    ko: [기장]
  picture: sheaf_of_rice
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 180}
  shelf_life_source: estimate
  grams_per_unit: {bag: 500}
  grams_per_ml: 0.84
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 378
    protein_g: 11
    fat_g: 4.2
    carbs_g: 72.8
    salt_g: 0.01
    source: USDA SR28 20031 (Millet, raw)

- id: polenta
  names:
    en: Polenta
    ja: コーンミール
    zh: 玉米面
    fr: Polenta
    ko: 옥수수가루
  aliases:
    en: [cornmeal, grits]
    ja: [ポレンタ]
    zh: [玉米糁]
    fr: [semoule de maïs]
    ko: []
  picture: ear_of_corn
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 270}
  shelf_life_source: FoodKeeper 218 (Cornmeal, regular, degerminated)
  grams_per_unit: {bag: 500}
  grams_per_ml: 0.66
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 370
    protein_g: 7.1
    fat_g: 1.8
    carbs_g: 79.5
    salt_g: 0.02
    source: USDA SR28 20022 (Cornmeal, degermed, enriched, yellow)

- id: oat
  names:
    en: Oats
    ja: オートミール
    zh: 燕麦片
    fr: Flocons d'avoine
    ko: 오트밀
  aliases:
    en: [rolled oats, oatmeal, porridge oats, porridge, oat]
    ja: []
    zh: [燕麦, 麦片]
    fr: [avoine]
    ko: [귀리]
  picture: sheaf_of_rice
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 360}
  shelf_life_source: FoodKeeper 375 (Cereal, cook before eating (oatmeal, etc.))
  grams_per_unit: {bag: 500, box: 500}
  grams_per_ml: 0.35
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 379
    protein_g: 13.2
    fat_g: 6.5
    carbs_g: 67.7
    salt_g: 0.01
    source: USDA SR28 08120 (Cereals, oats, regular and quick, not fortified, dry)

- id: breakfast_cereal
  names:
    en: Cereal
    ja: シリアル
    zh: 早餐谷物
    fr: Céréales
    ko: 시리얼
  aliases:
    en: [cornflakes, Cheerios, Weetabix, Special K, breakfast cereal]
    ja: [コーンフレーク]
    zh: [玉米片]
    fr: [corn flakes, Chocapic]
    ko: [콘푸로스트, 콘플레이크]
  picture: bowl_with_spoon
  unit: box
  location: pantry
  shelf_life_days: {pantry: 270}
  shelf_life_source: FoodKeeper 374 (Cereal, ready-to-eat)
  grams_per_unit: {box: 400}
  grams_per_ml: 0.13
  allergens: [gluten, soy, milk]
  is_vegetarian: true
  nutrients:
    kcal: 380
    protein_g: 7.8
    fat_g: 1.7
    carbs_g: 83.6
    salt_g: 2.1
    source: MEXT 01137 (とうもろこし コーンフレーク)

- id: granola
  names:
    en: Granola
    ja: グラノーラ
    zh: 格兰诺拉
    fr: Granola
    ko: 그래놀라
  aliases:
    en: []
    ja: [フルグラ]
    zh: [烘焙麦片]
    fr: []
    ko: []
  picture: bowl_with_spoon
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 225}
  shelf_life_source: FoodKeeper 555 (Granola)
  grams_per_unit: {bag: 450}
  grams_per_ml: 0.45
  allergens: [gluten, peanut, soy, milk, tree_nut, sesame, apple]
  is_vegetarian: true
  nutrients:
    kcal: 489
    protein_g: 13.7
    fat_g: 24.3
    carbs_g: 53.9
    salt_g: 0.07
    source: USDA SR28 08037 (Cereals ready-to-eat, granola, homemade)

- id: muesli
  names:
    en: Muesli
    ja: ミューズリー
    zh: 什锦麦片
    fr: Muesli
    ko: 뮤즐리
  aliases:
    en: []
    ja: []
    zh: [水果麦片]
    fr: []
    ko: []
  picture: bowl_with_spoon
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 225}
  shelf_life_source: FoodKeeper 555 (Granola)
  grams_per_unit: {bag: 500}
  grams_per_ml: 0.4
  allergens: [gluten, milk, tree_nut, sulphite, apple, banana]
  is_vegetarian: true
  nutrients:
    kcal: 418
    protein_g: 7.5
    fat_g: 12.2
    carbs_g: 66.6
    salt_g: 0.7
    source: Ciqual 32004 (Muesli (average))

- id: lentil
  names:
    en: Lentils
    ja: レンズ豆
    zh: 小扁豆
    fr: Lentilles
    ko: 렌틸콩
  aliases:
    en: [green lentils, brown lentils, Puy lentils, lentil]
    ja: []
    zh: []
    fr: [lentille, lentilles vertes]
    ko: []
  picture: beans
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: FoodKeeper 334 (Lentils, dried)
  grams_per_unit: {bag: 500}
  grams_per_ml: 0.81
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 352
    protein_g: 24.6
    fat_g: 1.1
    carbs_g: 63.4
    salt_g: 0.01
    source: USDA SR28 16069 (Lentils, raw)

- id: red_lentil
  names:
    en: Red lentils
    ja: 赤レンズ豆
    zh: 红扁豆
    fr: Lentilles corail
    ko: 레드 렌틸
  aliases:
    en: [split peas, red lentil]
    ja: []
    zh: []
    fr: [pois cassés]
    ko: []
  picture: beans
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: FoodKeeper 334 (Lentils, dried)
  grams_per_unit: {bag: 500}
  grams_per_ml: 0.81
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 358
    protein_g: 23.9
    fat_g: 2.2
    carbs_g: 63.1
    salt_g: 0.02
    source: USDA SR28 16144 (Lentils, pink or red, raw)

- id: mung_bean
  names:
    en: Mung beans
    ja: 緑豆
    zh: 绿豆
    fr: Haricots mungo
    ko: 녹두
  aliases:
    en: [mung bean]
    ja: [りょくとう]
    zh: []
    fr: []
    ko: []
  picture: beans
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: FoodKeeper 680 (Mung bean, dry, food-grade bags)
  grams_per_unit: {bag: 500}
  grams_per_ml: 0.87
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 347
    protein_g: 23.9
    fat_g: 1.1
    carbs_g: 62.6
    salt_g: 0.04
    source: USDA SR28 16080 (Mung beans, mature seeds, raw)

- id: adzuki_bean
  names:
    en: Adzuki beans
    ja: 小豆
    zh: 红豆
    fr: Haricots azuki
    ko: 팥
  aliases:
    en: [azuki beans, adzuki bean]
    ja: [あずき]
    zh: [赤小豆]
    fr: []
    ko: []
  picture: beans
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 547}
  shelf_life_source: FoodKeeper 333 (Beans, dried)
  grams_per_unit: {bag: 300}
  grams_per_ml: 0.83
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 329
    protein_g: 19.9
    fat_g: 0.5
    carbs_g: 62.9
    salt_g: 0.01
    source: USDA SR28 16001 (Beans, adzuki, mature seeds, raw)

- id: soybean
  names:
    en: Soybeans
    ja: 大豆
    zh: 黄豆
    fr: Graines de soja
    ko: 콩
  aliases:
    en: [soya beans, soybean]
    ja: [だいず, 黒豆]
    zh: [大豆]
    fr: []
    ko: [대두, 백태, 서리태, 검은콩]
  picture: beans
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 547}
  shelf_life_source: FoodKeeper 333 (Beans, dried)
  grams_per_unit: {bag: 500}
  grams_per_ml: 0.78
  allergens: [soy]
  is_vegetarian: true
  nutrients:
    kcal: 446
    protein_g: 36.5
    fat_g: 19.9
    carbs_g: 30.2
    salt_g: 0.01
    source: USDA SR28 16108 (Soybeans, mature seeds, raw)

- id: nori
  names:
    en: Nori
    ja: 海苔
    zh: 紫菜
    fr: Feuilles de nori
    ko: 김
  aliases:
    en: [seaweed, nori sheets]
    ja: [のり, 焼きのり, 焼き海苔, 焼のり, 刻みのり]
    zh: [寿司海苔]
    fr: [nori]
    ko: [김밥김, 마른김, 김가루]
  picture: rice_ball
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 270}
  shelf_life_source: estimate
  grams_per_unit: {pack: 30, piece: 3, slice: 3}
  grams_per_ml: 0.05
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 297
    protein_g: 41.4
    fat_g: 3.7
    carbs_g: 44.3
    salt_g: 1.3
    source: MEXT 09004 (あまのり 焼きのり)

- id: kombu
  names:
    en: Kombu
    ja: 昆布
    zh: 海带
    fr: Kombu
    ko: 다시마
  aliases:
    en: [kelp]
    ja: [こんぶ, だし昆布]
    zh: [昆布]
    fr: []
    ko: []
  picture: leaf_fluttering_in_wind
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: estimate
  grams_per_unit: {bag: 60, piece: 5}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 170
    protein_g: 5.8
    fat_g: 1.3
    carbs_g: 64.3
    salt_g: 6.6
    source: MEXT 09017 ((こんぶ類) まこんぶ 素干し 乾)

- id: wakame
  names:
    en: Wakame
    ja: わかめ
    zh: 裙带菜
    fr: Wakamé
    ko: 미역
  aliases:
    en: [dried wakame]
    ja: [カットわかめ, 乾燥わかめ, 若布]
    zh: []
    fr: []
    ko: [건미역, 자른미역]
  picture: leaf_fluttering_in_wind
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: estimate
  grams_per_unit: {bag: 40}
  grams_per_ml: 0.2
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 186
    protein_g: 17.9
    fat_g: 4
    carbs_g: 42.1
    salt_g: 23.5
    source: MEXT 09044 (わかめ カットわかめ 乾)

- id: hijiki
  names:
    en: Hijiki
    ja: ひじき
    zh: 羊栖菜
    fr: Hijiki
    ko: 톳
  aliases:
    en: []
    ja: [芽ひじき]
    zh: []
    fr: []
    ko: []
  picture: leaf_fluttering_in_wind
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: estimate
  grams_per_unit: {bag: 30}
  grams_per_ml: 0.25
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 180
    protein_g: 9.2
    fat_g: 3.2
    carbs_g: 58.4
    salt_g: 4.7
    source: MEXT 09050 (ひじき ほしひじき ステンレス釜 乾)

- id: dried_shiitake
  names:
    en: Dried shiitake
    ja: 干ししいたけ
    zh: 干香菇
    fr: Shiitakés séchés
    ko: 건표고
  aliases:
    en: [dried mushrooms]
    ja: [干し椎茸, ほししいたけ]
    zh: [冬菇, 花菇]
    fr: [champignons séchés]
    ko: [말린 표고버섯]
  picture: brown_mushroom
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 547}
  shelf_life_source: FoodKeeper 385 (Mushrooms, dried)
  grams_per_unit: {bag: 60, piece: 4}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 258
    protein_g: 21.2
    fat_g: 2.8
    carbs_g: 62.5
    salt_g: 0
    source: MEXT 08013 (しいたけ 乾しいたけ 乾)

- id: wood_ear_mushroom
  names:
    en: Wood ear mushrooms
    ja: きくらげ
    zh: 木耳
    fr: Champignons noirs
    ko: 목이버섯
  aliases:
    en: [black fungus, wood ear mushroom]
    ja: []
    zh: [黑木耳]
    fr: []
    ko: []
  picture: brown_mushroom
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 547}
  shelf_life_source: FoodKeeper 385 (Mushrooms, dried)
  grams_per_unit: {bag: 80, piece: 1}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 216
    protein_g: 7.9
    fat_g: 2.1
    carbs_g: 71.1
    salt_g: 0.1
    source: MEXT 08006 ((きくらげ類) きくらげ 乾)

- id: bonito_flake
  names:
    en: Bonito flakes
    ja: かつお節
    zh: 木鱼花
    fr: Bonite séchée
    ko: 가쓰오부시
  aliases:
    en: [katsuobushi, bonito flake]
    ja: [かつおぶし, 鰹節, 花かつお, 削り節]
    zh: [柴鱼片]
    fr: [katsuobushi]
    ko: [가다랑어포]
  picture: fish
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 270}
  shelf_life_source: estimate
  grams_per_unit: {bag: 50, pack: 2.5}
  grams_per_ml: 0.06
  allergens: [fish]
  is_vegetarian: false
  nutrients:
    kcal: 327
    protein_g: 75.7
    fat_g: 3.2
    carbs_g: 0.4
    salt_g: 1.2
    source: MEXT 10092 (<魚類> (かつお類) 加工品 削り節)

- id: dried_anchovy
  names:
    en: Dried anchovies
    ja: 煮干し
    zh: 小鱼干
    fr: Anchois séchés
    ko: 멸치
  aliases:
    en: [dried anchovy]
    ja: [にぼし, いりこ]
    zh: []
    fr: []
    ko: [국물멸치, 볶음멸치, 잔멸치, 다시멸치]
  picture: fish
  unit: bag
  location: fridge
  shelf_life_days: {fridge: 180, pantry: 90, freezer: 365}
  shelf_life_source: estimate
  grams_per_unit: {bag: 200, piece: 2}
  grams_per_ml: 0.3
  allergens: [fish]
  is_vegetarian: false
  nutrients:
    kcal: 298
    protein_g: 64.5
    fat_g: 6.2
    carbs_g: 0.3
    salt_g: 4.3
    source: MEXT 10045 (<魚類> (いわし類) かたくちいわし 煮干し)

- id: dried_shrimp
  names:
    en: Dried shrimp
    ja: 干しえび
    zh: 虾皮
    fr: Crevettes séchées
    ko: 건새우
  aliases:
    en: []
    ja: [桜えび, さくらえび]
    zh: [虾米, 海米]
    fr: []
    ko: [보리새우]
  picture: shrimp
  unit: bag
  location: fridge
  shelf_life_days: {fridge: 180, pantry: 90, freezer: 365}
  shelf_life_source: estimate
  grams_per_unit: {bag: 60}
  grams_per_ml: 0.35
  allergens: [crustacean, sulphite]
  is_vegetarian: false
  nutrients:
    kcal: 207
    protein_g: 48.6
    fat_g: 2.8
    carbs_g: 0.3
    salt_g: 3.8
    source: MEXT 10330 (<えび･かに類> (えび類) 加工品 干しえび)
