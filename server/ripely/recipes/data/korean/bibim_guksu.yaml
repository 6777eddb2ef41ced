dish_type: noodles
picture: steaming_bowl
minutes: 15
servings: 2
titles:
  en: Spicy cold noodles with {cucumber}
  ja: '{cucumber}のビビン麺'
  zh: 韩式{cucumber}拌面
  fr: Nouilles froides épicées à {cucumber}
  ko: '{cucumber} 비빔국수'
ingredients:
  - food_id: somen_noodle
    quantity: 180
    unit: g
    alternatives: [wheat_noodle]
  - food_id: cucumber
    quantity: 120
    unit: g
    alternatives: [lettuce, cabbage, kimchi]
  - food_id: gochujang
    quantity: 2
    unit: tbsp
  - food_id: rice_vinegar
    quantity: 1.5
    unit: tbsp
    alternatives: [vinegar, apple_cider_vinegar]
  - food_id: sugar
    quantity: 1
    unit: tbsp
    alternatives: [brown_sugar, honey, corn_syrup]
  - food_id: sesame_oil
    quantity: 2
    unit: tsp
    optional: true
  - food_id: sesame_seed
    quantity: 1
    unit: tsp
    optional: true
steps:
  en:
    - Mix the gochujang, vinegar and {sugar}. Cut the {cucumber} into thin strips.
    - Boil the noodles as the package directs. Rinse in cold water, rubbing off the starch, and drain well.
    - Toss the noodles with the sauce and top with the {cucumber}.
  ja:
    - コチュジャン、酢、{sugar}を混ぜる。{cucumber}は細切りにする。
    - 麺を表示どおりにゆで、冷水でもみ洗いして水気をよくきる。
    - 麺をたれで和え、{cucumber}をのせる。
  zh:
    - 韩式辣酱、醋和{sugar}调成酱汁。{cucumber}切丝。
    - 面条按包装说明煮熟，用冷水搓洗后沥干。
    - 面条拌入酱汁，放上{cucumber}。
  fr:
    - Mélangez le gochujang, le vinaigre et {sugar}. Taillez {cucumber} en julienne.
    - Cuisez les nouilles selon le paquet. Rincez-les à l’eau froide en frottant et égouttez bien.
    - Mélangez les nouilles avec la sauce et ajoutez {cucumber}.
  ko:
    - 고추장, 식초, {sugar}을 섞고 {cucumber}은 채 썰어요.
    - 면을 포장지 설명대로 삶아 찬물에 비벼 헹구고 물기를 빼요.
    - 면을 양념장에 비비고 {cucumber}을 올려요.
