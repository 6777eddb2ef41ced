dish_type: baked
picture: fish
minutes: 25
servings: 2
titles:
  en: Roasted {salmon} with {broccoli}
  ja: '{salmon}と{broccoli}のオーブン焼き'
  zh: '{broccoli}烤{salmon}'
  fr: '{salmon} et {broccoli} au four'
  ko: '{salmon} {broccoli} 오븐구이'
ingredients:
  - food_id: salmon
    quantity: 260
    unit: g
    alternatives: [trout, cod, white_fish, fish, pollock, haddock, sea_bass, sea_bream, tilapia]
  - food_id: broccoli
    quantity: 300
    unit: g
    alternatives: [asparagus, green_bean, zucchini, cherry_tomato, bell_pepper, green_pepper]
  - food_id: olive_oil
    quantity: 1
    unit: tbsp
    alternatives: [vegetable_oil]
  - food_id: salt
    quantity: 0.125
    unit: tsp
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
  - food_id: lemon
    quantity: 0.5
    unit: piece
    optional: true
  - food_id: dill
    quantity: 2
    unit: g
    optional: true
steps:
  en:
    - Heat the oven to 210°C (410°F). Cut the {broccoli} into bite-size pieces, toss with most of the {olive_oil} and roast for 8 minutes.
    - Add the {salmon} to the pan and brush with the remaining {olive_oil}. Season everything with the salt and black pepper.
    - Roast for 10 to 12 minutes, until the fish flakes and reaches 63°C (145°F).
  ja:
    - オーブンを210℃に予熱する。{broccoli}はひと口大に切り、{olive_oil}の大半をからめて8分焼く。
    - 天板に{salmon}をのせて残りの{olive_oil}を塗り、全体に塩、こしょうをふる。
    - 魚の中心が63℃になり、身がほぐれるまで10〜12分焼く。
  zh:
    - 烤箱预热至210℃。{broccoli}切小块，拌入大部分{olive_oil}，烤8分钟。
    - 把{salmon}放上烤盘，刷上剩余的{olive_oil}，整体撒盐和黑胡椒。
    - 再烤10～12分钟，至鱼肉一拨即散、中心达到63℃。
  fr:
    - Préchauffez le four à 210 °C. Détaillez {broccoli}, mélangez avec les deux tiers de {olive_oil} et enfournez 8 minutes.
    - Ajoutez {salmon} sur la plaque et badigeonnez avec le reste. Salez et poivrez le tout.
    - Enfournez 10 à 12 minutes, jusqu’à ce que le poisson s’effeuille, à 63 °C à cœur.
  ko:
    - 오븐을 210℃로 예열해요. {broccoli}은 한입 크기로 썰어 {olive_oil} 대부분에 버무려 8분 구워요.
    - 팬에 {salmon}을 올려 남은 {olive_oil}을 바르고 전체에 소금과 후추를 뿌려요.
    - 생선 속이 63℃가 되고 살이 잘 갈라질 때까지 10~12분 구워요.
