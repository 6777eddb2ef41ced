dish_type: stir_fry
picture: shallow_pan_of_food
minutes: 15
servings: 2
titles:
  en: Stir-fried {shrimp} with {celery}
  ja: '{shrimp}と{celery}の塩炒め'
  zh: '{celery}炒{shrimp}'
  fr: Sauté de {shrimp} à {celery}
  ko: '{shrimp} {celery} 볶음'
ingredients:
  - food_id: shrimp
    quantity: 240
    unit: g
    alternatives: [scallop, squid]
  - food_id: celery
    quantity: 220
    unit: g
    alternatives: [broccoli, asparagus, snow_pea, cucumber, zucchini]
  - food_id: garlic
    quantity: 10
    unit: g
    alternatives: [ginger]
  - food_id: vegetable_oil
    quantity: 2
    unit: tsp
  - food_id: water
    quantity: 2
    unit: tbsp
  - food_id: salt
    quantity: 0.125
    unit: tsp
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
steps:
  en:
    - Clean the {shrimp} and pat dry. Cut the {celery} into thin, bite-size pieces and mince the {garlic}.
    - Heat the oil over high heat. Stir-fry the {garlic} and {celery} for 1 minute, add the water and cover for 1 minute.
    - Add the {shrimp} and stir-fry for 3 minutes, until opaque throughout. Season with the salt and black pepper.
  ja:
    - '{shrimp}は下処理して水気を拭く。{celery}は薄めのひと口大に切り、{garlic}はみじん切りにする。'
    - 油を強火で熱して{garlic}と{celery}を1分炒め、水を加えてふたをし、1分蒸す。
    - '{shrimp}を加え、中まで火が通るまで3分炒めて、塩、こしょうをふる。'
  zh:
    - '{shrimp}处理干净并擦干。{celery}切成适口薄片，{garlic}切末。'
    - 大火热油，{garlic}和{celery}炒1分钟，加水盖上焖1分钟。
    - 放入{shrimp}炒3分钟至熟透，加盐和黑胡椒调味。
  fr:
    - Nettoyez {shrimp} et épongez. Coupez {celery} en fines bouchées et hachez {garlic}.
    - Chauffez l’huile à feu vif. Faites sauter {garlic} et {celery} 1 minute, ajoutez l’eau et couvrez 1 minute.
    - Ajoutez {shrimp} et faites sauter 3 minutes, jusqu’à ce que la chair soit opaque. Salez et poivrez.
  ko:
    - '{shrimp}은 손질해 물기를 닦아요. {celery}은 얇게 한입 크기로 썰고 {garlic}은 다져요.'
    - 센불에 기름을 달구고 {garlic}과 {celery}을 1분 볶다가 물을 넣고 뚜껑을 덮어 1분 익혀요.
    - '{shrimp}을 넣고 속까지 익도록 3분 볶은 뒤 소금과 후추로 간해요.'
