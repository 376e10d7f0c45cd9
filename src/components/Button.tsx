import useLatestCallback from 'use-latest-callback';

import type { Colour } from '@/core/theme';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Tappable } from './Tappable';
import { Text } from './Text';

const KINDS = {
  primary: { box: 'min-h-14 bg-brand', tone: 'onbrand' },
  secondary: { box: 'min-h-14 border border-line bg-soft', tone: 'brand' },
  outline: { box: 'min-h-12 border border-edge bg-card', tone: 'brand' },
  quiet: { box: 'min-h-12', tone: 'brand' },
  danger: { box: 'min-h-12 border border-danger', tone: 'danger' },
} as const;

export type ButtonKind = keyof typeof KINDS;

interface Props {
  label: string;
  onPress: () => unknown;
  kind?: ButtonKind;
  icon?: IconName;
  disabled?: boolean;
  /** For its place in a row, such as `flex-1`. */
  className?: string;
}

export function Button({ label, onPress, kind = 'primary', icon, disabled, className }: Props) {
  const { box, tone } = KINDS[kind];
  // A form makes new handlers at every key, which must not draw its buttons again.
  const press = useLatestCallback(onPress);
  return (
    <Tappable
      role="button"
      disabled={disabled}
      onPress={press}
      className={`flex-row items-center justify-center gap-2 rounded-control px-3 py-1 active:opacity-70 ${box} ${disabled ? 'opacity-50' : ''} ${className ?? ''}`}
    >
      {icon && <Icon name={icon} size={20} colour={tone} />}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  colour?: Colour;
  disabled?: boolean;
  /** For a stepper; see `Tappable`. */
  repeats?: boolean;
}

export function IconButton(props: IconButtonProps) {
  const { label, icon, onPress, colour = 'ink', disabled, repeats } = props;
  const press = useLatestCallback(onPress);
  return (
    <Tappable
      role="button"
      aria-label={label}
      repeats={repeats}
      disabled={disabled}
      onPress={press}
      className={`size-12 items-center justify-center rounded-control active:bg-soft ${disabled ? 'opacity-30' : ''}`}
    >
      <Icon name={icon} colour={colour} />
    </Tappable>
  );
}
