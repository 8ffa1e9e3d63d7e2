import {useNavigation} from '@react-navigation/native';
import {getDisplayNumber} from '@routebook/domain';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Card,
  IconTile,
  ListRow,
  OrderStatusBadge,
  ThemedText,
} from '../../../components';
import {createThemedStyles, SCREENS, SPACING} from '../../../constants';
import {useOrderActions} from '../../../hooks/useOrderActions';
import {formatMoney, formatTime} from '../../../utils';
import {getStopName} from '../../main/Route/stopName';
import {StopMarker} from '../../main/Route/StopRow';
import {RefusalNote} from '../../main/SalesOrder/RefusalNote';
import {VisitLocation} from '../VisitLocation';

function StopEntry({stop}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const facts = [
    formatTime(stop.checkInAt),
    t(`route.statuses.${stop.status}`),
    stop.skipReason,
  ];
  return (
    <>
      <ListRow
        title={getStopName(stop)}
        subtitle={facts.filter(Boolean).join(' · ')}
        onPress={() =>
          navigation.navigate(SCREENS.client, {clientId: stop.clientId})
        }
        style={styles.row}
      />
      {stop.status === 'visited' && <VisitLocation visit={stop} canCorrect />}
    </>
  );
}

function OrderEntry({order, currency}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {openOrder} = useOrderActions();
  return (
    <ListRow
      title={order.clientName ?? t('orders.unknownClient')}
      subtitle={`${formatTime(order.createdAt)} · ${getDisplayNumber(order)}`}
      onPress={() => openOrder(order)}
      style={styles.row}>
      <View style={styles.orderFacts}>
        <ThemedText variant="label" color="primary">
          {formatMoney(order.total, currency)}
        </ThemedText>
        <OrderStatusBadge status={order.status} />
      </View>
      <RefusalNote order={order} />
    </ListRow>
  );
}

/** Draws the `entries` of `buildTimeline`. */
export function Timeline({entries, currency}) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {entries.map(({id, stop, order}, index) => {
        const isLast = index === entries.length - 1;
        return (
          <View key={id} testID="timelineEntry" style={styles.entry}>
            <View style={styles.rail}>
              {stop ? (
                <StopMarker stop={stop} />
              ) : (
                <IconTile isRound size={32} icon="file-document-outline" />
              )}
              {!isLast && <View style={styles.line} />}
            </View>
            <View style={[styles.content, !isLast && styles.spaced]}>
              {stop ? (
                <StopEntry stop={stop} />
              ) : (
                <OrderEntry order={order} currency={currency} />
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {gap: 0},
  entry: {flexDirection: 'row', gap: SPACING.md},
  rail: {alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs},
  line: {flex: 1, width: 2, backgroundColor: colors.divider},
  content: {flex: 1, gap: SPACING.xs},
  spaced: {paddingBottom: SPACING.lg},
  row: {minHeight: 44, paddingVertical: 0},
  orderFacts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginVertical: SPACING.xs,
  },
}));
