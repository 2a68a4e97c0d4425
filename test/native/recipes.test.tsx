import { readFileSync } from 'node:fs';

import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import * as Picker from 'expo-image-picker';
import { useKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { Share, Vibration } from 'react-native';

import { MediaImage } from '@/components/media/media-image';
import { Refusal } from '@/domain/refusal';
import { keepPicture, keptPictureUri, sendKeptPicture } from '@/services/media/kept-pictures';
import { mediaStore } from '@/services/media/media-store';

import { backEnd } from './support/fake-back-end';
import { openApp, press, profile } from './support/open-app';
import { fileOnDevice } from '../support/file-system';
import { sampleRecipe } from '../support/recipes';

const records = { recipes: [sampleRecipe({ imageUrl: 'studio/recipes/porridge/one' })] };
const MEAL_PHOTO = 'users/me/meals/lunch/one';

afterEach(() => jest.clearAllMocks());

test('a member opens a recipe from the cookbook, saves it, shares it scaled and logs it', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openApp({ path: '/nutrition?view=recipes', records });
  await press('Porridge, 300 kcal · 10 min');
  await press('Increase servings');
  await press('Increase servings');
  await press('2 bananas');
  await press('Share the shopping list');
  expect(share.mock.calls[0][0].message).toBe(
    'Porridge (4 servings)\n\n• 3 cups oats\n✓ 2 bananas\n• Cinnamon to taste',
  );

  await press('Save Porridge');
  await press('Add to my meals');
  await press('Increase Portion');
  await press('Add to today');
  expect(backEnd.records).toMatchObject({
    savedRecipes: [{ id: 'me_porridge' }],
    meals: [{ name: 'Porridge', mealType: 'lunch', kcal: 450, recipe: { servings: 1.5 } }],
  });
});

test('a cooking timer outlasts its step, is handed to the system, and buzzes when it is up', async () => {
  const { system } = require('expo-notifications');
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
  await openApp({ path: '/recipes/porridge/cook', records });
  await press('Start 5 min timer');
  await press('Next');
  expect(useKeepAwake).toHaveBeenCalled();
  expect(system.scheduled).toMatchObject([{ content: { body: 'Time is up for step 1' } }]);
  await press('Pause the timer for step 1');
  expect(system.scheduled).toEqual([]);
  await press('Resume the timer for step 1');

  const realNow = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 5 * 60_000);
  await screen.findByText('Time is up for step 1');
  await waitFor(() => expect(vibrate).toHaveBeenCalled());
  clock.mockRestore();
});

test('a denied camera offers the settings, and a HEIC photo is sent as a smaller JPEG', async () => {
  const put = jest.spyOn(mediaStore, 'put').mockResolvedValue();
  await openApp({ user: profile('admin'), path: '/content/recipes/edit' });
  jest
    .mocked(Picker.requestCameraPermissionsAsync)
    .mockResolvedValueOnce({ granted: false } as any);
  await press('Camera');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(Picker.launchCameraAsync).not.toHaveBeenCalled();

  const assets = [{ uri: fileOnDevice('heic'), mimeType: 'image/heic' }];
  jest.mocked(Picker.launchImageLibraryAsync).mockResolvedValueOnce({ assets } as any);
  await press('Gallery');
  const sent = readFileSync(put.mock.calls[0][1].uri.replace('file://', ''), 'utf8');
  expect(JSON.parse(sent)).toEqual({ height: 1600, format: 'jpeg' });
});

test('a kept picture shows from the device, and stays there until it has been sent', async () => {
  const put = jest.spyOn(mediaStore, 'put').mockResolvedValue();
  await keepPicture(MEAL_PHOTO, { uri: fileOnDevice('jpeg'), kind: 'picture' });
  const uri = await keptPictureUri(MEAL_PHOTO);
  render(<MediaImage path={MEAL_PHOTO} />);
  await waitFor(() => expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe(uri));

  put.mockRejectedValueOnce(new Refusal('offline'));
  await expect(sendKeptPicture(MEAL_PHOTO)).rejects.toThrow('offline');
  await sendKeptPicture(MEAL_PHOTO);
  await sendKeptPicture(MEAL_PHOTO);
  expect(put).toHaveBeenCalledTimes(2);
  expect(await keptPictureUri(MEAL_PHOTO)).toBeUndefined();
});

test('signing out forgets private pictures and their passes', async () => {
  const authListener = jest.spyOn(require('firebase/auth'), 'onAuthStateChanged');
  const getMediaPass = jest.fn(() => ({ expires: 1, signature: 'signed' }));
  await openApp({ actions: { getMediaPass } });
  await mediaStore.getUrl(MEAL_PHOTO);
  await mediaStore.getUrl(MEAL_PHOTO);
  expect(getMediaPass).toHaveBeenCalledTimes(1);

  await act(async () => (authListener.mock.lastCall[1] as any)(null));
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(Image.clearMemoryCache).toHaveBeenCalled();
  await mediaStore.getUrl(MEAL_PHOTO);
  expect(getMediaPass).toHaveBeenCalledTimes(2);
});
