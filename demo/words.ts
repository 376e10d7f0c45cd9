import type { Language } from '@/domain/account';

// Each list is as long in every language, so that one seed gives the same farm in all of them.
const en = {
  farm: 'Holm Oak Hill',
  plots: ['The Flats', 'South Slope', 'High Crag', 'The Gully'],
  hose: 'Line',
  dogs: ['Luna', 'Digger', 'Ginger'],
  breeds: ['Lagotto Romagnolo', 'Spanish Water Dog', 'Labrador Retriever'],
  care: { vaccination: 'Rabies', treatment: 'Worming tablet' },
  findNotes: ['Deep, about 25 cm', 'Inside a nest', 'Frost on one side', 'Beetle holes'],
  workNotes: ['Stopped early for wind', 'Two drippers replaced', 'Boar tracks by the fence'],
  hostTrees: ['Holm oak', 'Portuguese oak'],
  soilTest: 'Soil test',
  soil: 'Soil',
  dampness: ['Dry', 'Moist', 'Wet'],
  sales: 'Truffle sales',
  costs: ['Water', 'Diesel', 'Substrate', 'Vet', 'Fencing', 'Wages'],
};

export type Words = typeof en;

/** The names and notes of the invented farm. */
export const WORDS: Record<Language, Words> = {
  en,
  es: {
    farm: 'Los Carrascales',
    plots: ['El Llano', 'La Solana', 'Peña Alta', 'El Barranco'],
    hose: 'Línea',
    dogs: ['Luna', 'Trufo', 'Canela'],
    breeds: ['Lagotto romagnolo', 'Perro de agua español', 'Labrador'],
    care: { vaccination: 'Rabia', treatment: 'Pastilla antiparasitaria' },
    findNotes: [
      'Honda, a unos 25 cm',
      'Dentro de un nido',
      'Helada por un lado',
      'Picada de escarabajo',
    ],
    workNotes: [
      'Parado antes por el viento',
      'Dos goteros cambiados',
      'Huellas de jabalí junto a la valla',
    ],
    hostTrees: ['Encina', 'Quejigo'],
    soilTest: 'Análisis de suelo',
    soil: 'Suelo',
    dampness: ['Seco', 'Húmedo', 'Mojado'],
    sales: 'Venta de trufa',
    costs: ['Agua', 'Gasóleo', 'Sustrato', 'Veterinario', 'Vallado', 'Jornales'],
  },
  fr: {
    farm: 'Les Chênes Verts',
    plots: ['La Plaine', 'L’Adret', 'Roche Haute', 'La Combe'],
    hose: 'Ligne',
    dogs: ['Lune', 'Rabasse', 'Cannelle'],
    breeds: ['Lagotto romagnolo', 'Chien d’eau espagnol', 'Labrador'],
    care: { vaccination: 'Rage', treatment: 'Vermifuge' },
    findNotes: ['Profonde, environ 25 cm', 'Dans un piège', 'Gelée d’un côté', 'Trous de liodès'],
    workNotes: [
      'Arrêté tôt à cause du vent',
      'Deux goutteurs changés',
      'Traces de sanglier près de la clôture',
    ],
    hostTrees: ['Chêne vert', 'Chêne pubescent'],
    soilTest: 'Analyse de sol',
    soil: 'Sol',
    dampness: ['Sec', 'Frais', 'Mouillé'],
    sales: 'Vente de truffes',
    costs: ['Eau', 'Gazole', 'Substrat', 'Vétérinaire', 'Clôture', 'Salaires'],
  },
  it: {
    farm: 'I Lecci',
    plots: ['Il Piano', 'La Solatia', 'Sasso Alto', 'Il Fosso'],
    hose: 'Linea',
    dogs: ['Luna', 'Pepe', 'Cannella'],
    breeds: ['Lagotto romagnolo', 'Cane d’acqua spagnolo', 'Labrador'],
    care: { vaccination: 'Antirabbica', treatment: 'Vermifugo' },
    findNotes: [
      'Profondo, circa 25 cm',
      'Dentro un nido',
      'Gelato su un lato',
      'Fori di coleottero',
    ],
    workNotes: [
      'Interrotto per il vento',
      'Due gocciolatori sostituiti',
      'Orme di cinghiale lungo la recinzione',
    ],
    hostTrees: ['Leccio', 'Roverella'],
    soilTest: 'Analisi del suolo',
    soil: 'Suolo',
    dampness: ['Secco', 'Umido', 'Bagnato'],
    sales: 'Vendita di tartufi',
    costs: ['Acqua', 'Gasolio', 'Substrato', 'Veterinario', 'Recinzione', 'Salari'],
  },
};
