import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import type { Dog } from '@/domain/rows';
import { UnsentPhotoNotice } from '@/parts/photos';

import { DogPortrait } from './Portrait';

/** Beside the photo and not under it, so that a small phone still shows the care that is due. */
export function DogFacts({ dog }: { dog: Dog }) {
  const t = useT();
  const format = useFormat();
  const facts = [
    { label: t('dogs.status'), value: t(dog.active ? 'dogs.active' : 'dogs.inactive') },
    { label: t('dogs.breed'), value: dog.breed },
    { label: t('dogs.birthDate'), value: dog.birthDate && format.day(dog.birthDate) },
    { label: t('dogs.chipId'), value: dog.chipId },
  ].filter(({ value }) => value);
  return (
    <View className="gap-3 rounded-card border border-line bg-card p-3">
      <View className="flex-row gap-4">
        <DogPortrait dog={dog} size="page" />
        <View className="flex-1 justify-center gap-1">
          {facts.map(({ label, value }) => (
            <View key={label}>
              <Text variant="caption">{label}</Text>
              <Text selectable>{value}</Text>
            </View>
          ))}
        </View>
      </View>
      <UnsentPhotoNotice paths={dog.photoUrl ? [dog.photoUrl] : null} />
    </View>
  );
}
