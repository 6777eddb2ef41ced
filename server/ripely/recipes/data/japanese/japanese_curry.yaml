dish_type: rice
picture: curry_rice
minutes: 45
servings: 4
titles:
  en: Japanese {sliced_pork} curry
  ja: '{sliced_pork}のカレーライス'
  zh: 日式咖喱{sliced_pork}饭
  fr: Curry japonais à {sliced_pork}
  ko: '{sliced_pork} 카레라이스'
ingredients:
  - food_id: rice
    quantity: 300
    unit: g
  - food_id: sliced_pork
    quantity: 300
    unit: g
    alternatives: [pork, pork_belly, pork_loin, pork_shoulder, chicken_thigh, chicken, chicken_breast, chicken_tender, sliced_beef, beef, beef_steak]
  - food_id: onion
    quantity: 2
    unit: piece
    alternatives: [red_onion, shallot]
  - food_id: potato
    quantity: 300
    unit: g
    alternatives: [sweet_potato, pumpkin]
  - food_id: carrot
    quantity: 150
    unit: g
  - food_id: curry_roux
    quantity: 90
    unit: g
  - food_id: vegetable_oil
    quantity: 1
    unit: tbsp
  - food_id: water
    quantity: 700
    unit: ml
steps:
  en:
    - Rinse and cook the rice. Cut the {sliced_pork}, {onion}, {potato} and carrots into bite-size pieces.
    - Heat the oil in a pot over medium heat. Soften the {onion} for 5 minutes, then add the meat and remaining vegetables and fry for 4.
    - Add the water, skim and simmer on low for 18 minutes, until tender.
    - Off the heat, dissolve the curry roux. Stir over low heat for 5 minutes, until thick, and serve with the rice.
  ja:
    - 米は研いで炊く。{sliced_pork}、{onion}、{potato}、にんじんはひと口大に切る。
    - 鍋に油を中火で熱して{onion}を5分炒め、肉と残りの野菜を加えて4分炒める。
    - 水を加えてアクを取り、弱火で18分、やわらかくなるまで煮る。
    - 火を止めてカレールウを溶かし、弱火で混ぜながら5分煮て、ご飯にかける。
  zh:
    - 大米淘洗后煮成米饭。{sliced_pork}、{onion}、{potato}和胡萝卜切块。
    - 中火热油，{onion}炒5分钟，加入肉和其余蔬菜再炒4分钟。
    - 加水，撇去浮沫，小火煮18分钟至软。
    - 关火化入咖喱块，再小火边搅边煮5分钟至浓稠，浇在米饭上。
  fr:
    - Rincez et cuisez le riz. Coupez {sliced_pork}, {onion}, {potato} et les carottes en morceaux.
    - Chauffez l’huile à feu moyen dans une cocotte. Faites fondre {onion} 5 minutes, puis revenir la viande et les autres légumes 4 minutes.
    - Ajoutez l’eau, écumez et laissez mijoter 18 minutes à feu doux.
    - Hors du feu, faites fondre les tablettes de curry. Remuez 5 minutes à feu doux pour épaissir et servez avec le riz.
  ko:
    - 쌀을 씻어 밥을 지어요. {sliced_pork}, {onion}, {potato}, 당근은 한입 크기로 썰어요.
    - 냄비에 기름을 두르고 중불에서 {onion}을 5분 볶다가 고기와 나머지 채소를 넣고 4분 볶아요.
    - 물을 붓고 거품을 걷으며 약불에서 18분 끓여요.
    - 불을 끄고 고형 카레를 녹인 뒤 약불에서 저으며 5분 끓여 밥에 얹어요.
