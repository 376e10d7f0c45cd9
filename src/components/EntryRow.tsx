import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useT } from '@/core/i18n';
import type { Colour } from '@/core/theme';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Tappable } from './Tappable';
import { Text } from './Text';

const MAX_CHIPS = 4;

interface Props {
  icon: IconName | ReactElement;
  iconColour?: Colour;
  title: string;
  /** Small, at the right of the title: a time or a date. */
  aside?: string | undefined;
  chips?: readonly (string | null | undefined)[];
  notes?: string | null | undefined;
  unsent?: boolean;
  /** Changed since it was logged. */
  edited?: boolean;
  /** For a row that folds others. */
  expanded?: boolean | undefined;
  onPress?: (() => unknown) | undefined;
  children?: ReactNode;
}

export function EntryRow(props: Props) {
  const { icon, iconColour = 'brand', title, aside, notes, unsent, expanded, onPress } = props;
  const t = useT();
  const chips = (props.chips ?? []).filter(Boolean).slice(0, MAX_CHIPS);
  const Box = onPress ? Tappable : View;
  return (
    <Box
      {...(onPress && { role: 'button', 'aria-expanded': expanded, onPress })}
      className={`min-h-16 flex-row gap-3 rounded-control border border-line bg-card p-3 ${onPress ? 'active:opacity-70' : ''}`}
    >
      {typeof icon === 'string' ? (
        <View className="size-10 items-center justify-center rounded-chip border border-line bg-page">
          <Icon name={icon} colour={iconColour} />
        </View>
      ) : (
        icon
      )}
      <View className="flex-1 justify-center gap-1">
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="strong" className="max-w-full">
              {title}
            </Text>
            {aside ? <Text variant="secondary">{aside}</Text> : null}
          </View>
          {props.edited && (
            <View accessible role="img" aria-label={t('history.edited')}>
              <Icon name="pencil" size={14} colour="muted" />
            </View>
          )}
          {unsent && (
            <View accessible role="img" aria-label={t('common.unsent')}>
              <Icon name="cloud-upload" size={16} colour="muted" />
            </View>
          )}
          {expanded !== undefined && (
            <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={18} colour="muted" />
          )}
        </View>
        {chips.length > 0 && (
          <View className="flex-row flex-wrap gap-1">
            {chips.map((chip, index) => (
              <Text
                key={index}
                variant="secondary"
                tone="ink"
                numberOfLines={2}
                className="max-w-full overflow-hidden rounded-chip bg-soft px-2"
              >
                {chip}
              </Text>
            ))}
          </View>
        )}
        {notes ? (
          <Text variant="secondary" numberOfLines={2}>
            {notes}
          </Text>
        ) : null}
        {props.children}
      </View>
    </Box>
  );
}
