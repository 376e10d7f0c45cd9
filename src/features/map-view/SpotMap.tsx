import { View } from 'react-native';

import { useT } from '@/core/i18n';
import type { LatLng } from '@/domain/geometry';
import type { Grade } from '@/domain/rows';
import { useRows } from '@/stores/rows';

import { Attribution, Drawing } from './Drawing';
import { Measured } from './Measured';
import { FIELD_SCALE, project } from './projection';
import { ScaleBar } from './ScaleBar';
import { Lines, Pins } from './shapes';

export function SpotMap({ point, grade }: { point: LatLng; grade: Grade }) {
  const t = useT();
  const outlines = useRows('plots').map(({ polygon }) => polygon);
  const camera = { ...project(point), scale: FIELD_SCALE };
  return (
    <View className="h-44 overflow-hidden rounded-card border border-line">
      <Measured>
        {(size) => {
          const frame = { ...camera, ...size };
          return (
            <>
              <Drawing frame={frame}>
                <Lines frame={frame} kind="plot" lines={outlines} />
                <Pins frame={frame} places={[point]} colour={grade} />
              </Drawing>
              <View className="flex-1 items-center justify-center">
                <View accessible role="img" aria-label={t('map.spot')} className="size-6" />
              </View>
              <ScaleBar camera={camera} />
              <Attribution />
            </>
          );
        }}
      </Measured>
    </View>
  );
}
