import type { Translation } from '../../translation';

export const account: Translation['account'] = {
  title: 'Account',
  displayName: 'Il tuo nome',
  displayNameHint: 'I membri delle tue tartufaie lo vedono accanto alle tue voci.',
  farmSettings: 'Impostazioni tartufaia',
  timeZone: 'Fuso orario',
  timeZoneHint: 'Decide in che giorno cade ogni voce. Per esempio Europe/Rome.',
  currencyChanged: 'Gli importi già inseriti restano uguali. Non vengono convertiti.',
  deleteFarm: 'Elimina tartufaia',
  deleteFarmWarning:
    'Tartufi, attività, appezzamenti, cani, foto e movimenti di {{name}} vengono eliminati per tutti i suoi membri. Non si può annullare.',
  typeName: 'Scrivi il nome della tartufaia',
  nameDiffers: 'Questo non è il nome della tartufaia.',
  deleteData: 'Elimina i miei dati',
  deleteDataTitle: 'Eliminare i tuoi dati?',
  deleteDataWarning:
    'Vengono eliminati il tuo profilo, i tuoi accessi alle tartufaie e tutto ciò che è su questo dispositivo, comprese le modifiche non inviate. Le voci inviate restano nella loro tartufaia, a nome di «Ex membro». Non si può annullare.',
  notDeleted: 'I tuoi dati non sono stati eliminati',
  soleOwner:
    'Sei l’unico Titolare di {{farms}}. Prima elimina ogni tartufaia o nomina un altro Titolare.',
  waitingForServer: 'In attesa del server…',
  noAnswer: 'Nessuna risposta',
  signOutOffline:
    'Il server non è raggiungibile. Finché non lo sarà, nessuno potrà accedere né registrare nulla su questo dispositivo.',
  devices: 'Dispositivi collegati',
  devicesHint: 'Tocca un dispositivo che hai perso per disconnetterlo.',
  thisDevice: 'Questo dispositivo',
  unknownDevice: 'Dispositivo sconosciuto',
  lastUsed: 'Ultimo uso: circa {{date}}',
  signOutDeviceTitle: 'Disconnettere {{name}}?',
  signOutDeviceWarning:
    'Non potrà più inviare né ricevere nulla e cancellerà la sua copia delle tue tartufaie al prossimo collegamento. Le sue voci non inviate restano lì.',
};
