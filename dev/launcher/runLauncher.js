import {parseArgs} from 'node:util';
import {runCommand} from '../../backend/src/commands/runCommand.js';
import {waitForStopSignal} from '../../backend/src/commands/waitForStopSignal.js';
import {StartupError} from '../../backend/src/utils/StartupError.js';

/** `options` is in the format of `util.parseArgs`. */
export function readOptions(options) {
  try {
    return parseArgs({options}).values;
  } catch (error) {
    const names = Object.keys(options).map(name => `--${name}`);
    throw new StartupError(`${error.message}. Options: ${names.join(', ')}`);
  }
}

/**
 * Runs `startServices(addCleanup)`, then waits for Ctrl+C. The cleanup functions
 * run in reverse order, also when the start fails.
 */
export function runLauncher(startServices) {
  const cleanupFunctions = [];
  return runCommand(async () => {
    try {
      await startServices(cleanup => cleanupFunctions.unshift(cleanup));
      await waitForStopSignal();
    } finally {
      for (const cleanup of cleanupFunctions) {
        await cleanup();
      }
    }
  });
}
