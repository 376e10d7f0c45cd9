import { Screen, type ScreenProps } from '@/components/Screen';
import { ConflictBanner, SyncIndicator } from '@/parts/sync';

interface Props extends Omit<ScreenProps, 'kind'> {
  /** The actions leave no room for the sync state's words. */
  crowded?: boolean;
}

export function TabScreen({ actions, crowded, children, ...screen }: Props) {
  return (
    <Screen
      {...screen}
      kind="tab"
      actions={
        <>
          <SyncIndicator brief={crowded} />
          {actions}
        </>
      }
    >
      <ConflictBanner />
      {children}
    </Screen>
  );
}
