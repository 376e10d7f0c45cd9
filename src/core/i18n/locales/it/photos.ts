import type { Translation } from '../../translation';

export const photos: Translation['photos'] = {
  title: 'Foto',
  camera: 'Scatta foto',
  library: 'Scegli foto',
  nth: 'Foto {{number}} di {{total}}',
  remove: 'Rimuovi foto',
  preparing: 'Preparo la foto…',
  unreadable: 'Impossibile leggere quel file come foto. Scegline un altro.',
  cameraDenied:
    'La fotocamera non è consentita. Consentila nelle impostazioni del telefono, o scegli dalla galleria.',
  notHere: 'Questa foto non è ancora su questo dispositivo.',
  tooMany: 'Troppe foto: c’è posto per {{count, number}}.',
  waiting_one: '{{count, number}} foto in attesa di invio',
  waiting_other: '{{count, number}} foto in attesa di invio',
  waiting_many: '{{count, number}} foto in attesa di invio',
  onlyHere_many:
    'Solo questo dispositivo ha {{count, number}} delle foto finché non vengono inviate.',
  onlyHere_other:
    'Solo questo dispositivo ha {{count, number}} delle foto finché non vengono inviate.',
  onlyHere_one: 'Solo questo dispositivo ha la foto finché non viene inviata.',
  notSent: 'Foto non inviata',
  lost: 'Il suo file non è più su questo dispositivo.',
  saveCopy: 'Salva una copia',
  discardTitle: 'Scartare questa foto?',
  discardMessage: 'Nessun altro dispositivo la possiede. La sua voce resta, senza l’immagine.',
};
