import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {AxeBuilder} from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {PHONE_VIEWPORT} from '../../support/Phone.js';

const OUTPUT_DIRECTORY = fileURLToPath(
  new URL('../../../out/screenshots', import.meta.url),
);
const SMALL_VIEWPORT = {width: 320, height: 640};
const FAILING_IMPACTS = ['serious', 'critical'];
/** Scrolling with the Tab and arrow keys exists only in a browser. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];
const QUIET_FRAME_COUNT = 4;
/** An endless animation, such as a loading skeleton, never gets quiet. */
const MAX_FRAME_COUNT = 40;

/** Waits until the DOM has stopped changing. */
function waitForStableLayout(page) {
  return page.evaluate(
    async limits => {
      let quietFrameCount = 0;
      const observer = new MutationObserver(() => {
        quietFrameCount = 0;
      });
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
      });
      for (
        let index = 0;
        index < limits.max && quietFrameCount < limits.quiet;
        index += 1
      ) {
        quietFrameCount += 1;
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    {quiet: QUIET_FRAME_COUNT, max: MAX_FRAME_COUNT},
  );
}

/** Resolves once the app has rendered in `colorScheme`. */
async function switchColorScheme(page, colorScheme) {
  const root = page.getByTestId('appRoot');
  const previousColor = await root.evaluate(
    element => getComputedStyle(element).backgroundColor,
  );
  await page.emulateMedia({colorScheme});
  await expect(root).not.toHaveCSS('background-color', previousColor);
}

async function saveScreenshot(page, fileName) {
  await waitForStableLayout(page);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`),
    animations: 'disabled',
  });
}

async function expectNoViolations(scan, label) {
  // Legacy mode skips the extra page that axe opens to scan iframes.
  const {violations} = await scan
    .setLegacyMode()
    .exclude('.system-bars')
    .analyze();
  const descriptions = violations
    .filter(violation => FAILING_IMPACTS.includes(violation.impact))
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
  expect.soft(descriptions, `Accessibility violations in ${label}`).toEqual([]);
}

/**
 * Saves what `phone` shows as out/screenshots/NAME.{light,dark,small}.png, and
 * fails the test on a serious accessibility violation. `name` is `area/state`.
 */
export async function captureScreen({page}, name) {
  await page.mouse.move(0, 0);
  await expect(page.getByTestId('toast')).toBeHidden();
  await saveScreenshot(page, `${name}.light`);
  const fullScan = new AxeBuilder({page}).disableRules(BROWSER_ONLY_RULES);
  await expectNoViolations(fullScan, `${name}.light`);

  await switchColorScheme(page, 'dark');
  await saveScreenshot(page, `${name}.dark`);
  const contrastScan = new AxeBuilder({page}).withRules('color-contrast');
  await expectNoViolations(contrastScan, `${name}.dark`);

  await switchColorScheme(page, 'light');
  await page.setViewportSize(SMALL_VIEWPORT);
  await saveScreenshot(page, `${name}.small`);
  await page.setViewportSize(PHONE_VIEWPORT);
}
