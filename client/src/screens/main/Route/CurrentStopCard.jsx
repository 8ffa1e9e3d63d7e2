import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActionButton, ButtonRow, Card} from '../../../components';
import {useOrderActions} from '../../../hooks/useOrderActions';
import {StopRow} from './StopRow';
import {useCheckIn} from './useCheckIn';

/**
 * The stop to act on: "Check in" while it is planned, then "New order".
 * `secondaryAction` holds the props of the other button.
 */
export function CurrentStopCard({stop, secondaryAction, hasStatus}) {
  const {t} = useTranslation();
  const checkIn = useCheckIn();
  const {startOrder} = useOrderActions();
  const mainAction =
    stop.status === 'visited'
      ? {
          icon: 'plus',
          label: t('orders.newOrder'),
          onPress: () => startOrder(stop.clientId),
        }
      : {
          icon: 'map-marker-check',
          label: t('route.checkIn'),
          onPress: () => checkIn(stop),
        };

  return (
    <Card isHighlighted testID="currentStop" style={styles.card}>
      <StopRow stop={stop} isCurrent hasStatus={hasStatus} />
      <ButtonRow>
        <ActionButton isCompact {...mainAction} />
        {secondaryAction && (
          <ActionButton isCompact variant="neutral" {...secondaryAction} />
        )}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: 0, paddingTop: 2}});
