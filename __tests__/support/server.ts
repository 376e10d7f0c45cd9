import { afterAll, beforeAll, expect } from 'vitest';

import { startStandIn } from './standIn';

/** A stand-in that lasts for the calling test file. */
export function serverForFile() {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startStandIn()));
  afterAll(() => server.stop());
  return server;
}

export const expectRefusal = (call, status, code) =>
  expect(call).rejects.toMatchObject({ status, code });
