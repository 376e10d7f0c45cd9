import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/icons';
import { Tappable } from '@/components/Tappable';
import { GrowsLess, Text } from '@/components/Text';

interface Props {
  icon: IconName;
  /** Read out before the facts. */
  name: string;
  fact: string;
  /** Follows the fact, and gives way when the fact is long. */
  dog?: string | undefined;
  hint?: string | undefined;
  warns?: boolean;
  /** Left out where the facts cannot be changed. */
  onPress: (() => void) | undefined;
}

/** Two short lines about the find, which open the way to change them. */
export function FactRow({ icon, name, fact, dog, hint, warns, onPress }: Props) {
  const tone = warns ? 'warning' : 'ink';
  const label = [name, fact, dog, hint].filter(Boolean).join(', ');
  const press = useLatestCallback(() => onPress?.());
  const opens = onPress !== undefined;
  const Box = opens ? Tappable : View;
  return (
    <Box
      {...(opens && { role: 'button', 'aria-label': label, onPress: press })}
      className={`min-h-12 flex-1 flex-row items-center gap-2 pl-3 pr-1 ${opens ? 'active:bg-soft' : ''}`}
    >
      <Icon name={icon} size={20} colour={warns ? 'warning' : 'brand'} />
      <GrowsLess>
        <View className="flex-1">
          <View className="flex-row gap-2">
            <Text
              variant="label"
              tone={tone}
              numberOfLines={dog ? 2 : 1}
              className={dog ? 'max-w-[70%]' : 'shrink'}
            >
              {fact}
            </Text>
            {dog ? (
              <View className="flex-1 flex-row items-center gap-1">
                <Icon name="paw-print" size={14} />
                <Text variant="label" numberOfLines={1} className="shrink">
                  {dog}
                </Text>
              </View>
            ) : null}
          </View>
          {hint ? (
            <Text variant="caption" tone={warns ? 'warning' : 'muted'} numberOfLines={2}>
              {hint}
            </Text>
          ) : null}
        </View>
      </GrowsLess>
      {opens && <Icon name="chevron-right" size={18} colour="muted" />}
    </Box>
  );
}
