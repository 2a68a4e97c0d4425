import { usePreferences } from '@/services/preferences';
import { callSignIn } from '@/services/server';
import { signIn } from '@/services/session/session';

export function requestCode(email: string): Promise<void> {
  return callSignIn('requestSignInCode', { email, language: usePreferences.getState().language });
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  const { language } = usePreferences.getState();
  const { token } = await callSignIn('verifySignInCode', { email, code, language });
  await signIn(token);
}
