import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { Root } from '@/app/root';
import '@/app/signed-in-app';
import { useSession } from '@/services/session/session';

import { backEnd } from './fake-back-end';

export function profile(role = 'member', details = {}) {
  return {
    id: 'me',
    role,
    name: 'Elif Yılmaz',
    email: 'elif@example.com',
    phone: '+905320000000',
    birthDate: '1990-05-12',
    registrationComplete: true,
    signedForms: { health: 1, agreement: 1 },
    pushOptIn: true,
    newsOptIn: true,
    language: 'en',
    searchTokens: [],
    createdAt: new Date('2026-01-01'),
    ...details,
  };
}

export const settle = () => act(() => new Promise((resolve) => setTimeout(resolve, 50)));

/** Presses the topmost control of that name. */
export async function press(label) {
  fireEvent.press((await screen.findAllByLabelText(label)).at(-1));
  await settle();
}

/**
 * Starts the whole app at a link. `records` are Firestore's collections by name; `actions` answer
 * server calls by name. A null user is signed out.
 */
export async function openApp({ user = profile(), path = '/', records = {}, actions = {} } = {}) {
  await AsyncStorage.clear();
  backEnd.records = { users: user ? [user] : [], ...records };
  backEnd.actions = actions;
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`denge:/${path}`);

  useSession.setState({ accountId: null });
  render(<Root />);
  await screen.findByLabelText('E-mail address');
  await act(async () => useSession.setState({ accountId: user?.id ?? null }));
  await screen.findAllByRole(/button|tab/);
  await settle();
}
