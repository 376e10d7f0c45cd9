import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useAction } from '@/components/useAction';
import { useT } from '@/core/i18n';
import type { ServerConfig } from '@/domain/account';

import { takeArrival } from './providerPage';
import { finishSocialSignIn, startSocialSignIn } from './socialSignIn';

type Props = Pick<ServerConfig, 'providers'> & { server: string };

/** A button for each provider that the operator has set up. */
export function ProviderButtons({ server, providers }: Props) {
  const t = useT();
  const { run, busy, failure } = useAction();

  const finishArrival = useEffectEvent(() => {
    const arrival = takeArrival();
    if (arrival) void run(() => finishSocialSignIn(server, arrival));
  });
  useEffect(() => finishArrival(), []);

  return (
    <>
      <Notice tone="danger" message={failure} />
      {providers.map(({ id, name }) => (
        <Button
          key={id}
          kind="outline"
          label={t('signIn.continueWith', { provider: name })}
          disabled={busy}
          onPress={() => run(() => startSocialSignIn(server, id))}
        />
      ))}
      {providers.length > 0 && (
        <View className="flex-row items-center gap-3">
          <View className="h-px flex-1 bg-line" />
          <Text variant="secondary" tone="muted">
            {t('signIn.or')}
          </Text>
          <View className="h-px flex-1 bg-line" />
        </View>
      )}
    </>
  );
}
