import {useNavigationContainerRef} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {SCREENS} from '../constants';
import {useStores} from '../hooks/useStores';
import {FirstSyncScreen, PasswordPromptScreen} from '../screens';
import {SalesTabs, SupervisorTabs} from './AreaTabs';
import {DayChangeNotifier} from './DayChangeNotifier';
import {STACK_SCREENS} from './screenRegistry';
import {ThemedNavigationContainer} from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator();

/** The screens of an open session. */
export const RootNavigator = observer(function RootNavigator() {
  const {companyStore, syncStore} = useStores();
  const navigationRef = useNavigationContainerRef();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  const isUsable = syncStore?.isCatalogLoaded ?? true;
  const isPasswordRequired = syncStore?.isPasswordRequired;

  useEffect(() => {
    if (isNavigationReady && isPasswordRequired) {
      navigationRef.navigate(SCREENS.passwordPrompt);
    }
  }, [isNavigationReady, isPasswordRequired, navigationRef]);

  return (
    <ThemedNavigationContainer
      ref={navigationRef}
      onReady={() => setIsNavigationReady(true)}>
      <DayChangeNotifier />
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {isUsable ? (
          // A changed role closes the screens that were opened under the old one.
          <Stack.Group
            navigationKey={`${companyStore.isSupervisor} ${companyStore.isAdmin}`}>
            <Stack.Screen name={SCREENS.salesTabs} component={SalesTabs} />
            {companyStore.isSupervisor && (
              <Stack.Screen
                name={SCREENS.supervisorTabs}
                component={SupervisorTabs}
              />
            )}
            {STACK_SCREENS.map(screen => (
              <Stack.Screen key={screen.name} {...screen} />
            ))}
          </Stack.Group>
        ) : (
          <Stack.Screen name={SCREENS.firstSync} component={FirstSyncScreen} />
        )}
        <Stack.Screen
          name={SCREENS.passwordPrompt}
          component={PasswordPromptScreen}
          navigationKey={String(isUsable)}
        />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
});
