import { useLocalSearchParams } from 'expo-router';
import equal from 'fast-deep-equal';

import { Button } from '@/components/Button';
import { useLeaveGuard } from '@/components/form/useLeaveGuard';
import { Screen } from '@/components/Screen';
import { useAction } from '@/components/useAction';
import { buzzSaved } from '@/core/haptics';
import { useT } from '@/core/i18n';
import { goBack } from '@/core/navigation';
import type { Editing } from '@/db/repository';
import { canChange } from '@/domain/roles';
import { Absent, Allowed } from '@/features/farm-parts';
import { useFarm } from '@/stores/farm';
import { useEditing } from '@/stores/rows';

import { findOf } from './find';
import { FindFields } from './FindFields';
import { useFindForm } from './useFindForm';

function Correction({ editing }: { editing: Editing<'harvests'> }) {
  const t = useT();
  const form = useFindForm(() => findOf(editing.row));
  const release = useLeaveGuard(!equal(form.find, findOf(editing.row)));
  const { run, failure } = useAction();

  async function save() {
    const values = await form.validated(editing.row.weightG);
    if (!values) return;
    // A capture that has had no answer yet leaves the pin where it was.
    const { lat, lng, accuracyM } =
      form.find.source === 'gps' && !form.position ? editing.row : values;
    await editing.save({ ...values, lat, lng, accuracyM });
    buzzSaved();
    release();
    goBack();
  }

  return (
    <Screen
      kind="modal"
      title={t('harvest.title')}
      dock={<Button label={t('common.save')} onPress={() => run(save)} />}
    >
      <FindFields form={form} failure={failure} onEnter={() => void run(save)} />
    </Screen>
  );
}

export function EditFindScreen() {
  const t = useT();
  const farm = useFarm();
  const editing = useEditing('harvests', useLocalSearchParams<{ id: string }>().id);
  if (!editing) return <Absent title={t('harvest.title')} />;
  return (
    <Allowed when={canChange(farm, 'harvests', editing.row)} title={t('harvest.title')}>
      <Correction editing={editing} />
    </Allowed>
  );
}
