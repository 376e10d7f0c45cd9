import type { Translation } from '../../translation';

export const more: Translation['more'] = {
  farm: 'Truffière',
  types: 'Types d’activité personnalisés',
  switchFarm: 'Changer de truffière',
  display: 'Affichage',
  theme: 'Thème',
  themes: { light: 'Clair', dark: 'Sombre' },
  language: 'Langue',
  system: 'Système',
  signOut: 'Se déconnecter',
  signOutTitle: 'Se déconnecter ?',
  allSent: 'Aucune modification n’attend d’être envoyée.',
  unsent_one:
    '{{count, number}} modification n’a pas été envoyée. Elle reste sur cet appareil jusqu’à votre prochaine connexion ici.',
  unsent_many:
    '{{count, number}} de modifications n’ont pas été envoyées. Elles restent sur cet appareil jusqu’à votre prochaine connexion ici.',
  unsent_other:
    '{{count, number}} modifications n’ont pas été envoyées. Elles restent sur cet appareil jusqu’à votre prochaine connexion ici.',
};
