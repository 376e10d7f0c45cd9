import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';

import { Group } from './Group';
import { Text } from './Text';

/** A letter's width, with room for text up to this much larger than usual. */
const LETTER = { head: 8.5, body: 11, scale: 1.3 };
const WIDEST_COLUMN = 160;
const GUTTER = 12;

const longestWord = (text = '') => Math.max(...text.split(' ').map(({ length }) => length));

interface Props {
  caption: string;
  columns: readonly string[];
  /** A name, then its figures. */
  rows: readonly (readonly string[])[];
  foot?: readonly string[];
}

interface RowProps {
  cells: readonly string[];
  widths: readonly number[];
  kind: 'head' | 'body' | 'foot';
}

function Row({ cells, widths, kind }: RowProps) {
  const variant = ({ head: 'caption', body: 'secondary', foot: 'label' } as const)[kind];
  return (
    <View
      role="row"
      className={`flex-row items-center gap-1 px-3 py-2 ${kind === 'head' ? '' : 'border-t border-line'}`}
    >
      {cells.map((cell, index) => (
        <View
          key={index}
          role={kind === 'head' ? 'columnheader' : index === 0 ? 'rowheader' : 'cell'}
          style={{ flex: widths[index] }}
        >
          <Text
            variant={variant}
            tone={kind === 'head' ? 'muted' : 'ink'}
            className={index > 0 ? 'text-right' : ''}
          >
            {cell}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Figures in columns. It scrolls sideways when they do not fit. */
export function DataTable({ caption, columns, rows, foot }: Props) {
  const { fontScale } = useWindowDimensions();
  const body = foot ? [...rows, foot] : rows;
  // Each column holds its longest word, so that no word or figure is broken.
  const widths = columns.map((title, index) => {
    const cells = body.map((row) => longestWord(row[index]) * LETTER.body);
    return Math.min(WIDEST_COLUMN, Math.max(longestWord(title) * LETTER.head, ...cells));
  });
  const width =
    widths.reduce((sum, one) => sum + one + 4, 2 * GUTTER) * Math.max(1, fontScale / LETTER.scale);
  return (
    <Group caption={caption}>
      <ScrollView
        horizontal
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        contentContainerStyle={{ width, minWidth: '100%' }}
      >
        <View role="table" aria-label={caption} className="flex-1">
          <Row kind="head" cells={columns} widths={widths} />
          {rows.map((cells, index) => (
            <Row key={index} kind="body" cells={cells} widths={widths} />
          ))}
          {foot && <Row kind="foot" cells={foot} widths={widths} />}
        </View>
      </ScrollView>
    </Group>
  );
}
