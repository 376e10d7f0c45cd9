import { getCalendars } from 'expo-localization';

import { FormScreen } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useFormValues } from '@/components/form/useFormValues';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { problemTexts } from '@/core/problemText';
import { DEFAULT_CURRENCY, DEFAULT_SEASON_START_MONTH, newFarm, type Farm } from '@/domain/farm';
import { checkForm } from '@/domain/problems';
import { newId } from '@/services/ids';
import { useWorkspace } from '@/stores/workspace';

import { useEnterFarm } from './useEnterFarm';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

export function NewFarmScreen() {
  const t = useT();
  const format = useFormat();
  const { api } = useWorkspace();
  const { adopt, openHome } = useEnterFarm();
  const form = useFormValues(() => ({
    // Chosen once, so that trying again after a lost reply makes no second farm.
    id: newId(),
    name: '',
    seasonStartMonth: DEFAULT_SEASON_START_MONTH,
    currency: DEFAULT_CURRENCY,
    timeZone: getCalendars()[0].timeZone,
  }));

  async function create() {
    const { values, problems } = checkForm(newFarm, form.values);
    if (problems) {
      form.setErrors(problemTexts(t, problems));
      return false;
    }
    return adopt(await api<Farm>('POST', '/farms', values));
  }

  return (
    <FormScreen
      title={t('farms.create')}
      saveLabel={t('farms.create')}
      changed={form.changed}
      onSave={create}
      afterSave={openHome}
    >
      <TextField label={t('farms.name')} autoFocus submits {...form.field('name')} />
      <SelectField
        label={t('farms.seasonStart')}
        options={MONTHS.map((value) => ({ value, label: format.monthName(value) }))}
        {...form.field('seasonStartMonth')}
      />
      <TextField
        label={t('farms.currency')}
        autoCapitalize="characters"
        {...form.field('currency')}
      />
    </FormScreen>
  );
}
