dish_type: pan_fried
picture: flatbread
minutes: 20
servings: 2
titles:
  en: Korean pancakes with {green_onion}
  ja: '{green_onion}のチヂミ'
  zh: 韩式{green_onion}煎饼
  fr: Galettes coréennes à {green_onion}
  ko: '{green_onion}전'
ingredients:
  - food_id: green_onion
    quantity: 150
    unit: g
    alternatives: [japanese_leek, garlic_chive, water_dropwort, napa_cabbage]
  - food_id: flour
    quantity: 100
    unit: g
  - food_id: egg
    quantity: 1
    unit: piece
  - food_id: soy_sauce
    quantity: 2
    unit: tsp
  - food_id: water
    quantity: 130
    unit: ml
  - food_id: vegetable_oil
    quantity: 2
    unit: tbsp
  - food_id: chili_pepper
    quantity: 5
    unit: g
    optional: true
steps:
  en:
    - Cut the {green_onion} into thin strips about 5 cm long. Whisk the flour, eggs and cold water and fold in the {green_onion}.
    - Heat a little of the oil over medium-high heat, spread a thin layer of batter and fry for 3 to 4 minutes a side, until crisp. Repeat with the rest.
    - Cut into squares and serve with the soy sauce for dipping.
  ja:
    - '{green_onion}は5cm長さの細切りにする。小麦粉、卵、冷水を混ぜ、{green_onion}を合わせる。'
    - 油適量を強めの中火で熱して生地を薄く広げ、片面3〜4分ずつカリッと焼く。残りも同じように焼く。
    - 切り分け、しょうゆをつけて食べる。
  zh:
    - '{green_onion}切成5厘米长的细条。面粉、鸡蛋和冷水调成面糊，拌入{green_onion}。'
    - 中大火烧热部分油，把面糊摊薄，每面煎3～4分钟至酥脆。剩余的同样煎好。
    - 切块，蘸生抽食用。
  fr:
    - Taillez {green_onion} en fines lanières de 5 cm. Fouettez la farine, les œufs et l’eau froide, puis incorporez {green_onion}.
    - Chauffez un peu d’huile à feu assez vif, étalez une fine couche de pâte et dorez 3 à 4 minutes par face. Recommencez avec le reste.
    - Coupez en carrés et servez avec la sauce soja.
  ko:
    - '{green_onion}은 5cm 길이로 가늘게 썰어요. 밀가루, 달걀, 찬물을 섞고 {green_onion}을 넣어 버무려요.'
    - 중강불에 기름을 두르고 반죽을 얇게 펴 한 면에 3~4분씩 바삭하게 부쳐요. 남은 반죽도 똑같이 부쳐요.
    - 먹기 좋게 잘라 간장에 찍어 먹어요.
