dish_type: noodles
picture: spaghetti
minutes: 25
servings: 2
titles:
  en: Pasta with tomato and garlic
  ja: トマトとにんにくのパスタ
  zh: 蒜香番茄意面
  fr: Pâtes à la tomate et à l’ail
  ko: 토마토 마늘 파스타
ingredients:
  - food_id: spaghetti
    quantity: 180
    unit: g
    alternatives: [pasta, macaroni]
  - food_id: canned_tomato
    quantity: 400
    unit: g
    alternatives: [tomato, cherry_tomato]
  - food_id: garlic
    quantity: 10
    unit: g
  - food_id: olive_oil
    quantity: 1.5
    unit: tbsp
    alternatives: [vegetable_oil]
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
  - food_id: parmesan_cheese
    quantity: 15
    unit: g
    optional: true
steps:
  en:
    - Slice the garlic and warm in the {olive_oil} over medium heat for 1 minute. Chop and add the {canned_tomato} with the salt and black pepper and simmer for 15 minutes.
    - Boil the pasta for 1 minute less than the package directs. Save a ladle of the cooking water and drain.
    - Toss the pasta in the sauce for 1 minute, loosening with the cooking water.
  ja:
    - にんにくは薄切りにし、{olive_oil}で中火で1分熱する。刻んだ{canned_tomato}、塩、こしょうを加えて15分煮る。
    - パスタを表示より1分短くゆで、ゆで汁をお玉1杯分残して湯をきる。
    - パスタをソースに入れ、ゆで汁でのばしながら1分からめる。
  zh:
    - 蒜切片，用{olive_oil}中火煸1分钟。加入切碎的{canned_tomato}、盐和黑胡椒，煮15分钟。
    - 意面比包装说明少煮1分钟，留一勺面汤后沥干。
    - 意面放入酱汁拌1分钟，用面汤调整浓稠度。
  fr:
    - Émincez l’ail et chauffez 1 minute dans {olive_oil} à feu moyen. Ajoutez {canned_tomato} concassées, salez, poivrez et laissez mijoter 15 minutes.
    - Cuisez les pâtes 1 minute de moins qu’indiqué. Gardez une louche d’eau de cuisson et égouttez.
    - Mélangez les pâtes à la sauce 1 minute en détendant avec l’eau de cuisson.
  ko:
    - 마늘을 얇게 썰어 {olive_oil}에 중불로 1분 볶아요. 다진 {canned_tomato}, 소금, 후추를 넣고 15분 끓여요.
    - 파스타를 포장지 설명보다 1분 덜 삶고 면수를 한 국자 남긴 뒤 건져요.
    - 파스타를 소스에 넣고 면수로 농도를 맞추며 1분 버무려요.
