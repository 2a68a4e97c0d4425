import type { Transaction } from 'firebase-admin/firestore';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import type { FormTemplates } from '@/domain/account/records';
import { templatesById } from '@/domain/account/templates';
import { Refusal } from '@/domain/refusal';
import { STUDIO_INFO_ID } from '@/domain/studio/records';

import { db } from '../core/firebase';
import type { Handler } from '../core/handlers';
import { collection, read, readAll } from '../core/store';

export async function readTemplates(transaction?: Transaction): Promise<FormTemplates> {
  const templates = templatesById(await readAll(collection('formTemplates'), transaction));
  if (!templates) throw new Refusal('formsNotSetUp');
  return templates;
}

export async function readStudioName(): Promise<string> {
  return (await read(collection('studioInfo').doc(STUDIO_INFO_ID)))?.name ?? '';
}

export const getPrivacyNotice: Handler<'getPrivacyNotice'> = async () => {
  const [{ notice }, studioName] = await Promise.all([readTemplates(), readStudioName()]);
  return { studioName, body: notice.body };
};

/** The members who have signed some version of a form, and so would have to sign a new one. */
export const countSigners: Handler<'countSigners'> = async ({ templateId }) => {
  if (templateId === 'notice') return 0;
  const members = collection('users').where('role', '==', 'member');
  const [all, neverSigned] = await Promise.all([
    members.count().get(),
    members.where(`signedForms.${templateId}`, '==', 0).count().get(),
  ]);
  return all.data().count - neverSigned.data().count;
};

/** The text and the gate change in one transaction, so nobody stays in on an old signature. */
export const publishFormTemplate: Handler<'publishFormTemplate'> = (
  { id, version, ...content },
  { now },
) =>
  db.runTransaction(async (transaction) => {
    const current = (await readTemplates(transaction))[id];
    const same = isEqual(pick(current, Object.keys(content)), content);
    if (same && current.version === version) return;
    if (current.version + 1 !== version) throw new Refusal('templateOutdated');
    if (same) throw new Refusal('templateUnchanged');

    if (id !== 'notice') {
      // Staff as well: the gate ignores them, but one may become a member again.
      const registered = db.collection('users').where('registrationComplete', '==', true);
      for (const { ref } of (await transaction.get(registered.select())).docs)
        transaction.update(ref, { registrationComplete: false });
    }
    transaction.set(collection('formTemplates').doc(id), {
      ...content,
      id,
      version,
      publishedAt: now,
    });
  });
