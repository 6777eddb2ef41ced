dish_type: stew
picture: brown_mushroom
minutes: 25
servings: 2
titles:
  en: '{chicken_thigh} and mushroom fricassee'
  ja: '{chicken_thigh}ときのこのフリカッセ'
  zh: 法式蘑菇烩{chicken_thigh}
  fr: Fricassée de {chicken_thigh} aux champignons
  ko: '{chicken_thigh} 버섯 프리카세'
ingredients:
  - food_id: chicken_thigh
    quantity: 280
    unit: g
    alternatives: [chicken, chicken_breast, chicken_tender, turkey, veal, pork_tenderloin, pork]
  - food_id: mushroom
    quantity: 200
    unit: g
    alternatives: [shiitake_mushroom, shimeji_mushroom, maitake_mushroom, king_oyster_mushroom, oyster_mushroom]
  - food_id: creme_fraiche
    quantity: 80
    unit: ml
    alternatives: [heavy_cream, light_cream]
  - food_id: butter
    quantity: 10
    unit: g
    alternatives: [unsalted_butter, margarine, olive_oil, vegetable_oil]
  - food_id: water
    quantity: 60
    unit: ml
  - food_id: salt
    quantity: 0.25
    unit: tsp
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
  - food_id: parsley
    quantity: 5
    unit: g
    optional: true
steps:
  en:
    - Cut the {chicken_thigh} into strips and season with the salt and black pepper. Slice the {mushroom}.
    - Heat the {butter} over medium-high heat, brown the meat for 4 minutes and lift out. Fry the {mushroom} for 5 minutes, until golden.
    - Return the meat with the water and cream. Simmer on low for 6 minutes, until cooked through.
  ja:
    - '{chicken_thigh}は細長く切って塩、こしょうをふる。{mushroom}は薄切りにする。'
    - '{butter}を強めの中火で熱し、肉を4分焼いて取り出す。{mushroom}を5分こんがり炒める。'
    - 肉を戻して水とクリームを加え、火が通るまで弱火で6分煮る。
  zh:
    - '{chicken_thigh}切条，撒盐和黑胡椒。{mushroom}切片。'
    - 中大火烧热{butter}，肉煎4分钟后盛出。{mushroom}炒5分钟至金黄。
    - 倒回肉，加水和奶油，小火煮6分钟至熟透。
  fr:
    - Coupez {chicken_thigh} en lanières, salez et poivrez. Émincez {mushroom}.
    - Chauffez {butter} à feu assez vif, dorez la viande 4 minutes et réservez. Faites dorer {mushroom} 5 minutes.
    - Remettez la viande avec l’eau et la crème. Laissez mijoter 6 minutes, jusqu’à cuisson complète.
  ko:
    - '{chicken_thigh}은 길쭉하게 썰어 소금과 후추를 뿌리고 {mushroom}은 얇게 썰어요.'
    - 중강불에 {butter}을 달구고 고기를 4분 구워 덜어 낸 뒤 {mushroom}을 5분 노릇하게 볶아요.
    - 고기를 다시 넣고 물과 크림을 부어 약불에서 속까지 익도록 6분 끓여요.
