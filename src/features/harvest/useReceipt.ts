import { useState } from 'react';

import { now } from '@/core/clock';
import { buzzSaved } from '@/core/haptics';

import type { FindForm } from './useFindForm';

/** The second half of a double tap lands on the next find within this time. */
const DOUBLE_TAP_MS = 600;

/** What was just stored, and how to take it back. */
export interface Receipt {
  icon: 'check' | 'tag';
  title: string;
  detail: string;
  warns?: boolean;
  undo?: () => Promise<void>;
}

export function useReceipt(form: FindForm) {
  const [last, setLast] = useState<{ receipt: Receipt; at: number }>();
  return {
    receipt: last?.receipt,
    isEcho: () => !form.touched && last !== undefined && now() - last.at < DOUBLE_TAP_MS,
    issue: (receipt: Receipt) => {
      setLast({ receipt, at: now() });
      buzzSaved();
    },
    /** For what no tap on the form brought about. */
    tell: (receipt: Receipt) => setLast({ receipt, at: 0 }),
    clear: () => setLast(undefined),
  };
}
