import { TextInput, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { useT } from '@/core/i18n';
import { usePalette } from '@/core/theme';

export function SearchBox({
  query,
  onChange,
}: {
  query: string;
  onChange: (text: string) => void;
}) {
  const t = useT();
  const { muted } = usePalette();
  return (
    <View className="mx-4 mt-2 min-h-12 flex-row items-center gap-2 rounded-control border border-edge bg-card px-3">
      <Icon name="search" size={18} colour="muted" />
      <TextInput
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        aria-label={t('common.search')}
        placeholder={t('notebook.searchHint')}
        placeholderTextColor={muted}
        value={query}
        onChangeText={onChange}
        className="min-w-0 flex-1 py-3 font-regular text-[16px] text-ink web:outline-none"
      />
    </View>
  );
}
