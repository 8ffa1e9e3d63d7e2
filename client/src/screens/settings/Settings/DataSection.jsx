import {useNavigation} from '@react-navigation/native';
import {toDateKey} from '@routebook/domain';
import {endOfMonth, startOfMonth, subMonths} from 'date-fns';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {
  ActionSheet,
  ListRow,
  RowGroup,
  SectionHeader,
} from '../../../components';
import {SCREENS, useTheme} from '../../../constants';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useShareBackup} from '../../../hooks/useShareBackup';
import {useStores} from '../../../hooks/useStores';
import {formatDateTime} from '../../../utils';

const IMPORT_ICONS = {
  products: 'archive-outline',
  clients: 'storefront-outline',
};

function getMonthPeriod(monthsAgo) {
  const date = subMonths(new Date(), monthsAgo);
  return {
    startDate: toDateKey(startOfMonth(date)),
    endDate: toDateKey(endOfMonth(date)),
  };
}

/** Returns a spinner that shows while `runTask` prepares and shares a file. */
function useFileTask() {
  const {colors} = useTheme();
  const [isRunning, setIsRunning] = useState(false);
  async function runTask(task) {
    setIsRunning(true);
    try {
      await task();
    } finally {
      setIsRunning(false);
    }
  }
  const spinner = isRunning && <ActivityIndicator color={colors.primary} />;
  return {spinner, runTask};
}

function BackupRow() {
  const {t} = useTranslation();
  const {dataFileStore} = useStores();
  const shareBackup = useShareBackup();
  const {spinner, runTask} = useFileTask();
  const {data: lastBackupTime} = useLiveQuery(
    useCallback(() => dataFileStore.getLastBackupTime(), [dataFileStore]),
  );
  const hasNoBackup = lastBackupTime === null;
  return (
    <ListRow
      icon={hasNoBackup ? 'shield-alert-outline' : 'shield-check-outline'}
      tone={hasNoBackup ? 'warning' : 'success'}
      title={t('files.settings.backUp')}
      subtitle={
        lastBackupTime
          ? t('files.settings.lastBackup', {
              time: formatDateTime(lastBackupTime),
            })
          : hasNoBackup && t('files.settings.noBackup')
      }
      right={spinner}
      onPress={() => runTask(shareBackup)}
    />
  );
}

/** A row that opens a sheet of `actions` under the same title. */
function MenuRow({title, actions, ...rowProps}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow title={title} onPress={() => setIsOpen(true)} {...rowProps} />
      <ActionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        actions={actions}
      />
    </>
  );
}

function ExportRow() {
  const {t} = useTranslation();
  const {dataFileStore} = useStores();
  const {spinner, runTask} = useFileTask();
  const createOrdersAction = (name, icon, period) => ({
    label: t(`files.export.${name}`),
    icon,
    onPress: () => runTask(() => dataFileStore.shareOrders(period)),
  });
  return (
    <MenuRow
      icon="tray-arrow-up"
      tone="accent"
      title={t('files.settings.export')}
      subtitle={t('files.settings.exportHint')}
      right={spinner}
      actions={[
        {
          label: t('files.export.stock'),
          icon: 'archive-outline',
          onPress: () => runTask(() => dataFileStore.shareStock()),
        },
        createOrdersAction(
          'ordersThisMonth',
          'calendar-month',
          getMonthPeriod(0),
        ),
        createOrdersAction('ordersLastMonth', 'history', getMonthPeriod(1)),
        createOrdersAction('allOrders', 'file-document-outline', {}),
      ]}
    />
  );
}

/** Backup, restore, import and export, for Settings in free mode. */
export function DataSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('files.settings.title')} />
      <RowGroup>
        <BackupRow />
        <ListRow
          icon="backup-restore"
          title={t('files.settings.restore')}
          onPress={() => navigation.navigate(SCREENS.restore)}
        />
        <MenuRow
          icon="tray-arrow-down"
          tone="accent"
          title={t('files.settings.import')}
          subtitle={t('files.settings.importHint')}
          actions={Object.entries(IMPORT_ICONS).map(([entity, icon]) => ({
            label: t(`files.entities.${entity}`),
            icon,
            onPress: () => navigation.navigate(SCREENS.import, {entity}),
          }))}
        />
        <ExportRow />
      </RowGroup>
    </>
  );
}
