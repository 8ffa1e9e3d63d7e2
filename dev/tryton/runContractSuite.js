import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {runCommand} from '../../backend/src/commands/runCommand.js';
import {withTryton} from './startTryton.js';

const TEST_COMMANDS = [
  'jest --config dev/accountingContract/jest.config.cjs dev/tryton',
  'playwright test --config e2e/accounting/playwright.config.js --project tryton',
];

// Handling the signals lets `withTryton` clean up after an interruption.
const abortController = new AbortController();
process.on('SIGINT', () => abortController.abort());
process.on('SIGTERM', () => abortController.abort());
const {signal} = abortController;

async function runTests(endpoint) {
  for (const command of TEST_COMMANDS) {
    const [program, ...programArguments] = command.split(' ');
    const child = spawn(program, programArguments, {
      env: {...process.env, TRYTON_URL: endpoint},
      stdio: 'inherit',
      signal,
    });
    const [exitCode] = await once(child, 'exit');
    if (exitCode !== 0) {
      process.exitCode = 1;
    }
  }
}

runCommand(() => withTryton(runTests, signal));
