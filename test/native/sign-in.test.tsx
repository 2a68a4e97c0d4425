import { act, fireEvent, screen } from '@testing-library/react-native';
import { signInWithCustomToken } from 'firebase/auth';

import { useSession } from '@/services/session/session';

import { openApp, press, settle } from './support/open-app';
import { PEOPLE, sampleStudio } from './support/sample-studio';

test('the code field takes the phone’s autofill, and six digits sign in without a tap', async () => {
  const verifySignInCode = jest.fn(() => ({ token: 'custom-token' }));
  await openApp({ user: null, actions: { requestSignInCode: () => {}, verifySignInCode } });

  fireEvent.changeText(screen.getByLabelText('E-mail address'), ' İNFO@EXAMPLE.COM ');
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
  const code = await screen.findByLabelText('Sign-in code');
  expect(code.props.autoComplete).toBe('one-time-code');

  fireEvent.changeText(code, '123 456');
  await settle();
  expect(verifySignInCode).toHaveBeenCalledWith({
    email: 'info@example.com',
    code: '123456',
    language: 'en',
  });
  expect(signInWithCustomToken).toHaveBeenCalledWith(expect.anything(), 'custom-token');
});

test('class names become native styles, with the theme’s colours', async () => {
  await openApp({ user: null });
  expect(screen.getByRole('button', { name: 'Send me a code' })).toHaveStyle({
    minHeight: 52,
    backgroundColor: '#14774A',
  });
  expect(screen.getByText('Welcome to Denge')).toHaveStyle({
    fontFamily: 'Manrope_800ExtraBold',
    fontSize: 32,
  });
});

test('an open confirmation dialog closes when the session ends', async () => {
  await openApp({ user: PEOPLE.member, path: '/classes/mat', records: await sampleStudio() });
  await press('Cancel booking');
  expect(screen.getByLabelText('Keep my booking')).toBeOnTheScreen();

  await act(async () => useSession.setState({ accountId: null }));
  await settle();

  expect(screen.queryByLabelText('Keep my booking')).toBeNull();
});
