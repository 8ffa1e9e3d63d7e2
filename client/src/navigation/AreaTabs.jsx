import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {TabBar} from '../components';
import {SCREENS} from '../constants';
import {AlertBar} from './AlertBar';
import {SALES_TABS, SUPERVISOR_TABS} from './screenRegistry';

const Tabs = createBottomTabNavigator();

/** A selected tab shows `icon`, the others its outline. */
const TAB_APPEARANCES = {
  [SCREENS.today]: {titleKey: 'common.tabs.today', icon: 'home'},
  [SCREENS.salesOrders]: {
    titleKey: 'common.tabs.salesOrders',
    icon: 'file-document',
  },
  [SCREENS.goods]: {titleKey: 'common.tabs.goods', icon: 'archive'},
  [SCREENS.clients]: {titleKey: 'common.tabs.clients', icon: 'storefront'},
  [SCREENS.team]: {titleKey: 'common.tabs.team', icon: 'account-group'},
  [SCREENS.routeBuilder]: {titleKey: 'common.tabs.routeBuilder', icon: 'map'},
  [SCREENS.plans]: {titleKey: 'common.tabs.plans', icon: 'flag'},
  [SCREENS.live]: {titleKey: 'common.tabs.live', icon: 'map-marker'},
  [SCREENS.settings]: {titleKey: 'common.tabs.settings', icon: 'cog'},
};

function renderBottomBars(tabBarProps) {
  return (
    <>
      <AlertBar />
      <TabBar {...tabBarProps} />
    </>
  );
}

function AreaTabs({tabs}) {
  const {t} = useTranslation();

  function getOptions({route}) {
    const {titleKey, icon} = TAB_APPEARANCES[route.name];
    return {
      headerShown: false,
      title: t(titleKey),
      icon: `${icon}-outline`,
      activeIcon: icon,
    };
  }

  return (
    <Tabs.Navigator tabBar={renderBottomBars} screenOptions={getOptions}>
      {tabs.map(tab => (
        <Tabs.Screen key={tab.name} {...tab} />
      ))}
    </Tabs.Navigator>
  );
}

export function SalesTabs() {
  return <AreaTabs tabs={SALES_TABS} />;
}

export function SupervisorTabs() {
  return <AreaTabs tabs={SUPERVISOR_TABS} />;
}
