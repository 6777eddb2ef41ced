dish_type: soup
picture: bowl_with_spoon
minutes: 50
servings: 3
titles:
  en: Clear Korean chicken soup
  ja: タッコムタン（鶏の澄んだスープ）
  zh: 韩式清炖鸡汤
  fr: Bouillon de poulet à la coréenne
  ko: 닭곰탕
ingredients:
  - food_id: chicken
    quantity: 450
    unit: g
    alternatives: [chicken_drumstick, chicken_thigh, chicken_breast, chicken_tender]
  - food_id: onion
    quantity: 150
    unit: g
    alternatives: [red_onion, shallot, daikon]
  - food_id: garlic
    quantity: 25
    unit: g
  - food_id: green_onion
    quantity: 50
    unit: g
    alternatives: [japanese_leek, leek]
  - food_id: water
    quantity: 1300
    unit: ml
  - food_id: salt
    quantity: 0.5
    unit: tsp
  - food_id: black_pepper
    quantity: 0.25
    unit: tsp
steps:
  en:
    - Peel the {onion} and garlic and cut into large pieces. Bring to a boil with the chicken and water, and skim.
    - Half cover and simmer on low for 35 minutes, until the meat is cooked through and pulls apart.
    - Shred the meat, discarding any bones, and return it. Slice and add the {green_onion}, simmer for 3 minutes and season with the salt and black pepper.
  ja:
    - '{onion}とにんにくは皮をむいて大きめに切る。鶏肉、水と一緒に煮立ててアクを取る。'
    - ふたをずらしてのせ、肉に火が通ってほぐれるまで弱火で35分煮る。
    - 肉を裂き、骨があれば除いて戻す。刻んだ{green_onion}を加えて3分煮て、塩、こしょうで味をととのえる。
  zh:
    - '{onion}和蒜去皮切大块，与鸡肉和水一起煮开，撇去浮沫。'
    - 半盖锅盖，小火炖35分钟，至鸡肉熟透、容易撕开。
    - 鸡肉撕成丝，去骨后放回。加入切碎的{green_onion}煮3分钟，用盐和黑胡椒调味。
  fr:
    - Épluchez {onion} et l’ail et coupez grossièrement. Portez à ébullition avec le poulet et l’eau, et écumez.
    - Couvrez à demi et laissez frémir 35 minutes, jusqu’à ce que la viande s’effiloche.
    - Effilochez-la, retirez les os éventuels et remettez-la. Émincez {green_onion}, ajoutez et cuisez 3 minutes. Salez et poivrez.
  ko:
    - '{onion}과 마늘은 껍질을 벗겨 큼직하게 썰어요. 닭고기, 물과 함께 끓이고 거품을 걷어요.'
    - 뚜껑을 반쯤 덮고 고기가 푹 익도록 약불에서 35분 끓여요.
    - 뼈가 있으면 발라내고 살을 찢어 다시 넣어요. {green_onion}을 썰어 넣고 3분 끓인 뒤 소금과 후추로 간해요.
