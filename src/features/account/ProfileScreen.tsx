import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useT } from '@/core/i18n';
import { profile, type User } from '@/domain/account';
import { ServerNotice } from '@/parts/sync';
import { useKeptForm } from '@/parts/farm';
import { rememberUser } from '@/stores/session';
import { useServerChange } from '@/stores/useServerChange';
import { useWorkspace } from '@/stores/workspace';

import { useDisplayName } from './useDisplayName';

export function ProfileScreen() {
  const t = useT();
  const { queryClient, userId } = useWorkspace();
  const send = useServerChange();
  const displayName = useDisplayName();
  const form = useKeptForm({ kind: 'profile', edits: userId, fresh: () => ({ displayName }) });

  async function save() {
    const values = form.check(profile);
    if (!values) return false;
    await rememberUser(await send<User>('PATCH', '/me', values));
    void queryClient.invalidateQueries({ queryKey: ['members'] });
    return true;
  }

  return (
    <FormScreen title={t('account.title')} form={form} onSave={save}>
      <ServerNotice />
      <TextField
        label={t('account.displayName')}
        hint={t('account.displayNameHint')}
        autoComplete="name"
        autoFocus
        submits
        {...form.field('displayName')}
      />
    </FormScreen>
  );
}
