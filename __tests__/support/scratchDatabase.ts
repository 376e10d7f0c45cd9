import { randomUUID } from 'node:crypto';

import { Client } from 'pg';

/** Set to run the same tests on real PostgreSQL, each server in a database of its own. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL ?? '';

export async function runSql(url: string, text: string) {
  const client = new Client(url);
  await client.connect();
  try {
    return await client.query(text);
  } finally {
    await client.end();
  }
}

export async function createScratchDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(POSTGRES_URL, `create database ${name}`);
  const url = Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
  return { url, drop: () => runSql(POSTGRES_URL, `drop database ${name} with (force)`) };
}
