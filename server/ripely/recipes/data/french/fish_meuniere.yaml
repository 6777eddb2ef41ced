dish_type: pan_fried
picture: fish
minutes: 15
servings: 2
titles:
  en: '{sole} meunière'
  ja: '{sole}のムニエル'
  zh: 法式黄油煎{sole}
  fr: '{sole} meunière'
  ko: '{sole} 뫼니에르'
ingredients:
  - food_id: sole
    quantity: 280
    unit: g
    alternatives: [cod, white_fish, fish, pollock, haddock, sea_bass, sea_bream, tilapia, salmon, trout]
  - food_id: flour
    quantity: 15
    unit: g
  - food_id: butter
    quantity: 20
    unit: g
    alternatives: [unsalted_butter]
  - food_id: lemon
    quantity: 0.5
    unit: piece
  - food_id: vegetable_oil
    quantity: 2
    unit: tsp
  - food_id: salt
    quantity: 0.25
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
    - Pat the {sole} dry, season with the salt and black pepper and dust with the flour.
    - Heat the oil over medium heat and fry for 3 to 4 minutes a side, until golden and opaque in the center. Move to plates.
    - Wipe the pan and melt the butter for 1 minute, until nut-brown. Off the heat, squeeze in the lemon and pour over the fish.
  ja:
    - '{sole}は水気を拭いて塩、こしょうをふり、小麦粉を薄くまぶす。'
    - 油を中火で熱し、片面3〜4分ずつ、中まで火が通るように焼いて皿に盛る。
    - フライパンを拭いてバターを1分、薄く色づくまで熱する。火を止めてレモンを搾り、魚にかける。
  zh:
    - '{sole}擦干，撒盐和黑胡椒，薄薄沾一层面粉。'
    - 中火热油，每面煎3～4分钟至金黄熟透，装盘。
    - 擦净锅，黄油加热1分钟至浅褐色。关火挤入柠檬汁，浇在鱼上。
  fr:
    - Épongez {sole}, salez, poivrez et passez dans la farine.
    - Chauffez l’huile à feu moyen et dorez 3 à 4 minutes par face, jusqu’à ce que la chair soit opaque à cœur. Dressez.
    - Essuyez la poêle et chauffez le beurre 1 minute, jusqu’à ce qu’il soit noisette. Hors du feu, pressez le citron dedans et nappez le poisson.
  ko:
    - '{sole}은 물기를 닦아 소금과 후추를 뿌리고 밀가루를 얇게 묻혀요.'
    - 중불에 기름을 달구고 한 면에 3~4분씩 속까지 익도록 구워 접시에 담아요.
    - 팬을 닦고 버터를 갈색이 돌도록 1분 녹여요. 불을 끄고 레몬을 짜 넣어 생선에 끼얹어요.
