- id: water
  names:
    en: Water
    ja: 水
    zh: 水
    fr: Eau
    ko: 물
  aliases:
    en: [tap water]
    ja: [みず, お湯]
    zh: [清水, 开水]
    fr: [eau du robinet]
    ko: []
  picture: droplet
  unit: l
  location: pantry
  shelf_life_days: {pantry: 365, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 1000}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 0
    protein_g: 0
    fat_g: 0
    carbs_g: 0
    salt_g: 0.01
    source: USDA SR28 14411 (Beverages, water, tap, drinking)

- id: bottled_water
  names:
    en: Bottled water
    ja: ミネラルウォーター
    zh: 矿泉水
    fr: Eau minérale
    ko: 생수
  aliases:
    en: [mineral water, still water, spring water, Evian]
    ja: [天然水, いろはす, おいしい水]
    zh: [纯净水, 饮用水, 农夫山泉, 怡宝]
    fr: [eau de source, Evian, Cristaline, Volvic]
    ko: [삼다수, 아이시스, 백산수]
  picture: droplet
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 365, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 1500}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 0
    protein_g: 0
    fat_g: 0
    carbs_g: 0
    salt_g: 0.01
    source: USDA SR28 14555 (Water, bottled, generic)

- id: sparkling_water
  names:
    en: Sparkling water
    ja: 炭酸水
    zh: 气泡水
    fr: Eau gazeuse
    ko: 탄산수
  aliases:
    en: [soda water, seltzer, club soda, Perrier]
    ja: [たんさんすい, ウィルキンソン]
    zh: [苏打水]
    fr: [eau pétillante, Perrier, Badoit, San Pellegrino]
    ko: [트레비]
  picture: droplet
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 270, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 1000, can: 355}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 0
    protein_g: 0
    fat_g: 0
    carbs_g: 0
    salt_g: 0.05
    source: USDA SR28 14121 (Beverages, carbonated, club soda)

- id: juice
  names:
    en: Juice
    ja: ジュース
    zh: 果汁
    fr: Jus de fruits
    ko: 주스
  aliases:
    en: [fruit juice, cranberry juice, pineapple juice]
    ja: [果汁飲料]
    zh: []
    fr: [jus, jus multifruits, nectar]
    ko: [쥬스, 과일주스]
  picture: beverage_box
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 10, pantry: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 1040, pack: 1040}
  grams_per_ml: 1.04
  allergens: [apple, banana, kiwi, orange, peach]
  is_vegetarian: true
  nutrients:
    kcal: 46
    protein_g: 0.1
    fat_g: 0.1
    carbs_g: 11.3
    salt_g: 0.01
    source: USDA SR28 09016 (Apple juice, canned or bottled, unsweetened, without added ascorbic acid)

- id: orange_juice
  names:
    en: Orange juice
    ja: オレンジジュース
    zh: 橙汁
    fr: Jus d'orange
    ko: 오렌지 주스
  aliases:
    en: [OJ, Tropicana]
    ja: []
    zh: [果粒橙]
    fr: [pur jus d'orange, Tropicana]
    ko: []
  picture: beverage_box
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 10, pantry: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 1040, pack: 1040}
  grams_per_ml: 1.04
  allergens: [orange]
  is_vegetarian: true
  nutrients:
    kcal: 49
    protein_g: 0.7
    fat_g: 0.1
    carbs_g: 11.5
    salt_g: 0.01
    source: USDA SR28 09209 (Orange juice, chilled, includes from concentrate)

- id: apple_juice
  names:
    en: Apple juice
    ja: りんごジュース
    zh: 苹果汁
    fr: Jus de pomme
    ko: 사과 주스
  aliases:
    en: []
    ja: [アップルジュース]
    zh: []
    fr: []
    ko: [사과즙]
  picture: beverage_box
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 10, pantry: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 1040, pack: 1040}
  grams_per_ml: 1.04
  allergens: [apple]
  is_vegetarian: true
  nutrients:
    kcal: 46
    protein_g: 0.1
    fat_g: 0.1
    carbs_g: 11.3
    salt_g: 0.01
    source: USDA SR28 09016 (Apple juice, canned or bottled, unsweetened, without added ascorbic acid)

- id: grape_juice
  names:
    en: Grape juice
    ja: ぶどうジュース
    zh: 葡萄汁
    fr: Jus de raisin
    ko: 포도 주스
  aliases:
    en: []
    ja: [グレープジュース]
    zh: []
    fr: []
    ko: []
  picture: beverage_box
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 10, pantry: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 1060}
  grams_per_ml: 1.06
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 60
    protein_g: 0.4
    fat_g: 0.1
    carbs_g: 14.8
    salt_g: 0.01
    source: USDA SR28 09135 (Grape juice, canned or bottled, unsweetened, without added ascorbic acid)

- id: tomato_juice
  names:
    en: Tomato juice
    ja: トマトジュース
    zh: 番茄汁
    fr: Jus de tomate
    ko: 토마토 주스
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: beverage_box
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 10, pantry: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 930}
  grams_per_ml: 1.03
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 17
    protein_g: 0.8
    fat_g: 0.3
    carbs_g: 3.5
    salt_g: 0.63
    source: USDA SR28 11540 (Tomato juice, canned, with salt added)

- id: vegetable_juice
  names:
    en: Vegetable juice
    ja: 野菜ジュース
    zh: 蔬菜汁
    fr: Jus de légumes
    ko: 채소 주스
  aliases:
    en: [V8]
    ja: [野菜生活]
    zh: []
    fr: []
    ko: [야채 주스]
  picture: beverage_box
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 10, pantry: 540}
  shelf_life_source: FoodKeeper 567 (Vegetable juice, shelf-stable); estimate for fridge
  grams_per_unit: {bottle: 930, pack: 200}
  grams_per_ml: 1.03
  allergens: [celery, apple, orange]
  is_vegetarian: true
  nutrients:
    kcal: 22
    protein_g: 0.9
    fat_g: 0.3
    carbs_g: 3.9
    salt_g: 0.42
    source: USDA SR28 11578 (Vegetable juice cocktail, canned)

- id: smoothie
  names:
    en: Smoothie
    ja: スムージー
    zh: 思慕雪
    fr: Smoothie
    ko: 스무디
  aliases:
    en: []
    ja: []
    zh: [果昔]
    fr: []
    ko: []
  picture: cup_with_straw
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 7}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 330}
  grams_per_ml: 1.05
  allergens: [milk, apple, banana, kiwi, orange, peach]
  is_vegetarian: true
  nutrients:
    kcal: 63
    protein_g: 0.4
    fat_g: 0
    carbs_g: 15
    salt_g: 0.01
    source: USDA SR28 09507 (Fruit juice smoothie, NAKED JUICE, MIGHTY MANGO)

- id: cola
  names:
    en: Cola
    ja: コーラ
    zh: 可乐
    fr: Cola
    ko: 콜라
  aliases:
    en: [Coke, Coca-Cola, Pepsi, Diet Coke, Coke Zero]
    ja: [コカ・コーラ, ペプシ]
    zh: [可口可乐, 百事可乐]
    fr: [Coca, Coca-Cola, Pepsi]
    ko: [코카콜라, 펩시, 제로콜라]
  picture: cup_with_straw
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 180, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 520, can: 345}
  grams_per_ml: 1.04
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 42
    protein_g: 0
    fat_g: 0.2
    carbs_g: 10.4
    salt_g: 0.01
    source: USDA SR28 14148 (Beverages, carbonated, cola, regular)

- id: soda
  names:
    en: Soda
    ja: 炭酸飲料
    zh: 汽水
    fr: Soda
    ko: 사이다
  aliases:
    en: [soft drink, Sprite, Fanta]
    ja: [三ツ矢サイダー, ファンタ, サイダー]
    zh: [雪碧, 芬达, 碳酸饮料]
    fr: [Orangina, Schweppes, Sprite]
    ko: [칠성사이다, 탄산음료, 환타, 스프라이트]
  picture: cup_with_straw
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 180, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 520, can: 345}
  grams_per_ml: 1.04
  allergens: [orange]
  is_vegetarian: true
  nutrients:
    kcal: 40
    protein_g: 0.1
    fat_g: 0
    carbs_g: 10.1
    salt_g: 0.02
    source: USDA SR28 14145 (Beverages, carbonated, SPRITE, lemon-lime, without caffeine)

- id: sports_drink
  names:
    en: Sports drink
    ja: スポーツドリンク
    zh: 运动饮料
    fr: Boisson isotonique
    ko: 이온음료
  aliases:
    en: [Gatorade, Lucozade]
    ja: [ポカリスエット, アクエリアス]
    zh: [脉动, 宝矿力]
    fr: [Powerade]
    ko: [포카리스웨트, 게토레이]
  picture: cup_with_straw
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 180, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 510}
  grams_per_ml: 1.02
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 21
    protein_g: 0
    fat_g: 0
    carbs_g: 5.1
    salt_g: 0.1
    source: MEXT 16057 (<その他> スポーツドリンク)

- id: energy_drink
  names:
    en: Energy drink
    ja: エナジードリンク
    zh: 功能饮料
    fr: Boisson énergisante
    ko: 에너지 드링크
  aliases:
    en: [Red Bull, Monster]
    ja: [レッドブル, 栄養ドリンク]
    zh: [红牛]
    fr: [Red Bull]
    ko: [박카스, 핫식스, 비타500]
  picture: cup_with_straw
  unit: can
  location: pantry
  shelf_life_days: {pantry: 180, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {can: 260}
  grams_per_ml: 1.04
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 43
    protein_g: 0.5
    fat_g: 0
    carbs_g: 10.2
    salt_g: 0.1
    source: USDA SR28 14154 (Beverages, Energy drink, RED BULL)

- id: fruit_syrup
  names:
    en: Cordial
    ja: シロップ
    zh: 浓缩果汁
    fr: Sirop
    ko: 과일 시럽
  aliases:
    en: [fruit squash, grenadine, fruit syrup]
    ja: [カルピス]
    zh: []
    fr: [grenadine, sirop de menthe]
    ko: []
  picture: tropical_drink
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 365, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 900}
  grams_per_ml: 1.25
  allergens: [milk, sulphite, apple, orange]
  is_vegetarian: true
  nutrients:
    kcal: 255
    protein_g: 0
    fat_g: 0
    carbs_g: 62.6
    salt_g: 0.02
    source: Ciqual 18017 (Syrup, with sugar (to be diluted))

- id: coffee
  names:
    en: Coffee
    ja: コーヒー
    zh: 咖啡
    fr: Café
    ko: 커피
  aliases:
    en: [ground coffee, coffee beans, coffee pods, espresso]
    ja: [珈琲, コーヒー豆, ドリップコーヒー, レギュラーコーヒー]
    zh: [咖啡豆, 咖啡粉, 挂耳咖啡]
    fr: [café moulu, café en grains, capsules de café, dosettes]
    ko: [원두, 원두커피, 캡슐커피]
  picture: hot_beverage
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 120, fridge: 120}
  shelf_life_source: FoodKeeper 401 (Coffee, home ground, non-vacuum); estimate for fridge
  grams_per_unit: {bag: 250}
  grams_per_ml: 0.36
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 397
    protein_g: 14.4
    fat_g: 15.4
    carbs_g: 40.2
    salt_g: 0.19
    source: Ciqual 18003 (Coffee, ground)

- id: instant_coffee
  names:
    en: Instant coffee
    ja: インスタントコーヒー
    zh: 速溶咖啡
    fr: Café soluble
    ko: 인스턴트 커피
  aliases:
    en: [Nescafé]
    ja: [ネスカフェ, ゴールドブレンド]
    zh: [雀巢咖啡]
    fr: [Nescafé]
    ko: [커피믹스, 믹스커피, 맥심, 카누]
  picture: hot_beverage
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 365, fridge: 180}
  shelf_life_source: FoodKeeper 402 (Coffee, instant); estimate for fridge
  grams_per_unit: {jar: 100}
  grams_per_ml: 0.25
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 353
    protein_g: 12.2
    fat_g: 0.5
    carbs_g: 75.4
    salt_g: 0.09
    source: USDA SR28 14214 (Beverages, coffee, instant, regular, powder)

- id: iced_coffee
  names:
    en: Iced coffee
    ja: アイスコーヒー
    zh: 即饮咖啡
    fr: Café glacé
    ko: 커피 음료
  aliases:
    en: [cold brew, latte]
    ja: [缶コーヒー, カフェラテ, カフェオレ]
    zh: [拿铁, 冰咖啡]
    fr: [café latte]
    ko: [아메리카노, 카페라떼, 콜드브루, 캔커피]
  picture: cup_with_straw
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 14, pantry: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 300, can: 190}
  grams_per_ml: 1
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 38
    protein_g: 0.7
    fat_g: 0.3
    carbs_g: 8.2
    salt_g: 0.1
    source: MEXT 16047 (<コーヒー･ココア類> コーヒー コーヒー飲料 乳成分入り 加糖)

- id: black_tea
  names:
    en: Black tea
    ja: 紅茶
    zh: 红茶
    fr: Thé noir
    ko: 홍차
  aliases:
    en: [tea, tea bags, Earl Grey, English breakfast tea, PG Tips]
    ja: [こうちゃ, ティーバッグ, アールグレイ]
    zh: [普洱茶]
    fr: [thé, Earl Grey]
    ko: [얼그레이]
  picture: teapot
  unit: box
  location: pantry
  shelf_life_days: {pantry: 810, fridge: 180}
  shelf_life_source: FoodKeeper 410 (Tea, bags); estimate for fridge
  grams_per_unit: {box: 100, piece: 2}
  grams_per_ml: 0.35
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 234
    protein_g: 20.3
    fat_g: 2.5
    carbs_g: 51.7
    salt_g: 0
    source: MEXT 16043 (<茶類> (発酵茶類) 紅茶 茶)

- id: green_tea
  names:
    en: Green tea
    ja: 緑茶
    zh: 绿茶
    fr: Thé vert
    ko: 녹차
  aliases:
    en: [sencha, jasmine tea]
    ja: [りょくちゃ, お茶, おちゃ, 煎茶, ほうじ茶, おーいお茶, 綾鷹, 伊右衛門]
    zh: [茶叶, 茶, 龙井, 茉莉花茶]
    fr: []
    ko: [현미녹차]
  picture: teacup_without_handle
  unit: pack
  location: pantry
  shelf_life_days: {pantry: 365, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {pack: 100, piece: 2}
  grams_per_ml: 0.35
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 229
    protein_g: 24.5
    fat_g: 4.7
    carbs_g: 47.7
    salt_g: 0
    source: MEXT 16036 (<茶類> (緑茶類) せん茶 茶)

- id: oolong_tea
  names:
    en: Oolong tea
    ja: 烏龍茶
    zh: 乌龙茶
    fr: Thé oolong
    ko: 우롱차
  aliases:
    en: []
    ja: [ウーロン茶]
    zh: [铁观音]
    fr: []
    ko: []
  picture: teacup_without_handle
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 270, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 500}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 0
    protein_g: 0
    fat_g: 0
    carbs_g: 0.1
    salt_g: 0
    source: MEXT 16042 (<茶類> (発酵茶類) ウーロン茶 浸出液)

- id: barley_tea
  names:
    en: Barley tea
    ja: 麦茶
    zh: 大麦茶
    fr: Thé d'orge
    ko: 보리차
  aliases:
    en: []
    ja: [むぎちゃ, むぎ茶]
    zh: []
    fr: []
    ko: []
  picture: teacup_without_handle
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 270, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 600}
  grams_per_ml: 1
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 1
    protein_g: 0
    fat_g: 0
    carbs_g: 0.3
    salt_g: 0
    source: MEXT 16055 (<その他> 麦茶 浸出液)

- id: herbal_tea
  names:
    en: Herbal tea
    ja: ハーブティー
    zh: 花草茶
    fr: Tisane
    ko: 허브차
  aliases:
    en: [chamomile tea, peppermint tea, rooibos]
    ja: [ルイボスティー]
    zh: [菊花茶]
    fr: [infusion, verveine]
    ko: [캐모마일]
  picture: teacup_without_handle
  unit: box
  location: pantry
  shelf_life_days: {pantry: 810, fridge: 180}
  shelf_life_source: FoodKeeper 410 (Tea, bags); estimate for fridge
  grams_per_unit: {box: 40, piece: 2}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 1
    protein_g: 0
    fat_g: 0
    carbs_g: 0.2
    salt_g: 0
    source: USDA SR28 14545 (Beverages, tea, herb, brewed, chamomile)

- id: matcha
  names:
    en: Matcha
    ja: 抹茶
    zh: 抹茶
    fr: Matcha
    ko: 말차
  aliases:
    en: []
    ja: [まっちゃ]
    zh: [抹茶粉]
    fr: []
    ko: [녹차 가루]
  picture: teacup_without_handle
  unit: can
  location: pantry
  shelf_life_days: {pantry: 180, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {can: 40}
  grams_per_ml: 0.4
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 237
    protein_g: 29.6
    fat_g: 5.3
    carbs_g: 39.5
    salt_g: 0
    source: MEXT 16035 (<茶類> (緑茶類) 抹茶 茶)

- id: iced_tea
  names:
    en: Iced tea
    ja: アイスティー
    zh: 冰红茶
    fr: Thé glacé
    ko: 아이스티
  aliases:
    en: [ice tea, milk tea]
    ja: [午後の紅茶, ミルクティー]
    zh: [奶茶, 凉茶, 王老吉]
    fr: [Ice Tea]
    ko: [밀크티]
  picture: bubble_tea
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 180, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 510}
  grams_per_ml: 1.02
  allergens: [milk, peach]
  is_vegetarian: true
  nutrients:
    kcal: 45
    protein_g: 0
    fat_g: 0.2
    carbs_g: 10.8
    salt_g: 0.01
    source: USDA SR28 14199 (Beverages, tea, black, ready-to-drink, lemon, sweetened)

- id: hot_chocolate
  names:
    en: Hot chocolate
    ja: ココア
    zh: 热可可
    fr: Chocolat en poudre
    ko: 핫초코
  aliases:
    en: [drinking chocolate, cocoa mix]
    ja: [ミルクココア, ミロ]
    zh: [热巧克力]
    fr: [Nesquik, chocolat chaud]
    ko: [코코아]
  picture: hot_beverage
  unit: box
  location: pantry
  shelf_life_days: {pantry: 365, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {box: 400}
  grams_per_ml: 0.55
  allergens: [gluten, soy, milk]
  is_vegetarian: true
  nutrients:
    kcal: 400
    protein_g: 7.4
    fat_g: 6.8
    carbs_g: 80.4
    salt_g: 0.7
    source: MEXT 16049 (<コーヒー･ココア類> ココア ミルクココア)

- id: beer
  names:
    en: Beer
    ja: ビール
    zh: 啤酒
    fr: Bière
    ko: 맥주
  aliases:
    en: [lager, ale, IPA, Heineken, Guinness, Budweiser]
    ja: [発泡酒, スーパードライ, 一番搾り, 金麦, プレミアムモルツ]
    zh: [青岛啤酒, 雪花啤酒]
    fr: [bières, bière blonde, Heineken, Kronenbourg, Leffe]
    ko: [카스, 테라, 캔맥주]
  picture: beer_mug
  unit: can
  location: fridge
  shelf_life_days: {fridge: 180, pantry: 180}
  shelf_life_source: estimate
  grams_per_unit: {can: 350, bottle: 330}
  grams_per_ml: 1
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 43
    protein_g: 0.5
    fat_g: 0
    carbs_g: 3.5
    salt_g: 0.01
    source: USDA SR28 14003 (Alcoholic beverage, beer, regular, all)

- id: cider
  names:
    en: Cider
    ja: シードル
    zh: 苹果酒
    fr: Cidre
    ko: 사과주
  aliases:
    en: [hard cider]
    ja: []
    zh: []
    fr: [cidre brut, cidre doux]
    ko: [시드르]
  picture: beer_mug
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 180, pantry: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 750, can: 440}
  grams_per_ml: 1
  allergens: [sulphite, apple]
  is_vegetarian: true
  nutrients:
    kcal: 48
    protein_g: 0
    fat_g: 0
    carbs_g: 4.4
    salt_g: 0.01
    source: Ciqual 5021 (Cider, half-dry)

- id: wine
  names:
    en: Wine
    ja: ワイン
    zh: 葡萄酒
    fr: Vin
    ko: 와인
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: [포도주]
  picture: wine_glass
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 730, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 750}
  grams_per_ml: 1
  allergens: [sulphite]
  is_vegetarian: true
  nutrients:
    kcal: 83
    protein_g: 0.1
    fat_g: 0
    carbs_g: 2.7
    salt_g: 0.01
    source: USDA SR28 14084 (Alcoholic beverage, wine, table, all)

- id: red_wine
  names:
    en: Red wine
    ja: 赤ワイン
    zh: 红酒
    fr: Vin rouge
    ko: 레드 와인
  aliases:
    en: [Merlot, Cabernet Sauvignon, Pinot Noir, Malbec]
    ja: [あかワイン]
    zh: [红葡萄酒, 干红]
    fr: [bordeaux, côtes-du-rhône]
    ko: []
  picture: wine_glass
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 1460, fridge: 180}
  shelf_life_source: FoodKeeper 462 (Red wine); estimate for fridge
  grams_per_unit: {bottle: 750}
  grams_per_ml: 1
  allergens: [sulphite]
  is_vegetarian: true
  nutrients:
    kcal: 85
    protein_g: 0.1
    fat_g: 0
    carbs_g: 2.6
    salt_g: 0.01
    source: USDA SR28 14096 (Alcoholic beverage, wine, table, red)

- id: white_wine
  names:
    en: White wine
    ja: 白ワイン
    zh: 白葡萄酒
    fr: Vin blanc
    ko: 화이트 와인
  aliases:
    en: [Chardonnay, Sauvignon Blanc, Pinot Grigio]
    ja: [しろワイン]
    zh: [干白]
    fr: [muscadet, chardonnay]
    ko: []
  picture: clinking_glasses
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 547, fridge: 180}
  shelf_life_source: FoodKeeper 463 (White wine); estimate for fridge
  grams_per_unit: {bottle: 750}
  grams_per_ml: 1
  allergens: [sulphite]
  is_vegetarian: true
  nutrients:
    kcal: 82
    protein_g: 0.1
    fat_g: 0
    carbs_g: 2.6
    salt_g: 0.01
    source: USDA SR28 14106 (Alcoholic beverage, wine, table, white)

- id: rose_wine
  names:
    en: Rosé
    ja: ロゼワイン
    zh: 桃红葡萄酒
    fr: Vin rosé
    ko: 로제 와인
  aliases:
    en: [rose wine]
    ja: []
    zh: []
    fr: [rosé]
    ko: []
  picture: wine_glass
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 547, fridge: 180}
  shelf_life_source: FoodKeeper 463 (White wine); estimate for fridge
  grams_per_unit: {bottle: 750}
  grams_per_ml: 1
  allergens: [sulphite]
  is_vegetarian: true
  nutrients:
    kcal: 71
    protein_g: 0.1
    fat_g: 0
    carbs_g: 4
    salt_g: 0
    source: MEXT 16012 (<アルコール飲料類> (醸造酒類) ぶどう酒 ロゼ)

- id: sparkling_wine
  names:
    en: Sparkling wine
    ja: スパークリングワイン
    zh: 起泡酒
    fr: Vin pétillant
    ko: 스파클링 와인
  aliases:
    en: [champagne, prosecco, cava]
    ja: [シャンパン]
    zh: [香槟]
    fr: [champagne, crémant, prosecco]
    ko: [샴페인]
  picture: bottle_with_popping_cork
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 730, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 750}
  grams_per_ml: 1
  allergens: [sulphite]
  is_vegetarian: true
  nutrients:
    kcal: 82
    protein_g: 0.1
    fat_g: 0
    carbs_g: 2.6
    salt_g: 0.01
    source: USDA SR28 14106 (Alcoholic beverage, wine, table, white)

- id: sake
  names:
    en: Sake
    ja: 日本酒
    zh: 清酒
    fr: Saké
    ko: 사케
  aliases:
    en: []
    ja: [にほんしゅ, 清酒, 純米酒, お酒, 酒]
    zh: [日本酒]
    fr: []
    ko: [청주, 정종]
  picture: sake
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 365, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 720}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 107
    protein_g: 0.4
    fat_g: 0
    carbs_g: 4.9
    salt_g: 0
    source: MEXT 16001 (<アルコール飲料類> (醸造酒類) 清酒 普通酒)

- id: soju
  names:
    en: Soju
    ja: ソジュ
    zh: 韩国烧酒
    fr: Soju
    ko: 소주
  aliases:
    en: []
    ja: [チャミスル]
    zh: []
    fr: []
    ko: [참이슬, 처음처럼, 진로]
  picture: sake
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 730, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 360}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 144
    protein_g: 0
    fat_g: 0
    carbs_g: 0
    salt_g: 0
    source: MEXT 16015 (<アルコール飲料類> (蒸留酒類) しょうちゅう 単式蒸留しょうちゅう)

- id: shochu
  names:
    en: Shochu
    ja: 焼酎
    zh: 白酒
    fr: Shochu
    ko: 쇼추
  aliases:
    en: [baijiu]
    ja: [しょうちゅう, 芋焼酎, 麦焼酎, 泡盛]
    zh: [烧酒, 二锅头]
    fr: []
    ko: [고량주]
  picture: sake
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 1825, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 860}
  grams_per_ml: 0.96
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 144
    protein_g: 0
    fat_g: 0
    carbs_g: 0
    salt_g: 0
    source: MEXT 16015 (<アルコール飲料類> (蒸留酒類) しょうちゅう 単式蒸留しょうちゅう)

- id: makgeolli
  names:
    en: Makgeolli
    ja: マッコリ
    zh: 米酒
    fr: Makgeolli
    ko: 막걸리
  aliases:
    en: []
    ja: []
    zh: [马格利, 醪糟]
    fr: []
    ko: [생막걸리]
  picture: sake
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 10}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 750}
  grams_per_ml: 1
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 43
    protein_g: 0.5
    fat_g: 0
    carbs_g: 3.5
    salt_g: 0.01
    source: USDA SR28 14003 (Alcoholic beverage, beer, regular, all)

- id: canned_cocktail
  names:
    en: Canned cocktail
    ja: チューハイ
    zh: 预调鸡尾酒
    fr: Cocktail en canette
    ko: 하이볼
  aliases:
    en: [hard seltzer, highball]
    ja: [酎ハイ, ハイボール, レモンサワー, 氷結, ほろよい]
    zh: []
    fr: []
    ko: [캔 칵테일]
  picture: cocktail_glass
  unit: can
  location: fridge
  shelf_life_days: {fridge: 180, pantry: 180}
  shelf_life_source: estimate
  grams_per_unit: {can: 350}
  grams_per_ml: 1
  allergens: [apple, orange, peach]
  is_vegetarian: true
  nutrients:
    kcal: 51
    protein_g: 0
    fat_g: 0
    carbs_g: 2.9
    salt_g: 0
    source: MEXT 16059 (<アルコール飲料類> (混成酒類) 缶チューハイ レモン風味)

- id: whisky
  names:
    en: Whisky
    ja: ウイスキー
    zh: 威士忌
    fr: Whisky
    ko: 위스키
  aliases:
    en: [whiskey, bourbon, Scotch]
    ja: [ウィスキー]
    zh: []
    fr: []
    ko: []
  picture: tumbler_glass
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 1825, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 660}
  grams_per_ml: 0.94
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 234
    protein_g: 0
    fat_g: 0
    carbs_g: 0
    salt_g: 0
    source: MEXT 16016 (<アルコール飲料類> (蒸留酒類) ウイスキー)

- id: rum
  names:
    en: Rum
    ja: ラム酒
    zh: 朗姆酒
    fr: Rhum
    ko: 럼
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: [럼주]
  picture: tumbler_glass
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 1825, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 660}
  grams_per_ml: 0.94
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 237
    protein_g: 0
    fat_g: 0
    carbs_g: 0.1
    salt_g: 0
    source: MEXT 16020 (<アルコール飲料類> (蒸留酒類) ラム)

- id: lemonade
  names:
    en: Lemonade
    ja: レモネード
    zh: 柠檬水
    fr: Limonade
    ko: 레모네이드
  aliases:
    en: [cloudy lemonade, pink lemonade]
    ja: []
    zh: [柠檬汽水]
    fr: [citronnade]
    ko: []
  picture: cup_with_straw
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 180, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 1500, can: 355}
  grams_per_ml: 1.04
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 40
    protein_g: 0.1
    fat_g: 0
    carbs_g: 10.4
    salt_g: 0.01
    source: USDA SR28 14293 (Lemonade, frozen concentrate, white, prepared with water)

- id: ginger_ale
  names:
    en: Ginger ale
    ja: ジンジャーエール
    zh: 姜汁汽水
    fr: Ginger ale
    ko: 진저에일
  aliases:
    en: [ginger beer]
    ja: []
    zh: []
    fr: [ginger beer]
    ko: []
  picture: cup_with_straw
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 270, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 1000, can: 355}
  grams_per_ml: 1.04
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 34
    protein_g: 0
    fat_g: 0
    carbs_g: 8.8
    salt_g: 0.02
    source: USDA SR28 14136 (Beverages, carbonated, ginger ale)

- id: tonic_water
  names:
    en: Tonic water
    ja: トニックウォーター
    zh: 汤力水
    fr: Tonic
    ko: 토닉워터
  aliases:
    en: [tonic]
    ja: []
    zh: []
    fr: [eau tonique]
    ko: []
  picture: cup_with_straw
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 270, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 1000, can: 355}
  grams_per_ml: 1.03
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 34
    protein_g: 0
    fat_g: 0
    carbs_g: 8.8
    salt_g: 0.03
    source: USDA SR28 14155 (Beverages, carbonated, tonic water)

- id: fruit_drink
  names:
    en: Fruit drink
    ja: 果実飲料
    zh: 果味饮料
    fr: Boisson aux fruits
    ko: 과일 음료
  aliases:
    en: [juice drink, fruit punch]
    ja: [フルーツドリンク]
    zh: [果汁饮料]
    fr: []
    ko: [과채음료]
  picture: beverage_box
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 180, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 1040, pack: 200}
  grams_per_ml: 1.04
  allergens: [apple, orange, peach]
  is_vegetarian: true
  nutrients:
    kcal: 47
    protein_g: 0
    fat_g: 0
    carbs_g: 11.9
    salt_g: 0.1
    source: USDA SR28 14267 (Beverages, Fruit punch drink, with added nutrients, canned)

- id: flavored_water
  names:
    en: Flavored water
    ja: フレーバーウォーター
    zh: 果味水
    fr: Eau aromatisée
    ko: 과일향 생수
  aliases:
    en: [flavoured water]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: droplet
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 270, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 500}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 1
    protein_g: 0
    fat_g: 0
    carbs_g: 0.1
    salt_g: 0.04
    source: USDA SR28 14604 (Water, non-carbonated, bottles, natural fruit flavors, sweetened with low calorie sweetener)

- id: coconut_water
  names:
    en: Coconut water
    ja: ココナッツウォーター
    zh: 椰子水
    fr: Eau de coco
    ko: 코코넛 워터
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: coconut
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 180, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 1000, pack: 330}
  grams_per_ml: 1.02
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 19
    protein_g: 0.7
    fat_g: 0.2
    carbs_g: 3.7
    salt_g: 0.26
    source: USDA SR28 12119 (Nuts, coconut water (liquid from coconuts))

- id: gin
  names:
    en: Gin
    ja: ジン
    zh: 金酒
    fr: Gin
    ko: 드라이 진
  aliases:
    en: []
    ja: []
    zh: [杜松子酒]
    fr: []
    ko: []
  picture: cocktail_glass
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 1825, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 660}
  grams_per_ml: 0.94
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 263
    protein_g: 0
    fat_g: 0
    carbs_g: 0
    salt_g: 0.01
    source: USDA SR28 14049 (Alcoholic beverage, distilled, gin, 90 proof)

- id: vodka
  names:
    en: Vodka
    ja: ウォッカ
    zh: 伏特加
    fr: Vodka
    ko: 보드카
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: cocktail_glass
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 1825, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 660}
  grams_per_ml: 0.95
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 231
    protein_g: 0
    fat_g: 0
    carbs_g: 0
    salt_g: 0
    source: USDA SR28 14051 (Alcoholic beverage, distilled, vodka, 80 proof)

- id: liqueur
  names:
    en: Liqueur
    ja: リキュール
    zh: 利口酒
    fr: Liqueur
    ko: 리큐어
  aliases:
    en: [amaretto, triple sec]
    ja: []
    zh: []
    fr: [crème de cassis]
    ko: []
  picture: cocktail_glass
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 730, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 740}
  grams_per_ml: 1.06
  allergens: [tree_nut]
  is_vegetarian: true
  nutrients:
    kcal: 328
    protein_g: 0.1
    fat_g: 0.3
    carbs_g: 39.6
    salt_g: 0.02
    source: Ciqual 1003 (Liqueur)
