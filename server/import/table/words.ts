import { wordsOf } from './cells';

// What growers write in English, Spanish, French and Italian, the likeliest first.

export const list = (words: string): string[] => words.split(',').map(wordsOf);

const lists = <Key extends string>(table: Record<Key, string>) =>
  Object.fromEntries(
    Object.entries<string>(table).map(([key, words]) => [key, list(words)]),
  ) as Record<Key, string[]>;

export const HEADINGS = lists({
  id: 'id',
  date: `occurredAt, date, fecha, data, date and time, fecha y hora, date et heure, data e ora,
    datetime, timestamp, dates, day, día, jour, giorno, aaaammjj, yyyymmdd, when, month, mes, mois,
    mese`,
  time: 'time, hora, heure, ora, orario, hour',
  year: 'year, año, année, anno',
  month: 'month, mes, mois, mese',
  dayOfMonth: 'day, día, jour, giorno',
  season: 'season, temporada, campaña, saison, campagne, stagione, annata, year, año, année, anno',
  weight: `weightG, weight, peso, poids, grams, gramos, grammes, grammi, g, gr, kg, kgs, kilos,
    kilograms, kilogramos, kilogrammes, chili, chilogrammi, harvest, cosecha, récolte, raccolto,
    raccolta, yield, producción, production, produzione, total, totale, quantity, cantidad, quantité,
    quantità`,
  unit: 'unit, units, unidad, unidades, ud, unité, unità, um',
  grade: `grade, quality, calidad, categoría, qualité, catégorie, qualità, class, clase, classe,
    category, clasificación, classement, scelta, cat`,
  species: `species, especie, espèce, specie, variety, variedad, variété, varietà, truffle, trufa,
    truffe, tartufo`,
  plot: `plot, parcela, parcelle, appezzamento, parcel, field, block, campo, champ, particella,
    truffière, trufera, tartufaia, finca, bancal, terreno, sector, plotId`,
  dog: 'dog, perro, chien, cane, perra, chienne, perros, chiens, dogId',
  tree: 'tree, árbol, arbre, pianta, albero, planta, encina',
  count: `count, truffles, trufas, truffes, tartufi, number of truffles, número de trufas, nº trufas,
    n trufas, num trufas, nombre de truffes, nombre de truffe, nb truffes, numero di tartufi,
    n tartufi, pieces, piezas, pièces, pezzi, unidades, uds`,
  inNest:
    'inNest, in a nest, nest, en un nido, nido, dans un piège, piège, dans un nid, in un nido',
  isTotal: 'isTotal, total, totale',
  isSeasonTotal: 'isSeasonTotal, whole season, toda la campaña, toute la saison, intera stagione',
  isShared: 'isShared, shared weight, peso repartido, poids réparti, poids partagé, peso ripartito',
  lat: 'lat, latitude, latitud, latitudine',
  lng: 'lng, lon, long, longitude, longitud, longitudine',
  accuracy: 'accuracyM, accuracy, accuracy m, precisión, précision, precisione',
  notes: `notes, notas, note, nota, comments, comment, remarks, observaciones, comentarios,
    remarques, remarque, commentaires, commentaire, observations, osservazioni, commenti`,
  type: `type, tipo, activity, actividad, activité, attività, labor, tarea, travail, lavoro, task,
    operation, operación, operazione, intervention, typeId, trabajo, trabajos, labores, faena,
    travaux, lavori, lavorazione, work, job`,
  author: 'logged by, author, anotado por, noté par, autore',
  kind: 'kind, type, tipo, sens, nature, movimiento, movimento, ingreso gasto, income expense',
  category: 'category, categoría, catégorie, poste, rubrique, partida, voce',
  amount: `amountCents, amount, importe, montant, importo, sum, somme, somma, euros, eur, total,
    totale, value, valor, cantidad`,
  income: `income, ingresos, ingreso, recettes, recette, entrate, entrata, credit, haber, avere,
    paid in, money in, credit amount, abono, accrediti, sales, ventas, ventes, vendite`,
  expense: `expenses, expense, gastos, gasto, dépenses, dépense, uscite, uscita, debit, debe, dare,
    paid out, money out, debit amount, cargo, addebiti, costs, compras, achats, spese`,
  description: `description, descripción, descrizione, concepto, libellé, causale, detalle, details,
    objet, notes, notas, note, observaciones`,
  buyer: `buyer, comprador, acheteur, acquirente, customer, client, cliente`,
  soldWeight: 'weightG, weight, peso, poids, kg, kilos, g, gramos, grammes, grammi',
  name: `name, nombre, nom, nome, plot, nom parcelle, nombre parcela, title, denominazione, libellé,
    label, parcelle, parcela, appezzamento`,
  reference: `reference, nationalCadastralReference, parcel reference, referencia catastral, refcat,
    referencia, référence, riferimento catastale, riferimento, idu, id parcel, ref`,
  plantingYear:
    'plantingYear, planting year, año de plantación, année de plantation, anno di impianto',
  hostSpecies: 'hostSpecies, host species, especie huésped, essence, specie ospite',
  flow: 'flowLitresPerHour',
  quantity: 'quantity, cantidad, quantité, quantità, value, valor, valeur, valore',
});

/** A litre a square metre is a millimetre. */
const PER_SQUARE_METRE = 'l m2, litres m2, liters m2, litros m2, litri m2, l mq, litri mq';

/** The fields of the built-in activity types. */
export const FIELD_HEADINGS: Partial<Record<string, string[]>> = lists({
  mm: `rain, rainfall, precipitation, lluvia, precipitación, pluie, hauteur de pluie, précipitations,
    pluviométrie, pioggia, precipitazione, precipitazioni, precip, prec, prcp, rr, mm,
    ${PER_SQUARE_METRE}`,
  litres: 'litres, liters, litros, litri, volume, volumen, water, agua, eau, acqua, l, m3',
  minutes: `minutes, minutos, minuti, duration, duración, durée, durata, min, hours, horas, heures,
    ore`,
  waterDepth: `waterDepth, millimetres, milímetros, millimètres, millimetri, mm,
    ${PER_SQUARE_METRE}`,
  applicator: 'applicator, aplicador, applicateur, operatore',
  licenceNumber: `licenceNumber, applicator’s licence number, n.º de carné de aplicador (ROPO), ROPO,
    numéro de Certiphyto, Certiphyto, numero del patentino`,
  equipment: 'equipment, equipo de aplicación, matériel, attrezzatura',
  treeCount: 'treeCount, trees, árboles, arbres, piante, alberi, plants, plantas, nº árboles',
  species: 'species, especie, espèce, essence, specie',
  count: 'count, nests, nidos, pièges, nidi, pozos, nids',
  product: 'product, producto, produit, prodotto',
  dose: 'dose, dosis',
  unit: 'unit, unidad, unité, unità',
  target: 'target, plaga o enfermedad, plaga, cible, avversità, pest',
  authorisationNumber: `authorisationNumber, authorisation number, número de registro, nº registro,
    numéro d’AMM, AMM, numero di registrazione`,
  areaHa: `areaHa, area treated, superficie tratada, surface traitée, superficie trattata, area,
    superficie, surface`,
});

export const TYPE_NAMES: Partial<Record<string, string[]>> = lists({
  irrigation: 'irrigation, watering, riego, arrosage, irrigazione',
  rainfall: 'rainfall, rain, lluvia, precipitación, pluie, pioggia',
  planting: 'planting, plantación, plantation, messa a dimora, impianto',
  substrateNest: `substrateNest, substrate nests, substrate nest, nests, nidos de sustrato, nidos,
    pozos, pièges à truffes, pièges, nidi di substrato, nidi`,
  pruning: 'pruning, poda, taille, potatura',
  treatment: 'treatment, tratamiento, traitement, trattamento',
});

export const HARVEST_NAMES = list(
  'harvest, find, cosecha, recolección, cavage, récolte, raccolta, raccolto, total, totale',
);

export const GRADE_NAMES = lists({
  extra: 'extra, ex, e',
  first: `first, 1, 1st, I, primera, 1ª, 1º, 1ra, 1era, première, 1re, 1ère, 1er, premier,
    prima`,
  second: 'second, 2, 2nd, II, segunda, 2ª, 2º, 2da, deuxième, seconde, 2e, 2ème, 2nde, seconda',
  broken: `broken, pieces, trozos, trozo, rota, rotas, troceada, morceaux, morceau, brisures, cassée,
    pezzi, rotto, rotti, pezzatura`,
  none: 'ungraded, not graded, no grade, sin clasificar, non classée, non classificato, none',
  other: 'third, 3rd, III, tercera, 3ª, troisième, 3e, terza, industria, industrie',
});

/** Beside a grade: `1re cat.`, `prima scelta`. */
export const GRADE_FILLERS = /\b(cat|categor\w+|class\w*|clase|grade|choix|scelta|calidad)\b/g;

export const SPECIES_NAMES = lists({
  melanosporum: `melano, black winter truffle, black truffle, black, périgord, trufa negra, negra,
    truffe noire, noire, nero pregiato, tartufo nero, tartufo nero pregiato`,
  aestivum: `summer truffle, summer, trufa de verano, verano, truffe d’été, été, scorzone,
    tartufo estivo`,
  uncinatum: 'burgundy truffle, trufa de otoño, truffe de Bourgogne, bourgogne, uncinato',
  borchii: 'bianchetto, trufa blanca de primavera, blanquette, marzuolo',
  brumale: 'muscat truffle, trufa machenca, machenca, truffe brumale',
  magnatum: 'white truffle, trufa blanca, truffe blanche d’Alba, bianco pregiato, tartufo bianco',
  macrosporum: 'smooth black truffle, trufa negra lisa, truffe noire lisse, nero liscio',
});

export const HOST_TREE =
  /\b(oak|hazel|quercus|corylus|ilex|faginea|pubescens|coccifera|robur|avellana|encina|carrasca|roble|quejigo|coscoja|avellano|chene|noisetier|charme|tilleul|leccio|roverella|quercia|nocciolo|carpino)s?\b/;

export const KIND_NAMES = lists({
  income: `income, ingreso, ingresos, recette, recettes, entrata, entrate, sale, venta, vente,
    vendita, credit, cobro, ricavo, revenue, revenu`,
  expense: `expense, expenses, gasto, gastos, dépense, dépenses, uscita, uscite, cost, compra, achat,
    spesa, debit, pago, costo, purchase`,
});

export const FLAG_NAMES = lists({
  yes: 'yes, y, true, sí, s, oui, o, x, 1, verdadero, vrai, vero',
  no: 'no, n, false, non, 0, falso, faux',
});

const TOTAL =
  '(grand |gran )?(sub ?|sous )?(totals?|totales|totaux|total[ei]|sum|suma|somme|somma)';
export const TOTAL_WORD = new RegExp(`^${TOTAL}( general[e]?)?$`);
export const SUMMARY_SHEET = new RegExp(
  `^(${TOTAL}|summary|resumen?|recap\\w*|bilan|riepilogo)\\b`,
);
export const TOTAL_LABEL = new RegExp(`^${TOTAL}\\b`);

/** A heading with one of these holds a figure derived from the one wanted, or another date. */
export const MISLEADING = new Set(
  list(`mean, average, avg, medio, media, promedio, moyen, moyenne, per, por, par, au, ha, max, min,
    plant, planta, pianta, tree, árbol, arbre, price, precio, prix, prezzo, cumulative, accumulated,
    acumulado, acumulada, cumul, cumulé, cumulata, rate, intensidad, intensité, efectiva, effective,
    planting, plantación, plantation, impianto, birth, nacimiento, naissance, nascita, id, rank,
    eur, euro, euros`),
);

/** Taken only if no heading is plainer: without a unit, a total may count anything. */
export const VAGUE = new Set(
  list('total, totale, quantity, cantidad, quantité, quantità, month, mes, mois, mese'),
);

export const FILLERS = new Set(list('de, del, du, di, of, en, la, the'));

/** How many of the stored unit one of each is. */
export type Units = Record<string, number>;

const units = (table: [factor: number, names: string][]): Units =>
  Object.fromEntries(table.flatMap(([factor, names]) => list(names).map((name) => [name, factor])));

export const UNITS = {
  weight: units([
    [1, 'g, gr, grs, gram, grams, gramos, grammes, grammi, weightG'],
    [100, 'hg, etti, ettogrammi'],
    [1000, 'kg, kgs, kilo, kilos, kilograms, kilogramos, kilogrammes, chili, chilogrammi'],
    [28.349523125, 'oz, ounces'],
    [453.59237, 'lb, lbs, pounds'],
  ]),
  money: units([
    [100, 'eur, euro, euros, usd, gbp, chf, aud, nzd'],
    [1, 'cents, amountCents'],
  ]),
  mm: units([
    [1, 'mm, millimetres, millimeters, milímetros, millimètres, millimetri, l, m2, l m2'],
    [10, 'cm'],
    [25.4, 'in, inch, inches'],
  ]),
  litres: units([
    [1, 'l, lt, litres, liters, litros, litri'],
    [100, 'hl'],
    [1000, 'm3, mc'],
  ]),
  minutes: units([
    [1, 'min, mins, mn, minutes, minutos, minuti'],
    [60, 'h, hours, horas, heures, ore'],
  ]),
  areaHa: units([
    [1, 'ha'],
    [0.0001, 'm2'],
  ]),
};

export const unitOf = (table: Units, word: string): number | undefined =>
  Object.hasOwn(table, word) ? table[word] : undefined;

/** The key under which a word is listed. */
export const meaningOf = <Key extends string>(table: Record<Key, string[]>, words: string) =>
  (Object.keys(table) as Key[]).find((key) => table[key].includes(words));
