import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { areaM2, type Land } from '@/domain/geometry';

export function useAreaText(): (land: Land) => string {
  const t = useT();
  const format = useFormat();
  return ({ polygon, holes }) => {
    const hectares = areaM2(polygon, holes) / 10_000;
    // A small trial bed should not read as no area at all.
    return t('plots.hectares', { area: format.number(hectares, hectares < 0.01 ? 4 : 2, 2) });
  };
}
