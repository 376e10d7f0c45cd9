import type { TextInput } from 'react-native';

/** On a phone, pressing a button leaves the focus in the field. */
export const catchDigits: (field: TextInput) => () => void = () => () => undefined;
