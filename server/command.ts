import { parseArgs } from 'node:util';

import { version } from '../package.json';
import { StartupError } from './settings';

const HELP = `Usage: truffle-notebook [--help] [--version]

Serves the Truffle Notebook API and web app until it is stopped with Ctrl+C.

Settings are environment variables:
  PORT, HOST        Where to listen (default 8787 on 127.0.0.1)
  DATA_DIR          Folder of the embedded database (default ./data)
  DATABASE_URL      A PostgreSQL server to use instead, as postgres://...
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

/** What to print instead of serving, if the arguments ask for anything. */
export function answerTo(args: string[]): string | undefined {
  const { values, tokens } = parseArgs({ args, options, strict: false, tokens: true });
  const unknown = tokens.find(
    (token) =>
      token.kind === 'positional' ||
      (token.kind === 'option' && !Object.hasOwn(options, token.name)),
  );
  if (unknown) {
    throw new StartupError(
      `Unknown argument ${args[unknown.index]}. Settings are environment variables: see --help.`,
    );
  }
  if (values.help) return HELP;
  return values.version ? version : undefined;
}
