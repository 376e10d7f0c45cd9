import { useT } from '@/core/i18n';
import type { LatLng } from '@/domain/geometry';
import type { Grade } from '@/domain/rows';
import { useRows } from '@/stores/rows';

import { Lines } from './Lines';
import { Pins } from './Pins';
import { StillMap } from './StillMap';

export function SpotMap({ point, grade }: { point: LatLng; grade: Grade | null }) {
  const t = useT();
  const outlines = useRows('plots').map(({ polygon }) => polygon);
  return (
    <StillMap
      label={t('map.spot')}
      fit={[point]}
      draw={(frame) => (
        <>
          <Lines frame={frame} kind="plot" lines={outlines} />
          <Pins frame={frame} finds={[{ ...point, grade }]} />
        </>
      )}
    />
  );
}
