import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { useT } from '@/core/i18n';
import type { Dog } from '@/domain/rows';
import { pickPhoto } from '@/services/photoPicker';

import { Portrait } from './Portrait';
import { useDogPhoto } from './useDogPhoto';

/** A new photo's data URI, null for no photo, or undefined to keep the dog's own. */
export type PhotoChoice = string | null | undefined;

interface Props {
  dog: Dog | undefined;
  name: string;
  value: PhotoChoice;
  onChange: (choice: PhotoChoice) => void;
}

export function PortraitPicker({ dog, name, value, onChange }: Props) {
  const t = useT();
  const saved = useDogPhoto(dog);
  const [unreadable, setUnreadable] = useState(false);
  const hasPhoto = Boolean(value === undefined ? dog?.photoUrl : value);

  function choose() {
    setUnreadable(false);
    pickPhoto().then(
      (picked) => picked && onChange(picked),
      () => setUnreadable(true),
    );
  }

  return (
    <Field
      label={t('dogs.photo')}
      optional
      error={unreadable ? t('dogs.photoUnreadable') : undefined}
    >
      <View className="flex-row items-center gap-4">
        <Portrait name={name} dataUri={value === undefined ? saved.dataUri : value} size="page" />
        <View className="flex-1 gap-2">
          <Button
            kind="outline"
            icon="camera"
            label={t(hasPhoto ? 'dogs.changePhoto' : 'dogs.choosePhoto')}
            onPress={choose}
          />
          {hasPhoto && (
            <Button
              kind="quiet"
              label={t('dogs.removePhoto')}
              onPress={() => onChange(dog?.photoUrl ? null : undefined)}
            />
          )}
        </View>
      </View>
    </Field>
  );
}
