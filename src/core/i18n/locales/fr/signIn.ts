import type { Translation } from '../../translation';

export const signIn: Translation['signIn'] = {
  tagline: 'Chaque cavage et chaque travail de la truffière, avec ou sans réseau.',
  email: 'E-mail',
  sendCode: 'Envoyer le code',
  code: 'Code',
  codeSent: 'Nous avons envoyé un code à 6 chiffres à {{email}}. Il est valable 10 minutes.',
  codePrinted:
    'Ce serveur n’envoie pas d’e-mail. Le code pour {{email}} s’affiche dans son terminal.',
  signIn: 'Se connecter',
  otherEmail: 'Changer d’e-mail ou renvoyer un code',
  or: 'ou',
  continueWith: 'Continuer avec {{provider}}',
  expired:
    'Reconnectez-vous pour continuer. Les saisies non envoyées sont gardées sur cet appareil.',
};
