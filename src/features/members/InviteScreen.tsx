import { setStringAsync } from 'expo-clipboard';
import { Redirect, useLocalSearchParams } from 'expo-router';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useT } from '@/core/i18n';
import { inviteLink, isLoopback } from '@/domain/addresses';
import { tidyInviteCode } from '@/domain/farm';
import { useWorkspace } from '@/stores/workspace';

import { QrCode } from './QrCode';

/** An invite as a QR code and a link, both of which carry the server's address. */
export function InviteScreen() {
  const t = useT();
  const { server } = useWorkspace();
  const code = tidyInviteCode(String(useLocalSearchParams().code ?? '')).slice(0, 20);
  const link = inviteLink(server, code);
  if (!code) return <Redirect href="/" />;

  async function copy() {
    const copied = await setStringAsync(link).catch(() => false);
    showToast(t(copied ? 'phone.invite.copied' : 'members.notCopied'));
  }

  return (
    <Screen
      title={t('phone.invite.title')}
      dock={<Button label={t('phone.invite.copy')} onPress={copy} />}
    >
      <Page>
        <Text tone="muted" className="text-center">
          {t('phone.invite.scan')}
        </Text>
        <QrCode text={link} label={t('phone.invite.qrCode')} />
        <Text variant="title" className="text-center">
          {code}
        </Text>
        <Text variant="secondary" tone="muted" className="text-center" selectable>
          {link}
        </Text>
        <Notice
          tone="warning"
          message={isLoopback(new URL(server).hostname) && t('phone.invite.localOnly')}
        />
      </Page>
    </Screen>
  );
}
