- id: apple
  names:
    en: Apples
    ja: りんご
    zh: 苹果
    fr: Pommes
    ko: 사과
  aliases:
    en: [Gala apples, Granny Smith, Pink Lady, Honeycrisp, Fuji apples, Braeburn, apple]
    ja: [林檎, サンふじ, ふじりんご, 王林, つがる]
    zh: [红富士, 富士苹果]
    fr: [pomme, pommes golden, pomme golden, pommes gala, pomme gala, Granny Smith, Pink Lady]
    ko: [부사, 홍로]
  picture: red_apple
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 35, pantry: 21, freezer: 240}
  shelf_life_source: FoodKeeper 248 (Apples)
  grams_per_unit: {piece: 200, bag: 1200}
  grams_per_ml: 0.5
  allergens: [apple]
  is_vegetarian: true
  nutrients:
    kcal: 52
    protein_g: 0.3
    fat_g: 0.2
    carbs_g: 13.8
    salt_g: 0
    source: USDA SR28 09003 (Apples, raw, with skin)

- id: pear
  names:
    en: Pears
    ja: 洋梨
    zh: 西洋梨
    fr: Poires
    ko: 서양배
  aliases:
    en: [Conference pears, Bartlett pears, pear]
    ja: [洋なし, ラフランス]
    zh: [啤梨]
    fr: [poire, poires conférence, poire conférence, poires williams]
    ko: []
  picture: pear
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 7, pantry: 4, freezer: 60}
  shelf_life_source: FoodKeeper 266 (Peaches, nectarines, plums, pears, sapote); estimate for fridge and pantry
  grams_per_unit: {piece: 180, bag: 800}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 57
    protein_g: 0.4
    fat_g: 0.1
    carbs_g: 15.2
    salt_g: 0
    source: USDA SR28 09252 (Pears, raw)

- id: asian_pear
  names:
    en: Asian pears
    ja: 梨
    zh: 梨
    fr: Nashi
    ko: 배
  aliases:
    en: [nashi, asian pear]
    ja: [なし, 幸水, 豊水]
    zh: [雪梨, 香梨, 鸭梨, 皇冠梨, 梨子]
    fr: []
    ko: [신고배]
  picture: pear
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 21, pantry: 7}
  shelf_life_source: estimate
  grams_per_unit: {piece: 350}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 38
    protein_g: 0.3
    fat_g: 0.1
    carbs_g: 11.3
    salt_g: 0
    source: MEXT 07088 ((なし類) 日本なし 生)

- id: banana
  names:
    en: Bananas
    ja: バナナ
    zh: 香蕉
    fr: Bananes
    ko: 바나나
  aliases:
    en: [plantain, banana]
    ja: []
    zh: []
    fr: [banane]
    ko: []
  picture: banana
  unit: piece
  location: pantry
  shelf_life_days: {pantry: 5, fridge: 3, freezer: 60}
  shelf_life_source: FoodKeeper 251 (Bananas); estimate for pantry
  grams_per_unit: {piece: 120, bunch: 600, bag: 480}
  grams_per_ml: 0.63
  allergens: [banana]
  is_vegetarian: true
  nutrients:
    kcal: 89
    protein_g: 1.1
    fat_g: 0.3
    carbs_g: 22.8
    salt_g: 0
    source: USDA SR28 09040 (Bananas, raw)

- id: orange
  names:
    en: Oranges
    ja: オレンジ
    zh: 橙子
    fr: Oranges
    ko: 오렌지
  aliases:
    en: [navel oranges, blood oranges, orange]
    ja: [ネーブル]
    zh: [橙, 脐橙, 甜橙]
    fr: [orange, oranges à jus]
    ko: []
  picture: tangerine
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 15, pantry: 10}
  shelf_life_source: FoodKeeper 256 (Citrus fruit, lemon, lime, orange, grapefruit, tangerines, clementines)
  grams_per_unit: {piece: 150, bag: 1500}
  grams_per_ml: 1
  allergens: [orange]
  is_vegetarian: true
  nutrients:
    kcal: 47
    protein_g: 0.9
    fat_g: 0.1
    carbs_g: 11.8
    salt_g: 0
    source: USDA SR28 09200 (Oranges, raw, all commercial varieties)

- id: mandarin
  names:
    en: Mandarins
    ja: みかん
    zh: 橘子
    fr: Clémentines
    ko: 귤
  aliases:
    en: [clementines, tangerines, satsumas, easy peelers, clementine, tangerine, mandarin]
    ja: [蜜柑, 温州みかん, デコポン, いよかん, ポンカン]
    zh: [桔子, 砂糖橘, 蜜橘, 沃柑, 柑橘, 丑橘]
    fr: [clémentine, mandarines, mandarine]
    ko: [감귤, 밀감, 한라봉, 천혜향, 레드향]
  picture: tangerine
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 15, pantry: 10}
  shelf_life_source: FoodKeeper 256 (Citrus fruit, lemon, lime, orange, grapefruit, tangerines, clementines)
  grams_per_unit: {piece: 80, bag: 900, box: 2500}
  grams_per_ml: 1
  allergens: [orange]
  is_vegetarian: true
  nutrients:
    kcal: 53
    protein_g: 0.8
    fat_g: 0.3
    carbs_g: 13.3
    salt_g: 0.01
    source: USDA SR28 09218 (Tangerines, (mandarin oranges), raw)

- id: grapefruit
  names:
    en: Grapefruit
    ja: グレープフルーツ
    zh: 西柚
    fr: Pamplemousses
    ko: 자몽
  aliases:
    en: []
    ja: []
    zh: [葡萄柚]
    fr: [pamplemousse, pomelos, pomelo]
    ko: []
  picture: tangerine
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 15, pantry: 10}
  shelf_life_source: FoodKeeper 256 (Citrus fruit, lemon, lime, orange, grapefruit, tangerines, clementines)
  grams_per_unit: {piece: 250}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 42
    protein_g: 0.8
    fat_g: 0.1
    carbs_g: 10.7
    salt_g: 0
    source: USDA SR28 09112 (Grapefruit, raw, pink and red, all areas)

- id: pomelo
  names:
    en: Pomelo
    ja: 文旦
    zh: 柚子
    fr: Pomelo chinois
    ko: 포멜로
  aliases:
    en: []
    ja: [ぶんたん, ザボン]
    zh: [蜜柚, 红心柚]
    fr: []
    ko: []
  picture: tangerine
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 15, pantry: 10}
  shelf_life_source: FoodKeeper 256 (Citrus fruit, lemon, lime, orange, grapefruit, tangerines, clementines)
  grams_per_unit: {piece: 600}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 38
    protein_g: 0.8
    fat_g: 0
    carbs_g: 9.6
    salt_g: 0
    source: USDA SR28 09295 (Pummelo, raw)

- id: lemon
  names:
    en: Lemons
    ja: レモン
    zh: 柠檬
    fr: Citrons
    ko: 레몬
  aliases:
    en: [lemon]
    ja: [檸檬]
    zh: []
    fr: [citron, citrons jaunes, citron jaune]
    ko: []
  picture: lemon
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 15, pantry: 10}
  shelf_life_source: FoodKeeper 256 (Citrus fruit, lemon, lime, orange, grapefruit, tangerines, clementines)
  grams_per_unit: {piece: 100, bag: 500}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 29
    protein_g: 1.1
    fat_g: 0.3
    carbs_g: 9.3
    salt_g: 0.01
    source: USDA SR28 09150 (Lemons, raw, without peel)

- id: lime
  names:
    en: Limes
    ja: ライム
    zh: 青柠
    fr: Citrons verts
    ko: 라임
  aliases:
    en: [lime]
    ja: [すだち, かぼす]
    zh: [青柠檬]
    fr: [citron vert, lime]
    ko: []
  picture: lime
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 15, pantry: 10}
  shelf_life_source: FoodKeeper 256 (Citrus fruit, lemon, lime, orange, grapefruit, tangerines, clementines)
  grams_per_unit: {piece: 67, bag: 350}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 30
    protein_g: 0.7
    fat_g: 0.2
    carbs_g: 10.5
    salt_g: 0.01
    source: USDA SR28 09159 (Limes, raw)

- id: yuzu
  names:
    en: Yuzu
    ja: ゆず
    zh: 香橙
    fr: Yuzu
    ko: 유자
  aliases:
    en: []
    ja: [柚子]
    zh: [日本柚子]
    fr: []
    ko: []
  picture: lemon
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 6}
  shelf_life_source: FoodKeeper 664 (Yuzu, fruit, fresh)
  grams_per_unit: {piece: 100}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 50
    protein_g: 1.2
    fat_g: 0.5
    carbs_g: 14.2
    salt_g: 0
    source: MEXT 07142 ((かんきつ類) ゆず 果皮 生)

- id: strawberry
  names:
    en: Strawberries
    ja: いちご
    zh: 草莓
    fr: Fraises
    ko: 딸기
  aliases:
    en: [strawberry]
    ja: [苺, あまおう, とちおとめ, 紅ほっぺ]
    zh: []
    fr: [fraise, gariguettes, gariguette]
    ko: [설향]
  picture: strawberry
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 240}
  shelf_life_source: FoodKeeper 481 (Strawberries); estimate for fridge
  grams_per_unit: {pack: 300, piece: 15, box: 500}
  grams_per_ml: 0.63
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 32
    protein_g: 0.7
    fat_g: 0.3
    carbs_g: 7.7
    salt_g: 0
    source: USDA SR28 09316 (Strawberries, raw)

- id: blueberry
  names:
    en: Blueberries
    ja: ブルーベリー
    zh: 蓝莓
    fr: Myrtilles
    ko: 블루베리
  aliases:
    en: [blueberry]
    ja: []
    zh: []
    fr: [myrtille, bleuets]
    ko: []
  picture: blueberries
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 10, freezer: 240}
  shelf_life_source: FoodKeeper 254 (Blueberries)
  grams_per_unit: {pack: 150, box: 125}
  grams_per_ml: 0.62
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 57
    protein_g: 0.7
    fat_g: 0.3
    carbs_g: 14.5
    salt_g: 0
    source: USDA SR28 09050 (Blueberries, raw)

- id: raspberry
  names:
    en: Raspberries
    ja: ラズベリー
    zh: 树莓
    fr: Framboises
    ko: 라즈베리
  aliases:
    en: [raspberry]
    ja: []
    zh: [覆盆子]
    fr: [framboise]
    ko: [산딸기]
  picture: strawberry
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 2, freezer: 240}
  shelf_life_source: FoodKeeper 482 (Raspberries)
  grams_per_unit: {pack: 150}
  grams_per_ml: 0.52
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 52
    protein_g: 1.2
    fat_g: 0.7
    carbs_g: 11.9
    salt_g: 0
    source: USDA SR28 09302 (Raspberries, raw)

- id: blackberry
  names:
    en: Blackberries
    ja: ブラックベリー
    zh: 黑莓
    fr: Mûres
    ko: 블랙베리
  aliases:
    en: [blackberry]
    ja: []
    zh: [桑葚]
    fr: [mûre]
    ko: [오디]
  picture: blueberries
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 4, freezer: 360}
  shelf_life_source: FoodKeeper 253 (Berries, blackberries, boysenberries, currant)
  grams_per_unit: {pack: 150}
  grams_per_ml: 0.6
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 43
    protein_g: 1.4
    fat_g: 0.5
    carbs_g: 9.6
    salt_g: 0
    source: USDA SR28 09042 (Blackberries, raw)

- id: cranberry
  names:
    en: Cranberries
    ja: クランベリー
    zh: 蔓越莓
    fr: Canneberges
    ko: 크랜베리
  aliases:
    en: [redcurrants, cranberry]
    ja: []
    zh: []
    fr: [canneberge, cranberries]
    ko: []
  picture: cherries
  unit: bag
  location: fridge
  shelf_life_days: {fridge: 60, freezer: 360}
  shelf_life_source: FoodKeeper 259 (Cranberries)
  grams_per_unit: {bag: 340}
  grams_per_ml: 0.42
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 46
    protein_g: 0.5
    fat_g: 0.1
    carbs_g: 12
    salt_g: 0.01
    source: USDA SR28 09078 (Cranberries, raw)

- id: grape
  names:
    en: Grapes
    ja: ぶどう
    zh: 葡萄
    fr: Raisin
    ko: 포도
  aliases:
    en: [red grapes, green grapes, seedless grapes, grape]
    ja: [葡萄, 巨峰, シャインマスカット, マスカット, デラウェア, ピオーネ]
    zh: [提子, 阳光玫瑰, 巨峰, 红提]
    fr: [raisins, raisin blanc, raisin noir, chasselas]
    ko: [샤인머스캣, 청포도, 거봉, 캠벨]
  picture: grapes
  unit: bunch
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 30}
  shelf_life_source: FoodKeeper 261 (Grapes)
  grams_per_unit: {bunch: 450, pack: 500, bag: 700, piece: 5}
  grams_per_ml: 0.63
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 69
    protein_g: 0.7
    fat_g: 0.2
    carbs_g: 18.1
    salt_g: 0.01
    source: USDA SR28 09132 (Grapes, red or green (European type, such as Thompson seedless), raw)

- id: cherry
  names:
    en: Cherries
    ja: さくらんぼ
    zh: 樱桃
    fr: Cerises
    ko: 체리
  aliases:
    en: [cherry]
    ja: [チェリー, アメリカンチェリー]
    zh: [车厘子]
    fr: [cerise]
    ko: []
  picture: cherries
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 240}
  shelf_life_source: FoodKeeper 483 (Cherries); estimate for fridge
  grams_per_unit: {pack: 300, piece: 8}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 63
    protein_g: 1.1
    fat_g: 0.2
    carbs_g: 16
    salt_g: 0
    source: USDA SR28 09070 (Cherries, sweet, raw)

- id: peach
  names:
    en: Peaches
    ja: 桃
    zh: 桃子
    fr: Pêches
    ko: 복숭아
  aliases:
    en: [peach]
    ja: [白桃, ピーチ, もも]
    zh: [桃, 水蜜桃, 黄桃]
    fr: [pêche, pêches plates, pêche plate]
    ko: [백도, 황도]
  picture: peach
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 4, pantry: 2, freezer: 60}
  shelf_life_source: FoodKeeper 266 (Peaches, nectarines, plums, pears, sapote); estimate for pantry
  grams_per_unit: {piece: 170}
  grams_per_ml: 1
  allergens: [peach]
  is_vegetarian: true
  nutrients:
    kcal: 39
    protein_g: 0.9
    fat_g: 0.2
    carbs_g: 9.5
    salt_g: 0
    source: USDA SR28 09236 (Peaches, yellow, raw)

- id: nectarine
  names:
    en: Nectarines
    ja: ネクタリン
    zh: 油桃
    fr: Nectarines
    ko: 천도복숭아
  aliases:
    en: [nectarine]
    ja: []
    zh: []
    fr: [nectarine, brugnons, brugnon]
    ko: []
  picture: peach
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 4, pantry: 2, freezer: 60}
  shelf_life_source: FoodKeeper 266 (Peaches, nectarines, plums, pears, sapote); estimate for pantry
  grams_per_unit: {piece: 140}
  grams_per_ml: 1
  allergens: [peach]
  is_vegetarian: true
  nutrients:
    kcal: 44
    protein_g: 1.1
    fat_g: 0.3
    carbs_g: 10.6
    salt_g: 0
    source: USDA SR28 09191 (Nectarines, raw)

- id: plum
  names:
    en: Plums
    ja: すもも
    zh: 李子
    fr: Prunes
    ko: 자두
  aliases:
    en: [plum]
    ja: [プラム]
    zh: [西梅, 黑布林]
    fr: [prune, mirabelles, mirabelle, quetsches, quetsche, reines-claudes]
    ko: []
  picture: peach
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 4, pantry: 2, freezer: 60}
  shelf_life_source: FoodKeeper 266 (Peaches, nectarines, plums, pears, sapote); estimate for pantry
  grams_per_unit: {piece: 66, pack: 400}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 46
    protein_g: 0.7
    fat_g: 0.3
    carbs_g: 11.4
    salt_g: 0
    source: USDA SR28 09279 (Plums, raw)

- id: apricot
  names:
    en: Apricots
    ja: あんず
    zh: 杏
    fr: Abricots
    ko: 살구
  aliases:
    en: [apricot]
    ja: [アプリコット]
    zh: [杏子]
    fr: [abricot]
    ko: []
  picture: peach
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 3}
  shelf_life_source: FoodKeeper 249 (Apricots)
  grams_per_unit: {piece: 40, pack: 350}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 48
    protein_g: 1.4
    fat_g: 0.4
    carbs_g: 11.1
    salt_g: 0
    source: USDA SR28 09021 (Apricots, raw)

- id: persimmon
  names:
    en: Persimmons
    ja: 柿
    zh: 柿子
    fr: Kakis
    ko: 감
  aliases:
    en: [sharon fruit, persimmon]
    ja: [かき, 富有柿, 種なし柿]
    zh: [脆柿]
    fr: [kaki]
    ko: [단감, 홍시, 대봉]
  picture: pumpkin
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 10, pantry: 4}
  shelf_life_source: estimate
  grams_per_unit: {piece: 180}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 63
    protein_g: 0.4
    fat_g: 0.2
    carbs_g: 15.9
    salt_g: 0
    source: MEXT 07049 (かき 甘がき 生)

- id: fig
  names:
    en: Figs
    ja: いちじく
    zh: 无花果
    fr: Figues
    ko: 무화과
  aliases:
    en: [fig]
    ja: [無花果]
    zh: []
    fr: [figue]
    ko: []
  picture: chestnut
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 3}
  shelf_life_source: estimate
  grams_per_unit: {piece: 50, pack: 300}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 74
    protein_g: 0.8
    fat_g: 0.3
    carbs_g: 19.2
    salt_g: 0
    source: USDA SR28 09089 (Figs, raw)

- id: kiwi
  names:
    en: Kiwis
    ja: キウイ
    zh: 猕猴桃
    fr: Kiwis
    ko: 키위
  aliases:
    en: [kiwifruit, kiwi]
    ja: [キウイフルーツ, ゴールドキウイ]
    zh: [奇异果]
    fr: [kiwi]
    ko: [골드키위, 참다래]
  picture: kiwi_fruit
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 4, pantry: 3}
  shelf_life_source: FoodKeeper 263 (Kiwi fruit); estimate for pantry
  grams_per_unit: {piece: 80, pack: 480}
  grams_per_ml: 1
  allergens: [kiwi]
  is_vegetarian: true
  nutrients:
    kcal: 61
    protein_g: 1.1
    fat_g: 0.5
    carbs_g: 14.7
    salt_g: 0.01
    source: USDA SR28 09148 (Kiwifruit, green, raw)

- id: melon
  names:
    en: Melon
    ja: メロン
    zh: 哈密瓜
    fr: Melon
    ko: 멜론
  aliases:
    en: [cantaloupe, honeydew]
    ja: []
    zh: [蜜瓜]
    fr: [melon charentais]
    ko: [메론]
  picture: melon
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 10, pantry: 3}
  shelf_life_source: FoodKeeper 496 (Cantaloupe)
  grams_per_unit: {piece: 900}
  grams_per_ml: 0.67
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 34
    protein_g: 0.8
    fat_g: 0.2
    carbs_g: 8.2
    salt_g: 0.04
    source: USDA SR28 09181 (Melons, cantaloupe, raw)

- id: korean_melon
  names:
    en: Korean melon
    ja: まくわうり
    zh: 香瓜
    fr: Melon coréen
    ko: 참외
  aliases:
    en: [chamoe]
    ja: []
    zh: [甜瓜]
    fr: []
    ko: []
  picture: melon
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 10, pantry: 4}
  shelf_life_source: estimate
  grams_per_unit: {piece: 300}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 34
    protein_g: 0.8
    fat_g: 0.1
    carbs_g: 7.8
    salt_g: 0
    source: MEXT 07130 (まくわうり 黄肉種 生)

- id: watermelon
  names:
    en: Watermelon
    ja: すいか
    zh: 西瓜
    fr: Pastèque
    ko: 수박
  aliases:
    en: []
    ja: [西瓜]
    zh: [麒麟瓜]
    fr: []
    ko: []
  picture: watermelon
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 3, pantry: 1}
  shelf_life_source: FoodKeeper 495 (Watermelon)
  grams_per_unit: {piece: 3000, slice: 280}
  grams_per_ml: 0.64
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 30
    protein_g: 0.6
    fat_g: 0.1
    carbs_g: 7.5
    salt_g: 0
    source: USDA SR28 09326 (Watermelon, raw)

- id: pineapple
  names:
    en: Pineapple
    ja: パイナップル
    zh: 菠萝
    fr: Ananas
    ko: 파인애플
  aliases:
    en: []
    ja: [パイン, カットパイン]
    zh: [凤梨]
    fr: []
    ko: []
  picture: pineapple
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 6, pantry: 2, freezer: 300}
  shelf_life_source: FoodKeeper 267 (Pineapple); estimate for pantry
  grams_per_unit: {piece: 900}
  grams_per_ml: 0.7
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 50
    protein_g: 0.5
    fat_g: 0.1
    carbs_g: 13.1
    salt_g: 0
    source: USDA SR28 09266 (Pineapple, raw, all varieties)

- id: mango
  names:
    en: Mangoes
    ja: マンゴー
    zh: 芒果
    fr: Mangues
    ko: 망고
  aliases:
    en: [mango]
    ja: []
    zh: []
    fr: [mangue]
    ko: [애플망고]
  picture: mango
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 7, pantry: 4, freezer: 180}
  shelf_life_source: FoodKeeper 265 (Papaya, mango, feijoa, passion fruit, casaba melon)
  grams_per_unit: {piece: 250}
  grams_per_ml: 0.7
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 60
    protein_g: 0.8
    fat_g: 0.4
    carbs_g: 15
    salt_g: 0
    source: USDA SR28 09176 (Mangos, raw)

- id: papaya
  names:
    en: Papaya
    ja: パパイヤ
    zh: 木瓜
    fr: Papaye
    ko: 파파야
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: mango
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 7, pantry: 4, freezer: 180}
  shelf_life_source: FoodKeeper 265 (Papaya, mango, feijoa, passion fruit, casaba melon)
  grams_per_unit: {piece: 450}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 43
    protein_g: 0.5
    fat_g: 0.3
    carbs_g: 10.8
    salt_g: 0.02
    source: USDA SR28 09226 (Papayas, raw)

- id: lychee
  names:
    en: Lychees
    ja: ライチ
    zh: 荔枝
    fr: Litchis
    ko: 리치
  aliases:
    en: [longan, lychee]
    ja: []
    zh: [龙眼, 桂圆]
    fr: [litchi]
    ko: []
  picture: strawberry
  unit: g
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 360}
  shelf_life_source: FoodKeeper 252 (Berries, cherries, goose berries, lychee)
  grams_per_unit: {piece: 10}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 66
    protein_g: 0.8
    fat_g: 0.4
    carbs_g: 16.5
    salt_g: 0
    source: USDA SR28 09164 (Litchis, raw)

- id: dragon_fruit
  names:
    en: Dragon fruit
    ja: ドラゴンフルーツ
    zh: 火龙果
    fr: Fruit du dragon
    ko: 용과
  aliases:
    en: [pitaya]
    ja: []
    zh: []
    fr: [pitaya]
    ko: []
  picture: mango
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 7, pantry: 3}
  shelf_life_source: FoodKeeper 480 (Pitaya/dragon fruit); estimate for fridge
  grams_per_unit: {piece: 300}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 52
    protein_g: 1.4
    fat_g: 0.3
    carbs_g: 11.8
    salt_g: 0
    source: MEXT 07111 (ドラゴンフルーツ 生)

- id: passion_fruit
  names:
    en: Passion fruit
    ja: パッションフルーツ
    zh: 百香果
    fr: Fruits de la passion
    ko: 패션프루트
  aliases:
    en: []
    ja: []
    zh: []
    fr: [fruit de la passion]
    ko: [백향과]
  picture: mango
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 7, pantry: 4, freezer: 180}
  shelf_life_source: FoodKeeper 265 (Papaya, mango, feijoa, passion fruit, casaba melon)
  grams_per_unit: {piece: 18}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 97
    protein_g: 2.2
    fat_g: 0.7
    carbs_g: 23.4
    salt_g: 0.07
    source: USDA SR28 09231 (Passion-fruit, (granadilla), purple, raw)

- id: pomegranate
  names:
    en: Pomegranate
    ja: ざくろ
    zh: 石榴
    fr: Grenade
    ko: 석류
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: red_apple
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 60, pantry: 3}
  shelf_life_source: FoodKeeper 269 (Pomegranate)
  grams_per_unit: {piece: 280}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 83
    protein_g: 1.7
    fat_g: 1.2
    carbs_g: 18.7
    salt_g: 0.01
    source: USDA SR28 09286 (Pomegranates, raw)

- id: avocado
  names:
    en: Avocados
    ja: アボカド
    zh: 牛油果
    fr: Avocats
    ko: 아보카도
  aliases:
    en: [Hass avocado, avocado]
    ja: [アボガド]
    zh: [鳄梨]
    fr: [avocat]
    ko: []
  picture: avocado
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 3, pantry: 3}
  shelf_life_source: FoodKeeper 250 (Avocados); estimate for pantry
  grams_per_unit: {piece: 140}
  grams_per_ml: 0.63
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 160
    protein_g: 2
    fat_g: 14.7
    carbs_g: 8.5
    salt_g: 0.02
    source: USDA SR28 09037 (Avocados, raw, all commercial varieties)

- id: coconut
  names:
    en: Coconut
    ja: ココナッツ
    zh: 椰子
    fr: Noix de coco
    ko: 코코넛
  aliases:
    en: []
    ja: []
    zh: [椰青]
    fr: []
    ko: []
  picture: coconut
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 17, pantry: 7}
  shelf_life_source: FoodKeeper 258 (Coconuts, fresh)
  grams_per_unit: {piece: 400}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 354
    protein_g: 3.3
    fat_g: 33.5
    carbs_g: 15.2
    salt_g: 0.05
    source: USDA SR28 12104 (Nuts, coconut meat, raw)

- id: chestnut
  names:
    en: Chestnuts
    ja: 栗
    zh: 板栗
    fr: Châtaignes
    ko: 밤
  aliases:
    en: [chestnut]
    ja: [くり, 甘栗]
    zh: [栗子]
    fr: [châtaigne, marrons, marron]
    ko: [알밤, 맛밤]
  picture: chestnut
  unit: bag
  location: fridge
  shelf_life_days: {fridge: 21, freezer: 180}
  shelf_life_source: estimate
  grams_per_unit: {bag: 400, piece: 12}
  grams_per_ml: 1
  allergens: [tree_nut]
  is_vegetarian: true
  nutrients:
    kcal: 147
    protein_g: 2.8
    fat_g: 0.5
    carbs_g: 36.9
    salt_g: 0
    source: MEXT 05010 ((くり類) 日本ぐり 生)
