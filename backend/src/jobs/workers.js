import {setTimeout as sleep} from 'node:timers/promises';
import {aborted} from 'node:util';
import {Logger, run} from 'graphile-worker';

/** A new job is announced at once; polling finds those that were scheduled. */
const POLL_INTERVAL_MS = 250;
const RESTART_DELAY_MS = 1000;

function createWorkerLogger(logger) {
  return new Logger(() => (level, message) => {
    logger[level === 'error' ? 'warn' : 'debug'](message);
  });
}

/**
 * Runs `concurrency` workers for `taskList` until `signal` aborts. A runner
 * exits when it loses its connection at the wrong time, so it is restarted.
 */
export async function runWorkers({
  pgPool,
  logger,
  signal,
  taskList,
  concurrency,
}) {
  while (!signal.aborted) {
    try {
      const runner = await run({
        pgPool,
        taskList,
        concurrency,
        parsedCronItems: [],
        noHandleSignals: true,
        pollInterval: POLL_INTERVAL_MS,
        logger: createWorkerLogger(logger),
        preset: {
          worker: {
            // One query polls for all the workers.
            localQueue: {size: concurrency},
            // Without batching, a failure of these writes is an unhandled
            // rejection, and `stop` does not wait for them.
            completeJobBatchDelay: 0,
            failJobBatchDelay: 0,
          },
        },
      });
      await Promise.race([runner.promise, aborted(signal, runner)]);
      if (signal.aborted) {
        await runner.stop();
        return;
      }
    } catch (error) {
      logger.error({err: error}, 'The job runner failed');
    }
    await sleep(RESTART_DELAY_MS);
  }
}
