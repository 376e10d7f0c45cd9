import type { Translation } from '../../translation';

export const input: Translation['input'] = {
  atLeast: 'Le minimum est {{limit}}.',
  atMost: 'Le maximum est {{limit}}.',
  tooLong: '{{limit}} caractères au plus. Ce texte en a {{length, number}}.',
  tooMany: 'Le maximum est de {{limit}}.',
  whichNumber: 'Lequel des deux ?',
  resumed: 'Vous n’aviez pas enregistré cette saisie.',
  startOver: 'L’abandonner et recommencer',
  overtaken:
    'Une de vos modifications porte sur une valeur qui a changé depuis. La version la plus récente est affichée.',
  takeMine: 'Reprendre ma saisie',
  unlikelyTitle: 'Est-ce exact ?',
  saveAnyway: 'Oui, enregistrer',
  correctIt: 'Corriger',
  longAgo: 'La date est le {{day}}, il y a plus de {{years, number}} ans.',
  farAhead: 'La date est le {{day}}, dans le futur.',
  yearAhead: 'L’année de plantation est {{year}}, dans le futur.',
  yearLongAgo: 'L’année de plantation est {{year}}, il y a plus de {{years, number}} ans.',
  noMatch: 'Aucun résultat. Essayez avec moins de lettres.',
};
