import { useEffect, useEffectEvent, useState } from 'react';

import { useFormValues } from '@/components/form/useFormValues';
import { newId } from '@/services/ids';
import { useDraftShelf } from '@/stores/drafts';

import { ACTIVITY_DRAFT, type ActivityFormValues } from './formValues';

/** A new entry's form, kept on the device as it is typed. It resumes the type's unfinished one. */
export function useActivityDraft(
  typeId: string,
  sourceId: string | null,
  fresh: () => ActivityFormValues,
) {
  const shelf = useDraftShelf(ACTIVITY_DRAFT);
  // A copy gives way only to its own draft, as when the page is reloaded.
  const [draft] = useState(() =>
    shelf
      .read()
      .find(({ value }) => value.typeId === typeId && (!sourceId || value.sourceId === sourceId)),
  );
  const [id] = useState(() => draft?.key ?? newId());
  const form = useFormValues(() => draft?.value.form ?? fresh());
  const resumed = draft !== undefined;
  const changed = form.changed || resumed;

  const keep = useEffectEvent((typed: { typeId: string; form: ActivityFormValues }) => {
    // A full device is reported by the save, which the user waits for.
    (changed ? shelf.put(id, { ...typed, sourceId }) : shelf.remove(id)).catch(() => undefined);
  });
  useEffect(() => keep({ typeId, form: form.values }), [typeId, form.values]);

  return { id, form, resumed, changed, discard: () => shelf.remove(id) };
}
