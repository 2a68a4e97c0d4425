import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { Platform } from 'react-native';

import type { Backend } from '@/services/firebase/backend-type';

import { APP_PORT, portsFor } from '../stack/ports';
import { functionsUrl, LOOPBACK, PROJECT_ID } from '../stack/settings';

// The emulators run on the computer that serves the app.
const served = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
const [hostname = LOOPBACK, port = APP_PORT] = served?.split(':') ?? [];
const host = hostname === 'localhost' ? LOOPBACK : hostname;
const ports = portsFor(Number(port));

export const backend: Backend = {
  options: { projectId: PROJECT_ID, apiKey: 'local', appId: 'local' },
  functionsUrl: functionsUrl(ports, host),
  firestore: { host: `${host}:${ports.firestore}`, ssl: false },
  prepareAuth: (auth) =>
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true }),
};
