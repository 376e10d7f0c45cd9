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

const CUSTOM = 'custom';

interface Props {
  range: DayRange | null;
  onChange: (range: DayRange | null) => void;
}

export function DatesFilter({ range, onChange }: Props) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const { seasonStartMonth } = useFarm();
  const [draft, setDraft] = useState<DayRange | null>(null);

  const describe = ({ from, to }: DayRange) =>
    t('notebook.dates.range', { from: format.day(from), to: format.day(to) });
  const season = seasonOf(today, seasonStartMonth);
  const last30Days = { from: addDays(today, -29), to: today };
  const presets = (
    [
      ['last30Days', last30Days],
      ['thisSeason', seasonRange(season, seasonStartMonth)],
      ['lastSeason', seasonRange(season - 1, seasonStartMonth)],
    ] as const
  ).map(([value, days]) => ({
    value,
    days,
    label: t(`notebook.dates.${value}`),
    detail: describe(days),
  }));
  const preset = presets.find(({ days }) => days.from === range?.from && days.to === range.to);

  function pick(picked: string | null) {
    if (picked === CUSTOM) setDraft(range ?? last30Days);
    else onChange(presets.find(({ value }) => value === picked)?.days ?? null);
  }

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
        options={[...presets, { value: CUSTOM, label: t('notebook.dates.custom') }]}
        value={range && (preset?.value ?? CUSTOM)}
        shown={range && !preset ? describe(range) : undefined}
        onChange={pick}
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
            <DayField
              label={t('notebook.dates.from')}
              value={draft.from}
              onChange={(from) => from && setDraft({ ...draft, from })}
            />
            <DayField
              label={t('notebook.dates.to')}
              value={draft.to}
              error={draft.to < draft.from ? t('notebook.dates.backwards') : undefined}
              onChange={(to) => to && setDraft({ ...draft, to })}
            />
          </Page>
        </Sheet>
      )}
    </>
  );
}
