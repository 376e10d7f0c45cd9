import Svg, { Path } from 'react-native-svg';

interface Props {
  size: number;
  color: string;
  strokeWidth: number;
}

const OUTLINE =
  'M9.4 3.9c1.5-1.1 3.7-1.1 5.1.1 2-.1 3.8 1.2 4.3 3.1 1.6 1 2.4 3 1.8 4.9.7 1.9-.1 4-1.8 5-.6 1.9-2.5 3.1-4.5 2.9-1.5 1.1-3.6 1.1-5-.1-2 .1-3.8-1.2-4.3-3.1-1.6-1.1-2.3-3.1-1.6-4.9-.6-1.9.2-3.9 1.9-4.9.5-1.8 2.2-3.1 4.1-3Z';
const VEINS =
  'M7 13.5c2.2.4 3-.9 4.2-2.2S13.8 9.4 16 9.5M11.2 11.3c-1.2-.8-1.5-2-1.3-3.6M9.5 13.1c1.4.6 2 1.8 1.9 3.5M13.5 9.8c-.1 2 1 3.5 3 4';

export function TruffleIcon({ size, color, strokeWidth }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
      <Path
        d={`${OUTLINE}${VEINS}`}
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
