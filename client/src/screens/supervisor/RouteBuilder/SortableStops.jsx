import {isPlannedStop} from '@routebook/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Sortable from 'react-native-sortables';
import {
  ActionSheet,
  Card,
  Icon,
  ListRow,
  showErrorToast,
  ThemedText,
} from '../../../components';
import {SIZES, SPACING} from '../../../constants';
import {useStores} from '../../../hooks/useStores';
import {getStopName} from '../../main/Route/stopName';
import {StopMarker} from '../../main/Route/StopRow';

const getClientId = stop => stop.clientId;

function StopCard({stop, actions, onPress}) {
  const {t} = useTranslation();

  function runAccessibilityAction({nativeEvent}) {
    const action = actions.find(({name}) => name === nativeEvent.actionName);
    action.onPress().catch(showErrorToast);
  }

  return (
    <Card style={styles.card}>
      <ListRow
        testID="routeStop"
        left={<StopMarker stop={stop} plannedTone="primary" />}
        title={getStopName(stop)}
        subtitle={stop.client.address}
        hasChevron={false}
        accessibilityActions={actions.map(({name, label}) => ({name, label}))}
        onAccessibilityAction={runAccessibilityAction}
        onPress={onPress}
        style={styles.row}>
        {!isPlannedStop(stop) && (
          <ThemedText variant="caption">
            {t(`route.statuses.${stop.status}`)}
          </ThemedText>
        )}
      </ListRow>
      <Sortable.Handle>
        <View aria-hidden testID="dragHandle" style={styles.handle}>
          <Icon name="drag-horizontal-variant" size={24} color="secondary" />
        </View>
      </Sortable.Handle>
    </Card>
  );
}

/** Stops move by their handle, by a screen reader's actions, or from a tap's menu. */
export function SortableStops({routeKey, stops, scrollRef}) {
  const {t} = useTranslation();
  const {routeBuilderStore} = useStores();
  const [menuStop, setMenuStop] = useState(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const moveStop = (clientId, toIndex) =>
    routeBuilderStore.moveStop(routeKey, clientId, toIndex);

  function listActions(stop) {
    const {clientId, position} = stop;
    return [
      position > 0 && {
        name: 'moveUp',
        icon: 'arrow-up',
        onPress: () => moveStop(clientId, position - 1),
      },
      position < stops.length - 1 && {
        name: 'moveDown',
        icon: 'arrow-down',
        onPress: () => moveStop(clientId, position + 1),
      },
      isPlannedStop(stop) && {
        name: 'remove',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => routeBuilderStore.removeStop(routeKey, clientId),
      },
    ]
      .filter(Boolean)
      .map(action => ({
        ...action,
        label: t(`routeBuilder.stop.${action.name}`),
      }));
  }

  function openMenu(stop) {
    setMenuStop(stop);
    setIsMenuVisible(true);
  }

  return (
    <>
      <Sortable.Grid
        customHandle
        columns={1}
        data={stops}
        keyExtractor={getClientId}
        rowGap={SPACING.sm}
        overDrag="vertical"
        dragActivationDelay={0}
        // A drag starts a frame after the touch; a quick finger has moved by then.
        dragActivationFailOffset={SIZES.control}
        activeItemScale={1.03}
        inactiveItemOpacity={1}
        enableActiveItemSnap={false}
        scrollableRef={scrollRef}
        onDragEnd={({key, toIndex}) =>
          moveStop(key, toIndex).catch(showErrorToast)
        }
        renderItem={({item: stop}) => (
          <StopCard
            stop={stop}
            actions={listActions(stop)}
            onPress={() => openMenu(stop)}
          />
        )}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={menuStop && getStopName(menuStop)}
        subtitle={
          menuStop &&
          !isPlannedStop(menuStop) &&
          t('routeBuilder.stop.cannotRemove')
        }
        actions={menuStop ? listActions(menuStop) : []}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 0,
    paddingRight: 0,
  },
  row: {flex: 1},
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.control,
    height: SIZES.control,
  },
});
