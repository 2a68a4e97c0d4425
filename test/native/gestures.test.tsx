import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { openApp, press, settle } from './support/open-app';
import { PEOPLE, sampleStudio } from './support/sample-studio';

async function openAsMember(path) {
  await openApp({ user: PEOPLE.member, path, records: await sampleStudio() });
}

async function swipeDown(element, distance) {
  fireEvent(element, 'responderGrant', { nativeEvent: { pageY: 200 } });
  fireEvent(element, 'responderMove', { nativeEvent: { pageY: 200 + distance } });
  fireEvent(element, 'responderRelease', { nativeEvent: { pageY: 200 + distance } });
  await settle();
}

describe('a sheet', () => {
  const getSheetHeader = () => screen.getByRole('heading', { name: 'Request appointment' });

  beforeEach(async () => {
    await openAsMember('/');
    await press('Request appointment');
  });

  test('closes after a swipe down on its header', async () => {
    await swipeDown(getSheetHeader(), 120);

    expect(screen.queryByText('Free times')).toBeNull();
  });

  test('stays open after a short drag', async () => {
    await swipeDown(getSheetHeader(), 30);

    expect(screen.getByText('Free times')).toBeOnTheScreen();
  });

  test('asks for confirmation before a swipe discards edits', async () => {
    fireEvent.changeText(screen.getByLabelText(/^Note for/), 'My knee hurts');

    await swipeDown(getSheetHeader(), 120);

    expect(screen.getByLabelText('Keep editing')).toBeOnTheScreen();
  });
});

test('a swipe down closes the full-screen recipe image', async () => {
  const records = await sampleStudio();
  records.recipes[0].imageUrl = 'studio/recipes/porridge/one';
  await openApp({ user: PEOPLE.member, path: '/recipes/porridge', records });
  await press('Show the whole picture');

  await swipeDown(screen.getAllByLabelText('Porridge')[0], 120);

  expect(screen.queryByLabelText('Close')).toBeNull();
});

describe('a tab press', () => {
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

  beforeEach(async () => {
    await openAsMember('/membership');
    scrollTo.mockClear();
  });

  test('scrolls the selected tab to its top', async () => {
    await press('Membership');

    await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 0 }));
  });

  test('keeps the scroll position when it returns from another tab', async () => {
    await press('Home');
    await press('Membership');

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
