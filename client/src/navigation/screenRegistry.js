import {SCREENS} from '../constants';
import * as screens from '../screens';

/** In display order: Home, Orders, Goods, Clients, Settings. */
export const SALES_TABS = [
  {name: SCREENS.settings, component: screens.SettingsScreen},
];

/** In display order: Team, Routes, Plans, Live, Settings. */
export const SUPERVISOR_TABS = [
  {name: SCREENS.settings, component: screens.SettingsScreen},
];

/** Screens that open over the tabs of either area. */
export const STACK_SCREENS = [
  {name: SCREENS.companyEdit, component: screens.CompanyEditScreen},
  {name: SCREENS.passwordChange, component: screens.PasswordChangeScreen},
  {name: SCREENS.rejectedChanges, component: screens.RejectedChangesScreen},
];
