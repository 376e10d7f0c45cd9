import type { Translation } from '../../translation';

export const home: Translation['home'] = {
  thisSeason: 'Cette saison · {{season}}',
  latest: 'Dernières saisies',
  empty:
    'Rien de noté pour l’instant. Vos truffes et les travaux de la truffière s’afficheront ici.',
};
