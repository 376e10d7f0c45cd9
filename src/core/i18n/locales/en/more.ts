export const more = {
  farm: 'Farm',
  types: 'Custom activity types',
  recentlyDeleted: 'Recently deleted',
  switchFarm: 'Switch farm',
  display: 'Display',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  allSent: 'No changes are waiting to be sent.',
  unsent_one:
    '{{count, number}} change has not been sent. It stays on this device until you sign in here again.',
  unsent_other:
    '{{count, number}} changes have not been sent. They stay on this device until you sign in here again.',
  unweighed_one: '{{count, number}} bag to weigh stays on this device for your next sign-in.',
  unweighed_other: '{{count, number}} bags to weigh stay on this device for your next sign-in.',
} as const;
