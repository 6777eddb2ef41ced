dish_type: soup
picture: bowl_with_spoon
minutes: 20
servings: 2
titles:
  en: Clear soup with {soybean_sprout}
  ja: 韓国風 {soybean_sprout}のスープ
  zh: 韩式{soybean_sprout}清汤
  fr: Bouillon coréen à {soybean_sprout}
  ko: '{soybean_sprout} 맑은국'
ingredients:
  - food_id: soybean_sprout
    quantity: 220
    unit: g
    alternatives: [bean_sprout, napa_cabbage, potato]
  - food_id: garlic
    quantity: 8
    unit: g
  - food_id: green_onion
    quantity: 30
    unit: g
    alternatives: [japanese_leek, leek]
  - food_id: soup_soy_sauce
    quantity: 1
    unit: tbsp
    alternatives: [soy_sauce, fish_sauce]
  - food_id: water
    quantity: 700
    unit: ml
  - food_id: gochugaru
    quantity: 0.5
    unit: tsp
    optional: true
steps:
  en:
    - Wash and trim the {soybean_sprout}, slicing anything large thinly. Mince the garlic and slice the {green_onion}.
    - Bring the water and {soup_soy_sauce} to a boil. Add the {soybean_sprout} and simmer uncovered over medium heat for 8 minutes, until tender.
    - Add the garlic and {green_onion} and simmer for 2 minutes.
  ja:
    - '{soybean_sprout}は洗って下ごしらえし、大きければ薄く切る。にんにくはみじん切り、{green_onion}は小口切りにする。'
    - 水と{soup_soy_sauce}を煮立てて{soybean_sprout}を入れ、ふたをせず中火で8分、火が通るまで煮る。
    - にんにくと{green_onion}を加え、2分煮る。
  zh:
    - '{soybean_sprout}择洗干净，较大的切薄片。蒜切末，{green_onion}切碎。'
    - 水加{soup_soy_sauce}煮开，放入{soybean_sprout}，不加盖中火煮8分钟至熟。
    - 加入蒜和{green_onion}，再煮2分钟。
  fr:
    - Lavez et parez {soybean_sprout}, en éminçant les gros morceaux. Hachez l’ail et émincez {green_onion}.
    - Portez à ébullition l’eau et {soup_soy_sauce}. Ajoutez {soybean_sprout} et cuisez 8 minutes à feu moyen, à découvert.
    - Ajoutez l’ail et {green_onion} et laissez frémir 2 minutes.
  ko:
    - '{soybean_sprout}은 씻어 다듬고 크면 얇게 썰어요. 마늘은 다지고 {green_onion}은 송송 썰어요.'
    - 물에 {soup_soy_sauce}을 넣고 끓으면 {soybean_sprout}을 넣어 뚜껑을 연 채 중불에서 8분 익혀요.
    - 마늘과 {green_onion}을 넣고 2분 더 끓여요.
