import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // Each browser context would start two renderers for its address bar.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // The switch replaces Playwright's own list; these make background requests.
  'AimEnabled',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // These change how a page loads, paints or closes.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
];

function findChromiumPath() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(name => which.sync(name, {nothrow: true})).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}

/** Returns Playwright's options for launching the machine's Chromium. */
export function getChromiumLaunchOptions() {
  return {
    executablePath: findChromiumPath(),
    args: [`--disable-features=${DISABLED_FEATURES.join(',')}`],
  };
}
