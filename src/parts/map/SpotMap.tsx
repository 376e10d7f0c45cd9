import { useT } from '@/core/i18n';
import type { LatLng } from '@/domain/geometry';
import { useRows } from '@/stores/rows';

import { Lands } from './Lines';
import { Marks } from './Pins';
import { toScreen } from './projection';
import { MARKS, type Mark } from './spots';
import { StillMap } from './StillMap';

export function SpotMap({ point, grade }: { point: LatLng; grade: Mark | null }) {
  const t = useT();
  const plots = useRows('plots');
  const rank = MARKS.indexOf(grade ?? 'none');
  return (
    <StillMap
      label={t('map.spot')}
      fit={[point]}
      draw={(frame) => (
        <>
          <Lands frame={frame} kind="plot" lands={plots} />
          <Marks pins={[{ ...toScreen(frame, point), rank }]} />
        </>
      )}
    />
  );
}
