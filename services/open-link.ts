import { openURL } from 'expo-linking';

/** Hands a link to another app. Rejects when none takes it. */
export async function openLink(url: string): Promise<void> {
  await openURL(url);
}
