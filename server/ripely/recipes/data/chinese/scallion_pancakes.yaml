dish_type: pan_fried
picture: flatbread
minutes: 50
servings: 2
titles:
  en: Flaky pancakes with {green_onion}
  ja: '{green_onion}の中華おやき'
  zh: '{green_onion}油饼'
  fr: Galettes feuilletées à {green_onion}
  ko: 중국식 {green_onion} 전병
ingredients:
  - food_id: flour
    quantity: 160
    unit: g
    alternatives: [bread_flour]
  - food_id: green_onion
    quantity: 50
    unit: g
    alternatives: [japanese_leek, garlic_chive]
  - food_id: water
    quantity: 100
    unit: ml
  - food_id: vegetable_oil
    quantity: 2
    unit: tbsp
  - food_id: salt
    quantity: 0.33
    unit: tsp
steps:
  en:
    - Heat the water until very hot, stir it into the flour and knead for 5 minutes once cool enough. Cover and rest for 25 minutes. Chop the {green_onion} finely.
    - Divide the dough, one piece per serving, and roll thin. Brush with half the oil and scatter with the salt and {green_onion}.
    - Roll each into a rope, coil it and flatten to 5 mm.
    - Fry in the remaining oil over medium heat for 3 to 4 minutes a side, until crisp and golden.
  ja:
    - 水を熱湯にして小麦粉に混ぜ、触れる温度になったら5分こねる。覆って25分休ませる。{green_onion}は小口切りにする。
    - 生地を人数分に分けて薄くのばし、半量の油を塗って塩と{green_onion}を散らす。
    - 棒状に巻いてから渦巻きにし、5mm厚さにのばす。
    - 残りの油で、中火で片面3〜4分ずつカリッと焼く。
  zh:
    - 水烧热后倒入面粉中搅匀，不烫手时揉5分钟，盖好醒25分钟。{green_onion}切碎。
    - 面团按人数分份擀薄，刷上一半的油，撒盐和{green_onion}。
    - 卷成长条再盘成圆，擀成5毫米厚。
    - 用剩余的油中火每面烙3～4分钟至金黄酥脆。
  fr:
    - Chauffez bien l’eau, versez-la sur la farine, laissez tiédir et pétrissez 5 minutes. Couvrez et laissez reposer 25 minutes. Ciselez {green_onion}.
    - Faites un pâton par personne et étalez finement. Badigeonnez de la moitié de l’huile, salez et répartissez {green_onion}.
    - Roulez en boudin, enroulez en escargot et aplatissez à 5 mm.
    - Dorez 3 à 4 minutes par face à feu moyen dans le reste d’huile.
  ko:
    - 물을 뜨겁게 데워 밀가루에 섞고 한 김 식으면 5분 치대요. 덮어서 25분 두고 {green_onion}은 송송 썰어요.
    - 반죽을 인원수대로 나눠 얇게 밀고 기름 절반을 바른 뒤 소금과 {green_onion}을 뿌려요.
    - 길게 말아 달팽이 모양으로 감고 5mm 두께로 밀어요.
    - 남은 기름에 중불로 한 면에 3~4분씩 바삭하게 구워요.
