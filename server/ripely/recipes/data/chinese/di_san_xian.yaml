dish_type: stir_fry
picture: eggplant
minutes: 30
servings: 2
titles:
  en: Stir-fried eggplant, potato and {green_pepper}
  ja: なすとじゃがいもと{green_pepper}の炒め物
  zh: 地三鲜
  fr: Sauté d’aubergine, pomme de terre et {green_pepper}
  ko: 지삼선
ingredients:
  - food_id: eggplant
    quantity: 250
    unit: g
  - food_id: potato
    quantity: 200
    unit: g
  - food_id: green_pepper
    quantity: 100
    unit: g
    alternatives: [bell_pepper]
  - food_id: garlic
    quantity: 10
    unit: g
  - food_id: soy_sauce
    quantity: 1.5
    unit: tbsp
    alternatives: [oyster_sauce]
  - food_id: vegetable_oil
    quantity: 2
    unit: tbsp
  - food_id: water
    quantity: 4
    unit: tbsp
steps:
  en:
    - Peel the potatoes and slice 5 mm thick. Cut the eggplant and {green_pepper} into chunks and mince the garlic.
    - Fry the potatoes in half the oil over medium heat for 8 minutes, until golden and tender, and lift out. Fry the eggplant in the rest for 6 minutes.
    - Add the {green_pepper} and garlic and stir for 1 minute. Return the potatoes, add the {soy_sauce} and water and toss for 2 minutes.
  ja:
    - じゃがいもは皮をむいて5mm厚さに切る。なすと{green_pepper}は乱切り、にんにくはみじん切りにする。
    - 半量の油でじゃがいもを中火で8分、火が通るまで焼いて取り出す。残りの油でなすを6分焼く。
    - '{green_pepper}とにんにくを加えて1分炒める。じゃがいもを戻し、{soy_sauce}と水を加えて2分からめる。'
  zh:
    - 土豆去皮切5毫米厚的片，茄子和{green_pepper}切滚刀块，蒜切末。
    - 用一半的油中火将土豆煎8分钟至金黄熟透，盛出。用剩余的油将茄子煎6分钟。
    - 加入{green_pepper}和蒜炒1分钟，倒回土豆，加{soy_sauce}和水翻炒2分钟。
  fr:
    - Épluchez les pommes de terre et coupez en tranches de 5 mm. Coupez les aubergines et {green_pepper} en morceaux et hachez l’ail.
    - Dorez les pommes de terre 8 minutes à feu moyen dans la moitié de l’huile et réservez. Faites revenir les aubergines 6 minutes dans le reste.
    - Ajoutez {green_pepper} et l’ail et remuez 1 minute. Remettez les pommes de terre, versez {soy_sauce} et l’eau, et mélangez 2 minutes.
  ko:
    - 감자는 껍질을 벗겨 5mm 두께로 썰어요. 가지와 {green_pepper}은 큼직하게 썰고 마늘은 다져요.
    - 기름 절반에 감자를 중불로 8분 노릇하게 익혀 덜어 내고 남은 기름에 가지를 6분 구워요.
    - '{green_pepper}과 마늘을 넣고 1분 볶아요. 감자를 다시 넣고 {soy_sauce}과 물을 부어 2분 볶아요.'
