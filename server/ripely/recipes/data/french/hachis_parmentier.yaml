dish_type: baked
picture: pie
minutes: 60
servings: 4
titles:
  en: Hachis parmentier (meat and potato bake)
  ja: アッシ・パルマンティエ
  zh: 法式肉末焗土豆泥
  fr: Hachis parmentier
  ko: 아시 파르망티에
ingredients:
  - food_id: potato
    quantity: 800
    unit: g
  - food_id: ground_beef
    quantity: 400
    unit: g
    alternatives: [ground_pork, ground_meat, ground_chicken, ground_turkey]
  - food_id: onion
    quantity: 1
    unit: piece
    alternatives: [red_onion, shallot]
  - food_id: milk
    quantity: 180
    unit: ml
    alternatives: [low_fat_milk, skim_milk, soy_milk, oat_milk]
  - food_id: butter
    quantity: 30
    unit: g
    alternatives: [unsalted_butter, margarine]
  - food_id: salt
    quantity: 0.75
    unit: tsp
  - food_id: black_pepper
    quantity: 0.25
    unit: tsp
  - food_id: salad_green
    quantity: 80
    unit: g
    optional: true
    alternatives: [lettuce]
steps:
  en:
    - Peel and quarter the potatoes and boil for 20 minutes. Mash with the {milk}, half the salt and most of the {butter}. Heat the oven to 200°C (400°F).
    - Chop the {onion} and soften in the remaining {butter} over medium heat for 4 minutes. Add the {ground_beef}, black pepper and remaining salt and fry for 7 minutes, until no pink remains.
    - Spread the meat in a baking dish, cover with the mash and bake for 20 minutes, until golden.
  ja:
    - じゃがいもは皮をむいて切り、20分ゆでる。{milk}、半量の塩、{butter}の大半と一緒につぶす。オーブンを200℃に予熱する。
    - '{onion}を刻み、残りの{butter}で中火で4分炒める。{ground_beef}、こしょう、残りの塩を加え、赤みがなくなるまで7分炒める。'
    - 耐熱皿に肉を広げてマッシュポテトで覆い、焼き色がつくまで20分焼く。
  zh:
    - 土豆去皮切块煮20分钟，加{milk}、一半的盐和大部分{butter}压成泥。烤箱预热至200℃。
    - '{onion}切末，用剩余的{butter}中火炒4分钟。加入{ground_beef}、黑胡椒和剩余的盐，炒7分钟至熟透。'
    - 肉铺入烤盘，盖上土豆泥，烤20分钟至金黄。
  fr:
    - Épluchez et coupez les pommes de terre, et cuisez-les 20 minutes à l’eau. Écrasez avec {milk}, la moitié du sel et les deux tiers de {butter}. Préchauffez le four à 200 °C.
    - Hachez {onion} et faites fondre 4 minutes à feu moyen dans le reste de {butter}. Ajoutez {ground_beef}, le poivre et le reste de sel, et cuisez 7 minutes, jusqu’à ce que rien ne soit rosé.
    - Étalez la viande dans un plat, couvrez de purée et faites dorer 20 minutes au four.
  ko:
    - 감자는 껍질을 벗기고 잘라 20분 삶은 뒤 {milk}, 소금 절반, {butter} 대부분과 으깨요. 오븐을 200℃로 예열해요.
    - '{onion}을 다져 남은 {butter}에 중불로 4분 볶아요. {ground_beef}, 후추, 남은 소금을 넣고 붉은 기가 없도록 7분 볶아요.'
    - 오븐 그릇에 고기를 깔고 으깬 감자를 덮어 노릇해지도록 20분 구워요.
