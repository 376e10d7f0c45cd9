import * as v from 'valibot';

import { IMPORT_PROBLEMS } from './importProblems';

/** Everything that can be refused. The API sends this English; the app translates the code. */
export const PROBLEMS = {
  ...IMPORT_PROBLEMS,
  providerDown: 'The sign-in provider cannot be reached. Try again shortly, or use your email.',
  wrongReturn: 'This provider works only from the installed app or the server’s own address.',
  invalid: 'This value is not valid.',
  required: 'Fill this in.',
  tooLong: 'This text is too long.',
  tooMany: 'There are too many of these.',
  notANumber: 'Type a number.',
  ambiguousNumber: 'This number can be read in two ways.',
  wholeNumber: 'Type a whole number.',
  wholeGrams: 'Weight is in whole grams.',
  wholeCents: 'An amount has at most two decimals.',
  outOfRange: 'This number is out of range.',
  weightRange: 'Weight must be from 1 to 2,000 g.',
  amountRange: 'The amount must be above 0 and at most 10,000,000.',
  invalidDate: 'This is not a valid date.',
  invalidEmail: 'This is not an email address.',
  invalidCurrency: 'A currency is three letters, such as EUR.',
  invalidTimeZone: 'This time zone is not known.',
  halfPosition: 'A position needs both latitude and longitude.',
  tooFewVertices: 'A plot needs at least 3 different corners.',
  tooManyVertices: 'A shape has at most 200 points.',
  flatPolygon: 'The corners lie in a line, so the plot has no area.',
  crossedPolygon: 'The boundary crosses itself.',
  strayHole: 'A hole must lie inside the boundary, apart from the other holes.',
  noImagery: 'The imagery service has no picture of this place.',
  imageryDown: 'The imagery service did not answer.',
  tooFewPoints: 'A hose needs at least 2 different points.',
  tooManyFields: 'A type has at most 6 fields.',
  repeatedField: 'Two fields have the same key.',
  optionsNeeded: 'A choice needs at least one option.',
  unknownField: 'This type has no such field.',
  unknownOption: 'Choose one of the options.',
  litresOrMinutes: 'Give the water, the minutes or both.',
  fieldInUse: 'A saved field keeps its kind.',
  alreadyWeighed:
    'This bag has already been weighed. The first weight counts, and this one does not.',
  dogHasHarvests: 'This dog has harvests. Set it inactive instead.',
  missingRow: 'The server does not have this entry.',
  missingReference: 'This names a plot, dog, type or find that the farm does not have.',
  idTaken: 'This id is already in use.',
  unknownColumn: 'This server does not know this field.',
  serverTooOld: 'The server needs upgrading before it can take this. It is safe here.',
  conflict: 'Someone else changed this too. The later change was kept.',
  forbidden: 'Your role does not allow this.',
  notYourEntry: 'Workers can change only their own entries.',
  notMember: 'You are not a member of this farm.',
  memberRemoved: 'You are no longer a member of this farm.',
  farmDeleted: 'This farm was deleted.',
  lastOwner: 'A farm needs an Owner. Make someone else Owner first.',
  soleOwner: 'You are the only Owner of a farm. Delete it or hand it over first.',
  inviteNotValid: 'Invite not valid',
  wrongCode: 'This code is wrong or has expired.',
  signInFailed: 'The provider did not confirm the sign-in.',
  signedOut: 'Sign in again.',
  mailFailed: 'The email could not be sent. Try again shortly.',
  restored: 'The server was restored from a backup. Pull before pushing.',
  tooManyRequests: 'Too many tries. Wait up to an hour.',
  tooLarge: 'This request is too large.',
  tooDeep: 'This request is nested too deeply.',
  notJson: 'The body must be JSON.',
  notAnImage: 'A photo must be a JPEG, PNG or WebP image.',
  notFound: 'There is nothing here.',
  databaseDown: 'The server cannot reach its database. Try again shortly.',
  serverFull: 'The server’s disk is full. Tell whoever runs it.',
  noNewFarms: 'This server does not let your account create farms. Ask for an invite.',
  tooManyFarms: 'You have created as many farms as this server allows.',
  photoIdTaken: 'The server has another picture under this photo’s id. Attach the photo again.',
  photosFull: 'This farm has used all its room for photos. Tell whoever runs the server.',
  farmFull: 'This farm has as many entries as the server allows. Tell whoever runs it.',
  serverError: 'The server had a problem. Try again shortly.',
  unreachable: 'The server cannot be reached. Try again when you have signal.',
  unconfirmed:
    'The server did not answer, so this may or may not have been done. It is safe to try again.',
  storageFailed: 'Not saved: this device could not store it. Free some space and try again.',
} as const;

export type ProblemCode = keyof typeof PROBLEMS;

export interface Problem {
  code: ProblemCode;
  /** Dotted path of the value at fault. */
  field?: string;
}

export const isProblemCode = (code: unknown): code is ProblemCode =>
  typeof code === 'string' && Object.hasOwn(PROBLEMS, code);

/** Schemas give a problem code as their message; valibot's own wording is never shown. */
export function problemOf(issue: v.BaseIssue<unknown>): Problem {
  const absent = issue.input === undefined || issue.input === null;
  const fallback = absent ? 'required' : 'invalid';
  const code = isProblemCode(issue.message) ? issue.message : fallback;
  const field = v.getDotPath(issue);
  return field ? { code, field } : { code };
}

/** A form offers only known choices, so another came with the row, from a later release. It stays. */
export const faultsOf = ({ issues = [] }: { issues?: v.BaseIssue<unknown>[] | undefined }) =>
  issues.filter(({ type, input }) => !(type === 'picklist' && input));

export const describeProblem = ({ code, field }: Problem): string =>
  field ? `${field}: ${PROBLEMS[code]}` : PROBLEMS[code];
