dish_type: noodles
picture: spaghetti
minutes: 45
servings: 4
titles:
  en: Pasta with meat sauce
  ja: ミートソースパスタ
  zh: 肉酱意面
  fr: Pâtes à la bolognaise
  ko: 미트소스 파스타
ingredients:
  - food_id: spaghetti
    quantity: 340
    unit: g
    alternatives: [pasta, macaroni]
  - food_id: ground_beef
    quantity: 350
    unit: g
    alternatives: [ground_pork, ground_meat, ground_chicken, ground_turkey]
  - food_id: canned_tomato
    quantity: 600
    unit: g
    alternatives: [tomato, cherry_tomato]
  - food_id: onion
    quantity: 1
    unit: piece
    alternatives: [red_onion, shallot]
  - food_id: carrot
    quantity: 100
    unit: g
    alternatives: [celery, mushroom]
  - food_id: olive_oil
    quantity: 1
    unit: tbsp
    alternatives: [vegetable_oil]
  - food_id: salt
    quantity: 0.75
    unit: tsp
  - food_id: black_pepper
    quantity: 0.25
    unit: tsp
  - food_id: parmesan_cheese
    quantity: 25
    unit: g
    optional: true
steps:
  en:
    - Chop the {onion} and {carrot} finely and soften in the {olive_oil} over medium heat for 5 minutes.
    - Add the {ground_beef} and brown on high for 6 minutes. Chop and add the {canned_tomato} with the salt and black pepper, half cover and simmer on low for 25 minutes.
    - Boil the pasta as the package directs, drain and toss with the sauce.
  ja:
    - '{onion}と{carrot}はみじん切りにし、{olive_oil}で中火で5分炒める。'
    - '{ground_beef}を加えて強火で6分炒める。刻んだ{canned_tomato}、塩、こしょうを加え、ふたをずらしてのせて弱火で25分煮る。'
    - パスタを表示どおりにゆでて湯をきり、ソースと和える。
  zh:
    - '{onion}和{carrot}切末，用{olive_oil}中火炒5分钟。'
    - 加入{ground_beef}大火炒6分钟，放入切碎的{canned_tomato}、盐和黑胡椒，半盖锅盖小火炖25分钟。
    - 意面按包装说明煮熟沥干，与肉酱拌匀。
  fr:
    - Hachez finement {onion} et {carrot} et faites fondre 5 minutes dans {olive_oil} à feu moyen.
    - Ajoutez {ground_beef} et dorez 6 minutes à feu vif. Ajoutez {canned_tomato} concassées, salez, poivrez, couvrez à demi et laissez mijoter 25 minutes.
    - Cuisez les pâtes selon le paquet, égouttez et mélangez à la sauce.
  ko:
    - '{onion}과 {carrot}을 잘게 다져 {olive_oil}에 중불로 5분 볶아요.'
    - '{ground_beef}을 넣고 센불에서 6분 볶아요. 다진 {canned_tomato}, 소금, 후추를 넣고 뚜껑을 반쯤 덮어 약불에서 25분 끓여요.'
    - 파스타를 포장지 설명대로 삶아 건져 소스와 버무려요.
