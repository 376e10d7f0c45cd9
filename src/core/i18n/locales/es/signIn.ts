import type { Translation } from '../../translation';

export const signIn: Translation['signIn'] = {
  tagline: 'Cada trufa y cada labor de la plantación, con o sin cobertura.',
  email: 'Correo electrónico',
  sendCode: 'Enviar código',
  code: 'Código',
  codeSent: 'Hemos enviado un código de 6 cifras a {{email}}. Vale durante 10 minutos.',
  codePrinted: 'Este servidor no envía correos. El código de {{email}} aparece en su terminal.',
  signIn: 'Iniciar sesión',
  otherEmail: 'Cambiar de correo o pedir otro código',
  or: 'o',
  continueWith: 'Continuar con {{provider}}',
  expired:
    'Vuelve a iniciar sesión para seguir. Los apuntes sin enviar están a salvo en este dispositivo.',
};
