import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Banner,
  ErrorBanner,
  ListRow,
  RowGroup,
  ScreenContainer,
  SectionHeader,
  SwitchRow,
} from '../../../components';
import {useStores} from '../../../hooks/useStores';
import {formatPrice, formatQuantity} from '../../../utils';
import {SkippedRowList} from './SkippedRowList';
import {SummaryTiles} from './SummaryTiles';

const PREVIEW_ROW_COUNT = 5;

/** A product or client as it will be stored. */
const RecordRow = observer(function RecordRow({values, stored}) {
  const {t} = useTranslation();
  const {currency} = useStores().companyStore;
  const record = {...stored, ...values};
  const amount = record.price ?? record.debt;
  const unit = record.unit ?? t('files.import.defaultUnit');
  return (
    <ListRow
      title={record.name}
      subtitle={[record.sku, record.group, record.address, record.phone]
        .filter(Boolean)
        .join(' · ')}
      value={amount && formatPrice(amount, currency)}
      valueCaption={record.balance && formatQuantity(record.balance, unit)}
    />
  );
});

export const PreviewStep = observer(function PreviewStep({store, header}) {
  const {t} = useTranslation();
  const {entity, error, summary, entries, balanceDifferenceCount} = store;
  const hasRows = store.mapping.table.rows.length > 0;

  return (
    <ScreenContainer
      header={header}
      isScrollable={false}
      footer={
        entries.length > 0 ? (
          <ActionButton
            label={t(`files.import.preview.save.${entity}`, {
              count: entries.length,
              value: formatQuantity(entries.length),
            })}
            onPress={() => store.save()}
          />
        ) : (
          <ActionButton
            variant="tinted"
            label={t('files.import.chooseAnotherFile')}
            onPress={() => store.pickFile()}
          />
        )
      }>
      <SkippedRowList skippedRows={summary.skippedRows}>
        <ErrorBanner title={t('files.import.preview.failed')} error={error} />
        <SummaryTiles summary={summary} />
        {balanceDifferenceCount > 0 && (
          <RowGroup>
            <SwitchRow
              label={t(`files.import.preview.updateBalances.${entity}`)}
              description={t(
                `files.import.preview.updateBalancesHint.${entity}`,
                {
                  value: formatQuantity(balanceDifferenceCount),
                },
              )}
              value={store.shouldUpdateBalances}
              onChange={value => store.setShouldUpdateBalances(value)}
            />
          </RowGroup>
        )}
        {entries.length === 0 && balanceDifferenceCount === 0 && (
          <Banner
            message={t(
              `files.import.preview.${hasRows ? 'upToDate' : 'noRows'}`,
            )}
          />
        )}
        {entries.length > 0 && (
          <>
            <SectionHeader
              title={t('files.import.preview.title')}
              caption={
                entries.length > PREVIEW_ROW_COUNT &&
                t('files.import.preview.shownCount', {
                  shown: PREVIEW_ROW_COUNT,
                  total: formatQuantity(entries.length),
                })
              }
            />
            <RowGroup>
              {entries.slice(0, PREVIEW_ROW_COUNT).map(entry => (
                <RecordRow key={entry.rowNumber} {...entry} />
              ))}
            </RowGroup>
          </>
        )}
      </SkippedRowList>
    </ScreenContainer>
  );
});
