dish_type: eggs
picture: egg
minutes: 10
servings: 2
titles:
  en: Tamagoyaki (rolled omelet)
  ja: 卵焼き
  zh: 玉子烧
  fr: Tamagoyaki (omelette roulée)
  ko: 일본식 달걀말이
ingredients:
  - food_id: egg
    quantity: 4
    unit: piece
  - food_id: sugar
    quantity: 2
    unit: tsp
    alternatives: [brown_sugar, honey, mirin]
  - food_id: soy_sauce
    quantity: 1
    unit: tsp
  - food_id: water
    quantity: 2
    unit: tbsp
  - food_id: vegetable_oil
    quantity: 2
    unit: tsp
steps:
  en:
    - Beat the eggs with the {sugar}, soy sauce and water.
    - Oil a small pan over medium heat. Pour in a thin layer of egg and roll it up when almost set, after about 40 seconds.
    - Oil the pan again, pour another layer under the roll and roll again. Repeat until all the egg is used and set, rest for 2 minutes and slice.
  ja:
    - 卵を溶き、{sugar}、しょうゆ、水を混ぜる。
    - 卵焼き器に油を薄くひいて中火にかけ、卵液を薄く流す。40秒ほどで半熟になったら巻く。
    - 油をひき直し、巻いた卵の下にも卵液を流して巻く。くり返して中まで火を通し、2分おいて切る。
  zh:
    - 鸡蛋加{sugar}、生抽和水打匀。
    - 小锅刷油，中火烧热，倒入薄薄一层蛋液，约40秒快凝固时卷起。
    - 再刷油，倒入蛋液并让它流到蛋卷下面，继续卷。重复至蛋液用完并熟透，静置2分钟后切块。
  fr:
    - Battez les œufs avec {sugar}, la sauce soja et l’eau.
    - Huilez une petite poêle sur feu moyen. Versez une fine couche d’œuf et roulez-la quand elle est presque prise, après 40 secondes environ.
    - Huilez de nouveau, faites couler une autre couche sous le rouleau et roulez. Répétez jusqu’à ce que tout soit cuit, attendez 2 minutes et tranchez.
  ko:
    - 달걀에 {sugar}, 간장, 물을 넣고 풀어요.
    - 작은 팬에 기름을 바르고 중불에서 달걀물을 얇게 부어요. 40초쯤 지나 거의 익으면 말아요.
    - 다시 기름을 바르고 달걀물을 부어 이어서 말아요. 반복해 속까지 익히고 2분 식혀 썰어요.
