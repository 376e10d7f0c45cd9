import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';

import { Group } from './Group';
import { Text } from './Text';

const NAME_WIDTH = 100;
const FIGURE_WIDTH = 64;

interface Props {
  caption: string;
  columns: readonly string[];
  /** A name, then its figures. */
  rows: readonly (readonly string[])[];
  foot?: readonly string[];
}

function Row({ cells, kind }: { cells: readonly string[]; kind: 'head' | 'body' | 'foot' }) {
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
          style={{ flex: index === 0 ? NAME_WIDTH : FIGURE_WIDTH }}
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
  const width = (NAME_WIDTH + FIGURE_WIDTH * (columns.length - 1)) * fontScale;
  return (
    <Group caption={caption}>
      <ScrollView
        horizontal
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        contentContainerStyle={{ width, minWidth: '100%' }}
      >
        <View role="table" aria-label={caption} className="flex-1">
          <Row kind="head" cells={columns} />
          {rows.map((cells, index) => (
            <Row key={index} kind="body" cells={cells} />
          ))}
          {foot && <Row kind="foot" cells={foot} />}
        </View>
      </ScrollView>
    </Group>
  );
}
