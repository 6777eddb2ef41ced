dish_type: soup
picture: bowl_with_spoon
minutes: 20
servings: 2
titles:
  en: Tofu soup with {napa_cabbage}
  ja: '{napa_cabbage}と豆腐のスープ'
  zh: '{napa_cabbage}豆腐汤'
  fr: Soupe de {napa_cabbage} au tofu
  ko: '{napa_cabbage} 두부 맑은국'
ingredients:
  - food_id: napa_cabbage
    quantity: 250
    unit: g
    alternatives: [cabbage, bok_choy, daikon, winter_melon]
  - food_id: tofu
    quantity: 250
    unit: g
    alternatives: [silken_tofu]
  - food_id: ginger
    quantity: 10
    unit: g
    alternatives: [garlic, green_onion]
  - food_id: vegetable_oil
    quantity: 2
    unit: tsp
  - food_id: water
    quantity: 600
    unit: ml
  - food_id: salt
    quantity: 0.33
    unit: tsp
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
  - food_id: sesame_oil
    quantity: 0.5
    unit: tsp
    optional: true
steps:
  en:
    - Trim the {napa_cabbage} and cut into thin, bite-size pieces. Cube the tofu and slice the {ginger}.
    - Heat the oil in a pot over medium heat and fry the {ginger} and {napa_cabbage} for 3 minutes.
    - Add the water and tofu and simmer for 10 minutes, until tender. Season with the salt and black pepper.
  ja:
    - '{napa_cabbage}は下ごしらえして薄めのひと口大に切る。豆腐は角切り、{ginger}は薄切りにする。'
    - 鍋に油を中火で熱し、{ginger}と{napa_cabbage}を3分炒める。
    - 水と豆腐を加え、やわらかくなるまで10分煮て、塩、こしょうで味をととのえる。
  zh:
    - '{napa_cabbage}处理干净后切薄片，豆腐切块，{ginger}切片。'
    - 中火热油，{ginger}和{napa_cabbage}炒3分钟。
    - 加水和豆腐煮10分钟至软，加盐和黑胡椒调味。
  fr:
    - Parez {napa_cabbage} et coupez en fines bouchées. Coupez le tofu en cubes et émincez {ginger}.
    - Chauffez l’huile à feu moyen dans une casserole et faites revenir {ginger} et {napa_cabbage} 3 minutes.
    - Ajoutez l’eau et le tofu et laissez frémir 10 minutes. Salez et poivrez.
  ko:
    - '{napa_cabbage}은 손질해 얇게 한입 크기로 썰어요. 두부는 깍둑썰고 {ginger}은 얇게 썰어요.'
    - 냄비에 기름을 두르고 중불에서 {ginger}과 {napa_cabbage}을 3분 볶아요.
    - 물과 두부를 넣고 부드러워지도록 10분 끓인 뒤 소금과 후추로 간해요.
