import {createId} from '@routebook/domain';
import {getOutcome, pullAll, storeOrder} from '../../../dev/testing/index.js';
import {setUpServerFixture} from '../../../dev/testing/serverFixture.js';

const {server, company} = setUpServerFixture();

describe('users', () => {
  function postUser(fields) {
    return company.admin.api.post('/users').send({
      name: 'Nina',
      email: `${createId()}@example.com`,
      role: 'rep',
      ...fields,
    });
  }

  function patchUser(user, changes, caller = company.admin) {
    return caller.api.patch(`/users/${user.id}`).send(changes);
  }

  function postActivation({invitationCode}) {
    return server.api
      .post('/auth/activate')
      .send({invitationCode, password: 'a new password'});
  }

  test('an invited user joins with the code', async () => {
    const {body: invitation} = await postUser();

    const {body} = await postActivation(invitation);

    expect(invitation.user.isInvited).toBe(true);
    expect(body.user).toMatchObject({
      id: invitation.user.id,
      companyId: company.id,
      isInvited: false,
    });
  });

  test('an e-mail address has one account, in any case', async () => {
    const response = await postUser({email: company.rep.email.toUpperCase()});

    expect(getOutcome(response)).toBe('EMAIL_TAKEN');
  });

  test('a rep cannot be an admin', async () => {
    const responses = [
      await postUser({isAdmin: true}),
      await patchUser(company.rep, {isAdmin: true}),
    ];

    expect(responses.map(getOutcome)).toEqual(
      Array(2).fill('ADMIN_MUST_BE_SUPERVISOR'),
    );
  });

  test('an admin who becomes a rep stops being an admin', async () => {
    await patchUser(company.supervisor, {isAdmin: true}).expect(200);

    const {body} = await patchUser(company.supervisor, {role: 'rep'});

    expect(body).toMatchObject({role: 'rep', isAdmin: false});
  });

  test.each([{active: false}, {isAdmin: false}, {role: 'rep'}])(
    'the last active admin cannot get %j',
    async changes => {
      expect(getOutcome(await patchUser(company.admin, changes))).toBe(
        'LAST_ADMIN',
      );
    },
  );

  test('two admins who step down at once leave one admin', async () => {
    const {admin, supervisor} = company;
    await patchUser(supervisor, {isAdmin: true}).expect(200);

    const responses = await Promise.all(
      [admin, supervisor].map(user => patchUser(user, {isAdmin: false}, user)),
    );

    expect(responses.map(getOutcome).sort()).toEqual([200, 'LAST_ADMIN']);
  });

  test('a deactivated user is refused, and their orders remain', async () => {
    await storeOrder(company, company.rep);

    await patchUser(company.rep, {active: false}).expect(200);

    expect(getOutcome(await company.rep.api.get('/sync'))).toBe(
      'USER_DEACTIVATED',
    );
    expect((await pullAll(company.admin)).orders).toHaveLength(1);
  });

  test('reactivation does not revive a token', async () => {
    await patchUser(company.rep, {active: false}).expect(200);
    await patchUser(company.rep, {active: true}).expect(200);

    expect(getOutcome(await company.rep.api.get('/sync'))).toBe(
      'UNAUTHENTICATED',
    );
  });

  test('reactivation does not revive an invitation', async () => {
    const {body: invitation} = await postUser();
    await patchUser(invitation.user, {active: false}).expect(200);
    await patchUser(invitation.user, {active: true}).expect(200);

    expect(getOutcome(await postActivation(invitation))).toBe(
      'INVALID_INVITATION',
    );
  });

  test('a null field stays as it is', async () => {
    const changes = {name: 'Rita', role: null, isAdmin: null, active: null};

    const {body} = await patchUser(company.rep, changes);

    expect(body).toMatchObject({name: 'Rita', role: 'rep', active: true});
  });

  test('an empty change returns the user', async () => {
    const {body} = await patchUser(company.rep, {});

    expect(body).toMatchObject({name: 'Rep', revision: company.rep.revision});
  });
});

describe('company', () => {
  function patchCompany(changes) {
    return company.admin.api.patch('/company').send(changes);
  }

  test('changed details reach a rep, and the others stay', async () => {
    await patchCompany({taxId: 'GB123', currency: 'eur'}).expect(200);

    const page = await pullAll(company.rep);

    expect(page.company).toMatchObject({
      name: company.name,
      taxId: 'GB123',
      currency: 'EUR',
    });
  });

  test('the next order uses the new prefix and counter', async () => {
    await patchCompany({invoicePrefix: '26/', nextInvoiceNo: 500}).expect(200);

    expect((await storeOrder(company, company.rep)).number).toBe('26/500');
  });

  test('the counter cannot go down', async () => {
    await storeOrder(company, company.rep);

    const {body} = await patchCompany({nextInvoiceNo: 1});

    expect(body.error).toMatchObject({
      code: 'INVOICE_NUMBER_TOO_LOW',
      details: {minimum: 2},
    });
  });

  test('a prefix that would spell an issued number again is refused', async () => {
    await patchCompany({invoicePrefix: 'A1', nextInvoiceNo: 5}).expect(200);
    await storeOrder(company, company.rep);

    const {body} = await patchCompany({invoicePrefix: 'A'});

    expect(body.error).toMatchObject({
      code: 'INVOICE_NUMBER_TOO_LOW',
      details: {minimum: 16},
    });
  });

  test('a null name, prefix, counter or currency stays as it is', async () => {
    const {body} = await patchCompany({
      name: null,
      invoicePrefix: null,
      nextInvoiceNo: null,
      currency: null,
    });

    expect(body).toMatchObject({
      name: company.name,
      invoicePrefix: 'INV-',
      nextInvoiceNo: 1,
      currency: 'USD',
    });
  });

  test('a null tax ID clears it', async () => {
    await patchCompany({taxId: 'GB123'}).expect(200);

    expect((await patchCompany({taxId: null})).body.taxId).toBe('');
  });

  test('an empty change returns the company', async () => {
    expect((await patchCompany({})).body.id).toBe(company.id);
  });
});
