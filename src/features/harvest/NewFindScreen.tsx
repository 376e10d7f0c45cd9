import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { dayOf } from '@/domain/calendar';
import { canCreate } from '@/domain/roles';
import { gramsOf } from '@/domain/totals';
import { Allowed, useDayLabel } from '@/parts/farm';
import { useFarm, useToday } from '@/stores/farm';
import { useDays } from '@/stores/rows';

import { isBlank } from './find';
import { FindScreen } from './FindScreen';
import type { Status } from './StatusStrip';
import { useFindWords } from './useFindWords';
import { useRun } from './useRun';

function Run() {
  const t = useT();
  const format = useFormat();
  const words = useFindWords();
  const dayLabel = useDayLabel();
  const { timeZone, userId } = useFarm();
  const today = useToday();
  const run = useRun();
  const { form, receipt, reopenedFrom } = run;
  const { dated, occurredAt } = form.find;
  const day = dated && occurredAt !== null ? dayOf(occurredAt, timeZone) : today;
  const finds = useDays('harvests').find((group) => group.day === day)?.rows ?? [];
  const blank = isBlank(form.find);

  function status(): Status {
    if (run.draftFailed) {
      const detail = t('harvest.draftFailedHint');
      return { icon: 'triangle-alert', title: t('harvest.draftFailed'), detail, warns: true };
    }
    if (reopenedFrom !== undefined) {
      const action = { label: t('common.discard'), act: run.discard };
      const detail = words.when(reopenedFrom);
      return { icon: 'undo-2', title: t('harvest.reopened'), detail, action };
    }
    if (receipt) {
      // Undo brings the find back into the form, so it waits until that is free.
      const act = blank ? receipt.undo : undefined;
      return { ...receipt, action: act && { label: t('common.undo'), act } };
    }
    const last = finds.find(({ createdBy }) => createdBy === userId);
    if (!last) return { icon: 'scale', title: t('harvest.start'), detail: t('harvest.startHint') };
    const title = t('harvest.lastFind', { weight: format.grams(last.weightG) });
    return { icon: 'clock', title, detail: words.when(last.occurredAt) };
  }

  async function saveLast() {
    const saved = await run.save();
    if (!saved) return false;
    const weight = format.grams(saved.weightG);
    showToast(t(saved.lat === null ? 'harvest.savedNoPosition' : 'harvest.saved', { weight }));
    return true;
  }

  return (
    <FindScreen
      isNew
      title={t('harvest.title')}
      tally={
        <Text variant="secondary" className="max-w-[52%] pr-3 text-right">
          {t('harvest.daySoFar', {
            day: dayLabel(day, 'short'),
            count: finds.length,
            // The unit stays on its figure's line.
            weight: format.grams(gramsOf(finds)).replace(' ', '\u00a0'),
          })}
        </Text>
      }
      form={form}
      changed={!blank}
      onDiscard={run.dropDraft}
      status={status()}
      main={{ label: t('harvest.saveAndNext'), act: run.save }}
      side={{ label: t('common.save'), act: saveLast, leaves: true }}
      corner={{ label: t('harvest.weighLater'), act: run.weighLater }}
    />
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
