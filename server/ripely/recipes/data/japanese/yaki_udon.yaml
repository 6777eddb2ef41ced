dish_type: noodles
picture: takeout_box
minutes: 15
servings: 2
titles:
  en: Stir-fried {udon_noodle} with {sliced_pork}
  ja: '{sliced_pork}の焼き{udon_noodle}'
  zh: 日式{sliced_pork}炒{udon_noodle}
  fr: Poêlée de {udon_noodle} à {sliced_pork}
  ko: '{sliced_pork} 볶음{udon_noodle}'
ingredients:
  - food_id: udon_noodle
    quantity: 400
    unit: g
    alternatives: [yakisoba_noodle]
  - food_id: sliced_pork
    quantity: 120
    unit: g
    alternatives: [pork, pork_belly, pork_loin, pork_shoulder, chicken_thigh, chicken, chicken_breast, chicken_tender, shrimp]
  - food_id: cabbage
    quantity: 180
    unit: g
    alternatives: [napa_cabbage, komatsuna, bean_sprout, bell_pepper, green_pepper]
  - food_id: soy_sauce
    quantity: 1.5
    unit: tbsp
    alternatives: [tonkatsu_sauce, worcestershire_sauce]
  - food_id: vegetable_oil
    quantity: 1
    unit: tbsp
  - food_id: water
    quantity: 3
    unit: tbsp
  - food_id: bonito_flake
    quantity: 2
    unit: g
    optional: true
    alternatives: [aonori]
steps:
  en:
    - Cut the {sliced_pork} and {cabbage} into thin, bite-size pieces.
    - Heat the oil over medium-high heat. Stir-fry the {sliced_pork} for 4 minutes, until cooked through, then add the {cabbage} for 2.
    - Add the {udon_noodle} and water, cover for 1 minute and loosen. Add the {soy_sauce} and stir-fry for 2 minutes.
  ja:
    - '{sliced_pork}と{cabbage}は食べやすく薄めに切る。'
    - 油を強めの中火で熱し、{sliced_pork}を4分、火が通るまで炒める。{cabbage}を加えて2分炒める。
    - '{udon_noodle}と水を加え、ふたをして1分蒸してほぐす。{soy_sauce}を加えて2分炒める。'
  zh:
    - '{sliced_pork}和{cabbage}切成适口的薄片。'
    - 中大火热油，{sliced_pork}炒4分钟至熟透，加入{cabbage}再炒2分钟。
    - 放入{udon_noodle}和水，加盖焖1分钟后拨散，加{soy_sauce}炒2分钟。
  fr:
    - Coupez {sliced_pork} et {cabbage} en fines bouchées.
    - Chauffez l’huile à feu assez vif. Faites sauter {sliced_pork} 4 minutes, jusqu’à cuisson complète, puis 2 minutes avec {cabbage}.
    - Ajoutez {udon_noodle} et l’eau, couvrez 1 minute et démêlez. Versez {soy_sauce} et faites sauter 2 minutes.
  ko:
    - '{sliced_pork}과 {cabbage}은 먹기 좋게 얇게 썰어요.'
    - 중강불에 기름을 달구고 {sliced_pork}을 속까지 익도록 4분 볶다가 {cabbage}을 넣고 2분 볶아요.
    - '{udon_noodle}과 물을 넣고 뚜껑을 덮어 1분 뒤에 풀어요. {soy_sauce}을 넣고 2분 볶아요.'
