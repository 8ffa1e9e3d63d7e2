import {expect} from '@playwright/test';
import {extractText} from 'unpdf';
import {buildPhoneUrl} from '../../dev/preview/phoneUrl.js';

export const PHONE_VIEWPORT = {width: 390, height: 844};

/** One phone: a browser context that runs the app on the fake adapters. */
export class Phone {
  /** Uncaught exceptions and crash reports. Any entry fails the test. */
  errors = [];

  constructor(page) {
    this.page = page;
    page.on('pageerror', error => this.errors.push(error.stack));
    page.on('console', message => {
      const text = message.text();
      // The failure that a test asks for with failingSqlPattern is expected.
      if (text.startsWith('Crash report:') && !text.includes('SQLITE_FULL')) {
        this.errors.push(text);
      }
    });
  }

  /**
   * `user` is signed in before the app starts. `now` sets the clock, which then
   * runs. Remaining options are `config` and the keys of deviceState.js.
   */
  static async open(browser, previewUrl, options) {
    const {user, now, timezoneId, ...setup} = options;
    const context = await browser.newContext({
      viewport: PHONE_VIEWPORT,
      reducedMotion: 'reduce',
      timezoneId,
    });
    const phone = new Phone(await context.newPage());
    if (now) {
      await context.clock.install({time: now});
    }
    const login = user && {email: user.email, password: user.password};
    const phonePath = buildPhoneUrl({
      storageId: 'test',
      setup: {login, ...setup},
    });
    await phone.page.goto(`${previewUrl}${phonePath}`);
    await phone.#waitForLaunch();
    return phone;
  }

  async #waitForLaunch() {
    const hasSettled = async () =>
      this.errors.length > 0 ||
      (await this.page.evaluate(() => Boolean(window.phoneControls)));
    await expect.poll(hasSettled, {intervals: [25]}).toBe(true);
    expect(this.errors).toEqual([]);
  }

  #callControl(name, ...parameters) {
    return this.page.evaluate(
      call => window.phoneControls[call.name](...call.parameters),
      {name, parameters},
    );
  }

  /** Kills the app and starts it again. Data and device state stay. */
  async restart() {
    await this.page.reload();
    await this.#waitForLaunch();
  }

  /** `changes` has the keys of dev/adapters/deviceState.js. */
  setState(changes) {
    return this.#callControl('setState', changes);
  }

  setOnline(isOnline) {
    return this.setState({isOnline});
  }

  /** `file` is `{name, content: text or bytes}`; null closes the picker. */
  setNextPickedFile(file) {
    const isBinary = file && typeof file.content !== 'string';
    return this.#callControl(
      'setNextPickedFile',
      isBinary ? {...file, content: new Uint8Array(file.content)} : file,
    );
  }

  queryDatabase(sql, parameters = []) {
    return this.#callControl('queryDatabase', sql, parameters);
  }

  listDatabaseNames() {
    return this.#callControl('listDatabaseNames');
  }

  readDatabaseFile(name) {
    return this.#callControl('readDatabaseFile', name);
  }

  invertDatabaseFile(name) {
    return this.#callControl('invertDatabaseFile', name);
  }

  /** What the app asked of the device since its launch; see createFakeDevice.js. */
  getRecords() {
    return this.page.evaluate(() => window.phoneControls.records);
  }

  /** Waits for the share at `index`: `{fileName, mimeType, bytes}` or `{message}`. */
  async waitForShare(index = 0) {
    const share = await this.page.waitForFunction(
      shareIndex => window.phoneControls.records.shares[shareIndex],
      index,
    );
    return share.jsonValue();
  }

  /** Like waitForShare, with the PDF's `text` and `pageCount`. */
  async waitForSharedPdf(index = 0) {
    const share = await this.waitForShare(index);
    // extractText takes over the buffer that it is given.
    const {text, totalPages} = await extractText(share.bytes.slice(), {
      mergePages: true,
    });
    return {...share, text, pageCount: totalPages};
  }
}
