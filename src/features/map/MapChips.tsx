import { useState } from 'react';

import { Chip } from '@/components/Chip';
import { OptionSheet } from '@/components/form/OptionSheet';
import { useT } from '@/core/i18n';
import { seasonLabel, type Season } from '@/domain/calendar';
import { byName, type LatLng } from '@/domain/geometry';
import { useFarm } from '@/stores/farm';
import { useRows } from '@/stores/rows';

import { countSet, type FindFilter } from './filter';
import { FilterSheet } from './FilterSheet';

interface Props {
  season: Season | 'all';
  /** Oldest first. */
  seasons: readonly Season[];
  onSeason: (season: Season | 'all') => void;
  filter: FindFilter;
  onFilter: (filter: FindFilter) => void;
  onGoTo: (places: readonly LatLng[]) => void;
}

/** Which finds the map shows, and where it looks. */
export function MapChips({ season, seasons, onSeason, filter, onFilter, onGoTo }: Props) {
  const t = useT();
  const { seasonStartMonth } = useFarm();
  const plots = useRows('plots').filter(({ polygon }) => polygon.length > 0);
  const [open, setOpen] = useState<'season' | 'filter' | 'plot'>();
  const close = () => setOpen(undefined);
  const labelOf = (one: Season | 'all') =>
    one === 'all' ? t('map.allSeasons') : seasonLabel(one, seasonStartMonth);
  const filters = countSet(filter);
  return (
    <>
      <Chip
        icon="calendar-days"
        label={labelOf(season)}
        accessibleName={t('common.labelled', { label: t('common.season'), value: labelOf(season) })}
        onPress={() => setOpen('season')}
      />
      <Chip
        icon="funnel"
        label={t('map.filter.title') + (filters > 0 ? ` · ${filters}` : '')}
        selected={filters > 0}
        onPress={() => setOpen('filter')}
      />
      {plots.length > 0 && <Chip label={t('map.goTo')} onPress={() => setOpen('plot')} />}
      {open === 'season' && (
        <OptionSheet
          title={t('common.season')}
          options={[...seasons, 'all' as const]
            .reverse()
            .map((value) => ({ value, label: labelOf(value) }))}
          chosen={[season]}
          onClose={close}
          onPick={(picked) => {
            close();
            onSeason(picked);
          }}
        />
      )}
      {open === 'filter' && <FilterSheet filter={filter} onChange={onFilter} onClose={close} />}
      {open === 'plot' && (
        <OptionSheet
          title={t('map.goTo')}
          options={plots.sort(byName).map(({ id, name }) => ({ value: id, label: name }))}
          chosen={[]}
          onClose={close}
          onPick={(picked) => {
            close();
            onGoTo(plots.find(({ id }) => id === picked)?.polygon ?? []);
          }}
        />
      )}
    </>
  );
}
