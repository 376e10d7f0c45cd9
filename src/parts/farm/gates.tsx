import type { ReactNode } from 'react';

import { EmptyState, Loading } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useT } from '@/core/i18n';
import { useFarmStatus } from '@/stores/rows';

/** Stands in for the screen of an entry that this device does not have, or not yet. */
export function Absent({ title }: { title: string }) {
  const t = useT();
  const loading = useFarmStatus() === 'loading';
  return (
    <Screen title={title}>
      {loading ? <Loading /> : <EmptyState icon="search" message={t('common.notHere')} />}
    </Screen>
  );
}

interface AllowedProps {
  when: boolean;
  title: string;
  children: ReactNode;
}

/** Refuses a screen that a link, or a change of role, has put out of the member's reach. */
export function Allowed({ when, title, children }: AllowedProps) {
  const t = useT();
  if (when) return children;
  return (
    <Screen title={title}>
      <EmptyState icon="lock" message={t('common.notAllowed')} />
    </Screen>
  );
}
