/** Where the Cloud Functions run. Frankfurt is close to Türkiye; keep Firestore there too. */
export const FUNCTIONS_REGION = 'europe-west3';
