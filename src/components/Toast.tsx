import { View } from 'react-native';
import { create } from 'zustand';

import { i18n, useT } from '@/core/i18n';
import { failureText } from '@/core/problemText';

import { Button } from './Button';
import { FadingIn } from './FadingIn';
import { useAnnouncement } from './Notice';
import { Text } from './Text';

const SHOWN_MS = 3000;
const SHOWN_WITH_UNDO_MS = 8000;
const FLOATING = { position: 'absolute', left: 16, right: 16, bottom: 8 } as const;

interface Toast {
  message: string;
  undo: (() => Promise<unknown>) | undefined;
}

const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));
let timer: ReturnType<typeof setTimeout> | undefined;

export const hideToast = (): void => useToast.setState({ toast: null });

export function showToast(message: string, undo?: Toast['undo']): void {
  useToast.setState({ toast: { message, undo } });
  clearTimeout(timer);
  timer = setTimeout(hideToast, undo ? SHOWN_WITH_UNDO_MS : SHOWN_MS);
}

/** For an action that has no form to show its failure in. */
export const toastFailure = (error: unknown): void => showToast(failureText(i18n.t, error));

export function ToastHost() {
  const t = useT();
  const toast = useToast((state) => state.toast);
  const undo = toast?.undo;
  useAnnouncement(toast?.message);
  return (
    <View role="status" pointerEvents={undo ? 'auto' : 'none'} style={FLOATING}>
      {toast && (
        <FadingIn>
          <View className="min-h-12 flex-row items-center gap-2 rounded-control bg-ink p-1 pl-4">
            <Text variant="secondary" tone="page" className="flex-1 py-2">
              {toast.message}
            </Text>
            {undo && (
              <Button
                kind="outline"
                label={t('common.undo')}
                onPress={() => {
                  hideToast();
                  undo().catch(toastFailure);
                }}
              />
            )}
          </View>
        </FadingIn>
      )}
    </View>
  );
}
