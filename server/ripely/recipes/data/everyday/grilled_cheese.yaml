dish_type: sandwich
picture: sandwich
minutes: 15
servings: 2
titles:
  en: Grilled cheese with {tomato}
  ja: '{tomato}とチーズのホットサンド'
  zh: '{tomato}烤奶酪三明治'
  fr: Sandwich grillé au fromage et à {tomato}
  ko: '{tomato} 그릴드 치즈 샌드위치'
ingredients:
  - food_id: bread
    quantity: 4
    unit: slice
    alternatives: [white_bread, whole_wheat_bread, sourdough_bread]
  - food_id: cheddar_cheese
    quantity: 80
    unit: g
    alternatives: [emmental_cheese, gruyere_cheese, comte_cheese, gouda_cheese, shredded_cheese, cheese, sliced_cheese, mozzarella_cheese]
  - food_id: tomato
    quantity: 70
    unit: g
    alternatives: [ham, deli_turkey, spinach, apple]
  - food_id: butter
    quantity: 15
    unit: g
    alternatives: [unsalted_butter, margarine, mayonnaise]
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
steps:
  en:
    - Slice the {cheddar_cheese} and {tomato} thinly. Layer between slices of the bread with the black pepper.
    - Spread the {butter} on the outsides.
    - Cook in a covered pan over medium-low heat for 3 to 4 minutes a side, until golden and melted.
  ja:
    - '{cheddar_cheese}と{tomato}は薄く切り、こしょうをふってパンにはさむ。'
    - 外側に{butter}を塗る。
    - フライパンでふたをして弱めの中火で片面3〜4分ずつ、チーズが溶けるまで焼く。
  zh:
    - '{cheddar_cheese}和{tomato}切薄，撒黑胡椒，夹入面包片中。'
    - 外侧抹上{butter}。
    - 放入平底锅加盖，中小火每面煎3～4分钟，至金黄、奶酪融化。
  fr:
    - Tranchez finement {cheddar_cheese} et {tomato}. Poivrez et garnissez-en le pain.
    - Étalez {butter} sur l’extérieur des sandwichs.
    - Dorez à la poêle, à couvert et à feu moyen-doux, 3 à 4 minutes par face, jusqu’à ce que le fromage fonde.
  ko:
    - '{cheddar_cheese}과 {tomato}을 얇게 썰어 후추를 뿌리고 빵 사이에 넣어요.'
    - 겉면에 {butter}을 발라요.
    - 팬에 뚜껑을 덮고 중약불에서 치즈가 녹도록 한 면에 3~4분씩 구워요.
