export const admin = {
  never: 'Never',
  offline: 'You’re offline. Changes here need a connection.',
  users: {
    title: 'Users',
    subtitle: 'Invitations, roles and passwords',
    self: '{{name}} (you)',
    invited: 'Invited',
    deactivated: 'Deactivated',
  },
  user: {
    title: 'User',
    name: 'Name',
    role: 'Role',
    roleHints: {
      rep: 'Visits clients and takes orders. Sees only their own routes, plans and orders.',
      supervisor: 'Sets routes and plans, and sees the whole team’s work.',
      admin: 'Also manages users, company details and accounting.',
    },
    edit: 'Change name or role',
    saved: 'User saved',
    lastSync: 'Last sync',
    refusedOrders: 'Refused orders',
    futureRoutes: 'Routes ahead',
    reactivate: 'Reactivate',
    reactivated: 'User reactivated',
  },
  invite: {
    title: 'Invite a user',
    action: 'Create code',
    emailHint: 'They sign in with it. No e-mail is sent: you share a code.',
  },
  invitation: {
    heading: 'Send this code to {{name}}',
    message: 'It works once, for 7 days, and is shown only now.',
    share: 'Share invitation',
    shareText:
      '{{name}}, here is your access to {{company}} in Routebook.\n\nOpen the app, tap “I have an invitation code” and enter:\nServer address: {{address}}\nInvitation code: {{code}}\n\nThe code works once, for 7 days. After that, sign in as {{email}}.',
  },
  newCode: {
    title: 'New invitation code',
    message: 'The earlier code stops working.',
  },
  passwordReset: {
    title: 'Reset password',
    message:
      'You get a one-time code with which they choose a new password. Unsent work stays on their phone.',
  },
  deactivation: {
    title: 'Deactivate {{name}}?',
    message:
      'They are signed out at once. Their orders and visits stay, and you can reactivate them later.',
    warning:
      'Orders taken since the last sync stay on their phone, unsent. Ask them to sync first, and move their routes to someone else.',
    action: 'Deactivate',
    completed: 'User deactivated',
  },
  accounting: {
    title: 'Accounting',
    lastRefresh: 'Last refresh',
    notYet: 'Not yet',
    lastError: 'Last error',
    waitingOrders: 'Waiting orders',
    skippedRows: 'Skipped rows · {{rowCount}}',
    skippedHint:
      'These goods or clients weren’t updated. Correct them in accounting, then refresh.',
    unnamedRow: 'Row without a name',
    refresh: 'Refresh',
    refreshRequested: 'Reading accounting. This page updates when it’s done.',
    readOnly: 'Only an admin can change the connection.',
  },
  statuses: {
    notConfigured: {
      title: 'Not connected',
      message:
        'Once accounting is connected, its goods, prices, stock and debts appear here, and orders go to it.',
    },
    connected: {
      title: 'Connected',
      message:
        'Orders go to accounting as they arrive. Stock, prices and debts refresh every 5 minutes.',
    },
    invalidCredentials: {
      title: 'Credentials refused',
      message:
        'The password or key no longer works. Orders wait safely until it’s entered again.',
    },
    missingRights: {
      title: 'Rights missing',
      message:
        'The accounting user needs more rights. Orders wait safely until they’re granted.',
    },
    wrongAddress: {
      title: 'Wrong address',
      message:
        'Accounting isn’t at the saved address. Orders wait safely until it’s corrected.',
    },
    unavailable: {
      title: 'Not answering',
      message:
        'The server keeps trying by itself. Orders wait safely in the meantime.',
    },
  },
  connectors: {
    tryton: {
      name: 'Tryton',
      endpointHint: 'Starts with https:// and ends with the database name.',
    },
    dolibarr: {
      name: 'Dolibarr',
      endpointHint: 'Starts with https://. The REST API module must be on.',
    },
    http: {
      name: 'HTTP API',
      endpointHint:
        'For any system that implements Routebook’s accounting protocol.',
    },
  },
  connection: {
    title: 'Accounting connection',
    system: 'System',
    endpoint: 'Address',
    username: 'User name',
    password: 'Password',
    apiKey: 'API key',
    storageNote:
      'The address and credentials are kept encrypted on the server, never on a phone, so they can’t be shown again.',
    test: 'Test',
    testPassed: 'The connection works',
    sampleHint: 'Check that these are your goods, then save.',
    noProducts: 'Accounting has no goods for sale yet.',
    currencyChange:
      'Saving changes the company’s currency from {{from}} to {{to}}.',
    saved: 'Connected. Goods and clients are loading.',
  },
  newDatabase: {
    label: 'This is a different database',
    description: 'Leave off if only the address or credentials changed.',
    otherSystem:
      'Another system is a different database: its goods and clients replace the current ones.',
    title: 'Switch to a different database?',
    message:
      'All current goods and clients are archived and replaced by those of the new database. Past orders and invoices stay. Ask everyone to sync first. This can’t be undone.',
    action: 'Switch database',
  },
  setup: {
    title: 'Set up your company',
    subtitle: 'Three steps to the first order',
    progress: '{{doneCount}} of {{stepCount}}',
    connect: 'Connect accounting',
    details: 'Add invoice details',
    invite: 'Invite a representative',
    hints: {
      connect: 'Brings in goods, prices, stock and debts',
      details: 'Tax ID, address and bank account',
      invite: 'Share a one-time code in any messenger',
    },
    noAccounting: 'Accounting isn’t connected yet',
    noReps: 'There are no representatives yet',
    ask: 'Ask your company’s admin to finish the set-up.',
    askNamed: 'Ask an admin to finish the set-up: {{names}}.',
  },
};
