dish_type: soup
picture: bowl_with_spoon
minutes: 35
servings: 2
titles:
  en: Clear beef soup with {daikon}
  ja: 牛肉と{daikon}のスープ
  zh: 韩式牛肉{daikon}汤
  fr: Soupe de bœuf à {daikon}
  ko: 소고기 {daikon} 맑은국
ingredients:
  - food_id: beef
    quantity: 150
    unit: g
    alternatives: [sliced_beef, beef_steak, beef_brisket, stewing_beef]
  - food_id: daikon
    quantity: 250
    unit: g
    alternatives: [turnip, napa_cabbage]
  - food_id: garlic
    quantity: 5
    unit: g
  - food_id: soup_soy_sauce
    quantity: 1
    unit: tbsp
    alternatives: [soy_sauce, fish_sauce]
  - food_id: vegetable_oil
    quantity: 1
    unit: tsp
  - food_id: water
    quantity: 750
    unit: ml
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
  - food_id: green_onion
    quantity: 10
    unit: g
    optional: true
steps:
  en:
    - Cut the beef and {daikon} into small, thin squares. Mince the garlic.
    - Heat the oil in a pot over medium heat and fry the meat for 2 minutes. Add the {daikon} and {soup_soy_sauce} and stir for 2 more.
    - Add the water, skim and simmer on medium-low for 25 minutes. Stir in the garlic and black pepper for the last 2.
  ja:
    - 牛肉と{daikon}は小さめの薄切りにする。にんにくはみじん切りにする。
    - 鍋に油を中火で熱して肉を2分炒め、{daikon}と{soup_soy_sauce}を加えて2分炒める。
    - 水を加えてアクを取り、弱めの中火で25分煮る。仕上がりの2分前ににんにくとこしょうを加える。
  zh:
    - 牛肉和{daikon}切成小薄片，蒜切末。
    - 中火热油，肉炒2分钟，加入{daikon}和{soup_soy_sauce}再炒2分钟。
    - 加水，撇去浮沫，中小火煮25分钟，出锅前2分钟放入蒜和黑胡椒。
  fr:
    - Coupez le bœuf et {daikon} en petits carrés fins. Hachez l’ail.
    - Chauffez l’huile à feu moyen dans une casserole et faites revenir la viande 2 minutes, puis 2 minutes avec {daikon} et {soup_soy_sauce}.
    - Ajoutez l’eau, écumez et laissez frémir 25 minutes. Ajoutez l’ail et le poivre 2 minutes avant la fin.
  ko:
    - 소고기와 {daikon}은 나박나박 썰고 마늘은 다져요.
    - 냄비에 기름을 두르고 중불에서 고기를 2분 볶다가 {daikon}과 {soup_soy_sauce}을 넣고 2분 더 볶아요.
    - 물을 붓고 거품을 걷으며 중약불에서 25분 끓여요. 불을 끄기 2분 전에 마늘과 후추를 넣어요.
