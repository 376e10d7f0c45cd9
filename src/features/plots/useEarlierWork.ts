import { ask } from '@/components/Dialog';
import { useT } from '@/core/i18n';
import { BUILT_IN_TYPES } from '@/domain/builtInTypes';
import type { FieldValues } from '@/domain/fields';
import type { Plot, Values } from '@/domain/rows';
import { litresOf, millimetresOf, rowsOf } from '@/domain/totals';
import { useDays, useRepository } from '@/stores/rows';

const [IRRIGATION, , , , , TREATMENT] = BUILT_IN_TYPES;
const IN_THE_REGISTER = ['hostSpecies', 'reference'] as const;

/** What an edit of a plot would change in the work that was logged on it. */
export function useEarlierWork(plot: Plot | undefined) {
  const t = useT();
  const days = useDays('activities');
  const activities = useRepository('activities');
  const logged = (typeId: string) =>
    rowsOf(days).filter((one) => one.plotId === plot?.id && one.typeId === typeId);

  return {
    registerDoubt(edited: Values<'plots'>) {
      const count = logged(TREATMENT.id).length;
      const rewrites = IN_THE_REGISTER.some((key) => plot?.[key] && plot[key] !== edited[key]);
      return rewrites && count > 0 && t('plots.inRegister', { count });
    },

    /** Minutes follow the plot's flow rate, unless their litres are written down first. False if the user backs out. */
    async settleFlow({ flowLitresPerHour }: Values<'plots'>) {
      if (!plot?.flowLitresPerHour) return true;
      const edited = { ...plot, flowLitresPerHour };
      const changed = logged(IRRIGATION.id).filter(
        (row) => litresOf(row, plot) !== litresOf(row, edited),
      );
      if (changed.length === 0) return true;
      const answer = await ask({
        title: t('plots.flowTitle', { count: changed.length }),
        answers: [
          { label: t('plots.flowFromNow'), value: 'fromNow', kind: 'primary' },
          { label: t('plots.flowCorrected'), value: 'corrected' },
        ],
      });
      for (const row of answer === 'fromNow' ? changed : []) {
        const [litres, mm] = [Math.round(litresOf(row, plot) ?? 0), millimetresOf(row, plot)];
        const water: FieldValues = litres > IRRIGATION.fields[0].max && mm ? { mm } : { litres };
        await activities.update(row, { values: { ...row.values, ...water } });
      }
      return Boolean(answer);
    },
  };
}
