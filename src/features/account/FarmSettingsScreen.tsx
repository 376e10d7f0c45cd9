import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useFormValues } from '@/components/form/useFormValues';
import { Notice } from '@/components/Notice';
import { useT } from '@/core/i18n';
import { problemTexts } from '@/core/problemText';
import { pick, sameIn } from '@/domain/edits';
import { farmSettings, type Farm } from '@/domain/farm';
import { checkForm } from '@/domain/problems';
import { manages } from '@/domain/roles';
import { Allowed } from '@/parts/farm';
import { OfflineNotice, SeasonAndCurrencyFields, useEnterFarm } from '@/features/farms';
import { useFarm } from '@/stores/farm';
import { useWorkspace } from '@/stores/workspace';

export function FarmSettingsScreen() {
  const t = useT();
  const { api } = useWorkspace();
  const { adopt } = useEnterFarm();
  const { id, role, name, seasonStartMonth, currency, timeZone } = useFarm();
  const [opened] = useState({ name, seasonStartMonth, currency, timeZone });
  const form = useFormValues(opened);

  async function save() {
    const { values, problems } = checkForm(farmSettings, form.values);
    if (problems) {
      form.setErrors(problemTexts(t, problems));
      return false;
    }
    // Only these, or saving would undo what another Manager changed meanwhile.
    const edited = Object.keys(values).filter((name) => !sameIn([name], values, opened));
    return adopt(await api<Farm>('PATCH', `/farms/${id}`, pick(values, edited)));
  }

  return (
    <Allowed when={manages(role)} title={t('account.farmSettings')}>
      <FormScreen title={t('account.farmSettings')} changed={form.changed} onSave={save}>
        <OfflineNotice />
        <TextField label={t('farms.name')} {...form.field('name')} />
        <SeasonAndCurrencyFields
          month={form.field('seasonStartMonth')}
          currency={form.field('currency')}
        />
        <Notice
          message={form.values.currency !== opened.currency && t('account.currencyChanged')}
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
