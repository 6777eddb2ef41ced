dish_type: steamed
picture: fish
minutes: 20
servings: 2
titles:
  en: Cantonese steamed {sea_bass}
  ja: '{sea_bass}の中華蒸し'
  zh: 清蒸{sea_bass}
  fr: '{sea_bass} à la vapeur, façon cantonaise'
  ko: 광둥식 {sea_bass} 찜
ingredients:
  - food_id: sea_bass
    quantity: 300
    unit: g
    alternatives: [cod, white_fish, fish, pollock, haddock, sea_bream, tilapia, yellow_croaker, sole, salmon]
  - food_id: ginger
    quantity: 15
    unit: g
  - food_id: green_onion
    quantity: 30
    unit: g
    alternatives: [japanese_leek, leek]
  - food_id: soy_sauce
    quantity: 1
    unit: tbsp
  - food_id: vegetable_oil
    quantity: 2
    unit: tsp
  - food_id: cilantro
    quantity: 5
    unit: g
    optional: true
steps:
  en:
    - Shred the ginger and {green_onion} finely. Lay the {sea_bass} on a heatproof plate and scatter with the ginger.
    - Steam over high heat for 8 to 10 minutes, until the thickest part is opaque and flakes. Pour off the liquid.
    - Top with the {green_onion} and soy sauce. Heat the oil until it shimmers and carefully pour it over.
  ja:
    - しょうがと{green_onion}はせん切りにする。{sea_bass}を耐熱皿にのせ、しょうがを散らす。
    - 強火で8〜10分、厚い部分に火が通るまで蒸し、出た水分を捨てる。
    - '{green_onion}をのせてしょうゆをかけ、熱した油をはねに注意して回しかける。'
  zh:
    - 姜和{green_onion}切细丝。{sea_bass}放入盘中，铺上姜丝。
    - 水开后大火蒸8～10分钟，至最厚处熟透，倒掉盘中汤水。
    - 铺上{green_onion}丝，淋生抽，把油烧热后小心浇上。
  fr:
    - Taillez le gingembre et {green_onion} en fine julienne. Posez {sea_bass} sur une assiette résistante à la chaleur et répartissez le gingembre dessus.
    - Cuisez 8 à 10 minutes à la vapeur vive, jusqu’à ce que la chair soit opaque à cœur. Jetez le jus.
    - Ajoutez {green_onion} et la sauce soja. Chauffez bien l’huile et versez-la dessus avec précaution.
  ko:
    - 생강과 {green_onion}은 곱게 채 썰어요. 내열 접시에 {sea_bass}을 담고 생강을 올려요.
    - 센불에서 두꺼운 부분까지 익도록 8~10분 찌고 고인 물을 따라 내요.
    - '{green_onion}을 올리고 간장을 뿌린 뒤 뜨겁게 달군 기름을 조심해서 끼얹어요.'
