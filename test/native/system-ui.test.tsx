import { act, screen } from '@testing-library/react-native';
import { Appearance, ScrollView } from 'react-native';

import { setPreferences } from '@/services/preferences';

import { openApp, press } from './support/open-app';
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
