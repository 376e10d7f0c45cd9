import type { Translation } from '../../translation';

export const signIn: Translation['signIn'] = {
  tagline: 'Ogni cavatura e ogni lavoro in tartufaia, con o senza segnale.',
  email: 'Email',
  sendCode: 'Invia codice',
  code: 'Codice',
  codeSent: 'Abbiamo inviato un codice a {{email}}. Vale per 10 minuti.',
  codePrinted: 'Questo server non invia email. Il codice per {{email}} compare nel suo terminale.',
  signIn: 'Accedi',
  otherEmail: 'Cambia email o chiedi un altro codice',
  or: 'oppure',
  continueWith: 'Continua con {{provider}}',
  expired:
    'Accedi di nuovo per continuare. Le voci non inviate sono al sicuro su questo dispositivo.',
  codeSpent: 'Dopo cinque tentativi errati questo codice non vale più. Chiedi un altro codice.',
  accountDeleted:
    'Il tuo account è stato eliminato e la copia delle sue tartufaie è stata rimossa da questo dispositivo.',
  signedOutElsewhere:
    'Questo dispositivo è stato disconnesso da un altro. Le voci non inviate restano qui finché non accedi di nuovo.',
  leftUnsent:
    'Un account eliminato ha lasciato su questo dispositivo voci che non si possono più inviare.',
  saveUnsent: 'Salvale in un file',
  discardUnsentTitle: 'Scartare queste voci per sempre?',
};
