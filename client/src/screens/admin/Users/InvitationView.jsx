import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  ActionButton,
  Card,
  EmptyListView,
  ScreenContainer,
  ScreenHeader,
  ThemedText,
} from '../../../components';
import {SPACING} from '../../../constants';
import {useSessionStore, useStores} from '../../../hooks/useStores';
import {formatServerUrl} from '../../../utils';

/** A whole screen for a one-time code. The server cannot show it again. */
export function InvitationView({user, invitationCode}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {adapters, serverUrl} = useSessionStore();
  const {companyStore} = useStores();
  const address = formatServerUrl(serverUrl);

  function shareInvitation() {
    return adapters.share.shareText({
      message: t('admin.invitation.shareText', {
        name: user.name,
        email: user.email,
        company: companyStore.company.name,
        address,
        code: invitationCode,
      }),
    });
  }

  return (
    <ScreenContainer
      header={<ScreenHeader title={t('auth.fields.invitationCode')} />}
      footer={
        <>
          <ActionButton
            icon="share-variant"
            label={t('admin.invitation.share')}
            onPress={shareInvitation}
          />
          <ActionButton
            variant="neutral"
            label={t('common.actions.done')}
            onPress={() => navigation.goBack()}
          />
        </>
      }>
      <EmptyListView
        icon="account-key-outline"
        tone="success"
        title={t('admin.invitation.heading', {name: user.name})}
        message={t('admin.invitation.message')}>
        <Card isHighlighted style={styles.card}>
          <ThemedText
            selectable
            variant="header"
            color="primary"
            align="center">
            {invitationCode}
          </ThemedText>
          <ThemedText variant="caption" color="secondary" align="center">
            {t('auth.server.current', {address})}
          </ThemedText>
        </Card>
      </EmptyListView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    marginTop: SPACING.md,
    paddingVertical: SPACING.lg,
  },
});
