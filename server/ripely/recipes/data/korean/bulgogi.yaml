dish_type: stir_fry
picture: cut_of_meat
minutes: 35
servings: 2
titles:
  en: '{sliced_beef} bulgogi'
  ja: '{sliced_beef}のプルコギ'
  zh: 韩式烤{sliced_beef}
  fr: Bulgogi de {sliced_beef}
  ko: '{sliced_beef} 불고기'
ingredients:
  - food_id: sliced_beef
    quantity: 280
    unit: g
    alternatives: [beef, beef_steak, sliced_pork, pork, pork_belly, pork_loin, pork_shoulder]
  - food_id: onion
    quantity: 0.5
    unit: piece
    alternatives: [red_onion, shallot]
  - food_id: garlic
    quantity: 10
    unit: g
  - food_id: soy_sauce
    quantity: 2
    unit: tbsp
  - food_id: sugar
    quantity: 1
    unit: tbsp
    alternatives: [brown_sugar, honey, corn_syrup]
  - food_id: vegetable_oil
    quantity: 2
    unit: tsp
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
  - food_id: water
    quantity: 2
    unit: tbsp
  - food_id: sesame_oil
    quantity: 1
    unit: tsp
    optional: true
  - food_id: sesame_seed
    quantity: 1
    unit: tsp
    optional: true
steps:
  en:
    - Slice the {sliced_beef} and {onion} as thinly as you can. Mince the garlic.
    - Mix them with the soy sauce, {sugar}, water and black pepper and marinate in the fridge for 20 minutes.
    - Heat the oil over high heat. Spread out the meat and fry for 5 to 6 minutes, until cooked through and caramelized at the edges.
  ja:
    - '{sliced_beef}と{onion}はごく薄く切り、にんにくはみじん切りにする。'
    - しょうゆ、{sugar}、水、こしょうと一緒にもみ込み、冷蔵庫で20分おく。
    - 油を強火で熱して肉を広げ、火が通って香ばしくなるまで5〜6分炒める。
  zh:
    - '{sliced_beef}和{onion}尽量切薄，蒜切末。'
    - 加生抽、{sugar}、水和黑胡椒抓匀，冷藏腌20分钟。
    - 大火热油，把肉铺开煎炒5～6分钟，至熟透、边缘微焦。
  fr:
    - Tranchez {sliced_beef} et {onion} le plus finement possible. Hachez l’ail.
    - Mélangez avec la sauce soja, {sugar}, l’eau et le poivre, et laissez mariner 20 minutes au frais.
    - Chauffez l’huile à feu vif. Étalez la viande et saisissez 5 à 6 minutes, jusqu’à ce qu’elle soit cuite et caramélisée.
  ko:
    - '{sliced_beef}과 {onion}은 아주 얇게 썰고 마늘은 다져요.'
    - 간장, {sugar}, 물, 후추와 버무려 냉장고에서 20분 재워요.
    - 센불에 기름을 달구고 고기를 펼쳐 속까지 익고 노릇해지도록 5~6분 볶아요.
