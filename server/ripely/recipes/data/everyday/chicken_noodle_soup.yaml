dish_type: soup
picture: bowl_with_spoon
minutes: 40
servings: 3
titles:
  en: Chicken noodle soup
  ja: チキンヌードルスープ
  zh: 美式鸡肉面汤
  fr: Soupe de poulet aux pâtes
  ko: 치킨 누들 수프
ingredients:
  - food_id: chicken_thigh
    quantity: 320
    unit: g
    alternatives: [chicken, chicken_breast, chicken_tender]
  - food_id: pasta
    quantity: 100
    unit: g
    alternatives: [spaghetti, macaroni, egg_noodle]
  - food_id: carrot
    quantity: 180
    unit: g
    alternatives: [celery]
  - food_id: onion
    quantity: 1
    unit: piece
    alternatives: [red_onion, shallot, leek]
  - food_id: vegetable_oil
    quantity: 2
    unit: tsp
  - food_id: water
    quantity: 1200
    unit: ml
  - food_id: salt
    quantity: 0.75
    unit: tsp
  - food_id: black_pepper
    quantity: 0.25
    unit: tsp
  - food_id: parsley
    quantity: 5
    unit: g
    optional: true
    alternatives: [dill]
steps:
  en:
    - Dice the {carrot} and {onion} and soften in the oil in a pot over medium heat for 5 minutes.
    - Add the chicken, water and salt. Skim and simmer on low for 18 minutes, until the meat reaches 75°C (165°F). Lift it out and shred it.
    - Cook the {pasta} in the broth for the time on the package. Return the meat and add the black pepper.
  ja:
    - '{carrot}と{onion}は角切りにし、鍋に油を熱して中火で5分炒める。'
    - 鶏肉、水、塩を加えてアクを取り、肉の中心が75℃になるまで弱火で18分煮る。肉を取り出して裂く。
    - '{pasta}をスープで表示の時間どおりに煮て、肉を戻し、こしょうをふる。'
  zh:
    - '{carrot}和{onion}切丁，锅中放油，中火炒5分钟。'
    - 加入鸡肉、水和盐，撇去浮沫，小火煮18分钟至肉中心达到75℃，捞出撕成丝。
    - '{pasta}放入汤中按包装时间煮熟，放回鸡丝，撒黑胡椒。'
  fr:
    - Coupez {carrot} et {onion} en dés et faites suer 5 minutes dans l’huile à feu moyen.
    - Ajoutez le poulet, l’eau et le sel. Écumez et laissez frémir 18 minutes, jusqu’à 75 °C à cœur. Sortez la viande et effilochez-la.
    - Cuisez {pasta} dans le bouillon le temps indiqué sur le paquet. Remettez la viande et poivrez.
  ko:
    - '{carrot}과 {onion}을 깍둑썰어 냄비에 기름을 두르고 중불에서 5분 볶아요.'
    - 닭고기, 물, 소금을 넣고 거품을 걷으며 속이 75℃가 될 때까지 약불에서 18분 끓여요. 고기는 건져 찢어요.
    - 국물에 {pasta}을 넣어 포장지에 적힌 시간만큼 익히고 고기와 후추를 넣어요.
