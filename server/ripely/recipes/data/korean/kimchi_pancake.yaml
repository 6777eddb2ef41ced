dish_type: pan_fried
picture: flatbread
minutes: 20
servings: 2
titles:
  en: Kimchi pancakes
  ja: キムチチヂミ
  zh: 泡菜饼
  fr: Galettes au kimchi
  ko: 김치전
ingredients:
  - food_id: kimchi
    quantity: 180
    unit: g
  - food_id: flour
    quantity: 110
    unit: g
  - food_id: onion
    quantity: 60
    unit: g
    alternatives: [red_onion, shallot, green_onion, japanese_leek, leek, garlic_chive]
  - food_id: water
    quantity: 140
    unit: ml
  - food_id: vegetable_oil
    quantity: 2
    unit: tbsp
steps:
  en:
    - Chop the kimchi and slice the {onion} thinly. Stir into the flour with the water, very cold, until just combined.
    - Heat a little of the oil over medium-high heat and spread a thin layer of batter. Fry for 3 minutes, until the edges crisp.
    - Flip and fry for 3 minutes, until cooked in the middle. Repeat with the remaining oil and batter.
  ja:
    - キムチは刻み、{onion}は細く切る。小麦粉、よく冷やした水と一緒にさっくり混ぜる。
    - 油適量を強めの中火で熱し、生地を薄く広げて縁がカリッとするまで3分焼く。
    - 返して3分、中まで火を通す。残りも同じように焼く。
  zh:
    - 泡菜切碎，{onion}切细，与面粉和冰凉的水略微拌匀。
    - 中大火烧热部分油，把面糊摊薄，煎3分钟至边缘酥脆。
    - 翻面再煎3分钟至熟透。用剩余的油和面糊重复。
  fr:
    - Hachez le kimchi et émincez {onion}. Mélangez rapidement avec la farine et l’eau bien froide.
    - Chauffez un peu d’huile à feu assez vif et étalez une fine couche de pâte. Cuisez 3 minutes, jusqu’à ce que les bords croustillent.
    - Retournez et cuisez encore 3 minutes. Recommencez avec le reste d’huile et de pâte.
  ko:
    - 김치는 잘게, {onion}은 가늘게 썰어 밀가루, 찬물과 가볍게 섞어요.
    - 중강불에 기름을 두르고 반죽을 얇게 펴 가장자리가 바삭해지도록 3분 부쳐요.
    - 뒤집어 속까지 익도록 3분 더 부쳐요. 남은 반죽도 똑같이 부쳐요.
