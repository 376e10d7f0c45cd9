import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { sql } from 'drizzle-orm';
import { pino } from 'pino';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { createApi } from '@/services/api';

import { createApp } from '../../server/app';
import { createMailer } from '../../server/auth/mailer';
import { rowsOf } from '../../server/database/database';
import { readSettings } from '../../server/settings';
import { expectRefusal, serverForFile } from '../support/server';

const server = serverForFile();
const post = (path, body) => createApi(server)('POST', path, body);
const verify = (email, code) => post('/auth/verify', { email, code });
const gate = (query) => server.database.asGate((tx) => rowsOf(tx, query));

async function ask(email) {
  expect(await post('/auth/code', { email })).toBeUndefined();
  return server.codeFor(email.trim().toLowerCase());
}

test('a code works once, even when sent twice at the same moment', async () => {
  const email = 'once@example.com';
  const code = await ask(email);
  const tries = await Promise.allSettled([verify(email, code), verify(email, code)]);
  expect(tries.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  await expectRefusal(verify(email, code), 401, 'wrongCode');
});

test.each([
  [4, 'fulfilled'],
  [5, 'rejected'],
])('after %i wrong tries the right code is %s', async (wrongTries, outcome) => {
  const email = `tries${wrongTries}@example.com`;
  const code = await ask(email);
  const wrong = code === '000000' ? '000001' : '000000';
  for (let i = 0; i < wrongTries; i++) await expectRefusal(verify(email, wrong), 401, 'wrongCode');
  const [{ status }] = await Promise.allSettled([verify(email, code)]);
  expect(status).toBe(outcome);
});

test('a code expires after ten minutes', async () => {
  const code = await ask('late@example.com');
  await gate(sql`update sign_in_codes set expires_at = expires_at - interval '601 seconds'`);
  await expectRefusal(verify('late@example.com', code), 401, 'wrongCode');
});

test('case and spaces do not make a second account', async () => {
  const { user } = await server.signIn('ana.marin@example.com');
  const code = await ask('  Ana.Marin@Example.COM ');
  expect((await verify('ANA.MARIN@example.com', code)).user).toEqual(user);
});

test('codes and tokens are stored hashed', async () => {
  const { token } = await server.signIn();
  const code = await ask('hashed@example.com');
  const codes = await gate(sql`select * from sign_in_codes`);
  expect(codes).not.toEqual([]);
  expect(JSON.stringify(codes)).not.toContain(code);
  expect(JSON.stringify(codes)).not.toContain('hashed@');
  expect(JSON.stringify(await gate(sql`select * from sessions`))).not.toContain(token);
});

test('a session slides with use, and ends at sign-out', async () => {
  const { api } = await server.signIn();
  for (let year = 0; year < 2; year++) {
    await gate(sql`update sessions set expires_at = expires_at - interval '300 days'`);
    expect(await api('GET', '/farms')).toEqual({ farms: [] });
  }
  await api('POST', '/auth/sign-out');
  await expectRefusal(api('GET', '/farms'), 401, 'signedOut');
});

test('an address gets ten codes an hour', async () => {
  for (let i = 0; i < 10; i++) await ask('eager@example.com');
  await expectRefusal(ask('eager@example.com'), 429, 'tooManyRequests');
});

test('a code sent over SMTP signs in, and a refused mail is reported', async () => {
  const inbox = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _, done) => done(address.startsWith('full') ? new Error('Full') : null),
    onData: (stream, { envelope }, done) =>
      void text(stream).then((raw) => {
        inbox.push({ to: envelope.rcptTo[0].address, raw });
        done();
      }),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  const settings = readSettings({ SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` });
  const [mailer, log] = [createMailer(settings), pino({ enabled: false })];
  const app = createApp({ database: server.database, mailer, settings, log });
  const api = createApi({ baseUrl: server.baseUrl, fetch: app.request });

  expect(await api('GET', '/config')).toMatchObject({ sendsMail: true });
  await api('POST', '/auth/code', { email: 'mail@example.com' });
  expect(inbox).toMatchObject([{ to: 'mail@example.com' }]);
  const [code] = /^\d{6}$/m.exec(inbox[0].raw);
  expect(await verify('mail@example.com', code)).toHaveProperty('token');
  await expectRefusal(api('POST', '/auth/code', { email: 'full@example.com' }), 503, 'mailFailed');
});
