dish_type: steamed
picture: pot_of_food
minutes: 25
servings: 2
titles:
  en: Steamed layers of {pork_belly} and {napa_cabbage}
  ja: '{pork_belly}と{napa_cabbage}の重ね蒸し'
  zh: '{napa_cabbage}{pork_belly}千层锅'
  fr: Millefeuille de {napa_cabbage} à {pork_belly}
  ko: '{pork_belly} {napa_cabbage} 찜'
ingredients:
  - food_id: napa_cabbage
    quantity: 450
    unit: g
    alternatives: [cabbage]
  - food_id: pork_belly
    quantity: 200
    unit: g
    alternatives: [sliced_pork, pork, pork_loin, pork_shoulder, sliced_beef]
  - food_id: ponzu
    quantity: 1.5
    unit: tbsp
    alternatives: [soy_sauce]
  - food_id: water
    quantity: 120
    unit: ml
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
  - food_id: green_onion
    quantity: 10
    unit: g
    optional: true
steps:
  en:
    - Slice the {pork_belly} thinly and layer it between the leaves of the {napa_cabbage}. Cut the stack into 5 cm lengths.
    - Pack into a pot, cut side up. Add the water and black pepper, cover and bring to a boil.
    - Steam on medium-low for 15 minutes, until the meat is cooked through. Set out the {ponzu} for dipping.
  ja:
    - '{pork_belly}は薄切りにして{napa_cabbage}の葉と交互に重ね、5cm幅に切る。'
    - 切り口を上にして鍋に詰め、水とこしょうを加えてふたをし、煮立てる。
    - 弱めの中火で15分、肉に火が通るまで蒸す。つけだれに{ponzu}を用意する。
  zh:
    - '{pork_belly}切薄片，与{napa_cabbage}叶交替叠放，切成5厘米长的段。'
    - 切口朝上码入锅中，加水和黑胡椒，加盖煮开。
    - 中小火焖15分钟至肉熟透，备好{ponzu}作蘸料。
  fr:
    - Tranchez finement {pork_belly} et intercalez entre les feuilles de {napa_cabbage}. Coupez la pile en tronçons de 5 cm.
    - Serrez-les debout dans une cocotte. Ajoutez l’eau, poivrez, couvrez et portez à ébullition.
    - Cuisez 15 minutes à feu doux, jusqu’à ce que la viande soit cuite à cœur. Versez {ponzu} dans des coupelles, pour tremper.
  ko:
    - '{pork_belly}은 얇게 썰어 {napa_cabbage} 잎과 번갈아 겹치고 5cm 길이로 썰어요.'
    - 단면이 위로 오게 냄비에 채우고 물과 후추를 넣어 뚜껑을 덮고 끓여요.
    - 중약불에서 고기가 속까지 익도록 15분 찌고 찍어 먹을 {ponzu}을 준비해요.
