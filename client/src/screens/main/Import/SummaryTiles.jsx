import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {StatTile} from '../../../components';
import {SPACING} from '../../../constants';
import {formatQuantity} from '../../../utils';

export function SummaryTiles({summary}) {
  const {t} = useTranslation();
  const tiles = [
    ['added', summary.addedCount, 'success'],
    ['updated', summary.updatedCount, 'primary'],
    ['unchanged', summary.unchangedCount, 'secondary'],
    ['skipped', summary.skippedRows.length, 'warning'],
  ].filter(([, count]) => count > 0);
  return (
    <View style={styles.tiles}>
      {tiles.map(([name, count, tone]) => (
        <StatTile
          key={name}
          label={t(`files.import.counts.${name}`)}
          value={formatQuantity(count)}
          tone={tone}
          style={styles.tile}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  tile: {flexGrow: 1, flexBasis: '40%'},
});
