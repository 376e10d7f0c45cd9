import type { Translation } from '../../translation';

export const input: Translation['input'] = {
  atLeast: 'Il minimo è {{limit}}.',
  atMost: 'Il massimo è {{limit}}.',
  tooLong: 'Al massimo {{limit}} caratteri. Qui sono {{length, number}}.',
  tooMany: 'Il limite è {{limit}}.',
  whichNumber: 'Quale dei due?',
  resumed: 'Non avevi salvato questi dati.',
  startOver: 'Scarta e ricomincia',
  overtaken:
    'Un dato che avevi cambiato è stato modificato nel frattempo. Vedi la versione più recente.',
  takeMine: 'Usa quello che avevo scritto',
  unlikelyTitle: 'È corretto?',
  saveAnyway: 'Sì, salva',
  correctIt: 'Correggi',
  longAgo: 'La data è {{day}}, più di {{years, number}} anni fa.',
  farAhead: 'La data è {{day}}, nel futuro.',
  yearAhead: 'L’anno di impianto è {{year}}, nel futuro.',
  yearLongAgo: 'L’anno di impianto è {{year}}, più di {{years, number}} anni fa.',
  noMatch: 'Nessun risultato. Prova con meno lettere.',
};
