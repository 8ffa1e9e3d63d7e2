import {useContext, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, TextInput, View} from 'react-native';
import {
  createThemedStyles,
  FONTS,
  RADIUS,
  SIZES,
  SPACING,
  useTheme,
} from '../../constants';
import {FocusedFieldContext} from '../FormScrollView/FormScrollView';
import {Icon} from '../Icon/Icon';
import {IconButton} from '../IconButton/IconButton';
import {ThemedText} from '../ThemedText/ThemedText';

const VERBATIM_PROPS = {autoCapitalize: 'none', autoCorrect: false};

/** The keyboard for each `kind` of value. */
const KIND_PROPS = {
  text: {},
  code: VERBATIM_PROPS,
  email: {...VERBATIM_PROPS, inputMode: 'email', autoComplete: 'email'},
  password: VERBATIM_PROPS,
  url: {...VERBATIM_PROPS, inputMode: 'url'},
  phone: {inputMode: 'tel'},
  decimal: {inputMode: 'decimal'},
  // The decimal pad has no minus sign.
  signedDecimal: {
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  },
  integer: {inputMode: 'numeric'},
};

/** Other props, `ref` included, go to the TextInput. */
export function TextField({
  label,
  isLabelHidden = false,
  kind = 'text',
  icon,
  suffix,
  right,
  hint,
  error,
  style,
  onBlur,
  ...inputProps
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const {multiline, readOnly} = inputProps;
  const fieldRef = useRef(null);
  const focusedFieldRef = useContext(FocusedFieldContext);

  useEffect(() => {
    if (isFocused && focusedFieldRef) {
      focusedFieldRef.current = fieldRef.current;
      return () => {
        focusedFieldRef.current = null;
      };
    }
  }, [focusedFieldRef, isFocused]);

  return (
    <View ref={fieldRef} style={[styles.field, style]}>
      {!isLabelHidden && <ThemedText variant="label">{label}</ThemedText>}
      <View
        style={[
          styles.box,
          readOnly && styles.readOnlyBox,
          isFocused && !readOnly && styles.focusedBox,
          error && styles.invalidBox,
        ]}>
        {icon && (
          <Icon name={icon} size={20} style={multiline && styles.topIcon} />
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint || undefined}
          placeholderTextColor={colors.secondary}
          secureTextEntry={kind === 'password' && !isRevealed}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, multiline && styles.multilineInput]}
          {...KIND_PROPS[kind]}
          {...inputProps}
        />
        {suffix ? <ThemedText color="secondary">{suffix}</ThemedText> : null}
        {kind === 'password' && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(
              isRevealed
                ? 'common.actions.hidePassword'
                : 'common.actions.showPassword',
            )}
            color="secondary"
            size={20}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.trailing}
          />
        )}
        {right && <View style={styles.trailing}>{right}</View>}
      </View>
      {error ? (
        <ThemedText role="alert" variant="captionStrong" color="error">
          {error}
        </ThemedText>
      ) : null}
      {hint && !error ? (
        <ThemedText variant="caption" color="secondary">
          {hint}
        </ThemedText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  field: {gap: SPACING.xs},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.control,
    backgroundColor: colors.input,
  },
  readOnlyBox: {borderColor: colors.divider},
  focusedBox: {borderColor: colors.primary},
  invalidBox: {borderColor: colors.error},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.control - 2,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
  },
  multilineInput: {
    minHeight: 88,
    paddingVertical: 14,
    textAlignVertical: 'top',
  },
  topIcon: {alignSelf: 'flex-start', marginTop: 14},
  trailing: {marginRight: -SPACING.md},
}));
