import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants';
import {IconButton} from '../IconButton/IconButton';
import {ThemedText} from '../ThemedText/ThemedText';

/** Names a week or a month between two arrows, which call `onStep` with -1 or 1. */
export function PeriodStepper({
  title,
  variant = 'section',
  previousLabel,
  nextLabel,
  onStep,
}) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        color="text"
        label={previousLabel}
        onPress={() => onStep(-1)}
      />
      <ThemedText variant={variant} align="center" style={styles.title}>
        {title}
      </ThemedText>
      <IconButton
        icon="chevron-right"
        color="text"
        label={nextLabel}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The arrows' touch targets overlap the gaps around the row.
  stepper: {flexDirection: 'row', alignItems: 'center', margin: -SPACING.sm},
  title: {flex: 1},
});
