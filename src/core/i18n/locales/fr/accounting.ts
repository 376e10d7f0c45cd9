import type { Translation } from '../../translation';

export const accounting: Translation['accounting'] = {
  title: 'Comptabilité',
  empty: 'Ni recette ni dépense cette saison.',
  add: 'Ajouter une opération',
  edit: 'Modifier l’opération',
  deleteTitle: 'Supprimer cette opération ?',
  income: 'Recettes',
  expenses: 'Dépenses',
  balance: 'Solde',
  kinds: { income: 'Recette', expense: 'Dépense' },
  category: 'Catégorie',
  amount: 'Montant',
  description: 'Description',
  linked: 'Récoltes liées',
  showFinds: 'Afficher les truffes : {{day}}',
  hideFinds: 'Masquer les truffes : {{day}}',
  noFinds: 'Aucune truffe notée jusqu’à cette date.',
  tooManyFinds: 'Une opération peut être liée à {{max, number}} truffes au plus.',
};
