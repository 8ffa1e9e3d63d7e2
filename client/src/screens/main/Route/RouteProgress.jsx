import {countStops, getPercent} from '@routebook/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, ProgressBar, ThemedText} from '../../../components';
import {SPACING} from '../../../constants';

export function RouteProgress({stops}) {
  const {t} = useTranslation();
  const counts = countStops(stops);
  const title = t('route.doneOf', counts);
  return (
    <Card>
      <View style={styles.texts}>
        <ThemedText variant="rowTitle">{title}</ThemedText>
        <ThemedText variant="caption" color="secondary">
          {t('route.results', counts)}
        </ThemedText>
      </View>
      <ProgressBar
        label={title}
        percent={getPercent(counts.doneCount, counts.stopCount)}
        tone={counts.doneCount === counts.stopCount ? 'success' : 'primary'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
