import { getApps, initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

const app = getApps().find(({ name }) => name === '[DEFAULT]') ?? initializeApp();

export const auth: Auth = getAuth(app);
export const db: Firestore = getFirestore(app);
