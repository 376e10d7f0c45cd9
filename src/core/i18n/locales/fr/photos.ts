import type { Translation } from '../../translation';

export const photos: Translation['photos'] = {
  title: 'Photos',
  camera: 'Photographier',
  library: 'Choisir une photo',
  nth: 'Photo {{number}} sur {{total}}',
  remove: 'Retirer la photo',
  preparing: 'Préparation de la photo…',
  unreadable: 'Ce fichier n’a pas pu être lu comme une photo. Choisissez-en un autre.',
  cameraDenied:
    'L’accès à l’appareil photo est refusé. Autorisez-le dans les réglages du téléphone, ou choisissez dans la galerie.',
  notHere: 'Cette photo n’est pas encore sur cet appareil.',
  tooMany: 'Trop de photos : il reste de la place pour {{count, number}}.',
  waiting_one: '{{count, number}} photo en attente d’envoi',
  waiting_other: '{{count, number}} photos en attente d’envoi',
  waiting_many: '{{count, number}} photos en attente d’envoi',
  onlyHere_many:
    'Seul cet appareil a {{count, number}} des photos tant qu’elles ne sont pas envoyées.',
  onlyHere_other:
    'Seul cet appareil a {{count, number}} des photos tant qu’elles ne sont pas envoyées.',
  onlyHere_one: 'Seul cet appareil a la photo tant qu’elle n’est pas envoyée.',
  notSent: 'Photo non envoyée',
  lost: 'Son fichier n’est plus sur cet appareil.',
  saveCopy: 'Enregistrer une copie',
  discardTitle: 'Abandonner cette photo ?',
  discardMessage: 'Aucun autre appareil ne l’a. Sa saisie reste, sans l’image.',
};
