import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, SPACING} from '../../constants';
import {FormScrollView} from '../FormScrollView/FormScrollView';
import {useIsTabScreen} from './useIsTabScreen';
import {useRefreshControl} from './useRefreshControl';

/**
 * The frame of every screen: a fixed `header`, padded and scrolling content,
 * and a `footer` bar that stays above the keyboard. Around a list, pass
 * `isScrollable={false}`, which also drops the padding.
 */
export function ScreenContainer({
  header,
  footer,
  isScrollable = true,
  onRefresh,
  scrollRef,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = useIsTabScreen() ? 0 : insets.bottom;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: footer ? 0 : bottomInset,
  };

  // Edge-to-edge Android does not resize the window, so both platforms pad.
  // The keyboard covers the bottom inset, hence the negative offset.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}>
      <View style={[styles.fill, safeArea]}>
        {header}
        {isScrollable ? (
          <FormScrollView
            ref={scrollRef}

            refreshControl={refreshControl}
            contentContainerStyle={styles.content}>
            {children}
          </FormScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          <View
            style={[styles.footer, {paddingBottom: SPACING.md + bottomInset}]}>
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
