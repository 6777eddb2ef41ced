dish_type: pan_fried
picture: cut_of_meat
minutes: 30
servings: 2
titles:
  en: Normandy-style {pork_chop} with {apple}
  ja: '{pork_chop}と{apple}のノルマンディー風'
  zh: 诺曼底风味{apple}煎{pork_chop}
  fr: '{pork_chop} à {apple}, façon normande'
  ko: 노르망디식 {pork_chop} {apple} 구이
ingredients:
  - food_id: pork_chop
    quantity: 300
    unit: g
    alternatives: [pork_loin, pork_tenderloin, pork, chicken_thigh, chicken, chicken_breast, chicken_tender, turkey]
  - food_id: apple
    quantity: 300
    unit: g
    alternatives: [pear]
  - food_id: onion
    quantity: 0.5
    unit: piece
    alternatives: [red_onion, shallot]
  - food_id: butter
    quantity: 15
    unit: g
    alternatives: [unsalted_butter, margarine]
  - food_id: water
    quantity: 80
    unit: ml
  - food_id: salt
    quantity: 0.25
    unit: tsp
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
  - food_id: thyme
    quantity: 2
    unit: g
    optional: true
    alternatives: [parsley]
steps:
  en:
    - Core the {apple} and cut into wedges. Slice the {onion}. Flatten or cut the {pork_chop} to 2 cm thick and season with the salt and black pepper.
    - Melt the {butter} over medium heat, brown the meat for 3 minutes a side and lift out. Fry the {apple} and {onion} for 6 minutes.
    - Return the meat with the water. Cover and cook on low for 6 minutes, until the center reaches 75°C (165°F).
  ja:
    - '{apple}は芯を取ってくし形に、{onion}は薄切りにする。{pork_chop}は2cm厚さにして塩、こしょうをふる。'
    - '{butter}を中火で溶かし、肉を片面3分ずつ焼いて取り出す。{apple}と{onion}を6分炒める。'
    - 肉を戻して水を加え、ふたをして中心が75℃になるまで弱火で6分蒸し焼きにする。
  zh:
    - '{apple}去核切瓣，{onion}切丝。{pork_chop}处理成2厘米厚，撒盐和黑胡椒。'
    - 中火化开{butter}，肉每面煎3分钟后盛出。{apple}和{onion}炒6分钟。
    - 放回肉，加水盖上，小火焖6分钟至中心达到75℃。
  fr:
    - Évidez {apple} et coupez en quartiers. Émincez {onion}. Aplatissez ou coupez {pork_chop} à 2 cm d’épaisseur, salez et poivrez.
    - Faites fondre {butter} à feu moyen, dorez la viande 3 minutes par face et réservez. Faites revenir {apple} et {onion} 6 minutes.
    - Remettez la viande avec l’eau. Couvrez et cuisez 6 minutes à feu doux, jusqu’à 75 °C à cœur.
  ko:
    - '{apple}은 씨를 빼고 웨지 모양으로, {onion}은 채 썰어요. {pork_chop}은 2cm 두께로 맞춰 소금과 후추를 뿌려요.'
    - 중불에 {butter}을 녹이고 고기를 한 면에 3분씩 구워 덜어 낸 뒤 {apple}과 {onion}을 6분 볶아요.
    - 고기를 다시 넣고 물을 부어 뚜껑을 덮고 속이 75℃가 될 때까지 약불에서 6분 익혀요.
