dish_type: sweet
picture: pie
minutes: 50
servings: 4
titles:
  en: Clafoutis with {apple}
  ja: '{apple}のクラフティ'
  zh: '{apple}克拉芙缇'
  fr: Clafoutis à {apple}
  ko: '{apple} 클라푸티'
ingredients:
  - food_id: apple
    quantity: 400
    unit: g
    alternatives: [pear, cherry, plum, apricot, peach, blueberry, raspberry]
  - food_id: egg
    quantity: 3
    unit: piece
  - food_id: milk
    quantity: 280
    unit: ml
    alternatives: [low_fat_milk, skim_milk, soy_milk, oat_milk]
  - food_id: flour
    quantity: 70
    unit: g
  - food_id: sugar
    quantity: 60
    unit: g
    alternatives: [brown_sugar]
  - food_id: vegetable_oil
    quantity: 1
    unit: tsp
steps:
  en:
    - Heat the oven to 180°C (350°F) and oil a baking dish. Remove any pits or cores from the {apple}, slice large fruit and spread in the dish.
    - Whisk the eggs, sugar and flour, then whisk in the {milk}. Pour over the fruit.
    - Bake for 35 minutes, until puffed, golden and set in the center. Serve warm.
  ja:
    - オーブンを180℃に予熱し、耐熱皿に油を塗る。{apple}は種や芯があれば除き、大きければ薄く切って並べる。
    - 卵、砂糖、小麦粉を混ぜ、{milk}を加えてのばし、果物の上に流す。
    - ふくらんで中央が固まるまで35分焼く。粗熱が取れたら食べごろ。
  zh:
    - 烤箱预热至180℃，烤盘抹油。{apple}有核的去核，较大的切片，铺入烤盘。
    - 鸡蛋、糖和面粉搅匀，再搅入{milk}，倒在水果上。
    - 烤35分钟至蓬起金黄、中心凝固，温热时食用。
  fr:
    - Préchauffez le four à 180 °C et huilez un plat. Retirez au besoin noyaux ou trognons de {apple}, tranchez les gros fruits et répartissez dans le plat.
    - Fouettez les œufs, le sucre et la farine, puis délayez avec {milk}. Versez sur les fruits.
    - Enfournez 35 minutes, jusqu’à ce que le clafoutis soit doré et pris au centre. Servez tiède.
  ko:
    - 오븐을 180℃로 예열하고 그릇에 기름을 발라요. {apple}은 씨가 있으면 빼고 크면 얇게 썰어 깔아요.
    - 달걀, 설탕, 밀가루를 섞고 {milk}을 부어 푼 뒤 과일 위에 부어요.
    - 부풀고 가운데가 굳을 때까지 35분 구워 따뜻할 때 먹어요.
