import { useEffect, useState } from 'react';

import { UNSENT_PHOTO } from '@/db/photos';
import { photoPath } from '@/domain/photos';
import type { Dog } from '@/domain/rows';
import { useDrafts } from '@/stores/drafts';
import { useFarm } from '@/stores/farm';
import { usePresence } from '@/stores/presence';
import { useWorkspace } from '@/stores/workspace';
import { loadPhoto } from '@/sync/photos';

/** Another member's photo reaches the server a little after their dog does. */
const FIRST_RETRY_MS = 2000;
const LAST_RETRY_MS = 60_000;

/** The dog's photo, if this device has it or can get it, and whether its upload is behind. */
export function useDogPhoto(dog: Dog | undefined) {
  const { local, api } = useWorkspace();
  const farmId = useFarm().id;
  const online = usePresence((presence) => presence.online);
  const [dogId, photoUrl] = [dog?.id, dog?.photoUrl];
  const unsent = useDrafts(UNSENT_PHOTO).find(({ key }) => photoPath(farmId, key) === photoUrl);
  const [loaded, setLoaded] = useState<{ photoUrl: string; dataUri: string }>();
  if (unsent && photoUrl && loaded?.photoUrl !== photoUrl) {
    setLoaded({ photoUrl, dataUri: unsent.value.dataUri });
  }
  const dataUri = loaded?.photoUrl === photoUrl ? loaded?.dataUri : undefined;

  useEffect(() => {
    if (!dogId || !photoUrl || dataUri) return;
    let wanted = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const attempt = (retryMs: number) =>
      void loadPhoto({ local, api }, { farmId, dogId, photoUrl }).then(
        (found) => wanted && setLoaded({ photoUrl, dataUri: found }),
        () => {
          if (!wanted || !online) return;
          timer = setTimeout(() => attempt(Math.min(retryMs * 2, LAST_RETRY_MS)), retryMs);
        },
      );
    attempt(FIRST_RETRY_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [local, api, farmId, dogId, photoUrl, dataUri, online]);

  return { dataUri, unsent: unsent !== undefined, uploadFailed: unsent?.value.failed === true };
}
