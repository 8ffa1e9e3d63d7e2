import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants';

/** Gives its buttons equal widths. */
export function ButtonRow({children, style}) {
  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  cell: {flex: 1},
});
