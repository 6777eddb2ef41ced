dish_type: soup
picture: tomato
minutes: 35
servings: 2
titles:
  en: Tomato soup
  ja: トマトスープ
  zh: 番茄浓汤
  fr: Soupe de tomates
  ko: 토마토 수프
ingredients:
  - food_id: tomato
    quantity: 600
    unit: g
    alternatives: [canned_tomato, cherry_tomato]
  - food_id: onion
    quantity: 1
    unit: piece
    alternatives: [red_onion, shallot]
  - food_id: butter
    quantity: 20
    unit: g
    alternatives: [unsalted_butter, margarine, olive_oil, vegetable_oil]
  - food_id: water
    quantity: 250
    unit: ml
  - food_id: salt
    quantity: 0.25
    unit: tsp
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
  - food_id: basil
    quantity: 3
    unit: g
    optional: true
steps:
  en:
    - Chop the {onion} and soften in the {butter} over medium heat for 7 minutes.
    - Chop and add the {tomato} with the water and salt. Simmer on low for 20 minutes.
    - Blend until smooth and add the black pepper.
  ja:
    - '{onion}を刻み、{butter}で中火で7分炒める。'
    - 刻んだ{tomato}、水、塩を加え、弱火で20分煮る。
    - なめらかになるまで撹拌し、こしょうをふる。
  zh:
    - '{onion}切碎，用{butter}中火炒7分钟。'
    - 加入切块的{tomato}、水和盐，小火煮20分钟。
    - 搅打细滑，撒黑胡椒。
  fr:
    - Hachez {onion} et faites fondre 7 minutes dans {butter} à feu moyen.
    - Ajoutez {tomato} en morceaux, l’eau et le sel. Laissez mijoter 20 minutes à feu doux.
    - Mixez finement et poivrez.
  ko:
    - '{onion}을 다져 {butter}에 중불로 7분 볶아요.'
    - 썬 {tomato}, 물, 소금을 넣고 약불에서 20분 끓여요.
    - 곱게 갈고 후추를 뿌려요.
