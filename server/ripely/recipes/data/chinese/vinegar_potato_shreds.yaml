dish_type: stir_fry
picture: chopsticks
minutes: 20
servings: 2
titles:
  en: Tangy shredded {potato}
  ja: '{potato}のシャキシャキ酢炒め'
  zh: 醋熘{potato}丝
  fr: Julienne de {potato} au vinaigre
  ko: 새콤한 {potato}채볶음
ingredients:
  - food_id: potato
    quantity: 350
    unit: g
    alternatives: [lotus_root]
  - food_id: rice_vinegar
    quantity: 1
    unit: tbsp
    alternatives: [vinegar, apple_cider_vinegar]
  - food_id: garlic
    quantity: 10
    unit: g
    alternatives: [green_onion]
  - food_id: vegetable_oil
    quantity: 1
    unit: tbsp
  - food_id: salt
    quantity: 0.25
    unit: tsp
  - food_id: chili_flake
    quantity: 0.5
    unit: tsp
    optional: true
    alternatives: [chili_oil]
steps:
  en:
    - Peel the {potato} and cut into fine matchsticks. Rinse until the water runs clear and drain well. Slice the {garlic}.
    - Heat the oil over high heat and fry the {garlic} for 15 seconds. Add the {potato} and stir-fry for 4 minutes, until translucent but still crisp.
    - Add the salt and vinegar and toss for 30 seconds.
  ja:
    - '{potato}は皮をむいて細いせん切りにし、水が澄むまで洗って水気をきる。{garlic}は薄切りにする。'
    - 油を強火で熱して{garlic}を15秒炒め、{potato}を加えて透き通るまで4分炒める。
    - 塩と酢を加え、30秒炒め合わせる。
  zh:
    - '{potato}去皮切细丝，冲洗至水变清后沥干。{garlic}切片。'
    - 大火热油，{garlic}爆香15秒，放入{potato}炒4分钟至断生、仍然爽脆。
    - 加盐和醋，翻炒30秒。
  fr:
    - Épluchez {potato} et taillez en fine julienne. Rincez jusqu’à ce que l’eau soit claire et égouttez. Émincez {garlic}.
    - Chauffez l’huile à feu vif et faites revenir {garlic} 15 secondes. Ajoutez {potato} et faites sauter 4 minutes, en gardant du croquant.
    - Ajoutez le sel et le vinaigre et remuez 30 secondes.
  ko:
    - '{potato}은 껍질을 벗겨 곱게 채 썰고 맑은 물이 나올 때까지 헹궈 건져요. {garlic}은 얇게 썰어요.'
    - 센불에 기름을 달구고 {garlic}을 15초 볶다가 {potato}을 넣고 투명해질 때까지 4분 볶아요.
    - 소금과 식초를 넣고 30초 더 볶아요.
