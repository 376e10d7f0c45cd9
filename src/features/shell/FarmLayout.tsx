import { useQuery } from '@tanstack/react-query';
import { Redirect, Stack } from 'expo-router';
import { useState, useSyncExternalStore } from 'react';

import type { FarmView } from '@/db/farmView';
import type { Farm } from '@/domain/farm';
import { KeptPhotos } from '@/parts/photos';
import { FarmContext } from '@/stores/farm';
import { configQuery, farmsQuery, membersQuery } from '@/stores/queries';
import { useAwaitedInvite, useSettings } from '@/stores/settings';
import { useWorkspace } from '@/stores/workspace';

import { stackOptions } from './stackOptions';

function OpenFarm({ farm }: { farm: Farm }) {
  const { api, local, userId } = useWorkspace();
  const latest = local.openFarm(farm.id, farm.timeZone);
  const opening = useSyncExternalStore(latest.subscribe, () => latest.status() === 'opening');
  // A new time zone opens the farm afresh. The earlier view stays meanwhile, and so do open forms.
  const [view, setView] = useState<FarmView | null>(null);
  if (!opening && view !== latest) setView(latest);
  // Asked for now, so that authors' names and the tile address are at hand in the field.
  useQuery({ ...membersQuery(api, farm.id), notifyOnChangeProps: [] });
  useQuery({ ...configQuery(api), notifyOnChangeProps: [] });
  if (!view) return null;
  return (
    <FarmContext value={{ ...farm, timeZone: view.timeZone, userId, view }}>
      <KeptPhotos />
      <Stack screenOptions={stackOptions} />
    </FarmContext>
  );
}

export function FarmLayout() {
  const { api, server, userId } = useWorkspace();
  const code = useAwaitedInvite(server);
  const farmId = useSettings(({ farmOf }) => farmOf[userId]);
  const { data: farms } = useQuery(farmsQuery(api));
  const farm = farms?.find(({ id }) => id === farmId);
  // Remembered for the picker, which names a farm that the user has just lost.
  const [name, setName] = useState(farm?.name);
  if (farm && farm.name !== name) setName(farm.name);
  if (code) return <Redirect href={{ pathname: '/join-farm', params: { code } }} />;
  if (farm) return <OpenFarm key={farm.id} farm={farm} />;
  return <Redirect href={{ pathname: '/choose-farm', params: farmId ? { lost: name } : {} }} />;
}
