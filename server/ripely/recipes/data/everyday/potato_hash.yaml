dish_type: pan_fried
picture: potato
minutes: 30
servings: 2
titles:
  en: Potato hash with {sausage}
  ja: じゃがいもと{sausage}のハッシュ
  zh: '{sausage}煎土豆丁'
  fr: Poêlée de pommes de terre à {sausage}
  ko: 감자 {sausage} 해시
ingredients:
  - food_id: potato
    quantity: 450
    unit: g
  - food_id: sausage
    quantity: 120
    unit: g
    alternatives: [bacon, lardon, ham, mushroom]
  - food_id: onion
    quantity: 0.5
    unit: piece
    alternatives: [red_onion, shallot]
  - food_id: vegetable_oil
    quantity: 1
    unit: tbsp
  - food_id: salt
    quantity: 0.125
    unit: tsp
  - food_id: black_pepper
    quantity: 0.25
    unit: tsp
  - food_id: parsley
    quantity: 5
    unit: g
    optional: true
    alternatives: [chive]
steps:
  en:
    - Cut the potatoes into 1.5 cm cubes, boil for 5 minutes and drain well. Chop the {sausage} and {onion}.
    - Heat the oil over medium-high heat and fry the potatoes for 8 minutes, turning rarely, until crusty.
    - Add the {sausage} and {onion} and fry for 7 minutes, until browned and cooked through. Season with the salt and black pepper.
  ja:
    - じゃがいもは1.5cm角に切って5分ゆで、水気をよくきる。{sausage}と{onion}は小さく切る。
    - 油を強めの中火で熱し、じゃがいもをあまり動かさずに8分、カリッと焼く。
    - '{sausage}と{onion}を加え、火が通るまで7分炒めて、塩、こしょうをふる。'
  zh:
    - 土豆切1.5厘米的丁，煮5分钟后沥干。{sausage}和{onion}切小。
    - 中大火热油，土豆煎8分钟，少翻动，至外皮焦脆。
    - 加入{sausage}和{onion}炒7分钟至上色熟透，用盐和黑胡椒调味。
  fr:
    - Coupez les pommes de terre en dés de 1,5 cm, cuisez 5 minutes à l’eau bouillante et égouttez bien. Détaillez {sausage} et {onion}.
    - Chauffez l’huile à feu assez vif et faites rissoler les pommes de terre 8 minutes en remuant peu.
    - Ajoutez {sausage} et {onion} et poursuivez 7 minutes, jusqu’à ce que tout soit doré et cuit à cœur. Salez et poivrez.
  ko:
    - 감자는 1.5cm로 깍둑썰어 5분 삶고 물기를 빼요. {sausage}과 {onion}은 잘게 썰어요.
    - 중강불에 기름을 달구고 감자를 자주 뒤집지 말고 8분 바삭하게 구워요.
    - '{sausage}과 {onion}을 넣고 속까지 익도록 7분 볶은 뒤 소금과 후추로 간해요.'
