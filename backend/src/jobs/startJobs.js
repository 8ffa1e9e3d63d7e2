import pg from 'pg';
import {getConnectionOptions} from '../config/database.js';
import {findCompanyIdsDueForRefresh} from '../models/companyModel.js';
import {findCompanyIdsDueForForwarding} from '../models/forwardingModel.js';
import {
  enqueueForwarding,
  enqueueRefresh,
  FORWARD_TASK,
  REFRESH_TASK,
} from '../models/jobModel.js';
import {
  forwardCompany,
  scheduleNextForwarding,
} from '../services/accounting/forwardingService.js';
import {
  refreshCompany,
  scheduleNextRefresh,
} from '../services/accounting/refreshService.js';
import {createAdvisoryLocks} from './advisoryLocks.js';
import {runWorkers} from './workers.js';

/** Bounds how long orders wait after the instance that forwards them fails. */
const SWEEP_INTERVAL_MS = 10 * 1000;
/** One listening connection per task, and two for the queue's short queries. */
const QUEUE_POOL_SIZE = 4;

/**
 * Each task has its own workers, so long refreshes never delay an order. A
 * worker holds no connection while it waits for accounting.
 */
const TASKS = [
  {
    name: FORWARD_TASK,
    concurrency: 64,
    runCompany: forwardCompany,
    scheduleNextRun: scheduleNextForwarding,
    findDueCompanyIds: findCompanyIdsDueForForwarding,
    enqueue: enqueueForwarding,
  },
  {
    name: REFRESH_TASK,
    concurrency: 8,
    runCompany: refreshCompany,
    scheduleNextRun: scheduleNextRefresh,
    findDueCompanyIds: findCompanyIdsDueForRefresh,
    enqueue: enqueueRefresh,
  },
];

/** Adds the jobs that a crash or a failed run has lost, and the periodic ones. */
export async function sweepCompanies({database, logger}) {
  try {
    for (const {findDueCompanyIds, enqueue} of TASKS) {
      for (const companyId of await findDueCompanyIds(database)) {
        await enqueue(database, companyId);
      }
    }
  } catch (error) {
    logger.error({err: error}, 'The job sweep failed');
  }
}

function createQueuePool({config, logger}) {
  const logError = error =>
    logger.warn({err: error}, 'A job queue connection failed');
  return new pg.Pool({
    ...getConnectionOptions(config.databaseUrl),
    max: QUEUE_POOL_SIZE,
  })
    .on('error', logError)
    .on('connect', client => client.on('error', logError));
}

/** Starts forwarding and catalog refresh. Returns a function that stops them. */
export function startJobs(context) {
  const {config, logger} = context;
  const stopController = new AbortController();
  const {signal} = stopController;
  const locks = createAdvisoryLocks({databaseUrl: config.databaseUrl, logger});
  const pgPool = createQueuePool(context);

  /** Never rejects: the sweep, not the queue, repeats a failed run. */
  async function runJob({name, runCompany, scheduleNextRun}, companyId) {
    try {
      const hasRun = await locks.tryWithLock(
        `${name}:${companyId}`,
        lockSignal => runCompany({...context, signal: lockSignal}, companyId),
      );
      if (hasRun) {
        await scheduleNextRun(context, companyId);
      }
    } catch (error) {
      if (!signal.aborted) {
        logger.error({companyId, err: error}, `The ${name} job failed`);
      }
    }
  }

  const workerRuns = TASKS.map(task =>
    runWorkers({
      pgPool,
      logger,
      signal,
      concurrency: task.concurrency,
      taskList: {[task.name]: ({companyId}) => runJob(task, companyId)},
    }),
  );
  let lastSweep = sweepCompanies(context);
  const sweepTimer = setInterval(() => {
    lastSweep = sweepCompanies(context);
  }, SWEEP_INTERVAL_MS);

  return async function stopJobs() {
    clearInterval(sweepTimer);
    stopController.abort();
    // Closing the locks aborts the calls in progress; each is safe to repeat.
    await Promise.all([locks.close(), lastSweep, ...workerRuns]);
    await pgPool.end();
  };
}
