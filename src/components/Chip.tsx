import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => unknown;
  selected?: boolean;
  icon?: IconName;
  /** A chip that only turns something on and off is a checkbox. */
  role?: 'button' | 'checkbox';
  accessibleName?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  role = 'button',
  accessibleName,
}: Props) {
  const tone = selected ? 'onbrand' : 'ink';
  return (
    <Tappable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'checkbox' ? selected : undefined}
      onPress={onPress}
      className="min-h-12 min-w-12 justify-center active:opacity-70"
    >
      <View
        className={`min-h-10 flex-row items-center justify-center gap-1.5 rounded-chip border px-3 ${selected ? 'border-brand bg-brand' : 'border-line bg-card'}`}
      >
        {icon && <Icon name={icon} size={16} colour={tone} />}
        <Text variant="secondary" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

/** One scrolling line of chips, as wide as the screen. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
