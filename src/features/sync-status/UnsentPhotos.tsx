import { View } from 'react-native';

import { Button } from '@/components/Button';
import { confirm } from '@/components/Dialog';
import { EntryRow } from '@/components/EntryRow';
import { Notice } from '@/components/Notice';
import { toastFailure } from '@/components/Toast';
import { useT } from '@/core/i18n';
import { problemText } from '@/core/problemText';
import type { Draft } from '@/db/drafts';
import { needsAttention, UPLOAD, type Upload } from '@/db/photoStore';
import { imageTypeOf, photoPath } from '@/domain/photos';
import { Photo, usePhoto } from '@/parts/photos';
import { useUnsentPhotos } from '@/parts/sync';
import { startFile } from '@/services/files';
import { useLive } from '@/stores/useLive';
import { useWorkspace } from '@/stores/workspace';

function TroubledPhoto({ upload }: { upload: Draft<Upload> }) {
  const t = useT();
  const { local, syncNow } = useWorkspace();
  const { farmId, key, value } = upload;
  const { problem = 'unreachable' } = value;
  const { uri } = usePhoto(farmId, problem === 'lost' ? null : photoPath(farmId, key));

  async function retry() {
    await local.photos.lineUp(farmId, key);
    await syncNow();
  }

  async function saveCopy() {
    const bytes = await local.photos.read(farmId, key);
    const mimeType = bytes && imageTypeOf(bytes);
    if (!mimeType) return;
    const file = startFile({ name: `${key}.${mimeType.split('/')[1]}`, mimeType });
    file.write(bytes);
    await file.offer();
  }

  async function discard() {
    const agreed = await confirm({
      title: t('photos.discardTitle'),
      message: t('photos.discardMessage'),
      action: t('common.discard'),
      destructive: true,
    });
    if (agreed) await local.photos.discard(upload);
  }

  const action = (label: string, work: () => Promise<void>, kind: 'outline' | 'danger') => (
    <Button kind={kind} className="grow" label={label} onPress={() => work().catch(toastFailure)} />
  );
  return (
    <EntryRow
      icon={
        uri ? (
          <View className="size-14 overflow-hidden rounded-chip">
            <Photo uri={uri} label={t('photos.notSent')} />
          </View>
        ) : (
          'image-off'
        )
      }
      title={t('photos.notSent')}
      aside={local.farms.get(farmId)?.name}
    >
      <Notice
        tone="warning"
        message={problem === 'lost' ? t('photos.lost') : problemText(t, problem)}
      />
      <View className="flex-row flex-wrap gap-2 pt-1">
        {problem !== 'lost' && action(t('common.retry'), retry, 'outline')}
        {problem !== 'lost' && action(t('photos.saveCopy'), saveCopy, 'outline')}
        {action(t('common.discard'), discard, 'danger')}
      </View>
    </EntryRow>
  );
}

/** Each photo that needs attention, and a count of those that only wait. */
export function UnsentPhotos() {
  const t = useT();
  const { drafts } = useWorkspace().local;
  const uploads = useLive(drafts, drafts.list).filter((draft) => UPLOAD.owns(draft));
  const { waiting } = useUnsentPhotos();
  return (
    <>
      {uploads.filter(needsAttention).map((upload) => (
        <TroubledPhoto key={upload.key} upload={upload} />
      ))}
      {waiting > 0 && (
        <EntryRow icon="image" title={t('photos.waiting', { count: waiting })} unsent />
      )}
    </>
  );
}
