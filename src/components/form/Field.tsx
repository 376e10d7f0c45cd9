import { use, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { useT } from '@/core/i18n';

import { Notice } from '../Notice';
import { RevealContext } from '../Page';
import { Text } from '../Text';
import { RefusalsContext } from './formContexts';

export interface FieldProps {
  label: string;
  optional?: boolean | undefined;
  hint?: string | undefined;
  error?: string | undefined;
}

export const inputBox = (error?: string) =>
  `min-h-12 flex-row items-center gap-2 rounded-control border bg-card px-3 web:has-[:focus-visible]:[box-shadow:0_0_0_2px_currentColor] ${error ? 'border-danger web:text-danger' : 'border-edge web:text-brand'}`;

/** Scrolls to the view when it has an error, and again whenever a save is refused. */
function useShownWhenAtFault(error: string | undefined) {
  const view = useRef<View>(null);
  const reveal = use(RevealContext);
  const refusals = use(RefusalsContext);
  const show = useEffectEvent(() => view.current && reveal?.(view.current));
  useEffect(() => {
    if (error) show();
  }, [error, refusals]);
  return view;
}

/** Label above, error below. */
export function Field({
  label,
  optional,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  const t = useT();
  const view = useShownWhenAtFault(error);
  return (
    <View ref={view} collapsable={false} className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="label">{label}</Text>
        {optional && <Text variant="caption">{t('common.optional')}</Text>}
      </View>
      {children}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
      <Notice tone="danger" message={error} />
    </View>
  );
}
