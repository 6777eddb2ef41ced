dish_type: soup
picture: bowl_with_spoon
minutes: 10
servings: 2
titles:
  en: Tofu miso soup with {japanese_leek}
  ja: 豆腐と{japanese_leek}のみそ汁
  zh: 豆腐{japanese_leek}味噌汤
  fr: Soupe miso au tofu et à {japanese_leek}
  ko: 두부 {japanese_leek} 미소국
ingredients:
  - food_id: tofu
    quantity: 150
    unit: g
    alternatives: [silken_tofu]
  - food_id: japanese_leek
    quantity: 60
    unit: g
    alternatives: [green_onion, leek, spinach, komatsuna, bok_choy, choy_sum, swiss_chard, cabbage, napa_cabbage, enoki_mushroom, nameko_mushroom, shimeji_mushroom, fried_tofu]
  - food_id: miso
    quantity: 4
    unit: tsp
  - food_id: dashi
    quantity: 0.5
    unit: tsp
  - food_id: water
    quantity: 400
    unit: ml
steps:
  en:
    - Cut the tofu into small cubes and the {japanese_leek} into small pieces.
    - Bring the water and dashi powder to a boil. Add the {japanese_leek} and simmer over medium heat for 3 minutes, then add the tofu for 1 minute.
    - Turn off the heat and dissolve the miso in the soup. Do not boil it again.
  ja:
    - 豆腐はさいの目に切り、{japanese_leek}は食べやすく切る。
    - 水と顆粒だしを煮立て、{japanese_leek}を入れて中火で3分煮る。豆腐を加えて1分温める。
    - 火を止めてみそを溶き入れる。そのあとは煮立たせない。
  zh:
    - 豆腐切小丁，{japanese_leek}切小段。
    - 水加日式高汤粉煮开，放入{japanese_leek}中火煮3分钟，再放豆腐煮1分钟。
    - 关火，把味噌化入汤中，不要再煮沸。
  fr:
    - Coupez le tofu en dés et {japanese_leek} en petits morceaux.
    - Portez l’eau à ébullition avec le dashi. Cuisez {japanese_leek} 3 minutes à feu moyen, puis ajoutez le tofu pour 1 minute.
    - Hors du feu, délayez le miso dans la soupe. Ne faites plus bouillir.
  ko:
    - 두부는 작게 깍둑썰고 {japanese_leek}은 잘게 썰어요.
    - 물에 다시 가루를 넣고 끓으면 {japanese_leek}을 넣어 중불에서 3분, 두부를 넣고 1분 더 끓여요.
    - 불을 끄고 미소를 풀어요. 다시 끓이지 않아요.
