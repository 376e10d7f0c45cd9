import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useFormValues } from '@/components/form/useFormValues';
import { useT } from '@/core/i18n';
import { problemTexts } from '@/core/problemText';
import { profile, type User } from '@/domain/account';
import { checkForm } from '@/domain/problems';
import { OfflineNotice } from '@/features/farms';
import { rememberUser } from '@/stores/session';
import { useWorkspace } from '@/stores/workspace';

import { useDisplayName } from './useDisplayName';

export function ProfileScreen() {
  const t = useT();
  const { api, queryClient } = useWorkspace();
  const form = useFormValues({ displayName: useDisplayName() });

  async function save() {
    const { values, problems } = checkForm(profile, form.values);
    if (problems) {
      form.setErrors(problemTexts(t, problems));
      return false;
    }
    await rememberUser(await api<User>('PATCH', '/me', values));
    void queryClient.invalidateQueries({ queryKey: ['members'] });
    return true;
  }

  return (
    <FormScreen title={t('account.title')} changed={form.changed} onSave={save}>
      <OfflineNotice />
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
