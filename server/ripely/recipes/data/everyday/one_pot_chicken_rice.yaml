dish_type: rice
picture: shallow_pan_of_food
minutes: 40
servings: 3
titles:
  en: One-pot chicken and rice with {carrot}
  ja: 鶏肉と{carrot}のピラフ
  zh: '{carrot}鸡肉焖饭'
  fr: Riz pilaf au poulet et à {carrot}
  ko: 닭고기 {carrot} 필래프
ingredients:
  - food_id: chicken_thigh
    quantity: 380
    unit: g
    alternatives: [chicken, chicken_breast, chicken_tender]
  - food_id: basmati_rice
    quantity: 220
    unit: g
    alternatives: [rice]
  - food_id: onion
    quantity: 1
    unit: piece
    alternatives: [red_onion, shallot]
  - food_id: carrot
    quantity: 160
    unit: g
    alternatives: [bell_pepper, green_pepper, mushroom, frozen_pea, green_pea, frozen_vegetable]
  - food_id: olive_oil
    quantity: 1
    unit: tbsp
    alternatives: [vegetable_oil]
  - food_id: water
    quantity: 380
    unit: ml
  - food_id: salt
    quantity: 0.66
    unit: tsp
  - food_id: black_pepper
    quantity: 0.25
    unit: tsp
  - food_id: parsley
    quantity: 5
    unit: g
    optional: true
steps:
  en:
    - Cut the chicken into large pieces. Dice the {onion}, and the {carrot} where needed. Rinse the rice.
    - Heat the {olive_oil} in a pot over medium-high heat and brown the chicken for 5 minutes. Add the vegetables and rice and stir for 3.
    - Add the water, salt and black pepper and bring to a boil. Cover and cook on low for 16 minutes, until the chicken is cooked through. Rest, covered, for 8 minutes.
  ja:
    - 鶏肉は大きめに切る。{onion}は角切りにし、{carrot}も大きければ同じように切る。米は洗う。
    - 鍋に{olive_oil}を強めの中火で熱して鶏肉を5分焼き、野菜と米を加えて3分炒める。
    - 水、塩、こしょうを加えて煮立て、ふたをして肉に火が通るまで弱火で16分炊く。火を止めて8分蒸らす。
  zh:
    - 鸡肉切大块。{onion}切丁，{carrot}较大的也切丁。大米淘洗干净。
    - 中大火烧热{olive_oil}，鸡肉煎5分钟，加入蔬菜和大米炒3分钟。
    - 加水、盐和黑胡椒煮开，加盖小火焖16分钟至鸡肉熟透，关火再焖8分钟。
  fr:
    - Coupez le poulet en gros morceaux. Taillez en dés {onion} et, au besoin, {carrot}. Rincez le riz.
    - Chauffez {olive_oil} à feu assez vif dans une cocotte et dorez le poulet 5 minutes. Ajoutez les légumes et le riz et remuez 3 minutes.
    - Ajoutez l’eau, le sel et le poivre et portez à ébullition. Couvrez et cuisez 16 minutes à feu doux, jusqu’à ce que le poulet soit cuit à cœur. Laissez reposer 8 minutes.
  ko:
    - 닭고기는 큼직하게 썰어요. {onion}은 깍둑썰고 {carrot}도 크면 잘라요. 쌀은 씻어요.
    - 냄비에 {olive_oil}을 두르고 중강불에서 닭고기를 5분 구운 뒤 채소와 쌀을 넣고 3분 볶아요.
    - 물, 소금, 후추를 넣고 끓으면 뚜껑을 덮어 고기가 속까지 익도록 약불에서 16분 익혀요. 불을 끄고 8분 뜸 들여요.
