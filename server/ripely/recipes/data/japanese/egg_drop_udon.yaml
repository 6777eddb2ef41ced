dish_type: noodles
picture: steaming_bowl
minutes: 15
servings: 2
titles:
  en: Udon in egg-drop broth
  ja: かきたまうどん
  zh: 蛋花乌冬面
  fr: Soupe d’udon à l’œuf
  ko: 달걀 우동
ingredients:
  - food_id: udon_noodle
    quantity: 400
    unit: g
  - food_id: egg
    quantity: 2
    unit: piece
  - food_id: japanese_leek
    quantity: 80
    unit: g
    alternatives: [green_onion, leek, spinach, komatsuna, onion]
  - food_id: dashi
    quantity: 1
    unit: tsp
  - food_id: soy_sauce
    quantity: 1.5
    unit: tbsp
  - food_id: water
    quantity: 650
    unit: ml
  - food_id: shichimi
    quantity: 0.25
    unit: tsp
    optional: true
steps:
  en:
    - Slice the {japanese_leek} thinly. Bring the water, dashi powder and soy sauce to a boil.
    - Add the udon and {japanese_leek} and simmer over medium heat for 3 minutes.
    - Beat the eggs and pour into the bubbling broth in a thin stream. Wait 1 minute, until the egg floats and sets.
  ja:
    - '{japanese_leek}は細く切る。鍋で水、顆粒だし、しょうゆを煮立てる。'
    - うどんと{japanese_leek}を入れ、中火で3分煮る。
    - 卵を溶き、煮立ったところに細く流し入れる。ふんわり浮いて固まるまで1分待つ。
  zh:
    - '{japanese_leek}切细。锅中将水、日式高汤粉和生抽煮开。'
    - 放入乌冬面和{japanese_leek}，中火煮3分钟。
    - 鸡蛋打散，细细淋入沸汤中，等1分钟至蛋花浮起凝固。
  fr:
    - Émincez {japanese_leek}. Portez à ébullition l’eau, le dashi et la sauce soja.
    - Ajoutez les udon et {japanese_leek} et laissez frémir 3 minutes à feu moyen.
    - Battez les œufs et versez en filet dans le bouillon. Attendez 1 minute, le temps que l’œuf remonte et prenne.
  ko:
    - '{japanese_leek}은 가늘게 썰어요. 냄비에 물, 다시 가루, 간장을 끓여요.'
    - 우동과 {japanese_leek}을 넣고 중불에서 3분 끓여요.
    - 달걀을 풀어 끓는 국물에 가늘게 붓고 떠올라 익을 때까지 1분 기다려요.
