import type { Translation } from '../../translation';

export const trees: Translation['trees'] = {
  named: 'Árbol {{tree}}',
  hint: 'Escribe la fila y el número de árbol, por ejemplo 12-34.',
  nearby: 'Árboles con trufas cerca de aquí',
  same: 'Mismo árbol: {{tree}}',
  next: 'Siguiente: {{tree}}',
  previous: 'Anterior: {{tree}}',
  empty: 'No hay nada anotado en este árbol. Pon su número en una trufa o una labor.',
};
