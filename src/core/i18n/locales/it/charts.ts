import type { Translation } from '../../translation';

export const charts: Translation['charts'] = {
  title: 'Grafici',
  perWeek: 'Kg a settimana',
  perSeason: 'Kg a stagione',
  byPlot: 'Per appezzamento',
  byGrade: 'Per categoria',
  rain: 'Pioggia e raccolto per mese',
  total: 'Totale stagione',
  weekOf: 'Settimana con inizio {{day}}',
  weekAxis: 'Inizio della settimana',
  bestWeek: 'Massimo: {{weight}} nella settimana con inizio {{day}}.',
  undated:
    '{{weight}} sono stati registrati per l’intera stagione e non compaiono in nessuna settimana o mese.',
  harvestAxis: 'Raccolto (kg)',
  rainAxis: 'Pioggia (mm)',
  averaged: 'Se in un giorno le letture degli appezzamenti differiscono, è mostrata la loro media.',
};
