import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useT } from '@/core/i18n';
import { profile, type Account } from '@/domain/account';
import { ServerNotice } from '@/parts/sync';
import { useKeptForm } from '@/parts/farm';
import { accountQuery } from '@/stores/queries';
import { useAccount } from '@/stores/useAccount';
import { useServerChange } from '@/stores/useServerChange';
import { useWorkspace } from '@/stores/workspace';

export function ProfileScreen() {
  const t = useT();
  const { api, queryClient, userId } = useWorkspace();
  const send = useServerChange();
  const { displayName } = useAccount();
  const form = useKeptForm({ kind: 'profile', edits: userId, fresh: () => ({ displayName }) });

  async function save() {
    const values = form.check(profile);
    if (!values) return false;
    queryClient.setQueryData(
      accountQuery(api).queryKey,
      await send<Account>('PATCH', '/me', values),
    );
    void queryClient.invalidateQueries();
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
