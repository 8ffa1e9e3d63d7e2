import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Banner,
  EmptyListView,
  ScreenContainer,
  ScreenHeader,
} from '../../../components';
import {useStores} from '../../../hooks/useStores';
import {getFileErrorText} from '../../../utils';
import {RestoreForm} from './RestoreForm';

export function RestoreScreen() {
  const {t} = useTranslation();
  const {dataFileStore} = useStores();
  const [pickedBackup, setPickedBackup] = useState(null);
  const [pickError, setPickError] = useState(null);
  const header = <ScreenHeader title={t('files.restore.title')} />;

  async function pickBackup() {
    setPickError(null);
    try {
      setPickedBackup(await dataFileStore.pickBackup());
    } catch (error) {
      setPickError(error);
    }
  }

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
          onPress={pickBackup}
        />
      }>
      {pickError && (
        <Banner
          tone="error"
          title={t('files.restore.refused')}
          message={getFileErrorText(pickError)}
        />
      )}
      <EmptyListView
        icon="backup-restore"
        title={t('files.restore.introTitle')}
        message={t('files.restore.introMessage')}
      />
    </ScreenContainer>
  );
}
