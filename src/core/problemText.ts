import type { TypedNumber } from '@/domain/numbers';
import { isProblemCode, type FieldProblems, type ProblemCode } from '@/domain/problems';

import type { Translate } from './i18n';

export const problemText = (t: Translate, code: ProblemCode | null | undefined) =>
  code ? t(`problems.${code}`) : undefined;

export function typedNumberText(t: Translate, typed: TypedNumber): string | undefined {
  if (typed.problem !== 'ambiguousNumber') return problemText(t, typed.problem);
  const [first, second] = typed.readings;
  return t('common.eitherNumber', { first, second });
}

/** Why an action failed. Besides the server, only the device's storage can refuse one. */
export function failureText(t: Translate, error: unknown): string {
  const { code } = (error ?? {}) as { code?: unknown };
  return t(`problems.${isProblemCode(code) ? code : 'storageFailed'}`);
}

/** A form's problems as the messages to show under its fields. */
export const problemTexts = (t: Translate, problems: FieldProblems) =>
  Object.fromEntries(Object.entries(problems).map(([name, code]) => [name, problemText(t, code)]));
