terms:
  article: [un, une]
  conjunction: [et, "&", plus]
  link: [de, d, au, aux, à la, à l, à, en]
  each: [chacun, chacune, de chaque]
  hesitation: [euh, heu, hum, ben, bah, bof, genre, environ, à peu près, presque, peut-être,
    je crois, je pense, juste, seulement, autre, autres, gros, grosse, grosses, grand, grande,
    grands, grandes, petit, petite, petits, petites, beau, bel, belle, beaux, belles, bon, bonne,
    bons, bonnes, bien, très, frais, fraîche, fraîches, mûr, mûrs, fois, x, quoi, hein, en gros]
  separator: [du, des, de la, de l, le, la, les, l, un peu de, un peu d, beaucoup de, beaucoup d,
    plein de, plein d, aussi, puis, ensuite, après, avec, ainsi que, également, encore, mais,
    alors, donc, du coup, voilà, ah, oh, oui, ouais, ok, "d'accord", "d'abord", ajoute, ajouter,
    ajoutez, rajoute, rajouter, mets, mettre, mettez, note, noter, acheté, achetés, achetée,
    achetées, acheter, racheté, pris, prends, ramené, rapporté, trouvé, reçu, commandé, récupéré,
    il y a, y a, reste, "j'oubliais", "j'allais oublier", sans oublier, "n'oublie pas", pour finir,
    voyons, "qu'est-ce que", faut, cueilli, récolté, apporté]
  stop_word: [je, j, tu, il, elle, "on", nous, vous, ils, me, m, te, t, se, s, moi, mon, ma, mes,
    notre, nos, ce, cet, cette, ces, ça, c, est, "c'est", "c'est tout", tout, tous, suis, sommes,
    sont, était, étaient, ai, as, a, avons, avez, avait, avais, viens, vient, reviens, rentre,
    allé, allée, allés, passé, passée, fait, faire, peux, pouvez, veux, voudrais, que, qu, qui, y,
    là, dans, chez, sur, par, comme, "aujourd'hui", hier, demain, matin, midi, soir, maintenant,
    déjà, "s'il te plaît", "s'il vous plaît", merci, bonjour, salut, courses, marché, supermarché,
    magasin, épicerie, boulangerie, boucherie, boucher, primeur, frigo, réfrigérateur, congélateur,
    congélo, placard, garde-manger, liste, stock, inventaire, promo, promotion, maison, parce que,
    dîner, déjeuner, enfants, périme, expire, "jusqu'au", en tout, en plus, ripely, pas mal, ne, n,
    stp, svp, rentrer, rentré, rentrée, donné, offert, voisin, voisine, maman, mère, mari, femme,
    jardin, travail, lundi, mardi, mercredi, jeudi, vendredi, samedi, dimanche, week-end, dans le,
    dans la, dans l, sur le, sur la, chez le, chez la, ce sera, semaine, retour, route, chemin,
    fête, leclerc, carrefour, lidl, auchan, intermarché, drive, poissonnier, fromager, cher, chère,
    chers, chères, trop, grand-mère, sœur, frère, potager, prix]
  purpose: [pour]
  exclude_next: [pas, ni, non, sans, sauf, au lieu, à la place, "n'y avait plus", "n'ai plus",
    "n'a plus", pour faire, pour préparer, pour accompagner]
  negate_next: [pas acheté, pas pris, pas trouvé, oublié le, oublié la, oublié les, oublié l,
    oublié de prendre, "oublié d'acheter"]
  correction: [pardon, je veux dire, non pardon, non plutôt, ou plutôt, non attends]
  amount_correction: [plutôt, enfin, en fait, attends]
  alternative: [ou]
  price: [coûté, payé, dépensé]
  other_unit: [euro, euros, centimes, balles, pour cent, pourcent, "%", jour, jours, semaine,
    semaines, mois, an, ans, heure, heures, h, minute, minutes, chose, choses, truc, trucs,
    personne, personnes, mg, milligramme, milligrammes]
  word: [quatre-quarts, mille-feuille, mille-feuilles, quatre épices, cinq épices, cinq baies,
    quatre fromages, 4 fromages, trois fromages, 3 fromages, cinq céréales, demi-écrémé, demi-sel,
    demi-sec, seven up, 7 up, "1664", pot-au-feu, zéro]
numbers: {neuf: 9, quelques: 3, plusieurs: 3}
fractions: {demi: 0.5, demie: 0.5, moitié: 0.5, quart: 0.25, quarts: 0.25, tiers: 0.333}
multipliers: {douzaine: 12, douzaines: 12, dizaine: 10, dizaines: 10, quinzaine: 15, vingtaine: 20,
  trentaine: 30, paire: 2, paires: 2}
counters: [pièce, pièces, morceau, morceaux, tête, têtes, gousse, gousses, tablette, tablettes,
  plaquette, plaquettes, plaque, plaques, boule, boules, bûche, bûches, tube, tubes, pied, pieds,
  branche, branches, brin, brins, pavé, pavés, filet, filets, part, parts, rouleau, rouleaux, épi,
  épis, poignée, poignées, motte, unité, unités]
units:
  pack: [paquet, paquets, pack, packs, brique, briques, barquette, barquettes, lot, lots, bac, bacs]
  bag: [sac, sacs, sachet, sachets]
  bottle: [bouteille, bouteilles, flacon, flacons, bidon, bidons]
  can: [canette, canettes, cannette, cannettes, conserve, conserves, boîte de conserve,
    boîtes de conserve]
  jar: [pot, pots, bocal, bocaux]
  box: [boîte, boîtes, boite, boites, caisse, caisses, cagette, cagettes, carton, cartons]
  bunch: [botte, bottes, bouquet, bouquets, grappe, grappes, régime, régimes]
  loaf: [miche, miches]
  slice: [tranche, tranches]
  g: [g, gr, gramme, grammes]
  kg: [kg, kilo, kilos, kilogramme, kilogrammes]
  ml: [ml, millilitre, millilitres]
  l: [l, litre, litres]
scaled_units:
  - {terms: [livre, livres], unit: g, factor: 500}
  - {terms: [cl, centilitre, centilitres], unit: ml, factor: 10}
  - {terms: [dl, décilitre, décilitres], unit: ml, factor: 100}
stop_pattern: "[a-z]"
