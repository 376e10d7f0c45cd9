import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import { scratchFolder } from './serverProcess';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** Debian keeps the server's programs off the PATH. */
function program(name) {
  if (!existsSync(DEBIAN_VERSIONS)) return name;
  const newest = Math.max(...readdirSync(DEBIAN_VERSIONS).map(Number));
  return path.join(DEBIAN_VERSIONS, String(newest), 'bin', name);
}

/** PostgreSQL refuses to run as root. */
function unprivileged() {
  if (process.getuid() !== 0) return undefined;
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

/** The address of an empty database in a new cluster, owned by a user who is no superuser. */
export function freshCluster() {
  const folder = scratchFolder();
  const user = unprivileged();
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (name, ...args) => execFileSync(program(name), args, { cwd: folder, ...user });

  run('initdb', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync', 'data');
  run('pg_ctl', 'start', '--pgdata=data', '--log=log', `--options=-h '' -k ${folder}`);
  onTestFinished(() => void run('pg_ctl', 'stop', '--pgdata=data', '--mode=immediate'));
  run('createuser', '--host', folder, '--createrole', 'grower');
  run('createdb', '--host', folder, '--owner=grower', 'restored');
  return `postgres://grower@localhost/restored?host=${folder}`;
}
