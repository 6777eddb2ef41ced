dish_type: sweet
picture: bread
minutes: 15
servings: 2
titles:
  en: French toast
  ja: フレンチトースト
  zh: 法式吐司
  fr: Pain perdu
  ko: 프렌치토스트
ingredients:
  - food_id: bread
    quantity: 4
    unit: slice
    alternatives: [white_bread, whole_wheat_bread, sourdough_bread, brioche, baguette]
  - food_id: egg
    quantity: 2
    unit: piece
  - food_id: milk
    quantity: 150
    unit: ml
    alternatives: [low_fat_milk, skim_milk, soy_milk, oat_milk]
  - food_id: butter
    quantity: 15
    unit: g
    alternatives: [unsalted_butter, margarine]
  - food_id: maple_syrup
    quantity: 1.5
    unit: tbsp
    optional: true
    alternatives: [honey]
  - food_id: cinnamon
    quantity: 0.25
    unit: tsp
    optional: true
steps:
  en:
    - Beat the eggs with the {milk} in a shallow dish.
    - Slice the bread if needed and soak for 1 minute a side, or longer if stale.
    - Melt the {butter} over medium-low heat and fry for 3 minutes a side, until golden and set inside.
  ja:
    - バットで卵と{milk}をよく混ぜる。
    - パンは必要なら切り、片面1分ずつ浸す。かたければ長めに浸す。
    - '{butter}を弱めの中火で溶かし、片面3分ずつ、中まで火が通るように焼く。'
  zh:
    - 在浅盘中把鸡蛋和{milk}打匀。
    - 面包必要时切片，每面浸1分钟，较干硬的多浸一会儿。
    - 中小火化开{butter}，每面煎3分钟至金黄、内部熟透。
  fr:
    - Battez les œufs avec {milk} dans un plat creux.
    - Tranchez le pain si besoin et trempez-le 1 minute par face, davantage s’il est rassis.
    - Faites fondre {butter} à feu moyen-doux et dorez 3 minutes par face, jusqu’à ce que l’intérieur soit pris.
  ko:
    - 넓은 그릇에 달걀과 {milk}을 잘 풀어요.
    - 빵은 필요하면 썰어 한 면에 1분씩 적셔요. 마른 빵은 더 오래 적셔요.
    - 중약불에 {butter}을 녹이고 한 면에 3분씩 속까지 익도록 구워요.
