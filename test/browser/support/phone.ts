import { expect } from '@playwright/test';
import { createInstance } from 'i18next';

import { LOOPBACK, TEST_PORTS } from '@/dev/stack/settings';
import { sign } from '@/functions/src/core/signing';
import { collection } from '@/functions/src/core/store';
import { en } from '@/localization/en';
import { tr } from '@/localization/tr';

import { ListenerTracker } from './listener-tracker';
import { mailTo } from '../../support/emulators';

const NETWORK_ERRORS =
  /ERR_INTERNET_DISCONNECTED|ERR_FAILED|ERR_NETWORK_CHANGED|Could not reach Cloud Firestore/;

/** The Firestore SDK's own check for a network, after a test has broken its stream. It is blocked too. */
const FIRESTORE_PROBE = /https:\/\/www\.google\.com\/images\/cleardot\.gif/;

const isBackEnd = (url) => url.port !== String(TEST_PORTS.app);

/** One person's browser. It notes every console error, and every request that leaves loopback. */
export class Phone {
  problems = [];
  expectedErrors = [FIRESTORE_PROBE];

  constructor(
    readonly page,
    language,
  ) {
    const i18n = createInstance({
      resources: { en, tr },
      lng: language,
      defaultNS: 'common',
      initAsync: false,
      interpolation: { escapeValue: false },
    });
    void i18n.init();
    this.t = i18n.t;
    this.listenerTracker = new ListenerTracker(page);
  }

  async watch() {
    this.page.on('pageerror', (error) => this.problems.push(error.stack ?? error.message));
    this.page.on('console', (message) => {
      if (message.type() === 'error')
        this.problems.push(`${message.text()} (${message.location().url})`);
    });
    await this.page.context().route(new RegExp(`^https?://(?!${LOOPBACK}:)`), (route) => {
      const url = route.request().url();
      if (!FIRESTORE_PROBE.test(url)) this.problems.push(`A request left loopback: ${url}`);
      return route.abort();
    });
  }

  /** A refusal from the server shows in the console as `status of 400` or `403`. */
  expectError(pattern) {
    this.expectedErrors.push(pattern);
  }

  unexpectedProblems() {
    return this.problems.filter(
      (problem) => !this.expectedErrors.some((pattern) => pattern.test(problem)),
    );
  }

  // Screens underneath stay in the page, so these look only at what can be seen.
  role = (role, name) => this.page.getByRole(role, { name, exact: true }).filter({ visible: true });
  button = (name) => this.role('button', name);
  tab = (name) => this.role('tab', name);
  field = (name) =>
    this.page
      .getByLabel(name, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'));
  text = (text) => this.page.getByText(text, { exact: true }).filter({ visible: true });

  async askForCode(email) {
    // Every test is the same caller, and together they ask for more codes than one may.
    await collection('signInQuotas').doc(sign('caller', '')).delete();
    await this.field(this.t('signIn:email')).fill(email);
    await this.button(this.t('signIn:sendCode')).click();
    await expect(this.field(this.t('signIn:code'))).toBeVisible({ timeout: 45_000 });
  }

  /** Signs in as a person would, with the code from the mailbox, and lands on `path`. */
  async signIn({ email }, path = '/') {
    await this.page.goto(path);
    await this.askForCode(email);
    await this.field(this.t('signIn:code')).fill((await mailTo(email))[0].code);
    await expect(this.field(this.t('signIn:code'))).toBeHidden({ timeout: 45_000 });
    await this.loaded();
  }

  /** What another browser needs to start signed in, with nothing cached. */
  async session() {
    const state = await this.page.context().storageState();
    for (const origin of state.origins)
      origin.localStorage = origin.localStorage.filter(({ name }) => !name.includes('/cache/'));
    return state;
  }

  async open(path) {
    await this.page.goto(path);
    await this.page
      .locator('[role=button], [role=tab]')
      .filter({ visible: true })
      .first()
      .waitFor();
    await this.loaded();
  }

  async loaded() {
    await expect(this.role('progressbar', this.t('loading'))).toHaveCount(0, { timeout: 30_000 });
  }

  /** Airplane mode. */
  async goOffline() {
    this.expectError(NETWORK_ERRORS);
    await this.page.context().setOffline(true);
  }

  /** A phone has its code with it, so here the bundle is still served while all else is cut off. */
  async restartOffline() {
    this.expectError(NETWORK_ERRORS);
    const context = this.page.context();
    await context.route(isBackEnd, (route) => route.abort('internetdisconnected'));
    await this.page.addInitScript(() => {
      if (sessionStorage.offline)
        Object.defineProperty(navigator, 'onLine', { value: false, configurable: true });
    });
    await this.page.evaluate(() => (sessionStorage.offline = 'yes'));
    await context.setOffline(false);
    await this.page.reload();
  }

  async goOnline() {
    await this.page.context().unroute(isBackEnd);
    await this.page.context().setOffline(false);
    await this.page.evaluate(() => {
      delete sessionStorage.offline;
      delete navigator.onLine;
      window.dispatchEvent(new Event('online'));
    });
  }
}
