import { once } from 'node:events';
import { createServer } from 'node:http';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { mailboxPage, type Message } from './page';
import type { Ports } from '../stack/ports';
import { LOOPBACK } from '../stack/settings';

const MESSAGES_KEPT = 500;

/** Mail to this domain is turned away, as if the mail server were down. */
export const FAILING_DOMAIN = 'mail-down.test';

/** An SMTP server that keeps what it is sent, and a page that shows it, newest first. */
export async function startMailbox(ports: Ports): Promise<void> {
  let messages: Message[] = [];

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith(FAILING_DOMAIN) ? new Error('Service not available') : null),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join(', ');
        const code = /\b\d{6}\b/.exec(subject)?.[0] ?? null;
        messages = [
          { to, subject, text, code, receivedAt: new Date().toISOString() },
          ...messages,
        ].slice(0, MESSAGES_KEPT);
        done();
      }, done);
    },
  });
  smtp.on('error', (error) => console.error(`Mailbox: ${error.message}`));

  const web = createServer((request, response) => {
    const wantsJson = request.url?.startsWith('/messages');
    response.setHeader(
      'content-type',
      `${wantsJson ? 'application/json' : 'text/html'}; charset=utf-8`,
    );
    response.end(
      wantsJson
        ? JSON.stringify(messages)
        : mailboxPage(messages, `http://${LOOPBACK}:${ports.app}`),
    );
  });

  await Promise.all([
    once(smtp.listen(ports.smtp, LOOPBACK), 'listening'),
    once(web.listen(ports.mailbox, LOOPBACK), 'listening'),
  ]);
}
