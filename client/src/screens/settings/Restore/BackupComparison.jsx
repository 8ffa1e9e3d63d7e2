import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ListRow, RowGroup, ThemedText} from '../../../components';
import {SPACING} from '../../../constants';
import {formatDateTime, formatQuantity} from '../../../utils';

function CountRow({table, currentCount, backupCount}) {
  const {t} = useTranslation();
  const texts = {
    entity: t(`files.entities.${table}`),
    current: formatQuantity(currentCount),
    restored: formatQuantity(backupCount),
  };
  return (
    <View
      accessible
      role="group"
      aria-label={t('files.restore.countsLabel', texts)}
      style={styles.row}>
      <ThemedText style={styles.label}>{texts.entity}</ThemedText>
      <ThemedText color="secondary" align="right" style={styles.count}>
        {texts.current}
      </ThemedText>
      <ThemedText
        variant="rowTitle"
        color={backupCount < currentCount ? 'warning' : 'text'}
        align="right"
        style={styles.count}>
        {texts.restored}
      </ThemedText>
    </View>
  );
}

/** What the phone holds now, beside what it will hold after the restore. */
export function BackupComparison({backup, counts}) {
  const {t} = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon="backup-restore"
        title={t('files.restore.backupOf', {
          time: formatDateTime(backup.createdAt),
        })}
        subtitle={backup.company.name}
      />
      <View style={styles.table}>
        <View aria-hidden style={styles.row}>
          <View style={styles.label} />
          {['current', 'restored'].map(column => (
            <ThemedText
              key={column}
              variant="caption"
              color="secondary"
              align="right"
              style={styles.count}>
              {t(`files.restore.${column}`)}
            </ThemedText>
          ))}
        </View>
        {counts.map(count => (
          <CountRow key={count.table} {...count} />
        ))}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  table: {gap: SPACING.sm, paddingVertical: SPACING.md},
  row: {flexDirection: 'row', alignItems: 'center'},
  label: {flex: 4},
  count: {flex: 3},
});
