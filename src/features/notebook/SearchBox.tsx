import { TextInput, View } from 'react-native';

import { inputBox } from '@/components/form/Field';
import { useAutoFocus } from '@/components/form/useAutoFocus';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useT } from '@/core/i18n';

export function SearchBox({
  query,
  onChange,
}: {
  query: string;
  onChange: (text: string) => void;
}) {
  const t = useT();
  const focus = useAutoFocus();
  return (
    <View className="mx-4 mt-2 gap-1">
      <View className={inputBox()}>
        <Icon name="search" size={18} colour="muted" />
        <TextInput
          {...focus}
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          aria-label={t('common.search')}
          value={query}
          onChangeText={onChange}
          className="min-w-0 flex-1 py-3 font-regular text-[16px] text-ink web:outline-none"
        />
      </View>
      {/* Not a placeholder, which cannot wrap. */}
      <Text variant="caption">{t('notebook.searchHint')}</Text>
    </View>
  );
}
