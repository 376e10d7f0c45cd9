import type { Translation } from '../../translation';

export const signIn: Translation['signIn'] = {
  tagline: 'Ogni cavatura e ogni lavoro in tartufaia, con o senza segnale.',
  email: 'Email',
  sendCode: 'Invia codice',
  code: 'Codice',
  codeSent: 'Abbiamo inviato un codice di 6 cifre a {{email}}. Vale per 10 minuti.',
  codePrinted: 'Questo server non invia email. Il codice per {{email}} compare nel suo terminale.',
  signIn: 'Accedi',
  otherEmail: 'Cambia email o chiedi un altro codice',
  or: 'oppure',
  continueWith: 'Continua con {{provider}}',
  expired:
    'Accedi di nuovo per continuare. Le voci non inviate sono al sicuro su questo dispositivo.',
};
