dish_type: rice
picture: cooked_rice
minutes: 40
servings: 2
titles:
  en: Kimchi fried rice
  ja: キムチチャーハン
  zh: 泡菜炒饭
  fr: Riz sauté au kimchi
  ko: 김치볶음밥
ingredients:
  - food_id: rice
    quantity: 150
    unit: g
  - food_id: kimchi
    quantity: 180
    unit: g
  - food_id: egg
    quantity: 2
    unit: piece
  - food_id: vegetable_oil
    quantity: 1.5
    unit: tbsp
  - food_id: sesame_oil
    quantity: 1
    unit: tsp
    optional: true
  - food_id: roasted_seaweed
    quantity: 2
    unit: g
    optional: true
    alternatives: [nori]
steps:
  en:
    - Rinse and cook the rice, then spread it out to let the steam escape. Chop the kimchi.
    - Heat a little of the oil over medium heat and fry the eggs for 3 minutes, until set. Lift out.
    - Fry the kimchi in the remaining oil for 4 minutes. Add the rice, stir-fry on high for 3 minutes and top with the eggs.
  ja:
    - 米は研いで炊き、広げて蒸気をとばす。キムチは刻む。
    - 油少量を中火で熱し、卵を3分焼いて目玉焼きにし、取り出す。
    - 残りの油でキムチを4分炒める。ご飯を加えて強火で3分炒め、目玉焼きをのせる。
  zh:
    - 大米淘洗后煮成米饭，摊开散去热气。泡菜切碎。
    - 中火烧热少量油，鸡蛋煎3分钟至凝固，盛出。
    - 用剩余的油炒泡菜4分钟，加入米饭大火炒3分钟，盖上煎蛋。
  fr:
    - Rincez et cuisez le riz, puis étalez-le pour chasser la vapeur. Hachez le kimchi.
    - Chauffez un peu d’huile à feu moyen et cuisez les œufs au plat 3 minutes. Réservez.
    - Faites revenir le kimchi 4 minutes dans le reste d’huile. Ajoutez le riz, faites sauter 3 minutes à feu vif et déposez les œufs dessus.
  ko:
    - 쌀을 씻어 밥을 짓고 펼쳐서 김을 날려요. 김치는 잘게 썰어요.
    - 중불에 기름을 조금 두르고 달걀을 3분 부쳐 덜어 내요.
    - 남은 기름에 김치를 4분 볶아요. 밥을 넣고 센불에서 3분 볶은 뒤 달걀프라이를 올려요.
