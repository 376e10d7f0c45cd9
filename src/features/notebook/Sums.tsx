import { Text } from '@/components/Text';
import type { NotebookDay } from '@/core/notebook/days';
import { sumsText } from '@/core/notebook/sumsText';
import type { Vocabulary } from '@/core/notebook/vocabulary';

interface Props {
  days: readonly NotebookDay[];
  vocabulary: Vocabulary;
}

/** The entries' count and main figures, in one line. */
export function Sums({ days, vocabulary }: Props) {
  return (
    <Text variant="secondary" tone="ink" aria-live="polite" className="max-w-full">
      {sumsText(days, vocabulary)}
    </Text>
  );
}
