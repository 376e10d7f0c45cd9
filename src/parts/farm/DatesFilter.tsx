import { useState } from 'react';

import { Button } from '@/components/Button';
import { focusFaultyClock } from '@/components/form/ClockInput';
import { DayField } from '@/components/form/DateFields';
import { Page } from '@/components/Page';
import { Sheet } from '@/components/Sheet';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { addDays, seasonOf, seasonRange, type DayRange } from '@/domain/calendar';
import { useFarm, useToday } from '@/stores/farm';

import { FilterButton } from './FilterButton';

/** The usual spans of days as options, and which option stands for `range`. */
export function useDatePresets(range: DayRange | null) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const { seasonStartMonth } = useFarm();
  const season = seasonOf(today, seasonStartMonth);
  const ranges = {
    last30Days: { from: addDays(today, -29), to: today },
    thisSeason: seasonRange(season, seasonStartMonth),
    lastSeason: seasonRange(season - 1, seasonStartMonth),
  };
  const names = Object.keys(ranges) as (keyof typeof ranges)[];
  const same = names.find(
    (name) => ranges[name].from === range?.from && ranges[name].to === range.to,
  );
  return {
    ranges,
    chosen: range && (same ?? ('custom' as const)),
    options: [...names, 'custom' as const].map((value) => ({
      value,
      label: t(`notebook.dates.${value}`),
      detail: value === 'custom' ? undefined : format.days(ranges[value]),
    })),
  };
}

interface FieldsProps {
  range: DayRange;
  onChange: (range: DayRange) => void;
}

export function RangeFields({ range, onChange }: FieldsProps) {
  const t = useT();
  return (
    <>
      <DayField
        label={t('notebook.dates.from')}
        value={range.from}
        onChange={(from) => from && onChange({ ...range, from })}
      />
      <DayField
        label={t('notebook.dates.to')}
        value={range.to}
        error={range.to < range.from ? t('notebook.dates.backwards') : undefined}
        onChange={(to) => to && onChange({ ...range, to })}
      />
    </>
  );
}

interface Props {
  range: DayRange | null;
  onChange: (range: DayRange | null) => void;
}

export function DatesFilter({ range, onChange }: Props) {
  const t = useT();
  const format = useFormat();
  const { ranges, options, chosen } = useDatePresets(range);
  const [draft, setDraft] = useState<DayRange | null>(null);

  function applyDraft() {
    if (focusFaultyClock()) return;
    onChange(draft);
    setDraft(null);
  }

  return (
    <>
      <FilterButton
        label={t('notebook.dates.label')}
        anyLabel={t('notebook.dates.all')}
        options={options}
        value={chosen}
        shown={range && chosen === 'custom' ? format.days(range) : undefined}
        onChange={(picked) =>
          picked === 'custom'
            ? setDraft(range ?? ranges.last30Days)
            : onChange(picked && ranges[picked])
        }
      />
      {draft && (
        <Sheet
          title={t('notebook.dates.custom')}
          onClose={() => setDraft(null)}
          dock={
            <Button
              label={t('common.done')}
              disabled={draft.to < draft.from}
              onPress={applyDraft}
            />
          }
        >
          <Page>
            <RangeFields range={draft} onChange={setDraft} />
          </Page>
        </Sheet>
      )}
    </>
  );
}
