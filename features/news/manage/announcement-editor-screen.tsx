import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocalizedField } from '@/components/forms/localized-field';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { UploadField } from '@/components/media/upload-field';
import { showToast } from '@/components/overlays/toast';
import { studioFolder } from '@/domain/media/paths';
import { announcementSchema } from '@/domain/news/drafts';
import type { Announcement } from '@/domain/news/records';
import { useNewId } from '@/services/ids';
import { useRecord } from '@/services/live/use-live';
import { useParams } from '@/services/navigation';
import { callServer } from '@/services/server';

import { PublicationEditor, WithSaved } from './publication-editor';

const BLANK = { title: { tr: '', en: '' }, body: { tr: '', en: '' }, imageUrl: null };

function AnnouncementForm({ saved }: { saved?: Announcement }): ReactElement {
  const { t } = useTranslation(['news', 'common']);
  const navigation = useNavigation();
  const newId = useNewId();
  const { id, title, body, imageUrl } = saved ?? { ...BLANK, id: newId };
  const form = useSchemaForm({
    schema: announcementSchema,
    defaults: { id, title, body, imageUrl },
    async onSubmit(draft) {
      await callServer('saveAnnouncement', draft);
      navigation.goBack();
      showToast(t(saved ? 'common:saved' : 'manage.published'));
    },
  });
  const { control } = form;
  return (
    <PublicationEditor kind="announcement" saved={saved} form={form}>
      <LocalizedField control={control} name="title" label={t('manage.title')} />
      <LocalizedField
        control={control}
        name="body"
        label={t('announcementEditor.body')}
        multiline
        numberOfLines={7}
      />
      <UploadField
        control={control}
        name="imageUrl"
        label={t('announcementEditor.picture')}
        kind="picture"
        folder={studioFolder('announcements', id)}
      />
    </PublicationEditor>
  );
}

export function AnnouncementEditorScreen(): ReactElement {
  const { t } = useTranslation('news');
  const id = useParams<'AnnouncementEditor'>()?.announcementId;
  const live = useRecord('announcements', id);
  if (!id) return <AnnouncementForm />;
  return (
    <WithSaved key={id} title={t('announcementEditor.edit')} live={live}>
      {(saved) => <AnnouncementForm saved={saved} />}
    </WithSaved>
  );
}
