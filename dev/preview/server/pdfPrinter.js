import {chromium} from '@playwright/test';
import {getChromiumLaunchOptions} from './chromium.js';

/** The page margin of the phone's PDF adapter. */
const MARGIN = '14mm';

/** Prints HTML to A4 with a Chromium that starts on first use. */
export function createPdfPrinter() {
  let browserLaunch = null;

  async function printPdf(html) {
    browserLaunch ??= chromium.launch({
      ...getChromiumLaunchOptions(),
      // The owner of the printer handles signals, and calls close().
      handleSIGINT: false,
      handleSIGTERM: false,
    });
    const browser = await browserLaunch;
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    try {
      await page.setContent(html);
      return await page.pdf({
        format: 'A4',
        printBackground: true,
        margin: {top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN},
      });
    } finally {
      await page.close();
    }
  }

  async function close() {
    await (await browserLaunch)?.close();
  }

  return {printPdf, close};
}
