import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { Button } from '@/components/Button';
import { SubmitContext } from '@/components/form/formContexts';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useT } from '@/core/i18n';
import { createApi } from '@/services/api';
import { serverUrl } from '@/services/serverUrl';
import { configQuery } from '@/stores/queries';
import { useSession } from '@/stores/session';

import { ProviderButtons } from './ProviderButtons';
import { useEmailSignIn } from './useEmailSignIn';

function SignInForm() {
  const t = useT();
  const { data: config } = useQuery({
    ...configQuery(createApi({ baseUrl: serverUrl() })),
    gcTime: 0,
  });
  const expired = useSession((session) => session.status === 'signedOut' && session.expired);
  const { form, sentTo, submit, startOver, busy, failure } = useEmailSignIn();
  return (
    <Screen
      kind="root"
      title={t('common.appName')}
      dock={
        <>
          <Notice tone="danger" message={failure} />
          <Button
            label={t(sentTo ? 'signIn.signIn' : 'signIn.sendCode')}
            disabled={busy}
            onPress={submit}
          />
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
          <Notice message={expired && t('signIn.expired')} />
          {sentTo ? (
            <>
              <TextField
                key="code"
                label={t('signIn.code')}
                hint={t(config?.sendsMail === false ? 'signIn.codePrinted' : 'signIn.codeSent', {
                  email: sentTo,
                })}
                inputMode="numeric"
                autoComplete="one-time-code"
                autoFocus
                submits
                {...form.field('code')}
              />
              <Button kind="quiet" label={t('signIn.otherEmail')} onPress={startOver} />
            </>
          ) : (
            <>
              <ProviderButtons providers={config?.providers ?? []} />
              <TextField
                label={t('signIn.email')}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                submits
                {...form.field('email')}
              />
            </>
          )}
        </Page>
      </SubmitContext>
    </Screen>
  );
}

export function SignInScreen() {
  // The app's own query client belongs to a user, and there is none yet.
  const [client] = useState(() => new QueryClient());
  return (
    <QueryClientProvider client={client}>
      <SignInForm />
    </QueryClientProvider>
  );
}
