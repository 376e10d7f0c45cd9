import { Group, GroupRow } from '@/components/Group';
import { useFormat } from '@/core/format';
import { harvestText } from '@/core/harvestText';
import { useT } from '@/core/i18n';
import { returnToTab } from '@/core/navigation';
import { daysWithin, rowsOf, totalOf } from '@/domain/totals';
import { IncompleteNotice, useSeason } from '@/parts/farm';
import { useDays } from '@/stores/rows';

/** What a dog has found. Each figure opens its entries. */
export function DogHarvest({ dogId }: { dogId: string }) {
  const t = useT();
  const format = useFormat();
  const days = useDays('harvests');
  const { label, range } = useSeason([]);
  const found = (some: typeof days) => totalOf(rowsOf(some).filter((find) => find.dogId === dogId));
  const [ever, lately] = [found(days), found(daysWithin(days, range))];
  if (ever.grams === 0) return null;
  return (
    <>
      <Group>
        <GroupRow
          label={t('plots.harvest', { season: label })}
          value={harvestText(lately, t, format)}
          onPress={() => returnToTab({ pathname: '/log', params: { dogId, ...range } })}
        />
        <GroupRow
          label={t('map.allSeasons')}
          value={harvestText(ever, t, format)}
          onPress={() => returnToTab({ pathname: '/log', params: { dogId } })}
        />
      </Group>
      <IncompleteNotice />
    </>
  );
}
