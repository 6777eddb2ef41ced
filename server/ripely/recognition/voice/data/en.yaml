terms:
  article: [a, an, another, a single]
  conjunction: [and, "&", plus]
  link: [of]
  each: [each, apiece, of each]
  hesitation: [um, umm, uh, uhh, uhm, er, erm, ah, hmm, hm, mm, like, you know, about, around,
    roughly, approximately, almost, nearly, maybe, probably, i think, i guess, kind of, sort of,
    or so, ish, just, only, exactly, more, extra, big, large, small, little, medium, huge, nice,
    fresh, ripe, new, whole, full, good, really, very, x, times, worth, size, sized, those, these,
    lovely, great, beautiful]
  separator: [some, any, also, then, as well as, along with, with, but, add, adding, put, log,
    record, bought, buy, got, get, gotten, grabbed, picked up, purchased, brought, found, have,
    "i've", "we've", ordered, "there's", there is, there are, a bit of, a little bit of, a lot of,
    lots of, loads of, plenty of, "don't forget", forgot, oh, ok, okay, alright, all right, right,
    so, well, yeah, "yes", yep, "let's see", let me see, let me think, what else, next, finally,
    lastly, first, last but not least, stocked up on, restocked, came back with, need, the,
    put down, write down, getting, buying, ended up, dropped off, gave me, gave us, managed to,
    picked, harvested, brought over]
  stop_word: [i, we, you, he, she, they, it, me, us, them, my, our, your, his, her, their, "i'm",
    "i'd", "i'll", "we're", "it's", "that's", "let's", that, this, which, what, is, are, was, were,
    be, been, am, do, did, has, had, will, would, could, should, can you, can i, can we, want,
    wanted, to, too, in, into, at, from, "on", by, up, out, "off", over, back, home, here, there,
    now, today, tonight, yesterday, tomorrow, this morning, this afternoon, this evening,
    last night, earlier, again, already, still, as well, please, thanks, thank you, hey, hi, hello,
    all, everything, done, else, stuff, went, go, going, came, come, stopped, shopping, shop,
    shops, store, market, supermarket, grocery, groceries, farmers market, fridge, refrigerator,
    freezer, pantry, cupboard, list, inventory, sale, offer, cheap, because, if, when, left,
    leftover, expires, expiring, expiry, best before, use by, until, dinner, lunch, breakfast,
    kids, ones, ripely, anyway, basically, total, altogether, pretty much, for now,
    sorry about that, mom, mum, dad, wife, husband, neighbor, neighbour, friend, garden, work, ran,
    expire, monday, tuesday, wednesday, thursday, friday, saturday, sunday, weekend, this week,
    next week, should be, on the, at the, from the, in the, to the, into the, by the, way, instead,
    though, while, since, later, remember, party, week, morning, trip, haul, costco, walmart, aldi,
    lidl, tesco, target, whole foods, kroger, safeway, coles, woolworths, woolies, butcher, bakery,
    deli, grandma, sister, brother, deal, bargain, discount, price, prices, special, clearance,
    look, looked, expensive, gift, present, 7-eleven, seven eleven]
  purpose: [for]
  exclude_next: ["no", not, neither, out of, instead of, without, except, to make, for making,
    to go with, to cook, making, sold out of, rather than]
  negate_next: ["didn't get", "didn't buy", did not get, did not buy, "couldn't find",
    "couldn't get", "don't add", "don't need", "didn't have", forgot to buy, forgot to get,
    forgot the, "didn't find", "didn't pick up", "didn't grab", skipped, ran out of,
    never mind the, we already have, already had]
  correction: [i mean, i meant, sorry, no wait, wait no, no sorry, no actually, or rather,
    correction, scratch that]
  amount_correction: [actually, wait, make that, make it]
  alternative: [or, nor]
  price: [cost, cost me, paid, spent, came to]
  other_unit: [dollar, dollars, buck, bucks, cent, cents, euro, euros, quid, pence, percent,
    per cent, p, "%", "o'clock", pm, day, days, week, weeks, month, months, year, years, hour,
    hours, minute, minutes, thing, things, item, items, people, st, nd, rd, th, mg, milligram,
    milligrams]
  word: [seven up, 7 up, half and half, thousand island, 1000 island, four cheese, three cheese,
    five spice, five grain, seven grain, nine grain, twelve grain, three bean, five bean, v8, a1,
    pound cake, quarter pounder, mac and cheese, macaroni and cheese, salt and vinegar,
    sweet and sour, cookies and cream, hot dog, zero, "ben & jerry's", "ben and jerry's"]
numbers: {a few: 3, several: 3}
fractions: {half: 0.5, quarter: 0.25, quarters: 0.25, third: 0.333, thirds: 0.333}
multipliers: {dozen: 12, dozens: 12, couple: 2, pair: 2, pairs: 2, six pack: 6, 6 pack: 6,
  four pack: 4, 4 pack: 4, twelve pack: 12, 12 pack: 12, 24 pack: 24}
counters: [piece, pieces, head, heads, clove, cloves, bulb, bulbs, ear, ears, stalk, stalks, stick,
  sticks, bar, bars, block, blocks, fillet, fillets, filet, filets, cup, cups, pot, pots, ball,
  balls, wedge, wedges, tube, tubes, sprig, sprigs, rack, racks, count, portion, portions, handful,
  handfuls, knob, link, links]
units:
  pack: [pack, packs, packet, packets, package, packages, carton, cartons, tub, tubs, tray, trays,
    punnet, punnets, container, containers, pouch, pouches, sleeve, sleeves, sachet, sachets]
  bag: [bag, bags, sack, sacks, net, nets]
  bottle: [bottle, bottles, jug, jugs]
  can: [can, cans, tin, tins]
  jar: [jar, jars]
  box: [box, boxes, case, cases, crate, crates]
  bunch: [bunch, bunches, bundle, bundles]
  loaf: [loaf, loaves]
  slice: [slice, slices, rasher, rashers]
  g: [g, gram, grams, gramme, grammes]
  kg: [kg, kgs, kilo, kilos, kilogram, kilograms]
  oz: [oz, ounce, ounces]
  lb: [lb, lbs, pound, pounds]
  ml: [ml, mil, mils, milliliter, milliliters, millilitre, millilitres]
  l: [l, liter, liters, litre, litres]
scaled_units:
  - {terms: [cl, centiliter, centiliters, centilitre, centilitres], unit: ml, factor: 10}
  - {terms: [gallon, gallons, gal], unit: l, factor: 3.785}
  - {terms: [quart, quarts], unit: ml, factor: 946}
  - {terms: [pint, pints], unit: ml, factor: 473}
  - {terms: [fluid ounce, fluid ounces, fl oz], unit: ml, factor: 29.57}
stop_pattern: "[a-z]"
