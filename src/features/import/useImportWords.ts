import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { BUILT_IN_TYPES } from '@/domain/builtInTypes';
import { isDay } from '@/domain/calendar';
import type { LatLng } from '@/domain/geometry';
import { BY_SIGN, type Answer, type Question } from '@/domain/imports';
import { useActivityTypes } from '@/features/activities';

/** Columns of a file that are no field of a row, or that the app calls by another name. */
const OWN_LABELS = [
  'id',
  'occurredAt',
  'time',
  'season',
  'lat',
  'lng',
  'accuracyM',
  'isTotal',
  'income',
  'expense',
] as const;

/** Words for the server's fields and answers. `typeId` is the type of all the rows, if one. */
export function useImportWords(typeId?: string) {
  const t = useT();
  const format = useFormat();
  const types = useActivityTypes();
  const typeOf = (handle = '') =>
    types.get(BUILT_IN_TYPES.find(({ key }) => key === handle)?.id ?? handle);

  function fieldName(key: string): string {
    const [name = '', handle] = key.split('.').reverse();
    const type = typeOf(handle ?? typeId);
    const label = type?.fields.find((field) => field.key === name)?.label;
    if (label) return handle ? t('common.labelled', { label: type?.name, value: label }) : label;
    const own = OWN_LABELS.find((known) => known === key);
    if (own) return t(`importing.fields.${own}`);
    // A skipped row of a file of several types names its field without the type.
    const anyTypes = [...types.values()]
      .flatMap(({ fields }) => fields)
      .find((field) => field.key === key);
    return t(`fields.labels.${key}`, { defaultValue: anyTypes?.label ?? key });
  }

  const place = ({ lat, lng }: LatLng) =>
    `${format.number(Math.abs(lat), 2, 2)}° ${t(lat < 0 ? 'importing.south' : 'importing.north')}, ` +
    `${format.number(Math.abs(lng), 2, 2)}° ${t(lng < 0 ? 'importing.west' : 'importing.east')}`;

  function answerName({ choice, field }: Question, { value, reading = '', landsAt }: Answer) {
    const worded = (label: string, detail?: string) => ({ value, label, detail });
    if (choice === 'type') return worded(typeOf(value)?.name ?? value);
    if (choice === 'unit') return worded(t(`importing.units.${value === 'kg' ? 'kg' : 'g'}`));
    if (choice === 'crs') return worded(reading, landsAt && place(landsAt));
    if (choice === 'dates') return worded(isDay(reading) ? format.day(reading) : value);
    if (choice === 'decimal') {
      const isWhole = Math.abs(Number(reading)) >= 1000;
      return worded(
        t(isWhole ? 'importing.thousands' : 'importing.decimals'),
        format.numberInput(Number(reading)),
      );
    }
    if (value === BY_SIGN && field === 'kind') return worded(t('importing.bySign'));
    return worded(
      choice === 'fill' && field === 'kind'
        ? t(`accounting.kinds.${value}`, { defaultValue: value })
        : value,
    );
  }

  const area = (squareMetres: number) =>
    t('plots.hectares', {
      area: format.number(squareMetres / 10_000, squareMetres < 100 ? 4 : 2, 2),
    });

  return { fieldName, answerName, area, place };
}
