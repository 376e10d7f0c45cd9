import { parseNumber } from '@/domain/numbers';
import type { ProblemCode } from '@/domain/problems';

/** A whole number that may be left blank. */
export function optionalCount(
  text: string,
  decimalMark: string,
): { value: number | null; problem?: ProblemCode } {
  if (text.trim() === '') return { value: null };
  const typed = parseNumber(text, 'count', decimalMark);
  return typed.problem ? { value: null, problem: typed.problem } : { value: typed.value };
}
