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
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, 'SMTP_URL needs MAIL_FROM');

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
