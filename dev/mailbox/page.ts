import escape from 'lodash/escape';

import { PALETTES } from '@/constants/tokens';

import { LOGINS } from '../logins';

export interface Message {
  to: string;
  subject: string;
  text: string;
  code: string | null;
  receivedAt: string;
}

const { page, card, line, ink, muted, brand } = PALETTES.light;

const STYLE = `
  body { font: 15px/1.4 system-ui; background: ${page}; color: ${ink}; max-width: 640px; margin: 32px auto; padding: 0 20px }
  article { background: ${card}; border: 1px solid ${line}; border-radius: 16px; padding: 12px 16px; margin: 8px 0 }
  a, .code { color: ${brand} } b { user-select: all }
  .code { float: right; font-size: 28px; letter-spacing: 4px }
  p { color: ${muted}; margin: 2px 0; white-space: pre-line }`;

// Only a change is drawn, so that a selected code stays selected.
const REFRESH = `setInterval(async () => {
  const latest = new DOMParser().parseFromString(await (await fetch('/')).text(), 'text/html').querySelector('section');
  const shown = document.querySelector('section');
  if (!shown.isEqualNode(latest)) shown.replaceWith(latest);
}, 1000)`;

function messageCard({ to, subject, text, code }: Message): string {
  const body = code
    ? `<b class="code">${code}</b><strong>Sign-in code</strong>`
    : `<strong>${escape(subject)}</strong><p>${escape(text)}</p>`;
  return `<article>${body}<p>To ${escape(to)}</p></article>`;
}

export function mailboxPage(messages: Message[], appUrl: string): string {
  const logins = Object.values(LOGINS).map(
    ({ email, about }) => `<article><b>${email}</b><p>${about}</p></article>`,
  );
  return `<!doctype html><html lang="en"><title>Denge mailbox</title><link rel="icon" href="data:,"><style>${STYLE}</style>
    <h1>Denge on this computer</h1>
    <p>Open <a href="${appUrl}" target="_blank">the app</a>, enter one of these addresses, and its code appears below. Any other address starts a new member.</p>
    <h2>Test logins</h2>${logins.join('')}
    <h2>Mail</h2><section>${messages.slice(0, 30).map(messageCard).join('') || '<p>Nothing has arrived yet.</p>'}</section>
    <script>${REFRESH}</script></html>`;
}
