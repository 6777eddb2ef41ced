dish_type: soup
picture: bowl_with_spoon
minutes: 35
servings: 3
titles:
  en: Velouté with {leek}
  ja: '{leek}のポタージュ'
  zh: '{leek}浓汤'
  fr: Velouté de {leek}
  ko: '{leek} 포타주'
ingredients:
  - food_id: leek
    quantity: 450
    unit: g
    alternatives: [carrot, pumpkin, butternut_squash, zucchini, broccoli, cauliflower, celeriac, parsnip, mushroom]
  - food_id: potato
    quantity: 200
    unit: g
  - food_id: onion
    quantity: 0.5
    unit: piece
    alternatives: [red_onion, shallot]
  - food_id: butter
    quantity: 15
    unit: g
    alternatives: [unsalted_butter, margarine, olive_oil, vegetable_oil]
  - food_id: water
    quantity: 700
    unit: ml
  - food_id: salt
    quantity: 0.5
    unit: tsp
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
  - food_id: creme_fraiche
    quantity: 2
    unit: tbsp
    optional: true
steps:
  en:
    - Trim and chop the {leek}. Peel and chop the potatoes and {onion}.
    - Heat the {butter} in a pot over medium heat and soften the vegetables for 5 minutes.
    - Add the water and salt, cover and simmer on low for 20 minutes, until very tender. Blend until smooth and add the black pepper.
  ja:
    - '{leek}は下ごしらえして小さく切る。じゃがいもと{onion}も皮をむいて小さく切る。'
    - 鍋に{butter}を中火で熱し、野菜を5分炒める。
    - 水と塩を加え、ふたをして弱火で20分やわらかく煮る。なめらかになるまで撹拌し、こしょうをふる。
  zh:
    - '{leek}处理干净后切小块。土豆和{onion}去皮切小块。'
    - 中火烧热{butter}，把蔬菜炒5分钟。
    - 加水和盐，加盖小火煮20分钟至软烂，搅打细滑后撒黑胡椒。
  fr:
    - Parez et coupez {leek}. Épluchez et coupez les pommes de terre et {onion}.
    - Chauffez {butter} à feu moyen dans une casserole et faites suer les légumes 5 minutes.
    - Ajoutez l’eau et le sel, couvrez et cuisez 20 minutes à feu doux. Mixez finement et poivrez.
  ko:
    - '{leek}은 손질해 잘게 썰고 감자와 {onion}도 껍질을 벗겨 잘게 썰어요.'
    - 냄비에 {butter}을 달구고 중불에서 채소를 5분 볶아요.
    - 물과 소금을 넣고 뚜껑을 덮어 약불에서 20분 푹 끓여요. 곱게 갈고 후추를 뿌려요.
