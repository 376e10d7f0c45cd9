import { router } from 'expo-router';

import { IconButton } from '@/components/Button';
import { ask } from '@/components/Dialog';
import { useT } from '@/core/i18n';
import { filtersToParams, type Filters } from '@/core/notebook/filters';
import { canCreate } from '@/domain/roles';
import { useFarm } from '@/stores/farm';

export function NotebookMenu({ filters }: { filters: Filters }) {
  const t = useT();
  const { role } = useFarm();

  async function open() {
    const restoring = [{ label: t('history.bin.title'), value: '/recently-deleted' }] as const;
    const choice = await ask({
      title: t('notebook.menu'),
      answers: [
        { label: t('exporting.title'), value: '/export' },
        ...(canCreate(role, 'activities') ? restoring : []),
        { label: t('common.cancel'), value: 'cancel', kind: 'quiet' },
      ],
    });
    if (choice === '/export') router.push({ pathname: choice, params: filtersToParams(filters) });
    if (choice === '/recently-deleted') router.push(choice);
  }

  return <IconButton icon="ellipsis" label={t('notebook.menu')} onPress={open} />;
}
