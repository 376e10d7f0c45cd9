import { Text as NativeText, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/icons';
import { useAnnouncement } from '@/components/Notice';
import { Text } from '@/components/Text';

import { useRoom } from './KeypadLayout';

export interface Status {
  icon: IconName;
  /** A bag's label, in place of the icon and the title. */
  label?: string | undefined;
  title: string;
  detail: string;
  warns?: boolean;
  action?: { label: string; act: () => Promise<unknown> } | undefined;
}

interface Props {
  status: Status;
  run: (act: () => Promise<unknown>) => unknown;
}

/** Large enough to copy onto a bag at arm's length. */
function BagLabel({ label, title }: { label: string; title: string }) {
  const large = useRoom() === 'tall' ? 'text-[56px] leading-[64px]' : 'text-[40px] leading-[48px]';
  return (
    <NativeText
      aria-label={title}
      role="img"
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      className={`max-w-[55%] font-strong text-ink ${label.length > 4 ? 'text-[32px] leading-[48px]' : large}`}
    >
      {label}
    </NativeText>
  );
}

/** What happened last, where the eye rests between two finds. */
export function StatusStrip({ status, run }: Props) {
  const { icon, label, title, detail, warns, action } = status;
  useAnnouncement(`${title}. ${detail}`);
  return (
    <View className="min-h-12 flex-row items-center gap-2">
      <View role="status" className="flex-1 flex-row items-center gap-2">
        {label ? (
          <BagLabel label={label} title={title} />
        ) : (
          <View className="size-9 items-center justify-center rounded-chip bg-soft">
            <Icon name={icon} size={20} colour={warns ? 'warning' : 'brand'} />
          </View>
        )}
        <View className="flex-1">
          {!label && <Text variant="label">{title}</Text>}
          <Text variant="caption" tone={warns ? 'warning' : 'muted'}>
            {detail}
          </Text>
        </View>
      </View>
      {action && (
        <Button
          kind="outline"
          className="max-w-[45%]"
          label={action.label}
          onPress={() => run(action.act)}
        />
      )}
    </View>
  );
}
