import { confirm } from '@/components/Dialog';
import { useT } from '@/core/i18n';
import { plotAt, type LatLng } from '@/domain/geometry';
import { useDays, useRepository } from '@/stores/rows';

/** Offers to file under a plot the finds inside it that have none. */
export function useAssignFinds() {
  const t = useT();
  const days = useDays('harvests');
  const harvests = useRepository('harvests');
  return async (plot: { id: string; name: string; polygon: LatLng[] }) => {
    const finds = days.flatMap(({ rows }) =>
      rows.filter(
        ({ plotId, lat, lng, accuracyM }) =>
          plotId === null &&
          lat !== null &&
          lng !== null &&
          plotAt([plot], { lat, lng, accuracyM }),
      ),
    );
    if (finds.length === 0) return;
    const agreed = await confirm({
      title: t('plots.assignTitle', { count: finds.length, name: plot.name }),
      message: t('plots.assignMessage'),
      action: t('plots.assign'),
      cancel: t('plots.notNow'),
    });
    if (agreed) await harvests.update(finds, { plotId: plot.id });
  };
}
