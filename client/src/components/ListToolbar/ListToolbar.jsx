import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants';

/** Holds the search field and filters that stay fixed above a PagedList. */
export function ListToolbar({children}) {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
