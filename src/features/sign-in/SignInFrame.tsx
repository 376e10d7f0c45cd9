import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { Button } from '@/components/Button';
import { SubmitContext } from '@/components/form/formContexts';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useT } from '@/core/i18n';

import { SessionEnded } from './SessionEnded';

interface Props {
  action: string;
  submit: () => void;
  busy: boolean;
  failure: string | undefined;
  children: ReactNode;
}

/** What the steps of signing in have in common. */
export function SignInFrame({ action, submit, busy, failure, children }: Props) {
  const t = useT();
  return (
    <Screen
      kind="root"
      title={t('common.appName')}
      dock={
        <>
          <Notice tone="danger" message={failure} />
          <Button label={action} disabled={busy} onPress={submit} />
        </>
      }
    >
      <SubmitContext value={submit}>
        <Page>
          <View className="items-center gap-3 px-4 py-2">
            <AppIcon />
            <Text tone="muted" className="text-center">
              {t('signIn.tagline')}
            </Text>
          </View>
          <SessionEnded />
          {children}
        </Page>
      </SubmitContext>
    </Screen>
  );
}
