import { useState } from 'react';

import type { LatLng } from '@/domain/geometry';

interface Step {
  points: LatLng[];
  /** The same points in the order that they were walked to, where that differs. */
  walked?: LatLng[];
  /** The boundary has been all the way round, so a new corner goes into its nearest side. */
  isWhole: boolean;
}

/** The steps of one edit of a shape. Undo never reaches past the points that it opened with. */
export function useSketch(
  points: LatLng[],
  isSaved: boolean,
  onChange: (points: LatLng[]) => void,
) {
  const opening = () => ({ steps: [{ points, isWhole: isSaved }] as Step[], at: 0 });
  const [{ steps, at }, setHistory] = useState(opening);
  const step = steps[at] ?? { points, isWhole: isSaved };
  // The form can replace them, when a resumed draft is dropped.
  if (step.points !== points) setHistory(opening);

  function go(history: Step[], to: number) {
    setHistory({ steps: history, at: to });
    onChange(history[to]?.points ?? points);
  }

  return {
    walked: step.walked ?? points,
    isWhole: step.isWhole,
    change(next: LatLng[], walked = next) {
      const isWhole = step.isWhole && (next.length >= 3 || next.length === points.length);
      go([...steps.slice(0, at + 1), { points: next, walked, isWhole }], at + 1);
    },
    close() {
      const closed = steps.map((one) => (one === step ? { points, isWhole: true } : one));
      setHistory({ steps: closed, at });
    },
    undo: at > 0 ? () => go(steps, at - 1) : undefined,
    redo: at < steps.length - 1 ? () => go(steps, at + 1) : undefined,
  };
}

export type Sketch = ReturnType<typeof useSketch>;
