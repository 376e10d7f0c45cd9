import { BAG_KIND } from '@/db/drafts';
import { UNSENT_PHOTO } from '@/db/photos';
import { useLive } from '@/stores/useLive';
import { useWorkspace } from '@/stores/workspace';

/** Across all the user's farms, and those that they have left. */
function useDraftCount(kind: string): number {
  const { drafts } = useWorkspace().local;
  return useLive(drafts, () => drafts.list().filter((draft) => draft.kind === kind).length);
}

export const useUnsentPhotos = (): number => useDraftCount(UNSENT_PHOTO.name);

export const useUnweighedBags = (): number => useDraftCount(BAG_KIND);
