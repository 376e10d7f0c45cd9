import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useT } from '@/core/i18n';
import { nameFromEmail, profile } from '@/domain/account';
import { readInviteCode } from '@/domain/addresses';
import type { JoinedFarm } from '@/domain/farm';
import { useKeptForm } from '@/parts/farm';
import { explain, ServerNotice } from '@/parts/sync';
import { ApiError } from '@/services/api';
import { accountQuery } from '@/stores/queries';
import { forgetInvite } from '@/stores/settings';
import { useAccount } from '@/stores/useAccount';
import { useServerChange } from '@/stores/useServerChange';
import { useWorkspace } from '@/stores/workspace';

import { useEnterFarm } from './useEnterFarm';

/** info@ gives "Info", which is nobody's name. */
function knownName({ displayName, email }: ReturnType<typeof useAccount>): string {
  const isGuess = email === null || displayName === nameFromEmail(email);
  return isGuess && !displayName.includes(' ') ? '' : displayName;
}

export function JoinFarmScreen() {
  const t = useT();
  const { api, queryClient } = useWorkspace();
  const account = useAccount();
  const send = useServerChange();
  const { adopt, openHome } = useEnterFarm();
  const linked = useLocalSearchParams<{ code?: string }>().code;
  const form = useKeptForm({
    kind: 'invite',
    about: linked ? { linked } : {},
    fresh: () => ({ code: linked ?? '', displayName: null as string | null }),
  });
  const displayName = form.values.displayName ?? knownName(account);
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
    const named = form.check(profile, { displayName });
    if (!named) return false;
    const farm = await send<JoinedFarm>('POST', '/invites/accept', { code, ...named }).catch(
      (error: unknown) => {
        if (!(error instanceof ApiError && error.code === 'inviteNotValid')) throw error;
      },
    );
    if (!farm) return refuse();
    if (farm.alreadyMember) {
      await explain(
        t('farms.alreadyMember'),
        t('farms.codeUnused', { name: farm.name, role: t(`common.roles.${farm.role}`) }),
      );
    }
    void queryClient.invalidateQueries({ queryKey: accountQuery(api).queryKey });
    return adopt(farm);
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
      <TextField
        label={t('account.displayName')}
        hint={t('account.displayNameHint')}
        autoComplete="name"
        submits
        {...form.field('displayName')}
        value={displayName}
      />
    </FormScreen>
  );
}
