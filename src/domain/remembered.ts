interface Answers<Key, Value> {
  has(key: Key): boolean;
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** Entries repeat a few values many times over, so each is worked on once. */
export function remembered<Key, Value>(
  work: (key: Key) => Value,
  known: Answers<Key, Value> = new Map<Key, Value>(),
) {
  return (key: Key): Value => {
    let value = known.get(key);
    if (value === undefined && !known.has(key)) known.set(key, (value = work(key)));
    return value as Value;
  };
}

/** For a row or a day's list, which is replaced when it changes: a save then costs just its day. */
export const onceForEach = <Key extends object, Value>(work: (key: Key) => Value) =>
  remembered(work, new WeakMap<Key, Value>());
