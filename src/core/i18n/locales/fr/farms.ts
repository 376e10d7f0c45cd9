import type { Translation } from '../../translation';

export const farms: Translation['farms'] = {
  title: 'Vos truffières',
  empty: 'Ouvrez un carnet pour votre truffière, ou rejoignez-en une avec un code d’invitation.',
  create: 'Créer une truffière',
  accept: 'Accepter une invitation',
  name: 'Nom de la truffière',
  seasonStart: 'Début de la saison',
  currency: 'Devise',
  inviteCode: 'Code d’invitation',
  inviteHint: 'Les 8 caractères donnés par le Propriétaire de la truffière.',
  lost: 'La truffière qui était ouverte ne fait plus partie des vôtres.',
  unsentKept: 'Ce que vous n’aviez pas envoyé ou pas terminé est gardé sur cet appareil.',
  seeUnsent: 'Voir les saisies non envoyées',
  alreadyMember: 'Déjà membre',
  codeUnused:
    'Vous faites déjà partie de {{name}} comme {{role}}. Le code reste inutilisé. Seul un Propriétaire peut changer votre rôle.',
};
