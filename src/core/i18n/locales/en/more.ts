export const more = {
  switchFarm: 'Switch farm',
  signOut: 'Sign out',
} as const;
