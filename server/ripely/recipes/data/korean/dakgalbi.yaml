dish_type: stir_fry
picture: poultry_leg
minutes: 30
servings: 2
titles:
  en: Dakgalbi (spicy chicken with {cabbage})
  ja: '{cabbage}のタッカルビ'
  zh: 韩式{cabbage}辣炒鸡
  fr: Dakgalbi (poulet épicé à {cabbage})
  ko: '{cabbage} 닭갈비'
ingredients:
  - food_id: chicken_thigh
    quantity: 300
    unit: g
    alternatives: [chicken, chicken_breast, chicken_tender]
  - food_id: cabbage
    quantity: 200
    unit: g
    alternatives: [napa_cabbage]
  - food_id: onion
    quantity: 100
    unit: g
    alternatives: [red_onion, shallot, sweet_potato, carrot]
  - food_id: gochujang
    quantity: 2
    unit: tbsp
  - food_id: garlic
    quantity: 10
    unit: g
  - food_id: soy_sauce
    quantity: 2
    unit: tsp
  - food_id: vegetable_oil
    quantity: 2
    unit: tsp
  - food_id: water
    quantity: 4
    unit: tbsp
  - food_id: perilla_leaf
    quantity: 10
    unit: g
    optional: true
    alternatives: [green_onion]
steps:
  en:
    - Cut the chicken into bite-size pieces. Mince the garlic, mix into the meat with the gochujang and soy sauce and leave for 10 minutes.
    - Cut the {cabbage} into large pieces and slice the {onion} thinly. Spread in a pan with the oil and water and lay the meat on top.
    - Cover and cook over medium heat for 7 minutes. Uncover and stir-fry for 6, until the chicken is cooked through.
  ja:
    - 鶏肉はひと口大に切り、刻んだにんにく、コチュジャン、しょうゆをもみ込んで10分おく。
    - '{cabbage}はざく切り、{onion}は薄切りにする。油と水を入れたフライパンに広げ、肉をのせる。'
    - ふたをして中火で7分加熱する。ふたを取り、肉に火が通るまで6分炒める。
  zh:
    - 鸡肉切块，加切碎的蒜、韩式辣酱和生抽抓匀，腌10分钟。
    - '{cabbage}切大片，{onion}切薄片，与油和水一起铺入锅中，放上鸡肉。'
    - 加盖中火焖7分钟，开盖翻炒6分钟至鸡肉熟透。
  fr:
    - Coupez le poulet en bouchées. Hachez l’ail, mélangez à la viande avec le gochujang et la sauce soja, et laissez reposer 10 minutes.
    - Coupez {cabbage} en gros morceaux et émincez {onion}. Étalez dans une poêle avec l’huile et l’eau, et posez la viande dessus.
    - Couvrez et cuisez 7 minutes à feu moyen. Découvrez et faites sauter 6 minutes, jusqu’à ce que le poulet soit cuit à cœur.
  ko:
    - 닭고기는 한입 크기로 썰어 다진 마늘, 고추장, 간장에 10분 재워요.
    - '{cabbage}은 큼직하게, {onion}은 얇게 썰어요. 기름과 물을 넣은 팬에 깔고 고기를 올려요.'
    - 뚜껑을 덮고 중불에서 7분 익힌 뒤 뚜껑을 열고 속까지 익도록 6분 볶아요.
