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
  const { keepsFrom, progress } = useLive(holdings, holdings.all)[id] ?? {};
  const partial = progress
    ? t('sync.downloaded', { percent: format.number(Math.floor(progress * 100)) })
    : t('common.incomplete');
  const message = keepsFrom
    ? t('sync.shortenedHint', { day: format.day(addDays(dayOf(keepsFrom, timeZone), 1)) })
    : partial;
  return <Notice message={useFarmStatus() === 'incomplete' && message} />;
}
