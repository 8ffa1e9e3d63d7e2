import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  EmptyListView,
  ScreenContainer,
} from '../../../components';
import {SkippedRowList} from './SkippedRowList';
import {SummaryTiles} from './SummaryTiles';

export const ReportStep = observer(function ReportStep({store, header}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {skippedRows} = store.report;
  return (
    <ScreenContainer
      header={header}
      isScrollable={false}
      footer={
        <ActionButton
          label={t('common.actions.done')}
          onPress={() => navigation.goBack()}
        />
      }>
      <SkippedRowList skippedRows={skippedRows}>
        <EmptyListView
          isCompact
          icon="check"
          tone="success"
          title={t('files.import.report.title')}
          message={
            skippedRows.length > 0 && t('files.import.report.skippedHint')
          }
        />
        <SummaryTiles summary={store.report} />
      </SkippedRowList>
    </ScreenContainer>
  );
});
