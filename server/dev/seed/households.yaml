# Pantry rows: [food ID, quantity, unit, location, days until expiry]
family_pantry:
  - [cilantro, 1, bunch, fridge, -1]
  - [spinach, 1, bag, fridge, 0]
  - [chicken_thigh, 500, g, fridge, 1]
  - [strawberry, 1, pack, fridge, 1]
  - [milk, 1, l, fridge, 2]
  - [mushroom, 250, g, fridge, 3]
  - [tofu, 1, pack, fridge, 4]
  - [ham, 6, slice, fridge, 4]
  - [broccoli, 1, piece, fridge, 5]
  - [tomato, 4, piece, fridge, 5]
  - [cucumber, 2, piece, fridge, 5]
  - [green_onion, 1, bunch, fridge, 6]
  - [bacon, 200, g, fridge, 6]
  - [bell_pepper, 2, piece, fridge, 7]
  - [greek_yogurt, 450, g, fridge, 8]
  - [cabbage, 0.5, piece, fridge, 10]
  - [egg, 8, piece, fridge, 14]
  - [carrot, 5, piece, fridge, 16]
  - [ginger, 1, piece, fridge, 18]
  - [orange_juice, 1, l, fridge, 7]
  - [apple, 5, piece, fridge, 21]
  - [cheddar_cheese, 200, g, fridge, 25]
  - [kimchi, 400, g, fridge, 30]
  - [butter, 120, g, fridge, 40]
  - [parmesan_cheese, 100, g, fridge, 55]
  - [mayonnaise, 1, bottle, fridge, 60]
  - [miso, 500, g, fridge, 120]
  - [dijon_mustard, 1, jar, fridge, 200]
  - [salmon, 400, g, freezer, 45]
  - [ground_beef, 450, g, freezer, 70]
  - [shrimp, 300, g, freezer, 90]
  - [dumpling, 1, bag, freezer, 110]
  - [frozen_pea, 500, g, freezer, 180]
  - [ice_cream, 1, box, freezer, 50]
  - [sourdough_bread, 1, loaf, pantry, 4]
  - [potato, 6, piece, pantry, 20]
  - [onion, 4, piece, pantry, 24]
  - [garlic, 2, piece, pantry, 45]
  - [oat, 750, g, pantry, 150]
  - [flour, 1, kg, pantry, 170]
  - [rice, 2.5, kg, pantry, 240]
  - [sesame_oil, 1, bottle, pantry, 260]
  - [olive_oil, 1, bottle, pantry, 300]
  - [soy_sauce, 1, bottle, pantry, 330]
  - [spaghetti, 500, g, pantry, 400]
  - [canned_tomato, 3, can, pantry, 480]
  - [chickpea, 2, can, pantry, 520]
  - [canned_tuna, 2, can, pantry, 700]
  - [sugar, 1, kg, pantry, null]
  - [mandarin, 7, piece, other, 6]
  - [coffee, 250, g, other, 60]
premium_pantry:
  - [bean_sprout, 1, bag, fridge, 0]
  - [pork_belly, 300, g, fridge, 1]
  - [silken_tofu, 1, pack, fridge, 2]
  - [salmon, 240, g, fridge, 2]
  - [komatsuna, 1, bunch, fridge, 3]
  - [shimeji_mushroom, 1, pack, fridge, 4]
  - [natto, 3, pack, fridge, 5]
  - [milk, 1, l, fridge, 6]
  - [japanese_leek, 2, piece, fridge, 7]
  - [daikon, 0.5, piece, fridge, 8]
  - [napa_cabbage, 0.5, piece, fridge, 9]
  - [egg, 6, piece, fridge, 12]
  - [carrot, 3, piece, fridge, 14]
  - [ginger, 1, piece, fridge, 15]
  - [miso, 650, g, fridge, 140]
  - [chicken_thigh, 600, g, freezer, 40]
  - [udon_noodle, 3, pack, freezer, 80]
  - [onion, 3, piece, pantry, 20]
  - [potato, 4, piece, pantry, 22]
  - [rice, 4, kg, pantry, 90]
  - [dashi, 1, box, pantry, 300]
  - [soy_sauce, 1, bottle, pantry, 280]
  - [mirin, 1, bottle, pantry, 200]
  - [cooking_sake, 1, bottle, pantry, 210]
  - [sugar, 1, kg, pantry, null]
free_pantry:
  - [avocado, 2, piece, other, 1]
  - [chicken_breast, 400, g, fridge, 2]
  - [milk, 1, l, fridge, 3]
  - [zucchini, 2, piece, fridge, 5]
  - [tomato, 3, piece, fridge, 6]
  - [yogurt, 500, g, fridge, 9]
  - [egg, 6, piece, fridge, 18]
  - [butter, 200, g, fridge, 35]
  - [frozen_berry, 400, g, freezer, 150]
  - [onion, 3, piece, pantry, 25]
  - [garlic, 1, piece, pantry, 40]
  - [pasta, 500, g, pantry, 380]
  - [canned_tomato, 2, can, pantry, 450]

# List rows: [food ID, quantity, unit, checked]
family_list:
  - [basil, 1, bunch, false]
  - [lemon, 2, piece, false]
  - [avocado, 3, piece, false]
  - [feta_cheese, 200, g, false]
  - [milk, 2, l, false]
  - [bread, 1, loaf, true]
  - [banana, 6, piece, true]
premium_list:
  - [spinach, 1, bunch, false]
  - [mackerel, 2, piece, false]
  - [yogurt, 1, pack, true]
free_list:
  - [bread, 1, loaf, false]
  - [apple, 4, piece, false]

# Foods of the history, each with the probability that it was thrown away.
discard_rates:
  lettuce: 0.4
  cilantro: 0.45
  banana: 0.25
  spinach: 0.25
  bread: 0.2
  strawberry: 0.15
  cucumber: 0.15
  yogurt: 0.1
  tofu: 0.1
  tomato: 0.05
  milk: 0.05
  mushroom: 0.05
  broccoli: 0.05
  carrot: 0.03
  chicken_thigh: 0.02
  salmon: 0
  egg: 0
  apple: 0
  onion: 0
  potato: 0
