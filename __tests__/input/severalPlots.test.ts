import fc from 'fast-check';
import { expect, test } from 'vitest';

import { BUILT_IN_TYPES } from '@/domain/builtInTypes';
import { valuesPerPlot, wholeWork, withoutWholeArea } from '@/features/activities/severalPlots';

const [IRRIGATION, RAINFALL, , , PRUNING, TREATMENT] = BUILT_IN_TYPES;

/** At the equator, 100 m wide. */
function plotOf(hectares, treeCount = null) {
  const [east, north] = [100, 100 * hectares].map((metres) => metres / 111_195);
  const corners = [
    [0, 0],
    [0, east],
    [north, east],
    [north, 0],
  ];
  return { polygon: corners.map(([lat, lng]) => ({ lat, lng })), treeCount };
}

const saved = (type, values, plotId, more = {}) => ({
  id: plotId,
  typeId: type.id,
  plotId,
  occurredAt: 1000,
  createdBy: 'ana',
  values,
  ...more,
});

test('18 ha treated on seven plots of 2.56 ha is 2.56 ha on each', () => {
  const plots = Array.from({ length: 7 }, () => plotOf(2.56));
  const each = valuesPerPlot(TREATMENT, { product: 'Cobre', dose: 2, areaHa: 18 }, plots, true);
  expect(each).toEqual(plots.map(() => ({ product: 'Cobre', dose: 2, areaHa: 2.56 })));
});

test.each([
  [
    IRRIGATION,
    { litres: 9000, minutes: 60 },
    false,
    [9000, 9000].map((litres) => ({ litres, minutes: 60 })),
  ],
  [
    IRRIGATION,
    { litres: 9000, minutes: 60 },
    true,
    [3000, 6000].map((litres) => ({ litres, minutes: 60 })),
  ],
  [IRRIGATION, { mm: 20 }, true, [{ mm: 20 }, { mm: 20 }]],
  [RAINFALL, { mm: 12 }, true, [{ mm: 12 }, { mm: 12 }]],
  [PRUNING, { treeCount: 100 }, true, [{ treeCount: 75 }, { treeCount: 25 }]],
])(
  'case %#: amounts are for each plot, or shared by area or by trees',
  (type, values, shared, each) => {
    expect(valuesPerPlot(type, values, [plotOf(1, 300), plotOf(2, 100)], shared)).toEqual(each);
  },
);

test('what is shared out adds up again, and Log again finds the whole of it', () => {
  const areas = fc.array(fc.integer({ min: 1, max: 900 }), { minLength: 2, maxLength: 12 });
  const property = fc.property(areas, fc.integer({ min: 1, max: 1e7 }), (sizes, tenths) => {
    const plots = sizes.map((size) => plotOf(size / 100));
    const each = valuesPerPlot(IRRIGATION, { litres: tenths / 10 }, plots, true);
    expect(each.reduce((sum, { litres }) => sum + litres, 0)).toBeCloseTo(tenths / 10, 6);

    const day = each.map((values, index) => saved(IRRIGATION, values, `plot ${index}`));
    const again = wholeWork(IRRIGATION, day[0], day);
    expect(again.plotIds).toHaveLength(plots.length);
    expect(valuesPerPlot(IRRIGATION, again.values, plots, again.shared)).toEqual(each);
  });
  fc.assert(property, { seed: 17 });
});

test('Log again takes no other work of the same moment', () => {
  const copper = (areaHa) => ({ product: 'Cobre', areaHa });
  const day = [
    saved(TREATMENT, copper(1), 'a'),
    saved(TREATMENT, copper(2), 'b'),
    saved(TREATMENT, { product: 'Azufre' }, 'c'),
    saved(TREATMENT, copper(2), 'd', { createdBy: 'luc' }),
    saved(TREATMENT, copper(2), 'e', { occurredAt: 2000 }),
  ];
  expect(wholeWork(TREATMENT, day[1], day)).toEqual({
    plotIds: ['a', 'b'],
    values: { product: 'Cobre' },
    shared: false,
  });
});

test('an area that was the whole plot follows the plot, and a typed one stays', () => {
  const moved = (areaHa) =>
    valuesPerPlot(
      TREATMENT,
      withoutWholeArea(TREATMENT, { areaHa }, plotOf(1)),
      [plotOf(2)],
      false,
    );
  expect([...moved(1), ...moved(0.2)]).toEqual([{ areaHa: 2 }, { areaHa: 0.2 }]);
  expect(valuesPerPlot(TREATMENT, {}, [{ polygon: [] }], false)).toEqual([{}]);
});
