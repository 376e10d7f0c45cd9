import { ask } from '@/components/Dialog';
import { useT } from '@/core/i18n';
import { BUILT_IN_TYPES } from '@/domain/builtInTypes';
import type { FieldValues } from '@/domain/fields';
import type { Plot, Values } from '@/domain/rows';
import { litresOf, millimetresOf, rowsOf } from '@/domain/totals';
import { useDays, useRepository } from '@/stores/rows';

const [IRRIGATION, , , , , TREATMENT] = BUILT_IN_TYPES;
const IN_THE_REGISTER = ['hostSpecies', 'reference'] as const;

/** What would change in the work logged on a plot, were the plot edited or replaced by `next`. */
export function useEarlierWork() {
  const t = useT();
  const days = useDays('activities');
  const activities = useRepository('activities');
  const logged = (plot: Plot, typeId: string) =>
    rowsOf(days).filter((one) => one.plotId === plot.id && one.typeId === typeId);
  const remeasured = (plot: Plot, { flowLitresPerHour }: Values<'plots'>) =>
    (plot.flowLitresPerHour ? logged(plot, IRRIGATION.id) : []).filter(
      (row) => litresOf(row, plot) !== litresOf(row, { ...plot, flowLitresPerHour }),
    );

  /** Minutes follow the plot's flow rate, unless their litres are written down first. */
  async function keepWater(plot: Plot, next: Values<'plots'>) {
    for (const row of remeasured(plot, next)) {
      const [litres, mm] = [Math.round(litresOf(row, plot) ?? 0), millimetresOf(row, plot)];
      const water: FieldValues = litres > IRRIGATION.fields[0].max && mm ? { mm } : { litres };
      await activities.update(row, { values: { ...row.values, ...water } });
    }
  }

  return {
    keepWater,

    registerDoubt(plot: Plot, next: Values<'plots'>) {
      const count = logged(plot, TREATMENT.id).length;
      const rewrites = IN_THE_REGISTER.some((key) => plot[key] && plot[key] !== next[key]);
      return rewrites && count > 0 && t('plots.inRegister', { count });
    },

    /** False if the user backs out. */
    async settleFlow(plot: Plot, next: Values<'plots'>) {
      const count = remeasured(plot, next).length;
      if (count === 0) return true;
      const answer = await ask({
        title: t('plots.flowTitle', { count }),
        answers: [
          { label: t('plots.flowFromNow'), value: 'fromNow', kind: 'primary' },
          { label: t('plots.flowCorrected'), value: 'corrected' },
        ],
      });
      if (answer === 'fromNow') await keepWater(plot, next);
      return Boolean(answer);
    },
  };
}
