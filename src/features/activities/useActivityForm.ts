import equal from 'fast-deep-equal';

import { confirmUnlikely } from '@/components/form/confirmUnlikely';
import type { useFormValues } from '@/components/form/useFormValues';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { dayOf } from '@/domain/calendar';
import { valueProblems } from '@/domain/fields';
import type { Activity } from '@/domain/rows';
import { useDoubts } from '@/parts/farm';
import { useFarm } from '@/stores/farm';
import { useDays, useRowsById } from '@/stores/rows';

import { rainDoubt, valueDoubts } from './doubts';
import { inputName, readForm, type ActivityFormValues } from './formValues';
import { valuesPerPlot } from './severalPlots';
import type { TypeInfo } from './useActivityTypes';
import { useEarlierValues } from './useEarlierValues';
import { asTyped } from './water';

type Form = Omit<ReturnType<typeof useFormValues<ActivityFormValues>>, 'opened' | 'reset'>;

/** What the new and the edit form share: the entries that the form stands for, and their checks. */
export function useActivityForm(storedType: TypeInfo, form: Form, before?: Activity) {
  const t = useT();
  const format = useFormat();
  const doubts = useDoubts();
  const { timeZone } = useFarm();
  const plotsById = useRowsById('plots');
  const days = useDays('activities');
  const earlier = useEarlierValues(storedType.id);
  const type = asTyped(storedType, t);
  const { plotIds, shared, occurredAt, tree, notes, photos } = form.values;

  const { values, errors } = readForm(type, form.values, t, format);
  const plots = plotIds.flatMap((id) => plotsById.get(id) ?? []);
  const wasWithoutArea =
    before?.typeId === type.id &&
    type.fields.some(({ key, perPlot }) => perPlot === 'area' && !(key in before.values));
  const takesNoArea = plots.length === 1 && (wasWithoutArea || tree.trim() !== '');
  const perPlot = valuesPerPlot(type, values, takesNoArea ? [] : plots, shared);
  const parts = plots.map((plot, index) => ({ plot, values: perPlot[index] ?? values }));

  function shareErrors() {
    const problems = parts.length > 1 ? perPlot.flatMap((one) => valueProblems(type, one)) : [];
    return Object.fromEntries(
      problems.map(({ field = '' }) => [inputName(field), t('activities.tooFewToShare')]),
    );
  }

  function doubtsNow() {
    const unchanged = equal(values, before?.values);
    const others = earlier.filter((other) => other !== before?.values);
    const day = dayOf(occurredAt, timeZone);
    const sameDay = days.find((one) => !before && one.day === day)?.rows ?? [];
    return [
      rainDoubt(type.id, plotIds, sameDay, t, format),
      ...(unchanged ? [] : valueDoubts({ type, values, parts, earlier: others }, t, format)),
      doubts.day(day, before && dayOf(before.occurredAt, timeZone)),
    ];
  }

  /** An entry for each plot, or null once the form shows what is wrong or the user will correct it. */
  async function entries() {
    const faults = Object.values(errors).some(Boolean) ? errors : shareErrors();
    form.setErrors(faults);
    if (Object.values(faults).some(Boolean) || !(await confirmUnlikely(...doubtsNow())))
      return null;
    const common = { typeId: type.id, occurredAt, tree, notes, photos };
    // A plot that this device lacks stays named.
    if (parts.length === 0) return [{ ...common, plotId: plotIds[0] ?? null, values }];
    return parts.map((part) => ({ ...common, plotId: part.plot.id, values: part.values }));
  }

  return { type, form, earlier, values, parts, entries };
}

export type ActivityForm = ReturnType<typeof useActivityForm>;
