import {isPositive} from '@routebook/domain';
import {useTranslation} from 'react-i18next';
import {ThemedText} from '../../../components';
import {formatMoney} from '../../../utils';

/** "Debt $1,860.00 · $420.00 overdue", or nothing for a client without debt. */
export function ClientDebtText({client, currency}) {
  const {t} = useTranslation();
  const formatAmount = (key, value) =>
    t(key, {amount: formatMoney(value, currency)});
  const hasOverdueDebt = isPositive(client.overdueDebt);
  if (!isPositive(client.debt) && !hasOverdueDebt) {
    return null;
  }
  return (
    <ThemedText variant="caption" color="secondary">
      {formatAmount('orderEntry.debt', client.debt)}
      {hasOverdueDebt && ' · '}
      {hasOverdueDebt && (
        <ThemedText variant="captionStrong" color="error">
          {formatAmount('orderEntry.overdue', client.overdueDebt)}
        </ThemedText>
      )}
    </ThemedText>
  );
}
