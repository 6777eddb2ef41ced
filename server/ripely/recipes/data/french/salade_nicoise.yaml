dish_type: salad
picture: green_salad
minutes: 25
servings: 2
titles:
  en: Niçoise salad
  ja: ニース風サラダ
  zh: 尼斯沙拉
  fr: Salade niçoise
  ko: 니수아즈 샐러드
ingredients:
  - food_id: canned_tuna
    quantity: 120
    unit: g
    alternatives: [canned_mackerel, canned_sardine]
  - food_id: egg
    quantity: 2
    unit: piece
  - food_id: tomato
    quantity: 250
    unit: g
    alternatives: [cherry_tomato]
  - food_id: lettuce
    quantity: 120
    unit: g
    alternatives: [romaine_lettuce, salad_green, lambs_lettuce, arugula, cucumber]
  - food_id: olive_oil
    quantity: 1.5
    unit: tbsp
    alternatives: [vegetable_oil]
  - food_id: wine_vinegar
    quantity: 2
    unit: tsp
    alternatives: [vinegar, apple_cider_vinegar, balsamic_vinegar, lemon_juice]
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
  - food_id: olive
    quantity: 20
    unit: g
    optional: true
  - food_id: basil
    quantity: 3
    unit: g
    optional: true
steps:
  en:
    - Boil the eggs for 10 minutes, cool in cold water, peel and quarter.
    - Cut the {tomato} and {lettuce} into bite-size pieces and drain the {canned_tuna}.
    - Arrange everything on plates. Whisk the {olive_oil}, {wine_vinegar} and black pepper and spoon over.
  ja:
    - 卵は10分ゆでて冷水にとり、殻をむいて4等分する。
    - '{tomato}と{lettuce}は食べやすく切り、{canned_tuna}は汁気をきる。'
    - 皿に盛り合わせ、{olive_oil}、{wine_vinegar}、こしょうを混ぜてかける。
  zh:
    - 鸡蛋煮10分钟，过凉剥壳，切成四瓣。
    - '{tomato}和{lettuce}切成适口大小，{canned_tuna}沥干。'
    - 全部装盘，把{olive_oil}、{wine_vinegar}和黑胡椒搅匀后淋上。
  fr:
    - Cuisez les œufs 10 minutes à l’eau bouillante, rafraîchissez, écalez et coupez en quartiers.
    - Coupez {tomato} et {lettuce} en morceaux et égouttez {canned_tuna}.
    - Disposez le tout dans les assiettes. Fouettez {olive_oil}, {wine_vinegar} et le poivre, et arrosez.
  ko:
    - 달걀은 10분 삶아 찬물에 식히고 껍데기를 벗겨 4등분해요.
    - '{tomato}과 {lettuce}은 먹기 좋게 썰고 {canned_tuna}은 국물을 빼요.'
    - 접시에 담고 {olive_oil}, {wine_vinegar}, 후추를 섞어 뿌려요.
