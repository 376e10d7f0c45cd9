import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Group } from '@/components/Group';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { usePalette, type Colour } from '@/core/theme';

import { axisMarks } from './series';

const BAR_HEIGHT = 14;

interface Props {
  title: string;
  /** One for each bar of a row. */
  axes: { label: string; colour: Colour }[];
  rows: { label: string; bars: { value: number; text: string; colour?: Colour }[] }[];
}

/** Bars lie on their side, so that long names and every value are real text at any text size. */
export function BarChart({ title, axes, rows }: Props) {
  const palette = usePalette();
  const format = useFormat();
  const scales = axes.map((axis, index) => {
    const marks = axisMarks(Math.max(...rows.map(({ bars }) => bars[index]?.value ?? 0)));
    return { ...axis, end: Math.max(...marks) };
  });
  return (
    <Group caption={title}>
      <View className="gap-2 p-4">
        {rows.map(({ label, bars }, row) => (
          <View
            key={row}
            accessible
            role="img"
            className="flex-row items-center gap-2"
            aria-label={[label, ...bars.map(({ text }) => text)].join(', ')}
          >
            <Text variant="secondary" className="w-[36%]">
              {label}
            </Text>
            <View className="flex-1">
              {scales.map(({ end, colour }, index) => (
                <View key={index} className="flex-row items-center gap-2">
                  <View className="flex-1 border-l border-edge">
                    <Svg width="100%" height={BAR_HEIGHT}>
                      <Rect
                        width={`${(100 * (bars[index]?.value ?? 0)) / end}%`}
                        height={BAR_HEIGHT}
                        fill={palette[bars[index]?.colour ?? colour]}
                      />
                    </Svg>
                  </View>
                  <Text variant="label" className="w-[72px] text-right">
                    {bars[index]?.text}
                  </Text>
                </View>
              ))}
            </View>
          </View>
        ))}
        {scales.map(({ label, colour, end }) => (
          <View key={label} aria-hidden className="flex-row gap-2">
            <View className="w-[36%] flex-row items-center gap-1">
              {scales.length > 1 && (
                <View className="size-2" style={{ backgroundColor: palette[colour] }} />
              )}
              <Text variant="caption" className="shrink">
                {label}
              </Text>
            </View>
            <View className="mr-20 flex-1 flex-row justify-between border-t border-edge">
              <Text variant="caption">{format.number(0)}</Text>
              <Text variant="caption">{format.number(end)}</Text>
            </View>
          </View>
        ))}
      </View>
    </Group>
  );
}
