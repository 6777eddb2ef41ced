dish_type: stir_fry
picture: leafy_green
minutes: 10
servings: 2
titles:
  en: Hand-torn {cabbage} stir-fry
  ja: ちぎり{cabbage}の中華炒め
  zh: 手撕{cabbage}
  fr: Wok de {cabbage}
  ko: 중국식 {cabbage} 볶음
ingredients:
  - food_id: cabbage
    quantity: 400
    unit: g
    alternatives: [napa_cabbage]
  - food_id: garlic
    quantity: 10
    unit: g
    alternatives: [ginger]
  - food_id: soy_sauce
    quantity: 2
    unit: tsp
  - food_id: black_vinegar
    quantity: 2
    unit: tsp
    alternatives: [rice_vinegar, vinegar, apple_cider_vinegar]
  - food_id: vegetable_oil
    quantity: 1
    unit: tbsp
  - food_id: chili_flake
    quantity: 0.5
    unit: tsp
    optional: true
    alternatives: [chili_oil]
steps:
  en:
    - Tear the {cabbage} into large pieces and dry well. Slice the {garlic}.
    - Heat the oil over high heat and fry the {garlic} for 15 seconds. Add the {cabbage} and stir-fry for 3 to 4 minutes, until lightly charred.
    - Pour the soy sauce and vinegar around the edge of the pan and toss for 30 seconds.
  ja:
    - '{cabbage}は大きめにちぎって水気をよくきる。{garlic}は薄切りにする。'
    - 油を強火で熱して{garlic}を15秒炒め、{cabbage}を加えて軽く焼き色がつくまで3〜4分炒める。
    - 鍋肌からしょうゆと酢を回し入れ、30秒炒める。
  zh:
    - '{cabbage}撕成大片，充分沥干。{garlic}切片。'
    - 大火热油，{garlic}爆香15秒，放入{cabbage}炒3～4分钟至边缘微焦。
    - 沿锅边淋入生抽和醋，翻炒30秒。
  fr:
    - Déchirez {cabbage} en grands morceaux et séchez bien. Émincez {garlic}.
    - Chauffez l’huile à feu vif et faites revenir {garlic} 15 secondes. Ajoutez {cabbage} et faites sauter 3 à 4 minutes, jusqu’à légère coloration.
    - Versez la sauce soja et le vinaigre sur les bords de la poêle et remuez 30 secondes.
  ko:
    - '{cabbage}은 큼직하게 뜯어 물기를 빼고 {garlic}은 얇게 썰어요.'
    - 센불에 기름을 달구고 {garlic}을 15초 볶다가 {cabbage}을 넣고 살짝 그을리도록 3~4분 볶아요.
    - 팬 가장자리에 간장과 식초를 두르고 30초 볶아요.
