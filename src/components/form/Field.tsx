import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useT } from '@/core/i18n';

import { Notice } from '../Notice';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  optional?: boolean | undefined;
  hint?: string | undefined;
  error?: string | undefined;
}

export const inputBox = (error?: string) =>
  `min-h-12 flex-row items-center gap-2 rounded-control border bg-card px-3 web:has-[:focus-visible]:ring-2 ${error ? 'border-danger web:ring-danger' : 'border-edge web:ring-brand'}`;

/** Label above, error below. */
export function Field({
  label,
  optional,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  const t = useT();
  return (
    <View className="gap-1.5">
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
