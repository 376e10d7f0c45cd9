import type { Frame } from './projection';
import type { Cell } from './quadtree';

/** A layer, its labels and a tap on it ask in turn about one view, so the last answer is kept. */
export function perView<Answer>(work: (frame: Frame, index: Cell) => Answer) {
  const latest = new WeakMap<Cell, { view: string; answer: Answer }>();
  return (frame: Frame, index: Cell): Answer => {
    const view = [frame.x, frame.y, frame.scale, frame.width, frame.height].join();
    const known = latest.get(index);
    const answer = known?.view === view ? known.answer : work(frame, index);
    latest.set(index, { view, answer });
    return answer;
  };
}
