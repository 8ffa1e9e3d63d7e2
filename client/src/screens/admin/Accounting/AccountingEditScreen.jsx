import {accountingConnectionSchema} from '@routebook/domain';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Banner,
  ButtonRow,
  ErrorBanner,
  RowGroup,
  ScreenContainer,
  ScreenHeader,
  showToast,
  SwitchRow,
  useConfirmation,
  useDiscardGuard,
} from '../../../components';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useStores} from '../../../hooks/useStores';
import {getErrorText, goBackIfFocused} from '../../../utils';
import {OfflineNotice} from '../OfflineNotice';
import {ConnectionFields} from './ConnectionFields';
import {SampleProductsSheet} from './SampleProductsSheet';

/** These errors carry accounting's own reason, which the admin needs. */
const CODES_WITH_REASON = [
  'ACCOUNTING_INVALID_CREDENTIALS',
  'ACCOUNTING_MISSING_RIGHTS',
  'ACCOUNTING_WRONG_ADDRESS',
  'ACCOUNTING_UNAVAILABLE',
];

function ConnectionError({error}) {
  return CODES_WITH_REASON.includes(error?.code) ? (
    <Banner tone="error" title={getErrorText(error)} message={error.message} />
  ) : (
    <ErrorBanner error={error} />
  );
}

export function AccountingEditScreen({navigation}) {
  const {t} = useTranslation();
  const confirm = useConfirmation();
  const {adminStore, companyStore} = useStores();
  const [{accounting, currency}] = useState(companyStore.company);
  const [isNewDatabaseChosen, setIsNewDatabaseChosen] = useState(false);
  const [error, setError] = useState(null);
  const [testResult, setTestResult] = useState(null);
  const [isSampleVisible, setIsSampleVisible] = useState(false);

  const {control, formState, handleSubmit, submit} = useSchemaForm({
    schema: accountingConnectionSchema,
    defaultValues: {
      connector: accounting.connector ?? 'tryton',
      endpoint: '',
      credentials: {username: '', password: '', apiKey: ''},
    },
    onSubmit: saveConnection,
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const connector = useWatch({control, name: 'connector'});
  const isConfigured = accounting.status !== 'notConfigured';
  const isOtherSystem = isConfigured && connector !== accounting.connector;
  const isNewDatabase = isOtherSystem || isNewDatabaseChosen;

  function confirmSwitch() {
    return confirm({
      title: t('admin.newDatabase.title'),
      message: t('admin.newDatabase.message'),
      confirmLabel: t('admin.newDatabase.action'),
      isDestructive: true,
    });
  }

  async function saveConnection(connection) {
    if (isNewDatabase && !(await confirmSwitch())) {
      return;
    }
    await adminStore.saveAccounting({...connection, isNewDatabase});
    showToast(t('admin.connection.saved'));
    allowLeaving();
    goBackIfFocused(navigation);
  }

  async function testConnection(connection) {
    setTestResult(await adminStore.testAccounting(connection));
    setIsSampleVisible(true);
  }

  function runAction(action) {
    setError(null);
    return action().catch(setError);
  }

  return (
    <ScreenContainer
      header={<ScreenHeader title={t('admin.connection.title')} />}
      footer={
        <>
          <ConnectionError error={error} />
          <ButtonRow>
            <ActionButton
              variant="tinted"
              label={t('admin.connection.test')}
              onPress={() => runAction(handleSubmit(testConnection))}
            />
            <ActionButton
              label={t('common.actions.save')}
              onPress={() => runAction(submit)}
            />
          </ButtonRow>
        </>
      }>
      <OfflineNotice />
      <ConnectionFields control={control} />
      {isOtherSystem && (
        <Banner tone="warning" message={t('admin.newDatabase.otherSystem')} />
      )}
      {isConfigured && !isOtherSystem && (
        <RowGroup>
          <SwitchRow
            label={t('admin.newDatabase.label')}
            description={t('admin.newDatabase.description')}
            value={isNewDatabaseChosen}
            onChange={setIsNewDatabaseChosen}
          />
        </RowGroup>
      )}
      {testResult && (
        <SampleProductsSheet
          result={testResult}
          companyCurrency={currency}
          isVisible={isSampleVisible}
          onClose={() => setIsSampleVisible(false)}
        />
      )}
    </ScreenContainer>
  );
}
