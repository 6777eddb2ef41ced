dish_type: stir_fry
picture: shallow_pan_of_food
minutes: 15
servings: 2
titles:
  en: Miso-glazed {eggplant}
  ja: '{eggplant}のみそ炒め'
  zh: 味噌炒{eggplant}
  fr: Poêlée de {eggplant} au miso
  ko: '{eggplant} 미소볶음'
ingredients:
  - food_id: eggplant
    quantity: 280
    unit: g
    alternatives: [zucchini, cabbage]
  - food_id: green_pepper
    quantity: 80
    unit: g
    alternatives: [bell_pepper, shishito_pepper, onion]
  - food_id: miso
    quantity: 1
    unit: tbsp
  - food_id: mirin
    quantity: 1
    unit: tbsp
  - food_id: vegetable_oil
    quantity: 1.5
    unit: tbsp
  - food_id: water
    quantity: 2
    unit: tbsp
  - food_id: sesame_seed
    quantity: 1
    unit: tsp
    optional: true
steps:
  en:
    - Cut the {eggplant} and {green_pepper} into bite-size pieces. Mix the miso, mirin and water.
    - Heat the oil over medium heat and fry the {eggplant} for 5 minutes. Add the {green_pepper} and fry for 2 more, until tender.
    - Pour in the sauce and toss for 1 minute.
  ja:
    - '{eggplant}と{green_pepper}はひと口大に切る。みそ、みりん、水を混ぜておく。'
    - 油を中火で熱して{eggplant}を5分炒め、{green_pepper}を加えてしんなりするまで2分炒める。
    - 合わせ調味料を加え、1分からめる。
  zh:
    - '{eggplant}和{green_pepper}切块。味噌、味醂和水调成酱汁。'
    - 中火热油，{eggplant}炒5分钟，加入{green_pepper}再炒2分钟至变软。
    - 倒入酱汁翻炒1分钟。
  fr:
    - Coupez {eggplant} et {green_pepper} en morceaux. Mélangez le miso, le mirin et l’eau.
    - Chauffez l’huile à feu moyen et faites revenir {eggplant} 5 minutes. Ajoutez {green_pepper} et poursuivez 2 minutes.
    - Versez la sauce et remuez 1 minute.
  ko:
    - '{eggplant}과 {green_pepper}은 한입 크기로 썰고 미소, 맛술, 물을 섞어 두어요.'
    - 중불에 기름을 달구고 {eggplant}을 5분 볶다가 {green_pepper}을 넣고 부드러워지도록 2분 더 볶아요.
    - 양념을 붓고 1분간 버무려요.
