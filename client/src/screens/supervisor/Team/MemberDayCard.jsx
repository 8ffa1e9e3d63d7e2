import {getPercent} from '@routebook/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, ProgressBar, StatusBadge, ThemedText} from '../../../components';
import {SPACING} from '../../../constants';
import {formatMoney, formatTime} from '../../../utils';
import {getLastSyncText} from '../lastSyncText';
import {MemberRow} from '../MemberRow';

export function MemberDayCard({member, currency, onPress}) {
  const {t} = useTranslation();
  const {user, lastCheckInAt, refusedOrderCount, skippedCount, stopCount} =
    member;

  function getActivityText() {
    if (lastCheckInAt) {
      return t('route.checkedInAt', {time: formatTime(lastCheckInAt)});
    }
    return t(stopCount > 0 ? 'team.noCheckIn' : 'route.empty.today');
  }

  return (
    <Card testID="memberCard" onPress={onPress}>
      <MemberRow
        user={user}
        subtitle={getActivityText()}
        value={formatMoney(member.sum, currency)}
        valueCaption={t('orders.list.orderCount', {count: member.orderCount})}
      />
      {stopCount > 0 && (
        <ProgressBar
          label={
            skippedCount > 0
              ? t('team.visitsWithSkips', {skippedCount})
              : t('team.visits')
          }
          valueText={t('team.visitedOf', member)}
          percent={getPercent(member.visitedCount, stopCount)}
        />
      )}
      <View style={styles.notes}>
        <ThemedText variant="caption" color="secondary">
          {getLastSyncText(user)}
        </ThemedText>
        {refusedOrderCount > 0 && (
          <StatusBadge
            tone="error"
            icon="alert-circle-outline"
            label={t('team.refusedCount', {refusedOrderCount})}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
