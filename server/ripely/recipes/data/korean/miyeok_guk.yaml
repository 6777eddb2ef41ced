dish_type: soup
picture: bowl_with_spoon
minutes: 40
servings: 2
titles:
  en: Seaweed soup with {beef}
  ja: '{beef}のわかめスープ'
  zh: '{beef}裙带菜汤'
  fr: Soupe de wakamé à {beef}
  ko: '{beef} 미역국'
ingredients:
  - food_id: wakame
    quantity: 10
    unit: g
  - food_id: beef
    quantity: 120
    unit: g
    alternatives: [sliced_beef, beef_steak, beef_brisket, shrimp, tofu]
  - food_id: garlic
    quantity: 5
    unit: g
  - food_id: soup_soy_sauce
    quantity: 2
    unit: tsp
    alternatives: [soy_sauce]
  - food_id: sesame_oil
    quantity: 2
    unit: tsp
    alternatives: [perilla_oil]
  - food_id: water
    quantity: 750
    unit: ml
steps:
  en:
    - Soak the wakame for 10 minutes, rinse well and squeeze. Cut it and the {beef} into small pieces and mince the garlic.
    - Warm the {sesame_oil} in a pot over medium heat and fry the {beef}, wakame and garlic for 4 minutes.
    - Add the water and soy sauce, half cover and simmer on low for 22 minutes.
  ja:
    - わかめは10分水で戻し、よく洗って絞る。{beef}とともに小さく切り、にんにくはみじん切りにする。
    - 鍋に{sesame_oil}を中火で熱し、{beef}、わかめ、にんにくを4分炒める。
    - 水としょうゆを加え、ふたをずらしてのせて弱火で22分煮る。
  zh:
    - 裙带菜泡发10分钟，洗净挤干，与{beef}都切成小块。蒜切末。
    - 锅中放{sesame_oil}，中火将{beef}、裙带菜和蒜炒4分钟。
    - 加水和生抽，半盖锅盖小火煮22分钟。
  fr:
    - Réhydratez le wakamé 10 minutes, rincez bien et pressez. Coupez-le en petits morceaux, ainsi que {beef}, et hachez l’ail.
    - Chauffez {sesame_oil} à feu moyen dans une casserole et faites revenir {beef}, le wakamé et l’ail 4 minutes.
    - Ajoutez l’eau et la sauce soja, couvrez à demi et laissez frémir 22 minutes.
  ko:
    - 미역은 10분 불려 깨끗이 헹구고 물기를 짜요. {beef}과 함께 잘게 썰고 마늘은 다져요.
    - 냄비에 {sesame_oil}을 두르고 중불에서 {beef}, 미역, 마늘을 4분 볶아요.
    - 물과 간장을 넣고 뚜껑을 반쯤 덮어 약불에서 22분 끓여요.
