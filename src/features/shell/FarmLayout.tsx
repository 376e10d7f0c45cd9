import { useQuery } from '@tanstack/react-query';
import { Redirect, Stack } from 'expo-router';
import { useSyncExternalStore } from 'react';

import type { Farm } from '@/domain/farm';
import { FarmContext } from '@/stores/farm';
import { configQuery, farmsQuery, membersQuery } from '@/stores/queries';
import { useSettings } from '@/stores/settings';
import { useWorkspace } from '@/stores/workspace';

import { stackOptions } from './stackOptions';

function OpenFarm({ farm }: { farm: Farm }) {
  const { api, notebook, userId } = useWorkspace();
  const view = notebook.openFarm(farm.id, farm.timeZone);
  const opening = useSyncExternalStore(view.subscribe, () => view.status() === 'opening');
  // Asked for now, so that authors' names and the tile address are at hand in the field.
  useQuery({ ...membersQuery(api, farm.id), notifyOnChangeProps: [] });
  useQuery({ ...configQuery(api), notifyOnChangeProps: [] });
  if (opening) return null;
  return (
    <FarmContext value={{ ...farm, userId, view }}>
      <Stack screenOptions={stackOptions} />
    </FarmContext>
  );
}

export function FarmLayout() {
  const { api, userId } = useWorkspace();
  const farmId = useSettings(({ farmOf }) => farmOf[userId]);
  const { data: farms } = useQuery(farmsQuery(api));
  const farm = farms?.find(({ id }) => id === farmId);
  return farm ? <OpenFarm key={farm.id} farm={farm} /> : <Redirect href="/choose-farm" />;
}
