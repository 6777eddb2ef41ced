dish_type: noodles
picture: spaghetti
minutes: 20
servings: 2
titles:
  en: Pasta carbonara
  ja: カルボナーラ
  zh: 培根蛋酱意面
  fr: Pâtes à la carbonara
  ko: 카르보나라
ingredients:
  - food_id: spaghetti
    quantity: 180
    unit: g
    alternatives: [pasta, macaroni]
  - food_id: bacon
    quantity: 80
    unit: g
    alternatives: [lardon]
  - food_id: egg
    quantity: 2
    unit: piece
  - food_id: parmesan_cheese
    quantity: 40
    unit: g
    alternatives: [emmental_cheese, gruyere_cheese, comte_cheese, cheddar_cheese, gouda_cheese, shredded_cheese, cheese]
  - food_id: black_pepper
    quantity: 0.5
    unit: tsp
steps:
  en:
    - Boil the pasta as the package directs, saving a ladle of the cooking water. Grate the cheese and beat with the eggs and black pepper.
    - Cut the {bacon} small and fry over medium heat for 5 minutes, until crisp. Add the drained pasta.
    - On the lowest heat, add the egg mixture and a splash of the cooking water. Stir constantly for 1 to 2 minutes, until thick and creamy, at 71°C (160°F).
  ja:
    - パスタを表示どおりにゆで、ゆで汁をお玉1杯分残す。チーズをおろし、卵、こしょうと混ぜる。
    - '{bacon}は小さく切って中火で5分カリッと炒め、湯をきったパスタを加える。'
    - ごく弱火にして卵液とゆで汁少々を加え、とろりとして71℃になるまで1〜2分混ぜ続ける。
  zh:
    - 意面按包装说明煮熟，留一勺面汤。奶酪擦碎，与鸡蛋和黑胡椒打匀。
    - '{bacon}切小，中火煎5分钟至焦脆，放入沥干的意面。'
    - 转最小火，倒入蛋液和少许面汤，不停搅拌1～2分钟，至酱汁浓稠、达到71℃。
  fr:
    - Cuisez les pâtes selon le paquet en gardant une louche d’eau de cuisson. Râpez le fromage et battez avec les œufs et le poivre.
    - Détaillez {bacon} si besoin et dorez 5 minutes à feu moyen. Ajoutez les pâtes égouttées.
    - À feu très doux, versez les œufs et un peu d’eau de cuisson. Remuez sans cesse 1 à 2 minutes, jusqu’à ce que la sauce nappe, à 71 °C.
  ko:
    - 파스타를 포장지 설명대로 삶고 면수를 한 국자 남겨요. 치즈를 갈아 달걀, 후추와 섞어요.
    - '{bacon}은 잘게 썰어 중불에서 5분 바삭하게 볶고 건진 파스타를 넣어요.'
    - 아주 약한 불에서 달걀물과 면수를 조금 넣고 71℃로 걸쭉해질 때까지 1~2분 계속 저어요.
