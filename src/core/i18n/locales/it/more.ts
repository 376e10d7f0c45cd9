import type { Translation } from '../../translation';

export const more: Translation['more'] = {
  farm: 'Tartufaia',
  types: 'Tipi di attività personalizzati',
  switchFarm: 'Cambia tartufaia',
  display: 'Aspetto',
  theme: 'Tema',
  themes: { light: 'Chiaro', dark: 'Scuro' },
  language: 'Lingua',
  system: 'Sistema',
  signOut: 'Esci',
  signOutTitle: 'Uscire dall’account?',
  allSent: 'Non ci sono modifiche da inviare.',
  unsent_one:
    '{{count, number}} modifica non è stata inviata. Resta su questo dispositivo finché non accedi di nuovo da qui.',
  unsent_many:
    '{{count, number}} di modifiche non sono state inviate. Restano su questo dispositivo finché non accedi di nuovo da qui.',
  unsent_other:
    '{{count, number}} modifiche non sono state inviate. Restano su questo dispositivo finché non accedi di nuovo da qui.',
};
