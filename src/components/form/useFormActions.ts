import { goBack } from '@/core/navigation';

import { useAction } from '../useAction';
import { useLeaveGuard } from './useLeaveGuard';

/** A form's buttons and its ways out. `finish` leaves, unasked, once its work resolves to true. */
export function useFormActions(changed: boolean, onDiscard?: () => unknown) {
  const { run, failure } = useAction();
  const release = useLeaveGuard(changed, onDiscard);

  const finish = (work: () => Promise<unknown>, leave: () => unknown = goBack) =>
    run(async () => {
      if (!(await work())) return;
      release();
      leave();
      // The buttons stay dead while the screen slides away, or a second tap would act again.
      await new Promise(() => undefined);
    });

  return { run, finish, failure };
}
