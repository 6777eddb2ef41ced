dish_type: pan_fried
picture: cut_of_meat
minutes: 15
servings: 2
titles:
  en: Ginger {sliced_pork}
  ja: '{sliced_pork}のしょうが焼き'
  zh: 日式姜烧{sliced_pork}
  fr: '{sliced_pork} au gingembre'
  ko: '{sliced_pork} 생강구이'
ingredients:
  - food_id: sliced_pork
    quantity: 250
    unit: g
    alternatives: [pork, pork_belly, pork_loin, pork_shoulder, chicken_thigh, chicken, chicken_breast, chicken_tender]
  - food_id: onion
    quantity: 0.5
    unit: piece
    alternatives: [red_onion, shallot]
  - food_id: ginger
    quantity: 15
    unit: g
  - food_id: soy_sauce
    quantity: 1.5
    unit: tbsp
  - food_id: mirin
    quantity: 1.5
    unit: tbsp
  - food_id: vegetable_oil
    quantity: 2
    unit: tsp
  - food_id: cabbage
    quantity: 100
    unit: g
    optional: true
    alternatives: [lettuce]
steps:
  en:
    - Slice the {sliced_pork} and {onion} thinly. Grate the ginger and mix it with the soy sauce and mirin.
    - Heat the oil over medium-high heat. Fry the {sliced_pork} and {onion} for 5 to 6 minutes, until no pink remains in the meat.
    - Pour in the sauce and toss for 1 minute, until glossy.
  ja:
    - '{sliced_pork}と{onion}は薄切りにする。しょうがをすりおろし、しょうゆ、みりんと混ぜる。'
    - 油を強めの中火で熱し、{sliced_pork}と{onion}を5〜6分、肉の赤みがなくなるまで焼く。
    - たれを加え、照りが出るまで1分からめる。
  zh:
    - '{sliced_pork}和{onion}切薄片。姜磨成泥，与生抽、味醂调成酱汁。'
    - 中大火热油，放入{sliced_pork}和{onion}煎炒5～6分钟，至肉完全熟透。
    - 倒入酱汁，翻炒1分钟至油亮。
  fr:
    - Émincez finement {sliced_pork} et {onion}. Râpez le gingembre et mélangez avec la sauce soja et le mirin.
    - Chauffez l’huile à feu assez vif. Faites revenir {sliced_pork} et {onion} 5 à 6 minutes, jusqu’à ce que la viande ne soit plus rosée.
    - Versez la sauce et remuez 1 minute pour bien laquer.
  ko:
    - '{sliced_pork}과 {onion}은 얇게 썰어요. 생강을 갈아 간장, 맛술과 섞어요.'
    - 중강불에 기름을 달구고 {sliced_pork}과 {onion}을 붉은 기가 없어질 때까지 5~6분 구워요.
    - 양념을 붓고 윤기가 나도록 1분간 볶아요.
