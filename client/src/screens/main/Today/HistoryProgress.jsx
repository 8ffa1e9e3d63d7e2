import {getPercent} from '@routebook/domain';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Card, ListRow, ProgressBar} from '../../../components';
import {useStores} from '../../../hooks/useStores';
import {formatPercent} from '../../../utils';

const HISTORY_TABLES = ['plans', 'routes', 'orders'];

/** Replaces figures that would be wrong until the first sync is complete. */
export const HistoryProgress = observer(function HistoryProgress() {
  const {t} = useTranslation();
  const {syncStore} = useStores();
  const sumProgress = field =>
    HISTORY_TABLES.reduce(
      (sum, table) => sum + (syncStore.getProgress(table)[field] ?? 0),
      0,
    );
  const percent = Math.min(
    100,
    getPercent(sumProgress('received'), sumProgress('total')) ?? 0,
  );

  return (
    <Card>
      <ListRow
        icon="cloud-download-outline"
        title={t('today.history.title')}
        subtitle={t(
          syncStore.isOffline
            ? 'today.history.paused'
            : 'today.history.message',
        )}
      />
      <ProgressBar
        label={t('today.history.progress')}
        valueText={formatPercent(percent)}
        percent={percent}
      />
    </Card>
  );
});
