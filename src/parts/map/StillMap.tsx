import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { LatLng } from '@/domain/geometry';

import { Drawing, ImageryNotes } from './Drawing';
import { Measured } from './Measured';
import { fitCamera, type Frame } from './projection';
import { ScaleBar } from './ScaleBar';

interface Props {
  label: string;
  fit: readonly LatLng[];
  draw: (frame: Frame) => ReactNode;
}

/** A picture of a place within a page. It takes no gestures, so the page scrolls over it. */
export function StillMap({ label, fit, draw }: Props) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="h-44 overflow-hidden rounded-card border border-line"
    >
      <Measured>
        {(size) => {
          const camera = fitCamera(fit, size);
          if (!camera) return null;
          const frame = { ...camera, ...size };
          return (
            <>
              <Drawing frame={frame}>{draw(frame)}</Drawing>
              <ScaleBar camera={camera} />
              <ImageryNotes frame={frame} />
            </>
          );
        }}
      </Measured>
    </View>
  );
}
