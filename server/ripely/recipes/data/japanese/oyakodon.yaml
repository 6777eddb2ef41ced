dish_type: rice
picture: cooked_rice
minutes: 35
servings: 2
titles:
  en: Oyakodon (chicken and egg bowl)
  ja: 親子丼
  zh: 亲子丼
  fr: Oyakodon (bol de riz au poulet et à l’œuf)
  ko: 오야코동
ingredients:
  - food_id: rice
    quantity: 150
    unit: g
  - food_id: chicken_thigh
    quantity: 200
    unit: g
    alternatives: [chicken, chicken_breast, chicken_tender]
  - food_id: egg
    quantity: 3
    unit: piece
  - food_id: onion
    quantity: 0.5
    unit: piece
    alternatives: [red_onion, shallot, japanese_leek]
  - food_id: soy_sauce
    quantity: 1.5
    unit: tbsp
  - food_id: mirin
    quantity: 2
    unit: tbsp
  - food_id: water
    quantity: 120
    unit: ml
  - food_id: mitsuba
    quantity: 5
    unit: g
    optional: true
    alternatives: [green_onion]
steps:
  en:
    - Rinse and cook the rice. Cut the chicken into bite-size pieces and slice the {onion} thinly.
    - Bring the water, soy sauce and mirin to a simmer in a frying pan. Add the chicken and {onion} and cook over medium heat for 7 minutes, until the meat is cooked through.
    - Lightly beat the eggs and pour over. Cover and cook on low for 2 minutes, until just set, then slide onto the rice.
  ja:
    - 米は研いで炊く。鶏肉はひと口大に切り、{onion}は薄切りにする。
    - フライパンで水、しょうゆ、みりんを煮立て、鶏肉と{onion}を入れて中火で7分、肉に火が通るまで煮る。
    - 卵を軽く溶いて回し入れ、ふたをして弱火で2分、固まるまで加熱し、ご飯にのせる。
  zh:
    - 大米淘洗后煮成米饭。鸡肉切小块，{onion}切丝。
    - 平底锅中将水、生抽和味醂煮开，放入鸡肉和{onion}，中火煮7分钟至肉熟透。
    - 鸡蛋略微打散后淋入，加盖小火焖2分钟至凝固，盖在米饭上。
  fr:
    - Rincez et cuisez le riz. Coupez le poulet en bouchées et émincez {onion}.
    - Dans une poêle, faites frémir l’eau, la sauce soja et le mirin. Ajoutez le poulet et {onion} et cuisez 7 minutes à feu moyen, jusqu’à ce que la viande soit cuite à cœur.
    - Battez légèrement les œufs et versez par-dessus. Couvrez, laissez prendre 2 minutes à feu doux et faites glisser sur le riz.
  ko:
    - 쌀을 씻어 밥을 지어요. 닭고기는 한입 크기로 썰고 {onion}은 채 썰어요.
    - 팬에 물, 간장, 맛술을 끓이다가 닭고기와 {onion}을 넣고 중불에서 속까지 익도록 7분 끓여요.
    - 달걀을 가볍게 풀어 두르고 뚜껑을 덮어 약불에서 2분 익힌 뒤 밥에 올려요.
