import type { Colour } from '@/core/theme';

import type { Point } from './projection';
import type { Mark } from './spots';

export const PIN_RADIUS = 7;

const tenths = (value: number) => Math.round(value * 10) / 10;

function circle(radius: number, sweep = 0) {
  const r = tenths(radius);
  return `m${-r} 0a${r} ${r} 0 1 ${sweep} ${2 * r} 0a${r} ${r} 0 1 ${sweep} ${-2 * r} 0m${r} 0`;
}

/** From the pin's centre. Each mark has a shape as well as a colour, all of about equal weight. */
const SHAPES: Record<Mark, (radius: number) => string> = {
  extra(radius) {
    const r = tenths(radius * 1.25);
    return `m0 ${-r}l${-r} ${r}l${r} ${r}l${r} ${-r}z`;
  },
  first: circle,
  second(radius) {
    const r = tenths(radius * 0.88);
    return `m${-r} ${-r}v${2 * r}h${2 * r}v${-2 * r}z`;
  },
  broken(radius) {
    const r = tenths(radius * 1.25);
    return `m0 ${-r}l${-r} ${tenths(1.75 * r)}h${2 * r}z`;
  },
  none: (radius) => circle(radius) + circle(radius / 2, 1),
  spoiled(radius) {
    const r = tenths(radius / 2);
    const arms = [r, -r, r, r, -r, r, r, r, -r, r, -r, -r, -r, r, -r, -r, r, -r, -r, -r, r, -r];
    return `m0 ${-r}l${arms.join(' ')}z`;
  },
};

export const colourOf = (mark: Mark): Colour =>
  mark === 'none' ? 'muted' : mark === 'spoiled' ? 'ink' : mark;

const placed = ({ x, y }: Point, outline: string) => `M${tenths(x)} ${tenths(y)}${outline}`;

export const circlePath = (centre: Point, radius: number) => placed(centre, circle(radius));

export function pinPath(mark: Mark, centres: readonly Point[], radius: number) {
  const outline = SHAPES[mark](radius);
  return centres.map((centre) => placed(centre, outline)).join('');
}
