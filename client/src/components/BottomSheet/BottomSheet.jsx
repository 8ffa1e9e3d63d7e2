import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, RADIUS, SPACING} from '../../constants';
import {FormScrollView} from '../FormScrollView/FormScrollView';
import {IconButton} from '../IconButton/IconButton';
import {ThemedText} from '../ThemedText/ThemedText';
import {useSheetTransition} from './useSheetTransition';

/**
 * Mounts its children each time it opens. Open another sheet, or the system's
 * share sheet, from `onHidden`. Toasts render under it, so show errors inside.
 */
export function BottomSheet({
  isVisible,
  onClose,
  onHidden,
  title,
  subtitle,
  footer,
  children,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const {isPresented, progress, onDismiss} = useSheetTransition(
    isVisible,
    onHidden,
  );
  const scrimStyle = useAnimatedStyle(() => ({opacity: progress.get()}));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: (1 - progress.get()) * height}],
  }));
  const safeArea = {
    marginTop: insets.top + SPACING.lg,
    paddingBottom: insets.bottom + SPACING.md,
  };

  // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  // A tap outside is how iOS users close a number pad; it must keep their text.
  function handleScrimPress() {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else {
      onClose();
    }
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isPresented}
      onRequestClose={onClose}
      onDismiss={onDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, !isVisible && styles.closing]}>
        <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            testID="scrim"
            onPress={handleScrimPress}
            style={styles.scrim}
          />
        </Animated.View>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, safeArea, slideStyle]}>
          <View style={styles.header}>
            <View style={styles.titles}>
              <ThemedText role="heading" variant="title" numberOfLines={3}>
                {title}
              </ThemedText>
              {subtitle ? (
                <ThemedText color="secondary">{subtitle}</ThemedText>
              ) : null}
            </View>
            <IconButton
              icon="close"
              color="secondary"
              label={t('common.actions.close')}
              onPress={onClose}
            />
          </View>
          <FormScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}>
            {children}
          </FormScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {flex: 1, justifyContent: 'flex-end'},
  closing: {pointerEvents: 'none'},
  scrim: {flex: 1, backgroundColor: colors.scrim},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.md,
  },
  titles: {flex: 1, paddingTop: 9, paddingBottom: SPACING.sm},
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
}));
