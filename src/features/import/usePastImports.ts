import { useQuery } from '@tanstack/react-query';

import { confirm } from '@/components/Dialog';
import { showToast } from '@/components/Toast';
import { useAction } from '@/components/useAction';
import { useT } from '@/core/i18n';
import type { PastImport, UndoReport } from '@/domain/imports';
import { useFarm } from '@/stores/farm';
import { farmsQuery } from '@/stores/queries';
import { useServerChange } from '@/stores/useServerChange';
import { useWorkspace } from '@/stores/workspace';

const keyOf = (farmId: string) => ['imports', farmId];

export function usePastImports(): PastImport[] {
  const { api } = useWorkspace();
  const { id } = useFarm();
  const queryFn = () => api<{ imports: PastImport[] }>('GET', `/farms/${id}/imports`);
  return useQuery({ queryKey: keyOf(id), queryFn }).data?.imports ?? [];
}

/** Brings what an import or an undo changed to this device. A whole farm changes settings too. */
export function useCatchUp(): () => void {
  const { api, queryClient, syncNow } = useWorkspace();
  const { id } = useFarm();
  return () => {
    for (const queryKey of [keyOf(id), farmsQuery(api).queryKey]) {
      void queryClient.invalidateQueries({ queryKey });
    }
    void syncNow();
  };
}

export function useUndoImport(onUndone?: () => void) {
  const t = useT();
  const farm = useFarm();
  const change = useServerChange();
  const catchUp = useCatchUp();
  const { run, busy, failure } = useAction();

  async function undo({ id, name, added }: Pick<PastImport, 'id' | 'name' | 'added'>) {
    const agreed = await confirm({
      title: t('importing.undoTitle', { name }),
      message: `${t('importing.undoWarning', { count: added })} ${t('importing.undoNamed')}`,
      action: t('importing.undo'),
      destructive: true,
    });
    if (!agreed) return;
    await run(async () => {
      const { kept } = await change<UndoReport>(
        'DELETE',
        `/farms/${farm.id}/imports/${id}`,
      ).finally(catchUp);
      onUndone?.();
      showToast(kept > 0 ? t('importing.undoneKept', { count: kept }) : t('importing.undone'));
    });
  }

  return { undo, busy, failure };
}
