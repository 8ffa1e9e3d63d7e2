import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Avatar,
  EmptyListView,
  ListRow,
  QueryView,
  RowGroup,
  ScreenContainer,
  ScreenHeader,
  showToast,
  ThemedText,
  useConfirmation,
} from '../../../components';
import {SPACING} from '../../../constants';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useStores} from '../../../hooks/useStores';
import {useSyncRefresh} from '../../../hooks/useSyncRefresh';
import {formatRole} from '../../../utils';
import {OfflineNotice} from '../OfflineNotice';
import {DeactivationSheet} from './DeactivationSheet';
import {InvitationView} from './InvitationView';
import {OpenWorkRows} from './OpenWorkRows';
import {UserEditSheet} from './UserEditSheet';
import {UserStatusBadge} from './UserStatusBadge';

function UserActions({user, onInvitationCreated}) {
  const {t} = useTranslation();
  const confirm = useConfirmation();
  const {adminStore, companyStore} = useStores();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const isSelf = user.id === companyStore.userId;
  const resetKind = user.isInvited ? 'newCode' : 'passwordReset';

  async function createInvitation() {
    const isConfirmed = await confirm({
      title: t(`admin.${resetKind}.title`),
      message: t(`admin.${resetKind}.message`),
      confirmLabel: t('admin.invite.action'),
    });
    if (isConfirmed) {
      const {invitationCode} = await adminStore.createInvitation(user.id);
      onInvitationCreated({user, invitationCode});
    }
  }

  async function reactivateUser() {
    await adminStore.updateUser(user.id, {active: true});
    showToast(t('admin.user.reactivated'));
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="pencil"
          title={t('admin.user.edit')}
          onPress={() => setOpenSheet('edit')}
        />
        {user.active && !isSelf && (
          <ListRow
            icon="lock-reset"
            tone="accent"
            title={t(`admin.${resetKind}.title`)}
            onPress={createInvitation}
          />
        )}
        {user.active && !isSelf && (
          <ListRow
            icon="account-off"
            tone="error"
            title={t('admin.deactivation.action')}
            titleColor="error"
            onPress={() => setOpenSheet('deactivation')}
          />
        )}
        {!user.active && (
          <ListRow
            icon="account-check"
            tone="success"
            title={t('admin.user.reactivate')}
            onPress={reactivateUser}
          />
        )}
      </RowGroup>
      <UserEditSheet
        user={user}
        isVisible={openSheet === 'edit'}
        onClose={closeSheet}
      />
      <DeactivationSheet
        user={user}
        isVisible={openSheet === 'deactivation'}
        onClose={closeSheet}
      />
    </>
  );
}

function UserIdentity({user}) {
  return (
    <View style={styles.identity}>
      <Avatar name={user.name} size={64} />
      <ThemedText variant="title" align="center" style={styles.text}>
        {user.name}
      </ThemedText>
      <ThemedText color="secondary" align="center" style={styles.text}>
        {`${formatRole(user)}\n${user.email}`}
      </ThemedText>
      <UserStatusBadge user={user} />
    </View>
  );
}

export function UserScreen({route}) {
  const {t} = useTranslation();
  const {adminStore} = useStores();
  const refresh = useSyncRefresh();
  const {userId} = route.params;
  const [invitation, setInvitation] = useState(null);
  const query = useLiveQuery(
    useCallback(() => adminStore.findUser(userId), [adminStore, userId]),
  );

  if (invitation) {
    return <InvitationView {...invitation} />;
  }
  return (
    <ScreenContainer
      header={<ScreenHeader title={t('admin.user.title')} />}
      onRefresh={refresh}>
      <OfflineNotice />
      <QueryView
        query={query}
        empty={
          <EmptyListView
            icon="account-question-outline"
            title={t('errors.UNKNOWN_USER')}
          />
        }>
        {user => (
          <>
            <UserIdentity user={user} />
            <OpenWorkRows user={user} />
            <UserActions user={user} onInvitationCreated={setInvitation} />
          </>
        )}
      </QueryView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.xs},
  text: {alignSelf: 'stretch'},
});
