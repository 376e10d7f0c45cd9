import type { Translation } from '../../translation';

export const history: Translation['history'] = {
  title: 'Historique',
  entry: 'Saisie',
  created: 'Noté',
  edited: 'Modifié',
  deleted: 'Supprimé',
  notDeleted: 'Non supprimé',
  restored: 'Restauré',
  lost: 'Non retenu : quelqu’un l’avait modifié plus tard.',
  putBack: 'Remettre comme avant',
  useLost: 'Utiliser ceci',
  wasPutBack: 'Valeur rétablie',
  needsServer: 'L’historique est sur le serveur, injoignable pour l’instant.',
  more: 'Seules les dernières modifications sont affichées.',
  bin: {
    title: 'Corbeille',
    empty: 'Tout ce qui est supprimé attend ici, au cas où vous voudriez le récupérer.',
    when: 'Supprimé le {{when}}',
    byAndWhen: 'Supprimé par {{name}} le {{when}}',
    hoses_one: 'Avec {{count, number}} tuyau',
    hoses_many: 'Avec {{count, number}} tuyaux',
    hoses_other: 'Avec {{count, number}} tuyaux',
    restore: 'Restaurer',
    withPlot: 'Restauré, avec sa parcelle {{plot}}',
  },
};
