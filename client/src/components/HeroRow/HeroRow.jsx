import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants';

/** Puts a HeroCard (`hero`) beside a column of StatTiles (`children`). */
export function HeroRow({hero, children}) {
  return (
    <View style={styles.row}>
      <View style={styles.hero}>{hero}</View>
      <View style={styles.tiles}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md},
  hero: {flex: 1.9},
  tiles: {flex: 1, gap: SPACING.md},
});
