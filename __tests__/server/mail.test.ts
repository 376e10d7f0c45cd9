import { once } from 'node:events';

import pino from 'pino';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { createApi } from '@/services/api';

import { createApp } from '../../server/app';
import { createMailer } from '../../server/auth/mailer';
import { readSettings } from '../../server/settings';
import { serverForFile } from '../support/server';

const server = serverForFile();

/** A mail server that offers no STARTTLS, and notes each password that it is given. */
async function plainMailServer() {
  const passwords = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ password }, _, done) {
      passwords.push(password);
      done(null, { user: 'farm' });
    },
    onData: (stream, _, done) => stream.on('end', done).resume(),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  const send = (host, query = '') => {
    const SMTP_URL = `smtp://farm:s%40cret@${host}:${smtp.server.address().port}${query}`;
    return createMailer(readSettings({ SMTP_URL }))('ana@example.com', '123456', 'en');
  };
  return { passwords, send };
}

test('off loopback, no password goes out without TLS unless the operator says so', async () => {
  const { passwords, send } = await plainMailServer();
  // 0.0.0.0 reaches this test's own server without being a loopback address.
  await expect(send('0.0.0.0')).rejects.toMatchObject({ code: 'ETLS' });
  expect(passwords).toEqual([]);
  await send('127.0.0.1');
  await send('0.0.0.0', '?requireTLS=false');
  expect(passwords).toEqual(['s@cret', 's@cret']);
});

test('mail that is slow gets an answer in time, and its code works', async () => {
  let code, giveUp;
  const mailer = (_, sent) => {
    code = sent;
    return new Promise((_, reject) => (giveUp = reject));
  };
  const log = pino({ enabled: false });
  const app = createApp({ database: server.database, mailer, settings: readSettings({}), log });
  const api = createApi({ baseUrl: server.baseUrl, fetch: app.request });
  const email = 'slow@example.com';
  expect(await api('POST', '/auth/code', { email })).toEqual({ stillSending: true });
  giveUp(new Error('Timeout'));
  expect(await api('POST', '/auth/verify', { email, code })).toHaveProperty('token');
});
