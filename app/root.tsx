import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { KeyboardProvider } from '@/components/primitives/keyboard';
import { Theme } from '@/components/theme';
import { i18n } from '@/localization/i18n';
import { restorePreferences, usePreferences } from '@/services/preferences';
import { restoreSession, watchSession } from '@/services/session/session';

import { Entrance } from './entrance';

void preventAutoHideAsync();

const fonts = loadFonts({ Manrope_500Medium, Manrope_700Bold, Manrope_800ExtraBold }).catch(
  console.warn,
);
// A browser swaps a font in when it arrives; a phone must have it before the first text.
const prepared = Promise.allSettled([
  restorePreferences(),
  restoreSession(),
  Platform.OS === 'web' || fonts,
]);

export function Root(): ReactElement | null {
  const [ready, setReady] = useState(false);
  const theme = usePreferences((preferences) => preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  // The keyboard, pickers and share sheet follow the native color scheme, not the app's palette.
  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);

  useEffect(() => void prepared.then(() => setReady(true)), []);
  useEffect(() => {
    if (!ready) return;
    hideSplash();
    return watchSession();
  }, [ready]);
  if (!ready) return null;

  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <Theme scheme={scheme}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <Entrance />
          </Theme>
        </KeyboardProvider>
      </SafeAreaProvider>
    </I18nextProvider>
  );
}
