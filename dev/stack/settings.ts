import { FUNCTIONS_REGION } from '@/domain/region';

import { type Ports, portsFor } from './ports';

/** Firebase never reaches out to the cloud for a project whose id starts with `demo-`. */
export const PROJECT_ID = 'demo-denge';
export const LOOPBACK = '127.0.0.1';

/** Tests have ports of their own, so they can run beside `npm start`. */
export const TEST_PORTS: Ports = portsFor(Number(process.env.DENGE_TEST_PORT ?? 18081));

export function functionsUrl(ports: Ports, host: string = LOOPBACK): string {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}

export const LOCAL_APP_ENV = {
  APP_VARIANT: 'dev',
  DENGE_BACKEND: 'dev/services/emulator-backend',
  DENGE_MEDIA_STORE: process.env.DENGE_MEDIA_STORE,
  DENGE_PUSH_SERVICE: process.env.DENGE_PUSH_SERVICE,
  EXPO_PUBLIC_FIREBASE_API_KEY: 'local',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: 'local',
};

export function localSecrets(ports: Ports): Record<string, string> {
  return { SMTP_URL: `smtp://${LOOPBACK}:${ports.smtp}`, SIGNING_KEY: 'a key for local runs only' };
}

export const LOCAL_PARAMS = { MAIL_FROM: 'Denge <studio@denge.test>' };

/** Points server code that runs outside the Functions emulator at the local stack. */
export function serverEnv(ports: Ports): Record<string, string> {
  return {
    ...localSecrets(ports),
    ...LOCAL_PARAMS,
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}

/** For production builds that are only looked at. */
export const SAMPLE_PROJECT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'sample',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'sample-studio',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'sample',
};
