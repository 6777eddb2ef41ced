dish_type: sandwich
picture: burrito
minutes: 25
servings: 2
titles:
  en: '{chicken_breast} fajitas'
  ja: '{chicken_breast}のファヒータ'
  zh: 墨西哥{chicken_breast}卷饼
  fr: Fajitas à {chicken_breast}
  ko: '{chicken_breast} 파히타'
ingredients:
  - food_id: chicken_breast
    quantity: 250
    unit: g
    alternatives: [chicken_thigh, chicken, chicken_tender, sliced_beef, beef, beef_steak, turkey, shrimp]
  - food_id: bell_pepper
    quantity: 180
    unit: g
    alternatives: [green_pepper]
  - food_id: onion
    quantity: 0.5
    unit: piece
    alternatives: [red_onion, shallot]
  - food_id: tortilla
    quantity: 4
    unit: piece
  - food_id: paprika
    quantity: 2
    unit: tsp
    alternatives: [cumin, chili_powder]
  - food_id: vegetable_oil
    quantity: 1
    unit: tbsp
  - food_id: salt
    quantity: 0.125
    unit: tsp
  - food_id: lime
    quantity: 0.5
    unit: piece
    optional: true
  - food_id: salsa
    quantity: 2
    unit: tbsp
    optional: true
    alternatives: [sour_cream]
steps:
  en:
    - Cut the {chicken_breast}, {bell_pepper} and {onion} into strips. Toss with the {paprika}, salt and oil.
    - Fry the {chicken_breast} over high heat for 3 minutes. Add the vegetables and fry for 5 more, until charred and cooked through.
    - Warm the tortillas in a dry pan for 20 seconds a side, fill and fold.
  ja:
    - '{chicken_breast}、{bell_pepper}、{onion}は細長く切り、{paprika}、塩、油をからめる。'
    - '{chicken_breast}を強火で3分炒める。野菜を加え、焼き色がついて火が通るまで5分炒める。'
    - トルティーヤをフライパンで片面20秒ずつ温め、具を包む。
  zh:
    - '{chicken_breast}、{bell_pepper}和{onion}切条，用{paprika}、盐和油拌匀。'
    - '{chicken_breast}大火炒3分钟，加入蔬菜再炒5分钟，至微焦熟透。'
    - 墨西哥薄饼在干锅中每面烘20秒，包入馅料。
  fr:
    - Coupez {chicken_breast}, {bell_pepper} et {onion} en lanières. Mélangez avec {paprika}, le sel et l’huile.
    - Saisissez {chicken_breast} 3 minutes à feu vif. Ajoutez les légumes et poursuivez 5 minutes, jusqu’à ce que tout soit doré et cuit à cœur.
    - Réchauffez les tortillas 20 secondes par face dans une poêle sèche, garnissez et repliez.
  ko:
    - '{chicken_breast}, {bell_pepper}, {onion}은 길쭉하게 썰어 {paprika}, 소금, 기름에 버무려요.'
    - '{chicken_breast}을 센불에서 3분 볶다가 채소를 넣고 속까지 익도록 5분 더 볶아요.'
    - 토르티야를 마른 팬에 한 면에 20초씩 데우고 속을 넣어 싸요.
