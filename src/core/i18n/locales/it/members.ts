import type { Translation } from '../../translation';

export const members: Translation['members'] = {
  title: 'Membri',
  you: '{{name}} (tu)',
  invite: 'Invita',
  inviteAs: 'Invita come',
  openInvites: 'Inviti aperti',
  admits: {
    owner: 'Vale per un Titolare. Scadenza: {{date}}.',
    manager: 'Vale per un Responsabile. Scadenza: {{date}}.',
    worker: 'Vale per un Operaio. Scadenza: {{date}}.',
    viewer: 'Vale per un Lettore. Scadenza: {{date}}.',
  },
  inviteText: 'Entra in {{farm}} su Truffle Notebook con il codice d’invito {{code}}',
  copy: 'Copia codice',
  copied: 'Codice copiato',
  notCopied: 'Impossibile copiare il codice. Dettalo a voce.',
  share: 'Condividi',
  revoke: 'Revoca',
  rolesExplained:
    'I Titolari gestiscono la squadra. I Responsabili modificano tutto e vedono i conti. Gli Operai registrano tartufi e attività. I Lettori possono solo consultare.',
  make: {
    owner: 'Nomina Titolare',
    manager: 'Nomina Responsabile',
    worker: 'Nomina Operaio',
    viewer: 'Nomina Lettore',
  },
  remove: 'Rimuovi dalla tartufaia',
  removeTitle: 'Rimuovere {{name}}?',
  leave: 'Lascia la tartufaia',
  leaveTitle: 'Lasciare {{name}}?',
  removeWarning:
    'Le sue voci restano nella tartufaia, a suo nome. Quelle che il suo dispositivo non ha ancora inviato saranno rifiutate.',
  leaveWarning: 'Le tue voci restano nella tartufaia. Per tornare servirà un nuovo invito.',
  leaveUnsent_one: '{{count, number}} modifica non è stata inviata e sarà rifiutata se esci ora.',
  leaveUnsent_many:
    '{{count, number}} di modifiche non sono state inviate e saranno rifiutate se esci ora.',
  leaveUnsent_other:
    '{{count, number}} modifiche non sono state inviate e saranno rifiutate se esci ora.',
  notChanged: 'Non è stato modificato nulla',
  promoteTitle: 'Nominare {{name}} Titolare?',
  promoteWarning:
    'Un Titolare vede i conti e tutte le posizioni, può rimuovere qualsiasi membro, te compreso, e può eliminare la tartufaia.',
  stepDownTitle: 'Smettere di essere Titolare?',
  stepDownWarning:
    'Non potrai più invitare né cambiare i ruoli, e solo un altro Titolare potrà nominarti di nuovo. Gli inviti aperti passano agli altri Titolari.',
  demoteTitle: '{{name}} non sarà più Titolare',
  demoteWarning:
    'Non potrà più invitare né cambiare i ruoli. Gli inviti aperti che ha creato vengono annullati.',
  invitesCancelled: 'Gli inviti aperti che ha creato vengono annullati.',
  withoutPositions: '{{role}}, senza le posizioni altrui',
  willSee: 'Vedrà dove ha cavato ognuno.',
  willNotSee: 'Non vedrà dove hanno cavato gli altri, né sotto quali piante.',
  hidePositions: 'Nascondi le posizioni altrui',
  showPositions: 'Mostra le posizioni altrui',
  positionsHidden: 'Le posizioni altrui sono nascoste',
  hiddenFromYou: 'Non visibile per te',
  onlyYourPositions: 'Vedi solo dove hai cavato tu.',
};
