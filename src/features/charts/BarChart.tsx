import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Group } from '@/components/Group';
import { Text } from '@/components/Text';
import { usePalette, type Colour } from '@/core/theme';

const BAR_HEIGHT = 12;

interface Bar {
  value: number;
  text: string;
  colour?: Colour;
}

interface Props {
  title: string;
  /** Bars at the same index share a scale. */
  rows: { label: string; bars: Bar[] }[];
}

/** Bars lie on their side, so that every label and value is real text at any text size. */
export function BarChart({ title, rows }: Props) {
  const palette = usePalette();
  const longest = (index: number) =>
    Math.max(1, ...rows.map(({ bars }) => bars[index]?.value ?? 0));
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
            <Text variant="secondary" className="w-20">
              {label}
            </Text>
            <View className="flex-1">
              {bars.map(({ value, text, colour = 'brand' }, index) => (
                <View key={index} className="flex-row items-center gap-2">
                  <View className="flex-1 border-l border-edge">
                    <Svg width="100%" height={BAR_HEIGHT}>
                      <Rect
                        width={`${(100 * value) / longest(index)}%`}
                        height={BAR_HEIGHT}
                        rx={2}
                        fill={palette[colour]}
                      />
                    </Svg>
                  </View>
                  <Text variant="label" className="w-20 text-right">
                    {text}
                  </Text>
                </View>
              ))}
            </View>
          </View>
        ))}
      </View>
    </Group>
  );
}
