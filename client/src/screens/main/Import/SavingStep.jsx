import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {EmptyListView, ProgressBar, ScreenContainer} from '../../../components';
import {SPACING} from '../../../constants';
import {formatPercent, formatQuantity} from '../../../utils';

export const SavingStep = observer(function SavingStep({store, header}) {
  const {t} = useTranslation();
  const {savedCount, totalCount} = store.progress;
  const percent = (100 * savedCount) / totalCount;
  return (
    <ScreenContainer header={header}>
      <EmptyListView
        icon="tray-arrow-down"
        title={t('files.import.saving.title')}
        message={t('files.import.saving.message')}>
        <ProgressBar
          percent={percent}
          label={t('files.import.saving.progress', {
            saved: formatQuantity(savedCount),
            total: formatQuantity(totalCount),
          })}
          valueText={formatPercent(percent)}
          style={styles.progress}
        />
      </EmptyListView>
    </ScreenContainer>
  );
});

const styles = StyleSheet.create({
  progress: {alignSelf: 'stretch', marginTop: SPACING.lg},
});
