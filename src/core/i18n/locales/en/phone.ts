export const phone = {
  location: {
    denied: 'Location is not allowed',
    off: 'Location is switched off',
    failed: 'The GPS is not answering',
  },
  remedy: {
    denied: 'Allow this app or site precise location in the device’s settings.',
    off: 'Location is off for the whole phone. Switch it on in the phone’s settings; on an iPhone, under Privacy & Security.',
    failed:
      'The phone could not work out its position. The app keeps trying; move into the open, or drop a pin.',
  },
  server: {
    label: 'Your farm’s server',
    hint: 'Type its address, such as farm.example.org, or paste your invite link.',
    connect: 'Continue',
    current: 'Server: {{host}}',
    change: 'Use another server',
    notAnAddress: 'That is not a web address.',
    notSecure: 'The address must start with https://, so that your positions travel encrypted.',
    noAnswer: 'No Truffle Notebook server answered at {{host}}. Check the address and your signal.',
  },
  mailIsSlow:
    'The server has not confirmed the mail to {{email}}. If a code arrives, type it here.',
  invite: {
    title: 'Invite',
    show: 'Link and QR code',
    scan: 'Scan this with the other phone’s camera. It works once.',
    qrCode: 'QR code of the invite link',
    localOnly:
      'This address works only on this computer. For other phones, open the notebook at its public address.',
    copy: 'Copy link',
    copied: 'Link copied',
    invited: 'You are invited to a farm on {{host}}.',
    signInFirst: 'Sign in to accept your invite.',
    openApp: 'Open in the installed app',
    otherServer:
      'This invite is for {{host}}, and you are signed in to {{current}}. To accept it, sign out there. What you have not sent stays on this phone until you sign in there again.',
    switch: 'Sign out and continue',
    broken:
      'This invite link is incomplete. Ask for it again, or type its code under Accept invite.',
  },
  storage: {
    resetTitle: 'This phone reset the app’s storage',
    restored:
      'What you had not sent was put back from a spare copy. The rest returns with the next sync. Check your latest entries.',
    partlyLost:
      'The spare copy was damaged too, so entries that you had not sent may be missing. Check your latest entries after the next sync.',
    mayBeCleared:
      'This browser may erase unsent entries, as Safari does after 7 days without use. Once they are sent, add the notebook to your Home Screen from the browser’s menu.',
  },
} as const;
