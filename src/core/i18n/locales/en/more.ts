export const more = {
  farm: 'Farm',
  types: 'Custom activity types',
  switchFarm: 'Switch farm',
  display: 'Display',
  theme: 'Theme',
  themes: { light: 'Light', dark: 'Dark' },
  language: 'Language',
  system: 'System',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  allSent: 'No changes are waiting to be sent.',
  unsent_one:
    '{{count, number}} change has not been sent. It stays on this device until you sign in here again.',
  unsent_other:
    '{{count, number}} changes have not been sent. They stay on this device until you sign in here again.',
} as const;
