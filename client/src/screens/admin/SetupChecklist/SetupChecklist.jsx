import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, StepList} from '../../../components';
import {SCREENS} from '../../../constants';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useStores} from '../../../hooks/useStores';

function SetupSteps({steps}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <StepList
      title={t('admin.setup.title')}
      subtitle={t('admin.setup.subtitle')}
      steps={steps.map(({name, screen, isDone}) => ({
        title: t(`admin.setup.${name}`),
        subtitle: t(`admin.setup.hints.${name}`),
        isDone,
        onPress: () => navigation.navigate(screen),
      }))}
    />
  );
}

/**
 * Leads a new company's admin through set-up, and tells others whom to ask.
 * Renders nothing once accounting is connected and someone can sell.
 */
export const SetupChecklist = observer(function SetupChecklist() {
  const {t} = useTranslation();
  const {adminStore, companyStore} = useStores();
  const {company, isAdmin, isFreeMode} = companyStore;
  const {data: setup} = useLiveQuery(
    useCallback(() => adminStore.getSetupState(), [adminStore]),
  );
  if (isFreeMode || !setup) {
    return null;
  }

  const isConnected = company.accounting.status !== 'notConfigured';
  if (isConnected && (setup.hasReps || setup.hasOrders)) {
    return null;
  }
  if (!isAdmin) {
    return (
      <Banner
        title={t(
          isConnected ? 'admin.setup.noReps' : 'admin.setup.noAccounting',
        )}
        message={
          setup.adminNames.length > 0
            ? t('admin.setup.askNamed', {names: setup.adminNames.join(', ')})
            : t('admin.setup.ask')
        }
      />
    );
  }
  return (
    <SetupSteps
      steps={[
        {name: 'connect', screen: SCREENS.accountingEdit, isDone: isConnected},
        {
          name: 'details',
          screen: SCREENS.companyEdit,
          isDone: Boolean(company.taxId || company.invoiceDetails),
        },
        {name: 'invite', screen: SCREENS.userInvite, isDone: setup.hasReps},
      ]}
    />
  );
});
