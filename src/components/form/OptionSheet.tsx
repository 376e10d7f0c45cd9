import { useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { useT } from '@/core/i18n';
import { searchText } from '@/core/searchText';

import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import type { Option } from './Segments';
import { TextField } from './TextField';

const SEARCH_ABOVE = 15;

interface Props<Value> {
  title: string;
  options: readonly Option<Value>[];
  chosen: readonly Value[];
  onPick: (value: Value) => void;
  onClose: () => void;
  /** Makes it a list of checkboxes, closed by what is docked here. */
  dock?: ReactNode;
}

export function OptionSheet<Value>({
  title,
  options,
  chosen,
  onPick,
  onClose,
  dock,
}: Props<Value>) {
  const t = useT();
  const [query, setQuery] = useState('');
  const words = searchText(query).split(' ');
  const matching = options.filter(({ label, detail = '' }) => {
    const text = searchText(`${label} ${detail}`);
    return words.every((word) => text.includes(word));
  });
  return (
    <Sheet title={title} onClose={onClose} dock={dock}>
      {options.length > SEARCH_ABOVE && (
        <View className="gap-2 px-4 pt-4">
          <TextField
            label={t('common.search')}
            autoCorrect={false}
            value={query}
            onChange={setQuery}
          />
          <Notice message={matching.length === 0 && t('input.noMatch')} />
        </View>
      )}
      <FlatList
        role={dock ? 'group' : 'radiogroup'}
        aria-label={title}
        data={matching}
        extraData={chosen}
        initialNumToRender={SEARCH_ABOVE}
        keyExtractor={({ value }) => String(value)}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 p-4"
        renderItem={({ item: { value, label, detail } }) => (
          <Tappable
            role={dock ? 'checkbox' : 'radio'}
            aria-checked={chosen.includes(value)}
            onPress={() => onPick(value)}
            className="min-h-14 flex-row items-center gap-3 rounded-control border border-line bg-card px-4 py-2 active:bg-soft"
          >
            <View className="flex-1">
              <Text>{label}</Text>
              {detail ? <Text variant="secondary">{detail}</Text> : null}
            </View>
            {chosen.includes(value) && <Icon name="check" />}
          </Tappable>
        )}
      />
    </Sheet>
  );
}
