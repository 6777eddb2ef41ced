dish_type: salad
picture: green_salad
minutes: 15
servings: 2
titles:
  en: Sweet and spicy {cucumber}
  ja: '{cucumber}のピリ辛和え'
  zh: 韩式辣拌{cucumber}
  fr: Salade pimentée de {cucumber}
  ko: '{cucumber} 생채'
ingredients:
  - food_id: cucumber
    quantity: 280
    unit: g
    alternatives: [daikon, radish, napa_cabbage]
  - food_id: gochugaru
    quantity: 2
    unit: tsp
    alternatives: [gochujang]
  - food_id: rice_vinegar
    quantity: 1
    unit: tbsp
    alternatives: [vinegar, apple_cider_vinegar]
  - food_id: sugar
    quantity: 1.5
    unit: tsp
    alternatives: [brown_sugar, honey, corn_syrup]
  - food_id: salt
    quantity: 0.25
    unit: tsp
  - food_id: sesame_seed
    quantity: 1
    unit: tsp
    optional: true
steps:
  en:
    - Slice the {cucumber} thinly, toss with the salt and leave for 10 minutes. Drain.
    - Mix the {gochugaru}, vinegar and {sugar}.
    - Toss with the {cucumber} just before serving.
  ja:
    - '{cucumber}は薄く切って塩をまぶし、10分おいて水気をきる。'
    - '{gochugaru}、酢、{sugar}を混ぜる。'
    - 食べる直前に{cucumber}と和える。
  zh:
    - '{cucumber}切薄片，加盐腌10分钟后沥去水分。'
    - '{gochugaru}、醋和{sugar}调匀。'
    - 吃之前与{cucumber}拌匀。
  fr:
    - Émincez {cucumber}, salez et laissez dégorger 10 minutes. Égouttez.
    - Mélangez {gochugaru}, le vinaigre et {sugar}.
    - Assaisonnez {cucumber} juste avant de servir.
  ko:
    - '{cucumber}은 얇게 썰어 소금에 10분 절인 뒤 물기를 빼요.'
    - '{gochugaru}, 식초, {sugar}을 섞어요.'
    - 먹기 직전에 {cucumber}을 넣어 무쳐요.
