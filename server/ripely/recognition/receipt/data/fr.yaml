# Receipt wording by kind. vocabulary.py describes the kinds.
total: [
  total, sous total, s total, a payer, net a payer, reste a payer, montant du, total ttc, total ht,
  montant total, somme, tot, solde, total remise, total tva,
]
payment: [
  especes, espece, carte bancaire, carte bleue, cb, cb emv, sans contact, cheque, rendu, monnaie,
  a rendre, recu, paiement, reglement, ticket restaurant, titre restaurant, comptant, reste,
  bancaire,
]
discount: [
  remise, reduction, reduc, rabais, bon immediat, bon de reduction, bon d achat, avantage,
  economie, cagnotte, ristourne, consigne, eco participation, ecopart,
  eco part, ecotaxe, dont deee, rem immediate, prix initial, ancien prix, escompte, economise,
  economisez, vous avez gagne, lot virtuel, offre immediate, gain carte,
]
void: [annulation, annule]
note: [
  tva, ttc, ht, tps, tvq, taux, taxe, tel, telephone, siret, rcs, naf, caisse, caissier, caissiere,
  hotesse, vendeur, ticket, facture, client, fidelite, carte, points, vignette, merci, bienvenue,
  bonjour, bientot, ouvert, horaires, lundi, samedi, dimanche, rue, avenue, boulevard, cedex,
  magasin, article, nombre, offre, offert, gratuit, promo, dont, soit, livraison, frais de port,
  don, arrondi, montant, euros,
]
column_title: [
  designation, description, libelle, article, produit, qte, quantite, prix, montant, pu, ttc, tva,
]
food_department: [
  epicerie, epicerie salee, epicerie sucree, cremerie, fruits et legumes, fr et legumes, fruits,
  legumes, boucherie, charcuterie, poissonnerie, maree, boulangerie, patisserie, viennoiserie,
  surgeles, liquides, boissons, frais, ultra frais, produits frais, produits laitiers,
  fromage a la coupe, fromagerie, traiteur, volaille, alimentaire, alimentation, conserves,
  confiserie, biscuiterie, petit dejeuner, cave, ls, libre service, coupe, viande, boutique,
  divers,
]
non_food_department: [
  hygiene, beaute, parfumerie, entretien, droguerie, dph, bazar, textile, maison, papeterie,
  librairie, presse, animalerie, animaux, jardin, bricolage, parapharmacie, non alimentaire,
  jouets, electromenager, menage, mode, loisirs, culture, enfant, multimedia, auto, equipement,
]
non_food: [
  papier toilette, papier hygienique, pap toil, pap hyg, ph, pq, essuie tout, essuie, sopalin,
  mouchoir, serviette, aluminium, papier alu, papier cuisson, film etirable, film alimentaire,
  poubelle, sac congelation, sac caisse, cabas, sac reutilisable, sac kraft, filtre a cafe,
  gobelet, lessive, adoucissant, assouplissant, detachant, javel, nettoyant, detergent,
  desinfectant, detartrant, anti calcaire, deboucheur, vaisselle, vaiss, eponge, serpilliere,
  balai, wc, desodorisant, insecticide, insecte, moustique, menager, bougie, briquet, piles,
  ampoule, cartouche, gant, shampooing, shampoing, shamp, shp, douche, dche, savon, deodorant, deo,
  dentifrice, brosse, bain de bouche, rasoir, raser, rasage, coton, demaquillant, micellaire,
  maquillage, vernis, coloration, coiffant, laque, visage, solaire, hydratant, eau de toilette,
  eau de cologne, tampon, protege slip, incontinence, couche, lingette, pansement, preservatif,
  serum, doliprane, masque, litiere, chat, chien, chaton, magazine, cahier, stylo, crayon, feutre,
  enveloppe, timbre, carte cadeau, jouet, chaussette, collant, slip, boxer, culotte, pantalon,
  chemise, chaussure, pyjama, terreau, rosier, gazole, gasoil, carburant, tabac, ariel, skip,
  le chat, dash, omo, soupline, cajoline, mir, paic, cif, ajax, harpic, canard wc, st marc,
  sanytol, febreze, moltonel, kleenex, albal, handy bag, spontex, signal, colgate, sensodyne,
  elmex, email diamant, nivea, dove, sanex, ushuaia, petit marseillais, elseve, fructis,
  ultra doux, mixa, narta, gillette, wilkinson, always, nana, vania, tampax, pampers, whiskas,
  felix, friskies, sheba, pedigree, purina, frolic, catsan, duracell, vsl, liq vaiss,
  lave vaisselle, lave linge, lave vitre, vitre, rincage, sel regenerant, tablette lv, tabl lv,
  rlx, rouleaux papier, essuie main, decap four, decapant, degraissant, multi usage, multi surface,
  depoussierant, lingettes, cirage, bloc wc, gel wc, ammoniaque, cristaux soude, anti mite,
  allume feu, allumettes bois, charbon de bois, adhesif, classeur, agenda, ramette, surligneur,
  cartable, cure dent, sac isotherme, sac papier, sac cabas, sac zip, torchon coton, gant toilette,
  casserole inox, cintre, pince a linge, etendoir, alcaline, gel douche, creme mains, creme visage,
  creme corps, creme jour, creme nuit, lait corps, lait toilette, lait demaquillant, huile seche,
  apres shampooing, apres rasage, levres, mascara, dissolvant, depilatoire, epilation, gommage,
  anti ride, anti transpirant, dentaire, brossette, coton tige, compresse, physiologique,
  paracetamol, gelule, liniment, biberon, tetine, croquettes chat, croquettes chien,
  graines oiseaux, engrais, chrysantheme, tee shirt, soutien gorge, legging, body bebe, mi bas,
  lave glace, super croix, persil lessive, minidou, lenor, vanish, decolor stop, calgon, sun tabs,
  sun lavage, maison verte, arbre vert, rainett, mr propre, monsieur propre, cillit, destop,
  la croix javel, carolin, pliz, swiffer, vileda, air wick, baygon, alfapac, monsavon, palmolive,
  cadum, cottage douche, rexona, mennen, veet, labello, diadermine, garnier, l oreal, dessange,
  schwarzkopf, head shoulders, pantene, vivelle, aquafresh, fluocaril, parodontax, oral b,
  vademecum, teraxyl, listerine, tena, nett tampon, lotus baby, mustela, biolane, hansaplast,
  mercurochrome, durex, manix, gourmet gold, perfect fit, cesar chien, energizer, varta, tele star,
  tele z, cashmere, sponge towels, scotties, hertel, collants, deniers,
]
ambiguous_non_food: [
  sac, verres, papier, film, gel, spray, bain, soin, fleur, bouquet, plante, assiette, verre,
  lavage, recharge, lame, parfum, lotus, livre, corps, mains, colle, dent, cheveux, tahiti, dop,
  casserole, sh, nett, less, pile, okay, charbon, ling, journal, orchidee, tabs, rouleau, linge,
  karite, pinceau, poils, nappe, poele, cire, ruban, couverts, baume, basket, disques, comprime,
  congelation, patee, muguet, tulipe, ultima, raid, axe, bic, tranquille, finish, scotch, led,
  mimosa, fido, le parisien, ouest france, le trefle, fourmi, geranium,
]
