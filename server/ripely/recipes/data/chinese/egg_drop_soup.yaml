dish_type: soup
picture: bowl_with_spoon
minutes: 10
servings: 2
titles:
  en: Egg drop soup with {tomato}
  ja: '{tomato}と卵の中華スープ'
  zh: '{tomato}蛋花汤'
  fr: Soupe à l’œuf et à {tomato}
  ko: 중국식 {tomato} 달걀국
ingredients:
  - food_id: tomato
    quantity: 180
    unit: g
    alternatives: [cherry_tomato, spinach, bok_choy, cucumber, canned_corn, enoki_mushroom]
  - food_id: egg
    quantity: 2
    unit: piece
  - food_id: vegetable_oil
    quantity: 1
    unit: tsp
  - food_id: water
    quantity: 550
    unit: ml
  - food_id: salt
    quantity: 0.33
    unit: tsp
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
  - food_id: sesame_oil
    quantity: 0.5
    unit: tsp
    optional: true
  - food_id: green_onion
    quantity: 5
    unit: g
    optional: true
    alternatives: [cilantro]
steps:
  en:
    - Chop any large pieces of the {tomato}. Fry in the oil in a pot over medium heat for 2 minutes.
    - Add the water and salt and simmer for 3 minutes.
    - Beat the eggs and pour into the bubbling soup in a thin stream. Wait 30 seconds, until set, then stir once and add the black pepper.
  ja:
    - '{tomato}は大きければ小さく切り、鍋に油を熱して中火で2分炒める。'
    - 水と塩を加えて3分煮る。
    - 卵を溶き、煮立ったところに細く流す。30秒待って固まったらひと混ぜし、こしょうをふる。
  zh:
    - '{tomato}处理成小块，锅中放油，中火炒2分钟。'
    - 加水和盐煮3分钟。
    - 鸡蛋打散，细细淋入沸汤，等30秒凝固后轻推一下，撒黑胡椒。
  fr:
    - Au besoin, coupez {tomato} en petits morceaux. Faites revenir 2 minutes dans l’huile, à feu moyen.
    - Ajoutez l’eau et le sel et laissez frémir 3 minutes.
    - Battez les œufs et versez en filet dans la soupe bouillante. Laissez prendre 30 secondes, remuez une fois et poivrez.
  ko:
    - '{tomato}은 크면 잘게 썰어 냄비에 기름을 두르고 중불에서 2분 볶아요.'
    - 물과 소금을 넣고 3분 끓여요.
    - 달걀을 풀어 끓는 국에 가늘게 부어요. 30초 뒤 익으면 한 번 젓고 후추를 뿌려요.
