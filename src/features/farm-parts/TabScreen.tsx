import { Screen, type ScreenProps } from '@/components/Screen';
import { SyncIndicator } from '@/features/sync-status';

export function TabScreen({ actions, ...screen }: Omit<ScreenProps, 'kind'>) {
  return (
    <Screen
      {...screen}
      kind="tab"
      actions={
        <>
          <SyncIndicator />
          {actions}
        </>
      }
    />
  );
}
