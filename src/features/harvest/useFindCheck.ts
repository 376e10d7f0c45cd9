import * as v from 'valibot';

import { confirm } from '@/components/Dialog';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { issueText, typedNumberText } from '@/core/problemText';
import type { Entry } from '@/db/repository';
import { LIMITS } from '@/domain/limits';
import { faultsOf } from '@/domain/problems';
import { SCHEMAS } from '@/domain/rows';

import type { FindForm } from './useFindForm';

/** A heavier total is more likely to have a digit too many. */
const CONFIRM_TOTAL_G = 50_000;

/** Each check shows its reason on the form when it fails. */
export function useFindCheck({ find, setError }: FindForm) {
  const t = useT();
  const format = useFormat();

  function refuse(reason: string | undefined) {
    setError(reason);
    return undefined;
  }

  return {
    typedGrams(): number | undefined {
      const typed = format.read(find.weight, 'grams');
      if (typed.problem === 'required') return refuse(t('harvest.weightNeeded'));
      if (typed.problem) return refuse(typedNumberText(t, typed));
      if (find.isTotal && (typed.value < 1 || typed.value > LIMITS.totalWeightG))
        return refuse(t('finds.totalRange', { limit: format.number(LIMITS.totalWeightG / 1000) }));
      return typed.value < 1 ? refuse(t('problems.weightRange')) : typed.value;
    },
    /** Whether these may be stored. A weight that is `stored` already is not questioned again. */
    async passes(harvests: readonly Entry<'harvests'>[], stored?: number) {
      const [issue] = harvests.flatMap((entry) => faultsOf(v.safeParse(SCHEMAS.harvests, entry)));
      if (issue) return refuse(issueText(t, format, issue)) ?? false;
      const heaviest = Math.max(...harvests.map(({ weightG }) => weightG));
      const usual = find.isTotal ? CONFIRM_TOTAL_G : LIMITS.confirmWeightG;
      if (heaviest <= usual || heaviest === stored) return true;
      const weight = find.isTotal ? format.kilograms(heaviest) : format.grams(heaviest);
      return confirm({
        title: t('harvest.heavyTitle', { weight }),
        message: t(find.isTotal ? 'finds.heavyTotal' : 'harvest.heavyMessage'),
        action: t('common.save'),
        cancel: t('harvest.correctWeight'),
      });
    },
  };
}
