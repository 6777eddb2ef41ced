dish_type: sandwich
picture: sandwich
minutes: 20
servings: 2
titles:
  en: Croque-monsieur
  ja: クロックムッシュ
  zh: 法式火腿奶酪三明治
  fr: Croque-monsieur
  ko: 크로크무슈
ingredients:
  - food_id: white_bread
    quantity: 4
    unit: slice
    alternatives: [bread, whole_wheat_bread, sourdough_bread]
  - food_id: ham
    quantity: 70
    unit: g
  - food_id: emmental_cheese
    quantity: 70
    unit: g
    alternatives: [gruyere_cheese, comte_cheese, cheddar_cheese, gouda_cheese, shredded_cheese, cheese]
  - food_id: creme_fraiche
    quantity: 2
    unit: tbsp
    alternatives: [heavy_cream]
  - food_id: black_pepper
    quantity: 0.125
    unit: tsp
  - food_id: salad_green
    quantity: 60
    unit: g
    optional: true
    alternatives: [lettuce]
steps:
  en:
    - Heat the oven to 210°C (410°F). Grate the cheese and mix with the cream and black pepper.
    - Sandwich the ham and half the mixture between slices of the bread. Spread the rest on top.
    - Bake for 10 minutes, until golden and bubbling.
  ja:
    - オーブンを210℃に予熱する。チーズをおろし、クリーム、こしょうと混ぜる。
    - パンにハムとその半量をはさみ、残りを上に塗る。
    - こんがりするまで10分焼く。
  zh:
    - 烤箱预热至210℃。奶酪擦丝，与奶油和黑胡椒拌匀。
    - 把火腿和一半奶酪糊夹入面包片中，其余抹在表面。
    - 烤10分钟至金黄冒泡。
  fr:
    - Préchauffez le four à 210 °C. Râpez le fromage et mélangez avec la crème et le poivre.
    - Garnissez le pain avec le jambon et la moitié du mélange. Refermez et étalez le reste dessus.
    - Enfournez 10 minutes, jusqu’à ce que le dessus soit doré.
  ko:
    - 오븐을 210℃로 예열해요. 치즈를 갈아 크림, 후추와 섞어요.
    - 빵 사이에 햄과 치즈 소스 절반을 넣고 나머지는 위에 발라요.
    - 노릇하게 끓어오를 때까지 10분 구워요.
