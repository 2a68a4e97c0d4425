import { Linking } from 'react-native';

/** This opens a new tab, where expo-linking would put the page in the app's place. */
export async function openLink(url: string): Promise<void> {
  await Linking.openURL(url);
}
