import { Notice } from '@/components/Notice';
import { useT } from '@/core/i18n';
import { usePresence } from '@/stores/presence';

/** For a screen whose changes go straight to the server. */
export function OfflineNotice() {
  const t = useT();
  const online = usePresence((presence) => presence.online);
  return <Notice tone="warning" message={!online && t('common.needsNetwork')} />;
}
