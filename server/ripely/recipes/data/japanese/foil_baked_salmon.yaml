dish_type: steamed
picture: fish
minutes: 25
servings: 2
titles:
  en: '{salmon} and mushrooms in foil'
  ja: '{salmon}ときのこのホイル焼き'
  zh: 锡纸菌菇焗{salmon}
  fr: Papillote de {salmon} aux champignons
  ko: '{salmon} 버섯 포일구이'
ingredients:
  - food_id: salmon
    quantity: 220
    unit: g
    alternatives: [trout, cod, white_fish, fish, pollock, haddock, sea_bass, sea_bream, tilapia]
  - food_id: shimeji_mushroom
    quantity: 100
    unit: g
    alternatives: [mushroom, shiitake_mushroom, maitake_mushroom, king_oyster_mushroom, oyster_mushroom, enoki_mushroom]
  - food_id: onion
    quantity: 0.5
    unit: piece
    alternatives: [red_onion, shallot, japanese_leek]
  - food_id: butter
    quantity: 10
    unit: g
    alternatives: [unsalted_butter, margarine]
  - food_id: salt
    quantity: 0.125
    unit: tsp
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
  - food_id: lemon
    quantity: 0.25
    unit: piece
    optional: true
steps:
  en:
    - Season the {salmon} with the salt and black pepper. Slice the {onion} thinly and trim and separate the {shimeji_mushroom}.
    - For each serving, layer the {onion}, {salmon}, {shimeji_mushroom} and {butter} on a sheet of foil and seal tightly.
    - Set the parcels in a frying pan, cover and cook over medium heat for 3 minutes, then on low for 12, until the fish is opaque and flakes.
  ja:
    - '{salmon}に塩、こしょうをふる。{onion}は薄切りにし、{shimeji_mushroom}は石づきを取って食べやすくする。'
    - 1人分ずつアルミホイルに{onion}、{salmon}、{shimeji_mushroom}、{butter}の順にのせ、しっかり包む。
    - フライパンに並べてふたをし、中火で3分、弱火で12分、魚の中心に火が通るまで蒸し焼きにする。
  zh:
    - '{salmon}撒盐和黑胡椒。{onion}切丝，{shimeji_mushroom}去根后分成小块。'
    - 按人数取锡纸，依次放上{onion}、{salmon}、{shimeji_mushroom}和{butter}，包紧。
    - 放入平底锅加盖，中火3分钟后转小火12分钟，至鱼肉熟透、一拨即散。
  fr:
    - Salez et poivrez {salmon}. Émincez {onion}, nettoyez et détaillez {shimeji_mushroom}.
    - Pour chaque part, superposez {onion}, {salmon}, {shimeji_mushroom} et {butter} sur une feuille d’aluminium et fermez bien.
    - Déposez dans une poêle, couvrez et cuisez 3 minutes à feu moyen, puis 12 à feu doux, jusqu’à ce que le poisson soit opaque et s’effeuille.
  ko:
    - '{salmon}에 소금과 후추를 뿌려요. {onion}은 채 썰고 {shimeji_mushroom}은 밑동을 잘라 손질해요.'
    - 1인분씩 포일에 {onion}, {salmon}, {shimeji_mushroom}, {butter}을 차례로 올리고 꼭 여며요.
    - 팬에 올려 뚜껑을 덮고 중불에서 3분, 약불에서 12분, 생선이 속까지 익도록 구워요.
