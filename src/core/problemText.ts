import type * as v from 'valibot';

import type { TypedNumber } from '@/domain/numbers';
import { isProblemCode, problemOf, type ProblemCode } from '@/domain/problems';

import type { Format } from './format';
import type { Translate } from './i18n';

export const problemText = (t: Translate, code: ProblemCode | null | undefined) =>
  code ? t(`problems.${code}`) : undefined;

export function typedNumberText(t: Translate, typed: TypedNumber): string | undefined {
  if (typed.problem !== 'ambiguousNumber') return problemText(t, typed.problem);
  const [first, second] = typed.readings;
  return t('common.eitherNumber', { first, second });
}

/** What a schema has refused, naming the limit if one was passed. */
export function issueText(t: Translate, format: Format, issue: v.BaseIssue<unknown>): string {
  const { code } = problemOf(issue);
  const { requirement, type, input } = issue;
  if (typeof requirement !== 'number') return t(`problems.${code}`);
  // Four digits may be a year.
  const limit = Math.abs(requirement) < 10_000 ? String(requirement) : format.number(requirement);
  if (code === 'outOfRange')
    return t(type === 'min_value' ? 'input.atLeast' : 'input.atMost', { limit });
  if (code === 'tooLong') return t('input.tooLong', { limit, length: String(input).length });
  return code === 'tooMany' ? t('input.tooMany', { limit }) : t(`problems.${code}`);
}

/** Why an action failed. Besides the server, only the device's storage can refuse one. */
export function failureText(t: Translate, error: unknown): string {
  const { code } = (error ?? {}) as { code?: unknown };
  return t(`problems.${isProblemCode(code) ? code : 'storageFailed'}`);
}
