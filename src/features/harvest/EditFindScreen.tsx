import { useLocalSearchParams } from 'expo-router';
import equal from 'fast-deep-equal';

import { useFormat } from '@/core/format';
import { buzzSaved } from '@/core/haptics';
import { useT } from '@/core/i18n';
import type { Editing } from '@/db/repository';
import { canChange } from '@/domain/roles';
import { Absent, Allowed } from '@/parts/farm';
import { useFarm } from '@/stores/farm';
import { useEditing } from '@/stores/rows';

import { findOf } from './find';
import { FindScreen } from './FindScreen';
import { useFindForm } from './useFindForm';

function Correction({ editing }: { editing: Editing<'harvests'> }) {
  const t = useT();
  const format = useFormat();
  const { row } = editing;
  const form = useFindForm(() => findOf(row));

  async function save() {
    const values = await form.validated(row);
    if (!values) return false;
    await editing.save(values);
    buzzSaved();
    return true;
  }

  return (
    <FindScreen
      title={t('harvest.editTitle')}
      form={form}
      changed={!equal(form.find, findOf(row))}
      status={{
        icon: 'pencil',
        title: t('harvest.savedAs', { weight: format.grams(row.weightG) }),
        detail: t('harvest.keepsPlace'),
      }}
      main={{ label: t('common.save'), act: save, leaves: true }}
    />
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
