dish_type: stew
picture: beans
minutes: 45
servings: 3
titles:
  en: French lentils with {carrot}
  ja: レンズ豆と{carrot}の煮込み
  zh: 法式{carrot}炖小扁豆
  fr: Lentilles mijotées à {carrot}
  ko: '{carrot} 렌틸콩 스튜'
ingredients:
  - food_id: lentil
    quantity: 220
    unit: g
  - food_id: carrot
    quantity: 200
    unit: g
    alternatives: [celeriac, leek, celery]
  - food_id: onion
    quantity: 1
    unit: piece
    alternatives: [red_onion, shallot]
  - food_id: olive_oil
    quantity: 1
    unit: tbsp
    alternatives: [vegetable_oil]
  - food_id: water
    quantity: 750
    unit: ml
  - food_id: salt
    quantity: 0.5
    unit: tsp
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
  - food_id: parsley
    quantity: 5
    unit: g
    optional: true
    alternatives: [thyme]
steps:
  en:
    - Rinse the lentils. Trim and dice the {carrot} and {onion}.
    - Heat the {olive_oil} in a pot over medium heat and soften the vegetables for 5 minutes.
    - Add the lentils and water, cover and simmer on low for 30 minutes, until tender. Season with the salt and black pepper.
  ja:
    - レンズ豆は洗う。{carrot}と{onion}は下ごしらえして角切りにする。
    - 鍋に{olive_oil}を中火で熱し、野菜を5分炒める。
    - レンズ豆と水を加え、ふたをして弱火で30分やわらかく煮る。塩、こしょうで味をととのえる。
  zh:
    - 小扁豆洗净。{carrot}和{onion}处理干净后切丁。
    - 中火烧热{olive_oil}，蔬菜炒5分钟。
    - 加入小扁豆和水，加盖小火炖30分钟至软，用盐和黑胡椒调味。
  fr:
    - Rincez les lentilles. Parez {carrot} et {onion} et coupez en dés.
    - Chauffez {olive_oil} à feu moyen dans une cocotte et faites suer les légumes 5 minutes.
    - Ajoutez les lentilles et l’eau, couvrez et laissez mijoter 30 minutes, jusqu’à ce qu’elles soient tendres. Salez et poivrez.
  ko:
    - 렌틸콩은 헹구고 {carrot}과 {onion}은 손질해 깍둑썰어요.
    - 냄비에 {olive_oil}을 두르고 중불에서 채소를 5분 볶아요.
    - 렌틸콩과 물을 넣고 뚜껑을 덮어 약불에서 30분 익힌 뒤 소금과 후추로 간해요.
