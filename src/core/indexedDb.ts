import { createStore, type UseStore } from 'idb-keyval';

/** What a browser throws on a connection that it has closed. */
const LOST_CONNECTION = ['InvalidStateError', 'UnknownError'];

/** A store that reconnects. idb-keyval waits for a `close` event, which Safari may never send. */
export function openStore(database: string, table: string): UseStore {
  let store = createStore(database, table);
  return (mode, work) =>
    store(mode, work).catch((error: unknown) => {
      if (!(error instanceof DOMException && LOST_CONNECTION.includes(error.name))) throw error;
      store = createStore(database, table);
      return store(mode, work);
    });
}
