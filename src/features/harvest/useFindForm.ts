import { useState } from 'react';

import { confirm } from '@/components/Dialog';
import { now } from '@/core/clock';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { problemText } from '@/core/problemText';
import { LIMITS } from '@/domain/limits';
import { parseNumber } from '@/domain/numbers';
import { checkForm } from '@/domain/problems';
import { SCHEMAS } from '@/domain/rows';
import { useRows } from '@/stores/rows';

import { hold, plotIdOf, withFix, type Find } from './find';
import { useGps } from './useGps';

const FIELD_LABELS = {
  species: 'harvest.species',
  tree: 'harvest.tree',
  notes: 'common.notes',
} as const;

/** One find being typed: new, weighed later or corrected. */
export function useFindForm(initial: () => Find) {
  const t = useT();
  const format = useFormat();
  const plots = useRows('plots');
  const [find, setFind] = useState(initial);
  const [error, setError] = useState<string>();
  const gps = useGps(find.source === 'gps', (fix) =>
    setFind((current) => withFix(current, fix, now())),
  );

  function update(next: (current: Find) => Find) {
    setError(undefined);
    setFind(next);
  }
  const change = (changes: Partial<Find>) => update((current) => ({ ...current, ...changes }));

  /** The values to store, or undefined with the reason shown. */
  async function validated(confirmedWeightG?: number) {
    const typed = parseNumber(find.weight, 'grams', format.decimalMark);
    if (typed.problem) {
      return void setError(
        problemText(t, typed.problem === 'required' ? 'weightRange' : typed.problem),
      );
    }
    const plotId = plotIdOf(find, plots);
    const { values, problems } = checkForm(SCHEMAS.harvests, {
      ...find,
      ...find.position,
      plotId,
      weightG: typed.value,
    });
    if (problems) {
      const [[name, code] = []] = Object.entries(problems);
      const label = Object.entries(FIELD_LABELS).find(([field]) => field === name)?.[1];
      const value = t(`problems.${code ?? 'invalid'}`);
      return void setError(label ? t('common.labelled', { label: t(label), value }) : value);
    }
    if (values.weightG <= LIMITS.confirmWeightG || values.weightG === confirmedWeightG)
      return values;
    const sure = await confirm({
      title: t('harvest.heavyTitle', { weight: format.grams(values.weightG) }),
      message: t('harvest.heavyMessage'),
      action: t('common.save'),
    });
    return sure ? values : undefined;
  }

  const position = find.source === 'gps' && find.occurredAt === null ? gps.shown : find.position;
  return {
    find,
    error,
    position,
    denied: gps.denied,
    plotId: plotIdOf({ ...find, position }, plots),
    update,
    change,
    validated,
    held: () => hold(find, gps.here(), now()),
    typeWeight: (next: (weight: string) => string) => {
      const [here, at] = [gps.here(), now()];
      update((current) => ({ ...hold(current, here, at), weight: next(current.weight) }));
    },
    capture: () => {
      change({ source: 'gps', position: null });
      gps.restart();
    },
  };
}

export type FindForm = ReturnType<typeof useFindForm>;
