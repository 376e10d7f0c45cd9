import type { Translation } from '../../translation';

export const members: Translation['members'] = {
  title: 'Miembros',
  you: '{{name}} (tú)',
  invite: 'Invitar',
  inviteAs: 'Invitar como',
  openInvites: 'Invitaciones pendientes',
  admits: {
    owner: 'Vale para un Propietario hasta el {{date}}.',
    manager: 'Vale para un Encargado hasta el {{date}}.',
    worker: 'Vale para un Trabajador hasta el {{date}}.',
    viewer: 'Vale para un Lector hasta el {{date}}.',
  },
  inviteText: 'Únete a {{farm}} en Truffle Notebook con el código de invitación {{code}}',
  copy: 'Copiar código',
  copied: 'Código copiado',
  notCopied: 'No se ha podido copiar el código. Díctalo.',
  share: 'Compartir',
  revoke: 'Anular',
  rolesExplained:
    'Los Propietarios gestionan el equipo. Los Encargados lo editan todo y ven las cuentas. Los Trabajadores anotan trufas y labores. Los Lectores solo consultan.',
  make: {
    owner: 'Nombrar Propietario',
    manager: 'Nombrar Encargado',
    worker: 'Nombrar Trabajador',
    viewer: 'Nombrar Lector',
  },
  remove: 'Quitar de la finca',
  removeTitle: '¿Quitar a {{name}}?',
  leave: 'Salir de la finca',
  leaveTitle: '¿Salir de {{name}}?',
  removeWarning:
    'Sus apuntes se quedan en la finca, a su nombre. Los que su dispositivo aún no haya enviado se rechazarán.',
  leaveWarning: 'Tus apuntes se quedan en la finca. Para volver necesitarás otra invitación.',
  leaveUnsent_one: 'Hay {{count, number}} cambio sin enviar, que se rechazará si sales ahora.',
  leaveUnsent_many:
    'Hay {{count, number}} de cambios sin enviar, que se rechazarán si sales ahora.',
  leaveUnsent_other: 'Hay {{count, number}} cambios sin enviar, que se rechazarán si sales ahora.',
  notChanged: 'No se ha cambiado nada',
  promoteTitle: '¿Nombrar Propietario a {{name}}?',
  promoteWarning:
    'Un Propietario ve las cuentas y todas las posiciones, puede quitar a cualquier miembro, también a ti, y puede eliminar la finca.',
  stepDownTitle: '¿Dejar de ser Propietario?',
  stepDownWarning:
    'Ya no podrás invitar ni cambiar roles, y solo otro Propietario podrá volver a nombrarte. Las invitaciones pendientes pasan a los demás Propietarios.',
  demoteTitle: '{{name}} dejará de ser Propietario',
  demoteWarning:
    'Ya no podrá invitar ni cambiar roles. Las invitaciones pendientes que creó se anulan.',
  invitesCancelled: 'Las invitaciones pendientes que creó se anulan.',
  withoutPositions: '{{role}}, sin posiciones ajenas',
  willSee: 'Verá dónde ha sacado trufas cada uno.',
  willNotSee: 'No verá dónde ni en qué árboles han sacado trufas los demás.',
  hidePositions: 'Ocultar las posiciones ajenas',
  showPositions: 'Mostrar las posiciones ajenas',
  positionsHidden: 'Las posiciones ajenas están ocultas',
  hiddenFromYou: 'No visible para ti',
  onlyYourPositions: 'Solo ves dónde has sacado trufas tú.',
};
