dish_type: stir_fry
picture: garlic
minutes: 20
servings: 2
titles:
  en: '{green_bean} in garlic butter'
  ja: '{green_bean}のガーリックバターソテー'
  zh: 蒜香黄油{green_bean}
  fr: Poêlée de {green_bean} au beurre d’ail
  ko: '{green_bean} 마늘버터볶음'
ingredients:
  - food_id: green_bean
    quantity: 400
    unit: g
    alternatives: [broccoli, brussels_sprout, carrot, cauliflower]
  - food_id: garlic
    quantity: 12
    unit: g
    alternatives: [shallot]
  - food_id: butter
    quantity: 15
    unit: g
    alternatives: [unsalted_butter]
  - food_id: salt
    quantity: 0.125
    unit: tsp
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
  - food_id: parsley
    quantity: 5
    unit: g
    optional: true
  - food_id: almond
    quantity: 10
    unit: g
    optional: true
steps:
  en:
    - Trim the {green_bean} and cut any large pieces. Boil for 6 to 8 minutes, until tender, and drain.
    - Mince the {garlic} and soften in the butter over medium heat for 1 minute.
    - Add the {green_bean}, salt and black pepper and toss for 3 minutes.
  ja:
    - '{green_bean}は下ごしらえして大きければ切り、6〜8分やわらかくゆでて湯をきる。'
    - '{garlic}をみじん切りにし、バターで中火で1分炒める。'
    - '{green_bean}、塩、こしょうを加え、3分炒め合わせる。'
  zh:
    - '{green_bean}择洗干净，较大的切开，煮6～8分钟至熟透后沥干。'
    - '{garlic}切末，用黄油中火炒1分钟。'
    - 加入{green_bean}、盐和黑胡椒，翻炒3分钟。
  fr:
    - Parez {green_bean} et recoupez les gros morceaux. Cuisez 6 à 8 minutes à l’eau bouillante et égouttez.
    - Hachez {garlic} et faites fondre 1 minute dans le beurre, à feu moyen.
    - Ajoutez {green_bean}, salez, poivrez et faites sauter 3 minutes.
  ko:
    - '{green_bean}은 다듬고 크면 잘라 6~8분 부드럽게 삶아 건져요.'
    - '{garlic}을 다져 버터에 중불로 1분 볶아요.'
    - '{green_bean}, 소금, 후추를 넣고 3분 볶아요.'
