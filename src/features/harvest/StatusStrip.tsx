import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/icons';
import { useAnnouncement } from '@/components/Notice';
import { Text } from '@/components/Text';

export interface Status {
  icon: IconName;
  title: string;
  detail: string;
  warns?: boolean;
  action?: { label: string; act: () => Promise<unknown> } | undefined;
}

interface Props {
  status: Status;
  run: (act: () => Promise<unknown>) => unknown;
}

/** What happened last, where the eye rests between two finds. */
export function StatusStrip({ status: { icon, title, detail, warns, action }, run }: Props) {
  useAnnouncement(`${title}. ${detail}`);
  return (
    <View className="flex-row items-center gap-2">
      <View className="size-9 items-center justify-center rounded-chip bg-soft">
        <Icon name={icon} size={20} />
      </View>
      <View role="status" className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="caption" tone={warns ? 'warning' : 'muted'}>
          {detail}
        </Text>
      </View>
      {action && <Button kind="outline" label={action.label} onPress={() => run(action.act)} />}
    </View>
  );
}
