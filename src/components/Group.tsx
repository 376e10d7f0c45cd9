import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function Heading({ children, aside }: { children: string; aside?: string | undefined }) {
  return (
    <View className="max-w-full flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Text role="heading" aria-level={2} variant="label" tone="muted" className="shrink">
        {children}
      </Text>
      {aside ? <Text variant="secondary">{aside}</Text> : null}
    </View>
  );
}

/** Rows under a small caption, for settings and for an entry's details. */
export function Group({ caption, children }: { caption?: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      {caption ? <Heading>{caption}</Heading> : null}
      <View className="overflow-hidden rounded-card border border-line bg-card">
        {Children.toArray(children).map((row, index) => (
          <View key={index} className={index > 0 ? 'border-t border-line' : ''}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

interface RowProps {
  label: string;
  value?: string | null | undefined;
  /** Small, on a line of its own. */
  detail?: string | null | undefined;
  icon?: IconName;
  danger?: boolean;
  onPress?: (() => unknown) | undefined;
}

export function GroupRow({ label, value, detail, icon, danger, onPress }: RowProps) {
  const Box = onPress ? Tappable : View;
  return (
    <Box
      {...(onPress && { role: 'button', onPress })}
      className={`min-h-14 flex-row items-center gap-3 px-4 py-2 ${onPress ? 'active:bg-soft' : ''}`}
    >
      {icon && <Icon name={icon} colour={danger ? 'danger' : 'brand'} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text tone={danger ? 'danger' : onPress ? 'ink' : 'muted'} className="max-w-full">
          {label}
        </Text>
        {value ? (
          <Text tone={onPress ? 'muted' : 'ink'} className="max-w-full">
            {value}
          </Text>
        ) : null}
        {detail ? (
          <Text variant="secondary" className="w-full">
            {detail}
          </Text>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-right" size={18} colour="muted" />}
    </Box>
  );
}
