import { Image } from 'react-native';

const SIZE = { width: 96, height: 96 };

/** The icon from the home screen, as decoration. */
export function AppIcon() {
  return <Image source={require('../../assets/splash-light.png') as number} style={SIZE} />;
}
