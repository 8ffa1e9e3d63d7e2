import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants';
import {Card} from '../Card/Card';
import {FittedText} from '../FittedText/FittedText';
import {Icon} from '../Icon/Icon';
import {ThemedText} from '../ThemedText/ThemedText';

/**
 * Shows `figures`, each `{label, value, color}`, side by side. `sourceText`
 * marks them as read-only and says where they come from.
 */
export function FigureCard({figures, sourceText}) {
  return (
    <Card>
      <View style={styles.figures}>
        {figures.map(({label, value, color}) => (
          <View key={label} style={styles.fill}>
            <ThemedText variant="caption" color="secondary">
              {label}
            </ThemedText>
            <FittedText variant="title" color={color}>
              {value}
            </FittedText>
          </View>
        ))}
      </View>
      {sourceText ? (
        <View style={styles.source}>
          <Icon name="lock-outline" size={14} />
          <ThemedText variant="caption" color="secondary" style={styles.fill}>
            {sourceText}
          </ThemedText>
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {flexDirection: 'row', gap: SPACING.md},
  fill: {flex: 1},
  source: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
});
