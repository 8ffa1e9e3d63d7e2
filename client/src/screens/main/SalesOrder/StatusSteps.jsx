import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconTile, ThemedText} from '../../../components';
import {createThemedStyles, SPACING} from '../../../constants';

const STEP_STATUSES = ['queued', 'sent', 'accepted'];
const MARKER_SIZE = 28;

const MARKERS = {
  done: {icon: 'check', tone: 'success'},
  upcoming: {icon: 'dots-horizontal', tone: 'secondary'},
  failed: {icon: 'close', tone: 'error'},
};

/** Returns the states of the three steps, or null for an order outside them. */
function getStepStates({status, errorCode}) {
  if (status === 'error') {
    return errorCode
      ? ['done', 'failed', 'upcoming']
      : ['done', 'done', 'failed'];
  }
  const reachedIndex = STEP_STATUSES.indexOf(status);
  return reachedIndex < 0
    ? null
    : STEP_STATUSES.map((_, index) =>
        index <= reachedIndex ? 'done' : 'upcoming',
      );
}

/** The order's way to accounting: queued, sent, accepted. */
export function StatusSteps({order}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const states = getStepStates(order);
  if (!states) {
    return null;
  }
  return (
    <View style={styles.steps}>
      {states.map((state, index) => {
        const step = t(
          state === 'failed'
            ? 'orders.steps.refused'
            : `orders.statuses.${STEP_STATUSES[index]}`,
        );
        return (
          <Fragment key={STEP_STATUSES[index]}>
            {index > 0 && (
              <View
                style={[
                  styles.connector,
                  state === 'done' && styles.doneConnector,
                ]}
              />
            )}
            <View
              accessible
              role="img"
              aria-label={t(`orders.steps.${state}`, {step})}
              style={styles.step}>
              <IconTile isRound size={MARKER_SIZE} {...MARKERS[state]} />
              <ThemedText variant="caption" color="secondary">
                {step}
              </ThemedText>
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  steps: {flexDirection: 'row', paddingTop: SPACING.xs},
  step: {alignItems: 'center', minWidth: 60, gap: SPACING.xs},
  connector: {
    flex: 1,
    height: 2,
    marginTop: MARKER_SIZE / 2 - 1,
    borderRadius: 1,
    backgroundColor: colors.divider,
  },
  doneConnector: {backgroundColor: colors.success},
}));
