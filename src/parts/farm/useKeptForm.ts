import { useEffect, useEffectEvent, useState } from 'react';

import { useFormValues } from '@/components/form/useFormValues';
import type { DraftKind } from '@/db/drafts';
import { newId } from '@/services/ids';
import { useDraftShelf } from '@/stores/drafts';

interface Options<About, Values> {
  kind: DraftKind<About & { form: Values }>;
  /** Stored beside the values. Null for an edit: resumed later, it could undo others' changes. */
  about: About | null;
  resumes: (kept: About) => boolean;
  fresh: () => Values;
}

/** A new entry's form, kept on the device as it is filled in, and resumed after a kill. */
export function useKeptForm<About extends object, Values extends object>({
  kind,
  about,
  resumes,
  fresh,
}: Options<About, Values>) {
  const shelf = useDraftShelf(kind);
  const [draft] = useState(() =>
    about ? shelf.read().find(({ value }) => resumes(value)) : undefined,
  );
  // Not the draft's id: another tab may have that form open, and one save would replace the other.
  const [id] = useState(newId);

  const form = useFormValues(() => draft?.value.form ?? fresh());
  const resumed = draft !== undefined;
  const changed = form.changed || resumed;

  const keep = useEffectEvent(() => {
    if (!about) return;
    const kept = changed ? shelf.put(id, { ...about, form: form.values }) : shelf.remove(id);
    // A full device is reported by the save, which the user waits for.
    kept.then(() => draft && shelf.remove(draft.key)).catch(() => undefined);
  });
  const aboutText = JSON.stringify(about);
  useEffect(() => keep(), [aboutText, form.values]);

  return { id, form, resumed, changed, discard: () => shelf.remove(id, draft?.key ?? id) };
}
