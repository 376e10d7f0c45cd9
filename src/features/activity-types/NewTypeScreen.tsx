import { useT } from '@/core/i18n';
import { manages } from '@/domain/roles';
import { Allowed } from '@/parts/farm';
import { useFarm } from '@/stores/farm';
import { useRepository } from '@/stores/rows';

import { TypeForm } from './TypeForm';

export function NewTypeScreen() {
  const t = useT();
  const { role } = useFarm();
  const repository = useRepository('activityTypes');
  return (
    <Allowed when={manages(role)} title={t('types.add')}>
      <TypeForm
        title={t('types.add')}
        onSave={(values, id) => repository.create({ ...values, id })}
      />
    </Allowed>
  );
}
