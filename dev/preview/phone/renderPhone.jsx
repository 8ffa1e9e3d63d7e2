import {App} from '../../../client/src/App.jsx';
import {downloadFile} from '../browserFiles.js';
import {consumePhoneUrl} from '../phoneUrl.js';
import {fetchEnvironment} from '../toolsClient.js';
import {createBrowserDevice} from './createBrowserDevice.jsx';
import './phone.css';
import {signInBeforeLaunch} from './signInBeforeLaunch.js';
import {SystemBars} from './SystemBars.jsx';

function notifyPanel() {
  window.parent.dispatchEvent(new Event('phonechange'));
}

/** The panel lists what was shared. Without a panel, a file is downloaded. */
function handleShare(share) {
  if (window.parent !== window) {
    notifyPanel();
  } else if (share.bytes && share.isCompleted) {
    downloadFile(share);
  }
}

export async function renderPage(root) {
  const {storageId, setup} = consumePhoneUrl();
  const {login, ...options} = setup;
  const {adapters, controls} = createBrowserDevice({
    storageId: storageId ?? (await fetchEnvironment()).storageId,
    options,
    onShare: handleShare,
  });
  if (login) {
    // After a refusal, such as a changed password, the app shows Sign-in.
    await signInBeforeLaunch(adapters, login).catch(
      adapters.crashReporter.reportError,
    );
  }
  root.render(
    <>
      <App adapters={adapters} />
      <SystemBars controls={controls} />
    </>,
  );

  // The panel and the end-to-end tests control the phone through this.
  window.phoneControls = controls;
  controls.subscribeToState(notifyPanel);
  notifyPanel();
}
