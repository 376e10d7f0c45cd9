import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Group } from '@/components/Group';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { usePalette } from '@/core/theme';
import { addDays, daysBetween, type DayRange } from '@/domain/calendar';
import { millimetresIn, type WaterDay } from '@/domain/totals';

const CELL = 10;
const SQUARE = { width: 8.4, height: 8.4, rx: 1.6 };
/** Millimetres in a day, and how dark they are drawn. */
const SHADES = [
  { from: 20, opacity: 1 },
  { from: 5, opacity: 0.65 },
  { from: 0, opacity: 0.35 },
];

/** A square a day and a column a week. The table below it has the same in figures. */
export function HeatMap({ days, range }: { days: readonly WaterDay[]; range: DayRange }) {
  const t = useT();
  const format = useFormat();
  const palette = usePalette();
  const length = daysBetween(range.from, range.to) + 1;
  const [width, height] = [Math.max(13, Math.ceil(length / 7)) * CELL, 7 * CELL];
  const wet = new Map(
    days.filter((one) => millimetresIn(one) || one.unmeasured).map((one) => [one.day, one]),
  );
  const filled = (opacity: number) => ({ fill: palette.brand, fillOpacity: opacity });
  const outlined = { fill: 'none', stroke: palette.brand, strokeWidth: 0.8 };

  function paintOf(water: WaterDay | undefined) {
    if (!water) return { fill: palette.edge, fillOpacity: 0.2 };
    const mm = millimetresIn(water);
    return mm ? filled(SHADES.find(({ from }) => mm >= from)?.opacity ?? 1) : outlined;
  }
  const legend = [
    ...SHADES.map(({ from, opacity }, index) => ({
      paint: filled(opacity),
      label:
        from > 0
          ? t('water.from', { amount: format.number(from) })
          : t('water.under', { amount: format.number(SHADES[index - 1]?.from ?? 0) }),
    })).reverse(),
    ...(days.some(({ unmeasured }) => unmeasured)
      ? [{ paint: outlined, label: t('water.unknownAmount') }]
      : []),
  ];

  return (
    <Group caption={t('water.byDay')}>
      <View
        accessible
        role="img"
        aria-label={t('water.wetDays', { count: wet.size })}
        className="gap-2 p-4"
      >
        <View className="w-full" style={{ aspectRatio: width / height }}>
          <Svg width="100%" height="100%" viewBox={`-0.8 -0.8 ${width} ${height}`}>
            {Array.from({ length }, (_, index) => (
              <Rect
                key={index}
                x={Math.floor(index / 7) * CELL}
                y={(index % 7) * CELL}
                {...SQUARE}
                {...paintOf(wet.get(addDays(range.from, index)))}
              />
            ))}
          </Svg>
        </View>
        <View className="flex-row justify-between">
          <Text variant="caption">{format.day(range.from)}</Text>
          <Text variant="caption">{format.day(range.to)}</Text>
        </View>
        <View className="flex-row flex-wrap gap-x-3 gap-y-1">
          {legend.map(({ paint, label }) => (
            <View key={label} className="flex-row items-center gap-1">
              <Svg width={12} height={12} viewBox="-0.8 -0.8 10 10">
                <Rect {...SQUARE} {...paint} />
              </Svg>
              <Text variant="caption">{label}</Text>
            </View>
          ))}
        </View>
      </View>
    </Group>
  );
}
