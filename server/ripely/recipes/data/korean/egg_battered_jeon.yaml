dish_type: pan_fried
picture: shallow_pan_of_food
minutes: 20
servings: 2
titles:
  en: Egg-battered {zucchini}
  ja: '{zucchini}のジョン'
  zh: 韩式蛋煎{zucchini}
  fr: Beignets coréens de {zucchini}
  ko: '{zucchini}전'
ingredients:
  - food_id: zucchini
    quantity: 280
    unit: g
    alternatives: [eggplant, king_oyster_mushroom, shiitake_mushroom, tofu, cod, pollock]
  - food_id: egg
    quantity: 2
    unit: piece
  - food_id: flour
    quantity: 25
    unit: g
    alternatives: [cornstarch, potato_starch]
  - food_id: vegetable_oil
    quantity: 4
    unit: tsp
  - food_id: salt
    quantity: 0.25
    unit: tsp
steps:
  en:
    - Slice the {zucchini} 7 mm thick, sprinkle with the salt and leave for 5 minutes. Pat dry.
    - Dust with the {flour}, then dip in the beaten eggs.
    - Fry in the oil over medium-low heat for 3 minutes a side, until golden and cooked through.
  ja:
    - '{zucchini}は7mm厚さに切って塩をふり、5分おいて水気を拭く。'
    - '{flour}を薄くまぶし、溶いた卵にくぐらせる。'
    - 油を弱めの中火で熱し、片面3分ずつ、中まで火が通るように焼く。
  zh:
    - '{zucchini}切成7毫米厚的片，撒盐静置5分钟后擦干。'
    - 薄薄沾一层{flour}，再裹上打散的鸡蛋。
    - 中小火热油，每面煎3分钟至金黄熟透。
  fr:
    - Coupez {zucchini} en tranches de 7 mm, salez et laissez reposer 5 minutes. Épongez.
    - Passez dans {flour}, puis dans les œufs battus.
    - Dorez dans l’huile à feu moyen-doux, 3 minutes par face, jusqu’à cuisson complète.
  ko:
    - '{zucchini}은 7mm 두께로 썰어 소금을 뿌리고 5분 뒤 물기를 닦아요.'
    - '{flour}을 얇게 묻히고 푼 달걀에 담가요.'
    - 중약불에 기름을 두르고 한 면에 3분씩 속까지 익도록 부쳐요.
