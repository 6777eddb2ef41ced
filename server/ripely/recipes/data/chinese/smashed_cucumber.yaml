dish_type: salad
picture: green_salad
minutes: 15
servings: 2
titles:
  en: Smashed {cucumber} with garlic
  ja: たたき{cucumber}の中華和え
  zh: 拍{cucumber}
  fr: Salade de {cucumber} à l’ail et au vinaigre
  ko: 중국식 {cucumber} 무침
ingredients:
  - food_id: cucumber
    quantity: 300
    unit: g
    alternatives: [radish]
  - food_id: garlic
    quantity: 8
    unit: g
  - food_id: black_vinegar
    quantity: 1
    unit: tbsp
    alternatives: [rice_vinegar, vinegar, apple_cider_vinegar]
  - food_id: soy_sauce
    quantity: 2
    unit: tsp
  - food_id: sesame_oil
    quantity: 1
    unit: tsp
    optional: true
    alternatives: [chili_oil]
steps:
  en:
    - Smash the {cucumber} with the flat of a knife and cut into bite-size pieces.
    - Mince the garlic and mix with the vinegar and soy sauce.
    - Toss everything together and chill for 10 minutes.
  ja:
    - '{cucumber}は包丁の腹でたたき、ひと口大に切る。'
    - にんにくをみじん切りにし、酢、しょうゆと混ぜる。
    - 全体を和え、冷蔵庫で10分なじませる。
  zh:
    - '{cucumber}用刀背拍裂，切成小块。'
    - 蒜切末，与醋、生抽调匀。
    - 全部拌匀，冷藏10分钟入味。
  fr:
    - Écrasez {cucumber} avec le plat d’un couteau et coupez en morceaux.
    - Hachez l’ail et mélangez avec le vinaigre et la sauce soja.
    - Mélangez le tout et placez 10 minutes au frais.
  ko:
    - '{cucumber}은 칼 옆면으로 두드려 한입 크기로 썰어요.'
    - 마늘을 다져 식초, 간장과 섞어요.
    - 모두 버무려 냉장고에 10분 두어요.
