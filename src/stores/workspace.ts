import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { now } from '@/core/clock';
import { files } from '@/db/files';
import { LocalData } from '@/db/localData';
import { storageFor } from '@/db/serverStorage';
import { storage } from '@/db/storage';
import { aheadOfTiles } from '@/db/tiles';
import type { Session, SessionEnding } from '@/domain/account';
import { createApi, type Api } from '@/services/api';
import { newId } from '@/services/ids';
import type { Imagery } from '@/sync/imagery';
import { SyncSchedule } from '@/sync/schedule';
import { createSyncer } from '@/sync/syncer';
import { watchServer } from '@/sync/watch';

import { openImagery } from './openImagery';
import { createAuthorLearner } from './authors';
import { usePresence } from './presence';
import { farmsQuery } from './queries';
import { openQueryCache } from './queryCache';

const TEAM_QUERIES = ['farms', 'members', 'account'];

/** A token is kept with the address that gave it, and is sent to no other. */
export type ServerSession = Session & { server: string };

/** A signed-in user's data, line to the server and sync. */
export interface Workspace {
  userId: string;
  server: string;
  token: string;
  api: Api;
  local: LocalData;
  queryClient: QueryClient;
  imageryOf: (farmId: string) => Imagery;
  syncNow: () => Promise<void>;
  /** Syncs only if something waits to be sent. */
  sendWaiting: () => Promise<void>;
  close(): Promise<void>;
  /** After `close`: removes all that the server also has. */
  clearCaches(): Promise<void>;
}

export async function openLocalData(server: string, userId: string): Promise<LocalData> {
  const device = {
    storage: await storageFor(aheadOfTiles(storage, files), server, userId),
    files,
    now,
    newId,
  };
  const photoFolder = `photos/${`${server}/${userId}`.replace(/[^\w-]/g, '_')}`;
  return LocalData.open(device, userId, photoFolder);
}

export async function openWorkspace(
  { server, token, user }: ServerSession,
  onSignedOut: (ending: SessionEnding | undefined) => void,
): Promise<Workspace> {
  const local = await openLocalData(server, user.id);
  const { queryClient, stopSaving, forget } = await openQueryCache(local.storage);
  const closing = new AbortController();
  const connection = { baseUrl: server, token, onSignedOut };
  const api = createApi({ ...connection, signal: closing.signal });
  const schedule = new SyncSchedule(
    createSyncer({
      local,
      api,
      isOnline: () => usePresence.getState().online,
      learnAuthors: createAuthorLearner(api, queryClient),
      farmIds: () => queryClient.getQueryData(farmsQuery(api).queryKey)?.map(({ id }) => id) ?? [],
    }),
  );
  const imagery = openImagery(api, queryClient, user.id);
  const { queue } = local;
  async function sendWaiting() {
    const unsent = [...queue.list(), ...local.photos.uploads().map(({ value }) => value)];
    if (unsent.some(({ state }) => state === 'waiting')) await schedule.now();
  }
  if (!usePresence.getState().inFront) schedule.setActive(false);

  let stopWatching: (() => void) | undefined;
  function watchIfPresent() {
    const { online, inFront } = usePresence.getState();
    stopWatching?.();
    if (!online || !inFront) return;
    stopWatching = watchServer(connection, {
      onWatching: (isWatching) => schedule.setWatched(isWatching),
      onNews({ team }) {
        for (const name of [...(team ? TEAM_QUERIES : []), 'imports']) {
          void queryClient.invalidateQueries({ queryKey: [name] });
        }
        void schedule.now();
        imagery.resume();
      },
    });
  }
  watchIfPresent();

  const subscriptions = [
    stopSaving,
    () => stopWatching?.(),
    imagery.close,
    queue.subscribe((touched) => {
      if (touched.some((change) => queue.get(change.key) && queue.statusOf(change) === 'waiting')) {
        schedule.afterSave();
      }
    }),
    usePresence.subscribe((presence, before) => {
      if (presence.inFront !== before.inFront || presence.online !== before.online)
        watchIfPresent();
      if (presence.inFront !== before.inFront) schedule.setActive(presence.inFront);
      else if (presence.online && !before.online) void schedule.now();
      if (before.inFront && !presence.inFront) void sendWaiting();
    }),
  ];

  return {
    userId: user.id,
    server,
    token,
    api,
    local,
    queryClient,
    imageryOf: imagery.of,
    syncNow: schedule.now,
    sendWaiting,
    async close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      closing.abort();
      await schedule.stop();
      local.close();
    },
    async clearCaches() {
      await local.clearCaches();
      await forget();
      await imagery.clear();
    },
  };
}

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('This screen belongs under app/(user)');
  return workspace;
}
