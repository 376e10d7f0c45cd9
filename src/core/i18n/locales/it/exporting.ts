import type { Translation } from '../../translation';

export const exporting: Translation['exporting'] = {
  title: 'Esporta',
  intro:
    'Il tuo quaderno in un file da conservare, stampare o inviare. Funziona senza connessione.',
  subjects: {
    entries: {
      name: 'Tartufi e attività',
      detail: 'Una riga per voce, senza posizioni',
      file: 'quaderno',
    },
    register: {
      name: 'Registro dei trattamenti',
      detail: 'Prodotto, dose, luogo e operatore',
      file: 'trattamenti',
    },
    report: {
      name: 'Resoconto della stagione',
      detail: 'Raccolto, appezzamenti e acqua in una pagina',
      file: 'stagione',
    },
    accounts: {
      name: 'Conti',
      detail: 'Entrate e uscite',
      file: 'conti',
    },
    spoiled: {
      name: 'Marci e immaturi',
      detail: 'Cavati, ma fuori dal raccolto',
      file: 'scarti',
    },
    positions: {
      name: 'Mappa dei tartufi',
      detail: 'Posizioni esatte, per un programma di mappe',
      file: 'tartufi',
    },
  },
  format: 'Formato',
  formats: {
    xlsx: 'Excel (.xlsx)',
    csv: 'CSV',
    pdf: 'PDF',
    geojson: 'GeoJSON',
  },
  fileName: 'Nome del file',
  holds: 'Contiene',
  onlyFiltered: 'Solo ciò che mostrano i filtri del diario',
  filtered: 'Con filtri: {{filters}}',
  nothing: 'Non c’è nulla da esportare in queste date.',
  tooMany:
    'Questo formato accetta al massimo {{limit}} righe. Scegli meno date o un altro formato.',
  positions:
    'Questo file contiene posizioni esatte. Chi lo riceve può arrivare alle tue piante produttive.',
  create: 'Crea il file',
  progress: 'Creazione del file',
  created: 'Creato: {{name}}',
  failed: 'Impossibile creare il file. Controlla che il dispositivo abbia spazio libero e riprova.',
  dugBy: 'Cavato da',
  details: 'Dettagli',
  pricePerKg: 'Prezzo al kg',
  issued: 'Data di creazione: {{day}}',
  register: {
    lacks: 'Manca',
    crop: 'Coltura',
    incomplete_one: 'A {{count, number}} voce manca un dato obbligatorio.',
    incomplete_many: 'A {{count, number}} di voci manca un dato obbligatorio.',
    incomplete_other: 'A {{count, number}} voci manca un dato obbligatorio.',
    fromPlot: 'Il riferimento e la coltura (specie ospite) si compilano nell’appezzamento.',
    disclaimer:
      'Le colonne seguono il regolamento (UE) 2023/564. L’app non verifica che questo registro rispetti la legge: il tuo Paese può chiedere di più, come i codici EPPO delle colture o le fasi fenologiche.',
  },
  report: {
    others_one: '{{count, number}} altro',
    others_many: 'altri {{count, number}}',
    others_other: 'altri {{count, number}}',
  },
};
