dish_type: pan_fried
picture: shallow_pan_of_food
minutes: 20
servings: 2
titles:
  en: Braised tofu with {green_pepper}
  ja: 豆腐と{green_pepper}のしょうゆ煮
  zh: '{green_pepper}烧豆腐'
  fr: Tofu braisé à {green_pepper}
  ko: 중국식 {green_pepper} 두부조림
ingredients:
  - food_id: tofu
    quantity: 400
    unit: g
    alternatives: [thick_fried_tofu]
  - food_id: green_pepper
    quantity: 130
    unit: g
    alternatives: [bell_pepper, mushroom, shiitake_mushroom, shimeji_mushroom, maitake_mushroom, king_oyster_mushroom, oyster_mushroom, bok_choy, carrot]
  - food_id: garlic
    quantity: 10
    unit: g
    alternatives: [ginger, green_onion]
  - food_id: soy_sauce
    quantity: 4
    unit: tsp
    alternatives: [oyster_sauce]
  - food_id: vegetable_oil
    quantity: 1
    unit: tbsp
  - food_id: water
    quantity: 100
    unit: ml
steps:
  en:
    - Cut the {tofu} into 1 cm slices and pat dry. Slice the {green_pepper} and mince the {garlic}.
    - Heat the oil over medium-high heat and brown the {tofu} for 3 minutes a side. Add the {green_pepper} and {garlic} and stir for 2 minutes.
    - Add the {soy_sauce} and water and simmer over medium heat for 4 minutes, until mostly absorbed.
  ja:
    - '{tofu}は1cm厚さに切って水気を拭く。{green_pepper}は薄切り、{garlic}はみじん切りにする。'
    - 油を強めの中火で熱し、{tofu}を片面3分ずつ焼く。{green_pepper}と{garlic}を加えて2分炒める。
    - '{soy_sauce}と水を加え、汁気が少なくなるまで中火で4分煮る。'
  zh:
    - '{tofu}切1厘米厚的片并擦干。{green_pepper}切片，{garlic}切末。'
    - 中大火热油，{tofu}每面煎3分钟，加入{green_pepper}和{garlic}炒2分钟。
    - 加{soy_sauce}和水，中火烧4分钟至汤汁将干。
  fr:
    - Coupez {tofu} en tranches de 1 cm et épongez. Émincez {green_pepper} et hachez {garlic}.
    - Chauffez l’huile à feu assez vif et dorez {tofu} 3 minutes par face. Ajoutez {green_pepper} et {garlic} et remuez 2 minutes.
    - Versez {soy_sauce} et l’eau et laissez réduire 4 minutes à feu moyen.
  ko:
    - '{tofu}은 1cm 두께로 썰어 물기를 닦아요. {green_pepper}은 얇게 썰고 {garlic}은 다져요.'
    - 중강불에 기름을 달구고 {tofu}을 한 면에 3분씩 구워요. {green_pepper}과 {garlic}을 넣고 2분 볶아요.
    - '{soy_sauce}과 물을 넣고 중불에서 자작해지도록 4분 조려요.'
