import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { FULL_PICTURE_SIDE } from '@/domain/media/limits';
import { Refusal } from '@/domain/refusal';

/** JPEG would turn their clear parts black. */
const MAY_BE_TRANSPARENT = /png|webp|gif|svg/;

/** Redraws a picture, HEIC included: upright, no larger than it is stored, and with no metadata. */
export async function convertPicture(uri: string, mimeType = ''): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    let image = await context.renderAsync();
    if (Math.max(image.width, image.height) > FULL_PICTURE_SIDE) {
      context.resize({ [image.width > image.height ? 'width' : 'height']: FULL_PICTURE_SIDE });
      image = await context.renderAsync();
    }
    const format = MAY_BE_TRANSPARENT.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
    return (await image.saveAsync({ format, compress: 0.9 })).uri;
  } catch {
    throw new Refusal('pictureUnreadable');
  } finally {
    context.release();
  }
}
