import type { Translation } from '../../translation';

export const trees: Translation['trees'] = {
  named: 'Pianta {{tree}}',
  hint: 'Scrivi la fila e il posto nella fila, ad esempio 12-34.',
  nearby: 'Piante con tartufi qui vicino',
  same: 'Stessa pianta: {{tree}}',
  next: 'Successiva: {{tree}}',
  previous: 'Precedente: {{tree}}',
  empty:
    'Non c’è nulla di annotato per questa pianta. Indica il suo numero in un tartufo o in un’attività.',
};
