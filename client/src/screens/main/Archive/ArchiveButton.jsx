import {useTranslation} from 'react-i18next';
import {LinkButton, useConfirmation} from '../../../components';

export function ArchiveButton({name, onArchive}) {
  const {t} = useTranslation();
  const confirm = useConfirmation();

  async function archiveIfConfirmed() {
    const isConfirmed = await confirm({
      title: t('archive.confirmTitle', {name}),
      message: t('archive.confirmMessage'),
      confirmLabel: t('archive.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await onArchive();
    }
  }

  return (
    <LinkButton
      icon="archive-arrow-down-outline"
      color="error"
      label={t('archive.moveToArchive')}
      onPress={archiveIfConfirmed}
    />
  );
}
