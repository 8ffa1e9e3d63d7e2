import {SCREENS} from '../constants';
import * as screens from '../screens';

/** In display order: Home, Orders, Goods, Clients, Settings. */
export const SALES_TABS = [
  {name: SCREENS.today, component: screens.TodayScreen},
  {name: SCREENS.salesOrders, component: screens.SalesOrderListScreen},
  {name: SCREENS.goods, component: screens.GoodsScreen},
  {name: SCREENS.clients, component: screens.ClientsScreen},
  {name: SCREENS.settings, component: screens.SettingsScreen},
];

/** In display order: Team, Routes, Plans, Live, Settings. */
export const SUPERVISOR_TABS = [
  {name: SCREENS.team, component: screens.TeamScreen},
  {name: SCREENS.routeBuilder, component: screens.RouteBuilderScreen},
  {name: SCREENS.plans, component: screens.PlansScreen},
  {name: SCREENS.live, component: screens.LiveScreen},
  {name: SCREENS.settings, component: screens.SettingsScreen},
];

/** Screens that open over the tabs of either area. */
export const STACK_SCREENS = [
  {name: SCREENS.route, component: screens.RouteScreen},
  {name: SCREENS.routeClientPicker, component: screens.RouteClientPickerScreen},
  {name: SCREENS.repDay, component: screens.RepDayScreen},
  {name: SCREENS.salesOrder, component: screens.SalesOrderScreen},
  {name: SCREENS.salesOrderEdit, component: screens.SalesOrderEditScreen},
  {name: SCREENS.salesOrderList, component: screens.SalesOrderListScreen},
  {name: SCREENS.clientPicker, component: screens.ClientPickerScreen},
  {name: SCREENS.productPicker, component: screens.ProductPickerScreen},
  {name: SCREENS.client, component: screens.ClientScreen},
  {name: SCREENS.clientEdit, component: screens.ClientEditScreen},
  {name: SCREENS.product, component: screens.ProductCardScreen},
  {name: SCREENS.productEdit, component: screens.ProductEditScreen},
  {name: SCREENS.archive, component: screens.ArchiveScreen},
  {name: SCREENS.accounting, component: screens.AccountingScreen},
  {name: SCREENS.accountingEdit, component: screens.AccountingEditScreen},
  {name: SCREENS.import, component: screens.ImportScreen},
  {name: SCREENS.restore, component: screens.RestoreScreen},
  {name: SCREENS.companyEdit, component: screens.CompanyEditScreen},
  {name: SCREENS.passwordChange, component: screens.PasswordChangeScreen},
  {name: SCREENS.rejectedChanges, component: screens.RejectedChangesScreen},
  {name: SCREENS.user, component: screens.UserScreen},
  {name: SCREENS.userInvite, component: screens.UserInviteScreen},
  {name: SCREENS.users, component: screens.UserListScreen},
];
