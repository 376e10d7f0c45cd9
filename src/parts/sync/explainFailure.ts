import { ask } from '@/components/Dialog';
import { i18n } from '@/core/i18n';
import { failureText } from '@/core/problemText';
import { ApiError } from '@/services/api';

export const explain = (title: string, message: string): Promise<undefined> =>
  ask({ title, message, answers: [{ label: i18n.t('common.close'), value: undefined }] });

/** `title` says that nothing was done, so it is used only when that is known. */
export async function explainFailure(title: string, error: unknown): Promise<undefined> {
  const code = error instanceof ApiError ? error.code : undefined;
  // The sign-in screen takes over, and says why.
  if (code === 'signedOut') return;
  await explain(
    code === 'unconfirmed' ? i18n.t('account.noAnswer') : title,
    failureText(i18n.t, error),
  );
}
