dish_type: stir_fry
picture: chopsticks
minutes: 15
servings: 2
titles:
  en: Kinpira-style {carrot}
  ja: '{carrot}のきんぴら'
  zh: 金平{carrot}
  fr: Kinpira de {carrot}
  ko: 일본식 {carrot} 간장볶음
ingredients:
  - food_id: carrot
    quantity: 220
    unit: g
    alternatives: [burdock_root, lotus_root, daikon, potato, green_pepper, celery]
  - food_id: soy_sauce
    quantity: 2
    unit: tsp
  - food_id: mirin
    quantity: 1
    unit: tbsp
  - food_id: vegetable_oil
    quantity: 2
    unit: tsp
  - food_id: water
    quantity: 2
    unit: tbsp
  - food_id: sesame_seed
    quantity: 1
    unit: tsp
    optional: true
steps:
  en:
    - Cut the {carrot} into thin strips, rinse and drain well.
    - Heat the oil over medium heat and stir-fry for 4 minutes.
    - Add the water, soy sauce and mirin and cook for 3 minutes, until the liquid is gone and a little crunch remains.
  ja:
    - '{carrot}は細切りにし、さっと洗って水気をきる。'
    - 油を中火で熱し、4分炒める。
    - 水、しょうゆ、みりんを加え、歯ごたえを残して汁気がなくなるまで3分炒め煮にする。
  zh:
    - '{carrot}切丝，冲洗后沥干。'
    - 中火热油，翻炒4分钟。
    - 加水、生抽和味醂，炒3分钟至汤汁收干、仍带脆感。
  fr:
    - Taillez {carrot} en julienne, rincez et égouttez bien.
    - Chauffez l’huile à feu moyen et faites sauter 4 minutes.
    - Ajoutez l’eau, la sauce soja et le mirin et cuisez 3 minutes, jusqu’à évaporation, en gardant un peu de croquant.
  ko:
    - '{carrot}은 채 썰어 헹구고 물기를 빼요.'
    - 중불에 기름을 달구고 4분 볶아요.
    - 물, 간장, 맛술을 넣고 아삭함이 남도록 국물이 졸아들 때까지 3분 볶아요.
