dish_type: salad
picture: leafy_green
minutes: 10
servings: 2
titles:
  en: Namul (sesame-dressed {spinach})
  ja: '{spinach}のナムル'
  zh: 韩式凉拌{spinach}
  fr: Namul de {spinach}
  ko: '{spinach}무침'
ingredients:
  - food_id: spinach
    quantity: 280
    unit: g
    alternatives: [komatsuna, bok_choy, choy_sum, swiss_chard, soybean_sprout, bean_sprout, broccoli, water_dropwort]
  - food_id: garlic
    quantity: 4
    unit: g
  - food_id: sesame_oil
    quantity: 2
    unit: tsp
    alternatives: [perilla_oil]
  - food_id: salt
    quantity: 0.25
    unit: tsp
  - food_id: sesame_seed
    quantity: 1
    unit: tsp
    optional: true
steps:
  en:
    - 'Trim the {spinach} and boil until tender: 1 minute for leaves, 4 for sprouts or florets.'
    - Cool in cold water, squeeze gently and cut any long pieces.
    - Mince the garlic and toss with the {spinach}, {sesame_oil} and salt.
  ja:
    - '{spinach}は下ごしらえしてゆでる。葉物は1分、それ以外は4分が目安。'
    - 冷水にとって軽く絞り、長ければ切る。
    - にんにくをみじん切りにし、{spinach}、{sesame_oil}、塩と和える。
  zh:
    - '{spinach}择洗后焯熟：叶菜1分钟，其他4分钟。'
    - 过凉水，轻轻挤干，太长的切段。
    - 蒜切末，与{spinach}、{sesame_oil}和盐拌匀。
  fr:
    - 'Parez {spinach} et cuisez à l’eau bouillante : 1 minute pour des feuilles, 4 pour des pousses ou des bouquets.'
    - Rafraîchissez, pressez doucement et recoupez si besoin.
    - Hachez l’ail et mélangez avec {spinach}, {sesame_oil} et le sel.
  ko:
    - '{spinach}은 다듬어 데쳐요. 잎채소는 1분, 그 밖의 채소는 4분이면 돼요.'
    - 찬물에 헹궈 가볍게 짜고 길면 잘라요.
    - 마늘을 다져 {spinach}, {sesame_oil}, 소금과 조물조물 무쳐요.
