import type { MailService } from './mail-service';
import { MAIL_FROM, required, SMTP_URL } from '../core/settings';

const TIMEOUT_MS = 10_000;

export const smtpMailService: MailService = {
  async send(to, subject, body) {
    const { createTransport } = await import('nodemailer');
    const url = new URL(required(SMTP_URL));
    for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
      url.searchParams.set(option, String(TIMEOUT_MS));
    }
    // A password never crosses the network in the clear.
    if (url.password) url.searchParams.set('requireTLS', 'true');
    await createTransport(url.href).sendMail({
      from: required(MAIL_FROM),
      to,
      subject,
      text: body,
    });
  },
};
