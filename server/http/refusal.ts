import type { ContentfulStatusCode } from 'hono/utils/http-status';

import { describeProblem, type Problem, type ProblemCode } from '@/domain/problems';
import { storableText } from '@/domain/values';

/** A request or change that is turned down, with the reason that its sender is told. */
export class Refusal extends Error {
  readonly code: ProblemCode;

  constructor(
    readonly status: ContentfulStatusCode,
    problem: Problem | ProblemCode,
    readonly details: object = {},
  ) {
    const full = typeof problem === 'string' ? { code: problem } : problem;
    // The message can quote a key of the sender's, and is stored with the change's outcome.
    super(storableText(describeProblem(full)));
    this.code = full.code;
  }

  get body() {
    return { error: { code: this.code, message: this.message, ...this.details } };
  }
}
