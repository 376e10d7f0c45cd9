import { View } from 'react-native';

import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import type { Dog } from '@/domain/rows';

import { Portrait } from './Portrait';
import { useDogPhoto } from './useDogPhoto';

/** Beside the photo and not under it, so that a small phone still shows the care that is due. */
export function DogFacts({ dog }: { dog: Dog }) {
  const t = useT();
  const format = useFormat();
  const { dataUri, unsent, uploadFailed } = useDogPhoto(dog);
  const facts = [
    { label: t('dogs.status'), value: t(dog.active ? 'dogs.active' : 'dogs.inactive') },
    { label: t('dogs.breed'), value: dog.breed },
    { label: t('dogs.birthDate'), value: dog.birthDate && format.day(dog.birthDate) },
    { label: t('dogs.chipId'), value: dog.chipId },
  ].filter(({ value }) => value);
  return (
    <View className="gap-3 rounded-card border border-line bg-card p-3">
      <View className="flex-row gap-4">
        <Portrait name={dog.name} dataUri={uploadFailed ? null : dataUri} size="page" />
        <View className="flex-1 justify-center gap-1">
          {facts.map(({ label, value }) => (
            <View key={label}>
              <Text variant="caption">{label}</Text>
              <Text selectable>{value}</Text>
            </View>
          ))}
        </View>
      </View>
      <Notice message={unsent && t('dogs.photoWaiting')} />
    </View>
  );
}
