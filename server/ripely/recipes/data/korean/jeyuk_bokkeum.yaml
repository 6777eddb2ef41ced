dish_type: stir_fry
picture: hot_pepper
minutes: 25
servings: 2
titles:
  en: Spicy gochujang {pork_shoulder}
  ja: '{pork_shoulder}のコチュジャン炒め'
  zh: 韩式辣炒{pork_shoulder}
  fr: Sauté de {pork_shoulder} au gochujang
  ko: '{pork_shoulder} 고추장볶음'
ingredients:
  - food_id: pork_shoulder
    quantity: 280
    unit: g
    alternatives: [sliced_pork, pork, pork_belly, pork_loin, chicken_thigh, chicken, chicken_breast, chicken_tender]
  - food_id: onion
    quantity: 1
    unit: piece
    alternatives: [red_onion, shallot, japanese_leek]
  - food_id: gochujang
    quantity: 2
    unit: tbsp
  - food_id: garlic
    quantity: 10
    unit: g
  - food_id: soy_sauce
    quantity: 2
    unit: tsp
  - food_id: sugar
    quantity: 2
    unit: tsp
    alternatives: [brown_sugar, honey, corn_syrup]
  - food_id: vegetable_oil
    quantity: 2
    unit: tsp
  - food_id: lettuce
    quantity: 40
    unit: g
    optional: true
    alternatives: [perilla_leaf]
steps:
  en:
    - Slice the {pork_shoulder} and {onion} thinly and mince the garlic.
    - Mix the meat with the gochujang, soy sauce, {sugar} and garlic and leave for 10 minutes.
    - Heat the oil over medium-high heat and stir-fry the meat for 4 minutes. Add the {onion} and fry for 4 more, until the meat is cooked through.
  ja:
    - '{pork_shoulder}と{onion}は薄切り、にんにくはみじん切りにする。'
    - 肉にコチュジャン、しょうゆ、{sugar}、にんにくをもみ込み、10分おく。
    - 油を強めの中火で熱して肉を4分炒める。{onion}を加え、肉に火が通るまでさらに4分炒める。
  zh:
    - '{pork_shoulder}和{onion}切薄片，蒜切末。'
    - 肉加韩式辣酱、生抽、{sugar}和蒜抓匀，腌10分钟。
    - 中大火热油，肉炒4分钟，加入{onion}再炒4分钟至肉熟透。
  fr:
    - Émincez finement {pork_shoulder} et {onion} et hachez l’ail.
    - Mélangez la viande avec le gochujang, la sauce soja, {sugar} et l’ail, et laissez reposer 10 minutes.
    - Chauffez l’huile à feu assez vif et faites sauter la viande 4 minutes. Ajoutez {onion} et poursuivez 4 minutes, jusqu’à cuisson complète.
  ko:
    - '{pork_shoulder}과 {onion}은 얇게 썰고 마늘은 다져요.'
    - 고기에 고추장, 간장, {sugar}, 마늘을 버무려 10분 재워요.
    - 중강불에 기름을 달구고 고기를 4분 볶다가 {onion}을 넣고 속까지 익도록 4분 더 볶아요.
