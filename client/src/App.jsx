import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ConfirmationProvider, ErrorBoundary, ToastHost} from './components';
import {useTheme} from './constants';
import {SessionContext, StoresContext} from './hooks/useStores';
import {SessionStore} from './models/session/SessionStore';
import {AuthNavigator} from './navigation/AuthNavigator';
import {RootNavigator} from './navigation/RootNavigator';
import {LaunchScreen, StartupErrorScreen} from './screens';
import {applySavedLanguage} from './services/language/languagePreference';

const SessionContent = observer(function SessionContent({sessionStore}) {
  switch (sessionStore.status) {
    case 'ready':
      return (
        <StoresContext value={sessionStore.stores}>
          <RootNavigator />
        </StoresContext>
      );
    case 'signedOut':
      return <AuthNavigator />;
    case 'failed':
      return <StartupErrorScreen />;
    default:
      return <LaunchScreen />;
  }
});

/** `adapters` is the app's only access to the device. */
export function App({adapters}) {
  const {isDark, colors} = useTheme();
  const [sessionStore] = useState(() => new SessionStore(adapters));
  const {reportError} = adapters.crashReporter;

  useEffect(() => {
    applySavedLanguage(adapters).catch(reportError);
    sessionStore.start();
    return () => {
      sessionStore.stop().catch(reportError);
    };
  }, [adapters, reportError, sessionStore]);

  return (
    <GestureHandlerRootView
      testID="appRoot"
      style={[styles.root, {backgroundColor: colors.background}]}>
      <SafeAreaProvider>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <ErrorBoundary onError={reportError}>
          <SessionContext value={sessionStore}>
            <ConfirmationProvider>
              <SessionContent sessionStore={sessionStore} />
            </ConfirmationProvider>
          </SessionContext>
        </ErrorBoundary>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
