import { useLocalSearchParams } from 'expo-router';

import { useT } from '@/core/i18n';
import { manages } from '@/domain/roles';
import { Absent, Allowed } from '@/parts/farm';
import { useFarm } from '@/stores/farm';
import { useEditing } from '@/stores/rows';

import { TypeForm } from './TypeForm';

export function EditTypeScreen() {
  const t = useT();
  const { role } = useFarm();
  const editing = useEditing('activityTypes', useLocalSearchParams<{ id: string }>().id);
  if (!editing) return <Absent title={t('types.edit')} />;
  return (
    <Allowed when={manages(role)} title={t('types.edit')}>
      <TypeForm
        title={t('types.edit')}
        saved={editing.row}
        onSave={(values) => editing.save(values)}
      />
    </Allowed>
  );
}
