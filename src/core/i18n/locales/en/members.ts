export const members = {
  title: 'Members',
  you: '{{name}} (you)',
  invite: 'Invite',
  inviteAs: 'Invite as',
  openInvites: 'Open invites',
  admits: {
    owner: 'Admits one Owner until {{date}}.',
    manager: 'Admits one Manager until {{date}}.',
    worker: 'Admits one Worker until {{date}}.',
    viewer: 'Admits one Viewer until {{date}}.',
  },
  inviteText: 'Join {{farm}} in Truffle Notebook with the invite code {{code}}',
  copy: 'Copy code',
  copied: 'Code copied',
  notCopied: 'The code could not be copied. Read it out instead.',
  share: 'Share',
  revoke: 'Revoke',
  rolesExplained:
    'Owners manage the team. Managers edit everything and see the accounts. Workers log finds and activities. Viewers only read.',
  make: {
    owner: 'Make Owner',
    manager: 'Make Manager',
    worker: 'Make Worker',
    viewer: 'Make Viewer',
  },
  remove: 'Remove from farm',
  removeTitle: 'Remove {{name}}?',
  leave: 'Leave farm',
  leaveTitle: 'Leave {{name}}?',
  removeWarning:
    'Their entries stay with the farm, under their name. Any that their device has not sent yet will be refused.',
  leaveWarning: 'Your entries stay with the farm. Coming back takes a new invite.',
  leaveUnsent_one:
    '{{count, number}} change has not been sent, and will be refused if you leave now.',
  leaveUnsent_other:
    '{{count, number}} changes have not been sent, and will be refused if you leave now.',
  notChanged: 'Nothing was changed',
  promoteTitle: 'Make {{name}} an Owner?',
  promoteWarning:
    'An Owner sees the accounts and every position, can remove any member, you too, and can delete the farm.',
  stepDownTitle: 'Step down as Owner?',
  stepDownWarning:
    'You will no longer invite people or change roles, and only another Owner can make you Owner again. Open invites pass to the other Owners.',
  demoteTitle: '{{name}} will no longer be an Owner',
  demoteWarning:
    'They will no longer invite people or change roles. Open invites that they made are cancelled.',
  invitesCancelled: 'Open invites that they made are cancelled.',
  withoutPositions: '{{role}}, others’ positions hidden',
  willSee: 'They will see where everyone dug.',
  willNotSee: 'They will not see where others dug, or at which trees.',
  hidePositions: 'Hide others’ positions',
  showPositions: 'Show others’ positions',
  positionsHidden: 'Others’ positions are hidden',
  hiddenFromYou: 'Not shown to you',
  onlyYourPositions: 'You see only where you dug yourself.',
} as const;
