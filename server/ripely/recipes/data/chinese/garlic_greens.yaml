dish_type: stir_fry
picture: leafy_green
minutes: 10
servings: 2
titles:
  en: Stir-fried {bok_choy} with garlic
  ja: '{bok_choy}のにんにく炒め'
  zh: 蒜蓉{bok_choy}
  fr: Poêlée de {bok_choy} à l’ail
  ko: '{bok_choy} 마늘볶음'
ingredients:
  - food_id: bok_choy
    quantity: 350
    unit: g
    alternatives: [spinach, komatsuna, choy_sum, swiss_chard, water_spinach, chinese_broccoli, romaine_lettuce, lettuce, pea_shoot]
  - food_id: garlic
    quantity: 15
    unit: g
  - food_id: vegetable_oil
    quantity: 1
    unit: tbsp
  - food_id: salt
    quantity: 0.25
    unit: tsp
steps:
  en:
    - Wash the {bok_choy}, dry well and cut into large pieces. Mince the garlic.
    - Heat the oil over medium heat and fry the garlic for 20 seconds, without browning.
    - Turn the heat to high, add the {bok_choy}, stems first, and stir-fry for 2 to 3 minutes. Season with the salt.
  ja:
    - '{bok_choy}は洗って水気をよくきり、大きめに切る。にんにくはみじん切りにする。'
    - 油を中火で熱し、にんにくを焦がさないように20秒炒める。
    - 強火にして{bok_choy}を茎から加え、2〜3分炒めて塩で味をととのえる。
  zh:
    - '{bok_choy}洗净沥干，切大段。蒜切末。'
    - 中火热油，蒜爆香20秒，不要炒焦。
    - 转大火，先下菜梗再下菜叶，炒2～3分钟，加盐调味。
  fr:
    - Lavez {bok_choy}, essorez bien et coupez grossièrement. Hachez l’ail.
    - Chauffez l’huile à feu moyen et faites revenir l’ail 20 secondes, sans colorer.
    - Passez à feu vif, ajoutez {bok_choy} en commençant par les tiges et faites sauter 2 à 3 minutes. Salez.
  ko:
    - '{bok_choy}은 씻어 물기를 빼고 큼직하게 썰어요. 마늘은 다져요.'
    - 중불에 기름을 달구고 마늘을 타지 않게 20초 볶아요.
    - 센불로 올려 {bok_choy}을 줄기부터 넣고 2~3분 볶은 뒤 소금으로 간해요.
