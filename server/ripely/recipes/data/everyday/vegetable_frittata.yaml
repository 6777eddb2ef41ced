dish_type: eggs
picture: cooking
minutes: 20
servings: 2
titles:
  en: Frittata with {spinach}
  ja: '{spinach}のフリッタータ'
  zh: '{spinach}意式烘蛋'
  fr: Frittata à {spinach}
  ko: '{spinach} 프리타타'
ingredients:
  - food_id: egg
    quantity: 5
    unit: piece
  - food_id: spinach
    quantity: 180
    unit: g
    alternatives: [zucchini, bell_pepper, green_pepper, mushroom, broccoli, asparagus, kale, cherry_tomato]
  - food_id: onion
    quantity: 60
    unit: g
    alternatives: [red_onion, shallot, green_onion, japanese_leek, leek]
  - food_id: olive_oil
    quantity: 1
    unit: tbsp
    alternatives: [vegetable_oil]
  - food_id: salt
    quantity: 0.25
    unit: tsp
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
  - food_id: parmesan_cheese
    quantity: 10
    unit: g
    optional: true
steps:
  en:
    - Chop the {spinach} and {onion} small. Beat the eggs with the salt and black pepper.
    - Heat the {olive_oil} in a small pan over medium heat and fry the vegetables for 6 minutes, until tender and dry.
    - Pour in the eggs, cover and cook on low for 8 minutes, until the top is set. Cut into wedges.
  ja:
    - '{spinach}と{onion}は小さく切る。卵は塩、こしょうを加えて溶く。'
    - 小さめのフライパンに{olive_oil}を中火で熱し、野菜を6分、水気がとぶまで炒める。
    - 卵液を流してふたをし、表面が固まるまで弱火で8分焼いて切り分ける。
  zh:
    - '{spinach}和{onion}切小。鸡蛋加盐和黑胡椒打散。'
    - 小平底锅中火烧热{olive_oil}，蔬菜炒6分钟至变软、水分收干。
    - 倒入蛋液，加盖小火烘8分钟至表面凝固，切块。
  fr:
    - Coupez {spinach} et {onion} en petits morceaux. Battez les œufs avec le sel et le poivre.
    - Chauffez {olive_oil} à feu moyen dans une petite poêle et faites revenir les légumes 6 minutes, jusqu’à évaporation de leur eau.
    - Versez les œufs, couvrez et cuisez 8 minutes à feu doux, jusqu’à ce que le dessus soit pris. Coupez en parts.
  ko:
    - '{spinach}과 {onion}은 잘게 썰고 달걀은 소금과 후추를 넣어 풀어요.'
    - 작은 팬에 {olive_oil}을 두르고 중불에서 채소를 물기가 날아가도록 6분 볶아요.
    - 달걀물을 붓고 뚜껑을 덮어 윗면이 익을 때까지 약불에서 8분 익혀 잘라요.
