import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {createThemedStyles, RADIUS, SPACING} from '../../constants';
import {getErrorText} from '../../utils';
import {Icon} from '../Icon/Icon';
import {TONE_ICONS} from '../Icon/toneIcons';
import {ThemedText} from '../ThemedText/ThemedText';

const SUCCESS_DURATION_MS = 2500;
const PROBLEM_DURATION_MS = 6000;

/** `tone` is 'success', 'primary', 'warning' or 'error'. */
export function showToast(message, tone = 'success') {
  // Neither VoiceOver nor TalkBack reads a view only because it appears.
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'notice',
    text1: message,
    props: {tone},
    visibilityTime:
      tone === 'success' ? SUCCESS_DURATION_MS : PROBLEM_DURATION_MS,
  });
}

export function showErrorToast(error) {
  showToast(getErrorText(error), 'error');
}

function ToastCard({message, tone}) {
  const styles = useStyles();
  return (
    <View role="alert" testID="toast" style={styles.card}>
      <Icon name={TONE_ICONS[tone]} color={tone} />
      <ThemedText variant="label" style={styles.message}>
        {message}
      </ThemedText>
    </View>
  );
}

const TOAST_CONFIG = {
  notice: ({text1, props, isVisible}) =>
    isVisible && <ToastCard message={text1} tone={props.tone} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="notice"
      swipeable={false}
      topOffset={insets.top + SPACING.sm}
    />
  );
}

const useStyles = createThemedStyles(({colors, shadows}) => ({
  card: {
    // It lies over the header, whose buttons must stay usable.
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '92%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.raisedSurface,
    boxShadow: shadows.raised,
  },
  message: {flexShrink: 1},
}));
