import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const OPENSSL_ARGUMENTS =
  'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -out cert.pem -keyout key.pem';

/** Creates a self-signed certificate for localhost. Returns `{certFile, keyFile, remove}`. */
export function createTestCertificate() {
  const directory = mkdtempSync(path.join(tmpdir(), 'routebook-tls-'));
  execFileSync('openssl', OPENSSL_ARGUMENTS.split(' '), {
    cwd: directory,
    stdio: 'pipe',
  });
  return {
    certFile: path.join(directory, 'cert.pem'),
    keyFile: path.join(directory, 'key.pem'),
    remove: () => rmSync(directory, {recursive: true}),
  };
}
