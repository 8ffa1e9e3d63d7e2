import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants';
import {LinkButton} from '../LinkButton/LinkButton';
import {ThemedText} from '../ThemedText/ThemedText';

/** Ends with a `caption` or an `action`: `{label, onPress}`. */
export function SectionHeader({title, caption, action, style}) {
  return (
    <View style={[styles.row, style]}>
      <ThemedText role="heading" variant="section" style={styles.title}>
        {title}
      </ThemedText>
      {caption ? (
        <ThemedText variant="caption" color="secondary">
          {caption}
        </ThemedText>
      ) : null}
      {action && <LinkButton style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.xs,
  },
  title: {flex: 1},
  // The touch target overlaps the gaps around the header.
  action: {justifyContent: 'flex-end', maxWidth: '55%', marginVertical: -11},
});
