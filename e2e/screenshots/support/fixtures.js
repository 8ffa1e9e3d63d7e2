import {randomBytes} from 'node:crypto';
import {DEMO_PROFILE} from '../../../dev/demo/demoProfile.js';
import {
  seedDemoActivity,
  seedDemoTeam,
} from '../../../dev/demo/seedDemoCompany.js';
import {test as e2eTest} from '../../support/fixtures.js';
import {EXTREME_PROFILE} from './extremeProfile.js';

export {expect} from '@playwright/test';
export {captureScreen} from './captureScreen.js';

/** An e-mail address is unique on a server, which a worker's tests share. */
function makeEmailsUnique(profile) {
  const suffix = randomBytes(3).toString('hex');
  const users = profile.users.map(user => ({
    ...user,
    email: user.email.replace('@', `.${suffix}@`),
  }));
  return {...profile, users};
}

async function seedActiveCompany({server, addAccounting}, profile) {
  const team = await seedDemoTeam(server, makeEmailsUnique(profile));
  const company = await addAccounting(team, {catalog: profile.catalog});
  await seedDemoActivity(server, company);
  return {...company, rep: company.reps[0]};
}

/** Each company is the test's own, with `admin`, `rep`, `reps` and `accounting`. */
export const test = e2eTest.extend({
  demoCompany: async ({server, addAccounting}, provide) =>
    provide(await seedActiveCompany({server, addAccounting}, DEMO_PROFILE)),

  extremeCompany: async ({server, addAccounting}, provide) =>
    provide(await seedActiveCompany({server, addAccounting}, EXTREME_PROFILE)),

  /** Only an admin: no reps, no catalog, and accounting not connected yet. */
  emptyCompany: async ({server, addAccounting}, provide) => {
    const profile = {...DEMO_PROFILE, users: DEMO_PROFILE.users.slice(0, 1)};
    const team = await seedDemoTeam(server, makeEmailsUnique(profile));
    await provide(await addAccounting(team, {isConnected: false}));
  },
});
