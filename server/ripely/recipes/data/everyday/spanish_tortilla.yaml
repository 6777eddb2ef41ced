dish_type: eggs
picture: cooking
minutes: 40
servings: 3
titles:
  en: Spanish omelet with {potato}
  ja: '{potato}のスペイン風オムレツ'
  zh: 西班牙{potato}蛋饼
  fr: Tortilla de {potato}
  ko: 스페인식 {potato} 오믈렛
ingredients:
  - food_id: potato
    quantity: 400
    unit: g
    alternatives: [sweet_potato]
  - food_id: onion
    quantity: 1
    unit: piece
    alternatives: [red_onion, shallot, leek]
  - food_id: egg
    quantity: 5
    unit: piece
  - food_id: olive_oil
    quantity: 3
    unit: tbsp
    alternatives: [vegetable_oil]
  - food_id: salt
    quantity: 0.5
    unit: tsp
  - food_id: parsley
    quantity: 3
    unit: g
    optional: true
steps:
  en:
    - Peel the {potato} and slice thinly with the {onion}. Cook in the {olive_oil}, covered, over medium-low heat for 18 minutes, turning now and then, until soft.
    - Beat the eggs with the salt and fold in the vegetables.
    - Return to the pan and cook on low for 7 minutes. Flip with the help of a plate and cook for 4 more, until set in the center.
  ja:
    - '{potato}は皮をむき、{onion}とともに薄切りにする。{olive_oil}でふたをして弱めの中火で18分、ときどき返しながらやわらかくする。'
    - 卵に塩を加えて溶き、野菜を混ぜる。
    - フライパンに戻して弱火で7分焼く。皿を使って返し、中まで固まるように4分焼く。
  zh:
    - '{potato}去皮，与{onion}都切薄片。用{olive_oil}加盖中小火煎18分钟，不时翻动至软。'
    - 鸡蛋加盐打散，拌入蔬菜。
    - 倒回锅中小火煎7分钟，借助盘子翻面，再煎4分钟至中心凝固。
  fr:
    - Épluchez {potato} et émincez, ainsi que {onion}. Cuisez 18 minutes dans {olive_oil}, à couvert et à feu doux, en remuant de temps en temps.
    - Battez les œufs avec le sel et incorporez les légumes.
    - Reversez dans la poêle et cuisez 7 minutes à feu doux. Retournez à l’aide d’une assiette et cuisez 4 minutes, jusqu’à ce que le centre soit pris.
  ko:
    - '{potato}은 껍질을 벗겨 {onion}과 함께 얇게 썰어요. {olive_oil}에 뚜껑을 덮고 가끔 뒤집으며 중약불에서 18분 익혀요.'
    - 달걀에 소금을 넣어 풀고 채소를 섞어요.
    - 팬에 다시 부어 약불에서 7분 익혀요. 접시를 대고 뒤집어 속까지 익도록 4분 더 구워요.
