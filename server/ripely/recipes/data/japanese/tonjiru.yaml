dish_type: soup
picture: bowl_with_spoon
minutes: 30
servings: 2
titles:
  en: Hearty pork miso soup
  ja: 具だくさん豚汁
  zh: 日式猪肉味噌汤
  fr: Tonjiru (soupe miso au porc)
  ko: 돈지루
ingredients:
  - food_id: sliced_pork
    quantity: 120
    unit: g
    alternatives: [pork, pork_belly, pork_loin, pork_shoulder]
  - food_id: daikon
    quantity: 150
    unit: g
    alternatives: [turnip, potato, taro, sweet_potato]
  - food_id: carrot
    quantity: 70
    unit: g
    alternatives: [burdock_root]
  - food_id: miso
    quantity: 2
    unit: tbsp
  - food_id: vegetable_oil
    quantity: 1
    unit: tsp
  - food_id: water
    quantity: 550
    unit: ml
  - food_id: green_onion
    quantity: 10
    unit: g
    optional: true
steps:
  en:
    - Slice the {sliced_pork} thinly. Peel the {daikon} and {carrot} and cut into 5 mm slices.
    - Heat the oil in a pot over medium heat and fry the {sliced_pork} and vegetables for 3 minutes.
    - Add the water, skim and simmer on low for 15 minutes, until tender. Turn off the heat and dissolve the miso in the soup.
  ja:
    - '{sliced_pork}は薄切りにする。{daikon}と{carrot}は皮をむき、5mm厚さに切る。'
    - 鍋に油を中火で熱し、{sliced_pork}と野菜を3分炒める。
    - 水を加えてアクを取り、弱火で15分、やわらかくなるまで煮る。火を止めてみそを溶き入れる。
  zh:
    - '{sliced_pork}切薄片。{daikon}和{carrot}去皮，切成5毫米厚的片。'
    - 中火热油，将{sliced_pork}和蔬菜炒3分钟。
    - 加水，撇去浮沫，小火煮15分钟至软。关火后化入味噌。
  fr:
    - Émincez {sliced_pork}. Épluchez {daikon} et {carrot} et coupez en tranches de 5 mm.
    - Chauffez l’huile à feu moyen dans une casserole et faites revenir {sliced_pork} et les légumes 3 minutes.
    - Ajoutez l’eau, écumez et laissez mijoter 15 minutes à feu doux. Hors du feu, délayez le miso.
  ko:
    - '{sliced_pork}은 얇게 썰어요. {daikon}과 {carrot}은 껍질을 벗겨 5mm 두께로 썰어요.'
    - 냄비에 기름을 두르고 중불에서 {sliced_pork}과 채소를 3분 볶아요.
    - 물을 붓고 거품을 걷으며 약불에서 15분 끓여요. 불을 끄고 미소를 풀어요.
