# Words that describe a product without naming a food. They do not lower a match score, and a
# food name inside one of them is ignored.
en: [
  organic, fresh, large, small, medium, jumbo, mini, baby, whole, plain, natural, original,
  classic, regular, premium, select, choice, prime, finest, extra, light, lean, value, family,
  size, pack, bag, bagged, box, can, tin, jar, bottle, tub, pot, tray, punnet, bunch, loose, bulk,
  each, ea, ct, count, dozen, pc, pcs, piece, g, gm, gr, kg, lb, lbs, oz, fl, ml, cl, ltr, litre,
  liter, gal, gallon, qt, quart, pint, pt, x, sale, special, local, imported, imp, free range,
  cage free, grade, boneless, skinless, seedless, sliced, diced, chopped, peeled, washed, ripe,
  raw, cooked, frozen, chilled, unsweetened, red, green, yellow, white, gold, golden, thin, thick,
  soft, firm, mild, mature, sharp, smooth, creamy, crunchy, crispy, zero, diet, low fat, fat free,
  reduced fat, sugar free, gluten free, dairy free, no salt, sea salt, flavor, style, brand, farm,
  farms, british, australian, canadian, usda, kirkland, ks, great value, gv, signature,
  simple truth, kroger, publix, good gather, market pantry, trader joes, tj, wegmans, heb, meijer,
  safeway, tesco, sainsburys, js, asda, morrisons, waitrose, aldi, lidl, coop, essential, coles,
  woolworths, ww, countdown, pams, no name, nn, presidents choice, compliments, selection, heinz,
  kraft, nestle, kelloggs, dole, del monte, tyson, birds eye, mccain, watties, pepperidge farm,
  orange county, kiwi blue, apple pay, cherry hill, card, cart, cash, chair, chart, clean, batter,
  better, bitter, button, beach, bear, board, break, bran, care, case, chain, cheap, chest, coat,
  cold, cool, core, corner, cover, craft, dream, dress, gift, glass, grand, great, hand, home,
  house, long, main, market, master, match, meal, mix, paper, park, part, party, pass, plan, plant,
  plate, play, plus, port, post, power, price, round, save, scale, shop, short, snack, sport, star,
  stick, store, super, table, test, thank, time, top, cake mix, brownie mix, muffin mix,
]
fr: [
  bio, frais, fraiche, nature, entier, gros, petit, mini, maxi, extra, fin, fine, superieur,
  classique, original, tradition, vrac, sachet, barquette, barq, boite, bouteille, paquet, pack,
  lot, pot, brique, bocal, botte, piece, tranche, filet, kg, g, gr, ml, cl, x, uht, pet, mg, aop,
  aoc, igp, label rouge, plein air, france, francais, origine, cat, calibre, rouge, vert, jaune,
  blanc, doux, allege, sans sucre, sans sel, surgele, carrefour, crf, auchan, casino, leclerc,
  repere, monoprix, mpx, franprix, intermarche, paturages, reflets, pouce, eco, top budget, herta,
  fleury michon, bonduelle, cassegrain, nestle, carte, part, grand, prix, marche, maison, poche,
  porte, produit, rayon, saint, sans, pour, avec, gout, saveur, format,
]
ja: [
  国産, 国内産, 北海道, 北海道産, 九州産, 県産, 有機, 特選, 特売, 徳用, お徳用, 大袋, 大, 中, 小,
  袋, 個, 個入, 本, 枚, 玉, 束, 入, パック, カップ, カット, 生, 新, 冷凍, 解凍, 無添加, 減塩, 産直,
  おいしい, うす切り, 薄切り, 切り落とし, 切落し, スライス, 切身, 切り身, ブロック, トップバリュ,
  セブンプレミアム, 明治, 森永, 雪印, 日清, ヤマザキ, キッコーマン, カゴメ, キユーピー, ハウス,
  味の素, 伊藤ハム, 日本ハム, プリマハム, 丸大ハム, 米国産, タイ産, 豪州産, タイムセール,
  タイムサービス, 水産, 青果,
]
zh: [
  有机, 新鲜, 鲜, 精品, 精选, 特价, 特级, 优质, 散装, 散称, 袋装, 盒装, 瓶装, 罐装, 进口, 国产,
  本地, 冷冻, 冷鲜, 速冻, 原味, 无糖, 克, 千克, 公斤, 斤, 毫升, 升, 个, 只, 枚, 袋, 盒, 瓶, 包, 份,
  大, 小, 约, 蒙牛, 伊利, 光明, 康师傅, 统一, 海天, 李锦记, 金龙鱼, 双汇, 三全, 思念, 盒马, 白象,
  水果, 莴笋, 青笋, 火锅底料, 腐乳, 丝瓜,
]
ko: [
  국산, 국내산, 수입, 미국산, 호주산, 제주, 유기농, 친환경, 무농약, 무항생제, 신선, 냉동, 냉장, 특,
  대, 중, 소, 봉, 팩, 개, 입, 구, 단, 통, 망, 박스, 행사, 기획, 구이용, 찌개용, 국거리, 오리지널,
  오리지날, 노브랜드, 피코크, 풀무원, 오뚜기, 농심, 롯데, 해태, 오리온, 동원, 청정원, 백설, 비비고,
  빙그레, 매일, 남양, 샘표, 삼양, 크라운, 도토리묵,
]
