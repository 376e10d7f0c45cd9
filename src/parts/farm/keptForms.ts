import equal from 'fast-deep-equal';

/** A form as it is stored among the drafts. */
export interface KeptForm<Values = object> {
  form: Values;
  /** For an edit: the entry, and the form as it was before anything was typed. */
  edits?: { id: string; opened: Values };
  /** Where the form opens. */
  href?: string;
}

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
