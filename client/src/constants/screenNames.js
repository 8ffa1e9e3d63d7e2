export const SCREENS = {
  // Authentication
  signIn: 'SignIn',
  activation: 'Activation',
  firstSync: 'FirstSync',
  passwordPrompt: 'PasswordPrompt',

  // The two tab navigators
  salesTabs: 'SalesTabs',
  supervisorTabs: 'SupervisorTabs',

  // Tabs
  today: 'Today',
  salesOrders: 'SalesOrders',
  goods: 'Goods',
  clients: 'Clients',
  settings: 'Settings',
  team: 'Team',
  routeBuilder: 'RouteBuilder',
  plans: 'Plans',
  live: 'Live',

  // Orders
  salesOrder: 'SalesOrder',
  salesOrderEdit: 'SalesOrderEdit',
  salesOrderList: 'SalesOrderList',
  clientPicker: 'ClientPicker',
  productPicker: 'ProductPicker',

  // Clients and goods
  client: 'Client',
  clientEdit: 'ClientEdit',
  product: 'Product',
  productEdit: 'ProductEdit',
  archive: 'Archive',

  // Routes and plans
  route: 'Route',
  routeClientPicker: 'RouteClientPicker',
  repDay: 'RepDay',

  // Settings and administration
  import: 'Import',
  restore: 'Restore',
  companyEdit: 'CompanyEdit',
  passwordChange: 'PasswordChange',
  rejectedChanges: 'RejectedChanges',
  users: 'Users',
  user: 'User',
  userInvite: 'UserInvite',
  accounting: 'Accounting',
  accountingEdit: 'AccountingEdit',
};
