dish_type: salad
picture: green_salad
minutes: 10
servings: 2
titles:
  en: Tomato and {cucumber} salad with {feta_cheese}
  ja: トマトと{cucumber}、{feta_cheese}のサラダ
  zh: 番茄{cucumber}{feta_cheese}沙拉
  fr: Salade de tomates et {cucumber} à {feta_cheese}
  ko: 토마토 {cucumber} {feta_cheese} 샐러드
ingredients:
  - food_id: tomato
    quantity: 280
    unit: g
    alternatives: [cherry_tomato]
  - food_id: cucumber
    quantity: 160
    unit: g
    alternatives: [avocado, bell_pepper, romaine_lettuce, lettuce]
  - food_id: feta_cheese
    quantity: 80
    unit: g
    alternatives: [mozzarella_cheese, goat_cheese, chickpea]
  - food_id: olive_oil
    quantity: 1
    unit: tbsp
    alternatives: [vegetable_oil]
  - food_id: wine_vinegar
    quantity: 2
    unit: tsp
    alternatives: [vinegar, apple_cider_vinegar, balsamic_vinegar, lemon_juice]
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
  - food_id: olive
    quantity: 20
    unit: g
    optional: true
  - food_id: basil
    quantity: 3
    unit: g
    optional: true
    alternatives: [mint]
steps:
  en:
    - Trim the {tomato} and {cucumber} and cut into chunks. Drain the {feta_cheese} and break up any large pieces.
    - Whisk the {olive_oil}, {wine_vinegar} and black pepper.
    - Toss everything together gently and serve at once.
  ja:
    - '{tomato}と{cucumber}は下ごしらえして大きめに切る。{feta_cheese}は水気をきり、大きければくずす。'
    - '{olive_oil}、{wine_vinegar}、こしょうを混ぜる。'
    - 全体をやさしく和え、すぐに食べる。
  zh:
    - '{tomato}和{cucumber}处理干净后切块。{feta_cheese}沥干，大块的掰碎。'
    - '{olive_oil}、{wine_vinegar}和黑胡椒搅匀。'
    - 全部轻轻拌匀，立即食用。
  fr:
    - Parez {tomato} et {cucumber} et coupez en morceaux. Égouttez {feta_cheese} et détaillez si besoin.
    - Fouettez {olive_oil}, {wine_vinegar} et le poivre.
    - Mélangez délicatement le tout et servez aussitôt.
  ko:
    - '{tomato}과 {cucumber}은 손질해 큼직하게 썰어요. {feta_cheese}은 물기를 빼고 크면 부숴요.'
    - '{olive_oil}, {wine_vinegar}, 후추를 섞어요.'
    - 모두 살살 버무려 바로 먹어요.
