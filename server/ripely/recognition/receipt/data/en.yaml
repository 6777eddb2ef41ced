# Receipt wording by kind. vocabulary.py describes the kinds.
total: [
  total, subtotal, sub total, balance, balance due, bal, amount due, to pay, total due, grand total,
  net sales, order total, totl, subtl, ttl, total sales, total purchase, total tax, total savings,
  total discount,
]
payment: [
  cash, change, visa, mastercard, master, amex, american express, discover, debit, credit, card,
  eftpos, eft, interac, tend, tender, tendered, payment, paid, contactless, ebt, food stamps,
  apple pay, google pay, paypal, cashback, cash back, maestro, rounding, approved,
]
discount: [
  discount, disc, saving, saved, you save, coupon, cpn, voucher, rebate, markdown, price cut,
  price reduction, reduced price, regular price, reg price, original price, was, tpd,
  instant savings, multibuy, multi buy, multisave, clubcard price, nectar price, card price,
  member price, you pay, sale price, price match, void, voided, refund, cancelled, deposit, crv,
  bottle dep, eco fee, enviro fee, recycling fee, bag fee, container fee, promotion,
]
note: [
  tax, vat, gst, hst, pst, qst, taxable, tel, phone, ph, fax, www, com, abn, store, manager,
  cashier, operator, register, lane, till, terminal, trans, transaction, receipt, invoice,
  membership, member number, customer, account, acct, auth, ref, reference, points, pts, reward,
  loyalty, clubcard, flybuys, bonus, offer, promo, deal, cc, fee, surcharge, dep, donation, charity,
  tip, gratuity, service charge, delivery, shipping, items sold, item count, number of items, items,
  thank you, thanks, welcome, open, hours, street, avenue, ave, road, blvd, survey, tare, activated,
  age verified, date, bottom of basket, bob count, served by, reduced, regular, price, substitute,
  duplicate, copy, fuel, order, off,
]
column_title: [description, item, qty, quantity, price, amount, unit, product]
food_department: [
  produce, grocery, groceries, dairy, deli, bakery, meat, seafood, frozen, frozen food,
  refrigerated, refrig, beverages, drinks, snacks, liquor, fresh food, food, fruit and veg, fruit,
  vegetables, chilled, pantry, ambient, baked goods, bulk, natural foods, home meal replacement,
  prepared foods, poultry, butchery, fridge, cupboard, commercial bakery, dry goods, edible,
  miscellaneous,
]
non_food_department: [
  household, health and beauty, health, beauty, personal care, hba, hbc, pharmacy,
  general merchandise, gen merchandise, home, cleaning supplies, pet, pets, pet care, apparel,
  clothing, toys, electronics, stationery, office, kitchen, floral, garden, seasonal, non food,
  laundry, cosmetics, toiletries, hardware, automotive,
]
non_food: [
  toilet paper, toilet roll, toilet, bath tissue, tissue, paper towel, towel, twl, kitchen roll,
  napkin, serviette, paper plate, paper cup, plastic cup, cutlery, aluminum foil, aluminium foil,
  cling film, cling wrap, plastic wrap, baking paper, parchment, wax paper, sandwich bag,
  freezer bag, storage bag, zipper bag, trash, garbage, bin liner, bin bag, rubbish, refuse sack,
  carrier bag, shopping bag, reusable, paper bag, plastic bag, checkout bag, bag for life,
  bag charge, coffee filter, toothpick, detergent, laundry, softener, fabric, dryer sheet, bleach,
  cleaner, cleaning, cleanser, disinfectant, antibacterial, antibac, sanitizer, sanitiser,
  dishwasher, dishwashing, dishwash, dish soap, dish liquid, dish det, laundry det, lndry, tp roll,
  dawn ultra, washing up, washing powder, rinse aid, scourer, scrubber, stain remover,
  air freshener, freshener, colour catcher, candle, broom, duster, gloves, insect, repellent,
  pesticide, firelighter, battery, batteries, light bulb, lightbulb, led bulb, charger, cable, usb,
  hdmi, headphones, earbuds, toner, printer, shampoo, conditioner, soap, body wash, bodywash,
  hand wash, handwash, shower, bubble bath, lotion, moisturizer, moisturiser, sunscreen, sun cream,
  spf, deodorant, deod, antiperspirant, toothpaste, t paste, toothbrush, mouthwash, floss, dental,
  denture, razor, shave, shaving, hairspray, facial, hand cream, body cream, body butter, eye cream,
  night cream, micellar, makeup, make up, mascara, lipstick, lip balm, perfume, cologne, swabs,
  tampon, sanitary, pantyliner, maxi pad, diaper, nappy, nappies, wipes, condom, unscented,
  baby oil, baby powder, essential oil, ibuprofen, ibu, paracetamol, acetaminophen, aspirin,
  naproxen, antacid, cough, cold flu, lozenge, caplet, softgel, multivitamin, supplement, melatonin,
  probiotic capsule, fish oil, bandage, band aid, plasters, first aid, prescription, ointment,
  eye drops, thermometer, face mask, cat food, dog food, pet food, kitten, litter, bird seed,
  kibble, dog treat, cat treat, cat chow, dog chow, dry dog, dry cat, wet cat, wet dog, face wash,
  face cream, hair gel, tide pods, cigarette, tobacco, vape, lottery, lotto, gift card, giftcard,
  greeting card, birthday card, stamps, magazine, newspaper, notebook, crayon, envelope, glue,
  scissors, balloon, gift wrap, tulips, compost, potting, fertilizer, motor oil, unleaded, diesel,
  petrol, propane, shirt, tshirt, socks, jeans, trousers, leggings, hoodie, sweater, underwear,
  briefs, pajama, pyjama, slippers, sandals, umbrella, duvet, hanger, frying pan, saucepan, spatula,
  lego, puzzle, dvd, doordash, uber, itunes, netflix, charmin, bounty towel, kleenex, cottonelle,
  scotties, andrex, cushelle, quilton, sorbent, angel soft, quilted northern, purex, ziploc, hefty,
  reynolds, saran, dixie, downy, persil, ariel, lenor, omo, oxiclean, vanish, clorox, lysol, dettol,
  domestos, harpic, windex, febreze, glade, air wick, swiffer, palmolive, ajax, pine sol, mr clean,
  mr muscle, fairy liquid, morning fresh, scotch brite, duracell, energizer, colgate, sensodyne,
  oral b, listerine, aquafresh, pantene, tresemme, head shoulders, herbal essences, garnier, loreal,
  nivea, olay, aveeno, neutrogena, cerave, cetaphil, vaseline, softsoap, irish spring, old spice,
  rexona, lynx, radox, gillette, schick, maybelline, revlon, covergirl, chapstick, q tips, tampax,
  kotex, libra, tena, pampers, huggies, luvs, tylenol, advil, aleve, motrin, nurofen, panadol, tums,
  claritin, zyrtec, benadryl, nyquil, mucinex, vicks, centrum, blackmores, swisse, purina, friskies,
  fancy feast, whiskas, pedigree, iams, meow mix, sheba, felix, milk bone, marlboro, hallmark,
  crayola, sharpie, bic, hanes, adidas, nike,
]
ambiguous_non_food: [
  bag, paper, sponge, cloth, brush, spray, wash, bath, body, pads, tablets, tabs, capsules, vitamin,
  gel, plates, cups, bowls, forks, spoons, mug, pan, pen, tape, book, plant, flower, bulb, sheets,
  filter, container, basket, bucket, mat, dove, dawn, gain, finish, fairy, comfort, scott, bounty,
  secret, degree, suave, equate, mens, womens, wmns, storage, bin, ladies, hat, game, decor,
  ornament, cat, dog, face, hair, cotton, tee, always, roses, flowers, matches, glad, jacket,
  polish, lighter, charcoal, sticker, skillet, toy, cascade, temptations, pillow, blanket, puppy,
  bouquet, immunity, allergy, nail, ink, crest, marker, pencil, foil, scented, liners, pants, boots,
  shoes, orchid, rx, mop, tide,
]
