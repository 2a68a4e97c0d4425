import { userFolder } from '@/domain/media/paths';
import { Refusal } from '@/domain/refusal';

import { db } from '../core/firebase';
import type { Handler } from '../core/handlers';
import { collection, read, readOrRefuse } from '../core/store';
import { keepOnly, removeFolder, requireFile } from '../media/files';

export const addDocument: Handler<'addDocument'> = async (document, { now }) => {
  const { id, memberId, fileUrl, fileKind } = document;
  const folder = userFolder(memberId, 'documents', id);
  await requireFile(folder, fileUrl, fileKind);

  const reference = collection('documents').doc(id);
  await db.runTransaction(async (transaction) => {
    await readOrRefuse(collection('users').doc(memberId), transaction);
    const sentBefore = await read(reference, transaction);
    if (sentBefore?.form) throw new Refusal('signedFormStays');
    transaction.set(reference, {
      ...document,
      form: null,
      createdAt: sentBefore?.createdAt ?? now,
    });
  });
  await keepOnly(folder, [fileUrl]);
};

export const deleteDocument: Handler<'deleteDocument'> = async ({ documentId }) => {
  const reference = collection('documents').doc(documentId);
  const document = await read(reference);
  if (!document) return;
  if (document.form) throw new Refusal('signedFormStays');
  await removeFolder(userFolder(document.memberId, 'documents', documentId));
  await reference.delete();
};
