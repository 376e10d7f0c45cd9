export const photos = {
  title: 'Photos',
  add: 'Add a photo',
  take: 'Take a photo',
  choose: 'Choose from the library',
  nth: 'Photo {{number}} of {{total}}',
  remove: 'Remove photo',
  preparing: 'Preparing the photo…',
  unreadable: 'That file could not be read as a photo. Choose another.',
  cameraDenied:
    'The camera is not allowed. Allow it in the phone’s settings, or choose from the library.',
  notHere: 'This photo is not on this device yet.',
} as const;
