dish_type: pan_fried
picture: cut_of_meat
minutes: 30
servings: 2
titles:
  en: Japanese hamburger steak
  ja: ハンバーグ
  zh: 日式汉堡排
  fr: Hambagu (steak haché japonais)
  ko: 함박스테이크
ingredients:
  - food_id: ground_meat
    quantity: 250
    unit: g
    alternatives: [ground_pork, ground_beef, ground_chicken, ground_turkey]
  - food_id: onion
    quantity: 0.5
    unit: piece
    alternatives: [red_onion, shallot]
  - food_id: egg
    quantity: 1
    unit: piece
  - food_id: panko
    quantity: 20
    unit: g
    alternatives: [breadcrumb]
  - food_id: ketchup
    quantity: 2
    unit: tbsp
    alternatives: [tonkatsu_sauce]
  - food_id: salt
    quantity: 0.25
    unit: tsp
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
  - food_id: vegetable_oil
    quantity: 2
    unit: tsp
  - food_id: water
    quantity: 4
    unit: tbsp
steps:
  en:
    - Chop the {onion} finely, soften in half the oil over medium heat for 4 minutes and cool.
    - Knead with the {ground_meat}, eggs, breadcrumbs, salt and black pepper until sticky. Shape into patties 2 cm thick.
    - Brown in the remaining oil over medium heat for 3 minutes. Turn, add the water, cover and cook on low for 8 minutes, until the center reaches 75°C (165°F).
    - Lift out the patties. Stir the {ketchup} into the juices, bubble for 1 minute and pour over.
  ja:
    - '{onion}はみじん切りにし、半量の油で中火で4分炒めて冷ます。'
    - '{ground_meat}、卵、パン粉、塩、こしょうと粘りが出るまで練り、2cm厚さの小判形にする。'
    - 残りの油で中火で3分焼く。返して水を加え、ふたをして弱火で8分、中心が75℃になるまで蒸し焼きにする。
    - 取り出して、肉汁に{ketchup}を混ぜて1分煮詰め、かける。
  zh:
    - '{onion}切末，用一半的油中火炒4分钟，放凉。'
    - 与{ground_meat}、鸡蛋、面包糠、盐和黑胡椒搅至上劲，做成2厘米厚的肉饼。
    - 用剩余的油中火煎3分钟，翻面加水，加盖小火焖8分钟，至中心达到75℃。
    - 盛出肉饼，锅中肉汁加{ketchup}煮1分钟，浇在上面。
  fr:
    - Hachez {onion}, faites fondre 4 minutes à feu moyen dans la moitié de l’huile et laissez refroidir.
    - Pétrissez avec {ground_meat}, les œufs, la chapelure, le sel et le poivre. Formez des palets de 2 cm d’épaisseur.
    - Dorez 3 minutes à feu moyen dans le reste d’huile. Retournez, ajoutez l’eau, couvrez et cuisez 8 minutes à feu doux, jusqu’à 75 °C à cœur.
    - Retirez les palets. Mélangez {ketchup} au jus, faites réduire 1 minute et nappez.
  ko:
    - '{onion}은 다져서 기름 절반에 중불로 4분 볶아 식혀요.'
    - '{ground_meat}, 달걀, 빵가루, 소금, 후추와 함께 끈기가 생기도록 치대고 2cm 두께로 빚어요.'
    - 남은 기름에 중불로 3분 구워요. 뒤집어 물을 붓고 뚜껑을 덮어 속이 75℃가 될 때까지 약불에서 8분 익혀요.
    - 고기를 꺼내고 육즙에 {ketchup}을 섞어 1분 졸여 끼얹어요.
