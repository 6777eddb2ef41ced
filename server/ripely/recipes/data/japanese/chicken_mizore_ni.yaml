dish_type: stew
picture: poultry_leg
minutes: 25
servings: 2
titles:
  en: Chicken simmered in grated {daikon}
  ja: 鶏肉と{daikon}のみぞれ煮
  zh: '{daikon}泥煮鸡肉'
  fr: Poulet mijoté à {daikon}
  ko: 일본식 {daikon}즙 닭조림
ingredients:
  - food_id: chicken_breast
    quantity: 260
    unit: g
    alternatives: [chicken_thigh, chicken, chicken_tender]
  - food_id: daikon
    quantity: 250
    unit: g
    alternatives: [turnip]
  - food_id: soy_sauce
    quantity: 2
    unit: tsp
    alternatives: [ponzu]
  - food_id: mirin
    quantity: 1
    unit: tbsp
  - food_id: vegetable_oil
    quantity: 1
    unit: tsp
  - food_id: water
    quantity: 60
    unit: ml
  - food_id: green_onion
    quantity: 5
    unit: g
    optional: true
    alternatives: [shiso]
steps:
  en:
    - Peel and grate the {daikon}, keeping the juice. Cut the chicken on the slant into 1 cm slices.
    - Heat the oil over medium heat and brown the chicken for 2 minutes a side.
    - Add the {daikon}, water, {soy_sauce} and mirin. Simmer on low for 6 minutes, until the meat is cooked through.
  ja:
    - '{daikon}は皮をむいてすりおろし、汁も取っておく。鶏肉は1cm厚さのそぎ切りにする。'
    - 油を中火で熱し、鶏肉を片面2分ずつ焼く。
    - おろした{daikon}、水、{soy_sauce}、みりんを加え、弱火で6分、肉に火が通るまで煮る。
  zh:
    - '{daikon}去皮磨成泥，保留汁水。鸡肉斜切成1厘米厚的片。'
    - 中火热油，鸡肉每面煎2分钟。
    - 加入{daikon}泥、水、{soy_sauce}和味醂，小火煮6分钟至肉熟透。
  fr:
    - Épluchez et râpez finement {daikon} en gardant le jus. Coupez le poulet en biais, en tranches de 1 cm.
    - Chauffez l’huile à feu moyen et dorez le poulet 2 minutes par face.
    - Ajoutez {daikon}, l’eau, {soy_sauce} et le mirin. Laissez mijoter 6 minutes à feu doux, jusqu’à ce que la viande soit cuite à cœur.
  ko:
    - '{daikon}은 껍질을 벗겨 즙째 갈고 닭고기는 1cm 두께로 저며요.'
    - 중불에 기름을 달구고 닭고기를 한 면에 2분씩 구워요.
    - 간 {daikon}, 물, {soy_sauce}, 맛술을 넣고 약불에서 속까지 익도록 6분 조려요.
