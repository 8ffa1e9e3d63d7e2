import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {runCommand} from '../../backend/src/commands/runCommand.js';
import {withTryton} from './startTryton.js';

const JEST_ARGUMENTS = [
  '--config',
  'dev/accountingContract/jest.config.cjs',
  'dev/tryton',
];

// Handling the signals lets `withTryton` clean up after an interruption.
const abortController = new AbortController();
process.on('SIGINT', () => abortController.abort());
process.on('SIGTERM', () => abortController.abort());
const {signal} = abortController;

async function runJest(endpoint) {
  const jest = spawn('jest', [...JEST_ARGUMENTS, ...process.argv.slice(2)], {
    env: {...process.env, TRYTON_URL: endpoint},
    stdio: 'inherit',
    signal,
  });
  const [exitCode] = await once(jest, 'exit');
  process.exitCode = exitCode ?? 1;
}

runCommand(() => withTryton(runJest, signal));
