export const signIn = {
  tagline: 'Every find and every job on the plantation, with or without signal.',
  email: 'Email',
  sendCode: 'Send code',
  code: 'Code',
  codeSent: 'We sent a code to {{email}}. It works for 10 minutes.',
  codePrinted: 'This server sends no mail. The code for {{email}} is printed in its terminal.',
  signIn: 'Sign in',
  otherEmail: 'Change email or send a new code',
  or: 'or',
  continueWith: 'Continue with {{provider}}',
  expired: 'Sign in again to go on. Entries that were not sent are safe on this device.',
  codeSpent: 'After five wrong tries this code no longer works. Send a new code.',
  accountDeleted:
    'Your account was deleted, and the copy of its farms has been removed from this device.',
  signedOutElsewhere:
    'This device was signed out from another one. Entries that were not sent stay here until you sign in again.',
  leftUnsent: 'A deleted account left entries on this device that can no longer be sent.',
  saveUnsent: 'Save them as a file',
  discardUnsentTitle: 'Discard these entries for good?',
} as const;
