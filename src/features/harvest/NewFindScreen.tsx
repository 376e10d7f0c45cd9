import { Text } from '@/components/Text';
import { showToast, toastFailure } from '@/components/Toast';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { dayOf } from '@/domain/calendar';
import { canCreate } from '@/domain/roles';
import { totalOf } from '@/domain/totals';
import { Allowed, useDayLabel } from '@/parts/farm';
import { useFarm } from '@/stores/farm';
import { useDays, useFarmStatus } from '@/stores/rows';

import { DetailsLine } from './DetailsLine';
import { isBlank, timeOf } from './find';
import { FindScreen } from './FindScreen';
import { PaperBanner } from './Paper';
import { PositionLine } from './PositionLine';
import { RunMenu } from './RunMenu';
import { useDigging } from './useDigging';
import { listed } from './useFindWords';
import { useRunStatus } from './useRunStatus';

function Run() {
  const t = useT();
  const format = useFormat();
  const dayLabel = useDayLabel();
  const digging = useDigging();
  const { form } = digging;
  const { find, paper, last } = form.run;
  const day = dayOf(timeOf(find, form.at), useFarm().timeZone);
  const finds = useDays('harvests').find((group) => group.day === day)?.rows ?? [];
  const { count, totals, grams } = totalOf(finds);
  const shownDay = dayLabel(day, 'short');
  // The unit stays on its figure's line.
  const weight = format.grams(grams).replace(' ', '\u00a0');
  const daySoFar =
    totals > 0
      ? t('common.labelled', { label: shownDay, value: weight })
      : t('harvest.daySoFar', { day: shownDay, count, weight });
  const mayLackTheDay = useFarmStatus() === 'incomplete';
  const { status, ofStored } = useRunStatus(digging, finds);

  async function saveAndLeave() {
    if (isBlank(find) && last) return true;
    const stored = await digging.save();
    if (!stored) return false;
    const { title, detail, warns } = ofStored(stored);
    showToast(listed(title, warns && detail));
    return true;
  }

  return (
    <FindScreen
      title={t('harvest.title')}
      actions={(take) => (
        <>
          <Text variant="secondary" maxFontSizeMultiplier={1.3} className="max-w-[42%] text-right">
            {mayLackTheDay ? '' : daySoFar}
          </Text>
          <RunMenu digging={digging} take={take} />
        </>
      )}
      banner={paper && <PaperBanner day={day} onStop={() => form.send({ type: 'stopPaper' })} />}
      form={form}
      changed={!isBlank(find)}
      onDiscard={() => digging.draft.discard().catch(toastFailure)}
      status={status}
      main={{ label: t('harvest.saveAndNext'), act: digging.save }}
      side={{ label: t('common.save'), act: saveAndLeave, leaves: true }}
      corner={
        find.isTotal || paper
          ? undefined
          : { label: t('harvest.weighLater'), act: digging.weighLater }
      }
    >
      {!paper && !find.isTotal && <PositionLine form={form} />}
      <DetailsLine form={form} />
    </FindScreen>
  );
}

export function NewFindScreen() {
  const t = useT();
  return (
    <Allowed when={canCreate(useFarm().role, 'harvests')} title={t('harvest.title')}>
      <Run />
    </Allowed>
  );
}
