import { mdiCameraOutline, mdiImageOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type PickedFile, pickPicture, type PictureSource } from '@/components/media/pick';
import { UploadPreview } from '@/components/media/upload-preview';
import { Button } from '@/components/primitives/button';
import { useAction } from '@/components/use-action';

interface MealPhotoProps {
  path: string | null;
  picked: PickedFile | undefined;
  /** Gets nothing when the photo is removed. */
  onChange: (picked?: PickedFile) => void;
}

function SourceButton({
  source,
  onChange,
}: Pick<MealPhotoProps, 'onChange'> & { source: PictureSource }): ReactElement {
  const { t } = useTranslation('media');
  const pick = useAction(async () => {
    const picked = await pickPicture(source);
    if (picked) onChange(picked);
  });
  return (
    <Button
      compact
      variant="soft"
      icon={source === 'camera' ? mdiCameraOutline : mdiImageOutline}
      label={t(source)}
      busy={pick.busy}
      onPress={pick.run}
      className="flex-1"
    />
  );
}

/** Unlike `UploadField` it sends nothing: the photo goes with the meal, whenever that can. */
export function MealPhoto({ path, picked, onChange }: MealPhotoProps): ReactElement {
  const { t } = useTranslation('nutrition');
  if (path) {
    return (
      <UploadPreview
        kind="picture"
        label={t('meal.photo')}
        path={path}
        file={picked}
        onRemove={() => onChange()}
      />
    );
  }
  return (
    <View className="flex-row gap-2">
      <SourceButton source="camera" onChange={onChange} />
      <SourceButton source="gallery" onChange={onChange} />
    </View>
  );
}
