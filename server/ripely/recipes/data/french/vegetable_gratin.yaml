dish_type: baked
picture: cheese_wedge
minutes: 45
servings: 3
titles:
  en: Creamy gratin with {cauliflower}
  ja: '{cauliflower}のグラタン'
  zh: 法式焗{cauliflower}
  fr: Gratin de {cauliflower}
  ko: '{cauliflower} 그라탱'
ingredients:
  - food_id: cauliflower
    quantity: 600
    unit: g
    alternatives: [broccoli, leek, endive, zucchini, fennel, swiss_chard]
  - food_id: milk
    quantity: 350
    unit: ml
    alternatives: [low_fat_milk, skim_milk, soy_milk, oat_milk]
  - food_id: butter
    quantity: 25
    unit: g
    alternatives: [unsalted_butter, margarine]
  - food_id: flour
    quantity: 25
    unit: g
  - food_id: emmental_cheese
    quantity: 70
    unit: g
    alternatives: [gruyere_cheese, comte_cheese, cheddar_cheese, gouda_cheese, shredded_cheese, cheese]
  - food_id: salt
    quantity: 0.25
    unit: tsp
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
  - food_id: nutmeg
    quantity: 0.125
    unit: tsp
    optional: true
steps:
  en:
    - Heat the oven to 200°C (400°F). Cut the {cauliflower} into pieces, boil for 5 minutes and drain very well.
    - Melt the {butter} over medium heat and stir in the flour for 1 minute. Gradually whisk in the {milk} and simmer for 4 minutes, until thick. Add the salt and black pepper.
    - Put the {cauliflower} in a baking dish, cover with the sauce and grated cheese and bake for 20 minutes, until golden.
  ja:
    - オーブンを200℃に予熱する。{cauliflower}は食べやすく切って5分ゆで、水気をしっかりきる。
    - '{butter}を中火で溶かし、小麦粉を1分炒める。{milk}を少しずつ混ぜ、とろみがつくまで4分煮て、塩、こしょうをふる。'
    - 耐熱皿に{cauliflower}を入れてソースとおろしたチーズをかけ、焼き色がつくまで20分焼く。
  zh:
    - 烤箱预热至200℃。{cauliflower}切块，焯水5分钟，充分沥干。
    - 中火化开{butter}，加面粉炒1分钟，分次搅入{milk}，煮4分钟至浓稠，加盐和黑胡椒。
    - '{cauliflower}放入烤盘，浇上白酱，撒擦碎的奶酪，烤20分钟至金黄。'
  fr:
    - Préchauffez le four à 200 °C. Détaillez {cauliflower}, cuisez 5 minutes à l’eau bouillante et égouttez très bien.
    - Faites fondre {butter} à feu moyen, ajoutez la farine et remuez 1 minute. Versez {milk} peu à peu en fouettant et laissez épaissir 4 minutes. Salez et poivrez.
    - Mettez {cauliflower} dans un plat, nappez, ajoutez le fromage râpé et gratinez 20 minutes.
  ko:
    - 오븐을 200℃로 예열해요. {cauliflower}은 먹기 좋게 썰어 5분 데치고 물기를 완전히 빼요.
    - 중불에 {butter}을 녹이고 밀가루를 1분 볶아요. {milk}을 조금씩 부으며 걸쭉해지도록 4분 젓고 소금과 후추를 넣어요.
    - 오븐 그릇에 {cauliflower}을 담고 소스와 간 치즈를 올려 노릇하게 20분 구워요.
