import {readFreePort, startLanRelay} from './launcher/ports.js';
import {readOptions, runLauncher} from './launcher/runLauncher.js';
import {printSummary, TEST_LOGINS} from './launcher/testLogins.js';
import {startMockBackend} from './mockBackend/startMockBackend.js';
import {startPreview} from './preview/server/startPreview.js';

runLauncher(async addCleanup => {
  const options = readOptions({lan: {type: 'boolean'}});
  const port = await readFreePort('PORT');
  const backend = await startMockBackend({port});
  addCleanup(backend.close);

  const preview = await startPreview({
    port: await readFreePort('PREVIEW_PORT'),
    apiUrl: backend.url,
    storageId: backend.companyId,
    logins: TEST_LOGINS,
    onAccountingBehavior: backend.setBehavior,
  });
  addCleanup(preview.close);

  const lanRelay = options.lan && (await startLanRelay(port));
  addCleanup(() => lanRelay?.close());

  printSummary({
    Preview: preview.url,
    'Mock backend': backend.url,
    'Mock on the LAN': lanRelay?.url,
  });
});
