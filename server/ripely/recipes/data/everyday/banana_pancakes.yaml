dish_type: sweet
picture: pancakes
minutes: 25
servings: 2
titles:
  en: Banana pancakes
  ja: バナナパンケーキ
  zh: 香蕉松饼
  fr: Pancakes à la banane
  ko: 바나나 팬케이크
ingredients:
  - food_id: banana
    quantity: 1
    unit: piece
  - food_id: flour
    quantity: 110
    unit: g
  - food_id: egg
    quantity: 1
    unit: piece
  - food_id: milk
    quantity: 130
    unit: ml
    alternatives: [low_fat_milk, skim_milk, soy_milk, oat_milk]
  - food_id: baking_powder
    quantity: 1
    unit: tsp
  - food_id: vegetable_oil
    quantity: 2
    unit: tsp
  - food_id: maple_syrup
    quantity: 1.5
    unit: tbsp
    optional: true
    alternatives: [honey]
steps:
  en:
    - Mash the banana and whisk in the eggs and {milk}. Stir in the flour and baking powder until just combined.
    - Lightly oil a pan over medium-low heat and drop in small ladles of batter.
    - Cook for 2 to 3 minutes, until bubbles open on top. Flip and cook for 2 more, until springy. Repeat with the rest.
  ja:
    - バナナをつぶし、卵と{milk}を混ぜる。小麦粉とベーキングパウダーを加えてさっくり混ぜる。
    - フライパンに油を薄くひいて弱めの中火で熱し、生地を小さく丸く流す。
    - 表面に穴があくまで2〜3分焼き、返して2分焼く。残りも同じように焼く。
  zh:
    - 香蕉压成泥，加鸡蛋和{milk}搅匀，再加面粉和泡打粉拌至无干粉。
    - 平底锅薄薄刷油，中小火烧热，舀入小勺面糊。
    - 煎2～3分钟至表面冒泡，翻面再煎2分钟。剩余的同样煎好。
  fr:
    - Écrasez la banane et fouettez avec les œufs et {milk}. Incorporez la farine et la levure chimique sans trop mélanger.
    - Huilez légèrement une poêle sur feu moyen-doux et versez de petites louches de pâte.
    - Cuisez 2 à 3 minutes, jusqu’à ce que des bulles éclatent. Retournez et cuisez 2 minutes. Recommencez avec le reste.
  ko:
    - 바나나를 으깨 달걀, {milk}과 섞고 밀가루와 베이킹파우더를 넣어 가볍게 섞어요.
    - 팬에 기름을 얇게 바르고 중약불에서 반죽을 작게 떠 올려요.
    - 기포가 올라올 때까지 2~3분 굽고 뒤집어 2분 더 구워요. 남은 반죽도 똑같이 구워요.
