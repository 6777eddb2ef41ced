dish_type: rice
picture: cooked_rice
minutes: 35
servings: 2
titles:
  en: Simmered {sliced_beef} rice bowl
  ja: '{sliced_beef}の甘辛丼'
  zh: 日式{sliced_beef}盖饭
  fr: Donburi à {sliced_beef}
  ko: 일본식 {sliced_beef} 덮밥
ingredients:
  - food_id: rice
    quantity: 150
    unit: g
  - food_id: sliced_beef
    quantity: 200
    unit: g
    alternatives: [beef, beef_steak, sliced_pork, pork, pork_belly, pork_loin, pork_shoulder]
  - food_id: onion
    quantity: 1
    unit: piece
    alternatives: [red_onion, shallot, japanese_leek]
  - food_id: soy_sauce
    quantity: 2
    unit: tbsp
  - food_id: mirin
    quantity: 2
    unit: tbsp
  - food_id: water
    quantity: 180
    unit: ml
  - food_id: shichimi
    quantity: 0.25
    unit: tsp
    optional: true
steps:
  en:
    - Rinse and cook the rice. Slice the {sliced_beef} as thinly as you can, and the {onion} into strips.
    - Simmer the {onion} in the water, soy sauce and mirin over medium heat for 5 minutes.
    - Add the {sliced_beef}, separating the slices. Skim, simmer on low for 8 minutes and spoon over the rice with some of the broth.
  ja:
    - 米は研いで炊く。{sliced_beef}はごく薄く切り、{onion}は細切りにする。
    - 鍋に水、しょうゆ、みりん、{onion}を入れ、中火で5分煮る。
    - '{sliced_beef}をほぐしながら加え、アクを取って弱火で8分煮る。煮汁ごとご飯にのせる。'
  zh:
    - 大米淘洗后煮成米饭。{sliced_beef}尽量切薄，{onion}切丝。
    - 锅中放水、生抽、味醂和{onion}，中火煮5分钟。
    - 放入{sliced_beef}拨散，撇去浮沫，小火煮8分钟，连汤汁浇在米饭上。
  fr:
    - Rincez et cuisez le riz. Tranchez {sliced_beef} le plus finement possible et émincez {onion}.
    - Faites mijoter {onion} 5 minutes à feu moyen dans l’eau, avec la sauce soja et le mirin.
    - Ajoutez {sliced_beef} en séparant les tranches. Écumez, cuisez 8 minutes à feu doux et servez sur le riz avec un peu de bouillon.
  ko:
    - 쌀을 씻어 밥을 지어요. {sliced_beef}은 아주 얇게 썰고 {onion}은 채 썰어요.
    - 냄비에 물, 간장, 맛술, {onion}을 넣고 중불에서 5분 끓여요.
    - '{sliced_beef}을 풀어 넣고 거품을 걷으며 약불에서 8분 조린 뒤 국물과 함께 밥에 올려요.'
