import type { Translation } from '../../translation';

export const account: Translation['account'] = {
  title: 'Cuenta',
  displayName: 'Tu nombre',
  displayNameHint: 'Los miembros de tus fincas lo ven junto a tus apuntes.',
  farmSettings: 'Ajustes de la finca',
  timeZone: 'Zona horaria',
  timeZoneHint: 'Decide en qué día cae cada apunte. Por ejemplo, Europe/Madrid.',
  currencyChanged: 'Los importes ya anotados conservan su cifra. No se convierten.',
  deleteFarm: 'Eliminar finca',
  deleteFarmWarning:
    'Se eliminan todas las trufas, labores, parcelas, perros, fotos y movimientos de {{name}}, para todos sus miembros. No se puede deshacer.',
  typeName: 'Escribe el nombre de la finca',
  nameDiffers: 'Este no es el nombre de la finca.',
  deleteData: 'Eliminar mis datos',
  deleteDataTitle: '¿Eliminar tus datos?',
  deleteDataWarning:
    'Se eliminan tu perfil, tu acceso a las fincas y todo lo que hay en este dispositivo, incluidos los cambios sin enviar. Los apuntes que enviaste se quedan en su finca, a nombre de «Antiguo miembro». No se puede deshacer.',
  notDeleted: 'Tus datos no se han eliminado',
  soleOwner:
    'Eres el único Propietario de {{farms}}. Antes, elimina cada finca o nombra a otro Propietario.',
  waitingForServer: 'Esperando al servidor…',
  noAnswer: 'Sin respuesta',
  signOutOffline:
    'No hay conexión con el servidor. Hasta que vuelva, nadie podrá iniciar sesión ni anotar nada en este dispositivo.',
  devices: 'Dispositivos con sesión',
  devicesHint: 'Toca un dispositivo que hayas perdido para cerrar su sesión.',
  thisDevice: 'Este dispositivo',
  unknownDevice: 'Dispositivo desconocido',
  lastUsed: 'Último uso hacia el {{date}}',
  signOutDeviceTitle: '¿Cerrar la sesión de {{name}}?',
  signOutDeviceWarning:
    'Ya no podrá enviar ni recibir nada, y borrará su copia de tus fincas la próxima vez que se conecte. Sus apuntes sin enviar se quedan en él.',
};
