dish_type: stew
picture: poultry_leg
minutes: 40
servings: 3
titles:
  en: Soy-braised chicken with {potato}
  ja: 鶏肉と{potato}の中華煮込み
  zh: '{potato}烧鸡块'
  fr: Poulet braisé au soja et à {potato}
  ko: 중국식 {potato} 닭찜
ingredients:
  - food_id: chicken_thigh
    quantity: 450
    unit: g
    alternatives: [chicken, chicken_drumstick, chicken_wing]
  - food_id: potato
    quantity: 350
    unit: g
    alternatives: [taro, chinese_yam, carrot, daikon, shiitake_mushroom]
  - food_id: ginger
    quantity: 15
    unit: g
    alternatives: [garlic]
  - food_id: soy_sauce
    quantity: 2
    unit: tbsp
  - food_id: sugar
    quantity: 2
    unit: tsp
    alternatives: [brown_sugar, honey]
  - food_id: vegetable_oil
    quantity: 2
    unit: tsp
  - food_id: water
    quantity: 300
    unit: ml
  - food_id: green_onion
    quantity: 10
    unit: g
    optional: true
steps:
  en:
    - Trim the {potato} and cut into chunks, and the {chicken_thigh} too if the pieces are large. Slice the {ginger}.
    - Heat the oil in a pot over medium-high heat and brown the {chicken_thigh} for 5 minutes. Stir in the {ginger}, {sugar} and soy sauce.
    - Add the {potato} and water, cover and simmer on low for 22 minutes, until the chicken reaches 75°C (165°F). Uncover and boil for 3 minutes to reduce.
  ja:
    - '{potato}は下ごしらえして大きめに切り、{chicken_thigh}も大きければ切る。{ginger}は薄切りにする。'
    - 鍋に油を強めの中火で熱して{chicken_thigh}を5分焼き、{ginger}、{sugar}、しょうゆをからめる。
    - '{potato}と水を加えてふたをし、肉の中心が75℃になるまで弱火で22分煮る。ふたを取って3分煮詰める。'
  zh:
    - '{potato}处理干净后切块，{chicken_thigh}较大的也切块。{ginger}切片。'
    - 中大火热油，{chicken_thigh}煎5分钟，加入{ginger}、{sugar}和生抽炒匀。
    - 加入{potato}和水，加盖小火焖22分钟至鸡肉中心达到75℃，开盖收汁3分钟。
  fr:
    - Parez {potato} et coupez en morceaux, ainsi que {chicken_thigh} si besoin. Émincez {ginger}.
    - Chauffez l’huile à feu assez vif dans une cocotte et dorez {chicken_thigh} 5 minutes. Ajoutez {ginger}, {sugar} et la sauce soja.
    - Ajoutez {potato} et l’eau, couvrez et laissez mijoter 22 minutes, jusqu’à 75 °C au cœur du poulet. Découvrez et faites réduire 3 minutes.
  ko:
    - '{potato}은 손질해 큼직하게 썰고 {chicken_thigh}도 크면 잘라요. {ginger}은 얇게 썰어요.'
    - 냄비에 기름을 두르고 중강불에서 {chicken_thigh}을 5분 구운 뒤 {ginger}, {sugar}, 간장을 넣고 섞어요.
    - '{potato}과 물을 넣고 뚜껑을 덮어 고기 속이 75℃가 될 때까지 약불에서 22분 조려요. 뚜껑을 열고 3분 졸여요.'
