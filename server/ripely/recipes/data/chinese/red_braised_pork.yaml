dish_type: stew
picture: meat_on_bone
minutes: 80
servings: 4
titles:
  en: Red-braised {pork_belly}
  ja: '{pork_belly}の中華風しょうゆ煮込み'
  zh: 红烧{pork_belly}
  fr: '{pork_belly} au caramel de soja'
  ko: 중국식 {pork_belly} 간장조림
ingredients:
  - food_id: pork_belly
    quantity: 600
    unit: g
    alternatives: [pork_shoulder, pork_rib]
  - food_id: soy_sauce
    quantity: 3
    unit: tbsp
  - food_id: sugar
    quantity: 30
    unit: g
    alternatives: [rock_sugar, brown_sugar]
  - food_id: ginger
    quantity: 20
    unit: g
    alternatives: [green_onion]
  - food_id: vegetable_oil
    quantity: 1
    unit: tsp
  - food_id: water
    quantity: 600
    unit: ml
  - food_id: cilantro
    quantity: 5
    unit: g
    optional: true
steps:
  en:
    - Cut the {pork_belly} into 3 cm pieces. Boil for 3 minutes, rinse and pat dry. Slice the {ginger}.
    - Melt the sugar in the oil over low heat for 3 minutes, until amber. Carefully add the meat and turn over medium heat for 3 minutes.
    - Add the {ginger}, soy sauce and water. Cover and simmer on low for 55 minutes, until very tender.
    - Uncover and boil for about 8 minutes, stirring, until the sauce coats the meat.
  ja:
    - '{pork_belly}は3cm大に切り、3分下ゆでして洗い、水気を拭く。{ginger}は薄切りにする。'
    - 油と砂糖を弱火で3分、あめ色になるまで熱する。はねに注意して肉を入れ、中火で3分からめる。
    - '{ginger}、しょうゆ、水を加え、ふたをして弱火で55分、やわらかくなるまで煮る。'
    - ふたを取り、混ぜながら8分ほど煮詰めて照りを出す。
  zh:
    - '{pork_belly}切3厘米的块，焯水3分钟，洗净擦干。{ginger}切片。'
    - 油和糖小火炒3分钟至琥珀色，小心放入肉块，中火翻炒3分钟上色。
    - 加入{ginger}、生抽和水，加盖小火炖55分钟至软烂。
    - 开盖大火收汁约8分钟，不断翻动至汤汁裹住肉块。
  fr:
    - Coupez {pork_belly} en morceaux de 3 cm. Blanchissez 3 minutes, rincez et épongez. Émincez {ginger}.
    - Faites caraméliser le sucre dans l’huile 3 minutes à feu doux. Ajoutez la viande avec précaution et enrobez-la 3 minutes à feu moyen.
    - Ajoutez {ginger}, la sauce soja et l’eau. Couvrez et laissez mijoter 55 minutes à feu doux.
    - Découvrez et faites réduire environ 8 minutes en remuant, jusqu’à ce que la sauce nappe.
  ko:
    - '{pork_belly}은 3cm 크기로 썰어 3분 데친 뒤 헹구고 물기를 닦아요. {ginger}은 얇게 썰어요.'
    - 약불에서 기름에 설탕을 갈색이 나도록 3분 녹여요. 튀지 않게 고기를 넣고 중불에서 3분 볶아요.
    - '{ginger}, 간장, 물을 넣고 뚜껑을 덮어 약불에서 55분 푹 조려요.'
    - 뚜껑을 열고 저으며 8분쯤 졸여 윤기를 내요.
