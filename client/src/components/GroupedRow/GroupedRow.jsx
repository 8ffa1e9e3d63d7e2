import {View} from 'react-native';
import {createThemedStyles, RADIUS, SPACING} from '../../constants';
import {Divider} from '../Divider/Divider';

/** One slice of a card, so that the rows of a long list look like a RowGroup. */
export function GroupedRow({isFirst, isLast, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {paddingHorizontal: SPACING.lg, backgroundColor: colors.surface},
  first: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
