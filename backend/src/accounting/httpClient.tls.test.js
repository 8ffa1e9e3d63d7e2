import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import https from 'node:https';
import {promisify} from 'node:util';
import {createTestCertificate} from '../../../dev/testing/testCertificate.js';
import {createHttpClient} from './httpClient.js';

let certificate;
let server;
let options;

beforeAll(async () => {
  certificate = createTestCertificate();
  server = https.createServer(
    {
      cert: readFileSync(certificate.certFile),
      key: readFileSync(certificate.keyFile),
    },
    (request, response) => response.end('{"items": []}'),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  options = {
    endpoint: `https://localhost:${server.address().port}`,
    allowedHosts: ['localhost'],
  };
});

afterAll(() => {
  server.close().closeAllConnections();
  certificate.remove();
});

test('reaches a listed host whose certificate is in NODE_EXTRA_CA_CERTS', async () => {
  // Node reads the variable only when a process starts.
  const script = `
    import {createHttpClient} from '${new URL('./httpClient.js', import.meta.url)}';
    const response = await createHttpClient(${JSON.stringify(options)}).request({});
    console.log(JSON.stringify(response));`;

  const {stdout} = await promisify(execFile)(
    process.execPath,
    ['--input-type=module', '--eval', script],
    {env: {NODE_EXTRA_CA_CERTS: certificate.certFile}},
  );

  expect(JSON.parse(stdout)).toEqual({status: 200, body: {items: []}});
});

test('refuses an untrusted certificate, also of a listed host', async () => {
  await expect(createHttpClient(options).request({})).rejects.toMatchObject({
    kind: 'wrongAddress',
    message: expect.stringContaining('SELF_SIGNED_CERT'),
  });
});
