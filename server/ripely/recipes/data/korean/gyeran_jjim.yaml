dish_type: eggs
picture: egg
minutes: 15
servings: 2
titles:
  en: Fluffy Korean steamed eggs
  ja: ケランチム
  zh: 韩式鸡蛋羹
  fr: Œufs soufflés à la coréenne
  ko: 뚝배기 달걀찜
ingredients:
  - food_id: egg
    quantity: 4
    unit: piece
  - food_id: green_onion
    quantity: 30
    unit: g
    alternatives: [japanese_leek, leek, carrot, onion]
  - food_id: water
    quantity: 160
    unit: ml
  - food_id: salt
    quantity: 0.25
    unit: tsp
  - food_id: sesame_oil
    quantity: 0.5
    unit: tsp
    optional: true
steps:
  en:
    - Chop the {green_onion} finely and beat with the eggs, water and salt.
    - Pour into a small, heavy pot and stir over medium heat for 4 minutes, scraping the bottom, until mostly set.
    - Cover with a domed lid or heatproof bowl and cook on the lowest heat for 3 minutes, until puffed and set.
  ja:
    - '{green_onion}はみじん切りにし、卵、水、塩とよく混ぜる。'
    - 小さな厚手の鍋に入れ、底をこそげながら中火で4分、八分どおり固まるまで混ぜる。
    - 深いふたか耐熱の器をかぶせ、ごく弱火で3分、ふくらんで固まるまで加熱する。
  zh:
    - '{green_onion}切碎，与鸡蛋、水和盐打匀。'
    - 倒入小砂锅，中火边刮锅底边搅4分钟，至八成凝固。
    - 扣上高盖或耐热碗，最小火焖3分钟至蓬起熟透。
  fr:
    - Hachez finement {green_onion} et battez avec les œufs, l’eau et le sel.
    - Versez dans une petite casserole épaisse et remuez 4 minutes à feu moyen en raclant le fond, jusqu’à ce que ce soit presque pris.
    - Couvrez d’un bol résistant à la chaleur et laissez gonfler et prendre 3 minutes à feu très doux.
  ko:
    - '{green_onion}을 잘게 다져 달걀, 물, 소금과 잘 섞어요.'
    - 뚝배기에 붓고 바닥을 긁어 가며 중불에서 거의 익을 때까지 4분 저어요.
    - 오목한 내열 그릇을 덮고 아주 약한 불에서 부풀어 익도록 3분 두어요.
