import {addDays} from 'date-fns';
import {
  createApiClient,
  getOutcome,
  updateRow,
} from '../../../dev/testing/index.js';
import {setUpServerFixture} from '../../../dev/testing/serverFixture.js';
import {startServer} from '../startServer.js';

const {server, company} = setUpServerFixture();
const NEW_PASSWORD = 'a new password';

beforeEach(() => server.database('rateLimits').delete());

function postLogin({email, password}, api = server.api) {
  return api.post('/auth/login').send({email, password});
}

function postActivation(invitationCode) {
  return server.api
    .post('/auth/activate')
    .send({invitationCode, password: NEW_PASSWORD});
}

async function getTokenOutcome(token) {
  return getOutcome(await createApiClient(server.url, token).get('/sync'));
}

async function createInvitation(user) {
  const {body} = await company.admin.api
    .post(`/users/${user.id}/invitation`)
    .expect(200);
  return body.invitationCode;
}

function repeatRequest(count, sendRequest) {
  return Promise.all(
    Array.from({length: count}, async () => getOutcome(await sendRequest())),
  );
}

describe('login', () => {
  test('ignores the case and outer spaces of the e-mail address', async () => {
    const {rep} = company;

    const {body} = await postLogin({
      ...rep,
      email: ` ${rep.email.toUpperCase()} `,
    });

    expect(body.user).toMatchObject({id: rep.id, companyId: company.id});
    expect(await getTokenOutcome(body.token)).toBe(200);
  });

  test('answers a wrong password and an unknown address alike', async () => {
    const wrongPassword = await postLogin({
      ...company.rep,
      password: 'wrong',
    }).expect(401);
    const unknownEmail = await postLogin({
      ...company.rep,
      email: 'nobody@example.com',
    });

    expect(getOutcome(wrongPassword)).toBe('INVALID_CREDENTIALS');
    expect(unknownEmail.body).toEqual(wrongPassword.body);
  });

  test('refuses a user who has no password yet', async () => {
    await updateRow(server, 'users', company.rep, {passwordHash: null});

    expect(getOutcome(await postLogin(company.rep))).toBe(
      'INVALID_CREDENTIALS',
    );
  });

  test('reveals a deactivation only with the right password', async () => {
    await updateRow(server, 'users', company.rep, {active: false});

    expect(getOutcome(await postLogin(company.rep))).toBe('USER_DEACTIVATED');
    expect(
      getOutcome(await postLogin({...company.rep, password: 'wrong'})),
    ).toBe('INVALID_CREDENTIALS');
  });
});

describe('sessions', () => {
  function queryRepSessions() {
    return server.database('sessions').where({userId: company.rep.id});
  }

  test('logout ends only its own session', async () => {
    const {body} = await postLogin(company.rep);

    await company.rep.api.post('/auth/logout').expect(200);

    expect(await getTokenOutcome(company.rep.token)).toBe('UNAUTHENTICATED');
    expect(await getTokenOutcome(body.token)).toBe(200);
  });

  test('an expired token is refused', async () => {
    await queryRepSessions().update({expiresAt: addDays(new Date(), -1)});

    expect(await getTokenOutcome(company.rep.token)).toBe('UNAUTHENTICATED');
  });

  test('a request extends its session', async () => {
    await queryRepSessions().update({expiresAt: addDays(new Date(), 1)});

    await company.rep.api.get('/sync').expect(200);

    const {expiresAt} = await queryRepSessions().first();
    expect(expiresAt.getTime()).toBeGreaterThan(
      addDays(new Date(), 89).getTime(),
    );
  });

  test('tokens, codes and passwords are stored as hashes', async () => {
    const {token, password} = company.otherRep;
    const invitationCode = await createInvitation(company.otherRep);
    await postActivation(await createInvitation(company.rep)).expect(200);

    const rows = await server
      .database('users')
      .join('sessions', 'userId', 'id')
      .where({companyId: company.id});

    const secrets = [token, password, invitationCode, NEW_PASSWORD];
    expect(
      secrets.filter(secret => JSON.stringify(rows).includes(secret)),
    ).toEqual([]);
    expect(rows.map(row => row.passwordHash.split('$')[1])).toEqual(
      Array(4).fill('argon2id'),
    );
  });
});

describe('activation', () => {
  test('takes a code in lower case with spaces for dashes', async () => {
    const code = await createInvitation(company.rep);

    const {body} = await postActivation(
      code.toLowerCase().replaceAll('-', ' '),
    );

    expect(await getTokenOutcome(body.token)).toBe(200);
  });

  test('replaces the password and ends earlier sessions', async () => {
    await postActivation(await createInvitation(company.rep)).expect(200);

    expect(await getTokenOutcome(company.rep.token)).toBe('UNAUTHENTICATED');
    await postLogin(company.rep).expect(401);
    await postLogin({...company.rep, password: NEW_PASSWORD}).expect(200);
  });

  test('works once, also for concurrent requests', async () => {
    const code = await createInvitation(company.rep);

    const outcomes = await repeatRequest(3, () => postActivation(code));

    expect(outcomes.sort()).toEqual([
      200,
      'INVALID_INVITATION',
      'INVALID_INVITATION',
    ]);
  });

  test('refuses an expired code', async () => {
    const code = await createInvitation(company.rep);
    await updateRow(server, 'users', company.rep, {
      invitationExpiresAt: server.database.raw(
        `"invitationExpiresAt" - interval '7 days 2 hours'`,
      ),
    });

    expect(getOutcome(await postActivation(code))).toBe('INVALID_INVITATION');
  });

  test('refuses a code that a newer one replaced', async () => {
    const code = await createInvitation(company.rep);
    await createInvitation(company.rep);

    expect(getOutcome(await postActivation(code))).toBe('INVALID_INVITATION');
  });

  test('refuses a deactivated user and keeps their password', async () => {
    await updateRow(server, 'users', company.rep, {active: false});

    const response = await postActivation(await createInvitation(company.rep));

    expect(getOutcome(response)).toBe('USER_DEACTIVATED');
    expect(getOutcome(await postLogin(company.rep))).toBe('USER_DEACTIVATED');
  });
});

describe('password change', () => {
  function putPassword(currentPassword) {
    return company.rep.api
      .put('/auth/password')
      .send({currentPassword, newPassword: NEW_PASSWORD});
  }

  test('replaces the password', async () => {
    await putPassword(company.rep.password).expect(200);

    expect(getOutcome(await postLogin(company.rep))).toBe(
      'INVALID_CREDENTIALS',
    );
    await postLogin({...company.rep, password: NEW_PASSWORD}).expect(200);
  });

  test('ends every other session', async () => {
    const {body} = await postLogin(company.rep);

    await putPassword(company.rep.password).expect(200);

    expect(await getTokenOutcome(body.token)).toBe('UNAUTHENTICATED');
    expect(await getTokenOutcome(company.rep.token)).toBe(200);
  });

  test('needs the current password, and is limited to 10 failures', async () => {
    const outcomes = await repeatRequest(10, () => putPassword('wrong'));

    expect(outcomes).toEqual(Array(10).fill('WRONG_PASSWORD'));
    expect(getOutcome(await putPassword(company.rep.password))).toBe(
      'RATE_LIMITED',
    );
  });
});

describe('rate limits', () => {
  function failLogins(count) {
    return repeatRequest(count, () =>
      postLogin({...company.rep, password: 'wrong'}),
    );
  }

  test('10 failures block an account on every instance', async () => {
    const secondInstance = await startServer(server.config);
    await failLogins(10);

    const response = await postLogin(
      company.rep,
      createApiClient(secondInstance.url),
    );
    await secondInstance.stop();

    expect(getOutcome(response)).toBe('RATE_LIMITED');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  test('a blocked account does not block a colleague at the same address', async () => {
    await failLogins(10);

    expect(getOutcome(await postLogin(company.otherRep))).toBe(200);
  });

  test('a block ends with its window', async () => {
    await failLogins(10);
    await server.database('rateLimits').update({expire: Date.now() - 1});

    expect(getOutcome(await postLogin(company.rep))).toBe(200);
  });

  test('a forged X-Forwarded-For does not lift a block', async () => {
    await failLogins(10);

    const response = await postLogin(company.rep).set(
      'X-Forwarded-For',
      '192.0.2.1',
    );

    expect(getOutcome(response)).toBe('RATE_LIMITED');
  });

  test('a burst of guesses is cut short', async () => {
    expect(await failLogins(30)).toContain('RATE_LIMITED');
  });

  test('successful logins are not counted', async () => {
    const outcomes = await repeatRequest(12, () => postLogin(company.rep));

    expect(outcomes).toEqual(Array(12).fill(200));
  });

  test('20 wrong invitation codes block the address', async () => {
    await repeatRequest(20, () => postActivation('WRONG'));

    const response = await postActivation(await createInvitation(company.rep));

    expect(getOutcome(response)).toBe('RATE_LIMITED');
  });
});
