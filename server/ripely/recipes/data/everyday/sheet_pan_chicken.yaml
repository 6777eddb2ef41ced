dish_type: baked
picture: poultry_leg
minutes: 50
servings: 2
titles:
  en: Sheet-pan chicken with {potato} and {carrot}
  ja: 鶏肉と{potato}、{carrot}のオーブン焼き
  zh: '{potato}{carrot}烤鸡'
  fr: Poulet rôti à {potato} et à {carrot}
  ko: 닭고기 {potato} {carrot} 오븐구이
ingredients:
  - food_id: chicken_thigh
    quantity: 380
    unit: g
    alternatives: [chicken, chicken_drumstick, chicken_wing]
  - food_id: potato
    quantity: 300
    unit: g
    alternatives: [sweet_potato, butternut_squash, pumpkin]
  - food_id: carrot
    quantity: 200
    unit: g
    alternatives: [onion, bell_pepper, green_pepper, cauliflower, brussels_sprout, zucchini]
  - food_id: olive_oil
    quantity: 1
    unit: tbsp
    alternatives: [vegetable_oil]
  - food_id: salt
    quantity: 0.33
    unit: tsp
  - food_id: black_pepper
    quantity: 0.25
    unit: tsp
  - food_id: lemon
    quantity: 0.5
    unit: piece
    optional: true
steps:
  en:
    - Heat the oven to 210°C (410°F). Trim the {potato} and {carrot} and cut into 2.5 cm pieces.
    - Toss with the {chicken_thigh}, {olive_oil}, salt and black pepper and spread on a sheet pan in one layer.
    - Roast for 35 minutes, turning the vegetables once, until browned and the chicken reaches 75°C (165°F).
  ja:
    - オーブンを210℃に予熱する。{potato}と{carrot}は下ごしらえして2.5cm大に切る。
    - '{chicken_thigh}、{olive_oil}、塩、こしょうと和え、天板に重ならないように並べる。'
    - 途中で野菜を一度返し、焼き色がついて肉の中心が75℃になるまで35分焼く。
  zh:
    - 烤箱预热至210℃。{potato}和{carrot}处理干净，切成2.5厘米的块。
    - 与{chicken_thigh}、{olive_oil}、盐和黑胡椒拌匀，平铺在烤盘上。
    - 烤35分钟，中途翻动一次蔬菜，至表面金黄、鸡肉中心达到75℃。
  fr:
    - Préchauffez le four à 210 °C. Parez {potato} et {carrot} et coupez en morceaux de 2,5 cm.
    - Mélangez avec {chicken_thigh}, {olive_oil}, le sel et le poivre, et étalez en une couche sur une plaque.
    - Enfournez 35 minutes en retournant les légumes une fois, jusqu’à 75 °C au cœur du poulet.
  ko:
    - 오븐을 210℃로 예열해요. {potato}과 {carrot}은 손질해 2.5cm 크기로 썰어요.
    - '{chicken_thigh}, {olive_oil}, 소금, 후추와 버무려 오븐 팬에 겹치지 않게 펼쳐요.'
    - 채소를 한 번 뒤집어 주며 고기 속이 75℃가 될 때까지 35분 구워요.
