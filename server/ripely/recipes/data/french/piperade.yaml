dish_type: eggs
picture: cooking
minutes: 30
servings: 2
titles:
  en: Piperade with eggs
  ja: ピペラード
  zh: 巴斯克甜椒炒蛋
  fr: Piperade aux œufs
  ko: 피페라드
ingredients:
  - food_id: bell_pepper
    quantity: 250
    unit: g
    alternatives: [green_pepper]
  - food_id: tomato
    quantity: 250
    unit: g
    alternatives: [canned_tomato, cherry_tomato]
  - food_id: onion
    quantity: 0.5
    unit: piece
    alternatives: [red_onion, shallot]
  - food_id: egg
    quantity: 4
    unit: piece
  - food_id: olive_oil
    quantity: 1
    unit: tbsp
    alternatives: [vegetable_oil]
  - food_id: salt
    quantity: 0.25
    unit: tsp
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
  - food_id: parsley
    quantity: 3
    unit: g
    optional: true
    alternatives: [basil]
steps:
  en:
    - Slice the {bell_pepper} and {onion} thinly and chop the {tomato}.
    - Heat the {olive_oil} over medium heat and soften the {bell_pepper} and {onion} for 10 minutes. Add the {tomato}, salt and black pepper and cook for 10 more, until thick.
    - Beat the eggs, pour in and stir over low heat for 3 minutes, until softly set.
  ja:
    - '{bell_pepper}と{onion}は細切り、{tomato}はざく切りにする。'
    - '{olive_oil}を中火で熱して{bell_pepper}と{onion}を10分炒める。{tomato}、塩、こしょうを加え、10分煮詰める。'
    - 卵を溶いて加え、弱火で3分、ふんわり固まるまで混ぜる。
  zh:
    - '{bell_pepper}和{onion}切丝，{tomato}切块。'
    - 中火烧热{olive_oil}，{bell_pepper}和{onion}炒10分钟。加入{tomato}、盐和黑胡椒，再煮10分钟至浓稠。
    - 鸡蛋打散倒入，小火搅3分钟至凝固。
  fr:
    - Émincez {bell_pepper} et {onion} et concassez {tomato}.
    - Chauffez {olive_oil} à feu moyen et faites fondre {bell_pepper} et {onion} 10 minutes. Ajoutez {tomato}, salez, poivrez et laissez réduire 10 minutes.
    - Battez les œufs, versez et remuez 3 minutes à feu doux, jusqu’à ce qu’ils soient pris.
  ko:
    - '{bell_pepper}과 {onion}은 채 썰고 {tomato}은 굵게 다져요.'
    - 중불에 {olive_oil}을 달구고 {bell_pepper}과 {onion}을 10분 볶아요. {tomato}, 소금, 후추를 넣고 10분 졸여요.
    - 달걀을 풀어 넣고 약불에서 부드럽게 익도록 3분 저어요.
