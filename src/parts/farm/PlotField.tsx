import { SelectField } from '@/components/form/SelectField';
import { useT } from '@/core/i18n';
import { byName } from '@/domain/geometry';
import { useRowsById } from '@/stores/rows';

interface Props {
  value: string | null;
  error?: string | undefined;
  onChange: (plotId: string | null) => void;
}

export function PlotField({ value, error, onChange }: Props) {
  const t = useT();
  const plots = [...useRowsById('plots').values()]
    .filter(({ id, deletedAt }) => deletedAt === null || id === value)
    .sort(byName);
  return (
    <SelectField
      label={t('common.plot')}
      optional
      options={[
        { value: null, label: t('common.noPlot') },
        ...plots.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={value}
      error={error}
      onChange={onChange}
    />
  );
}
