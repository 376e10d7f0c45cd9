import { UNSENT_PHOTO } from '@/db/photos';
import { useLive } from '@/stores/useLive';
import { useWorkspace } from '@/stores/workspace';

/** How many dog photos wait to be uploaded. */
export function useUnsentPhotos(): number {
  const { drafts } = useWorkspace().notebook;
  return useLive(drafts, () => drafts.list().filter((draft) => UNSENT_PHOTO.owns(draft)).length);
}
