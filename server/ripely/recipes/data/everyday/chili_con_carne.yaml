dish_type: stew
picture: hot_pepper
minutes: 45
servings: 4
titles:
  en: Chili con carne
  ja: チリコンカン
  zh: 墨西哥辣肉酱炖豆
  fr: Chili con carne
  ko: 칠리 콘 카르네
ingredients:
  - food_id: ground_beef
    quantity: 400
    unit: g
    alternatives: [ground_pork, ground_meat, ground_chicken, ground_turkey]
  - food_id: kidney_bean
    quantity: 400
    unit: g
    alternatives: [black_bean, white_bean]
  - food_id: canned_tomato
    quantity: 500
    unit: g
    alternatives: [tomato, cherry_tomato]
  - food_id: onion
    quantity: 1
    unit: piece
    alternatives: [red_onion, shallot]
  - food_id: chili_powder
    quantity: 1
    unit: tbsp
  - food_id: vegetable_oil
    quantity: 2
    unit: tsp
  - food_id: water
    quantity: 200
    unit: ml
  - food_id: salt
    quantity: 0.5
    unit: tsp
  - food_id: sour_cream
    quantity: 3
    unit: tbsp
    optional: true
    alternatives: [yogurt]
  - food_id: cilantro
    quantity: 5
    unit: g
    optional: true
steps:
  en:
    - Chop the {onion} and soften in the oil over medium heat for 5 minutes. Add the {ground_beef} and brown on high for 6.
    - Stir in the chili powder for 30 seconds. Chop and add the {canned_tomato} with the water and salt.
    - Drain and add the canned {kidney_bean}. Half cover and simmer on low for 25 minutes, stirring now and then.
  ja:
    - '{onion}を刻み、油で中火で5分炒める。{ground_beef}を加えて強火で6分炒める。'
    - チリパウダーを加えて30秒炒め、刻んだ{canned_tomato}、水、塩を加える。
    - 水煮の{kidney_bean}を汁気をきって加え、ふたをずらしてのせ、ときどき混ぜながら弱火で25分煮る。
  zh:
    - '{onion}切丁，用油中火炒5分钟，加入{ground_beef}大火炒6分钟。'
    - 加辣椒粉炒30秒，放入切碎的{canned_tomato}、水和盐。
    - 罐装{kidney_bean}沥干后放入，半盖锅盖小火炖25分钟，不时搅动。
  fr:
    - Hachez {onion} et faites fondre 5 minutes dans l’huile à feu moyen. Ajoutez {ground_beef} et dorez 6 minutes à feu vif.
    - Ajoutez le piment en poudre et remuez 30 secondes, puis {canned_tomato} concassées, l’eau et le sel.
    - Égouttez et ajoutez {kidney_bean} en conserve. Couvrez à demi et laissez mijoter 25 minutes en remuant de temps en temps.
  ko:
    - '{onion}을 다져 기름에 중불로 5분 볶고 {ground_beef}을 넣어 센불에서 6분 볶아요.'
    - 칠리 파우더를 넣고 30초 볶은 뒤 다진 {canned_tomato}, 물, 소금을 넣어요.
    - 통조림 {kidney_bean}을 건져 넣고 뚜껑을 반쯤 덮어 가끔 저으며 약불에서 25분 끓여요.
