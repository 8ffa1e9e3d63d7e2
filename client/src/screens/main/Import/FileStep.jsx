import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  EmptyListView,
  ErrorBanner,
  ScreenContainer,
  ThemedText,
} from '../../../components';
import {
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
} from '../../../services/spreadsheet/limits';
import {formatQuantity} from '../../../utils';
import {ExampleSheet} from './ExampleSheet';

export const FileStep = observer(function FileStep({store, header}) {
  const {t} = useTranslation();
  const {entity, error, fileName} = store;
  return (
    <ScreenContainer
      header={header}
      footer={
        <ActionButton
          icon="folder-open-outline"
          label={t(
            `files.import.${error ? 'chooseAnotherFile' : 'chooseFile'}`,
          )}
          onPress={() => store.pickFile()}
        />
      }>
      <ErrorBanner
        title={t('files.import.file.refused', {fileName})}
        error={error}
      />
      <EmptyListView
        icon="file-table-outline"
        title={t(`files.import.file.title.${entity}`)}
        message={t('files.import.file.message')}>
        <ExampleSheet text={t(`files.import.file.example.${entity}`)} />
        <ThemedText variant="caption" color="secondary" align="center">
          {t('files.import.file.limits', {
            megabytes: MAX_FILE_MEGABYTES,
            rows: formatQuantity(MAX_ROW_COUNT),
          })}
        </ThemedText>
      </EmptyListView>
    </ScreenContainer>
  );
});
