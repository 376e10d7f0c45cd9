import type { Ref } from 'react';
import type { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { Camera } from './projection';

/** Gives a ref for the view that the wheel should zoom. */
export type UseWheelZoom = (
  live: SharedValue<Camera>,
  onMove: (camera: Camera) => void,
) => Ref<View>;

/** Phones have no wheel. */
export const useWheelZoom: UseWheelZoom = () => null;
