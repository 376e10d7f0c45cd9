import type { Translation } from '../../translation';

export const phone: Translation['phone'] = {
  location: {
    denied: 'Localisation refusée',
    off: 'Localisation désactivée',
    failed: 'Le GPS ne répond pas',
  },
  remedy: {
    denied:
      'Autorisez la position exacte pour cette application ou ce site dans les réglages de l’appareil.',
    off: 'La localisation est désactivée sur tout le téléphone. Activez-la dans les réglages ; sur un iPhone, sous Confidentialité et sécurité.',
    failed:
      'Le téléphone n’a pas pu calculer sa position. L’application réessaie ; mettez-vous à découvert ou placez un repère.',
  },
  server: {
    label: 'Serveur de votre truffière',
    hint: 'Saisissez son adresse, comme ferme.example.org, ou collez votre lien d’invitation.',
    connect: 'Continuer',
    current: 'Serveur : {{host}}',
    change: 'Utiliser un autre serveur',
    notAnAddress: 'Ce n’est pas une adresse web.',
    notSecure: 'L’adresse doit commencer par https://, pour que vos positions circulent chiffrées.',
    noAnswer:
      'Aucun serveur Truffle Notebook n’a répondu à {{host}}. Vérifiez l’adresse et le réseau.',
  },
  mailIsSlow:
    'Le serveur n’a pas confirmé l’e-mail à {{email}}. Si un code arrive, saisissez-le ici.',
  invite: {
    title: 'Invitation',
    show: 'Lien et code QR',
    scan: 'Scannez-le avec l’appareil photo de l’autre téléphone. Il ne sert qu’une fois.',
    qrCode: 'Code QR du lien d’invitation',
    localOnly:
      'Cette adresse ne fonctionne que sur cet ordinateur. Pour d’autres téléphones, ouvrez le carnet à son adresse publique.',
    copy: 'Copier le lien',
    copied: 'Lien copié',
    invited: 'Vous avez une invitation pour une truffière sur {{host}}.',
    signInFirst: 'Connectez-vous pour accepter votre invitation.',
    openApp: 'Ouvrir dans l’application installée',
    otherServer:
      'Cette invitation concerne {{host}}, et votre session est ouverte sur {{current}}. Pour l’accepter, déconnectez-vous. Les saisies non envoyées restent sur ce téléphone jusqu’à votre reconnexion.',
    switch: 'Se déconnecter et continuer',
    broken:
      'Ce lien d’invitation est incomplet. Redemandez-le, ou saisissez son code pour accepter l’invitation.',
  },
  storage: {
    resetTitle: 'Le téléphone a effacé les données de l’application',
    restored:
      'Vos saisies non envoyées ont été reprises d’une copie de secours. Le reste reviendra à la prochaine synchronisation. Vérifiez vos dernières saisies.',
    partlyLost:
      'La copie de secours était elle aussi abîmée : des saisies non envoyées peuvent manquer. Vérifiez vos dernières saisies après la prochaine synchronisation.',
    mayBeCleared:
      'Ce navigateur peut effacer les saisies non envoyées, comme Safari après 7 jours sans usage. Une fois celles-ci envoyées, ajoutez le carnet à l’écran d’accueil depuis le menu du navigateur.',
  },
};
