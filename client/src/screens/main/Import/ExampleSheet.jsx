import {View} from 'react-native';
import {ThemedText} from '../../../components';
import {createThemedStyles, RADIUS, SPACING} from '../../../constants';

/** An illustration of a spreadsheet: `text` has a line per row, cells split by "|". */
export function ExampleSheet({text}) {
  const styles = useStyles();
  const [headers, ...rows] = text.split('\n').map(line => line.split('|'));
  return (
    <View aria-hidden style={styles.sheet}>
      {headers.map((header, columnIndex) => (
        <View key={header} style={styles.column}>
          <ThemedText
            variant="captionStrong"
            color="primary"
            numberOfLines={1}
            style={[styles.cell, styles.headerCell]}>
            {header}
          </ThemedText>
          {rows.map(cells => (
            <ThemedText
              key={cells[0]}
              variant="caption"
              numberOfLines={1}
              style={[styles.cell, styles.bodyCell]}>
              {cells[columnIndex]}
            </ThemedText>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, tones}) => ({
  sheet: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    marginTop: SPACING.md,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  column: {flexGrow: 1, flexShrink: 1},
  cell: {padding: SPACING.sm},
  headerCell: {backgroundColor: tones.primary.tint},
  bodyCell: {borderTopWidth: 1, borderTopColor: colors.divider},
}));
