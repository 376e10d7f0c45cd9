import { codes } from 'currency-codes';

import { ListField, type ListFieldProps } from '@/components/form/SelectField';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';

/** Most codes that start with X are metals and units of account. These are money. */
const MONEY = /^([^X]|X[AO]F|XC[DG]|XPF)/;

export function CurrencyField(binding: Pick<ListFieldProps, 'value' | 'error' | 'onChange'>) {
  const t = useT();
  const format = useFormat();
  const labelOf = (code: string) => `${code} · ${format.currencyName(code)}`;
  const options = () =>
    codes()
      .filter((code) => MONEY.test(code))
      .map((code) => ({ value: code, label: labelOf(code) }));
  return <ListField label={t('farms.currency')} labelOf={labelOf} options={options} {...binding} />;
}
