import { gramsOf } from '@/domain/totals';
import { useFarm } from '@/stores/farm';
import { useLive } from '@/stores/useLive';

export function useGramsOfFinds(): (ids: readonly string[]) => number {
  const harvests = useFarm().view.table('harvests');
  return (ids) =>
    gramsOf(ids.flatMap((id) => harvests.get(id) ?? []).filter(({ deletedAt }) => !deletedAt));
}

/** A deleted find stays linked, so that restoring it puts it back in its sale. */
export function useLinkedFinds(ids: readonly string[]) {
  const harvests = useFarm().view.table('harvests');
  const gramsOfFinds = useGramsOfFinds();
  const deleted = useLive(harvests, () => ids.filter((id) => harvests.get(id)?.deletedAt).length);
  const grams = useLive(harvests, () => gramsOfFinds(ids));
  return { count: ids.length - deleted, grams, deleted };
}
