dish_type: noodles
picture: takeout_box
minutes: 20
servings: 2
titles:
  en: '{chicken_thigh} chow mein'
  ja: '{chicken_thigh}の上海風焼きそば'
  zh: '{chicken_thigh}炒面'
  fr: Nouilles sautées à {chicken_thigh}
  ko: '{chicken_thigh} 차우멘'
ingredients:
  - food_id: egg_noodle
    quantity: 160
    unit: g
    alternatives: [wheat_noodle, somen_noodle]
  - food_id: chicken_thigh
    quantity: 150
    unit: g
    alternatives: [chicken, chicken_breast, chicken_tender, sliced_pork, pork, pork_belly, pork_loin, pork_shoulder, sliced_beef, beef, beef_steak, shrimp]
  - food_id: cabbage
    quantity: 200
    unit: g
    alternatives: [napa_cabbage, bok_choy, bean_sprout, bell_pepper, green_pepper, carrot]
  - food_id: soy_sauce
    quantity: 2
    unit: tbsp
    alternatives: [oyster_sauce]
  - food_id: vegetable_oil
    quantity: 1.5
    unit: tbsp
  - food_id: green_onion
    quantity: 10
    unit: g
    optional: true
steps:
  en:
    - Boil the noodles for 1 minute less than the package directs, rinse and drain. Cut the {chicken_thigh} and {cabbage} into thin strips.
    - Heat the oil over high heat. Stir-fry the {chicken_thigh} for 4 minutes, until cooked through, then add the {cabbage} for 2.
    - Add the noodles and {soy_sauce} and toss for 2 minutes, until lightly seared.
  ja:
    - 麺は表示より1分短くゆで、洗って水気をきる。{chicken_thigh}と{cabbage}は細めに切る。
    - 油を強火で熱し、{chicken_thigh}を4分、火が通るまで炒める。{cabbage}を加えて2分炒める。
    - 麺と{soy_sauce}を加え、香ばしくなるまで2分炒める。
  zh:
    - 面条比包装说明少煮1分钟，过凉沥干。{chicken_thigh}和{cabbage}切细条。
    - 大火热油，{chicken_thigh}炒4分钟至熟透，加入{cabbage}再炒2分钟。
    - 放入面条和{soy_sauce}，翻炒2分钟至出锅气。
  fr:
    - Cuisez les nouilles 1 minute de moins qu’indiqué, rincez et égouttez. Taillez {chicken_thigh} et {cabbage} en lanières.
    - Chauffez l’huile à feu vif. Faites sauter {chicken_thigh} 4 minutes, jusqu’à cuisson complète, puis 2 minutes avec {cabbage}.
    - Ajoutez les nouilles et {soy_sauce} et faites sauter 2 minutes.
  ko:
    - 면은 포장지 설명보다 1분 덜 삶아 헹궈 건져요. {chicken_thigh}과 {cabbage}은 가늘게 썰어요.
    - 센불에 기름을 달구고 {chicken_thigh}을 속까지 익도록 4분 볶다가 {cabbage}을 넣고 2분 볶아요.
    - 면과 {soy_sauce}을 넣고 불맛이 나게 2분 볶아요.
