import { i18n } from '@/core/i18n';

import { confirm } from '../Dialog';

/** Asks once about whatever is allowed but is probably a slip. With no doubts, it asks nothing. */
export async function confirmUnlikely(...doubts: (string | false | null | undefined)[]) {
  const message = doubts.filter(Boolean).join('\n');
  if (!message) return true;
  return confirm({
    title: i18n.t('input.unlikelyTitle'),
    message,
    action: i18n.t('input.saveAnyway'),
    cancel: i18n.t('input.correctIt'),
  });
}
