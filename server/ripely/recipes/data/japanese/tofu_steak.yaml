dish_type: pan_fried
picture: shallow_pan_of_food
minutes: 20
servings: 2
titles:
  en: Tofu steak with mushrooms
  ja: 豆腐ステーキ きのこソース
  zh: 菌菇豆腐排
  fr: Steak de tofu aux champignons
  ko: 버섯 두부 스테이크
ingredients:
  - food_id: tofu
    quantity: 350
    unit: g
    alternatives: [thick_fried_tofu]
  - food_id: shimeji_mushroom
    quantity: 120
    unit: g
    alternatives: [mushroom, shiitake_mushroom, maitake_mushroom, king_oyster_mushroom, oyster_mushroom, enoki_mushroom]
  - food_id: soy_sauce
    quantity: 1
    unit: tbsp
  - food_id: mirin
    quantity: 1
    unit: tbsp
  - food_id: vegetable_oil
    quantity: 1
    unit: tbsp
  - food_id: water
    quantity: 2
    unit: tbsp
  - food_id: green_onion
    quantity: 10
    unit: g
    optional: true
steps:
  en:
    - Cut the {tofu} into 2 cm slabs and press between paper towels for 5 minutes. Trim and slice the {shimeji_mushroom}.
    - Heat the oil over medium-high heat and brown the {tofu} for 4 minutes a side. Move to plates.
    - Fry the {shimeji_mushroom} in the same pan for 3 minutes. Add the soy sauce, mirin and water, bubble for 30 seconds and spoon over.
  ja:
    - '{tofu}は2cm厚さに切り、ペーパーではさんで5分おく。{shimeji_mushroom}は石づきを取って食べやすくする。'
    - 油を強めの中火で熱し、{tofu}を片面4分ずつ焼いて皿に盛る。
    - 同じフライパンで{shimeji_mushroom}を3分炒め、しょうゆ、みりん、水を加えて30秒煮立て、上からかける。
  zh:
    - '{tofu}切成2厘米厚的片，用厨房纸压5分钟。{shimeji_mushroom}去根切片。'
    - 中大火热油，{tofu}每面煎4分钟至金黄，装盘。
    - 原锅将{shimeji_mushroom}炒3分钟，加生抽、味醂和水煮30秒，浇在上面。
  fr:
    - Coupez {tofu} en tranches de 2 cm et pressez 5 minutes dans du papier absorbant. Émincez {shimeji_mushroom}.
    - Chauffez l’huile à feu assez vif et dorez {tofu} 4 minutes par face. Dressez.
    - Dans la même poêle, faites sauter {shimeji_mushroom} 3 minutes. Ajoutez la sauce soja, le mirin et l’eau, faites bouillir 30 secondes et nappez.
  ko:
    - '{tofu}은 2cm 두께로 썰어 키친타월로 5분 눌러 두고 {shimeji_mushroom}은 손질해 썰어요.'
    - 중강불에 기름을 달구고 {tofu}을 한 면에 4분씩 구워 접시에 담아요.
    - 같은 팬에 {shimeji_mushroom}을 3분 볶고 간장, 맛술, 물을 넣어 30초 끓여 끼얹어요.
