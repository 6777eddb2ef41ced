# Foods as they are written inside a sentence. See docs/recipe-library.md.
garnish_steps:
  en:
    template: Finish with {garnishes}.
    separator: ', '
    last_separator: ' and '
  ja:
    template: 仕上げに{garnishes}を添える。
    separator: 、
    last_separator: と
  zh:
    template: 最后加上{garnishes}即可。
    separator: 、
    last_separator: 和
  fr:
    template: Servez avec {garnishes}.
    separator: ', '
    last_separator: ' et '
  ko:
    template: 마지막에 {garnishes}을 곁들여요.
    separator: ', '
    last_separator: ', '
garnishes:
  almond:
    en: chopped almonds
    ja: 砕いたアーモンド
    zh: 杏仁碎
    fr: des amandes concassées
    ko: 다진 아몬드
  aonori:
    en: aonori
    ja: 青のり
    zh: 海苔粉
    fr: de l’aonori
    ko: 파래 가루
  basil:
    en: basil leaves
    ja: バジル
    zh: 罗勒叶
    fr: du basilic
    ko: 바질
  bonito_flake:
    en: bonito flakes
    ja: かつお節
    zh: 木鱼花
    fr: des flocons de bonite
    ko: 가쓰오부시
  cabbage:
    en: shredded cabbage
    ja: せん切りキャベツ
    zh: 卷心菜丝
    fr: du chou émincé
    ko: 채 썬 양배추
  chili_flake:
    en: chili flakes
    ja: 粗びき唐辛子
    zh: 辣椒碎
    fr: du piment en flocons
    ko: 고추 플레이크
  chili_oil:
    en: a drizzle of chili oil
    ja: ラー油
    zh: 辣椒油
    fr: un filet d’huile pimentée
    ko: 고추기름
  chili_pepper:
    en: sliced chili
    ja: 輪切りの唐辛子
    zh: 辣椒圈
    fr: du piment émincé
    ko: 송송 썬 고추
  chive:
    en: snipped chives
    ja: 刻んだチャイブ
    zh: 细香葱碎
    fr: de la ciboulette ciselée
    ko: 다진 차이브
  cilantro:
    en: cilantro
    ja: パクチー
    zh: 香菜
    fr: de la coriandre
    ko: 고수
  cinnamon:
    en: a pinch of cinnamon
    ja: シナモン
    zh: 肉桂粉
    fr: une pincée de cannelle
    ko: 계핏가루
  creme_fraiche:
    en: a spoonful of crème fraîche
    ja: クレームフレッシュ
    zh: 法式酸奶油
    fr: une cuillerée de crème fraîche
    ko: 크렘 프레슈
  dill:
    en: dill
    ja: ディル
    zh: 莳萝
    fr: de l’aneth
    ko: 딜
  gochugaru:
    en: gochugaru
    ja: 粉唐辛子
    zh: 韩式辣椒粉
    fr: du gochugaru
    ko: 고춧가루
  green_onion:
    en: sliced green onion
    ja: 小口切りの小ねぎ
    zh: 葱花
    fr: de l’oignon nouveau émincé
    ko: 송송 썬 파
  honey:
    en: a drizzle of honey
    ja: はちみつ
    zh: 蜂蜜
    fr: un filet de miel
    ko: 꿀
  jam:
    en: jam
    ja: ジャム
    zh: 果酱
    fr: de la confiture
    ko: 잼
  lemon:
    en: lemon wedges
    ja: くし形に切ったレモン
    zh: 柠檬角
    fr: des quartiers de citron
    ko: 레몬 조각
  lettuce:
    en: lettuce leaves
    ja: レタス
    zh: 生菜叶
    fr: des feuilles de laitue
    ko: 상추
  lime:
    en: lime wedges
    ja: くし形に切ったライム
    zh: 青柠角
    fr: des quartiers de citron vert
    ko: 라임 조각
  maple_syrup:
    en: maple syrup
    ja: メープルシロップ
    zh: 枫糖浆
    fr: du sirop d’érable
    ko: 메이플 시럽
  mayonnaise:
    en: mayonnaise
    ja: マヨネーズ
    zh: 蛋黄酱
    fr: de la mayonnaise
    ko: 마요네즈
  mint:
    en: mint leaves
    ja: ミント
    zh: 薄荷叶
    fr: de la menthe
    ko: 민트
  mitsuba:
    en: mitsuba
    ja: 三つ葉
    zh: 鸭儿芹
    fr: du mitsuba
    ko: 파드득나물
  nori:
    en: crumbled nori
    ja: もみのり
    zh: 海苔碎
    fr: du nori émietté
    ko: 김 가루
  nutmeg:
    en: a pinch of nutmeg
    ja: ナツメグ
    zh: 肉豆蔻粉
    fr: une pincée de muscade
    ko: 육두구 가루
  olive:
    en: olives
    ja: オリーブ
    zh: 橄榄
    fr: des olives
    ko: 올리브
  parmesan_cheese:
    en: grated Parmesan
    ja: 粉チーズ
    zh: 帕玛森奶酪碎
    fr: du parmesan râpé
    ko: 파르메산 치즈 가루
  parsley:
    en: chopped parsley
    ja: 刻んだパセリ
    zh: 欧芹碎
    fr: du persil haché
    ko: 다진 파슬리
  perilla_leaf:
    en: perilla leaves
    ja: えごまの葉
    zh: 苏子叶
    fr: des feuilles de périlla
    ko: 깻잎
  roasted_seaweed:
    en: crumbled roasted seaweed
    ja: ちぎった韓国のり
    zh: 调味海苔碎
    fr: des algues grillées émiettées
    ko: 조미김 가루
  salad_green:
    en: salad leaves
    ja: ベビーリーフ
    zh: 沙拉菜
    fr: du mesclun
    ko: 샐러드 채소
  salsa:
    en: salsa
    ja: サルサ
    zh: 莎莎酱
    fr: de la salsa
    ko: 살사
  sesame_oil:
    en: a drizzle of sesame oil
    ja: ごま油
    zh: 香油
    fr: un filet d’huile de sésame
    ko: 참기름
  sesame_seed:
    en: sesame seeds
    ja: ごま
    zh: 芝麻
    fr: des graines de sésame
    ko: 깨
  shichimi:
    en: shichimi
    ja: 七味唐辛子
    zh: 七味粉
    fr: du shichimi
    ko: 시치미
  shiso:
    en: shredded shiso
    ja: 刻んだ大葉
    zh: 紫苏丝
    fr: du shiso ciselé
    ko: 채 썬 시소
  sichuan_pepper:
    en: ground Sichuan pepper
    ja: 花椒
    zh: 花椒粉
    fr: du poivre du Sichuan moulu
    ko: 화자오 가루
  sour_cream:
    en: a spoonful of sour cream
    ja: サワークリーム
    zh: 酸奶油
    fr: une cuillerée de crème aigre
    ko: 사워크림
  thyme:
    en: thyme leaves
    ja: タイム
    zh: 百里香
    fr: du thym effeuillé
    ko: 타임
  walnut:
    en: chopped walnuts
    ja: 砕いたくるみ
    zh: 核桃碎
    fr: des noix concassées
    ko: 다진 호두
  yogurt:
    en: a spoonful of yogurt
    ja: ヨーグルト
    zh: 酸奶
    fr: une cuillerée de yaourt
    ko: 요거트
foods:
  apple:
    en: apples
    ja: りんご
    zh: 苹果
    fr: les pommes
    ko: 사과
  apple_cider_vinegar:
    en: vinegar
    ja: 酢
    zh: 醋
    fr: le vinaigre
    ko: 식초
  apricot:
    en: apricots
    ja: あんず
    zh: 杏
    fr: les abricots
    ko: 살구
  arugula:
    en: arugula
    ja: ルッコラ
    zh: 芝麻菜
    fr: la roquette
    ko: 루콜라
  asparagus:
    en: asparagus
    ja: アスパラガス
    zh: 芦笋
    fr: les asperges
    ko: 아스파라거스
  avocado:
    en: avocado
    ja: アボカド
    zh: 牛油果
    fr: l’avocat
    ko: 아보카도
  bacon:
    en: bacon
    ja: ベーコン
    zh: 培根
    fr: le bacon
    ko: 베이컨
  baguette:
    en: bread
    ja: パン
    zh: 面包
    fr: le pain
    ko: 빵
  balsamic_vinegar:
    en: vinegar
    ja: 酢
    zh: 醋
    fr: le vinaigre
    ko: 식초
  bamboo_shoot:
    en: bamboo shoots
    ja: たけのこ
    zh: 竹笋
    fr: les pousses de bambou
    ko: 죽순
  banana:
    en: banana
    ja: バナナ
    zh: 香蕉
    fr: la banane
    ko: 바나나
  basmati_rice:
    en: rice
    ja: 米
    zh: 大米
    fr: le riz
    ko: 쌀
  bean_sprout:
    en: bean sprouts
    ja: もやし
    zh: 绿豆芽
    fr: les pousses de soja
    ko: 숙주
  beef:
    en: beef
    ja: 牛肉
    zh: 牛肉
    fr: le bœuf
    ko: 소고기
  beef_brisket:
    en: beef
    ja: 牛肉
    zh: 牛肉
    fr: le bœuf
    ko: 소고기
  beef_steak:
    en: beef
    ja: 牛肉
    zh: 牛肉
    fr: le bœuf
    ko: 소고기
  beet:
    en: beets
    ja: ビーツ
    zh: 甜菜根
    fr: la betterave
    ko: 비트
  bell_pepper:
    en: bell pepper
    ja: パプリカ
    zh: 彩椒
    fr: le poivron
    ko: 파프리카
  black_bean:
    en: black beans
    ja: ブラックビーンズ
    zh: 黑豆
    fr: les haricots noirs
    ko: 블랙빈
  black_vinegar:
    en: vinegar
    ja: 酢
    zh: 醋
    fr: le vinaigre
    ko: 식초
  blueberry:
    en: blueberries
    ja: ブルーベリー
    zh: 蓝莓
    fr: les myrtilles
    ko: 블루베리
  bok_choy:
    en: bok choy
    ja: チンゲン菜
    zh: 青菜
    fr: le pak-choï
    ko: 청경채
  bread:
    en: bread
    ja: パン
    zh: 面包
    fr: le pain
    ko: 빵
  bread_flour:
    en: flour
    ja: 小麦粉
    zh: 面粉
    fr: la farine
    ko: 밀가루
  breadcrumb:
    en: breadcrumbs
    ja: パン粉
    zh: 面包糠
    fr: la chapelure
    ko: 빵가루
  brioche:
    en: bread
    ja: パン
    zh: 面包
    fr: le pain
    ko: 빵
  broccoli:
    en: broccoli
    ja: ブロッコリー
    zh: 西兰花
    fr: le brocoli
    ko: 브로콜리
  brown_sugar:
    en: sugar
    ja: 砂糖
    zh: 糖
    fr: le sucre
    ko: 설탕
  brussels_sprout:
    en: Brussels sprouts
    ja: 芽キャベツ
    zh: 抱子甘蓝
    fr: les choux de Bruxelles
    ko: 방울양배추
  burdock_root:
    en: burdock
    ja: ごぼう
    zh: 牛蒡
    fr: la bardane
    ko: 우엉
  butter:
    en: butter
    ja: バター
    zh: 黄油
    fr: le beurre
    ko: 버터
  butternut_squash:
    en: butternut squash
    ja: バターナッツかぼちゃ
    zh: 奶油南瓜
    fr: la courge butternut
    ko: 땅콩호박
  cabbage:
    en: cabbage
    ja: キャベツ
    zh: 卷心菜
    fr: le chou
    ko: 양배추
  canned_corn:
    en: corn
    ja: コーン
    zh: 玉米
    fr: le maïs
    ko: 옥수수
  canned_mackerel:
    en: mackerel
    ja: さば缶
    zh: 鲭鱼
    fr: le maquereau
    ko: 고등어
  canned_sardine:
    en: sardines
    ja: オイルサーディン
    zh: 沙丁鱼
    fr: les sardines
    ko: 정어리
  canned_tomato:
    en: tomatoes
    ja: トマト
    zh: 西红柿
    fr: les tomates
    ko: 토마토
  canned_tuna:
    en: tuna
    ja: ツナ
    zh: 金枪鱼
    fr: le thon
    ko: 참치
  carrot:
    en: carrots
    ja: にんじん
    zh: 胡萝卜
    fr: les carottes
    ko: 당근
  cashew:
    en: cashews
    ja: カシューナッツ
    zh: 腰果
    fr: les noix de cajou
    ko: 캐슈넛
  cauliflower:
    en: cauliflower
    ja: カリフラワー
    zh: 花菜
    fr: le chou-fleur
    ko: 콜리플라워
  celeriac:
    en: celeriac
    ja: セロリアック
    zh: 根芹
    fr: le céleri-rave
    ko: 셀러리악
  celery:
    en: celery
    ja: セロリ
    zh: 芹菜
    fr: le céleri
    ko: 셀러리
  cheddar_cheese:
    en: cheese
    ja: チーズ
    zh: 奶酪
    fr: le fromage
    ko: 치즈
  cheese:
    en: cheese
    ja: チーズ
    zh: 奶酪
    fr: le fromage
    ko: 치즈
  cherry:
    en: cherries
    ja: さくらんぼ
    zh: 樱桃
    fr: les cerises
    ko: 체리
  cherry_tomato:
    en: cherry tomatoes
    ja: ミニトマト
    zh: 圣女果
    fr: les tomates cerises
    ko: 방울토마토
  chicken:
    en: chicken
    ja: 鶏肉
    zh: 鸡肉
    fr: le poulet
    ko: 닭고기
  chicken_bouillon:
    en: bouillon
    ja: コンソメ
    zh: 浓汤宝
    fr: le bouillon
    ko: 스톡
  chicken_breast:
    en: chicken
    ja: 鶏肉
    zh: 鸡肉
    fr: le poulet
    ko: 닭고기
  chicken_drumstick:
    en: chicken
    ja: 鶏肉
    zh: 鸡肉
    fr: le poulet
    ko: 닭고기
  chicken_tender:
    en: chicken
    ja: 鶏肉
    zh: 鸡肉
    fr: le poulet
    ko: 닭고기
  chicken_thigh:
    en: chicken
    ja: 鶏肉
    zh: 鸡肉
    fr: le poulet
    ko: 닭고기
  chicken_wing:
    en: chicken wings
    ja: 鶏手羽
    zh: 鸡翅
    fr: les ailes de poulet
    ko: 닭날개
  chickpea:
    en: chickpeas
    ja: ひよこ豆
    zh: 鹰嘴豆
    fr: les pois chiches
    ko: 병아리콩
  chili_flake:
    en: dried chili
    ja: 赤唐辛子
    zh: 干辣椒
    fr: le piment séché
    ko: 건고추
  chili_pepper:
    en: chili
    ja: 唐辛子
    zh: 辣椒
    fr: le piment
    ko: 고추
  chili_powder:
    en: chili powder
    ja: チリパウダー
    zh: 辣椒粉
    fr: le piment en poudre
    ko: 칠리 파우더
  chinese_broccoli:
    en: Chinese broccoli
    ja: カイラン
    zh: 芥蓝
    fr: le brocoli chinois
    ko: 카이란
  chinese_yam:
    en: Chinese yam
    ja: 長芋
    zh: 山药
    fr: l’igname
    ko: 마
  choy_sum:
    en: choy sum
    ja: 菜の花
    zh: 菜心
    fr: le choy sum
    ko: 유채나물
  cod:
    en: cod
    ja: たら
    zh: 鳕鱼
    fr: le cabillaud
    ko: 대구
  comte_cheese:
    en: cheese
    ja: チーズ
    zh: 奶酪
    fr: le fromage
    ko: 치즈
  corn_syrup:
    en: corn syrup
    ja: 水あめ
    zh: 麦芽糖
    fr: le sirop de glucose
    ko: 물엿
  cornstarch:
    en: cornstarch
    ja: コーンスターチ
    zh: 淀粉
    fr: la fécule
    ko: 전분
  creme_fraiche:
    en: cream
    ja: クリーム
    zh: 奶油
    fr: la crème
    ko: 크림
  cucumber:
    en: cucumber
    ja: きゅうり
    zh: 黄瓜
    fr: le concombre
    ko: 오이
  cumin:
    en: cumin
    ja: クミン
    zh: 孜然
    fr: le cumin
    ko: 커민
  curry_powder:
    en: curry powder
    ja: カレー粉
    zh: 咖喱粉
    fr: le curry
    ko: 카레 가루
  daikon:
    en: daikon
    ja: 大根
    zh: 白萝卜
    fr: le radis blanc
    ko: 무
  deli_turkey:
    en: sliced turkey
    ja: ターキーハム
    zh: 火鸡肉片
    fr: le blanc de dinde
    ko: 칠면조 햄
  dijon_mustard:
    en: mustard
    ja: マスタード
    zh: 芥末酱
    fr: la moutarde
    ko: 머스터드
  doenjang:
    en: doenjang
    ja: テンジャン
    zh: 大酱
    fr: le doenjang
    ko: 된장
  doubanjiang:
    en: doubanjiang
    ja: 豆板醤
    zh: 豆瓣酱
    fr: le doubanjiang
    ko: 두반장
  dried_chili:
    en: dried chili
    ja: 赤唐辛子
    zh: 干辣椒
    fr: le piment séché
    ko: 건고추
  egg_noodle:
    en: noodles
    ja: 麺
    zh: 面条
    fr: les nouilles
    ko: 면
  eggplant:
    en: eggplant
    ja: なす
    zh: 茄子
    fr: les aubergines
    ko: 가지
  emmental_cheese:
    en: cheese
    ja: チーズ
    zh: 奶酪
    fr: le fromage
    ko: 치즈
  endive:
    en: endive
    ja: チコリ
    zh: 菊苣
    fr: les endives
    ko: 엔다이브
  enoki_mushroom:
    en: enoki
    ja: えのき
    zh: 金针菇
    fr: les énokis
    ko: 팽이버섯
  fennel:
    en: fennel
    ja: フェンネル
    zh: 球茎茴香
    fr: le fenouil
    ko: 펜넬
  feta_cheese:
    en: feta
    ja: フェタチーズ
    zh: 菲达奶酪
    fr: la feta
    ko: 페타 치즈
  fish:
    en: fish
    ja: 魚
    zh: 鱼
    fr: le poisson
    ko: 생선
  fish_cake:
    en: fish cake
    ja: さつま揚げ
    zh: 鱼饼
    fr: la galette de poisson
    ko: 어묵
  fish_sauce:
    en: fish sauce
    ja: 魚醤
    zh: 鱼露
    fr: la sauce de poisson
    ko: 액젓
  flour:
    en: flour
    ja: 小麦粉
    zh: 面粉
    fr: la farine
    ko: 밀가루
  fried_tofu:
    en: thin fried tofu
    ja: 油揚げ
    zh: 油豆腐
    fr: le tofu frit
    ko: 유부
  frozen_broccoli:
    en: broccoli
    ja: ブロッコリー
    zh: 西兰花
    fr: le brocoli
    ko: 브로콜리
  frozen_corn:
    en: corn
    ja: コーン
    zh: 玉米
    fr: le maïs
    ko: 옥수수
  frozen_pea:
    en: peas
    ja: グリーンピース
    zh: 豌豆
    fr: les petits pois
    ko: 완두콩
  frozen_vegetable:
    en: mixed vegetables
    ja: ミックスベジタブル
    zh: 什锦蔬菜
    fr: les petits légumes
    ko: 모둠 채소
  garam_masala:
    en: garam masala
    ja: ガラムマサラ
    zh: 玛莎拉香料
    fr: le garam masala
    ko: 가람 마살라
  garlic:
    en: garlic
    ja: にんにく
    zh: 蒜
    fr: l’ail
    ko: 마늘
  garlic_chive:
    en: garlic chives
    ja: にら
    zh: 韭菜
    fr: la ciboule de Chine
    ko: 부추
  garlic_scape:
    en: garlic scapes
    ja: にんにくの芽
    zh: 蒜薹
    fr: les tiges d’ail
    ko: 마늘종
  ginger:
    en: ginger
    ja: しょうが
    zh: 姜
    fr: le gingembre
    ko: 생강
  goat_cheese:
    en: goat cheese
    ja: シェーブルチーズ
    zh: 山羊奶酪
    fr: le chèvre
    ko: 염소 치즈
  gochugaru:
    en: gochugaru
    ja: 粉唐辛子
    zh: 韩式辣椒粉
    fr: le gochugaru
    ko: 고춧가루
  gochujang:
    en: gochujang
    ja: コチュジャン
    zh: 韩式辣酱
    fr: le gochujang
    ko: 고추장
  gouda_cheese:
    en: cheese
    ja: チーズ
    zh: 奶酪
    fr: le fromage
    ko: 치즈
  green_bean:
    en: green beans
    ja: いんげん
    zh: 四季豆
    fr: les haricots verts
    ko: 그린빈
  green_onion:
    en: green onion
    ja: 小ねぎ
    zh: 葱
    fr: l’oignon nouveau
    ko: 파
  green_pea:
    en: peas
    ja: グリーンピース
    zh: 豌豆
    fr: les petits pois
    ko: 완두콩
  green_pepper:
    en: green pepper
    ja: ピーマン
    zh: 青椒
    fr: le poivron vert
    ko: 피망
  ground_beef:
    en: ground beef
    ja: 牛ひき肉
    zh: 牛肉末
    fr: le bœuf haché
    ko: 다진 소고기
  ground_chicken:
    en: ground chicken
    ja: 鶏ひき肉
    zh: 鸡肉末
    fr: le poulet haché
    ko: 다진 닭고기
  ground_meat:
    en: ground meat
    ja: 合いびき肉
    zh: 肉末
    fr: la viande hachée
    ko: 다진 고기
  ground_pork:
    en: ground pork
    ja: 豚ひき肉
    zh: 猪肉末
    fr: le porc haché
    ko: 다진 돼지고기
  ground_turkey:
    en: ground turkey
    ja: 七面鳥のひき肉
    zh: 火鸡肉末
    fr: la dinde hachée
    ko: 다진 칠면조고기
  gruyere_cheese:
    en: cheese
    ja: チーズ
    zh: 奶酪
    fr: le fromage
    ko: 치즈
  haddock:
    en: haddock
    ja: ハドック
    zh: 黑线鳕
    fr: l’églefin
    ko: 해덕대구
  hairtail:
    en: hairtail
    ja: 太刀魚
    zh: 带鱼
    fr: le poisson-sabre
    ko: 갈치
  ham:
    en: ham
    ja: ハム
    zh: 火腿
    fr: le jambon
    ko: 햄
  heavy_cream:
    en: cream
    ja: クリーム
    zh: 奶油
    fr: la crème
    ko: 크림
  honey:
    en: honey
    ja: はちみつ
    zh: 蜂蜜
    fr: le miel
    ko: 꿀
  japanese_leek:
    en: Japanese leek
    ja: 長ねぎ
    zh: 大葱
    fr: le poireau japonais
    ko: 대파
  kale:
    en: kale
    ja: ケール
    zh: 羽衣甘蓝
    fr: le chou kale
    ko: 케일
  ketchup:
    en: ketchup
    ja: ケチャップ
    zh: 番茄酱
    fr: le ketchup
    ko: 케첩
  kidney_bean:
    en: kidney beans
    ja: 金時豆
    zh: 红腰豆
    fr: les haricots rouges
    ko: 강낭콩
  kimchi:
    en: kimchi
    ja: キムチ
    zh: 泡菜
    fr: le kimchi
    ko: 김치
  king_oyster_mushroom:
    en: king oyster mushrooms
    ja: エリンギ
    zh: 杏鲍菇
    fr: les pleurotes du panicaut
    ko: 새송이버섯
  komatsuna:
    en: komatsuna
    ja: 小松菜
    zh: 小松菜
    fr: le komatsuna
    ko: 소송채
  lambs_lettuce:
    en: lamb’s lettuce
    ja: マーシュ
    zh: 野苣
    fr: la mâche
    ko: 마타리상추
  lardon:
    en: lardons
    ja: 角切りベーコン
    zh: 培根丁
    fr: les lardons
    ko: 베이컨 큐브
  leek:
    en: leek
    ja: リーキ
    zh: 韭葱
    fr: le poireau
    ko: 리크
  lemon:
    en: lemon
    ja: レモン
    zh: 柠檬
    fr: le citron
    ko: 레몬
  lemon_juice:
    en: lemon juice
    ja: レモン汁
    zh: 柠檬汁
    fr: le jus de citron
    ko: 레몬즙
  lentil:
    en: lentils
    ja: レンズ豆
    zh: 小扁豆
    fr: les lentilles
    ko: 렌틸콩
  lettuce:
    en: lettuce
    ja: レタス
    zh: 生菜
    fr: la laitue
    ko: 상추
  light_cream:
    en: cream
    ja: クリーム
    zh: 奶油
    fr: la crème
    ko: 크림
  lime:
    en: lime
    ja: ライム
    zh: 青柠
    fr: le citron vert
    ko: 라임
  lotus_root:
    en: lotus root
    ja: れんこん
    zh: 莲藕
    fr: la racine de lotus
    ko: 연근
  low_fat_milk:
    en: milk
    ja: 牛乳
    zh: 牛奶
    fr: le lait
    ko: 우유
  luncheon_meat:
    en: luncheon meat
    ja: ランチョンミート
    zh: 午餐肉
    fr: le jambon en boîte
    ko: 통조림 햄
  macaroni:
    en: pasta
    ja: パスタ
    zh: 意面
    fr: les pâtes
    ko: 파스타
  mackerel:
    en: mackerel
    ja: さば
    zh: 鲭鱼
    fr: le maquereau
    ko: 고등어
  maitake_mushroom:
    en: maitake
    ja: まいたけ
    zh: 舞茸
    fr: les maïtakés
    ko: 잎새버섯
  margarine:
    en: margarine
    ja: マーガリン
    zh: 植物黄油
    fr: la margarine
    ko: 마가린
  mayonnaise:
    en: mayonnaise
    ja: マヨネーズ
    zh: 蛋黄酱
    fr: la mayonnaise
    ko: 마요네즈
  milk:
    en: milk
    ja: 牛乳
    zh: 牛奶
    fr: le lait
    ko: 우유
  mirin:
    en: mirin
    ja: みりん
    zh: 味醂
    fr: le mirin
    ko: 맛술
  miso:
    en: miso
    ja: みそ
    zh: 味噌
    fr: le miso
    ko: 미소
  mozzarella_cheese:
    en: mozzarella
    ja: モッツァレラ
    zh: 马苏里拉奶酪
    fr: la mozzarella
    ko: 모차렐라
  mushroom:
    en: mushrooms
    ja: マッシュルーム
    zh: 蘑菇
    fr: les champignons
    ko: 양송이버섯
  mustard:
    en: mustard
    ja: マスタード
    zh: 芥末酱
    fr: la moutarde
    ko: 머스터드
  nameko_mushroom:
    en: nameko
    ja: なめこ
    zh: 滑子菇
    fr: les namekos
    ko: 나도팽나무버섯
  napa_cabbage:
    en: napa cabbage
    ja: 白菜
    zh: 白菜
    fr: le chou chinois
    ko: 배추
  oat_milk:
    en: oat milk
    ja: オーツミルク
    zh: 燕麦奶
    fr: la boisson à l’avoine
    ko: 귀리 우유
  okra:
    en: okra
    ja: オクラ
    zh: 秋葵
    fr: les gombos
    ko: 오크라
  olive_oil:
    en: olive oil
    ja: オリーブオイル
    zh: 橄榄油
    fr: l’huile d’olive
    ko: 올리브유
  onion:
    en: onion
    ja: 玉ねぎ
    zh: 洋葱
    fr: l’oignon
    ko: 양파
  oyster_mushroom:
    en: oyster mushrooms
    ja: ひらたけ
    zh: 平菇
    fr: les pleurotes
    ko: 느타리버섯
  oyster_sauce:
    en: oyster sauce
    ja: オイスターソース
    zh: 蚝油
    fr: la sauce d’huître
    ko: 굴소스
  panko:
    en: breadcrumbs
    ja: パン粉
    zh: 面包糠
    fr: la chapelure
    ko: 빵가루
  paprika:
    en: paprika
    ja: パプリカパウダー
    zh: 红椒粉
    fr: le paprika
    ko: 파프리카 가루
  parmesan_cheese:
    en: cheese
    ja: チーズ
    zh: 奶酪
    fr: le fromage
    ko: 치즈
  parsnip:
    en: parsnips
    ja: パースニップ
    zh: 欧防风
    fr: les panais
    ko: 파스닙
  pasta:
    en: pasta
    ja: パスタ
    zh: 意面
    fr: les pâtes
    ko: 파스타
  pea_shoot:
    en: pea shoots
    ja: 豆苗
    zh: 豆苗
    fr: les pousses de pois
    ko: 완두순
  peach:
    en: peaches
    ja: 桃
    zh: 桃子
    fr: les pêches
    ko: 복숭아
  peanut:
    en: peanuts
    ja: ピーナッツ
    zh: 花生
    fr: les cacahuètes
    ko: 땅콩
  pear:
    en: pears
    ja: 洋梨
    zh: 梨
    fr: les poires
    ko: 서양배
  perilla_oil:
    en: perilla oil
    ja: えごま油
    zh: 紫苏籽油
    fr: l’huile de périlla
    ko: 들기름
  plum:
    en: plums
    ja: すもも
    zh: 李子
    fr: les prunes
    ko: 자두
  pollock:
    en: pollock
    ja: すけとうだら
    zh: 明太鱼
    fr: le colin
    ko: 명태
  ponzu:
    en: ponzu
    ja: ポン酢
    zh: 柚子醋
    fr: le ponzu
    ko: 폰즈
  pork:
    en: pork
    ja: 豚肉
    zh: 猪肉
    fr: le porc
    ko: 돼지고기
  pork_belly:
    en: pork belly
    ja: 豚バラ肉
    zh: 五花肉
    fr: la poitrine de porc
    ko: 삼겹살
  pork_chop:
    en: pork chops
    ja: ポークチョップ
    zh: 猪排
    fr: les côtes de porc
    ko: 돼지 등심
  pork_loin:
    en: pork
    ja: 豚肉
    zh: 猪肉
    fr: le porc
    ko: 돼지고기
  pork_rib:
    en: pork ribs
    ja: スペアリブ
    zh: 排骨
    fr: les travers de porc
    ko: 돼지갈비
  pork_shoulder:
    en: pork
    ja: 豚肉
    zh: 猪肉
    fr: le porc
    ko: 돼지고기
  pork_tenderloin:
    en: pork
    ja: 豚肉
    zh: 猪肉
    fr: le porc
    ko: 돼지고기
  potato:
    en: potatoes
    ja: じゃがいも
    zh: 土豆
    fr: les pommes de terre
    ko: 감자
  potato_starch:
    en: potato starch
    ja: 片栗粉
    zh: 淀粉
    fr: la fécule
    ko: 전분
  puff_pastry:
    en: pastry
    ja: パイ生地
    zh: 派皮
    fr: la pâte
    ko: 파이 반죽
  pumpkin:
    en: pumpkin
    ja: かぼちゃ
    zh: 南瓜
    fr: le potiron
    ko: 단호박
  radish:
    en: radishes
    ja: ラディッシュ
    zh: 樱桃萝卜
    fr: les radis
    ko: 래디시
  raspberry:
    en: raspberries
    ja: ラズベリー
    zh: 树莓
    fr: les framboises
    ko: 라즈베리
  red_cabbage:
    en: red cabbage
    ja: 紫キャベツ
    zh: 紫甘蓝
    fr: le chou rouge
    ko: 적양배추
  red_lentil:
    en: lentils
    ja: レンズ豆
    zh: 小扁豆
    fr: les lentilles
    ko: 렌틸콩
  red_onion:
    en: red onion
    ja: 紫玉ねぎ
    zh: 紫洋葱
    fr: l’oignon rouge
    ko: 적양파
  red_wine:
    en: red wine
    ja: 赤ワイン
    zh: 红葡萄酒
    fr: le vin rouge
    ko: 레드 와인
  rice:
    en: rice
    ja: 米
    zh: 大米
    fr: le riz
    ko: 쌀
  rice_vinegar:
    en: vinegar
    ja: 酢
    zh: 醋
    fr: le vinaigre
    ko: 식초
  rock_sugar:
    en: sugar
    ja: 砂糖
    zh: 糖
    fr: le sucre
    ko: 설탕
  romaine_lettuce:
    en: lettuce
    ja: レタス
    zh: 生菜
    fr: la laitue
    ko: 상추
  salad_green:
    en: salad leaves
    ja: ベビーリーフ
    zh: 沙拉菜
    fr: le mesclun
    ko: 샐러드 채소
  salmon:
    en: salmon
    ja: 鮭
    zh: 三文鱼
    fr: le saumon
    ko: 연어
  sardine:
    en: sardines
    ja: いわし
    zh: 沙丁鱼
    fr: les sardines
    ko: 정어리
  saury:
    en: saury
    ja: さんま
    zh: 秋刀鱼
    fr: le balaou
    ko: 꽁치
  sausage:
    en: sausages
    ja: ソーセージ
    zh: 香肠
    fr: les saucisses
    ko: 소시지
  scallop:
    en: scallops
    ja: ほたて
    zh: 扇贝
    fr: les Saint-Jacques
    ko: 관자
  sea_bass:
    en: sea bass
    ja: すずき
    zh: 鲈鱼
    fr: le bar
    ko: 농어
  sea_bream:
    en: sea bream
    ja: 鯛
    zh: 鲷鱼
    fr: la daurade
    ko: 도미
  sesame_oil:
    en: sesame oil
    ja: ごま油
    zh: 香油
    fr: l’huile de sésame
    ko: 참기름
  shallot:
    en: shallot
    ja: エシャロット
    zh: 红葱头
    fr: l’échalote
    ko: 샬롯
  shiitake_mushroom:
    en: shiitake
    ja: しいたけ
    zh: 香菇
    fr: les shiitakés
    ko: 표고버섯
  shimeji_mushroom:
    en: shimeji
    ja: しめじ
    zh: 蟹味菇
    fr: les shimejis
    ko: 만가닥버섯
  shishito_pepper:
    en: shishito peppers
    ja: ししとう
    zh: 狮子椒
    fr: les piments doux
    ko: 꽈리고추
  shortcrust_pastry:
    en: pastry
    ja: パイ生地
    zh: 派皮
    fr: la pâte
    ko: 파이 반죽
  shredded_cheese:
    en: cheese
    ja: チーズ
    zh: 奶酪
    fr: le fromage
    ko: 치즈
  shrimp:
    en: shrimp
    ja: えび
    zh: 虾仁
    fr: les crevettes
    ko: 새우
  silken_tofu:
    en: tofu
    ja: 豆腐
    zh: 豆腐
    fr: le tofu
    ko: 두부
  skim_milk:
    en: milk
    ja: 牛乳
    zh: 牛奶
    fr: le lait
    ko: 우유
  sliced_beef:
    en: beef
    ja: 牛肉
    zh: 牛肉
    fr: le bœuf
    ko: 소고기
  sliced_cheese:
    en: cheese
    ja: チーズ
    zh: 奶酪
    fr: le fromage
    ko: 치즈
  sliced_pork:
    en: pork
    ja: 豚肉
    zh: 猪肉
    fr: le porc
    ko: 돼지고기
  snow_pea:
    en: snow peas
    ja: 絹さや
    zh: 荷兰豆
    fr: les pois gourmands
    ko: 스노우피
  sole:
    en: sole
    ja: かれい
    zh: 比目鱼
    fr: la sole
    ko: 가자미
  somen_noodle:
    en: noodles
    ja: 麺
    zh: 面条
    fr: les nouilles
    ko: 면
  soup_soy_sauce:
    en: soy sauce
    ja: しょうゆ
    zh: 生抽
    fr: la sauce soja
    ko: 간장
  sourdough_bread:
    en: bread
    ja: パン
    zh: 面包
    fr: le pain
    ko: 빵
  soy_milk:
    en: soy milk
    ja: 豆乳
    zh: 豆浆
    fr: la boisson au soja
    ko: 두유
  soy_sauce:
    en: soy sauce
    ja: しょうゆ
    zh: 生抽
    fr: la sauce soja
    ko: 간장
  soybean_sprout:
    en: soybean sprouts
    ja: 豆もやし
    zh: 黄豆芽
    fr: les germes de soja jaune
    ko: 콩나물
  spaghetti:
    en: pasta
    ja: パスタ
    zh: 意面
    fr: les pâtes
    ko: 파스타
  spinach:
    en: spinach
    ja: ほうれん草
    zh: 菠菜
    fr: les épinards
    ko: 시금치
  squid:
    en: squid
    ja: いか
    zh: 鱿鱼
    fr: le calamar
    ko: 오징어
  stewing_beef:
    en: beef
    ja: 牛肉
    zh: 牛肉
    fr: le bœuf
    ko: 소고기
  stock_cube:
    en: bouillon
    ja: コンソメ
    zh: 浓汤宝
    fr: le bouillon
    ko: 스톡
  strawberry:
    en: strawberries
    ja: いちご
    zh: 草莓
    fr: les fraises
    ko: 딸기
  sugar:
    en: sugar
    ja: 砂糖
    zh: 糖
    fr: le sucre
    ko: 설탕
  sweet_potato:
    en: sweet potato
    ja: さつまいも
    zh: 红薯
    fr: la patate douce
    ko: 고구마
  swiss_chard:
    en: chard
    ja: スイスチャード
    zh: 牛皮菜
    fr: les blettes
    ko: 근대
  taro:
    en: taro
    ja: 里芋
    zh: 芋头
    fr: le taro
    ko: 토란
  thick_fried_tofu:
    en: fried tofu
    ja: 厚揚げ
    zh: 厚炸豆腐
    fr: le tofu frit épais
    ko: 튀긴 두부
  tilapia:
    en: tilapia
    ja: ティラピア
    zh: 罗非鱼
    fr: le tilapia
    ko: 틸라피아
  tofu:
    en: tofu
    ja: 豆腐
    zh: 豆腐
    fr: le tofu
    ko: 두부
  tomato:
    en: tomatoes
    ja: トマト
    zh: 西红柿
    fr: les tomates
    ko: 토마토
  tonkatsu_sauce:
    en: tonkatsu sauce
    ja: とんかつソース
    zh: 炸猪排酱
    fr: la sauce tonkatsu
    ko: 돈가스 소스
  trout:
    en: trout
    ja: マス
    zh: 鳟鱼
    fr: la truite
    ko: 송어
  turkey:
    en: turkey
    ja: 七面鳥肉
    zh: 火鸡肉
    fr: la dinde
    ko: 칠면조고기
  turnip:
    en: turnips
    ja: かぶ
    zh: 芜菁
    fr: les navets
    ko: 순무
  udon_noodle:
    en: udon
    ja: うどん
    zh: 乌冬面
    fr: les udon
    ko: 우동
  unsalted_butter:
    en: butter
    ja: バター
    zh: 黄油
    fr: le beurre
    ko: 버터
  veal:
    en: veal
    ja: 仔牛肉
    zh: 小牛肉
    fr: le veau
    ko: 송아지고기
  vegetable_oil:
    en: oil
    ja: 油
    zh: 油
    fr: l’huile
    ko: 식용유
  vinegar:
    en: vinegar
    ja: 酢
    zh: 醋
    fr: le vinaigre
    ko: 식초
  water_dropwort:
    en: water dropwort
    ja: せり
    zh: 水芹
    fr: le céleri d’eau
    ko: 미나리
  water_spinach:
    en: water spinach
    ja: 空心菜
    zh: 空心菜
    fr: le liseron d’eau
    ko: 공심채
  wheat_noodle:
    en: noodles
    ja: 麺
    zh: 面条
    fr: les nouilles
    ko: 면
  white_bean:
    en: white beans
    ja: 白いんげん豆
    zh: 白芸豆
    fr: les haricots blancs
    ko: 흰강낭콩
  white_bread:
    en: bread
    ja: パン
    zh: 面包
    fr: le pain
    ko: 빵
  white_fish:
    en: white fish
    ja: 白身魚
    zh: 白肉鱼
    fr: le poisson blanc
    ko: 흰살생선
  whole_wheat_bread:
    en: bread
    ja: パン
    zh: 面包
    fr: le pain
    ko: 빵
  wholegrain_mustard:
    en: mustard
    ja: マスタード
    zh: 芥末酱
    fr: la moutarde
    ko: 머스터드
  wine_vinegar:
    en: vinegar
    ja: 酢
    zh: 醋
    fr: le vinaigre
    ko: 식초
  winter_melon:
    en: winter melon
    ja: 冬瓜
    zh: 冬瓜
    fr: la courge cireuse
    ko: 동과
  worcestershire_sauce:
    en: Worcestershire sauce
    ja: ウスターソース
    zh: 伍斯特酱
    fr: la sauce Worcestershire
    ko: 우스터소스
  yakisoba_noodle:
    en: noodles
    ja: そば
    zh: 面
    fr: les nouilles
    ko: 면
  yellow_croaker:
    en: yellow croaker
    ja: いしもち
    zh: 黄花鱼
    fr: la courbine jaune
    ko: 조기
  yellowtail:
    en: yellowtail
    ja: ぶり
    zh: 鰤鱼
    fr: la sériole
    ko: 방어
  zucchini:
    en: zucchini
    ja: ズッキーニ
    zh: 西葫芦
    fr: les courgettes
    ko: 애호박
