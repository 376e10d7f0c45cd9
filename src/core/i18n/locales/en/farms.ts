export const farms = {
  title: 'Your farms',
  empty: 'Start a notebook for your plantation, or join one with an invite code.',
  create: 'Create farm',
  accept: 'Accept invite',
  name: 'Farm name',
  seasonStart: 'Season starts in',
  currency: 'Currency',
  inviteCode: 'Invite code',
  inviteHint: 'The 8 characters that the farm’s Owner gave you.',
  lost: 'The farm that was open is no longer among yours.',
  unsentKept: 'What you had not sent or not finished is kept on this device.',
  seeUnsent: 'See unsent entries',
  alreadyMember: 'Already a member',
  codeUnused:
    'You are already in {{name}}, as {{role}}. The code stays unused. Only an Owner can change your role.',
} as const;
