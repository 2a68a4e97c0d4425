import { test as base, expect } from '@playwright/test';

import { LOGINS } from '@/dev/logins';
import { TEST_PORTS } from '@/dev/stack/settings';
import { loadDemoStudio } from '@/dev/stack/stack';
import { collection, read } from '@/functions/src/core/store';

import { Phone } from './phone';
import { eraseEverything } from '../../support/emulators';

export const test = base.extend({
  /**
   * Tests share the `demo` studio, and change only records of their own in it. One that changes
   * the whole studio takes an `empty` one: `test.use({ studio: 'empty' })`, in a `.alone.spec.ts`.
   */
  studio: ['demo', { option: true }],

  studioReady: [
    async ({ studio }, provide) => {
      if (studio === 'empty' || !(await read(collection('users').doc(LOGINS.admin.id)))) {
        await eraseEverything();
        if (studio === 'demo') await loadDemoStudio(TEST_PORTS);
      }
      await provide(undefined);
    },
    { auto: true, timeout: 240_000 },
  ],

  /** Opens one more browser, for a second person or a second device. */
  openPhone: async ({ browser, locale }, provide) => {
    const phones = [];
    await provide(async (options = {}) => {
      const context = await browser.newContext(options);
      const phone = new Phone(
        await context.newPage(),
        (options.locale ?? locale).startsWith('tr') ? 'tr' : 'en',
      );
      await phone.watch();
      phones.push(phone);
      return phone;
    });
    const problems = phones.flatMap((phone) => phone.unexpectedProblems());
    await Promise.all(phones.map((phone) => phone.page.context().close()));
    expect(problems).toEqual([]);
  },

  phone: async ({ openPhone }, provide) => provide(await openPhone()),
});

export { expect };
