import type { Translation } from '../../translation';

export const map: Translation['map'] = {
  canvas: 'Carte de la truffière',
  zoomIn: 'Zoom avant',
  zoomOut: 'Zoom arrière',
  myPosition: 'Ma position',
  youAreHere: 'Vous êtes ici',
  refit: 'Revenir à la truffière',
  empty: 'Les parcelles et les truffes qui ont une position s’afficheront ici.',
  sparse: 'Peu',
  dense: 'Beaucoup',
  searching: 'Recherche de votre position…',
  denied: 'La localisation est désactivée. Autorisez-la dans les réglages pour voir où vous êtes.',
  dropPin: 'Placer un repère',
  tapSpot: 'Touchez la carte là où elle a été cavée.',
  useSpot: 'Utiliser ce lieu',
  spot: 'Lieu du cavage',
  layers: { plots: 'Parcelles', hoses: 'Tuyaux', harvests: 'Truffes', heat: 'Densité' },
  pins_one: '{{count, number}} truffe sur la carte',
  pins_many: '{{count, number}} de truffes sur la carte',
  pins_other: '{{count, number}} truffes sur la carte',
};
