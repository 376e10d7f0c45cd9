import { confirm } from '@/components/Dialog';
import { now } from '@/core/clock';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { LIMITS } from '@/domain/limits';
import { parseNumber } from '@/domain/numbers';
import { checkForm } from '@/domain/problems';
import { SCHEMAS, type Values } from '@/domain/rows';

import type { Find } from './find';

const CLOCK_SLACK_MS = 3_600_000;

const LABELS = [
  ['species', 'harvest.species'],
  ['tree', 'harvest.tree'],
  ['notes', 'common.notes'],
] as const;

export const isInFuture = ({ occurredAt }: Find): boolean =>
  (occurredAt ?? 0) > now() + CLOCK_SLACK_MS;

export const checkFind = (find: Find, weightG?: number, plotId?: string | null) =>
  checkForm(SCHEMAS.harvests, { ...find, ...find.position, plotId, weightG });

/** Gives the values to store, or a problem, or neither when the user wants to correct the weight. */
export function useFindCheck() {
  const t = useT();
  const format = useFormat();

  return async (
    find: Find,
    plotId: string | null,
    stored?: Values<'harvests'>,
  ): Promise<{ values?: Values<'harvests'>; problem?: string }> => {
    const typed = parseNumber(find.weight, 'grams', format.decimalMark);
    if (typed.problem === 'required') return { problem: t('harvest.weightNeeded') };
    if (typed.problem) return { problem: t(`problems.${typed.problem}`) };

    const { values, problems } = checkFind(find, typed.value, plotId);
    if (problems) {
      const [[name, code = 'invalid'] = []] = Object.entries(problems);
      const label = LABELS.find(([field]) => field === name)?.[1];
      const value = t(`problems.${code}`);
      return { problem: label ? t('common.labelled', { label: t(label), value }) : value };
    }
    if (isInFuture(find) && find.occurredAt !== stored?.occurredAt)
      return { problem: t('harvest.future') };
    if (values.weightG <= LIMITS.confirmWeightG || values.weightG === stored?.weightG)
      return { values };

    const weight = format.grams(values.weightG);
    const sure = await confirm({
      title: t('harvest.heavyTitle', { weight }),
      message: t('harvest.heavyMessage'),
      action: t('common.save'),
      cancel: t('harvest.correctWeight'),
    });
    return sure ? { values } : {};
  };
}
