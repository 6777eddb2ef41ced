dish_type: soup
picture: bowl_with_spoon
minutes: 40
servings: 3
titles:
  en: Minestrone
  ja: ミネストローネ
  zh: 意式蔬菜汤
  fr: Minestrone
  ko: 미네스트로네
ingredients:
  - food_id: onion
    quantity: 1
    unit: piece
    alternatives: [red_onion, shallot, leek]
  - food_id: carrot
    quantity: 130
    unit: g
    alternatives: [celery]
  - food_id: cabbage
    quantity: 200
    unit: g
    alternatives: [zucchini, kale, green_bean, potato, spinach]
  - food_id: canned_tomato
    quantity: 300
    unit: g
    alternatives: [tomato, cherry_tomato]
  - food_id: white_bean
    quantity: 200
    unit: g
    alternatives: [kidney_bean, black_bean, chickpea]
  - food_id: olive_oil
    quantity: 1
    unit: tbsp
    alternatives: [vegetable_oil]
  - food_id: water
    quantity: 700
    unit: ml
  - food_id: salt
    quantity: 0.33
    unit: tsp
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
  - food_id: parmesan_cheese
    quantity: 15
    unit: g
    optional: true
steps:
  en:
    - Dice the {onion}, {carrot}, {cabbage} and {canned_tomato}.
    - Heat the {olive_oil} in a pot over medium heat and soften the {onion} and {carrot} for 6 minutes.
    - Add the {cabbage}, {canned_tomato}, water and the drained canned {white_bean}. Simmer on low for 22 minutes and season with the salt and black pepper.
  ja:
    - '{onion}、{carrot}、{cabbage}、{canned_tomato}は1cm角に切る。'
    - 鍋に{olive_oil}を中火で熱し、{onion}と{carrot}を6分炒める。
    - '{cabbage}、{canned_tomato}、水、汁気をきった水煮の{white_bean}を加えて弱火で22分煮て、塩、こしょうで味をととのえる。'
  zh:
    - '{onion}、{carrot}、{cabbage}和{canned_tomato}切丁。'
    - 中火烧热{olive_oil}，{onion}和{carrot}炒6分钟。
    - 加入{cabbage}、{canned_tomato}、水和沥干的罐装{white_bean}，小火煮22分钟，用盐和黑胡椒调味。
  fr:
    - Coupez {onion}, {carrot}, {cabbage} et {canned_tomato} en dés.
    - Chauffez {olive_oil} à feu moyen dans une casserole et faites suer {onion} et {carrot} 6 minutes.
    - Ajoutez {cabbage}, {canned_tomato}, l’eau et {white_bean} en conserve, égouttés. Laissez mijoter 22 minutes, salez et poivrez.
  ko:
    - '{onion}, {carrot}, {cabbage}, {canned_tomato}은 잘게 깍둑썰어요.'
    - 냄비에 {olive_oil}을 두르고 중불에서 {onion}과 {carrot}을 6분 볶아요.
    - '{cabbage}, {canned_tomato}, 물, 건진 통조림 {white_bean}을 넣고 약불에서 22분 끓인 뒤 소금과 후추로 간해요.'
