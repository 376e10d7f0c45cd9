import type { Translation } from '../../translation';

export const signIn: Translation['signIn'] = {
  tagline: 'Cada trufa y cada labor de la plantación, con o sin cobertura.',
  email: 'Correo electrónico',
  sendCode: 'Enviar código',
  code: 'Código',
  codeSent: 'Hemos enviado un código a {{email}}. Vale durante 10 minutos.',
  codePrinted: 'Este servidor no envía correos. El código de {{email}} aparece en su terminal.',
  signIn: 'Iniciar sesión',
  otherEmail: 'Cambiar de correo o pedir otro código',
  or: 'o',
  continueWith: 'Continuar con {{provider}}',
  expired:
    'Vuelve a iniciar sesión para seguir. Los apuntes sin enviar están a salvo en este dispositivo.',
  codeSpent: 'Tras cinco intentos fallidos, este código ya no vale. Pide otro código.',
  accountDeleted:
    'Tu cuenta se ha eliminado, y la copia de sus fincas se ha borrado de este dispositivo.',
  signedOutElsewhere:
    'La sesión de este dispositivo se cerró desde otro. Los apuntes sin enviar se quedan aquí hasta que vuelvas a iniciar sesión.',
  leftUnsent: 'Una cuenta eliminada dejó en este dispositivo apuntes que ya no se pueden enviar.',
  saveUnsent: 'Guardarlos en un archivo',
  discardUnsentTitle: '¿Descartar estos apuntes para siempre?',
};
