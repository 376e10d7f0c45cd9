import { Image, type ImageLoadEventData } from 'expo-image';

// White, so that a transparent picture looks the same in both themes.
const FILL = { width: '100%', height: '100%', backgroundColor: 'white' } as const;

interface Props {
  uri: string;
  label: string;
  onLoad?: (event: ImageLoadEventData) => void;
}

/** Fills its parent. */
export function Photo({ uri, label, onLoad }: Props) {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={label}
      // The notebook keeps the only copy on disk, so that signing out removes it.
      cachePolicy="memory"
      style={FILL}
      {...(onLoad && { onLoad })}
    />
  );
}
