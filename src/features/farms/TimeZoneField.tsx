import zones from '@vvo/tzdb/raw-time-zones.json';

import { ListField, type ListFieldProps } from '@/components/form/SelectField';
import { useT } from '@/core/i18n';

const labelOf = (zone: string) => zone.replaceAll('_', ' ');

// Hermes has no Intl.supportedValuesOf.
const options = () =>
  zones.map(({ name, countryName, mainCities }) => ({
    value: name,
    label: labelOf(name),
    detail: [countryName, ...mainCities].join(', '),
  }));

export function TimeZoneField(binding: Pick<ListFieldProps, 'value' | 'error' | 'onChange'>) {
  const t = useT();
  return (
    <ListField
      label={t('account.timeZone')}
      hint={t('account.timeZoneHint')}
      labelOf={labelOf}
      options={options}
      {...binding}
    />
  );
}
