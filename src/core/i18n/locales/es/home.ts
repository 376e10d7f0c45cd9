import type { Translation } from '../../translation';

export const home: Translation['home'] = {
  thisSeason: 'Esta campaña · {{season}}',
  latest: 'Lo último',
  empty: 'Aún no hay nada anotado. Aquí verás tus trufas y las labores de la finca.',
};
