import { getDocumentAsync } from 'expo-document-picker';
import {
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';

import { requireAllowedSize } from '@/domain/media/limits';
import type { MediaKind } from '@/domain/media/records';
import { Refusal } from '@/domain/refusal';
import { i18n } from '@/localization/i18n';
import { convertPicture } from '@/services/media/convert-picture';
import type { LocalFile } from '@/services/media/media-store-type';
import { lengthOf } from '@/services/media/transfer';

import { showToast } from '../overlays/toast';

export type PictureSource = 'camera' | 'gallery';

export interface PickedFile extends LocalFile {
  /** As the device calls it; empty if it has no name. */
  name: string;
}

async function accept(file: PickedFile, mimeType?: string): Promise<PickedFile> {
  requireAllowedSize(file.kind, await lengthOf(file.uri));
  return file.kind === 'picture'
    ? { ...file, uri: await convertPicture(file.uri, mimeType) }
    : file;
}

async function pickFrom(
  source: PictureSource,
  kind: MediaKind,
  options: ImagePickerOptions,
): Promise<PickedFile | undefined> {
  const [askPermission, launch] =
    source === 'camera'
      ? [requestCameraPermissionsAsync, launchCameraAsync]
      : [requestMediaLibraryPermissionsAsync, launchImageLibraryAsync];
  if (!(await askPermission()).granted) {
    showToast(i18n.t(`denied.${source}`, { ns: 'media' }), {
      label: i18n.t('openSettings'),
      onPress: openSettings,
    });
    return undefined;
  }
  const { assets } = await launch(options).catch(() =>
    Promise.reject(new Refusal(`${kind}Unreadable`)),
  );
  const asset = assets?.[0];
  return asset && accept({ uri: asset.uri, kind, name: asset.fileName ?? '' }, asset.mimeType);
}

/** Each picker gives undefined if the user backs out or denies access, and refuses a bad file. */
export function pickPicture(source: PictureSource): Promise<PickedFile | undefined> {
  return pickFrom(source, 'picture', { mediaTypes: 'images' });
}

export function pickVideo(): Promise<PickedFile | undefined> {
  return pickFrom('gallery', 'video', {
    mediaTypes: 'videos',
    // An iPhone films in HEVC, which not every member's phone plays.
    preferredAssetRepresentationMode: Representation.Compatible,
  });
}

export async function pickDocument(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ type: 'application/pdf', base64: false });
  const asset = assets?.[0];
  return asset && accept({ uri: asset.uri, kind: 'pdf', name: asset.name });
}
