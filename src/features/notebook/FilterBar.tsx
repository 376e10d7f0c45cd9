import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ChipRow } from '@/components/Chip';
import { useT } from '@/core/i18n';
import { byName } from '@/domain/geometry';
import { useActivityTypes } from '@/features/activities';
import { DatesFilter, FilterButton } from '@/parts/farm';
import { useFarm } from '@/stores/farm';
import { membersQuery } from '@/stores/queries';
import { useRowsById } from '@/stores/rows';
import { useWorkspace } from '@/stores/workspace';

import { NO_PLOT, type Filters } from './filters';
import { HARVEST_TYPE } from './search';

interface Props {
  filters: Filters;
  withDates: boolean;
  onChange: (change: Partial<Filters>) => void;
  /** Given while a filter is on. */
  onClear: (() => void) | undefined;
}

const toOption = ({ id, name }: { id: string; name: string }) => ({ value: id, label: name });

export function FilterBar({ filters, withDates, onChange, onClear }: Props) {
  const t = useT();
  const types = [...useActivityTypes().values()].filter(({ deleted }) => !deleted);
  const plots = [...useRowsById('plots').values()]
    .filter(({ id, deletedAt }) => deletedAt === null || id === filters.plotId)
    .sort(byName);
  const { data: members } = useQuery(membersQuery(useWorkspace().api, useFarm().id));
  return (
    <View className="flex-row border-b border-line">
      <View className="flex-1">
        <ChipRow>
          <FilterButton
            label={t('notebook.type')}
            anyLabel={t('notebook.allTypes')}
            options={[{ value: HARVEST_TYPE, label: t('harvest.title') }, ...types.map(toOption)]}
            value={filters.typeId}
            onChange={(typeId) => onChange({ typeId })}
          />
          <FilterButton
            label={t('common.plot')}
            anyLabel={t('common.allPlots')}
            options={[...plots.map(toOption), { value: NO_PLOT, label: t('common.noPlot') }]}
            value={filters.plotId}
            onChange={(plotId) => onChange({ plotId })}
          />
          {withDates && (
            <DatesFilter range={filters.range} onChange={(range) => onChange({ range })} />
          )}
          <FilterButton
            label={t('common.author')}
            anyLabel={t('notebook.anyone')}
            options={(members ?? []).map((one) => ({ value: one.userId, label: one.displayName }))}
            value={filters.authorId}
            onChange={(authorId) => onChange({ authorId })}
          />
        </ChipRow>
      </View>
      {onClear && (
        <View className="border-l border-line">
          <Button kind="quiet" label={t('common.clear')} onPress={onClear} />
        </View>
      )}
    </View>
  );
}
