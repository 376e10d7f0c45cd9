import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/icons';
import { Text } from '@/components/Text';

interface Props {
  icon: IconName;
  caption: string;
  /** Drawn with a dashed ring, for what never took effect. */
  faint?: boolean;
  last?: boolean;
  children: ReactNode;
}

/** One stop on a timeline. */
export function Moment({ icon, caption, faint, last, children }: Props) {
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <View
          className={`size-8 items-center justify-center rounded-full border bg-card ${faint ? 'border-dashed border-edge' : 'border-line'}`}
        >
          <Icon name={icon} size={16} colour={faint ? 'muted' : 'brand'} />
        </View>
        {!last && <View className="w-0.5 flex-1 bg-line" />}
      </View>
      <View className={`flex-1 items-start gap-1 ${last ? '' : 'pb-5'}`}>
        <Text variant="secondary">{caption}</Text>
        {children}
      </View>
    </View>
  );
}
