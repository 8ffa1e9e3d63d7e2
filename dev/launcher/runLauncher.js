import {runCommand} from '../../backend/src/commands/runCommand.js';

/**
 * Runs `startServices(addCleanup)`, then waits for Ctrl+C. The cleanup functions
 * run in reverse order, also when the start fails.
 */
export function runLauncher(startServices) {
  const cleanupFunctions = [];
  return runCommand(async () => {
    try {
      await startServices(cleanup => cleanupFunctions.unshift(cleanup));
      // The listeners stay, because npm repeats the terminal's signal.
      await new Promise(resolve => {
        process.on('SIGINT', resolve).on('SIGTERM', resolve);
      });
    } finally {
      for (const cleanup of cleanupFunctions) {
        await cleanup();
      }
    }
  });
}
