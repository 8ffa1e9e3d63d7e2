import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyListView} from '../../components';
import {SCREENS} from '../../constants';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useStores} from '../../hooks/useStores';

/** `message` says what the screen will show. Only an admin can invite. */
export const NoRepsView = observer(function NoRepsView({icon, message}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {adminStore, companyStore} = useStores();
  const {isAdmin} = companyStore;
  const {data: setup} = useLiveQuery(
    useCallback(() => adminStore.getSetupState(), [adminStore]),
  );
  const hint =
    !isAdmin &&
    setup &&
    t('admin.setup.askNamed', {names: setup.adminNames.join(', ')});

  return (
    <EmptyListView
      icon={icon}
      title={t('team.invite')}
      message={[message, hint].filter(Boolean).join(' ')}
      action={
        isAdmin && {
          icon: 'account-plus-outline',
          label: t('team.inviteAction'),
          onPress: () => navigation.navigate(SCREENS.userInvite),
        }
      }
    />
  );
});
