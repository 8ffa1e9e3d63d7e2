import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  IconTile,
  KeyValueRow,
  ListRow,
  RowGroup,
} from '../../../components';
import {SCREENS} from '../../../constants';
import {useSessionStore, useStores} from '../../../hooks/useStores';
import {formatRole, formatServerUrl} from '../../../utils';

const AVATAR_SIZE = 52;

function AreaSwitchRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSupervisorArea = navigation
    .getParent()
    .getState()
    .routes.some(route => route.name === SCREENS.supervisorTabs);
  return (
    <ListRow
      icon="swap-horizontal"
      title={t(
        isSupervisorArea
          ? 'settings.account.openSales'
          : 'settings.account.openSupervision',
      )}
      onPress={() =>
        navigation.replace(
          isSupervisorArea ? SCREENS.salesTabs : SCREENS.supervisorTabs,
        )
      }
    />
  );
}

export const AccountCard = observer(function AccountCard() {
  const {t} = useTranslation();
  const {serverUrl} = useSessionStore();
  const {user, isSupervisor} = useStores().companyStore;
  return (
    <RowGroup>
      <ListRow
        left={<Avatar name={user.name} size={AVATAR_SIZE} />}
        title={user.name}
        subtitle={`${formatRole(user)}\n${user.email}`}
      />
      <KeyValueRow
        label={t('settings.account.connectedMode')}
        value={formatServerUrl(serverUrl)}
      />
      {isSupervisor && <AreaSwitchRow />}
    </RowGroup>
  );
});

export function FreeModeCard() {
  const {t} = useTranslation();
  return (
    <RowGroup>
      <ListRow
        left={<IconTile icon="cellphone-lock" size={AVATAR_SIZE} />}
        title={t('settings.account.freeMode')}
        subtitle={t('auth.signIn.freeModeNote')}
      />
    </RowGroup>
  );
}
