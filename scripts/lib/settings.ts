import { existsSync } from 'node:fs';

import { z } from 'zod';

import { emailSchema, personNameSchema } from '@/domain/input/schemas';
import { LANGUAGES } from '@/domain/localized';

import { Stop } from './run';

const filled = z.string().trim().min(1);

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: filled,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: filled,
  EXPO_PUBLIC_FIREBASE_APP_ID: filled,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: filled.includes('@'),
  ADMIN_EMAIL: emailSchema,
  ADMIN_NAME: personNameSchema,
  ADMIN_LANGUAGE: filled.toLowerCase().pipe(z.enum(LANGUAGES)),
  GOOGLE_APPLICATION_CREDENTIALS: filled.refine(existsSync),
};

export type SettingName = keyof typeof SETTINGS;

export const APP_SETTINGS: SettingName[] = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
];

/** Reads .env, and names everything that is wrong before any work begins. */
export function requireSettings(names: SettingName[]): void {
  if (existsSync('.env')) process.loadEnvFile();
  const { env } = process;
  const wrong = [...new Set(names)].filter((name) => !SETTINGS[name].safeParse(env[name]).success);
  if (wrong.length > 0) throw new Stop(`Set or correct ${wrong.join(', ')}. See .env.example.`);
}

export function setting<Name extends SettingName>(name: Name): z.output<(typeof SETTINGS)[Name]> {
  const { env } = process;
  return SETTINGS[name].parse(env[name]) as z.output<(typeof SETTINGS)[Name]>;
}
