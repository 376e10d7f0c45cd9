import type { Ref } from 'react';
import type { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { Camera } from './projection';

/** Gives a ref for the map's view, to handle what only a browser sends it. */
export type UseBrowserInput = (
  live: SharedValue<Camera>,
  onMove: (camera: Camera) => void,
) => Ref<View>;

export const useBrowserInput: UseBrowserInput = () => null;
