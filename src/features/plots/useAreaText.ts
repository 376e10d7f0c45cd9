import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { areaM2, type LatLng } from '@/domain/geometry';

export function useAreaText(): (corners: readonly LatLng[]) => string {
  const t = useT();
  const format = useFormat();
  return (corners) => {
    const hectares = areaM2(corners) / 10_000;
    // A small trial bed should not read as no area at all.
    return t('plots.hectares', { area: format.number(hectares, hectares < 0.01 ? 4 : 2, 2) });
  };
}
