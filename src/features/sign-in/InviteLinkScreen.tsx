import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { toastFailure } from '@/components/Toast';
import { useT } from '@/core/i18n';
import { hostOf, readInviteCode, readServerAddress } from '@/domain/addresses';
import { CAN_CHOOSE_SERVER, presetServer } from '@/services/serverUrl';
import { signOut, useSession } from '@/stores/session';
import { chooseServer } from '@/stores/settings';

function useInviteInLink() {
  const params = useLocalSearchParams<{ server?: string; code?: string }>();
  const code = readInviteCode(String(params.code ?? ''));
  const named = CAN_CHOOSE_SERVER && params.server ? String(params.server) : presetServer();
  const server = named === presetServer() ? named : readServerAddress(named ?? '').server;
  return code && server ? { server, code } : null;
}

function ToSignIn({ server, code }: { server: string; code: string }) {
  useEffect(() => {
    // Until it is stored, only this address holds the invite.
    void chooseServer(server, code).then(() => router.replace('/sign-in'));
  }, [server, code]);
  return null;
}

/** Where an invite's link or QR code opens, whoever is signed in. */
export function InviteLinkScreen() {
  const t = useT();
  const invite = useInviteInLink();
  const current = useSession((state) => state.status === 'signedIn' && state.workspace.server);
  if (invite && !current) return <ToSignIn {...invite} />;
  if (invite && invite.server === current) {
    return <Redirect href={{ pathname: '/join-farm', params: { code: invite.code } }} />;
  }
  const message =
    invite && current
      ? t('phone.invite.otherServer', { host: hostOf(invite.server), current: hostOf(current) })
      : t('phone.invite.broken');
  return (
    <Screen kind="modal" title={t('phone.invite.title')}>
      <EmptyState icon="mail" message={message}>
        {invite && (
          <Button
            label={t('phone.invite.switch')}
            className="px-6"
            onPress={() => {
              void chooseServer(invite.server, invite.code);
              signOut().catch(toastFailure);
            }}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
