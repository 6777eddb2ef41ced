dish_type: stew
picture: fish
minutes: 25
servings: 2
titles:
  en: Miso-simmered {mackerel}
  ja: '{mackerel}のみそ煮'
  zh: 味噌煮{mackerel}
  fr: '{mackerel} au miso'
  ko: '{mackerel} 미소조림'
ingredients:
  - food_id: mackerel
    quantity: 220
    unit: g
    alternatives: [yellowtail, salmon, sardine]
  - food_id: miso
    quantity: 1.5
    unit: tbsp
  - food_id: mirin
    quantity: 2
    unit: tbsp
  - food_id: ginger
    quantity: 15
    unit: g
    alternatives: [japanese_leek]
  - food_id: water
    quantity: 180
    unit: ml
steps:
  en:
    - Score the skin of the {mackerel}, scald with boiling water and pat dry. Slice the {ginger} thinly.
    - Bring the water, mirin and {ginger} to a boil in a small pan. Add the {mackerel} skin side up, half cover and simmer on medium-low for 7 minutes.
    - Dissolve the miso in the liquid and baste for 5 minutes, until the sauce thickens and the fish is cooked through.
  ja:
    - '{mackerel}は皮に切り目を入れ、熱湯をかけて水気を拭く。{ginger}は薄切りにする。'
    - 小鍋で水、みりん、{ginger}を煮立て、{mackerel}を皮を上にして入れる。落としぶたをして弱めの中火で7分煮る。
    - みそを溶き入れ、煮汁をかけながら5分、とろみがつき魚に火が通るまで煮る。
  zh:
    - '{mackerel}在皮上划刀，用开水烫一下后擦干。{ginger}切薄片。'
    - 小锅中将水、味醂和{ginger}煮开，{mackerel}皮朝上放入，半盖锅盖中小火煮7分钟。
    - 化入味噌，边淋汁边煮5分钟，至汤汁浓稠、鱼肉熟透。
  fr:
    - Incisez la peau de {mackerel}, ébouillantez et épongez. Émincez {ginger}.
    - Portez à ébullition l’eau, le mirin et {ginger}. Ajoutez {mackerel}, peau vers le haut, couvrez à demi et laissez frémir 7 minutes.
    - Délayez le miso dans le jus et arrosez 5 minutes, jusqu’à ce que la sauce épaississe et que le poisson soit cuit à cœur.
  ko:
    - '{mackerel}은 껍질에 칼집을 내고 끓는 물을 끼얹은 뒤 물기를 닦아요. {ginger}은 얇게 썰어요.'
    - 작은 냄비에 물, 맛술, {ginger}을 끓이고 {mackerel}을 껍질이 위로 가게 넣어요. 뚜껑을 반쯤 덮고 중약불에서 7분 조려요.
    - 미소를 풀고 국물을 끼얹으며 걸쭉해지고 속까지 익도록 5분 더 조려요.
