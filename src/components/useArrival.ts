import { useRef } from 'react';
import type { View } from 'react-native';

/** A phone's navigator moves the focus itself, and there is no page to give a title. */
export const useArrival = (_title: string, _inView: boolean) => useRef<View>(null);
