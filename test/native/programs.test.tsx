import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { STARTER_MOVEMENTS } from '@/content/movements';

import { backEnd } from './support/fake-back-end';
import { openApp, press } from './support/open-app';

const dog = {
  ...STARTER_MOVEMENTS['downward-dog'],
  id: 'dog',
  videoUrl: 'studio/movements/dog/video',
  thumbnailUrl: 'studio/movements/dog/thumbnail',
  archived: false,
};

test('a member builds a program, works through it and sees the week', async () => {
  await openApp({ path: '/programs', records: { movements: [dog] } });
  await press('New program');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Wake up');
  await press('Add movements');
  await press(dog.name.en);
  await press('Add 1 movement');
  await press('Save');

  await press('Start day 1');
  expect(useKeepAwake).toHaveBeenCalled();
  expect(screen.getAllByText('5 breaths')).toHaveLength(2);

  const { player } = screen.UNSAFE_getByType('VideoView').props;
  act(() => player.emit('statusChange', { status: 'readyToPlay' }));
  expect(player).toMatchObject({ loop: true, muted: true });
  expect(player.play).toHaveBeenCalled();
  await press('Pause video');
  expect(player.pause).toHaveBeenCalled();
  act(() => player.emit('statusChange', { status: 'error' }));
  expect(await screen.findByText(dog.description.en)).toBeOnTheScreen();

  await press('Done, set 1');
  await press('Done, set 2');
  await press('Finish');
  await press('See progress');
  expect(await screen.findByLabelText(/day: 1 workout$/)).toBeOnTheScreen();
  expect(backEnd.records.workoutLogs).toMatchObject([{ completedSets: 2, totalSets: 2 }]);
});
