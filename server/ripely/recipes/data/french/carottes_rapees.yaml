dish_type: salad
picture: green_salad
minutes: 10
servings: 2
titles:
  en: Grated {carrot} with mustard vinaigrette
  ja: '{carrot}のラペ'
  zh: 法式{carrot}丝沙拉
  fr: Salade de {carrot} à la vinaigrette
  ko: '{carrot} 라페'
ingredients:
  - food_id: carrot
    quantity: 300
    unit: g
    alternatives: [celeriac, beet, red_cabbage]
  - food_id: dijon_mustard
    quantity: 1
    unit: tsp
    alternatives: [mustard, wholegrain_mustard]
  - food_id: lemon_juice
    quantity: 1
    unit: tbsp
    alternatives: [wine_vinegar, vinegar, apple_cider_vinegar, balsamic_vinegar]
  - food_id: olive_oil
    quantity: 4
    unit: tsp
    alternatives: [vegetable_oil]
  - food_id: salt
    quantity: 0.125
    unit: tsp
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
  - food_id: parsley
    quantity: 5
    unit: g
    optional: true
steps:
  en:
    - Trim or peel the {carrot} and grate or shred finely.
    - Whisk the mustard, {lemon_juice}, salt and black pepper, then whisk in the {olive_oil}.
    - Toss together and leave for 5 minutes.
  ja:
    - '{carrot}は下ごしらえして細いせん切りにする。'
    - マスタード、{lemon_juice}、塩、こしょうを混ぜ、{olive_oil}を加えてよく混ぜる。
    - 全体を和え、5分なじませる。
  zh:
    - '{carrot}处理干净，擦成细丝。'
    - 芥末酱、{lemon_juice}、盐和黑胡椒搅匀，再加{olive_oil}搅至乳化。
    - 全部拌匀，静置5分钟。
  fr:
    - Parez ou épluchez {carrot} et râpez finement.
    - Fouettez la moutarde, {lemon_juice}, le sel et le poivre, puis incorporez {olive_oil}.
    - Mélangez et laissez reposer 5 minutes.
  ko:
    - '{carrot}은 손질해 곱게 채 썰어요.'
    - 머스터드, {lemon_juice}, 소금, 후추를 섞고 {olive_oil}을 넣어 잘 저어요.
    - 모두 버무려 5분 두어요.
