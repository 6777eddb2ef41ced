dish_type: eggs
picture: cooking
minutes: 10
servings: 2
titles:
  en: French omelet with {emmental_cheese}
  ja: '{emmental_cheese}のオムレツ'
  zh: 法式{emmental_cheese}蛋卷
  fr: Omelette à {emmental_cheese}
  ko: '{emmental_cheese} 오믈렛'
ingredients:
  - food_id: egg
    quantity: 5
    unit: piece
  - food_id: emmental_cheese
    quantity: 50
    unit: g
    alternatives: [gruyere_cheese, comte_cheese, cheddar_cheese, gouda_cheese, shredded_cheese, cheese, goat_cheese]
  - food_id: butter
    quantity: 10
    unit: g
    alternatives: [unsalted_butter, margarine, olive_oil]
  - food_id: salt
    quantity: 0.125
    unit: tsp
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
  - food_id: chive
    quantity: 5
    unit: g
    optional: true
    alternatives: [parsley]
steps:
  en:
    - Beat the eggs with the salt and black pepper. Grate or crumble the {emmental_cheese}.
    - Heat the {butter} over medium heat. Pour in the eggs and stir for 1 minute, drawing the edges to the center.
    - Scatter with the {emmental_cheese}, cook on low for 1 to 2 minutes, until just set, and fold.
  ja:
    - 卵に塩、こしょうを加えて溶く。{emmental_cheese}はおろすか細かくする。
    - '{butter}を中火で熱して卵液を流し、縁から中央に寄せるように1分混ぜる。'
    - '{emmental_cheese}を散らし、弱火で1〜2分、固まったら折りたたむ。'
  zh:
    - 鸡蛋加盐和黑胡椒打散。{emmental_cheese}擦丝或弄碎。
    - 中火烧热{butter}，倒入蛋液，从边缘往中间推1分钟。
    - 撒上{emmental_cheese}，小火煎1～2分钟至刚好凝固，对折。
  fr:
    - Battez les œufs avec le sel et le poivre. Râpez ou émiettez {emmental_cheese}.
    - Chauffez {butter} à feu moyen. Versez les œufs et remuez 1 minute en ramenant les bords vers le centre.
    - Répartissez {emmental_cheese}, laissez prendre 1 à 2 minutes à feu doux et repliez.
  ko:
    - 달걀에 소금과 후추를 넣고 풀어요. {emmental_cheese}은 갈거나 잘게 부숴요.
    - 중불에 {butter}을 달구고 달걀물을 부어 가장자리를 가운데로 모으며 1분 저어요.
    - '{emmental_cheese}을 뿌리고 약불에서 1~2분 익힌 뒤 반으로 접어요.'
