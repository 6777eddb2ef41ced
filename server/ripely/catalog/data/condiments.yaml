- id: vegetable_oil
  names:
    en: Vegetable oil
    ja: サラダ油
    zh: 食用油
    fr: Huile végétale
    ko: 식용유
  aliases:
    en: [oil, cooking oil, canola oil, sunflower oil, rapeseed oil]
    ja: [サラダあぶら, 油, あぶら, キャノーラ油, 米油, サラダオイル]
    zh: [油, 植物油, 菜籽油, 葵花籽油, 玉米油, 调和油]
    fr: [huile, huile de tournesol, huile de colza]
    ko: [카놀라유, 포도씨유, 해바라기유, 기름]
  picture: oil_droplet
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: FoodKeeper 520 (Canola oil)
  grams_per_unit: {bottle: 920}
  grams_per_ml: 0.92
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 884
    protein_g: 0
    fat_g: 100
    carbs_g: 0
    salt_g: 0
    source: USDA SR28 04582 (Oil, canola)

- id: olive_oil
  names:
    en: Olive oil
    ja: オリーブオイル
    zh: 橄榄油
    fr: Huile d'olive
    ko: 올리브유
  aliases:
    en: [extra virgin olive oil, EVOO]
    ja: [オリーブ油, エキストラバージンオイル]
    zh: []
    fr: [huile d'olive vierge extra]
    ko: [올리브오일]
  picture: olive
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 270}
  shelf_life_source: FoodKeeper 227 (Oils, olive or vegetable)
  grams_per_unit: {bottle: 690}
  grams_per_ml: 0.92
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 884
    protein_g: 0
    fat_g: 100
    carbs_g: 0
    salt_g: 0.01
    source: USDA SR28 04053 (Oil, olive, salad or cooking)

- id: peanut_oil
  names:
    en: Peanut oil
    ja: ピーナッツオイル
    zh: 花生油
    fr: Huile d'arachide
    ko: 땅콩기름
  aliases:
    en: [groundnut oil]
    ja: [落花生油]
    zh: []
    fr: []
    ko: []
  picture: oil_droplet
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 270}
  shelf_life_source: FoodKeeper 227 (Oils, olive or vegetable)
  grams_per_unit: {bottle: 920}
  grams_per_ml: 0.92
  allergens: [peanut]
  is_vegetarian: true
  nutrients:
    kcal: 884
    protein_g: 0
    fat_g: 100
    carbs_g: 0
    salt_g: 0
    source: USDA SR28 04042 (Oil, peanut, salad or cooking)

- id: sesame_oil
  names:
    en: Sesame oil
    ja: ごま油
    zh: 香油
    fr: Huile de sésame
    ko: 참기름
  aliases:
    en: [toasted sesame oil]
    ja: [胡麻油, ごまあぶら]
    zh: [芝麻油, 麻油]
    fr: []
    ko: []
  picture: oil_droplet
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 730}
  shelf_life_source: FoodKeeper 612 (Sesame oil)
  grams_per_unit: {bottle: 200}
  grams_per_ml: 0.92
  allergens: [sesame]
  is_vegetarian: true
  nutrients:
    kcal: 884
    protein_g: 0
    fat_g: 100
    carbs_g: 0
    salt_g: 0
    source: USDA SR28 04058 (Oil, sesame, salad or cooking)

- id: perilla_oil
  names:
    en: Perilla oil
    ja: えごま油
    zh: 紫苏油
    fr: Huile de périlla
    ko: 들기름
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: oil_droplet
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 160}
  grams_per_ml: 0.92
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 897
    protein_g: 0
    fat_g: 100
    carbs_g: 0
    salt_g: 0
    source: MEXT 14024 ((植物油脂類) えごま油)

- id: coconut_oil
  names:
    en: Coconut oil
    ja: ココナッツオイル
    zh: 椰子油
    fr: Huile de coco
    ko: 코코넛 오일
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: coconut
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 1095}
  shelf_life_source: FoodKeeper 454 (Coconut oil)
  grams_per_unit: {jar: 400}
  grams_per_ml: 0.92
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 892
    protein_g: 0
    fat_g: 99.1
    carbs_g: 0
    salt_g: 0
    source: USDA SR28 04047 (Oil, coconut)

- id: chili_oil
  names:
    en: Chili oil
    ja: ラー油
    zh: 辣椒油
    fr: Huile pimentée
    ko: 고추기름
  aliases:
    en: [chilli oil, chili crisp]
    ja: [辣油, 食べるラー油]
    zh: [红油, 老干妈, 油辣椒]
    fr: []
    ko: [라유]
  picture: red_jar
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 365}
  shelf_life_source: estimate
  grams_per_unit: {jar: 200, bottle: 35}
  grams_per_ml: 0.92
  allergens: [peanut, soy, sesame]
  is_vegetarian: true
  nutrients:
    kcal: 887
    protein_g: 0.1
    fat_g: 99.8
    carbs_g: 0
    salt_g: 0
    source: MEXT 17006 (<調味料類> (辛味調味料類) ラー油)

- id: lard
  names:
    en: Lard
    ja: ラード
    zh: 猪油
    fr: Saindoux
    ko: 라드
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: [돼지기름]
  picture: butter
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {pack: 250}
  grams_per_ml: 0.87
  allergens: [pork]
  is_vegetarian: false
  nutrients:
    kcal: 902
    protein_g: 0
    fat_g: 100
    carbs_g: 0
    salt_g: 0
    source: USDA SR28 04002 (Lard)

- id: soy_sauce
  names:
    en: Soy sauce
    ja: 醤油
    zh: 生抽
    fr: Sauce soja
    ko: 간장
  aliases:
    en: [light soy sauce, soya sauce, shoyu, tamari, Kikkoman]
    ja: [しょうゆ, しょう油, 濃口醤油, こいくちしょうゆ, 丸大豆しょうゆ, 薄口醤油]
    zh: [酱油, 味极鲜, 蒸鱼豉油]
    fr: [sauce soja salée]
    ko: [진간장, 양조간장]
  picture: brown_jar
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 540, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 590}
  grams_per_ml: 1.18
  allergens: [gluten, soy]
  is_vegetarian: true
  nutrients:
    kcal: 77
    protein_g: 7.7
    fat_g: 0
    carbs_g: 7.9
    salt_g: 14.5
    source: MEXT 17007 (<調味料類> (しょうゆ類) こいくちしょうゆ)

- id: dark_soy_sauce
  names:
    en: Dark soy sauce
    ja: たまり醤油
    zh: 老抽
    fr: Sauce soja foncée
    ko: 노두유
  aliases:
    en: []
    ja: [中国たまり醤油]
    zh: []
    fr: []
    ko: [노추]
  picture: brown_jar
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 540, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 600}
  grams_per_ml: 1.2
  allergens: [gluten, soy]
  is_vegetarian: true
  nutrients:
    kcal: 111
    protein_g: 11.8
    fat_g: 0
    carbs_g: 15.9
    salt_g: 13
    source: MEXT 17009 (<調味料類> (しょうゆ類) たまりしょうゆ)

- id: soup_soy_sauce
  names:
    en: Soup soy sauce
    ja: クッカンジャン
    zh: 韩式汤酱油
    fr: Sauce soja pour soupe
    ko: 국간장
  aliases:
    en: []
    ja: [韓国スープ醤油]
    zh: []
    fr: []
    ko: [조선간장]
  picture: brown_jar
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 540, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 590}
  grams_per_ml: 1.18
  allergens: [gluten, soy]
  is_vegetarian: true
  nutrients:
    kcal: 60
    protein_g: 5.7
    fat_g: 0
    carbs_g: 5.8
    salt_g: 16
    source: MEXT 17008 (<調味料類> (しょうゆ類) うすくちしょうゆ)

- id: miso
  names:
    en: Miso
    ja: 味噌
    zh: 味噌
    fr: Miso
    ko: 미소
  aliases:
    en: [miso paste, white miso, red miso]
    ja: [みそ, 合わせみそ, 信州みそ, 白みそ, 赤みそ, だし入りみそ]
    zh: []
    fr: [pâte miso]
    ko: [미소된장]
  picture: brown_jar
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 365}
  shelf_life_source: FoodKeeper 169 (Miso)
  grams_per_unit: {pack: 750}
  grams_per_ml: 1.2
  allergens: [gluten, soy]
  is_vegetarian: true
  nutrients:
    kcal: 182
    protein_g: 12.5
    fat_g: 6
    carbs_g: 21.9
    salt_g: 12.4
    source: MEXT 17045 (<調味料類> (みそ類) 米みそ 淡色辛みそ)

- id: doenjang
  names:
    en: Doenjang
    ja: テンジャン
    zh: 大酱
    fr: Doenjang
    ko: 된장
  aliases:
    en: [soybean paste]
    ja: []
    zh: [黄豆酱]
    fr: []
    ko: [재래된장]
  picture: brown_jar
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 365}
  shelf_life_source: FoodKeeper 169 (Miso)
  grams_per_unit: {pack: 500}
  grams_per_ml: 1.2
  allergens: [gluten, soy]
  is_vegetarian: true
  nutrients:
    kcal: 207
    protein_g: 17.2
    fat_g: 10.5
    carbs_g: 14.5
    salt_g: 10.9
    source: MEXT 17048 (<調味料類> (みそ類) 豆みそ)

- id: gochujang
  names:
    en: Gochujang
    ja: コチュジャン
    zh: 韩式辣酱
    fr: Gochujang
    ko: 고추장
  aliases:
    en: [Korean chili paste]
    ja: []
    zh: []
    fr: []
    ko: [태양초고추장, 초고추장]
  picture: red_jar
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 365}
  shelf_life_source: estimate
  grams_per_unit: {pack: 500}
  grams_per_ml: 1.25
  allergens: [gluten, soy]
  is_vegetarian: true
  nutrients:
    kcal: 249
    protein_g: 8.5
    fat_g: 7.7
    carbs_g: 38.1
    salt_g: 7.3
    source: MEXT 17106 (<調味料類> (調味ソース類) テンメンジャン)

- id: ssamjang
  names:
    en: Ssamjang
    ja: サムジャン
    zh: 包饭酱
    fr: Ssamjang
    ko: 쌈장
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: red_jar
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 365}
  shelf_life_source: estimate
  grams_per_unit: {pack: 500}
  grams_per_ml: 1.2
  allergens: [gluten, soy, sesame]
  is_vegetarian: true
  nutrients:
    kcal: 206
    protein_g: 9.7
    fat_g: 3
    carbs_g: 37.9
    salt_g: 6.1
    source: MEXT 17044 (<調味料類> (みそ類) 米みそ 甘みそ)

- id: black_bean_paste
  names:
    en: Black bean paste
    ja: チュンジャン
    zh: 春酱
    fr: Pâte de soja noir
    ko: 춘장
  aliases:
    en: [chunjang]
    ja: []
    zh: [炸酱]
    fr: []
    ko: [짜장]
  picture: brown_jar
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 365}
  shelf_life_source: estimate
  grams_per_unit: {pack: 250}
  grams_per_ml: 1.2
  allergens: [gluten, soy]
  is_vegetarian: true
  nutrients:
    kcal: 249
    protein_g: 8.5
    fat_g: 7.7
    carbs_g: 38.1
    salt_g: 7.3
    source: MEXT 17106 (<調味料類> (調味ソース類) テンメンジャン)

- id: doubanjiang
  names:
    en: Doubanjiang
    ja: 豆板醤
    zh: 豆瓣酱
    fr: Doubanjiang
    ko: 두반장
  aliases:
    en: [chili bean paste, chilli bean sauce]
    ja: [トウバンジャン]
    zh: [郫县豆瓣, 郫县豆瓣酱]
    fr: [pâte de piment]
    ko: []
  picture: red_jar
  unit: jar
  location: fridge
  shelf_life_days: {fridge: 365}
  shelf_life_source: estimate
  grams_per_unit: {jar: 230}
  grams_per_ml: 1.2
  allergens: [gluten, soy]
  is_vegetarian: true
  nutrients:
    kcal: 49
    protein_g: 2
    fat_g: 2.3
    carbs_g: 7.9
    salt_g: 17.8
    source: MEXT 17004 (<調味料類> (辛味調味料類) トウバンジャン)

- id: sweet_bean_sauce
  names:
    en: Sweet bean sauce
    ja: 甜麺醤
    zh: 甜面酱
    fr: Sauce de soja sucrée épaisse
    ko: 첨면장
  aliases:
    en: [tianmianjiang]
    ja: [テンメンジャン]
    zh: []
    fr: [tianmianjiang]
    ko: []
  picture: brown_jar
  unit: jar
  location: fridge
  shelf_life_days: {fridge: 365}
  shelf_life_source: estimate
  grams_per_unit: {jar: 200}
  grams_per_ml: 1.25
  allergens: [gluten, soy, sesame]
  is_vegetarian: true
  nutrients:
    kcal: 249
    protein_g: 8.5
    fat_g: 7.7
    carbs_g: 38.1
    salt_g: 7.3
    source: MEXT 17106 (<調味料類> (調味ソース類) テンメンジャン)

- id: fermented_black_bean
  names:
    en: Fermented black beans
    ja: 豆豉
    zh: 豆豉
    fr: Haricots noirs fermentés
    ko: 두시
  aliases:
    en: [black bean sauce, douchi, fermented black bean]
    ja: [トウチ, 豆豉醤]
    zh: []
    fr: []
    ko: []
  picture: brown_jar
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 630, fridge: 180}
  shelf_life_source: FoodKeeper 433 (Black bean sauce); estimate for fridge
  grams_per_unit: {jar: 200}
  grams_per_ml: 0.7
  allergens: [gluten, soy]
  is_vegetarian: true
  nutrients:
    kcal: 248
    protein_g: 18.6
    fat_g: 8.1
    carbs_g: 31.5
    salt_g: 14.2
    source: MEXT 04049 (だいず [納豆類] 寺納豆)

- id: oyster_sauce
  names:
    en: Oyster sauce
    ja: オイスターソース
    zh: 蚝油
    fr: Sauce d'huître
    ko: 굴소스
  aliases:
    en: []
    ja: []
    zh: [耗油]
    fr: [sauce huître]
    ko: []
  picture: brown_jar
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 365, pantry: 630}
  shelf_life_source: FoodKeeper 434 (Oyster sauce); estimate for fridge
  grams_per_unit: {bottle: 300}
  grams_per_ml: 1.2
  allergens: [gluten, fish, soy, mollusc]
  is_vegetarian: false
  nutrients:
    kcal: 105
    protein_g: 7.7
    fat_g: 0.3
    carbs_g: 18.3
    salt_g: 11.4
    source: MEXT 17031 (<調味料類> (調味ソース類) オイスターソース)

- id: fish_sauce
  names:
    en: Fish sauce
    ja: ナンプラー
    zh: 鱼露
    fr: Sauce nuoc-mâm
    ko: 액젓
  aliases:
    en: [nam pla]
    ja: [魚醤]
    zh: []
    fr: [nuoc-mâm, sauce poisson]
    ko: [멸치액젓, 까나리액젓, 피시소스, 참치액]
  picture: brown_jar
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 730, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 300}
  grams_per_ml: 1.2
  allergens: [crustacean, fish]
  is_vegetarian: false
  nutrients:
    kcal: 47
    protein_g: 9.1
    fat_g: 0.1
    carbs_g: 2.7
    salt_g: 22.9
    source: MEXT 17107 (<調味料類> (調味ソース類) 魚醤油 ナンプラー)

- id: salted_shrimp
  names:
    en: Salted shrimp
    ja: アミの塩辛
    zh: 虾酱
    fr: Crevettes salées
    ko: 새우젓
  aliases:
    en: [shrimp paste]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: shrimp
  unit: jar
  location: fridge
  shelf_life_days: {fridge: 180, freezer: 365}
  shelf_life_source: estimate
  grams_per_unit: {jar: 250}
  grams_per_ml: 1.15
  allergens: [crustacean]
  is_vegetarian: false
  nutrients:
    kcal: 62
    protein_g: 12.9
    fat_g: 1.1
    carbs_g: 0.8
    salt_g: 19.8
    source: MEXT 10364 (<その他> あみ 塩辛)

- id: hoisin_sauce
  names:
    en: Hoisin sauce
    ja: 海鮮醤
    zh: 海鲜酱
    fr: Sauce hoisin
    ko: 해선장
  aliases:
    en: [hoisin]
    ja: []
    zh: []
    fr: []
    ko: [호이신 소스]
  picture: brown_jar
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 630, fridge: 180}
  shelf_life_source: FoodKeeper 435 (Hoisin sauce); estimate for fridge
  grams_per_unit: {jar: 240}
  grams_per_ml: 1.1
  allergens: [gluten, soy, sesame]
  is_vegetarian: true
  nutrients:
    kcal: 220
    protein_g: 3.3
    fat_g: 3.4
    carbs_g: 44.1
    salt_g: 4.04
    source: USDA SR28 06175 (Sauce, hoisin, ready-to-serve)

- id: teriyaki_sauce
  names:
    en: Teriyaki sauce
    ja: 照り焼きのたれ
    zh: 照烧汁
    fr: Sauce teriyaki
    ko: 데리야키 소스
  aliases:
    en: []
    ja: [てりやきソース]
    zh: [照烧酱]
    fr: [sauce soja sucrée]
    ko: []
  picture: brown_jar
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 540, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 300}
  grams_per_ml: 1.2
  allergens: [gluten, soy]
  is_vegetarian: true
  nutrients:
    kcal: 89
    protein_g: 5.9
    fat_g: 0
    carbs_g: 15.6
    salt_g: 9.58
    source: USDA SR28 06112 (Sauce, teriyaki, ready-to-serve)

- id: yakiniku_sauce
  names:
    en: Yakiniku sauce
    ja: 焼肉のたれ
    zh: 烤肉酱
    fr: Sauce yakiniku
    ko: 불고기 양념
  aliases:
    en: [Korean barbecue sauce, bulgogi sauce]
    ja: [やきにくのたれ, 焼き肉のたれ, 黄金の味]
    zh: []
    fr: []
    ko: [갈비 양념]
  picture: brown_jar
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 365, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 300}
  grams_per_ml: 1.2
  allergens: [gluten, soy, sesame, apple, kiwi, peach]
  is_vegetarian: true
  nutrients:
    kcal: 165
    protein_g: 4.3
    fat_g: 2.2
    carbs_g: 32.3
    salt_g: 8.3
    source: MEXT 17113 (<調味料類> (調味ソース類) 焼き肉のたれ)

- id: tonkatsu_sauce
  names:
    en: Tonkatsu sauce
    ja: 中濃ソース
    zh: 猪排酱
    fr: Sauce tonkatsu
    ko: 돈가스 소스
  aliases:
    en: [okonomiyaki sauce, brown sauce, HP sauce]
    ja: [ちゅうのうソース, ソース, とんかつソース, お好みソース, 焼きそばソース]
    zh: []
    fr: []
    ko: [돈까스 소스]
  picture: brown_jar
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 365, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 350}
  grams_per_ml: 1.18
  allergens: [gluten, fish, soy, celery, mollusc, pork, chicken, apple, peach]
  is_vegetarian: false
  nutrients:
    kcal: 132
    protein_g: 0.8
    fat_g: 0.1
    carbs_g: 30.9
    salt_g: 5.8
    source: MEXT 17002 (<調味料類> (ウスターソース類) 中濃ソース)

- id: worcestershire_sauce
  names:
    en: Worcestershire sauce
    ja: ウスターソース
    zh: 伍斯特酱
    fr: Sauce Worcestershire
    ko: 우스터 소스
  aliases:
    en: [Worcester sauce, Lea & Perrins]
    ja: []
    zh: [辣酱油]
    fr: [sauce anglaise]
    ko: []
  picture: brown_jar
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 365, fridge: 180}
  shelf_life_source: FoodKeeper 362 (Worcestershire sauce); estimate for fridge
  grams_per_unit: {bottle: 170}
  grams_per_ml: 1.15
  allergens: [gluten, fish, soy, celery, apple]
  is_vegetarian: false
  nutrients:
    kcal: 78
    protein_g: 0
    fat_g: 0
    carbs_g: 19.5
    salt_g: 2.45
    source: USDA SR28 06971 (Sauce, worcestershire)

- id: ponzu
  names:
    en: Ponzu
    ja: ポン酢
    zh: 柚子醋
    fr: Sauce ponzu
    ko: 폰즈
  aliases:
    en: []
    ja: [ぽんず, 味ぽん, ぽん酢しょうゆ]
    zh: []
    fr: []
    ko: []
  picture: brown_jar
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 365, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 400}
  grams_per_ml: 1.12
  allergens: [gluten, fish, soy, orange]
  is_vegetarian: false
  nutrients:
    kcal: 49
    protein_g: 3.4
    fat_g: 0.1
    carbs_g: 7.4
    salt_g: 5.8
    source: MEXT 17110 (<調味料類> (調味ソース類) ぽん酢しょうゆ)

- id: mentsuyu
  names:
    en: Mentsuyu
    ja: めんつゆ
    zh: 日式面汁
    fr: Sauce tsuyu
    ko: 쯔유
  aliases:
    en: [noodle soup base]
    ja: [麺つゆ, つゆの素, 白だし, 追いがつおつゆ]
    zh: []
    fr: [tsuyu]
    ko: [메밀장국]
  picture: brown_jar
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 365, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 580}
  grams_per_ml: 1.17
  allergens: [gluten, fish, soy]
  is_vegetarian: false
  nutrients:
    kcal: 98
    protein_g: 4.5
    fat_g: 0
    carbs_g: 20
    salt_g: 9.9
    source: MEXT 17030 (<調味料類> (だし類) めんつゆ 三倍濃縮)

- id: mirin
  names:
    en: Mirin
    ja: みりん
    zh: 味醂
    fr: Mirin
    ko: 맛술
  aliases:
    en: []
    ja: [味醂, 本みりん, みりん風調味料]
    zh: [味淋]
    fr: []
    ko: [미림, 미향]
  picture: sake
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 365, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 580}
  grams_per_ml: 1.17
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 241
    protein_g: 0.3
    fat_g: 0
    carbs_g: 43.2
    salt_g: 0
    source: MEXT 16025 (<アルコール飲料類> (混成酒類) みりん 本みりん)

- id: cooking_sake
  names:
    en: Cooking sake
    ja: 料理酒
    zh: 日式料理酒
    fr: Saké de cuisine
    ko: 요리용 청주
  aliases:
    en: [cooking wine]
    ja: [りょうりしゅ, 料理用清酒]
    zh: []
    fr: []
    ko: [요리술]
  picture: sake
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 365, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 500}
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

- id: shaoxing_wine
  names:
    en: Shaoxing wine
    ja: 紹興酒
    zh: 料酒
    fr: Vin de Shaoxing
    ko: 사오싱주
  aliases:
    en: [Chinese cooking wine]
    ja: [しょうこうしゅ]
    zh: [黄酒, 绍兴酒, 花雕酒]
    fr: []
    ko: [소흥주]
  picture: sake
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 730, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 500}
  grams_per_ml: 1
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 126
    protein_g: 1.7
    fat_g: 0
    carbs_g: 5.1
    salt_g: 0
    source: MEXT 16013 (<アルコール飲料類> (醸造酒類) 紹興酒)

- id: vinegar
  names:
    en: Vinegar
    ja: 酢
    zh: 白醋
    fr: Vinaigre
    ko: 식초
  aliases:
    en: [white vinegar, malt vinegar]
    ja: [お酢, 穀物酢, こくもつす]
    zh: [醋]
    fr: [vinaigre blanc]
    ko: [양조식초]
  picture: yellow_jar
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 730, fridge: 180}
  shelf_life_source: FoodKeeper 361 (Vinegar); estimate for fridge
  grams_per_unit: {bottle: 500}
  grams_per_ml: 1
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 37
    protein_g: 0.1
    fat_g: 0
    carbs_g: 2.4
    salt_g: 0
    source: MEXT 17015 (<調味料類> (食酢類) 穀物酢)

- id: rice_vinegar
  names:
    en: Rice vinegar
    ja: 米酢
    zh: 米醋
    fr: Vinaigre de riz
    ko: 쌀식초
  aliases:
    en: [rice wine vinegar]
    ja: [こめず, すし酢]
    zh: []
    fr: []
    ko: [현미식초]
  picture: yellow_jar
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 730, fridge: 180}
  shelf_life_source: FoodKeeper 361 (Vinegar); estimate for fridge
  grams_per_unit: {bottle: 500}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 59
    protein_g: 0.2
    fat_g: 0
    carbs_g: 7.4
    salt_g: 0
    source: MEXT 17016 (<調味料類> (食酢類) 米酢)

- id: black_vinegar
  names:
    en: Black vinegar
    ja: 黒酢
    zh: 陈醋
    fr: Vinaigre noir
    ko: 흑초
  aliases:
    en: [Chinkiang vinegar]
    ja: [くろず]
    zh: [香醋, 老陈醋, 镇江香醋]
    fr: []
    ko: []
  picture: brown_jar
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 730, fridge: 180}
  shelf_life_source: FoodKeeper 361 (Vinegar); estimate for fridge
  grams_per_unit: {bottle: 500}
  grams_per_ml: 1
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 66
    protein_g: 1
    fat_g: 0
    carbs_g: 9
    salt_g: 0
    source: MEXT 17090 (<調味料類> (食酢類) 黒酢)

- id: wine_vinegar
  names:
    en: Wine vinegar
    ja: ワインビネガー
    zh: 葡萄酒醋
    fr: Vinaigre de vin
    ko: 와인 식초
  aliases:
    en: [red wine vinegar, white wine vinegar, sherry vinegar]
    ja: []
    zh: []
    fr: [vinaigre de Xérès]
    ko: []
  picture: red_jar
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 730, fridge: 180}
  shelf_life_source: FoodKeeper 361 (Vinegar); estimate for fridge
  grams_per_unit: {bottle: 500}
  grams_per_ml: 1
  allergens: [sulphite]
  is_vegetarian: true
  nutrients:
    kcal: 19
    protein_g: 0
    fat_g: 0
    carbs_g: 0.3
    salt_g: 0.02
    source: USDA SR28 02068 (Vinegar, red wine)

- id: balsamic_vinegar
  names:
    en: Balsamic vinegar
    ja: バルサミコ酢
    zh: 意大利黑醋
    fr: Vinaigre balsamique
    ko: 발사믹 식초
  aliases:
    en: [balsamic]
    ja: [バルサミコ]
    zh: []
    fr: [balsamique]
    ko: [발사믹]
  picture: brown_jar
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 1460, fridge: 180}
  shelf_life_source: FoodKeeper 669 (Balsamic vinegar); estimate for fridge
  grams_per_unit: {bottle: 265}
  grams_per_ml: 1.07
  allergens: [sulphite]
  is_vegetarian: true
  nutrients:
    kcal: 88
    protein_g: 0.5
    fat_g: 0
    carbs_g: 17
    salt_g: 0.06
    source: USDA SR28 02069 (Vinegar, balsamic)

- id: apple_cider_vinegar
  names:
    en: Apple cider vinegar
    ja: りんご酢
    zh: 苹果醋
    fr: Vinaigre de cidre
    ko: 사과식초
  aliases:
    en: [cider vinegar]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: yellow_jar
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 730, fridge: 180}
  shelf_life_source: FoodKeeper 361 (Vinegar); estimate for fridge
  grams_per_unit: {bottle: 500}
  grams_per_ml: 1
  allergens: [sulphite, apple]
  is_vegetarian: true
  nutrients:
    kcal: 21
    protein_g: 0
    fat_g: 0
    carbs_g: 0.9
    salt_g: 0.01
    source: USDA SR28 02048 (Vinegar, cider)

- id: ketchup
  names:
    en: Ketchup
    ja: ケチャップ
    zh: 番茄酱
    fr: Ketchup
    ko: 케첩
  aliases:
    en: [tomato ketchup, catsup]
    ja: [トマトケチャップ]
    zh: [番茄沙司]
    fr: []
    ko: [케찹, 토마토케첩]
  picture: red_jar
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 180, pantry: 365}
  shelf_life_source: FoodKeeper 348 (Ketchup, cocktail, or chili sauce); estimate for fridge
  grams_per_unit: {bottle: 500}
  grams_per_ml: 1.15
  allergens: [celery]
  is_vegetarian: true
  nutrients:
    kcal: 101
    protein_g: 1
    fat_g: 0.1
    carbs_g: 27.4
    salt_g: 2.27
    source: USDA SR28 11935 (Catsup)

- id: mayonnaise
  names:
    en: Mayonnaise
    ja: マヨネーズ
    zh: 蛋黄酱
    fr: Mayonnaise
    ko: 마요네즈
  aliases:
    en: [mayo, Hellmann's]
    ja: [マヨ, キユーピーマヨネーズ]
    zh: [沙拉酱, 美乃滋]
    fr: [mayo]
    ko: []
  picture: yellow_jar
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 60, pantry: 135}
  shelf_life_source: FoodKeeper 350 (Mayonnaise, commercial); estimate for fridge
  grams_per_unit: {bottle: 400, jar: 400}
  grams_per_ml: 0.93
  allergens: [egg, soy, mustard, apple]
  is_vegetarian: true
  nutrients:
    kcal: 680
    protein_g: 1
    fat_g: 74.8
    carbs_g: 0.6
    salt_g: 1.59
    source: USDA SR28 04025 (Salad dressing, mayonnaise, regular)

- id: mustard
  names:
    en: Mustard
    ja: マスタード
    zh: 黄芥末
    fr: Moutarde
    ko: 머스터드
  aliases:
    en: [yellow mustard, English mustard]
    ja: [練りからし, 辛子, からし]
    zh: [芥末酱]
    fr: [moutarde douce]
    ko: [겨자, 연겨자, 머스타드]
  picture: yellow_jar
  unit: jar
  location: fridge
  shelf_life_days: {fridge: 365, pantry: 547}
  shelf_life_source: FoodKeeper 351 (Mustard); estimate for fridge
  grams_per_unit: {jar: 200}
  grams_per_ml: 1.05
  allergens: [gluten, mustard, sulphite]
  is_vegetarian: true
  nutrients:
    kcal: 60
    protein_g: 3.7
    fat_g: 3.3
    carbs_g: 5.8
    salt_g: 2.76
    source: USDA SR28 02046 (Mustard, prepared, yellow)

- id: dijon_mustard
  names:
    en: Dijon mustard
    ja: ディジョンマスタード
    zh: 第戎芥末
    fr: Moutarde de Dijon
    ko: 디종 머스터드
  aliases:
    en: [Dijon]
    ja: []
    zh: []
    fr: [moutarde forte]
    ko: []
  picture: yellow_jar
  unit: jar
  location: fridge
  shelf_life_days: {fridge: 365, pantry: 547}
  shelf_life_source: FoodKeeper 351 (Mustard); estimate for fridge
  grams_per_unit: {jar: 215}
  grams_per_ml: 1.05
  allergens: [mustard, sulphite]
  is_vegetarian: true
  nutrients:
    kcal: 152
    protein_g: 6.9
    fat_g: 11.2
    carbs_g: 4.3
    salt_g: 6.3
    source: Ciqual 11013 (Mustard)

- id: wholegrain_mustard
  names:
    en: Wholegrain mustard
    ja: 粒マスタード
    zh: 芥末籽酱
    fr: Moutarde à l'ancienne
    ko: 홀그레인 머스터드
  aliases:
    en: [grainy mustard]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: yellow_jar
  unit: jar
  location: fridge
  shelf_life_days: {fridge: 365, pantry: 547}
  shelf_life_source: FoodKeeper 351 (Mustard); estimate for fridge
  grams_per_unit: {jar: 200}
  grams_per_ml: 1.05
  allergens: [mustard, sulphite]
  is_vegetarian: true
  nutrients:
    kcal: 229
    protein_g: 7.6
    fat_g: 16
    carbs_g: 12.7
    salt_g: 4.1
    source: MEXT 17060 (<香辛料類> からし 粒入りマスタード)

- id: wasabi
  names:
    en: Wasabi
    ja: わさび
    zh: 芥末
    fr: Wasabi
    ko: 고추냉이
  aliases:
    en: [horseradish]
    ja: [山葵, 練りわさび, 生わさび]
    zh: [青芥辣, 山葵]
    fr: [raifort]
    ko: [와사비]
  picture: green_jar
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {piece: 43}
  grams_per_ml: 1.05
  allergens: [soy, milk, mustard]
  is_vegetarian: true
  nutrients:
    kcal: 265
    protein_g: 3.3
    fat_g: 10.3
    carbs_g: 39.8
    salt_g: 6.1
    source: MEXT 17081 (<香辛料類> わさび 練り)

- id: hot_sauce
  names:
    en: Hot sauce
    ja: ホットソース
    zh: 辣椒酱
    fr: Sauce piquante
    ko: 핫소스
  aliases:
    en: [sriracha, Tabasco, harissa, chilli sauce]
    ja: [シラチャー, タバスコ]
    zh: [剁椒, 辣酱]
    fr: [harissa, Tabasco, sriracha]
    ko: [스리라차, 타바스코]
  picture: hot_pepper
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 180, fridge: 180}
  shelf_life_source: FoodKeeper 559 (Hot sauce); estimate for fridge
  grams_per_unit: {bottle: 150}
  grams_per_ml: 1.05
  allergens: [sulphite]
  is_vegetarian: true
  nutrients:
    kcal: 11
    protein_g: 0.5
    fat_g: 0.4
    carbs_g: 1.8
    salt_g: 6.61
    source: USDA SR28 06168 (Sauce, ready-to-serve, pepper or hot)

- id: sweet_chili_sauce
  names:
    en: Sweet chili sauce
    ja: スイートチリソース
    zh: 甜辣酱
    fr: Sauce chili douce
    ko: 스위트 칠리소스
  aliases:
    en: [sweet chilli sauce]
    ja: []
    zh: []
    fr: [sauce aigre-douce]
    ko: [칠리소스]
  picture: red_jar
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 365, fridge: 180}
  shelf_life_source: FoodKeeper 348 (Ketchup, cocktail, or chili sauce); estimate for fridge
  grams_per_unit: {bottle: 300}
  grams_per_ml: 1.2
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 150
    protein_g: 0.3
    fat_g: 0
    carbs_g: 38.2
    salt_g: 0.93
    source: USDA SR28 27050 (Sauce, sweet and sour, ready-to-serve)

- id: barbecue_sauce
  names:
    en: Barbecue sauce
    ja: バーベキューソース
    zh: 烧烤酱
    fr: Sauce barbecue
    ko: 바비큐 소스
  aliases:
    en: [BBQ sauce]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: brown_jar
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 365, fridge: 180}
  shelf_life_source: FoodKeeper 340 (Barbecue sauce, bottled); estimate for fridge
  grams_per_unit: {bottle: 500}
  grams_per_ml: 1.2
  allergens: [gluten, fish, soy, celery, mustard]
  is_vegetarian: false
  nutrients:
    kcal: 172
    protein_g: 0.8
    fat_g: 0.6
    carbs_g: 40.8
    salt_g: 2.57
    source: USDA SR28 06150 (Sauce, barbecue)

- id: salsa
  names:
    en: Salsa
    ja: サルサソース
    zh: 莎莎酱
    fr: Sauce salsa
    ko: 살사 소스
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: red_jar
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 365, fridge: 180}
  shelf_life_source: FoodKeeper 357 (Salsa, picante and taco sauces); estimate for fridge
  grams_per_unit: {jar: 300}
  grams_per_ml: 1.08
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 29
    protein_g: 1.5
    fat_g: 0.2
    carbs_g: 6.6
    salt_g: 1.78
    source: USDA SR28 06164 (Sauce, salsa, ready-to-serve)

- id: pesto
  names:
    en: Pesto
    ja: ジェノベーゼソース
    zh: 青酱
    fr: Pesto
    ko: 바질 페스토
  aliases:
    en: [basil pesto, green pesto]
    ja: [バジルソース]
    zh: [罗勒酱]
    fr: [pistou]
    ko: [페스토]
  picture: green_jar
  unit: jar
  location: fridge
  shelf_life_days: {fridge: 180}
  shelf_life_source: FoodKeeper 354 (Pesto, jarred)
  grams_per_unit: {jar: 190}
  grams_per_ml: 1.05
  allergens: [egg, milk, tree_nut]
  is_vegetarian: false
  nutrients:
    kcal: 370
    protein_g: 3.9
    fat_g: 35.4
    carbs_g: 6.6
    salt_g: 2.64
    source: Ciqual 11179 (Sauce, pesto, prepacked)

- id: salad_dressing
  names:
    en: Salad dressing
    ja: ドレッシング
    zh: 沙拉汁
    fr: Vinaigrette
    ko: 드레싱
  aliases:
    en: [dressing, vinaigrette, ranch dressing, Caesar dressing]
    ja: [和風ドレッシング, 青じそドレッシング]
    zh: [油醋汁]
    fr: [sauce salade, sauce crudités]
    ko: [샐러드 드레싱, 오리엔탈 드레싱]
  picture: green_salad
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 90, pantry: 330}
  shelf_life_source: FoodKeeper 356 (Salad dressings, commercial, bottled); estimate for fridge
  grams_per_unit: {bottle: 300}
  grams_per_ml: 1
  allergens: [gluten, egg, fish, soy, milk, mustard, sesame, sulphite]
  is_vegetarian: false
  nutrients:
    kcal: 240
    protein_g: 0.4
    fat_g: 21.1
    carbs_g: 12.1
    salt_g: 2.48
    source: USDA SR28 04114 (Salad dressing, italian dressing, commercial, regular)

- id: sesame_dressing
  names:
    en: Sesame dressing
    ja: ごまドレッシング
    zh: 焙煎芝麻沙拉汁
    fr: Sauce sésame
    ko: 참깨 드레싱
  aliases:
    en: []
    ja: [胡麻ドレッシング, ごまだれ, ごまドレ]
    zh: []
    fr: []
    ko: []
  picture: green_salad
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 60, pantry: 180}
  shelf_life_source: FoodKeeper 623 (Salad dressing, creamy); estimate for fridge
  grams_per_unit: {bottle: 250}
  grams_per_ml: 1.05
  allergens: [gluten, egg, soy, mustard, sesame]
  is_vegetarian: true
  nutrients:
    kcal: 401
    protein_g: 2.7
    fat_g: 38.3
    carbs_g: 15
    salt_g: 4.4
    source: MEXT 17117 (<調味料類> (ドレッシング類) 乳化液状ドレッシング ごまドレッシング)

- id: sesame_paste
  names:
    en: Tahini
    ja: 練りごま
    zh: 芝麻酱
    fr: Tahini
    ko: 참깨 페이스트
  aliases:
    en: [sesame paste]
    ja: [ねりごま]
    zh: [麻酱]
    fr: [purée de sésame, tahin]
    ko: [타히니]
  picture: yellow_jar
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 365, fridge: 180}
  shelf_life_source: FoodKeeper 416 (Tahini); estimate for fridge
  grams_per_unit: {jar: 300}
  grams_per_ml: 1
  allergens: [peanut, sesame]
  is_vegetarian: true
  nutrients:
    kcal: 595
    protein_g: 17
    fat_g: 53.8
    carbs_g: 21.2
    salt_g: 0.29
    source: USDA SR28 12166 (Seeds, sesame butter, tahini, from roasted and toasted kernels (most common type))

- id: curry_roux
  names:
    en: Curry roux
    ja: カレールウ
    zh: 咖喱块
    fr: Curry japonais
    ko: 고형 카레
  aliases:
    en: [Japanese curry, Golden Curry]
    ja: [カレールー, カレー, バーモントカレー, ジャワカレー, こくまろ, ゴールデンカレー]
    zh: [咖喱]
    fr: [roux de curry]
    ko: [카레]
  picture: curry_rice
  unit: box
  location: pantry
  shelf_life_days: {pantry: 365, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {box: 200, piece: 20}
  grams_per_ml: 1
  allergens: [gluten, peanut, soy, milk, celery, mustard, sesame, beef, pork, chicken, apple, banana]
  is_vegetarian: false
  nutrients:
    kcal: 474
    protein_g: 6.5
    fat_g: 34.1
    carbs_g: 44.7
    salt_g: 10.6
    source: MEXT 17051 (<調味料類> (ルウ類) カレールウ)

- id: stew_roux
  names:
    en: Stew roux
    ja: シチュールウ
    zh: 炖菜块
    fr: Roux pour ragoût
    ko: 스튜 루
  aliases:
    en: [cream stew mix]
    ja: [シチューのルー, シチューミックス, クリームシチュー, ハヤシライスルウ]
    zh: []
    fr: []
    ko: [하이라이스]
  picture: pot_of_food
  unit: box
  location: pantry
  shelf_life_days: {pantry: 365, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {box: 160, piece: 20}
  grams_per_ml: 1
  allergens: [gluten, soy, milk, celery, beef, pork, chicken, gelatin, apple]
  is_vegetarian: false
  nutrients:
    kcal: 501
    protein_g: 5.8
    fat_g: 33.2
    carbs_g: 47.5
    salt_g: 10.7
    source: MEXT 17052 (<調味料類> (ルウ類) ハヤシルウ)

- id: curry_paste
  names:
    en: Curry paste
    ja: カレーペースト
    zh: 咖喱酱
    fr: Pâte de curry
    ko: 커리 페이스트
  aliases:
    en: [Thai curry paste, red curry paste, green curry paste]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: red_jar
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 730, fridge: 180}
  shelf_life_source: FoodKeeper 560 (Thai red curry paste); estimate for fridge
  grams_per_unit: {jar: 150}
  grams_per_ml: 1.1
  allergens: [crustacean, fish]
  is_vegetarian: false
  nutrients:
    kcal: 49
    protein_g: 2
    fat_g: 2.3
    carbs_g: 7.9
    salt_g: 17.8
    source: MEXT 17004 (<調味料類> (辛味調味料類) トウバンジャン)

- id: lemon_juice
  names:
    en: Lemon juice
    ja: レモン汁
    zh: 柠檬汁
    fr: Jus de citron
    ko: 레몬즙
  aliases:
    en: [lime juice]
    ja: [レモン果汁, ポッカレモン]
    zh: []
    fr: []
    ko: [레몬주스]
  picture: lemon
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 90, pantry: 450}
  shelf_life_source: FoodKeeper 448 (Lemon juice); estimate for fridge
  grams_per_unit: {bottle: 200}
  grams_per_ml: 1.03
  allergens: [sulphite]
  is_vegetarian: true
  nutrients:
    kcal: 17
    protein_g: 0.5
    fat_g: 0.1
    carbs_g: 5.6
    salt_g: 0.06
    source: USDA SR28 09153 (Lemon juice from concentrate, canned or bottled)

- id: honey
  names:
    en: Honey
    ja: はちみつ
    zh: 蜂蜜
    fr: Miel
    ko: 꿀
  aliases:
    en: [runny honey]
    ja: [蜂蜜]
    zh: []
    fr: []
    ko: [벌꿀]
  picture: honey_pot
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 730}
  shelf_life_source: FoodKeeper 345 (Honey)
  grams_per_unit: {jar: 400, bottle: 400}
  grams_per_ml: 1.42
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 304
    protein_g: 0.3
    fat_g: 0
    carbs_g: 82.4
    salt_g: 0.01
    source: USDA SR28 19296 (Honey)

- id: maple_syrup
  names:
    en: Maple syrup
    ja: メープルシロップ
    zh: 枫糖浆
    fr: Sirop d'érable
    ko: 메이플 시럽
  aliases:
    en: [pancake syrup]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: honey_pot
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 730, fridge: 180}
  shelf_life_source: FoodKeeper 534 ("Genuine" Maple syrup, unopened, plastic); estimate for fridge
  grams_per_unit: {bottle: 330}
  grams_per_ml: 1.32
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 260
    protein_g: 0
    fat_g: 0.1
    carbs_g: 67
    salt_g: 0.03
    source: USDA SR28 19353 (Syrups, maple)

- id: corn_syrup
  names:
    en: Corn syrup
    ja: 水あめ
    zh: 麦芽糖
    fr: Sirop de glucose
    ko: 물엿
  aliases:
    en: [golden syrup, rice syrup]
    ja: [みずあめ]
    zh: [玉米糖浆]
    fr: []
    ko: [올리고당, 조청, 요리당]
  picture: honey_pot
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 1095, fridge: 180}
  shelf_life_source: FoodKeeper 650 (Corn syrup); estimate for fridge
  grams_per_unit: {bottle: 700}
  grams_per_ml: 1.4
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 283
    protein_g: 0
    fat_g: 0.2
    carbs_g: 76.8
    salt_g: 0.15
    source: USDA SR28 19350 (Syrups, corn, light)

- id: plum_syrup
  names:
    en: Plum syrup
    ja: 梅シロップ
    zh: 青梅糖浆
    fr: Sirop de prune
    ko: 매실청
  aliases:
    en: [plum extract]
    ja: []
    zh: []
    fr: []
    ko: [매실액]
  picture: honey_pot
  unit: bottle
  location: pantry
  shelf_life_days: {pantry: 365, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 650}
  grams_per_ml: 1.3
  allergens: []
  is_vegetarian: true
  nutrients:
    kcal: 255
    protein_g: 0
    fat_g: 0
    carbs_g: 62.6
    salt_g: 0.02
    source: Ciqual 18017 (Syrup, with sugar (to be diluted))

- id: jam
  names:
    en: Jam
    ja: ジャム
    zh: 果酱
    fr: Confiture
    ko: 잼
  aliases:
    en: [strawberry jam, jelly, preserves, raspberry jam]
    ja: [いちごジャム, ブルーベリージャム]
    zh: [草莓酱]
    fr: [confiture de fraises, Bonne Maman]
    ko: [딸기잼]
  picture: red_jar
  unit: jar
  location: fridge
  shelf_life_days: {fridge: 180, pantry: 360}
  shelf_life_source: FoodKeeper 347 (Jams, jellies, and preserves); estimate for fridge
  grams_per_unit: {jar: 340}
  grams_per_ml: 1.35
  allergens: [apple]
  is_vegetarian: true
  nutrients:
    kcal: 278
    protein_g: 0.4
    fat_g: 0.1
    carbs_g: 68.9
    salt_g: 0.08
    source: USDA SR28 19297 (Jams and preserves)

- id: marmalade
  names:
    en: Marmalade
    ja: マーマレード
    zh: 橘子酱
    fr: Marmelade
    ko: 마멀레이드
  aliases:
    en: []
    ja: []
    zh: [柚子茶]
    fr: [marmelade d'orange]
    ko: [유자청, 유자차]
  picture: yellow_jar
  unit: jar
  location: fridge
  shelf_life_days: {fridge: 180, pantry: 360}
  shelf_life_source: FoodKeeper 347 (Jams, jellies, and preserves); estimate for fridge
  grams_per_unit: {jar: 340}
  grams_per_ml: 1.35
  allergens: [orange]
  is_vegetarian: true
  nutrients:
    kcal: 246
    protein_g: 0.3
    fat_g: 0
    carbs_g: 66.3
    salt_g: 0.14
    source: USDA SR28 19303 (Marmalade, orange)

- id: peanut_butter
  names:
    en: Peanut butter
    ja: ピーナッツバター
    zh: 花生酱
    fr: Beurre de cacahuète
    ko: 땅콩버터
  aliases:
    en: []
    ja: [ピーナッツクリーム]
    zh: []
    fr: []
    ko: [땅콩잼]
  picture: peanuts
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 225, fridge: 180}
  shelf_life_source: FoodKeeper 488 (Peanut butter, commercially produced, containing hydrogenated fat or other stabilizers); estimate for fridge
  grams_per_unit: {jar: 400}
  grams_per_ml: 1.08
  allergens: [peanut, soy]
  is_vegetarian: true
  nutrients:
    kcal: 598
    protein_g: 22.2
    fat_g: 51.4
    carbs_g: 22.3
    salt_g: 1.06
    source: USDA SR28 16098 (Peanut butter, smooth style, with salt)

- id: chocolate_spread
  names:
    en: Chocolate spread
    ja: チョコクリーム
    zh: 巧克力酱
    fr: Pâte à tartiner
    ko: 초코잼
  aliases:
    en: [Nutella, hazelnut spread]
    ja: [ヌテラ]
    zh: [榛子酱]
    fr: [Nutella]
    ko: [누텔라]
  picture: brown_jar
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 270, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {jar: 400}
  grams_per_ml: 1.25
  allergens: [soy, milk, tree_nut]
  is_vegetarian: true
  nutrients:
    kcal: 541
    protein_g: 5.4
    fat_g: 29.7
    carbs_g: 62.2
    salt_g: 0.1
    source: USDA SR28 19125 (Chocolate-flavored hazelnut spread)

- id: furikake
  names:
    en: Furikake
    ja: ふりかけ
    zh: 拌饭料
    fr: Furikake
    ko: 후리카케
  aliases:
    en: [rice seasoning]
    ja: [のりたま, お茶漬けの素]
    zh: [香松]
    fr: []
    ko: [밥친구]
  picture: cooked_rice
  unit: bag
  location: pantry
  shelf_life_days: {pantry: 270, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {bag: 30}
  grams_per_ml: 0.5
  allergens: [gluten, crustacean, egg, fish, soy, milk, sesame, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 426
    protein_g: 23.4
    fat_g: 21.9
    carbs_g: 39.7
    salt_g: 9.2
    source: MEXT 17127 (<調味料類> (その他) ふりかけ たまご)

- id: gravy
  names:
    en: Gravy
    ja: グレービーソース
    zh: 肉汁酱
    fr: Jus de viande
    ko: 그레이비
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: brown_jar
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 365, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {jar: 340}
  grams_per_ml: 1.03
  allergens: [gluten, soy, celery, beef, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 53
    protein_g: 3.8
    fat_g: 2.4
    carbs_g: 4.8
    salt_g: 1.4
    source: USDA SR28 06116 (Gravy, beef, canned, ready-to-serve)

- id: relish
  names:
    en: Relish
    ja: チャツネ
    zh: 酸辣酱
    fr: Chutney
    ko: 처트니
  aliases:
    en: [chutney]
    ja: []
    zh: [腌黄瓜酱]
    fr: []
    ko: [렐리시]
  picture: green_jar
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 365, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {jar: 300}
  grams_per_ml: 1.05
  allergens: [mustard, sulphite]
  is_vegetarian: true
  nutrients:
    kcal: 130
    protein_g: 0.4
    fat_g: 0.5
    carbs_g: 35.1
    salt_g: 2.03
    source: USDA SR28 11945 (Pickle relish, sweet)

- id: tartar_sauce
  names:
    en: Tartar sauce
    ja: タルタルソース
    zh: 塔塔酱
    fr: Sauce tartare
    ko: 타르타르 소스
  aliases:
    en: [tartare sauce]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: yellow_jar
  unit: jar
  location: pantry
  shelf_life_days: {pantry: 270, fridge: 180}
  shelf_life_source: estimate
  grams_per_unit: {jar: 250}
  grams_per_ml: 1
  allergens: [egg, soy, mustard]
  is_vegetarian: true
  nutrients:
    kcal: 211
    protein_g: 1
    fat_g: 16.7
    carbs_g: 13.3
    salt_g: 1.67
    source: USDA SR28 27049 (Sauce, tartar, ready-to-serve)
