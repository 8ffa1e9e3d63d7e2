import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {
  createThemedStyles,
  FONTS,
  RADIUS,
  SPACING,
  useTheme,
} from '../../constants';
import {Icon} from '../Icon/Icon';
import {IconButton} from '../IconButton/IconButton';

const MAX_QUERY_LENGTH = 200;

/** `placeholder` is also the label. `right` is a button beside the field. */
export function SearchField({
  value,
  onChangeText,
  placeholder,
  right,
  style,
  ...inputProps
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={[styles.row, style]}>
      <View style={styles.box}>
        <Icon name="magnify" />
        <TextInput
          role="searchbox"
          aria-label={placeholder}
          value={value}
          onChangeText={onChangeText}
          placeholder={placeholder}
          placeholderTextColor={colors.secondary}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
          {...inputProps}
        />
        {value ? (
          <IconButton
            icon="close-circle"
            size={18}
            color="secondary"
            label={t('common.actions.clearSearch')}
            onPress={() => onChangeText('')}
          />
        ) : null}
      </View>
      {right}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, shadows}) => ({
  row: {flexDirection: 'row', gap: SPACING.sm},
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONTS.regular,
    fontSize: 15,
    color: colors.text,
  },
}));
