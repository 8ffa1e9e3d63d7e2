import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';

const SERVER_PATH = fileURLToPath(
  new URL('../../backend/src/server.js', import.meta.url),
);

/** The server's first log line names its address. The rest is discarded. */
function readServerUrl(child) {
  return new Promise((resolve, reject) => {
    createInterface({input: child.stdout}).once('line', line =>
      resolve(JSON.parse(line).url),
    );
    child.once('exit', code =>
      reject(new Error(`The server exited with code ${code} before listening`)),
    );
  });
}

/** Runs the production server as a child process. Returns `{url, kill}`. */
export async function startServerProcess(environment, nodeOptions = []) {
  const child = spawn(process.execPath, [...nodeOptions, SERVER_PATH], {
    env: {...environment, LOG_LEVEL: 'info'},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  return {
    url: await readServerUrl(child),
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
