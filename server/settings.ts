import path from 'node:path';

import * as v from 'valibot';

/** Something that the operator can fix, told in one line. */
export class StartupError extends Error {}

const isUrl = (...protocols: string[]) => {
  return (text: string) => URL.canParse(text) && protocols.includes(new URL(text).protocol);
};

const whole = (min: number, max: number) => {
  const message = `must be a whole number from ${min} to ${max}`;
  return v.pipe(
    v.string(),
    v.digits(message),
    v.transform(Number),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
};

const url = (message: string, ...protocols: string[]) =>
  v.optional(v.pipe(v.string(), v.check(isUrl(...protocols), message)));

const schema = v.pipe(
  v.object({
    PORT: v.optional(whole(0, 65_535), '8787'),
    HOST: v.optional(v.string(), '127.0.0.1'),
    DATA_DIR: v.optional(v.string(), 'data'),
    DATABASE_URL: url('must start with postgres://', 'postgres:', 'postgresql:'),
    BACKUP_DIR: v.optional(v.string()),
    BACKUP_KEEP: v.optional(whole(0, 3650)),
    FARM_CREATORS: v.optional(
      v.pipe(
        v.string(),
        v.transform((list) =>
          list
            .toLowerCase()
            .split(/[\s,;]+/)
            .filter(Boolean),
        ),
        v.everyItem(
          (entry) => /^[^@]*@[^@]+\.[^@]+$/.test(entry),
          'must list email addresses or @domains, with commas between them',
        ),
      ),
    ),
    MAX_FARMS: v.optional(whole(1, 100_000), '20'),
    MAX_ENTRIES: v.optional(whole(1, 100_000_000), '1000000'),
    MAX_PHOTO_MB: v.optional(whole(0, 10_000_000), '2000'),
    SMTP_URL: url('must start with smtp:// or smtps://', 'smtp:', 'smtps:'),
    MAIL_FROM: v.optional(v.string()),
    PUBLIC_URL: url('must start with https://', 'https:'),
    PROXY_HOPS: v.optional(whole(0, 10)),
    TILE_URL: v.optional(
      v.pipe(
        v.string(),
        v.check(isUrl('https:', 'http:'), 'must start with https://'),
        v.check(
          (template) => ['{z}', '{x}', '{y}'].every((part) => template.includes(part)),
          'must contain {z}, {x} and {y}',
        ),
      ),
    ),
    TILE_ATTRIBUTION: v.optional(v.string(), ''),
    TILE_MAX_ZOOM: v.optional(whole(1, 24), '19'),
    TILE_RATE: v.optional(whole(1, 1000), '20'),
    TILE_STORE: v.optional(v.picklist(['yes', 'no'], 'must be yes or no'), 'yes'),
  }),
  v.check(
    (settings) => !settings.PUBLIC_URL || Boolean(settings.SMTP_URL),
    'PUBLIC_URL needs SMTP_URL, so that sign-in codes reach their owners',
  ),
);

/** Plain http would expose the client secret, unless it never leaves this machine. */
const isSafeIssuer = (text: string) =>
  isUrl('https:')(text) ||
  (isUrl('http:')(text) && ['localhost', '127.0.0.1', '[::1]'].includes(new URL(text).hostname));

const providerSchema = v.object(
  {
    ISSUER: v.pipe(v.string(), v.check(isSafeIssuer, 'must start with https://')),
    CLIENT_ID: v.string(),
    CLIENT_SECRET: v.optional(v.string()),
    NAME: v.string(),
    RESPONSE_MODE: v.optional(v.picklist(['query', 'form_post'], 'must be query or form_post')),
  },
  'is missing',
);

const PROVIDER_SETTING = new RegExp(
  `^OIDC_([A-Z\\d_]+?)_(${Object.keys(providerSchema.entries).join('|')})$`,
);

export type ProviderSettings = v.InferOutput<typeof providerSchema> & { id: string };

export type Settings = v.InferOutput<typeof schema> & {
  providers: ProviderSettings[];
  backups: { folder: string; keep: number };
};

function parse<Schema extends v.GenericSchema>(rules: Schema, input: unknown, prefix = '') {
  const result = v.safeParse(rules, input);
  if (result.success) return result.output;
  const [issue] = result.issues;
  const name = v.getDotPath(issue);
  throw new StartupError(`${name ? `${prefix}${name} ` : ''}${issue.message}.`);
}

function readProviders(given: Record<string, string>): ProviderSettings[] {
  const groups = new Map<string, Record<string, string>>();
  for (const [name, value] of Object.entries(given)) {
    const [, id, key] = PROVIDER_SETTING.exec(name) ?? [];
    if (id && key) groups.set(id, { ...groups.get(id), [key]: value });
  }
  return [...groups.keys()].sort().map((id) => {
    const NAME = id.charAt(0) + id.slice(1).toLowerCase().replaceAll('_', ' ');
    const provider = parse(providerSchema, { NAME, ...groups.get(id) }, `OIDC_${id}_`);
    return { ...provider, id: id.toLowerCase() };
  });
}

export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(
    Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : [])),
  );
  const settings = parse(schema, given);
  const { DATABASE_URL, DATA_DIR, BACKUP_DIR, BACKUP_KEEP } = settings;
  const backups = {
    folder: BACKUP_DIR ?? path.join(DATA_DIR, 'backups'),
    // Whoever runs PostgreSQL has backups of their own, unless they name a folder for ours.
    keep: BACKUP_KEEP ?? (DATABASE_URL && !BACKUP_DIR ? 0 : 7),
  };
  return { ...settings, backups, providers: readProviders(given) };
}
