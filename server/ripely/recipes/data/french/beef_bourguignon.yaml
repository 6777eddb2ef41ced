dish_type: stew
picture: pot_of_food
minutes: 170
servings: 4
titles:
  en: Beef bourguignon
  ja: 牛肉の赤ワイン煮
  zh: 勃艮第红酒炖牛肉
  fr: Bœuf bourguignon
  ko: 뵈프 부르기뇽
ingredients:
  - food_id: stewing_beef
    quantity: 700
    unit: g
    alternatives: [beef, beef_brisket]
  - food_id: red_wine
    quantity: 500
    unit: ml
  - food_id: carrot
    quantity: 300
    unit: g
  - food_id: onion
    quantity: 1
    unit: piece
    alternatives: [red_onion, shallot]
  - food_id: mushroom
    quantity: 200
    unit: g
    alternatives: [shiitake_mushroom, shimeji_mushroom, maitake_mushroom, king_oyster_mushroom, oyster_mushroom]
  - food_id: flour
    quantity: 20
    unit: g
  - food_id: vegetable_oil
    quantity: 1.5
    unit: tbsp
  - food_id: water
    quantity: 250
    unit: ml
  - food_id: salt
    quantity: 0.75
    unit: tsp
  - food_id: black_pepper
    quantity: 0.25
    unit: tsp
  - food_id: parsley
    quantity: 5
    unit: g
    optional: true
    alternatives: [thyme]
steps:
  en:
    - Cut the beef into 4 cm cubes and season with the salt and black pepper. Cut the carrots, {onion} and {mushroom} into chunks.
    - Heat the oil in a pot over high heat and brown the meat in batches, about 10 minutes. Add the {onion} and flour and stir for 2 minutes.
    - Add the red wine, water and carrots and bring to a boil. Cover and simmer on low for 2 hours.
    - Add the {mushroom} and cook uncovered for 25 minutes, until the meat yields to a fork.
  ja:
    - 牛肉は4cm角に切って塩、こしょうをふる。にんじん、{onion}、{mushroom}は大きめに切る。
    - 鍋に油を強火で熱し、肉を数回に分けて10分ほど焼く。{onion}と小麦粉を加えて2分炒める。
    - 赤ワイン、水、にんじんを加えて煮立て、ふたをして弱火で2時間煮る。
    - '{mushroom}を加え、肉がほろっとするまでふたをせず25分煮る。'
  zh:
    - 牛肉切4厘米的块，撒盐和黑胡椒。胡萝卜、{onion}和{mushroom}切大块。
    - 大火热油，肉分批煎约10分钟至上色，加入{onion}和面粉炒2分钟。
    - 加入红葡萄酒、水和胡萝卜煮开，加盖小火炖2小时。
    - 放入{mushroom}，开盖再炖25分钟至肉酥烂。
  fr:
    - Coupez le bœuf en cubes de 4 cm, salez et poivrez. Coupez les carottes, {onion} et {mushroom} en morceaux.
    - Chauffez l’huile à feu vif dans une cocotte et dorez la viande en plusieurs fois, 10 minutes environ. Ajoutez {onion} et la farine et remuez 2 minutes.
    - Versez le vin rouge et l’eau, ajoutez les carottes et portez à ébullition. Couvrez et laissez mijoter 2 heures à feu doux.
    - Ajoutez {mushroom} et cuisez 25 minutes à découvert, jusqu’à ce que la viande soit fondante.
  ko:
    - 소고기는 4cm로 깍둑썰어 소금과 후추를 뿌려요. 당근, {onion}, {mushroom}은 큼직하게 썰어요.
    - 냄비에 기름을 두르고 센불에서 고기를 나눠 10분쯤 구워요. {onion}과 밀가루를 넣고 2분 볶아요.
    - 레드 와인, 물, 당근을 넣고 끓으면 뚜껑을 덮어 약불에서 2시간 끓여요.
    - '{mushroom}을 넣고 고기가 부드럽게 풀릴 때까지 뚜껑을 열고 25분 더 끓여요.'
