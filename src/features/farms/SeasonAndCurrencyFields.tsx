import { SelectField } from '@/components/form/SelectField';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';

import { CurrencyField } from './CurrencyField';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

interface Binding<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
}

interface Props {
  month: Binding<number>;
  currency: Binding<string>;
}

export function SeasonAndCurrencyFields({ month, currency }: Props) {
  const t = useT();
  const format = useFormat();
  const months = MONTHS.map((value) => ({ value, label: format.monthName(value) }));
  return (
    <>
      <SelectField label={t('farms.seasonStart')} options={months} {...month} />
      <CurrencyField {...currency} />
    </>
  );
}
