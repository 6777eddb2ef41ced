dish_type: stir_fry
picture: shallow_pan_of_food
minutes: 20
servings: 2
titles:
  en: Stir-fried {beef} with {broccoli}
  ja: '{beef}と{broccoli}の中華炒め'
  zh: '{broccoli}炒{beef}'
  fr: Sauté de {beef} à {broccoli}
  ko: 중국식 {beef} {broccoli} 볶음
ingredients:
  - food_id: beef
    quantity: 220
    unit: g
    alternatives: [sliced_beef, beef_steak, chicken_thigh, chicken, chicken_breast, chicken_tender, pork_loin, pork]
  - food_id: broccoli
    quantity: 250
    unit: g
    alternatives: [cauliflower, chinese_broccoli, asparagus, snow_pea]
  - food_id: oyster_sauce
    quantity: 1.5
    unit: tbsp
    alternatives: [soy_sauce]
  - food_id: garlic
    quantity: 10
    unit: g
    alternatives: [ginger]
  - food_id: cornstarch
    quantity: 2
    unit: tsp
    alternatives: [potato_starch]
  - food_id: vegetable_oil
    quantity: 1
    unit: tbsp
  - food_id: water
    quantity: 3
    unit: tbsp
steps:
  en:
    - Slice the {beef} thinly across the grain and coat with the {cornstarch}. Mince the {garlic}.
    - Cut the {broccoli} into bite-size pieces, boil for 2 minutes and drain.
    - Heat the oil over high heat and stir-fry the meat and {garlic} for 4 minutes, until cooked through. Add the {broccoli}, {oyster_sauce} and water and toss for 1 minute.
  ja:
    - '{beef}は繊維を断つように薄切りにし、{cornstarch}をまぶす。{garlic}はみじん切りにする。'
    - '{broccoli}はひと口大に切り、2分ゆでて湯をきる。'
    - 油を強火で熱し、肉と{garlic}を4分、火が通るまで炒める。{broccoli}、{oyster_sauce}、水を加えて1分炒め合わせる。
  zh:
    - '{beef}逆纹切薄片，用淀粉抓匀。{garlic}切末。'
    - '{broccoli}切小块，焯水2分钟后沥干。'
    - 大火热油，肉片和{garlic}炒4分钟至熟透，加入{broccoli}、{oyster_sauce}和水翻炒1分钟。
  fr:
    - Émincez {beef} contre le fil et enrobez avec la fécule. Hachez {garlic}.
    - Détaillez {broccoli}, faites blanchir 2 minutes et égouttez.
    - Chauffez l’huile à feu vif et faites sauter la viande et {garlic} 4 minutes, jusqu’à cuisson complète. Ajoutez {broccoli}, {oyster_sauce} et l’eau, et remuez 1 minute.
  ko:
    - '{beef}은 결 반대로 얇게 썰어 전분을 묻히고 {garlic}은 다져요.'
    - '{broccoli}은 한입 크기로 썰어 2분 데쳐 건져요.'
    - 센불에 기름을 달구고 고기와 {garlic}을 속까지 익도록 4분 볶아요. {broccoli}, {oyster_sauce}, 물을 넣고 1분 더 볶아요.
