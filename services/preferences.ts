import { getLocales } from 'expo-localization';
import { create } from 'zustand';

import type { Language } from '@/domain/localized';

import { loadValue, saveValue, storageKey } from './storage';

export interface Preferences {
  language: Language;
  theme: 'system' | 'light' | 'dark';
}

const KEY = storageKey('preferences');

export const usePreferences = create<Preferences>(() => ({
  language: getLocales()[0]?.languageCode === 'tr' ? 'tr' : 'en',
  theme: 'system',
}));

export async function restorePreferences(): Promise<void> {
  usePreferences.setState({ ...(await loadValue<Preferences>(KEY)) });
}

export function setPreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
  void saveValue(KEY, usePreferences.getState());
}
