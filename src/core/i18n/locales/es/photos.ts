import type { Translation } from '../../translation';

export const photos: Translation['photos'] = {
  title: 'Fotos',
  add: 'Añadir foto',
  take: 'Hacer una foto',
  choose: 'Elegir de la galería',
  nth: 'Foto {{number}} de {{total}}',
  remove: 'Quitar foto',
  preparing: 'Preparando la foto…',
  unreadable: 'No se ha podido leer ese archivo como foto. Elige otro.',
  cameraDenied:
    'La cámara no tiene permiso. Permítela en los ajustes del teléfono o elige de la galería.',
  notHere: 'Esta foto aún no está en este dispositivo.',
};
