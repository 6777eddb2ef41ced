dish_type: rice
picture: cooked_rice
minutes: 40
servings: 2
titles:
  en: Vegetable bibimbap
  ja: 野菜のビビンバ
  zh: 蔬菜拌饭
  fr: Bibimbap aux légumes
  ko: 채소 비빔밥
ingredients:
  - food_id: rice
    quantity: 150
    unit: g
  - food_id: egg
    quantity: 2
    unit: piece
  - food_id: spinach
    quantity: 160
    unit: g
    alternatives: [komatsuna, bok_choy, choy_sum, swiss_chard, soybean_sprout, bean_sprout]
  - food_id: carrot
    quantity: 140
    unit: g
    alternatives: [zucchini, mushroom, shiitake_mushroom, shimeji_mushroom, maitake_mushroom, king_oyster_mushroom, oyster_mushroom]
  - food_id: gochujang
    quantity: 1.5
    unit: tbsp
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
    - Rinse and cook the rice. Boil the {spinach} until tender, 1 minute for leaves or 4 for sprouts, and squeeze dry.
    - Cut the {carrot} into thin strips and stir-fry in half the oil over medium heat for 3 minutes. Fry the eggs in the rest for 3 minutes, until set.
    - Arrange everything over the rice with the gochujang, and mix well as you eat.
  ja:
    - 米は研いで炊く。{spinach}はゆでて水気を絞る。葉物は1分、もやし類は4分が目安。
    - '{carrot}は細切りにし、半量の油で中火で3分炒める。残りの油で卵を3分焼いて目玉焼きにする。'
    - ご飯に具とコチュジャンをのせ、よく混ぜて食べる。
  zh:
    - 大米淘洗后煮成米饭。{spinach}焯熟后挤干：叶菜1分钟，豆芽4分钟。
    - '{carrot}切丝，用一半的油中火炒3分钟。用剩余的油将鸡蛋煎3分钟至凝固。'
    - 把配菜和韩式辣酱铺在米饭上，吃时拌匀。
  fr:
    - Rincez et cuisez le riz. Blanchissez {spinach}, 1 minute pour des feuilles ou 4 pour des pousses, et pressez.
    - Taillez {carrot} en julienne et faites sauter 3 minutes à feu moyen dans la moitié de l’huile. Cuisez les œufs au plat 3 minutes dans le reste.
    - Disposez le tout sur le riz avec le gochujang, et mélangez à table.
  ko:
    - 쌀을 씻어 밥을 지어요. {spinach}은 데쳐서 물기를 짜요. 잎채소는 1분, 콩나물이나 숙주는 4분이면 돼요.
    - '{carrot}은 채 썰어 기름 절반에 중불로 3분 볶고 남은 기름에 달걀을 3분 부쳐요.'
    - 밥 위에 재료와 고추장을 올리고 잘 비벼 먹어요.
