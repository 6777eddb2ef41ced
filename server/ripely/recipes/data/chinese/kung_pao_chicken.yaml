dish_type: stir_fry
picture: takeout_box
minutes: 25
servings: 2
titles:
  en: Kung pao chicken with {peanut}
  ja: 鶏肉と{peanut}のピリ辛炒め
  zh: 宫保鸡丁
  fr: Poulet kung pao à {peanut}
  ko: '{peanut} 궁바오지딩'
ingredients:
  - food_id: chicken_breast
    quantity: 280
    unit: g
    alternatives: [chicken_thigh, chicken, chicken_tender]
  - food_id: peanut
    quantity: 35
    unit: g
    alternatives: [cashew]
  - food_id: dried_chili
    quantity: 3
    unit: g
    alternatives: [chili_flake, chili_pepper]
  - food_id: soy_sauce
    quantity: 1.5
    unit: tbsp
  - food_id: black_vinegar
    quantity: 1
    unit: tbsp
    alternatives: [rice_vinegar, vinegar, apple_cider_vinegar]
  - food_id: sugar
    quantity: 1
    unit: tbsp
    alternatives: [brown_sugar, honey]
  - food_id: cornstarch
    quantity: 2
    unit: tsp
    alternatives: [potato_starch]
  - food_id: vegetable_oil
    quantity: 1
    unit: tbsp
  - food_id: green_onion
    quantity: 20
    unit: g
    optional: true
steps:
  en:
    - Cut the chicken into 1.5 cm cubes, mix with the {cornstarch} and half the soy sauce and leave for 10 minutes. Mix the remaining soy sauce with the vinegar and {sugar}.
    - Warm the oil and {dried_chili} over medium heat for 20 seconds. Add the chicken and stir-fry on high for 5 minutes, until cooked through.
    - Add the sauce and {peanut} and toss for 1 minute, until glazed.
  ja:
    - 鶏肉は1.5cm角に切り、{cornstarch}と半量のしょうゆをもみ込んで10分おく。残りのしょうゆは酢、{sugar}と混ぜる。
    - 油と{dried_chili}を中火で20秒熱し、鶏肉を加えて強火で5分、火が通るまで炒める。
    - 合わせ調味料と{peanut}を加え、1分からめる。
  zh:
    - 鸡肉切1.5厘米的丁，加淀粉和一半的生抽腌10分钟。剩余的生抽与醋、{sugar}调成碗汁。
    - 中火用油将{dried_chili}煸香20秒，放入鸡丁，大火炒5分钟至熟透。
    - 倒入碗汁和{peanut}，翻炒1分钟至裹匀。
  fr:
    - Coupez le poulet en dés de 1,5 cm et laissez mariner 10 minutes avec la fécule et la moitié de la sauce soja. Mélangez le reste avec le vinaigre et {sugar}.
    - Chauffez l’huile et {dried_chili} 20 secondes à feu moyen. Ajoutez le poulet et faites sauter 5 minutes à feu vif, jusqu’à cuisson complète.
    - Ajoutez la sauce et {peanut} et remuez 1 minute pour laquer.
  ko:
    - 닭고기는 1.5cm로 깍둑썰어 전분과 간장 절반에 10분 재워요. 남은 간장은 식초, {sugar}과 섞어요.
    - 중불에서 기름에 {dried_chili}을 20초 볶아 향을 내고 닭고기를 넣어 센불에서 속까지 익도록 5분 볶아요.
    - 양념과 {peanut}을 넣고 1분간 버무려요.
