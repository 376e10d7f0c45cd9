import '@/components/browserAccess';
import '@/components/browserBack';
import '@/core/global.css';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { SourceSerif4_500Medium } from '@expo-google-fonts/source-serif-4/500Medium';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useT } from '@/core/i18n';
import { NewerFormatError } from '@/db/format';
import { prepareForOffline } from '@/services/offline';
import { watchPresence } from '@/stores/presence';
import { keepRevoking } from '@/stores/revocations';
import { resumeSession, useSession } from '@/stores/session';

import { Appearance } from './Appearance';
import { Trouble } from './Trouble';

const FONTS = { Inter_400Regular, Inter_600SemiBold, SourceSerif4_500Medium };
const FILL = { flex: 1 };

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
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const session = useSession();
  const ready = (fontsLoaded || fontError !== null) && session.status !== 'starting';

  useEffect(() => {
    prepareForOffline();
    void resumeSession();
    return watchPresence();
  }, []);
  useEffect(() => keepRevoking(), []);
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  return (
    <GestureHandlerRootView style={FILL}>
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
    </GestureHandlerRootView>
  );
}
