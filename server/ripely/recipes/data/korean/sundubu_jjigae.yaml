dish_type: stew
picture: pot_of_food
minutes: 20
servings: 2
titles:
  en: Spicy soft tofu stew
  ja: スンドゥブチゲ
  zh: 韩式嫩豆腐锅
  fr: Sundubu (ragoût de tofu épicé)
  ko: 순두부찌개
ingredients:
  - food_id: silken_tofu
    quantity: 350
    unit: g
    alternatives: [tofu]
  - food_id: egg
    quantity: 2
    unit: piece
  - food_id: onion
    quantity: 0.5
    unit: piece
    alternatives: [red_onion, shallot, japanese_leek]
  - food_id: gochugaru
    quantity: 1
    unit: tbsp
  - food_id: garlic
    quantity: 10
    unit: g
  - food_id: soy_sauce
    quantity: 4
    unit: tsp
    alternatives: [soup_soy_sauce, fish_sauce]
  - food_id: vegetable_oil
    quantity: 1
    unit: tbsp
  - food_id: water
    quantity: 350
    unit: ml
  - food_id: green_onion
    quantity: 10
    unit: g
    optional: true
steps:
  en:
    - Chop the {onion} and garlic and soften in the oil over medium heat for 3 minutes. Lower the heat and stir in the gochugaru for 30 seconds, without scorching.
    - Add the water and {soy_sauce} and bring to a boil. Spoon in the tofu in large pieces and simmer over medium heat for 6 minutes.
    - Crack in the eggs and simmer for 3 minutes, until set.
  ja:
    - '{onion}とにんにくを刻み、油で中火で3分炒める。弱火にして粉唐辛子を加え、焦がさないように30秒炒める。'
    - 水と{soy_sauce}を加えて煮立て、豆腐を大きくすくって入れ、中火で6分煮る。
    - 卵を割り入れ、固まるまで3分煮る。
  zh:
    - '{onion}和蒜切碎，用油中火炒3分钟。转小火加韩式辣椒粉炒30秒，不要炒糊。'
    - 加水和{soy_sauce}煮开，把豆腐大块舀入，中火煮6分钟。
    - 打入鸡蛋，煮3分钟至凝固。
  fr:
    - Hachez {onion} et l’ail et faites fondre 3 minutes dans l’huile à feu moyen. Baissez le feu, ajoutez le gochugaru et remuez 30 secondes sans brûler.
    - Versez l’eau et {soy_sauce} et portez à ébullition. Ajoutez le tofu en gros morceaux et cuisez 6 minutes à feu moyen.
    - Cassez les œufs dans le bouillon et laissez prendre 3 minutes.
  ko:
    - '{onion}과 마늘을 다져 기름에 중불로 3분 볶아요. 약불로 줄이고 고춧가루를 넣어 타지 않게 30초 볶아요.'
    - 물과 {soy_sauce}을 넣고 끓으면 두부를 큼직하게 떠 넣고 중불에서 6분 끓여요.
    - 달걀을 깨 넣고 익을 때까지 3분 끓여요.
