import type { Translation } from '../../translation';

export const farms: Translation['farms'] = {
  title: 'Tus fincas',
  empty: 'Empieza un cuaderno para tu plantación o únete a uno con un código de invitación.',
  create: 'Crear finca',
  accept: 'Aceptar invitación',
  name: 'Nombre de la finca',
  seasonStart: 'La campaña empieza en',
  currency: 'Moneda',
  inviteCode: 'Código de invitación',
  inviteHint: 'Los 8 caracteres que te dio el Propietario de la finca.',
  lost: 'La finca que tenías abierta ya no está entre las tuyas.',
  unsentKept: 'Lo que no habías enviado o terminado se conserva en este dispositivo.',
  seeUnsent: 'Ver los apuntes sin enviar',
  alreadyMember: 'Ya eres miembro',
  codeUnused:
    'Ya estás en {{name}} como {{role}}. El código queda sin usar. Solo un Propietario puede cambiar tu rol.',
};
