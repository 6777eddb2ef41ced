dish_type: stir_fry
picture: shallow_pan_of_food
minutes: 15
servings: 2
titles:
  en: '{sliced_pork} and vegetable stir-fry'
  ja: '{sliced_pork}入り野菜炒め'
  zh: 日式{sliced_pork}炒时蔬
  fr: Sauté de {sliced_pork} aux légumes
  ko: '{sliced_pork} 채소볶음'
ingredients:
  - food_id: sliced_pork
    quantity: 150
    unit: g
    alternatives: [pork, pork_belly, pork_loin, pork_shoulder, chicken_thigh, chicken, chicken_breast, chicken_tender, sliced_beef, beef, beef_steak]
  - food_id: cabbage
    quantity: 200
    unit: g
    alternatives: [napa_cabbage, bok_choy, komatsuna]
  - food_id: bean_sprout
    quantity: 120
    unit: g
    alternatives: [onion, bell_pepper, green_pepper, carrot]
  - food_id: soy_sauce
    quantity: 1
    unit: tbsp
    alternatives: [oyster_sauce]
  - food_id: vegetable_oil
    quantity: 1
    unit: tbsp
  - food_id: black_pepper
    quantity: 0.25
    unit: tsp
steps:
  en:
    - Slice the {sliced_pork} thinly. Cut the {cabbage} into large pieces, and thinly slice any thick pieces of the {bean_sprout}.
    - Heat the oil over high heat and stir-fry the {sliced_pork} for 4 minutes, until cooked through.
    - Add the {cabbage} and {bean_sprout} and stir-fry for 3 minutes. Pour the {soy_sauce} around the edge of the pan, add the black pepper and toss.
  ja:
    - '{sliced_pork}は薄切り、{cabbage}はざく切りにする。{bean_sprout}は火が通りやすい大きさにそろえる。'
    - 油を強火で熱し、{sliced_pork}を4分、火が通るまで炒める。
    - '{cabbage}と{bean_sprout}を加えて3分炒める。鍋肌から{soy_sauce}を回し入れ、こしょうをふって混ぜる。'
  zh:
    - '{sliced_pork}切薄片，{cabbage}切大片，{bean_sprout}较粗的切成细条。'
    - 大火热油，将{sliced_pork}炒4分钟至熟透。
    - 加入{cabbage}和{bean_sprout}炒3分钟，沿锅边淋入{soy_sauce}，撒黑胡椒炒匀。
  fr:
    - Émincez {sliced_pork}. Coupez {cabbage} en gros morceaux et, au besoin, {bean_sprout} en lanières.
    - Chauffez l’huile à feu vif et faites sauter {sliced_pork} 4 minutes, jusqu’à cuisson complète.
    - Ajoutez {cabbage} et {bean_sprout} et faites sauter 3 minutes. Versez {soy_sauce}, poivrez et mélangez.
  ko:
    - '{sliced_pork}은 얇게, {cabbage}은 큼직하게 썰고 {bean_sprout}은 굵으면 채 썰어요.'
    - 센불에 기름을 달구고 {sliced_pork}을 속까지 익도록 4분 볶아요.
    - '{cabbage}과 {bean_sprout}을 넣고 3분 볶아요. 팬 가장자리에 {soy_sauce}을 두르고 후추를 뿌려 섞어요.'
