export const account = {
  title: 'Account',
  displayName: 'Your name',
  farmSettings: 'Farm settings',
  timeZone: 'Time zone',
  timeZoneHint: 'Such as Europe/Madrid.',
  deleteFarm: 'Delete farm',
  deleteFarmWarning:
    'This deletes every find, activity, plot, dog and transaction of {{name}}, for all its members. It cannot be undone.',
  typeName: 'Type the farm’s name',
  nameDiffers: 'This is not the farm’s name.',
  deleteData: 'Delete my data',
  deleteDataTitle: 'Delete your data?',
  deleteDataWarning:
    'This removes your profile, your memberships and everything on this device, unsent changes included. Entries that you sent stay with their farm, by “Former member”. It cannot be undone.',
  notDeleted: 'Your data was not deleted',
  soleOwner:
    'You are the only Owner of {{farms}}. Delete each farm or make someone else Owner first.',
} as const;
