import { Notice } from '@/components/Notice';
import { useT } from '@/core/i18n';
import { useFarmStatus } from '@/stores/rows';

/** Goes beside any total. */
export function IncompleteNotice() {
  const t = useT();
  return <Notice message={useFarmStatus() === 'incomplete' && t('common.incomplete')} />;
}
