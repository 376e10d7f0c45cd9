import '@/components/browserAccess';
import '@/components/browserBack';
import '@/core/global.css';

import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { useT } from '@/core/i18n';
import { NewerFormatError } from '@/db/format';
import { prepareForOffline } from '@/services/offline';
import { watchPresence } from '@/stores/presence';
import { keepRevoking } from '@/stores/revocations';
import { resumeSession, useSession } from '@/stores/session';

import { Appearance } from './Appearance';
import { Trouble } from './Trouble';
import { useFontsReady } from './useFontsReady';

void SplashScreen.preventAutoHideAsync();

function CannotOpen({ error }: { error: unknown }) {
  const t = useT();
  return (
    <Trouble
      message={t(error instanceof NewerFormatError ? 'common.newerFormat' : 'common.cannotOpen')}
      action={t('common.retry')}
      onPress={resumeSession}
    />
  );
}

export function AppShell() {
  const fontsReady = useFontsReady();
  const session = useSession();
  const ready = fontsReady && session.status !== 'starting';

  useEffect(() => {
    void resumeSession();
    return watchPresence();
  }, []);
  useEffect(() => keepRevoking(), []);
  // Not sooner: on a weak signal, fetching the rest of the app would hold up the sign-in.
  const isSignedIn = session.status === 'signedIn';
  useEffect(() => {
    if (isSignedIn) prepareForOffline();
  }, [isSignedIn]);
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  return (
    <Appearance>
      {ready && session.status === 'failed' && <CannotOpen error={session.error} />}
      {ready && session.status !== 'failed' && (
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={session.status === 'signedIn'}>
            <Stack.Screen name="(user)" />
          </Stack.Protected>
          <Stack.Protected guard={session.status === 'signedOut'}>
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
        </Stack>
      )}
    </Appearance>
  );
}
