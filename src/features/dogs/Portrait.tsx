import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useT } from '@/core/i18n';
import type { Dog } from '@/domain/rows';
import { Photo, usePhoto } from '@/parts/photos';
import { useFarm } from '@/stores/farm';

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

/** The dog's photo or, until this device has one, its initials. */
export function DogPortrait({ dog, size }: { dog: Dog; size: keyof typeof SIZES }) {
  const t = useT();
  const { uri } = usePhoto(useFarm().id, dog.photoUrl);
  const { box, variant } = SIZES[size];
  return (
    <View className={`items-center justify-center overflow-hidden bg-soft ${box}`}>
      {uri ? (
        <Photo uri={uri} label={t('dogs.photoOf', { name: dog.name })} />
      ) : (
        <Text aria-hidden allowFontScaling={false} variant={variant} tone="brand">
          {initialsOf(dog.name)}
        </Text>
      )}
    </View>
  );
}
