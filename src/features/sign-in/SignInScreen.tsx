import { QueryClient, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/Text';
import { useAndroidBack } from '@/components/useAndroidBack';
import { useT } from '@/core/i18n';
import { hostOf } from '@/domain/addresses';
import { createApi } from '@/services/api';
import { CAN_CHOOSE_SERVER, presetServer } from '@/services/serverUrl';
import { configQuery } from '@/stores/queries';
import { useSettings } from '@/stores/settings';

import { InviteNotice } from './InviteNotice';
import { ProviderButtons } from './ProviderButtons';
import { ServerStep } from './ServerStep';
import { SignInFrame } from './SignInFrame';
import { useEmailSignIn } from './useEmailSignIn';

function SignInForm({ server, changeServer }: { server: string; changeServer: () => void }) {
  const t = useT();
  // The app's own query client belongs to a user, and there is none yet.
  const [client] = useState(() => new QueryClient());
  const { data: config } = useQuery(
    { ...configQuery(createApi({ baseUrl: server })), gcTime: 0 },
    client,
  );
  const { form, sentTo, mailIsSlow, submit, startOver, ...action } = useEmailSignIn(server);
  const sent = config?.sendsMail === false ? 'signIn.codePrinted' : 'signIn.codeSent';
  return (
    <SignInFrame
      action={t(sentTo ? 'signIn.signIn' : 'signIn.sendCode')}
      submit={submit}
      {...action}
    >
      {sentTo ? (
        <>
          <TextField
            key="code"
            label={t('signIn.code')}
            hint={t(mailIsSlow ? 'phone.mailIsSlow' : sent, { email: sentTo })}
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
          <InviteNotice server={server} />
          {CAN_CHOOSE_SERVER && (
            <Text variant="strong">{t('phone.server.current', { host: hostOf(server) })}</Text>
          )}
          <ProviderButtons server={server} providers={config?.providers ?? []} />
          <TextField
            label={t('signIn.email')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            submits
            {...form.field('email')}
          />
          {CAN_CHOOSE_SERVER && (
            <Button kind="quiet" label={t('phone.server.change')} onPress={changeServer} />
          )}
        </>
      )}
    </SignInFrame>
  );
}

export function SignInScreen() {
  const server = useSettings((settings) => settings.server) ?? presetServer();
  const [changing, setChanging] = useState(false);
  const done = () => setChanging(false);
  useAndroidBack(changing, done);
  if (!server || changing) return <ServerStep current={server} onDone={done} />;
  return <SignInForm key={server} server={server} changeServer={() => setChanging(true)} />;
}
