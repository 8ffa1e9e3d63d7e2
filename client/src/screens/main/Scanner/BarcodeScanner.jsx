import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Modal, StyleSheet, View} from 'react-native';
import {
  Banner,
  EmptyListView,
  IconButton,
  ScreenContainer,
  ScreenHeader,
} from '../../../components';
import {DARK_THEME, RADIUS} from '../../../constants';
import {useAdapters} from '../../../hooks/useStores';
import {useCameraPermission} from './useCameraPermission';
import {useScanFilter} from './useScanFilter';

function Viewfinder({feedback, onScan, onClose}) {
  const {t} = useTranslation();

  const {CameraView} = useAdapters().scanner;
  const {permission, openSettings} = useCameraPermission();
  const isNewPresentation = useScanFilter();

  useEffect(() => Keyboard.dismiss(), []);

  function handleCodeRead(code) {
    if (isNewPresentation(code)) {
      onScan(code);
    }
  }

  if (permission === 'denied' || permission === 'failed') {
    return (
      <EmptyListView
        icon="camera-off-outline"
        tone="warning"
        title={t(`scanner.${permission}.title`)}
        message={t(`scanner.${permission}.message`)}
        action={{label: t('scanner.openSettings'), onPress: openSettings}}
        secondaryAction={{label: t('scanner.typeCode'), onPress: onClose}}
      />
    );
  }

  return (
    <>
      <View style={styles.camera}>
        {permission === 'granted' && (
          <CameraView
            style={StyleSheet.absoluteFill}
            onCodeRead={handleCodeRead}
          />
        )}
        <View style={styles.target} />
      </View>
      <View aria-live="polite">
        <Banner
          style={styles.feedback}
          {...(feedback ?? {
            icon: 'barcode-scan',
            title: t('scanner.hint.title'),
            message: t('scanner.hint.message'),
          })}
        />
      </View>
    </>
  );
}

/**
 * A full-screen camera that calls `onScan(code)` once each time a code is
 * presented, and stays open. Toasts render under it, so report a result with
 * `feedback`: `{tone, title, message, action}`.
 */
export function BarcodeScanner({isVisible, footer, ...viewfinderProps}) {
  const {t} = useTranslation();
  const {onClose} = viewfinderProps;
  const closeButton = (
    <IconButton
      icon="close"
      color="text"
      label={t('common.actions.close')}
      onPress={onClose}
    />
  );
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      aria-label={t('scanner.title')}
      visible={isVisible}
      onRequestClose={onClose}>
      {/* The Modal covers the tab bar, so it needs the bottom inset itself. */}
      <BottomTabBarHeightContext value={undefined}>
        <ScreenContainer
          header={
            <ScreenHeader title={t('scanner.title')} left={closeButton} />
          }
          footer={footer}>
          {isVisible && <Viewfinder {...viewfinderProps} />}
        </ScreenContainer>
      </BottomTabBarHeightContext>
    </Modal>
  );
}

// A camera image is dark in both themes.
const styles = StyleSheet.create({
  camera: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 200,
    overflow: 'hidden',
    borderRadius: RADIUS.hero,
    backgroundColor: DARK_THEME.colors.surface,
  },
  target: {
    width: '78%',
    height: 150,
    borderWidth: 2,
    borderColor: DARK_THEME.colors.text,
    borderRadius: RADIUS.hero,
  },
  feedback: {minHeight: 64},
});
