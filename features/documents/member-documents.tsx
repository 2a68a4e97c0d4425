import { mdiTrashCanOutline, mdiTrayArrowUp } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { Loaded } from '@/components/patterns/loaded';
import { Notice } from '@/components/patterns/notice';
import { RowGroup } from '@/components/patterns/rows';
import { Section } from '@/components/patterns/section';
import { ShowMore } from '@/components/patterns/show-more';
import { Button } from '@/components/primitives/button';
import { IconButton } from '@/components/primitives/icon-button';
import { Text } from '@/components/primitives/text';
import { useAction } from '@/components/use-action';
import { type MemberDocument, submissionId, UPLOADED_KINDS } from '@/domain/account/records';
import { audienceOf, type User } from '@/domain/user';
import { combineLive } from '@/services/live/live';
import { useRecord } from '@/services/live/use-live';
import type { Pages } from '@/services/live/use-pages';
import { callServer } from '@/services/server';

import { DocumentRow } from './document-row';
import { HealthAnswersRow } from './health-answers';
import { UploadSheet } from './upload-sheet';
import { useDocuments } from './use-documents';

interface ListProps<Member> {
  member: Member;
  pages: Pages<MemberDocument>;
}

function SignedForms({ member, pages }: ListProps<User>): ReactElement {
  const { t } = useTranslation('account');
  if (!pages.data?.length) return <Text color="muted">{t('documents.neverSigned')}</Text>;
  return (
    <>
      {audienceOf(member) === 'unregistered' && (
        <Notice tone="amber" message={t('documents.mustSignAgain')} />
      )}
      <RowGroup>
        <HealthAnswersRow
          submissionId={submissionId(member.id, 'health', member.signedForms.health)}
        />
        {pages.data.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </RowGroup>
      <ShowMore pages={pages} />
    </>
  );
}

function DeleteButton({ id, title }: MemberDocument): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const remove = useAction(async () => {
    const confirmed = await confirm({
      title: t('documents.removeTitle'),
      message: t('documents.removeMessage', { title }),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!confirmed) return;
    await callServer('deleteDocument', { documentId: id });
    showToast(t('documents.removed'));
  });
  return (
    <IconButton
      plain
      icon={mdiTrashCanOutline}
      color="danger"
      label={t('documents.remove', { title })}
      disabled={remove.busy}
      onPress={remove.run}
    />
  );
}

function Uploads({ member, pages }: ListProps<User | null>): ReactElement {
  const { t } = useTranslation('account');
  const [uploading, setUploading] = useState(false);
  return (
    <>
      {pages.data?.length ? (
        <RowGroup>
          {pages.data.map((document) => (
            <DocumentRow key={document.id} document={document}>
              <DeleteButton {...document} />
            </DocumentRow>
          ))}
        </RowGroup>
      ) : (
        <Text color="muted">{t(member ? 'documents.noUploads' : 'documents.none')}</Text>
      )}
      <ShowMore pages={pages} />
      {member && (
        <Button
          compact
          variant="soft"
          icon={mdiTrayArrowUp}
          label={t('documents.upload')}
          onPress={() => setUploading(true)}
        />
      )}
      {member && uploading && (
        <UploadSheet memberId={member.id} onClose={() => setUploading(false)} />
      )}
    </>
  );
}

/** The admin's view of a member's signed forms and documents. A deleted member has only invoices. */
export function MemberDocuments({ memberId }: { memberId: string }): ReactElement {
  const { t } = useTranslation('account');
  const forms = useDocuments(memberId, ['form']);
  const uploads = useDocuments(memberId, UPLOADED_KINDS);
  const live = combineLive({ member: useRecord('users', memberId), forms, uploads });
  // With no time there is no "last updated" line: the page around it has one.
  return (
    <Loaded live={{ ...live, updatedAt: undefined }} skeleton={[170, 72]}>
      {({ member }) => (
        <>
          {member && (
            <Section title={t('documents.signedForms')}>
              <SignedForms member={member} pages={forms} />
            </Section>
          )}
          <Section title={t('documents.title')}>
            <Uploads member={member} pages={uploads} />
          </Section>
        </>
      )}
    </Loaded>
  );
}
