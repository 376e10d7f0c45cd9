import type { Geometry, Position } from 'geojson';

import type { LatLng } from '@/domain/geometry';
import type { Parcel } from '@/domain/imports';
import { LIMITS } from '@/domain/limits';
import type { Values } from '@/domain/rows';
import { groupBy } from '@/domain/totals';

import type { Layer } from '../files/layers';
import { RowProblem } from '../outcomes';
import { nameKey } from '../table/cells';
import type { Grid } from '../table/grid';
import type { Target } from '../table/headings';
import { mostlyNumbers, numberColumn } from '../table/numbers';
import { FIELD_HEADINGS, HEADINGS } from '../table/words';
import { convertersOf, partsOf } from './features';
import { closesUp, outline } from './outline';
import { attempt, checked, idFor, type FarmFacts, type Plan, type Planned } from './plan';

const TARGETS: Target[] = [
  { key: 'reference', words: HEADINGS.reference },
  { key: 'name', words: HEADINGS.name },
  { key: 'treeCount', words: FIELD_HEADINGS.treeCount ?? [], accepts: mostlyNumbers },
  { key: 'plantingYear', words: HEADINGS.plantingYear, accepts: mostlyNumbers },
  { key: 'hostSpecies', words: HEADINGS.hostSpecies },
  { key: 'flowLitresPerHour', words: HEADINGS.flow },
];

/** Room in a name for the number of a part. */
const NAME_LENGTH = LIMITS.name - 6;

function ringsOf(part: Geometry | undefined, convert: (position: Position) => LatLng): LatLng[][] {
  if (part?.type === 'Polygon') return part.coordinates.map((ring) => ring.map(convert));
  // A track that was paused on the way is still one boundary.
  const isLine = part?.type === 'LineString' || part?.type === 'MultiLineString';
  const track = isLine
    ? ([part.coordinates].flat(part.type === 'LineString' ? 1 : 2) as Position[]).map(convert)
    : [];
  if (!closesUp(track)) throw new RowProblem({ code: 'notAnArea' });
  return [track];
}

/** The same for a boundary in either direction and from any corner, to about ten centimetres. */
const shapeKey = (polygon: LatLng[]) =>
  polygon
    .map(({ lat, lng }) => `${lat.toFixed(6)} ${lng.toFixed(6)}`)
    .sort()
    .join();

function isTicked(ranges: string | undefined, row: number): boolean {
  return (ranges ?? String(row)).split(',').some((range) => {
    const [from = 0, to = from] = range.split('-').map(Number);
    return row >= from && row <= to;
  });
}

export const areasIn = ({ features }: Layer): number =>
  features.filter(({ geometry }) => partsOf(geometry).some(({ type }) => type === 'Polygon'))
    .length;

/** The layer that the cadastres mean for parcels, or else the one with most areas. */
export function likeliestLayer(layers: Layer[]): Layer | undefined {
  const isParcels = ({ name }: Layer) => Number(/parcel|plots|recinto|_ple\b/i.test(name));
  return [...layers].sort((a, b) => isParcels(b) - isParcels(a) || areasIn(b) - areasIn(a))[0];
}

export function planPlots(grid: Grid, layer: Layer, farm: FarmFacts): Plan {
  const convert = convertersOf(layer, grid.choices.crs);
  grid.assign(TARGETS);
  const whole = (key: string) => numberColumn(grid, key, { threeDigits: 'thousands' });
  const [trees, years, flows] = [
    whole('treeCount'),
    whole('plantingYear'),
    whole('flowLitresPerHour'),
  ];
  const stem = layer.name.replace(/^.*\/|\.\w+$/g, '').slice(0, NAME_LENGTH);
  const drawn = groupBy(farm.plots, ({ polygon }) => shapeKey(polygon));
  const firstNames = new Map<string, string>();
  const undrawn = new Map(
    farm.plots
      .filter(({ polygon }) => polygon.length === 0)
      .map((plot) => [nameKey(plot.name), plot]),
  );

  const [entries, parcels]: [Planned[], Parcel[]] = [[], []];
  let count = 0;
  for (const line of grid.lines) {
    const all = partsOf(layer.features[line.row - 1]?.geometry);
    // KML puts a point for the label beside the area.
    const shapes = all.filter(({ type }) => type !== 'Point');
    for (let index = 0; index < Math.max(1, shapes.length); index++) {
      const row = ++count;
      attempt(grid.skipped, row, () => {
        const land = outline(ringsOf(shapes[index], convert));
        const reference = grid.text(line, 'reference') || null;
        const given = grid.text(line, 'name') || reference || `${stem} ${line.row}`;
        const name =
          shapes.length > 1
            ? `${given.slice(0, NAME_LENGTH)} (${index + 1})`
            : given.slice(0, LIMITS.name);
        const values = checked('plots', {
          ...land,
          name,
          reference,
          // The trees of a parcel in several parts are counted once.
          treeCount: index === 0 ? trees.read(line) : null,
          plantingYear: years.read(line) || null,
          hostSpecies: grid.text(line, 'hostSpecies'),
          flowLitresPerHour: flows.read(line),
        }) as Values<'plots'>;
        const key = shapeKey(land.polygon);
        // One boundary under two names, as for two crops on one field, is two plots.
        if (!firstNames.has(key)) firstNames.set(key, name);
        const isFirst = firstNames.get(key) === name;
        const there = drawn.get(key) ?? [];
        const known = there.find((plot) => plot.name === name) ?? there[isFirst ? 0 : 1];
        const waiting = known ? undefined : undrawn.get(nameKey(name));
        parcels.push({
          row,
          name: values.name,
          reference,
          ...land,
          outlinesPlot: Boolean(waiting),
        });
        if (!isTicked(grid.choices.parcels, row)) return;

        const id = known?.id ?? waiting?.id ?? idFor('plots', key, ...(isFirst ? [] : [name]));
        undrawn.delete(nameKey(name));
        entries.push({ row, table: 'plots', id, values, ...(waiting && { notes: ['outlined'] }) });
      });
    }
  }
  return { entries, named: [], skipped: grid.skipped, layout: grid.layout, parcels };
}
