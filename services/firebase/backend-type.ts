import type { FirebaseOptions } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import type { FirestoreSettings } from 'firebase/firestore';

/** Where the app's Firebase project is. */
export interface Backend {
  options: FirebaseOptions;
  /** A function's address is this, a slash and its name. */
  functionsUrl: string;
  firestore: FirestoreSettings;
  prepareAuth?: (auth: Auth) => void;
}
