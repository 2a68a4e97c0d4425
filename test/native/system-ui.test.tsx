import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Appearance, ScrollView } from 'react-native';

import { Refusal } from '@/domain/refusal';
import { setPreferences } from '@/services/preferences';

import { openApp, press } from './support/open-app';
import { PEOPLE, sampleStudio } from './support/sample-studio';
import { sampleRecipe } from '../support/recipes';

async function selectTheme(label) {
  await press(/^Theme/);
  await press(label);
}

afterEach(() => act(async () => setPreferences({ language: 'en', theme: 'system' })));

test('the Dark theme sets the native color scheme', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await openApp({ path: '/settings' });

  await selectTheme('Dark');

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('the Automatic theme resets the native color scheme', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await openApp({ path: '/settings' });
  await selectTheme('Dark');

  await selectTheme('Automatic');

  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

test('a number pad has a Done button in the selected language', async () => {
  await openApp({ path: '/nutrition/goals' });

  await act(async () => setPreferences({ language: 'tr' }));

  expect(screen.getByLabelText('Protein')).toHaveProp('inputAccessoryViewButtonLabel', 'Tamam');
});

test('dragging the recipe grid dismisses the keyboard', async () => {
  await openApp({ path: '/nutrition?view=recipes', records: { recipes: [sampleRecipe()] } });

  const verticalScrollViews = screen
    .UNSAFE_getAllByType(ScrollView)
    .filter(({ props }) => !props.horizontal);

  expect(verticalScrollViews.map(({ props }) => props.keyboardDismissMode)).toEqual(['on-drag']);
});

test('the screen reader announces a field error with its label', async () => {
  await openApp({ path: '/nutrition/goals' });
  fireEvent.changeText(screen.getByLabelText('Protein'), 'lots');

  await press('Save');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Protein: .*number/),
    { queue: true },
  );
});

test('the screen reader announces a failed submission', async () => {
  const requestAppointment = () => Promise.reject(new Refusal('offline'));
  await openApp({
    user: PEOPLE.member,
    records: await sampleStudio(),
    actions: { requestAppointment },
  });
  await press('Request appointment');
  await press('12:00');

  await press(/^Request .*12:00$/);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    expect.stringContaining('offline'),
    { queue: true },
  );
});
