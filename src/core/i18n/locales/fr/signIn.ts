import type { Translation } from '../../translation';

export const signIn: Translation['signIn'] = {
  tagline: 'Chaque cavage et chaque travail de la truffière, avec ou sans réseau.',
  email: 'E-mail',
  sendCode: 'Envoyer le code',
  code: 'Code',
  codeSent: 'Nous avons envoyé un code à {{email}}. Il est valable 10 minutes.',
  codePrinted:
    'Ce serveur n’envoie pas d’e-mail. Le code pour {{email}} s’affiche dans son terminal.',
  signIn: 'Se connecter',
  otherEmail: 'Changer d’e-mail ou renvoyer un code',
  or: 'ou',
  continueWith: 'Continuer avec {{provider}}',
  expired:
    'Reconnectez-vous pour continuer. Les saisies non envoyées sont gardées sur cet appareil.',
  codeSpent: 'Après cinq essais erronés, ce code n’est plus valable. Demandez-en un nouveau.',
  accountDeleted:
    'Votre compte a été supprimé, et la copie de ses truffières a été effacée de cet appareil.',
  signedOutElsewhere:
    'Cet appareil a été déconnecté depuis un autre. Les saisies non envoyées restent ici jusqu’à votre prochaine connexion.',
  leftUnsent:
    'Un compte supprimé a laissé sur cet appareil des saisies qui ne peuvent plus être envoyées.',
  saveUnsent: 'Les enregistrer dans un fichier',
  discardUnsentTitle: 'Abandonner ces saisies définitivement ?',
};
