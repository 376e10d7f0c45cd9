import { useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { holdSaves } from '@/components/form/heldSaves';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/Toast';
import { useT } from '@/core/i18n';
import { failureText } from '@/core/problemText';
import { LIMITS } from '@/domain/limits';
import { photoPath } from '@/domain/photos';
import { pickPhotos } from '@/services/photoPicker';
import { PhotoError, type PhotoSource } from '@/services/photoTypes';
import { useFarm } from '@/stores/farm';
import { useWorkspace } from '@/stores/workspace';

import { PhotoStrip } from './PhotoStrip';

interface Props {
  value: readonly string[] | null | undefined;
  /** Null once the last is taken off. */
  onChange: (paths: string[] | null) => void;
  /** One photo, which a new one replaces. */
  single?: boolean;
}

/** Attaches photos to the entry in a form. They are stored at once, and sent after the entry. */
export function PhotosField({ value, onChange, single = false }: Props) {
  const t = useT();
  const farmId = useFarm().id;
  const { local } = useWorkspace();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();
  // The form goes on changing behind a picker, and a field in a sheet may be gone by its answer.
  const latest = useRef({ onChange, mounted: true });
  useLayoutEffect(() => {
    latest.current = { onChange, mounted: true };
    return () => void (latest.current.mounted = false);
  });
  const kept = single ? [] : (value ?? []);
  const room = (single ? 1 : LIMITS.photos) - kept.length;

  async function attach(chosen: Promise<Uint8Array[]>) {
    const added: string[] = [];
    for (const bytes of await chosen) {
      const id = await local.makingRoom(() => local.photos.add(farmId, bytes));
      added.push(photoPath(farmId, id));
    }
    if (added.length > 0) latest.current.onChange([...kept, ...added]);
  }

  function complain(failure: unknown) {
    const text =
      failure instanceof PhotoError
        ? t(`photos.${failure.reason}`, { count: room })
        : failureText(t, failure);
    if (latest.current.mounted) setError(text);
    else showToast(text);
  }

  const pick = (source: PhotoSource) =>
    pickPhotos(source, room, (chosen) => {
      setBusy(true);
      setError(undefined);
      void holdSaves(attach(chosen))
        .catch(complain)
        .finally(() => setBusy(false));
    });

  function remove(path: string) {
    const rest = value?.filter((other) => other !== path) ?? [];
    onChange(rest.length > 0 ? rest : null);
  }

  return (
    <Field label={t(single ? 'dogs.photo' : 'photos.title')} optional error={error}>
      <View className="gap-2">
        <PhotoStrip paths={value} onRemove={busy ? undefined : remove} />
        {room > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {(['camera', 'library'] as const).map((source) => (
              <Button
                key={source}
                kind="outline"
                icon={source === 'camera' ? 'camera' : 'image'}
                label={t(`photos.${source}`)}
                disabled={busy}
                className="grow"
                onPress={() => pick(source)}
              />
            ))}
          </View>
        )}
        <Notice message={busy && t('photos.preparing')} />
      </View>
    </Field>
  );
}
