dish_type: baked
picture: potato
minutes: 75
servings: 4
titles:
  en: Gratin dauphinois
  ja: グラタン・ドフィノワ
  zh: 法式奶油焗土豆
  fr: Gratin dauphinois
  ko: 그라탱 도피누아
ingredients:
  - food_id: potato
    quantity: 900
    unit: g
  - food_id: milk
    quantity: 400
    unit: ml
    alternatives: [low_fat_milk, skim_milk, soy_milk, oat_milk]
  - food_id: creme_fraiche
    quantity: 200
    unit: ml
    alternatives: [heavy_cream, light_cream]
  - food_id: garlic
    quantity: 5
    unit: g
  - food_id: salt
    quantity: 0.75
    unit: tsp
  - food_id: black_pepper
    quantity: 0.25
    unit: tsp
  - food_id: nutmeg
    quantity: 0.125
    unit: tsp
    optional: true
steps:
  en:
    - Heat the oven to 170°C (340°F). Peel the potatoes and slice 3 mm thick, without rinsing. Mince the garlic.
    - Simmer them with the {milk}, cream, salt and black pepper over low heat for 10 minutes, stirring gently.
    - Spread in a baking dish and bake for 45 minutes, until golden and soft to the tip of a knife. Rest for 5 minutes.
  ja:
    - オーブンを170℃に予熱する。じゃがいもは皮をむいて3mm厚さに切り、水にはさらさない。にんにくはみじん切りにする。
    - '{milk}、クリーム、塩、こしょうと鍋に入れ、やさしく混ぜながら弱火で10分煮る。'
    - 耐熱皿に広げ、焼き色がついてやわらかくなるまで45分焼き、5分おく。
  zh:
    - 烤箱预热至170℃。土豆去皮切3毫米厚的片，不要冲洗。蒜切末。
    - 与{milk}、奶油、盐和黑胡椒一起小火煮10分钟，轻轻搅动。
    - 铺入烤盘，烤45分钟至金黄软烂，静置5分钟。
  fr:
    - Préchauffez le four à 170 °C. Épluchez les pommes de terre et coupez-les en rondelles de 3 mm, sans les rincer. Hachez l’ail.
    - Faites frémir 10 minutes à feu doux avec {milk}, la crème, le sel et le poivre, en remuant délicatement.
    - Versez dans un plat et enfournez 45 minutes, jusqu’à ce que le gratin soit doré et fondant. Laissez reposer 5 minutes.
  ko:
    - 오븐을 170℃로 예열해요. 감자는 껍질을 벗겨 3mm 두께로 썰고 헹구지 않아요. 마늘은 다져요.
    - '{milk}, 크림, 소금, 후추와 함께 약불에서 살살 저으며 10분 끓여요.'
    - 오븐 그릇에 펼쳐 노릇하고 부드러워지도록 45분 굽고 5분 두어요.
