import { useQuery } from '@tanstack/react-query';

import { ChipRow } from '@/components/Chip';
import { useT } from '@/core/i18n';
import { byName } from '@/domain/geometry';
import { useActivityTypes } from '@/features/activities';
import { useFarm } from '@/stores/farm';
import { membersQuery } from '@/stores/queries';
import { useRowsById } from '@/stores/rows';
import { useWorkspace } from '@/stores/workspace';

import { DatesFilter } from './DatesFilter';
import { FilterChip } from './FilterChip';
import { HARVEST_TYPE, NO_PLOT, type Filters } from './filters';

interface Props {
  filters: Filters;
  withDates: boolean;
  onChange: (change: Partial<Filters>) => void;
}

const toOption = ({ id, name }: { id: string; name: string }) => ({ value: id, label: name });

export function FilterBar({ filters, withDates, onChange }: Props) {
  const t = useT();
  const types = [...useActivityTypes().values()];
  const plots = [...useRowsById('plots').values()]
    .filter(({ id, deletedAt }) => deletedAt === null || id === filters.plotId)
    .sort(byName);
  const { data: members } = useQuery(membersQuery(useWorkspace().api, useFarm().id));
  return (
    <ChipRow>
      <FilterChip
        label={t('notebook.type')}
        anyLabel={t('notebook.allTypes')}
        options={[{ value: HARVEST_TYPE, label: t('notebook.harvest') }, ...types.map(toOption)]}
        value={filters.typeId}
        onChange={(typeId) => onChange({ typeId })}
      />
      <FilterChip
        label={t('common.plot')}
        anyLabel={t('notebook.allPlots')}
        options={[...plots.map(toOption), { value: NO_PLOT, label: t('common.noPlot') }]}
        value={filters.plotId}
        onChange={(plotId) => onChange({ plotId })}
      />
      {withDates && <DatesFilter range={filters.range} onChange={(range) => onChange({ range })} />}
      <FilterChip
        label={t('common.author')}
        anyLabel={t('notebook.anyone')}
        options={(members ?? []).map((one) => ({ value: one.userId, label: one.displayName }))}
        value={filters.authorId}
        onChange={(authorId) => onChange({ authorId })}
      />
    </ChipRow>
  );
}
