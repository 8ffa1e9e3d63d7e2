export const today = {
  greetings: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  sync: {
    synced: 'Synced',
    syncing: 'Syncing',
    offline: 'Offline',
    failed: 'Sync failed',
  },
  monthPlan: '{{month}} plan',
  monthSales: '{{month}} sales',
  ofTarget: 'of {{amount}}',
  visitsOfTarget: 'Visits {{visitCount}} of {{targetVisits}}',
  lastWeek: 'Last 7 days',
  unsent: {
    label: 'Unsent orders',
    message_one:
      '{{count}} order is saved on this phone. It goes when you’re online and the app is open.',
    message_other:
      '{{count}} orders are saved on this phone. They go when you’re online and the app is open.',
  },
  drafts_one: '{{count}} draft to finish',
  drafts_other: '{{count}} drafts to finish',
  refused: {
    title_one: '{{count}} order was refused',
    title_other: '{{count}} orders were refused',
    message: 'Correct and send again.',
  },
  history: {
    title: 'Loading orders, routes and plans',
    message: 'Figures appear when it’s done. You can already take orders.',
    paused: 'Paused until you’re online. You can already take orders.',
    progress: 'Loaded',
  },
  supervisorArea: {
    title: 'Supervisor area',
    subtitle: 'Team, routes, plans and check-ins',
  },
  route: 'Today’s route · {{doneCount}} of {{stopCount}}',
  routeDone: 'Today’s route is done',
  ordersToday: 'Orders today',
  dailySales: 'Sales by day',
  bestDay: 'Best day: {{amount}}',
  outOfStock: 'Ran out · {{totalCount}}',
  recentOrders: 'Recent orders',
  firstSteps: {
    header: {
      title: 'Make your first sale',
      subtitle: 'It takes about a minute',
    },
    product: {
      title: 'Add a product',
      subtitle: 'Its price and how many you have',
    },
    client: {title: 'Add a client', subtitle: 'A name is enough'},
    order: {
      title: 'Take an order',
      subtitle: 'Stock goes down, and the invoice is ready',
    },
    existingData: 'Already have your data?',
    import: {title: 'Import goods', subtitle: 'From a CSV or Excel file'},
    restore: {title: 'Restore a backup', subtitle: 'From your previous phone'},
  },
};
