dish_type: pan_fried
picture: poultry_leg
minutes: 20
servings: 2
titles:
  en: '{chicken_breast} with {lemon} and garlic'
  ja: '{chicken_breast}の{lemon}ガーリックソテー'
  zh: '{lemon}蒜香煎{chicken_breast}'
  fr: '{chicken_breast} à {lemon} et à l’ail'
  ko: '{lemon} 마늘 {chicken_breast} 구이'
ingredients:
  - food_id: chicken_breast
    quantity: 300
    unit: g
    alternatives: [chicken_thigh, chicken, chicken_tender, turkey, pork_loin, pork_tenderloin]
  - food_id: lemon
    quantity: 0.5
    unit: piece
    alternatives: [lime]
  - food_id: garlic
    quantity: 10
    unit: g
  - food_id: olive_oil
    quantity: 2
    unit: tsp
    alternatives: [vegetable_oil]
  - food_id: water
    quantity: 3
    unit: tbsp
  - food_id: salt
    quantity: 0.125
    unit: tsp
  - food_id: black_pepper
    quantity: 0.25
    unit: tsp
  - food_id: parsley
    quantity: 5
    unit: g
    optional: true
steps:
  en:
    - Slice or pound the {chicken_breast} to 1.5 cm thick and season with the salt and black pepper. Mince the garlic.
    - Heat the {olive_oil} over medium-high heat and fry the meat for 4 minutes a side, until the center reaches 75°C (165°F).
    - Lower the heat and stir in the garlic for 30 seconds. Add the water, squeeze in the {lemon} and turn the meat in the juices.
  ja:
    - '{chicken_breast}は1.5cm厚さに切るかたたきのばし、塩、こしょうをふる。にんにくはみじん切りにする。'
    - '{olive_oil}を強めの中火で熱し、中心が75℃になるまで片面4分ずつ焼く。'
    - 弱火にしてにんにくを30秒炒める。水を加えて{lemon}を搾り、肉にからめる。
  zh:
    - '{chicken_breast}片开或拍成1.5厘米厚，撒盐和黑胡椒。蒜切末。'
    - 中大火烧热{olive_oil}，肉每面煎4分钟至中心达到75℃。
    - 转小火，加蒜炒30秒，加水并挤入{lemon}汁，让肉裹匀汤汁。
  fr:
    - Tranchez ou aplatissez {chicken_breast} à 1,5 cm d’épaisseur, salez et poivrez. Hachez l’ail.
    - Chauffez {olive_oil} à feu assez vif et dorez la viande 4 minutes par face, jusqu’à 75 °C à cœur.
    - Baissez le feu, ajoutez l’ail et remuez 30 secondes. Versez l’eau, pressez {lemon} et enrobez la viande de jus.
  ko:
    - '{chicken_breast}은 1.5cm 두께로 저미거나 두드려 펴고 소금과 후추를 뿌려요. 마늘은 다져요.'
    - 중강불에 {olive_oil}을 달구고 속이 75℃가 되도록 한 면에 4분씩 구워요.
    - 불을 줄이고 마늘을 30초 볶아요. 물을 넣고 {lemon}을 짜서 고기에 고루 묻혀요.
