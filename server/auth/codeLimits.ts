import type { Context } from 'hono';

import { CODE_MINUTES } from '@/domain/account';

import type { Services } from '../http/context';
import { callerNetwork, counter, hasTriesLeft, spendTry } from '../http/rateLimit';
import { LONG_CODE, MAX_TRIES, SHORT_CODE } from './codes';

// Anyone can ask for an address's code, or guess at it, and nothing tells them from its owner. So
// a limit that a stranger has used up must not refuse the owner: they get a long code instead.

const MAILS_AN_HOUR = 10;

const wrongAnswers = (services: Services, email: string) => counter(services, `wrong ${email}`);

/** Past the hour's mails, one more goes out well before the last one expires. */
const extraMails = (services: Services, email: string) =>
  counter(services, `extra mail ${email}`, (CODE_MINUTES * 60) / 2);

/** Null when the address has had so many mails that the code in the last one must do. */
export async function digitsToSend(services: Services, c: Context, email: string) {
  await spendTry(services, c, 'sendCode', `${email} from ${callerNetwork(services, c)}`);
  if ((await counter(services, `mail ${email}`).add()) > MAILS_AN_HOUR) {
    return (await extraMails(services, email).add()) === 1 ? LONG_CODE : null;
  }
  const isGuessedAt = (await wrongAnswers(services, email).read()) >= MAX_TRIES;
  return !isGuessedAt && (await hasTriesLeft(services, 'tryCode', email)) ? SHORT_CODE : LONG_CODE;
}

/** An address takes twenty guesses at a short code in an hour, wherever they come from. */
export const admitAnswer = (services: Services, c: Context, email: string, code: string) =>
  spendTry(services, c, 'tryCode', code.length === SHORT_CODE ? email : undefined);

export async function noteAnswer(services: Services, email: string, wasRight: boolean) {
  await (wasRight ? extraMails(services, email).reset() : wrongAnswers(services, email).add());
}
