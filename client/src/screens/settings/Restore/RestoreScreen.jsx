import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  EmptyListView,
  ErrorBanner,
  ScreenContainer,
  ScreenHeader,
} from '../../../components';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useStores} from '../../../hooks/useStores';
import {RestoreForm} from './RestoreForm';

export function RestoreScreen() {
  const {t} = useTranslation();
  const {dataFileStore} = useStores();
  const [pickedBackup, setPickedBackup] = useState(null);
  const picking = useAsyncAction(async () =>
    setPickedBackup(await dataFileStore.pickBackup()),
  );
  const header = <ScreenHeader title={t('files.restore.title')} />;

  if (pickedBackup) {
    return <RestoreForm header={header} {...pickedBackup} />;
  }
  return (
    <ScreenContainer
      header={header}
      footer={
        <ActionButton
          icon="folder-open-outline"
          label={t('files.restore.chooseFile')}
          onPress={picking.run}
        />
      }>
      <ErrorBanner title={t('files.restore.refused')} error={picking.error} />
      <EmptyListView
        icon="backup-restore"
        title={t('files.restore.introTitle')}
        message={t('files.restore.introMessage')}
      />
    </ScreenContainer>
  );
}
