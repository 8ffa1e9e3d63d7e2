import {StyleSheet, View} from 'react-native';
import {SIZES, SPACING} from '../../constants';
import {Icon} from '../Icon/Icon';
import {IconTile} from '../IconTile/IconTile';
import {PressableScale} from '../PressableScale/PressableScale';
import {ThemedText} from '../ThemedText/ThemedText';

const MIN_TEXT_WIDTH = 110;

function Caption({children, ...textProps}) {
  return children ? (
    <ThemedText variant="caption" color="secondary" {...textProps}>
      {children}
    </ThemedText>
  ) : null;
}

/**
 * `left` (or an `icon` tile), `title` over `subtitle` and `children`, `value`
 * over `valueCaption`, then `right`. With `onPress` the row is one button.
 */
export function ListRow({
  icon,
  tone,
  left = icon && <IconTile icon={icon} tone={tone} />,
  title,
  titleColor,
  titleLineCount = 2,
  subtitle,
  value,
  valueColor,
  valueCaption,
  right,
  onPress,
  hasChevron = Boolean(onPress) && !right && !value,
  style,
  children,
  ...viewProps
}) {
  const Container = onPress ? PressableScale : View;
  const pressProps = onPress && {onPress, pressedScale: 0.985};
  return (
    <Container style={[styles.row, style]} {...pressProps} {...viewProps}>
      {left}
      <View style={styles.body}>
        <View style={styles.texts}>
          <ThemedText
            variant="rowTitle"
            color={titleColor}
            numberOfLines={titleLineCount}>
            {title}
          </ThemedText>
          <Caption numberOfLines={3}>{subtitle}</Caption>
          {children}
        </View>
        {value || valueCaption ? (
          <View style={styles.values}>
            {value ? (
              <ThemedText variant="rowTitle" color={valueColor} align="right">
                {value}
              </ThemedText>
            ) : null}
            <Caption align="right">{valueCaption}</Caption>
          </View>
        ) : null}
      </View>
      {right}
      {hasChevron && <Icon name="chevron-right" style={styles.chevron} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.control,
    paddingVertical: 10,
  },
  // A wide value wraps below the texts instead of squeezing them.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  texts: {flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH},
  values: {alignItems: 'flex-end', maxWidth: '100%', marginLeft: 'auto'},
  chevron: {marginHorizontal: -SPACING.xs},
});
