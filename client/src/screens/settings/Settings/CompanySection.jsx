import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup, SectionHeader} from '../../../components';
import {SCREENS} from '../../../constants';
import {useStores} from '../../../hooks/useStores';

export const CompanySection = observer(function CompanySection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {company} = useStores().companyStore;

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
      </RowGroup>
    </>
  );
});
