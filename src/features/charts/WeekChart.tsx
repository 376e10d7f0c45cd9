import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { Group } from '@/components/Group';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { usePalette } from '@/core/theme';
import type { Day } from '@/domain/calendar';

import { axisMarks } from './series';

const HEIGHT = 140;
/** A season's first weeks should not be drawn as slabs. */
const MIN_COLUMNS = 8;
const DATE_LABELS = 4;
const BAR_SHARE = 0.76;
/** One line taller than the plot, so that each number is centred on its mark. */
const AXIS = { height: HEIGHT + 16 };

/** Columns, since the shape of a season is what a grower looks for. */
export function WeekChart({ weeks }: { weeks: readonly { start: Day; grams: number }[] }) {
  const t = useT();
  const format = useFormat();
  const palette = usePalette();
  const best = weeks.reduce((most, week) => (week.grams > most.grams ? week : most));
  const marks = axisMarks(best.grams / 1000);
  const yOf = (kg: number) => 0.5 + (HEIGHT - 1) * (1 - kg / Math.max(...marks));
  const weeksALabel = Math.ceil(Math.max(weeks.length, MIN_COLUMNS) / DATE_LABELS);
  const column = 100 / (weeksALabel * DATE_LABELS);
  const shortDay = (day: Day) => format.day(day, 'short');

  return (
    <Group caption={t('charts.perWeek')}>
      <View className="gap-3 p-4">
        <Text variant="caption">{t('charts.harvestAxis')}</Text>
        <View className="flex-row gap-2">
          <View aria-hidden className="-mt-2 items-end justify-between" style={AXIS}>
            {[...marks].reverse().map((kg) => (
              <Text key={kg} variant="caption">
                {format.number(kg)}
              </Text>
            ))}
          </View>
          <View className="flex-1">
            <Svg aria-hidden width="100%" height={HEIGHT}>
              {marks.map((kg) => (
                <Line
                  key={kg}
                  x2="100%"
                  y1={yOf(kg)}
                  y2={yOf(kg)}
                  stroke={palette.edge}
                  strokeOpacity={kg === 0 ? 1 : 0.35}
                />
              ))}
              {weeks.map(({ start, grams }, index) => (
                <Rect
                  key={start}
                  x={`${index * column}%`}
                  y={yOf(grams / 1000)}
                  width={`${column * BAR_SHARE}%`}
                  height={yOf(0) - yOf(grams / 1000)}
                  fill={palette.brand}
                />
              ))}
            </Svg>
            <View className="absolute inset-0 flex-row">
              {weeks.map(({ start, grams }) => (
                <View
                  key={start}
                  accessible
                  role="img"
                  aria-label={`${t('charts.weekOf', { day: shortDay(start) })}, ${format.kilograms(grams)}`}
                  style={{ width: `${column}%` }}
                />
              ))}
            </View>
            <View aria-hidden className="flex-row">
              {weeks
                .filter((_, index) => index % weeksALabel === 0)
                .map(({ start }) => (
                  <Text
                    key={start}
                    variant="caption"
                    className="w-1/4 border-l border-edge pl-1 pt-1"
                  >
                    {shortDay(start)}
                  </Text>
                ))}
            </View>
            <Text aria-hidden variant="caption" className="pt-1 text-center">
              {t('charts.weekAxis')}
            </Text>
          </View>
        </View>
        <Text variant="secondary" tone="ink">
          {t('charts.bestWeek', {
            weight: format.kilograms(best.grams),
            day: shortDay(best.start),
          })}
        </Text>
      </View>
    </Group>
  );
}
