import type { Href } from 'expo-router';
import equal from 'fast-deep-equal';

import type { Draft, DraftKind } from '@/db/drafts';

/** A form as it is stored among the drafts. */
export interface KeptForm<Values = object> {
  form: Values;
  /** For an edit: the entry, and the form as it was before anything was typed. */
  edits?: { id: string; opened: Values };
  /** Where the form opens. Drafts of 0.1.0 lack it. */
  href?: Href;
}

type AnyForm = KeptForm<Record<string, unknown>>;

/** Kept forms of every kind that can be opened from a list. */
export const ANY_FORM: DraftKind<AnyForm> = {
  name: 'form',
  owns: (draft): draft is Draft<AnyForm> => Boolean((draft.value as AnyForm | null)?.href),
};

interface Resumption<Values> {
  typed: Partial<Values>;
  /** Typed, but changed in the entry since as well. */
  overtaken: Partial<Values>;
}

/** What to lay over a form that opens as `fresh` today. An edit gives only the user's own changes. */
export function resume<Values extends object>(
  { form, edits }: KeptForm<Values>,
  fresh: Values,
): Resumption<Values> {
  if (!edits) return { typed: form, overtaken: {} };
  const resumption: Resumption<Values> = { typed: {}, overtaken: {} };
  for (const name of Object.keys(form) as (keyof Values)[]) {
    const [mine, before, theirs] = [form[name], edits.opened[name], fresh[name]];
    if (equal(mine, before) || equal(mine, theirs)) continue;
    resumption[equal(before, theirs) ? 'typed' : 'overtaken'][name] = mine;
  }
  return resumption;
}
