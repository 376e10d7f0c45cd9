import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';

import { SyncCompanion } from '@/features/sync-status';
import { useSession } from '@/stores/session';
import { WorkspaceContext } from '@/stores/workspace';

import { stackOptions } from './stackOptions';
import { useResetNotice } from './useResetNotice';

export function UserLayout() {
  const session = useSession();
  useResetNotice();
  if (session.status !== 'signedIn') return null;
  return (
    <WorkspaceContext value={session.workspace}>
      <QueryClientProvider client={session.workspace.queryClient}>
        <SyncCompanion />
        <Stack screenOptions={stackOptions}>
          <Stack.Screen name="(farm)" />
        </Stack>
      </QueryClientProvider>
    </WorkspaceContext>
  );
}
