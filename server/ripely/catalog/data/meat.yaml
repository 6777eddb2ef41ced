- id: chicken
  names:
    en: Chicken
    ja: 鶏肉
    zh: 鸡肉
    fr: Poulet
    ko: 닭고기
  aliases:
    en: [chicken pieces, diced chicken]
    ja: [とりにく, とり肉, チキン, 若鶏, 鶏こま]
    zh: [鸡块]
    fr: [volaille, émincé de poulet]
    ko: [닭, 닭볶음탕용, 볶음탕용 닭]
  picture: poultry_leg
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 270}
  shelf_life_source: FoodKeeper 118 (Chicken parts, legs or thighs)
  grams_per_unit: {pack: 400}
  grams_per_ml: 1
  allergens: [chicken]
  is_vegetarian: false
  nutrients:
    kcal: 215
    protein_g: 18.6
    fat_g: 15.1
    carbs_g: 0
    salt_g: 0.17
    source: USDA SR28 05006 (Chicken, broilers or fryers, meat and skin, raw)

- id: whole_chicken
  names:
    en: Whole chicken
    ja: 丸鶏
    zh: 整鸡
    fr: Poulet entier
    ko: 생닭
  aliases:
    en: [roasting chicken]
    ja: [まるどり]
    zh: [三黄鸡, 土鸡, 老母鸡, 鸡]
    fr: [poulet fermier, poulet PAC]
    ko: [영계, 토종닭, 백숙용 닭]
  picture: poultry_leg
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 360}
  shelf_life_source: FoodKeeper 113 (Chicken, whole)
  grams_per_unit: {piece: 1300}
  grams_per_ml: 1
  allergens: [chicken]
  is_vegetarian: false
  nutrients:
    kcal: 215
    protein_g: 18.6
    fat_g: 15.1
    carbs_g: 0
    salt_g: 0.17
    source: USDA SR28 05006 (Chicken, broilers or fryers, meat and skin, raw)

- id: chicken_breast
  names:
    en: Chicken breast
    ja: 鶏むね肉
    zh: 鸡胸肉
    fr: Filets de poulet
    ko: 닭가슴살
  aliases:
    en: [chicken breasts, chicken breast fillets, chicken fillets, boneless skinless chicken breast]
    ja: [とりむねにく, 鶏むね, 鶏胸肉, むね肉, 若鶏むね肉, 若どりむね, とりむね]
    zh: [鸡胸, 鸡大胸]
    fr: [filet de poulet, escalopes de poulet, escalope de poulet, blancs de poulet, blanc de poulet]
    ko: []
  picture: poultry_leg
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 270}
  shelf_life_source: FoodKeeper 117 (Chicken parts, breast halves, boneless)
  grams_per_unit: {pack: 450, piece: 220}
  grams_per_ml: 1
  allergens: [chicken]
  is_vegetarian: false
  nutrients:
    kcal: 120
    protein_g: 22.5
    fat_g: 2.6
    carbs_g: 0
    salt_g: 0.11
    source: USDA SR28 05062 (Chicken, broiler or fryers, breast, skinless, boneless, meat only, raw)

- id: chicken_thigh
  names:
    en: Chicken thighs
    ja: 鶏もも肉
    zh: 鸡腿肉
    fr: Cuisses de poulet
    ko: 닭다리살
  aliases:
    en: [chicken thigh fillets, chicken legs, chicken thigh]
    ja: [とりももにく, 鶏もも, もも肉, 若鶏もも肉, 若どりもも, とりもも]
    zh: [鸡腿, 去骨鸡腿]
    fr: [cuisse de poulet, hauts de cuisse de poulet, haut de cuisse]
    ko: [닭정육, 닭넓적다리]
  picture: poultry_leg
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 270}
  shelf_life_source: FoodKeeper 118 (Chicken parts, legs or thighs)
  grams_per_unit: {pack: 450, piece: 200}
  grams_per_ml: 1
  allergens: [chicken]
  is_vegetarian: false
  nutrients:
    kcal: 190
    protein_g: 16.6
    fat_g: 14.2
    carbs_g: 0
    salt_g: 0.2
    source: MEXT 11221 (<鳥肉類> にわとり [若どり･主品目] もも 皮つき 生)

- id: chicken_drumstick
  names:
    en: Chicken drumsticks
    ja: 骨付き鶏肉
    zh: 琵琶腿
    fr: Pilons de poulet
    ko: 닭다리
  aliases:
    en: [drumsticks, chicken drumstick]
    ja: [鶏ドラムスティック]
    zh: [鸡小腿]
    fr: [pilon de poulet, pilons]
    ko: [닭북채]
  picture: poultry_leg
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 270}
  shelf_life_source: FoodKeeper 118 (Chicken parts, legs or thighs)
  grams_per_unit: {pack: 600, piece: 90}
  grams_per_ml: 1
  allergens: [chicken]
  is_vegetarian: false
  nutrients:
    kcal: 161
    protein_g: 18.1
    fat_g: 9.2
    carbs_g: 0.1
    salt_g: 0.27
    source: USDA SR28 05066 (Chicken, broilers or fryers, drumstick, meat and skin, raw)

- id: chicken_wing
  names:
    en: Chicken wings
    ja: 手羽先
    zh: 鸡翅
    fr: Ailes de poulet
    ko: 닭날개
  aliases:
    en: [wings, chicken wing]
    ja: [てばさき, 手羽元, てばもと, 手羽中, 鶏手羽]
    zh: [鸡翅中, 鸡中翅, 翅根, 鸡翅根]
    fr: [aile de poulet, manchons de poulet]
    ko: [닭봉, 닭윙]
  picture: poultry_leg
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 270}
  shelf_life_source: FoodKeeper 118 (Chicken parts, legs or thighs)
  grams_per_unit: {pack: 450, piece: 45}
  grams_per_ml: 1
  allergens: [chicken]
  is_vegetarian: false
  nutrients:
    kcal: 191
    protein_g: 17.5
    fat_g: 12.8
    carbs_g: 0
    salt_g: 0.21
    source: USDA SR28 05100 (Chicken, broilers or fryers, wing, meat and skin, raw)

- id: chicken_tender
  names:
    en: Chicken tenders
    ja: ささみ
    zh: 鸡里脊
    fr: Aiguillettes de poulet
    ko: 닭안심
  aliases:
    en: [chicken tenderloins, mini fillets, chicken tender]
    ja: [鶏ささみ, ささ身]
    zh: [鸡小胸]
    fr: [aiguillette de poulet]
    ko: []
  picture: poultry_leg
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 270}
  shelf_life_source: FoodKeeper 117 (Chicken parts, breast halves, boneless)
  grams_per_unit: {pack: 250, piece: 50}
  grams_per_ml: 1
  allergens: [chicken]
  is_vegetarian: false
  nutrients:
    kcal: 98
    protein_g: 23.9
    fat_g: 0.8
    carbs_g: 0.1
    salt_g: 0.1
    source: MEXT 11227 (<鳥肉類> にわとり [若どり･副品目] ささみ 生)

- id: ground_chicken
  names:
    en: Ground chicken
    ja: 鶏ひき肉
    zh: 鸡肉馅
    fr: Poulet haché
    ko: 다진 닭고기
  aliases:
    en: [chicken mince, minced chicken]
    ja: [とりひきにく, 鶏挽肉, 鶏ミンチ]
    zh: [鸡肉末]
    fr: []
    ko: []
  picture: cut_of_meat
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 90}
  shelf_life_source: FoodKeeper 115 (Ground turkey or chicken)
  grams_per_unit: {pack: 300}
  grams_per_ml: 1
  allergens: [chicken]
  is_vegetarian: false
  nutrients:
    kcal: 171
    protein_g: 17.5
    fat_g: 12
    carbs_g: 0
    salt_g: 0.1
    source: MEXT 11230 (<鳥肉類> にわとり [二次品目] ひき肉 生)

- id: pork
  names:
    en: Pork
    ja: 豚肉
    zh: 猪肉
    fr: Porc
    ko: 돼지고기
  aliases:
    en: [diced pork, pork roast, pork leg]
    ja: [ぶたにく, ぶた肉, ポーク, 豚もも肉, 豚もも]
    zh: [瘦肉, 猪瘦肉, 后腿肉, 前腿肉, 肉丝]
    fr: [sauté de porc, viande de porc]
    ko: [돈육, 한돈, 뒷다리살, 돼지 찌개용]
  picture: cut_of_meat
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 120}
  shelf_life_source: FoodKeeper 75 (Pork, loin, cubes)
  grams_per_unit: {pack: 400}
  grams_per_ml: 1
  allergens: [pork]
  is_vegetarian: false
  nutrients:
    kcal: 171
    protein_g: 20.5
    fat_g: 10.2
    carbs_g: 0.2
    salt_g: 0.1
    source: MEXT 11130 (<畜肉類> ぶた [大型種肉] もも 脂身つき 生)

- id: pork_belly
  names:
    en: Pork belly
    ja: 豚バラ肉
    zh: 五花肉
    fr: Poitrine de porc
    ko: 삼겹살
  aliases:
    en: []
    ja: [ぶたばらにく, 豚バラ, ぶたばら, 豚バラスライス, 豚バラブロック, バラ肉]
    zh: [猪五花, 带皮五花肉]
    fr: []
    ko: [오겹살, 대패삼겹살, 돼지 삼겹살]
  picture: bacon
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 120}
  shelf_life_source: FoodKeeper 75 (Pork, loin, cubes)
  grams_per_unit: {pack: 300, slice: 20}
  grams_per_ml: 1
  allergens: [pork]
  is_vegetarian: false
  nutrients:
    kcal: 366
    protein_g: 14.4
    fat_g: 35.4
    carbs_g: 0.1
    salt_g: 0.1
    source: MEXT 11129 (<畜肉類> ぶた [大型種肉] ばら 脂身つき 生)

- id: pork_loin
  names:
    en: Pork loin
    ja: 豚ロース
    zh: 猪通脊
    fr: Rôti de porc
    ko: 돼지 등심
  aliases:
    en: [pork loin roast]
    ja: [ぶたロース, 豚ロース肉, とんかつ用豚肉]
    zh: [猪外脊]
    fr: [longe de porc]
    ko: [돈까스용 등심]
  picture: cut_of_meat
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 120}
  shelf_life_source: FoodKeeper 61 (Pork, loin roast, boneless)
  grams_per_unit: {pack: 400, piece: 120, slice: 30}
  grams_per_ml: 1
  allergens: [pork]
  is_vegetarian: false
  nutrients:
    kcal: 248
    protein_g: 19.3
    fat_g: 19.2
    carbs_g: 0.2
    salt_g: 0.1
    source: MEXT 11123 (<畜肉類> ぶた [大型種肉] ロース 脂身つき 生)

- id: pork_chop
  names:
    en: Pork chops
    ja: ポークチョップ
    zh: 猪排
    fr: Côtes de porc
    ko: 폭찹용 등심
  aliases:
    en: [pork steaks, pork loin steaks, pork chop]
    ja: [豚ロース厚切り]
    zh: [大排, 猪扒]
    fr: [côte de porc, côtelettes de porc]
    ko: [폭찹용 돼지고기]
  picture: cut_of_meat
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 120}
  shelf_life_source: FoodKeeper 63 (Pork, loin chops, bone-in)
  grams_per_unit: {piece: 170, pack: 500}
  grams_per_ml: 1
  allergens: [pork]
  is_vegetarian: false
  nutrients:
    kcal: 170
    protein_g: 20.7
    fat_g: 9
    carbs_g: 0
    salt_g: 0.14
    source: USDA SR28 10036 (Pork, fresh, loin, center loin (chops), bone-in, separable lean and fat, raw)

- id: pork_shoulder
  names:
    en: Pork shoulder
    ja: 豚肩ロース
    zh: 梅花肉
    fr: Échine de porc
    ko: 돼지 목살
  aliases:
    en: [pork butt, Boston butt]
    ja: [ぶたかたロース, 豚かたロース, 豚肩肉]
    zh: [猪肩肉, 前夹肉]
    fr: [épaule de porc, palette de porc]
    ko: [목살, 앞다리살, 돼지 앞다리, 목심]
  picture: cut_of_meat
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 120}
  shelf_life_source: FoodKeeper 74 (Pork, shoulder)
  grams_per_unit: {pack: 500}
  grams_per_ml: 1
  allergens: [pork]
  is_vegetarian: false
  nutrients:
    kcal: 237
    protein_g: 17.1
    fat_g: 19.2
    carbs_g: 0.1
    salt_g: 0.1
    source: MEXT 11119 (<畜肉類> ぶた [大型種肉] かたロース 脂身つき 生)

- id: pork_tenderloin
  names:
    en: Pork tenderloin
    ja: 豚ヒレ肉
    zh: 猪里脊
    fr: Filet mignon de porc
    ko: 돼지 안심
  aliases:
    en: [pork fillet]
    ja: [豚ヒレ, ぶたヒレ, ヒレ肉]
    zh: [里脊肉, 里脊]
    fr: [filet mignon]
    ko: []
  picture: cut_of_meat
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 120}
  shelf_life_source: FoodKeeper 67 (Pork, tenderloin)
  grams_per_unit: {piece: 450, pack: 300}
  grams_per_ml: 1
  allergens: [pork]
  is_vegetarian: false
  nutrients:
    kcal: 109
    protein_g: 20.9
    fat_g: 2.2
    carbs_g: 0
    salt_g: 0.13
    source: USDA SR28 10060 (Pork, fresh, loin, tenderloin, separable lean only, raw)

- id: pork_rib
  names:
    en: Pork ribs
    ja: スペアリブ
    zh: 排骨
    fr: Travers de porc
    ko: 돼지갈비
  aliases:
    en: [spare ribs, baby back ribs, ribs, pork rib]
    ja: [豚スペアリブ]
    zh: [猪排骨, 肋排, 小排]
    fr: []
    ko: [등갈비]
  picture: meat_on_bone
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 120}
  shelf_life_source: FoodKeeper 72 (Pork, ribs)
  grams_per_unit: {pack: 700}
  grams_per_ml: 1
  allergens: [pork]
  is_vegetarian: false
  nutrients:
    kcal: 277
    protein_g: 15.5
    fat_g: 23.4
    carbs_g: 0
    salt_g: 0.2
    source: USDA SR28 10088 (Pork, fresh, spareribs, separable lean and fat, raw)

- id: sliced_pork
  names:
    en: Thinly sliced pork
    ja: 豚こま切れ肉
    zh: 猪肉片
    fr: Émincé de porc
    ko: 불고기용 돼지고기
  aliases:
    en: [pork strips, sliced pork]
    ja: [豚こま, ぶたこま, 豚小間, 豚小間切れ, 豚こま切れ, 豚切り落とし, 豚切落し, 豚薄切り肉, 豚しゃぶ用]
    zh: [肉片]
    fr: []
    ko: [제육용 돼지고기, 돼지 불고기용]
  picture: bacon
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 2, freezer: 90}
  shelf_life_source: estimate
  grams_per_unit: {pack: 300, slice: 20}
  grams_per_ml: 1
  allergens: [pork]
  is_vegetarian: false
  nutrients:
    kcal: 201
    protein_g: 18.5
    fat_g: 14.6
    carbs_g: 0.2
    salt_g: 0.1
    source: MEXT 11115 (<畜肉類> ぶた [大型種肉] かた 脂身つき 生)

- id: ground_pork
  names:
    en: Ground pork
    ja: 豚ひき肉
    zh: 猪肉馅
    fr: Porc haché
    ko: 다진 돼지고기
  aliases:
    en: [pork mince, minced pork]
    ja: [ぶたひきにく, 豚挽肉, 豚ミンチ]
    zh: [猪肉末, 猪绞肉]
    fr: [chair à saucisse]
    ko: [돼지 다짐육]
  picture: cut_of_meat
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 90}
  shelf_life_source: FoodKeeper 73 (Pork, ground)
  grams_per_unit: {pack: 300}
  grams_per_ml: 1
  allergens: [pork]
  is_vegetarian: false
  nutrients:
    kcal: 209
    protein_g: 17.7
    fat_g: 17.2
    carbs_g: 0.1
    salt_g: 0.1
    source: MEXT 11163 (<畜肉類> ぶた [ひき肉] 生)

- id: beef
  names:
    en: Beef
    ja: 牛肉
    zh: 牛肉
    fr: Bœuf
    ko: 소고기
  aliases:
    en: [beef roast, beef joint, topside]
    ja: [ぎゅうにく, ビーフ, 牛もも肉, 和牛, 国産牛]
    zh: [黄牛肉]
    fr: [rôti de bœuf, viande de bœuf]
    ko: [쇠고기, 한우, 우둔살]
  picture: cut_of_meat
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 120}
  shelf_life_source: FoodKeeper 36 (Beef, round or rump roast)
  grams_per_unit: {pack: 400}
  grams_per_ml: 1
  allergens: [beef]
  is_vegetarian: false
  nutrients:
    kcal: 196
    protein_g: 19.5
    fat_g: 13.3
    carbs_g: 0.4
    salt_g: 0.1
    source: MEXT 11047 (<畜肉類> うし [乳用肥育牛肉] もも 脂身つき 生)

- id: beef_steak
  names:
    en: Steak
    ja: ステーキ肉
    zh: 牛排
    fr: Steak
    ko: 소 등심
  aliases:
    en: [sirloin steak, ribeye, ribeye steak, rump steak, fillet steak, flank steak, sirloin, beef steak]
    ja: [牛ステーキ, サーロイン, ステーキ]
    zh: [西冷牛排, 牛里脊, 眼肉]
    fr: [bifteck, entrecôte, faux-filet, bavette, rumsteck, pavé de bœuf]
    ko: [등심, 안심, 채끝, 스테이크, 부채살, 살치살]
  picture: cut_of_meat
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 120}
  shelf_life_source: FoodKeeper 40 (Beef, steaks)
  grams_per_unit: {piece: 220, pack: 440}
  grams_per_ml: 1
  allergens: [beef]
  is_vegetarian: false
  nutrients:
    kcal: 273
    protein_g: 17.4
    fat_g: 23.7
    carbs_g: 0.4
    salt_g: 0.1
    source: MEXT 11071 (<畜肉類> うし [輸入牛肉] サーロイン 脂身つき 生)

- id: sliced_beef
  names:
    en: Thinly sliced beef
    ja: 牛こま切れ肉
    zh: 肥牛
    fr: Émincé de bœuf
    ko: 불고기용 소고기
  aliases:
    en: [beef strips, stir-fry beef, shaved beef, sliced beef]
    ja: [牛こま, ぎゅうこま, 牛小間, 牛切り落とし, 牛切落し, 牛薄切り肉, 牛バラ, すき焼き用牛肉]
    zh: [肥牛卷, 牛肉片, 牛肉卷]
    fr: [carpaccio]
    ko: [불고기, 소불고기, 차돌박이, 우삼겹, 샤브샤브용 소고기, 소 불고기용]
  picture: bacon
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 2, freezer: 90}
  shelf_life_source: estimate
  grams_per_unit: {pack: 300, slice: 25}
  grams_per_ml: 1
  allergens: [beef]
  is_vegetarian: false
  nutrients:
    kcal: 231
    protein_g: 17.1
    fat_g: 19.8
    carbs_g: 0.3
    salt_g: 0.2
    source: MEXT 11030 (<畜肉類> うし [乳用肥育牛肉] かた 脂身つき 生)

- id: stewing_beef
  names:
    en: Stewing beef
    ja: 牛角切り肉
    zh: 牛肉块
    fr: Bœuf à braiser
    ko: 국거리용 소고기
  aliases:
    en: [beef stew meat, diced beef, chuck roast, braising steak, beef chuck]
    ja: [カレー用牛肉, 牛すね肉, 牛すじ]
    zh: [牛腱子, 牛腱]
    fr: [bœuf bourguignon, paleron, macreuse, gîte, pot-au-feu]
    ko: [국거리, 사태, 장조림용 소고기, 소 국거리]
  picture: cut_of_meat
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 120}
  shelf_life_source: FoodKeeper 41 (Beef, stew, cubes)
  grams_per_unit: {pack: 500}
  grams_per_ml: 1
  allergens: [beef]
  is_vegetarian: false
  nutrients:
    kcal: 128
    protein_g: 21.8
    fat_g: 4.5
    carbs_g: 0.2
    salt_g: 0.2
    source: USDA SR28 23093 (Beef, chuck for stew, separable lean and fat, all grades, raw)

- id: beef_brisket
  names:
    en: Beef brisket
    ja: 牛肩バラ肉
    zh: 牛腩
    fr: Poitrine de bœuf
    ko: 양지
  aliases:
    en: [brisket]
    ja: [牛ブリスケ]
    zh: []
    fr: []
    ko: [양지머리]
  picture: cut_of_meat
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 120}
  shelf_life_source: FoodKeeper 39 (Beef, chuck roast, brisket)
  grams_per_unit: {pack: 700}
  grams_per_ml: 1
  allergens: [beef]
  is_vegetarian: false
  nutrients:
    kcal: 251
    protein_g: 18.4
    fat_g: 19.1
    carbs_g: 0
    salt_g: 0.17
    source: USDA SR28 13803 (Beef, brisket, whole, separable lean and fat, trimmed to 1/8" fat, all grades, raw)

- id: beef_rib
  names:
    en: Beef short ribs
    ja: 牛カルビ
    zh: 牛肋条
    fr: Plat de côtes
    ko: 소갈비
  aliases:
    en: [short ribs, beef rib]
    ja: [カルビ, 焼肉用牛肉]
    zh: [牛小排, 牛仔骨]
    fr: []
    ko: [LA갈비, 갈비, 갈비살]
  picture: meat_on_bone
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 120}
  shelf_life_source: FoodKeeper 42 (Beef, short ribs)
  grams_per_unit: {pack: 600}
  grams_per_ml: 1
  allergens: [beef]
  is_vegetarian: false
  nutrients:
    kcal: 388
    protein_g: 14.4
    fat_g: 36.2
    carbs_g: 0
    salt_g: 0.12
    source: USDA SR28 13147 (Beef, rib, shortribs, separable lean and fat, choice, raw)

- id: ground_beef
  names:
    en: Ground beef
    ja: 牛ひき肉
    zh: 牛肉馅
    fr: Bœuf haché
    ko: 다진 소고기
  aliases:
    en: [beef mince, minced beef, mince, lean ground beef, ground chuck]
    ja: [ぎゅうひきにく, 牛挽肉, 牛ミンチ]
    zh: [牛肉末]
    fr: [viande hachée, haché de bœuf]
    ko: [소 다짐육]
  picture: cut_of_meat
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 90}
  shelf_life_source: FoodKeeper 43 (Beef, ground)
  grams_per_unit: {pack: 450}
  grams_per_ml: 1
  allergens: [beef]
  is_vegetarian: false
  nutrients:
    kcal: 215
    protein_g: 18.6
    fat_g: 15
    carbs_g: 0
    salt_g: 0.17
    source: USDA SR28 23567 (Beef, ground, 85% lean meat / 15% fat, raw)

- id: ground_meat
  names:
    en: Ground beef and pork
    ja: 合いびき肉
    zh: 肉馅
    fr: Haché porc et bœuf
    ko: 다짐육
  aliases:
    en: [minced meat, ground meat]
    ja: [あいびきにく, 合挽肉, 合い挽き肉, 合挽, ひき肉, 挽肉, ひきにく, ミンチ, 牛豚ひき肉]
    zh: [肉末, 绞肉]
    fr: [farce à légumes, farce]
    ko: [다진 고기, 간 고기]
  picture: cut_of_meat
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 90}
  shelf_life_source: FoodKeeper 43 (Beef, ground)
  grams_per_unit: {pack: 300}
  grams_per_ml: 1
  allergens: [beef, pork]
  is_vegetarian: false
  nutrients:
    kcal: 251
    protein_g: 17.1
    fat_g: 21.1
    carbs_g: 0.3
    salt_g: 0.2
    source: MEXT 11089 (<畜肉類> うし [ひき肉] 生)

- id: burger_patty
  names:
    en: Burger patties
    ja: ハンバーグ
    zh: 汉堡肉饼
    fr: Steaks hachés
    ko: 햄버거 패티
  aliases:
    en: [beef burgers, burgers, hamburger patties, burger patty]
    ja: [ハンバーガーパティ]
    zh: [牛肉饼]
    fr: [steak haché]
    ko: [함박스테이크, 떡갈비]
  picture: hamburger
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 90}
  shelf_life_source: FoodKeeper 43 (Beef, ground)
  grams_per_unit: {piece: 110, pack: 440}
  grams_per_ml: 1
  allergens: [gluten, egg, soy, milk, sulphite, beef, pork]
  is_vegetarian: false
  nutrients:
    kcal: 254
    protein_g: 17.2
    fat_g: 20
    carbs_g: 0
    salt_g: 0.17
    source: USDA SR28 23572 (Beef, ground, 80% lean meat / 20% fat, raw)

- id: veal
  names:
    en: Veal
    ja: 仔牛肉
    zh: 小牛肉
    fr: Veau
    ko: 송아지 고기
  aliases:
    en: [veal cutlet]
    ja: [子牛肉]
    zh: []
    fr: [escalopes de veau, escalope de veau, blanquette de veau, sauté de veau, rôti de veau]
    ko: []
  picture: cut_of_meat
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 120}
  shelf_life_source: FoodKeeper 56 (Veal, shoulder roast, boneless)
  grams_per_unit: {pack: 500, piece: 130}
  grams_per_ml: 1
  allergens: [beef]
  is_vegetarian: false
  nutrients:
    kcal: 144
    protein_g: 19.4
    fat_g: 6.8
    carbs_g: 0
    salt_g: 0.2
    source: USDA SR28 17088 (Veal, composite of trimmed retail cuts, separable lean and fat, raw)

- id: lamb
  names:
    en: Lamb
    ja: ラム肉
    zh: 羊肉
    fr: Agneau
    ko: 양고기
  aliases:
    en: [leg of lamb, lamb shoulder, mutton, diced lamb]
    ja: [羊肉, ラム, マトン, ジンギスカン]
    zh: [羊肉卷, 羊肉片, 羊腿]
    fr: [gigot, gigot d'agneau, épaule d'agneau]
    ko: []
  picture: meat_on_bone
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 120}
  shelf_life_source: FoodKeeper 53 (Lamb, stew meat, pieces)
  grams_per_unit: {pack: 500}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: false
  nutrients:
    kcal: 230
    protein_g: 17.9
    fat_g: 17.1
    carbs_g: 0
    salt_g: 0.14
    source: USDA SR28 17011 (Lamb, domestic, leg, whole (shank and sirloin), separable lean and fat, trimmed to 1/4" fat, choice, raw)

- id: lamb_chop
  names:
    en: Lamb chops
    ja: ラムチョップ
    zh: 羊排
    fr: Côtelettes d'agneau
    ko: 양갈비
  aliases:
    en: [rack of lamb, lamb chop]
    ja: []
    zh: []
    fr: [côtelette d'agneau, côtes d'agneau, côte d'agneau]
    ko: []
  picture: meat_on_bone
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 120}
  shelf_life_source: FoodKeeper 51 (Lamb, chops, ribs, or loin)
  grams_per_unit: {piece: 80, pack: 400}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: false
  nutrients:
    kcal: 287
    protein_g: 15.6
    fat_g: 25.9
    carbs_g: 0.2
    salt_g: 0.2
    source: MEXT 11202 (<畜肉類> めんよう [ラム] ロース 脂身つき 生)

- id: ground_lamb
  names:
    en: Ground lamb
    ja: ラムひき肉
    zh: 羊肉馅
    fr: Agneau haché
    ko: 다진 양고기
  aliases:
    en: [lamb mince, minced lamb]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: cut_of_meat
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 90}
  shelf_life_source: FoodKeeper 50 (Lamb, ground)
  grams_per_unit: {pack: 450}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: false
  nutrients:
    kcal: 282
    protein_g: 16.6
    fat_g: 23.4
    carbs_g: 0
    salt_g: 0.15
    source: USDA SR28 17224 (Lamb, ground, raw)

- id: turkey
  names:
    en: Turkey
    ja: 七面鳥
    zh: 火鸡肉
    fr: Dinde
    ko: 칠면조
  aliases:
    en: [turkey breast, turkey steaks]
    ja: [ターキー]
    zh: [火鸡]
    fr: [escalopes de dinde, escalope de dinde, filet de dinde]
    ko: []
  picture: poultry_leg
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 270}
  shelf_life_source: FoodKeeper 120 (Turkey parts, breast halves, boneless)
  grams_per_unit: {pack: 450, piece: 130}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: false
  nutrients:
    kcal: 143
    protein_g: 21.6
    fat_g: 5.6
    carbs_g: 0.1
    salt_g: 0.28
    source: USDA SR28 05165 (Turkey, whole, meat and skin, raw)

- id: ground_turkey
  names:
    en: Ground turkey
    ja: 七面鳥ひき肉
    zh: 火鸡肉馅
    fr: Dinde hachée
    ko: 다진 칠면조
  aliases:
    en: [turkey mince]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: cut_of_meat
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 90}
  shelf_life_source: FoodKeeper 115 (Ground turkey or chicken)
  grams_per_unit: {pack: 450}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: false
  nutrients:
    kcal: 148
    protein_g: 19.7
    fat_g: 7.7
    carbs_g: 0
    salt_g: 0.14
    source: USDA SR28 05305 (Ground turkey, raw)

- id: duck
  names:
    en: Duck
    ja: 鴨肉
    zh: 鸭肉
    fr: Canard
    ko: 오리고기
  aliases:
    en: [duck legs]
    ja: [かもにく, 合鴨]
    zh: [鸭, 鸭腿, 鸭子]
    fr: [cuisses de canard, cuisse de canard, confit de canard]
    ko: [오리, 훈제오리]
  picture: poultry_leg
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 180}
  shelf_life_source: FoodKeeper 123 (Duckling, domestic or wild, whole)
  grams_per_unit: {pack: 600, piece: 250}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: false
  nutrients:
    kcal: 404
    protein_g: 11.5
    fat_g: 39.3
    carbs_g: 0
    salt_g: 0.16
    source: USDA SR28 05139 (Duck, domesticated, meat and skin, raw)

- id: duck_breast
  names:
    en: Duck breast
    ja: 鴨ロース
    zh: 鸭胸肉
    fr: Magret de canard
    ko: 오리 가슴살
  aliases:
    en: []
    ja: [合鴨ロース]
    zh: [鸭胸]
    fr: [magret, filet de canard]
    ko: []
  picture: cut_of_meat
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 180}
  shelf_life_source: FoodKeeper 123 (Duckling, domestic or wild, whole)
  grams_per_unit: {piece: 350}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: false
  nutrients:
    kcal: 304
    protein_g: 14.2
    fat_g: 29
    carbs_g: 0.1
    salt_g: 0.2
    source: MEXT 11205 (<鳥肉類> かも あいがも 肉 皮つき 生)

- id: rabbit
  names:
    en: Rabbit
    ja: うさぎ肉
    zh: 兔肉
    fr: Lapin
    ko: 토끼고기
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: meat_on_bone
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 2, freezer: 270}
  shelf_life_source: FoodKeeper 595 (Rabbit, whole, fresh)
  grams_per_unit: {pack: 800}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: false
  nutrients:
    kcal: 136
    protein_g: 20.1
    fat_g: 5.5
    carbs_g: 0
    salt_g: 0.1
    source: USDA SR28 17177 (Game meat, rabbit, domesticated, composite of cuts, raw)

- id: liver
  names:
    en: Liver
    ja: レバー
    zh: 猪肝
    fr: Foie
    ko: 간
  aliases:
    en: [chicken livers, calf's liver]
    ja: [鶏レバー, 豚レバー]
    zh: [鸡肝]
    fr: [foies de volaille, foie de veau]
    ko: [돼지 간]
  picture: cut_of_meat
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 90}
  shelf_life_source: FoodKeeper 77 (Variety meats, liver, tongue, chitterlings, etc.)
  grams_per_unit: {pack: 300}
  grams_per_ml: 1
  allergens: [beef, pork, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 119
    protein_g: 16.9
    fat_g: 4.8
    carbs_g: 0.7
    salt_g: 0.18
    source: USDA SR28 05027 (Chicken, liver, all classes, raw)

- id: bacon
  names:
    en: Bacon
    ja: ベーコン
    zh: 培根
    fr: Bacon
    ko: 베이컨
  aliases:
    en: [streaky bacon, back bacon, smoked bacon, rashers]
    ja: [ハーフベーコン]
    zh: [腊肉]
    fr: [poitrine fumée, lard]
    ko: []
  picture: bacon
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 30}
  shelf_life_source: FoodKeeper 79 (Bacon)
  grams_per_unit: {pack: 200, slice: 20, piece: 20}
  grams_per_ml: 1
  allergens: [pork]
  is_vegetarian: false
  nutrients:
    kcal: 400
    protein_g: 12.9
    fat_g: 39.1
    carbs_g: 0.3
    salt_g: 2
    source: MEXT 11183 (<畜肉類> ぶた [ベーコン類] ばらベーコン)

- id: lardon
  names:
    en: Lardons
    ja: ブロックベーコン
    zh: 培根丁
    fr: Lardons
    ko: 베이컨 큐브
  aliases:
    en: [pancetta, bacon lardons, diced bacon, lardon]
    ja: [パンチェッタ]
    zh: []
    fr: [lardon, lardons fumés, lardons nature, allumettes, pancetta]
    ko: [판체타]
  picture: bacon
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 30}
  shelf_life_source: FoodKeeper 79 (Bacon)
  grams_per_unit: {pack: 200}
  grams_per_ml: 1
  allergens: [pork]
  is_vegetarian: false
  nutrients:
    kcal: 270
    protein_g: 16.6
    fat_g: 22.1
    carbs_g: 1
    salt_g: 2.72
    source: Ciqual 28501 (Lardoons, raw)

- id: ham
  names:
    en: Ham
    ja: ハム
    zh: 火腿
    fr: Jambon
    ko: 햄
  aliases:
    en: [cooked ham, sliced ham, deli ham, honey roast ham, gammon]
    ja: [ロースハム, ボンレスハム]
    zh: [火腿片]
    fr: [jambon blanc, jambon cuit, jambon de Paris, dés de jambon]
    ko: [슬라이스햄, 김밥햄]
  picture: bacon
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 30}
  shelf_life_source: FoodKeeper 515 (Ham, pre-packaged, luncheon/deli meat); estimate for fridge
  grams_per_unit: {pack: 160, slice: 25, piece: 25}
  grams_per_ml: 1
  allergens: [pork]
  is_vegetarian: false
  nutrients:
    kcal: 163
    protein_g: 16.6
    fat_g: 8.6
    carbs_g: 3.8
    salt_g: 2.86
    source: USDA SR28 07029 (Ham, sliced, regular (approximately 11% fat))

- id: prosciutto
  names:
    en: Prosciutto
    ja: 生ハム
    zh: 生火腿
    fr: Jambon cru
    ko: 생햄
  aliases:
    en: [Parma ham, Serrano ham, cured ham]
    ja: [なまハム, プロシュート]
    zh: [帕尔玛火腿, 金华火腿]
    fr: [jambon sec, jambon de Bayonne, jambon serrano]
    ko: [프로슈토, 하몽]
  picture: bacon
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 21, freezer: 30}
  shelf_life_source: FoodKeeper 675 (Prosciutto); estimate for fridge
  grams_per_unit: {pack: 80, slice: 15}
  grams_per_ml: 1
  allergens: [pork]
  is_vegetarian: false
  nutrients:
    kcal: 253
    protein_g: 25.7
    fat_g: 18.4
    carbs_g: 0
    salt_g: 5.6
    source: MEXT 11182 (<畜肉類> ぶた [ハム類] 生ハム 長期熟成)

- id: sausage
  names:
    en: Sausages
    ja: 生ソーセージ
    zh: 生香肠
    fr: Saucisses
    ko: 생소시지
  aliases:
    en: [pork sausages, Italian sausage, bratwurst, chipolatas, Cumberland sausages, sausage]
    ja: [生ウインナー]
    zh: [鲜肉肠]
    fr: [saucisse, chipolatas, chipolata, saucisse de Toulouse]
    ko: []
  picture: hot_dog
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 30}
  shelf_life_source: FoodKeeper 102 (Sausage, raw bulk type or patties)
  grams_per_unit: {pack: 400, piece: 65}
  grams_per_ml: 1
  allergens: [gluten, sulphite, pork]
  is_vegetarian: false
  nutrients:
    kcal: 288
    protein_g: 15.4
    fat_g: 24.8
    carbs_g: 0.9
    salt_g: 1.85
    source: USDA SR28 07063 (Pork sausage, link/patty, unprepared)

- id: frankfurter
  names:
    en: Hot dogs
    ja: ウインナー
    zh: 香肠
    fr: Saucisses de Strasbourg
    ko: 소시지
  aliases:
    en: [frankfurters, wieners, smoked sausage, kielbasa, frankfurter]
    ja: [ソーセージ, ウィンナー, シャウエッセン, アルトバイエルン, フランクフルト, あらびきウインナー]
    zh: [火腿肠, 热狗肠, 烤肠]
    fr: [knacks, knack, Knacki, saucisses de Francfort, saucisse fumée]
    ko: [비엔나 소시지, 소세지, 프랑크 소시지, 후랑크]
  picture: hot_dog
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 14, freezer: 30}
  shelf_life_source: FoodKeeper 98 (Hot dogs)
  grams_per_unit: {pack: 200, piece: 25}
  grams_per_ml: 1
  allergens: [soy, milk, beef, pork, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 319
    protein_g: 11.5
    fat_g: 30.6
    carbs_g: 3.3
    salt_g: 1.9
    source: MEXT 11186 (<畜肉類> ぶた [ソーセージ類] ウインナーソーセージ ウインナーソーセージ)

- id: merguez
  names:
    en: Merguez
    ja: メルゲーズ
    zh: 北非辣香肠
    fr: Merguez
    ko: 메르게즈
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: hot_dog
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 1, freezer: 30}
  shelf_life_source: FoodKeeper 102 (Sausage, raw bulk type or patties)
  grams_per_unit: {pack: 330, piece: 55}
  grams_per_ml: 1
  allergens: [sulphite, beef]
  is_vegetarian: false
  nutrients:
    kcal: 316
    protein_g: 13.5
    fat_g: 28
    carbs_g: 2.5
    salt_g: 1.48
    source: Ciqual 30150 (Merguez sausage, raw)

- id: chorizo
  names:
    en: Chorizo
    ja: チョリソー
    zh: 西班牙辣香肠
    fr: Chorizo
    ko: 초리소
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: hot_dog
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 14, freezer: 30}
  shelf_life_source: FoodKeeper 104 (Sausage, hard, dry (pepperoni), sliced)
  grams_per_unit: {piece: 225, slice: 5}
  grams_per_ml: 1
  allergens: [milk, beef, pork]
  is_vegetarian: false
  nutrients:
    kcal: 455
    protein_g: 24.1
    fat_g: 38.3
    carbs_g: 1.9
    salt_g: 3.09
    source: USDA SR28 07019 (Chorizo, pork and beef)

- id: salami
  names:
    en: Salami
    ja: サラミ
    zh: 萨拉米
    fr: Saucisson
    ko: 살라미
  aliases:
    en: []
    ja: [カルパス]
    zh: []
    fr: [saucisson sec, rosette, salami, saucisse sèche]
    ko: []
  picture: hot_dog
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 14, freezer: 30}
  shelf_life_source: FoodKeeper 516 (Salami, pre-packaged, luncheon/deli meat)
  grams_per_unit: {pack: 150, slice: 8, piece: 250}
  grams_per_ml: 1
  allergens: [milk, beef, pork]
  is_vegetarian: false
  nutrients:
    kcal: 378
    protein_g: 21.1
    fat_g: 31.6
    carbs_g: 0.7
    salt_g: 4.39
    source: USDA SR28 07072 (Salami, dry or hard, pork, beef)

- id: chinese_sausage
  names:
    en: Chinese sausage
    ja: 中華ソーセージ
    zh: 腊肠
    fr: Saucisse chinoise
    ko: 중국 소시지
  aliases:
    en: [lap cheong]
    ja: [腸詰]
    zh: [广式腊肠]
    fr: []
    ko: []
  picture: hot_dog
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 60, freezer: 180}
  shelf_life_source: estimate
  grams_per_unit: {pack: 250, piece: 40}
  grams_per_ml: 1
  allergens: [gluten, soy, pork]
  is_vegetarian: false
  nutrients:
    kcal: 467
    protein_g: 26.7
    fat_g: 42
    carbs_g: 2.6
    salt_g: 4.4
    source: MEXT 11188 (<畜肉類> ぶた [ソーセージ類] ドライソーセージ)

- id: blood_sausage
  names:
    en: Black pudding
    ja: ブラッドソーセージ
    zh: 血肠
    fr: Boudin noir
    ko: 순대
  aliases:
    en: [blood sausage]
    ja: []
    zh: []
    fr: [boudin]
    ko: []
  picture: hot_dog
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 4, freezer: 60}
  shelf_life_source: estimate
  grams_per_unit: {pack: 300, piece: 125}
  grams_per_ml: 1
  allergens: [gluten, soy, milk, pork]
  is_vegetarian: false
  nutrients:
    kcal: 379
    protein_g: 14.6
    fat_g: 34.5
    carbs_g: 1.3
    salt_g: 1.7
    source: USDA SR28 07005 (Blood sausage)

- id: deli_chicken
  names:
    en: Cooked chicken slices
    ja: サラダチキン
    zh: 即食鸡胸肉
    fr: Blanc de poulet en tranches
    ko: 훈제 닭가슴살
  aliases:
    en: [sliced chicken, deli chicken]
    ja: []
    zh: []
    fr: [jambon de poulet]
    ko: [닭가슴살 슬라이스]
  picture: poultry_leg
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 30}
  shelf_life_source: FoodKeeper 517 (Chicken, pre-packaged, luncheon/deli meat); estimate for fridge
  grams_per_unit: {pack: 120, slice: 25}
  grams_per_ml: 1
  allergens: [egg, soy, milk, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 79
    protein_g: 16.8
    fat_g: 0.4
    carbs_g: 2.2
    salt_g: 2.72
    source: USDA SR28 07933 (Chicken breast, oven-roasted, fat-free, sliced)

- id: deli_turkey
  names:
    en: Sliced turkey
    ja: ターキーハム
    zh: 火鸡肉片
    fr: Blanc de dinde
    ko: 칠면조 햄
  aliases:
    en: [turkey slices, deli turkey]
    ja: []
    zh: []
    fr: [jambon de dinde]
    ko: []
  picture: bacon
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 30}
  shelf_life_source: FoodKeeper 514 (Turkey, pre-packaged, luncheon/deli meat); estimate for fridge
  grams_per_unit: {pack: 200, slice: 25}
  grams_per_ml: 1
  allergens: []
  is_vegetarian: false
  nutrients:
    kcal: 106
    protein_g: 14.8
    fat_g: 3.8
    carbs_g: 2.2
    salt_g: 2.25
    source: USDA SR28 07081 (Turkey breast, sliced, prepackaged)

- id: roast_beef
  names:
    en: Roast beef
    ja: ローストビーフ
    zh: 酱牛肉
    fr: Rosbif
    ko: 로스트비프
  aliases:
    en: [pastrami]
    ja: []
    zh: [卤牛肉]
    fr: [pastrami]
    ko: []
  picture: cut_of_meat
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 30}
  shelf_life_source: FoodKeeper 184 (Luncheon meat or poultry, store-sliced)
  grams_per_unit: {pack: 120, slice: 20}
  grams_per_ml: 1
  allergens: [gluten, soy, beef]
  is_vegetarian: false
  nutrients:
    kcal: 190
    protein_g: 21.7
    fat_g: 11.7
    carbs_g: 0.9
    salt_g: 0.8
    source: MEXT 11104 (<畜肉類> うし [加工品] ローストビーフ)

- id: char_siu
  names:
    en: Char siu
    ja: チャーシュー
    zh: 叉烧
    fr: Porc laqué
    ko: 차슈
  aliases:
    en: [barbecue pork]
    ja: [焼豚, やきぶた]
    zh: [叉烧肉]
    fr: []
    ko: []
  picture: cut_of_meat
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 3, freezer: 30}
  shelf_life_source: FoodKeeper 184 (Luncheon meat or poultry, store-sliced)
  grams_per_unit: {pack: 200, slice: 15}
  grams_per_ml: 1
  allergens: [gluten, egg, soy, pork]
  is_vegetarian: false
  nutrients:
    kcal: 166
    protein_g: 19.4
    fat_g: 8.2
    carbs_g: 5.1
    salt_g: 2.4
    source: MEXT 11195 (<畜肉類> ぶた [その他] 焼き豚)

- id: pate
  names:
    en: Pâté
    ja: パテ
    zh: 肝酱
    fr: Pâté
    ko: 파테
  aliases:
    en: [liver pâté]
    ja: [レバーペースト]
    zh: []
    fr: [pâté de campagne, mousse de canard, foie gras]
    ko: []
  picture: canned_food
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 7}
  shelf_life_source: FoodKeeper 563 (Pate, meat)
  grams_per_unit: {pack: 180}
  grams_per_ml: 1
  allergens: [gluten, egg, milk, sulphite, beef, pork, chicken, gelatin]
  is_vegetarian: false
  nutrients:
    kcal: 323
    protein_g: 15.5
    fat_g: 28.2
    carbs_g: 1.5
    salt_g: 1.54
    source: Ciqual 8211 (Country-style pâté or terrine)

- id: rillettes
  names:
    en: Rillettes
    ja: リエット
    zh: 法式熟肉酱
    fr: Rillettes
    ko: 리예트
  aliases:
    en: []
    ja: []
    zh: []
    fr: [rillettes du Mans]
    ko: []
  picture: canned_food
  unit: jar
  location: fridge
  shelf_life_days: {fridge: 7}
  shelf_life_source: FoodKeeper 563 (Pate, meat)
  grams_per_unit: {jar: 220}
  grams_per_ml: 1
  allergens: [pork]
  is_vegetarian: false
  nutrients:
    kcal: 390
    protein_g: 14.3
    fat_g: 36.9
    carbs_g: 0.2
    salt_g: 1.6
    source: Ciqual 8000 (Rillettes, pork)

- id: meatball
  names:
    en: Meatballs
    ja: ミートボール
    zh: 肉丸
    fr: Boulettes de viande
    ko: 미트볼
  aliases:
    en: [meatball]
    ja: [肉団子, つくね]
    zh: [丸子, 牛肉丸, 贡丸]
    fr: [boulettes, boulettes de bœuf]
    ko: [동그랑땡, 완자]
  picture: falafel
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 2, freezer: 90}
  shelf_life_source: estimate
  grams_per_unit: {pack: 350, piece: 25}
  grams_per_ml: 1
  allergens: [gluten, egg, soy, milk, beef, pork, chicken]
  is_vegetarian: false
  nutrients:
    kcal: 286
    protein_g: 14.4
    fat_g: 22.2
    carbs_g: 8.1
    salt_g: 1.67
    source: USDA SR28 07972 (Meatballs, frozen, Italian style)

- id: pepperoni
  names:
    en: Pepperoni
    ja: ペパロニ
    zh: 意式辣肠
    fr: Pepperoni
    ko: 페퍼로니
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: bacon
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 21, freezer: 60}
  shelf_life_source: estimate
  grams_per_unit: {pack: 150, slice: 2}
  grams_per_ml: 1
  allergens: [beef, pork]
  is_vegetarian: false
  nutrients:
    kcal: 504
    protein_g: 19.2
    fat_g: 46.3
    carbs_g: 1.2
    salt_g: 3.96
    source: USDA SR28 07057 (Pepperoni, beef and pork, sliced)

- id: terrine
  names:
    en: Terrine
    ja: テリーヌ
    zh: 法式肉冻
    fr: Terrine
    ko: 테린
  aliases:
    en: []
    ja: []
    zh: []
    fr: [terrine de campagne]
    ko: []
  picture: cut_of_meat
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 7}
  shelf_life_source: estimate
  grams_per_unit: {pack: 180, jar: 180}
  grams_per_ml: 1
  allergens: [gluten, egg, milk, pork]
  is_vegetarian: false
  nutrients:
    kcal: 323
    protein_g: 15.5
    fat_g: 28.2
    carbs_g: 1.5
    salt_g: 1.54
    source: Ciqual 8211 (Country-style pâté or terrine)
