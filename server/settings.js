import {resolve} from 'node:path';
import * as z from 'zod';

const url = protocol => z.url({protocol}).optional();

const environment = z.object({
  NODE_ENV: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.string().optional(),
  SMTP_URL: url(/^smtps?$/),
  MAIL_FROM: z
    .string()
    .default('Senior Medicine Reminder <reminder@localhost>'),
  SMS_WEBHOOK_URL: url(/^https?$/),
  CODE_TEXTS_PER_DAY: z.coerce.number().int().min(1).default(500),
  STAFF_EMAILS: z
    .string()
    .transform(list =>
      list
        .toLowerCase()
        .split(/[\s,;]+/)
        .filter(Boolean),
    )
    .pipe(z.array(z.email()))
    .default([]),
  TRUSTED_PROXIES: z.coerce.number().int().min(0).optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

/** A fault in how the server was set up. Its message tells the operator why. */
export class SetupError extends Error {}

export function readSettings(variables) {
  const given = Object.entries(variables).filter(([, value]) => value?.trim());
  const {data: env, error} = environment.safeParse(Object.fromEntries(given));
  if (error) throw new SetupError(z.prettifyError(error));
  const isLocal = env.NODE_ENV !== 'production';
  const hasSender = Boolean(env.SMTP_URL || env.SMS_WEBHOOK_URL);
  if (!isLocal && !hasSender) {
    throw new SetupError(
      'Set SMTP_URL or SMS_WEBHOOK_URL: sign-in codes need a way to be sent.',
    );
  }
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    smsWebhookUrl: env.SMS_WEBHOOK_URL,
    staffEmails: env.STAFF_EMAILS,
    codeTextsPerDay: env.CODE_TEXTS_PER_DAY,
    trustedProxies: env.TRUSTED_PROXIES ?? 'loopback',
    logLevel: env.LOG_LEVEL,
    practiceBox: isLocal,
    codesInTerminal: !hasSender,
  };
}
