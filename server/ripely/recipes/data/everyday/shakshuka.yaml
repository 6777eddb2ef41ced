dish_type: eggs
picture: shallow_pan_of_food
minutes: 30
servings: 2
titles:
  en: Shakshuka
  ja: シャクシュカ
  zh: 北非番茄烩蛋
  fr: Chakchouka
  ko: 샥슈카
ingredients:
  - food_id: egg
    quantity: 4
    unit: piece
  - food_id: canned_tomato
    quantity: 400
    unit: g
    alternatives: [tomato, cherry_tomato]
  - food_id: onion
    quantity: 0.5
    unit: piece
    alternatives: [red_onion, shallot]
  - food_id: bell_pepper
    quantity: 130
    unit: g
    alternatives: [green_pepper, zucchini]
  - food_id: cumin
    quantity: 1
    unit: tsp
    alternatives: [paprika, chili_powder]
  - food_id: olive_oil
    quantity: 1
    unit: tbsp
    alternatives: [vegetable_oil]
  - food_id: salt
    quantity: 0.25
    unit: tsp
  - food_id: cilantro
    quantity: 5
    unit: g
    optional: true
    alternatives: [parsley]
steps:
  en:
    - Chop the {onion} and {bell_pepper} and soften in the {olive_oil} over medium heat for 6 minutes. Stir in the {cumin}.
    - Chop and add the {canned_tomato} with the salt and simmer for 10 minutes, until thick.
    - Make hollows and crack in the eggs. Cover and cook on low for 6 to 7 minutes, until set.
  ja:
    - '{onion}と{bell_pepper}を刻み、{olive_oil}で中火で6分炒めて{cumin}を混ぜる。'
    - 刻んだ{canned_tomato}と塩を加え、10分煮詰める。
    - くぼみを作って卵を割り入れ、ふたをして固まるまで弱火で6〜7分加熱する。
  zh:
    - '{onion}和{bell_pepper}切丁，用{olive_oil}中火炒6分钟，加入{cumin}炒匀。'
    - 放入切碎的{canned_tomato}和盐，煮10分钟至浓稠。
    - 挖几个小坑打入鸡蛋，加盖小火焖6～7分钟至凝固。
  fr:
    - Coupez {onion} et {bell_pepper} en dés et faites fondre 6 minutes dans {olive_oil} à feu moyen. Ajoutez {cumin}.
    - Ajoutez {canned_tomato} concassées et le sel, et laissez épaissir 10 minutes.
    - Creusez des puits et cassez-y les œufs. Couvrez et laissez prendre 6 à 7 minutes à feu doux.
  ko:
    - '{onion}과 {bell_pepper}을 잘게 썰어 {olive_oil}에 중불로 6분 볶고 {cumin}을 섞어요.'
    - 다진 {canned_tomato}과 소금을 넣고 걸쭉해지도록 10분 끓여요.
    - 홈을 내어 달걀을 깨 넣고 뚜껑을 덮어 약불에서 6~7분 익혀요.
