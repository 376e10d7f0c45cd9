import type { Layout, Question, Skipped } from '@/domain/imports';
import { describeProblem, type Problem } from '@/domain/problems';

import { Refusal } from '../http/refusal';

/** Why one row is left out. The rest of its file goes on. */
export class RowProblem extends Error {
  constructor(
    readonly problem: Problem,
    readonly value?: string,
  ) {
    super(problem.code);
  }
}

const QUOTED_LENGTH = 80;

export function skip(row: number, problem: Problem, value?: string): Skipped {
  const message = describeProblem(problem);
  if (value === undefined) return { row, ...problem, message };
  const quoted = value.slice(0, QUOTED_LENGTH);
  return { row, ...problem, value: quoted, message: `${message} (${quoted})` };
}

/** The refusal of a whole file, with the particulars that its sender needs to mend it. */
export function refuseFile(problem: Problem, particulars: string, details: object = {}): Refusal {
  const message = `${describeProblem(problem)} ${particulars}`;
  return new Refusal(problem.code === 'fileTooLarge' ? 413 : 422, problem, { message, ...details });
}

export const pastLimit = (limit: number, of: string) =>
  refuseFile({ code: 'fileTooLarge' }, `The limit is ${limit.toLocaleString('en')} ${of}.`);

/** Stops the import until the user has decided. */
export function ask(code: Problem['code'], question: Question, layout?: Layout): Refusal {
  const { choice, field, example, answers } = question;
  const parameter = choice === 'fill' || choice === 'columns' ? `${choice}.${field}` : choice;
  const options = answers.map(({ value, reading }) => (reading ? `${value} (${reading})` : value));
  const particulars = [
    example && `For example: ${example}.`,
    `Set ${parameter}${options.length > 0 ? ` to one of: ${options.join('; ')}` : ''}.`,
  ];
  return refuseFile({ code, ...(field && { field }) }, particulars.filter(Boolean).join(' '), {
    question,
    layout,
  });
}
