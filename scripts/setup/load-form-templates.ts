import { STARTER_TEMPLATES } from '@/content/forms';
import { TEMPLATE_IDS } from '@/domain/account/records';
import { db } from '@/functions/src/core/firebase';
import { collection, readAll } from '@/functions/src/core/store';

/** Publishes the starter texts as version 1. A template that the studio already has is left alone. */
export function loadFormTemplates(now: Date): Promise<void> {
  const templates = collection('formTemplates');
  return db.runTransaction(async (transaction) => {
    const present = (await readAll(templates, transaction)).map(({ id }) => id);
    for (const id of TEMPLATE_IDS.filter((wanted) => !present.includes(wanted))) {
      transaction.create(templates.doc(id), {
        ...STARTER_TEMPLATES[id],
        id,
        version: 1,
        publishedAt: now,
      });
    }
  });
}
