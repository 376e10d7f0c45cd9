import type { Translation } from '../../translation';

export const history: Translation['history'] = {
  title: 'Historial',
  entry: 'Apunte',
  created: 'Anotado',
  edited: 'Modificado',
  deleted: 'Eliminado',
  notDeleted: 'Sin eliminar',
  restored: 'Restaurado',
  lost: 'No se conservó: alguien lo había cambiado después.',
  putBack: 'Volver a lo de antes',
  useLost: 'Usar esto',
  wasPutBack: 'Recuperado',
  needsServer: 'El historial se guarda en el servidor, y ahora no hay conexión con él.',
  more: 'Solo se muestran los últimos cambios.',
  bin: {
    title: 'Papelera',
    empty: 'Todo lo que se elimina espera aquí, por si quieres recuperarlo.',
    when: 'Eliminado el {{when}}',
    byAndWhen: 'Eliminado por {{name}} el {{when}}',
    hoses_one: 'Con {{count, number}} manguera',
    hoses_many: 'Con {{count, number}} mangueras',
    hoses_other: 'Con {{count, number}} mangueras',
    restore: 'Restaurar',
    withPlot: 'Restaurado, junto con su parcela {{plot}}',
  },
};
