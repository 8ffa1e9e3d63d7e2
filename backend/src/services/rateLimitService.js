import {createFailureCounters} from '../models/rateLimitModel.js';
import {ApiError} from '../utils/ApiError.js';
import {hashSecret} from '../utils/secrets.js';

function getCounterKey({keyParts}) {
  return hashSecret(JSON.stringify(keyParts));
}

async function assertBelowLimits(counters, limits) {
  for (const limit of limits) {
    const counter = await counters.get(getCounterKey(limit));
    if (counter && counter.consumedPoints >= limit.maxFailureCount) {
      const retryAfterSeconds = Math.ceil(counter.msBeforeNext / 1000);
      throw new ApiError(
        'RATE_LIMITED',
        `Too many failed attempts. Retry in ${retryAfterSeconds} seconds.`,
        {details: {retryAfterSeconds}},
      );
    }
  }
}

/**
 * Returns the result of `attempt`, and counts a falsy one as a failure against
 * each of `limits` (`{keyParts, maxFailureCount}`). Successes are free, so a
 * whole team can sign in from one address.
 */
export async function limitFailures(database, limits, attempt) {
  const counters = createFailureCounters(database);
  await assertBelowLimits(counters, limits);
  const result = await attempt();
  // A burst passes the first check together. This one hides the outcome of
  // the attempts that ended after the limit was reached.
  await assertBelowLimits(counters, limits);
  if (!result) {
    await Promise.all(
      limits.map(limit => counters.penalty(getCounterKey(limit))),
    );
    await counters.clearExpired(Date.now());
  }
  return result;
}
