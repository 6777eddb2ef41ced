dish_type: stew
picture: pot_of_food
minutes: 25
servings: 2
titles:
  en: Soy-simmered {pumpkin}
  ja: '{pumpkin}の煮物'
  zh: 日式煮{pumpkin}
  fr: Mijoté de {pumpkin} à la japonaise
  ko: 일본식 {pumpkin} 조림
ingredients:
  - food_id: pumpkin
    quantity: 350
    unit: g
    alternatives: [butternut_squash, sweet_potato, taro, turnip, potato]
  - food_id: soy_sauce
    quantity: 2
    unit: tsp
  - food_id: mirin
    quantity: 1.5
    unit: tbsp
  - food_id: water
    quantity: 200
    unit: ml
steps:
  en:
    - Trim the {pumpkin}, cut into 3 cm chunks and arrange in one layer in a pot.
    - Add the water, soy sauce and mirin and bring to a boil. Half cover and simmer on medium-low for 15 minutes, until a skewer slides in.
    - Leave for 5 minutes off the heat to absorb the broth.
  ja:
    - '{pumpkin}は下ごしらえして3cm角に切り、重ならないように鍋に並べる。'
    - 水、しょうゆ、みりんを加えて煮立て、落としぶたをして弱めの中火で15分、竹串が通るまで煮る。
    - 火を止めて5分おき、味を含ませる。
  zh:
    - '{pumpkin}处理干净，切成3厘米的块，平铺在锅中。'
    - 加水、生抽和味醂煮开，半盖锅盖中小火煮15分钟，至筷子能轻松插入。
    - 关火焖5分钟入味。
  fr:
    - Parez {pumpkin}, coupez en cubes de 3 cm et rangez en une couche dans une casserole.
    - Ajoutez l’eau, la sauce soja et le mirin et portez à ébullition. Couvrez à demi et laissez frémir 15 minutes, jusqu’à ce qu’une lame s’enfonce sans effort.
    - Laissez reposer 5 minutes hors du feu.
  ko:
    - '{pumpkin}은 손질해 3cm 크기로 썰고 냄비에 겹치지 않게 담아요.'
    - 물, 간장, 맛술을 넣고 끓으면 뚜껑을 반쯤 덮고 중약불에서 젓가락이 들어갈 때까지 15분 조려요.
    - 불을 끄고 5분 두어 간이 배게 해요.
