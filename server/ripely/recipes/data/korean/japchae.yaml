dish_type: noodles
picture: chopsticks
minutes: 30
servings: 2
titles:
  en: Japchae with {spinach}
  ja: '{spinach}のチャプチェ'
  zh: 韩式{spinach}炒粉丝
  fr: Japchae à {spinach}
  ko: '{spinach} 잡채'
ingredients:
  - food_id: glass_noodle
    quantity: 120
    unit: g
  - food_id: spinach
    quantity: 120
    unit: g
    alternatives: [garlic_chive, bell_pepper, green_pepper, mushroom, shiitake_mushroom, shimeji_mushroom, maitake_mushroom, king_oyster_mushroom, oyster_mushroom]
  - food_id: carrot
    quantity: 70
    unit: g
  - food_id: onion
    quantity: 0.5
    unit: piece
    alternatives: [red_onion, shallot]
  - food_id: soy_sauce
    quantity: 2
    unit: tbsp
  - food_id: sugar
    quantity: 1
    unit: tbsp
    alternatives: [brown_sugar, honey, corn_syrup]
  - food_id: vegetable_oil
    quantity: 1
    unit: tbsp
  - food_id: sesame_oil
    quantity: 2
    unit: tsp
    optional: true
  - food_id: sesame_seed
    quantity: 1
    unit: tsp
    optional: true
steps:
  en:
    - Boil the glass noodles as the package directs, rinse, drain and snip shorter. Cut the carrots, {onion} and {spinach} into strips.
    - Heat the oil over medium-high heat. Stir-fry the carrots and {onion} for 3 minutes, then add the {spinach} for 2.
    - Add the glass noodles, soy sauce and {sugar} and toss over medium heat for 3 minutes, until the sauce is absorbed.
  ja:
    - 春雨は表示どおりにゆでて洗い、水気をきって食べやすく切る。にんじん、{onion}、{spinach}は細長く切る。
    - 油を強めの中火で熱してにんじんと{onion}を3分炒め、{spinach}を加えて2分炒める。
    - 春雨、しょうゆ、{sugar}を加え、味がなじむまで中火で3分炒める。
  zh:
    - 粉丝按包装说明煮熟，过凉沥干后剪短。胡萝卜、{onion}和{spinach}切细条。
    - 中大火热油，胡萝卜和{onion}炒3分钟，加入{spinach}再炒2分钟。
    - 放入粉丝、生抽和{sugar}，中火翻炒3分钟至入味。
  fr:
    - Cuisez les vermicelles selon le paquet, rincez, égouttez et recoupez. Taillez les carottes, {onion} et {spinach} en lanières.
    - Chauffez l’huile à feu assez vif. Faites sauter les carottes et {onion} 3 minutes, puis 2 minutes avec {spinach}.
    - Ajoutez les vermicelles, la sauce soja et {sugar} et remuez 3 minutes à feu moyen, jusqu’à absorption.
  ko:
    - 당면은 포장지 설명대로 삶아 헹궈 건지고 먹기 좋게 잘라요. 당근, {onion}, {spinach}은 길쭉하게 썰어요.
    - 중강불에 기름을 달구고 당근과 {onion}을 3분 볶다가 {spinach}을 넣고 2분 볶아요.
    - 당면, 간장, {sugar}을 넣고 간이 배도록 중불에서 3분 볶아요.
