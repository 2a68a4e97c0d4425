import { mdiBellOutline, mdiTrashCanOutline } from '@mdi/js';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/forms/form-frames';
import type { Submission } from '@/components/forms/use-schema-form';
import { confirm } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { Gone } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { Notice } from '@/components/patterns/notice';
import { Screen } from '@/components/patterns/screen';
import { IconButton } from '@/components/primitives/icon-button';
import { useAction } from '@/components/use-action';
import type { Publication } from '@/domain/news/records';
import type { Live } from '@/services/live/live';
import { callServer } from '@/services/server';

const KINDS = {
  announcement: { deletion: 'deleteAnnouncement', list: 'ManageAnnouncements' },
  survey: { deletion: 'deleteSurvey', list: 'ManageSurveys' },
} as const;

interface PublicationEditorProps {
  kind: keyof typeof KINDS;
  /** Undefined for a new one. */
  saved: Publication | undefined;
  form: Submission;
}

/** What the two editors share: Publish or Save, who will be told, and Delete. */
export function PublicationEditor({
  kind,
  saved,
  form,
  children,
}: PropsWithChildren<PublicationEditorProps>): ReactElement {
  const { t } = useTranslation(['news', 'common']);
  const navigation = useNavigation();
  const remove = useAction(async (id: string) => {
    const confirmed = await confirm({
      title: t(`${kind}Editor.deleteTitle`),
      message: t(`${kind}Editor.deleteMessage`),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!confirmed) return;
    await callServer(KINDS[kind].deletion, { id });
    navigation.dispatch(StackActions.popTo(KINDS[kind].list));
    showToast(t('manage.deleted'));
  });

  return (
    <FormScreen
      title={t(`${kind}Editor.${saved ? 'edit' : 'add'}`)}
      form={{ ...form, busy: form.busy || remove.busy }}
      button={saved ? undefined : { label: t('manage.publish') }}
      actions={
        saved && (
          <IconButton
            icon={mdiTrashCanOutline}
            color="danger"
            label={t(`${kind}Editor.delete`)}
            onPress={() => remove.run(saved.id)}
          />
        )
      }
    >
      {saved?.notified === false ? (
        <Notice tone="amber" message={t('manage.unfinishedHint')} />
      ) : (
        <Notice
          icon={mdiBellOutline}
          message={t(saved ? 'manage.wontNotify' : 'manage.willNotify')}
        />
      )}
      {children}
    </FormScreen>
  );
}

interface WithSavedProps<T> {
  title: string;
  live: Live<T | null>;
  children: (saved: T) => ReactElement;
}

/** Opens an editor once its record is there, and keeps it, with what was typed, if the record then goes. */
export function WithSaved<T>({ title, live, children }: WithSavedProps<T>): ReactElement {
  const [saved, setSaved] = useState(live.data);
  if (live.data && live.data !== saved) setSaved(live.data);
  if (saved) return children(saved);
  return (
    <Screen title={title}>
      <Loaded live={live}>{() => <Gone />}</Loaded>
    </Screen>
  );
}
