import { confirm } from '@/components/Dialog';
import { showToast, toastFailure } from '@/components/Toast';
import { useT } from '@/core/i18n';
import type { Table } from '@/domain/rows';
import { useRepository } from '@/stores/rows';

/** Asks, deletes and offers Undo. Resolves to whether the entry was deleted. */
export function useDeleteWithUndo(table: Table) {
  const t = useT();
  const repository = useRepository(table);
  return async (id: string, question: { title: string; message?: string }): Promise<boolean> => {
    if (!(await confirm({ ...question, action: t('common.delete'), destructive: true })))
      return false;
    return repository.remove(id).then(
      () => {
        showToast(t('common.deleted'), () => repository.restore(id));
        return true;
      },
      (error: unknown) => {
        toastFailure(error);
        return false;
      },
    );
  };
}
