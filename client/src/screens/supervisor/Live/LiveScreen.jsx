import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, ScreenContainer, ThemedText} from '../../../components';
import {SCREENS, useIsNarrow} from '../../../constants';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useNow} from '../../../hooks/useNow';
import {useStores} from '../../../hooks/useStores';
import {useSyncRefresh} from '../../../hooks/useSyncRefresh';
import {formatTimeAgo} from '../../../utils';
import {getStopName} from '../../main/Route/stopName';
import {HistoryQueryView} from '../HistoryQueryView';
import {MemberRow} from '../MemberRow';
import {NoRepsView} from '../NoRepsView';
import {SupervisorHeader} from '../SupervisorHeader';
import {VisitLocation} from '../VisitLocation';

function CheckInCard({user, visit}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const timeAgo = visit && formatTimeAgo(visit.checkInAt);
  return (
    <Card testID="checkInCard">
      <MemberRow
        user={user}
        subtitle={visit ? getStopName(visit) : t('team.noCheckIn')}
        valueCaption={!isNarrow && timeAgo}
        onPress={() => navigation.navigate(SCREENS.repDay, {repId: user.id})}>
        {isNarrow && visit && (
          <ThemedText variant="caption">{timeAgo}</ThemedText>
        )}
      </MemberRow>
      {visit && <VisitLocation visit={visit} />}
    </Card>
  );
}

export function LiveScreen() {
  const {t} = useTranslation();
  const {reportStore} = useStores();
  const query = useLiveQuery(
    useCallback(() => reportStore.listLastCheckIns(), [reportStore]),
  );
  // Renders again each minute, which keeps "4 min ago" true.
  useNow();

  return (
    <ScreenContainer
      onRefresh={useSyncRefresh()}
      header={<SupervisorHeader title={t('common.tabs.live')} />}>
      <HistoryQueryView
        query={query}
        empty={
          <NoRepsView
            icon="map-marker-outline"
            message={t('team.liveEmptyMessage')}
          />
        }>
        {checkIns =>
          checkIns.map(checkIn => (
            <CheckInCard key={checkIn.user.id} {...checkIn} />
          ))
        }
      </HistoryQueryView>
    </ScreenContainer>
  );
}
