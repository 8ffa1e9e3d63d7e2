import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup, SectionHeader} from '../../../components';
import {SCREENS} from '../../../constants';
import {useStores} from '../../../hooks/useStores';
import {ACCOUNTING_APPEARANCES} from '../../admin/Accounting/accountingStatuses';

export const CompanySection = observer(function CompanySection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {company, isAdmin, isFreeMode} = useStores().companyStore;

  return (
    <>
      <SectionHeader title={t('settings.sections.company')} />
      <RowGroup>
        <ListRow
          icon="domain"
          tone="accent"
          title={t('settings.company.title')}
          subtitle={[
            company.name || t('settings.company.nameMissing'),
            company.currency,
          ].join(' · ')}
          onPress={() => navigation.navigate(SCREENS.companyEdit)}
        />
        {!isFreeMode && (
          <ListRow
            {...ACCOUNTING_APPEARANCES[company.accounting.status]}
            title={t('admin.accounting.title')}
            subtitle={t(`admin.statuses.${company.accounting.status}.title`)}
            onPress={() => navigation.navigate(SCREENS.accounting)}
          />
        )}
        {isAdmin && (
          <ListRow
            icon="account-group"
            title={t('admin.users.title')}
            subtitle={t('admin.users.subtitle')}
            onPress={() => navigation.navigate(SCREENS.users)}
          />
        )}
      </RowGroup>
    </>
  );
});
