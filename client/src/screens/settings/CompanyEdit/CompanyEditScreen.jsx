import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  KeyValueRow,
  RowGroup,
  ScreenContainer,
  ScreenHeader,
} from '../../../components';
import {useStores} from '../../../hooks/useStores';
import {CompanyForm} from './CompanyForm';

const FIELD_NAMES = [
  'name',
  'taxId',
  'invoiceDetails',
  'currency',
  'invoicePrefix',
  'nextInvoiceNo',
];

/** A form for the trader and the admin; everyone else reads the values. */
export const CompanyEditScreen = observer(function CompanyEditScreen() {
  const {t} = useTranslation();
  const {company, isFreeMode, isAdmin} = useStores().companyStore;
  const header = <ScreenHeader title={t('settings.company.title')} />;

  if (isFreeMode || isAdmin) {
    const values = FIELD_NAMES.map(name => [name, String(company[name] ?? '')]);
    return (
      <CompanyForm header={header} defaultValues={Object.fromEntries(values)} />
    );
  }
  return (
    <ScreenContainer header={header}>
      <RowGroup>
        {FIELD_NAMES.map(name => (
          <KeyValueRow
            key={name}
            label={t(`settings.company.fields.${name}`)}
            value={company[name] || null}
            isMultiline={name === 'invoiceDetails'}
          />
        ))}
      </RowGroup>
      <Banner icon="lock" message={t('settings.company.readOnly')} />
    </ScreenContainer>
  );
});
