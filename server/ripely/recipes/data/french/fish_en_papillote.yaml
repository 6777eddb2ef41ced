dish_type: steamed
picture: fish
minutes: 30
servings: 2
titles:
  en: '{cod} en papillote with {zucchini}'
  ja: '{cod}と{zucchini}の紙包み焼き'
  zh: '{zucchini}纸包{cod}'
  fr: Papillote de {cod} à {zucchini}
  ko: '{cod} {zucchini} 파피요트'
ingredients:
  - food_id: cod
    quantity: 280
    unit: g
    alternatives: [white_fish, fish, pollock, haddock, sea_bass, sea_bream, tilapia, salmon, trout]
  - food_id: zucchini
    quantity: 260
    unit: g
    alternatives: [tomato, cherry_tomato, leek, fennel, carrot]
  - food_id: lemon
    quantity: 0.5
    unit: piece
    alternatives: [lime]
  - food_id: olive_oil
    quantity: 2
    unit: tsp
    alternatives: [vegetable_oil]
  - food_id: salt
    quantity: 0.125
    unit: tsp
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
  - food_id: dill
    quantity: 3
    unit: g
    optional: true
    alternatives: [parsley, thyme]
steps:
  en:
    - Heat the oven to 200°C (400°F). Slice the {zucchini} and {lemon} very thinly.
    - For each serving, pile the {zucchini}, {cod} and {lemon} on parchment paper. Add the {olive_oil}, salt and black pepper and fold tightly shut.
    - Bake for 15 to 18 minutes, until the fish is opaque and flakes. Mind the steam as you open.
  ja:
    - オーブンを200℃に予熱する。{zucchini}と{lemon}はごく薄く切る。
    - 1人分ずつオーブンシートに{zucchini}、{cod}、{lemon}を重ね、{olive_oil}、塩、こしょうをかけてしっかり包む。
    - 魚の中心に火が通るまで15〜18分焼く。蒸気に気をつけて開く。
  zh:
    - 烤箱预热至200℃。{zucchini}和{lemon}切成极薄的片。
    - 按人数取烘焙纸，依次放上{zucchini}、{cod}和{lemon}，加{olive_oil}、盐和黑胡椒，包紧。
    - 烤15～18分钟至鱼肉熟透，打开时小心蒸汽。
  fr:
    - Préchauffez le four à 200 °C. Tranchez très finement {zucchini} et {lemon}.
    - Pour chaque part, superposez {zucchini}, {cod} et {lemon} sur du papier cuisson. Ajoutez {olive_oil}, salez, poivrez et fermez bien.
    - Enfournez 15 à 18 minutes, jusqu’à ce que le poisson soit opaque et s’effeuille. Attention à la vapeur en ouvrant.
  ko:
    - 오븐을 200℃로 예열해요. {zucchini}과 {lemon}은 아주 얇게 썰어요.
    - 1인분씩 종이 포일에 {zucchini}, {cod}, {lemon}을 올리고 {olive_oil}, 소금, 후추를 뿌려 꼭 여며요.
    - 생선이 속까지 익도록 15~18분 구워요. 열 때 뜨거운 김을 조심해요.
