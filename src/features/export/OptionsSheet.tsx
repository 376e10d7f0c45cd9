import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { focusFaultyClock } from '@/components/form/ClockInput';
import { Field } from '@/components/form/Field';
import { Segments } from '@/components/form/Segments';
import { Group, GroupRow } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/Toast';
import { listsOf } from '@/core/notebook/days';
import { filterTexts, NO_FILTERS, type Filters } from '@/core/notebook/filters';
import { seasonOf } from '@/domain/calendar';
import { IncompleteNotice, SeasonStepper, useSeason } from '@/parts/farm';
import { useFarmStatus } from '@/stores/rows';

import { DatesField } from './DatesField';
import { IncompleteTreatments } from './IncompleteTreatments';
import { planExport, type Source } from './plan';
import { FORMATS, SUBJECTS, type Subject } from './subjects';
import { useFileMaker } from './useFileMaker';

function Progress({ label, share }: { label: string; share: number }) {
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-soft"
    >
      <View className="h-full bg-brand" style={{ width: `${percent}%` }} />
    </View>
  );
}

interface Props {
  subject: Subject;
  logFilters: Filters;
  source: Source;
  onClose: () => void;
}

export function OptionsSheet({ subject, logFilters, source, onClose }: Props) {
  const { vocabulary, farm } = source;
  const { t } = vocabulary;
  const { formats, filtered } = SUBJECTS[subject];
  const [format, setFormat] = useState(formats[0]);
  const [range, setRange] = useState(logFilters.range);
  const [narrowed, setNarrowed] = useState(true);
  const findDays = listsOf(source.everyDay, 'finds');
  const latest = logFilters.range?.from ?? findDays[0]?.day;
  const season = useSeason(findDays, latest && seasonOf(latest, farm.seasonStartMonth));
  const loading = useFarmStatus() === 'loading';
  const focused = useIsFocused();
  const { make, progress, failed, cancel } = useFileMaker((name) => {
    onClose();
    showToast(t('exporting.created', { name }));
  });

  const filters = { ...(narrowed ? logFilters : NO_FILTERS), range };
  const plan = planExport({ subject, format, filters, season: season.season }, source);
  const { mimeType, mostRows } = FORMATS[format];
  const narrowedBy = filtered && filterTexts(logFilters, vocabulary);
  const obstacle = loading
    ? t('common.loading')
    : plan.count === 0
      ? t('exporting.nothing')
      : plan.count > mostRows &&
        t('exporting.tooMany', { limit: vocabulary.format.number(mostRows) });

  // A sheet would cover the entry that was opened from it. It comes back as it was left.
  if (!focused) return null;
  return (
    <Sheet
      title={t(`exporting.subjects.${subject}.name`)}
      onClose={onClose}
      dock={
        progress === null ? (
          <>
            <Notice message={obstacle} />
            <Notice tone="danger" message={failed && t('exporting.failed')} />
            <Button
              label={t('exporting.create')}
              disabled={Boolean(obstacle)}
              onPress={() => focusFaultyClock() || make(plan, mimeType)}
            />
          </>
        ) : (
          <>
            <Progress label={t('exporting.progress')} share={progress} />
            <Button kind="secondary" label={t('common.cancel')} onPress={cancel} />
          </>
        )
      }
    >
      <Page>
        <Notice tone="warning" message={subject === 'positions' && t('exporting.positions')} />
        {subject === 'report' ? (
          <SeasonStepper {...season} />
        ) : (
          <DatesField range={range} onChange={setRange} />
        )}
        {narrowedBy ? (
          <Field label={t('exporting.onlyFiltered')}>
            <Chip
              role="checkbox"
              icon={narrowed ? 'check' : 'funnel'}
              label={narrowedBy}
              selected={narrowed}
              onPress={() => setNarrowed(!narrowed)}
            />
          </Field>
        ) : null}
        {formats.length > 1 && (
          <Field label={t('exporting.format')}>
            <Segments
              label={t('exporting.format')}
              options={formats.map((value) => ({ value, label: t(`exporting.formats.${value}`) }))}
              value={format}
              onChange={setFormat}
            />
          </Field>
        )}
        <Group>
          <GroupRow label={t('exporting.holds')} value={plan.holds} />
          <GroupRow label={t('exporting.fileName')} value={plan.name} />
        </Group>
        <IncompleteNotice />
        {plan.incomplete && <IncompleteTreatments incomplete={plan.incomplete} />}
      </Page>
    </Sheet>
  );
}
