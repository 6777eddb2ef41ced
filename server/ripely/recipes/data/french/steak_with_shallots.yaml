dish_type: pan_fried
picture: cut_of_meat
minutes: 20
servings: 2
titles:
  en: Steak with {shallot} sauce
  ja: ステーキ {shallot}ソース
  zh: 法式{shallot}牛排
  fr: Steak à {shallot}
  ko: '{shallot} 소스 스테이크'
ingredients:
  - food_id: beef_steak
    quantity: 300
    unit: g
    alternatives: [beef]
  - food_id: shallot
    quantity: 120
    unit: g
    alternatives: [onion, red_onion]
  - food_id: butter
    quantity: 15
    unit: g
    alternatives: [unsalted_butter, margarine]
  - food_id: wine_vinegar
    quantity: 1
    unit: tbsp
    alternatives: [vinegar, balsamic_vinegar, red_wine]
  - food_id: vegetable_oil
    quantity: 2
    unit: tsp
  - food_id: water
    quantity: 3
    unit: tbsp
  - food_id: salt
    quantity: 0.25
    unit: tsp
  - food_id: black_pepper
    quantity: 0.25
    unit: tsp
  - food_id: salad_green
    quantity: 60
    unit: g
    optional: true
    alternatives: [lettuce]
steps:
  en:
    - Slice the {shallot} thinly and soften in the {butter} over medium-low heat for 8 minutes. Add the {wine_vinegar} and water, reduce for 1 minute and set aside.
    - Pat the beef dry, cut into steaks 2 cm thick if needed, and season with the salt and black pepper.
    - Sear in the oil over high heat for about 3 minutes a side, to 63°C (145°F) in the center. Rest for 3 minutes and top with the {shallot}.
  ja:
    - '{shallot}は薄切りにし、{butter}で弱めの中火で8分炒める。{wine_vinegar}と水を加えて1分煮詰め、取り出す。'
    - 牛肉は水気を拭き、厚ければ2cm厚さに切って、塩、こしょうをふる。
    - 油を強火で熱し、中心が63℃になるまで片面約3分ずつ焼く。3分休ませ、{shallot}のソースをのせる。
  zh:
    - '{shallot}切薄片，用{butter}中小火炒8分钟，加{wine_vinegar}和水收汁1分钟，盛出。'
    - 牛肉擦干，必要时切成2厘米厚，撒盐和黑胡椒。
    - 大火热油，每面煎约3分钟至中心达到63℃。静置3分钟，浇上{shallot}酱汁。
  fr:
    - Émincez {shallot} et faites fondre 8 minutes dans {butter} à feu doux. Ajoutez {wine_vinegar} et l’eau, faites réduire 1 minute et réservez.
    - Épongez le bœuf, taillez au besoin des steaks de 2 cm, salez et poivrez.
    - Saisissez dans l’huile à feu vif, environ 3 minutes par face, jusqu’à 63 °C à cœur. Laissez reposer 3 minutes et ajoutez {shallot}.
  ko:
    - '{shallot}은 얇게 썰어 {butter}에 중약불로 8분 볶아요. {wine_vinegar}과 물을 넣고 1분 졸여 덜어 내요.'
    - 소고기는 물기를 닦고 두꺼우면 2cm 두께로 썰어 소금과 후추를 뿌려요.
    - 센불에 기름을 달구고 속이 63℃가 되도록 한 면에 3분쯤 구워요. 3분 두었다가 {shallot} 소스를 올려요.
