import type { Translation } from '../../translation';

export const history: Translation['history'] = {
  title: 'Cronologia',
  entry: 'Voce',
  created: 'Annotato',
  edited: 'Modificato',
  deleted: 'Eliminato',
  notDeleted: 'Non eliminato',
  restored: 'Ripristinato',
  lost: 'Non mantenuto: qualcuno l’aveva cambiato dopo.',
  putBack: 'Rimetti com’era',
  useLost: 'Usa questo',
  wasPutBack: 'Valore ripristinato',
  needsServer: 'La cronologia è sul server, che ora non è raggiungibile.',
  more: 'Sono mostrate solo le ultime modifiche.',
  bin: {
    title: 'Cestino',
    empty: 'Tutto ciò che viene eliminato resta qui, nel caso tu lo rivoglia.',
    when: 'Eliminato il {{when}}',
    byAndWhen: 'Eliminato da {{name}} il {{when}}',
    hoses_one: 'Con {{count, number}} tubo',
    hoses_many: 'Con {{count, number}} tubi',
    hoses_other: 'Con {{count, number}} tubi',
    restore: 'Ripristina',
    withPlot: 'Ripristinato, insieme all’appezzamento {{plot}}',
  },
};
