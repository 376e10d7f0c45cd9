import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import type { Harvest } from '@/domain/rows';
import { useFarm } from '@/stores/farm';
import { useRowsById } from '@/stores/rows';

import { isBlank, placeOf, timeOf } from './find';
import { odditiesOf } from './oddities';
import type { Stored } from './runState';
import type { Status } from './StatusStrip';
import { useOpenBags } from './useBags';
import type { Digging } from './useDigging';
import { listed, useFindWords } from './useFindWords';

/** What the strip above the form says, the most pressing thing first. */
export function useRunStatus(
  { form, draft, undo, discard }: Digging,
  daysFinds: readonly Harvest[],
) {
  const t = useT();
  const format = useFormat();
  const words = useFindWords();
  const { userId, timeZone } = useFarm();
  const dogs = useRowsById('dogs');
  const openBags = useOpenBags();
  const { find, remark, last } = form.run;

  function ofStored(stored: Stored): Status {
    const { find: its, as, at } = stored;
    const position = placeOf(its, { at, here: null });
    const oddities = odditiesOf(stored, timeZone).map(
      (oddity) =>
        ({
          otherDay: words.when(timeOf(its, at)),
          otherTime: words.time(timeOf(its, at)),
          noPosition: t('harvest.withoutPosition'),
          weakFix: t('finds.weakFix', { accuracy: words.position(position) }),
        })[oddity],
    );
    const says = (usual: string) => ({
      detail: listed(...oddities) || usual,
      warns: oddities.length > 0,
    });
    if (as === 'bag') {
      const label = its.label ?? '';
      return {
        icon: 'tag',
        label,
        title: t('harvest.bag', { label }),
        ...says(t('bags.writeLabel')),
      };
    }
    if (as !== 'find')
      return { icon: 'check', title: t(`finds.noted.${as}`), ...says(t('finds.countsApart')) };
    const typed = format.read(its.weight, 'grams');
    const weight = words.weight(typed.problem ? 0 : typed.value, its.isTotal);
    const grade = t(`common.grades.${its.grade ?? 'none'}`);
    const title = t('harvest.saved', { weight });
    return { icon: 'check', title, ...says(listed(grade, position && words.position(position))) };
  }

  function status(): Status {
    const warning = { icon: 'triangle-alert', warns: true } as const;
    if (draft.failed)
      return { ...warning, title: t('harvest.draftFailed'), detail: t('harvest.draftFailedHint') };
    if (find.returned) {
      const action = { label: t('common.discard'), act: discard };
      const detail = words.when(timeOf(find, form.at));
      return { icon: 'undo-2', title: t('harvest.reopened'), detail, action };
    }
    if (remark) {
      const dog = remark.about === 'retiredDog' ? dogs.get(remark.dogId)?.name : '';
      const title = t(`finds.remarks.${remark.about}`, { dog: dog ?? '' });
      return { ...warning, title, detail: t(`finds.remarkHints.${remark.about}`) };
    }
    if (last) {
      // Undo needs the form to bring the find back into, and a bag that nobody has weighed.
      const waiting = last.as !== 'bag' || openBags.some(({ id }) => id === last.find.id);
      const action = isBlank(find) && waiting ? { label: t('common.undo'), act: undo } : undefined;
      return { ...ofStored(last), action };
    }
    const own = daysFinds.find(({ createdBy, digId }) => createdBy === userId && !digId);
    if (!own) return { icon: 'scale', title: t('harvest.start'), detail: t('harvest.startHint') };
    const title = t('harvest.lastFind', { weight: words.weight(own.weightG, own.isTotal) });
    return { icon: 'clock', title, detail: words.when(own.occurredAt) };
  }

  return { status: status(), ofStored };
}
