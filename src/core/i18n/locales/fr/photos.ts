import type { Translation } from '../../translation';

export const photos: Translation['photos'] = {
  title: 'Photos',
  add: 'Ajouter une photo',
  take: 'Prendre une photo',
  choose: 'Choisir dans la galerie',
  nth: 'Photo {{number}} sur {{total}}',
  remove: 'Retirer la photo',
  preparing: 'Préparation de la photo…',
  unreadable: 'Ce fichier n’a pas pu être lu comme une photo. Choisissez-en un autre.',
  cameraDenied:
    'L’appareil photo est refusé. Autorisez-le dans les réglages du téléphone, ou choisissez dans la galerie.',
  notHere: 'Cette photo n’est pas encore sur cet appareil.',
};
