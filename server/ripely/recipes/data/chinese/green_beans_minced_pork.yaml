dish_type: stir_fry
picture: shallow_pan_of_food
minutes: 20
servings: 2
titles:
  en: '{green_bean} with {ground_pork}'
  ja: '{green_bean}と{ground_pork}の炒め物'
  zh: '{ground_pork}炒{green_bean}'
  fr: Poêlée de {green_bean} à {ground_pork}
  ko: '{ground_pork} {green_bean} 볶음'
ingredients:
  - food_id: green_bean
    quantity: 300
    unit: g
    alternatives: [eggplant, garlic_scape, cauliflower]
  - food_id: ground_pork
    quantity: 120
    unit: g
    alternatives: [ground_meat, ground_beef, ground_chicken, ground_turkey]
  - food_id: garlic
    quantity: 10
    unit: g
    alternatives: [ginger]
  - food_id: soy_sauce
    quantity: 1
    unit: tbsp
    alternatives: [doubanjiang]
  - food_id: vegetable_oil
    quantity: 1
    unit: tbsp
  - food_id: water
    quantity: 4
    unit: tbsp
steps:
  en:
    - Cut the {green_bean} into finger-length pieces and mince the {garlic}.
    - Heat the oil over medium-high heat and fry the {green_bean} for 5 minutes, until blistered. Add the water, cover and cook on medium for 4 minutes, until fully tender. Lift out.
    - Fry the {ground_pork} and {garlic} for 4 minutes, until cooked through. Return the {green_bean}, add the {soy_sauce} and toss for 1 minute.
  ja:
    - '{green_bean}は5cm長さに切り、{garlic}はみじん切りにする。'
    - 油を強めの中火で熱して{green_bean}を5分焼く。水を加えてふたをし、中火で4分しっかり火を通して取り出す。
    - '{ground_pork}と{garlic}を4分、火が通るまで炒める。{green_bean}を戻し、{soy_sauce}を加えて1分炒める。'
  zh:
    - '{green_bean}切成5厘米长的段，{garlic}切末。'
    - 中大火热油，{green_bean}煸5分钟至表面起皱，加水盖上中火焖4分钟至完全熟透，盛出。
    - '{ground_pork}和{garlic}炒4分钟至熟透，倒回{green_bean}，加{soy_sauce}翻炒1分钟。'
  fr:
    - Coupez {green_bean} en morceaux de 5 cm et hachez {garlic}.
    - Chauffez l’huile à feu assez vif et dorez {green_bean} 5 minutes. Ajoutez l’eau, couvrez et cuisez 4 minutes à feu moyen, jusqu’à cuisson complète. Réservez.
    - Faites revenir {ground_pork} et {garlic} 4 minutes, jusqu’à ce que rien ne soit rosé. Remettez {green_bean}, ajoutez {soy_sauce} et remuez 1 minute.
  ko:
    - '{green_bean}은 5cm 길이로 썰고 {garlic}은 다져요.'
    - 중강불에 기름을 달구고 {green_bean}을 5분 구워요. 물을 넣고 뚜껑을 덮어 중불에서 4분 완전히 익혀 덜어 내요.
    - '{ground_pork}과 {garlic}을 속까지 익도록 4분 볶고 {green_bean}과 {soy_sauce}을 넣어 1분 더 볶아요.'
