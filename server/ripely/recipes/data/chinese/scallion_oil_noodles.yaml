dish_type: noodles
picture: steaming_bowl
minutes: 20
servings: 2
titles:
  en: Noodles with {green_onion} oil
  ja: '{green_onion}の香味油あえ麺'
  zh: '{green_onion}油拌面'
  fr: Nouilles à l’huile de {green_onion}
  ko: 중국식 {green_onion}기름 비빔면
ingredients:
  - food_id: wheat_noodle
    quantity: 180
    unit: g
    alternatives: [egg_noodle, somen_noodle]
  - food_id: green_onion
    quantity: 80
    unit: g
    alternatives: [japanese_leek, leek, shallot]
  - food_id: soy_sauce
    quantity: 2
    unit: tbsp
  - food_id: sugar
    quantity: 2
    unit: tsp
    alternatives: [brown_sugar, honey]
  - food_id: vegetable_oil
    quantity: 2.5
    unit: tbsp
steps:
  en:
    - Shred the {green_onion} and dry well. Fry in the oil over low heat for 12 minutes, until deep golden, and lift out.
    - Off the heat, stir the soy sauce and {sugar} into the oil, then bubble on low for 30 seconds.
    - Boil the noodles as the package directs and drain. Toss with the sauce and top with the fried {green_onion}.
  ja:
    - '{green_onion}は細切りにして水気を拭き、油で弱火で12分、濃いきつね色になるまで熱して取り出す。'
    - 火を止めて油にしょうゆと{sugar}を混ぜ、弱火で30秒煮立てる。
    - 麺を表示どおりにゆでて湯をきり、たれで和えて{green_onion}をのせる。
  zh:
    - '{green_onion}切丝擦干，放入油中小火熬12分钟至焦黄，捞出。'
    - 关火，在油中加入生抽和{sugar}，再小火煮30秒。
    - 面条按包装说明煮熟沥干，拌入酱汁，放上炸好的{green_onion}。
  fr:
    - Émincez {green_onion} et séchez bien. Faites dorer 12 minutes dans l’huile à feu doux, puis réservez.
    - Hors du feu, ajoutez la sauce soja et {sugar} à l’huile, puis faites frémir 30 secondes.
    - Cuisez les nouilles selon le paquet et égouttez. Mélangez avec la sauce et déposez {green_onion} dessus.
  ko:
    - '{green_onion}은 채 썰어 물기를 닦고 기름에 약불로 12분 노릇하게 튀겨 건져요.'
    - 불을 끄고 기름에 간장과 {sugar}을 섞은 뒤 약불에서 30초 끓여요.
    - 면을 포장지 설명대로 삶아 건져 양념에 비비고 튀긴 {green_onion}을 올려요.
