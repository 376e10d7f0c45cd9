import type { Translation } from '../../translation';

export const charts: Translation['charts'] = {
  title: 'Graphiques',
  perWeek: 'Kg par semaine',
  perSeason: 'Kg par saison',
  byPlot: 'Par parcelle',
  byGrade: 'Par catégorie',
  rain: 'Pluie et récolte par mois',
  total: 'Total de la saison',
  weekOf: 'Semaine du {{day}}',
  weekAxis: 'Début de la semaine',
  bestWeek: 'Maximum : {{weight}} la semaine du {{day}}',
  undated:
    '{{weight}} ont été notés pour toute la saison, et ne figurent dans aucune semaine ni aucun mois.',
  harvestAxis: 'Récolte (kg)',
  rainAxis: 'Pluie (mm)',
  averaged: 'Quand les relevés des parcelles diffèrent un même jour, leur moyenne est affichée.',
};
