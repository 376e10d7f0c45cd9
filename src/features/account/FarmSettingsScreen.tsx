import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useFormValues } from '@/components/form/useFormValues';
import { useT } from '@/core/i18n';
import { problemTexts } from '@/core/problemText';
import { farmSettings, type Farm } from '@/domain/farm';
import { checkForm } from '@/domain/problems';
import { manages } from '@/domain/roles';
import { Allowed } from '@/features/farm-parts';
import { SeasonAndCurrencyFields } from '@/features/farms';
import { useFarm } from '@/stores/farm';
import { farmsQuery } from '@/stores/queries';
import { useWorkspace } from '@/stores/workspace';

export function FarmSettingsScreen() {
  const t = useT();
  const { api, queryClient } = useWorkspace();
  const { id, role, name, seasonStartMonth, currency, timeZone } = useFarm();
  const form = useFormValues({ name, seasonStartMonth, currency, timeZone });

  async function save() {
    const { values, problems } = checkForm(farmSettings, form.values);
    if (problems) {
      form.setErrors(problemTexts(t, problems));
      return false;
    }
    const saved = await api<Farm>('PATCH', `/farms/${id}`, values);
    queryClient.setQueryData(farmsQuery(api).queryKey, (farms) =>
      farms?.map((farm) => (farm.id === id ? saved : farm)),
    );
    return true;
  }

  return (
    <Allowed when={manages(role)} title={t('account.farmSettings')}>
      <FormScreen title={t('account.farmSettings')} changed={form.changed} onSave={save}>
        <TextField label={t('farms.name')} {...form.field('name')} />
        <SeasonAndCurrencyFields
          month={form.field('seasonStartMonth')}
          currency={form.field('currency')}
        />
        <TextField
          label={t('account.timeZone')}
          hint={t('account.timeZoneHint')}
          autoCorrect={false}
          {...form.field('timeZone')}
        />
        {role === 'owner' && (
          <Button
            kind="danger"
            label={t('account.deleteFarm')}
            onPress={() => router.push('/farm/delete')}
          />
        )}
      </FormScreen>
    </Allowed>
  );
}
