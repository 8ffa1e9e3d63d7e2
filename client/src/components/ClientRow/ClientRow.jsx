import {compareDecimals, isPositive} from '@routebook/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACING, useIsNarrow} from '../../constants';
import {formatMoney} from '../../utils';
import {Avatar} from '../Avatar/Avatar';
import {ListRow} from '../ListRow/ListRow';
import {StatusBadge} from '../StatusBadge/StatusBadge';
import {ThemedText} from '../ThemedText/ThemedText';

const SYNC_BADGES = {
  pending: {tone: 'warning', icon: 'clock-outline'},
  error: {tone: 'error', icon: 'alert-circle-outline'},
};

/** A client with its debt, marked if accounting does not have it yet. */
export function ClientRow({client, currency, ...rowProps}) {
  const {t} = useTranslation();
  const {name, address, debt, overdueDebt, syncState} = client;
  const badge = SYNC_BADGES[syncState];
  const debtSign = compareDecimals(debt, '0');
  const isNarrow = useIsNarrow();
  const overdueText = isPositive(overdueDebt) && (
    <ThemedText variant="captionStrong" color="error">
      {t('clients.overdueAmount', {amount: formatMoney(overdueDebt, currency)})}
    </ThemedText>
  );
  // Beside the name, a wide caption would push the debt onto a line of its own.
  const debtCaption =
    (!isNarrow && overdueText) ||
    t(debtSign < 0 ? 'clients.prepaid' : 'clients.fields.debt');
  return (
    <ListRow
      left={<Avatar name={name} />}
      title={name}
      subtitle={address}
      value={debtSign !== 0 && formatMoney(debt, currency)}
      valueCaption={
        debtSign === 0 ? !badge && t('clients.noDebt') : debtCaption
      }
      hasChevron={false}
      {...rowProps}>
      {isNarrow && overdueText}
      {badge && (
        <StatusBadge
          {...badge}
          label={t(`clients.syncState.${syncState}`)}
          style={styles.badge}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badge: {alignSelf: 'flex-start', marginTop: SPACING.xs},
});
