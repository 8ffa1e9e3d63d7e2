import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  BottomSheet,
  SegmentedControl,
  showToast,
  SubmitButton,
  ThemedText,
} from '../../../components';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useStores} from '../../../hooks/useStores';
import {formatDate, NO_BREAK_SPACE} from '../../../utils';

const WEEK_COUNTS = [1, 2, 4, 8, 12];
const DEFAULT_WEEK_COUNT = 4;

function formatDays(days) {
  return days
    .map(day => formatDate(day.date, 'short').replace(' ', NO_BREAK_SPACE))
    .join(', ');
}

function RepeatForm({routeKey, onRepeated}) {
  const {t} = useTranslation();
  const {routeBuilderStore} = useStores();
  const [weekCount, setWeekCount] = useState(DEFAULT_WEEK_COUNT);
  const {data: days = []} = useLiveQuery(
    useCallback(
      () => routeBuilderStore.listRepeatDays(routeKey, weekCount),
      [routeBuilderStore, routeKey, weekCount],
    ),
  );
  const replacedDays = days.filter(day => day.hasRoute);
  const submission = useAsyncAction(async () => {
    await routeBuilderStore.repeatWeekly(routeKey, weekCount);
    onRepeated();
    showToast(t('routeBuilder.repeat.done', {count: weekCount}));
  });

  return (
    <>
      <SegmentedControl
        label={t('routeBuilder.repeat.weekCount')}
        options={WEEK_COUNTS.map(value => ({value, label: String(value)}))}
        value={weekCount}
        onChange={setWeekCount}
      />
      <ThemedText color="secondary">
        {t('routeBuilder.repeat.dates', {dates: formatDays(days)})}
      </ThemedText>
      {replacedDays.length > 0 && (
        <Banner
          tone="warning"
          message={t('routeBuilder.repeat.replaces', {
            dates: formatDays(replacedDays),
          })}
        />
      )}
      <SubmitButton
        label={t('routeBuilder.repeat.submit', {count: weekCount})}
        submission={submission}
      />
    </>
  );
}

export function RepeatSheet({routeKey, isVisible, onClose}) {
  const {t} = useTranslation();
  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('routeBuilder.repeat.title')}
      subtitle={t('routeBuilder.repeat.weekCount')}>
      <RepeatForm routeKey={routeKey} onRepeated={onClose} />
    </BottomSheet>
  );
}
