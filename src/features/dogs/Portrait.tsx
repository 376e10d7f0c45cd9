import { Image } from 'expo-image';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useT } from '@/core/i18n';
import type { Dog } from '@/domain/rows';

import { useDogPhoto } from './useDogPhoto';

const FILL = { width: '100%', height: '100%' } as const;

const SIZES = {
  row: { box: 'size-14 rounded-control', variant: 'strong' },
  page: { box: 'size-28 rounded-card', variant: 'figure' },
} as const;

const initialsOf = (name: string) =>
  name
    .trim()
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();

interface Props {
  name: string;
  dataUri: string | null | undefined;
  size: keyof typeof SIZES;
}

/** A photo or, without one, initials. */
export function Portrait({ name, dataUri, size }: Props) {
  const t = useT();
  const { box, variant } = SIZES[size];
  const initials = initialsOf(name);
  return (
    <View className={`items-center justify-center overflow-hidden bg-soft ${box}`}>
      {dataUri ? (
        <Image
          source={{ uri: dataUri }}
          accessibilityLabel={name ? t('dogs.photoOf', { name }) : t('dogs.photo')}
          // The notebook keeps the only copy on disk, so that signing out removes it.
          cachePolicy="memory"
          style={FILL}
        />
      ) : initials ? (
        <Text aria-hidden allowFontScaling={false} variant={variant} tone="brand">
          {initials}
        </Text>
      ) : (
        <Icon name="paw-print" size={48} />
      )}
    </View>
  );
}

export function DogPortrait({ dog, size }: { dog: Dog; size: Props['size'] }) {
  const { dataUri, uploadFailed } = useDogPhoto(dog);
  return <Portrait name={dog.name} dataUri={uploadFailed ? null : dataUri} size={size} />;
}
