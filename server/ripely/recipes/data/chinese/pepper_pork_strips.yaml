dish_type: stir_fry
picture: shallow_pan_of_food
minutes: 20
servings: 2
titles:
  en: Shredded {pork_loin} with {green_pepper}
  ja: '{pork_loin}と{green_pepper}の細切り炒め'
  zh: '{green_pepper}炒{pork_loin}丝'
  fr: Émincé de {pork_loin} à {green_pepper}
  ko: '{pork_loin} {green_pepper} 볶음'
ingredients:
  - food_id: pork_loin
    quantity: 200
    unit: g
    alternatives: [sliced_pork, pork, pork_belly, pork_shoulder, pork_tenderloin, sliced_beef, beef, beef_steak, chicken_thigh, chicken, chicken_breast, chicken_tender]
  - food_id: green_pepper
    quantity: 200
    unit: g
    alternatives: [bell_pepper, celery, garlic_scape]
  - food_id: soy_sauce
    quantity: 4
    unit: tsp
    alternatives: [oyster_sauce]
  - food_id: cornstarch
    quantity: 2
    unit: tsp
    alternatives: [potato_starch]
  - food_id: vegetable_oil
    quantity: 4
    unit: tsp
steps:
  en:
    - Cut the {pork_loin} and {green_pepper} into thin strips. Mix the meat with the {cornstarch} and half the {soy_sauce} and leave for 10 minutes.
    - Heat the oil over high heat and stir-fry the meat for 3 minutes, until cooked through.
    - Add the {green_pepper} and stir-fry for 2 minutes. Add the remaining {soy_sauce} and toss.
  ja:
    - '{pork_loin}と{green_pepper}は細切りにする。肉に{cornstarch}と半量の{soy_sauce}をもみ込み、10分おく。'
    - 油を強火で熱し、肉をほぐしながら3分、火が通るまで炒める。
    - '{green_pepper}を加えて2分炒め、残りの{soy_sauce}をからめる。'
  zh:
    - '{pork_loin}和{green_pepper}切丝。肉丝加淀粉和一半的{soy_sauce}抓匀，腌10分钟。'
    - 大火热油，肉丝滑炒3分钟至熟透。
    - 加入{green_pepper}炒2分钟，淋入剩余的{soy_sauce}炒匀。
  fr:
    - Taillez {pork_loin} et {green_pepper} en fines lanières. Mélangez la viande avec la fécule et la moitié de {soy_sauce}, et laissez reposer 10 minutes.
    - Chauffez l’huile à feu vif et faites sauter la viande 3 minutes, jusqu’à cuisson complète.
    - Ajoutez {green_pepper} et faites sauter 2 minutes. Versez le reste de {soy_sauce} et mélangez.
  ko:
    - '{pork_loin}과 {green_pepper}은 채 썰어요. 고기에 전분과 {soy_sauce} 절반을 버무려 10분 재워요.'
    - 센불에 기름을 달구고 고기를 속까지 익도록 3분 볶아요.
    - '{green_pepper}을 넣고 2분 볶다가 남은 {soy_sauce}을 넣어 섞어요.'
