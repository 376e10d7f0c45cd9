import { useLocalSearchParams, usePathname, type Href } from 'expo-router';
import equal from 'fast-deep-equal';
import { useState } from 'react';

import { useFormValues } from '@/components/form/useFormValues';
import { toastFailure } from '@/components/Toast';
import { draftKind } from '@/db/drafts';
import { newId } from '@/services/ids';
import { useDraftShelf, useKeptDraft } from '@/stores/drafts';

import { resume, type KeptForm } from './keptForms';

interface Options<About, Values> {
  /** The name under which this form's drafts are stored. */
  kind: string;
  /** The id of the entry, for an edit. */
  edits?: string | undefined;
  /** Tells apart the forms of one kind, such as a care form's dog. */
  about?: About;
  /** Which drafts are this form's; by default those about the same. */
  resumes?: (kept: About) => boolean;
  /** The values with nothing typed. They must survive JSON. */
  fresh: () => Values;
}

function useHref(): Href {
  const query = new URLSearchParams(useLocalSearchParams<Record<string, string>>()).toString();
  return `${usePathname()}?${query}` as Href;
}

/** A form that is kept on the device as it is filled in, and comes back after a kill. */
export function useKeptForm<Values extends object, About extends object = object>(
  options: Options<About, Values>,
) {
  const { edits, about, fresh } = options;
  const kind = draftKind<About & KeptForm<Values>>(options.kind);
  const shelf = useDraftShelf(kind);
  const href = useHref();
  const resumes = options.resumes ?? ((kept: About) => equal(kept, { ...kept, ...about }));
  const [{ key, left, opened, typed, overtaken }] = useState(() => {
    const draft = shelf.read().find(({ value }) => value.edits?.id === edits && resumes(value));
    const values = fresh();
    const resumption = resume(draft?.value ?? { form: values }, values);
    // Not the draft's key: another tab may have that form open, and one save would replace the other.
    return { key: newId(), left: draft?.key, opened: values, ...resumption };
  });

  const form = useFormValues(opened, typed);
  const [heldBack, setHeldBack] = useState(Object.keys(overtaken).length > 0);
  const [resumed, setResumed] = useState(form.changed || heldBack);
  const changed = form.changed || heldBack;

  const kept = {
    ...about,
    href,
    form: form.values,
    ...(edits && { edits: { id: edits, opened } }),
  };
  const { discard } = useKeptDraft(kind, key, changed ? (kept as About & typeof kept) : null, left);

  function startOver() {
    form.reset();
    setHeldBack(false);
    setResumed(false);
  }
  function takeMine() {
    form.change(overtaken);
    setHeldBack(false);
  }

  return {
    ...form,
    /** The entry's id. A new entry's is the same on every try to save it. */
    id: edits ?? key,
    changed,
    resumed: resumed ? { startOver, takeMine: heldBack ? takeMine : undefined } : undefined,
    discard: () => discard().catch(toastFailure),
  };
}
