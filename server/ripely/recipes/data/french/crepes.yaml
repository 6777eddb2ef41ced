dish_type: sweet
picture: pancakes
minutes: 50
servings: 3
titles:
  en: Crêpes
  ja: クレープ
  zh: 法式可丽饼
  fr: Crêpes
  ko: 크레프
ingredients:
  - food_id: flour
    quantity: 125
    unit: g
  - food_id: egg
    quantity: 2
    unit: piece
  - food_id: milk
    quantity: 280
    unit: ml
    alternatives: [low_fat_milk, skim_milk, soy_milk, oat_milk]
  - food_id: butter
    quantity: 20
    unit: g
    alternatives: [unsalted_butter, margarine]
  - food_id: sugar
    quantity: 1
    unit: tbsp
    alternatives: [brown_sugar, honey]
  - food_id: jam
    quantity: 2
    unit: tbsp
    optional: true
steps:
  en:
    - Whisk the flour, {sugar} and eggs, adding the {milk} little by little until smooth. Melt the {butter} and whisk in most of it. Rest for 25 minutes.
    - Grease a pan with the remaining {butter} over medium-high heat. Pour in a small ladle of batter and tilt to coat.
    - Cook for 1 minute, until the edge browns, then flip and cook for 30 seconds. Repeat with the rest.
  ja:
    - 小麦粉、{sugar}、卵を混ぜ、{milk}を少しずつ加えてなめらかにする。{butter}を溶かして大半を混ぜ、25分休ませる。
    - 残りの{butter}をフライパンに塗って強めの中火で熱し、生地を少量流して薄く広げる。
    - 縁が色づくまで1分焼き、返して30秒焼く。残りも同じように焼く。
  zh:
    - 面粉、{sugar}和鸡蛋搅匀，分次加入{milk}搅至顺滑。{butter}化开，大部分拌入面糊，静置25分钟。
    - 锅中抹上剩余的{butter}，中大火烧热，倒入一小勺面糊转匀。
    - 煎1分钟至边缘上色，翻面再煎30秒。剩余的同样煎好。
  fr:
    - Fouettez la farine, {sugar} et les œufs en versant {milk} peu à peu. Faites fondre {butter} et incorporez-en l’essentiel. Laissez reposer 25 minutes.
    - Graissez une poêle avec le reste, sur feu assez vif. Versez une petite louche de pâte et répartissez-la.
    - Cuisez 1 minute, jusqu’à ce que le bord dore, retournez et cuisez 30 secondes. Recommencez avec le reste.
  ko:
    - 밀가루, {sugar}, 달걀을 섞고 {milk}을 조금씩 부어 매끈하게 풀어요. {butter}을 녹여 대부분 섞고 25분 두어요.
    - 팬에 남은 {butter}을 바르고 중강불에서 반죽을 조금 부어 얇게 펴요.
    - 가장자리가 노릇해지도록 1분, 뒤집어 30초 구워요. 남은 반죽도 똑같이 구워요.
