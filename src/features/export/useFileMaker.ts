import { useEffect, useRef, useState } from 'react';

import { startFile } from '@/services/files';

import type { Plan } from './plan';

/** Work goes on this long before the screen gets its turn. */
const SLICE_MS = 25;

async function makeFile(
  plan: Plan,
  mimeType: string,
  signal: AbortSignal,
  show: (share: number) => void,
) {
  const file = startFile({ name: plan.name, mimeType });
  let sliceStart = -Infinity;
  async function advance(share: number) {
    if (performance.now() - sliceStart < SLICE_MS) return;
    show(share);
    await new Promise((resume) => setTimeout(resume));
    if (signal.aborted) throw new Error('Cancelled');
    sliceStart = performance.now();
  }
  try {
    await advance(0);
    await plan.write({ write: file.write, advance });
    sliceStart = -Infinity;
    await advance(1);
  } catch (error) {
    file.discard();
    throw error;
  }
  await file.offer();
}

/** Makes one file at a time, and stops when asked to or when its screen closes. */
export function useFileMaker(onMade: (name: string) => void) {
  const running = useRef<AbortController>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const [failed, setFailed] = useState(false);
  useEffect(() => () => running.current?.abort(), []);

  async function make(plan: Plan, mimeType: string) {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    setFailed(false);
    await makeFile(plan, mimeType, signal, setProgress).then(
      () => onMade(plan.name),
      () => setFailed(!signal.aborted),
    );
    running.current = null;
    setProgress(null);
  }

  return { make, progress, failed, cancel: () => running.current?.abort() };
}
