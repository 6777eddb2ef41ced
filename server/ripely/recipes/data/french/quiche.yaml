dish_type: baked
picture: pie
minutes: 55
servings: 4
titles:
  en: Quiche with {lardon}
  ja: '{lardon}のキッシュ'
  zh: '{lardon}咸派'
  fr: Quiche à {lardon}
  ko: '{lardon} 키슈'
ingredients:
  - food_id: shortcrust_pastry
    quantity: 230
    unit: g
    alternatives: [puff_pastry]
  - food_id: lardon
    quantity: 180
    unit: g
    alternatives: [bacon, ham, leek, mushroom, onion]
  - food_id: egg
    quantity: 3
    unit: piece
  - food_id: creme_fraiche
    quantity: 200
    unit: ml
    alternatives: [heavy_cream, light_cream]
  - food_id: milk
    quantity: 100
    unit: ml
    alternatives: [low_fat_milk, skim_milk, soy_milk, oat_milk]
  - food_id: vegetable_oil
    quantity: 1
    unit: tsp
  - food_id: salt
    quantity: 0.125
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
    - Heat the oven to 190°C (375°F). Line a tart pan with the pastry and prick the base.
    - Chop the {lardon} where needed and fry in the oil over medium heat for 6 minutes. Drain and spread over the base.
    - Whisk the eggs, cream, {milk}, salt and black pepper and pour in. Bake low in the oven for 35 minutes, until golden and set in the center.
  ja:
    - オーブンを190℃に予熱する。タルト型にパイ生地を敷き、底にフォークで穴をあける。
    - '{lardon}は大きければ刻み、油で中火で6分炒める。汁気をきって型に広げる。'
    - 卵、クリーム、{milk}、塩、こしょうを混ぜて流し入れ、下段で35分、中央が固まるまで焼く。
  zh:
    - 烤箱预热至190℃。把派皮铺入派盘，底部扎孔。
    - '{lardon}处理成小块，用油中火炒6分钟，沥去汁水后铺入派盘。'
    - 鸡蛋、奶油、{milk}、盐和黑胡椒打匀倒入，放下层烤35分钟至金黄、中心凝固。
  fr:
    - Préchauffez le four à 190 °C. Foncez un moule avec la pâte et piquez le fond.
    - Détaillez {lardon} si besoin et faites revenir 6 minutes dans l’huile à feu moyen. Égouttez et répartissez sur le fond.
    - Fouettez les œufs, la crème, {milk}, le sel et le poivre, et versez. Cuisez 35 minutes en bas du four, jusqu’à ce que le centre soit pris.
  ko:
    - 오븐을 190℃로 예열해요. 타르트 틀에 파이 반죽을 깔고 바닥을 포크로 찔러요.
    - '{lardon}은 크면 잘게 썰어 기름에 중불로 6분 볶고 물기를 빼 틀에 펼쳐요.'
    - 달걀, 크림, {milk}, 소금, 후추를 섞어 붓고 아랫단에서 가운데가 굳을 때까지 35분 구워요.
