import { parseArgs } from 'node:util';

import { version } from '../package.json';
import { StartupError } from './settings';

const HELP = `Usage: truffle-notebook [--help] [--version]
       truffle-notebook backup [FILE]
       truffle-notebook restore FILE

Serves the Truffle Notebook API and web app until it is stopped with Ctrl+C.

  backup   Writes the whole database to FILE, or into BACKUP_DIR. The server may keep running.
  restore  Replaces the embedded database with a backup, or fills an empty DATABASE_URL from it.
           Stop the server first.

Settings are environment variables:
  PORT, HOST        Where to listen (default 8787 on 127.0.0.1)
  DATA_DIR          Folder of the embedded database (default ./data)
  DATABASE_URL      A PostgreSQL server to use instead, as postgres://...
  BACKUP_DIR        Folder for the daily backups (default backups in DATA_DIR)
  BACKUP_KEEP       Daily backups to keep, or 0 for none (default 7; 0 with only DATABASE_URL)
  FARM_CREATORS     Addresses or @domains that may create farms, with commas (default anyone)
  MAX_FARMS         Farms that one account may create (default 20)
  MAX_ENTRIES       Entries in one farm (default 1000000)
  MAX_PHOTO_MB      Photos in one farm (default 2000)
  SMTP_URL          Mail server for sign-in codes (without it they are printed here)
  MAIL_FROM         Sender of those codes
  PUBLIC_URL        The https address that users open (needs SMTP_URL)
  PROXY_HOPS        Proxies in front of this server (default 1 with PUBLIC_URL, else 0)
  TILE_URL          Map tiles, with {z}, {x} and {y}
  TILE_ATTRIBUTION  Credit shown on the map
  TILE_MAX_ZOOM     Deepest zoom of the tiles (default 19)
  TILE_RATE         Most tiles asked of the service in a second (default 20)
  TILE_STORE        no, if the service forbids storing its tiles (default yes)

For each OpenID Connect sign-in provider, with a word of your own as <ID>:
  OIDC_<ID>_ISSUER         Such as https://accounts.google.com
  OIDC_<ID>_CLIENT_ID
  OIDC_<ID>_CLIENT_SECRET  Left out for a public client
  OIDC_<ID>_NAME           Shown on the button (default <ID>)
  OIDC_<ID>_RESPONSE_MODE  form_post, where the provider demands it
  Its redirect address is <PUBLIC_URL>/auth/social/<id>/callback, with <id> in lower case.`;

const options = {
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
} as const;

export type Command =
  | { name: 'print'; text: string }
  | { name: 'serve' }
  | { name: 'backup'; file: string | undefined }
  | { name: 'restore'; file: string };

const unknown = (argument: string | undefined) =>
  new StartupError(`Unknown argument ${argument}. Settings are environment variables: see --help.`);

export function readCommand(args: string[]): Command {
  const { values, positionals, tokens } = parseArgs({ args, options, strict: false, tokens: true });
  const flag = tokens.find((one) => one.kind === 'option' && !Object.hasOwn(options, one.name));
  if (flag) throw unknown(args[flag.index]);
  if (values.help) return { name: 'print', text: HELP };
  if (values.version) return { name: 'print', text: version };
  const [name, file, extra] = positionals;
  if (name === undefined) return { name: 'serve' };
  if (name !== 'backup' && name !== 'restore') throw unknown(name);
  if (extra !== undefined) throw unknown(extra);
  if (name === 'backup') return { name, file };
  if (!file) throw new StartupError('Name the backup: truffle-notebook restore FILE.');
  return { name, file };
}
