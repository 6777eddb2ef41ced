dish_type: eggs
picture: tomato
minutes: 10
servings: 2
titles:
  en: Stir-fried tomato and egg
  ja: トマトと卵の中華炒め
  zh: 西红柿炒鸡蛋
  fr: Œufs sautés à la tomate
  ko: 토마토 달걀볶음
ingredients:
  - food_id: tomato
    quantity: 350
    unit: g
    alternatives: [cherry_tomato]
  - food_id: egg
    quantity: 4
    unit: piece
  - food_id: vegetable_oil
    quantity: 4
    unit: tsp
  - food_id: salt
    quantity: 0.25
    unit: tsp
  - food_id: green_onion
    quantity: 10
    unit: g
    optional: true
steps:
  en:
    - Cut the {tomato} into wedges. Beat the eggs with half the salt.
    - Heat most of the oil over high heat. Scramble the eggs for 40 seconds into large curds and lift out.
    - Fry the {tomato} in the remaining oil with the rest of the salt over medium heat for 3 minutes, until juicy. Return the egg and toss for 1 minute.
  ja:
    - '{tomato}はくし形に切る。卵は半量の塩を加えて溶く。'
    - 油の大半を強火で熱し、卵を大きく混ぜながら40秒炒めて取り出す。
    - 残りの油と塩で{tomato}を中火で3分、汁が出るまで炒める。卵を戻して1分炒め合わせる。
  zh:
    - '{tomato}切块，鸡蛋加一半的盐打散。'
    - 大火烧热大部分油，倒入蛋液炒40秒成大块，盛出。
    - 用剩余的油和盐中火炒{tomato}3分钟至出汁，倒回鸡蛋翻炒1分钟。
  fr:
    - Coupez {tomato} en quartiers. Battez les œufs avec la moitié du sel.
    - Chauffez presque toute l’huile à feu vif. Brouillez les œufs 40 secondes en gros morceaux et réservez.
    - Faites compoter {tomato} 3 minutes à feu moyen avec le reste d’huile et de sel. Remettez les œufs et remuez 1 minute.
  ko:
    - '{tomato}은 웨지 모양으로 썰고 달걀은 소금 절반을 넣어 풀어요.'
    - 센불에 기름 대부분을 달구고 달걀을 크게 저으며 40초 볶아 덜어 내요.
    - 남은 기름과 소금으로 {tomato}을 중불에서 즙이 나오도록 3분 볶고 달걀을 넣어 1분 더 볶아요.
