dish_type: rice
picture: bowl_with_spoon
minutes: 55
servings: 2
titles:
  en: '{chicken_breast} congee'
  ja: '{chicken_breast}の中華がゆ'
  zh: '{chicken_breast}粥'
  fr: Congee à {chicken_breast}
  ko: 중국식 {chicken_breast}죽
ingredients:
  - food_id: rice
    quantity: 90
    unit: g
  - food_id: chicken_breast
    quantity: 160
    unit: g
    alternatives: [chicken_thigh, chicken, chicken_tender, pork_loin, pork, cod, white_fish, shrimp]
  - food_id: ginger
    quantity: 10
    unit: g
  - food_id: water
    quantity: 1100
    unit: ml
  - food_id: salt
    quantity: 0.33
    unit: tsp
  - food_id: green_onion
    quantity: 10
    unit: g
    optional: true
    alternatives: [cilantro]
steps:
  en:
    - Rinse the rice and bring to a boil with the water. Half cover and simmer on low for 40 minutes, stirring now and then.
    - Slice the {chicken_breast} thinly and shred the ginger.
    - Stir both into the congee and simmer for 6 minutes, until cooked through. Season with the salt.
  ja:
    - 米は洗って水と一緒に煮立て、ふたをずらしてのせ、ときどき混ぜながら弱火で40分煮る。
    - '{chicken_breast}は薄切り、しょうがはせん切りにする。'
    - かゆに加えて6分、火が通るまで煮て、塩で味をととのえる。
  zh:
    - 大米淘洗后加水煮开，半盖锅盖小火熬40分钟，不时搅动。
    - '{chicken_breast}切薄片，姜切丝。'
    - 一起放入粥中煮6分钟至熟透，加盐调味。
  fr:
    - Rincez le riz et portez à ébullition avec l’eau. Couvrez à demi et cuisez 40 minutes à feu doux en remuant de temps en temps.
    - Émincez {chicken_breast} et taillez le gingembre en julienne.
    - Ajoutez-les au riz et laissez mijoter 6 minutes, jusqu’à cuisson complète. Salez.
  ko:
    - 쌀을 씻어 물과 함께 끓이고 뚜껑을 반쯤 덮어 가끔 저으며 약불에서 40분 쑤어요.
    - '{chicken_breast}은 얇게 썰고 생강은 채 썰어요.'
    - 죽에 넣고 속까지 익도록 6분 끓인 뒤 소금으로 간해요.
