import { Notice } from '@/components/Notice';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { addDays, dayOf } from '@/domain/calendar';
import { useFarm } from '@/stores/farm';
import { useFarmStatus } from '@/stores/rows';
import { useLive } from '@/stores/useLive';
import { useWorkspace } from '@/stores/workspace';

/** Goes beside any total. */
export function IncompleteNotice() {
  const t = useT();
  const format = useFormat();
  const { id, timeZone } = useFarm();
  const { holdings } = useWorkspace().local;
  const keepsFrom = useLive(holdings, holdings.all)[id]?.keepsFrom;
  const message = keepsFrom
    ? t('sync.shortenedHint', { day: format.day(addDays(dayOf(keepsFrom, timeZone), 1)) })
    : t('common.incomplete');
  return <Notice message={useFarmStatus() === 'incomplete' && message} />;
}
