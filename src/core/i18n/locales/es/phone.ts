import type { Translation } from '../../translation';

export const phone: Translation['phone'] = {
  location: {
    denied: 'Ubicación sin permiso',
    off: 'Ubicación apagada',
    failed: 'El GPS no responde',
  },
  remedy: {
    denied:
      'Permite la ubicación precisa a esta aplicación o sitio en los ajustes del dispositivo.',
    off: 'La ubicación está apagada en todo el teléfono. Actívala en los ajustes; en un iPhone, en Privacidad y seguridad.',
    failed:
      'El teléfono no ha podido calcular su posición. La aplicación sigue intentándolo; sal a cielo abierto o marca un punto.',
  },
  server: {
    label: 'Servidor de tu finca',
    hint: 'Escribe su dirección, como finca.example.org, o pega el enlace de tu invitación.',
    connect: 'Continuar',
    current: 'Servidor: {{host}}',
    change: 'Usar otro servidor',
    notAnAddress: 'Eso no es una dirección web.',
    notSecure: 'La dirección debe empezar por https://, para que tus posiciones viajen cifradas.',
    noAnswer:
      'Ningún servidor de Truffle Notebook ha respondido en {{host}}. Comprueba la dirección y la cobertura.',
  },
  mailIsSlow:
    'El servidor no ha confirmado el correo a {{email}}. Si llega un código, escríbelo aquí.',
  invite: {
    title: 'Invitación',
    show: 'Enlace y código QR',
    scan: 'Escanéalo con la cámara del otro teléfono. Sirve una sola vez.',
    qrCode: 'Código QR del enlace de invitación',
    localOnly:
      'Esta dirección solo funciona en este ordenador. Para otros teléfonos, abre el cuaderno en su dirección pública.',
    copy: 'Copiar enlace',
    copied: 'Enlace copiado',
    invited: 'Te han invitado a una finca en {{host}}.',
    signInFirst: 'Inicia sesión para aceptar tu invitación.',
    openApp: 'Abrir en la aplicación instalada',
    otherServer:
      'Esta invitación es de {{host}} y tu sesión está en {{current}}. Para aceptarla, cierra esa sesión. Lo que no hayas enviado se queda en este teléfono hasta que vuelvas a iniciarla.',
    switch: 'Cerrar sesión y continuar',
    broken:
      'Este enlace de invitación está incompleto. Pídelo de nuevo o escribe su código en Aceptar invitación.',
  },
  storage: {
    resetTitle: 'El teléfono ha borrado los datos de la aplicación',
    restored:
      'Lo que no habías enviado se ha recuperado de una copia de reserva. El resto volverá al sincronizar. Revisa tus últimos apuntes.',
    partlyLost:
      'La copia de reserva también estaba dañada, así que pueden faltar apuntes sin enviar. Revisa tus últimos apuntes después de sincronizar.',
    mayBeCleared:
      'Este navegador puede borrar los apuntes sin enviar, como hace Safari tras 7 días sin uso. Cuando se hayan enviado, añade el cuaderno a la pantalla de inicio desde el menú del navegador.',
  },
};
