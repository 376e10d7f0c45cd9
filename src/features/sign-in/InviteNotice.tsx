import { Platform } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useT } from '@/core/i18n';
import { hostOf, phoneInviteLink } from '@/domain/addresses';
import { useAwaitedInvite } from '@/stores/settings';

// One build serves any address, so it cannot claim a farm's https links as its own.
const isPhoneBrowser = () => Platform.OS === 'web' && navigator.maxTouchPoints > 0;

export function InviteNotice({ server }: { server: string }) {
  const t = useT();
  const code = useAwaitedInvite(server);
  if (!code) return null;
  return (
    <>
      <Notice
        message={`${t('phone.invite.invited', { host: hostOf(server) })} ${t('phone.invite.signInFirst')}`}
      />
      {isPhoneBrowser() && (
        <Button
          kind="outline"
          label={t('phone.invite.openApp')}
          onPress={() => window.location.assign(phoneInviteLink(server, code))}
        />
      )}
    </>
  );
}
