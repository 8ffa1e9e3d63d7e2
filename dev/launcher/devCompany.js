import {openSession} from '../../backend/src/services/sessionService.js';
import {DEMO_PROFILE} from '../demo/demoProfile.js';
import {seedDemoTeam} from '../demo/seedDemoCompany.js';
import {createApiClient} from '../testing/index.js';

/** Returns the demo company as `{id, admin, reps}`, and creates it on the first run. */
export async function loadOrSeedDemoTeam(server) {
  const [admin, ...reps] = await Promise.all(
    DEMO_PROFILE.users.map(({email}) =>
      server.database('users').where({email}).first(),
    ),
  );
  if (!admin) {
    return seedDemoTeam(server, DEMO_PROFILE);
  }
  const token = await openSession(server.database, admin.id);
  const api = createApiClient(server.url, token);
  return {id: admin.companyId, admin: {...admin, api}, reps};
}
