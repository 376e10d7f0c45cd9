import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useAction } from '@/components/useAction';
import { useT } from '@/core/i18n';
import type { ServerConfig } from '@/domain/account';
import { createApi } from '@/services/api';
import { serverUrl } from '@/services/serverUrl';

import { takeArrival } from './providerPage';
import { finishSocialSignIn, startSocialSignIn } from './socialSignIn';

/** A button for each provider that the operator has set up. */
export function ProviderButtons({ providers }: Pick<ServerConfig, 'providers'>) {
  const t = useT();
  const api = createApi({ baseUrl: serverUrl() });
  const { run, busy, failure } = useAction();

  const finishArrival = useEffectEvent(() => {
    const arrival = takeArrival();
    if (arrival) void run(() => finishSocialSignIn(api, arrival));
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
          onPress={() => run(() => startSocialSignIn(api, id))}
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
