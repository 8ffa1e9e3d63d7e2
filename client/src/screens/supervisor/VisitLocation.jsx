import {getProximity, hasCoordinates} from '@routebook/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  Icon,
  LinkButton,
  PressableScale,
  showToast,
  StatusBadge,
  ThemedText,
  useConfirmation,
} from '../../components';
import {SIZES, SPACING} from '../../constants';
import {useAdapters, useStores} from '../../hooks/useStores';
import {formatCoordinates, formatDistance} from '../../utils';

const PROXIMITY_BADGES = {
  atClient: {tone: 'success', icon: 'check'},
  away: {tone: 'warning', icon: 'alert-outline'},
  noLocation: {tone: 'secondary', icon: 'map-marker-off-outline'},
};

function CoordinatesLink({lat, lng}) {
  const {t} = useTranslation();
  const {linking} = useAdapters();
  const text = formatCoordinates({lat, lng});
  return (
    <PressableScale
      role="link"
      aria-label={t('team.location.openMaps', {coordinates: text})}
      onPress={() => linking.openMaps({lat, lng})}
      style={styles.coordinates}>
      <Icon name="map-marker-outline" size={15} color="primary" />
      <ThemedText variant="caption" color="primary">
        {text}
      </ThemedText>
    </PressableScale>
  );
}

/**
 * Where a `visit` was checked in, and how far that is from its client. With
 * `canCorrect`, a distant check-in can replace the client's coordinates.
 */
export function VisitLocation({visit, canCorrect = false}) {
  const {t} = useTranslation();
  const {clientStore} = useStores();
  const confirm = useConfirmation();
  const {client, lat, lng} = visit;
  const {status, distanceMeters} = getProximity(visit, client);
  const badge = PROXIMITY_BADGES[status];
  const distance = status === 'away' && formatDistance(distanceMeters);

  async function saveClientLocation() {
    await clientStore.saveClientLocation(visit.clientId, {lat, lng});
    showToast(t('team.location.saved'));
  }

  async function correctClientLocation() {
    const isConfirmed = await confirm({
      title: t('team.location.correctTitle'),
      message: t('team.location.correctMessage', {name: client.name, distance}),
      confirmLabel: t('team.location.correctConfirm'),
    });
    if (isConfirmed) {
      await saveClientLocation();
    }
  }

  return (
    <View style={styles.container}>
      <View style={styles.facts}>
        {hasCoordinates(visit) && <CoordinatesLink lat={lat} lng={lng} />}
        {badge && (
          <StatusBadge
            {...badge}
            label={t(`team.location.${status}`, {distance})}
          />
        )}
      </View>
      {status === 'noClientLocation' && client.name && (
        <ActionButton
          isCompact
          variant="tinted"
          icon="map-marker-plus-outline"
          label={t('team.location.save')}
          onPress={saveClientLocation}
        />
      )}
      {status === 'away' && canCorrect && (
        <LinkButton
          label={t('team.location.correct')}
          onPress={correctClientLocation}
          style={styles.correction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.sm},
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  // These touch targets overlap the gaps around them.
  coordinates: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: SIZES.touchTarget,
    marginVertical: -10,
  },
  correction: {alignSelf: 'flex-start', marginVertical: -SPACING.sm},
});
