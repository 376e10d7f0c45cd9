import { needsAttention, type Upload } from '@/db/photoStore';
import type { Draft } from '@/db/drafts';
import type { QueueSummary } from '@/db/queue';
import { useLive } from '@/stores/useLive';
import { useWorkspace } from '@/stores/workspace';

const onlyWaits = (upload: Draft<Upload>) =>
  upload.value.state === 'waiting' && !needsAttention(upload);

/** Across all the user's farms, and those that they have left. */
export function useUnsentPhotos(): QueueSummary {
  const { drafts, photos } = useWorkspace().local;
  return {
    waiting: useLive(drafts, () => photos.uploads().filter(onlyWaits).length),
    attention: useLive(drafts, () => photos.uploads().filter(needsAttention).length),
  };
}
