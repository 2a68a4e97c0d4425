import { STARTER_TEMPLATES } from '@/content/forms';
import { drawnSignature } from '@/dev/demo/signature';
import { formatsFor } from '@/domain/formats';
import { HOUR_MS } from '@/domain/time/calendar-date';
import { readTemplates } from '@/functions/src/account/templates';
import { collection, read, readAll, writeAll } from '@/functions/src/core/store';
import { findFile, readFile, storeFile } from '@/functions/src/media/files';
import { issuePass } from '@/functions/src/media/passes';
import { loadFormTemplates } from '@/scripts/setup/load-form-templates';

import { callAs, eraseEverything, FUNCTIONS_URL } from '../support/emulators';
import { addNewcomer, signForms } from '../support/forms';
import { oneLine, pagesOf } from '../support/pdf';
import { addUser } from '../support/people';

const profileOf = (user) => read(collection('users').doc(user.id));
const formOf = (user, name) => read(collection('formSubmissions').doc(`${user.id}-${name}`));
const documentsOf = (user) => readAll(collection('documents').where('memberId', '==', user.id));
const filesOf = (user) =>
  readAll(collection('mediaFiles').where('folders', 'array-contains', `users/${user.id}`));

let admin;

async function openStudio() {
  await eraseEverything();
  await loadFormTemplates(new Date());
  await writeAll('studioInfo', [{ id: 'main', name: 'Işık Stüdyo' }]);
  admin = await addUser('admin');
}

describe('signing', () => {
  beforeAll(openStudio);

  test('the PDF says what was signed, letter for letter, across pages', async () => {
    const member = await addNewcomer();
    const markup = `<b>ığüşöç İĞÜŞÖÇ ₺</b> &amp; {{name}} (a) \\) Tj -> fi`;
    const words = Array.from({ length: 70 }, (_, line) => `satır${line}`);
    await signForms(
      member,
      {
        name: 'Işıl Çağlar',
        answers: {
          heart: { yes: true, note: markup },
          dizziness: { yes: true, note: 'Bas\u0327\tdönmesi 😀' },
          spine: { yes: true, note: words.join('\n') },
        },
      },
      { language: 'tr' },
    );

    const health = await formOf(member, 'health-1');
    const pages = pagesOf(await readFile(health.pdfUrl));
    const { body, questions, consent } = STARTER_TEMPLATES.health;
    for (const expected of [
      'Işık Stüdyo Sağlık beyanı Sürüm 1 Üye: Işıl Çağlar Doğum tarihi: 12 Mayıs 1990',
      body.tr,
      ...questions.map(({ text }) => text.tr),
      `${questions[0].text.tr} Evet ${markup}`,
      `${questions[3].text.tr} Hayır`,
      'Baş dönmesi [U+1F600]',
      'Unicode numarasıyla',
      consent.tr,
      formatsFor('tr').dateTime(health.signedAt, 'long'),
    ])
      expect(pages.join(' ')).toContain(oneLine(expected));
    expect(pages.join(' ').match(/satır\d+/g)).toEqual(words);
    expect(pages.filter((page) => page.includes('satır'))).toHaveLength(2);

    const agreement = await formOf(member, 'agreement-1');
    const text = pagesOf(await readFile(agreement.pdfUrl)).join(' ');
    expect(text.replace(/ Üyelik sözleşmesi · Sürüm 1 · \d \/ \d/g, '')).toContain(
      oneLine(STARTER_TEMPLATES.agreement.body.tr),
    );
    expect(agreement.answers).toEqual({});
  });

  test('the server checks everything again, and files nothing that it refuses', async () => {
    const member = await addNewcomer();
    const whole = await drawnSignature();
    for (const [change, code] of [
      [{ answers: { heart: {} } }, 'healthAnswerMissing'],
      [{ answers: { heart: { yes: true, note: ' ' } } }, 'healthNoteMissing'],
      [{ consentGiven: false }, 'consentMissing'],
      [{ phone: '123' }, 'phoneInvalid'],
      [{ signature: await drawnSignature('') }, 'signatureMissing'],
      [{ signature: await drawnSignature('M99 99l2 2') }, 'signatureMissing'],
      [{ signature: whole.slice(0, 3000) }, 'signatureUnreadable'],
    ])
      await expect(signForms(member, change)).rejects.toThrow(code);

    expect([...(await documentsOf(member)), ...(await filesOf(member))]).toEqual([]);
    await expect(callAs(member, 'requestAppointment')).rejects.toThrow('formsUnsigned');
  });

  test('confirming twice, at once or later, makes one set', async () => {
    const member = await addNewcomer();
    await Promise.all([signForms(member), signForms(member)]);
    await signForms(member, { name: 'Someone Else' });

    const forms = [await formOf(member, 'health-1'), await formOf(member, 'agreement-1')];
    expect(await documentsOf(member)).toHaveLength(2);
    expect((await filesOf(member)).map(({ path }) => path).sort()).toEqual(
      forms.flatMap(({ pdfUrl, signatureUrl }) => [pdfUrl, signatureUrl]).sort(),
    );
    expect(await profileOf(member)).toMatchObject({
      name: 'Ada Yalçın',
      phone: '+905321112233',
      registrationComplete: true,
      signedForms: { health: 1, agreement: 1 },
    });
  });

  test('only the member and admins get a link, and an old or altered one fails', async () => {
    const member = await addNewcomer();
    await signForms(member);
    const { pdfUrl, signatureUrl } = await formOf(member, 'health-1');
    const strangers = [await addUser('member'), await addUser('instructor')];
    const statusOf = async (path, pass) =>
      (await fetch(`${FUNCTIONS_URL}/media/${path}?${new URLSearchParams(pass)}`)).status;

    for (const path of [pdfUrl, signatureUrl]) {
      for (const stranger of strangers)
        await expect(callAs(stranger, 'getMediaPass', { path })).rejects.toThrow('forbidden');
      for (const reader of [member, admin])
        expect(await statusOf(path, await callAs(reader, 'getMediaPass', { path }))).toBe(200);
    }
    const pass = await callAs(member, 'getMediaPass', { path: pdfUrl });
    expect([
      await statusOf(pdfUrl, {}),
      await statusOf(signatureUrl, pass),
      await statusOf(pdfUrl, { ...pass, expires: pass.expires + 1 }),
      await statusOf(pdfUrl, issuePass(pdfUrl, new Date(Date.now() - HOUR_MS))),
    ]).toEqual([403, 403, 403, 403]);
  });

  test('an admin adds and deletes a document, but never a signed form', async () => {
    const member = await addNewcomer();
    await signForms(member);
    const signed = await formOf(member, 'health-1');
    const upload = async (id, memberId = member.id) => {
      const fileUrl = `users/${member.id}/documents/${id}/file`;
      await storeFile(fileUrl, 'pdf', await readFile(signed.pdfUrl));
      const document = { id, memberId, kind: 'invoice', title: 'Ocak', fileKind: 'pdf', fileUrl };
      await callAs(admin, 'addDocument', document);
      return fileUrl;
    };

    await expect(upload('invoice', admin.id)).rejects.toThrow('fileMissing');
    await expect(upload(signed.id)).rejects.toThrow('signedFormStays');
    await expect(callAs(admin, 'deleteDocument', { documentId: signed.id })).rejects.toThrow(
      'signedFormStays',
    );
    await upload('invoice');
    const fileUrl = await upload('invoice');
    expect(await documentsOf(member)).toHaveLength(3);
    await callAs(admin, 'deleteDocument', { documentId: 'invoice' });
    await callAs(admin, 'deleteDocument', { documentId: 'invoice' });
    expect(await documentsOf(member)).toHaveLength(2);
    expect(await findFile(fileUrl)).toBeUndefined();
  });
});

describe('publishing', () => {
  beforeAll(openStudio);
  afterAll(eraseEverything);

  const publish = (id, version, en) =>
    callAs(admin, 'publishFormTemplate', {
      ...STARTER_TEMPLATES[id],
      id,
      version,
      body: { en, tr: '' },
    });

  test('a new version asks for that form alone, and the earlier PDFs stay', async () => {
    const [member] = await Promise.all([addNewcomer(), addNewcomer()]);
    await signForms(member);
    const before = await documentsOf(member);
    expect(await callAs(admin, 'countSigners', { templateId: 'agreement' })).toBe(1);

    await publish('agreement', 2, 'Grip socks are required.');
    await expect(callAs(member, 'requestAppointment')).rejects.toThrow('formsUnsigned');
    const versions = { health: 1, agreement: 1, notice: 1 };
    await expect(signForms(member, {}, { versions })).rejects.toThrow('formsChanged');

    await signForms(member);
    await publish('agreement', 2, 'Grip socks are required.');
    expect(await profileOf(member)).toMatchObject({
      registrationComplete: true,
      signedForms: { health: 1, agreement: 2 },
    });
    expect(await documentsOf(member)).toEqual(expect.arrayContaining(before));
    expect(await filesOf(member)).toHaveLength(6);
  });

  test('a new notice needs no signature, and neither a stale editor nor the set-up undoes it', async () => {
    const member = await addUser('member');
    await publish('notice', 2, 'New notice');
    await expect(publish('notice', 2, 'Another notice')).rejects.toThrow('templateOutdated');
    await expect(publish('notice', 3, ' New notice ')).rejects.toThrow('templateUnchanged');
    await loadFormTemplates(new Date());

    expect((await readTemplates()).notice.version).toBe(2);
    expect((await profileOf(member)).registrationComplete).toBe(true);
    expect(await callAs(undefined, 'getPrivacyNotice')).toEqual({
      studioName: 'Işık Stüdyo',
      body: { en: 'New notice', tr: '' },
    });
  });
});
