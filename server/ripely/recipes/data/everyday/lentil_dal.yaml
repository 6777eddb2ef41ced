dish_type: stew
picture: beans
minutes: 40
servings: 3
titles:
  en: Lentil dal
  ja: レンズ豆のダール
  zh: 印度小扁豆咖喱
  fr: Dal de lentilles
  ko: 렌틸콩 달
ingredients:
  - food_id: red_lentil
    quantity: 200
    unit: g
    alternatives: [lentil]
  - food_id: onion
    quantity: 1
    unit: piece
    alternatives: [red_onion, shallot]
  - food_id: tomato
    quantity: 200
    unit: g
    alternatives: [canned_tomato, cherry_tomato]
  - food_id: garlic
    quantity: 12
    unit: g
    alternatives: [ginger]
  - food_id: curry_powder
    quantity: 2
    unit: tsp
    alternatives: [garam_masala, cumin]
  - food_id: vegetable_oil
    quantity: 1
    unit: tbsp
  - food_id: water
    quantity: 700
    unit: ml
  - food_id: salt
    quantity: 0.5
    unit: tsp
  - food_id: yogurt
    quantity: 3
    unit: tbsp
    optional: true
  - food_id: cilantro
    quantity: 5
    unit: g
    optional: true
steps:
  en:
    - Rinse the lentils. Chop the {onion}, {garlic} and {tomato}.
    - Soften the {onion} in the oil over medium heat for 6 minutes. Stir in the {garlic} and {curry_powder} for 1 minute.
    - Add the lentils, {tomato} and water. Simmer on low for 25 to 30 minutes, stirring now and then, until very soft. Season with the salt.
  ja:
    - レンズ豆は洗う。{onion}、{garlic}、{tomato}は刻む。
    - '{onion}を油で中火で6分炒め、{garlic}と{curry_powder}を加えて1分炒める。'
    - レンズ豆、{tomato}、水を加え、ときどき混ぜながら弱火で25〜30分やわらかく煮て、塩で味をととのえる。
  zh:
    - 小扁豆洗净。{onion}、{garlic}和{tomato}切碎。
    - '{onion}用油中火炒6分钟，加入{garlic}和{curry_powder}炒1分钟。'
    - 加入小扁豆、{tomato}和水，小火煮25～30分钟，不时搅动至软烂，加盐调味。
  fr:
    - Rincez les lentilles. Hachez {onion}, {garlic} et {tomato}.
    - Faites fondre {onion} 6 minutes dans l’huile à feu moyen. Ajoutez {garlic} et {curry_powder} et remuez 1 minute.
    - Ajoutez les lentilles, {tomato} et l’eau. Laissez mijoter 25 à 30 minutes en remuant de temps en temps, jusqu’à ce que tout soit fondant. Salez.
  ko:
    - 렌틸콩은 헹구고 {onion}, {garlic}, {tomato}은 다져요.
    - '{onion}을 기름에 중불로 6분 볶고 {garlic}과 {curry_powder}을 넣어 1분 볶아요.'
    - 렌틸콩, {tomato}, 물을 넣고 가끔 저으며 약불에서 25~30분 푹 끓인 뒤 소금으로 간해요.
