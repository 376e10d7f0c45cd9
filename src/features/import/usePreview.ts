import { useEffect, useState } from 'react';

import {
  importLimits,
  type Destination,
  type ImportChoices,
  type ImportReport,
  type Layout,
  type Question,
} from '@/domain/imports';
import { ApiError } from '@/services/api';
import { callWithProgress, type PickedFile, type Progress } from '@/services/transfer';
import { useFarm } from '@/stores/farm';
import { useWorkspace } from '@/stores/workspace';

import { importPath } from './choices';

interface Outcome {
  /** Which request this answers. */
  key: string;
  report?: ImportReport;
  error?: ApiError;
  question?: Question | undefined;
  layout?: Layout | undefined;
  /** Every question so far, so that its answer can be changed. */
  asked: Question[];
}

const STARTING: Progress = { stage: 'sending', share: 0 };

/** Asks the server what the file would become, again whenever a choice changes. */
export function usePreview(into: Destination, file: PickedFile, choices: ImportChoices) {
  const workspace = useWorkspace();
  const path = importPath(useFarm().id, { into, name: file.name, preview: 1, ...choices });
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<Outcome>({ key: '', asked: [] });
  const [progress, setProgress] = useState(STARTING);
  const key = `${attempt} ${path}`;

  useEffect(() => {
    const abandon = new AbortController();
    const { signal } = abandon;
    function refused(error: ApiError) {
      const { question, layout } = error.details as Pick<Outcome, 'question' | 'layout'>;
      setOutcome((before) => ({
        ...{ key, error, question, layout: layout ?? before.layout },
        asked: [
          ...before.asked.filter(({ choice }) => choice !== question?.choice),
          ...(question ? [question] : []),
        ],
      }));
    }
    const sending =
      file.size > importLimits(into).bytes
        ? Promise.reject(new ApiError(413, 'fileTooLarge'))
        : callWithProgress<ImportReport>(workspace, 'POST', path, {
            file,
            onProgress: setProgress,
            signal,
          });
    sending.then(
      (report) => setOutcome(({ asked }) => ({ key, report, layout: report.layout, asked })),
      (error: ApiError) => signal.aborted || refused(error),
    );
    return () => abandon.abort();
  }, [workspace, into, file, path, key]);

  return {
    ...outcome,
    progress: outcome.key === key ? undefined : progress,
    again: () => setAttempt((count) => count + 1),
  };
}
