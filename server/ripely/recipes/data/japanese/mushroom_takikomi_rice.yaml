dish_type: rice
picture: brown_mushroom
minutes: 60
servings: 3
titles:
  en: Rice cooked with mushrooms and {carrot}
  ja: きのこと{carrot}の炊き込みご飯
  zh: 日式菌菇{carrot}焖饭
  fr: Riz aux champignons et à {carrot}
  ko: 버섯 {carrot} 솥밥
ingredients:
  - food_id: rice
    quantity: 300
    unit: g
  - food_id: shimeji_mushroom
    quantity: 150
    unit: g
    alternatives: [mushroom, shiitake_mushroom, maitake_mushroom, king_oyster_mushroom, oyster_mushroom]
  - food_id: carrot
    quantity: 80
    unit: g
    alternatives: [burdock_root, sweet_potato, bamboo_shoot]
  - food_id: soy_sauce
    quantity: 1.5
    unit: tbsp
  - food_id: mirin
    quantity: 1
    unit: tbsp
  - food_id: water
    quantity: 370
    unit: ml
  - food_id: mitsuba
    quantity: 5
    unit: g
    optional: true
    alternatives: [green_onion]
steps:
  en:
    - Rinse the rice, drain and soak in the water in a heavy pot for 25 minutes. Cut the {shimeji_mushroom} and {carrot} into thin strips.
    - Stir in the soy sauce and mirin, then spread the vegetables on top without mixing.
    - Cover, bring to a boil over medium heat and cook on low for 13 minutes. Leave covered for 10 minutes off the heat, then fluff.
  ja:
    - 米は研いで水気をきり、厚手の鍋で分量の水に25分浸す。{shimeji_mushroom}と{carrot}は細切りにする。
    - しょうゆとみりんを混ぜ、具を上に広げる。具は混ぜ込まない。
    - ふたをして中火にかけ、沸騰したら弱火で13分炊く。火を止めて10分蒸らし、さっくり混ぜる。
  zh:
    - 大米淘洗沥干，放入厚底锅加水泡25分钟。{shimeji_mushroom}和{carrot}切丝。
    - 拌入生抽和味醂，把配菜铺在上面，不要搅动。
    - 加盖中火煮开，转小火焖13分钟。关火再焖10分钟，翻松即可。
  fr:
    - Rincez le riz, égouttez et laissez tremper 25 minutes dans l’eau, en cocotte. Taillez {shimeji_mushroom} et {carrot} en lamelles.
    - Incorporez la sauce soja et le mirin, puis étalez les légumes dessus sans mélanger.
    - Couvrez, portez à ébullition à feu moyen et cuisez 13 minutes à feu doux. Laissez reposer 10 minutes à couvert et égrenez.
  ko:
    - 쌀은 씻어 건진 뒤 두꺼운 냄비에 물과 함께 25분 불려요. {shimeji_mushroom}과 {carrot}은 채 썰어요.
    - 간장과 맛술을 섞고 채소를 위에 펼쳐 올려요.
    - 뚜껑을 덮고 중불에서 끓으면 약불로 13분 익혀요. 불을 끄고 10분 뜸을 들인 뒤 섞어요.
