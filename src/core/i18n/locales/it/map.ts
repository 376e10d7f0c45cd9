import type { Translation } from '../../translation';

export const map: Translation['map'] = {
  canvas: 'Mappa della tartufaia',
  zoomIn: 'Ingrandisci',
  zoomOut: 'Riduci',
  myPosition: 'La mia posizione',
  youAreHere: 'Sei qui',
  refit: 'Torna alla tartufaia',
  empty: 'Qui vedrai gli appezzamenti e i tartufi che hanno una posizione.',
  sparse: 'Pochi',
  dense: 'Molti',
  searching: 'Ricerca della tua posizione…',
  denied: 'La localizzazione è disattivata. Consentila nelle impostazioni per vedere dove sei.',
  dropPin: 'Segna un punto',
  tapSpot: 'Tocca la mappa dove è stato cavato.',
  useSpot: 'Usa questo punto',
  spot: 'Dove è stato cavato',
  layers: { plots: 'Appezzamenti', hoses: 'Tubi', harvests: 'Tartufi', heat: 'Densità' },
  pins_one: '{{count, number}} tartufo sulla mappa',
  pins_many: '{{count, number}} di tartufi sulla mappa',
  pins_other: '{{count, number}} tartufi sulla mappa',
};
