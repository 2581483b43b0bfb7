// What the operator sets through the environment. docs/server.md describes each setting.
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { isSupportedCountry, type CountryCode } from 'libphonenumber-js';
import { z } from 'zod';

export type Env = Record<string, string | undefined>;

const path = z.string().transform((folder) => resolve(folder));

const settingsSchema = z
  .object({
    PORT: z.coerce.number().int().min(0).max(65_535).default(8420),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: path.default(join(homedir(), '.pixel-journal-diary')),
    WEB_DIR: path.optional(),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
    SERVER_SECRET: z.string().min(32).optional(),
    TRUSTED_PROXIES: z.string().optional(),
    MEDIA_QUOTA_GB: z.coerce.number().positive().default(50),
    MEDIA_S3_URL: z
      .url({ protocol: /^https?$/ })
      .regex(/^\w+:\/\/[^/@]+(\/[^/?#]+)+\/?$/, 'Expected <endpoint>/<bucket>')
      .optional(),
    MEDIA_S3_KEY: z.string().optional(),
    MEDIA_S3_SECRET: z.string().optional(),
    // Only a word in the signature. Stores that have no regions expect this one.
    MEDIA_S3_REGION: z.string().default('us-east-1'),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().optional(),
    SMS_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),
    SMS_GATEWAY_TOKEN: z.string().optional(),
    PHONE_COUNTRY: z
      .custom<CountryCode>(
        (country) => isSupportedCountry(String(country)),
        'Expected a two-letter country code such as US',
      )
      .optional(),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, 'SMTP_URL needs MAIL_FROM')
  .refine(
    ({ MEDIA_S3_URL, MEDIA_S3_KEY, MEDIA_S3_SECRET }) =>
      !MEDIA_S3_URL || (MEDIA_S3_KEY && MEDIA_S3_SECRET),
    'MEDIA_S3_URL needs MEDIA_S3_KEY and MEDIA_S3_SECRET',
  );

export type Settings = z.infer<typeof settingsSchema>;

/** Reads the variables that a schema names. An empty variable counts as unset. */
export function readEnv<T>(schema: z.ZodType<T>, env: Env): T {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (!result.success) throw new Error(`Check the settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export const readSettings = (env: Env): Settings => readEnv(settingsSchema, env);
