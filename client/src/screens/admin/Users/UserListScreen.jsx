import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  ActionButton,
  Avatar,
  ListRow,
  QueryView,
  RowGroup,
  ScreenContainer,
  ScreenHeader,
} from '../../../components';
import {SCREENS, SPACING} from '../../../constants';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useStores} from '../../../hooks/useStores';
import {useSyncRefresh} from '../../../hooks/useSyncRefresh';
import {formatRole} from '../../../utils';
import {OfflineNotice} from '../OfflineNotice';
import {UserStatusBadge} from './UserStatusBadge';

export const UserListScreen = observer(function UserListScreen({navigation}) {
  const {t} = useTranslation();
  const {adminStore, companyStore} = useStores();
  const refresh = useSyncRefresh();
  const query = useLiveQuery(
    useCallback(() => adminStore.listUsers(), [adminStore]),
  );

  const renderUser = user => (
    <ListRow
      key={user.id}
      left={
        <Avatar name={user.name} tone={user.active ? undefined : 'secondary'} />
      }
      title={
        user.id === companyStore.userId
          ? t('admin.users.self', {name: user.name})
          : user.name
      }
      subtitle={formatRole(user)}
      onPress={() => navigation.navigate(SCREENS.user, {userId: user.id})}>
      <UserStatusBadge user={user} style={styles.badge} />
    </ListRow>
  );

  return (
    <ScreenContainer
      header={
        <ScreenHeader
          title={t('admin.users.title')}
          subtitle={companyStore.company.name}
        />
      }
      footer={
        <ActionButton
          icon="account-plus"
          label={t('admin.invite.title')}
          onPress={() => navigation.navigate(SCREENS.userInvite)}
        />
      }
      onRefresh={refresh}>
      <OfflineNotice />
      <QueryView query={query}>
        {users => <RowGroup>{users.map(renderUser)}</RowGroup>}
      </QueryView>
    </ScreenContainer>
  );
});

const styles = StyleSheet.create({
  badge: {alignSelf: 'flex-start', marginTop: SPACING.xs},
});
