export const account = {
  title: 'Account',
  displayName: 'Your name',
  displayNameHint: 'The members of your farms see it beside your entries.',
  farmSettings: 'Farm settings',
  timeZone: 'Time zone',
  timeZoneHint: 'Decides which day an entry falls on. Such as Europe/Madrid.',
  currencyChanged: 'Amounts already entered keep their figures. They are not converted.',
  deleteFarm: 'Delete farm',
  deleteFarmWarning:
    'This deletes every find, activity, plot, dog, photo and transaction of {{name}}, for all its members. It cannot be undone.',
  typeName: 'Type the farm’s name',
  nameDiffers: 'This is not the farm’s name.',
  deleteData: 'Delete my data',
  deleteDataTitle: 'Delete your data?',
  deleteDataWarning:
    'This removes your profile, your memberships and everything on this device, unsent changes included. Entries that you sent stay with their farm, by “Former member”. It cannot be undone.',
  notDeleted: 'Your data was not deleted',
  soleOwner:
    'You are the only Owner of {{farms}}. Delete each farm or make someone else Owner first.',
  waitingForServer: 'Waiting for the server…',
  noAnswer: 'No answer',
  signOutOffline:
    'The server cannot be reached. Until it can, nobody can sign in or log anything on this device.',
  devices: 'Signed-in devices',
  devicesHint: 'Tap a device that you have lost to sign it out.',
  thisDevice: 'This device',
  unknownDevice: 'Unknown device',
  lastUsed: 'Last used around {{date}}',
  signOutDeviceTitle: 'Sign out {{name}}?',
  signOutDeviceWarning:
    'It can no longer send or fetch anything, and drops its copy of your farms when it next connects. Its unsent entries stay on it.',
} as const;
