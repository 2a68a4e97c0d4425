import { drawnSignature } from '@/dev/demo/signature';
import { versionsOf } from '@/domain/account/templates';
import { readTemplates } from '@/functions/src/account/templates';

import { callAs } from './emulators';
import { addUser } from './people';

/** A member who has signed in for the first time. */
export const addNewcomer = (details = {}) =>
  addUser('member', {
    name: '',
    registrationComplete: false,
    signedForms: { health: 0, agreement: 0 },
    ...details,
  });

/** Signs the current forms through the server. Questions not in `answers` are answered "no". */
export async function signForms(member, { answers = {}, ...changes } = {}, input = {}) {
  const templates = await readTemplates();
  const allNo = templates.health.questions.map(({ id }) => [id, { yes: false, note: '' }]);
  return callAs(member, 'signForms', {
    versions: versionsOf(templates),
    language: 'en',
    registration: {
      name: 'Ada Yalçın',
      birthDate: '1990-05-12',
      phone: '0532 111 22 33',
      answers: { ...Object.fromEntries(allNo), ...answers },
      consentGiven: true,
      signature: await drawnSignature(),
      ...changes,
    },
    ...input,
  });
}
