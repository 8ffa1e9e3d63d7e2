import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppLogo} from '../../../components';

/** Shown while the saved account opens. */
export function LaunchScreen() {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.states.loading')}
      style={styles.screen}>
      <AppLogo />
    </View>
  );
}

const styles = StyleSheet.create({screen: {flex: 1, justifyContent: 'center'}});
