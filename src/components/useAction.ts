import { useRef, useState } from 'react';

import { useT } from '@/core/i18n';
import { failureText } from '@/core/problemText';

/** Runs one piece of work at a time, so that a double tap acts once, and says why it failed. */
export function useAction() {
  const t = useT();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  async function run(work: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(undefined);
    await work().catch((error: unknown) => setFailure(failureText(t, error)));
    running.current = false;
    setBusy(false);
  }

  return { run, busy, failure };
}
