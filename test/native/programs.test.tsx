import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { STARTER_MOVEMENTS } from '@/content/movements';

import { backEnd } from './support/fake-back-end';
import { openApp, settle } from './support/open-app';

const dog = {
  ...STARTER_MOVEMENTS['downward-dog'],
  id: 'dog',
  videoUrl: 'studio/movements/dog/video',
  thumbnailUrl: 'studio/movements/dog/thumbnail',
  archived: false,
};

async function tap(label) {
  fireEvent.press((await screen.findAllByLabelText(label)).at(-1));
  await settle();
}

test('a member builds a program, works through it and sees the week', async () => {
  await openApp({ path: '/programs', records: { movements: [dog] } });
  await tap('New program');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Wake up');
  await tap('Add movements');
  await tap(dog.name.en);
  await tap('Add 1 movement');
  await tap('Save');

  await tap('Start day 1');
  expect(useKeepAwake).toHaveBeenCalled();
  expect(screen.getAllByText('5 breaths')).toHaveLength(2);

  const { player } = screen.UNSAFE_getByType('VideoView').props;
  act(() => player.emit('statusChange', { status: 'readyToPlay' }));
  expect(player).toMatchObject({ loop: true, muted: true });
  expect(player.play).toHaveBeenCalled();
  await tap('Pause video');
  expect(player.pause).toHaveBeenCalled();
  act(() => player.emit('statusChange', { status: 'error' }));
  expect(await screen.findByText(dog.description.en)).toBeOnTheScreen();

  await tap('Done, set 1');
  await tap('Done, set 2');
  await tap('Finish');
  await tap('See progress');
  expect(await screen.findByLabelText(/day: 1 workout$/)).toBeOnTheScreen();
  expect(backEnd.records.workoutLogs).toMatchObject([{ completedSets: 2, totalSets: 2 }]);
});
