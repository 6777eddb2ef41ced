dish_type: stew
picture: hot_pepper
minutes: 20
servings: 2
titles:
  en: Mapo tofu
  ja: 麻婆豆腐
  zh: 麻婆豆腐
  fr: Mapo tofu
  ko: 마파두부
ingredients:
  - food_id: tofu
    quantity: 400
    unit: g
    alternatives: [silken_tofu]
  - food_id: ground_pork
    quantity: 100
    unit: g
    alternatives: [ground_meat, ground_beef, ground_chicken, ground_turkey]
  - food_id: doubanjiang
    quantity: 1
    unit: tbsp
  - food_id: garlic
    quantity: 10
    unit: g
    alternatives: [ginger]
  - food_id: cornstarch
    quantity: 2
    unit: tsp
    alternatives: [potato_starch]
  - food_id: vegetable_oil
    quantity: 1
    unit: tbsp
  - food_id: water
    quantity: 200
    unit: ml
  - food_id: sichuan_pepper
    quantity: 0.25
    unit: tsp
    optional: true
  - food_id: green_onion
    quantity: 10
    unit: g
    optional: true
steps:
  en:
    - Cut the tofu into 2 cm cubes and mince the {garlic}. Mix the {cornstarch} with a splash of the water.
    - Heat the oil over medium heat and fry the {ground_pork} for 4 minutes, until browned. Add the doubanjiang and {garlic} and fry for 1 minute, until the oil turns red.
    - Add the remaining water and the tofu and simmer for 5 minutes. Gently stir in the starch mixture and boil for 1 minute.
  ja:
    - 豆腐は2cm角に切り、{garlic}はみじん切りにする。{cornstarch}は分量の水のうち少量で溶く。
    - 油を中火で熱し、{ground_pork}を4分こんがり炒める。豆板醤と{garlic}を加え、油が赤くなるまで1分炒める。
    - 残りの水と豆腐を加えて5分煮る。溶いた{cornstarch}をやさしく混ぜ、1分煮立てる。
  zh:
    - 豆腐切2厘米的块，{garlic}切末。淀粉用少量水调开。
    - 中火热油，{ground_pork}炒4分钟至酥香，加豆瓣酱和{garlic}炒1分钟出红油。
    - 加入剩余的水和豆腐烧5分钟，淋入水淀粉轻推，再煮1分钟。
  fr:
    - Coupez le tofu en cubes de 2 cm et hachez {garlic}. Délayez la fécule dans un peu d’eau.
    - Chauffez l’huile à feu moyen et dorez {ground_pork} 4 minutes. Ajoutez le doubanjiang et {garlic} et remuez 1 minute, jusqu’à ce que l’huile rougisse.
    - Ajoutez le reste d’eau et le tofu, et laissez mijoter 5 minutes. Incorporez doucement la fécule délayée et faites bouillir 1 minute.
  ko:
    - 두부는 2cm로 깍둑썰고 {garlic}은 다져요. 전분은 물을 조금 덜어 풀어요.
    - 중불에 기름을 달구고 {ground_pork}을 4분 볶아요. 두반장과 {garlic}을 넣고 고추기름이 돌 때까지 1분 볶아요.
    - 남은 물과 두부를 넣고 5분 끓여요. 전분물을 살살 섞고 1분 더 끓여요.
