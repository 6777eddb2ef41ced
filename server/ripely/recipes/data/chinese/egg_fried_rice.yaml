dish_type: rice
picture: cooked_rice
minutes: 45
servings: 2
titles:
  en: Egg fried rice with {carrot}
  ja: 卵と{carrot}のチャーハン
  zh: '{carrot}蛋炒饭'
  fr: Riz sauté aux œufs et à {carrot}
  ko: '{carrot} 달걀볶음밥'
ingredients:
  - food_id: rice
    quantity: 150
    unit: g
    alternatives: [basmati_rice]
  - food_id: egg
    quantity: 3
    unit: piece
  - food_id: carrot
    quantity: 100
    unit: g
    alternatives: [green_pea, frozen_pea, canned_corn, frozen_corn, frozen_vegetable, cabbage, bell_pepper, green_pepper]
  - food_id: soy_sauce
    quantity: 2
    unit: tsp
  - food_id: vegetable_oil
    quantity: 1.5
    unit: tbsp
  - food_id: salt
    quantity: 0.125
    unit: tsp
  - food_id: green_onion
    quantity: 15
    unit: g
    optional: true
steps:
  en:
    - Cook the rice a little firm and spread out for 10 minutes to let the steam escape. Finely dice any large pieces of the {carrot}.
    - Heat the oil over high heat. Stir-fry the {carrot} for 2 minutes, then add the beaten eggs and stir for 20 seconds.
    - Add the rice and salt and stir-fry for 3 minutes, until the grains separate. Pour the soy sauce around the edge and toss.
  ja:
    - 米はかために炊き、広げて10分おき蒸気をとばす。{carrot}は大きければ細かく切る。
    - 油を強火で熱して{carrot}を2分炒め、溶いた卵を加えて20秒混ぜる。
    - ご飯と塩を加え、パラッとするまで3分炒める。鍋肌からしょうゆを回し入れて混ぜる。
  zh:
    - 大米煮成偏硬的米饭，摊开晾10分钟。{carrot}如较大则切成小丁。
    - 大火热油，{carrot}炒2分钟，倒入打散的鸡蛋炒20秒。
    - 加入米饭和盐，炒3分钟至粒粒分明，沿锅边淋入生抽炒匀。
  fr:
    - Cuisez le riz un peu ferme et étalez 10 minutes pour chasser la vapeur. Au besoin, coupez {carrot} en petits dés.
    - Chauffez l’huile à feu vif. Faites sauter {carrot} 2 minutes, ajoutez les œufs battus et remuez 20 secondes.
    - Ajoutez le riz et le sel et faites sauter 3 minutes, jusqu’à ce que les grains se détachent. Versez la sauce soja et mélangez.
  ko:
    - 쌀은 고슬고슬하게 밥을 지어 10분 펼쳐 김을 날려요. {carrot}은 크면 잘게 썰어요.
    - 센불에 기름을 달구고 {carrot}을 2분 볶다가 푼 달걀을 넣고 20초 저어요.
    - 밥과 소금을 넣고 밥알이 흩어지도록 3분 볶아요. 가장자리에 간장을 두르고 섞어요.
