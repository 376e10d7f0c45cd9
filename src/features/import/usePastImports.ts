import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { confirm } from '@/components/Dialog';
import { showToast } from '@/components/Toast';
import { useAction } from '@/components/useAction';
import { useT } from '@/core/i18n';
import type { PastImport, UndoReport } from '@/domain/imports';
import { ApiError } from '@/services/api';
import { callWithProgress, type PickedFile, type Progress } from '@/services/transfer';
import { useFarm } from '@/stores/farm';
import { usePresence } from '@/stores/presence';
import { farmsQuery } from '@/stores/queries';
import { useWorkspace } from '@/stores/workspace';

const keyOf = (farmId: string) => ['imports', farmId];

export function usePastImports(): PastImport[] {
  const { api } = useWorkspace();
  const { id } = useFarm();
  const queryFn = () => api<{ imports: PastImport[] }>('GET', `/farms/${id}/imports`);
  return useQuery({ queryKey: keyOf(id), queryFn }).data?.imports ?? [];
}

/** Imports or undoes, and brings the result to this device. `progress` lasts as long as that takes. */
export function useImportChange() {
  const workspace = useWorkspace();
  const { id } = useFarm();
  const [progress, onProgress] = useState<Progress>();

  function catchUp() {
    const { api, queryClient, syncNow } = workspace;
    onProgress(undefined);
    // A whole farm changes settings too.
    for (const queryKey of [keyOf(id), farmsQuery(api).queryKey]) {
      void queryClient.invalidateQueries({ queryKey });
    }
    void syncNow();
  }

  async function change<Report>(method: 'POST' | 'DELETE', path: string, file?: PickedFile) {
    if (!usePresence.getState().online) throw new ApiError(0, 'unreachable');
    onProgress({ stage: file ? 'sending' : 'undoing', share: 0 });
    return callWithProgress<Report>(workspace, method, path, { file, onProgress })
      .finally(catchUp)
      .catch((failure: ApiError) => {
        throw failure.status === 0 ? new ApiError(0, 'unconfirmed') : failure;
      });
  }

  return { change, progress };
}

export function useUndoImport(onUndone?: () => void) {
  const t = useT();
  const farm = useFarm();
  const { change, progress } = useImportChange();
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
      const { kept } = await change<UndoReport>('DELETE', `/farms/${farm.id}/imports/${id}`);
      onUndone?.();
      showToast(kept > 0 ? t('importing.undoneKept', { count: kept }) : t('importing.undone'));
    });
  }

  return { undo, busy, progress, failure };
}
