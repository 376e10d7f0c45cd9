import type { Translation } from '../../translation';

export const water: Translation['water'] = {
  title: 'Eau',
  noPlots:
    'Tracez une parcelle sur la carte pour voir ici sa pluie et son arrosage en millimètres.',
  notLogged: 'non noté',
  rain: 'Pluie',
  irrigation: 'Arrosage',
  total: 'Total',
  millimetres: '{{amount}} mm',
  sinceLast: 'Depuis la dernière pluie ou le dernier arrosage',
  longestDry: 'Sans eau depuis le plus longtemps',
  days_one: '{{count, number}} jour',
  days_many: '{{count, number}} de jours',
  days_other: '{{count, number}} jours',
  period: 'Période',
  weeks_one: '{{count, number}} semaine',
  weeks_many: '{{count, number}} de semaines',
  weeks_other: '{{count, number}} semaines',
  lastSummer: 'Été {{year}}',
  byWeek: 'Millimètres par semaine',
  byDay: 'Eau par jour',
  wetDays_one: 'De l’eau sur {{count, number}} jour',
  wetDays_many: 'De l’eau sur {{count, number}} de jours',
  wetDays_other: 'De l’eau sur {{count, number}} jours',
  under: 'moins de {{amount}} mm',
  from: '{{amount}} mm ou plus',
  unknownAmount: 'quantité inconnue',
  unmeasured:
    '* Sans les arrosages qui ne donnent pas de millimètres. Il faut le débit de la parcelle pour les minutes, et sa limite pour les litres.',
  legend:
    'Un tiret signifie que rien n’a été noté. La pluie sans parcelle compte pour toutes ; l’arrosage sans parcelle, pour aucune.',
  summerAndCrop: 'Chaque récolte face à l’été qui la précède',
  summerIs: 'L’eau est celle de l’été qui précède chaque saison : {{from}} – {{to}}.',
  summerBefore: 'Eau de l’été précédent',
  kgPerHectare: 'kg/ha',
  entries: 'Voir les saisies',
};
