import {StyleSheet} from 'react-native';
import {SPACING, useTheme} from '../../constants';
import {Card} from '../Card/Card';
import {FittedText} from '../FittedText/FittedText';
import {ThemedText} from '../ThemedText/ThemedText';

export function StatTile({label, value, tone = 'accent', style, ...cardProps}) {
  const {tones} = useTheme();
  return (
    <Card
      style={[styles.tile, {backgroundColor: tones[tone].tint}, style]}
      {...cardProps}>
      <ThemedText variant="captionStrong" color={tone}>
        {label}
      </ThemedText>
      <FittedText color={tone}>{value}</FittedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    boxShadow: 'none',
  },
});
