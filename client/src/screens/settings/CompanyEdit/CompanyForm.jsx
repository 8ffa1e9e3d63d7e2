import {useNavigation} from '@react-navigation/native';
import {companySchema, traderCompanySchema} from '@routebook/domain';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Banner,
  FormField,
  ScreenContainer,
  SectionHeader,
  showToast,
  SubmitButton,
  useDiscardGuard,
} from '../../../components';
import {SPACING} from '../../../constants';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useStores} from '../../../hooks/useStores';
import {goBackIfFocused} from '../../../utils';

const FIELDS_BY_ERROR_CODE = {
  INVOICE_NUMBER_TOO_LOW: 'nextInvoiceNo',
  INVOICE_NUMBER_IN_USE: 'nextInvoiceNo',
};

const numberingSchema = companySchema.pick({
  invoicePrefix: true,
  nextInvoiceNo: true,
});

function NumberPreview({control}) {
  const {t} = useTranslation();
  const {data} = numberingSchema.safeParse(useWatch({control}));
  return data ? (
    <Banner
      icon="file-document"
      message={t('settings.company.numberPreview', {
        number: `${data.invoicePrefix}${data.nextInvoiceNo}`,
      })}
    />
  ) : null;
}

export function CompanyForm({header, defaultValues}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {companyStore} = useStores();
  const form = useSchemaForm({
    schema: companyStore.isFreeMode ? traderCompanySchema : companySchema,
    defaultValues,
    fieldsByErrorCode: FIELDS_BY_ERROR_CODE,
    onSubmit: saveCompany,
  });
  const submission = useAsyncAction(form.submit);
  const {isDirty, dirtyFields} = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);

  // Only edited fields are sent: orders advance the counter in the meantime.
  async function saveCompany(values) {
    const changes = Object.entries(values).filter(
      ([name]) => dirtyFields[name],
    );
    await companyStore.updateCompany(Object.fromEntries(changes));
    showToast(t('settings.company.saved'));
    allowLeaving();
    goBackIfFocused(navigation);
  }

  const getFieldProps = name => ({
    control: form.control,
    name,
    label: t(`settings.company.fields.${name}`),
  });

  return (
    <ScreenContainer
      header={header}
      footer={
        <SubmitButton
          label={t('common.actions.save')}
          submission={submission}
        />
      }>
      <FormField {...getFieldProps('name')} autoCapitalize="words" />
      <FormField {...getFieldProps('taxId')} kind="code" />
      <FormField
        {...getFieldProps('invoiceDetails')}
        multiline
        placeholder={t('settings.company.detailsPlaceholder')}
        hint={t('settings.company.detailsHint')}
      />
      <FormField
        {...getFieldProps('currency')}
        kind="code"
        autoCapitalize="characters"
        hint={t('settings.company.currencyHint')}
      />
      <SectionHeader title={t('settings.company.numbering')} />
      <View style={styles.row}>
        <FormField
          {...getFieldProps('invoicePrefix')}
          kind="code"
          autoCapitalize="characters"
          style={styles.cell}
        />
        <FormField
          {...getFieldProps('nextInvoiceNo')}
          kind="integer"
          style={styles.cell}
        />
      </View>
      <NumberPreview control={form.control} />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md},
  cell: {flex: 1},
});
