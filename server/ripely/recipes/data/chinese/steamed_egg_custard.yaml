dish_type: steamed
picture: egg
minutes: 20
servings: 2
titles:
  en: Silky steamed eggs
  ja: 中華風なめらか蒸し卵
  zh: 蒸水蛋
  fr: Flan d’œufs à la vapeur
  ko: 중국식 달걀찜
ingredients:
  - food_id: egg
    quantity: 3
    unit: piece
  - food_id: soy_sauce
    quantity: 2
    unit: tsp
  - food_id: water
    quantity: 230
    unit: ml
  - food_id: sesame_oil
    quantity: 0.5
    unit: tsp
    optional: true
  - food_id: green_onion
    quantity: 5
    unit: g
    optional: true
steps:
  en:
    - Warm the water to lukewarm and beat it into the eggs. Strain into a shallow bowl and cover with a plate.
    - Steam over medium-low heat for 12 minutes, until set with a slight wobble. Leave for 2 minutes off the heat.
    - Score the surface and spoon the soy sauce over it.
  ja:
    - 水をぬるま湯にして卵と混ぜる。こして浅い器に入れ、皿でふたをする。
    - 弱めの中火で12分、全体が固まるまで蒸し、火を止めて2分おく。
    - 表面に切り目を入れ、しょうゆをかける。
  zh:
    - 水加热至微温，与鸡蛋打匀，过筛倒入浅碗，盖上盘子。
    - 水开后中小火蒸12分钟至凝固，关火焖2分钟。
    - 表面划几刀，淋上生抽。
  fr:
    - Faites tiédir l’eau et battez-la avec les œufs. Filtrez dans un bol large et couvrez d’une assiette.
    - Cuisez 12 minutes à la vapeur douce, jusqu’à ce que le flan soit pris. Attendez 2 minutes hors du feu.
    - Incisez la surface et arrosez avec la sauce soja.
  ko:
    - 물을 미지근하게 데워 달걀과 섞어요. 체에 걸러 얕은 그릇에 담고 접시로 덮어요.
    - 중약불에서 굳을 때까지 12분 찌고 불을 끈 채 2분 두어요.
    - 윗면에 칼집을 내고 간장을 뿌려요.
