import {RateLimiterPostgres} from 'rate-limiter-flexible';

const WINDOW_SECONDS = 15 * 60;

/** Returns failure counters that all server instances share. */
export function createFailureCounters(database) {
  return new RateLimiterPostgres({
    storeClient: database,
    storeType: 'knex',
    tableName: 'rateLimits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: 'failures',
    points: 1,
    duration: WINDOW_SECONDS,
  });
}
