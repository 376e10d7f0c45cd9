import type { Translation } from '../../translation';

export const photos: Translation['photos'] = {
  title: 'Fotos',
  camera: 'Hacer foto',
  library: 'Elegir foto',
  nth: 'Foto {{number}} de {{total}}',
  remove: 'Quitar foto',
  preparing: 'Preparando la foto…',
  unreadable: 'No se ha podido leer ese archivo como foto. Elige otro.',
  cameraDenied:
    'La cámara no tiene permiso. Permítela en los ajustes del teléfono o elige de la galería.',
  notHere: 'Esta foto aún no está en este dispositivo.',
  tooMany: 'Demasiadas fotos: solo hay sitio para {{count, number}}.',
  waiting_one: '{{count, number}} foto pendiente de enviar',
  waiting_other: '{{count, number}} fotos pendientes de enviar',
  waiting_many: '{{count, number}} fotos pendientes de enviar',
  onlyHere_many:
    'Solo este dispositivo tiene {{count, number}} de las fotos hasta que puedan enviarse.',
  onlyHere_other:
    'Solo este dispositivo tiene {{count, number}} de las fotos hasta que puedan enviarse.',
  onlyHere_one: 'Solo este dispositivo tiene la foto hasta que pueda enviarse.',
  notSent: 'Foto sin enviar',
  lost: 'Su archivo ya no está en este dispositivo.',
  saveCopy: 'Guardar una copia',
  discardTitle: '¿Descartar esta foto?',
  discardMessage: 'Ningún otro dispositivo la tiene. Su apunte se queda, sin la imagen.',
};
