import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useT } from '@/core/i18n';
import { readInviteCode } from '@/domain/addresses';
import type { Farm } from '@/domain/farm';
import { useKeptForm } from '@/parts/farm';
import { ServerNotice } from '@/parts/sync';
import { ApiError } from '@/services/api';
import { forgetInvite } from '@/stores/settings';
import { useServerChange } from '@/stores/useServerChange';

import { useEnterFarm } from './useEnterFarm';

export function JoinFarmScreen() {
  const t = useT();
  const send = useServerChange();
  const { adopt, openHome } = useEnterFarm();
  const linked = useLocalSearchParams<{ code?: string }>().code;
  const form = useKeptForm({
    kind: 'invite',
    about: linked ? { linked } : {},
    fresh: () => ({ code: linked ?? '' }),
  });
  useEffect(() => {
    if (linked) forgetInvite();
  }, [linked]);

  function refuse() {
    form.setErrors({ code: t('problems.inviteNotValid') });
    return false;
  }

  async function join() {
    const code = readInviteCode(form.values.code);
    // A slip of the thumb should not use up one of the server's few tries.
    if (!code) return refuse();
    return send<Farm>('POST', '/invites/accept', { code }).then(adopt, (error: unknown) => {
      if (error instanceof ApiError && error.code === 'inviteNotValid') return refuse();
      throw error;
    });
  }

  return (
    <FormScreen
      title={t('farms.accept')}
      saveLabel={t('farms.accept')}
      form={form}
      onSave={join}
      afterSave={openHome}
    >
      <ServerNotice />
      <TextField
        label={t('farms.inviteCode')}
        hint={t('farms.inviteHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={!linked}
        submits
        {...form.field('code')}
      />
    </FormScreen>
  );
}
