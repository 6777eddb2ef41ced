dish_type: soup
picture: bowl_with_spoon
minutes: 80
servings: 3
titles:
  en: Slow-simmered soup with {pork_rib} and {daikon}
  ja: '{pork_rib}と{daikon}のスープ'
  zh: '{daikon}{pork_rib}汤'
  fr: Bouillon de {pork_rib} à {daikon}
  ko: 중국식 {daikon} {pork_rib}탕
ingredients:
  - food_id: pork_rib
    quantity: 450
    unit: g
    alternatives: [pork_shoulder, chicken_drumstick, chicken_thigh]
  - food_id: daikon
    quantity: 400
    unit: g
    alternatives: [lotus_root, winter_melon, chinese_yam, carrot]
  - food_id: ginger
    quantity: 15
    unit: g
    alternatives: [green_onion]
  - food_id: water
    quantity: 1300
    unit: ml
  - food_id: salt
    quantity: 0.5
    unit: tsp
  - food_id: cilantro
    quantity: 5
    unit: g
    optional: true
steps:
  en:
    - Cut the {pork_rib} into large pieces, boil for 3 minutes and rinse. Slice the {ginger}.
    - Bring the meat, {ginger} and water to a boil. Cover and simmer on low for 40 minutes.
    - Peel the {daikon}, cut into chunks and add. Simmer for 25 minutes, until everything is tender, and season with the salt.
  ja:
    - '{pork_rib}は大きめに切り、3分下ゆでして洗う。{ginger}は薄切りにする。'
    - 鍋に肉、{ginger}、水を入れて煮立て、ふたをして弱火で40分煮る。
    - '{daikon}の皮をむいて大きめに切って加え、やわらかくなるまで25分煮て、塩で味をととのえる。'
  zh:
    - '{pork_rib}切大块，焯水3分钟后洗净。{ginger}切片。'
    - 肉、{ginger}和水一起煮开，加盖小火炖40分钟。
    - '{daikon}去皮切块放入，再炖25分钟至软烂，加盐调味。'
  fr:
    - Coupez {pork_rib} en gros morceaux, blanchissez 3 minutes et rincez. Émincez {ginger}.
    - Portez à ébullition la viande, {ginger} et l’eau. Couvrez et laissez frémir 40 minutes.
    - Épluchez {daikon}, coupez en morceaux et ajoutez. Cuisez encore 25 minutes, jusqu’à ce que tout soit tendre, et salez.
  ko:
    - '{pork_rib}은 큼직하게 썰어 3분 데친 뒤 헹궈요. {ginger}은 얇게 썰어요.'
    - 냄비에 고기, {ginger}, 물을 넣고 끓으면 뚜껑을 덮어 약불에서 40분 끓여요.
    - '{daikon}의 껍질을 벗기고 큼직하게 썰어 넣어요. 25분 더 푹 끓이고 소금으로 간해요.'
