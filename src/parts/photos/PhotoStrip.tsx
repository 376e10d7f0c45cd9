import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Sheet } from '@/components/Sheet';
import { Tappable } from '@/components/Tappable';
import { useT } from '@/core/i18n';
import { LIMITS } from '@/domain/limits';
import { useFarm } from '@/stores/farm';

import { Photo } from './Photo';
import { usePhoto } from './usePhoto';

interface Shown {
  path: string;
  label: string;
}

function Thumbnail({ path, label, onPress }: Shown & { onPress: () => void }) {
  const { uri, missing } = usePhoto(useFarm().id, path);
  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="aspect-square items-center justify-center overflow-hidden rounded-control border border-line bg-soft active:opacity-70"
    >
      {uri ? (
        <Photo uri={uri} label="" />
      ) : (
        <Icon name={missing ? 'image-off' : 'image'} size={24} />
      )}
    </Tappable>
  );
}

function WholePhoto({ path, label }: Shown) {
  const t = useT();
  const { uri, missing } = usePhoto(useFarm().id, path);
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  if (!uri) return <Notice message={missing && t('photos.notHere')} />;
  return (
    <View className="overflow-hidden rounded-card" style={{ aspectRatio }}>
      <Photo
        uri={uri}
        label={label}
        onLoad={({ source }) => setAspectRatio(source.width / source.height || 1)}
      />
    </View>
  );
}

interface Props {
  paths: readonly string[] | null | undefined;
  /** In a form: lets an opened photo be taken off. */
  onRemove?: ((path: string) => void) | undefined;
}

/** An entry's photos side by side. A tap shows one whole. */
export function PhotoStrip({ paths, onRemove }: Props) {
  const t = useT();
  const [open, setOpen] = useState<Shown | null>(null);
  if (!paths?.length) return null;
  const slots = Array.from({ length: LIMITS.photos }, (_, index) => {
    const path = paths[index];
    return path
      ? { path, label: t('photos.nth', { number: String(index + 1), total: String(paths.length) }) }
      : null;
  });

  function remove(path: string) {
    setOpen(null);
    onRemove?.(path);
  }

  return (
    <View className="flex-row gap-2">
      {slots.map((photo, index) => (
        <View key={index} className="flex-1">
          {photo && <Thumbnail {...photo} onPress={() => setOpen(photo)} />}
        </View>
      ))}
      {open && (
        <Sheet
          title={open.label}
          onClose={() => setOpen(null)}
          dock={
            onRemove && (
              <Button kind="danger" label={t('photos.remove')} onPress={() => remove(open.path)} />
            )
          }
        >
          <Page>
            <WholePhoto {...open} />
          </Page>
        </Sheet>
      )}
    </View>
  );
}
