import type { Translation } from '../../translation';

export const members: Translation['members'] = {
  title: 'Membres',
  you: '{{name}} (vous)',
  invite: 'Inviter',
  inviteAs: 'Inviter comme',
  openInvites: 'Invitations en cours',
  admits: {
    owner: 'Valable jusqu’au {{date}} pour un Propriétaire.',
    manager: 'Valable jusqu’au {{date}} pour un Responsable.',
    worker: 'Valable jusqu’au {{date}} pour un Ouvrier.',
    viewer: 'Valable jusqu’au {{date}} pour un Lecteur.',
  },
  inviteText: 'Rejoignez {{farm}} dans Truffle Notebook avec le code d’invitation {{code}}',
  copy: 'Copier le code',
  copied: 'Code copié',
  notCopied: 'Le code n’a pas pu être copié. Dictez-le.',
  share: 'Partager',
  revoke: 'Révoquer',
  rolesExplained:
    'Les Propriétaires gèrent l’équipe. Les Responsables modifient tout et voient les comptes. Les Ouvriers notent truffes et activités. Les Lecteurs ne font que consulter.',
  make: {
    owner: 'Nommer Propriétaire',
    manager: 'Nommer Responsable',
    worker: 'Nommer Ouvrier',
    viewer: 'Nommer Lecteur',
  },
  remove: 'Retirer de la truffière',
  removeTitle: 'Retirer {{name}} ?',
  leave: 'Quitter la truffière',
  leaveTitle: 'Quitter {{name}} ?',
  removeWarning:
    'Ses saisies restent dans la truffière, à son nom. Celles que son appareil n’a pas encore envoyées seront refusées.',
  leaveWarning:
    'Vos saisies restent dans la truffière. Pour revenir, il faudra une nouvelle invitation.',
  leaveUnsent_one:
    '{{count, number}} modification n’a pas été envoyée et sera refusée si vous partez maintenant.',
  leaveUnsent_many:
    '{{count, number}} de modifications n’ont pas été envoyées et seront refusées si vous partez maintenant.',
  leaveUnsent_other:
    '{{count, number}} modifications n’ont pas été envoyées et seront refusées si vous partez maintenant.',
  notChanged: 'Rien n’a été modifié',
  promoteTitle: 'Nommer {{name}} Propriétaire ?',
  promoteWarning:
    'Un Propriétaire voit les comptes et toutes les positions, peut retirer n’importe quel membre, vous compris, et supprimer la truffière.',
  stepDownTitle: 'Ne plus être Propriétaire ?',
  stepDownWarning:
    'Vous ne pourrez plus inviter ni changer les rôles, et seul un autre Propriétaire pourra vous nommer à nouveau. Les invitations en cours passent aux autres Propriétaires.',
  demoteTitle: '{{name}} ne sera plus Propriétaire',
  demoteWarning:
    'Cette personne ne pourra plus inviter ni changer les rôles. Les invitations en cours qu’elle a créées sont annulées.',
  invitesCancelled: 'Les invitations en cours que cette personne a créées sont annulées.',
  withoutPositions: '{{role}}, sans les positions des autres',
  willSee: 'Cette personne verra où chacun a cavé.',
  willNotSee: 'Cette personne ne verra pas où les autres ont cavé, ni sous quels arbres.',
  hidePositions: 'Masquer les positions des autres',
  showPositions: 'Montrer les positions des autres',
  positionsHidden: 'Les positions des autres sont masquées',
  hiddenFromYou: 'Masquée pour vous',
  onlyYourPositions: 'Vous ne voyez que vos propres cavages.',
};
