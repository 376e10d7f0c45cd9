import type { Translation } from '../../translation';

export const trees: Translation['trees'] = {
  named: 'Arbre {{tree}}',
  hint: 'Saisissez le rang et la place dans le rang, par exemple 12-34.',
  nearby: 'Arbres producteurs près d’ici',
  same: 'Même arbre : {{tree}}',
  next: 'Suivant : {{tree}}',
  previous: 'Précédent : {{tree}}',
  empty: 'Rien n’est noté à cet arbre. Indiquez son numéro sur une truffe ou une activité.',
};
