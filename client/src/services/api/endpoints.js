const isRecord = body => Number.isInteger(body?.revision);
const isLogin = body => typeof body?.token === 'string';
const isSyncPage = body => typeof body?.cursor === 'string';

const CONNECTION_TEST_TIMEOUT_MS = 90000;

/**
 * The server's routes. `isExpectedBody` tells the server's answer from a page
 * that a captive portal or a proxy put in its place.
 */
export const ENDPOINTS = {
  logIn: {method: 'POST', path: '/auth/login', isExpectedBody: isLogin},
  activate: {method: 'POST', path: '/auth/activate', isExpectedBody: isLogin},
  logOut: {method: 'POST', path: '/auth/logout', timeout: 5000},
  changePassword: {method: 'PUT', path: '/auth/password'},
  pullChanges: {
    method: 'GET',
    path: '/sync',
    isExpectedBody: isSyncPage,
    timeout: 120000,
  },
  uploadOrder: {method: 'POST', path: '/orders', isExpectedBody: isRecord},
  cancelOrder: {
    method: 'POST',
    path: '/orders/:id/cancel',
    isExpectedBody: isRecord,
  },
  saveClient: {method: 'PUT', path: '/clients/:id', isExpectedBody: isRecord},
  saveClientLocation: {
    method: 'PUT',
    path: '/clients/:id/location',
    isExpectedBody: isRecord,
  },
  checkIn: {method: 'POST', path: '/checkins', isExpectedBody: isRecord},
  saveRoute: {method: 'PUT', path: '/routes/:id', isExpectedBody: isRecord},
  savePlan: {method: 'PUT', path: '/plans/:id', isExpectedBody: isRecord},
  recoverClient: {
    method: 'PUT',
    path: '/recovery/clients/:id',
    isExpectedBody: isRecord,
  },
  recoverOrder: {
    method: 'PUT',
    path: '/recovery/orders/:id',
    isExpectedBody: isRecord,
  },
  recoverPlan: {
    method: 'PUT',
    path: '/recovery/plans/:id',
    isExpectedBody: isRecord,
  },
  recoverRoute: {
    method: 'PUT',
    path: '/recovery/routes/:id',
    isExpectedBody: isRecord,
  },
  createUser: {method: 'POST', path: '/users'},
  updateUser: {method: 'PATCH', path: '/users/:id'},
  createInvitation: {method: 'POST', path: '/users/:id/invitation'},
  updateCompany: {method: 'PATCH', path: '/company'},
  testAccounting: {
    method: 'POST',
    path: '/company/accounting/test',
    timeout: CONNECTION_TEST_TIMEOUT_MS,
  },
  saveAccounting: {
    method: 'PUT',
    path: '/company/accounting',
    timeout: CONNECTION_TEST_TIMEOUT_MS,
  },
  refreshAccounting: {method: 'POST', path: '/company/accounting/refresh'},
};
