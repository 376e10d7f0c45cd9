import { confirm } from '@/components/Dialog';
import { useT } from '@/core/i18n';
import type { Plot } from '@/domain/rows';
import { useRepository, useRows } from '@/stores/rows';

import { namesake } from './moves';

/** Asks first if another plot has taken its name. Resolves to whether it was restored. */
export function useRestorePlot() {
  const t = useT();
  const plots = useRepository('plots');
  const living = useRows('plots');
  return async ({ id, name }: Plot): Promise<boolean> => {
    const twin = namesake(name, living);
    const question = { title: t('plots.restore'), action: t('plots.restore') };
    if (
      twin &&
      !(await confirm({ ...question, message: t('plots.sameName', { name: twin.name }) }))
    )
      return false;
    await plots.restore(id);
    return true;
  };
}
