dish_type: pan_fried
picture: flatbread
minutes: 25
servings: 2
titles:
  en: Okonomiyaki with {pork_belly}
  ja: '{pork_belly}のお好み焼き'
  zh: '{pork_belly}大阪烧'
  fr: Okonomiyaki à {pork_belly}
  ko: '{pork_belly} 오코노미야키'
ingredients:
  - food_id: cabbage
    quantity: 300
    unit: g
    alternatives: [napa_cabbage]
  - food_id: flour
    quantity: 100
    unit: g
  - food_id: egg
    quantity: 2
    unit: piece
  - food_id: pork_belly
    quantity: 100
    unit: g
    alternatives: [sliced_pork, pork, pork_loin, pork_shoulder, bacon, shrimp]
  - food_id: tonkatsu_sauce
    quantity: 2
    unit: tbsp
    alternatives: [worcestershire_sauce]
  - food_id: water
    quantity: 100
    unit: ml
  - food_id: vegetable_oil
    quantity: 2
    unit: tsp
  - food_id: mayonnaise
    quantity: 1
    unit: tbsp
    optional: true
  - food_id: bonito_flake
    quantity: 2
    unit: g
    optional: true
    alternatives: [aonori]
steps:
  en:
    - Chop the {cabbage} finely and slice the {pork_belly} thinly. Whisk the flour, water and eggs, then fold in the {cabbage}.
    - Heat the oil over medium heat. Shape the batter into rounds 2 cm thick, lay the {pork_belly} on top and cook for 5 minutes.
    - Flip, cover and cook for 5 minutes. Flip again and cook uncovered for 2, until set in the middle. Brush with the {tonkatsu_sauce}.
  ja:
    - '{cabbage}は粗みじんに切り、{pork_belly}は薄く切る。小麦粉、水、卵を混ぜ、{cabbage}をさっくり合わせる。'
    - 油を中火で熱し、生地を2cm厚さの円形に広げる。{pork_belly}をのせて5分焼く。
    - 返してふたをし5分焼く。もう一度返してふたなしで2分、中まで火を通し、{tonkatsu_sauce}を塗る。
  zh:
    - '{cabbage}切碎，{pork_belly}切薄片。面粉、水和鸡蛋调成面糊，拌入{cabbage}。'
    - 中火热油，把面糊摊成2厘米厚的圆饼，铺上{pork_belly}煎5分钟。
    - 翻面加盖煎5分钟，再翻面开盖煎2分钟至中心熟透，刷上{tonkatsu_sauce}。
  fr:
    - Hachez {cabbage} et émincez {pork_belly}. Fouettez la farine, l’eau et les œufs, puis incorporez {cabbage}.
    - Chauffez l’huile à feu moyen. Formez des galettes de 2 cm d’épaisseur, disposez {pork_belly} dessus et cuisez 5 minutes.
    - Retournez, couvrez et cuisez 5 minutes. Retournez encore et cuisez 2 minutes à découvert, jusqu’à ce que le centre soit pris. Nappez avec {tonkatsu_sauce}.
  ko:
    - '{cabbage}은 잘게, {pork_belly}은 얇게 썰어요. 밀가루, 물, 달걀을 섞고 {cabbage}을 넣어 버무려요.'
    - 중불에 기름을 달구고 반죽을 2cm 두께로 둥글게 편 뒤 {pork_belly}을 올려 5분 구워요.
    - 뒤집어 뚜껑을 덮고 5분, 다시 뒤집어 뚜껑 없이 2분 구워 속까지 익히고 {tonkatsu_sauce}을 발라요.
