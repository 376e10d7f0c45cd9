import { View } from 'react-native';

import { usePalette, type Colour } from '@/core/theme';

import { ICONS, type IconName } from './icons';

interface Props {
  name: IconName;
  size?: number;
  colour?: Colour;
}

/** Always beside a word or inside a labelled control, so screen readers skip it. */
export function Icon({ name, size = 22, colour = 'brand' }: Props) {
  const Drawing = ICONS[name];
  const color = usePalette()[colour];
  return (
    <View aria-hidden>
      <Drawing size={size} color={color} strokeWidth={size > 40 ? 1 : 1.6} />
    </View>
  );
}
