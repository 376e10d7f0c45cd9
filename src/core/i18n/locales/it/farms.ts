import type { Translation } from '../../translation';

export const farms: Translation['farms'] = {
  title: 'Le tue tartufaie',
  empty: 'Inizia un quaderno per la tua tartufaia, o entra in una con un codice d’invito.',
  create: 'Crea tartufaia',
  accept: 'Accetta invito',
  name: 'Nome della tartufaia',
  seasonStart: 'Inizio della stagione',
  currency: 'Valuta',
  inviteCode: 'Codice d’invito',
  inviteHint: 'Gli 8 caratteri che ti ha dato il Titolare della tartufaia.',
  lost: 'La tartufaia che era aperta non è più tra le tue.',
  unsentKept: 'Ciò che non avevi inviato o finito resta su questo dispositivo.',
  seeUnsent: 'Vedi le voci non inviate',
  alreadyMember: 'Sei già membro',
  codeUnused:
    'Sei già in {{name}} come {{role}}. Il codice resta inutilizzato. Solo un Titolare può cambiare il tuo ruolo.',
};
