import { FUNCTIONS_REGION } from '@/domain/region';

import type { Backend } from './backend-type';

const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;

export const backend: Backend = {
  options: {
    projectId,
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  },
  functionsUrl: `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`,
  firestore: {},
};
