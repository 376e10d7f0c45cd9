import type { Translation } from '../../translation';

export const account: Translation['account'] = {
  title: 'Compte',
  displayName: 'Votre nom',
  displayNameHint: 'Les membres de vos truffières le voient à côté de vos saisies.',
  farmSettings: 'Réglages de la truffière',
  timeZone: 'Fuseau horaire',
  timeZoneHint: 'Détermine le jour de chaque saisie. Par exemple Europe/Paris.',
  currencyChanged: 'Les montants déjà saisis restent tels quels. Ils ne sont pas convertis.',
  deleteFarm: 'Supprimer la truffière',
  deleteFarmWarning:
    'Truffes, activités, parcelles, chiens, photos et opérations : tout le contenu de {{name}} sera supprimé, pour tous ses membres. C’est irréversible.',
  typeName: 'Saisissez le nom de la truffière',
  nameDiffers: 'Ce n’est pas le nom de la truffière.',
  deleteData: 'Supprimer mes données',
  deleteDataTitle: 'Supprimer vos données ?',
  deleteDataWarning:
    'Votre profil, vos accès aux truffières et tout le contenu de cet appareil seront supprimés, y compris les modifications non envoyées. Les saisies envoyées restent dans leur truffière, au nom de « Ancien membre ». C’est irréversible.',
  notDeleted: 'Vos données n’ont pas été supprimées',
  soleOwner:
    'Vous êtes le seul Propriétaire de {{farms}}. Supprimez d’abord chaque truffière, ou nommez un autre Propriétaire.',
  waitingForServer: 'En attente du serveur…',
  noAnswer: 'Pas de réponse',
  signOutOffline:
    'Le serveur est injoignable. D’ici son retour, personne ne pourra se connecter ni rien noter sur cet appareil.',
  devices: 'Appareils connectés',
  devicesHint: 'Touchez un appareil perdu pour le déconnecter.',
  thisDevice: 'Cet appareil',
  unknownDevice: 'Appareil inconnu',
  lastUsed: 'Dernier usage vers le {{date}}',
  signOutDeviceTitle: 'Déconnecter {{name}} ?',
  signOutDeviceWarning:
    'Il ne pourra plus rien envoyer ni recevoir, et effacera sa copie de vos truffières à sa prochaine connexion. Ses saisies non envoyées y restent.',
};
