dish_type: pan_fried
picture: poultry_leg
minutes: 25
servings: 2
titles:
  en: '{chicken_breast} in mustard cream'
  ja: '{chicken_breast}のマスタードクリーム煮'
  zh: 芥末奶油{chicken_breast}
  fr: '{chicken_breast} à la moutarde'
  ko: '{chicken_breast} 머스터드 크림 조림'
ingredients:
  - food_id: chicken_breast
    quantity: 300
    unit: g
    alternatives: [chicken_thigh, chicken, chicken_tender, turkey, pork_tenderloin, pork_loin, pork, pork_chop]
  - food_id: shallot
    quantity: 50
    unit: g
    alternatives: [onion, red_onion]
  - food_id: creme_fraiche
    quantity: 100
    unit: ml
    alternatives: [heavy_cream, light_cream]
  - food_id: dijon_mustard
    quantity: 1
    unit: tbsp
    alternatives: [mustard, wholegrain_mustard]
  - food_id: vegetable_oil
    quantity: 2
    unit: tsp
  - food_id: water
    quantity: 60
    unit: ml
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
  - food_id: parsley
    quantity: 5
    unit: g
    optional: true
steps:
  en:
    - Cut the {chicken_breast} into pieces 2 cm thick and chop the {shallot}.
    - Heat the oil over medium-high heat and brown the meat for 3 minutes a side. Add the {shallot} and stir for 2 minutes.
    - Add the water and cream and simmer on low for 7 minutes, until the center reaches 75°C (165°F). Off the heat, stir in the mustard and black pepper.
  ja:
    - '{chicken_breast}は2cm厚さに切り、{shallot}はみじん切りにする。'
    - 油を強めの中火で熱し、肉を片面3分ずつ焼く。{shallot}を加えて2分炒める。
    - 水とクリームを加え、中心が75℃になるまで弱火で7分煮る。火を止めてマスタードとこしょうを混ぜる。
  zh:
    - '{chicken_breast}切成2厘米厚的块，{shallot}切末。'
    - 中大火热油，肉每面煎3分钟，加入{shallot}炒2分钟。
    - 加水和奶油，小火煮7分钟至中心达到75℃。关火拌入芥末酱和黑胡椒。
  fr:
    - Coupez {chicken_breast} en morceaux de 2 cm d’épaisseur et ciselez {shallot}.
    - Chauffez l’huile à feu assez vif et dorez la viande 3 minutes par face. Ajoutez {shallot} et remuez 2 minutes.
    - Versez l’eau et la crème et laissez mijoter 7 minutes, jusqu’à 75 °C à cœur. Hors du feu, incorporez la moutarde et le poivre.
  ko:
    - '{chicken_breast}은 2cm 두께로 썰고 {shallot}은 다져요.'
    - 중강불에 기름을 달구고 고기를 한 면에 3분씩 구운 뒤 {shallot}을 넣고 2분 볶아요.
    - 물과 크림을 넣고 속이 75℃가 될 때까지 약불에서 7분 끓여요. 불을 끄고 머스터드와 후추를 섞어요.
