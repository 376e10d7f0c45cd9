import { useEffect, useEffectEvent } from 'react';

import { ask } from '@/components/Dialog';
import { toastFailure } from '@/components/Toast';
import { useT } from '@/core/i18n';

import type { Find } from './find';
import { useFindWords } from './useFindWords';

type Answers = Record<'resume' | 'startNew', (left: Find) => unknown>;

/**
 * Offers back, as the form opens, a find that a kill left behind. No answer discards it,
 * since the question appears under a thumb that is about to type.
 */
export function useResumeOffer(leftBehind: () => Find | undefined, answers: Answers): void {
  const t = useT();
  const words = useFindWords();
  const offer = useEffectEvent(async () => {
    const left = leftBehind();
    if (!left) return;
    const answer = await ask({
      title: t('harvest.resumeTitle'),
      message: `${words.summary(left)}\n\n${t('harvest.resumeMessage')}`,
      answers: [
        { label: t('harvest.resume'), value: 'resume', kind: 'primary' },
        { label: t('harvest.startNew'), value: 'startNew' },
      ],
    });
    if (answer) await answers[answer](left);
  });
  useEffect(() => void offer().catch(toastFailure), []);
}
