import { fireEvent, screen } from '@testing-library/react-native';
import { signInWithCustomToken } from 'firebase/auth';

import { openApp, settle } from './support/open-app';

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
