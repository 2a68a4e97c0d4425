import { type FirebaseApp, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth } from 'firebase/auth';

import { backend } from '@/services/firebase/backend';

import { authPersistence } from './auth-persistence';

export const firebaseApp: FirebaseApp = initializeApp(backend.options);
export const auth: Auth = initializeAuth(firebaseApp, { persistence: authPersistence });

backend.prepareAuth?.(auth);
