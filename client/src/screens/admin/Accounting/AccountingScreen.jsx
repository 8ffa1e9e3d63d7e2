import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Banner,
  ButtonRow,
  EmptyListView,
  KeyValueRow,
  ListRow,
  RowGroup,
  ScreenContainer,
  ScreenHeader,
  SectionHeader,
  showErrorToast,
  showToast,
} from '../../../components';
import {SCREENS} from '../../../constants';
import {useStores} from '../../../hooks/useStores';
import {formatDateTime, formatQuantity} from '../../../utils';
import {OfflineNotice} from '../OfflineNotice';
import {ACCOUNTING_APPEARANCES} from './accountingStatuses';

function SkippedRows({accounting: {skippedRowCount, skippedRows}}) {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeader
        title={t('admin.accounting.skippedRows', {
          rowCount: formatQuantity(skippedRowCount),
        })}
      />
      <Banner tone="warning" message={t('admin.accounting.skippedHint')} />
      <RowGroup>
        {skippedRows.map((row, index) => (
          <ListRow
            key={index}
            title={
              row.name || row.externalId || t('admin.accounting.unnamedRow')
            }
            subtitle={row.reason}
          />
        ))}
      </RowGroup>
    </>
  );
}

function ConnectionDetails({
  company: {accounting, catalogRefreshedAt},
  isAdmin,
}) {
  const {t} = useTranslation();
  return (
    <>
      {accounting.lastError ? (
        <Banner
          tone={accounting.status === 'unavailable' ? 'warning' : 'error'}
          title={t('admin.accounting.lastError')}
          message={accounting.lastError}
        />
      ) : null}
      <RowGroup>
        <KeyValueRow
          label={t('admin.connection.system')}
          value={t(`admin.connectors.${accounting.connector}.name`)}
        />
        <KeyValueRow
          label={t('admin.accounting.lastRefresh')}
          value={
            catalogRefreshedAt
              ? formatDateTime(catalogRefreshedAt)
              : t('admin.accounting.notYet')
          }
        />
        {isAdmin && (
          <KeyValueRow
            label={t('admin.accounting.waitingOrders')}
            value={formatQuantity(accounting.waitingOrderCount ?? 0)}
            valueColor={accounting.waitingOrderCount > 0 ? 'warning' : 'text'}
          />
        )}
      </RowGroup>
      {accounting.skippedRowCount > 0 && (
        <SkippedRows accounting={accounting} />
      )}
    </>
  );
}

/** Everyone sees the status. An admin also sees its details, and can edit. */
export const AccountingScreen = observer(function AccountingScreen({
  navigation,
}) {
  const {t} = useTranslation();
  const {companyStore, syncStore} = useStores();
  const {company, isAdmin} = companyStore;
  const {status} = company.accounting;
  const isConfigured = status !== 'notConfigured';
  const openEditor = () => navigation.navigate(SCREENS.accountingEdit);

  async function requestRefresh() {
    await syncStore.syncNow();
    if (syncStore.error) {
      showErrorToast(syncStore.error);
    } else {
      showToast(t('admin.accounting.refreshRequested'), 'primary');
    }
  }

  const footer = isConfigured ? (
    <ButtonRow>
      <ActionButton
        variant="tinted"
        icon="refresh"
        label={t('admin.accounting.refresh')}
        onPress={requestRefresh}
      />
      <ActionButton
        icon="pencil"
        label={t('common.actions.edit')}
        onPress={openEditor}
      />
    </ButtonRow>
  ) : (
    <ActionButton label={t('admin.setup.connect')} onPress={openEditor} />
  );

  return (
    <ScreenContainer
      header={<ScreenHeader title={t('admin.accounting.title')} />}
      footer={isAdmin && footer}
      onRefresh={() => syncStore.syncNow()}>
      {isAdmin && <OfflineNotice />}
      <EmptyListView
        {...ACCOUNTING_APPEARANCES[status]}
        isCompact={isConfigured}
        title={t(`admin.statuses.${status}.title`)}
        message={t(`admin.statuses.${status}.message`)}
      />
      {isConfigured && (
        <ConnectionDetails company={company} isAdmin={isAdmin} />
      )}
      {!isAdmin && (
        <Banner icon="lock" message={t('admin.accounting.readOnly')} />
      )}
    </ScreenContainer>
  );
});
