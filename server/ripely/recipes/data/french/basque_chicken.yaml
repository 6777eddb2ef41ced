dish_type: stew
picture: poultry_leg
minutes: 50
servings: 3
titles:
  en: Basque chicken
  ja: 鶏肉のバスク風煮込み
  zh: 巴斯克炖鸡
  fr: Poulet basquaise
  ko: 바스크식 닭고기 스튜
ingredients:
  - food_id: chicken_thigh
    quantity: 500
    unit: g
    alternatives: [chicken, chicken_drumstick]
  - food_id: bell_pepper
    quantity: 300
    unit: g
    alternatives: [green_pepper]
  - food_id: canned_tomato
    quantity: 400
    unit: g
    alternatives: [tomato, cherry_tomato]
  - food_id: onion
    quantity: 1
    unit: piece
    alternatives: [red_onion, shallot]
  - food_id: olive_oil
    quantity: 1
    unit: tbsp
    alternatives: [vegetable_oil]
  - food_id: salt
    quantity: 0.5
    unit: tsp
  - food_id: black_pepper
    quantity: 0.25
    unit: tsp
  - food_id: parsley
    quantity: 5
    unit: g
    optional: true
steps:
  en:
    - Season the chicken with the salt and black pepper. Slice the {bell_pepper} and {onion} and chop the {canned_tomato}.
    - Heat the {olive_oil} in a pot over medium-high heat, brown the chicken for 8 minutes and lift out. Soften the {bell_pepper} and {onion} for 5 minutes.
    - Add the {canned_tomato} and chicken. Cover and simmer on low for 25 minutes, until the meat reaches 75°C (165°F), then reduce uncovered for 5.
  ja:
    - 鶏肉に塩、こしょうをふる。{bell_pepper}と{onion}は細切り、{canned_tomato}はざく切りにする。
    - 鍋に{olive_oil}を強めの中火で熱し、鶏肉を8分焼いて取り出す。{bell_pepper}と{onion}を5分炒める。
    - '{canned_tomato}と鶏肉を加えてふたをし、肉の中心が75℃になるまで弱火で25分煮る。ふたを取って5分煮詰める。'
  zh:
    - 鸡肉撒盐和黑胡椒。{bell_pepper}和{onion}切条，{canned_tomato}切块。
    - 中大火烧热{olive_oil}，鸡肉煎8分钟后盛出。{bell_pepper}和{onion}炒5分钟。
    - 加入{canned_tomato}和鸡肉，加盖小火炖25分钟至肉中心达到75℃，开盖收汁5分钟。
  fr:
    - Salez et poivrez le poulet. Émincez {bell_pepper} et {onion} et concassez {canned_tomato}.
    - Chauffez {olive_oil} à feu assez vif dans une cocotte, dorez le poulet 8 minutes et réservez. Faites fondre {bell_pepper} et {onion} 5 minutes.
    - Ajoutez {canned_tomato} et le poulet. Couvrez et laissez mijoter 25 minutes, jusqu’à 75 °C à cœur, puis faites réduire 5 minutes à découvert.
  ko:
    - 닭고기에 소금과 후추를 뿌려요. {bell_pepper}과 {onion}은 채 썰고 {canned_tomato}은 굵게 다져요.
    - 냄비에 {olive_oil}을 두르고 중강불에서 닭고기를 8분 구워 덜어 낸 뒤 {bell_pepper}과 {onion}을 5분 볶아요.
    - '{canned_tomato}과 닭고기를 넣고 뚜껑을 덮어 속이 75℃가 될 때까지 약불에서 25분 끓여요. 뚜껑을 열고 5분 졸여요.'
