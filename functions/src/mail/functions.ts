import { onDocumentCreated } from 'firebase-functions/firestore';

import { FUNCTIONS_REGION } from '@/domain/region';

import { smtpMailService } from './smtp-mail-service';
import { SMTP_URL } from '../core/settings';
import { collection, read } from '../core/store';

/** Mail leaves after its transaction, so a slow or broken mail server never holds up a booking. */
export const sendQueuedMail = onDocumentCreated(
  { document: 'mailQueue/{mailId}', region: FUNCTIONS_REGION, secrets: [SMTP_URL], retry: true },
  async (event) => {
    const reference = collection('mailQueue').doc(event.params.mailId);
    const mail = await read(reference);
    if (!mail) return;
    const user = await read(collection('users').doc(mail.userId));
    if (user) await smtpMailService.send(user.email, mail.subject, mail.body);
    await reference.delete();
  },
);
