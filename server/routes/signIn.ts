import { setTimeout as delay } from 'node:timers/promises';

import { Hono } from 'hono';

import { codeAnswer, codeRequest, nameFromEmail, sessionName } from '@/domain/account';

import { admitAnswer, digitsToSend, noteAnswer } from '../auth/codeLimits';
import { issueCode, redeemCode } from '../auth/codes';
import { emailIdentity, userFor } from '../auth/identities';
import { closeSession, openSession, sessionIdOf } from '../auth/sessions';
import type { Services } from '../http/context';
import { readBody, validated } from '../http/input';
import { Refusal } from '../http/refusal';
import { socialRoutes } from './social';

/** Well inside the time that the app waits, so that slow mail is not taken for a lost signal. */
const MAIL_WAIT_MS = 5000;

export function signInRoutes(services: Services) {
  const { database, mailer, log } = services;
  return new Hono()
    .route('/auth/social', socialRoutes(services))
    .post('/auth/code', async (c) => {
      const { email, language } = await readBody(c, codeRequest);
      const digits = await digitsToSend(services, c, email);
      if (!digits) return c.body(null, 204);
      const code = await database.asGate((tx) => issueCode(tx, email, digits));
      const sending = mailer(email, code, language).catch((error: NodeJS.ErrnoException) => {
        log.error({ code: error.code }, 'Sending a sign-in code failed');
        throw new Refusal(503, 'mailFailed');
      });
      const stillSending = await Promise.race([sending, delay(MAIL_WAIT_MS, true, { ref: false })]);
      return stillSending === true ? c.json({ stillSending }, 202) : c.body(null, 204);
    })
    .post('/auth/verify', async (c) => {
      const { email, code } = await readBody(c, codeAnswer);
      await admitAnswer(services, c, email, code);
      const session = await database.asGate(async (tx) => {
        const verdict = await redeemCode(tx, email, code);
        if (verdict !== 'right') return verdict;
        return openSession(tx, await userFor(tx, [emailIdentity(email)], nameFromEmail(email)));
      });
      await noteAnswer(services, email, typeof session !== 'string');
      if (typeof session === 'string') {
        throw new Refusal(401, 'wrongCode', { spent: session === 'spent' });
      }
      return c.json(session);
    })
    .post('/auth/sign-out', async (c) => {
      // A device that signed out without signal has kept the session's id, and not its token.
      const sessionId = validated(sessionName, c.req.query('session') ?? sessionIdOf(c));
      await database.asGate((tx) => closeSession(tx, sessionId));
      return c.body(null, 204);
    });
}
