export const signIn = {
  tagline: 'Every find and every job on the plantation, with or without signal.',
  email: 'Email',
  sendCode: 'Send code',
  code: 'Code',
  codeSent: 'We sent a 6-digit code to {{email}}. It works for 10 minutes.',
  codePrinted: 'This server sends no mail. The code for {{email}} is printed in its terminal.',
  signIn: 'Sign in',
  otherEmail: 'Change email or send a new code',
  or: 'or',
  continueWith: 'Continue with {{provider}}',
  expired: 'Sign in again to go on. Entries that were not sent are safe on this device.',
} as const;
