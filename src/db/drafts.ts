/**
 * What stays on this device: a half-filled form, a photo to upload.
 * A draft of an entry is keyed by the id that the entry will have.
 */
export interface Draft<Value = unknown> {
  key: string;
  farmId: string;
  kind: string;
  value: Value;
}

/** Ties the name under which drafts are stored to the shape of their values. */
export interface DraftKind<Value> {
  name: string;
  owns(draft: Draft): draft is Draft<Value>;
}

export const draftKind = <Value>(name: string): DraftKind<Value> => ({
  name,
  owns: (draft): draft is Draft<Value> => draft.kind === name,
});

/** A half-filled form, as against what the app merely remembers between entries. */
export const isUnfinished = ({ kind, value }: Draft): boolean =>
  kind === 'find' || 'form' in (value as object);
