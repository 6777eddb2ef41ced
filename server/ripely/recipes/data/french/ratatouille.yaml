dish_type: stew
picture: eggplant
minutes: 50
servings: 3
titles:
  en: Ratatouille
  ja: ラタトゥイユ
  zh: 普罗旺斯炖菜
  fr: Ratatouille
  ko: 라타투이
ingredients:
  - food_id: eggplant
    quantity: 250
    unit: g
  - food_id: zucchini
    quantity: 300
    unit: g
  - food_id: bell_pepper
    quantity: 150
    unit: g
    alternatives: [green_pepper]
  - food_id: tomato
    quantity: 400
    unit: g
    alternatives: [canned_tomato, cherry_tomato]
  - food_id: onion
    quantity: 1
    unit: piece
    alternatives: [red_onion, shallot]
  - food_id: olive_oil
    quantity: 2.5
    unit: tbsp
    alternatives: [vegetable_oil]
  - food_id: salt
    quantity: 0.5
    unit: tsp
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
  - food_id: basil
    quantity: 3
    unit: g
    optional: true
    alternatives: [thyme]
steps:
  en:
    - Cut the eggplant, zucchini, {bell_pepper}, {onion} and {tomato} into 2 cm pieces.
    - Heat half the {olive_oil} in a pot over medium-high heat, brown the eggplant and zucchini for 8 minutes and lift out. Soften the {onion} and {bell_pepper} in the rest for 5 minutes.
    - Add the {tomato}, browned vegetables, salt and black pepper. Simmer on low for 15 minutes covered, then 10 uncovered.
  ja:
    - なす、ズッキーニ、{bell_pepper}、{onion}、{tomato}は2cm角に切る。
    - 鍋に半量の{olive_oil}を強めの中火で熱し、なすとズッキーニを8分焼いて取り出す。残りで{onion}と{bell_pepper}を5分炒める。
    - '{tomato}、焼いた野菜、塩、こしょうを加え、弱火でふたをして15分、ふたを取って10分煮る。'
  zh:
    - 茄子、西葫芦、{bell_pepper}、{onion}和{tomato}都切成2厘米的块。
    - 中大火烧热一半的{olive_oil}，茄子和西葫芦煎8分钟后盛出。用剩余的油炒{onion}和{bell_pepper}5分钟。
    - 加入{tomato}、煎好的蔬菜、盐和黑胡椒，小火加盖炖15分钟，再开盖炖10分钟。
  fr:
    - Coupez les aubergines, les courgettes, {bell_pepper}, {onion} et {tomato} en dés de 2 cm.
    - Chauffez la moitié de {olive_oil} à feu assez vif, dorez les aubergines et les courgettes 8 minutes et réservez. Faites fondre {onion} et {bell_pepper} 5 minutes dans le reste.
    - Ajoutez {tomato}, les légumes dorés, le sel et le poivre. Laissez mijoter 15 minutes à couvert, puis 10 à découvert.
  ko:
    - 가지, 애호박, {bell_pepper}, {onion}, {tomato}은 2cm 크기로 썰어요.
    - 냄비에 {olive_oil} 절반을 두르고 중강불에서 가지와 애호박을 8분 구워 덜어 내요. 나머지로 {onion}과 {bell_pepper}을 5분 볶아요.
    - '{tomato}, 구운 채소, 소금, 후추를 넣고 약불에서 뚜껑을 덮어 15분, 열고 10분 끓여요.'
