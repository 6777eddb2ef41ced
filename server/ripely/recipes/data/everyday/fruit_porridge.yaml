dish_type: sweet
picture: bowl_with_spoon
minutes: 10
servings: 2
titles:
  en: Oatmeal with {banana}
  ja: '{banana}のオートミール'
  zh: '{banana}燕麦粥'
  fr: Porridge à {banana}
  ko: '{banana} 오트밀'
ingredients:
  - food_id: oat
    quantity: 80
    unit: g
  - food_id: milk
    quantity: 300
    unit: ml
    alternatives: [low_fat_milk, skim_milk, soy_milk, oat_milk]
  - food_id: banana
    quantity: 180
    unit: g
    alternatives: [apple, pear, blueberry, strawberry, peach, raspberry]
  - food_id: water
    quantity: 150
    unit: ml
  - food_id: honey
    quantity: 2
    unit: tsp
    optional: true
    alternatives: [maple_syrup]
  - food_id: walnut
    quantity: 15
    unit: g
    optional: true
    alternatives: [almond]
steps:
  en:
    - Bring the oats, {milk} and water to a simmer over medium heat.
    - Trim the {banana} and cut any large pieces. Stir half into the pot and cook on low for 5 minutes, stirring, until creamy.
    - Spoon into bowls and top with the remaining fruit.
  ja:
    - 鍋にオートミール、{milk}、水を入れ、中火で煮立てる。
    - '{banana}は下ごしらえして大きければ切る。半量を鍋に加え、混ぜながら弱火で5分とろりと煮る。'
    - 器に盛り、残りの果物をのせる。
  zh:
    - 燕麦片、{milk}和水用中火煮至微沸。
    - '{banana}处理干净，较大的切小。一半放入锅中，小火边搅边煮5分钟至浓稠。'
    - 盛入碗中，放上剩余的水果。
  fr:
    - Faites frémir les flocons d’avoine, {milk} et l’eau à feu moyen.
    - Préparez {banana} en recoupant les gros morceaux. Ajoutez-en la moitié et remuez 5 minutes à feu doux, jusqu’à consistance crémeuse.
    - Répartissez dans des bols et ajoutez le reste des fruits.
  ko:
    - 냄비에 오트밀, {milk}, 물을 넣고 중불에서 끓여요.
    - '{banana}은 손질하고 크면 썰어요. 절반을 냄비에 넣고 약불에서 저으며 5분 끓여요.'
    - 그릇에 담고 남은 과일을 올려요.
