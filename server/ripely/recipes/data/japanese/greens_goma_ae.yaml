dish_type: salad
picture: leafy_green
minutes: 10
servings: 2
titles:
  en: '{spinach} with sesame dressing'
  ja: '{spinach}のごま和え'
  zh: 日式芝麻拌{spinach}
  fr: '{spinach} au sésame'
  ko: '{spinach} 참깨무침'
ingredients:
  - food_id: spinach
    quantity: 200
    unit: g
    alternatives: [komatsuna, bok_choy, choy_sum, swiss_chard, green_bean, broccoli, asparagus, okra]
  - food_id: sesame_seed
    quantity: 2
    unit: tbsp
  - food_id: soy_sauce
    quantity: 2
    unit: tsp
  - food_id: sugar
    quantity: 1.5
    unit: tsp
    alternatives: [brown_sugar, honey]
steps:
  en:
    - 'Cut the {spinach} into bite-size pieces and boil until just tender: 1 minute for leaves, 4 for firmer vegetables.'
    - Cool in cold water and squeeze or pat thoroughly dry.
    - Crush the sesame seeds, stir in the soy sauce and {sugar}, and toss with the {spinach}.
  ja:
    - '{spinach}は食べやすく切ってゆでる。葉物は1分、かたい野菜は4分が目安。'
    - 冷水にとり、水気をしっかりきる。
    - ごまをすり、しょうゆと{sugar}を混ぜて{spinach}を和える。
  zh:
    - '{spinach}切成适口大小后焯水：叶菜1分钟，较硬的蔬菜4分钟。'
    - 过凉水，充分沥干。
    - 芝麻碾碎，加生抽和{sugar}调匀，与{spinach}拌匀。
  fr:
    - 'Coupez {spinach} en morceaux et cuisez à l’eau bouillante : 1 minute pour des feuilles, 4 pour un légume ferme.'
    - Rafraîchissez à l’eau froide et essorez bien.
    - Écrasez le sésame, ajoutez la sauce soja et {sugar}, puis mélangez avec {spinach}.
  ko:
    - '{spinach}은 먹기 좋게 썰어 데쳐요. 잎채소는 1분, 단단한 채소는 4분이면 돼요.'
    - 찬물에 헹구고 물기를 꼭 빼요.
    - 깨를 빻아 간장, {sugar}과 섞고 {spinach}을 무쳐요.
