import {getDisplayNumber} from '@routebook/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, OrderStatusBadge, ThemedText} from '../../../components';
import {SPACING} from '../../../constants';
import {formatMoney, formatRelativeDay, formatTime} from '../../../utils';
import {RefusalNote} from '../SalesOrder/RefusalNote';

export function SalesOrderCard({
  order,
  currency,
  hasDate,
  hasRepName,
  onPress,
}) {
  const {t} = useTranslation();
  const facts = [
    getDisplayNumber(order),
    hasDate ? formatRelativeDay(order.date) : formatTime(order.createdAt),
    hasRepName && order.repName,
  ];
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.heading}>
        <ThemedText variant="rowTitle" numberOfLines={2} style={styles.fill}>
          {order.clientName ?? t('orders.unknownClient')}
        </ThemedText>
        <ThemedText
          variant="rowTitle"
          color={order.status === 'cancelled' ? 'secondary' : 'primary'}>
          {formatMoney(order.total, currency)}
        </ThemedText>
      </View>
      <View style={styles.facts}>
        <ThemedText
          variant="caption"
          color="secondary"
          numberOfLines={2}
          style={styles.fill}>
          {facts.filter(Boolean).join(' · ')}
        </ThemedText>
        <OrderStatusBadge status={order.status} />
      </View>
      <RefusalNote order={order} />
      {order.cancelRequested && (
        <ThemedText variant="caption" color="warning">
          {t('orders.progress.cancelling.title')}
        </ThemedText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 6},
  heading: {flexDirection: 'row', gap: SPACING.md},
  facts: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  fill: {flex: 1},
});
