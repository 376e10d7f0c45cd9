import type { Translation } from '../../translation';

export const accounting: Translation['accounting'] = {
  title: 'Contabilità',
  empty: 'Nessuna entrata o uscita in questa stagione.',
  add: 'Aggiungi movimento',
  edit: 'Modifica movimento',
  deleteTitle: 'Eliminare questo movimento?',
  income: 'Entrate',
  expenses: 'Uscite',
  balance: 'Saldo',
  kinds: { income: 'Entrata', expense: 'Uscita' },
  category: 'Categoria',
  amount: 'Importo',
  description: 'Descrizione',
  linked: 'Raccolte collegate',
  showFinds: 'Mostra i tartufi: {{day}}',
  hideFinds: 'Nascondi i tartufi: {{day}}',
  noFinds: 'Nessun tartufo registrato fino a questa data.',
  tooManyFinds: 'A un movimento si possono collegare al massimo {{max, number}} tartufi.',
};
