import { FlatList } from 'react-native';

import { Button } from '@/components/Button';
import { EntryRow } from '@/components/EntryRow';
import { Heading } from '@/components/Group';
import { Sheet } from '@/components/Sheet';
import { useFormat } from '@/core/format';
import { harvestText } from '@/core/harvestText';
import { useT } from '@/core/i18n';
import type { Plot } from '@/domain/rows';
import { totalOf } from '@/domain/totals';
import { indexOf, type Spot } from '@/parts/map';

import { openSpot, SpotRow } from './SpotRow';

/** About a metre, on the Mercator square. Finds closer than this came out of one hole. */
const ONE_HOLE = 3e-8;

interface Props {
  spots: readonly Spot[];
  plot: Plot | undefined;
  onOpenPlot: (id: string) => void;
  onZoom: () => void;
  onClose: () => void;
}

/** All that lies under a tap, so that nothing on the map hides anything else. */
export function UnderTapSheet({ spots, plot, onOpenPlot, onZoom, onClose }: Props) {
  const t = useT();
  const format = useFormat();
  const total = totalOf(spots.filter((spot) => 'weightG' in spot));
  const isSpread = indexOf(spots).extent > ONE_HOLE;
  return (
    <Sheet
      title={t('map.here')}
      onClose={onClose}
      dock={isSpread && <Button icon="search" label={t('map.zoomHere')} onPress={onZoom} />}
    >
      <FlatList
        data={spots}
        keyExtractor={({ id }) => id}
        contentContainerClassName="gap-2 p-4"
        ListHeaderComponentClassName="gap-4"
        ListHeaderComponent={
          <>
            {plot && (
              <EntryRow icon="land-plot" title={plot.name} onPress={() => onOpenPlot(plot.id)} />
            )}
            <Heading aside={t('map.heaviestFirst')}>{harvestText(total, t, format)}</Heading>
          </>
        }
        renderItem={({ item }) => <SpotRow spot={item} onPress={() => openSpot(item)} />}
      />
    </Sheet>
  );
}
