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
  // Not the draft's id: another tab may have that form open, and one save would replace the other.
  const [id] = useState(newId);

  const form = useFormValues(() => draft?.value.form ?? fresh());
  const resumed = draft !== undefined;
  const changed = form.changed || resumed;

  const keep = useEffectEvent((typed: { typeId: string; form: ActivityFormValues }) => {
    const kept = changed ? shelf.put(id, { ...typed, sourceId }) : shelf.remove(id);
    // A full device is reported by the save, which the user waits for.
    kept.then(() => draft && shelf.remove(draft.key)).catch(() => undefined);
  });
  useEffect(() => keep({ typeId, form: form.values }), [typeId, form.values]);

  return { id, form, resumed, changed, discard: () => shelf.remove(id, draft?.key ?? id) };
}
