dish_type: stew
picture: pot_of_food
minutes: 35
servings: 2
titles:
  en: Nikujaga ({sliced_beef} and potato stew)
  ja: 肉じゃが
  zh: 日式土豆炖{sliced_beef}
  fr: Nikujaga à {sliced_beef}
  ko: '{sliced_beef} 니쿠자가'
ingredients:
  - food_id: sliced_beef
    quantity: 150
    unit: g
    alternatives: [beef, beef_steak, sliced_pork, pork, pork_belly, pork_loin, pork_shoulder]
  - food_id: potato
    quantity: 350
    unit: g
  - food_id: onion
    quantity: 1
    unit: piece
    alternatives: [red_onion, shallot]
  - food_id: carrot
    quantity: 80
    unit: g
  - food_id: soy_sauce
    quantity: 2
    unit: tbsp
  - food_id: mirin
    quantity: 2
    unit: tbsp
  - food_id: vegetable_oil
    quantity: 2
    unit: tsp
  - food_id: water
    quantity: 250
    unit: ml
steps:
  en:
    - Peel the potatoes, carrots and {onion} and cut into large chunks. Slice the {sliced_beef} thinly.
    - Heat the oil in a pot over medium heat. Fry the {sliced_beef} for 2 minutes, add the vegetables and stir for 2 more.
    - Add the water, soy sauce and mirin. Skim, half cover and simmer on medium-low for 18 minutes, until tender. Rest for 5 minutes off the heat.
  ja:
    - じゃがいも、にんじん、{onion}は皮をむいて大きめに切る。{sliced_beef}は薄切りにする。
    - 鍋に油を中火で熱して{sliced_beef}を2分炒め、野菜を加えてさらに2分炒める。
    - 水、しょうゆ、みりんを加えてアクを取り、落としぶたをして弱めの中火で18分煮る。火を止めて5分おき、味を含ませる。
  zh:
    - 土豆、胡萝卜和{onion}去皮切大块，{sliced_beef}切薄片。
    - 中火热油，将{sliced_beef}炒2分钟，加入蔬菜再炒2分钟。
    - 加水、生抽和味醂，撇去浮沫，半盖锅盖中小火炖18分钟至软烂，关火焖5分钟。
  fr:
    - Épluchez les pommes de terre, les carottes et {onion} et coupez en gros morceaux. Émincez {sliced_beef}.
    - Chauffez l’huile à feu moyen dans une cocotte. Faites revenir {sliced_beef} 2 minutes, puis 2 minutes encore avec les légumes.
    - Ajoutez l’eau, la sauce soja et le mirin. Écumez, couvrez à demi et laissez mijoter 18 minutes à feu doux. Laissez reposer 5 minutes.
  ko:
    - 감자, 당근, {onion}은 껍질을 벗겨 큼직하게 썰고 {sliced_beef}은 얇게 썰어요.
    - 냄비에 기름을 두르고 중불에서 {sliced_beef}을 2분 볶다가 채소를 넣고 2분 더 볶아요.
    - 물, 간장, 맛술을 넣고 거품을 걷은 뒤 뚜껑을 반쯤 덮어 중약불에서 18분 조려요. 불을 끄고 5분 두어요.
