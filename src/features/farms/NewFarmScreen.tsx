import { getCalendars, getLocales } from 'expo-localization';

import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useT } from '@/core/i18n';
import { DEFAULT_CURRENCY, DEFAULT_SEASON_START_MONTH, newFarm, type Farm } from '@/domain/farm';
import { useKeptForm } from '@/parts/farm';
import { newId } from '@/services/ids';
import { ServerNotice } from '@/parts/sync';
import { useServerChange } from '@/stores/useServerChange';

import { SeasonAndCurrencyFields } from './SeasonAndCurrencyFields';
import { TimeZoneField } from './TimeZoneField';
import { useEnterFarm } from './useEnterFarm';

export function NewFarmScreen() {
  const t = useT();
  const send = useServerChange();
  const { adopt, openHome } = useEnterFarm();
  const form = useKeptForm({
    kind: 'farm',
    fresh: () => ({
      // Chosen once, so that trying again after a lost reply makes no second farm.
      id: newId(),
      name: '',
      seasonStartMonth: DEFAULT_SEASON_START_MONTH,
      currency: getLocales()[0].currencyCode ?? DEFAULT_CURRENCY,
      timeZone: getCalendars()[0].timeZone ?? 'UTC',
    }),
  });

  async function create() {
    const values = form.check(newFarm);
    if (!values) return false;
    return adopt(await send<Farm>('POST', '/farms', values));
  }

  return (
    <FormScreen
      title={t('farms.create')}
      saveLabel={t('farms.create')}
      form={form}
      onSave={create}
      afterSave={openHome}
    >
      <ServerNotice />
      <TextField label={t('farms.name')} autoFocus submits {...form.field('name')} />
      <SeasonAndCurrencyFields
        month={form.field('seasonStartMonth')}
        currency={form.field('currency')}
      />
      <TimeZoneField {...form.field('timeZone')} />
    </FormScreen>
  );
}
