dish_type: stew
picture: pot_of_food
minutes: 25
servings: 2
titles:
  en: '{doenjang} stew with tofu and {zucchini}'
  ja: 豆腐と{zucchini}の{doenjang}チゲ
  zh: 韩式{zucchini}豆腐{doenjang}汤
  fr: Ragoût de tofu et {zucchini} à {doenjang}
  ko: '{zucchini} {doenjang}찌개'
ingredients:
  - food_id: doenjang
    quantity: 2
    unit: tbsp
    alternatives: [miso]
  - food_id: tofu
    quantity: 200
    unit: g
    alternatives: [silken_tofu]
  - food_id: zucchini
    quantity: 180
    unit: g
    alternatives: [potato, daikon, mushroom, shiitake_mushroom, shimeji_mushroom, maitake_mushroom, king_oyster_mushroom, oyster_mushroom]
  - food_id: onion
    quantity: 0.5
    unit: piece
    alternatives: [red_onion, shallot, japanese_leek]
  - food_id: garlic
    quantity: 5
    unit: g
  - food_id: water
    quantity: 450
    unit: ml
  - food_id: chili_pepper
    quantity: 10
    unit: g
    optional: true
    alternatives: [green_onion]
steps:
  en:
    - Trim the {zucchini} and cut into 1.5 cm pieces with the tofu and {onion}. Mince the garlic.
    - Dissolve the {doenjang} in the water and bring to a boil. Add the {zucchini} and {onion} and simmer over medium heat for 10 minutes.
    - Add the tofu and garlic and simmer for 4 minutes.
  ja:
    - '{zucchini}は下ごしらえし、豆腐、{onion}とともに1.5cm大に切る。にんにくはみじん切りにする。'
    - 水に{doenjang}を溶いて煮立て、{zucchini}と{onion}を入れて中火で10分煮る。
    - 豆腐とにんにくを加え、4分煮る。
  zh:
    - '{zucchini}处理干净，与豆腐、{onion}都切成1.5厘米的块。蒜切末。'
    - 把{doenjang}化入水中煮开，放入{zucchini}和{onion}，中火煮10分钟。
    - 加入豆腐和蒜，再煮4分钟。
  fr:
    - Parez {zucchini} et coupez en dés de 1,5 cm, avec le tofu et {onion}. Hachez l’ail.
    - Délayez {doenjang} dans l’eau et portez à ébullition. Ajoutez {zucchini} et {onion} et cuisez 10 minutes à feu moyen.
    - Ajoutez le tofu et l’ail et laissez frémir 4 minutes.
  ko:
    - '{zucchini}은 손질해 두부, {onion}과 함께 1.5cm 크기로 썰고 마늘은 다져요.'
    - 물에 {doenjang}을 풀어 끓이고 {zucchini}과 {onion}을 넣어 중불에서 10분 끓여요.
    - 두부와 마늘을 넣고 4분 더 끓여요.
