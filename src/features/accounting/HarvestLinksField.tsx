import { useState } from 'react';

import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { OptionSheet } from '@/components/form/OptionSheet';
import { Opener } from '@/components/form/SelectField';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { addDays, type Day } from '@/domain/calendar';
import { daysWithin, gramsOf } from '@/domain/totals';
import { useDays } from '@/stores/rows';

/** Long enough for a sale that is paid at the end of the winter. */
const OFFERED_DAYS = 183;

interface Props {
  soldOn: Day;
  value: string[];
  error: string | undefined;
  onChange: (ids: string[]) => void;
}

function FindsSheet({ soldOn, value, onChange, onClose }: Props & { onClose: () => void }) {
  const t = useT();
  const format = useFormat();
  const days = daysWithin(useDays('harvests'), {
    from: addDays(soldOn, -OFFERED_DAYS),
    to: soldOn,
  });
  const linked = new Set(value);
  const options = days.flatMap(({ day, rows }) => [
    {
      value: day,
      ids: rows.map(({ id }) => id),
      label: t('accounting.wholeDay', { day: format.day(day) }),
      detail: `${t('common.finds', { count: rows.length })} · ${format.grams(gramsOf(rows))}`,
    },
    ...rows.map(({ id, weightG, grade }) => ({
      value: id,
      ids: [id],
      label: `${format.grams(weightG)} · ${t(`common.grades.${grade}`)}`,
      detail: format.day(day),
    })),
  ]);
  const allLinked = (ids: string[]) => ids.every((id) => linked.has(id));

  function toggle(picked: string) {
    const ids = options.find((option) => option.value === picked)?.ids ?? [];
    onChange(
      allLinked(ids) ? value.filter((id) => !ids.includes(id)) : [...new Set([...value, ...ids])],
    );
  }

  return (
    <OptionSheet
      title={t('accounting.linked')}
      options={options}
      chosen={options.filter(({ ids }) => allLinked(ids)).map((option) => option.value)}
      onPick={toggle}
      onClose={onClose}
      dock={<Button label={t('common.done')} onPress={onClose} />}
    />
  );
}

export function HarvestLinksField(props: Props) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const count = props.value.length;
  return (
    <Field label={t('accounting.linked')} optional error={props.error}>
      <Opener
        label={t('accounting.linked')}
        shown={count > 0 ? t('common.finds', { count }) : t('common.none')}
        onPress={() => setOpen(true)}
      />
      {open && <FindsSheet {...props} onClose={() => setOpen(false)} />}
    </Field>
  );
}
