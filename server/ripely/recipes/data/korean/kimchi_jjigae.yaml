dish_type: stew
picture: pot_of_food
minutes: 30
servings: 2
titles:
  en: Kimchi stew with {pork_belly}
  ja: '{pork_belly}のキムチチゲ'
  zh: '{pork_belly}泡菜锅'
  fr: Ragoût de kimchi à {pork_belly}
  ko: '{pork_belly} 김치찌개'
ingredients:
  - food_id: kimchi
    quantity: 220
    unit: g
  - food_id: pork_belly
    quantity: 150
    unit: g
    alternatives: [sliced_pork, pork, pork_loin, pork_shoulder, canned_tuna, luncheon_meat]
  - food_id: tofu
    quantity: 150
    unit: g
    alternatives: [silken_tofu]
  - food_id: onion
    quantity: 0.5
    unit: piece
    alternatives: [red_onion, shallot, japanese_leek]
  - food_id: vegetable_oil
    quantity: 1
    unit: tsp
  - food_id: water
    quantity: 450
    unit: ml
  - food_id: green_onion
    quantity: 15
    unit: g
    optional: true
steps:
  en:
    - Cut the kimchi, tofu, {onion} and any large pieces of the {pork_belly} to bite size.
    - Heat the oil in a pot over medium heat and fry the {pork_belly} and kimchi for 5 minutes.
    - Add the water and {onion} and simmer on medium-low for 15 minutes. Add the tofu and simmer for 4 more.
  ja:
    - キムチ、豆腐、{onion}はひと口大に切る。{pork_belly}も大きければ切る。
    - 鍋に油を中火で熱し、{pork_belly}とキムチを5分炒める。
    - 水と{onion}を加えて弱めの中火で15分煮る。豆腐を加えてさらに4分煮る。
  zh:
    - 泡菜、豆腐和{onion}切块，{pork_belly}较大的也切小。
    - 中火热油，{pork_belly}和泡菜炒5分钟。
    - 加水和{onion}，中小火煮15分钟，放入豆腐再煮4分钟。
  fr:
    - Coupez en bouchées le kimchi, le tofu, {onion} et, au besoin, {pork_belly}.
    - Chauffez l’huile à feu moyen dans une casserole et faites revenir {pork_belly} et le kimchi 5 minutes.
    - Ajoutez l’eau et {onion} et laissez mijoter 15 minutes. Ajoutez le tofu et poursuivez 4 minutes.
  ko:
    - 김치, 두부, {onion}은 한입 크기로 썰고 {pork_belly}도 크면 잘라요.
    - 냄비에 기름을 두르고 중불에서 {pork_belly}과 김치를 5분 볶아요.
    - 물과 {onion}을 넣고 중약불에서 15분 끓인 뒤 두부를 넣고 4분 더 끓여요.
