import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { openURL } from 'expo-linking';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { BackHandler, Platform } from 'react-native';
import SignatureCanvas from 'react-native-signature-canvas';

import { weekOf } from '@/domain/time/calendar-date';
import { studioDate } from '@/domain/time/studio-time';
import { useCache } from '@/services/live/cache';

import { openApp, press, settle } from './support/open-app';
import { PEOPLE, sampleStudio } from './support/sample-studio';

const openAs = async (user, path, actions = {}) =>
  openApp({ user, path, actions, records: await sampleStudio() });

test('Back closes the request sheet, and a request takes three taps', async () => {
  const backListeners = jest.spyOn(BackHandler, 'addEventListener');
  const requestAppointment = jest.fn();
  await openAs(PEOPLE.member, '/', { requestAppointment });

  await press('Request appointment');
  await act(async () => expect(backListeners.mock.lastCall[1]()).toBe(true));
  await settle();
  expect(screen.queryByText('Free times')).toBeNull();

  await press('Request appointment');
  await press('12:00');
  await press(/^Request .*12:00$/);
  expect(requestAppointment.mock.calls).toMatchObject([[{ target: { instructorId: 'selin' } }]]);
});

test('selecting a time starts no new query when the request sheet opened on next week', async () => {
  const getQueryKeys = () => Object.keys(useCache.getState());
  const records = await sampleStudio();
  for (const instructor of records.instructors) instructor.daysOff = weekOf(studioDate(new Date()));
  await openApp({ user: PEOPLE.member, records });
  await press('Request appointment');
  const initialQueryKeys = getQueryKeys();

  await press('12:00');

  expect(getQueryKeys()).toEqual(initialQueryKeys);
});

test('a class goes to the phone’s calendar, and a link that no app takes gets a toast', async () => {
  await openAs(PEOPLE.member, '/classes/mat');
  await press('Add to my calendar');
  expect(createEventInCalendarAsync).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Mat', location: 'Moda' }),
  );

  jest.mocked(openURL).mockRejectedValueOnce(new Error('No app'));
  await press('WhatsApp');
  expect(openURL).toHaveBeenCalledWith('https://wa.me/905320000000');
  expect(screen.getByText(/could not be opened on this device.*0532 000 00 00/)).toBeOnTheScreen();
});

test('a document is downloaded once, for the system’s viewer and its share sheet', async () => {
  File.downloadFileAsync = jest.fn(async (_url, file) => file.write('%PDF'));
  await openAs(PEOPLE.member, '/membership', {
    getMediaPass: () => ({ expires: 1, signature: 's' }),
  });

  await press(/^Invoice 1/);
  const named = expect.stringMatching(/Invoice.*1\.pdf$/);
  if (Platform.OS === 'ios') expect(printAsync).toHaveBeenCalledWith({ uri: named });
  else
    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: named,
      type: 'application/pdf',
      flags: 1,
    });

  await press(/^Share.*Invoice 1/);
  expect(shareAsync).toHaveBeenCalledWith(
    named,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
  expect(File.downloadFileAsync).toHaveBeenCalledTimes(1);
});

test('a newcomer registers with the phone’s date picker and the signature pad', async () => {
  const signForms = jest.fn();
  await openAs(PEOPLE.unregistered, '/', { signForms });

  await press(/^Date of birth: /);
  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType('DateTimePicker').props
      : jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
  await act(async () => picker.onValueChange({}, new Date(1988, 2, 9)));
  if (Platform.OS === 'ios') await press('Done');
  await press('Next');

  for (const no of screen.getAllByLabelText('No')) fireEvent.press(no);
  for (const label of ['Next', 'Next', 'I give my explicit consent', 'Next']) await press(label);
  await act(async () => screen.UNSAFE_getByType(SignatureCanvas).props.onEnd());
  await press('Confirm');
  expect(signForms.mock.lastCall[0].registration).toMatchObject({
    birthDate: '1988-03-09',
    signature: expect.stringContaining('image/png'),
  });
});
