- id: canned_tomato
  names:
    en: Canned tomatoes
    ja: トマト缶
    zh: 番茄罐头
    fr: Tomates en conserve
    ko: 토마토 통조림
  aliases:
    en: [chopped tomatoes, tinned tomatoes, diced tomatoes, crushed tomatoes, peeled tomatoes, canned tomato]
    ja: [カットトマト, ホールトマト, トマトかん]
    zh: []
    fr: [tomates concassées, pulpe de tomate, tomates pelées]
    ko: [홀토마토]
  picture: tomato
  unit: can
  location: pantry
  shelf_life_days: {pantry: 450}
  shelf_life_source: FoodKeeper 373 (Canned goods, high acid (such as juices, fruit, pickles, sauerkraut, tomato soup, and foods in vinegar-based sauce))
  grams_per_unit: {can: 400}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 16
    protein_g: 0.8
    fat_g: 0.2
    carbs_g: 3.5
    salt_g: 0.29
    source: USDA SR28 11531 (Tomatoes, red, ripe, canned, packed in tomato juice)

- id: tomato_paste
  names:
    en: Tomato paste
    ja: トマトペースト
    zh: 番茄膏
    fr: Concentré de tomate
    ko: 토마토 페이스트
  aliases:
    en: [tomato purée concentrate]
    ja: []
    zh: []
    fr: [double concentré]
    ko: []
  picture: tomato
  unit: can
  location: pantry
  shelf_life_days: {pantry: 810, freezer: 60}
  shelf_life_source: FoodKeeper 501 (Tomato paste)
  grams_per_unit: {can: 140}
  grams_per_ml: 1.1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 82
    protein_g: 4.3
    fat_g: 0.5
    carbs_g: 18.9
    salt_g: 0.15
    source: USDA SR28 11546 (Tomato products, canned, paste, without salt added)

- id: tomato_puree
  names:
    en: Tomato purée
    ja: トマトピューレ
    zh: 番茄泥
    fr: Coulis de tomate
    ko: 토마토 퓌레
  aliases:
    en: [passata, tomato sauce]
    ja: []
    zh: []
    fr: [purée de tomates, passata]
    ko: []
  picture: tomato
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 450}
  shelf_life_source: FoodKeeper 373 (Canned goods, high acid (such as juices, fruit, pickles, sauerkraut, tomato soup, and foods in vinegar-based sauce))
  grams_per_unit: {bottle: 500, can: 425}
  grams_per_ml: 1.05
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 38
    protein_g: 1.6
    fat_g: 0.2
    carbs_g: 9
    salt_g: 0.07
    source: USDA SR28 11547 (Tomato products, canned, puree, without salt added)

- id: pasta_sauce
  names:
    en: Pasta sauce
    ja: パスタソース
    zh: 意面酱
    fr: Sauce tomate
    ko: 파스타 소스
  aliases:
    en: [marinara sauce, bolognese sauce, spaghetti sauce, Dolmio]
    ja: [ミートソース, トマトソース]
    zh: []
    fr: [sauce bolognaise]
    ko: [토마토 소스, 스파게티 소스]
  picture: red_jar
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 540}
  shelf_life_source: FoodKeeper 359 (Spaghetti sauce, in jars)
  grams_per_unit: {jar: 420}
  grams_per_ml: 1.08
  allergens: [gluten, soy, milk, celery, beef, pork]
  is_vegetarian: false
  nutrients:
    kcal: 50
    protein_g: 1.4
    fat_g: 1.6
    carbs_g: 7.4
    salt_g: 1.09
    source: USDA SR28 06931 (Sauce, pasta, spaghetti/marinara, ready-to-serve)

- id: canned_tuna
  names:
    en: Canned tuna
    ja: ツナ缶
    zh: 金枪鱼罐头
    fr: Thon en boîte
    ko: 참치캔
  aliases:
    en: [tuna, tinned tuna, tuna chunks]
    ja: [ツナ, シーチキン, ライトツナ]
    zh: []
    fr: [thon, thon au naturel, miettes de thon]
    ko: [참치, 동원참치, 참치 통조림]
  picture: canned_food
  unit: can
  location: pantry
  shelf_life_days: {pantry: 1095}
  shelf_life_source: FoodKeeper 618 (Tuna, canned)
  grams_per_unit: {can: 110}
  grams_per_ml: 0.65
  allergens: [fish, soy]
  is_vegetarian: false
  nutrients:
    kcal: 198
    protein_g: 29.1
    fat_g: 8.2
    carbs_g: 0
    salt_g: 1.04
    source: USDA SR28 15119 (Fish, tuna, light, canned in oil, drained solids)

- id: canned_sardine
  names:
    en: Canned sardines
    ja: オイルサーディン
    zh: 沙丁鱼罐头
    fr: Sardines à l'huile
    ko: 정어리 통조림
  aliases:
    en: [sardines, tinned sardines, canned sardine]
    ja: [いわし缶]
    zh: [豆豉鲮鱼]
    fr: [sardines]
    ko: [꽁치 통조림]
  picture: canned_food
  unit: can
  location: pantry
  shelf_life_days: {pantry: 1277}
  shelf_life_source: FoodKeeper 372 (Canned goods, low acid (such as meat, poultry, fish, gravy, stew, soups, beans, carrots, corn, pasta, peas, potatoes, spinach))
  grams_per_unit: {can: 100}
  grams_per_ml: 1
  allergens: [fish, soy]
  is_vegetarian: false
  nutrients:
    kcal: 208
    protein_g: 24.6
    fat_g: 11.4
    carbs_g: 0
    salt_g: 0.77
    source: USDA SR28 15088 (Fish, sardine, Atlantic, canned in oil, drained solids with bone)

- id: canned_mackerel
  names:
    en: Canned mackerel
    ja: さば缶
    zh: 鲭鱼罐头
    fr: Maquereaux en boîte
    ko: 고등어 통조림
  aliases:
    en: [tinned mackerel]
    ja: [鯖缶, さば水煮, さば味噌煮]
    zh: []
    fr: [filets de maquereau]
    ko: []
  picture: canned_food
  unit: can
  location: pantry
  shelf_life_days: {pantry: 1277}
  shelf_life_source: FoodKeeper 372 (Canned goods, low acid (such as meat, poultry, fish, gravy, stew, soups, beans, carrots, corn, pasta, peas, potatoes, spinach))
  grams_per_unit: {can: 160}
  grams_per_ml: 1
  allergens: [gluten, fish, soy, mustard]
  is_vegetarian: false
  nutrients:
    kcal: 174
    protein_g: 20.9
    fat_g: 10.7
    carbs_g: 0.2
    salt_g: 0.9
    source: MEXT 10164 (<魚類> (さば類) 缶詰 水煮)

- id: anchovy
  names:
    en: Anchovies
    ja: アンチョビ
    zh: 凤尾鱼
    fr: Anchois
    ko: 안초비
  aliases:
    en: [anchovy fillets, anchovy]
    ja: []
    zh: [鳀鱼]
    fr: [filets d'anchois]
    ko: [앤초비]
  picture: canned_food
  unit: can
  location: fridge
  shelf_life_days: {fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {can: 45, piece: 4}
  grams_per_ml: 1
  allergens: [fish]
  is_vegetarian: false
  nutrients:
    kcal: 210
    protein_g: 28.9
    fat_g: 9.7
    carbs_g: 0
    salt_g: 9.17
    source: USDA SR28 15002 (Fish, anchovy, european, canned in oil, drained solids)

- id: luncheon_meat
  names:
    en: Luncheon meat
    ja: ランチョンミート
    zh: 午餐肉
    fr: Jambon en conserve
    ko: 통조림 햄
  aliases:
    en: [Spam]
    ja: [スパム]
    zh: []
    fr: [Spam]
    ko: [스팸, 런천미트, 리챔]
  picture: canned_food
  unit: can
  location: pantry
  shelf_life_days: {pantry: 1277}
  shelf_life_source: FoodKeeper 372 (Canned goods, low acid (such as meat, poultry, fish, gravy, stew, soups, beans, carrots, corn, pasta, peas, potatoes, spinach))
  grams_per_unit: {can: 340, slice: 40}
  grams_per_ml: 1
  allergens: [soy, milk, pork, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 315
    protein_g: 13.4
    fat_g: 26.6
    carbs_g: 4.6
    salt_g: 3.53
    source: USDA SR28 07908 (Luncheon meat, pork with ham, minced, canned, includes SPAM (Hormel))

- id: corned_beef
  names:
    en: Corned beef
    ja: コンビーフ
    zh: 咸牛肉罐头
    fr: Corned-beef
    ko: 콘비프
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: canned_food
  unit: can
  location: pantry
  shelf_life_days: {pantry: 1277}
  shelf_life_source: FoodKeeper 372 (Canned goods, low acid (such as meat, poultry, fish, gravy, stew, soups, beans, carrots, corn, pasta, peas, potatoes, spinach))
  grams_per_unit: {can: 200}
  grams_per_ml: 1
  allergens: [gluten, soy, milk, beef, pork, gelatin]
  is_vegetarian: false
  nutrients:
    kcal: 191
    protein_g: 19.8
    fat_g: 13
    carbs_g: 1.7
    salt_g: 1.8
    source: MEXT 11105 (<畜肉類> うし [加工品] コンビーフ缶詰)

- id: canned_corn
  names:
    en: Canned corn
    ja: コーン缶
    zh: 玉米罐头
    fr: Maïs
    ko: 옥수수 통조림
  aliases:
    en: [tinned sweetcorn, corn kernels]
    ja: [コーン, ホールコーン, スイートコーン]
    zh: []
    fr: [maïs doux]
    ko: [스위트콘, 콘옥수수]
  picture: ear_of_corn
  unit: can
  location: pantry
  shelf_life_days: {pantry: 1277}
  shelf_life_source: FoodKeeper 372 (Canned goods, low acid (such as meat, poultry, fish, gravy, stew, soups, beans, carrots, corn, pasta, peas, potatoes, spinach))
  grams_per_unit: {can: 250}
  grams_per_ml: 0.69
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 67
    protein_g: 2.3
    fat_g: 1.2
    carbs_g: 14.3
    salt_g: 0.51
    source: USDA SR28 11172 (Corn, sweet, yellow, canned, whole kernel, drained solids)

- id: chickpea
  names:
    en: Chickpeas
    ja: ひよこ豆
    zh: 鹰嘴豆
    fr: Pois chiches
    ko: 병아리콩
  aliases:
    en: [garbanzo beans, chickpea]
    ja: []
    zh: []
    fr: [pois chiche]
    ko: []
  picture: beans
  unit: can
  location: pantry
  shelf_life_days: {pantry: 1277}
  shelf_life_source: FoodKeeper 372 (Canned goods, low acid (such as meat, poultry, fish, gravy, stew, soups, beans, carrots, corn, pasta, peas, potatoes, spinach))
  grams_per_unit: {can: 250}
  grams_per_ml: 0.68
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 139
    protein_g: 7
    fat_g: 2.8
    carbs_g: 22.5
    salt_g: 0.61
    source: USDA SR28 16358 (Chickpeas (garbanzo beans, bengal gram), mature seeds, canned, drained solids)

- id: kidney_bean
  names:
    en: Kidney beans
    ja: 金時豆
    zh: 红腰豆
    fr: Haricots rouges
    ko: 강낭콩
  aliases:
    en: [red kidney beans, pinto beans, kidney bean]
    ja: [キドニービーンズ, ミックスビーンズ]
    zh: []
    fr: [haricot rouge]
    ko: []
  picture: beans
  unit: can
  location: pantry
  shelf_life_days: {pantry: 1277}
  shelf_life_source: FoodKeeper 372 (Canned goods, low acid (such as meat, poultry, fish, gravy, stew, soups, beans, carrots, corn, pasta, peas, potatoes, spinach))
  grams_per_unit: {can: 250}
  grams_per_ml: 0.72
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 124
    protein_g: 8
    fat_g: 1.1
    carbs_g: 21.5
    salt_g: 0.58
    source: USDA SR28 16145 (Beans, kidney, red, mature seeds, canned, drained solids)

- id: black_bean
  names:
    en: Black beans
    ja: ブラックビーンズ
    zh: 黑豆
    fr: Haricots noirs
    ko: 블랙빈
  aliases:
    en: [black bean]
    ja: []
    zh: []
    fr: [haricot noir]
    ko: []
  picture: beans
  unit: can
  location: pantry
  shelf_life_days: {pantry: 1277}
  shelf_life_source: FoodKeeper 372 (Canned goods, low acid (such as meat, poultry, fish, gravy, stew, soups, beans, carrots, corn, pasta, peas, potatoes, spinach))
  grams_per_unit: {can: 250}
  grams_per_ml: 0.72
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 91
    protein_g: 6
    fat_g: 0.3
    carbs_g: 16.6
    salt_g: 0.96
    source: USDA SR28 16018 (Beans, black turtle, mature seeds, canned)

- id: white_bean
  names:
    en: White beans
    ja: 白いんげん豆
    zh: 白芸豆
    fr: Haricots blancs
    ko: 흰강낭콩
  aliases:
    en: [cannellini beans, butter beans, navy beans, white bean]
    ja: []
    zh: []
    fr: [haricot blanc, flageolets, flageolet]
    ko: []
  picture: beans
  unit: can
  location: pantry
  shelf_life_days: {pantry: 1277}
  shelf_life_source: FoodKeeper 372 (Canned goods, low acid (such as meat, poultry, fish, gravy, stew, soups, beans, carrots, corn, pasta, peas, potatoes, spinach))
  grams_per_unit: {can: 250}
  grams_per_ml: 0.75
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 114
    protein_g: 7.3
    fat_g: 0.3
    carbs_g: 21.2
    salt_g: 0.85
    source: USDA SR28 16051 (Beans, white, mature seeds, canned)

- id: baked_bean
  names:
    en: Baked beans
    ja: ベイクドビーンズ
    zh: 茄汁焗豆
    fr: Haricots à la tomate
    ko: 베이크드 빈
  aliases:
    en: [beans, baked bean]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: beans
  unit: can
  location: pantry
  shelf_life_days: {pantry: 1277}
  shelf_life_source: FoodKeeper 372 (Canned goods, low acid (such as meat, poultry, fish, gravy, stew, soups, beans, carrots, corn, pasta, peas, potatoes, spinach))
  grams_per_unit: {can: 415}
  grams_per_ml: 1.07
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 94
    protein_g: 4.8
    fat_g: 0.4
    carbs_g: 21.1
    salt_g: 0.86
    source: USDA SR28 16006 (Beans, baked, canned, plain or vegetarian)

- id: coconut_milk
  names:
    en: Coconut milk
    ja: ココナッツミルク
    zh: 椰浆
    fr: Lait de coco
    ko: 코코넛 밀크
  aliases:
    en: [coconut cream]
    ja: []
    zh: [椰奶]
    fr: [crème de coco]
    ko: []
  picture: coconut
  unit: can
  location: pantry
  shelf_life_days: {pantry: 1277}
  shelf_life_source: FoodKeeper 602 (Coconut milk, canned)
  grams_per_unit: {can: 400}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 197
    protein_g: 2
    fat_g: 21.3
    carbs_g: 2.8
    salt_g: 0.03
    source: USDA SR28 12118 (Nuts, coconut milk, canned (liquid expressed from grated meat and water))

- id: condensed_milk
  names:
    en: Condensed milk
    ja: 練乳
    zh: 炼乳
    fr: Lait concentré sucré
    ko: 연유
  aliases:
    en: []
    ja: [れんにゅう, コンデンスミルク]
    zh: []
    fr: []
    ko: []
  picture: canned_food
  unit: can
  location: pantry
  shelf_life_days: {pantry: 360}
  shelf_life_source: FoodKeeper 383 (Milk, canned evaporated or condensed)
  grams_per_unit: {can: 397}
  grams_per_ml: 1.29
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 321
    protein_g: 7.9
    fat_g: 8.7
    carbs_g: 54.4
    salt_g: 0.32
    source: USDA SR28 01095 (Milk, canned, condensed, sweetened)

- id: evaporated_milk
  names:
    en: Evaporated milk
    ja: エバミルク
    zh: 淡奶
    fr: Lait concentré
    ko: 무가당 연유
  aliases:
    en: []
    ja: []
    zh: []
    fr: [lait concentré non sucré]
    ko: []
  picture: canned_food
  unit: can
  location: pantry
  shelf_life_days: {pantry: 360}
  shelf_life_source: FoodKeeper 383 (Milk, canned evaporated or condensed)
  grams_per_unit: {can: 370}
  grams_per_ml: 1.06
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 134
    protein_g: 6.8
    fat_g: 7.6
    carbs_g: 10
    salt_g: 0.27
    source: USDA SR28 01096 (Milk, canned, evaporated, with added vitamin D and without added vitamin A)

- id: soup
  names:
    en: Soup
    ja: スープ
    zh: 汤
    fr: Soupe
    ko: 수프
  aliases:
    en: [tomato soup, chicken soup, vegetable soup]
    ja: [コーンスープ, カップスープ, ポタージュ]
    zh: [速食汤]
    fr: [velouté, potage]
    ko: [스프, 즉석국]
  picture: pot_of_food
  unit: can
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 60}
  shelf_life_source: FoodKeeper 193 (Soup, stews)
  grams_per_unit: {can: 400, pack: 500, bottle: 1000}
  grams_per_ml: 1
  allergens: [gluten, egg, soy, milk, celery, beef, pork, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 39
    protein_g: 0.8
    fat_g: 1.6
    carbs_g: 5
    salt_g: 0.69
    source: Ciqual 25903 (Soup, mixed vegetables, prepacked, to be reheated)

- id: instant_miso_soup
  names:
    en: Instant miso soup
    ja: インスタント味噌汁
    zh: 速食味噌汤
    fr: Soupe miso
    ko: 즉석 된장국
  aliases:
    en: [miso soup]
    ja: [みそ汁, 味噌汁, あさげ]
    zh: [味噌汤]
    fr: []
    ko: [미소국]
  picture: steaming_bowl
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 180}
  shelf_life_source: estimate
  grams_per_unit: {pack: 180, piece: 18}
  grams_per_ml: 1
  allergens: [gluten, fish, soy, mollusc]
  is_vegetarian: false
  nutrients:
    kcal: 122
    protein_g: 8.9
    fat_g: 3.7
    carbs_g: 15.4
    salt_g: 9.6
    source: MEXT 17050 (<調味料類> (みそ類) 即席みそ ペーストタイプ)

- id: instant_curry
  names:
    en: Ready-made curry
    ja: レトルトカレー
    zh: 速食咖喱
    fr: Curry cuisiné
    ko: 즉석 카레
  aliases:
    en: [curry sauce, instant curry]
    ja: [ボンカレー]
    zh: []
    fr: [sauce curry]
    ko: [3분 카레]
  picture: curry_rice
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: estimate
  grams_per_unit: {pack: 200, piece: 200}
  grams_per_ml: 1
  allergens: [gluten, peanut, soy, milk, celery, mustard, sesame, beef, pork, chicken, apple, banana]
  is_vegetarian: false
  nutrients:
    kcal: 119
    protein_g: 2.4
    fat_g: 9
    carbs_g: 8.1
    salt_g: 1.7
    source: MEXT 18001 (洋風料理 カレー類 ビーフカレー)

- id: chicken_stock
  names:
    en: Chicken stock
    ja: チキンブイヨン
    zh: 鸡汤
    fr: Bouillon de volaille
    ko: 닭육수
  aliases:
    en: [chicken broth, stock, broth]
    ja: [チキンスープ]
    zh: [高汤]
    fr: [bouillon de poulet, fond de volaille]
    ko: [육수]
  picture: pot_of_food
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 365, freezer: 60}
  shelf_life_source: FoodKeeper 486 (Chicken broth/stock/consommé, commercially produced); estimate for pantry
  grams_per_unit: {pack: 950, can: 400}
  grams_per_ml: 1
  allergens: [celery, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 6
    protein_g: 0.6
    fat_g: 0.2
    carbs_g: 0.4
    salt_g: 0.93
    source: USDA SR28 06194 (Soup, chicken broth, ready-to-serve)

- id: beef_stock
  names:
    en: Beef stock
    ja: ビーフブイヨン
    zh: 牛肉高汤
    fr: Bouillon de bœuf
    ko: 사골육수
  aliases:
    en: [beef broth]
    ja: [フォンドボー]
    zh: []
    fr: [fond de veau]
    ko: [사골곰탕, 소고기 육수]
  picture: pot_of_food
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 365, freezer: 60}
  shelf_life_source: FoodKeeper 485 (Beef broth/stock/consommé, commercially produced); estimate for pantry
  grams_per_unit: {pack: 950, can: 400}
  grams_per_ml: 1
  allergens: [soy, celery, beef]
  is_vegetarian: false
  nutrients:
    kcal: 7
    protein_g: 1.1
    fat_g: 0.2
    carbs_g: 0
    salt_g: 0.93
    source: USDA SR28 06008 (Soup, beef broth or bouillon canned, ready-to-serve)

- id: vegetable_stock
  names:
    en: Vegetable stock
    ja: 野菜ブイヨン
    zh: 蔬菜高汤
    fr: Bouillon de légumes
    ko: 채수
  aliases:
    en: [vegetable broth]
    ja: []
    zh: []
    fr: []
    ko: [채소 육수]
  picture: pot_of_food
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 365, freezer: 60}
  shelf_life_source: FoodKeeper 487 (Vegetable stock/broth, commercially produced); estimate for pantry
  grams_per_unit: {pack: 950}
  grams_per_ml: 1
  allergens: [celery]
  is_vegetarian: true
  nutrients:
    kcal: 5
    protein_g: 0.2
    fat_g: 0.1
    carbs_g: 0.9
    salt_g: 0.74
    source: USDA SR28 06700 (Soup, vegetable broth, ready to serve)

- id: canned_peach
  names:
    en: Canned peaches
    ja: 桃缶
    zh: 黄桃罐头
    fr: Pêches au sirop
    ko: 황도 통조림
  aliases:
    en: [tinned peaches, fruit cocktail, canned peach]
    ja: [ももかん, フルーツ缶]
    zh: [水果罐头]
    fr: [fruits au sirop]
    ko: [복숭아 통조림]
  picture: peach
  unit: can
  location: pantry
  shelf_life_days: {pantry: 450}
  shelf_life_source: FoodKeeper 373 (Canned goods, high acid (such as juices, fruit, pickles, sauerkraut, tomato soup, and foods in vinegar-based sauce))
  grams_per_unit: {can: 410}
  grams_per_ml: 1
  allergens: [peach]
  is_vegetarian: true
  nutrients:
    kcal: 54
    protein_g: 0.5
    fat_g: 0
    carbs_g: 14.6
    salt_g: 0.01
    source: USDA SR28 09240 (Peaches, canned, light syrup pack, solids and liquids)

- id: canned_pineapple
  names:
    en: Canned pineapple
    ja: パイン缶
    zh: 菠萝罐头
    fr: Ananas au sirop
    ko: 파인애플 통조림
  aliases:
    en: [tinned pineapple, pineapple chunks]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: pineapple
  unit: can
  location: pantry
  shelf_life_days: {pantry: 450}
  shelf_life_source: FoodKeeper 373 (Canned goods, high acid (such as juices, fruit, pickles, sauerkraut, tomato soup, and foods in vinegar-based sauce))
  grams_per_unit: {can: 430, slice: 50}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 60
    protein_g: 0.4
    fat_g: 0.1
    carbs_g: 15.7
    salt_g: 0
    source: USDA SR28 09268 (Pineapple, canned, juice pack, solids and liquids)

- id: applesauce
  names:
    en: Applesauce
    ja: アップルソース
    zh: 苹果泥
    fr: Compote
    ko: 사과 퓌레
  aliases:
    en: []
    ja: []
    zh: []
    fr: [compote de pommes, Pom'Potes]
    ko: []
  picture: red_apple
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 450}
  shelf_life_source: FoodKeeper 370 (Applesauce, commercial)
  grams_per_unit: {jar: 600, piece: 100, pack: 400}
  grams_per_ml: 1.03
  allergens: [apple]
  is_vegetarian: true
  nutrients:
    kcal: 42
    protein_g: 0.2
    fat_g: 0.1
    carbs_g: 11.3
    salt_g: 0.01
    source: USDA SR28 09019 (Applesauce, canned, unsweetened, without added ascorbic acid (includes USDA commodity))

- id: olive
  names:
    en: Olives
    ja: オリーブ
    zh: 橄榄
    fr: Olives
    ko: 올리브
  aliases:
    en: [black olives, green olives, Kalamata olives, olive]
    ja: []
    zh: []
    fr: [olive, olives vertes, olives noires]
    ko: [블랙올리브]
  picture: olive
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 450}
  shelf_life_source: FoodKeeper 352 (Olives, black and green)
  grams_per_unit: {jar: 180, can: 170, piece: 4}
  grams_per_ml: 0.57
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 145
    protein_g: 1
    fat_g: 15.3
    carbs_g: 3.8
    salt_g: 3.89
    source: USDA SR28 09195 (Olives, pickled, canned or bottled, green)

- id: caper
  names:
    en: Capers
    ja: ケッパー
    zh: 刺山柑
    fr: Câpres
    ko: 케이퍼
  aliases:
    en: [caper]
    ja: [ケイパー]
    zh: [酸豆]
    fr: [câpre]
    ko: []
  picture: green_jar
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: FoodKeeper 353 (Pickles)
  grams_per_unit: {jar: 60}
  grams_per_ml: 0.58
  allergens: [sulphite]
  is_vegetarian: true
  nutrients:
    kcal: 23
    protein_g: 2.4
    fat_g: 0.9
    carbs_g: 4.9
    salt_g: 5.87
    source: USDA SR28 02054 (Capers, canned)

- id: gherkin
  names:
    en: Pickles
    ja: ピクルス
    zh: 酸黄瓜
    fr: Cornichons
    ko: 피클
  aliases:
    en: [gherkins, dill pickles, cornichons, gherkin]
    ja: []
    zh: []
    fr: [cornichon]
    ko: [오이피클]
  picture: cucumber
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: FoodKeeper 353 (Pickles)
  grams_per_unit: {jar: 300, piece: 20}
  grams_per_ml: 0.6
  allergens: [mustard, sulphite]
  is_vegetarian: true
  nutrients:
    kcal: 12
    protein_g: 0.5
    fat_g: 0.3
    carbs_g: 2.4
    salt_g: 2.02
    source: USDA SR28 11937 (Pickles, cucumber, dill or kosher dill)

- id: sun_dried_tomato
  names:
    en: Sun-dried tomatoes
    ja: ドライトマト
    zh: 油浸番茄干
    fr: Tomates séchées
    ko: 선드라이 토마토
  aliases:
    en: [sun dried tomato]
    ja: []
    zh: [番茄干]
    fr: []
    ko: []
  picture: tomato
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: FoodKeeper 397 (Sun dried tomatoes, jar)
  grams_per_unit: {jar: 170, piece: 5}
  grams_per_ml: 0.46
  allergens: [sulphite]
  is_vegetarian: true
  nutrients:
    kcal: 213
    protein_g: 5.1
    fat_g: 14.1
    carbs_g: 23.3
    salt_g: 0.67
    source: USDA SR28 11956 (Tomatoes, sun-dried, packed in oil, drained)

- id: water_chestnut
  names:
    en: Water chestnuts
    ja: くわい
    zh: 荸荠
    fr: Châtaignes d'eau
    ko: 물밤
  aliases:
    en: [water chestnut]
    ja: [ウォーターチェスナッツ]
    zh: [马蹄]
    fr: []
    ko: []
  picture: canned_food
  unit: can
  location: pantry
  shelf_life_days: {pantry: 1277}
  shelf_life_source: FoodKeeper 372 (Canned goods, low acid (such as meat, poultry, fish, gravy, stew, soups, beans, carrots, corn, pasta, peas, potatoes, spinach))
  grams_per_unit: {can: 140}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 50
    protein_g: 0.9
    fat_g: 0.1
    carbs_g: 12.3
    salt_g: 0.02
    source: USDA SR28 11590 (Waterchestnuts, chinese, canned, solids and liquids)

- id: zha_cai
  names:
    en: Zha cai
    ja: ザーサイ
    zh: 榨菜
    fr: Zha cai
    ko: 자차이
  aliases:
    en: [pickled mustard stem]
    ja: [搾菜]
    zh: [涪陵榨菜]
    fr: []
    ko: [짜사이]
  picture: green_jar
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 270}
  shelf_life_source: estimate
  grams_per_unit: {bag: 80, jar: 100}
  grams_per_ml: 0.6
  allergens: [gluten, soy, mustard, sesame]
  is_vegetarian: true
  nutrients:
    kcal: 20
    protein_g: 2.5
    fat_g: 0.1
    carbs_g: 4.6
    salt_g: 13.7
    source: MEXT 06088 (ザーサイ 漬物)

- id: red_bean_paste
  names:
    en: Red bean paste
    ja: あんこ
    zh: 红豆沙
    fr: Pâte de haricots rouges
    ko: 팥앙금
  aliases:
    en: [anko]
    ja: [つぶあん, こしあん, ゆであずき]
    zh: [豆沙]
    fr: [anko]
    ko: [단팥]
  picture: beans
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 180}
  shelf_life_source: estimate
  grams_per_unit: {pack: 300, can: 200}
  grams_per_ml: 1.2
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 239
    protein_g: 5.6
    fat_g: 0.6
    carbs_g: 54
    salt_g: 0.1
    source: MEXT 04006 (あずき あん つぶし練りあん)

- id: baby_food
  names:
    en: Baby food
    ja: ベビーフード
    zh: 婴儿辅食
    fr: Petits pots
    ko: 이유식
  aliases:
    en: [baby purée]
    ja: [離乳食]
    zh: [辅食]
    fr: [petit pot, repas bébé]
    ko: []
  picture: baby_bottle
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 270}
  shelf_life_source: estimate
  grams_per_unit: {jar: 120, pack: 100}
  grams_per_ml: 1
  allergens: [gluten, egg, fish, soy, milk, celery, beef, pork, chicken, apple, banana]
  is_vegetarian: false
  nutrients:
    kcal: 36
    protein_g: 1.4
    fat_g: 0.4
    carbs_g: 8.2
    salt_g: 0.09
    source: USDA SR28 03282 (Babyfood, vegetables, mix vegetables junior)
