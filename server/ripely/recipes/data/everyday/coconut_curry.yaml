dish_type: stew
picture: curry_rice
minutes: 35
servings: 3
titles:
  en: Coconut curry with {chicken_thigh}
  ja: '{chicken_thigh}のココナッツカレー'
  zh: 椰香咖喱{chicken_thigh}
  fr: Curry de {chicken_thigh} au lait de coco
  ko: '{chicken_thigh} 코코넛 커리'
ingredients:
  - food_id: chicken_thigh
    quantity: 400
    unit: g
    alternatives: [chicken, chicken_breast, chicken_tender, chickpea, tofu, cauliflower]
  - food_id: coconut_milk
    quantity: 250
    unit: ml
  - food_id: canned_tomato
    quantity: 200
    unit: g
    alternatives: [tomato, cherry_tomato]
  - food_id: onion
    quantity: 1
    unit: piece
    alternatives: [red_onion, shallot]
  - food_id: curry_powder
    quantity: 1
    unit: tbsp
    alternatives: [garam_masala]
  - food_id: vegetable_oil
    quantity: 2
    unit: tsp
  - food_id: salt
    quantity: 0.5
    unit: tsp
  - food_id: cilantro
    quantity: 5
    unit: g
    optional: true
steps:
  en:
    - Chop the {onion} and {canned_tomato}. Cut the {chicken_thigh} into bite-size pieces where needed.
    - Soften the {onion} in the oil over medium heat for 6 minutes. Add the {curry_powder} and {chicken_thigh} and stir for 3.
    - Add the {canned_tomato}, coconut milk and salt. Simmer on low for 18 minutes, until everything is cooked through and the sauce is thick.
  ja:
    - '{onion}と{canned_tomato}は刻む。{chicken_thigh}は大きければひと口大に切る。'
    - '{onion}を油で中火で6分炒め、{curry_powder}と{chicken_thigh}を加えて3分炒める。'
    - '{canned_tomato}、ココナッツミルク、塩を加え、具に火が通ってとろみがつくまで弱火で18分煮る。'
  zh:
    - '{onion}和{canned_tomato}切碎，{chicken_thigh}较大的切块。'
    - '{onion}用油中火炒6分钟，加入{curry_powder}和{chicken_thigh}炒3分钟。'
    - 加入{canned_tomato}、椰浆和盐，小火煮18分钟，至食材熟透、汤汁浓稠。
  fr:
    - Hachez {onion} et {canned_tomato}. Au besoin, coupez {chicken_thigh} en bouchées.
    - Faites fondre {onion} 6 minutes dans l’huile à feu moyen. Ajoutez {curry_powder} et {chicken_thigh} et remuez 3 minutes.
    - Ajoutez {canned_tomato}, le lait de coco et le sel. Laissez mijoter 18 minutes, jusqu’à ce que tout soit cuit à cœur et la sauce épaisse.
  ko:
    - '{onion}과 {canned_tomato}은 다지고 {chicken_thigh}은 크면 한입 크기로 썰어요.'
    - '{onion}을 기름에 중불로 6분 볶고 {curry_powder}과 {chicken_thigh}을 넣어 3분 볶아요.'
    - '{canned_tomato}, 코코넛밀크, 소금을 넣고 속까지 익고 걸쭉해지도록 약불에서 18분 끓여요.'
