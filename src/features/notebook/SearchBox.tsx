import { TextInput, View } from 'react-native';

import { inputBox } from '@/components/form/Field';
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
    <View className={`mx-4 mt-2 ${inputBox()}`}>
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
