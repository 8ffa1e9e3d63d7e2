import {StyleSheet} from 'react-native';
import {Avatar, ListRow} from '../../components';

/** The first line of a team member's card. */
export function MemberRow({user, ...rowProps}) {
  return (
    <ListRow
      left={<Avatar name={user.name} />}
      title={user.name}
      style={styles.row}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({row: {minHeight: 0, paddingVertical: 0}});
