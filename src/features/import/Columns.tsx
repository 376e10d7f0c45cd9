import { useState } from 'react';

import { Button } from '@/components/Button';
import { DayField } from '@/components/form/DateFields';
import type { Option } from '@/components/form/Segments';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Group, GroupRow } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Sheet } from '@/components/Sheet';
import { useT } from '@/core/i18n';
import { isDay } from '@/domain/calendar';
import { AS_ABOVE, BY_SIGN, type ImportChoices, type Layout } from '@/domain/imports';
import { GRADES, HARVEST_FLAGS, TRANSACTION_KINDS } from '@/domain/rows';
import { SPECIES, SPECIES_KEYS } from '@/domain/species';

import { withSource, type Source } from './choices';
import { useImportWords } from './useImportWords';

/** The values of a field that has few. */
function useOptions(): (field: string) => Option<string>[] | undefined {
  const t = useT();
  const flag = [
    { value: 'true', label: t('fields.yes') },
    { value: 'false', label: t('fields.no') },
  ];
  const options = new Map([
    ['grade', GRADES.map((value) => ({ value, label: t(`common.grades.${value}`) }))],
    [
      'kind',
      [
        ...TRANSACTION_KINDS.map((value) => ({ value, label: t(`accounting.kinds.${value}`) })),
        { value: BY_SIGN, label: t('importing.bySign') },
      ],
    ],
    [
      'species',
      SPECIES_KEYS.map((key) => ({ value: SPECIES[key], label: t(`harvest.commonNames.${key}`) })),
    ],
    ...HARVEST_FLAGS.map((field) => [field, flag] as const),
  ] as [string, Option<string>[]][]);
  return (field) => options.get(field);
}

interface SheetProps {
  title: string;
  isDate: boolean;
  headings: string[];
  options: Option<string>[] | undefined;
  start: Source;
  onDone: (source: Source) => void;
  onClose: () => void;
}

function SourceSheet({ title, isDate, headings, options, start, onDone, onClose }: SheetProps) {
  const t = useT();
  const [{ heading, fill }, setSource] = useState(start);
  const value = {
    label: t(heading ? 'importing.whereEmpty' : 'importing.forAll'),
    optional: true,
    onChange: (text: string | null) => setSource({ heading, fill: text ?? '' }),
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      dock={<Button label={t('common.done')} onPress={() => onDone({ heading, fill })} />}
    >
      <Page>
        <SelectField
          label={t('importing.column')}
          value={heading}
          options={[
            { value: null, label: t('importing.noColumn') },
            ...headings.map((label) => ({ value: label, label })),
          ]}
          onChange={(chosen) => setSource({ heading: chosen, fill })}
        />
        {options ? (
          <SelectField
            {...value}
            value={fill}
            options={[{ value: '', label: t('common.none') }, ...options]}
          />
        ) : isDate ? (
          <DayField {...value} value={isDay(fill) ? fill : null} />
        ) : (
          <TextField {...value} value={fill} />
        )}
      </Page>
    </Sheet>
  );
}

interface Props {
  layout: Layout;
  choices: ImportChoices;
  /** A field that is being asked about, and so is listed though nothing fills it. */
  wanted: string | undefined;
  onChange: (choices: ImportChoices) => void;
}

/** Where each field comes from: a column, one value for every row, or both. */
export function Columns({ layout, choices, wanted, onChange }: Props) {
  const t = useT();
  const { fieldName } = useImportWords(layout.typeId);
  const optionsFor = useOptions();
  const [open, setOpen] = useState<string>();
  const [showsAll, setShowsAll] = useState(false);
  const fields = Object.keys(layout.columns);
  if (fields.length === 0) return null;

  // An activity's species is a tree's.
  const optionsOf = (field: string) => (layout.typeId ? undefined : optionsFor(field));
  const sourceOf = (field: string): Source => ({
    heading: layout.columns[field] ?? null,
    fill: String(layout.fill[field] ?? ''),
  });
  function describe(field: string): string {
    const { heading, fill } = sourceOf(field);
    const value =
      fill === AS_ABOVE
        ? t('importing.asAbove')
        : (optionsOf(field)?.find((option) => option.value === fill)?.label ?? fill);
    if (!fill) return heading ?? '';
    return heading
      ? t('importing.columnOr', { heading, value })
      : t('importing.allRows', { value });
  }
  const listed = fields.filter(
    (field) => showsAll || describe(field) || [wanted, 'isTotal', 'plotId'].includes(field),
  );
  const unread = layout.headings.filter(
    (heading) => !heading.startsWith('#') && !Object.values(layout.columns).includes(heading),
  );

  return (
    <>
      <Group caption={t('importing.columns')}>
        {listed.map((field) => (
          <GroupRow
            key={field}
            label={fieldName(field)}
            value={describe(field) || t('importing.noColumn')}
            onPress={() => setOpen(field)}
          />
        ))}
      </Group>
      <Notice
        message={unread.length > 0 && t('importing.unread', { headings: unread.join(', ') })}
      />
      {listed.length < fields.length && (
        <Button kind="quiet" label={t('importing.moreFields')} onPress={() => setShowsAll(true)} />
      )}
      {open && (
        <SourceSheet
          title={fieldName(open)}
          isDate={open === 'occurredAt' || open === 'date'}
          headings={layout.headings}
          options={optionsOf(open)}
          start={sourceOf(open)}
          onClose={() => setOpen(undefined)}
          onDone={(source) => {
            setOpen(undefined);
            onChange(withSource(choices, open, source));
          }}
        />
      )}
    </>
  );
}
