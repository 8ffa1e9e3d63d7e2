import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {SCREENS} from '../constants';
import {ActivationScreen, SignInScreen} from '../screens';
import {ThemedNavigationContainer} from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator();

export function AuthNavigator() {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name={SCREENS.signIn} component={SignInScreen} />
        <Stack.Screen name={SCREENS.activation} component={ActivationScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
