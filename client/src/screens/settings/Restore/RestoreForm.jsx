import {useNavigation} from '@react-navigation/native';
import {companySchema} from '@routebook/domain';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Banner,
  FormField,
  ScreenContainer,
  showToast,
  useConfirmation,
} from '../../../components';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useShareBackup} from '../../../hooks/useShareBackup';
import {useStores} from '../../../hooks/useStores';
import {goBackIfFocused} from '../../../utils';
import {BackupComparison} from './BackupComparison';

const restoreSchema = companySchema.pick({nextInvoiceNo: true});

export function RestoreForm({header, backup, counts, nextInvoiceNo}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const {dataFileStore} = useStores();
  const shareBackup = useShareBackup();
  const hasCurrentData = counts.some(({currentCount}) => currentCount > 0);

  const {control, submit} = useSchemaForm({
    // The backup has used the numbers below its own counter.
    schema: restoreSchema.refine(
      values => values.nextInvoiceNo >= backup.company.nextInvoiceNo,
      {path: ['nextInvoiceNo'], error: 'invoiceNumberIssued'},
    ),
    defaultValues: {nextInvoiceNo},
    async onSubmit(values) {
      const isConfirmed =
        !hasCurrentData ||
        (await confirm({
          title: t('files.restore.confirmTitle'),
          message: t('files.restore.confirmMessage'),
          confirmLabel: t('files.restore.confirm'),
          isDestructive: true,
        }));
      if (isConfirmed) {
        await dataFileStore.restoreBackup(backup, values.nextInvoiceNo);
        showToast(t('files.restore.done'));
        goBackIfFocused(navigation);
      }
    },
  });

  return (
    <ScreenContainer
      header={header}
      footer={
        <ActionButton
          variant={hasCurrentData ? 'danger' : 'primary'}
          label={t('files.restore.submit')}
          onPress={submit}
        />
      }>
      <BackupComparison backup={backup} counts={counts} />
      <FormField
        control={control}
        name="nextInvoiceNo"
        kind="integer"
        label={t('files.restore.nextInvoiceNo')}
        hint={t('files.restore.nextInvoiceNoHint')}
      />
      {hasCurrentData && (
        <Banner
          tone="warning"
          title={t('files.restore.warningTitle')}
          message={t('files.restore.warning')}
          action={{label: t('files.restore.backUpFirst'), onPress: shareBackup}}
        />
      )}
    </ScreenContainer>
  );
}
