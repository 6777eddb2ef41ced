- id: milk
  names:
    en: Milk
    ja: 牛乳
    zh: 牛奶
    fr: Lait
    ko: 우유
  aliases:
    en: [whole milk, fresh milk, full fat milk, full cream milk, cow's milk, lactose-free milk, Lactaid, Cravendale]
    ja: [ぎゅうにゅう, ミルク, おいしい牛乳, 成分無調整牛乳, 特濃牛乳]
    zh: [纯牛奶, 鲜牛奶, 鲜奶, 全脂牛奶, 纯奶, 特仑苏, 金典]
    fr: [lait entier, lait frais, lait UHT, Lactel, Candia]
    ko: [흰우유, 서울우유, 멸균우유, 밀크]
  picture: glass_of_milk
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 90}
  shelf_life_source: FoodKeeper 27 (Milk, plain or flavored); estimate for fridge
  grams_per_unit: {bottle: 1030, pack: 1030, box: 1030}
  grams_per_ml: 1.03
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 61
    protein_g: 3.1
    fat_g: 3.3
    carbs_g: 4.8
    salt_g: 0.11
    source: USDA SR28 01211 (Milk, whole, 3.25% milkfat, without added vitamin A and vitamin D)

- id: low_fat_milk
  names:
    en: Low-fat milk
    ja: 低脂肪乳
    zh: 低脂牛奶
    fr: Lait demi-écrémé
    ko: 저지방 우유
  aliases:
    en: [semi-skimmed milk, 2% milk, 1% milk, reduced fat milk, semi skimmed]
    ja: [低脂肪牛乳, ていしぼうにゅう]
    zh: [低脂奶]
    fr: [lait 1/2 écrémé, demi-écrémé]
    ko: []
  picture: glass_of_milk
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 90}
  shelf_life_source: FoodKeeper 27 (Milk, plain or flavored); estimate for fridge
  grams_per_unit: {bottle: 1030, pack: 1030}
  grams_per_ml: 1.03
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 50
    protein_g: 3.3
    fat_g: 2
    carbs_g: 4.8
    salt_g: 0.12
    source: USDA SR28 01079 (Milk, reduced fat, fluid, 2% milkfat, with added vitamin A and vitamin D)

- id: skim_milk
  names:
    en: Skim milk
    ja: 無脂肪乳
    zh: 脱脂牛奶
    fr: Lait écrémé
    ko: 무지방 우유
  aliases:
    en: [skimmed milk, fat free milk, nonfat milk]
    ja: [無脂肪牛乳, むしぼうにゅう]
    zh: [脱脂奶]
    fr: []
    ko: []
  picture: glass_of_milk
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 90}
  shelf_life_source: FoodKeeper 27 (Milk, plain or flavored); estimate for fridge
  grams_per_unit: {bottle: 1030, pack: 1030}
  grams_per_ml: 1.03
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 34
    protein_g: 3.4
    fat_g: 0.1
    carbs_g: 5
    salt_g: 0.1
    source: USDA SR28 01085 (Milk, nonfat, fluid, with added vitamin A and vitamin D (fat free or skim))

- id: flavored_milk
  names:
    en: Flavored milk
    ja: 乳飲料
    zh: 风味奶
    fr: Lait aromatisé
    ko: 가공우유
  aliases:
    en: [flavoured milk, chocolate milk, strawberry milk, banana milk, milkshake]
    ja: [いちごミルク, いちごオレ, フルーツ牛乳]
    zh: [巧克力奶, 早餐奶, 旺仔牛奶, 草莓牛奶]
    fr: [lait chocolaté, Candy'Up, Cacolac]
    ko: [바나나우유, 바나나맛우유, 초코우유, 딸기우유]
  picture: glass_of_milk
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 90}
  shelf_life_source: FoodKeeper 27 (Milk, plain or flavored); estimate for fridge
  grams_per_unit: {bottle: 250}
  grams_per_ml: 1.05
  allergens: [milk, banana]
  is_vegetarian: true
  nutrients:
    kcal: 83
    protein_g: 3.2
    fat_g: 3.4
    carbs_g: 10.3
    salt_g: 0.15
    source: USDA SR28 01102 (Milk, chocolate, fluid, commercial, whole, with added vitamin A and vitamin D)

- id: buttermilk
  names:
    en: Buttermilk
    ja: バターミルク
    zh: 酪乳
    fr: Lait fermenté
    ko: 버터밀크
  aliases:
    en: []
    ja: []
    zh: []
    fr: [lait ribot, babeurre]
    ko: []
  picture: glass_of_milk
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 10, freezer: 90}
  shelf_life_source: FoodKeeper 2 (Buttermilk)
  grams_per_unit: {bottle: 500}
  grams_per_ml: 1.03
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 40
    protein_g: 3.3
    fat_g: 0.9
    carbs_g: 4.8
    salt_g: 0.47
    source: USDA SR28 01088 (Milk, buttermilk, fluid, cultured, lowfat)

- id: soy_milk
  names:
    en: Soy milk
    ja: 豆乳
    zh: 豆浆
    fr: Boisson au soja
    ko: 두유
  aliases:
    en: [soya milk, soya drink]
    ja: [とうにゅう, 調製豆乳, 無調整豆乳]
    zh: [豆奶, 豆乳]
    fr: [lait de soja, boisson soja]
    ko: [베지밀]
  picture: glass_of_milk
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 10, pantry: 90}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 1030, pack: 1030}
  grams_per_ml: 1.03
  allergens: [soy]
  is_vegetarian: true
  nutrients:
    kcal: 44
    protein_g: 3.6
    fat_g: 2
    carbs_g: 3.1
    salt_g: 0
    source: MEXT 04052 (だいず [その他] 豆乳 豆乳)

- id: oat_milk
  names:
    en: Oat milk
    ja: オーツミルク
    zh: 燕麦奶
    fr: Boisson à l'avoine
    ko: 귀리 우유
  aliases:
    en: [oat drink, Oatly]
    ja: []
    zh: []
    fr: [lait d'avoine, boisson avoine]
    ko: [오트밀크]
  picture: glass_of_milk
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 10, pantry: 90}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 1030, pack: 1030}
  grams_per_ml: 1.03
  allergens: [gluten]
  is_vegetarian: true
  nutrients:
    kcal: 43
    protein_g: 0
    fat_g: 1.1
    carbs_g: 7.8
    salt_g: 0.07
    source: Ciqual 18905 (Oat-based drink, plain, prepacked)

- id: almond_milk
  names:
    en: Almond milk
    ja: アーモンドミルク
    zh: 杏仁奶
    fr: Boisson à l'amande
    ko: 아몬드 우유
  aliases:
    en: [almond drink, Almond Breeze]
    ja: [アーモンド効果]
    zh: [巴旦木奶]
    fr: [lait d'amande]
    ko: [아몬드브리즈]
  picture: glass_of_milk
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 10, pantry: 90}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 1030, pack: 1030}
  grams_per_ml: 1.03
  allergens: [tree_nut]
  is_vegetarian: true
  nutrients:
    kcal: 15
    protein_g: 0.6
    fat_g: 1.1
    carbs_g: 0.6
    salt_g: 0.18
    source: USDA SR28 14091 (Beverages, almond milk, unsweetened, shelf stable)

- id: egg
  names:
    en: Eggs
    ja: 卵
    zh: 鸡蛋
    fr: Œufs
    ko: 달걀
  aliases:
    en: [large eggs, free range eggs, brown eggs, white eggs, egg yolk, egg white, egg]
    ja: [たまご, 玉子, 鶏卵, 生卵, 白たまご, 赤たまご, 赤玉, 白玉子, ゆで卵]
    zh: [蛋, 鲜鸡蛋, 土鸡蛋, 草鸡蛋, 柴鸡蛋, 鸭蛋]
    fr: [œuf, œufs frais, œufs plein air, œufs bio, jaune d'œuf, blanc d'œuf]
    ko: [계란, 특란, 대란, 왕란, 유정란, 신선란]
  picture: egg
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 21}
  shelf_life_source: estimate
  grams_per_unit: {piece: 50, pack: 500, box: 600}
  grams_per_ml: 1.03
  allergens: [egg]
  is_vegetarian: true
  nutrients:
    kcal: 143
    protein_g: 12.6
    fat_g: 9.5
    carbs_g: 0.7
    salt_g: 0.35
    source: USDA SR28 01123 (Egg, whole, raw, fresh)

- id: quail_egg
  names:
    en: Quail eggs
    ja: うずらの卵
    zh: 鹌鹑蛋
    fr: Œufs de caille
    ko: 메추리알
  aliases:
    en: [quail egg]
    ja: [うずら卵, うずら]
    zh: []
    fr: [œuf de caille]
    ko: []
  picture: egg
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 14}
  shelf_life_source: estimate
  grams_per_unit: {piece: 10, pack: 100}
  grams_per_ml: 1
  allergens: [egg]
  is_vegetarian: true
  nutrients:
    kcal: 158
    protein_g: 13.1
    fat_g: 11.1
    carbs_g: 0.4
    salt_g: 0.35
    source: USDA SR28 01140 (Egg, quail, whole, fresh, raw)

- id: century_egg
  names:
    en: Century eggs
    ja: ピータン
    zh: 皮蛋
    fr: Œufs de cent ans
    ko: 피단
  aliases:
    en: [preserved egg, century egg]
    ja: []
    zh: [松花蛋]
    fr: []
    ko: [송화단]
  picture: egg
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 60, pantry: 30}
  shelf_life_source: estimate
  grams_per_unit: {piece: 55}
  grams_per_ml: 1
  allergens: [egg]
  is_vegetarian: true
  nutrients:
    kcal: 188
    protein_g: 13.7
    fat_g: 16.5
    carbs_g: 0
    salt_g: 2
    source: MEXT 12020 (あひる卵 ピータン)

- id: butter
  names:
    en: Butter
    ja: バター
    zh: 黄油
    fr: Beurre
    ko: 버터
  aliases:
    en: [salted butter, Lurpak, Kerrygold, ghee]
    ja: [有塩バター, 北海道バター]
    zh: [牛油, 有盐黄油]
    fr: [beurre demi-sel, beurre salé, beurre 1/2 sel]
    ko: [가염버터]
  picture: butter
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 45, freezer: 180}
  shelf_life_source: FoodKeeper 1 (Butter)
  grams_per_unit: {pack: 250}
  grams_per_ml: 0.95
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 717
    protein_g: 0.8
    fat_g: 81.1
    carbs_g: 0.1
    salt_g: 1.61
    source: USDA SR28 01001 (Butter, salted)

- id: unsalted_butter
  names:
    en: Unsalted butter
    ja: 無塩バター
    zh: 无盐黄油
    fr: Beurre doux
    ko: 무염버터
  aliases:
    en: [sweet butter]
    ja: [食塩不使用バター]
    zh: []
    fr: []
    ko: []
  picture: butter
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 45, freezer: 180}
  shelf_life_source: FoodKeeper 1 (Butter)
  grams_per_unit: {pack: 250}
  grams_per_ml: 0.95
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 717
    protein_g: 0.8
    fat_g: 81.1
    carbs_g: 0.1
    salt_g: 0.03
    source: USDA SR28 01145 (Butter, without salt)

- id: margarine
  names:
    en: Margarine
    ja: マーガリン
    zh: 人造黄油
    fr: Margarine
    ko: 마가린
  aliases:
    en: [buttery spread, Flora]
    ja: [ネオソフト]
    zh: [植物黄油]
    fr: [St Hubert, Fruit d'Or]
    ko: []
  picture: butter
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 180, freezer: 360}
  shelf_life_source: FoodKeeper 26 (Margarine)
  grams_per_unit: {pack: 300}
  grams_per_ml: 0.95
  allergens: [soy, milk]
  is_vegetarian: true
  nutrients:
    kcal: 715
    protein_g: 0.4
    fat_g: 83.1
    carbs_g: 0.5
    salt_g: 1.3
    source: MEXT 14020 ((マーガリン類) マーガリン 家庭用 有塩)

- id: heavy_cream
  names:
    en: Heavy cream
    ja: 生クリーム
    zh: 淡奶油
    fr: Crème liquide
    ko: 생크림
  aliases:
    en: [cream, double cream, whipping cream, heavy whipping cream]
    ja: [なまクリーム, クリーム, 純生クリーム]
    zh: [奶油, 稀奶油, 鲜奶油]
    fr: [crème, crème entière, crème fleurette, crème liquide entière]
    ko: [크림]
  picture: glass_of_milk
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 10, freezer: 90}
  shelf_life_source: FoodKeeper 14 (Cream, heavy)
  grams_per_unit: {pack: 200, bottle: 250}
  grams_per_ml: 1
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 340
    protein_g: 2.8
    fat_g: 36.1
    carbs_g: 2.7
    salt_g: 0.07
    source: USDA SR28 01053 (Cream, fluid, heavy whipping)

- id: light_cream
  names:
    en: Light cream
    ja: コーヒーフレッシュ
    zh: 咖啡奶油
    fr: Crème légère
    ko: 요리용 크림
  aliases:
    en: [single cream, half and half, half & half, cooking cream]
    ja: [コーヒークリーム]
    zh: []
    fr: [crème semi-épaisse, crème allégée]
    ko: [쿠킹크림]
  picture: glass_of_milk
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 7, freezer: 90}
  shelf_life_source: FoodKeeper 15 (Cream, light)
  grams_per_unit: {pack: 200, bottle: 250}
  grams_per_ml: 1
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 191
    protein_g: 3
    fat_g: 19.1
    carbs_g: 2.8
    salt_g: 0.18
    source: USDA SR28 01050 (Cream, fluid, light (coffee cream or table cream))

- id: sour_cream
  names:
    en: Sour cream
    ja: サワークリーム
    zh: 酸奶油
    fr: Crème aigre
    ko: 사워크림
  aliases:
    en: [soured cream]
    ja: []
    zh: []
    fr: []
    ko: []
  picture: bowl_with_spoon
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 14}
  shelf_life_source: estimate
  grams_per_unit: {pack: 230}
  grams_per_ml: 1
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 198
    protein_g: 2.4
    fat_g: 19.4
    carbs_g: 4.6
    salt_g: 0.08
    source: USDA SR28 01056 (Cream, sour, cultured)

- id: creme_fraiche
  names:
    en: Crème fraîche
    ja: クレームフレッシュ
    zh: 法式酸奶油
    fr: Crème fraîche
    ko: 크렘 프레슈
  aliases:
    en: []
    ja: []
    zh: []
    fr: [crème épaisse, crème fraîche épaisse]
    ko: []
  picture: bowl_with_spoon
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 14}
  shelf_life_source: estimate
  grams_per_unit: {pack: 200}
  grams_per_ml: 1
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 304
    protein_g: 3
    fat_g: 30.7
    carbs_g: 2.8
    salt_g: 0.07
    source: Ciqual 19410 (Thick cream 30% fat, refrigerated)

- id: whipped_cream
  names:
    en: Whipped cream
    ja: ホイップクリーム
    zh: 喷射奶油
    fr: Crème chantilly
    ko: 휘핑크림
  aliases:
    en: [squirty cream, Cool Whip]
    ja: [ホイップ]
    zh: [打发奶油]
    fr: [chantilly, crème fouettée]
    ko: []
  picture: soft_ice_cream
  unit: can
  location: fridge
  shelf_life_days: {fridge: 24}
  shelf_life_source: FoodKeeper 30 (Whipped cream, aerosol can)
  grams_per_unit: {can: 250}
  grams_per_ml: 0.25
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 257
    protein_g: 3.2
    fat_g: 22.2
    carbs_g: 12.5
    salt_g: 0.02
    source: USDA SR28 01054 (Cream, whipped, cream topping, pressurized)

- id: yogurt
  names:
    en: Yogurt
    ja: ヨーグルト
    zh: 酸奶
    fr: Yaourts
    ko: 요거트
  aliases:
    en: [yoghurt, plain yogurt, natural yogurt, natural yoghurt]
    ja: [プレーンヨーグルト, ブルガリアヨーグルト, ビヒダス, ナチュレ恵]
    zh: [原味酸奶, 老酸奶, 酸牛奶, 发酵乳, 安慕希, 纯甄]
    fr: [yaourt, yaourt nature, yogourt, yaourt brassé, Activia]
    ko: [요구르트, 플레인 요거트, 요플레]
  picture: bowl_with_spoon
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 10, freezer: 30}
  shelf_life_source: FoodKeeper 33 (Yogurt)
  grams_per_unit: {pack: 400, piece: 125}
  grams_per_ml: 1.03
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 61
    protein_g: 3.5
    fat_g: 3.2
    carbs_g: 4.7
    salt_g: 0.12
    source: USDA SR28 01116 (Yogurt, plain, whole milk, 8 grams protein per 8 ounce)

- id: greek_yogurt
  names:
    en: Greek yogurt
    ja: ギリシャヨーグルト
    zh: 希腊酸奶
    fr: Yaourts à la grecque
    ko: 그릭 요거트
  aliases:
    en: [Greek yoghurt, Greek style yogurt, skyr, Chobani, Fage]
    ja: [オイコス, パルテノ]
    zh: []
    fr: [yaourt à la grecque, yaourt grec, skyr]
    ko: []
  picture: bowl_with_spoon
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 10, freezer: 30}
  shelf_life_source: FoodKeeper 33 (Yogurt)
  grams_per_unit: {pack: 450, piece: 150}
  grams_per_ml: 1.05
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 97
    protein_g: 9
    fat_g: 5
    carbs_g: 4
    salt_g: 0.09
    source: USDA SR28 01293 (Yogurt, Greek, plain, whole milk)

- id: fruit_yogurt
  names:
    en: Fruit yogurt
    ja: フルーツヨーグルト
    zh: 果粒酸奶
    fr: Yaourts aux fruits
    ko: 과일 요거트
  aliases:
    en: [strawberry yogurt, vanilla yogurt, flavored yogurt, Yoplait]
    ja: [アロエヨーグルト, いちごヨーグルト]
    zh: [风味酸奶, 果味酸奶]
    fr: [yaourt aux fruits, yaourt vanille, yaourt fraise, yaourt aromatisé]
    ko: [딸기 요거트]
  picture: bowl_with_spoon
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 10, freezer: 30}
  shelf_life_source: FoodKeeper 33 (Yogurt)
  grams_per_unit: {piece: 125, pack: 500}
  grams_per_ml: 1.05
  allergens: [milk, beef, pork, gelatin, apple, peach]
  is_vegetarian: false
  nutrients:
    kcal: 102
    protein_g: 4.4
    fat_g: 1.1
    carbs_g: 19.1
    salt_g: 0.14
    source: USDA SR28 01121 (Yogurt, fruit, low fat, 10 grams protein per 8 ounce)

- id: yogurt_drink
  names:
    en: Yogurt drink
    ja: 飲むヨーグルト
    zh: 乳酸菌饮料
    fr: Yaourt à boire
    ko: 마시는 요구르트
  aliases:
    en: [drinking yogurt, Yakult, Actimel]
    ja: [のむヨーグルト, ヤクルト, 乳酸菌飲料, ピルクル, R-1]
    zh: [养乐多, 酸奶饮品, 优酸乳]
    fr: [Actimel, Yop]
    ko: [야쿠르트, 불가리스]
  picture: glass_of_milk
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 10}
  shelf_life_source: FoodKeeper 33 (Yogurt)
  grams_per_unit: {bottle: 110}
  grams_per_ml: 1.05
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 64
    protein_g: 2.9
    fat_g: 0.5
    carbs_g: 12.2
    salt_g: 0.1
    source: MEXT 13027 (<牛乳及び乳製品> (発酵乳･乳酸菌飲料) ヨーグルト ドリンクタイプ 加糖)

- id: fromage_blanc
  names:
    en: Fromage blanc
    ja: フロマージュブラン
    zh: 法式白奶酪
    fr: Fromage blanc
    ko: 프로마주 블랑
  aliases:
    en: [quark, fromage frais]
    ja: []
    zh: [夸克奶酪]
    fr: [faisselle, petits-suisses, petit-suisse]
    ko: []
  picture: bowl_with_spoon
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 8}
  shelf_life_source: FoodKeeper 546 (Quark, fresh cheese)
  grams_per_unit: {pack: 500, piece: 100}
  grams_per_ml: 1.05
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 84
    protein_g: 4.5
    fat_g: 5.5
    carbs_g: 3.6
    salt_g: 0.09
    source: Ciqual 19641 (Drained soft fresh cheese, around 6% fat)

- id: cheese
  names:
    en: Cheese
    ja: チーズ
    zh: 奶酪
    fr: Fromage
    ko: 치즈
  aliases:
    en: [hard cheese]
    ja: [プロセスチーズ, ベビーチーズ, 6Pチーズ]
    zh: [芝士, 起司, 干酪]
    fr: [tomme, cantal, morbier, saint-nectaire]
    ko: []
  picture: cheese_wedge
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 30, freezer: 180}
  shelf_life_source: FoodKeeper 3 (Cheese, hard such as cheddar, swiss, block parmesan); estimate for fridge
  grams_per_unit: {pack: 200, slice: 20}
  grams_per_ml: 0.45
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 404
    protein_g: 22.9
    fat_g: 33.3
    carbs_g: 3.1
    salt_g: 1.63
    source: USDA SR28 01009 (Cheese, cheddar)

- id: sliced_cheese
  names:
    en: Sliced cheese
    ja: スライスチーズ
    zh: 芝士片
    fr: Fromage en tranches
    ko: 슬라이스 치즈
  aliases:
    en: [cheese slices, American cheese, Kraft Singles, processed cheese]
    ja: [とろけるスライス]
    zh: [奶酪片]
    fr: [tranches de fromage, toastinette, fromage fondu]
    ko: [치즈 슬라이스]
  picture: cheese_wedge
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 24}
  shelf_life_source: FoodKeeper 6 (Cheese, processed slices)
  grams_per_unit: {pack: 144, slice: 18, piece: 18}
  grams_per_ml: 1
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 313
    protein_g: 22.7
    fat_g: 26
    carbs_g: 1.3
    salt_g: 2.8
    source: MEXT 13040 (<牛乳及び乳製品> (チーズ類) プロセスチーズ)

- id: shredded_cheese
  names:
    en: Shredded cheese
    ja: ピザ用チーズ
    zh: 芝士碎
    fr: Fromage râpé
    ko: 피자 치즈
  aliases:
    en: [grated cheese, pizza cheese]
    ja: [とろけるチーズ, シュレッドチーズ, ミックスチーズ]
    zh: [奶酪碎]
    fr: [râpé]
    ko: [슈레드 치즈]
  picture: cheese_wedge
  unit: bag
  location: fridge
  shelf_life_days: {fridge: 30, freezer: 90}
  shelf_life_source: FoodKeeper 5 (Cheese, shredded; cheddar, mozzarella, etc.)
  grams_per_unit: {bag: 200}
  grams_per_ml: 0.45
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 358
    protein_g: 23.5
    fat_g: 28.5
    carbs_g: 1.8
    salt_g: 0.84
    source: USDA SR28 01251 (Cheese, Mexican blend)

- id: string_cheese
  names:
    en: String cheese
    ja: さけるチーズ
    zh: 奶酪棒
    fr: Fromage en portions
    ko: 스트링 치즈
  aliases:
    en: [cheese sticks, Cheestrings, Babybel]
    ja: []
    zh: [手撕奶酪]
    fr: [Babybel, Ficello]
    ko: []
  picture: cheese_wedge
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 45}
  shelf_life_source: estimate
  grams_per_unit: {piece: 25, pack: 150}
  grams_per_ml: 1
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 295
    protein_g: 23.8
    fat_g: 19.8
    carbs_g: 5.6
    salt_g: 1.67
    source: USDA SR28 01029 (Cheese, mozzarella, low moisture, part-skim)

- id: cheddar_cheese
  names:
    en: Cheddar
    ja: チェダーチーズ
    zh: 切达奶酪
    fr: Cheddar
    ko: 체다 치즈
  aliases:
    en: [mature cheddar, sharp cheddar, mild cheddar, Red Leicester, Monterey Jack, Colby, Cathedral City, cheddar cheese]
    ja: [チェダー]
    zh: [车达芝士]
    fr: [mimolette]
    ko: [체더 치즈, 체다]
  picture: cheese_wedge
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 45, freezer: 180}
  shelf_life_source: FoodKeeper 3 (Cheese, hard such as cheddar, swiss, block parmesan); estimate for fridge
  grams_per_unit: {pack: 250, slice: 20}
  grams_per_ml: 0.45
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 404
    protein_g: 22.9
    fat_g: 33.3
    carbs_g: 3.1
    salt_g: 1.63
    source: USDA SR28 01009 (Cheese, cheddar)

- id: mozzarella_cheese
  names:
    en: Mozzarella
    ja: モッツァレラチーズ
    zh: 马苏里拉奶酪
    fr: Mozzarella
    ko: 모차렐라 치즈
  aliases:
    en: [fresh mozzarella, burrata, mozzarella cheese]
    ja: [モッツァレラ, モッツアレラ]
    zh: [马苏里拉, 马苏里拉芝士]
    fr: [mozza, burrata]
    ko: [모짜렐라 치즈, 모짜렐라]
  picture: cheese_wedge
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 10, freezer: 90}
  shelf_life_source: estimate
  grams_per_unit: {pack: 125, piece: 125}
  grams_per_ml: 0.47
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 300
    protein_g: 22.2
    fat_g: 22.4
    carbs_g: 2.2
    salt_g: 1.57
    source: USDA SR28 01026 (Cheese, mozzarella, whole milk)

- id: parmesan_cheese
  names:
    en: Parmesan
    ja: 粉チーズ
    zh: 帕玛森奶酪
    fr: Parmesan
    ko: 파르메산 치즈
  aliases:
    en: [Parmigiano Reggiano, Grana Padano, pecorino, parmesan cheese]
    ja: [こなチーズ, パルメザンチーズ, パルメザン]
    zh: [帕尔马干酪, 芝士粉]
    fr: [parmigiano, grana padano, pecorino]
    ko: [파마산 치즈, 파마산]
  picture: cheese_wedge
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 90, freezer: 180}
  shelf_life_source: FoodKeeper 3 (Cheese, hard such as cheddar, swiss, block parmesan); estimate for fridge
  grams_per_unit: {pack: 100}
  grams_per_ml: 0.42
  allergens: [egg, milk]
  is_vegetarian: false
  nutrients:
    kcal: 392
    protein_g: 35.8
    fat_g: 25.8
    carbs_g: 3.2
    salt_g: 3.44
    source: USDA SR28 01033 (Cheese, parmesan, hard)

- id: emmental_cheese
  names:
    en: Emmental
    ja: エメンタールチーズ
    zh: 埃曼塔奶酪
    fr: Emmental
    ko: 에멘탈 치즈
  aliases:
    en: [Swiss cheese, Jarlsberg, emmental cheese]
    ja: [エメンタール]
    zh: [大孔奶酪]
    fr: [emmental râpé]
    ko: [에멘탈]
  picture: cheese_wedge
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 30, freezer: 180}
  shelf_life_source: FoodKeeper 3 (Cheese, hard such as cheddar, swiss, block parmesan); estimate for fridge
  grams_per_unit: {pack: 200, slice: 25}
  grams_per_ml: 0.45
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 398
    protein_g: 27.3
    fat_g: 33.6
    carbs_g: 1.6
    salt_g: 1.3
    source: MEXT 13032 (<牛乳及び乳製品> (チーズ類) ナチュラルチーズ エメンタール)

- id: gruyere_cheese
  names:
    en: Gruyère
    ja: グリュイエールチーズ
    zh: 格鲁耶尔奶酪
    fr: Gruyère
    ko: 그뤼에르 치즈
  aliases:
    en: [gruyere cheese]
    ja: [グリュイエール]
    zh: []
    fr: [gruyère râpé]
    ko: []
  picture: cheese_wedge
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 30, freezer: 180}
  shelf_life_source: FoodKeeper 3 (Cheese, hard such as cheddar, swiss, block parmesan); estimate for fridge
  grams_per_unit: {pack: 200}
  grams_per_ml: 0.45
  allergens: [milk]
  is_vegetarian: false
  nutrients:
    kcal: 413
    protein_g: 29.8
    fat_g: 32.3
    carbs_g: 0.4
    salt_g: 1.78
    source: USDA SR28 01023 (Cheese, gruyere)

- id: comte_cheese
  names:
    en: Comté
    ja: コンテチーズ
    zh: 孔泰奶酪
    fr: Comté
    ko: 콩테 치즈
  aliases:
    en: [comte cheese]
    ja: []
    zh: []
    fr: [beaufort]
    ko: []
  picture: cheese_wedge
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 30, freezer: 180}
  shelf_life_source: FoodKeeper 3 (Cheese, hard such as cheddar, swiss, block parmesan); estimate for fridge
  grams_per_unit: {pack: 250}
  grams_per_ml: 0.45
  allergens: [milk]
  is_vegetarian: false
  nutrients:
    kcal: 418
    protein_g: 27.2
    fat_g: 34.6
    carbs_g: 0
    salt_g: 0.8
    source: Ciqual 12110 (Comté cheese, from cow's milk)

- id: gouda_cheese
  names:
    en: Gouda
    ja: ゴーダチーズ
    zh: 高达奶酪
    fr: Gouda
    ko: 고다 치즈
  aliases:
    en: [Edam, havarti, provolone, gouda cheese]
    ja: [ゴーダ]
    zh: []
    fr: [édam, Leerdammer]
    ko: []
  picture: cheese_wedge
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 30, freezer: 180}
  shelf_life_source: FoodKeeper 3 (Cheese, hard such as cheddar, swiss, block parmesan); estimate for fridge
  grams_per_unit: {pack: 250, slice: 25}
  grams_per_ml: 0.45
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 356
    protein_g: 24.9
    fat_g: 27.4
    carbs_g: 2.2
    salt_g: 2.05
    source: USDA SR28 01022 (Cheese, gouda)

- id: camembert_cheese
  names:
    en: Camembert
    ja: カマンベールチーズ
    zh: 卡门贝尔奶酪
    fr: Camembert
    ko: 카망베르 치즈
  aliases:
    en: [camembert cheese]
    ja: [カマンベール]
    zh: [金文奶酪]
    fr: [coulommiers]
    ko: [까망베르]
  picture: cheese_wedge
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 10, freezer: 180}
  shelf_life_source: FoodKeeper 7 (Cheese, soft such as brie, bel paese, goat)
  grams_per_unit: {piece: 250}
  grams_per_ml: 1
  allergens: [milk]
  is_vegetarian: false
  nutrients:
    kcal: 300
    protein_g: 19.8
    fat_g: 24.3
    carbs_g: 0.5
    salt_g: 2.1
    source: USDA SR28 01007 (Cheese, camembert)

- id: brie_cheese
  names:
    en: Brie
    ja: ブリーチーズ
    zh: 布里奶酪
    fr: Brie
    ko: 브리 치즈
  aliases:
    en: [brie cheese]
    ja: []
    zh: []
    fr: [brie de Meaux, Caprice des Dieux]
    ko: []
  picture: cheese_wedge
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 10, freezer: 180}
  shelf_life_source: FoodKeeper 7 (Cheese, soft such as brie, bel paese, goat)
  grams_per_unit: {pack: 200}
  grams_per_ml: 1
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 334
    protein_g: 20.8
    fat_g: 27.7
    carbs_g: 0.5
    salt_g: 1.57
    source: USDA SR28 01006 (Cheese, brie)

- id: blue_cheese
  names:
    en: Blue cheese
    ja: ブルーチーズ
    zh: 蓝纹奶酪
    fr: Fromage bleu
    ko: 블루치즈
  aliases:
    en: [Stilton, Gorgonzola, Roquefort]
    ja: [ゴルゴンゾーラ]
    zh: []
    fr: [roquefort, bleu d'Auvergne, gorgonzola, fourme d'Ambert]
    ko: [고르곤졸라]
  picture: cheese_wedge
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 21, freezer: 90}
  shelf_life_source: estimate
  grams_per_unit: {pack: 150}
  grams_per_ml: 0.57
  allergens: [milk]
  is_vegetarian: false
  nutrients:
    kcal: 353
    protein_g: 21.4
    fat_g: 28.7
    carbs_g: 2.3
    salt_g: 2.87
    source: USDA SR28 01004 (Cheese, blue)

- id: goat_cheese
  names:
    en: Goat cheese
    ja: シェーブルチーズ
    zh: 山羊奶酪
    fr: Fromage de chèvre
    ko: 염소 치즈
  aliases:
    en: [goat's cheese, chèvre]
    ja: [ヤギのチーズ]
    zh: []
    fr: [chèvre, bûche de chèvre, crottin, chèvre frais]
    ko: []
  picture: cheese_wedge
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 10, freezer: 180}
  shelf_life_source: FoodKeeper 7 (Cheese, soft such as brie, bel paese, goat)
  grams_per_unit: {pack: 180, piece: 180}
  grams_per_ml: 1
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 364
    protein_g: 21.6
    fat_g: 29.8
    carbs_g: 0.1
    salt_g: 1.04
    source: USDA SR28 01157 (Cheese, goat, semisoft type)

- id: feta_cheese
  names:
    en: Feta
    ja: フェタチーズ
    zh: 菲达奶酪
    fr: Feta
    ko: 페타 치즈
  aliases:
    en: [feta cheese]
    ja: []
    zh: []
    fr: [Salakis]
    ko: []
  picture: cheese_wedge
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 21, freezer: 90}
  shelf_life_source: estimate
  grams_per_unit: {pack: 200}
  grams_per_ml: 0.63
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 264
    protein_g: 14.2
    fat_g: 21.3
    carbs_g: 4.1
    salt_g: 2.29
    source: USDA SR28 01019 (Cheese, feta)

- id: halloumi_cheese
  names:
    en: Halloumi
    ja: ハルーミチーズ
    zh: 哈罗米奶酪
    fr: Halloumi
    ko: 할루미 치즈
  aliases:
    en: [grilling cheese, halloumi cheese]
    ja: []
    zh: []
    fr: [fromage à griller]
    ko: []
  picture: cheese_wedge
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 45, freezer: 180}
  shelf_life_source: estimate
  grams_per_unit: {pack: 225}
  grams_per_ml: 1
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 299
    protein_g: 18.1
    fat_g: 23.8
    carbs_g: 3
    salt_g: 1.88
    source: USDA SR28 01228 (Cheese, fresh, queso fresco)

- id: raclette_cheese
  names:
    en: Raclette
    ja: ラクレットチーズ
    zh: 拉可雷特奶酪
    fr: Fromage à raclette
    ko: 라클레트 치즈
  aliases:
    en: [raclette cheese]
    ja: []
    zh: []
    fr: [raclette]
    ko: []
  picture: cheese_wedge
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 21, freezer: 90}
  shelf_life_source: estimate
  grams_per_unit: {pack: 400, slice: 28}
  grams_per_ml: 1
  allergens: [milk]
  is_vegetarian: false
  nutrients:
    kcal: 342
    protein_g: 23.4
    fat_g: 27.5
    carbs_g: 0
    salt_g: 1.69
    source: Ciqual 12749 (Raclette cheese, from cow's milk)

- id: reblochon_cheese
  names:
    en: Reblochon
    ja: ルブロションチーズ
    zh: 瑞布罗申奶酪
    fr: Reblochon
    ko: 르블로숑 치즈
  aliases:
    en: [reblochon cheese]
    ja: []
    zh: []
    fr: [fromage à tartiflette]
    ko: []
  picture: cheese_wedge
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 10, freezer: 180}
  shelf_life_source: FoodKeeper 7 (Cheese, soft such as brie, bel paese, goat)
  grams_per_unit: {piece: 450}
  grams_per_ml: 1
  allergens: [milk]
  is_vegetarian: false
  nutrients:
    kcal: 326
    protein_g: 20.4
    fat_g: 27.4
    carbs_g: 0
    salt_g: 1.27
    source: Ciqual 12045 (Reblochon cheese, from cow's milk)

- id: cream_cheese
  names:
    en: Cream cheese
    ja: クリームチーズ
    zh: 奶油奶酪
    fr: Fromage à tartiner
    ko: 크림치즈
  aliases:
    en: [soft cheese, Philadelphia, cheese spread, Boursin]
    ja: [キリ, フィラデルフィア]
    zh: [奶油芝士]
    fr: [fromage frais, Philadelphia, St Môret, Kiri, Boursin, Vache qui rit]
    ko: []
  picture: cheese_wedge
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 14}
  shelf_life_source: FoodKeeper 10 (Cream cheese)
  grams_per_unit: {pack: 200}
  grams_per_ml: 0.98
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 350
    protein_g: 6.2
    fat_g: 34.4
    carbs_g: 5.5
    salt_g: 0.79
    source: USDA SR28 01017 (Cheese, cream)

- id: cottage_cheese
  names:
    en: Cottage cheese
    ja: カッテージチーズ
    zh: 茅屋奶酪
    fr: Cottage cheese
    ko: 코티지 치즈
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: bowl_with_spoon
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 14}
  shelf_life_source: FoodKeeper 9 (Cottage cheese)
  grams_per_unit: {pack: 300}
  grams_per_ml: 0.95
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 98
    protein_g: 11.1
    fat_g: 4.3
    carbs_g: 3.4
    salt_g: 0.91
    source: USDA SR28 01012 (Cheese, cottage, creamed, large or small curd)

- id: ricotta_cheese
  names:
    en: Ricotta
    ja: リコッタチーズ
    zh: 里科塔奶酪
    fr: Ricotta
    ko: 리코타 치즈
  aliases:
    en: [ricotta cheese]
    ja: [リコッタ]
    zh: [乳清奶酪]
    fr: [brousse]
    ko: [리코타]
  picture: bowl_with_spoon
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 14}
  shelf_life_source: FoodKeeper 490 (Ricotta)
  grams_per_unit: {pack: 250}
  grams_per_ml: 1.04
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 174
    protein_g: 11.3
    fat_g: 13
    carbs_g: 3
    salt_g: 0.21
    source: USDA SR28 01036 (Cheese, ricotta, whole milk)

- id: mascarpone_cheese
  names:
    en: Mascarpone
    ja: マスカルポーネ
    zh: 马斯卡彭奶酪
    fr: Mascarpone
    ko: 마스카르포네
  aliases:
    en: [mascarpone cheese]
    ja: []
    zh: [马斯卡彭]
    fr: []
    ko: [마스카포네]
  picture: bowl_with_spoon
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 14}
  shelf_life_source: estimate
  grams_per_unit: {pack: 250}
  grams_per_ml: 1
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 273
    protein_g: 4.4
    fat_g: 28.2
    carbs_g: 4.3
    salt_g: 0.1
    source: MEXT 13055 (<牛乳及び乳製品> (チーズ類) ナチュラルチーズ マスカルポーネ)

- id: pudding
  names:
    en: Pudding
    ja: プリン
    zh: 布丁
    fr: Crème dessert
    ko: 푸딩
  aliases:
    en: [crème caramel, rice pudding]
    ja: [プッチンプリン, 焼プリン]
    zh: [双皮奶]
    fr: [Danette, flan, crème caramel, riz au lait, liégeois]
    ko: []
  picture: custard
  unit: piece
  location: fridge
  shelf_life_days: {fridge: 7}
  shelf_life_source: estimate
  grams_per_unit: {piece: 110, pack: 440}
  grams_per_ml: 1
  allergens: [egg, soy, milk, beef, pork, gelatin]
  is_vegetarian: false
  nutrients:
    kcal: 116
    protein_g: 5.7
    fat_g: 5.5
    carbs_g: 14
    salt_g: 0.2
    source: MEXT 15086 (<デザート菓子類> カスタードプリン)

- id: kefir
  names:
    en: Kefir
    ja: ケフィア
    zh: 开菲尔
    fr: Kéfir
    ko: 케피어
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: glass_of_milk
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 14}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 1000}
  grams_per_ml: 1.03
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 41
    protein_g: 3.8
    fat_g: 0.9
    carbs_g: 4.5
    salt_g: 0.1
    source: USDA SR28 01289 (Kefir, lowfat, plain, LIFEWAY)

- id: coffee_milk
  names:
    en: Coffee milk
    ja: コーヒー牛乳
    zh: 咖啡牛奶
    fr: Lait au café
    ko: 커피 우유
  aliases:
    en: []
    ja: [雪印コーヒー]
    zh: []
    fr: []
    ko: []
  picture: glass_of_milk
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 10}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 1000, pack: 200}
  grams_per_ml: 1.04
  allergens: [milk]
  is_vegetarian: true
  nutrients:
    kcal: 56
    protein_g: 2.2
    fat_g: 2
    carbs_g: 7.2
    salt_g: 0.1
    source: MEXT 13007 (<牛乳及び乳製品> (液状乳類) 乳飲料 コーヒー)

- id: coffee_creamer
  names:
    en: Coffee creamer
    ja: コーヒークリーマー
    zh: 奶球
    fr: Crème à café
    ko: 커피 크림
  aliases:
    en: [creamer]
    ja: [コーヒーミルク]
    zh: [咖啡伴侣]
    fr: []
    ko: [프림]
  picture: glass_of_milk
  unit: bottle
  location: fridge
  shelf_life_days: {fridge: 21}
  shelf_life_source: estimate
  grams_per_unit: {bottle: 950}
  grams_per_ml: 1.02
  allergens: [soy, milk]
  is_vegetarian: true
  nutrients:
    kcal: 136
    protein_g: 1
    fat_g: 10
    carbs_g: 11.4
    salt_g: 0.17
    source: USDA SR28 01067 (Cream substitute, liquid, with hydrogenated vegetable oil and soy protein)

- id: custard
  names:
    en: Custard
    ja: カスタード
    zh: 卡仕达
    fr: Crème anglaise
    ko: 커스터드
  aliases:
    en: []
    ja: []
    zh: []
    fr: []
    ko: []
  picture: custard
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 10}
  shelf_life_source: estimate
  grams_per_unit: {pack: 500}
  grams_per_ml: 1.05
  allergens: [egg, milk]
  is_vegetarian: true
  nutrients:
    kcal: 132
    protein_g: 3.7
    fat_g: 3.6
    carbs_g: 21.1
    salt_g: 0.17
    source: Ciqual 39214 (Custard dessert, vanilla, canned)

- id: chocolate_mousse
  names:
    en: Chocolate mousse
    ja: チョコムース
    zh: 巧克力慕斯
    fr: Mousse au chocolat
    ko: 초콜릿 무스
  aliases:
    en: [mousse]
    ja: [ムース]
    zh: [慕斯]
    fr: [mousse]
    ko: []
  picture: custard
  unit: pack
  location: fridge
  shelf_life_days: {fridge: 14}
  shelf_life_source: estimate
  grams_per_unit: {pack: 240, piece: 60}
  grams_per_ml: 1
  allergens: [egg, soy, milk, beef, pork, gelatin]
  is_vegetarian: false
  nutrients:
    kcal: 150
    protein_g: 5.4
    fat_g: 4.4
    carbs_g: 21.3
    salt_g: 0.16
    source: Ciqual 39206 (Chocolate mousse (milk-based), refrigerated)
