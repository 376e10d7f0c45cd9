import { vars } from 'nativewind';
import { View, type ViewProps } from 'react-native';

import { usePalette } from '@/core/theme';

/** Gives colour classes their values. A modal needs its own: on the web it leaves the app's tree. */
export function Themed(props: Omit<ViewProps, 'style'>) {
  const tokens = Object.entries(usePalette()).map(([name, value]) => [`--${name}`, value] as const);
  return <View {...props} style={vars(Object.fromEntries(tokens))} />;
}
