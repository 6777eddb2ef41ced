dish_type: noodles
picture: spaghetti
minutes: 20
servings: 2
titles:
  en: Garlic pasta with {broccoli}
  ja: '{broccoli}のガーリックパスタ'
  zh: 蒜香{broccoli}意面
  fr: Pâtes à l’ail et à {broccoli}
  ko: '{broccoli} 알리오 올리오'
ingredients:
  - food_id: spaghetti
    quantity: 180
    unit: g
    alternatives: [pasta, macaroni]
  - food_id: broccoli
    quantity: 220
    unit: g
    alternatives: [frozen_broccoli, spinach, kale, cabbage, asparagus, zucchini, cauliflower]
  - food_id: garlic
    quantity: 15
    unit: g
  - food_id: olive_oil
    quantity: 2
    unit: tbsp
    alternatives: [vegetable_oil]
  - food_id: salt
    quantity: 0.25
    unit: tsp
  - food_id: chili_flake
    quantity: 0.25
    unit: tsp
    optional: true
  - food_id: parmesan_cheese
    quantity: 15
    unit: g
    optional: true
steps:
  en:
    - Cut the {broccoli} into bite-size pieces. Boil the pasta as the package directs, adding the {broccoli} for the last 3 minutes. Save a ladle of the cooking water and drain.
    - Meanwhile, slice the garlic and warm in the {olive_oil} over low heat for 4 minutes, until pale gold.
    - Add the pasta, {broccoli}, salt and cooking water and toss over medium heat for 1 minute, until glossy.
  ja:
    - '{broccoli}はひと口大に切る。パスタを表示どおりにゆで、残り3分で{broccoli}を加える。ゆで汁をお玉1杯分残して湯をきる。'
    - その間ににんにくを薄切りにし、{olive_oil}で弱火で4分、薄く色づくまで熱する。
    - パスタ、{broccoli}、塩、ゆで汁を加え、中火で1分からめる。
  zh:
    - '{broccoli}切小块。意面按包装说明煮，最后3分钟放入{broccoli}。留一勺面汤后沥干。'
    - 同时把蒜切片，用{olive_oil}小火煸4分钟至微黄。
    - 加入意面、{broccoli}、盐和面汤，中火翻拌1分钟。
  fr:
    - Détaillez {broccoli}. Cuisez les pâtes selon le paquet en ajoutant {broccoli} 3 minutes avant la fin. Gardez une louche d’eau de cuisson et égouttez.
    - Pendant ce temps, émincez l’ail et faites blondir 4 minutes dans {olive_oil} à feu doux.
    - Ajoutez les pâtes, {broccoli}, le sel et l’eau de cuisson, et remuez 1 minute à feu moyen.
  ko:
    - '{broccoli}은 한입 크기로 썰어요. 파스타를 포장지 설명대로 삶다가 마지막 3분에 {broccoli}을 넣어요. 면수를 한 국자 남기고 건져요.'
    - 그동안 마늘을 얇게 썰어 {olive_oil}에 약불로 4분 노릇하게 볶아요.
    - 파스타, {broccoli}, 소금, 면수를 넣고 중불에서 1분 버무려요.
