import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';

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
      <TextField
        label={t('farms.currency')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...currency}
      />
    </>
  );
}
