dish_type: soup
picture: onion
minutes: 65
servings: 2
titles:
  en: French onion soup
  ja: オニオングラタンスープ
  zh: 法式洋葱汤
  fr: Soupe à l’oignon gratinée
  ko: 프렌치 어니언 수프
ingredients:
  - food_id: onion
    quantity: 450
    unit: g
    alternatives: [red_onion]
  - food_id: butter
    quantity: 20
    unit: g
    alternatives: [unsalted_butter, margarine]
  - food_id: baguette
    quantity: 60
    unit: g
    alternatives: [bread, white_bread, whole_wheat_bread, sourdough_bread]
  - food_id: gruyere_cheese
    quantity: 60
    unit: g
    alternatives: [emmental_cheese, comte_cheese, cheddar_cheese, gouda_cheese, shredded_cheese, cheese]
  - food_id: stock_cube
    quantity: 5
    unit: g
    alternatives: [chicken_bouillon]
  - food_id: water
    quantity: 650
    unit: ml
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
steps:
  en:
    - Slice the {onion} thinly. Cook in the {butter} over medium-low heat for 35 minutes, stirring often, until deep brown.
    - Add the water, bouillon and black pepper, scrape the bottom and simmer for 15 minutes. Slice and toast the bread.
    - Ladle into ovenproof bowls, top with the toast and grated cheese and broil for 3 minutes, until bubbling.
  ja:
    - '{onion}は薄切りにし、{butter}で弱めの中火で35分、あめ色になるまで炒める。'
    - 水、コンソメ、こしょうを加え、鍋底をこそげて15分煮る。パンは薄く切ってトーストする。
    - 耐熱の器に注ぎ、トーストとおろしたチーズをのせ、グリルで3分焼き色をつける。
  zh:
    - '{onion}切细丝，用{butter}中小火炒35分钟，勤翻动至深褐色。'
    - 加水、浓汤宝和黑胡椒，刮起锅底，煮15分钟。面包切片烤脆。
    - 盛入耐热碗，放上面包片和擦碎的奶酪，上火烤3分钟至冒泡。
  fr:
    - Émincez {onion}. Faites blondir puis brunir dans {butter}, 35 minutes à feu moyen-doux, en remuant souvent.
    - Ajoutez l’eau, le bouillon et le poivre, grattez les sucs et laissez frémir 15 minutes. Tranchez et grillez le pain.
    - Versez dans des bols allant au four, ajoutez le pain et le fromage râpé, et gratinez 3 minutes.
  ko:
    - '{onion}은 얇게 채 썰어 {butter}에 중약불로 진한 갈색이 나도록 35분 볶아요.'
    - 물, 스톡, 후추를 넣고 바닥을 긁어 15분 끓여요. 빵은 썰어서 구워요.
    - 내열 그릇에 담고 구운 빵과 간 치즈를 올려 오븐 그릴에 3분 구워요.
