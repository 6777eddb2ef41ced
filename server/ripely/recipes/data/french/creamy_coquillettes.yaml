dish_type: noodles
picture: spaghetti
minutes: 20
servings: 2
titles:
  en: Creamy pasta with {ham}
  ja: '{ham}のクリームパスタ'
  zh: '{ham}奶油意面'
  fr: Pâtes crémeuses à {ham}
  ko: '{ham} 크림 파스타'
ingredients:
  - food_id: macaroni
    quantity: 180
    unit: g
    alternatives: [pasta, spaghetti]
  - food_id: ham
    quantity: 100
    unit: g
    alternatives: [lardon, bacon, mushroom, leek, zucchini]
  - food_id: creme_fraiche
    quantity: 60
    unit: ml
    alternatives: [heavy_cream, light_cream]
  - food_id: emmental_cheese
    quantity: 40
    unit: g
    alternatives: [gruyere_cheese, comte_cheese, cheddar_cheese, gouda_cheese, shredded_cheese, cheese]
  - food_id: vegetable_oil
    quantity: 1
    unit: tsp
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
  - food_id: chive
    quantity: 3
    unit: g
    optional: true
    alternatives: [parsley]
steps:
  en:
    - Boil the pasta as the package directs. Save a ladle of the cooking water and drain.
    - Meanwhile, cut the {ham} small and fry in the oil over medium heat for 5 minutes.
    - Add the pasta, cream, grated cheese and black pepper. Stir on low for 1 minute, loosening with the cooking water.
  ja:
    - パスタを表示どおりにゆで、ゆで汁をお玉1杯分残して湯をきる。
    - その間に{ham}を小さく切り、油で中火で5分炒める。
    - パスタ、クリーム、おろしたチーズ、こしょうを加え、ゆで汁でのばしながら弱火で1分混ぜる。
  zh:
    - 意面按包装说明煮熟，留一勺面汤后沥干。
    - 同时把{ham}切小，用油中火炒5分钟。
    - 加入意面、奶油、擦碎的奶酪和黑胡椒，小火拌1分钟，用面汤调整浓稠度。
  fr:
    - Cuisez les pâtes selon le paquet. Gardez une louche d’eau de cuisson et égouttez.
    - Pendant ce temps, détaillez {ham} et faites revenir 5 minutes dans l’huile à feu moyen.
    - Ajoutez les pâtes, la crème, le fromage râpé et le poivre. Remuez 1 minute à feu doux en détendant avec l’eau de cuisson.
  ko:
    - 파스타를 포장지 설명대로 삶고 면수를 한 국자 남긴 뒤 건져요.
    - 그동안 {ham}을 잘게 썰어 기름에 중불로 5분 볶아요.
    - 파스타, 크림, 간 치즈, 후추를 넣고 면수로 농도를 맞추며 약불에서 1분 섞어요.
