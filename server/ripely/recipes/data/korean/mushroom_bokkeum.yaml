dish_type: stir_fry
picture: shallow_pan_of_food
minutes: 12
servings: 2
titles:
  en: Korean stir-fried {oyster_mushroom}
  ja: '{oyster_mushroom}の韓国風炒め'
  zh: 韩式清炒{oyster_mushroom}
  fr: Poêlée coréenne de {oyster_mushroom}
  ko: '{oyster_mushroom}볶음'
ingredients:
  - food_id: oyster_mushroom
    quantity: 280
    unit: g
    alternatives: [mushroom, shiitake_mushroom, shimeji_mushroom, maitake_mushroom, king_oyster_mushroom, zucchini, eggplant]
  - food_id: onion
    quantity: 0.5
    unit: piece
    alternatives: [red_onion, shallot, japanese_leek]
  - food_id: garlic
    quantity: 5
    unit: g
  - food_id: vegetable_oil
    quantity: 2
    unit: tsp
  - food_id: salt
    quantity: 0.125
    unit: tsp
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
    - Cut the {oyster_mushroom} into thin, bite-size pieces. Slice the {onion} and mince the garlic.
    - Heat the oil over medium heat and fry the {onion} and garlic for 1 minute.
    - Add the {oyster_mushroom} and salt and stir-fry on medium-high for 5 minutes, until tender and lightly browned.
  ja:
    - '{oyster_mushroom}は薄めのひと口大に切る。{onion}は薄切り、にんにくはみじん切りにする。'
    - 油を中火で熱し、{onion}とにんにくを1分炒める。
    - '{oyster_mushroom}と塩を加え、しんなりして軽く色づくまで強めの中火で5分炒める。'
  zh:
    - '{oyster_mushroom}切成适口薄片，{onion}切丝，蒜切末。'
    - 中火热油，{onion}和蒜炒1分钟。
    - 加入{oyster_mushroom}和盐，中大火炒5分钟至变软、微微上色。
  fr:
    - Coupez {oyster_mushroom} en fines bouchées. Émincez {onion} et hachez l’ail.
    - Chauffez l’huile à feu moyen et faites revenir {onion} et l’ail 1 minute.
    - Ajoutez {oyster_mushroom} et le sel et faites sauter 5 minutes à feu assez vif, jusqu’à légère coloration.
  ko:
    - '{oyster_mushroom}은 얇게 한입 크기로 썰어요. {onion}은 채 썰고 마늘은 다져요.'
    - 중불에 기름을 두르고 {onion}과 마늘을 1분 볶아요.
    - '{oyster_mushroom}과 소금을 넣고 중강불에서 부드럽고 노릇해지도록 5분 볶아요.'
