dish_type: stew
picture: fish
minutes: 35
servings: 2
titles:
  en: Spicy braised {mackerel} with {daikon}
  ja: '{mackerel}と{daikon}のピリ辛煮'
  zh: 韩式{daikon}炖{mackerel}
  fr: Mijoté pimenté de {mackerel} à {daikon}
  ko: '{mackerel} {daikon}조림'
ingredients:
  - food_id: mackerel
    quantity: 280
    unit: g
    alternatives: [hairtail, saury, cod, pollock, fish]
  - food_id: daikon
    quantity: 250
    unit: g
    alternatives: [potato]
  - food_id: garlic
    quantity: 10
    unit: g
  - food_id: gochugaru
    quantity: 1
    unit: tbsp
  - food_id: soy_sauce
    quantity: 2
    unit: tbsp
  - food_id: sugar
    quantity: 1.5
    unit: tsp
    alternatives: [brown_sugar, honey, corn_syrup]
  - food_id: water
    quantity: 300
    unit: ml
  - food_id: green_onion
    quantity: 10
    unit: g
    optional: true
steps:
  en:
    - Peel the {daikon}, slice 1 cm thick and simmer in the water, covered, for 10 minutes.
    - Mince the garlic and mix with the gochugaru, soy sauce and {sugar}. Cut the {mackerel} into large pieces, lay on top and spread with the sauce.
    - Simmer over medium heat for 15 minutes, basting often, until the fish is cooked through and the sauce is reduced.
  ja:
    - '{daikon}は皮をむいて1cm厚さに切り、水と一緒にふたをして10分煮る。'
    - にんにくを刻み、粉唐辛子、しょうゆ、{sugar}と混ぜる。{mackerel}を大きめに切って鍋にのせ、たれをかける。
    - 煮汁をかけながら中火で15分、魚に火が通り汁気が少なくなるまで煮る。
  zh:
    - '{daikon}去皮切1厘米厚的片，加水盖上煮10分钟。'
    - 蒜切末，与韩式辣椒粉、生抽和{sugar}调匀。{mackerel}切大块铺在上面，浇上酱汁。
    - 中火炖15分钟，不时淋汁，至鱼熟透、汤汁变浓。
  fr:
    - Épluchez {daikon}, coupez en tranches de 1 cm et cuisez 10 minutes dans l’eau, à couvert.
    - Hachez l’ail et mélangez avec le gochugaru, la sauce soja et {sugar}. Coupez {mackerel} en gros morceaux, posez dessus et nappez de sauce.
    - Laissez réduire 15 minutes à feu moyen en arrosant souvent, jusqu’à ce que le poisson soit cuit à cœur.
  ko:
    - '{daikon}은 껍질을 벗겨 1cm 두께로 썰고 물과 함께 뚜껑을 덮어 10분 끓여요.'
    - 마늘을 다져 고춧가루, 간장, {sugar}과 섞어요. {mackerel}을 토막 내 올리고 양념을 끼얹어요.
    - 국물을 끼얹으며 중불에서 생선이 속까지 익도록 15분 조려요.
