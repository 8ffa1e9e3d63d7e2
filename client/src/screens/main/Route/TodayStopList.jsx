import {isPlannedStop} from '@routebook/domain';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActionSheet, IconButton, RowGroup} from '../../../components';
import {SPACING} from '../../../constants';
import {useOrderActions} from '../../../hooks/useOrderActions';
import {CurrentStopCard} from './CurrentStopCard';
import {SkipSheet} from './SkipSheet';
import {getStopName} from './stopName';
import {StopRow} from './StopRow';
import {useCheckIn} from './useCheckIn';
import {useCurrentStop} from './useCurrentStop';

function StopGroup({stops, onMenuPress}) {
  const {t} = useTranslation();
  if (stops.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {stops.map(stop => (
        <View key={stop.id} style={styles.row}>
          <StopRow stop={stop} hasStatus style={styles.stop} />
          <IconButton
            icon="dots-vertical"
            color="secondary"
            label={t('route.stopActions', {name: getStopName(stop)})}
            onPress={() => onMenuPress(stop)}
            style={styles.menuButton}
          />
        </View>
      ))}
    </RowGroup>
  );
}

/** Today's stops. The current one has buttons, and every other one a menu. */
export const TodayStopList = observer(function TodayStopList({stops}) {
  const {t} = useTranslation();
  const checkIn = useCheckIn();
  const {startOrder} = useOrderActions();
  const {currentStop, leaveAction} = useCurrentStop(stops);
  const [selectedStop, setSelectedStop] = useState(null);
  const [sheetName, setSheetName] = useState(null);
  const currentIndex = currentStop ? stops.indexOf(currentStop) : stops.length;
  const closeSheet = () => setSheetName(null);

  function openSheet(name, stop) {
    setSelectedStop(stop);
    setSheetName(name);
  }
  const openMenu = stop => openSheet('menu', stop);
  const createSkipAction = stop => ({
    label: t('route.skip.open'),
    onPress: () => openSheet('skip', stop),
  });

  function listActions(stop) {
    return [
      stop.status !== 'visited' && {
        icon: 'map-marker-check',
        label: t('route.checkIn'),
        onPress: () => checkIn(stop),
      },
      {
        icon: 'plus',
        label: t('orders.newOrder'),
        onPress: () => startOrder(stop.clientId),
      },
      isPlannedStop(stop) && {
        icon: 'debug-step-over',
        ...createSkipAction(stop),
      },
    ];
  }

  return (
    <>
      <StopGroup stops={stops.slice(0, currentIndex)} onMenuPress={openMenu} />
      {currentStop && (
        <CurrentStopCard
          hasStatus
          stop={currentStop}
          secondaryAction={leaveAction ?? createSkipAction(currentStop)}
        />
      )}
      <StopGroup stops={stops.slice(currentIndex + 1)} onMenuPress={openMenu} />
      <ActionSheet
        isVisible={sheetName === 'menu'}
        onClose={closeSheet}
        title={selectedStop?.client.name}
        subtitle={selectedStop?.client.address}
        actions={selectedStop ? listActions(selectedStop) : []}
      />
      <SkipSheet
        stop={selectedStop}
        isVisible={sheetName === 'skip'}
        onClose={closeSheet}
      />
    </>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  stop: {flex: 1},
  menuButton: {marginRight: -SPACING.lg},
});
