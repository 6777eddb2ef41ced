- id: fish
  names:
    en: Fish
    ja: 魚
    zh: 鱼
    fr: Poisson
    ko: 생선
  aliases:
    en: [fish fillets]
    ja: [さかな, 切り身, 鮮魚]
    zh: [鲜鱼, 鱼肉, 鱼片]
    fr: [filet de poisson]
    ko: []
  picture: fish
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 60}
  shelf_life_source: FoodKeeper 146 (Fatty fish, bluefish, catfish, mackerel, mullet, salmon, tuna, etc.)
  grams_per_unit: {piece: 150, pack: 300}
  grams_per_ml: 1
  allergens: [fish]
  is_vegetarian: false
  nutrients:
    kcal: 82
    protein_g: 17.8
    fat_g: 0.7
    carbs_g: 0
    salt_g: 0.14
    source: USDA SR28 15015 (Fish, cod, Atlantic, raw)

- id: white_fish
  names:
    en: White fish
    ja: 白身魚
    zh: 白肉鱼
    fr: Poisson blanc
    ko: 흰살생선
  aliases:
    en: [hake, whiting, basa, catfish, halibut]
    ja: [しろみざかな]
    zh: [龙利鱼, 巴沙鱼]
    fr: [merlu, merlan, lotte]
    ko: []
  picture: fish
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 180}
  shelf_life_source: FoodKeeper 144 (Lean fish, cod, flounder, haddock, halibut, sole, etc.)
  grams_per_unit: {piece: 130, pack: 300}
  grams_per_ml: 1
  allergens: [fish]
  is_vegetarian: false
  nutrients:
    kcal: 90
    protein_g: 18.3
    fat_g: 1.3
    carbs_g: 0
    salt_g: 0.18
    source: USDA SR28 15132 (Fish, whiting, mixed species, raw)

- id: salmon
  names:
    en: Salmon
    ja: 鮭
    zh: 三文鱼
    fr: Saumon
    ko: 연어
  aliases:
    en: [salmon fillets, Atlantic salmon, salmon fillet]
    ja: [さけ, しゃけ, サーモン, 生鮭, 秋鮭, 銀鮭, 生さけ]
    zh: [鲑鱼]
    fr: [pavés de saumon, pavé de saumon, filet de saumon]
    ko: [생연어]
  picture: fish
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 60}
  shelf_life_source: FoodKeeper 146 (Fatty fish, bluefish, catfish, mackerel, mullet, salmon, tuna, etc.)
  grams_per_unit: {piece: 120, pack: 250, slice: 100}
  grams_per_ml: 1
  allergens: [fish]
  is_vegetarian: false
  nutrients:
    kcal: 208
    protein_g: 20.4
    fat_g: 13.4
    carbs_g: 0
    salt_g: 0.15
    source: USDA SR28 15236 (Fish, salmon, Atlantic, farmed, raw)

- id: salted_salmon
  names:
    en: Salted salmon
    ja: 塩鮭
    zh: 盐渍三文鱼
    fr: Saumon salé
    ko: 자반 연어
  aliases:
    en: []
    ja: [しおざけ, 塩さけ, 甘塩鮭, 塩銀鮭, 紅鮭]
    zh: []
    fr: []
    ko: []
  picture: fish
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 60}
  shelf_life_source: FoodKeeper 146 (Fatty fish, bluefish, catfish, mackerel, mullet, salmon, tuna, etc.); estimate for fridge
  grams_per_unit: {piece: 80, pack: 240, slice: 80}
  grams_per_ml: 1
  allergens: [fish]
  is_vegetarian: false
  nutrients:
    kcal: 183
    protein_g: 22.4
    fat_g: 11.1
    carbs_g: 0.1
    salt_g: 1.8
    source: MEXT 10139 (<魚類> (さけ･ます類) しろさけ 塩ざけ)

- id: smoked_salmon
  names:
    en: Smoked salmon
    ja: スモークサーモン
    zh: 烟熏三文鱼
    fr: Saumon fumé
    ko: 훈제연어
  aliases:
    en: [lox]
    ja: []
    zh: []
    fr: [truite fumée]
    ko: []
  picture: sushi
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 14, freezer: 270}
  shelf_life_source: FoodKeeper 166 (Fish, cold smoked, air pack)
  grams_per_unit: {pack: 120, slice: 25}
  grams_per_ml: 1
  allergens: [fish]
  is_vegetarian: false
  nutrients:
    kcal: 117
    protein_g: 18.3
    fat_g: 4.3
    carbs_g: 0
    salt_g: 1.68
    source: USDA SR28 15077 (Fish, salmon, chinook, smoked)

- id: trout
  names:
    en: Trout
    ja: ます
    zh: 虹鳟鱼
    fr: Truite
    ko: 송어
  aliases:
    en: [rainbow trout]
    ja: [にじます, トラウト]
    zh: [鳟鱼]
    fr: []
    ko: []
  picture: fish
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 60}
  shelf_life_source: FoodKeeper 146 (Fatty fish, bluefish, catfish, mackerel, mullet, salmon, tuna, etc.)
  grams_per_unit: {piece: 200}
  grams_per_ml: 1
  allergens: [fish]
  is_vegetarian: false
  nutrients:
    kcal: 141
    protein_g: 19.9
    fat_g: 6.2
    carbs_g: 0
    salt_g: 0.13
    source: USDA SR28 15240 (Fish, trout, rainbow, farmed, raw)

- id: tuna
  names:
    en: Fresh tuna
    ja: まぐろ
    zh: 金枪鱼
    fr: Thon frais
    ko: 생참치
  aliases:
    en: [tuna steak, ahi]
    ja: [鮪, かつお, 鰹, めばちまぐろ, かつおのたたき]
    zh: [吞拿鱼]
    fr: [steak de thon]
    ko: [참다랑어]
  picture: fish
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 60}
  shelf_life_source: FoodKeeper 146 (Fatty fish, bluefish, catfish, mackerel, mullet, salmon, tuna, etc.)
  grams_per_unit: {pack: 200, piece: 150}
  grams_per_ml: 1
  allergens: [fish]
  is_vegetarian: false
  nutrients:
    kcal: 109
    protein_g: 24.4
    fat_g: 0.5
    carbs_g: 0
    salt_g: 0.11
    source: USDA SR28 15127 (Fish, tuna, fresh, yellowfin, raw)

- id: cod
  names:
    en: Cod
    ja: たら
    zh: 鳕鱼
    fr: Cabillaud
    ko: 대구
  aliases:
    en: [cod fillets, cod loin]
    ja: [鱈, 真だら, 生たら]
    zh: []
    fr: [dos de cabillaud, morue]
    ko: [대구살]
  picture: fish
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 180}
  shelf_life_source: FoodKeeper 144 (Lean fish, cod, flounder, haddock, halibut, sole, etc.)
  grams_per_unit: {piece: 130, pack: 280}
  grams_per_ml: 1
  allergens: [fish]
  is_vegetarian: false
  nutrients:
    kcal: 82
    protein_g: 17.8
    fat_g: 0.7
    carbs_g: 0
    salt_g: 0.14
    source: USDA SR28 15015 (Fish, cod, Atlantic, raw)

- id: pollock
  names:
    en: Pollock
    ja: すけとうだら
    zh: 明太鱼
    fr: Colin
    ko: 명태
  aliases:
    en: [coley]
    ja: [すけそうだら]
    zh: [狭鳕]
    fr: [lieu noir, colin d'Alaska, lieu]
    ko: [동태, 코다리, 생태]
  picture: fish
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 120}
  shelf_life_source: FoodKeeper 145 (Lean fish, pollock, ocean perch, rockfish, sea trout.)
  grams_per_unit: {piece: 130, pack: 400}
  grams_per_ml: 1
  allergens: [fish]
  is_vegetarian: false
  nutrients:
    kcal: 72
    protein_g: 17.4
    fat_g: 1
    carbs_g: 0.1
    salt_g: 0.3
    source: MEXT 10199 (<魚類> (たら類) すけとうだら 生)

- id: haddock
  names:
    en: Haddock
    ja: ハドック
    zh: 黑线鳕
    fr: Églefin
    ko: 해덕
  aliases:
    en: []
    ja: []
    zh: []
    fr: [haddock]
    ko: []
  picture: fish
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 180}
  shelf_life_source: FoodKeeper 144 (Lean fish, cod, flounder, haddock, halibut, sole, etc.)
  grams_per_unit: {piece: 130, pack: 280}
  grams_per_ml: 1
  allergens: [fish]
  is_vegetarian: false
  nutrients:
    kcal: 74
    protein_g: 16.3
    fat_g: 0.5
    carbs_g: 0
    salt_g: 0.53
    source: USDA SR28 15033 (Fish, haddock, raw)

- id: sea_bass
  names:
    en: Sea bass
    ja: すずき
    zh: 鲈鱼
    fr: Bar
    ko: 농어
  aliases:
    en: [branzino]
    ja: [鱸]
    zh: [海鲈鱼]
    fr: [loup de mer]
    ko: []
  picture: fish
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 180}
  shelf_life_source: FoodKeeper 144 (Lean fish, cod, flounder, haddock, halibut, sole, etc.)
  grams_per_unit: {piece: 350}
  grams_per_ml: 1
  allergens: [fish]
  is_vegetarian: false
  nutrients:
    kcal: 97
    protein_g: 18.4
    fat_g: 2
    carbs_g: 0
    salt_g: 0.17
    source: USDA SR28 15091 (Fish, sea bass, mixed species, raw)

- id: sea_bream
  names:
    en: Sea bream
    ja: 鯛
    zh: 鲷鱼
    fr: Daurade
    ko: 도미
  aliases:
    en: [snapper]
    ja: [たい, 真鯛, まだい]
    zh: [鲳鱼]
    fr: [dorade]
    ko: [참돔]
  picture: fish
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 180}
  shelf_life_source: FoodKeeper 144 (Lean fish, cod, flounder, haddock, halibut, sole, etc.)
  grams_per_unit: {piece: 350}
  grams_per_ml: 1
  allergens: [fish]
  is_vegetarian: false
  nutrients:
    kcal: 160
    protein_g: 20.9
    fat_g: 9.4
    carbs_g: 0.1
    salt_g: 0.1
    source: MEXT 10193 (<魚類> (たい類) まだい 養殖 皮つき 生)

- id: sole
  names:
    en: Sole
    ja: かれい
    zh: 比目鱼
    fr: Sole
    ko: 가자미
  aliases:
    en: [plaice, flounder]
    ja: [ひらめ, 鰈]
    zh: [多宝鱼]
    fr: [limande, carrelet]
    ko: [광어]
  picture: fish
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 180}
  shelf_life_source: FoodKeeper 144 (Lean fish, cod, flounder, haddock, halibut, sole, etc.)
  grams_per_unit: {piece: 200}
  grams_per_ml: 1
  allergens: [fish]
  is_vegetarian: false
  nutrients:
    kcal: 70
    protein_g: 12.4
    fat_g: 1.9
    carbs_g: 0
    salt_g: 0.74
    source: USDA SR28 15028 (Fish, flatfish (flounder and sole species), raw)

- id: tilapia
  names:
    en: Tilapia
    ja: ティラピア
    zh: 罗非鱼
    fr: Tilapia
    ko: 틸라피아
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: fish
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 180}
  shelf_life_source: FoodKeeper 144 (Lean fish, cod, flounder, haddock, halibut, sole, etc.)
  grams_per_unit: {piece: 120, pack: 450}
  grams_per_ml: 1
  allergens: [fish]
  is_vegetarian: false
  nutrients:
    kcal: 96
    protein_g: 20.1
    fat_g: 1.7
    carbs_g: 0
    salt_g: 0.13
    source: USDA SR28 15261 (Fish, tilapia, raw)

- id: mackerel
  names:
    en: Mackerel
    ja: さば
    zh: 鲭鱼
    fr: Maquereaux
    ko: 고등어
  aliases:
    en: []
    ja: [鯖, 塩さば, 真さば]
    zh: [鲅鱼, 青花鱼]
    fr: [maquereau]
    ko: [자반고등어, 간고등어, 삼치]
  picture: fish
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 60}
  shelf_life_source: FoodKeeper 146 (Fatty fish, bluefish, catfish, mackerel, mullet, salmon, tuna, etc.)
  grams_per_unit: {piece: 200, pack: 300, slice: 90}
  grams_per_ml: 1
  allergens: [fish]
  is_vegetarian: false
  nutrients:
    kcal: 211
    protein_g: 20.6
    fat_g: 16.8
    carbs_g: 0.3
    salt_g: 0.3
    source: MEXT 10154 (<魚類> (さば類) まさば 生)

- id: horse_mackerel
  names:
    en: Horse mackerel
    ja: あじ
    zh: 竹荚鱼
    fr: Chinchard
    ko: 전갱이
  aliases:
    en: []
    ja: [鯵, 真あじ, あじの開き]
    zh: []
    fr: []
    ko: []
  picture: fish
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 60}
  shelf_life_source: FoodKeeper 146 (Fatty fish, bluefish, catfish, mackerel, mullet, salmon, tuna, etc.)
  grams_per_unit: {piece: 100}
  grams_per_ml: 1
  allergens: [fish]
  is_vegetarian: false
  nutrients:
    kcal: 112
    protein_g: 19.7
    fat_g: 4.5
    carbs_g: 0.1
    salt_g: 0.3
    source: MEXT 10003 (<魚類> (あじ類) まあじ 皮つき 生)

- id: sardine
  names:
    en: Fresh sardines
    ja: いわし
    zh: 沙丁鱼
    fr: Sardines fraîches
    ko: 정어리
  aliases:
    en: [herring, sardine]
    ja: [鰯, ししゃも]
    zh: []
    fr: [hareng]
    ko: [청어]
  picture: fish
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 60}
  shelf_life_source: FoodKeeper 146 (Fatty fish, bluefish, catfish, mackerel, mullet, salmon, tuna, etc.)
  grams_per_unit: {piece: 60, pack: 300}
  grams_per_ml: 1
  allergens: [fish]
  is_vegetarian: false
  nutrients:
    kcal: 156
    protein_g: 19.2
    fat_g: 9.2
    carbs_g: 0.2
    salt_g: 0.2
    source: MEXT 10047 (<魚類> (いわし類) まいわし 生)

- id: saury
  names:
    en: Pacific saury
    ja: さんま
    zh: 秋刀鱼
    fr: Balaou du Japon
    ko: 꽁치
  aliases:
    en: [saury]
    ja: [秋刀魚]
    zh: []
    fr: []
    ko: []
  picture: fish
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 60}
  shelf_life_source: FoodKeeper 146 (Fatty fish, bluefish, catfish, mackerel, mullet, salmon, tuna, etc.)
  grams_per_unit: {piece: 100}
  grams_per_ml: 1
  allergens: [fish]
  is_vegetarian: false
  nutrients:
    kcal: 287
    protein_g: 18.1
    fat_g: 25.6
    carbs_g: 0.1
    salt_g: 0.4
    source: MEXT 10173 (<魚類> さんま 皮つき 生)

- id: yellowtail
  names:
    en: Yellowtail
    ja: ぶり
    zh: 鰤鱼
    fr: Sériole
    ko: 방어
  aliases:
    en: [hamachi]
    ja: [鰤, はまち, かんぱち]
    zh: []
    fr: []
    ko: []
  picture: fish
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 60}
  shelf_life_source: FoodKeeper 146 (Fatty fish, bluefish, catfish, mackerel, mullet, salmon, tuna, etc.)
  grams_per_unit: {piece: 100, pack: 200, slice: 100}
  grams_per_ml: 1
  allergens: [fish]
  is_vegetarian: false
  nutrients:
    kcal: 222
    protein_g: 21.4
    fat_g: 17.6
    carbs_g: 0.3
    salt_g: 0.1
    source: MEXT 10241 (<魚類> ぶり 成魚 生)

- id: hairtail
  names:
    en: Hairtail
    ja: 太刀魚
    zh: 带鱼
    fr: Poisson-sabre
    ko: 갈치
  aliases:
    en: [beltfish]
    ja: [たちうお]
    zh: []
    fr: []
    ko: []
  picture: fish
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 60}
  shelf_life_source: FoodKeeper 146 (Fatty fish, bluefish, catfish, mackerel, mullet, salmon, tuna, etc.)
  grams_per_unit: {piece: 300, pack: 400}
  grams_per_ml: 1
  allergens: [fish]
  is_vegetarian: false
  nutrients:
    kcal: 238
    protein_g: 16.5
    fat_g: 20.9
    carbs_g: 0
    salt_g: 0.2
    source: MEXT 10198 (<魚類> たちうお 生)

- id: yellow_croaker
  names:
    en: Yellow croaker
    ja: いしもち
    zh: 黄花鱼
    fr: Courbine jaune
    ko: 조기
  aliases:
    en: []
    ja: [ぐち]
    zh: [黄鱼, 小黄鱼]
    fr: []
    ko: [굴비, 참조기]
  picture: fish
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 120}
  shelf_life_source: FoodKeeper 145 (Lean fish, pollock, ocean perch, rockfish, sea trout.)
  grams_per_unit: {piece: 200}
  grams_per_ml: 1
  allergens: [fish]
  is_vegetarian: false
  nutrients:
    kcal: 78
    protein_g: 18
    fat_g: 0.8
    carbs_g: 0
    salt_g: 0.2
    source: MEXT 10117 (<魚類> ぐち 生)

- id: carp
  names:
    en: Carp
    ja: 鯉
    zh: 鲤鱼
    fr: Carpe
    ko: 잉어
  aliases:
    en: []
    ja: [こい]
    zh: [草鱼, 鲫鱼]
    fr: []
    ko: [붕어]
  picture: fish
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 60}
  shelf_life_source: FoodKeeper 146 (Fatty fish, bluefish, catfish, mackerel, mullet, salmon, tuna, etc.)
  grams_per_unit: {piece: 700}
  grams_per_ml: 1
  allergens: [fish]
  is_vegetarian: false
  nutrients:
    kcal: 127
    protein_g: 17.8
    fat_g: 5.6
    carbs_g: 0
    salt_g: 0.12
    source: USDA SR28 15008 (Fish, carp, raw)

- id: eel
  names:
    en: Grilled eel
    ja: うなぎ
    zh: 鳗鱼
    fr: Anguille
    ko: 장어
  aliases:
    en: [unagi, eel]
    ja: [鰻, うなぎ蒲焼, 蒲焼]
    zh: [烤鳗]
    fr: []
    ko: [민물장어]
  picture: fish
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 30}
  shelf_life_source: FoodKeeper 148 (Cooked fish, all)
  grams_per_unit: {piece: 160}
  grams_per_ml: 1
  allergens: [gluten, fish, soy]
  is_vegetarian: false
  nutrients:
    kcal: 285
    protein_g: 23
    fat_g: 21
    carbs_g: 3.1
    salt_g: 1.3
    source: MEXT 10070 (<魚類> うなぎ かば焼)

- id: whitebait
  names:
    en: Whitebait
    ja: しらす
    zh: 小银鱼
    fr: Blanchaille
    ko: 시라스
  aliases:
    en: [shirasu]
    ja: [しらす干し, ちりめんじゃこ, 釜揚げしらす]
    zh: [银鱼]
    fr: []
    ko: [뱅어]
  picture: fish
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 30}
  shelf_life_source: FoodKeeper 148 (Cooked fish, all)
  grams_per_unit: {pack: 60}
  grams_per_ml: 0.4
  allergens: [crustacean, fish]
  is_vegetarian: false
  nutrients:
    kcal: 113
    protein_g: 24.5
    fat_g: 2.1
    carbs_g: 0.1
    salt_g: 4.2
    source: MEXT 10055 (<魚類> (いわし類) しらす干し 微乾燥品)

- id: sashimi
  names:
    en: Sashimi
    ja: 刺身
    zh: 刺身
    fr: Sashimi
    ko: 회
  aliases:
    en: []
    ja: [さしみ, お刺身, 刺身盛合せ, お造り]
    zh: [生鱼片]
    fr: []
    ko: [생선회, 모둠회, 광어회]
  picture: sushi
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 1}
  shelf_life_source: estimate
  grams_per_unit: {pack: 150}
  grams_per_ml: 1
  allergens: [crustacean, fish, mollusc]
  is_vegetarian: false
  nutrients:
    kcal: 115
    protein_g: 26.4
    fat_g: 1.4
    carbs_g: 0.1
    salt_g: 0.1
    source: MEXT 10253 (<魚類> (まぐろ類) くろまぐろ 天然 赤身 生)

- id: shrimp
  names:
    en: Shrimp
    ja: えび
    zh: 虾
    fr: Crevettes
    ko: 새우
  aliases:
    en: [prawns, king prawns, prawn, tiger prawns]
    ja: [海老, むきえび, ブラックタイガー, バナメイえび]
    zh: [虾仁, 基围虾, 大虾, 鲜虾, 白虾]
    fr: [crevette, gambas, crevettes roses, crevette rose, crevettes cuites]
    ko: [흰다리새우, 새우살, 칵테일새우, 대하]
  picture: shrimp
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 180}
  shelf_life_source: FoodKeeper 151 (Shrimp, crayfish)
  grams_per_unit: {pack: 250, piece: 15, bag: 400}
  grams_per_ml: 1
  allergens: [crustacean, sulphite]
  is_vegetarian: false
  nutrients:
    kcal: 82
    protein_g: 19.6
    fat_g: 0.6
    carbs_g: 0.7
    salt_g: 0.3
    source: MEXT 10415 (<えび･かに類> (えび類) バナメイえび 養殖 生)

- id: crab
  names:
    en: Crab
    ja: かに
    zh: 螃蟹
    fr: Crabe
    ko: 게
  aliases:
    en: [crab meat]
    ja: [蟹, ずわいがに]
    zh: [蟹, 大闸蟹, 梭子蟹]
    fr: [tourteau]
    ko: [꽃게, 대게]
  picture: crab
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 60}
  shelf_life_source: FoodKeeper 154 (Crab meat, fresh)
  grams_per_unit: {piece: 250, pack: 200}
  grams_per_ml: 1
  allergens: [crustacean]
  is_vegetarian: false
  nutrients:
    kcal: 87
    protein_g: 18.1
    fat_g: 1.1
    carbs_g: 0
    salt_g: 0.73
    source: USDA SR28 15139 (Crustaceans, crab, blue, raw)

- id: lobster
  names:
    en: Lobster
    ja: ロブスター
    zh: 龙虾
    fr: Homard
    ko: 랍스터
  aliases:
    en: [crayfish]
    ja: [伊勢えび]
    zh: [小龙虾]
    fr: [langoustines, langoustine, langouste]
    ko: [바닷가재]
  picture: lobster
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 14}
  shelf_life_source: FoodKeeper 158 (Fresh whole lobster, live); estimate for freezer
  grams_per_unit: {piece: 300}
  grams_per_ml: 1
  allergens: [crustacean]
  is_vegetarian: false
  nutrients:
    kcal: 77
    protein_g: 16.5
    fat_g: 0.8
    carbs_g: 0
    salt_g: 1.06
    source: USDA SR28 15147 (Crustaceans, lobster, northern, raw)

- id: squid
  names:
    en: Squid
    ja: いか
    zh: 鱿鱼
    fr: Calamars
    ko: 오징어
  aliases:
    en: [calamari, cuttlefish]
    ja: [烏賊, するめいか, やりいか]
    zh: [墨鱼]
    fr: [calamar, encornets, encornet, seiche]
    ko: [물오징어, 한치]
  picture: squid
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 180}
  shelf_life_source: FoodKeeper 152 (Squid)
  grams_per_unit: {piece: 200, pack: 300}
  grams_per_ml: 1
  allergens: [mollusc]
  is_vegetarian: false
  nutrients:
    kcal: 76
    protein_g: 17.9
    fat_g: 0.8
    carbs_g: 0.1
    salt_g: 0.5
    source: MEXT 10345 (<いか･たこ類> (いか類) するめいか 生)

- id: octopus
  names:
    en: Octopus
    ja: たこ
    zh: 章鱼
    fr: Poulpe
    ko: 문어
  aliases:
    en: []
    ja: [蛸, ゆでだこ]
    zh: [八爪鱼]
    fr: []
    ko: [낙지, 주꾸미]
  picture: octopus
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 180}
  shelf_life_source: FoodKeeper 152 (Squid)
  grams_per_unit: {pack: 200}
  grams_per_ml: 1
  allergens: [mollusc]
  is_vegetarian: false
  nutrients:
    kcal: 70
    protein_g: 16.4
    fat_g: 0.7
    carbs_g: 0.1
    salt_g: 0.7
    source: MEXT 10361 (<いか･たこ類> (たこ類) まだこ 生)

- id: clam
  names:
    en: Clams
    ja: あさり
    zh: 蛤蜊
    fr: Palourdes
    ko: 바지락
  aliases:
    en: [cockles, clam]
    ja: [しじみ, はまぐり]
    zh: [花蛤, 花甲, 蛏子]
    fr: [palourde, coques]
    ko: [조개, 모시조개, 꼬막]
  picture: spiral_shell
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 60}
  shelf_life_source: FoodKeeper 157 (Live clams, mussels, crab, and oysters)
  grams_per_unit: {pack: 250}
  grams_per_ml: 1
  allergens: [mollusc]
  is_vegetarian: false
  nutrients:
    kcal: 27
    protein_g: 6
    fat_g: 0.3
    carbs_g: 0.4
    salt_g: 2.2
    source: MEXT 10281 (<貝類> あさり 生)

- id: mussel
  names:
    en: Mussels
    ja: ムール貝
    zh: 青口
    fr: Moules
    ko: 홍합
  aliases:
    en: [mussel]
    ja: []
    zh: [贻贝, 海虹]
    fr: [moule, moules de bouchot]
    ko: []
  picture: oyster
  unit: g
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 60}
  shelf_life_source: FoodKeeper 157 (Live clams, mussels, crab, and oysters)
  grams_per_unit: {bag: 1000, pack: 1000}
  grams_per_ml: 1
  allergens: [mollusc]
  is_vegetarian: false
  nutrients:
    kcal: 86
    protein_g: 11.9
    fat_g: 2.2
    carbs_g: 3.7
    salt_g: 0.71
    source: USDA SR28 15164 (Mollusks, mussel, blue, raw)

- id: oyster
  names:
    en: Oysters
    ja: 牡蠣
    zh: 生蚝
    fr: Huîtres
    ko: 굴
  aliases:
    en: [oyster]
    ja: [生がき, 生かき]
    zh: [牡蛎, 海蛎子]
    fr: [huître]
    ko: [생굴]
  picture: oyster
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 60}
  shelf_life_source: FoodKeeper 157 (Live clams, mussels, crab, and oysters)
  grams_per_unit: {piece: 20, pack: 150}
  grams_per_ml: 1
  allergens: [mollusc]
  is_vegetarian: false
  nutrients:
    kcal: 58
    protein_g: 6.9
    fat_g: 2.2
    carbs_g: 4.9
    salt_g: 1.2
    source: MEXT 10292 (<貝類> かき 養殖 生)

- id: scallop
  names:
    en: Scallops
    ja: ほたて
    zh: 扇贝
    fr: Noix de Saint-Jacques
    ko: 가리비
  aliases:
    en: [scallop]
    ja: [帆立, ほたて貝柱, ベビーホタテ]
    zh: [带子]
    fr: [Saint-Jacques, pétoncles]
    ko: [관자]
  picture: oyster
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 180}
  shelf_life_source: FoodKeeper 150 (Scallops)
  grams_per_unit: {pack: 200, piece: 25}
  grams_per_ml: 1
  allergens: [mollusc]
  is_vegetarian: false
  nutrients:
    kcal: 82
    protein_g: 16.9
    fat_g: 0.3
    carbs_g: 3.5
    salt_g: 0.3
    source: MEXT 10313 (<貝類> ほたてがい 貝柱 生)

- id: abalone
  names:
    en: Abalone
    ja: あわび
    zh: 鲍鱼
    fr: Ormeaux
    ko: 전복
  aliases:
    en: []
    ja: [鮑]
    zh: []
    fr: [ormeau]
    ko: []
  picture: oyster
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 60}
  shelf_life_source: FoodKeeper 157 (Live clams, mussels, crab, and oysters)
  grams_per_unit: {piece: 45}
  grams_per_ml: 1
  allergens: [mollusc]
  is_vegetarian: false
  nutrients:
    kcal: 105
    protein_g: 17.1
    fat_g: 0.8
    carbs_g: 6
    salt_g: 0.75
    source: USDA SR28 15155 (Mollusks, abalone, mixed species, raw)

- id: salmon_roe
  names:
    en: Salmon roe
    ja: いくら
    zh: 三文鱼籽
    fr: Œufs de saumon
    ko: 연어알
  aliases:
    en: [ikura]
    ja: [筋子]
    zh: []
    fr: []
    ko: [날치알]
  picture: sushi
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 4, freezer: 60}
  shelf_life_source: estimate
  grams_per_unit: {pack: 80}
  grams_per_ml: 1
  allergens: [gluten, fish, soy]
  is_vegetarian: false
  nutrients:
    kcal: 252
    protein_g: 32.6
    fat_g: 15.6
    carbs_g: 0.2
    salt_g: 2.3
    source: MEXT 10140 (<魚類> (さけ･ます類) しろさけ イクラ)

- id: pollock_roe
  names:
    en: Pollock roe
    ja: 明太子
    zh: 明太子
    fr: Œufs de colin
    ko: 명란젓
  aliases:
    en: [mentaiko, cod roe]
    ja: [めんたいこ, たらこ, 辛子明太子]
    zh: []
    fr: []
    ko: [명란]
  picture: sushi
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 60}
  shelf_life_source: estimate
  grams_per_unit: {pack: 100, piece: 30}
  grams_per_ml: 1
  allergens: [gluten, fish, soy]
  is_vegetarian: false
  nutrients:
    kcal: 121
    protein_g: 21
    fat_g: 3.3
    carbs_g: 3
    salt_g: 5.6
    source: MEXT 10204 (<魚類> (たら類) すけとうだら からしめんたいこ)
