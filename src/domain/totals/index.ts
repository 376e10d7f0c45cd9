// Every sum that the app shows or exports is worked out here, so that no two screens disagree.
export * from './activities';
export * from './groups';
export * from './harvest';
export * from './seasons';
export * from './summers';
export * from './water';
