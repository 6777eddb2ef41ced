dish_type: noodles
picture: cheese_wedge
minutes: 25
servings: 3
titles:
  en: Stovetop mac and cheese
  ja: マカロニチーズ
  zh: 奶酪通心粉
  fr: Macaronis au fromage
  ko: 맥앤치즈
ingredients:
  - food_id: macaroni
    quantity: 220
    unit: g
    alternatives: [pasta]
  - food_id: cheddar_cheese
    quantity: 130
    unit: g
    alternatives: [emmental_cheese, gruyere_cheese, comte_cheese, gouda_cheese, shredded_cheese, cheese, sliced_cheese]
  - food_id: milk
    quantity: 350
    unit: ml
    alternatives: [low_fat_milk, skim_milk, soy_milk, oat_milk]
  - food_id: butter
    quantity: 20
    unit: g
    alternatives: [unsalted_butter, margarine]
  - food_id: flour
    quantity: 20
    unit: g
  - food_id: black_pepper
    quantity: 0.25
    unit: tsp
steps:
  en:
    - Boil the pasta as the package directs and drain. Grate or chop the cheese.
    - Melt the {butter} over medium heat and stir in the flour for 1 minute. Gradually whisk in the {milk} and simmer for 4 minutes, until thick.
    - Off the heat, stir in the cheese until melted, then the pasta and black pepper.
  ja:
    - パスタを表示どおりにゆでて湯をきる。チーズはおろすか刻む。
    - '{butter}を中火で溶かして小麦粉を1分炒める。{milk}を少しずつ混ぜ、とろみがつくまで4分煮る。'
    - 火を止めてチーズを混ぜ溶かし、パスタとこしょうを加えて和える。
  zh:
    - 意面按包装说明煮熟沥干。奶酪擦丝或切碎。
    - 中火化开{butter}，加面粉炒1分钟，分次搅入{milk}，煮4分钟至浓稠。
    - 关火加入奶酪搅化，再拌入意面和黑胡椒。
  fr:
    - Cuisez les pâtes selon le paquet et égouttez. Râpez ou hachez le fromage.
    - Faites fondre {butter} à feu moyen, ajoutez la farine et remuez 1 minute. Versez {milk} peu à peu en fouettant et laissez épaissir 4 minutes.
    - Hors du feu, faites fondre le fromage dans la sauce, puis ajoutez les pâtes et le poivre.
  ko:
    - 파스타를 포장지 설명대로 삶아 건지고 치즈는 갈거나 잘게 썰어요.
    - 중불에 {butter}을 녹이고 밀가루를 1분 볶아요. {milk}을 조금씩 부으며 걸쭉해지도록 4분 저어요.
    - 불을 끄고 치즈를 녹인 뒤 파스타와 후추를 넣어 섞어요.
