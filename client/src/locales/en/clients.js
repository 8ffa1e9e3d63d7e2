export const clients = {
  noDebt: 'No debt',
  prepaid: 'Prepaid',
  overdueAmount: '{{amount}} overdue',
  syncState: {pending: 'Pending in accounting', error: 'Refused'},
  fields: {
    name: 'Name',
    address: 'Address',
    phone: 'Phone',
    taxId: 'Tax ID',
    note: 'Note',
    debt: 'Debt',
    overdueDebt: 'Overdue',
  },
  list: {
    asOf: 'Debts as of {{time}}',
    search: 'Name, address or phone',
    new: 'New client',
    add: 'Add client',
    emptyTitle: 'Add your first client',
    emptyMessage:
      'Keep the shops you sell to here, then take an order in a few taps.',
  },
  client: {
    title: 'Client',
    taxId: 'Tax ID {{taxId}}',
    call: 'Call',
    openMaps: 'Open in maps',
    noApp: 'No app on this phone can open it',
    pendingMessage:
      'You can take orders now. They go to accounting right after the client.',
    refusedTitle: 'This client was refused',
    correct: 'Correct and resend',
    recentOrders: 'Recent orders',
    noOrdersTitle: 'No orders yet',
    noOrdersMessage: 'Take the first one, then repeat it in a tap.',
    repeatLast: 'Repeat last',
    newOrder: 'New order',
  },
  edit: {
    title: 'Edit client',
    ownedByAccounting:
      'These details come from accounting. You can change the note.',
  },
};
