import type { Translation } from '../../translation';

export const home: Translation['home'] = {
  thisSeason: 'Questa stagione · {{season}}',
  latest: 'Ultime voci',
  empty: 'Ancora niente di registrato. Qui vedrai i tuoi tartufi e i lavori in tartufaia.',
};
