dish_type: stew
picture: hot_pepper
minutes: 20
servings: 2
titles:
  en: Tteokbokki with {fish_cake}
  ja: '{fish_cake}入りトッポッキ'
  zh: '{fish_cake}辣炒年糕'
  fr: Tteokbokki à {fish_cake}
  ko: '{fish_cake} 떡볶이'
ingredients:
  - food_id: rice_cake
    quantity: 300
    unit: g
  - food_id: fish_cake
    quantity: 120
    unit: g
    alternatives: [cabbage, onion]
  - food_id: gochujang
    quantity: 2
    unit: tbsp
  - food_id: sugar
    quantity: 1
    unit: tbsp
    alternatives: [brown_sugar, honey, corn_syrup]
  - food_id: water
    quantity: 350
    unit: ml
  - food_id: green_onion
    quantity: 15
    unit: g
    optional: true
steps:
  en:
    - Rinse and separate the rice cakes. Cut the {fish_cake} into bite-size pieces.
    - Dissolve the gochujang and {sugar} in the water in a wide pan and bring to a boil.
    - Add the rice cakes and {fish_cake}. Simmer over medium heat for 10 minutes, stirring often, until soft and thickly coated.
  ja:
    - トックは洗ってほぐす。{fish_cake}はひと口大に切る。
    - フライパンで水にコチュジャンと{sugar}を溶き、煮立てる。
    - トックと{fish_cake}を加え、混ぜながら中火で10分、やわらかくなってとろみがつくまで煮る。
  zh:
    - 年糕冲洗后掰开。{fish_cake}切块。
    - 宽口锅中把韩式辣酱和{sugar}化入水里，煮开。
    - 放入年糕和{fish_cake}，中火边搅边煮10分钟，至年糕变软、汤汁浓稠。
  fr:
    - Rincez et séparez les gâteaux de riz. Coupez {fish_cake} en bouchées.
    - Dans une sauteuse, délayez le gochujang et {sugar} dans l’eau et portez à ébullition.
    - Ajoutez les gâteaux de riz et {fish_cake}. Cuisez 10 minutes à feu moyen en remuant, jusqu’à ce que la sauce nappe.
  ko:
    - 떡은 헹궈 하나씩 떼고 {fish_cake}은 한입 크기로 썰어요.
    - 넓은 팬에 물을 붓고 고추장과 {sugar}을 풀어 끓여요.
    - 떡과 {fish_cake}을 넣고 말랑하고 걸쭉해질 때까지 중불에서 저으며 10분 끓여요.
