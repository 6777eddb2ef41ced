dish_type: pan_fried
picture: poultry_leg
minutes: 20
servings: 2
titles:
  en: Teriyaki chicken
  ja: 鶏の照り焼き
  zh: 照烧鸡
  fr: Poulet teriyaki
  ko: 닭고기 데리야키
ingredients:
  - food_id: chicken_thigh
    quantity: 300
    unit: g
    alternatives: [chicken, chicken_breast, chicken_tender]
  - food_id: soy_sauce
    quantity: 1.5
    unit: tbsp
  - food_id: mirin
    quantity: 2
    unit: tbsp
  - food_id: vegetable_oil
    quantity: 1
    unit: tsp
  - food_id: water
    quantity: 2
    unit: tbsp
  - food_id: sesame_seed
    quantity: 1
    unit: tsp
    optional: true
steps:
  en:
    - Open out the thick parts of the chicken to an even 2 cm and pat dry.
    - Heat the oil over medium heat and brown the chicken for 6 minutes. Turn, cover and cook for 4 to 5 minutes, until the center reaches 75°C (165°F).
    - Wipe out the fat. Add the soy sauce, mirin and water and baste for 2 minutes, until syrupy. Slice to serve.
  ja:
    - 鶏肉は厚い部分を開いて2cmの厚さにそろえ、水気を拭く。
    - 油を中火で熱し、鶏肉を6分焼く。返してふたをし、中心が75℃になるまで4〜5分蒸し焼きにする。
    - 余分な脂を拭き、しょうゆ、みりん、水を加えて2分煮からめる。食べやすく切る。
  zh:
    - 鸡肉厚的部分片开，使厚度约为2厘米，擦干水分。
    - 中火热油，将鸡肉煎6分钟。翻面加盖再煎4～5分钟，至中心达到75℃。
    - 擦去多余油脂，加入生抽、味醂和水，边淋汁边收2分钟，切块装盘。
  fr:
    - Ouvrez les parties épaisses du poulet pour obtenir 2 cm d’épaisseur, puis épongez.
    - Chauffez l’huile à feu moyen et dorez le poulet 6 minutes. Retournez, couvrez et cuisez 4 à 5 minutes, jusqu’à 75 °C à cœur.
    - Épongez le gras. Ajoutez la sauce soja, le mirin et l’eau, et arrosez 2 minutes, jusqu’à ce que la sauce nappe. Tranchez.
  ko:
    - 닭고기는 두꺼운 부분을 펼쳐 2cm 두께로 맞추고 물기를 닦아요.
    - 중불에 기름을 달구고 닭고기를 6분 구워요. 뒤집어 뚜껑을 덮고 속이 75℃가 될 때까지 4~5분 익혀요.
    - 기름을 닦아 내고 간장, 맛술, 물을 넣어 끼얹으며 2분 조린 뒤 썰어요.
