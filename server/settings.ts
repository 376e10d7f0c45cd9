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
  }),
  v.check(
    (settings) => !settings.PUBLIC_URL || Boolean(settings.SMTP_URL),
    'PUBLIC_URL needs SMTP_URL, so that sign-in codes reach their owners',
  ),
);

export type Settings = v.InferOutput<typeof schema>;

export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const result = v.safeParse(schema, Object.fromEntries(given));
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new StartupError(`${[v.getDotPath(issue), issue.message].filter(Boolean).join(' ')}.`);
}
