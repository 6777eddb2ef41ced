dish_type: stew
picture: pot_of_food
minutes: 25
servings: 2
titles:
  en: Soy-glazed {potato}
  ja: 韓国風 {potato}の甘辛煮
  zh: 韩式酱烧{potato}
  fr: '{potato} au caramel de soja'
  ko: '{potato}조림'
ingredients:
  - food_id: potato
    quantity: 350
    unit: g
    alternatives: [sweet_potato, lotus_root, pumpkin]
  - food_id: soy_sauce
    quantity: 4
    unit: tsp
  - food_id: sugar
    quantity: 1
    unit: tbsp
    alternatives: [brown_sugar, honey, corn_syrup]
  - food_id: vegetable_oil
    quantity: 2
    unit: tsp
  - food_id: water
    quantity: 180
    unit: ml
  - food_id: sesame_seed
    quantity: 1
    unit: tsp
    optional: true
steps:
  en:
    - Peel the {potato}, cut into 2 cm pieces, rinse and drain.
    - Heat the oil over medium heat and fry for 4 minutes. Add the water, soy sauce and {sugar}, cover and simmer on medium-low for 10 minutes.
    - Uncover and cook for 4 minutes, turning gently, until tender and glossy.
  ja:
    - '{potato}は皮をむいて2cm大に切り、洗って水気をきる。'
    - 油を中火で熱して4分炒める。水、しょうゆ、{sugar}を加え、ふたをして弱めの中火で10分煮る。
    - ふたを取り、やさしく返しながら4分、照りが出るまで煮詰める。
  zh:
    - '{potato}去皮切成2厘米的块，冲洗沥干。'
    - 中火热油炒4分钟，加水、生抽和{sugar}，加盖中小火焖10分钟。
    - 开盖轻轻翻动，收汁4分钟至软糯油亮。
  fr:
    - Épluchez {potato}, coupez en morceaux de 2 cm, rincez et égouttez.
    - Faites revenir 4 minutes dans l’huile à feu moyen. Ajoutez l’eau, la sauce soja et {sugar}, couvrez et laissez mijoter 10 minutes.
    - Découvrez et faites réduire 4 minutes en remuant doucement, pour glacer.
  ko:
    - '{potato}은 껍질을 벗겨 2cm 크기로 썰고 헹궈 건져요.'
    - 중불에 기름을 두르고 4분 볶아요. 물, 간장, {sugar}을 넣고 뚜껑을 덮어 중약불에서 10분 조려요.
    - 뚜껑을 열고 살살 뒤적이며 윤기가 나도록 4분 졸여요.
