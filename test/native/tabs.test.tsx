import { screen } from '@testing-library/react-native';

import { openApp, profile } from './support/open-app';

test.each([
  ['member', {}, ['Home', 'Calendar', 'Programs', 'Nutrition', 'Membership']],
  ['member', { registrationComplete: false }, ['Forms', 'Membership', 'Settings']],
  ['instructor', { registrationComplete: false }, ['Schedule', 'Requests', 'Settings']],
  ['admin', {}, ['Today', 'Members', 'Schedule', 'Content', 'Settings']],
])('a %s with %j gets their own tabs', async (role, details, tabs) => {
  await openApp({ user: profile(role, details) });
  expect(
    screen
      .getAllByRole('tab')
      .slice(-tabs.length)
      .map((tab) => tab.props.accessibilityLabel),
  ).toEqual(tabs);
});
