import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { useT } from '@/core/i18n';
import { pick, sameIn } from '@/domain/edits';
import { farmSettings, type Farm } from '@/domain/farm';
import { manages } from '@/domain/roles';
import { Allowed, useKeptForm } from '@/parts/farm';
import { ServerNotice } from '@/parts/sync';
import { useFarm } from '@/stores/farm';
import { useServerChange } from '@/stores/useServerChange';

import { SeasonAndCurrencyFields } from './SeasonAndCurrencyFields';
import { TimeZoneField } from './TimeZoneField';
import { useEnterFarm } from './useEnterFarm';

export function FarmSettingsScreen() {
  const t = useT();
  const send = useServerChange();
  const { adopt } = useEnterFarm();
  const { id, role, name, seasonStartMonth, currency, timeZone } = useFarm();
  const form = useKeptForm({
    kind: 'farm',
    edits: id,
    fresh: () => ({ name, seasonStartMonth, currency, timeZone }),
  });
  const { opened } = form;

  async function save() {
    const values = form.check(farmSettings);
    if (!values) return false;
    // Only these, or saving would undo what another Manager changed meanwhile.
    const edited = Object.keys(values).filter((name) => !sameIn([name], values, opened));
    return adopt(await send<Farm>('PATCH', `/farms/${id}`, pick(values, edited)));
  }

  return (
    <Allowed when={manages(role)} title={t('account.farmSettings')}>
      <FormScreen title={t('account.farmSettings')} form={form} onSave={save}>
        <ServerNotice />
        <TextField label={t('farms.name')} {...form.field('name')} />
        <SeasonAndCurrencyFields
          month={form.field('seasonStartMonth')}
          currency={form.field('currency')}
        />
        <Notice
          message={form.values.currency !== opened.currency && t('account.currencyChanged')}
        />
        <TimeZoneField {...form.field('timeZone')} />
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
