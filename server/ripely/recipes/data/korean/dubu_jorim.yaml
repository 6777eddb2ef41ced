dish_type: pan_fried
picture: shallow_pan_of_food
minutes: 20
servings: 2
titles:
  en: Korean braised tofu
  ja: 韓国風 豆腐の煮つけ
  zh: 韩式酱烧豆腐
  fr: Tofu braisé à la coréenne
  ko: 두부조림
ingredients:
  - food_id: tofu
    quantity: 350
    unit: g
  - food_id: green_onion
    quantity: 50
    unit: g
    alternatives: [japanese_leek, leek, onion]
  - food_id: garlic
    quantity: 5
    unit: g
  - food_id: soy_sauce
    quantity: 4
    unit: tsp
  - food_id: gochugaru
    quantity: 2
    unit: tsp
  - food_id: vegetable_oil
    quantity: 1
    unit: tbsp
  - food_id: water
    quantity: 120
    unit: ml
  - food_id: sesame_seed
    quantity: 1
    unit: tsp
    optional: true
steps:
  en:
    - Cut the tofu into 1 cm slices and pat dry. Chop the {green_onion} and garlic and mix with the soy sauce, gochugaru and water.
    - Heat the oil over medium heat and brown the tofu for 4 minutes a side.
    - Pour in the sauce and simmer on medium-low for 5 minutes, spooning it over the slices.
  ja:
    - 豆腐は1cm厚さに切って水気を拭く。{green_onion}とにんにくを刻み、しょうゆ、粉唐辛子、水と混ぜる。
    - 油を中火で熱し、豆腐を片面4分ずつ焼く。
    - たれを加え、かけながら弱めの中火で5分煮る。
  zh:
    - 豆腐切1厘米厚的片并擦干。{green_onion}和蒜切碎，与生抽、韩式辣椒粉和水调匀。
    - 中火热油，豆腐每面煎4分钟。
    - 倒入酱汁，中小火边淋边烧5分钟。
  fr:
    - Coupez le tofu en tranches de 1 cm et épongez. Hachez {green_onion} et l’ail et mélangez avec la sauce soja, le gochugaru et l’eau.
    - Chauffez l’huile à feu moyen et dorez le tofu 4 minutes par face.
    - Versez la sauce et laissez mijoter 5 minutes en arrosant.
  ko:
    - 두부는 1cm 두께로 썰어 물기를 닦아요. {green_onion}과 마늘을 다져 간장, 고춧가루, 물과 섞어요.
    - 중불에 기름을 달구고 두부를 한 면에 4분씩 구워요.
    - 양념장을 붓고 끼얹으며 중약불에서 5분 조려요.
