dish_type: salad
picture: green_salad
minutes: 15
servings: 2
titles:
  en: Sunomono (vinegared {cucumber})
  ja: '{cucumber}の酢の物'
  zh: 日式醋拌{cucumber}
  fr: Sunomono de {cucumber}
  ko: '{cucumber} 초무침'
ingredients:
  - food_id: cucumber
    quantity: 220
    unit: g
    alternatives: [daikon, turnip, radish]
  - food_id: rice_vinegar
    quantity: 2
    unit: tbsp
    alternatives: [vinegar, apple_cider_vinegar]
  - food_id: sugar
    quantity: 2
    unit: tsp
    alternatives: [brown_sugar, honey]
  - food_id: salt
    quantity: 0.25
    unit: tsp
  - food_id: sesame_seed
    quantity: 1
    unit: tsp
    optional: true
steps:
  en:
    - Slice the {cucumber} paper-thin, toss with the salt and leave for 10 minutes.
    - Stir the {sugar} into the vinegar until dissolved.
    - Squeeze the {cucumber} firmly and toss with the dressing.
  ja:
    - '{cucumber}はごく薄く切り、塩をまぶして10分おく。'
    - 酢に{sugar}を混ぜて溶かす。
    - '{cucumber}の水気をしっかり絞り、合わせ酢で和える。'
  zh:
    - '{cucumber}切成极薄的片，加盐拌匀腌10分钟。'
    - 把{sugar}放入醋中搅化。
    - '{cucumber}挤干水分，与糖醋汁拌匀。'
  fr:
    - Tranchez {cucumber} très finement, salez et laissez dégorger 10 minutes.
    - Faites dissoudre {sugar} dans le vinaigre.
    - Pressez bien {cucumber} et mélangez avec l’assaisonnement.
  ko:
    - '{cucumber}은 아주 얇게 썰어 소금에 10분 절여요.'
    - 식초에 {sugar}을 넣고 녹여요.
    - '{cucumber}의 물기를 꼭 짜고 단촛물에 무쳐요.'
