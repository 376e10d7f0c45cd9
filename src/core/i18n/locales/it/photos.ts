import type { Translation } from '../../translation';

export const photos: Translation['photos'] = {
  title: 'Foto',
  add: 'Aggiungi foto',
  take: 'Scatta una foto',
  choose: 'Scegli dalla galleria',
  nth: 'Foto {{number}} di {{total}}',
  remove: 'Rimuovi foto',
  preparing: 'Preparo la foto…',
  unreadable: 'Impossibile leggere quel file come foto. Scegline un altro.',
  cameraDenied:
    'La fotocamera non è consentita. Consentila nelle impostazioni del telefono, o scegli dalla galleria.',
  notHere: 'Questa foto non è ancora su questo dispositivo.',
};
