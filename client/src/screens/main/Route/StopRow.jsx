import {useNavigation} from '@react-navigation/native';
import {isPlannedStop, isPositive} from '@routebook/domain';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconTile, ListRow, StatusBadge, ThemedText} from '../../../components';
import {SCREENS, SPACING, useIsNarrow} from '../../../constants';
import {useStores} from '../../../hooks/useStores';
import {formatMoney, formatTime, formatWholeMoney} from '../../../utils';
import {getStopName} from './stopName';

const STOP_APPEARANCES = {
  planned: {tone: 'primary'},
  visited: {tone: 'success', icon: 'check'},
  skipped: {tone: 'secondary', icon: 'debug-step-over'},
};

/** The stop's number, or the icon of its result. */
export function StopMarker({
  stop,
  isCurrent = false,
  plannedTone = isCurrent ? 'primary' : 'secondary',
}) {
  const {tone, icon} = STOP_APPEARANCES[stop.status];
  return (
    <IconTile
      isRound
      size={32}
      icon={icon}
      text={stop.position + 1}
      tone={isPlannedStop(stop) ? plannedTone : tone}
      isFilled={isCurrent}
    />
  );
}

function StopResult({stop, currency}) {
  const {t} = useTranslation();
  const facts = [
    stop.status === 'visited' &&
      t('route.checkedInAt', {time: formatTime(stop.checkInAt)}),
    stop.skipReason,
    stop.orderCount > 0 &&
      t('route.ordered', {amount: formatMoney(stop.sum, currency)}),
  ].filter(Boolean);
  return facts.map((fact, index) => (
    <ThemedText key={index} variant="caption" numberOfLines={3}>
      {fact}
    </ThemedText>
  ));
}

/** A stop that opens its client. The current one shows an overdue debt. */
export const StopRow = observer(function StopRow({
  stop,
  isCurrent = false,
  hasStatus = false,
  style,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {currency} = useStores().companyStore;
  const isNarrow = useIsNarrow();
  const {client, status} = stop;

  function getBadge() {
    if (isCurrent && isPositive(client.overdueDebt)) {
      const amount = formatWholeMoney(client.overdueDebt, currency);
      return {tone: 'error', label: t('route.overdue', {amount})};
    }
    return (
      hasStatus && {
        tone: STOP_APPEARANCES[status].tone,
        label: t(`route.statuses.${status}`),
      }
    );
  }

  const badge = getBadge();
  return (
    <ListRow
      testID="routeStop"
      left={<StopMarker stop={stop} isCurrent={isCurrent} />}
      title={getStopName(stop)}
      subtitle={client.address}
      right={
        badge &&
        !isNarrow && <StatusBadge {...badge} style={styles.sideBadge} />
      }
      hasChevron={!badge}
      onPress={() =>
        navigation.navigate(SCREENS.client, {clientId: stop.clientId})
      }
      style={style}>
      <StopResult stop={stop} currency={currency} />
      {badge && isNarrow && (
        <StatusBadge {...badge} style={styles.stackedBadge} />
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  sideBadge: {maxWidth: '45%'},
  stackedBadge: {alignSelf: 'flex-start', marginTop: SPACING.xs},
});
